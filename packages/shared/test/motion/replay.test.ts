import { chunksAround, dot, length, RADIANS_PER_DEGREE, replayOf, speedKmh } from '../../src/motion';
import { angularSpeedDps, isClipped } from '../../src/sensor';
import { SimulatedMotion } from '../../src/simulation';

const degreesBetween = (a, b) => Math.acos(Math.min(1, dot(a, b))) / RADIANS_PER_DEGREE;
const DOWN = [0, 0, -1];
const DRIVE = { peakDps: 1200, backliftDeg: 120, arcDeg: 120, followThroughDeg: 110, planeAngleDeg: 90 };

function play(stroke, seed) {
    const motion = new SimulatedMotion({ mount: 'bat', seed });
    const samples = Array.from({ length: 600 }, (_, i) => {
        if (i === 350) motion.swing(stroke);
        return { t: 10 * i, ...motion.next() };
    });
    const peak = samples.reduce((a, b) => (angularSpeedDps(b) > angularSpeedDps(a) ? b : a));
    const technique = { backliftDeg: stroke.backliftDeg, downswingMs: 160 };
    return { samples, swing: { peakAtMs: peak.t, mount: 'bat', clipped: samples.some(isClipped), technique } };
}

function replay(stroke, seed) {
    const { samples, swing } = play(stroke, seed);
    const frames = replayOf(samples, swing);
    return { frames, peak: frames.find(({ ms }) => ms === 0) };
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('at strapping %i', (seed) => {
    it('a straight drive hangs, lifts behind, comes through the bottom and finishes in front', () => {
        const { frames, peak } = replay(DRIVE, seed);
        const top = frames.filter(({ ms }) => ms < 0).reduce((a, b) => (b.pointing[2] > a.pointing[2] ? b : a));
        expect(degreesBetween(frames[0].pointing, DOWN)).toBeLessThan(15);
        expect(Math.abs(degreesBetween(frames[0].pointing, top.pointing) - 120)).toBeLessThan(5);
        expect(top.pointing[0]).toBeLessThan(0);
        expect(degreesBetween(peak.pointing, frames[0].pointing)).toBeLessThan(8);
        expect(frames.at(-1).pointing[0]).toBeGreaterThan(0.7);
        expect(peak.speedKmh).toBeCloseTo(speedKmh(1200, 'bat'), 0);
        for (const { pointing } of frames) {
            expect(length(pointing)).toBeCloseTo(1);
            expect(Math.abs(pointing[1])).toBeLessThan(0.06);
        }
    });

    it('a flat swing stays level', () => {
        const { frames } = replay({ ...DRIVE, planeAngleDeg: 0 }, seed);
        expect(Math.max(...frames.map(({ pointing }) => Math.abs(pointing[2])))).toBeLessThan(0.06);
    });

    it('a bowling arm is over the top at its peak', () => {
        const { peak } = replay({ ...DRIVE, peakDps: 1600, backliftDeg: 0, arcDeg: 180 }, seed);
        expect(degreesBetween(peak.pointing, [0, 0, 1])).toBeLessThan(25);
    });
});

it('stops at a gap, and gives nothing without the peak', () => {
    const { samples, swing } = play(DRIVE, 1);
    const without = (from, to) => samples.filter(({ t }) => t < swing.peakAtMs + from || t > swing.peakAtMs + to);
    expect(replayOf(without(50, 250), swing).at(-1).ms).toBe(40);
    expect(replayOf(without(-200, 200), swing)).toBeNull();
    expect(replayOf([], swing)).toBeNull();
});

it('reads the chunks that a swing touches, and no others', () => {
    const peaks = [500, 15_000, 19_500, 22_000, 7_199_900];
    expect(peaks.map((peakAtMs) => chunksAround({ peakAtMs }))).toEqual([[0], [1], [1, 2], [1, 2], [719]]);
});
