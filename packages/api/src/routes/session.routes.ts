import type { Router } from 'express';
import { chunkController } from '../controllers/chunk.controller';
import { sessionController } from '../controllers/session.controller';
import { bundleBody, chunkBody, compressed, sessionBody, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addSessionRoutes(api: Router, context: Context): void {
    const sessions = sessionController(context);
    const chunks = chunkController(context);
    api.post('/sessions/:id/chunks/:sensorId/:seq', chunkBody, chunks.upload)
        .post('/sessions/:id/chunks', bundleBody, chunks.uploadMany)
        .get('/sessions/:id/chunks/:sensorId/:seq', chunks.get)
        .post('/sessions', sessionBody, sessions.upload)
        .get('/sessions', compressed, sessions.list)
        .get('/sessions/:id', compressed, sessions.get)
        .patch('/sessions/:id', sessionBody, sessions.edit)
        .delete('/sessions/:id', smallBody, sessions.remove)
        .get('/sessions/:id/notes', compressed, sessions.listNotes)
        .post('/sessions/:id/notes', smallBody, sessions.addNote);
}
