import { LIMITS } from '@cricket/shared/contract';
import { json, raw, Router } from 'express';
import { chunkController } from '../controllers/chunk.controller';
import { insightController } from '../controllers/insight.controller';
import { linkController } from '../controllers/link.controller';
import { sessionController } from '../controllers/session.controller';
import type { Context } from '../services/context';

const smallBody = json({ limit: '16kb' });
const sessionBody = json({ limit: LIMITS.sessionBytes });
const chunkBody = raw({ type: 'application/gzip', limit: LIMITS.chunkBytes, inflate: false });

export function trainingRoutes(context: Context): Router {
    const links = linkController(context);
    const sessions = sessionController(context);
    const chunks = chunkController(context);
    const insights = insightController(context);

    return Router()
        .post('/links', smallBody, links.create)
        .get('/links', links.list)
        .patch('/links/:id', smallBody, links.revoke)
        .get('/players', links.players)
        .post('/sessions', sessionBody, sessions.upload)
        .get('/sessions', sessions.list)
        .get('/sessions/:id', sessions.get)
        .patch('/sessions/:id', sessionBody, sessions.edit)
        .delete('/sessions/:id', smallBody, sessions.remove)
        .post('/sessions/:id/chunks/:sensorId/:seq', chunkBody, chunks.upload)
        .get('/sessions/:id/chunks/:sensorId/:seq', chunks.get)
        .get('/sessions/:id/notes', sessions.listNotes)
        .post('/sessions/:id/notes', smallBody, sessions.addNote)
        .post('/sessions/:id/insights', smallBody, insights.request)
        .get('/insights', insights.list);
}
