import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { exportQuerySchema } from '@cricket/shared/contract';
import type { RequestHandler } from 'express';
import { codeOf } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import type { Context } from '../services/context';
import { exportAccount } from '../services/export.service';

export function exportController(context: Context): RequestHandler {
    const running = new Map<string, Readable>();
    return async (req, res) => {
        const { userId } = callerOf(res);
        const zip = await exportAccount(context, userId, parse(exportQuerySchema, req.query).playerId);
        // One at a time for each caller, since each keeps a core busy.
        running.get(userId)?.destroy();
        running.set(userId, zip);
        try {
            await pipeline(zip, res.attachment('cricket-data.zip'));
        } catch (error) {
            if (codeOf(error) !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
        } finally {
            if (running.get(userId) === zip) running.delete(userId);
        }
    };
}
