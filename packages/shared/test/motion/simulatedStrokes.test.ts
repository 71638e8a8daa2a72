import fc from 'fast-check';
import { NO_ROTATION, rotate, turn, type Vector } from '../../src/motion/geometry';
import type { Reading } from '../../src/sensor';
import { CLEAN_SWING, counted, detect, PROPERTY, simulate, statuses, steady } from '../support/rig';

const DEFENSIVE_PUSH = { peakDps: 480, durationMs: 400 };
const BACKLIFT = { peakDps: 260, durationMs: 600 };
const BAT_TAP = { peakDps: 400, durationMs: 140 };

const forAnyStrapping = (check: (seed: number) => void) => fc.assert(fc.property(fc.integer(), check), PROPERTY);

describe('running', () => {
    test.each([
        ['a quick bowler', { peakDps: 1600, durationMs: 200 }],
        ['a slow spinner', { peakDps: 720, durationMs: 300 }],
    ])('the run-up of %s is set aside and the delivery counts', (_name, delivery) => {
        forAnyStrapping((seed) => {
            const events = detect(simulate([2000, 'runUp', delivery, 1500], seed), 'bowling');
            expect(statuses(events)).toContain('setAside');
            expect(counted(events)).toHaveLength(1);
            expect(counted(events)[0].peakAngularSpeedDps).toBeCloseTo(delivery.peakDps, 0);
        });
    });

    test('running between the wickets adds no shot', () => {
        forAnyStrapping((seed) => {
            const events = detect(simulate([2000, CLEAN_SWING, 'runUp', 1500], seed));
            expect(statuses(events).filter((status) => status !== 'setAside')).toEqual(['counted']);
        });
    });

    test('a flick of the wrist on the move is not a delivery', () => {
        const flick = [...steady(900, 100), ...steady(0, 1500)];
        const walking = steady(100, 1500).map((reading, i) => ({ ...reading, az: i % 50 < 25 ? 2700 : 1400 }));
        expect(statuses(detect([...walking, ...flick], 'bowling'))).toEqual(['setAside']);
        expect(statuses(detect([...steady(0, 1500), ...flick], 'bowling'))).toEqual(['counted']);
    });

    test('a set-aside gives its own reason', () => {
        const twirl = steady(900, 100);
        const fidgeting = steady(60, 1500);
        const knocking = fidgeting.map((reading, i) => (i === 70 ? { ...reading, az: 16_000 } : reading));
        const reasonsOf = (readings: Reading[]) => new Set(detect(readings).map(({ setAsideReason }) => setAsideReason));
        expect(reasonsOf(simulate([2000, 'runUp', 1500]))).toEqual(new Set(['running']));
        expect(reasonsOf([...knocking, ...twirl, ...fidgeting])).toEqual(new Set(['knocks']));
        expect(reasonsOf([...fidgeting, ...twirl, ...fidgeting])).toEqual(new Set(['noSwing']));
    });

    test('a first stride is taken back once the run shows', () => {
        const stride = [...steady(80, 1500), ...steady(700, 150).map((reading) => ({ ...reading, az: 4500 })), ...steady(80, 100)];
        const footfalls = steady(150, 1500).map((reading, i) => ({ ...reading, az: i % 30 < 15 ? 5000 : 400 }));
        expect(statuses(detect([...stride, ...footfalls], 'bowling'))).toEqual(['setAside']);
        expect(statuses(detect([...stride, ...steady(80, 1500)], 'bowling'))).toEqual(['counted']);
    });
});

test('a faster twirl of the wrist does not take over the figures of the stroke before it', () => {
    const stroke = steady(700, 200).map((reading) => ({ ...reading, az: 9000 }));
    const twirl = steady(900, 200).map((reading) => ({ ...reading, az: 4000 }));
    const events = detect([...steady(0, 1500), ...stroke, ...steady(0, 400), ...twirl, ...steady(0, 1500)]);
    expect(events).toMatchObject([{ status: 'counted', peakAngularSpeedDps: 700 }]);
});

describe('soft shots', () => {
    test('a defensive push is soft when batting, and nothing when bowling', () => {
        forAnyStrapping((seed) => {
            const readings = simulate([2000, DEFENSIVE_PUSH, 1500], seed);
            expect(statuses(detect(readings))).toEqual(['soft']);
            expect(detect(readings, 'bowling')).toEqual([]);
        });
    });

    test('a backlift or a bat tap is never one', () => {
        forAnyStrapping((seed) => expect(detect(simulate([2000, BAT_TAP, 1500, BACKLIFT, 1500], seed))).toEqual([]));
    });

    test('a brisk backlift and a follow-through belong to their stroke', () => {
        expect(statuses(detect(simulate([2000, DEFENSIVE_PUSH, 200, CLEAN_SWING, 100, DEFENSIVE_PUSH, 1500])))).toEqual([
            'counted',
        ]);
    });
});

describe('plane angle', () => {
    test('matches the plane that was swung', () => {
        fc.assert(
            fc.property(fc.integer(), fc.integer({ min: 0, max: 90 }), (seed, planeAngleDeg) => {
                const [event] = detect(simulate([4000, { ...CLEAN_SWING, planeAngleDeg }, 100], seed));
                expect(Math.abs((event.planeAngleDeg ?? NaN) - planeAngleDeg)).toBeLessThan(1);
            }),
            PROPERTY
        );
    });

    test('recovers after a swing that clipped the gyro', () => {
        forAnyStrapping((seed) => {
            const events = detect(
                simulate([4000, { peakDps: 4000, durationMs: 200 }, 3500, { ...CLEAN_SWING, planeAngleDeg: 40 }, 100], seed)
            );
            expect(events.map(({ clipped }) => clipped)).toEqual([true, false]);
            expect(Math.abs((events[1].planeAngleDeg ?? NaN) - 40)).toBeLessThan(1);
        });
    });

    test('is null without gravity', () => {
        expect(detect(steady(900, 200).map((reading) => ({ ...reading, az: 0 })))).toMatchObject([{ planeAngleDeg: null }]);
    });

    test('and every status are the same however the sensor is turned', () => {
        const readings = simulate([2000, DEFENSIVE_PUSH, 2000, 'runUp', { peakDps: 900, durationMs: 250 }, 1500]);
        const expected = detect(readings);
        const radians = fc.double({ min: -3, max: 3, noNaN: true });
        fc.assert(
            fc.property(fc.tuple(radians, radians, radians), (by: Vector) => {
                const strap = turn(NO_ROTATION, by);
                const turned = readings.map((reading): Reading => {
                    const [ax, ay, az] = rotate(strap, [reading.ax, reading.ay, reading.az]);
                    const [gx, gy, gz] = rotate(strap, [reading.gx, reading.gy, reading.gz]);
                    return { ax, ay, az, gx, gy, gz };
                });
                const events = detect(turned);
                expect(statuses(events)).toEqual(statuses(expected));
                events.forEach((event, i) => expect(event.planeAngleDeg).toBeCloseTo(expected[i].planeAngleDeg ?? NaN, 0));
            }),
            PROPERTY
        );
    });
});
