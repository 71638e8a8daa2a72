import { type Action, can, type Standing } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { SessionRow, Tables } from '../db/schema';
import { HttpError } from '../errors';
import { lockPlayer } from './changeCounter.service';

type Db = Kysely<Tables>;

/** Those whom `can` lets send samples whatever their link, as columns of `sessions`. */
export const UPLOADERS_SQL = 'player_id, recorded_by';

export const noSuchSession = () => new HttpError('not_found', 'There is no such session');
export const sessionDeleted = () => new HttpError('deleted', 'That session was deleted');

export async function standingOf(db: Db, userId: string, playerId: string): Promise<Standing> {
    if (userId === playerId) return { userId, playerId };
    const link = await db
        .selectFrom('coachLinks')
        .select('manages')
        .where('coachId', '=', userId)
        .where('playerId', '=', playerId)
        .where('status', '=', 'active')
        .executeTakeFirst();
    return { userId, playerId, link: link && (link.manages ? 'manages' : 'coaches') };
}

export async function requirePlayerAccess(db: Db, callerId: string, playerId: string, action: Action): Promise<void> {
    if (!can(action, await standingOf(db, callerId, playerId)))
        throw new HttpError('link_inactive', 'You are not linked to that player');
}

export async function requireManager(db: Db, callerId: string, playerId: string): Promise<void> {
    await requirePlayerAccess(db, callerId, playerId, 'read');
    if (!can('manage', await standingOf(db, callerId, playerId)))
        throw new HttpError('forbidden', 'That player has an account of their own');
}

const HEADING = ['id', 'playerId', 'recordedBy', 'revision', 'type', 'source', 'startedAt', 'endedAt', 'notesReadAt'] as const;

/** What the rules need to know of a session. Its whole row can be a megabyte. */
export type SessionHeading = Pick<SessionRow, (typeof HEADING)[number]>;

export const findSession = (db: Db, id: string): Promise<SessionHeading | undefined> =>
    db.selectFrom('sessions').select(HEADING).where('id', '=', id).executeTakeFirst();

/** Only those who could have known of a session are told that it was deleted. */
export async function isDeletedFor(db: Db, callerId: string, sessionId: string): Promise<boolean> {
    const linkedPlayers = db
        .selectFrom('coachLinks')
        .select('playerId')
        .where('coachId', '=', callerId)
        .where('status', '=', 'active');
    const marker = await db
        .selectFrom('deletedSessions')
        .select('sessionId')
        .where('sessionId', '=', sessionId)
        .where((eb) => eb.or([eb('playerId', '=', callerId), eb('recordedBy', '=', callerId), eb('playerId', 'in', linkedPlayers)]))
        .executeTakeFirst();
    return marker !== undefined;
}

/** The session if the caller may act on it, or null if for them it does not exist. */
export async function sessionFor(db: Db, callerId: string, id: string, action: Action): Promise<SessionHeading | null> {
    const session = await findSession(db, id);
    if (!session) return null;
    const standing = { ...(await standingOf(db, callerId, session.playerId)), recordedBy: session.recordedBy };
    if (can(action, standing)) return session;
    if (can('read', standing)) throw new HttpError('forbidden', "A coach cannot change a player's session");
    return null;
}

export async function requireReadable(db: Db, callerId: string, id: string): Promise<SessionHeading> {
    const session = await sessionFor(db, callerId, id, 'read');
    if (!session) throw noSuchSession();
    return session;
}

export async function requireWritable(
    db: Db,
    callerId: string,
    id: string,
    action: Exclude<Action, 'read'>
): Promise<SessionHeading> {
    const session = await sessionFor(db, callerId, id, action);
    if (session) return session;
    throw (await isDeletedFor(db, callerId, id)) ? sessionDeleted() : noSuchSession();
}

/** Runs a write in one transaction. Access is checked under the player's lock, so it cannot cross a delete or a revoke. */
export function writeToSession<T>(
    db: Db,
    callerId: string,
    id: string,
    action: Exclude<Action, 'read'>,
    write: (trx: Db, session: SessionHeading) => Promise<T>
): Promise<T> {
    return db.transaction().execute(async (trx) => {
        const unlocked = await findSession(trx, id);
        if (unlocked) await lockPlayer(trx, unlocked.playerId);
        const session = unlocked && (await sessionFor(trx, callerId, id, action));
        if (session) return write(trx, session);
        throw (await isDeletedFor(trx, callerId, id)) ? sessionDeleted() : noSuchSession();
    });
}
