import { LIMITS } from '../contract/values';
import { angularSpeedDps, AXES, MAX_GAP_MS, type Sample, samplesIn } from './sample';

/** A step up to this is believed at once; a longer one waits for the next packet to confirm it. */
const TRUSTED_STEP_MS = 30;
/** How far back a sensor may repeat itself after a reconnect. */
const REPLAY_MS = 10_000;
const REMEMBERED = samplesIn(REPLAY_MS);
/** Radio and buffering explain this much disagreement between the two clocks. */
const MAX_DISAGREEMENT_MS = 2000;
export const MAX_BACKLOG_MS = REPLAY_MS + MAX_DISAGREEMENT_MS;
const UNTIMED_RESTART_MS = 1000;
const DRIFT_WINDOW_MS = 5000;
const DRIFT_TOLERANCE_MS = 20;
const SAMPLES_PER_SLEWED_MS = 10;
const CALM_DPS = 100;
/** Further ahead of its arrival than this, a sensor's swings would no longer be matched with the other sensors'. */
const MAX_LEAD_MS = 300;
const LEAD_REPAID_SHARE = 0.8;

/** Where a resumed session left a sensor: its last stored samples, in session time, and the `counterOffset` that it had. */
export interface StoredClock {
    samples: readonly Sample[];
    counterOffset?: number;
    /** The time of the last sample heard, which a full or failing disk leaves long after the last one stored. */
    heardToMs?: number;
}

interface Received {
    sample: Sample;
    arrivedAt: number | null;
}

/** The signed step between two readings of a 32-bit counter, correct across its wrap. */
const stepBetween = (from: Received, to: Received) => (to.sample.t - from.sample.t) | 0;
const waitBetween = (from: Received, to: Received) => (to.arrivedAt ?? 0) - (from.arrivedAt ?? 0);
const readSame = (a: Sample, b: Sample) => AXES.every((axis) => a[axis] === b[axis]);

/** Turns one sensor's counter into session time. Packets arrive in bunches, so arrival only anchors the counter. */
export class SensorClock {
    private last: Received | null = null;
    private unconfirmed: Received | null = null;
    /** The samples as they were passed on, which the detector holds anyway, and the counter that each came with. */
    private readonly recent = new Array<Sample>(REMEMBERED);
    private readonly recentCounters = new Float64Array(REMEMBERED);
    private readonly storedToMs: number;
    private time: number;
    private accepted = 0;
    private windowStart = 0;
    private leastDelay = Infinity;
    private owedMs = 0;
    private sinceSlew = 0;
    private ahead = false;

    constructor(
        private readonly onSample: (sample: Sample) => void,
        private readonly stored: StoredClock = { samples: [] }
    ) {
        this.time = this.storedToMs = stored.samples.at(-1)?.t ?? -1;
    }

    /** The counter less session time. */
    get counterOffset(): number | undefined {
        return this.last ? this.last.sample.t - this.time : this.stored.counterOffset;
    }

    /** `arrivedAt` is in session time, or null for a recording, which has only the counter to go by. */
    push(sample: Sample, arrivedAt: number | null): void {
        const received = { sample, arrivedAt };
        const { last, unconfirmed } = this;
        if (this.wasStored(received)) return;
        if (!last) return this.begin(received);

        const step = stepBetween(last, received);
        const jump = unconfirmed && this.confirms(unconfirmed, received) ? unconfirmed : null;
        // A counter that restarts when it has barely begun passes its last reading with its very next one.
        const restarted = jump !== null && stepBetween(last, jump) <= 0;
        if (step > 0 && step <= TRUSTED_STEP_MS && !restarted)
            return this.accept(received, this.time + step + this.driftCorrection(received, step));
        if (step <= 0 && this.isRepeat(last, received)) return;
        if (!jump) {
            this.unconfirmed = received;
            return;
        }
        this.anchor(jump, this.timeAfterJump(last, jump));
        this.push(sample, arrivedAt);
    }

    /** After a kill, a sensor may open with packets from before it. Those that are not stored yet go where the counter puts them. */
    private begin(first: Received): void {
        const arrivedAt = first.arrivedAt ?? 0;
        const byCounter = this.byStoredCounter(first.sample);
        const lateMs = arrivedAt - byCounter;
        const isBacklog =
            byCounter > this.storedToMs && lateMs > MAX_LEAD_MS && (lateMs <= MAX_BACKLOG_MS || this.isNearKill(byCounter));
        this.anchor(first, isBacklog ? byCounter : arrivedAt);
    }

    /** Its session time if the counter has run on since before the kill. NaN in a session that was not resumed. */
    private byStoredCounter({ t }: Sample): number {
        const { counterOffset } = this.stored;
        return counterOffset === undefined ? NaN : (t - counterOffset) | 0;
    }

    /** Whether a sensor could be repeating this time from just before its last sample that was stored, or heard. */
    private isNearKill(byCounter: number): boolean {
        const isNear = (endMs: number) => byCounter >= endMs - MAX_BACKLOG_MS && byCounter <= endMs + MAX_DISAGREEMENT_MS;
        return isNear(this.storedToMs) || isNear(this.stored.heardToMs ?? NaN);
    }

    private wasStored({ sample, arrivedAt }: Received): boolean {
        const byCounter = this.byStoredCounter(sample);
        if (!this.isNearKill(byCounter)) return false;
        const lastByCounter = this.last ? this.byStoredCounter(this.last.sample) : NaN;
        const hasRunOn = Math.abs(lastByCounter - this.time) <= MAX_DISAGREEMENT_MS;
        // A counter restarts from zero, so one that has run on since the kill can have counted only the silence since.
        const mostAfterRestart = (arrivedAt ?? 0) + (hasRunOn ? MAX_LEAD_MS - this.time : MAX_BACKLOG_MS - this.storedToMs);
        if (sample.t > mostAfterRestart)
            return byCounter <= Math.max(this.storedToMs, hasRunOn ? lastByCounter : this.time - MAX_DISAGREEMENT_MS);
        // Only the readings tell a young counter's repeats from a restart.
        return this.stored.samples.some((seen) => Math.abs(seen.t - byCounter) <= MAX_DISAGREEMENT_MS && readSame(seen, sample));
    }

    private isRepeat(last: Received, received: Received): boolean {
        const back = -stepBetween(last, received);
        const { sample } = received;
        const waitMs = waitBetween(last, received);
        const couldBeRestart = Math.max(back, waitMs) > MAX_GAP_MS && sample.t <= REPLAY_MS + waitMs;
        if (back <= REPLAY_MS && !couldBeRestart) return true;
        // A young counter, or one from before a long silence, looks the same restarted or repeated; only the readings tell which.
        return this.recent.some((seen, slot) => this.recentCounters[slot] === sample.t && readSame(seen, sample));
    }

    private confirms(jump: Received, next: Received): boolean {
        const step = stepBetween(jump, next);
        return step > 0 && (step <= MAX_GAP_MS || Math.abs(step - waitBetween(jump, next)) <= MAX_GAP_MS);
    }

    private timeAfterJump(last: Received, jump: Received): number {
        const step = stepBetween(last, jump);
        const byCounter = this.time + step;
        if (jump.arrivedAt === null) return step > 0 && step < LIMITS.sessionMs ? byCounter : this.time + UNTIMED_RESTART_MS;
        // A reconnect may open with the last seconds of the silence, unless the counter is young enough to have restarted in it.
        const mostLateMs = last.sample.t > waitBetween(last, jump) ? MAX_BACKLOG_MS : MAX_DISAGREEMENT_MS;
        const lateMs = jump.arrivedAt - byCounter;
        const keptCounting = step > 0 && (step <= MAX_GAP_MS || (lateMs >= -MAX_DISAGREEMENT_MS && lateMs <= mostLateMs));
        return keptCounting ? byCounter : jump.arrivedAt;
    }

    /** The quickest packet of each window shows the clocks' true offset, which is then paid off a millisecond at a time. */
    private driftCorrection({ sample, arrivedAt }: Received, step: number): number {
        if (arrivedAt === null) return 0;
        if (arrivedAt - this.windowStart >= DRIFT_WINDOW_MS) {
            // The packet that closes a window belongs to the next, since after a silence it may be the head of a backlog.
            const drifted = this.leastDelay !== Infinity && Math.abs(this.leastDelay) > DRIFT_TOLERANCE_MS;
            this.owedMs = drifted ? Math.round(this.leastDelay) : 0;
            this.windowStart = arrivedAt;
            this.leastDelay = Infinity;
        }
        this.leastDelay = Math.min(this.leastDelay, arrivedAt - this.time - step);
        this.ahead = this.time - arrivedAt > (this.ahead ? 0 : MAX_LEAD_MS);
        if (this.ahead && angularSpeedDps(sample) < CALM_DPS) {
            // It was anchored on the head of a backlog or a bunch. Let real time catch up, between movements.
            this.owedMs = 0;
            this.leastDelay = Infinity;
            return -LEAD_REPAID_SHARE * step;
        }
        let correction = 0;
        if (this.owedMs > MAX_DISAGREEMENT_MS && angularSpeedDps(sample) < CALM_DPS) {
            // The counter stood still for a while. Catch up in one go, between movements.
            correction = this.owedMs;
            this.leastDelay = Infinity;
        } else if (++this.sinceSlew >= SAMPLES_PER_SLEWED_MS) {
            this.sinceSlew = 0;
            correction = Math.sign(this.owedMs);
        }
        this.owedMs -= correction;
        return correction;
    }

    private anchor(received: Received, time: number): void {
        if (time - this.time > MAX_GAP_MS || !this.last) {
            this.windowStart = received.arrivedAt ?? 0;
            this.leastDelay = Infinity;
            this.owedMs = 0;
        }
        this.accept(received, time);
    }

    private accept(received: Received, time: number): void {
        this.last = received;
        this.unconfirmed = null;
        this.time = Math.max(Math.round(time), this.time + 1);
        const { t, ax, ay, az, gx, gy, gz } = received.sample;
        const slot = this.accepted++ % REMEMBERED;
        this.recentCounters[slot] = t;
        this.recent[slot] = { t: this.time, ax, ay, az, gx, gy, gz };
        this.onSample(this.recent[slot]);
    }
}
