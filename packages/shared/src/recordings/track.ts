import { MAX_GAP_MS } from '../sensor/sample';
import { ruinedTimes } from './layout';
import { RECORDING_LIMITS, RecordingError } from './limits';

/** Rows that come in bunches can be this far apart with nothing lost. */
const BUNCH_MS = 500;
const STRAY_MS = 60_000;
const COARSEST_TIME_MS = 1000;
const MOST_BACKWARD_SHARE = 0.1;
const MOST_SHARED_TIMES = 0.01;
const MEDIAN_OF = 20_000;
const LEAST_CHANGES = 10;
const LONGEST_HOLD_MS = 50;

/** One instrument's rows: times in ms, and x, y and z in the file's unit. */
export class Track {
    length = 0;
    times = new Float64Array(1024);
    values = new Float32Array(3 * 1024);

    push(t: number, x: number, y: number, z: number): void {
        if (this.length === this.times.length) {
            const { times, values } = this;
            this.times = new Float64Array(Math.ceil(1.5 * times.length));
            this.values = new Float32Array(3 * this.times.length);
            this.times.set(times);
            this.values.set(values);
        }
        const at = 3 * this.length;
        this.times[this.length++] = t;
        this.values[at] = x;
        this.values[at + 1] = y;
        this.values[at + 2] = z;
    }

    sizeAt(row: number): number {
        const { values } = this;
        return Math.sqrt(values[3 * row] ** 2 + values[3 * row + 1] ** 2 + values[3 * row + 2] ** 2);
    }

    stepAt(row: number): number {
        return this.times[row + 1] - this.times[row];
    }

    /** Drops the rows that `keep` turns down, and returns how many. The last row has no `next`, and is given NaN. */
    filter(keep: (t: number, lastKept: number, next: number) => boolean): number {
        const { times, values, length } = this;
        let kept = 0;
        for (let row = 0; row < length; row++) {
            if (!keep(times[row], kept ? times[kept - 1] : -Infinity, row + 1 < length ? times[row + 1] : NaN)) continue;
            if (kept < row) {
                times[kept] = times[row];
                values.copyWithin(3 * kept, 3 * row, 3 * row + 3);
            }
            kept++;
        }
        this.length = kept;
        return length - kept;
    }
}

/** The median of `valueAt` over a spread of `count` rows, leaving out NaN. NaN if that leaves none. */
export function medianOf(count: number, valueAt: (row: number) => number): number {
    const picks = Math.max(0, Math.min(count, MEDIAN_OF));
    // The golden ratio's steps fall in with no rhythm that the rows may have.
    const rowOf = (pick: number) => (picks === count ? pick : Math.floor(((pick * 0.6180339887) % 1) * count));
    const values = Float64Array.from({ length: picks }, (_, pick) => valueAt(rowOf(pick))).filter((value) => !Number.isNaN(value));
    return values.sort()[values.length >> 1] ?? NaN;
}

const medianStep = (track: Track) => medianOf(track.length - 1, (row) => track.stepAt(row) || NaN);

/** Rows a second, leaving out the gaps. */
export function rowRateHz(track: Track): number {
    const gapMs = Math.max(BUNCH_MS, 1.5 * medianStep(track));
    let [steps, ms] = [0, 0];
    for (let row = 0; row < track.length - 1; row++) {
        const step = track.stepAt(row);
        if (step > gapMs) continue;
        steps++;
        ms += step;
    }
    return ms ? (1000 * steps) / ms : 0;
}

function spaceEvenly({ times, length }: Track, tickMs: number): void {
    const gapMs = Math.max(BUNCH_MS, 1.5 * tickMs);
    for (let first = 0, last = 0; last < length; last++) {
        if (last + 1 < length && times[last + 1] - times[last] <= gapMs) continue;
        const step = (times[last] - times[first]) / (last - first);
        for (let row = first + 1; row < last; row++) times[row] = times[first] + (row - first) * step;
        first = last + 1;
    }
}

/** Makes the times increase, and returns the number of rows that had to go. Bunched or coarse times are spread evenly. */
export function mendTimes(track: Track, areArrivals: boolean): number {
    const rows = track.length;
    // One row far ahead of both its neighbours, such as a row of totals, must not cost all that follow it.
    const isStray = (t: number, last: number, next: number) => last > -Infinity && t - last > STRAY_MS && !(next >= t);
    const backward = track.filter((t, last, next) => t >= last && !isStray(t, last, next));
    if (backward > Math.max(1, MOST_BACKWARD_SHARE * rows))
        throw new RecordingError('the times go backwards. A file must hold one recording from one sensor, oldest row first');
    if (track.times[track.length - 1] - track.times[0] > RECORDING_LIMITS.hours * 3_600_000)
        throw new RecordingError(`the times span over ${RECORDING_LIMITS.hours} hours. Check the unit in the time column's header`);

    let shared = 0;
    for (let row = 0; row < track.length - 1; row++) if (track.stepAt(row) === 0) shared++;
    const tickMs = medianStep(track);
    if (shared > rows / 2 && !(tickMs <= COARSEST_TIME_MS)) throw ruinedTimes('the times stand still for seconds on end');
    if (areArrivals || shared > MOST_SHARED_TIMES * rows || tickMs * rowRateHz(track) < 500) spaceEvenly(track, tickMs);
    return backward + track.filter((t, last) => t > last);
}

/** Calls `visit` with the first row of each run of equal readings, and the row that ends it. */
function forEachHold({ values, length }: Track, visit: (first: number, next: number) => void): void {
    for (let first = 0, row = 1; row < length; row++) {
        const a = 3 * first;
        const b = 3 * row;
        if (values[a] === values[b] && values[a + 1] === values[b + 1] && values[a + 2] === values[b + 2]) continue;
        visit(first, row);
        first = row;
    }
}

/**
 * How often the readings really change, since some loggers write the last one again. Only readings over `movingSize` count,
 * as many sensors read the same at rest. Infinity where too few do.
 */
export function updateRateHz(track: Track, movingSize: number): number {
    const holds: number[] = [];
    forEachHold(track, (first, next) => {
        if (holds.length < MEDIAN_OF && track.stepAt(next - 1) <= MAX_GAP_MS)
            if (Math.min(track.sizeAt(first), track.sizeAt(next)) > movingSize) holds.push(track.times[next] - track.times[first]);
    });
    if (holds.length < LEAST_CHANGES) return Infinity;
    const longest = 3 * medianOf(holds.length, (index) => holds[index]);
    const usual = holds.filter((ms) => ms <= longest);
    return (1000 * usual.length) / usual.reduce((sum, ms) => sum + ms, 0);
}

/** Turns the steps that repeated readings make into slopes. */
export function smoothHolds(track: Track): void {
    const { times, values } = track;
    forEachHold(track, (first, next) => {
        const ms = times[next] - times[first];
        for (let at = 3 * (first + 1); ms <= LONGEST_HOLD_MS && at < 3 * next; at++) {
            const share = (times[Math.floor(at / 3)] - times[first]) / ms;
            values[at] += share * (values[3 * next + (at % 3)] - values[at]);
        }
    });
}
