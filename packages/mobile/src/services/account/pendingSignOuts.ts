import { Mutex } from 'async-mutex';
import { ApiError } from '../api/apiError';
import type { AuthApi } from '../api/types';
import type { Clock } from '../clock';
import { RetryLoop } from '../retryLoop';
import { type KeyValueStore, StoredValue } from './accountStorage';

interface Dependencies {
    secrets: KeyValueStore;
    clock: Clock;
    onError(error: unknown): void;
}

/** The refresh tokens of sign-ins that have ended on this phone, kept only until the server has ended them too. */
export class PendingSignOuts {
    private readonly stored: StoredValue<string[]>;
    private readonly changing = new Mutex();
    private readonly loop: RetryLoop;

    constructor(
        private readonly auth: AuthApi,
        private readonly deps: Dependencies
    ) {
        this.stored = new StoredValue(deps.secrets, 'account.signOuts');
        this.loop = new RetryLoop(() => this.sendAll(), { clock: deps.clock, random: Math.random, onFailure() {} });
    }

    /** Resolves once the token is stored, without waiting for the network. Never rejects. */
    async add(refreshToken: string): Promise<void> {
        await this.change((tokens) => [...tokens, refreshToken]).catch((error: unknown) => {
            this.deps.onError(error);
            this.auth.signOut(refreshToken).catch(() => undefined);
        });
        void this.send();
    }

    /** Tries now, and keeps trying with backoff. Never rejects. */
    send(): Promise<void> {
        return this.loop.restart();
    }

    private async sendAll(): Promise<void> {
        for (const token of (await this.stored.read()) ?? []) {
            await this.auth.signOut(token).catch((error: unknown) => {
                if (!(error instanceof ApiError) || error.isTransient) throw error;
            });
            await this.change((tokens) => tokens.filter((other) => other !== token));
        }
    }

    private change(next: (tokens: string[]) => string[]): Promise<void> {
        return this.changing.runExclusive(async () => {
            const tokens = next((await this.stored.read()) ?? []);
            await (tokens.length ? this.stored.write(tokens) : this.stored.clear());
        });
    }
}
