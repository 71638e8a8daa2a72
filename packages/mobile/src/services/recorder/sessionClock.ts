import { LIMITS } from '@cricket/shared/contract';
import type { Clock } from '../clock';

/** No phone sleeps between packets that are closer than this, and the two clocks never drift so far apart. */
const LEAST_SLEEP_MS = 500;

/**
 * Time since Start. It follows the monotonic clock, which stops while the phone sleeps. The calendar shows for how long,
 * but anyone can move it, so it is believed only forwards and only across a silence in the background.
 */
export class SessionClock {
    private originMs: number;
    private lastAwake: { monotonicMs: number; calendarMs: number } | null = null;

    constructor(
        private readonly clock: Clock,
        fromMs: number
    ) {
        this.originMs = clock.monotonic() - fromMs;
    }

    /** It stands still at the cap. */
    get nowMs(): number {
        return Math.min(LIMITS.sessionMs, this.clock.monotonic() - this.originMs);
    }

    /** The session time of a packet's arrival, which also shows that the phone is awake. */
    arrival(monotonicMs: number): number {
        if (this.lastAwake) this.setInBackground(true);
        return Math.max(0, monotonicMs - this.originMs);
    }

    setInBackground(inBackground: boolean): void {
        const now = { monotonicMs: this.clock.monotonic(), calendarMs: this.clock.now() };
        const before = this.lastAwake ?? now;
        const silentMs = now.monotonicMs - before.monotonicMs;
        const sleptMs = now.calendarMs - before.calendarMs - silentMs;
        if (silentMs >= LEAST_SLEEP_MS && sleptMs >= LEAST_SLEEP_MS) this.originMs -= sleptMs;
        this.lastAwake = inBackground ? now : null;
    }
}
