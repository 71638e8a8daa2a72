import { CLOCK_TOLERANCE_MS, EARLIEST_CLOCK_MS } from '@cricket/shared/contract';
import type { Queued } from '../../db/outbox';
import type { Stamp } from '../../db/stamps';
import type { Clock } from '../clock';

interface Reading {
    wallMs: number;
    monotonicMs: number;
}

export interface Dating {
    /** The time now by the clock that dated a change, which may have been set since. Absent if the change's dates are right. */
    sentAt?: string;
    /** The phone cannot tell how long ago the change was made, so its date may be wrong. */
    isGuess?: boolean;
}

interface Witnesses {
    /** Asks the server, and so leads to `noteError`. */
    measure(): Promise<unknown>;
    /** What the clock read when the queued changes were made. */
    readings(): Promise<number[]>;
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

    async datingOf(change: Stamp & Pick<Queued, 'isResend'>, witnesses: Witnesses): Promise<Dating> {
        const { isResend, madeMs, heardMs } = change;
        if (isResend) return {};
        const monotonicMs = madeMs === null ? undefined : this.stamps.get(madeMs);
        if (madeMs === null || (monotonicMs !== undefined && this.isSteadySince({ wallMs: madeMs, monotonicMs }))) {
            return { sentAt: toIso(this.clock.now()) };
        }

        if (this.errorMs() === null) await witnesses.measure();
        const errorNow = this.errorMs() ?? 0;
        const errorThen = change.clockErrorMs ?? errorNow;
        const trueNow = this.now();
        // The change was made after the server was last heard, and before now.
        const earliest = Math.max(EARLIEST_CLOCK_MS, heardMs !== null && heardMs <= trueNow ? heardMs : 0);
        const isPossible = (trueMs: number) => trueMs >= earliest - CLOCK_TOLERANCE_MS && trueMs <= trueNow + CLOCK_TOLERANCE_MS;
        const fitting = [errorThen, errorNow].filter((errorMs) => isPossible(madeMs - errorMs));
        if (fitting.length) {
            // If both fit, the clock was set either before the change or after it. The network sets it, so a wrong one tends to last.
            const errorMs = fitting.find((ms) => ms !== 0) ?? 0;
            const isRight = errorMs === 0 && errorNow !== 0;
            return isRight ? {} : { sentAt: toIso(trueNow + errorMs), isGuess: fitting.some((ms) => !agree(ms, errorMs)) };
        }
        if (isPossible(madeMs)) return {};

        // It was wrong by an unknown amount. Its latest reading gives the least time that can have passed, and keeps days apart.
        const awakeMs = monotonicMs === undefined ? 0 : this.clock.monotonic() - monotonicMs;
        const ofThatClock = (await witnesses.readings()).filter((ms) => !isPossible(ms) && isPossible(trueNow - (ms - madeMs)));
        const latestMs = ofThatClock.reduce((a, b) => Math.max(a, b), madeMs + awakeMs);
        return { sentAt: toIso(latestMs), isGuess: trueNow - (latestMs - madeMs) - earliest > CLOCK_TOLERANCE_MS };
    }

    /** Null if it is not known, or the clock may have been set since it was measured. */
    private errorMs(): number | null {
        return this.measured && this.isSteadySince(this.measured) ? this.measured.errorMs : null;
    }

    /** False after a sleep too, since the monotonic clock stops then. */
    private isSteadySince({ wallMs, monotonicMs }: Reading): boolean {
        return agree(this.clock.now() - wallMs, this.clock.monotonic() - monotonicMs);
    }
}

export const agree = (aMs: number, bMs: number): boolean => Math.abs(aMs - bMs) <= CLOCK_TOLERANCE_MS;

export const toIso = (ms: number): string => new Date(ms).toISOString();
