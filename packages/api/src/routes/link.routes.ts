import type { Router } from 'express';
import { linkController, playerController } from '../controllers/link.controller';
import { compressed, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addLinkRoutes(api: Router, context: Context): void {
    const links = linkController(context);
    const players = playerController(context);
    api.post('/links', smallBody, links.create)
        .get('/links', compressed, links.list)
        .patch('/links/:id', smallBody, links.revoke)
        .get('/players', compressed, players.list)
        .post('/players', smallBody, players.add)
        .patch('/players/:id', smallBody, players.edit)
        .delete('/players/:id', smallBody, players.remove)
        .post('/players/:id/handover', smallBody, players.handOver);
}
