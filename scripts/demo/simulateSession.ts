import type { MotionEvent, SessionType, SessionUpload } from '@cricket/shared/contract';
import { MotionPipeline } from '@cricket/shared/motion';
import { SAMPLE_INTERVAL_MS } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';

const MS_PER_BALL = 27_000;
// The wait between balls is not simulated, so that the demo starts quickly.
const SAMPLED_MS = 3500;
const SWING_AT_MS = 1500;

export interface Plan {
    label: string;
    type: SessionType;
    balls: number;
    typicalDps: number;
    /** The share of speed lost by the last ball. */
    fade?: number;
}

/** Between -1 and 1, with no pattern to the eye, and the same on every run. */
export const scatter = (seed: number, index: number): number => Math.sin((seed + 1) * 91.7 + index * index * 12.9);

/** Plays simulated swings through the pipeline of a live session. */
export function simulateSession({ label, type, balls, typicalDps, fade = 0 }: Plan, endedAt: Date, seed: number): SessionUpload {
    const mount = type === 'batting' ? 'bat' : 'wrist';
    const motion = new SimulatedMotion({ mount, seed });
    const events: MotionEvent[] = [];
    const pipeline = new MotionPipeline({
        type,
        onEvent: ({ key, ...event }, final) => final && events.push({ id: crypto.randomUUID(), index: events.length, ...event }),
    });
    pipeline.addSensor(mount, mount);

    const durationMs = balls * MS_PER_BALL;
    for (let ball = 0; ball < balls; ball++) {
        const effort = 1 + 0.08 * scatter(seed, ball) - (fade * ball) / balls;
        for (let ms = 0; ms < SAMPLED_MS; ms += SAMPLE_INTERVAL_MS) {
            if (ms === SWING_AT_MS) motion.swing({ peakDps: typicalDps * effort, durationMs: 150 });
            const t = ball * MS_PER_BALL + ms;
            pipeline.push(mount, { t, ...motion.next() }, t);
        }
    }
    pipeline.finish();

    return {
        id: crypto.randomUUID(),
        type,
        label,
        startedAt: new Date(endedAt.getTime() - durationMs).toISOString(),
        endedAt: endedAt.toISOString(),
        utcOffsetMin: -endedAt.getTimezoneOffset(),
        durationSec: durationMs / 1000,
        sensorMounts: [mount],
        signalLoss: [],
        missedDeliveries: 0,
        events,
    };
}
