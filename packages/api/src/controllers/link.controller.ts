import { randomUUID } from 'node:crypto';
import { linkChangeSchema, linkRequestSchema, newPlayerSchema, profileEditSchema } from '@cricket/shared/contract';
import type { Request, Response } from 'express';
import { HttpError } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import { requireManager } from '../services/access.service';
import type { Context } from '../services/context';
import { issueHandoverCode } from '../services/handover.service';
import { linkByCode, listLinks, revokeLink } from '../services/link.service';
import { addPlayer, deletePlayer } from '../services/managedPlayer.service';
import { editProfile } from '../services/profile.service';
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
});

export const playerController = (context: Context) => ({
    async list(_req: Request, res: Response) {
        res.json({ items: await listPlayers(context, coachOf(res)) });
    },

    async add(req: Request, res: Response) {
        const [coachId, player] = [coachOf(res), parse(newPlayerSchema, req.body)];
        const created = await addPlayer(context, coachId, player);
        res.status(created ? 201 : 200).json((await listPlayers(context, coachId, player.id))[0]);
    },

    async edit(req: Request, res: Response) {
        const [coachId, playerId, edit] = [coachOf(res), pathId(req), parse(profileEditSchema, req.body)];
        await requireManager(context.db, coachId, playerId);
        await editProfile(context, coachId, playerId, randomUUID(), edit);
        res.json((await listPlayers(context, coachId, playerId))[0]);
    },

    async remove(req: Request, res: Response) {
        await deletePlayer(context, coachOf(res), pathId(req));
        res.status(204).end();
    },

    async handOver(req: Request, res: Response) {
        res.json(await issueHandoverCode(context, coachOf(res), pathId(req)));
    },
});
