import {
    addScaled,
    dot,
    length,
    NO_ROTATION,
    RADIANS_PER_DEGREE,
    rotate,
    scale,
    turn,
    type Vector,
    ZERO,
} from '../motion/geometry';
import { COUNTS_PER_DPS, COUNTS_PER_G, MAX_GAP_MS, type Sample, SAMPLE_INTERVAL_MS } from './sample';

/** A sample, and when it reached the phone, in ms since the check began. */
export interface Arrival {
    sample: Sample;
    atMs: number;
}

type SensorFault = 'silent' | 'slow' | 'fast' | 'gravity' | 'drift' | 'gaps' | 'deadGyro' | 'axes' | 'scale';

/** `still` and `turn` are what the user should do now. `unfinished` says nothing about the sensor. */
export type CheckState =
    | { stage: 'still' | 'turn' }
    | { stage: 'passed' | 'unfinished'; message: string }
    | { stage: 'failed'; fault: SensorFault; message: string };

const WANTED_HZ = 1000 / SAMPLE_INTERVAL_MS;
const RATE_TOLERANCE = 0.2;
const GRAVITY_TOLERANCE = 0.1;
const SCALE_TOLERANCE = 0.1;
const MAX_DRIFT_DPS = 15;
/** Samples arrive in bunches, so a rate needs a few seconds of them. */
const RATE_MS = 4000;
const GIVE_UP_MS = 30_000;
/** A steady hand stays within these for that long. */
const REST = { ms: 1000, g: 0.1, dps: 15 };
const TURNED_OVER_DEG = 120;
/** How far gravity may be from where the gyro puts it: at rest, and on the way, where the hand adds its own push. */
const MAX_ERROR_DEG = { atRest: 20, onTheWay: 45 };
const DEAD_GYRO_DEG = 10;

interface Rest {
    first: number;
    last: number;
    gravity: Vector;
    drift: Vector;
}

const forceG = ({ ax, ay, az }: Sample): Vector => scale([ax, ay, az], 1 / COUNTS_PER_G);
const spinDps = ({ gx, gy, gz }: Sample): Vector => scale([gx, gy, gz], 1 / COUNTS_PER_DPS);
const distance = (a: Vector, b: Vector) => length(addScaled(a, b, -1));
const mean = (vectors: Vector[]) => vectors.reduce((sum, v) => addScaled(sum, v, 1 / vectors.length), ZERO);
const degreesBetween = (a: Vector, b: Vector) =>
    Math.acos(Math.max(-1, Math.min(1, dot(a, b) / (length(a) * length(b))))) / RADIANS_PER_DEGREE;
const failed = (fault: SensorFault, message: string): CheckState => ({ stage: 'failed', fault, message });

/** Judges a sensor that is held still and then turned over, from all that it has sent so far. */
export function checkSensor(arrivals: readonly Arrival[], elapsedMs: number): CheckState {
    if (elapsedMs - (arrivals.at(-1)?.atMs ?? 0) > RATE_MS)
        return failed('silent', 'It is sending no readings. Switch it off and on, and connect again.');

    const rateHz = arrivalRate(arrivals);
    const samples = arrivals.map(({ sample }) => sample);
    const rests = findRests(samples);
    const fault = (rateHz !== null && rateFault(rateHz)) || rests.map(restFault).find(Boolean);
    if (fault) return fault;

    const to = rests.find(({ gravity }) => degreesBetween(gravity, rests[0].gravity) >= TURNED_OVER_DEG);
    if (to && rateHz !== null) {
        const earlier = rests.slice(0, rests.indexOf(to)).reverse();
        const from = earlier.find(({ gravity }) => degreesBetween(gravity, to.gravity) >= TURNED_OVER_DEG)!;
        const message = `${Math.round(rateHz)} readings a second. Gravity and turning both read true.`;
        return turnFault(samples.slice(from.last, to.first + 1), from, to) ?? { stage: 'passed', message };
    }

    if (elapsedMs < GIVE_UP_MS) return { stage: rests.length > 0 ? 'turn' : 'still' };
    const message =
        rests.length > 0
            ? 'It did not come to rest upside down. Turn it right over, then let it lie.'
            : 'It never kept still. Lay it on a bench or on the ground.';
    return { stage: 'unfinished', message };
}

/** By the phone's clock, since some sensors have none. The median, so that a moment's hold-up in the phone does not count. */
function arrivalRate(arrivals: readonly Arrival[]): number | null {
    if (arrivals.length < 2 || arrivals.at(-1)!.atMs - arrivals[0].atMs < RATE_MS) return null;
    const bunchEnds = arrivals.flatMap(({ atMs }, index) => (atMs === arrivals[index + 1]?.atMs ? [] : { index, atMs }));
    const rates = bunchEnds
        .slice(bunchEnds.length >> 1)
        .map((end, at) => (1000 * (end.index - bunchEnds[at].index)) / (end.atMs - bunchEnds[at].atMs));
    return rates.sort((a, b) => a - b)[rates.length >> 1];
}

function findRests(samples: Sample[]): Rest[] {
    const rests: Rest[] = [];
    let first = 0;
    for (let next = 1; next <= samples.length; next++) {
        const steady =
            next < samples.length &&
            distance(forceG(samples[next]), forceG(samples[first])) < REST.g &&
            distance(spinDps(samples[next]), spinDps(samples[first])) < REST.dps;
        if (steady) continue;
        if (samples[next - 1].t - samples[first].t >= REST.ms) {
            // Its ends hold the last of one movement and the first of the next.
            const quarter = (next - first) >> 2;
            const middle = samples.slice(first + quarter, next - quarter);
            const [gravity, drift] = [mean(middle.map(forceG)), mean(middle.map(spinDps))];
            rests.push({ first: first + quarter, last: next - 1 - quarter, gravity, drift });
        }
        first = next;
    }
    return rests;
}

function rateFault(rateHz: number): CheckState | null {
    const found = `${Math.round(rateHz)} readings arrive a second, not ${WANTED_HZ}`;
    if (rateHz < WANTED_HZ * (1 - RATE_TOLERANCE))
        return failed('slow', `${found}, so it would miss swings. Bring it closer, and connect again.`);
    if (rateHz > WANTED_HZ / (1 - RATE_TOLERANCE))
        return failed('fast', `${found}, so its timings would be wrong. Switch it off and on, and connect again.`);
    return null;
}

function restFault({ gravity, drift }: Rest): CheckState | null {
    const advice = 'Reset and calibrate it in its maker’s app.';
    if (Math.abs(length(gravity) - 1) > GRAVITY_TOLERANCE)
        return failed('gravity', `At rest it feels ${length(gravity).toFixed(2)} g, not 1, so planes would be wrong. ${advice}`);
    if (length(drift) > MAX_DRIFT_DPS)
        return failed('drift', `At rest it reads a turn of ${Math.round(length(drift))}° a second. ${advice}`);
    return null;
}

/** Gravity shows how far the sensor really turned. The gyro's scale is the one that makes its own story match. */
function turnFault(samples: Sample[], from: Rest, to: Rest): CheckState | null {
    const steps = samples.slice(1).map((sample, index) => {
        const ms = sample.t - samples[index].t;
        const turnDeg = scale(addScaled(spinDps(sample), from.drift, -1), ms / 1000);
        return { ms, turnDeg, force: forceG(sample) };
    });
    if (steps.some(({ ms }) => ms < 0 || ms > MAX_GAP_MS))
        return failed('gaps', 'Some readings were lost on the way. Bring it closer to the phone, and check again.');
    const totalDeg = steps.reduce((sum, { turnDeg }) => sum + length(turnDeg), 0);
    if (totalDeg < DEAD_GYRO_DEG) return failed('deadGyro', 'It did not feel the turn, so it cannot measure a swing.');

    const fit = (reads: number) => {
        let up = from.gravity;
        let onTheWay = 0;
        for (const { turnDeg, force } of steps) {
            up = rotate(turn(NO_ROTATION, scale(turnDeg, -RADIANS_PER_DEGREE / reads)), up);
            onTheWay += ((degreesBetween(up, force) || 0) * length(turnDeg)) / totalDeg;
        }
        const atRest = degreesBetween(up, to.gravity);
        // Half a turn and one and a half end alike, so the way there has a say too.
        return { reads, onTheWay, atRest, cost: atRest + onTheWay / 2 };
    };
    const bestAround = (middle: number, ratio: number, reach: number) =>
        Array.from({ length: 2 * reach + 1 }, (_, step) => fit(middle * ratio ** (step - reach))).reduce((a, b) =>
            b.cost < a.cost ? b : a
        );
    // From a tenth to ten times, and then to within 1%.
    const best = bestAround(bestAround(1, 1.15, 17).reads, 1.015, 7);

    if (best.atRest > MAX_ERROR_DEG.atRest || best.onTheWay > MAX_ERROR_DEG.onTheWay)
        return failed('axes', 'The turn that it felt does not match how gravity moved. Check again, turning it more slowly.');
    if (Math.abs(best.reads - 1) <= SCALE_TOLERANCE) return null;
    const error = `${Math.round(Math.abs(best.reads - 1) * 100)}% ${best.reads < 1 ? 'low' : 'high'}`;
    return failed('scale', `It reads turning about ${error}, and speeds would too. Reset it in its maker’s app.`);
}
