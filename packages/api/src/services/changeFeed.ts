import type { Listen } from '../db/announcements';

/** Tells the requests that this process holds when their account may have changed, whichever process changed it. */
export class ChangeFeed {
    private readonly watchers = new Map<string, Set<() => void>>();
    private listening = false;

    constructor(private readonly listen: Listen) {}

    /** Calls `wake` until the returned function is called. */
    watch(userId: string, wake: () => void): () => void {
        if (!this.listening) this.listen({ onChange: (id) => this.wake(id), onMissed: () => this.wakeAll() });
        this.listening = true;
        const wakes = this.watchers.get(userId) ?? new Set();
        this.watchers.set(userId, wakes.add(wake));
        return () => {
            wakes.delete(wake);
            if (wakes.size === 0) this.watchers.delete(userId);
        };
    }

    wakeAll(): void {
        for (const userId of this.watchers.keys()) this.wake(userId);
    }

    private wake(userId: string): void {
        for (const wake of this.watchers.get(userId) ?? []) wake();
    }
}
