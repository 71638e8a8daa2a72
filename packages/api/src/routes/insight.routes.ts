import type { Router } from 'express';
import { insightController } from '../controllers/insight.controller';
import { compressed, smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addInsightRoutes(api: Router, context: Context): void {
    const insights = insightController(context);
    api.post('/sessions/:id/insights', smallBody, insights.request).get('/insights', compressed, insights.list);
}
