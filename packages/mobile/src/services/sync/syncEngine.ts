import type { UserProfile } from '@cricket/shared/contract';
import type { Topic } from '../../db/database';
import { countQueue } from '../../db/outbox';
import { findProfile } from '../../db/profile';
import { hasUnstamped, stampNew } from '../../db/stamps';
import { ApiError, hasCode } from '../api/apiError';
import type { Clock } from '../clock';
import { RetryLoop, type RetryOptions } from '../retryLoop';
import { Follower } from './follower';
import { ChangePusher } from './pushChanges';
import { ChunkPusher } from './pushChunks';
import type { PushListener } from './pushPass';
import { fetchDetail, fetchInsights } from './shownData';
import type { SyncScope } from './syncScope';
import type { SyncStatus } from './syncStatus';

/** A blip mends itself; this many failures in a row are worth a toast. */
const FAILURES_BEFORE_TELLING = 3;

export interface EngineHost {
    clock: Clock;
    random(): number;
    onError(error: unknown): void;
    onProfile(profile: UserProfile): Promise<void>;
    isOnline(): boolean;
    /** Whether the app is on the screen. */
    isOpen(): boolean;
    isRecording(): boolean;
    /** The sessions, and the players' insights, that a screen is showing. */
    watched: Record<'sessions' | 'insights', readonly string[]>;
    report(change: Partial<SyncStatus>): void;
}

/** Keeps one sign-in in step with the server. Each kind of work has its own loop, so 720 chunks never delay a note or a pull. */
export class SyncEngine {
    readonly changes: RetryLoop;
    readonly chunks: RetryLoop;
    readonly follower: Follower;
    readonly details: RetryLoop;
    readonly insights: RetryLoop;
    /** Reads what the queue holds and what the profile now is. */
    readonly review: RetryLoop;
    private readonly loops: RetryLoop[] = [];
    private readonly refusedIds = new Set<string>();
    private sending = 0;
    private stopped = false;

    constructor(
        readonly scope: SyncScope,
        private readonly host: EngineHost
    ) {
        const listener: PushListener = {
            onSent: (queue) => {
                this[queue].forgetFailures();
                if (queue === 'changes') this.follower.expectNews();
            },
            onOutOfDate: () => this.follower.startAfresh(),
            onRefused: (message) => this.tell(message),
        };
        const changes = new ChangePusher(scope, listener);
        const chunks = new ChunkPusher(scope, listener);
        this.follower = new Follower(scope, {
            ...host,
            loop: (job, longestDelayMs) => this.loop(job, { longestDelayMs }),
            whenClear: () => changes.batchAnswered,
            onNews: () => this.insights.nudge(),
            report: (change) => this.report(change),
        });
        this.changes = this.sendingLoop(() => changes.send());
        this.chunks = this.sendingLoop(() => chunks.send(host.isRecording));
        this.details = this.loop(() => this.fetchShown(host.watched.sessions, fetchDetail));
        this.insights = this.loop(() => this.fetchShown(host.watched.insights, fetchInsights));
        this.review = this.loop(() => this.reviewQueue());
    }

    /** Gives up hung requests, forgets any backoff and syncs now. Resolves without waiting for the raw chunks, and never rejects. */
    async refresh(): Promise<void> {
        this.scope.requests.giveUpHung();
        void this.chunks.restart();
        await Promise.all([this.review.restart(), this.changes.restart(), this.follower.askNow()]);
        await this.follower.asking.idle();
        await Promise.all([this.details.restart(), this.insights.restart(), this.review.idle()]);
    }

    databaseChanged(topics: readonly Topic[]): void {
        if (topics.includes('queue')) for (const loop of [this.review, this.changes, this.chunks]) loop.nudge();
        if (topics.includes('queue') && topics.includes('sessions')) this.details.nudge();
    }

    stop(): void {
        this.stopped = true;
        for (const loop of this.loops) loop.stop();
        this.follower.stop();
        this.scope.end();
    }

    private async reviewQueue(): Promise<void> {
        const { scope } = this;
        const { ownerId, time } = scope;
        const [counts, profile, isStampDue] = await scope.read((sql) =>
            Promise.all([countQueue(sql, ownerId), findProfile(sql, scope.profile), hasUnstamped(sql, ownerId)])
        );
        this.report(counts.pending ? counts : { ...counts, failure: null });
        scope.profile = profile;
        await this.host.onProfile(profile);
        if (!isStampDue) return;
        await scope.write([], (sql) => {
            const reading = time.read();
            time.noteStamp(reading);
            return stampNew(sql, ownerId, reading.wallMs);
        });
    }

    /** A refusal means a delete, an ended link or a restore, and a pull tells which. Once is enough: each pull leads back here. */
    private async fetchShown(ids: readonly string[], fetch: typeof fetchDetail): Promise<void> {
        const jobs = [...new Set(ids)].map(async (id) => {
            if (!(await fetch(this.scope, id))) return void this.refusedIds.delete(id);
            if (!this.refusedIds.has(id)) this.follower.startAfresh();
            this.refusedIds.add(id);
        });
        // All of them are waited for, so that a retry never overlaps the attempt before it.
        for (const result of await Promise.allSettled(jobs)) if (result.status === 'rejected') throw result.reason;
    }

    private sendingLoop(send: () => Promise<void>): RetryLoop {
        const job = async () => {
            this.report({ syncing: ++this.sending > 0 });
            await send().finally(() => this.report({ syncing: --this.sending > 0 }));
        };
        let wasDiskFull = false;
        const onFailure = (error: unknown, failuresInRow: number) => {
            const isDiskFull = hasCode(error, 'disk_full');
            if (isDiskFull && (!wasDiskFull || failuresInRow === 1)) this.tell(error.message);
            else if (!isDiskFull && failuresInRow === FAILURES_BEFORE_TELLING && this.host.isOnline())
                this.tell("Couldn't sync. Your sessions are safe on this phone.");
            wasDiskFull = isDiskFull;
        };
        return this.loop(job, { onFailure });
    }

    /** Jobs run even when the phone says it is offline: that flag can go stale, so requests decide. */
    private loop(job: () => Promise<void>, options: Partial<RetryOptions> = {}): RetryLoop {
        const { clock, random, onError } = this.host;
        const loop = new RetryLoop(job, {
            clock,
            random,
            ...options,
            onFailure(error, failuresInRow) {
                if (!(error instanceof ApiError) && failuresInRow === 1) onError(error);
                options.onFailure?.(error, failuresInRow);
            },
        });
        this.loops.push(loop);
        return loop;
    }

    private tell(message: string): void {
        this.report({ failure: { message, at: this.host.clock.now() } });
    }

    private report(change: Partial<SyncStatus>): void {
        if (!this.stopped) this.host.report(change);
    }
}
