import type { Role, Tokens, Units, UserProfile } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface TokenPair extends Pick<Tokens, 'accessToken' | 'refreshToken'> {
    /** Whose tokens they are, since on iOS they outlive the rest of the app's storage. Version 1.0.0 did not say. */
    server?: string;
}

/** Enough to open the app with no network. */
export interface SavedAccount {
    server: string;
    userId: string;
    email: string;
    role: Role;
    profile: UserProfile | null;
    /** Written only by version 1.0.0: a choice of units that the server had not heard of. It moves to the queue at launch. */
    unsentUnits?: Units;
}

/** One JSON value under one key. Unreadable JSON counts as absent, while a failing store rejects. */
export class StoredValue<T> {
    /** The stores promise no order, and a slow write of one account's tokens must not land after the next account's. */
    private readonly order = new Mutex();

    constructor(
        private readonly store: KeyValueStore,
        private readonly key: string
    ) {}

    async read(): Promise<T | null> {
        const json = await this.order.runExclusive(() => this.store.getItem(this.key));
        try {
            return json ? (JSON.parse(json) as T) : null;
        } catch {
            return null;
        }
    }

    write(value: T): Promise<void> {
        return this.order.runExclusive(() => this.store.setItem(this.key, JSON.stringify(value)));
    }

    clear(): Promise<void> {
        return this.order.runExclusive(() => this.store.removeItem(this.key));
    }
}
