import type { Router } from 'express';
import { syncController } from '../controllers/sync.controller';
import { compressed, cursorsBody, sessionBody, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addSyncRoutes(api: Router, context: Context, stopping: AbortSignal): void {
    const sync = syncController(context, stopping);
    api.post('/sync/pull', smallBody, sync.pull)
        .post('/sync/sessions', cursorsBody, compressed, sync.list)
        .post('/sync/push', sessionBody, compressed, sync.push);
}
