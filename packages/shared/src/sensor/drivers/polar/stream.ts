import { MAX_COUNT, SAMPLE_INTERVAL_MS } from '../../sample';
import { SamplePeriod } from '../timing';
import type { Frame } from './frame';

const TRUE_RATE_HZ = 424;
/** How long one stream may wait for the other. */
const KEPT_MS = 3000;
const IMPOSSIBLE_COUNT = 4 * MAX_COUNT;
const NEARLY_FULL_COUNT = 0.95 * MAX_COUNT;

/** Three axes in the app's counts, not yet rounded. */
export interface Point {
    ms: number;
    x: number;
    y: number;
    z: number;
}

/**
 * One instrument's frames, brought down to about 100 Hz. Each run of samples is averaged, which keeps a bat's ringing from passing
 * as movement, and then sharpened against its neighbours, which gives back what averaging takes off a peak.
 */
export class Stream {
    /** In order of time. Whoever uses them takes them off the front. */
    points: Point[] = [];

    private readonly period = new SamplePeriod(1000 / TRUE_RATE_HZ);
    private stampMs: number | null = null;
    /** The first frame waits for the second, which shows the rate. */
    private first: { frame: Frame; scale: number } | null = null;
    /** Values left over from the last frame, too few for a run. */
    private carried: number[] = [];
    private before: Point | null = null;
    private middle: Point | null = null;

    /** `scale` turns a value into counts. Returns false for a frame that makes no sense. */
    push(frame: Frame, scale: number): boolean {
        const { first, stampMs, period } = this;
        if (frame.stampMs === stampMs) return false;
        this.stampMs = frame.stampMs;
        if (stampMs === null) {
            this.first = { frame: { ...frame, values: frame.values.slice() }, scale };
            return true;
        }
        const count = frame.values.length / 3;
        period.learn(frame.stampMs - stampMs, count);
        this.first = null;
        if (first) this.reduce(first.frame, first.scale);
        if (Math.abs(frame.stampMs - stampMs - count * period.ms) > period.ms) this.breakOff();
        return this.reduce(frame, scale);
    }

    private breakOff(): void {
        if (this.middle) this.points.push(this.middle);
        this.before = this.middle = null;
        this.carried = [];
    }

    private reduce({ stampMs, values: fresh }: Frame, scale: number): boolean {
        const periodMs = this.period.ms;
        const run = Math.max(1, Math.round(SAMPLE_INTERVAL_MS / periodMs));
        const values = new Float32Array(this.carried.length + fresh.length);
        values.set(this.carried);
        values.set(fresh, this.carried.length);
        // Counted back from the stamp, so that a lost frame leaves a gap and stretches nothing.
        let ms = stampMs - (values.length / 3 - 1 - (run - 1) / 2) * periodMs;
        this.forgetAllBut(stampMs - KEPT_MS, ms);

        const { points } = this;
        const share = scale / run;
        const sharpening = (1 - 1 / (run * run)) / 24;
        let { before, middle } = this;
        let at = 0;
        for (let end = 3 * run; end <= values.length; end += 3 * run, ms += run * periodMs) {
            let x = 0;
            let y = 0;
            let z = 0;
            for (; at < end; at += 3) {
                x += values[at];
                y += values[at + 1];
                z += values[at + 2];
            }
            const next = { ms, x: x * share, y: y * share, z: z * share };
            const squared = (x * x + y * y + z * z) * share * share;
            if (!(squared < NEARLY_FULL_COUNT * NEARLY_FULL_COUNT)) {
                if (!(squared < IMPOSSIBLE_COUNT * IMPOSSIBLE_COUNT)) {
                    this.middle = null;
                    this.breakOff();
                    return false;
                }
                keepSaturation(next, values.subarray(end - 3 * run, end), scale);
            }
            if (before && middle) {
                points.push({
                    ms: middle.ms,
                    x: middle.x + sharpening * (2 * middle.x - before.x - next.x),
                    y: middle.y + sharpening * (2 * middle.y - before.y - next.y),
                    z: middle.z + sharpening * (2 * middle.z - before.z - next.z),
                });
            } else if (middle) points.push(middle);
            before = middle;
            middle = next;
        }
        this.before = before;
        this.middle = middle;
        this.carried = Array.from(values.subarray(at));
        return true;
    }

    /** Points after `toMs` came from a wild stamp, or from before the clock was set back. */
    private forgetAllBut(fromMs: number, toMs: number): void {
        this.points = this.points.filter(({ ms }) => ms >= fromMs && ms < toMs);
    }
}

/** Averaging must not hide that an axis stood at the end of its range. */
function keepSaturation(point: Point, run: Float32Array, scale: number): void {
    (['x', 'y', 'z'] as const).forEach((axis, column) => {
        const saturated = run.some((value, i) => i % 3 === column && Math.abs(value * scale) >= MAX_COUNT);
        if (saturated && Math.abs(point[axis]) >= NEARLY_FULL_COUNT) point[axis] = Math.sign(point[axis]) * MAX_COUNT;
    });
}
