import { ApiError } from './api/apiError';
import type { Clock } from './clock';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;

export interface RetryOptions {
    clock: Clock;
    random(): number;
    longestDelayMs?: number;
    onFailure(error: unknown, failuresInRow: number): void;
}

/** Runs a job one at a time, and again with exponential backoff for as long as it throws. */
export class RetryLoop {
    private running: Promise<void> | null = null;
    /** What is to follow the run in progress. */
    private next: 'nothing' | 'unlessItFails' | 'anotherRun' = 'nothing';
    private failures = 0;
    private cancelRetry: (() => void) | null = null;
    private notBefore = 0;
    private stopped = false;

    constructor(
        private readonly job: () => Promise<void>,
        private readonly options: RetryOptions
    ) {}

    /** Runs the job now, or straight after the run in progress, unless the server asked for a wait. Never rejects. */
    run(): Promise<void> {
        this.next = 'anotherRun';
        return this.start();
    }

    /** Like `run`, but leaves a backoff alone, whether it has begun or the run in progress ends in one. */
    nudge(): void {
        if (this.cancelRetry) return;
        if (this.next === 'nothing') this.next = 'unlessItFails';
        void this.start();
    }

    /** Resolves when the run in progress, if any, has ended. */
    async idle(): Promise<void> {
        await this.running;
    }

    /** For a job that got part of its work done: its next failure is the first in a row. */
    forgetFailures(): void {
        this.failures = 0;
    }

    restart(): Promise<void> {
        this.forgetFailures();
        return this.run();
    }

    stop(): void {
        this.stopped = true;
        this.cancelRetry?.();
    }

    private start(): Promise<void> {
        return (this.running ??= Promise.resolve().then(() => this.drain()));
    }

    private async drain(): Promise<void> {
        while (this.next !== 'nothing' && !this.stopped && this.options.clock.monotonic() >= this.notBefore) {
            this.next = 'nothing';
            this.cancelRetry?.();
            this.cancelRetry = null;
            try {
                await this.job();
                this.failures = 0;
            } catch (error) {
                if (!this.stopped) this.backOff(error);
            }
        }
        this.running = null;
    }

    private backOff(error: unknown): void {
        const { clock, random, longestDelayMs = LONGEST_DELAY_MS, onFailure } = this.options;
        const askedMs = (error instanceof ApiError && error.details.retryAfterMs) || 0;
        // Jitter keeps a squad's phones from all returning in the same instant.
        const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.failures, longestDelayMs) * (1 - random() / 4);
        if (this.next === 'unlessItFails') this.next = 'nothing';
        this.notBefore = clock.monotonic() + askedMs;
        this.cancelRetry = clock.after(Math.max(delayMs, askedMs), () => {
            this.notBefore = 0;
            void this.run();
        });
        onFailure(error, ++this.failures);
    }
}
