import type { MotionEvent } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import type { RecordingChanges, SampleRun } from '../../db/recordingTypes';

/** Writes a recording's changes one transaction at a time. What a failed write held goes out again with the next. */
export class SaveQueue {
    private readonly mutex = new Mutex();
    private readonly events = new Map<string, MotionEvent>();
    private chunks: SampleRun[] = [];
    private next: Promise<void> | null = null;

    constructor(
        private readonly takeChanges: () => RecordingChanges,
        private readonly write: (changes: RecordingChanges) => Promise<void>
    ) {}

    /** Resolves once everything up to now is stored. Calls that pile up behind a slow write share one transaction. */
    flush(): Promise<void> {
        this.next ??= this.mutex.runExclusive(async () => {
            this.next = null;
            const { progress, events, chunks } = this.takeChanges();
            for (const event of events) this.events.set(event.id, event);
            this.chunks.push(...chunks);
            await this.write({ progress, events: [...this.events.values()], chunks: this.chunks });
            this.events.clear();
            this.chunks = [];
        });
        return this.next;
    }

    idle(): Promise<void> {
        return this.mutex.runExclusive(() => {});
    }
}
