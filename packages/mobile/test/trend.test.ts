import { sessionTotals } from '@cricket/shared/training';
import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { axisFor } from '../src/components/common/chartAxis';
import { changeText, keysIn, trendPoints } from '../src/components/history/trend';
import { verdictText } from '../src/components/summary/verdictText';
import { shot } from './sync/recordings';

const session = (time: string, more = {}) => ({
    startedAt: `2027-01-${time}:00Z`,
    utcOffsetMin: 0,
    ...sessionTotals([{ ...shot(0, 60), ...more }]),
});
const change = (sessions, key = 'speedKmh', units = 'kmh') => changeText(trendPoints(sessions, key, units), key, units);
const clipped = (estimatedSpeedKmh?: number) => ({ peakSpeedKmh: 94.2, clipped: true, estimatedSpeedKmh });

describe('an axis', () => {
    const marksOf = ({ low, high, steps, decimals }) =>
        Array.from({ length: steps + 1 }, (_, i) => (low + ((high - low) * i) / steps).toFixed(decimals));

    it('has round marks around equal values', () => {
        expect(marksOf(axisFor([56.55, 56.55], 1))).toEqual(['56', '57', '58']);
        expect(marksOf(axisFor([0.245], 0.01))).toEqual(['0.24', '0.25', '0.26']);
    });

    it('covers any values with a few marks that all differ', () => {
        const values = fc.array(fc.double({ min: 0, max: 300, noNaN: true }), { minLength: 1, maxLength: 12 });
        const property = fc.property(values, fc.constantFrom(0.01, 1, 10), (given, leastStep) => {
            const axis = axisFor(given, leastStep);
            expect(new Set(marksOf(axis)).size).toBe(axis.steps + 1);
            expect(axis.steps).toBeLessThanOrEqual(5);
            expect(given.every((value) => value >= axis.low && value <= axis.high)).toBe(true);
        });
        fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

describe("History's trend", () => {
    it('gives the change in the unit shown, by date or within a day by time', () => {
        expect(change([session('02T10:00'), session('09T10:00', { peakSpeedKmh: 62.3 })])).toBe('62.3 km/h, up 2.3 since 2 Jan');
        expect(change([session('02T10:00'), session('02T15:00')], 'speedKmh', 'mph')).toBe('37.3 mph, level with 10:00');
    });

    it('offers the measures that a session has, and leaves out the sessions without', () => {
        const timed = (downswingMs: number) => ({ technique: { downswingMs } });
        const sessions = [session('01T10:00'), session('02T10:00', timed(270)), session('03T10:00', timed(240))];
        expect(keysIn(sessions)).toEqual(['speedKmh', 'downswingMs', 'best']);
        expect(change(sessions, 'downswingMs')).toBe('0.24 s, down 0.03 since 2 Jan');
    });

    it('offers no backlift for deliveries that were first saved as shots', () => {
        const shots = { ...session('01T10:00', { technique: { backliftDeg: 90 } }), type: 'batting' };
        expect(keysIn([shots])).toContain('backliftDeg');
        expect(keysIn([{ ...shots, type: 'bowling' }])).not.toContain('backliftDeg');
    });

    it('follows a bowler who clips every ball, and claims only a change beyond the error', () => {
        const from = (kmh: number) => [session('02T10:00', clipped(100)), session('09T10:00', clipped(kmh))];
        expect(trendPoints(from(105), 'speedKmh', 'kmh').map(({ text }) => text)).toEqual(['~100.0', '~105.0']);
        expect(change(from(105))).toBe('~105.0 km/h, no clear change since 2 Jan');
        expect(change(from(115))).toBe('~115.0 km/h, up about 15.0 since 2 Jan');
    });

    it('gives no change from a minimum, or between mounts', () => {
        expect(change([session('02T10:00'), session('09T10:00', clipped())])).toBe('≥94.2 km/h, 9 Jan');
        expect(change([session('02T10:00', { mount: 'wrist', peakSpeedKmh: 40 }), session('09T10:00')])).toBe('60.0 km/h, 9 Jan');
    });
});

it("a verdict's figures add up as they are shown", () => {
    const verdict = { call: 'faster', speedKmh: 71.46, usualKmh: 69.14, sessions: 6, estimated: false } as const;
    expect(verdictText(verdict, 'bowling', 'kmh').reason).toBe(
        'Arm speed averaged 71.5 km/h, 2.4 above the 69.1 of 6 similar sessions in the 30 days before.'
    );
});
