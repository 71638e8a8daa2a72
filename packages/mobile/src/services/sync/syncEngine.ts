import type { Topic } from '../../db/database';
import { countQueue } from '../../db/outbox';
import { hasPulled } from '../../db/people';
import { ApiError } from '../api/apiError';
import type { Clock } from '../clock';
import { RetryLoop } from '../retryLoop';
import { allDone, pullAccount, pullDetail, pullInsights } from './pull';
import { Pusher } from './push';
import type { SyncScope } from './syncScope';
import type { SyncStatus } from './syncStatus';

/** A blip mends itself; this many failures in a row are worth a toast. */
const FAILURES_BEFORE_TELLING = 3;

export interface EngineHost {
    clock: Clock;
    random(): number;
    onError(error: unknown): void;
    isOnline(): boolean;
    isRecording(): boolean;
    /** The sessions, and the players' insights, that a screen is showing. */
    watched: Record<'sessions' | 'insights', readonly string[]>;
    report(change: Partial<SyncStatus>): void;
}

/** Keeps one sign-in in step with the server. Each kind of work has its own loop, so 720 chunks never delay a note or a pull. */
export class SyncEngine {
    readonly changes: RetryLoop;
    readonly chunks: RetryLoop;
    readonly pull: RetryLoop;
    readonly details: RetryLoop;
    readonly insights: RetryLoop;
    private readonly counts: RetryLoop;
    private readonly refusedDetails = new Set<string>();
    private sending = 0;
    private stopped = false;
    private hasListed = false;

    constructor(
        readonly scope: SyncScope,
        private readonly host: EngineHost
    ) {
        const pusher = new Pusher(scope, {
            onPullNeeded: () => {
                this.pull.nudge();
                this.insights.nudge();
            },
            onSent: (queue) => this[queue].forgetFailures(),
            onRefused: (reason) => this.tell(`A session didn't sync. ${reason}`),
        });
        this.changes = this.sendingLoop(() => pusher.sendChanges());
        this.chunks = this.sendingLoop(() => pusher.sendChunks(host.isRecording));
        this.pull = this.loop(() => this.pullAndReport());
        this.details = this.loop(() => allDone([...new Set(host.watched.sessions)].map((id) => this.pullShown(id))));
        this.insights = this.loop(() => allDone([...new Set(host.watched.insights)].map((id) => pullInsights(scope, id))));
        this.counts = this.loop(async () => {
            const counts = await scope.read((sql) => countQueue(sql, scope.ownerId));
            this.report(counts.pending ? counts : { ...counts, failure: null });
        });
    }

    /** Forgets any backoff and syncs now. Resolves without waiting for the raw chunks, and never rejects. */
    async refresh(): Promise<void> {
        void this.chunks.restart();
        await Promise.all([this.counts, this.changes, this.pull, this.insights].map((loop) => loop.restart()));
        await this.details.restart();
    }

    databaseChanged(topics: readonly Topic[]): void {
        if (topics.includes('queue')) for (const loop of [this.counts, this.changes, this.chunks]) loop.nudge();
        if (topics.includes('queue') && topics.includes('sessions')) this.details.nudge();
    }

    stop(): void {
        this.stopped = true;
        this.scope.end();
        for (const loop of [this.changes, this.chunks, this.pull, this.details, this.insights, this.counts]) loop.stop();
    }

    private async pullAndReport(): Promise<void> {
        const { ownerId, read } = this.scope;
        this.hasListed ||= await read((sql) => hasPulled(sql, ownerId));
        if (this.hasListed) this.report({ firstPull: 'done' });
        try {
            await pullAccount(this.scope);
            this.hasListed = true;
            this.report({ firstPull: 'done', behind: false });
        } catch (error) {
            this.report({ firstPull: this.hasListed ? 'done' : 'failed', behind: true });
            throw error;
        }
    }

    /** A refusal means a delete, an ended link or a restore, and the list tells which. Once is enough: each pull leads back here. */
    private pullShown(id: string): Promise<void> {
        return pullDetail(this.scope, id, () => {
            if (!this.refusedDetails.has(id)) this.pull.nudge();
            this.refusedDetails.add(id);
        });
    }

    private sendingLoop(send: () => Promise<void>): RetryLoop {
        const job = async () => {
            this.report({ syncing: ++this.sending > 0 });
            await send().finally(() => this.report({ syncing: --this.sending > 0 }));
        };
        return this.loop(job, (failuresInRow) => {
            if (failuresInRow === FAILURES_BEFORE_TELLING && this.host.isOnline()) {
                this.tell("Couldn't sync. Your sessions are safe on this phone.");
            }
        });
    }

    /** Jobs run even when the phone says it is offline: that flag can go stale, so requests decide. */
    private loop(job: () => Promise<void>, onFailure?: (failuresInRow: number) => void): RetryLoop {
        const { clock, random, onError } = this.host;
        return new RetryLoop(job, {
            clock,
            random,
            onFailure(error, failuresInRow) {
                if (!(error instanceof ApiError) && failuresInRow === 1) onError(error);
                onFailure?.(failuresInRow);
            },
        });
    }

    private tell(message: string): void {
        this.report({ failure: { message, at: this.host.clock.now() } });
    }

    private report(change: Partial<SyncStatus>): void {
        if (!this.stopped) this.host.report(change);
    }
}
