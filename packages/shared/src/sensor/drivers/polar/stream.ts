import { MAX_COUNT, SAMPLE_INTERVAL_MS } from '../../sample';
import { SamplePeriod } from '../timing';
import type { Frame } from './frame';

const TRUE_RATE_HZ = 424;
/** How long one stream may wait for the other. */
const KEPT_MS = 3000;
const IMPOSSIBLE_COUNT = 4 * MAX_COUNT;
/** About 400 °/s. No weaker peak is a stroke's. */
const LEAST_PEAK_COUNT = MAX_COUNT / 5;
/** At a lower rate, smoothing over three samples would flatten a peak more than averaging does. */
const SHORTEST_RUN_SEARCHED = 3;
/** Smoothing a run needs the two samples before it. */
const LEAD_IN_VALUES = 6;

/** Three axes in the app's counts, not yet rounded. */
export interface Point {
    ms: number;
    x: number;
    y: number;
    z: number;
}

interface Peak extends Point {
    squared: number;
}

/** The strongest moment of a run, smoothed 1-2-1, which at 424 Hz halves 106 Hz. */
function peakOf(values: Frame['values'], from: number, to: number, scale: number, ms: number): Peak {
    const smoothed = (at: number) => ((values[at - 6] + 2 * values[at - 3] + values[at]) * scale) / 4;
    let peak = { ms, x: 0, y: 0, z: 0, squared: 0 };
    for (let at = Math.max(from, LEAD_IN_VALUES); at < to; at += 3) {
        const [x, y, z] = [smoothed(at), smoothed(at + 1), smoothed(at + 2)];
        const squared = x * x + y * y + z * z;
        if (squared > peak.squared) peak = { ms, x, y, z, squared };
    }
    return peak;
}

/**
 * One instrument's frames, brought down to about 100 Hz. Each run of samples is averaged, which keeps a bat's ringing from passing
 * as movement. A run that holds a peak gives its strongest moment instead, so that neither speed nor clipping is averaged away.
 */
export class Stream {
    /** In order of time. Whoever uses them takes them off the front. */
    points: Point[] = [];

    private readonly period = new SamplePeriod(1000 / TRUE_RATE_HZ);
    private stampMs: number | null = null;
    /** The first frame waits for the second, which shows the rate. */
    private first: { frame: Frame; scale: number } | null = null;
    /** The end of the last frame: a lead-in, then values too few for a run. */
    private carried: Frame['values'] = new Float32Array(0);
    private leadIn = 0;
    /** The latest run waits for the next, which shows whether it held a peak. */
    private waiting: Point | null = null;
    private waitingPeak: Peak | null = null;
    private earlierSquared = 0;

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
        this.queue(null, null);
        this.carried = new Float32Array(0);
        this.leadIn = 0;
    }

    private reduce({ stampMs, values: fresh }: Frame, scale: number): boolean {
        const periodMs = this.period.ms;
        const run = Math.max(1, Math.round(SAMPLE_INTERVAL_MS / periodMs));
        // Whole numbers are kept whole, since without a JIT each sum of floats is an allocation.
        const length = this.carried.length + fresh.length;
        const values = fresh instanceof Int32Array ? new Int32Array(length) : new Float32Array(length);
        values.set(this.carried);
        values.set(fresh, this.carried.length);
        let at = this.leadIn;
        // Counted back from the stamp, so that a lost frame leaves a gap and stretches nothing.
        let ms = stampMs - ((values.length - at) / 3 - 1 - (run - 1) / 2) * periodMs;
        // Later points came from a wild stamp, or from before the clock was set back.
        this.points = this.points.filter((point) => point.ms >= stampMs - KEPT_MS && point.ms < ms);

        const share = scale / run;
        for (let end = at + 3 * run; end <= values.length; end += 3 * run, ms += run * periodMs) {
            let x = 0;
            let y = 0;
            let z = 0;
            for (; at < end; at += 3) {
                x += values[at];
                y += values[at + 1];
                z += values[at + 2];
            }
            const size = Math.sqrt(x * x + y * y + z * z) * share;
            if (!(size < IMPOSSIBLE_COUNT)) {
                this.breakOff();
                return false;
            }
            const searched = size >= LEAST_PEAK_COUNT && run >= SHORTEST_RUN_SEARCHED;
            this.queue(
                { ms, x: x * share, y: y * share, z: z * share },
                searched ? peakOf(values, end - 3 * run, end, scale, ms) : null
            );
        }
        this.leadIn = Math.min(at, LEAD_IN_VALUES);
        this.carried = values.slice(at - this.leadIn);
        return true;
    }

    private queue(mean: Point | null, peak: Peak | null): void {
        const { waiting, waitingPeak } = this;
        const isPeak = waitingPeak && waitingPeak.squared >= Math.max(this.earlierSquared, peak?.squared ?? 0);
        if (waiting) this.points.push(isPeak ? waitingPeak : waiting);
        this.earlierSquared = waitingPeak?.squared ?? 0;
        this.waiting = mean;
        this.waitingPeak = peak;
    }
}
