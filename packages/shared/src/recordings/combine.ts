// Puts instruments that ran at their own rates onto one clock, at the 100 Hz that the detector expects.
import { END_THRESHOLD_DPS } from '../motion/thresholds';
import { angularSpeedDps, COUNTS_PER_DPS, MAX_GAP_MS, SAMPLE_INTERVAL_MS, toCount } from '../sensor/sample';
import type { Progress } from './files';
import { SampleList, SampleSummary } from './samples';
import type { Track } from './track';

/** An accelerometer may run slower than the gyroscope, and start a moment after it. */
const ACCELERATION_REACH_MS = 250;
export const ROWS_A_STEP = 4096;

/** A track, and the raw counts in each of its units. */
export interface Source {
    track: Track;
    scale: number;
}

/** Reads a source between its rows, at times that never go back. */
export class Cursor {
    x = 0;
    y = 0;
    z = 0;
    private row = 0;

    constructor(
        private readonly source: Source,
        private readonly reachMs = ACCELERATION_REACH_MS
    ) {}

    /** False where no row is within reach. */
    moveTo(t: number): boolean {
        const { times, values, length } = this.source.track;
        const { scale } = this.source;
        while (this.row + 1 < length && times[this.row + 1] <= t) this.row++;
        const { row } = this;
        const next = Math.min(row + 1, length - 1);
        if (!(length && Math.min(Math.abs(t - times[row]), Math.abs(times[next] - t)) <= this.reachMs)) return false;
        const share = next > row && t > times[row] ? (t - times[row]) / (times[next] - times[row]) : 0;
        const [a, b] = [3 * row, 3 * next];
        this.x = scale * (values[a] + share * (values[b] - values[a]));
        this.y = scale * (values[a + 1] + share * (values[b + 1] - values[a + 1]));
        this.z = scale * (values[a + 2] + share * (values[b + 2] - values[a + 2]));
        return true;
    }
}

interface Combined {
    samples: SampleList;
    summary: SampleSummary;
    /** The first sample's time on the tracks' clock. */
    originMs: number;
    /** Gyroscope rows that had no acceleration near them. */
    unmatched: number;
}

/** A peak falls between the new times, so its own reading takes the place of the nearest sample's. */
function keepPeaks(samples: SampleList, { track, scale }: Source, originMs: number): void {
    const { times, values } = track;
    const speedAt = (index: number) => angularSpeedDps(samples.at(Math.max(0, Math.min(samples.length - 1, index))));
    for (let row = 0, index = 0, fastest = 0; row < track.length; row++) {
        const dps = (track.sizeAt(row) * scale) / COUNTS_PER_DPS;
        if (dps < Math.min(END_THRESHOLD_DPS, fastest)) continue;
        fastest = Math.max(fastest, dps);
        const t = times[row] - originMs;
        while (index + 1 < samples.length && samples.at(index).t < t - SAMPLE_INTERVAL_MS / 2) index++;
        const nearest = samples.at(index);
        if (Math.abs(nearest.t - t) > SAMPLE_INTERVAL_MS || dps <= Math.max(...[index - 1, index, index + 1].map(speedAt)))
            continue;
        const [gx, gy, gz] = [0, 1, 2].map((axis) => toCount(scale * values[3 * row + axis]));
        samples.set(index, { ...nearest, gx, gy, gz });
    }
}

/** Acceleration is the sum of `accelerations`. With `keepRows` each gyroscope row is a sample, and nothing is resampled. */
export async function combine(gyroscope: Source, accelerations: Source[], keepRows: boolean, onStep: Progress): Promise<Combined> {
    const { times, length } = gyroscope.track;
    const turn = new Cursor(gyroscope);
    const pulls = accelerations.map((source) => new Cursor(source));
    const samples = new SampleList();
    let [originMs, lastT, unmatched] = [NaN, -1, 0];

    function take(time: number): boolean {
        const sample = { t: 0, ax: 0, ay: 0, az: 0, gx: 0, gy: 0, gz: 0 };
        let [x, y, z] = [0, 0, 0];
        for (const pull of pulls) {
            if (!pull.moveTo(time)) return false;
            x += pull.x;
            y += pull.y;
            z += pull.z;
        }
        if (Number.isNaN(originMs)) originMs = time;
        sample.t = Math.round(time - originMs);
        if (sample.t <= lastT) return true;
        lastT = sample.t;
        turn.moveTo(time);
        sample.ax = toCount(x);
        sample.ay = toCount(y);
        sample.az = toCount(z);
        sample.gx = toCount(turn.x);
        sample.gy = toCount(turn.y);
        sample.gz = toCount(turn.z);
        samples.push(sample);
        return true;
    }

    for (let row = 0, tick = times[0]; row < length; row++) {
        // Nothing is made up across a gap.
        if (keepRows || (row > 0 && times[row] - times[row - 1] > MAX_GAP_MS)) tick = times[row];
        let matched = true;
        for (; tick <= times[row]; tick += SAMPLE_INTERVAL_MS) matched = take(tick);
        if (!matched) unmatched++;
        if (row % ROWS_A_STEP === 0) await onStep((0.8 * row) / length);
    }
    if (!keepRows && samples.length) keepPeaks(samples, gyroscope, originMs);

    const summary = new SampleSummary();
    for (let index = 0; index < samples.length; index++) {
        summary.add(samples.at(index));
        if (index % ROWS_A_STEP === 0) await onStep(0.8 + (0.2 * index) / samples.length);
    }
    return { samples, summary, originMs, unmatched };
}
