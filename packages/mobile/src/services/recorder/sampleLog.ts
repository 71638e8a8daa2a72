import { LIMITS } from '@cricket/shared/contract';
import type { Sample } from '@cricket/shared/sensor';
import { toRaw } from '../../db/recordingSamples';
import type { ChunkEnd, SampleRun } from '../../db/recordingTypes';

interface OpenChunk extends ChunkEnd {
    unsaved: Sample[];
}

/** Files samples into ten-second chunks, and holds only those that have not been handed over for saving. */
export class SampleLog {
    private readonly open = new Map<string, OpenChunk>();
    private readonly changed: OpenChunk[] = [];

    constructor(stored: readonly ChunkEnd[]) {
        for (const end of stored) this.open.set(end.sensorId, { ...end, unsaved: [] });
    }

    lastTimeOf(sensorId: string): number | undefined {
        return this.open.get(sensorId)?.lastMs;
    }

    add(sensorId: string, sample: Sample): void {
        const seq = Math.floor(sample.t / LIMITS.chunkMs);
        let chunk = this.open.get(sensorId);
        if (chunk?.seq !== seq) this.open.set(sensorId, (chunk = { sensorId, seq, count: 0, lastMs: 0, unsaved: [] }));
        // The server refuses a fuller chunk, which only a sensor far above its rate could produce.
        if (chunk.count >= LIMITS.chunkSamples) return;
        chunk.count++;
        chunk.lastMs = sample.t;
        if (chunk.unsaved.push(sample) === 1) this.changed.push(chunk);
    }

    takeUnsaved(): SampleRun[] {
        return this.changed.splice(0).map(({ sensorId, seq, unsaved }) => ({ sensorId, seq, raw: toRaw(unsaved.splice(0)) }));
    }
}
