import { insightListSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import type { Context } from '../services/context';
import { listInsights, requestInsights } from '../services/insight.service';
import { pathId } from './pathId';

export const insightController = (context: Context) => ({
    async request(req: Request, res: Response) {
        res.json(await requestInsights(context, callerOf(res).userId, pathId(req)));
    },

    async list(req: Request, res: Response) {
        const { playerId } = parse(insightListSchema, req.query);
        res.json({ items: await listInsights(context, callerOf(res).userId, playerId) });
    },
});
