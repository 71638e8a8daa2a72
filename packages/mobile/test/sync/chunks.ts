import { LIMITS } from '@cricket/shared/contract';
import { encodeChunk } from '@cricket/shared/sensor';
import { toRaw } from '../../src/db/recordingSamples';
import type { SampleRun } from '../../src/db/recordingTypes';

/** As the recorder stores it, with the bytes that the server should receive. */
export type TestChunk = SampleRun & { bytes: Uint8Array };

export function chunk(sensorId: string, seq: number, sampleCount = 20): TestChunk {
    const samples = Array.from({ length: sampleCount }, (_, n) => {
        const value = ((n * 7919 + seq) % 200) + sensorId.length;
        return { t: seq * LIMITS.chunkMs + 10 * n, ax: value, ay: -value, az: 2048, gx: value * 3, gy: n % 50, gz: 0 };
    });
    return { sensorId, seq, raw: toRaw(samples), bytes: encodeChunk(samples) };
}
