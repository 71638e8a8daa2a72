import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Signs in over HTTP, and returns a function that calls the API as that user. */
export async function apiAs(url, credentials) {
    const call = async (path, body, token) => {
        const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
        const reply = await fetch(`${url}/api${path}`, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) });
        expect(reply.ok, `${path} gave ${reply.status}`).toBe(true);
        return reply;
    };
    const { accessToken } = await (await call('/auth/signin', credentials)).json();
    return (path, body) => call(path, body, accessToken);
}

export function bowlingSession(daysAgo, deliveries) {
    const start = Date.now() - daysAgo * 86_400_000;
    const delivery = (_, index) => ({
        id: randomUUID(),
        index,
        t: index * 2000,
        peakAtMs: index * 2000 + 75,
        durationMs: 150,
        peakAngularSpeedDps: 1200,
        peakSpeedKmh: 56.5,
        planeAngleDeg: 80,
        sensorId: 'wrist',
        mount: 'wrist',
        clipped: false,
        status: 'counted',
    });
    return {
        id: randomUUID(),
        type: 'bowling',
        startedAt: new Date(start - 120_000).toISOString(),
        endedAt: new Date(start).toISOString(),
        utcOffsetMin: -new Date().getTimezoneOffset(),
        durationSec: 120,
        sensorMounts: ['wrist'],
        events: Array.from({ length: deliveries }, delivery),
    };
}
