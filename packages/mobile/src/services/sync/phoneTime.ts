import type { Queued } from '../../db/outbox';
import type { Clock } from '../clock';

/** Readings this close agree, as they do on the server. */
const TOLERANCE_MS = 5 * 60_000;

interface Reading {
    wallMs: number;
    monotonicMs: number;
}

/** What is known about the phone's clock being wrong. The server moves wrong dates, by the difference that `sentAt` shows it. */
export class PhoneTime {
    private measured: (Reading & { errorMs: number }) | null = null;
    /** The monotonic time at which this process stamped changes, by their stamp. */
    private readonly stamps = new Map<number, number>();

    constructor(private readonly clock: Clock) {}

    read(): Reading {
        return { wallMs: this.clock.now(), monotonicMs: this.clock.monotonic() };
    }

    /** The server found the clock `errorMs` ahead at that reading. */
    noteError(reading: Reading, errorMs: number): void {
        this.measured = { ...reading, errorMs };
    }

    noteStamp({ wallMs, monotonicMs }: Reading): void {
        this.stamps.set(wallMs, monotonicMs);
    }

    /** The true time, as far as it is known. */
    now(): number {
        return this.clock.now() - (this.errorMs() ?? 0);
    }

    /**
     * The time now by the clock that dated a change, which may have been set since. Undefined if the change's dates are right
     * as they stand. `measure` asks the server, and so leads to `noteError`.
     */
    async sentAtFor(change: Pick<Queued, 'isResend' | 'madeMs' | 'heardMs'>, measure: () => Promise<unknown>) {
        const { isResend, madeMs, heardMs } = change;
        if (isResend) return undefined;
        const monotonicMs = madeMs === null ? undefined : this.stamps.get(madeMs);
        if (madeMs === null || (monotonicMs !== undefined && this.isSteadySince({ wallMs: madeMs, monotonicMs }))) {
            return toIso(this.clock.now());
        }

        if (this.errorMs() === null) await measure();
        const [now, trueNow] = [this.clock.now(), this.now()];
        // The change was made after the server was last heard, and before now.
        const earliest = heardMs !== null && heardMs <= trueNow ? heardMs : -Infinity;
        const isPossible = (trueMs: number) => trueMs >= earliest - TOLERANCE_MS && trueMs <= trueNow + TOLERANCE_MS;
        if (isPossible(madeMs + trueNow - now)) return toIso(now);
        if (isPossible(madeMs)) return undefined;
        // It was wrong then, and has been set since. The monotonic clock gives the least time that can have passed.
        return toIso(madeMs + (monotonicMs === undefined ? 0 : this.clock.monotonic() - monotonicMs));
    }

    /** Null if it is not known, or the clock may have been set since it was measured. */
    private errorMs(): number | null {
        return this.measured && this.isSteadySince(this.measured) ? this.measured.errorMs : null;
    }

    /** False after a sleep too, since the monotonic clock stops then. */
    private isSteadySince({ wallMs, monotonicMs }: Reading): boolean {
        return Math.abs(this.clock.now() - wallMs - (this.clock.monotonic() - monotonicMs)) <= TOLERANCE_MS;
    }
}

export const toIso = (ms: number): string => new Date(ms).toISOString();
