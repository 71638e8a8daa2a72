import type { Logger } from 'pino';

/** Work that outlives its request. A failure is logged, and a shutdown waits for what is still running. */
export class BackgroundWork {
    private readonly running = new Map<string, Promise<void>>();

    constructor(private readonly log: Logger) {}

    /** Jobs with the same key run one after another. The name is logged and the key is not. */
    run(name: string, job: () => Promise<unknown>, key = name): void {
        const turn: Promise<void> = (this.running.get(key) ?? Promise.resolve())
            .then(job)
            .catch((error: unknown) => this.log.error({ error }, `${name} failed`))
            .then(() => {
                if (this.running.get(key) === turn) this.running.delete(key);
            });
        this.running.set(key, turn);
    }

    async settled(): Promise<void> {
        while (this.running.size > 0) await Promise.all(this.running.values());
    }
}
