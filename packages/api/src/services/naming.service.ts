// A session shows the names of its recorder and of its notes' authors. When one changes or goes, phones must fetch it again.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type Kysely, sql } from 'kysely';
import { jsonb, type Tables } from '../db/schema';
import { lockIfPresent, raiseCounter } from './changeCounter.service';

type Db = Kysely<Tables>;

/** Ended links count too: notes and recordings outlast them. */
export async function coachedBy(db: Db, userId: string): Promise<string[]> {
    const links = await db.selectFrom('coachLinks').select('playerId').distinct().where('coachId', '=', userId).execute();
    return links.map(({ playerId }) => playerId);
}

/** False if the player has no such session. */
async function revise(trx: Db, playerId: string, userId: string): Promise<boolean> {
    const notes = trx.selectFrom('notes').select('sessionId').where('authorId', '=', userId);
    const named = await trx
        .selectFrom('sessions')
        .select('id')
        .where('playerId', '=', playerId)
        // A player's own recordings name no recorder.
        .where((eb) => eb.or([eb('id', 'in', notes), ...(playerId === userId ? [] : [eb('recordedBy', '=', userId)])]))
        .execute();
    if (named.length === 0) return false;
    const latest = await raiseCounter(trx, playerId, named.length);
    await sql`
        UPDATE sessions SET revision = ${latest}::integer + 1 - named.position
        FROM jsonb_array_elements_text(${jsonb(named.map(({ id }) => id))}) WITH ORDINALITY AS named (id, position)
        WHERE sessions.id = named.id::uuid
    `.execute(trx);
    return true;
}

/** Gives new revisions to the sessions that name the user, in a transaction for each player, which `alsoDo` shares. */
export async function reviseSessionsNaming(
    db: Db,
    userId: string,
    playerIds: string[],
    alsoDo?: (trx: Db, playerId: string, userId: string) => Promise<void>
): Promise<void> {
    for (const playerId of playerIds) {
        await db.transaction().execute(async (trx) => {
            await lockIfPresent(trx, playerId);
            if (await revise(trx, playerId, userId)) await alsoDo?.(trx, playerId, userId);
        });
        await letOthersRun();
    }
}
