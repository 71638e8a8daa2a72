import type { AxiosRequestConfig } from 'axios';
import { ApiError, hasCode, signInEnded } from '../api/apiError';
import { createAuthApi } from '../api/authApi';
import type { Send } from '../api/http';
import type { StoredValue, TokenPair } from './accountStorage';

export type EndReason = 'expired' | 'deleted';

type Signal = AxiosRequestConfig['signal'];

interface Dependencies {
    server: string;
    send: Send;
    storedTokens: StoredValue<TokenPair>;
    /** The server refused the refresh token, or the phone no longer has it. */
    onRefused(reason: EndReason): void;
    onError(error: unknown): void;
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.details.status === 401;

/** The tokens of one sign-in: adds them to its requests, renews them, and drops every reply once it is over. */
export class Authorization {
    private readonly lifetime = new AbortController();
    private renewal: Promise<TokenPair> | null = null;

    /** Without `tokens`, they are read from storage at the first request. */
    constructor(
        private readonly deps: Dependencies,
        private tokens: TokenPair | null = null
    ) {}

    get isOver(): boolean {
        return this.lifetime.signal.aborted;
    }

    readonly send: Send = async <T>(request: AxiosRequestConfig) => {
        const used = await this.currentTokens();
        try {
            return await this.attempt<T>(request, used);
        } catch (error) {
            if (!isUnauthorized(error)) throw error;
        }
        return this.attempt<T>(request, await this.successorOf(used, request.signal)).catch((error: unknown) => {
            // Only a refused refresh token ends a sign-in. With no status, callers try again later.
            throw isUnauthorized(error) ? new ApiError('unauthenticated', 'The server did not accept that. Try again.') : error;
        });
    };

    end(): void {
        this.lifetime.abort();
    }

    /** Ends the sign-in, and returns the token with which the server can end it too. */
    async surrender(): Promise<string | undefined> {
        this.end();
        return (this.tokens ?? (await this.deps.storedTokens.read().catch(() => null)))?.refreshToken;
    }

    private attempt<T>(request: AxiosRequestConfig, { accessToken }: TokenPair) {
        const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
        return this.unlessOver(() => this.deps.send<T>({ signal: this.lifetime.signal, ...request, headers }));
    }

    private async unlessOver<T>(work: () => Promise<T>): Promise<T> {
        if (this.isOver) throw signInEnded();
        return work().finally(() => {
            if (this.isOver) throw signInEnded();
        });
    }

    private async currentTokens(): Promise<TokenPair> {
        if (this.tokens) return this.tokens;
        const stored = await this.unlessOver(() =>
            this.deps.storedTokens.read().catch(() => {
                throw new ApiError('unreachable', "Can't read your sign-in from this phone. Unlock it and try again.");
            })
        );
        this.tokens ??= stored;
        return this.tokens ?? this.refuse('expired');
    }

    /** Requests that fail together share one renewal, since each exchange rotates the refresh token. */
    private async successorOf(used: TokenPair, signal: Signal): Promise<TokenPair> {
        if (!this.renewal && this.tokens && this.tokens !== used) return this.tokens;
        return (this.renewal ??= this.renew(used, signal).finally(() => (this.renewal = null)));
    }

    /** Cancelled with the request that asked for it, or a hung renewal would hold up all that follow. */
    private async renew(used: TokenPair, signal: Signal): Promise<TokenPair> {
        try {
            const { server, send } = this.deps;
            const auth = createAuthApi((request) => send({ ...request, signal }));
            const { accessToken, refreshToken } = await this.unlessOver(() => auth.refresh(used.refreshToken));
            this.tokens = { accessToken, refreshToken, server };
            await this.deps.storedTokens.write(this.tokens).catch(this.deps.onError);
            return this.tokens;
        } catch (error) {
            if (hasCode(error, 'account_deleted')) this.refuse('deleted');
            if (hasCode(error, 'signed_out')) this.refuse('expired');
            throw error;
        }
    }

    private refuse(reason: EndReason): never {
        this.end();
        this.deps.onRefused(reason);
        throw signInEnded();
    }
}
