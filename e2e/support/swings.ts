import { type Plan, simulateSession } from '../../scripts/demo/simulateSession';
import { bundleChunks } from '@cricket/shared/sensor';

/** Stores a session of simulated strokes with its samples, as the user of `api`. */
export async function storeStrokes(api, daysAgo: number, plan: Partial<Plan> = {}, asSent = (upload) => upload) {
    const whole: Plan = { label: 'Sample nets', type: 'batting', balls: 6, typicalDps: 1200, ...plan };
    const { upload, chunks } = simulateSession(whole, new Date(Date.now() - daysAgo * 86_400_000), daysAgo);
    await api('/sessions', asSent(upload));
    await api(`/sessions/${upload.id}/chunks`, bundleChunks(chunks));
    return upload;
}
