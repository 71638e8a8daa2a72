import type { Sample } from '../sample';

const REMEMBERED_STEPS = 8;
const SHORTEST_PERIOD_MS = 1;
const LONGEST_PERIOD_MS = 100;
const PERIOD_TOLERANCE = 0.05;

/** The true time between samples, for a sensor that stamps only its frames. */
export class SamplePeriod {
    private readonly seen: number[] = [];

    constructor(public ms: number) {}

    /** Takes the step from one stamp to the next, and the samples that it spans if no frame was lost. */
    learn(stepMs: number, samples: number): void {
        const latest = stepMs / samples;
        if (!(latest >= SHORTEST_PERIOD_MS && latest <= LONGEST_PERIOD_MS)) return;
        if (this.seen.push(latest) > REMEMBERED_STEPS) this.seen.shift();
        // Lost frames only lengthen a step, and the very shortest may be a wild stamp.
        const usual = [...this.seen].sort((a, b) => a - b)[this.seen.length >> 2];
        this.ms = Math.abs(latest - usual) <= PERIOD_TOLERANCE * usual ? latest : usual;
    }
}

/** Samples this far behind their arrival are a backlog, or follow a loss. */
const LATE_MS = 150;
/** Long enough for a backlog to show itself, by shrinking this much. */
const VERDICT_AFTER_MS = 300;
const CAUGHT_UP_MS = 60;
const MOST_HELD_MS = 3000;
const STEER_EVERY_MS = 1000;
const STEER_TOLERANCE_MS = 15;
const STEER_SHARE = 0.05;
const HURRY_SHARE = 0.5;

/**
 * Times samples that carry none. They are counted at the sensor's rate, and steered to the quickest arrivals.
 * Late ones are held until it is clear whether the link stalled, when the count is right, or lost some, when it must jump.
 */
export class CountedClock {
    private time: number | null = null;
    private held: Sample[] = [];
    private late: { sinceMs: number; firstDelay: number; leastDelay: number } | null = null;
    private windowStart = 0;
    private leastDelay = Infinity;
    private owedMs = 0;

    constructor(
        private readonly periodMs: number,
        private readonly onSample: (sample: Sample) => void
    ) {}

    /** Takes the samples of one notification, and sets their `t`. */
    push(samples: Sample[], arrivedAtMs: number): void {
        this.held = this.held.length ? this.held.concat(samples) : samples;
        const heldMs = this.held.length * this.periodMs;
        this.time ??= arrivedAtMs - heldMs;
        const delay = arrivedAtMs - this.time - heldMs;
        if (delay <= LATE_MS) {
            this.steer(delay, arrivedAtMs);
            return this.release(this.time);
        }
        const late = (this.late ??= { sinceMs: arrivedAtMs, firstDelay: delay, leastDelay: delay });
        late.leastDelay = Math.min(late.leastDelay, delay);
        if (arrivedAtMs - late.sinceMs < VERDICT_AFTER_MS && heldMs < MOST_HELD_MS) return;
        const catchingUp = late.firstDelay - late.leastDelay > CAUGHT_UP_MS;
        this.owedMs = 0;
        this.leastDelay = Infinity;
        this.windowStart = arrivedAtMs;
        this.release(this.time + (catchingUp ? 0 : late.leastDelay));
    }

    private steer(delay: number, arrivedAtMs: number): void {
        // Less what is still owed, so that no delay is paid twice.
        this.leastDelay = Math.min(this.leastDelay, delay - this.owedMs);
        // A sample cannot arrive before it is taken, so an early one is believed at once.
        const early = this.leastDelay < -STEER_TOLERANCE_MS;
        if (!early && arrivedAtMs - this.windowStart < STEER_EVERY_MS) return;
        if (Math.abs(this.leastDelay) > STEER_TOLERANCE_MS) this.owedMs += this.leastDelay;
        this.windowStart = arrivedAtMs;
        this.leastDelay = Infinity;
    }

    private release(fromMs: number): void {
        const { held, periodMs } = this;
        const most = periodMs * (this.owedMs < -LATE_MS ? HURRY_SHARE : STEER_SHARE);
        const correction = Math.max(-most, Math.min(most, this.owedMs / held.length));
        this.owedMs -= correction * held.length;
        this.time = fromMs + (periodMs + correction) * held.length;
        this.held = [];
        this.late = null;
        for (let i = 0; i < held.length; i++) {
            held[i].t = Math.round(fromMs + (periodMs + correction) * (i + 1)) >>> 0;
            this.onSample(held[i]);
        }
    }
}
