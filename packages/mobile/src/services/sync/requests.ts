import { unreachable } from '../api/apiError';
import type { UserApi } from '../api/types';
import type { Clock } from '../clock';

/** When the user asks to sync, a request that is younger than this is given the rest of it to finish. */
const PATIENCE_MS = 2000;

/** The requests that sync has in flight. Any can be given up, since every one can be repeated. */
export class Requests {
    private readonly startedAt = new Map<AbortController, number>();

    constructor(
        private readonly api: UserApi,
        private readonly clock: Clock
    ) {}

    /** A request that is given up rejects like one that got no reply. */
    async make<T>(call: (api: UserApi) => Promise<T>, controller = new AbortController()): Promise<T> {
        const { signal } = controller;
        if (signal.aborted) throw unreachable();
        this.startedAt.set(controller, this.clock.monotonic());
        // Not left to the signal alone: the request may be waiting for a token, which another request is renewing.
        const givenUp = new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(unreachable())));
        return Promise.race([call(this.api.withSignal(signal)), givenUp]).finally(() => this.startedAt.delete(controller));
    }

    /** A request sent over a signal that has since gone would otherwise hold its queue until it timed out. */
    giveUpHung(): void {
        for (const [controller, startedAt] of this.startedAt) {
            const leftMs = startedAt + PATIENCE_MS - this.clock.monotonic();
            if (leftMs <= 0) controller.abort();
            else this.clock.after(leftMs, () => this.startedAt.has(controller) && controller.abort());
        }
    }

    giveUpAll(): void {
        for (const controller of this.startedAt.keys()) controller.abort();
    }
}
