import { LOST_AFTER_MS, type Sample } from '@cricket/shared/sensor';
import type { Clock } from '../clock';
import type { SensorStatus } from './sensorFeed';
import type { Readings, SensorStream, StreamListener } from './sensorStream';

const RETRY_EVERY_MS = 5000;
const RETRY_FOR_MS = 60_000;
// iOS lets an app that a sensor has woken run for about 10 s, and the next attempt must begin within them.
const SLOW_RETRY_EVERY_MS = 8000;
const LONGEST_ATTEMPT_MS = 30_000;
const FIRST_ATTEMPTS = 3;
const FIRST_ATTEMPT_MS = 8000;
// From an open link to its first sample. A browser's discovery and a sensor's set-up can outlast the period of retries.
const SET_UP_MS = 8000;
// Android's GATT error 133 usually clears after a short rest.
const REST_AFTER_FAILURE_MS = 600;
const BACKLOG_DRAIN_MS = 250;
const READ_EVERY_MS = 30_000;

export interface LinkListener {
    onStatus(status: SensorStatus, retrying: boolean): void;
    onReadings(readings: Readings): void;
    onSample(sample: Sample, arrivedAtMs: number): void;
    onProblem(problem: string): void;
    onUnreachable(): void;
}

export interface Route {
    /** False while no attempt could succeed, because the sensor has to be chosen again. */
    usable(): boolean;
    open(listener: StreamListener): SensorStream;
}

/** Keeps one sensor streaming. Samples decide its status, since a link can stay up and say nothing. */
export class SensorLink {
    private status: SensorStatus = 'available';
    private retrying = false;
    private recording = false;
    private stream: SensorStream | null = null;
    private cancelTimer = () => {};
    private attemptsLeft = 0;
    private lastSampleAt = 0;
    private connectingUntil = 0;
    private settingUpUntil = 0;
    private lastReadAt = 0;

    constructor(
        private readonly route: Route,
        private readonly clock: Clock,
        private readonly listener: LinkListener
    ) {}

    connect(): void {
        if (this.status === 'available') {
            this.attemptsLeft = FIRST_ATTEMPTS;
            this.attemptFirstConnection();
            this.report('connecting');
        } else if (this.status === 'lost') {
            this.open();
            this.retryForAMinute();
        } else if (this.status === 'connected' && !this.stream) {
            this.open();
        }
    }

    /** Treats a sensor that is not streaming as lost. An attempt that is under way is left to finish. */
    expect(): void {
        if (this.status === 'connected') return;
        if (!this.stream && this.route.usable()) this.open();
        this.retryForAMinute();
    }

    /** During a recording, a lost sensor is tried for as long as it takes. */
    setRecording(recording: boolean): void {
        if (recording === this.recording) return;
        this.recording = recording;
        if (this.status === 'lost' && !this.retrying) this.waitForReconnect();
    }

    disconnect(): void {
        this.cancelTimer();
        this.close();
        this.report('available');
    }

    refreshReadings(): void {
        this.lastReadAt = this.clock.monotonic();
        void this.stream?.refreshReadings();
    }

    private attemptFirstConnection(): void {
        if (this.attemptsLeft-- === 0 || !this.route.usable()) {
            this.disconnect();
            this.listener.onUnreachable();
            return;
        }
        this.open();
        this.schedule(FIRST_ATTEMPT_MS, () => this.attemptFirstConnection());
    }

    private retryForAMinute(): void {
        if (!this.route.usable()) return this.waitForReconnect();
        const deadline = this.clock.monotonic() + RETRY_FOR_MS;
        const retry = () => {
            this.tryAgain();
            // The last attempt is left to finish: a sample from it still brings the sensor back.
            if (this.clock.monotonic() < deadline) this.schedule(RETRY_EVERY_MS, retry);
            else this.waitForReconnect();
        };
        this.schedule(RETRY_EVERY_MS, retry);
        this.report('lost', true);
    }

    private waitForReconnect(): void {
        const retry = () => {
            if (this.recording && this.route.usable()) this.tryAgain();
            else if (this.clock.monotonic() >= this.settingUpUntil) return this.close();
            this.schedule(SLOW_RETRY_EVERY_MS, retry);
        };
        this.schedule(SLOW_RETRY_EVERY_MS, retry);
        this.report('lost', false);
    }

    /** A recording spares an attempt that is still waiting. It holds a place in Android's queue, and it wakes an app that iOS has suspended. */
    private tryAgain(): void {
        const busyUntil = Math.max(this.settingUpUntil, this.recording ? this.connectingUntil : 0);
        if (this.clock.monotonic() >= busyUntil) this.open();
    }

    private open(): void {
        this.close();
        const openedAt = this.clock.monotonic();
        this.connectingUntil = openedAt + LONGEST_ATTEMPT_MS;
        this.stream = this.route.open({
            onOpen: () => {
                this.connectingUntil = 0;
                this.settingUpUntil = this.clock.monotonic() + SET_UP_MS;
                if (this.status === 'connecting') this.schedule(SET_UP_MS, () => this.attemptFirstConnection());
            },
            onSample: (sample, arrivedAtMs) => this.receive(sample, arrivedAtMs),
            onReadings: (readings) => this.listener.onReadings(readings),
            onProblem: (problem) => {
                // One that has been streaming is tried again like any lost sensor, since a recording may be waiting for it.
                if (this.status === 'connecting') this.disconnect();
                else this.close();
                this.listener.onProblem(problem);
            },
            onClosed: () => {
                this.close();
                if (this.status === 'connecting') this.schedule(REST_AFTER_FAILURE_MS, () => this.attemptFirstConnection());
                // A link that was streaming is tried once straight away, which often beats the watchdog.
                else if (this.status === 'connected' && this.lastSampleAt > openedAt) this.open();
                else if (this.status === 'lost' && !this.route.usable()) this.waitForReconnect();
            },
        });
    }

    private close(): void {
        this.stream?.close();
        this.stream = null;
        this.connectingUntil = this.settingUpUntil = 0;
    }

    private receive(sample: Sample, arrivedAtMs: number): void {
        this.lastSampleAt = arrivedAtMs;
        this.settingUpUntil = 0;
        if (this.status !== 'connected') {
            this.watch(LOST_AFTER_MS);
            this.report('connected');
            this.refreshReadings();
        } else if (arrivedAtMs - this.lastReadAt >= READ_EVERY_MS) {
            this.refreshReadings();
        }
        this.listener.onSample(sample, arrivedAtMs);
    }

    /** One timer every few seconds, rather than one reset by each sample. */
    private watch(ms: number, drained = false): void {
        const dueAt = this.clock.monotonic() + ms;
        this.schedule(ms, () => {
            const now = this.clock.monotonic();
            const silentFor = now - this.lastSampleAt;
            if (silentFor < LOST_AFTER_MS) return this.watch(LOST_AFTER_MS - silentFor);
            // A late timer means that the app was held up, and samples may be queued behind it.
            if (!drained && now - dueAt > BACKLOG_DRAIN_MS) return this.watch(BACKLOG_DRAIN_MS, true);
            this.retryForAMinute();
        });
    }

    private schedule(ms: number, task: () => void): void {
        this.cancelTimer();
        this.cancelTimer = this.clock.after(ms, task);
    }

    private report(status: SensorStatus, retrying = false): void {
        this.status = status;
        this.retrying = retrying;
        this.listener.onStatus(status, retrying);
    }
}
