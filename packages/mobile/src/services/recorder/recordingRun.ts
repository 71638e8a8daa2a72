import { LIMITS } from '@cricket/shared/contract';
import type { Sample } from '@cricket/shared/sensor';
import type { InterruptedRecording, RecordingStore } from '../../db/recordingTypes';
import { type Clock, repeat } from '../clock';
import type { Unsubscribe } from '../observable';
import type { SensorFeed } from '../sensors/sensorFeed';
import { Recording } from './recording';
import { SaveQueue } from './saveQueue';
import { SessionClock } from './sessionClock';
import type { Traces } from './traces';
import type { Cue, LiveSession } from './types';

const TICK_MS = 100;
/** A tick this late was held up, with samples perhaps queued behind it. */
const HELD_UP_MS = 500;
const SAVE_EVERY_MS = 1000;

export interface RecorderOptions {
    feed: SensorFeed;
    store: RecordingStore;
    /** Its monotonic time must be the one that stamps the samples' arrival. */
    clock: Clock;
    newId(): string;
    /** Hears of the first in each run of failed writes. */
    onError?(error: unknown): void;
}

interface RunHost {
    traces: Traces;
    onChange(): void;
    onCue(cue: Cue): void;
    onTimeLimit(): void;
}

/** Drives one recording: feeds it the sensors' samples, keeps its time and saves it as it goes. */
export class RecordingRun {
    readonly recording: Recording;

    private readonly time: SessionClock;
    private readonly saves: SaveQueue;
    private readonly subscriptions: Unsubscribe[];
    private saveFailed = false;
    private tickedAtMs: number;
    private savedAtMs: number;

    constructor(
        stored: InterruptedRecording,
        fromMs: number,
        private readonly options: RecorderOptions,
        private readonly host: RunHost
    ) {
        const { feed, store, clock, newId } = options;
        this.time = new SessionClock(clock, fromMs);
        this.tickedAtMs = this.savedAtMs = fromMs;
        this.recording = new Recording(stored, {
            now: () => this.time.nowMs,
            newId,
            traces: host.traces,
            onChange: () => this.changed(),
            onCue: host.onCue,
        });
        this.saves = new SaveQueue(
            () => this.recording.takeChanges(),
            (changes) => store.save(stored.details.id, changes)
        );
        for (const { deviceId, away } of stored.progress.sensors) if (!away) feed.expect(deviceId);
        this.recording.setSensors(feed.sensors.get());
        this.subscriptions = [
            feed.onSample((deviceId, sample, arrivedAtMs) => this.receive(deviceId, sample, arrivedAtMs)),
            feed.sensors.subscribe((sensors) => this.recording.setSensors(sensors) && this.changed()),
            repeat(clock, TICK_MS, () => this.tick()),
        ];
    }

    view(): LiveSession {
        return { ...this.recording.view(), saveFailed: this.saveFailed };
    }

    /** An app in the background can be killed without notice, and its phone can sleep. */
    setInBackground(inBackground: boolean): void {
        this.time.setInBackground(inBackground);
        this.tick();
        if (inBackground) void this.save();
    }

    /** Writes what is in memory now. A failure shows in the view, and the next write makes it good. */
    async save(): Promise<void> {
        try {
            await this.saves.flush();
            // Once stopped, only a successful `complete` ends the warning.
            if (this.recording.status !== 'stopped') this.setSaveFailed(false);
        } catch (error) {
            this.fail(error);
        }
    }

    /** After a failure it can be called again. */
    async complete(): Promise<void> {
        this.detach();
        try {
            await this.saves.flush();
            await this.options.store.complete(this.recording.details.id, this.recording.timeMs);
        } catch (error) {
            this.fail(error);
            throw error;
        }
    }

    async discard(): Promise<void> {
        this.detach();
        await this.saves.idle();
        await this.options.store.discard(this.recording.details.id);
    }

    private receive(deviceId: string, sample: Sample, arrivedAtMs: number): void {
        const atMs = this.time.arrival(arrivedAtMs);
        this.recording.push(deviceId, sample, atMs);
        // Android stops timers in the background, but not samples.
        if (atMs - this.tickedAtMs > 2 * TICK_MS) this.tick();
    }

    private tick(): void {
        const { recording } = this;
        if (recording.status === 'stopped') return;
        const nowMs = recording.timeMs;
        if (nowMs - this.tickedAtMs < HELD_UP_MS) recording.closeQuietEvents();
        this.tickedAtMs = nowMs;
        if (nowMs - this.savedAtMs >= SAVE_EVERY_MS) {
            this.savedAtMs = nowMs;
            void this.save();
        }
        if (nowMs < LIMITS.sessionMs) return;
        recording.stop();
        this.host.onTimeLimit();
    }

    private changed(): void {
        void this.save();
        this.host.onChange();
    }

    private detach(): void {
        this.recording.stop();
        for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    }

    private fail(error: unknown): void {
        if (this.saveFailed) return;
        this.host.onCue({ kind: 'saveFailed' });
        this.setSaveFailed(true);
        this.options.onError?.(error);
    }

    private setSaveFailed(failed: boolean): void {
        if (this.saveFailed === failed) return;
        this.saveFailed = failed;
        this.host.onChange();
    }
}
