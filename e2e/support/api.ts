import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

const caller =
    (url, token) =>
    async (path, body, method = body ? 'POST' : 'GET') => {
        const isBinary = body instanceof Uint8Array;
        const headers = { 'Content-Type': `application/${isBinary ? 'octet-stream' : 'json'}`, Authorization: `Bearer ${token}` };
        const reply = await fetch(`${url}/api${path}`, {
            method,
            headers,
            body: isBinary ? Buffer.from(body) : JSON.stringify(body),
        });
        expect(reply.ok, `${path} gave ${reply.status}`).toBe(true);
        return reply;
    };

export const newCredentials = () => ({ email: `${randomUUID()}@example.org`, password: 'cover drive 44' });

/** Signs in over HTTP, and returns a function that calls the API as that user. */
export async function apiAs(url, credentials) {
    const { accessToken } = await (await caller(url)('/auth/signin', credentials)).json();
    return caller(url, accessToken);
}

/** An account with its profile, made over HTTP for tests that are not about signing up. */
export async function createAccount(url, role, displayName) {
    const credentials = newCredentials();
    const { accessToken } = await (await caller(url)('/auth/signup', { ...credentials, role })).json();
    const api = caller(url, accessToken);
    const profile = { role, displayName, battingHand: 'right', bowlingArm: 'left', primarySkill: 'bowling', units: 'kmh' };
    const { inviteCode } = await (await api('/profile', profile, 'PUT')).json();
    return { credentials, api, inviteCode };
}

/** A coach, and a linked player for each name. */
export async function createSquad(url, names) {
    const [coach, ...players] = await Promise.all([
        createAccount(url, 'coach', 'Sample Coach'),
        ...names.map((name) => createAccount(url, 'player', name)),
    ]);
    for (const { inviteCode } of players) await coach.api('/links', { inviteCode });
    return { coach, players };
}

/** An under-13 with no account. Gives their id. */
export async function addJunior(coach, displayName) {
    const [id, birthMonth] = [randomUUID(), `${new Date().getFullYear() - 12}-03`];
    await coach.api('/players', {
        id,
        displayName,
        birthMonth,
        battingHand: 'right',
        bowlingArm: 'right',
        primarySkill: 'bowling',
        consent: true,
    });
    return id;
}

export function bowlingSession(daysAgo, deliveries, peakSpeedKmh = 56.5) {
    const end = Date.now() - daysAgo * 86_400_000;
    // Just after midnight too, it is played on the day that was asked for.
    const start = Math.max(end - 120_000, new Date(end).setHours(0, 0, 0, 0));
    const delivery = (_, index) => ({
        id: randomUUID(),
        index,
        t: index * 2000,
        peakAtMs: index * 2000 + 75,
        durationMs: 150,
        peakAngularSpeedDps: 1200,
        peakSpeedKmh,
        planeAngleDeg: 80,
        sensorId: 'wrist',
        mount: 'wrist',
        clipped: false,
        status: 'counted',
    });
    return {
        id: randomUUID(),
        type: 'bowling',
        startedAt: new Date(start).toISOString(),
        endedAt: new Date(end).toISOString(),
        utcOffsetMin: -new Date().getTimezoneOffset(),
        durationSec: 120,
        sensorMounts: ['wrist'],
        events: Array.from({ length: deliveries }, delivery),
    };
}
