import { sql } from 'kysely';
import { TooOftenError } from '../errors';
import { digest } from './codes';
import type { Context } from './context';

/** At most `limit` in a window that opens with the first. Counted in the database, so every process shares it. */
export interface Throttle {
    /** What is counted and for whom, such as `invite-code:<user id>`. Stored only as a hash. */
    key: string;
    limit: number;
    windowMinutes: number;
}

const tooOften = (resetsAt: Date, now: Date) => new TooOftenError(Math.ceil((resetsAt.getTime() - now.getTime()) / 1000));

export function countUse(
    db: Context['db'],
    now: Date,
    { key, windowMinutes }: Throttle
): Promise<{ count: number; resetsAt: Date }> {
    const expired = sql`throttles.resets_at <= ${now}`;
    return db
        .insertInto('throttles')
        .values({ key: digest(key), count: 1, resetsAt: new Date(now.getTime() + windowMinutes * 60_000) })
        .onConflict((conflict) =>
            conflict.column('key').doUpdateSet({
                count: sql`case when ${expired} then 1 else throttles.count + 1 end`,
                resetsAt: sql`case when ${expired} then excluded.resets_at else throttles.resets_at end`,
            })
        )
        .returning(['count', 'resetsAt'])
        .executeTakeFirstOrThrow();
}

/** Counts one use, and throws a 429 if it is past the limit. Call it outside any transaction. */
export async function spend(context: Context, throttle: Throttle): Promise<void> {
    const now = context.now();
    const { count, resetsAt } = await countUse(context.db, now, throttle);
    if (count > throttle.limit) throw tooOften(resetsAt, now);
}

async function refuseIfSpent(context: Context, throttles: Throttle[]): Promise<void> {
    const now = context.now();
    for (const { key, limit } of throttles) {
        const row = await context.db.selectFrom('throttles').selectAll().where('key', '=', digest(key)).executeTakeFirst();
        if (row && row.count >= limit && row.resetsAt > now) throw tooOften(row.resetsAt, now);
    }
}

/**
 * Runs a look-up that gives nothing for a wrong guess, and counts only those. Once the limit is spent right guesses get
 * a 429 too, also ones already under way, so sending many at once gains nothing. Call it outside any transaction.
 */
export async function limitWrongGuesses<T>(
    context: Context,
    throttles: Throttle[],
    guess: () => Promise<T | undefined>
): Promise<T | undefined> {
    await refuseIfSpent(context, throttles);
    const found = await guess();
    if (found === undefined) for (const throttle of throttles) await spend(context, throttle);
    else await refuseIfSpent(context, throttles);
    return found;
}

export async function clearThrottle({ db }: Context, { key }: Throttle): Promise<void> {
    await db.deleteFrom('throttles').where('key', '=', digest(key)).execute();
}

export async function pruneThrottles({ db, now }: Context): Promise<void> {
    await db.deleteFrom('throttles').where('resetsAt', '<=', now()).execute();
}
