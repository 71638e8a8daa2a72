import { END_THRESHOLD_DPS, START_THRESHOLD_DPS } from '../motion/thresholds';
import { SAMPLE_INTERVAL_MS } from '../sensor/sample';

/** 10 ms of a movement in one plane. */
export interface Step {
    dps: number;
    /** Vertical acceleration of the whole body, in g. */
    bounceG: number;
}

export interface Swing {
    peakDps: number;
    /** From the first sample above the start threshold to the first below the end threshold. */
    durationMs: number;
    /** 0 is flat and 90 upright. Chosen from the seed when left out. */
    planeAngleDeg?: number;
}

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
