import { type EventStatus, LIMITS, type MotionEvent } from '@cricket/shared/contract';
import { type DetectedEvent, MotionPipeline } from '@cricket/shared/motion';
import { angularSpeedDps, LOST_AFTER_MS, type Sample } from '@cricket/shared/sensor';
import { WORKLOAD_RULE } from '@cricket/shared/training';
import type { RecordingDetails, RecordingProgress, SampleRun, StoredRecording } from '../../db/recordingTypes';
import type { Sensor } from '../sensors/sensorFeed';
import { EventLog } from './eventLog';
import { SampleLog } from './sampleLog';
import { SensorRoster } from './sensorRoster';
import type { Traces } from './traces';
import type { Cue, LiveSession, LiveStatus } from './types';

interface Surroundings {
    /** Session time. */
    now(): number;
    newId(): string;
    traces: Traces;
    /** Something changed that the screen shows and the database should hold. */
    onChange(): void;
    /** The same, when the detector has found or revised an event. */
    onEvent(): void;
    onCue(cue: Cue): void;
}

/** What has happened in a session: its pauses, and everything that the pipeline makes of its samples. It does no I/O. */
export class SessionLog {
    details: RecordingDetails;
    /** The sensors that a player in a net was given. Null takes every sensor. */
    deviceIds: readonly string[] | null;

    private readonly pipeline: MotionPipeline;
    private readonly events: EventLog;
    private readonly samples: SampleLog;
    private readonly roster: SensorRoster;
    private userPaused = false;
    private stoppedAtMs: number | null = null;
    private lastSampleMs: number;
    private activeMs: number;
    private bookedToMs: number;
    private addedBalls: number;
    private samplesGivenUp: boolean;
    private longSpellCalled: boolean;

    /** Carries on from `stored` at the present session time. A new session is an empty one at 0. */
    constructor(
        stored: StoredRecording,
        private readonly around: Surroundings
    ) {
        this.details = stored.details;
        this.deviceIds = stored.progress.deviceIds ?? null;
        this.addedBalls = stored.progress.addedBalls ?? 0;
        this.samplesGivenUp = stored.progress.samplesGivenUp ?? false;
        const fromMs = around.now();
        this.bookedToMs = fromMs;
        this.lastSampleMs = stored.progress.lastSampleMs;
        this.activeMs = stored.progress.activeMs;
        this.events = new EventLog(stored.events, around.newId);
        this.samples = new SampleLog(stored.lastSamples);
        this.longSpellCalled = this.isLongSpell();
        this.pipeline = new MotionPipeline({
            type: stored.details.type,
            earlierEvents: stored.events.map((event) => ({ ...event, status: event.detectedStatus ?? event.status })),
            onSample: (sensorId, sample) => this.takeSample(sensorId, sample),
            onEvent: (event, final) => this.takeEvent(event, final),
        });
        this.roster = new SensorRoster(stored.progress.sensors, fromMs, ({ sensorId, mount, counterOffset }) =>
            this.pipeline.addSensor(sensorId, mount, {
                counterOffset,
                samples: stored.lastSamples[sensorId] ?? [],
                heardToMs: stored.progress.lastSampleMs,
            })
        );
    }

    get status(): LiveStatus {
        if (this.stoppedAtMs !== null) return 'stopped';
        if (this.userPaused) return 'paused';
        return this.sensorCount || this.countsByHand ? 'recording' : 'waiting';
    }

    /** Time since Start, pauses included. It stands still at the cap and once stopped. */
    get timeMs(): number {
        return this.stoppedAtMs ?? this.around.now();
    }

    /** Time spent recording. */
    get elapsedMs(): number {
        return this.activeMs + this.activeSinceBooked(this.timeMs);
    }

    /** The sensors to wait for when it resumes. */
    get expectedDeviceIds(): readonly string[] {
        return this.deviceIds ?? this.roster.toStored().flatMap(({ deviceId, away }) => (away ? [] : [deviceId]));
    }

    /** The time up to the last packet that was not spent recording. */
    private get gapsMs(): number {
        const atMs = Math.max(this.roster.lastHeardMs, this.bookedToMs);
        return atMs - this.activeMs - this.activeSinceBooked(atMs);
    }

    private get sensorCount(): number {
        return this.roster.presentCount;
    }

    private get countsByHand(): boolean {
        return this.deviceIds?.length === 0;
    }

    push(deviceId: string, sample: Sample, atMs: number): void {
        if (this.deviceIds?.includes(deviceId) === false) return;
        if (atMs - this.roster.lastHeardMs > LOST_AFTER_MS) this.bookTime();
        const sensorId = this.roster.heard(deviceId, atMs);
        if (sensorId !== undefined && this.stoppedAtMs === null) this.pipeline.push(sensorId, sample, atMs);
    }

    closeQuietEvents(): void {
        if (this.stoppedAtMs === null) this.pipeline.tick(this.timeMs);
    }

    /** Returns whether the status or the list of sensors changed. */
    setSensors(sensors: readonly Sensor[]): boolean {
        if (this.stoppedAtMs !== null) return false;
        this.bookTime();
        const [status, list] = [this.status, this.roster.list];
        const own = sensors.filter(({ id }) => this.deviceIds?.includes(id) ?? true);
        const { lost, back } = this.roster.update(own, this.timeMs);
        for (const mount of lost) this.around.onCue({ kind: 'sensorLost', mount, noneLeft: this.sensorCount === 0 });
        for (const mount of back) this.around.onCue({ kind: 'sensorBack', mount });
        return status !== this.status || list !== this.roster.list;
    }

    setDeviceIds(deviceIds: readonly string[], sensors: readonly Sensor[]): void {
        this.bookTime();
        this.deviceIds = deviceIds;
        this.setSensors(sensors);
        this.around.onChange();
    }

    addBalls(balls: number): void {
        const before = this.addedBalls;
        if (this.stoppedAtMs !== null) return;
        this.addedBalls = Math.max(0, Math.min(LIMITS.missedDeliveries, before + balls));
        this.around.onChange();
        if (this.addedBalls <= before) return;
        this.around.onCue({ kind: 'added' });
        this.callLongSpell();
    }

    noteSamplesGivenUp(): void {
        if (this.samplesGivenUp) return;
        this.samplesGivenUp = true;
        this.around.onChange();
        this.around.onCue({ kind: 'samplesGivenUp' });
    }

    setPaused(paused: boolean): void {
        if (this.stoppedAtMs !== null || paused === this.userPaused) return;
        this.bookTime();
        this.userPaused = paused;
        if (paused) this.pipeline.pause();
        else this.pipeline.resume();
        this.around.onChange();
    }

    correct(eventId: string, status: EventStatus): void {
        this.events.correct(eventId, status);
        this.around.onChange();
    }

    stop(): void {
        if (this.stoppedAtMs !== null) return;
        this.pipeline.finish();
        this.bookTime();
        this.stoppedAtMs = Math.max(Math.ceil(this.timeMs), this.lastSampleMs);
        this.around.onChange();
    }

    view(): Omit<LiveSession, 'saveFailed'> {
        const { details, status, deviceIds, addedBalls, samplesGivenUp } = this;
        return { details, status, deviceIds, addedBalls, samplesGivenUp, sensors: this.roster.list, ...this.events.summary() };
    }

    progress(): RecordingProgress {
        this.bookTime();
        return {
            status: this.status === 'recording' ? 'recording' : 'paused',
            lastSampleMs: this.lastSampleMs,
            activeMs: Math.round(this.activeMs),
            addedBalls: this.addedBalls,
            samplesGivenUp: this.samplesGivenUp,
            deviceIds: this.deviceIds ?? undefined,
            sensors: this.roster
                .toStored()
                // One that was taken off has no packets to repeat, and may restart before it is back.
                .map((sensor) =>
                    sensor.away ? sensor : { ...sensor, counterOffset: this.pipeline.counterOffsetOf(sensor.sensorId) }
                ),
        };
    }

    /** Those that are new or revised since the last call. */
    takeEvents(): MotionEvent[] {
        return this.events.takeChanged();
    }

    takeSamples(): SampleRun[] {
        return this.samples.takeUnsaved();
    }

    /** Books the time since the last call under the present status. It must run before the status changes. */
    private bookTime(): void {
        if (this.stoppedAtMs !== null) return;
        const nowMs = this.timeMs;
        this.activeMs += this.activeSinceBooked(nowMs);
        this.bookedToMs = nowMs;
        if (this.countsByHand && !this.userPaused) this.lastSampleMs = Math.max(this.lastSampleMs, Math.floor(nowMs));
        this.roster.countSilence(nowMs, this.userPaused);
    }

    /** The sensors' watchdog does not run in a suspended app, so a long silence is left out whatever the status says. */
    private activeSinceBooked(nowMs: number): number {
        if (this.status !== 'recording') return 0;
        if (this.countsByHand) return nowMs - this.bookedToMs;
        return Math.max(0, Math.min(nowMs, this.roster.lastHeardMs + LOST_AFTER_MS) - this.bookedToMs);
    }

    private takeSample(sensorId: string, sample: Sample): void {
        if (sample.t >= LIMITS.sessionMs) return;
        this.samples.add(sensorId, sample);
        this.around.traces.push(sensorId, sample.t, angularSpeedDps(sample));
        if (sample.t > this.lastSampleMs) this.lastSampleMs = sample.t;
    }

    private takeEvent(detected: DetectedEvent, final: boolean): void {
        const recorded = this.events.record(detected, final, this.gapsMs);
        if (!recorded) return;
        this.around.onEvent();
        if (recorded.newlyCounted) this.around.onCue({ kind: 'counted' });
        if (!final || recorded.event.status !== 'counted') return;
        this.around.onCue({ kind: 'measured', event: recorded.event });
        this.callLongSpell();
    }

    private callLongSpell(): void {
        if (this.longSpellCalled || !this.isLongSpell()) return;
        this.longSpellCalled = true;
        this.around.onCue({ kind: 'longSpell', deliveries: WORKLOAD_RULE.sessionLimit });
    }

    private isLongSpell(): boolean {
        const balls = this.events.summary().totals.eventCount + this.addedBalls;
        return this.details.type === 'bowling' && balls > WORKLOAD_RULE.sessionLimit;
    }
}
