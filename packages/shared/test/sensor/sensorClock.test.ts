import fc from 'fast-check';
import { SensorClock } from '../../src/sensor';
import { CLEAN_SWING, PROPERTY, rest, Rig, simulate, steady } from '../support/rig';

const [STILL] = rest(10);
const swing = [...steady(1200, 150), ...rest(10)];

function place(stamps: [counter: number, arrivedAt: number | null][], lastStored?: number): number[] {
    const times: number[] = [];
    const clock = new SensorClock(({ t }) => times.push(t), {
        samples: lastStored === undefined ? [] : [{ t: lastStored, ax: 0, ay: 0, az: 0, gx: 0, gy: 0, gz: 0 }],
    });
    stamps.forEach(([t, arrivedAt]) => clock.push({ ...STILL, t }, arrivedAt));
    return times;
}

test('a swing across the wrap of the counter keeps its length', () => {
    const events = new Rig().send([...swing, ...rest(1840), ...swing], { counter: 4294967216 }).finish();
    expect(events).toMatchObject([
        { t: 0, durationMs: 150 },
        { t: 2000, durationMs: 150 },
    ]);
});

test.each([0, 50_060, 4_000_000_000])('one wild stamp of %i is dropped', (wild) => {
    expect(place([50000, 50010, wild, 50020, 50010, 50030].map((t, i) => [t, i * 10]))).toEqual([0, 10, 20, 30]);
});

test.each([600_000, 0])('a restart from a counter of %i is anchored to its arrival', (counter) => {
    const rig = new Rig().send([...swing, ...rest(200)], { counter });
    const events = rig.send([...steady(5, 500), ...swing], { counter: 0, at: 5000 }).finish();
    expect(events.map(({ t }) => t)).toEqual([0, 5500]);
});

test('packets repeated after a reconnect add nothing', () => {
    const readings = simulate([3000, CLEAN_SWING, 1500]);
    const rig = new Rig().send(readings);
    rig.pipeline.addSensor('wrist', 'wrist');
    rig.send(readings.slice(-5), { counter: (readings.length - 5) * 10, at: 5000 });
    rig.send(readings.slice(250), { counter: 2500, at: 6000, spacing: 0 });
    expect(rig.finish()).toHaveLength(1);
    expect(rig.samples).toHaveLength(readings.length);
});

test('packets from before a long silence, repeated after it, add nothing', () => {
    const before = simulate([1000, CLEAN_SWING, 500]);
    const rig = new Rig().send(before).send(rest(500), { counter: 60_000, at: 60_000 });
    expect(rig.send(before, { counter: 0, at: 60_500, spacing: 0 }).finish()).toHaveLength(1);
});

test('the last few seconds of a silence, sent on reconnecting, keep their own time', () => {
    const missed = [...rest(1000), ...swing, ...rest(1840)];
    const rig = new Rig().send(rest(1000), { counter: 600_000 });
    expect(rig.send(missed, { counter: 606_000, at: 9000, spacing: 0 }).finish()).toMatchObject([{ t: 7000 }]);
});

test('a young counter that restarts is not taken for a backlog', () => {
    const rig = new Rig().send(rest(1000), { counter: 1000 });
    expect(rig.send(swing, { counter: 3000, at: 8000 }).finish()).toMatchObject([{ t: 8000 }]);
});

test.each([10, 20, 90])('a restart after only %i ms of counting is anchored to its arrival', (countedMs) => {
    const rig = new Rig().send(rest(countedMs));
    expect(rig.send([...steady(5, 500), ...swing], { counter: 0, at: 5000 }).finish()).toMatchObject([{ t: 5500 }]);
});

test('a stream that opens with a backlog does not stay ahead of real time', () => {
    const rig = new Rig().send(rest(3000), { spacing: 0 }).send(rest(2000), { counter: 3000, at: 0 });
    expect(rig.samples.at(-1)?.t).toBeLessThan(2000 + 320);
});

test('bunched or delayed packets are timed by the sensor', () => {
    expect(new Rig().send(swing, { spacing: 0 }).finish()).toMatchObject([{ durationMs: 150 }]);
    expect(new Rig().send([...steady(1200, 50), ...rest(10)], { spacing: 60 }).finish()).toEqual([]);
});

test('a silence closes a burst at its last sample', () => {
    expect(new Rig().send(steady(1200, 30)).send(rest(100), { counter: 2030, at: 2030 }).finish()).toEqual([]);
    expect(new Rig().send(steady(1200, 150)).send(rest(100), { counter: 2150, at: 2150 }).finish()).toMatchObject([
        { durationMs: 140 },
    ]);
});

test.each([0.999, 1.001])('a counter running at %f times real time stays within 60 ms over ten minutes', (rate) => {
    const stamps = Array.from({ length: 60_000 }, (_, i): [number, number] => [i * 10, (i * 10) / rate]);
    expect(Math.abs(place(stamps)[59_999] - stamps[59_999][1])).toBeLessThan(60);
});

test('a resumed session continues after its last stored sample', () => {
    expect(
        place(
            [
                [0, 4900],
                [10, 4910],
            ],
            5000
        )
    ).toEqual([5001, 5011]);
});

test('a recording keeps its gaps and continues after a restart', () => {
    expect(place([700, 710, 5700, 5710, 0, 10].map((t) => [t, null]))).toEqual([0, 10, 5000, 5010, 6010, 6020]);
});

test('times are whole, increasing and near arrival whatever the counter does', () => {
    const run = fc.record({
        counter: fc.oneof(fc.nat(20_000), fc.nat(2 ** 32 - 1)),
        packets: fc.integer({ min: 1, max: 80 }),
        wait: fc.nat(6000),
    });
    fc.assert(
        fc.property(fc.array(run, { maxLength: 20 }), (runs) => {
            const rig = new Rig();
            let now = 0.5;
            for (const { counter, packets, wait } of runs) {
                now += wait;
                for (let i = 0; i < packets; i++)
                    rig.pipeline.push('wrist', { ...STILL, t: (counter + 10 * i) >>> 0 }, (now += 10));
            }
            const times = rig.samples.map(({ t }) => t);
            expect(times.every((t, i) => Number.isInteger(t) && t > (times[i - 1] ?? -1) && t < now + 2500)).toBe(true);
        }),
        PROPERTY
    );
});
