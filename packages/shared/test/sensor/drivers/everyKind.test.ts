import fc from 'fast-check';
import { AXES, decodeChunk, DRIVERS, encodeChunk, isClipped, recognise, SENSOR_KINDS, toCount } from '../../../src/sensor';
import { Link, messagesOf, steps, twinPlaying } from '../../support/link';
import { CLEAN_SWING, counted, detect, PROPERTY, rest, Rig, simulate, steady } from '../../support/rig';

const NET = simulate([2000, CLEAN_SWING, 3000, { peakDps: 900, durationMs: 200 }, 3000, CLEAN_SWING, 2000]);

function eventsOf(link: Link) {
    const rig = new Rig();
    link.samples.forEach((sample, i) => rig.pipeline.push('wrist', sample, link.arrivals[i]));
    return counted(rig.finish());
}

/** The size of all that an object holds, functions aside. */
const sizeOf = (held: object) => JSON.stringify(held).length;

test('other devices are not recognised', () => {
    for (const name of [null, '', 'Polar H10 1234', 'Headphones']) expect(recognise(name, ['180d'])).toBeNull();
});

describe.each(SENSOR_KINDS)('%s', (kind) => {
    const driver = DRIVERS[kind];
    const messages = messagesOf(kind, NET);
    const motion = messages.filter(({ characteristic }) => characteristic === driver.subscribe[0]);

    test('is recognised by what it advertises, or by its service', () => {
        const { name, advertisedServices } = twinPlaying(kind, NET);
        expect(recognise(name, advertisedServices)).toBe(kind);
        expect(recognise(null, [driver.service.toUpperCase()])).toBe(kind);
    });

    test('is set up from its factory state, and gives about 100 even samples a second, no later than it says', () => {
        const link = new Link(kind).hear(messages);
        expect(link).toMatchObject({
            replies: driver.setUp.filter(({ awaitsReply }) => awaitsReply).length,
            dropped: 0,
            problems: [],
        });
        expect(link.samples.length).toBeGreaterThan(0.95 * NET.length);
        expect(steps(link.samples).filter((step) => Math.abs(step - 10) > 2)).toEqual([]);
        const waits = link.samples.map(({ t }, i) => link.arrivals[i] - (t - link.samples[0].t)).sort((a, b) => a - b);
        expect(waits[waits.length >> 1]).toBeLessThan(driver.lagMs + 30);
    });

    test('finds the same swings as the readings themselves', () => {
        const expected = detect(NET);
        const found = eventsOf(new Link(kind).hear(messages));
        expect(found).toHaveLength(3);
        found.forEach((event, i) => {
            expect(Math.abs(event.peakSpeedKmh / expected[i].peakSpeedKmh - 1)).toBeLessThan(0.02);
            expect(Math.abs(event.planeAngleDeg! - expected[i].planeAngleDeg!)).toBeLessThan(3);
        });
    });

    test('a swing that it shares with a prompt sensor counts once, from the first second on', () => {
        const readings = simulate([1000, CLEAN_SWING, 3000]);
        const rig = new Rig('batting', ['bat', 'wrist']);
        const link = new Link(kind).hear(messagesOf(kind, readings));
        [
            ...link.samples.map((sample, i) => ({ id: 'bat', sample, at: link.arrivals[i] })),
            ...readings.map((reading, i) => ({ id: 'wrist', sample: { ...reading, t: 10 * i }, at: 10 * i })),
        ]
            .sort((a, b) => a.at - b.at)
            .forEach(({ id, sample, at }) => rig.pipeline.push(id, sample, at));
        expect(rig.finish()).toMatchObject([{ status: 'counted', mount: 'bat' }]);
    });

    test.each([
        [1950, false],
        [2600, true],
        [-2600, true],
    ])('a stored turn of %i °/s says whether it was clipped', (dps, clipped) => {
        const turn = steady(0, 1500).map((reading) => ({ ...reading, gx: dps * 16.4 }));
        const { samples } = new Link(kind).hear(messagesOf(kind, turn));
        const stored = decodeChunk(encodeChunk(samples.map((sample, t) => ({ ...sample, t }))));
        expect(new Set(stored.map(isClipped))).toEqual(new Set([clipped]));
    });

    test('acceleration stops at its range', () => {
        const blow = rest(1500).map((reading) => ({ ...reading, ax: 20 * 2048 }));
        expect(new Link(kind).hear(messagesOf(kind, blow)).samples[0].ax / 2048).toBeCloseTo(driver.rangeG, 1);
    });

    test('lost notifications move no later swing', () => {
        const whole = eventsOf(new Link(kind).hear(messages));
        const found = eventsOf(new Link(kind).hear(messages.filter(({ atMs }) => atMs < 3000 || atMs > 4200)));
        expect(found).toHaveLength(3);
        found.forEach(({ t }, i) => expect(Math.abs(t - whole[i].t)).toBeLessThan(50));
    });

    test('a new link carries the time on', () => {
        const [before, after] = [0, 6000].map((from) => new Link(kind).hear(messages.filter(({ atMs }) => atMs >= from)).samples);
        expect(Math.abs(before.at(-1)!.t - after.at(-1)!.t)).toBeLessThan(30);
    });

    const rubbish = fc.oneof(
        fc.uint8Array({ maxLength: 600, size: 'max' }),
        fc.tuple(fc.constantFrom(...messages), fc.nat(240)).map(([{ bytes }, length]) => bytes.slice(0, length)),
        fc
            .tuple(fc.constantFrom(...messages), fc.nat(), fc.nat(255))
            .map(([{ bytes }, at, value]) => bytes.map((byte, i) => (i === at % bytes.length ? value : byte)))
    );

    test('after random, cut and altered bytes it finds its footing, having given nothing but counts', () => {
        const early = messages.filter(({ atMs }) => atMs < 3000);
        const late = motion.filter(({ atMs }) => atMs >= 3000);
        const expected = new Link(kind).hear(messages).samples.at(-1)!;
        fc.assert(
            fc.property(fc.array(rubbish, { minLength: 1, maxLength: 30 }), (frames) => {
                const noise = frames.map((bytes) => ({ characteristic: driver.subscribe[0], bytes, atMs: 3000 }));
                const { samples } = new Link(kind).hear([...early, ...noise, ...late]);
                const isCounts = (sample) =>
                    sample.t === sample.t >>> 0 && AXES.every((axis) => sample[axis] === toCount(sample[axis]));
                expect(samples.every(isCounts)).toBe(true);
                // Within the noise, since a decoder that averages may group the samples anew.
                for (const field of ['t', ...AXES] as const) expect(samples.at(-1)![field]).toBeCloseTo(expected[field], -2);
            }),
            PROPERTY
        );
    });

    test('endless rubbish is counted, and does not pile up', () => {
        const link = new Link(kind);
        const frames = fc.sample(rubbish, { ...PROPERTY, numRuns: 1000 });
        let largest = 0;
        for (let round = 0; round < 10; round++) {
            link.hear(
                frames.map((bytes, i) => ({ characteristic: driver.subscribe[i % driver.subscribe.length], bytes, atMs: round }))
            );
            largest = Math.max(largest, sizeOf(link.decoder));
        }
        expect(link.dropped).toBeGreaterThan(1000);
        expect(largest).toBeLessThan(200_000);
    });
});
