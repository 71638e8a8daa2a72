import { randomUUID } from 'node:crypto';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';

/** Holds back every other write to this player's data until the transaction ends. */
export async function lockPlayer(trx: Kysely<Tables>, playerId: string): Promise<void> {
    await raiseCounter(trx, playerId, 0);
}

/** For what has no row to lock yet: a session's upload and its delete meet here. They take it before any other lock. */
export async function lockId(trx: Kysely<Tables>, id: string): Promise<void> {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(trx);
}

/** As `lockPlayer`, but it inserts nothing, since the player may be gone already. */
export async function lockIfPresent(trx: Kysely<Tables>, playerId: string): Promise<void> {
    await trx.selectFrom('changeCounters').select('revision').where('playerId', '=', playerId).forUpdate().execute();
}

/** Returns the new value. The row stays locked, so revisions become visible in the order they were taken. */
export async function raiseCounter(trx: Kysely<Tables>, playerId: string, by = 1): Promise<number> {
    const { revision } = await trx
        .insertInto('changeCounters')
        .values({ playerId, revision: by })
        .onConflict((conflict) =>
            conflict.column('playerId').doUpdateSet((eb) => ({ revision: eb('changeCounters.revision', '+', by) }))
        )
        .returning('revision')
        .executeTakeFirstOrThrow();
    return revision;
}

/** A counter's value, and the run of the database in which it got there. */
export interface Reading {
    revision: number;
    run: string;
}

export function readCounter(db: Kysely<Tables>, playerId: string): Promise<Reading & { epoch: string }> {
    return db
        .selectFrom('databaseEpoch')
        .leftJoin('changeCounters', (join) => join.on('changeCounters.playerId', '=', playerId))
        .select((eb) => [
            'epoch',
            eb.fn.coalesce('revision', eb.lit(0)).as('revision'),
            eb.fn.coalesce('run', eb.val('')).as('run'),
        ])
        .executeTakeFirstOrThrow();
}

/** False if the counter never read so in this database, which has then been put back to an earlier copy. */
export async function onceRead(db: Kysely<Tables>, playerId: string, then: Reading, now: Reading): Promise<boolean> {
    if (then.revision === 0 || then.run === now.run) return then.revision <= now.revision;
    const run = db.selectFrom('endedRuns').select('lastRevision').where('playerId', '=', playerId).where('run', '=', then.run);
    return then.revision <= ((await run.executeTakeFirst())?.lastRevision ?? 0);
}

/** Call after a restore from backup: every phone then lists again and resends what the server lost. */
export async function renewEpoch(db: Kysely<Tables>): Promise<void> {
    await db.updateTable('databaseEpoch').set({ epoch: randomUUID() }).execute();
}

/** Whether this edit of a session, or of one of its notes, has not been applied before. */
export async function isFirstUse(trx: Kysely<Tables>, sessionId: string, editId: string): Promise<boolean> {
    const inserted = await trx
        .insertInto('appliedEdits')
        .values({ sessionId, editId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('editId')
        .executeTakeFirst();
    return inserted !== undefined;
}
