import { END_THRESHOLD_DPS, START_THRESHOLD_DPS } from '../motion/thresholds';
import { SAMPLE_INTERVAL_MS } from '../sensor/sample';

/** 10 ms of a movement in one plane. */
export interface Step {
    dps: number;
    /** Vertical acceleration of the whole body, in g. */
    bounceG: number;
    /** Angular acceleration, for a movement smooth enough to have a likely one. */
    dpsPerS?: number;
}

export interface Swing {
    peakDps: number;
    /** From the first sample above the start threshold to the first below the end threshold. */
    durationMs: number;
    /** 0 is flat and 90 upright. Chosen from the seed when left out. */
    planeAngleDeg?: number;
}

/** A whole stroke in one plane. The downswing and the follow-through last as long as their angles take. */
export interface Stroke {
    peakDps: number;
    /** 0 for none, as in a delivery. */
    backliftDeg: number;
    arcDeg: number;
    followThroughDeg: number;
    planeAngleDeg?: number;
}

const BACKLIFT_MS = 600;
const STRIDE_MS = 700;
const STRIDES = 4;
const RUNNING_ARM_DPS = 640;
const FOOTFALL_G = 1.2;

const stepsOver = (ms: number, at: (share: number, index: number) => number, bounce?: (share: number) => number): Step[] => {
    const count = Math.max(1, Math.round(ms / SAMPLE_INTERVAL_MS));
    return Array.from({ length: count }, (_, i) => ({ dps: at(i / count, i), bounceG: bounce?.(i / count) ?? 0 }));
};

/** A smooth turn that starts and ends at rest. */
const gentleTurn = (peakDps: number, ms: number): Step[] => stepsOver(ms, (share) => peakDps * Math.sin(Math.PI * share));

/** Speed rises to the peak, and falls from it, along a quarter of a sine wave. */
export const quarterWaveMs = (turnDeg: number, peakDps: number): number => (1000 * turnDeg * Math.PI) / 2 / peakDps;

export function strokeSteps({ peakDps, backliftDeg, arcDeg, followThroughDeg }: Stroke): Step[] {
    const steps = [
        ...(backliftDeg ? gentleTurn((-backliftDeg * Math.PI * 1000) / 2 / BACKLIFT_MS, BACKLIFT_MS) : []),
        ...stepsOver(quarterWaveMs(arcDeg, peakDps), (share) => peakDps * Math.sin((Math.PI / 2) * share)),
        ...stepsOver(quarterWaveMs(followThroughDeg, peakDps), (share) => peakDps * Math.cos((Math.PI / 2) * share)),
    ];
    const dpsAt = (i: number) => steps[i]?.dps ?? 0;
    return steps.map((step, i) => ({ ...step, dpsPerS: (dpsAt(i + 1) - dpsAt(i - 1)) / ((2 * SAMPLE_INTERVAL_MS) / 1000) }));
}

export function swingSteps({ peakDps, durationMs }: Swing): Step[] {
    if (peakDps <= START_THRESHOLD_DPS) return gentleTurn(peakDps, durationMs);
    const first = Math.min(peakDps, START_THRESHOLD_DPS * 1.05);
    const last = END_THRESHOLD_DPS * 1.25;
    const count = Math.max(1, Math.round(durationMs / SAMPLE_INTERVAL_MS));
    const peakIndex = Math.floor(count / 3);
    return [
        ...stepsOver(60, (share) => START_THRESHOLD_DPS * share ** 2),
        ...stepsOver(durationMs, (_, i) =>
            i < peakIndex
                ? first + (peakDps - first) * Math.sin(((Math.PI / 2) * i) / peakIndex)
                : last + (peakDps - last) * Math.cos(((Math.PI / 2) * (i - peakIndex)) / (count - peakIndex))
        ),
        ...stepsOver(60, (share) => END_THRESHOLD_DPS * 0.75 * (1 - share) ** 2),
    ];
}

/** An arm pumping to and fro over two footfalls a stride, working up to a pace that passes the start threshold. */
export const runUpSteps = (): Step[] =>
    stepsOver(
        STRIDES * STRIDE_MS,
        (share) => RUNNING_ARM_DPS * Math.min(1, 0.4 + share) * Math.sin(2 * Math.PI * STRIDES * share) ** 3,
        (share) => FOOTFALL_G * (0.4 - Math.cos(4 * Math.PI * STRIDES * share)) * Math.min(1, share * 10)
    );
