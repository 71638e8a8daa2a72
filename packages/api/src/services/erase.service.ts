import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type Kysely, sql } from 'kysely';
import { jsonb, type Tables } from '../db/schema';
import { raiseCounter } from './changeCounter.service';
import type { Context } from './context';

const SESSIONS_AT_ONCE = 50;
const CHUNKS_AT_ONCE = 250;

/** Waits for writes under way. Unlike `lockPlayer` it inserts nothing, since the player may be gone already. */
async function lockIfPresent(trx: Kysely<Tables>, playerId: string): Promise<void> {
    await trx.selectFrom('changeCounters').select('revision').where('playerId', '=', playerId).forUpdate().execute();
}

/** Takes the user's name and notes off a player's sessions, with new revisions so that the player's phones follow. */
async function withdrawFrom(trx: Kysely<Tables>, playerId: string, userId: string): Promise<void> {
    const notes = trx.selectFrom('notes').select('sessionId').where('authorId', '=', userId);
    const touched = await trx
        .selectFrom('sessions')
        .select('id')
        .where('playerId', '=', playerId)
        .where((eb) => eb.or([eb('recordedBy', '=', userId), eb('id', 'in', notes)]))
        .execute();
    if (!touched.length) return;
    const latest = await raiseCounter(trx, playerId, touched.length);
    await sql`
        UPDATE sessions
        SET revision = ${latest}::integer + 1 - touched.position, recorded_by = nullif(recorded_by, ${userId}::uuid)
        FROM jsonb_array_elements_text(${jsonb(touched.map(({ id }) => id))}) WITH ORDINALITY AS touched (id, position)
        WHERE sessions.id = touched.id::uuid
    `.execute(trx);
    const sessions = trx.selectFrom('sessions').select('id').where('playerId', '=', playerId);
    await trx.deleteFrom('notes').where('authorId', '=', userId).where('sessionId', 'in', sessions).execute();
}

/** Ended links count too: notes and recordings outlast them. */
async function leaveCoachedPlayers(db: Kysely<Tables>, userId: string): Promise<void> {
    const coached = await db.selectFrom('coachLinks').select('playerId').distinct().where('coachId', '=', userId).execute();
    for (const { playerId } of coached) {
        await db.transaction().execute(async (trx) => {
            await lockIfPresent(trx, playerId);
            await withdrawFrom(trx, playerId, userId);
        });
        await letOthersRun();
    }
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
    await leaveCoachedPlayers(db, userId);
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
