import fc from 'fast-check';
import { AXES, checkSensor, DRIVERS, SENSOR_KINDS, toCount } from '../../src/sensor';
import { captureTwin, createTwin, SimulatedMotion } from '../../src/simulation';
import { PROPERTY } from '../support/rig';

const RUNS = { ...PROPERTY, numRuns: 25 };

/** Any strap angle, and any unhurried turn that ends roughly upside down, delivered in bunches by a slightly shaky hand. */
const handling = fc.record({
    seed: fc.nat(),
    turnDeg: fc.integer({ min: 150, max: 210 }),
    turnMs: fc.integer({ min: 1200, max: 3000 }),
    planeAngleDeg: fc.integer({ min: 75, max: 90 }),
    bunch: fc.integer({ min: 1, max: 24 }),
    driftDps: fc.integer({ min: -6, max: 6 }),
});
const PLAIN = { seed: 1, turnDeg: 180, turnMs: 1500, planeAngleDeg: 90, bunch: 4, driftDps: 0 };

function handle({ seed, turnDeg, turnMs, planeAngleDeg, bunch, driftDps }, spoil = (sample) => sample, length = 800) {
    const motion = new SimulatedMotion({ mount: 'forearm', seed });
    return Array.from({ length }, (_, index) => {
        if (index === 200) motion.swing({ peakDps: (turnDeg * Math.PI * 500) / turnMs, durationMs: turnMs, planeAngleDeg });
        const sample = { t: 7000 + index * 10, ...motion.next() };
        sample.gx += toCount(16.4 * (driftDps + 3 * Math.sin(index / 2)));
        sample.ay += toCount(40 * Math.cos(index / 2));
        return { sample: spoil(sample), atMs: Math.ceil((index + 1) / bunch) * bunch * 10 };
    });
}

const judge = (arrivals) => checkSensor(arrivals, arrivals.at(-1).atMs);
const times = (axes, factor) => (sample) => ({ ...sample, ...Object.fromEntries(axes.map((a) => [a, sample[a] * factor])) });
const [ACCELEROMETER, GYRO] = [AXES.slice(0, 3), AXES.slice(3)];

test('a sound sensor passes, and is never failed on the way', () => {
    const passes = fc.property(handling, (way) => {
        const arrivals = handle(way);
        const stages = [50, 150, 250, 420].map((count) => judge(arrivals.slice(0, count)).stage);
        expect(stages).toEqual(['still', 'turn', 'turn', expect.stringMatching(/turn|passed/)]);
        expect(judge(arrivals).stage).toBe('passed');
    });
    fc.assert(passes, RUNS);
});

test.each(SENSOR_KINDS)('a %s twin passes through its own driver, however its frames are held up', (kind) => {
    const passes = fc.property(fc.nat(), (seed) => {
        const readings = handle({ ...PLAIN, seed }, undefined, 1000).map(({ sample }) => sample);
        const twin = createTwin(kind, () => readings.shift());
        const arrivals = [];
        let atMs = 0;
        const ignore = () => {};
        const onSample = (sample) => arrivals.push({ sample, atMs });
        const decoder = DRIVERS[kind].decoder({
            onSample,
            onBattery: ignore,
            onReply: ignore,
            onDropped: ignore,
            onProblem: ignore,
        });
        let state = checkSensor([], 0);
        for (const [index, message] of captureTwin(twin, DRIVERS[kind], 8000, seed).entries()) {
            atMs = message.atMs;
            decoder.receive(message.characteristic, message.bytes, atMs);
            if (index % 25 === 0 && !('message' in state)) state = checkSensor(arrivals, atMs);
        }
        expect('message' in state ? state : judge(arrivals)).toEqual({
            stage: 'passed',
            message: expect.stringMatching(/^(9[7-9]|10\d) readings/),
        });
    });
    fc.assert(passes, { ...RUNS, numRuns: 8 });
});

test('a gyro on the wrong scale is named, with its error', () => {
    const named = fc.property(handling, fc.constantFrom(0.125, 0.25, 0.5, 0.85, 1.15, 2), (way, factor) => {
        const { fault, message } = judge(handle({ ...way, driftDps: 0 }, times(GYRO, factor)));
        const [, percent, side] = /(\d+)% (low|high)/.exec(message);
        expect(fault).toBe('scale');
        expect((1 + (side === 'low' ? -percent : +percent) / 100) / factor).toBeCloseTo(1, 1);
    });
    fc.assert(named, RUNS);
});

test.each([
    ['gravity', (way) => handle(way, times(ACCELEROMETER, 0.5)), /0\.5\d g|0\.49 g/],
    ['gravity', (way) => handle(way, times(ACCELEROMETER, 0)), /0\.00 g/],
    ['drift', (way) => handle({ ...way, driftDps: 40 }), /40° a second/],
    ['deadGyro', (way) => handle(way, times(GYRO, 0)), /did not feel/],
    ['axes', (way) => handle({ ...way, turnDeg: 180 }, times(GYRO, -1)), /does not match/],
    ['slow', (way) => handle(way).filter((_, index) => index % 10 === 0), /^10 readings/],
    ['slow', (way) => handle(way).filter((_, index) => index % 2 === 0), /^(49|5[0-2]) readings/],
    ['fast', (way) => handle(way, undefined, 1000).map((one) => ({ ...one, atMs: one.atMs / 2 })), /^(19|20)\d readings/],
    ['gaps', (way) => handle(way).filter((_, index) => index < 250 || index > 270), /lost/],
])('%s is named', (fault, arrivalsOf, words) => {
    const named = fc.property(handling, (way) =>
        expect(judge(arrivalsOf(way))).toEqual({ stage: 'failed', fault, message: expect.stringMatching(words) })
    );
    fc.assert(named, { ...RUNS, numRuns: 10 });
});

test('a phone that stalls for a second does not fail the sensor', () => {
    const stalled = fc.property(fc.integer({ min: 0, max: 7000 }), (from) => {
        const late = (atMs) => (atMs > from && atMs < from + 1000 ? from + 1000 : atMs);
        expect(judge(handle(PLAIN).map((one) => ({ ...one, atMs: late(one.atMs) }))).stage).toBe('passed');
    });
    fc.assert(stalled, RUNS);
});

test('silence is a fault, and a check that the user did not finish is not', () => {
    expect(checkSensor([], 1000)).toEqual({ stage: 'still' });
    expect(checkSensor([], 5000)).toMatchObject({ fault: 'silent' });
    expect(checkSensor(handle(PLAIN).slice(0, 150), 6000)).toMatchObject({ fault: 'silent' });

    const halfTurned = handle({ ...PLAIN, turnDeg: 90 }, undefined, 3000);
    expect(judge(halfTurned)).toEqual({ stage: 'unfinished', message: expect.stringMatching(/upside down/) });
    const waved = handle(PLAIN, (sample) => ({ ...sample, gz: 2000 * Math.sin(sample.t / 200) }), 3000);
    expect(judge(waved)).toEqual({ stage: 'unfinished', message: expect.stringMatching(/never kept still/) });
});
