import type { Mount, SessionType } from '../../src/contract';
import { type DetectedEvent, MotionPipeline } from '../../src/motion';
import { COUNTS_PER_DPS, type Reading, type Sample, toCount } from '../../src/sensor';
import { SimulatedMotion, type Stroke, type Swing } from '../../src/simulation';

export const PROPERTY = { seed: 20270106, numRuns: 60 };
export const CLEAN_SWING: Swing = { peakDps: 1200, durationMs: 150 };

/** A flat burst about one axis, with gravity alone on the accelerometer. */
export const steady = (dps: number, ms: number): Reading[] =>
    Array.from({ length: ms / 10 }, () => ({ ax: 0, ay: 0, az: 2048, gx: toCount(dps * COUNTS_PER_DPS), gy: 0, gz: 0 }));

export const rest = (ms: number) => steady(0, ms);

/** A number is a rest of that many ms. */
export function simulate(script: (Swing | Stroke | 'runUp' | number)[], seed = 1, mount: Mount = 'wrist'): Reading[] {
    const motion = new SimulatedMotion({ mount, seed });
    const readings: Reading[] = [];
    for (const step of script) {
        if (step === 'runUp') motion.runUp();
        else if (typeof step === 'object') motion.swing(step);
        else for (let ms = 0; ms < step; ms += 10) readings.push(motion.next());
        while (motion.busy) readings.push(motion.next());
    }
    return readings;
}

/** A pipeline, and everything that came out of it. */
export class Rig {
    readonly samples: Sample[] = [];
    readonly reports: { event: DetectedEvent; final: boolean }[] = [];
    readonly pipeline: MotionPipeline;

    constructor(type: SessionType = 'batting', mounts: Mount[] = ['wrist']) {
        this.pipeline = new MotionPipeline({
            type,
            onSample: (_sensorId, sample) => this.samples.push(sample),
            onEvent: (event, final) => this.reports.push({ event, final }),
        });
        mounts.forEach((mount) => this.pipeline.addSensor(mount, mount));
    }

    /** Sends readings 10 ms apart by the counter, arriving `spacing` apart. */
    send(readings: Reading[], { counter = 0, at = 0, spacing = 10, sensor = 'wrist' } = {}): this {
        readings.forEach((reading, i) => this.pipeline.push(sensor, { ...reading, t: (counter + 10 * i) >>> 0 }, at + spacing * i));
        return this;
    }

    finish(): DetectedEvent[] {
        this.pipeline.finish();
        return this.reports.filter(({ final }) => final).map(({ event }) => event);
    }
}

export const detect = (readings: Reading[], type: SessionType = 'batting') => new Rig(type).send(readings).finish();
export const statuses = (events: DetectedEvent[]) => events.map(({ status }) => status);
export const counted = (events: DetectedEvent[]) => events.filter(({ status }) => status === 'counted');
