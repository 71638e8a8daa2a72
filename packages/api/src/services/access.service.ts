import type { Kysely } from 'kysely';
import type { SessionRow, Tables } from '../db/schema';
import { HttpError } from '../errors';
import { lockPlayer } from './changeCounter.service';

type Db = Kysely<Tables>;
type Standing = 'player' | 'linkedCoach' | 'recorder';

/** Who may do what with a session. Every route that touches one goes through this table. */
const ALLOWED = {
    read: ['player', 'linkedCoach'],
    comment: ['player', 'linkedCoach'],
    change: ['player'],
    upload: ['player', 'recorder'],
} satisfies Record<string, Standing[]>;

type Action = keyof typeof ALLOWED;

/** The `upload` row of that table, as columns of `sessions`. */
export const UPLOADERS_SQL = 'player_id, recorded_by';

export const noSuchSession = () => new HttpError('not_found', 'There is no such session');
export const sessionDeleted = () => new HttpError('deleted', 'That session was deleted');

export async function maySeePlayer(db: Db, callerId: string, playerId: string): Promise<boolean> {
    if (callerId === playerId) return true;
    const link = await db
        .selectFrom('coachLinks')
        .select('id')
        .where('coachId', '=', callerId)
        .where('playerId', '=', playerId)
        .where('status', '=', 'active')
        .executeTakeFirst();
    return link !== undefined;
}

export async function requirePlayerAccess(db: Db, callerId: string, playerId: string): Promise<void> {
    if (!(await maySeePlayer(db, callerId, playerId))) throw new HttpError('link_inactive', 'You are not linked to that player');
}

export const findSession = (db: Db, id: string): Promise<SessionRow | undefined> =>
    db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();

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

async function standingsOf(db: Db, callerId: string, session: SessionRow): Promise<Standing[]> {
    if (session.playerId === callerId) return ['player'];
    const standings: Standing[] = session.recordedBy === callerId ? ['recorder'] : [];
    return (await maySeePlayer(db, callerId, session.playerId)) ? [...standings, 'linkedCoach'] : standings;
}

/** The session if the caller may act on it, or null if for them it does not exist. */
export async function sessionFor(db: Db, callerId: string, id: string, action: Action): Promise<SessionRow | null> {
    const session = await findSession(db, id);
    if (!session) return null;
    const standings = await standingsOf(db, callerId, session);
    if (ALLOWED[action].some((standing) => standings.includes(standing))) return session;
    if (standings.includes('linkedCoach')) throw new HttpError('forbidden', "A coach cannot change a player's session");
    return null;
}

export async function requireReadable(db: Db, callerId: string, id: string): Promise<SessionRow> {
    const session = await sessionFor(db, callerId, id, 'read');
    if (!session) throw noSuchSession();
    return session;
}

/** Runs a write in one transaction. Access is checked under the player's lock, so it cannot cross a delete or a revoke. */
export function writeToSession<T>(
    db: Db,
    callerId: string,
    id: string,
    action: Exclude<Action, 'read'>,
    write: (trx: Db, session: SessionRow) => Promise<T>
): Promise<T> {
    return db.transaction().execute(async (trx) => {
        const unlocked = await findSession(trx, id);
        if (unlocked) await lockPlayer(trx, unlocked.playerId);
        const session = unlocked && (await sessionFor(trx, callerId, id, action));
        if (session) return write(trx, session);
        throw (await isDeletedFor(trx, callerId, id)) ? sessionDeleted() : noSuchSession();
    });
}
