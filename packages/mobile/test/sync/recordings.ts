import { randomUUID } from 'node:crypto';
import type { MotionEvent } from '@cricket/shared/contract';
import type { RecordingDetails, RecordingProgress } from '../../src/db/recordingTypes';

export const shot = (index: number, peakSpeedKmh = 50 + index): MotionEvent => ({
    id: randomUUID(),
    index,
    t: 2000 * index,
    peakAtMs: 2000 * index + 50,
    durationMs: 150,
    peakAngularSpeedDps: 1200,
    peakSpeedKmh,
    planeAngleDeg: 40,
    sensorId: 'bat',
    mount: 'bat',
    clipped: false,
    status: 'counted',
});

export const progress: RecordingProgress = {
    status: 'recording',
    lastSampleMs: 20_000,
    activeMs: 20_000,
    sensors: [
        { sensorId: 'bat', deviceId: 'AA', mount: 'bat', lostSec: 0 },
        { sensorId: 'wrist', deviceId: 'BB', mount: 'wrist', lostSec: 4 },
    ],
};

export const detailsFor = (ownerId: string, overrides: Partial<RecordingDetails> = {}): RecordingDetails => ({
    id: randomUUID(),
    ownerId,
    playerId: ownerId,
    playerName: 'Sample Batter',
    type: 'batting',
    label: 'Nets',
    startedAt: new Date(Date.now() - 3 * 60 * 60 * 1000).toISOString(),
    utcOffsetMin: 0,
    ...overrides,
});
