import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import { lockIfPresent } from './changeCounter.service';
import type { Context } from './context';
import { coachedBy, reviseSessionsNaming } from './naming.service';

const SESSIONS_AT_ONCE = 50;
const CHUNKS_AT_ONCE = 250;

/** Takes the user's name and notes off a player's sessions. */
async function withdrawFrom(trx: Kysely<Tables>, playerId: string, userId: string): Promise<void> {
    const sessions = trx.selectFrom('sessions').select('id').where('playerId', '=', playerId);
    await trx.deleteFrom('notes').where('authorId', '=', userId).where('sessionId', 'in', sessions).execute();
    await trx
        .updateTable('sessions')
        .set({ recordedBy: null })
        .where('playerId', '=', playerId)
        .where('recordedBy', '=', userId)
        .execute();
}

async function eraseChunksOf(db: Kysely<Tables>, sessionIds: string[]): Promise<void> {
    // Another process may be erasing the same account. Each takes rows that the other does not hold.
    const batch = db
        .selectFrom('sampleChunks')
        .select(sql`ctid`.as('ctid'))
        .where('sessionId', 'in', sessionIds)
        .limit(CHUNKS_AT_ONCE)
        .forUpdate()
        .skipLocked();
    const erase = db.deleteFrom('sampleChunks').where(sql<boolean>`ctid = any(array${batch})`);
    while ((await erase.executeTakeFirst()).numDeletedRows > 0) await letOthersRun();
}

async function eraseSessionsOf(db: Kysely<Tables>, playerId: string): Promise<void> {
    const batch = db.selectFrom('sessions').select('id').where('playerId', '=', playerId).limit(SESSIONS_AT_ONCE);
    for (;;) {
        const ids = (await batch.execute()).map(({ id }) => id);
        if (ids.length === 0) return;
        await eraseChunksOf(db, ids);
        await db.transaction().execute(async (trx) => {
            await lockIfPresent(trx, playerId);
            // Events, notes and insight cards go with their sessions.
            await trx.deleteFrom('sessions').where('id', 'in', ids).execute();
        });
        await letOthersRun();
    }
}

/**
 * Removes a user's training data in many short transactions, so that other requests are served in between. Sessions that
 * a coach recorded stay with the player. Safe to interrupt and to repeat.
 */
export async function eraseTrainingData({ db }: Pick<Context, 'db'>, userId: string): Promise<void> {
    await reviseSessionsNaming(db, userId, await coachedBy(db, userId), withdrawFrom);
    await eraseSessionsOf(db, userId);
    await db.transaction().execute(async (trx) => {
        await lockIfPresent(trx, userId);
        await trx
            .deleteFrom('coachLinks')
            .where((eb) => eb.or([eb('coachId', '=', userId), eb('playerId', '=', userId)]))
            .execute();
        await trx.updateTable('deletedSessions').set({ recordedBy: null }).where('recordedBy', '=', userId).execute();
        for (const table of ['deletedSessions', 'changeCounters'] as const) {
            await trx.deleteFrom(table).where('playerId', '=', userId).execute();
        }
    });
}
