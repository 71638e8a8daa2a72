import type { MotionEvent } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import type { RecordingNote, RecordingStore, SampleRun } from '../../db/recordingTypes';
import type { SessionLog } from './sessionLog';

/** Writes a recording's changes one transaction at a time. What a failed write held goes out again with the next. */
export class SaveQueue {
    private readonly mutex = new Mutex();
    private readonly events = new Map<string, MotionEvent>();
    private readonly chunks: SampleRun[] = [];
    private next: Promise<void> | null = null;
    private noted: 'nothing' | 'beforeThisWrite' | 'sinceThisWrite' = 'nothing';

    constructor(
        private readonly sessionId: string,
        private readonly store: RecordingStore,
        private readonly log: SessionLog
    ) {}

    /** Makes all but the samples safe from a kill before it returns, which a transaction cannot. Returns whether it could. */
    note(): boolean {
        this.noted = 'sinceThisWrite';
        return this.store.note(this.sessionId, this.collect());
    }

    /** Resolves once everything up to now is stored. Calls that pile up behind a slow write share one transaction. */
    flush(): Promise<void> {
        this.next ??= this.mutex.runExclusive(() => {
            this.next = null;
            if (this.noted !== 'nothing') this.noted = 'beforeThisWrite';
            return this.write();
        });
        return this.next;
    }

    idle(): Promise<void> {
        return this.mutex.runExclusive(() => {});
    }

    private async write(): Promise<void> {
        this.chunks.push(...this.log.takeSamples());
        const changes = { ...this.collect(), chunks: [...this.chunks] };
        const { samplesGivenUp } = await this.store.save(this.sessionId, changes);
        this.chunks.splice(0, changes.chunks.length);
        for (const event of changes.events) if (this.events.get(event.id) === event) this.events.delete(event.id);
        if (samplesGivenUp) this.log.noteSamplesGivenUp();
        if (this.noted !== 'beforeThisWrite') return;
        this.store.dropNote(this.sessionId);
        this.noted = 'nothing';
    }

    private collect(): RecordingNote {
        for (const event of this.log.takeEvents()) this.events.set(event.id, event);
        return { progress: this.log.progress(), events: [...this.events.values()] };
    }
}
