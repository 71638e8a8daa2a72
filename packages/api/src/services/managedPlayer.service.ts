// Players who have a profile and no sign-in. The coach who added one has a player's rights over their data.
import { randomUUID } from 'node:crypto';
import { can, LIMITS, type NewPlayer } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { HttpError, notSignedIn } from '../errors';
import { requireManager, requirePlayerAccess, standingOf } from './access.service';
import { closeAccount, startDeletionSweep } from './accountDeletion.service';
import { lockPlayer } from './changeCounter.service';
import type { Context } from './context';
import { readProfile, toColumns } from './profile.service';
import { requireRoomInSquad } from './quotas';
import { logRevocation, mayRememberUnknown } from './revocation.service';

type Db = Kysely<Tables>;

/** Holds back this coach's other adds and deletes, and the deletion of their account. */
async function lockCoach(trx: Db, coachId: string): Promise<void> {
    const { role } = await trx
        .selectFrom('users')
        .select('role')
        .where('id', '=', coachId)
        .where('email', 'is not', null)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notSignedIn);
    if (role !== 'coach') throw new HttpError('forbidden', 'Only a coach can do that');
}

const wasDeleted = async (db: Db, userId: string) =>
    (await db.selectFrom('deletionRequests').select('userId').where('userId', '=', userId).executeTakeFirst()) !== undefined;

const userExists = async (db: Db, id: string) =>
    (await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;

async function requireRoom(trx: Db, coachId: string): Promise<void> {
    const managed = await trx
        .selectFrom('coachLinks')
        .select('id')
        .where((where) => where.and({ coachId, manages: true, status: 'active' }))
        .execute();
    if (managed.length >= LIMITS.managedPlayers)
        throw new HttpError('forbidden', `A coach can keep up to ${LIMITS.managedPlayers} players without accounts.`);
}

/** False for a repeat, which changes nothing, even once the player has been handed over. */
export function addPlayer(
    { db, now, config }: Context,
    coachId: string,
    { id, consent: _, ...profile }: NewPlayer
): Promise<boolean> {
    return db.transaction().execute(async (trx) => {
        await lockCoach(trx, coachId);
        const { units } = await readProfile(trx, coachId);
        if (await wasDeleted(trx, id)) throw new HttpError('deleted', 'That player was deleted');
        if ((await standingOf(trx, coachId, id)).link) return false;

        const createdAt = now();
        await trx
            .insertInto('users')
            .values({ id, role: 'player', createdAt })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('id')
            .executeTakeFirstOrThrow(() => new HttpError('id_taken', 'That id cannot be used'));
        await requireRoom(trx, coachId);
        await requireRoomInSquad(trx, coachId, config.limits);
        await trx
            .insertInto('profiles')
            .values({ userId: id, ...toColumns(profile), units, createdAt })
            .execute();
        await trx
            .insertInto('coachLinks')
            .values({ id: randomUUID(), coachId, playerId: id, status: 'active', manages: true, createdAt })
            .execute();
        return true;
    });
}

/** Safe to repeat. An unknown id is remembered as deleted too, because its add may still be on the way. */
export async function deletePlayer(context: Context, coachId: string, playerId: string): Promise<void> {
    await context.db.transaction().execute(async (trx) => {
        await lockCoach(trx, coachId);
        if (await wasDeleted(trx, playerId)) return;
        if (await userExists(trx, playerId)) await lockManaged(trx, coachId, playerId);
        else if (!(await mayRememberUnknown(context, trx, coachId))) return;
        await closeAccount(trx, playerId, context.now());
        await logRevocation(context, trx, { kind: 'player', userId: playerId, coachId });
    });
    startDeletionSweep(context);
}

/** Under the player's lock, what follows cannot cross a hand-over. A stranger takes no lock. */
export async function lockManaged(trx: Db, coachId: string, playerId: string): Promise<void> {
    await requirePlayerAccess(trx, coachId, playerId, 'read');
    await lockPlayer(trx, playerId);
    await requireManager(trx, coachId, playerId);
}

/** After a restore. The id was unknown when some entries were made, so it counts only against this coach's own player. */
export async function deletePlayerAgain(trx: Db, coachId: string, playerId: string, at: Date): Promise<void> {
    if (!(await userExists(trx, playerId)) || can('manage', await standingOf(trx, coachId, playerId)))
        await closeAccount(trx, playerId, at);
}
