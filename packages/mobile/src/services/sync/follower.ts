import { BEAT_SEC, HOLD_SEC } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import { hasListed, markListed } from '../../db/pulled';
import { unreachable } from '../api/apiError';
import type { Clock } from '../clock';
import type { RetryLoop } from '../retryLoop';
import { Puller } from './pull';
import type { Hold, SyncScope } from './syncScope';
import type { SyncStatus } from './syncStatus';

/** A held request that ends sooner than this, with no news, was not held. The phone then asks at intervals instead. */
const SHORTEST_HOLD_MS = 2000;
const ASKING_INTERVAL_MS = 2000;
/** An open phone that has heard nothing for this long no longer claims to be up to date. */
export const SILENCE_MS = BEAT_SEC * 1000 + 3000;
/** A proxy that buffers replies swallows the beats. For this long, holds then end in time to stand in for them. */
const SHORT_HOLDS_FOR_MS = 10 * 60_000;

interface Host {
    clock: Clock;
    isOpen(): boolean;
    loop(job: () => Promise<void>, longestDelayMs?: number): RetryLoop;
    /** Resolves when a pull would not cross a push. */
    whenClear(): Promise<unknown>;
    onNews(): void;
    report(change: Partial<SyncStatus>): void;
}

/** Decides when to pull. It asks until the server has answered, and then, while the app is open, keeps one request held. */
export class Follower {
    readonly asking: RetryLoop;
    private readonly holding: RetryLoop;
    private readonly puller: Puller;
    private readonly oneAtATime = new Mutex();
    private hold: { controller: AbortController; hasBeaten: boolean } | null = null;
    private shortHoldsUntilMs = 0;
    private cancelSilence = () => {};
    private isDue = false;
    private contact: SyncStatus['contact'] = 'checking';
    private hasListed = false;

    constructor(
        private readonly scope: SyncScope,
        private readonly host: Host
    ) {
        this.puller = new Puller(scope, () => this.setContact('checking'));
        this.asking = host.loop(() => this.ask());
        this.holding = host.loop(() => this.wait(), ASKING_INTERVAL_MS);
    }

    /** Forgets any backoff. Resolves once the server has answered or failed to. */
    askNow(): Promise<void> {
        this.isDue = true;
        this.shortHoldsUntilMs = 0;
        this.setContact('checking');
        return this.asking.restart().then(() => void this.holding.restart());
    }

    /** For a change that this phone made. A held request hears of it like any other. */
    expectNews(): void {
        if (!this.host.isOpen()) this.askSoon();
    }

    /** For when another request has shown that the last pull no longer holds. */
    startAfresh(): void {
        this.puller.startAfresh();
        if (this.contact === 'current') this.setContact('checking');
        this.askSoon();
    }

    letGo(): void {
        this.hold?.controller.abort();
    }

    stop(): void {
        this.cancelSilence();
    }

    private askSoon(): void {
        this.isDue = true;
        this.asking.nudge();
    }

    private async ask(): Promise<void> {
        if (!this.isDue) return;
        this.letGo();
        try {
            await this.recallListing();
            await this.oneAtATime.runExclusive(async () => {
                await this.host.whenClear();
                this.isDue = false;
                await this.pull();
            });
        } catch (error) {
            this.isDue = true;
            this.setContact('lost');
            this.host.report({ firstPull: this.hasListed ? 'done' : 'failed' });
            throw error;
        }
        this.holding.nudge();
    }

    private async wait(): Promise<void> {
        const { clock, isOpen, whenClear } = this.host;
        // A hold that began now would get ahead of the pull that is due, and keep it waiting.
        if (!isOpen() || this.contact !== 'current' || this.isDue) return;
        const controller = new AbortController();
        const held = { controller, hasBeaten: false };
        this.hold = held;
        const startedAt = clock.monotonic();
        const hold: Hold = {
            controller,
            terms: startedAt < this.shortHoldsUntilMs ? { waitSec: BEAT_SEC } : { waitSec: HOLD_SEC, beatSec: BEAT_SEC },
            onBeat: () => {
                held.hasBeaten = true;
                this.listenAgain();
            },
        };
        const wasHeld = () => clock.monotonic() - startedAt >= SHORTEST_HOLD_MS;
        try {
            const hadNews = await this.oneAtATime.runExclusive(() => whenClear().then(() => this.pull(hold)));
            if (!hadNews && !wasHeld()) throw unreachable();
            void this.holding.run();
        } catch (error) {
            if (controller.signal.aborted) return;
            // A proxy may only have cut a long request short, so a plain one decides whether the server is out of reach.
            this.askSoon();
            if (!wasHeld()) throw error;
            this.setContact('checking');
        }
    }

    /** Call whenever the server is heard. */
    private listenAgain(): void {
        const { clock, isOpen } = this.host;
        this.cancelSilence();
        if (this.contact !== 'current' || !isOpen()) return;
        this.cancelSilence = clock.after(SILENCE_MS, () => {
            if (!isOpen()) return;
            if (!this.hold?.hasBeaten) this.shortHoldsUntilMs = clock.monotonic() + SHORT_HOLDS_FOR_MS;
            this.setContact('checking');
            this.askSoon();
        });
    }

    private async pull(hold?: Hold): Promise<boolean> {
        const { ownerId, write, time } = this.scope;
        const hadNews = await this.puller.pull(hold);
        if (!this.hasListed) await write([], (sql) => markListed(sql, ownerId));
        this.hasListed = true;
        this.host.report({ firstPull: 'done', clockErrorMin: Math.round((this.host.clock.now() - time.now()) / 60_000) });
        this.setContact('current');
        if (hadNews) this.host.onNews();
        return hadNews;
    }

    /** A phone that has listed before shows its sessions without waiting for the server. */
    private async recallListing(): Promise<void> {
        this.hasListed ||= await this.scope.read((sql) => hasListed(sql, this.scope.ownerId));
        if (this.hasListed) this.host.report({ firstPull: 'done' });
    }

    private setContact(contact: SyncStatus['contact']): void {
        this.contact = contact;
        this.listenAgain();
        this.host.report({ contact });
    }
}
