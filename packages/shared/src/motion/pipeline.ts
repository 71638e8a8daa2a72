import type { Mount, SessionType } from '../contract';
import { LOST_AFTER_MS, type Sample } from '../sensor/sample';
import { MAX_BACKLOG_MS, SensorClock, type StoredClock } from '../sensor/sensorClock';
import { MovementDetector } from './detector';
import { EventMerger } from './eventMerger';
import type { DetectedEvent, Sighting } from './types';
import { VerticalTracker } from './vertical';

export interface PipelineOptions {
    type: SessionType;
    /** What a resumed session had already detected, so that no sensor's backlog counts it again. */
    earlierEvents?: readonly Sighting[];
    /** `t` is whole ms of session time, strictly increasing for each sensor. */
    onSample?(sensorId: string, sample: Sample): void;
    /** Repeats with the same key when the figures change, and last with `final` set. */
    onEvent(event: DetectedEvent, final: boolean): void;
}

interface Channel {
    clock: SensorClock;
    detector: MovementDetector;
    heardAt: number;
}

/** Samples in, on their sensors' clocks; samples in session time and events out. */
export class MotionPipeline {
    private readonly channels = new Map<string, Channel>();
    private readonly merger: EventMerger;
    private paused = false;

    constructor(private readonly options: PipelineOptions) {
        this.merger = new EventMerger(options.type, (event, final) => options.onEvent(event, final), options.earlierEvents);
    }

    /** Adding a sensor again changes nothing. `stored` carries a resumed session's clock on. */
    addSensor(sensorId: string, mount: Mount, stored?: StoredClock): void {
        if (this.channels.has(sensorId)) return;
        const vertical = new VerticalTracker();
        const detector = new MovementDetector({ sensorId, mount, type: this.options.type, vertical }, this.merger);
        const take = (sample: Sample) => {
            vertical.update(sample);
            if (this.paused) return;
            this.options.onSample?.(sensorId, sample);
            detector.push(sample);
        };
        this.channels.set(sensorId, { clock: new SensorClock(take, stored), detector, heardAt: -Infinity });
    }

    counterOffsetOf(sensorId: string): number | undefined {
        return this.channels.get(sensorId)?.clock.counterOffset;
    }

    /** `arrivedAtSessionMs` is null when replaying a recording, whose times then run from its first sample. */
    push(sensorId: string, sample: Sample, arrivedAtSessionMs: number | null): void {
        const channel = this.channels.get(sensorId);
        if (!channel) return;
        channel.heardAt = arrivedAtSessionMs ?? 0;
        channel.clock.push(sample, arrivedAtSessionMs);
        if (this.merger.hasOpenEvents) this.finaliseEvents(channel.heardAt);
    }

    /** Closes open events. Samples still feed the clocks and vertical, but emit nothing. */
    pause(): void {
        for (const { detector } of this.channels.values()) detector.finish();
        this.merger.settle(Infinity);
        this.paused = true;
    }

    resume(): void {
        this.paused = false;
    }

    /** Call a few times a second, so that a swing is counted, and in the end made final, when its sensor is lost. */
    tick(nowSessionMs: number): void {
        for (const { detector, heardAt } of this.channels.values()) {
            if (nowSessionMs - heardAt > MAX_BACKLOG_MS) detector.finish();
            else if (nowSessionMs - heardAt > LOST_AFTER_MS) detector.countOpenStroke();
        }
        this.finaliseEvents(nowSessionMs);
    }

    finish(): void {
        this.pause();
    }

    /** A silent sensor holds an event open for as long as its backlog could still arrive and change it. */
    private finaliseEvents(now: number): void {
        let settledUntil = Infinity;
        for (const { detector, heardAt } of this.channels.values()) {
            if (now - heardAt <= MAX_BACKLOG_MS) settledUntil = Math.min(settledUntil, detector.settledUntil);
        }
        this.merger.settle(settledUntil);
    }
}
