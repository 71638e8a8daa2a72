import { accelerationG, angularSpeedDps, COUNTS_PER_DPS, type Sample, SAMPLE_INTERVAL_MS } from '../sensor/sample';
import { addScaled, length, ZERO } from './geometry';

const STROKE_HALF_MS = 150;
const LEAD_IN_MS = 1000;
export const LEAD_OUT_MS = 1000;
/** The stroke's own build-up is no evidence of running. */
const BUILD_UP_MS = 200;

/** What a movement was like. None of it depends on how the sensor is strapped on. */
export interface Features {
    peakDps: number;
    /** The net angle turned in the 300 ms around the peak. A shake or a tap nets little. */
    sweepDeg: number;
    /** Mean acceleration over those 300 ms: the centripetal pull of a swing at arm's length. */
    pullG: number;
    /** Mean departure from 1 g in the second before. Footfalls keep it high. */
    leadInG: number;
    /** Median angular speed in that second: a runner's arm never rests. Null at the start of a recording. */
    leadInDps: number | null;
}

const between = (samples: readonly Sample[], from: number, to: number) => samples.filter(({ t }) => t >= from && t <= to);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
const median = (values: number[]) => (values.length ? values.sort((a, b) => a - b)[values.length >> 1] : null);

/** The mean departure from 1 g, limited by how much the readings vary: a steady offset is not a jolt. */
function joltOf(accelerations: number[]): number {
    const departureFrom = (level: number) => mean(accelerations.map((g) => Math.abs(g - level)));
    return Math.min(departureFrom(1), 2 * departureFrom(mean(accelerations)));
}

const activityOf = (samples: Sample[]) => ({
    joltG: joltOf(samples.map(accelerationG)),
    dps: median(samples.map(angularSpeedDps)),
});

/** How busy the arm was from the end of a stroke until `LEAD_OUT_MS` after its peak. */
export const describeLeadOut = (history: readonly Sample[], peakAtMs: number) =>
    activityOf(between(history, peakAtMs + BUILD_UP_MS, peakAtMs + LEAD_OUT_MS));

export function describeMovement(history: readonly Sample[], peakAtMs: number, peakDps: number): Features {
    const stroke = between(history, peakAtMs - STROKE_HALF_MS, peakAtMs + STROKE_HALF_MS);
    const leadIn = activityOf(between(history, peakAtMs - BUILD_UP_MS - LEAD_IN_MS, peakAtMs - BUILD_UP_MS));
    const sweep = stroke.reduce(
        (sum, { t, gx, gy, gz }, i) => addScaled(sum, [gx, gy, gz], (i ? t - stroke[i - 1].t : SAMPLE_INTERVAL_MS) / 1000),
        ZERO
    );
    return {
        peakDps,
        sweepDeg: length(sweep) / COUNTS_PER_DPS,
        pullG: mean(stroke.map(accelerationG)),
        leadInG: leadIn.joltG,
        leadInDps: leadIn.dps,
    };
}
