import { LIMITS, type MotionEvent, type SessionType, type SessionUpload } from '@cricket/shared/contract';
import { MotionPipeline } from '@cricket/shared/motion';
import { type BundledChunk, encodeChunk, type Sample, SAMPLE_INTERVAL_MS } from '@cricket/shared/sensor';
import { SimulatedMotion, type Stroke } from '@cricket/shared/simulation';

const MS_PER_BALL = 30_000;
// The wait between balls is not simulated, so that the demo starts quickly.
const SAMPLED_MS = 5500;
const SWING_AT_MS = 3500;

const USUAL_STROKE: Record<SessionType, Required<Omit<Stroke, 'peakDps'>>> = {
    batting: { backliftDeg: 115, arcDeg: 130, followThroughDeg: 125, planeAngleDeg: 68 },
    bowling: { backliftDeg: 0, arcDeg: 190, followThroughDeg: 150, planeAngleDeg: 78 },
};

export interface Plan {
    label: string;
    type: SessionType;
    balls: number;
    typicalDps: number;
    /** The share of speed lost by the last ball. */
    fade?: number;
    /** Added to the backlift and the arc. */
    fullerDeg?: number;
}

/** Between -1 and 1, with no pattern to the eye, and the same on every run. */
export const scatter = (seed: number, index: number): number => Math.sin((seed + 1) * 91.7 + index * index * 12.9);

function strokeFor({ type, balls, typicalDps, fade = 0, fullerDeg = 0 }: Plan, seed: number, ball: number): Stroke {
    const usual = USUAL_STROKE[type];
    const lengthDeg = fullerDeg + 15 * scatter(seed + 100, ball);
    return {
        peakDps: typicalDps * (1 + 0.08 * scatter(seed, ball) - (fade * ball) / balls),
        backliftDeg: usual.backliftDeg && usual.backliftDeg + lengthDeg,
        arcDeg: usual.arcDeg + lengthDeg + 6 * scatter(seed + 200, ball),
        followThroughDeg: usual.followThroughDeg + 25 * scatter(seed + 300, ball),
        planeAngleDeg: usual.planeAngleDeg + (type === 'batting' ? 16 : 6) * scatter(seed + 400, ball),
    };
}

/** Plays simulated strokes through the pipeline of a live session. */
export function simulateSession(plan: Plan, endedAt: Date, seed: number): { upload: SessionUpload; chunks: BundledChunk[] } {
    const { label, type, balls } = plan;
    const mount = type === 'batting' ? 'bat' : 'wrist';
    const motion = new SimulatedMotion({ mount, seed });
    const events: MotionEvent[] = [];
    const bySeq = new Map<number, Sample[]>();
    const pipeline = new MotionPipeline({
        type,
        onSample(_, sample) {
            const seq = Math.floor(sample.t / LIMITS.chunkMs);
            if (!bySeq.get(seq)?.push(sample)) bySeq.set(seq, [sample]);
        },
        onEvent: ({ key, ...event }, final) => final && events.push({ id: crypto.randomUUID(), index: events.length, ...event }),
    });
    pipeline.addSensor(mount, mount);

    const durationMs = balls * MS_PER_BALL;
    for (let ball = 0; ball < balls; ball++) {
        for (let ms = 0; ms < SAMPLED_MS; ms += SAMPLE_INTERVAL_MS) {
            if (ms === SWING_AT_MS) motion.swing(strokeFor(plan, seed, ball));
            const t = ball * MS_PER_BALL + ms;
            pipeline.push(mount, { t, ...motion.next() }, t);
        }
    }
    pipeline.finish();

    const upload: SessionUpload = {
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
    return { upload, chunks: [...bySeq].map(([seq, held]) => ({ sensorId: mount, seq, gzipped: encodeChunk(held) })) };
}
