// Judges whether the instruments that were read can show swings, and gets them ready to be combined.
import { COUNTS_PER_DPS, COUNTS_PER_G, MAX_GAP_MS } from '../sensor/sample';
import { SensorClock } from '../sensor/sensorClock';
import { Cursor, ROWS_A_STEP, type Source } from './combine';
import type { Progress } from './files';
import type { Role } from './formats';
import type { Instrument } from './layout';
import { excerpt, RECORDING_LIMITS, RecordingError } from './limits';
import { medianOf, mendTimes, rowRateHz, smoothHolds, type Track, updateRateHz } from './track';

const MOVING_DPS = 5;
const CALM_DPS = 30;
const LEAST_CALM_ROWS = 20;
const CALM_ROWS_SEEN = 5000;
/** Gravity alone is 1 g. */
const RESTING_G = { least: 0.5, most: 2 };
const LEAST_PLAUSIBLE_G = 0.1;
/** No sensor that is worn reads this, and an ordinary swing in deg/s that is taken for rad/s does. */
const MOST_DPS = 10_000;
/** Rows this near to 100 Hz are taken as they are, as the drivers' are. */
const KEPT_RATE_HZ = { least: 90, most: 112 };

export type Measured = Instrument & { track: Track };
export type Instruments = Partial<Record<Role, Measured>> & { gyroscope: Measured };

export interface Motion {
    gyroscope: Source;
    accelerations: Source[];
    rateHz: number;
    keepRows: boolean;
    warnings: string[];
}

const slowness = (rateHz: number) =>
    `the gyroscope updates ${rateHz < 1 ? 'less than once' : `${Math.min(Math.round(rateHz), RECORDING_LIMITS.leastRateHz - 1)} times`} a second, ` +
    `and a swing needs at least ${RECORDING_LIMITS.leastRateHz}`;

/** Raw counts carry a sensor's own counter, which may wrap, repeat or restart. */
export async function countedMotion({ gyroscope: { track: turns }, acceleration }: Instruments, onStep: Progress): Promise<Motion> {
    const pulls = acceleration?.track;
    if (!pulls) throw noAccelerometer();
    const { length } = turns;
    let [ordinarySteps, strongest] = [0, 0];
    for (let row = 0; row < length; row++) {
        const step = row ? Math.round(turns.times[row]) - Math.round(turns.times[row - 1]) : 0;
        if (step >= 1 && step <= MAX_GAP_MS) ordinarySteps++;
        strongest = Math.max(strongest, pulls.sizeAt(row));
    }
    if (ordinarySteps < (length - 1) / 4) throw new RecordingError('t_ms is not in milliseconds: rows should be about 10 apart');
    if (strongest > 0 && strongest < LEAST_PLAUSIBLE_G * COUNTS_PER_G)
        throw new RecordingError(`ax, ay and az are not raw counts: gravity alone should read about ${COUNTS_PER_G}`);

    // The clock never gives more rows than it has been given, so they are written back in place.
    turns.length = pulls.length = 0;
    const clock = new SensorClock(({ t, ax, ay, az, gx, gy, gz }) => {
        turns.push(t, gx, gy, gz);
        pulls.push(t, ax, ay, az);
    });
    const [a, g] = [pulls.values, turns.values];
    for (let row = 0, at = 0; row < length; row++, at += 3) {
        const t = Math.round(turns.times[row]) >>> 0;
        clock.push({ t, ax: a[at], ay: a[at + 1], az: a[at + 2], gx: g[at], gy: g[at + 1], gz: g[at + 2] }, null);
        if (row % ROWS_A_STEP === 0) await onStep(row / length);
    }
    const rateHz = rowRateHz(turns);
    return {
        gyroscope: { track: turns, scale: 1 },
        accelerations: [{ track: pulls, scale: 1 }],
        rateHz,
        keepRows: rateHz <= 1.5 * KEPT_RATE_HZ.most,
        warnings: rateHz && rateHz < RECORDING_LIMITS.leastRateHz ? [`swings may be missed: ${slowness(rateHz)}`] : [],
    };
}

const noAccelerometer = () =>
    new RecordingError(
        'there is a gyroscope but no accelerometer. Record both, and if they are in separate files choose them together, or their zip'
    );

function sourceOf({ track, scale, columns, role }: Measured, sign = 1): Source {
    if (scale !== null) return { track, scale: sign * scale };
    const { header, unit } = columns[0];
    const known = role === 'gyroscope' ? '(deg/s) or (rad/s)' : '(g) or (m/s^2)';
    const cause = unit ? 'do not give one unit that is known' : 'do not give their unit';
    throw new RecordingError(`the column ${excerpt(header)} and its fellows ${cause}. Put it in each header: ${known}`);
}

/** The size of the acceleration in g while the sensor is barely turning, or throughout if it never rests. */
function restingG(gyroscope: Source, accelerations: Source[]): number {
    const { track, scale } = gyroscope;
    const cursors = accelerations.map((source) => new Cursor(source));
    const [calm, all]: number[][] = [[], []];
    for (let row = 0; row < track.length; row += Math.ceil(track.length / CALM_ROWS_SEEN)) {
        if (!cursors.every((cursor) => cursor.moveTo(track.times[row]))) continue;
        const sums = (['x', 'y', 'z'] as const).map((axis) => cursors.reduce((sum, cursor) => sum + cursor[axis], 0));
        const size = Math.hypot(...sums) / COUNTS_PER_G;
        all.push(size);
        if (track.sizeAt(row) * scale < CALM_DPS * COUNTS_PER_DPS) calm.push(size);
    }
    if (calm.length >= LEAST_CALM_ROWS) return medianOf(calm.length, (index) => calm[index]);
    // Turning adds to it, so only too little proves anything.
    const median = medianOf(all.length, (index) => all[index]);
    return Math.min(median, RESTING_G.most);
}

/** The sources that add up to acceleration with gravity in it. */
function withGravity({ acceleration, linear, gravity }: Instruments, gyroscope: Source, sign: number): Source[] {
    const sums = [[acceleration], [linear, gravity], [acceleration, gravity]].filter((parts): parts is Measured[] =>
        parts.every((part) => part?.track.length)
    );
    if (sums.length === 0 && !linear) throw noAccelerometer();
    let leastG = 0;
    for (const parts of sums) {
        const sources = parts.map((part) => sourceOf(part, sign));
        leastG = restingG(gyroscope, sources);
        if (Number.isNaN(leastG))
            throw new RecordingError(
                "the gyroscope's and the accelerometer's times do not overlap. Choose the files of one recording"
            );
        if (leastG > RESTING_G.most)
            throw new RecordingError(
                `at rest the acceleration reads ${leastG.toFixed(1)} g, not 1 g. Check the unit of ${excerpt(parts[0].columns[0].header)}`
            );
        if (leastG >= RESTING_G.least) return sources;
    }
    const orUnit = sums.length ? ` (at rest it reads ${leastG.toFixed(2)} g, not 1 g), or its unit is wrong` : '';
    throw new RecordingError(
        `the acceleration has had gravity removed${orUnit}. Record it with gravity, or record Gravity as well`
    );
}

export async function measuredMotion(
    instruments: Instruments,
    areArrivals: boolean,
    upsideDown: boolean,
    onStep: Progress
): Promise<Motion> {
    let dropped = 0;
    for (const [index, { track }] of Object.values(instruments).entries()) {
        dropped = Math.max(dropped, mendTimes(track, areArrivals));
        await onStep(0.2 * index);
    }
    const { track, scale } = instruments.gyroscope;
    if (track.length < 2) throw new RecordingError('the gyroscope has no readings. Switch it on in the app that records');

    const rowsHz = rowRateHz(track);
    if (rowsHz > RECORDING_LIMITS.mostRateHz)
        throw new RecordingError(`the times give ${Math.round(rowsHz)} rows a second. Check the unit in the time column's header`);
    await onStep(0.7);
    const updatesHz = updateRateHz(track, scale ? (MOVING_DPS * COUNTS_PER_DPS) / scale : Infinity);
    const isHeld = updatesHz < 0.9 * rowsHz;
    const rateHz = isHeld ? updatesHz : rowsHz;
    if (rateHz < RECORDING_LIMITS.leastRateHz) {
        const repeats = isHeld ? 'its rows repeat: ' : '';
        throw new RecordingError(`${repeats}${slowness(rateHz)}. Set the rate to 100 Hz and record again`);
    }
    if (isHeld) smoothHolds(track);
    await onStep(0.9);

    const gyroscope = sourceOf(instruments.gyroscope);
    let wild = 0;
    for (let row = 0; row < track.length; row++) if (track.sizeAt(row) * gyroscope.scale > MOST_DPS * COUNTS_PER_DPS) wild++;
    if (wild) {
        const header = excerpt(instruments.gyroscope.columns[0].header);
        throw new RecordingError(`the gyroscope reads over ${MOST_DPS} °/s, which no sensor can. Check the unit of ${header}`);
    }
    return {
        gyroscope,
        accelerations: withGravity(instruments, gyroscope, upsideDown ? -1 : 1),
        rateHz,
        keepRows: rowsHz >= KEPT_RATE_HZ.least && rowsHz <= KEPT_RATE_HZ.most,
        warnings: dropped ? [`${dropped === 1 ? '1 row was' : `${dropped} rows were`} left out for being out of time order`] : [],
    };
}
