import type { Router } from 'express';
import { chunkController } from '../controllers/chunk.controller';
import { insightController } from '../controllers/insight.controller';
import { linkController } from '../controllers/link.controller';
import { sessionController } from '../controllers/session.controller';
import { chunkBody, compressed, sessionBody, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addTrainingRoutes(api: Router, context: Context): void {
    const links = linkController(context);
    const sessions = sessionController(context);
    const chunks = chunkController(context);
    const insights = insightController(context);

    // Routes are tried in order, and nearly all requests are chunks.
    api.post('/sessions/:id/chunks/:sensorId/:seq', chunkBody, chunks.upload)
        .get('/sessions/:id/chunks/:sensorId/:seq', chunks.get)
        .post('/links', smallBody, links.create)
        .get('/links', compressed, links.list)
        .patch('/links/:id', smallBody, links.revoke)
        .get('/players', compressed, links.players)
        .post('/sessions', sessionBody, sessions.upload)
        .get('/sessions', compressed, sessions.list)
        .get('/sessions/:id', compressed, sessions.get)
        .patch('/sessions/:id', sessionBody, sessions.edit)
        .delete('/sessions/:id', smallBody, sessions.remove)
        .get('/sessions/:id/notes', compressed, sessions.listNotes)
        .post('/sessions/:id/notes', smallBody, sessions.addNote)
        .post('/sessions/:id/insights', smallBody, insights.request)
        .get('/insights', compressed, insights.list);
}
