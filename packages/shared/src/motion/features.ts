// What a movement was like. Nothing here depends on how the sensor is strapped on.
import { accelerationG, angularSpeedDps, type Sample, SAMPLE_INTERVAL_MS } from '../sensor/sample';
import { between, indexAt, type Movement } from './movement';

const STROKE_HALF_MS = 200;
/** The stroke's own build-up and finish are no evidence of what surrounds it. */
const STROKE_REACH_MS = 300;
const LEAD_IN_MS = 3000;
export const LEAD_OUT_MS = 1000;
const LEAST_LEAD_IN_SAMPLES = 50;
const LEAST_LEAD_OUT_SAMPLES = 30;
/** In samples: a runner lands every 260 to 460 ms. */
const FOOTFALL_PERIODS = [26, 30, 34, 38, 42, 46];
const HARDEST_FOOTFALL_G = 5;
/** A sensor on a bat feels a tap on the crease far harder than a wrist does. */
const HARDEST_KNOCK_G = 4;
const RESTING_DPS = 15;

export interface SwingFeatures {
    /** The angle travelled over the whole movement. */
    travelDeg: number;
    /** Median acceleration over the movement: the centripetal pull of a swing at arm's length. */
    pullG: number;
    /** The acceleration held for a third of the 400 ms around the peak, which a knock does not raise. */
    heldG: number;
    /** The acceleration held for a tenth of them: the hit. */
    topG: number;
}

export interface LeadInFeatures {
    /** The sharpest change in acceleration from one sample to the next, in the 3 s before. */
    leadInKnockG: number;
    leadInFootfallG: number;
}

export interface LeadOutFeatures {
    /** The highest acceleration in the second after. */
    leadOutJoltG: number;
    leadOutFootfallG: number;
}

/** A part is null where the recording does not reach that far. */
export interface Features {
    /** It passed the start threshold. */
    triggered: boolean;
    swing: SwingFeatures;
    leadIn: LeadInFeatures | null;
    leadOut: LeadOutFeatures | null;
    /** The arm was still for most of the second before, or after, as far as the recording shows. */
    restsBefore: boolean;
    restsAfter: boolean;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const quantile = (values: number[], share: number) => Float64Array.from(values).sort()[Math.floor(share * (values.length - 1))];
const restsFor = (ms: number, samples: Sample[]) =>
    samples.filter((sample) => angularSpeedDps(sample) >= RESTING_DPS).length * SAMPLE_INTERVAL_MS <= ms / 2;

/** The size of whatever repeats at a running pace: alike one period later, and opposite half a period later. */
function footfallG(accelerations: number[]): number {
    const capped = accelerations.map((g) => Math.min(g, HARDEST_FOOTFALL_G));
    const level = sum(capped) / capped.length;
    const swings = capped.map((g) => g - level);
    const likeness = (lag: number) => {
        let total = 0;
        for (let i = lag; i < swings.length; i++) total += swings[i] * swings[i - lag];
        return total / (swings.length - lag);
    };
    const periods = FOOTFALL_PERIODS.filter((period) => period + 10 < swings.length);
    return Math.sqrt(Math.max(0, ...periods.map((period) => (likeness(period) - likeness(period / 2)) / 2)));
}

function describeSwing(samples: readonly Sample[], { startedAt, endedAt, peak }: Movement): SwingFeatures {
    const whole = between(samples, startedAt, endedAt);
    const corePulls = between(samples, peak.t - STROKE_HALF_MS, peak.t + STROKE_HALF_MS).map(accelerationG);
    return {
        travelDeg: (sum(whole.map(angularSpeedDps)) * SAMPLE_INTERVAL_MS) / 1000,
        pullG: quantile(whole.map(accelerationG), 0.5),
        heldG: quantile(corePulls, 0.65),
        topG: quantile(corePulls, 0.9),
    };
}

function describeLeadIn(samples: readonly Sample[], peakAtMs: number, lastStrokeMs: number): LeadInFeatures | null {
    const before = between(samples, peakAtMs - STROKE_REACH_MS - LEAD_IN_MS, peakAtMs - STROKE_HALF_MS);
    const clearOfStroke = indexAt(before, peakAtMs - STROKE_REACH_MS + 1);
    if (clearOfStroke < LEAST_LEAD_IN_SAMPLES) return null;
    const pulls = before.map(accelerationG);
    let knockG = 0;
    for (let i = 1 + indexAt(before, lastStrokeMs + STROKE_REACH_MS); i < pulls.length; i++)
        knockG = Math.max(knockG, Math.abs(pulls[i] - pulls[i - 1]));
    return {
        leadInKnockG: Math.min(knockG, HARDEST_KNOCK_G),
        // Over less than a second, one wind-up looks like a rhythm.
        leadInFootfallG: clearOfStroke * SAMPLE_INTERVAL_MS < 1000 ? 0 : footfallG(pulls.slice(0, clearOfStroke)),
    };
}

/** All that is known when a movement ends. The last stroke, which ended at `lastStrokeMs`, is no knock. */
export function describeMovement(samples: readonly Sample[], movement: Movement, lastStrokeMs = -Infinity): Features {
    const buildUpFrom = movement.peak.t - STROKE_REACH_MS;
    return {
        triggered: movement.triggeredAt !== null,
        swing: describeSwing(samples, movement),
        leadIn: describeLeadIn(samples, movement.peak.t, lastStrokeMs),
        leadOut: null,
        restsBefore: restsFor(1000, between(samples, buildUpFrom - 1000, buildUpFrom)),
        restsAfter: true,
    };
}

/** Adds what followed, up to `LEAD_OUT_MS` after the peak. */
export function withLeadOut(features: Features, samples: readonly Sample[], movement: Movement): Features {
    const { peak } = movement;
    const swing = describeSwing(samples, movement);
    const after = between(samples, peak.t + STROKE_REACH_MS, peak.t + LEAD_OUT_MS);
    if (after.length < LEAST_LEAD_OUT_SAMPLES) return { ...features, swing };
    const pulls = after.map(accelerationG);
    return {
        ...features,
        swing,
        leadOut: { leadOutJoltG: Math.max(...pulls), leadOutFootfallG: footfallG(pulls) },
        restsAfter: restsFor(LEAD_OUT_MS - STROKE_REACH_MS, after),
    };
}
