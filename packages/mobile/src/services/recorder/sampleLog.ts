import { LIMITS } from '@cricket/shared/contract';
import { decodeChunk, encodeChunk, type Sample } from '@cricket/shared/sensor';
import type { StoredChunk } from '../../db/recordingTypes';

interface OpenChunk {
    sensorId: string;
    seq: number;
    samples: Sample[];
}

/** Files samples into ten-second chunks, and holds only those that are still filling or not yet handed over. */
export class SampleLog {
    private readonly open = new Map<string, OpenChunk>();
    private readonly changed = new Set<OpenChunk>();

    constructor(lastChunks: readonly StoredChunk[]) {
        for (const { sensorId, seq, bytes } of lastChunks) this.open.set(sensorId, { sensorId, seq, samples: decodeChunk(bytes) });
    }

    lastTimeOf(sensorId: string): number | undefined {
        return this.open.get(sensorId)?.samples.at(-1)?.t;
    }

    add(sensorId: string, sample: Sample): void {
        const seq = Math.floor(sample.t / LIMITS.chunkMs);
        let chunk = this.open.get(sensorId);
        if (chunk?.seq !== seq) this.open.set(sensorId, (chunk = { sensorId, seq, samples: [] }));
        // The server refuses a fuller chunk, which only a sensor far above its rate could produce.
        if (chunk.samples.length >= LIMITS.chunkSamples) return;
        chunk.samples.push(sample);
        this.changed.add(chunk);
    }

    /** Encodes the changed chunks of up to `sensorCount` sensors, starting with the one that has waited longest. */
    takeChanged(sensorCount: number): StoredChunk[] {
        const due = [...new Set([...this.changed].map(({ sensorId }) => sensorId))].slice(0, sensorCount);
        const chunks = [...this.changed].filter(({ sensorId }) => due.includes(sensorId));
        for (const chunk of chunks) this.changed.delete(chunk);
        return chunks.map(({ sensorId, seq, samples }) => ({ sensorId, seq, bytes: encodeChunk(samples) }));
    }
}
