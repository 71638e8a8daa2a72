import type { SessionType, Technique } from '../contract';
import { angularSpeedDps, COUNTS_PER_DPS, MAX_GAP_MS, type Sample } from '../sensor/sample';
import {
    addScaled,
    degreesBetweenLines,
    dot,
    length,
    NO_ROTATION,
    RADIANS_PER_DEGREE,
    rotate,
    scale,
    turn,
    type Vector,
    ZERO,
} from './geometry';
import { indexAt } from './movement';
import { START_THRESHOLD_DPS } from './thresholds';

/** How far before and after the peak a swing's samples are read. */
export const SWING_BEFORE_MS = 3500;
export const SWING_AFTER_MS = 1000;

const LONGEST_DOWNSWING_MS = 1500;
const QUIET_SHARE = 0.1;
const LEAST_BACKLIFT_DEG = 10;
const LONGEST_PAUSE_MS = 1000;
/** The cosine of 45°. */
const SAME_WAY = Math.SQRT1_2;
const STANCE_DPS = 12;
const STANCE_MS = 100;

interface Step {
    /** The sample that the step reaches. */
    sample: Sample;
    /** In degrees, in the sensor's axes at the peak, and pointing forwards in time whichever way the walk goes. */
    turned: Vector;
}

/** Walks away from the peak, until the samples end or break. Each call gives the next step. */
function walk(samples: readonly Sample[], peakIndex: number, direction: 1 | -1, forMs: number): () => Step | null {
    let index = peakIndex;
    let orientation = NO_ROTATION;
    return () => {
        const from = samples[index];
        const sample = samples[index + direction];
        if (!sample || Math.abs(sample.t - from.t) > MAX_GAP_MS || Math.abs(sample.t - samples[peakIndex].t) > forMs) return null;
        index += direction;
        const k = Math.abs(sample.t - from.t) / 2000 / COUNTS_PER_DPS;
        const own: Vector = [(from.gx + sample.gx) * k, (from.gy + sample.gy) * k, (from.gz + sample.gz) * k];
        const turned = rotate(orientation, own);
        orientation = turn(orientation, scale(own, direction * RADIANS_PER_DEGREE));
        return { sample, turned };
    };
}

/** Back to where the turn was last quiet, or went the other way. Null if the samples do not reach that far. */
function findDownswing(next: () => Step | null, peak: Sample): { start: Sample; turned: Vector } | null {
    const quietDps = QUIET_SHARE * angularSpeedDps(peak);
    let downswing = { start: peak, turned: ZERO };
    for (let step = next(); step && peak.t - step.sample.t <= LONGEST_DOWNSWING_MS; step = next()) {
        if (dot(step.turned, downswing.turned) < 0) return downswing;
        downswing = { start: step.sample, turned: addScaled(downswing.turned, step.turned, 1) };
        if (angularSpeedDps(step.sample) < quietDps) return downswing;
    }
    return null;
}

/** On back from the downswing, through any pause at the top, to where the bat was still or was going the other way. */
function findBackliftDeg(next: () => Step | null, downswing: { start: Sample; turned: Vector }): number | null {
    const isDownwards = (turned: Vector) => dot(turned, downswing.turned) > SAME_WAY * length(turned) * length(downswing.turned);
    let lift = ZERO;
    let highestDeg = 0;
    let movedAt = Infinity;
    for (let step = next(); step; step = next()) {
        const { t } = step.sample;
        const dps = angularSpeedDps(step.sample);
        lift = addScaled(lift, step.turned, 1);
        if (dps >= STANCE_DPS) movedAt = t;
        if (highestDeg >= LEAST_BACKLIFT_DEG) {
            if (movedAt - t >= STANCE_MS || highestDeg - length(lift) > LEAST_BACKLIFT_DEG) return highestDeg;
        } else if (downswing.start.t - t > LONGEST_PAUSE_MS) return null;
        // The slow first part of the downswing is not yet the top.
        else if (isDownwards(lift)) lift = ZERO;
        // An earlier stroke, and no backlift.
        if (dps > START_THRESHOLD_DPS) return null;
        highestDeg = Math.max(highestDeg, length(lift));
    }
    return null;
}

function findFollowThroughDeg(next: () => Step | null, peak: Sample): number | null {
    const quietDps = QUIET_SHARE * angularSpeedDps(peak);
    let turned = ZERO;
    for (let step = next(); step; step = next()) {
        if (dot(step.turned, turned) < 0) return length(turned);
        turned = addScaled(turned, step.turned, 1);
        if (angularSpeedDps(step.sample) < quietDps) return length(turned);
    }
    return null;
}

const tenths = (value: number | null) => (value === null ? null : Math.round(value * 10) / 10);

/** `up` is vertical in the sensor's axes at the peak. From a wrist or forearm the figures describe the hands, not the bat. */
export function measureTechnique(samples: readonly Sample[], peakAtMs: number, up: Vector | null, type: SessionType): Technique {
    const peakIndex = indexAt(samples, peakAtMs);
    const peak = samples[peakIndex];
    const earlier = walk(samples, peakIndex, -1, SWING_BEFORE_MS);
    const found = findDownswing(earlier, peak);
    const downswing = found && length(found.turned) > 0 ? found : null;
    return {
        backliftDeg: tenths(downswing && type === 'batting' ? findBackliftDeg(earlier, downswing) : null),
        downswingMs: downswing && peak.t - downswing.start.t,
        arcDeg: tenths(downswing && length(downswing.turned)),
        planeDeg: tenths(downswing && up && degreesBetweenLines(downswing.turned, up)),
        followThroughDeg: tenths(findFollowThroughDeg(walk(samples, peakIndex, 1, SWING_AFTER_MS), peak)),
    };
}
