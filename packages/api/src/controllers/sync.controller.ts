import { CHANGE_SCHEMAS, changeKindSchema, listingsSchema, pullSchema, pushSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { callerOf } from '../middleware/auth';
import { startBeats } from '../middleware/beats';
import { compressed } from '../middleware/bodies';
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
            const request = parse(pullSchema, req.body);
            const reply = await pull(callerOf(res), request, {
                onGone: (end) => res.once('close', end),
                hold() {
                    const stopBeats = request.beatSec ? startBeats(res, request.beatSec) : undefined;
                    return () => {
                        stopBeats?.();
                        return !res.headersSent;
                    };
                },
            });
            // After a beat the reply can be neither compressed nor refused, so it only has the phone ask again.
            if (res.headersSent) return void res.end(JSON.stringify(reply));
            // Otherwise the phone would ask again at once on this connection, and keep it from closing.
            if (stopping.aborted) res.set('Connection', 'close');
            if (reply.account) compressed(req, res, () => res.json(reply));
            else res.json(reply);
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
