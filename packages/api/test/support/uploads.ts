import { randomUUID } from 'node:crypto';
import { LIMITS, type MotionEvent, type SessionUpload } from '@cricket/shared/contract';
import { bundleChunks, encodeChunk } from '@cricket/shared/sensor';
import { DAY_MS } from '@cricket/shared/training';
import type supertest from 'supertest';

export const eventsAt = (speeds: number[]): MotionEvent[] =>
    speeds.map((peakSpeedKmh, index) => ({
        id: randomUUID(),
        index,
        t: 500 * index,
        peakAtMs: 500 * index + 100,
        durationMs: 200,
        peakAngularSpeedDps: 1200,
        peakSpeedKmh,
        planeAngleDeg: 45,
        sensorId: 'bat',
        mount: 'bat',
        clipped: false,
        status: 'counted',
    }));

/** One shot far faster than the rest, which gives even a first session a card. */
export const UNEVEN_SPEEDS = [50, 50, 50, 70, 50, 50, 50, 50];

export function anUpload(more: Partial<SessionUpload> = {}, daysAgo = 1): SessionUpload {
    const start = Date.now() - daysAgo * DAY_MS;
    return {
        id: randomUUID(),
        type: 'batting',
        label: 'Nets',
        startedAt: new Date(start).toISOString(),
        endedAt: new Date(start + 600_000).toISOString(),
        utcOffsetMin: 0,
        durationSec: 600,
        sensorMounts: ['bat'],
        signalLoss: [],
        missedDeliveries: 0,
        events: eventsAt([50, 60]),
        ...more,
    };
}

export const aChunk = (gz = 1, seq = 0): Buffer =>
    Buffer.from(encodeChunk([0, 10, 20].map((t) => ({ t: seq * LIMITS.chunkMs + t, ax: 0, ay: 0, az: 2048, gx: 0, gy: 0, gz }))));

export const aBundle = (seqs: number[], sensorId = 'bat', gz = 1): Buffer =>
    Buffer.from(bundleChunks(seqs.map((seq) => ({ sensorId, seq, gzipped: aChunk(gz, seq) }))));

type Http = ReturnType<typeof supertest.agent>;

/** Stores a session with chunks 0 to 2. */
export async function recordWithSamples(http: Http, upload = anUpload()): Promise<SessionUpload> {
    await http.post('/api/sessions').send(upload).expect(201);
    await http
        .post(`/api/sessions/${upload.id}/chunks`)
        .type('application/octet-stream')
        .send(aBundle([0, 1, 2]))
        .expect(204);
    return upload;
}

export async function hasItsSamples(http: Http, { id }: { id: string }): Promise<boolean> {
    const replies = await Promise.all(
        [0, 1, 2].map((seq) => http.get(`/api/sessions/${id}/chunks/bat/${seq}`).responseType('blob'))
    );
    return replies.every(({ body }, seq) => aChunk(1, seq).equals(body));
}
