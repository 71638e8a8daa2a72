import { chunkAddressSchema, LIMITS } from '@cricket/shared/contract';
import { type BundledChunk, unbundleChunks } from '@cricket/shared/sensor';
import type { Request, Response } from 'express';
import { HttpError } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import { chunkStore, readChunk } from '../services/chunk.service';
import type { Context } from '../services/context';
import { pathId } from './pathId';

const placeSchema = chunkAddressSchema.omit(['id']);

function readBundle(body: unknown): BundledChunk[] {
    if (!Buffer.isBuffer(body) || body.length === 0) throw new HttpError('invalid', 'Send the chunks as application/octet-stream');
    const chunks: BundledChunk[] = [];
    try {
        for (const chunk of unbundleChunks(body)) if (chunks.push(chunk) > LIMITS.bundledChunks) break;
    } catch (error) {
        throw new HttpError('invalid', (error as Error).message);
    }
    for (const { sensorId, seq } of chunks) parse(placeSchema, { sensorId, seq });
    if (chunks.length > LIMITS.bundledChunks)
        throw new HttpError('too_large', `Send at most ${LIMITS.bundledChunks} chunks at once`);
    return chunks;
}

export function chunkController(context: Context) {
    const storeChunks = chunkStore(context);
    return {
        async upload(req: Request, res: Response) {
            const { id, sensorId, seq } = parse(chunkAddressSchema, req.params);
            if (!Buffer.isBuffer(req.body)) throw new HttpError('invalid', 'Send the chunk as application/gzip');
            await storeChunks(callerOf(res).userId, id, [{ sensorId, seq, gzipped: req.body }]);
            res.status(204).end();
        },

        async uploadMany(req: Request, res: Response) {
            await storeChunks(callerOf(res).userId, pathId(req), readBundle(req.body));
            res.status(204).end();
        },

        async get(req: Request, res: Response) {
            const gzipped = await readChunk(context, callerOf(res).userId, parse(chunkAddressSchema, req.params));
            res.type('application/gzip').send(gzipped);
        },
    };
}
