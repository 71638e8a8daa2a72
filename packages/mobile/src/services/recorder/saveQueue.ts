import type { MotionEvent } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import type { RecordingChanges, StoredChunk } from '../../db/recordingTypes';

/** Writes a recording's changes one transaction at a time. What a failed write held goes out again with the next. */
export class SaveQueue {
    private readonly mutex = new Mutex();
    private readonly events = new Map<string, MotionEvent>();
    private readonly chunks = new Map<string, StoredChunk>();
    private next: Promise<void> | null = null;
    private sensorsDue = 0;

    constructor(
        private readonly takeChanges: (sensorCount: number) => RecordingChanges,
        private readonly write: (changes: RecordingChanges) => Promise<void>
    ) {}

    /**
     * Resolves once the events up to now are stored, with the samples of `sensorCount` sensors.
     * Calls that pile up behind a slow write share one transaction.
     */
    flush(sensorCount = Infinity): Promise<void> {
        this.sensorsDue += sensorCount;
        this.next ??= this.mutex.runExclusive(async () => {
            this.next = null;
            const { progress, events, chunks } = this.takeChanges(this.sensorsDue);
            this.sensorsDue = 0;
            for (const event of events) this.events.set(event.id, event);
            for (const chunk of chunks) this.chunks.set(`${chunk.sensorId}/${chunk.seq}`, chunk);
            await this.write({ progress, events: [...this.events.values()], chunks: [...this.chunks.values()] });
            this.events.clear();
            this.chunks.clear();
        });
        return this.next;
    }

    idle(): Promise<void> {
        return this.mutex.runExclusive(() => {});
    }
}
