import type { MotionEvent } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import { jsonb, type Tables } from '../db/schema';
import { noSuchSession } from './access.service';
import { aggregate } from './model/aggregate';

/**
 * The events' row, and their totals for the session's. Call it before the transaction where that can be done: thousands of
 * events take a while, and the embedded database serves nobody else during a transaction.
 */
export const toStored = (events: MotionEvent[]) => ({
    row: { events: JSON.stringify(events), aggregate: jsonb(aggregate(events)) },
    totals: sessionTotals(events),
});

export async function readEventsJson(db: Kysely<Tables>, id: string): Promise<string> {
    const stored = db.selectFrom('sessionEvents').select('events').where('sessionId', '=', id);
    return (await stored.executeTakeFirstOrThrow(noSuchSession)).events;
}

export const readEvents = async (db: Kysely<Tables>, id: string): Promise<MotionEvent[]> =>
    JSON.parse(await readEventsJson(db, id));
