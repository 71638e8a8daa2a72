import { accelerationG, angularSpeedDps, COUNTS_PER_DPS, type Sample, SAMPLE_INTERVAL_MS } from '../sensor/sample';
import { addScaled, length, ZERO } from './geometry';

const STROKE_HALF_MS = 150;
const LEAD_IN_MS = 1000;
/** The stroke's own build-up is no evidence of running. */
const BUILD_UP_MS = 200;

/** What a movement was like. None of it depends on how the sensor is strapped on. */
export interface Features {
    peakDps: number;
    /** The net angle turned in the 300 ms around the peak. A shake or a tap nets little. */
    sweepDeg: number;
    /** Mean acceleration over those 300 ms: the centripetal pull of a swing at arm's length. */
    pullG: number;
    /** Median departure from 1 g in the second before. Footfalls keep it high; one earlier stroke does not. */
    leadInG: number;
    /** Median angular speed in that second. */
    leadInDps: number;
}

const between = (samples: readonly Sample[], from: number, to: number) => samples.filter(({ t }) => t >= from && t <= to);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

export function describeMovement(history: readonly Sample[], peakAtMs: number, peakDps: number): Features {
    const stroke = between(history, peakAtMs - STROKE_HALF_MS, peakAtMs + STROKE_HALF_MS);
    const leadIn = between(history, peakAtMs - BUILD_UP_MS - LEAD_IN_MS, peakAtMs - BUILD_UP_MS);
    const sweep = stroke.reduce(
        (sum, { t, gx, gy, gz }, i) => addScaled(sum, [gx, gy, gz], (i ? t - stroke[i - 1].t : SAMPLE_INTERVAL_MS) / 1000),
        ZERO
    );
    return {
        peakDps,
        sweepDeg: length(sweep) / COUNTS_PER_DPS,
        pullG: mean(stroke.map(accelerationG)),
        leadInG: median(leadIn.map((sample) => Math.abs(accelerationG(sample) - 1))),
        leadInDps: median(leadIn.map(angularSpeedDps)),
    };
}
