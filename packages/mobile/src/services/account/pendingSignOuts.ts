import { Mutex } from 'async-mutex';
import { ApiError } from '../api/apiError';
import { createAuthApi } from '../api/authApi';
import type { Send } from '../api/http';
import type { Clock } from '../clock';
import { RetryLoop } from '../retryLoop';
import { type KeyValueStore, StoredValue } from './accountStorage';

interface Dependencies {
    connect(server: string): Send;
    presetServer: string | null;
    secrets: KeyValueStore;
    clock: Clock;
    onError(error: unknown): void;
}

interface SignOut {
    server: string;
    refreshToken: string;
}

/** The refresh tokens of sign-ins that have ended on this phone, kept only until their server has ended them too. */
export class PendingSignOuts {
    /** Version 1.0.0 stored bare tokens, which are the preset server's. */
    private readonly stored: StoredValue<(SignOut | string)[]>;
    private readonly changing = new Mutex();
    private readonly loop: RetryLoop;

    constructor(private readonly deps: Dependencies) {
        this.stored = new StoredValue(deps.secrets, 'account.signOuts');
        this.loop = new RetryLoop(() => this.sendAll(), { clock: deps.clock, random: Math.random, onFailure() {} });
    }

    /** Resolves once the token is stored, without waiting for the network. Never rejects. */
    async add(signOut: SignOut): Promise<void> {
        await this.change((waiting) => [...waiting, signOut]).catch((error: unknown) => {
            this.deps.onError(error);
            this.tellServer(signOut).catch(() => undefined);
        });
        void this.send();
    }

    /** Tries now, and keeps trying with backoff. Never rejects. */
    send(): Promise<void> {
        return this.loop.restart();
    }

    /** A server that has gone does not hold up the others. */
    private async sendAll(): Promise<void> {
        const outcomes = await Promise.allSettled(
            (await this.read()).map(async (signOut) => {
                await this.tellServer(signOut);
                await this.change((waiting) => waiting.filter(({ refreshToken }) => refreshToken !== signOut.refreshToken));
            })
        );
        for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    }

    private tellServer({ server, refreshToken }: SignOut): Promise<void> {
        return createAuthApi(this.deps.connect(server))
            .signOut(refreshToken)
            .catch((error: unknown) => {
                if (!(error instanceof ApiError) || error.isTransient) throw error;
            });
    }

    private async read(): Promise<SignOut[]> {
        const server = this.deps.presetServer;
        return ((await this.stored.read()) ?? []).flatMap((entry) => {
            if (typeof entry !== 'string') return entry;
            return server ? { server, refreshToken: entry } : [];
        });
    }

    private change(next: (waiting: SignOut[]) => SignOut[]): Promise<void> {
        return this.changing.runExclusive(async () => {
            const waiting = next(await this.read());
            await (waiting.length ? this.stored.write(waiting) : this.stored.clear());
        });
    }
}
