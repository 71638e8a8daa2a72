import { type EventStatus, LIMITS } from '@cricket/shared/contract';
import type { Sample } from '@cricket/shared/sensor';
import type { RecordingDetails, RecordingStore, StoredRecording } from '../../db/recordingTypes';
import { type Clock, repeat } from '../clock';
import { Refusal } from '../failure';
import { ObservableValue, type Unsubscribe } from '../observable';
import type { SensorFeed } from '../sensors/sensorFeed';
import { SaveQueue } from './saveQueue';
import { SessionClock } from './sessionClock';
import { SessionLog } from './sessionLog';
import { Traces } from './traces';
import type { Cue, LiveSession } from './types';

export const SENSORS_A_PLAYER = 3;

const TICK_MS = 100;
/** A tick this late was held up, with samples perhaps queued behind it. */
const HELD_UP_MS = 500;
const SAVE_EVERY_MS = 1000;
/** Long enough for the frames that show a swing to go first. */
const SAVE_AFTER_EVENT_MS = 80;

export interface RecorderOptions {
    feed: SensorFeed;
    store: RecordingStore;
    /** Its monotonic time must be the one that stamps the samples' arrival. */
    clock: Clock;
    newId(): string;
    /** Hears of the first in each run of failed writes. */
    onError?(error: unknown): void;
}

/** One player's session while it runs. It feeds the session's log from its sensors, keeps its time and saves it as it goes. */
export class Recording {
    readonly id: string;
    readonly state: ObservableValue<LiveSession>;
    readonly traces = new Traces();

    private readonly log: SessionLog;
    private readonly time: SessionClock;
    private readonly saves: SaveQueue;
    private subscriptions: Unsubscribe[] = [];
    private saveFailed = false;
    private tickedAtMs: number;
    private savedAtMs: number;
    private saveAtMs = Infinity;

    constructor(
        stored: StoredRecording,
        fromMs: number,
        private readonly options: RecorderOptions,
        private readonly onCue: (cue: Cue) => void
    ) {
        const { store, clock, newId } = options;
        this.id = stored.details.id;
        this.time = new SessionClock(clock, fromMs);
        this.tickedAtMs = this.savedAtMs = fromMs;
        this.log = new SessionLog(stored, {
            now: () => this.time.nowMs,
            newId,
            traces: this.traces,
            onChange: () => this.changed(),
            onEvent: () => this.detected(),
            onCue,
        });
        this.saves = new SaveQueue(this.id, store, this.log);
        this.state = new ObservableValue(this.view());
    }

    get details(): RecordingDetails {
        return this.log.details;
    }

    /** Time spent recording, without pauses. */
    get elapsedMs(): number {
        return this.log.elapsedMs;
    }

    /** Time since Start, pauses included. */
    get timeMs(): number {
        return this.log.timeMs;
    }

    /** The user's pause, which a returning sensor does not end. */
    setPaused(paused: boolean): void {
        this.log.setPaused(paused);
    }

    correct(eventId: string, status: EventStatus): void {
        this.log.correct(eventId, status);
    }

    /** Counts balls that no sensor saw. A negative number takes them back. */
    addBalls(balls: number): void {
        this.log.addBalls(balls);
    }

    /** Stops the clock and closes any open event, which makes the count final. The recorder's `keep` or `discard` must follow. */
    stop(): void {
        this.log.stop();
    }

    /** Writes what is in memory now. A failure shows in the state, and the next write makes it good. */
    async save(): Promise<void> {
        try {
            await this.saves.flush();
            // Once stopped, only a successful `complete` ends the warning.
            if (this.log.status !== 'stopped') this.setSaveFailed(false);
        } catch (error) {
            this.fail(error);
        }
    }

    // The rest is for the recorder, which keeps the rules that hold between recordings.

    run(inBackground: boolean): void {
        const { feed, clock } = this.options;
        for (const deviceId of this.log.expectedDeviceIds) feed.expect(deviceId);
        this.subscriptions = [
            feed.onSample((deviceId, sample, arrivedAtMs) => this.receive(deviceId, sample, arrivedAtMs)),
            feed.sensors.subscribe((sensors) => this.log.setSensors(sensors) && this.changed()),
            repeat(clock, TICK_MS, () => this.tick()),
        ];
        this.time.setInBackground(inBackground);
        this.log.setSensors(feed.sensors.get());
        this.changed();
    }

    setPlayer(playerId: string, playerName: string): void {
        this.log.details = { ...this.details, playerId, playerName };
        this.state.set(this.view());
    }

    checkRoomFor(deviceId: string): void {
        const { sensors, deviceIds } = this.state.get();
        if (deviceIds && deviceIds.length >= SENSORS_A_PLAYER && !deviceIds.includes(deviceId))
            throw new Refusal(`One player wears up to ${SENSORS_A_PLAYER} sensors.`);
        if (sensors.length >= LIMITS.sessionSensors && !sensors.some((sensor) => sensor.deviceId === deviceId))
            throw new Refusal(`A session holds up to ${LIMITS.sessionSensors} sensors. End it, and add the player again.`);
    }

    takeSensor(deviceId: string): void {
        const { deviceIds } = this.log;
        if (deviceIds && !deviceIds.includes(deviceId)) this.setDeviceIds([...deviceIds, deviceId]);
    }

    releaseSensor(deviceId: string): void {
        const { deviceIds } = this.log;
        if (deviceIds?.includes(deviceId)) this.setDeviceIds(deviceIds.filter((id) => id !== deviceId));
    }

    /** An app in the background can be killed without notice, and its phone can sleep. */
    setInBackground(inBackground: boolean): void {
        this.time.setInBackground(inBackground);
        this.tick();
        if (inBackground) void this.save();
    }

    /** After a failure it can be called again. */
    async complete(): Promise<void> {
        this.detach();
        try {
            await this.saves.flush();
            await this.options.store.complete(this.id, this.log.timeMs);
        } catch (error) {
            this.fail(error);
            throw error;
        }
    }

    async discard(): Promise<void> {
        this.detach();
        await this.saves.idle();
        await this.options.store.discard(this.id);
    }

    private setDeviceIds(deviceIds: readonly string[]): void {
        this.log.setDeviceIds(deviceIds, this.options.feed.sensors.get());
    }

    private view(): LiveSession {
        return { ...this.log.view(), saveFailed: this.saveFailed };
    }

    private receive(deviceId: string, sample: Sample, arrivedAtMs: number): void {
        const atMs = this.time.arrival(arrivedAtMs);
        this.log.push(deviceId, sample, atMs);
        // Android stops timers in the background, but not samples.
        if (atMs - this.tickedAtMs > 2 * TICK_MS) this.tick();
    }

    private tick(): void {
        const { log } = this;
        if (log.status === 'stopped') return;
        const nowMs = log.timeMs;
        if (nowMs - this.tickedAtMs < HELD_UP_MS) log.closeQuietEvents();
        this.tickedAtMs = nowMs;
        if (nowMs - this.savedAtMs >= SAVE_EVERY_MS) this.saveAtMs = this.savedAtMs = nowMs;
        if (nowMs >= this.saveAtMs) {
            this.saveAtMs = Infinity;
            void this.save();
        }
        if (nowMs < LIMITS.sessionMs) return;
        log.stop();
        this.onCue({ kind: 'timeLimit' });
    }

    private changed(): void {
        // First, so that whatever the user has seen outlives a kill.
        this.saves.note();
        void this.save();
        this.state.set(this.view());
    }

    /** Once it is noted down, its transaction can wait for a tick. */
    private detected(): void {
        if (this.saves.note()) this.saveAtMs = this.log.timeMs + SAVE_AFTER_EVENT_MS;
        else void this.save();
        this.state.set(this.view());
    }

    private detach(): void {
        this.log.stop();
        for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    }

    private fail(error: unknown): void {
        if (this.saveFailed) return;
        this.onCue({ kind: 'saveFailed' });
        this.setSaveFailed(true);
        this.options.onError?.(error);
    }

    private setSaveFailed(failed: boolean): void {
        if (this.saveFailed === failed) return;
        this.saveFailed = failed;
        this.state.set(this.view());
    }
}
