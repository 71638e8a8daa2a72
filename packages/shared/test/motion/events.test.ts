import fc from 'fast-check';
import { type Mount, MOUNTS, type SessionType } from '../../src/contract';
import type { Reading } from '../../src/sensor';
import { CLEAN_SWING, detect, PROPERTY, rest, Rig, simulate, statuses, steady } from '../support/rig';

describe('the threshold rule', () => {
    test('a 150 ms burst at 1200 °/s reads 56.5 km/h, and a 50 ms one is ignored', () => {
        fc.assert(
            fc.property(fc.integer(), (seed) => {
                const events = detect(simulate([500, CLEAN_SWING, 1500, { peakDps: 1200, durationMs: 50 }, 1500], seed, 'bat'));
                expect(events).toMatchObject([{ status: 'counted', durationMs: 150, clipped: false }]);
                expect(events[0].peakSpeedKmh.toFixed(1)).toBe('56.5');
            }),
            PROPERTY
        );
    });

    test.each([
        [600, 200, 0],
        [601, 80, 1],
        [601, 70, 0],
    ])('%i °/s for %i ms gives %i', (dps, ms, events) => {
        expect(detect([...steady(dps, ms), ...rest(100)])).toHaveLength(events);
    });

    test.each([
        [990, 1],
        [1000, 2],
    ])('a burst %i ms after the last one ended makes %i', (gap, events) => {
        expect(detect([...steady(900, 100), ...rest(gap), ...steady(900, 100), ...rest(10)])).toHaveLength(events);
    });

    test('an ignored burst starts no gap', () => {
        expect(detect([...steady(900, 50), ...rest(200), ...steady(900, 100), ...rest(10)])).toMatchObject([{ t: 250 }]);
    });

    test('bursts from rest count as the rule says, whatever the accelerometer reads', () => {
        const burst = fc.record({
            dps: fc.integer({ min: 601, max: 1990 }),
            ms: fc.integer({ min: 1, max: 40 }),
            wait: fc.integer({ min: 1, max: 200 }),
        });
        fc.assert(
            fc.property(fc.array(burst, { maxLength: 8 }), fc.integer({ min: -4000, max: 4000 }), (bursts, az) => {
                const readings: Reading[] = rest(1500);
                let expected = 0;
                for (const { dps, ms, wait } of bursts) {
                    readings.push(...steady(dps, ms * 10), ...rest(1000 + wait * 10));
                    if (ms >= 8) expected += 1;
                }
                expect(
                    statuses(
                        detect(
                            readings.map((reading) => ({ ...reading, az })),
                            'bowling'
                        )
                    )
                ).toEqual(Array(expected).fill('counted'));
            }),
            PROPERTY
        );
    });

    test('a saturated gyro marks the event', () => {
        expect(detect([...steady(2500, 100), ...rest(10)])).toMatchObject([{ clipped: true, peakAngularSpeedDps: 1998 }]);
    });
});

describe('reporting', () => {
    test('the count shows at once, and the stroke takes over from the gather', () => {
        const rig = new Rig().send([...steady(700, 100), ...rest(300), ...steady(1500, 100), ...rest(1000)]);
        expect(rig.reports.map(({ event, final }) => [event.key, event.peakAngularSpeedDps, final])).toEqual([
            [0, 700, false],
            [0, 1500, false],
            [0, 1500, true],
        ]);
    });

    test('a swing counts when its sensor is lost, and is final once no backlog can change it', () => {
        const rig = new Rig().send(steady(900, 150));
        rig.pipeline.tick(3000);
        expect(rig.reports).toEqual([]);
        rig.pipeline.tick(3200);
        expect(rig.reports).toMatchObject([{ final: false, event: { status: 'counted', durationMs: 140 } }]);
        rig.pipeline.tick(12_200);
        expect(rig.reports.at(-1)).toMatchObject({ final: true, event: { key: 0, durationMs: 140 } });
    });

    test('a swing that is cut off while speeding up counts once no backlog can complete it', () => {
        const rig = new Rig().send([...steady(700, 100), ...steady(900, 10)]);
        rig.pipeline.tick(13_000);
        expect(rig.reports.at(-1)).toMatchObject({ final: true, event: { status: 'counted', peakAngularSpeedDps: 900 } });
    });

    test.each([150, 400])('a %i ms swing counts once, at its full speed, wherever its packets stall', (durationMs) => {
        const readings = simulate([500, { ...CLEAN_SWING, durationMs }, 1500]);
        for (let sent = 50; sent < readings.length - 150; sent++) {
            const rig = new Rig().send(readings.slice(0, sent));
            rig.pipeline.tick(5000);
            const events = rig.send(readings.slice(sent), { counter: sent * 10, at: 5000, spacing: 0 }).finish();
            expect([sent, ...events.map((event) => [event.status, event.peakSpeedKmh.toFixed(1)])]).toEqual([
                sent,
                ['counted', '56.5'],
            ]);
        }
    });

    test.each([
        ['after the gather', 2500, 100],
        ['after the gather', 3500, 100],
        ['between two peaks', 3500, 0],
        ['between two peaks', 9000, 0],
    ])('a stall %s until %i ms does not leave the event with the first speed', (_where, untilMs, restMs) => {
        const rig = new Rig().send([...steady(700, 100), ...rest(restMs)]);
        rig.pipeline.tick(untilMs);
        rig.send([...steady(1200, 150), ...rest(100)], { counter: 100 + restMs, at: untilMs, spacing: 0 });
        expect(rig.finish()).toMatchObject([{ peakAngularSpeedDps: 1200 }]);
    });

    test('a pause closes the open event and records nothing until resumed', () => {
        const rig = new Rig().send(steady(900, 150));
        rig.pipeline.pause();
        rig.send([...rest(1500), ...steady(900, 150), ...rest(1200)], { counter: 150, at: 150 });
        rig.pipeline.resume();
        rig.send(steady(900, 150), { counter: 3000, at: 3000 });
        expect(rig.finish().map(({ t }) => t)).toEqual([0, 3000]);
        expect(rig.samples).toHaveLength(30);
    });
});

describe('several sensors', () => {
    function together(type: SessionType, streams: Partial<Record<Mount, Reading[]>>) {
        const mounts = MOUNTS.filter((mount) => streams[mount]);
        const rig = new Rig(type, mounts);
        for (let i = 0; i < 300; i++) {
            for (const sensor of mounts) rig.send([streams[sensor]?.[i] ?? rest(10)[0]], { counter: i * 10, at: i * 10, sensor });
        }
        return rig.finish();
    }

    test('one swing is one event, with the figures of the best mount', () => {
        const delay = fc.nat(25).map((steps) => steps * 10);
        fc.assert(
            fc.property(delay, delay, delay, (a, b, c) => {
                const streams = {
                    bat: [...rest(a), ...steady(900, 100)],
                    wrist: [...rest(b), ...steady(800, 100)],
                    forearm: [...rest(c), ...steady(1000, 100)],
                };
                expect(together('batting', streams)).toMatchObject([{ mount: 'bat', peakAngularSpeedDps: 900 }]);
                expect(together('bowling', streams)).toMatchObject([{ mount: 'wrist', peakAngularSpeedDps: 800 }]);
            }),
            PROPERTY
        );
    });

    test('a sensor that catches up late adds nothing to the events that are already final', () => {
        const readings = simulate([1500, CLEAN_SWING, 1500, { peakDps: 480, durationMs: 400 }, 1500, CLEAN_SWING, 1500]);
        const rig = new Rig('batting', ['bat', 'wrist']);
        rig.send(readings.slice(0, 1)).send(readings, { sensor: 'bat' });
        rig.send(readings.slice(1), { counter: 10, at: readings.length * 10, spacing: 0 });
        expect(statuses(rig.finish())).toEqual(['counted', 'soft', 'counted']);
    });

    test('a swing counts if any sensor counts it', () => {
        const events = together('batting', { bat: rest(10), forearm: steady(1200, 100) });
        expect(statuses(events)).toEqual(['counted']);
        expect(events[0].peakSpeedKmh).toBeCloseTo(49.0, 1);
    });
});
