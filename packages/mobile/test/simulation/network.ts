import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../../src/services/api/apiError';
import type { Send } from '../../src/services/api/http';
import { noReply } from '../sync/phone';
import type { Dice } from './dice';

const FAULTS = ['lostRequest', 'lostReply', 'lateRequest', 'repeat', 'lateRepeat', '500Before', '500After'] as const;
const FAULT_RATE = 0.3;

const serverError = () => new ApiError('internal', 'Something went wrong.', { status: 500 });

/** Everything between the phones and the real server. */
export class FaultyNetwork {
    healed = false;
    faults = 0;
    private down = false;
    private readonly heldBack: AxiosRequestConfig[] = [];
    private readonly inFlight = new Set<Promise<unknown>>();

    constructor(
        private readonly server: Send,
        private readonly dice: Dice
    ) {}

    readonly send: Send = async <T>(request: AxiosRequestConfig) => {
        if (this.down) throw noReply();
        if (this.healed || this.dice.fraction() >= FAULT_RATE) return this.deliver<T>(request);
        this.faults++;
        const fault = this.dice.pick(FAULTS);
        if (fault === 'lateRequest' || fault === 'lateRepeat') this.heldBack.push(request);
        if (fault === 'lostRequest' || fault === 'lateRequest') throw noReply();
        if (fault === '500Before') throw serverError();
        const [first] = await Promise.allSettled([this.deliver<T>(request)]);
        if (fault === 'lostReply') throw noReply();
        if (fault === '500After') throw serverError();
        if (fault === 'repeat' && !this.down) return this.deliver<T>(request);
        if (first.status === 'rejected') throw first.reason;
        return first.value;
    };

    /** Requests that were stuck on the way now arrive, newest first, with nobody waiting for their replies. */
    async releaseLate(): Promise<void> {
        for (const request of this.heldBack.splice(0).reverse()) await this.deliver(request).catch(() => undefined);
    }

    /** Stops the server for `work`. Requests that were stuck on the way never arrive. */
    async whileDown(work: () => Promise<void>): Promise<void> {
        this.down = true;
        await this.quiet();
        this.heldBack.length = 0;
        await work();
        this.down = false;
    }

    async quiet(): Promise<void> {
        while (this.inFlight.size) await Promise.allSettled(this.inFlight);
    }

    /** A request that has left the phone cannot be called back, so its abort signal is dropped. */
    private deliver<T>(request: AxiosRequestConfig) {
        const reply = this.server<T>({ ...request, signal: undefined }).finally(() => this.inFlight.delete(reply));
        this.inFlight.add(reply);
        return reply;
    }
}
