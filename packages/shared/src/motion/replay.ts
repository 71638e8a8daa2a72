import { LIMITS, type MotionEvent } from '../contract';
import { angularSpeedDps, COUNTS_PER_DPS, COUNTS_PER_G, MAX_GAP_MS, type Sample } from '../sensor/sample';
import {
    addScaled,
    cross,
    dot,
    inverse,
    length,
    NO_ROTATION,
    type Quaternion,
    RADIANS_PER_DEGREE,
    rotate,
    scale,
    turn,
    type Vector,
    ZERO,
} from './geometry';
import { indexAt } from './movement';
import { speedKmh } from './speed';
import { restoreSwing, verticalsAt } from './swing';
import { SWING_AFTER_MS, SWING_BEFORE_MS } from './technique';

export interface ReplayFrame {
    /** From the peak. */
    ms: number;
    speedKmh: number;
    /** The unit vector along the bat or arm, away from the body: x is the way the swing travels at its peak, and z is up. */
    pointing: Vector;
}

type Swing = Pick<MotionEvent, 'peakAtMs' | 'mount' | 'clipped' | 'technique'>;

const USUAL_DOWNSWING_MS = 300;
const BACKLIFT_MS = 700;
const LEAD_IN_MS = 200;
const FOLLOW_THROUGH_MS = 400;
const QUIET_SHARE = 0.1;

/** The `seq` of each chunk that measuring or replaying a swing reads. */
export function chunksAround({ peakAtMs }: Pick<Swing, 'peakAtMs'>): number[] {
    const [first, last] = [Math.max(0, peakAtMs - SWING_BEFORE_MS), Math.min(LIMITS.sessionMs - 1, peakAtMs + SWING_AFTER_MS)];
    return [...new Set([first, last].map((t) => Math.floor(t / LIMITS.chunkMs)))];
}

const gyroOf = ({ gx, gy, gz }: Sample): Vector => [gx, gy, gz];

/** The unit vector along the first of these that has a part at right angles to the unit vector `to`. */
function across(to: Vector, ...candidates: Vector[]): Vector {
    const parts = [...candidates, [1, 0, 0] as const, [0, 1, 0] as const].map((v) => addScaled(v, to, -dot(v, to)));
    const part = parts.find((v) => length(v) > 1e-6) ?? ZERO;
    return scale(part, 1 / length(part));
}

/** The samples on either side of the peak, for as long as each step holds. */
function runAround(samples: readonly Sample[], peak: Sample, holds: (from: Sample, to: Sample) => boolean): Sample[] {
    let first = samples.indexOf(peak);
    let last = first;
    while (first > 0 && holds(samples[first], samples[first - 1])) first--;
    while (last + 1 < samples.length && holds(samples[last], samples[last + 1])) last++;
    return samples.slice(first, last + 1);
}

/** For each sample, the rotation from the sensor's axes then to its axes at the peak. */
function orientationsOf(samples: readonly Sample[], peak: Sample): Map<Sample, Quaternion> {
    const orientations = new Map([[peak, NO_ROTATION]]);
    for (const direction of [1, -1]) {
        let orientation = NO_ROTATION;
        for (let i = samples.indexOf(peak); samples[i + direction]; i += direction) {
            const [from, to] = [samples[i], samples[i + direction]];
            const radians = ((to.t - from.t) * RADIANS_PER_DEGREE) / 2000 / COUNTS_PER_DPS;
            orientation = turn(orientation, scale(addScaled(gyroOf(from), gyroOf(to), 1), radians));
            orientations.set(to, orientation);
        }
    }
    return orientations;
}

/**
 * The turn of the bat or arm through one swing, from its sensor's samples. Null if they do not hold it.
 * The strapping is unknown, but over a whole swing the pushes along the path cancel, and leave the pull towards its centre.
 */
export function replayOf(stored: readonly Sample[], swing: Swing): ReplayFrame[] | null {
    const { peakAtMs, mount, clipped, technique } = swing;
    const recordedPeak = stored[indexAt(stored, peakAtMs)];
    if (!recordedPeak || recordedPeak.t - peakAtMs > MAX_GAP_MS) return null;

    const { restored, peak } = clipped ? restoreSwing(stored, peakAtMs) : { restored: stored, peak: recordedPeak };
    const peakDps = angularSpeedDps(peak);
    const [vertical] = verticalsAt(stored, [peak.t]);
    if (!vertical || peakDps === 0) return null;

    const beforeMs = (technique?.downswingMs ?? USUAL_DOWNSWING_MS) + (technique?.backliftDeg ? BACKLIFT_MS : LEAD_IN_MS);
    const isShown = (from: Sample, { t }: Sample) =>
        Math.abs(t - from.t) <= MAX_GAP_MS && t >= peak.t - beforeMs && t <= peak.t + FOLLOW_THROUGH_MS;
    const samples = runAround(restored, peak, isShown);
    if (samples.length < 2) return null;
    const orientations = orientationsOf(samples, peak);
    const orientationAt = (sample: Sample) => orientations.get(sample) ?? NO_ROTATION;
    const [up, axis] = [vertical, gyroOf(peak)].map((v) => scale(v, 1 / length(v)));

    const isInSwing = (_: Sample, to: Sample) => dot(gyroOf(to), axis) >= QUIET_SHARE * peakDps * COUNTS_PER_DPS;
    const pull = runAround(samples, peak, isInSwing).reduce((sum, sample) => {
        const gravity = rotate(inverse(orientationAt(sample)), scale(up, COUNTS_PER_G));
        return addScaled(sum, addScaled([sample.ax, sample.ay, sample.az], gravity, -1), 1);
    }, ZERO);
    const outwards = across(axis, scale(pull, -1));
    const forwards = across(up, cross(axis, outwards));
    const left = cross(up, forwards);

    return samples.map((sample) => {
        const pointing = rotate(orientationAt(sample), outwards);
        return {
            ms: sample.t - peak.t,
            speedKmh: speedKmh(angularSpeedDps(sample), mount),
            pointing: [dot(pointing, forwards), dot(pointing, left), dot(pointing, up)],
        };
    });
}
