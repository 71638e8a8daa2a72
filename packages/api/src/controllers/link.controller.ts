import { linkChangeSchema, linkRequestSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { HttpError } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import type { Context } from '../services/context';
import { linkByCode, listLinks, revokeLink } from '../services/link.service';
import { listPlayers } from '../services/roster.service';
import { pathId } from './pathId';

function coachOf(res: Response): string {
    const { userId, role } = callerOf(res);
    if (role !== 'coach') throw new HttpError('forbidden', 'Only a coach can do that');
    return userId;
}

export const linkController = (context: Context) => ({
    async create(req: Request, res: Response) {
        const { created, link } = await linkByCode(context, coachOf(res), parse(linkRequestSchema, req.body).inviteCode);
        res.status(created ? 201 : 200).json(link);
    },

    async list(_req: Request, res: Response) {
        res.json({ items: await listLinks(context, callerOf(res).userId) });
    },

    async revoke(req: Request, res: Response) {
        parse(linkChangeSchema, req.body);
        res.json(await revokeLink(context, callerOf(res).userId, pathId(req)));
    },

    async players(_req: Request, res: Response) {
        res.json({ items: await listPlayers(context, coachOf(res)) });
    },
});
