import { chunkAddressSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { HttpError } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import { chunkStore, readChunk } from '../services/chunk.service';
import type { Context } from '../services/context';

export function chunkController(context: Context) {
    const storeChunk = chunkStore(context);
    return {
        async upload(req: Request, res: Response) {
            const address = parse(chunkAddressSchema, req.params);
            if (!Buffer.isBuffer(req.body)) throw new HttpError('invalid', 'Send the chunk as application/gzip');
            await storeChunk(callerOf(res).userId, address, req.body);
            res.status(204).end();
        },

        async get(req: Request, res: Response) {
            const gzipped = await readChunk(context, callerOf(res).userId, parse(chunkAddressSchema, req.params));
            res.type('application/gzip').send(gzipped);
        },
    };
}
