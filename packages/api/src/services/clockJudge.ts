import { CLOCK_TOLERANCE_MS, EARLIEST_CLOCK_MS } from '@cricket/shared/contract';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';

const agree = (a: number, b: number) => Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

export interface ClockReport {
    /** When a phone last agreed with the server's clock. */
    agreedAt: string | null;
    isDoubted: boolean;
}

/** When a phone's clock and the server's disagree, decides which of them is wrong. */
export class ClockJudge {
    /** When a phone last agreed, by the wall clock and by one that cannot be set. */
    private confirmed?: { wall: number; steady: number };
    /** The last time that was believed, the server's or a phone's. */
    private believed?: { wall: number; steady: number };
    /** Against the last phone that gave its time. */
    private wasDoubted = false;

    constructor(
        private readonly db: Kysely<Tables>,
        private readonly now: () => Date
    ) {}

    /** For putting edits in order, which a wrong clock would upset after a restore. */
    trueNow(): number {
        const now = this.now().getTime();
        const counted = this.believed ? Math.round(this.believed.wall + performance.now() - this.believed.steady) : now;
        return agree(counted, now) ? now : counted;
    }

    /** How far ahead the clock that read `sentAt` is. 0 if it agrees with the server's, or the server doubts its own. */
    async errorOf(sentAt: string | undefined): Promise<number> {
        const now = this.now().getTime();
        const steady = performance.now();
        if (!sentAt) return 0;
        const theirs = Date.parse(sentAt);
        const isServerRight = await this.isServerRight(now, theirs);
        if (isServerRight) this.believed = { wall: now, steady };
        else if (!agree(theirs, this.trueNow())) this.believed = { wall: theirs, steady };
        return isServerRight && !agree(theirs, now) ? theirs - now : 0;
    }

    /** What to add to the times of something that a caller's clock dated from `start` to `end`. */
    async shiftFor(start: number, end: number, sentAt: string | undefined): Promise<number> {
        const now = this.now().getTime();
        const theirs = sentAt ? Date.parse(sentAt) : undefined;
        // With no `sentAt`, an old date may be meant.
        const isPossible = (shift: number) =>
            start + shift <= now + CLOCK_TOLERANCE_MS && (!sentAt || start + shift >= EARLIEST_CLOCK_MS);
        if (theirs === undefined && isPossible(0)) return 0;
        if (!(await this.isServerRight(now, theirs))) return 0;
        // The phone's clock may have been set since. If neither reading is possible, the best guess is that it has just ended.
        const shifts = theirs === undefined || agree(theirs, now) ? [0] : [now - theirs, 0];
        return shifts.find(isPossible) ?? now - end;
    }

    async report(): Promise<ClockReport> {
        const isRight = await this.judgeServer(this.now().getTime(), undefined);
        return { agreedAt: (await this.readRecords()).confirmedAt?.toISOString() ?? null, isDoubted: !isRight || this.wasDoubted };
    }

    private async isServerRight(now: number, theirs: number | undefined): Promise<boolean> {
        const isRight = await this.judgeServer(now, theirs);
        if (theirs !== undefined) this.wasDoubted = !isRight;
        return isRight;
    }

    private async judgeServer(now: number, theirs: number | undefined): Promise<boolean> {
        if (now < EARLIEST_CLOCK_MS) return false;
        if (theirs !== undefined && agree(theirs, now)) {
            await this.confirm(now);
            return true;
        }
        if (this.confirmed && agree(now - this.confirmed.wall, performance.now() - this.confirmed.steady)) return true;

        const { confirmedAt, newestRecord } = await this.readRecords();
        if (newestRecord && now < newestRecord.getTime() - CLOCK_TOLERANCE_MS) return false;
        // The server's clock may have jumped ahead, if the phone's lies between it and the last time that was confirmed.
        return !(confirmedAt && theirs !== undefined && theirs >= confirmedAt.getTime() - CLOCK_TOLERANCE_MS && theirs < now);
    }

    private async confirm(now: number): Promise<void> {
        if (this.confirmed && agree(now, this.confirmed.wall)) return;
        this.confirmed = { wall: now, steady: performance.now() };
        await this.db
            .updateTable('serverClock')
            .set({ confirmedAt: new Date(now) })
            .execute();
    }

    private readRecords() {
        const newest = sql<Date | null>`greatest(
            confirmed_at, (SELECT max(created_at) FROM sign_ins), (SELECT max(started_at) FROM sessions))`;
        return this.db
            .selectFrom('serverClock')
            .select(['confirmedAt', newest.as('newestRecord')])
            .executeTakeFirstOrThrow();
    }
}
