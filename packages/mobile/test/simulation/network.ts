import { setTimeout as sleep } from 'node:timers/promises';
import { RECEIPT_HEADER, receiptFor, TAG_HEADER } from '@cricket/shared/contract';
import { unbundleChunks } from '@cricket/shared/sensor';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig as Request } from 'axios';
import { createSend, type Send } from '../../src/services/api/http';
import type { Dice } from './dice';

const FAULT_RATE = 0.3;
const FAULTS = ['lostRequest', 'lostReply', 'slowReply', 'lateRequest', 'repeat', 'lateRepeat', '500Before', '500After'] as const;
const LIES = ['madeUp', 'madeUpAfter', 'cached', 'cutShort', 'otherStatus'] as const;
const MISHAPS = [...FAULTS, ...FAULTS, ...LIES, 'madeUp'] as const;

const refusal = (code: string) => JSON.stringify({ error: { code, message: 'Refused.' } });

/** What a proxy, a cache or a Wi-Fi login page might say in the API's place. */
const MADE_UP: [status: number, body: string][] = [
    [200, ''],
    [201, '{}'],
    [204, ''],
    [200, '<html>Log in to the Wi-Fi</html>'],
    [200, '{"items":[],"deletedIds":[],"hasMore":false,"cursor":"x","pages":[],"results":[],"account":null}'],
    [401, refusal('account_deleted')],
    [403, refusal('link_inactive')],
    [404, refusal('not_found')],
    [410, refusal('deleted')],
];

const overHttp = axios.getAdapter('http');
const noReply = () => new Error('No reply');
const isHeld = ({ url, data }: Request) => url === '/sync/pull' && data.includes('"waitSec"');

const replyTo = (config: Request, status: number, data: string, headers = {}) =>
    ({ config, status, data, statusText: '', headers: { 'content-type': 'application/json', ...headers } }) as AxiosResponse;

const serverFault = (request: Request) =>
    replyTo(request, 500, refusal('internal'), { [RECEIPT_HEADER]: receiptFor(String(request.headers[TAG_HEADER]), 500) });

/** Everything between the phones and the real server. It lies beneath the app's HTTP client, which has to see through it. */
export class FaultyNetwork {
    readonly send: Send;
    healed = false;
    faults = 0;
    /** The paths of the chunks for which a phone has had the server's own confirmation. */
    readonly confirmedChunks = new Set<string>();
    private down = false;
    private readonly heldBack: Request[] = [];
    private readonly inFlight = new Set<Promise<unknown>>();
    private readonly holds = new Set<AbortController>();
    private readonly genuine = new WeakSet<AxiosResponse>();
    private readonly cache = new Map<string, AxiosResponse>();

    constructor(
        serverUrl: string,
        private readonly dice: Dice
    ) {
        const send = createSend(serverUrl, { proxy: false, maxRedirects: 0, adapter: (request) => this.carry(request) });
        this.send = async <T>(request: Parameters<Send>[0]) => {
            const reply = await send<T>(request);
            if (request.url?.endsWith('/chunks') && this.genuine.has(reply)) {
                for (const { sensorId, seq } of unbundleChunks(new Uint8Array(request.data)))
                    this.confirmedChunks.add(`${request.url}/${sensorId}/${seq}`);
            }
            return reply;
        };
    }

    /** Requests that were stuck on the way now arrive, newest first, with nobody waiting for their replies. */
    async releaseLate(): Promise<void> {
        for (const request of this.heldBack.splice(0).reverse()) await this.deliver(request).catch(() => undefined);
    }

    /** Stops the server for `work`. Requests that were stuck on the way never arrive. */
    async whileDown<T>(work: () => Promise<T>): Promise<T> {
        this.down = true;
        for (const hold of this.holds) hold.abort();
        await this.quiet();
        this.heldBack.length = 0;
        return work().finally(() => (this.down = false));
    }

    /** Held pulls aside. */
    async quiet(): Promise<void> {
        while (this.inFlight.size) await Promise.allSettled(this.inFlight);
    }

    private async carry(request: Request): Promise<AxiosResponse> {
        if (this.healed || this.down || this.dice.fraction() >= FAULT_RATE) return this.deliver(request);
        this.faults++;
        const mishap = this.dice.pick(MISHAPS);
        const madeUp = replyTo(request, ...this.dice.pick(MADE_UP));
        if ((mishap === 'lateRequest' || mishap === 'lateRepeat') && !isHeld(request)) this.heldBack.push(request);
        if (mishap === 'lostRequest' || mishap === 'lateRequest') throw noReply();
        if (mishap === '500Before') return serverFault(request);
        if (mishap === 'madeUp') return madeUp;
        if (mishap === 'cached') return { ...(this.cache.get(`${request.method} ${request.url}`) ?? madeUp), config: request };

        const reply = await this.deliver(request);
        if (mishap === 'lostReply') throw noReply();
        if (mishap === '500After') return serverFault(request);
        if (mishap === 'madeUpAfter') return madeUp;
        if (mishap === 'otherStatus') return { ...reply, status: reply.status === 200 ? 204 : 200 };
        if (mishap === 'cutShort' && reply.data) return { ...reply, data: this.dice.pick(['', reply.data.slice(0, -2)]) };
        if (mishap === 'repeat' && !isHeld(request)) return this.deliver(request);
        if (mishap === 'slowReply') await this.track(sleep(30));
        return reply;
    }

    /** A request that has left the phone cannot be called back. A held one ends with the server. */
    private async deliver(request: Request): Promise<AxiosResponse> {
        if (this.down) throw noReply();
        const hold = new AbortController();
        if (isHeld(request)) this.holds.add(hold);
        const arriving = overHttp({ ...request, signal: hold.signal }).finally(() => this.holds.delete(hold));
        const reply = await (isHeld(request) ? arriving : this.track(arriving));
        this.cache.set(`${request.method} ${request.url}`, { ...reply });
        this.genuine.add(reply);
        return reply;
    }

    private track<T>(work: Promise<T>): Promise<T> {
        const tracked = work.finally(() => this.inFlight.delete(tracked));
        this.inFlight.add(tracked);
        return tracked;
    }
}
