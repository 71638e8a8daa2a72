import { CHANGE_SCHEMAS, changeKindSchema, listingsSchema, pullSchema, pushSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import type { Context } from '../services/context';
import { puller } from '../services/pull.service';
import { pushChanges } from '../services/push.service';
import { listSessionsOfMany } from '../services/sessionList.service';

const parseChange = (sent: unknown) => parse(CHANGE_SCHEMAS[parse(changeKindSchema, sent).kind], sent);

export function syncController(context: Context, stopping: AbortSignal) {
    const pull = puller(context, stopping);
    return {
        async pull(req: Request, res: Response) {
            const reply = await pull(callerOf(res), parse(pullSchema, req.body), (end) => res.once('close', end));
            // Otherwise the phone would ask again at once on this connection, and keep it from closing.
            if (stopping.aborted) res.set('Connection', 'close');
            res.json(reply);
        },

        async list(req: Request, res: Response) {
            res.json({ pages: await listSessionsOfMany(context, callerOf(res).userId, parse(listingsSchema, req.body)) });
        },

        async push(req: Request, res: Response) {
            const { changes } = parse(pushSchema, req.body);
            const sent = changes.map(({ id }, index) => ({ id, read: () => parseChange(req.body.changes[index]) }));
            res.json({ results: await pushChanges(context, callerOf(res).userId, sent) });
        },
    };
}
