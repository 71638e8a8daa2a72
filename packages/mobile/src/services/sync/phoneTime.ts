import { CLOCK_TOLERANCE_MS, EARLIEST_CLOCK_MS } from '@cricket/shared/contract';
import type { Queued } from '../../db/outbox';
import type { Clock } from '../clock';

interface Reading {
    wallMs: number;
    monotonicMs: number;
}

export interface Dating {
    /** The time now by the clock that dated a change, which may have been set since. Absent if the change's dates are right. */
    sentAt?: string;
    /** The phone cannot tell how long ago the change was made, so it may be dated late. */
    isGuess?: boolean;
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

    /** `measure` asks the server, and so leads to `noteError`. */
    async datingOf(change: Pick<Queued, 'isResend' | 'madeMs' | 'heardMs'>, measure: () => Promise<unknown>): Promise<Dating> {
        const { isResend, madeMs, heardMs } = change;
        if (isResend) return {};
        const monotonicMs = madeMs === null ? undefined : this.stamps.get(madeMs);
        if (madeMs === null || (monotonicMs !== undefined && this.isSteadySince({ wallMs: madeMs, monotonicMs }))) {
            return { sentAt: toIso(this.clock.now()) };
        }

        if (this.errorMs() === null) await measure();
        const [now, trueNow] = [this.clock.now(), this.now()];
        // The change was made after the server was last heard, and before now.
        const earliest = Math.max(EARLIEST_CLOCK_MS, heardMs !== null && heardMs <= trueNow ? heardMs : 0);
        const isPossible = (trueMs: number) => trueMs >= earliest - CLOCK_TOLERANCE_MS && trueMs <= trueNow + CLOCK_TOLERANCE_MS;
        if (isPossible(madeMs + trueNow - now)) return { sentAt: toIso(now) };
        if (isPossible(madeMs)) return {};
        // It was wrong then, and has been set since. The monotonic clock gives the least time that can have passed.
        const awakeMs = monotonicMs === undefined ? 0 : this.clock.monotonic() - monotonicMs;
        return { sentAt: toIso(madeMs + awakeMs), isGuess: trueNow - awakeMs - earliest > CLOCK_TOLERANCE_MS };
    }

    /** Null if it is not known, or the clock may have been set since it was measured. */
    private errorMs(): number | null {
        return this.measured && this.isSteadySince(this.measured) ? this.measured.errorMs : null;
    }

    /** False after a sleep too, since the monotonic clock stops then. */
    private isSteadySince({ wallMs, monotonicMs }: Reading): boolean {
        return Math.abs(this.clock.now() - wallMs - (this.clock.monotonic() - monotonicMs)) <= CLOCK_TOLERANCE_MS;
    }
}

export const toIso = (ms: number): string => new Date(ms).toISOString();
