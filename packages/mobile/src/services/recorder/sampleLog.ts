import { LIMITS } from '@cricket/shared/contract';
import type { Sample } from '@cricket/shared/sensor';
import { toRaw } from '../../db/recordingSamples';
import type { SampleRun, StoredRecording } from '../../db/recordingTypes';

interface OpenChunk {
    sensorId: string;
    seq: number;
    count: number;
    unsaved: Sample[];
}

const seqOf = ({ t }: Sample) => Math.floor(t / LIMITS.chunkMs);

/** Files samples into ten-second chunks, and holds only those that have not been handed over for saving. */
export class SampleLog {
    private readonly open = new Map<string, OpenChunk>();
    private readonly changed: OpenChunk[] = [];

    constructor(lastSamples: StoredRecording['lastSamples']) {
        for (const [sensorId, samples] of Object.entries(lastSamples)) {
            const seq = seqOf(samples[samples.length - 1]);
            this.open.set(sensorId, {
                sensorId,
                seq,
                count: samples.filter((sample) => seqOf(sample) === seq).length,
                unsaved: [],
            });
        }
    }

    add(sensorId: string, sample: Sample): void {
        const seq = seqOf(sample);
        let chunk = this.open.get(sensorId);
        if (chunk?.seq !== seq) this.open.set(sensorId, (chunk = { sensorId, seq, count: 0, unsaved: [] }));
        // The server refuses a fuller chunk, which only a sensor far above its rate could produce.
        if (chunk.count >= LIMITS.chunkSamples) return;
        chunk.count++;
        if (chunk.unsaved.push(sample) === 1) this.changed.push(chunk);
    }

    takeUnsaved(): SampleRun[] {
        return this.changed.splice(0).map(({ sensorId, seq, unsaved }) => ({ sensorId, seq, raw: toRaw(unsaved.splice(0)) }));
    }
}
