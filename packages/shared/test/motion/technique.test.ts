import fc from 'fast-check';
import { MOUNTS } from '../../src/contract';
import { measureStoredSwing, speedKmh } from '../../src/motion';
import { quarterWaveMs } from '../../src/simulation/movements';
import { CLEAN_SWING, detect, PROPERTY, rest, Rig, simulate, steady } from '../support/rig';

const DRIVE = { peakDps: 1200, backliftDeg: 100, arcDeg: 150, followThroughDeg: 120, planeAngleDeg: 70 };
const anyStroke = fc.record({
    peakDps: fc.integer({ min: 750, max: 1900 }),
    backliftDeg: fc.integer({ min: 30, max: 150 }),
    arcDeg: fc.integer({ min: 90, max: 220 }),
    followThroughDeg: fc.integer({ min: 80, max: 200 }),
    planeAngleDeg: fc.integer({ min: 0, max: 90 }),
});

test('a stroke at any strapping gives its plane within 3°, its angles within 10° and its time within 40 ms', () => {
    fc.assert(
        fc.property(anyStroke, fc.integer(), fc.constantFrom(...MOUNTS), (stroke, seed, mount) => {
            const [{ technique }, ...others] = detect(simulate([4000, stroke, 1500], seed, mount));
            expect(others).toEqual([]);
            expect(Math.abs(technique.planeDeg - stroke.planeAngleDeg)).toBeLessThan(3);
            expect(Math.abs(technique.downswingMs - quarterWaveMs(stroke.arcDeg, stroke.peakDps))).toBeLessThan(40);
            for (const angle of ['backliftDeg', 'arcDeg', 'followThroughDeg'])
                expect(Math.abs(technique[angle] - stroke[angle])).toBeLessThan(10);
        }),
        PROPERTY
    );
});

test('a pause at the top does not hide the backlift', () => {
    const [{ technique }] = detect([...rest(1000), ...steady(-150, 600), ...rest(500), ...steady(900, 150), ...rest(1200)]);
    expect(technique.backliftDeg).toBeCloseTo(90, -1);
});

test('what the motion does not show is null', () => {
    expect(detect(simulate([4000, DRIVE, 1500]), 'bowling')[0].technique).toMatchObject({ backliftDeg: null });
    const [, second] = detect(simulate([4000, DRIVE, 1100, CLEAN_SWING, 1500]));
    expect(second.technique).toMatchObject({ backliftDeg: null, arcDeg: expect.any(Number) });
    expect(Object.values(detect([...steady(700, 100), ...steady(900, 100)])[0].technique)).toEqual(Array(5).fill(null));
});

test('stored samples give the figures that Live gave', () => {
    const rig = new Rig().send(simulate([4000, DRIVE, 3000, { ...DRIVE, peakDps: 3600 }, 1500]));
    const events = rig.finish();
    expect(events.map(({ clipped }) => clipped)).toEqual([false, true]);
    for (const event of events) expect(event).toMatchObject(measureStoredSwing(rig.samples, event, 'batting'));
    expect(measureStoredSwing(rig.samples.slice(0, 300), events[0], 'batting')).toEqual({ technique: null });
});

test('a clipped swing keeps its floor, and gains an estimate near the truth', () => {
    fc.assert(
        fc.property(fc.integer(), fc.integer({ min: 2300, max: 3000 }), (seed, peakDps) => {
            const [event] = detect(simulate([2000, { ...DRIVE, peakDps, arcDeg: 200, followThroughDeg: 200 }, 1500], seed));
            expect(event.estimatedSpeedKmh === undefined).toBe(!event.clipped);
            const estimate = event.estimatedSpeedKmh ?? event.peakSpeedKmh;
            expect(estimate).toBeGreaterThan(event.peakSpeedKmh - 0.06);
            expect(Math.abs(estimate / speedKmh(peakDps, 'wrist') - 1)).toBeLessThan(0.08);
        }),
        PROPERTY
    );
});
