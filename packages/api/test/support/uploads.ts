import { randomUUID } from 'node:crypto';
import { LIMITS, type MotionEvent, type SessionUpload } from '@cricket/shared/contract';
import { encodeChunk } from '@cricket/shared/sensor';
import { DAY_MS } from '@cricket/shared/training';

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
