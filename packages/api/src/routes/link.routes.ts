import type { Router } from 'express';
import { linkController } from '../controllers/link.controller';
import { compressed, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addLinkRoutes(api: Router, context: Context): void {
    const links = linkController(context);
    api.post('/links', smallBody, links.create)
        .get('/links', compressed, links.list)
        .patch('/links/:id', smallBody, links.revoke)
        .get('/players', compressed, links.players);
}
