import { type Kysely, sql } from 'kysely';
import { jsonb, type Tables } from '../db/schema';
import { lockPlayer, raiseCounter } from './changeCounter.service';
import type { Context } from './context';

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
}

async function erase(trx: Kysely<Tables>, userId: string): Promise<void> {
    // Ended links count too: notes and recordings outlast them.
    const coached = await trx
        .selectFrom('coachLinks')
        .select('playerId')
        .distinct()
        .where('coachId', '=', userId)
        .orderBy('playerId')
        .execute();
    for (const { playerId } of coached) {
        await lockPlayer(trx, playerId);
        await withdrawFrom(trx, playerId, userId);
    }
    // Waits for writes under way. Unlike lockPlayer it inserts nothing, since the user may be gone already.
    await trx.selectFrom('changeCounters').select('revision').where('playerId', '=', userId).forUpdate().execute();
    await trx.deleteFrom('notes').where('authorId', '=', userId).execute();
    await trx
        .deleteFrom('coachLinks')
        .where((eb) => eb.or([eb('coachId', '=', userId), eb('playerId', '=', userId)]))
        .execute();
    await trx.updateTable('deletedSessions').set({ recordedBy: null }).where('recordedBy', '=', userId).execute();
    // Events, chunks, notes and insight cards go with their sessions.
    for (const table of ['sessions', 'deletedSessions', 'changeCounters'] as const) {
        await trx.deleteFrom(table).where('playerId', '=', userId).execute();
    }
}

/** Removes a user's training data. Sessions that a coach recorded stay with the player. Safe to repeat. */
export function eraseTrainingData({ db }: Pick<Context, 'db'>, userId: string): Promise<void> {
    return db.isTransaction ? erase(db, userId) : db.transaction().execute((trx) => erase(trx, userId));
}
