import { can, type Link, type MotionEvent, type Session } from '@cricket/shared/contract';
import { DAY_MS, likeSessions, USUAL_DAYS } from '@cricket/shared/training';
import type { Sql, SqlValue } from './database';
import type { SessionState } from './sessionStates';
import type { LocalSession, SessionDetail, SessionFilter, SyncState } from './sessionTypes';

interface SessionRow {
    summary: string;
    edited: string | null;
    player_name: string;
    state: SessionState;
    has_unread_note: number;
    queued: number;
    refusal: string | null;
    link: Link | null;
}

const MISSING = 'The server no longer has this session. It returns when a phone that recorded or opened it next syncs.';

const ITS_CHANGES = 'outbox WHERE owner_id = s.owner_id AND subject_id = s.id';

/** Whether the session `s` has anything left to send. */
export const IS_QUEUED = `EXISTS (SELECT 1 FROM ${ITS_CHANGES})`;

const COLUMNS = `summary, edited, player_name, state, has_unread_note, ${IS_QUEUED} AS queued,
    (SELECT max(refusal) FROM ${ITS_CHANGES}) AS refusal,
    (SELECT link FROM players WHERE owner_id = s.owner_id AND id = s.player_id) AS link`;
const SELECT = `SELECT ${COLUMNS} FROM sessions s`;

export const corrected = (field: keyof Session) =>
    `coalesce(json_extract(edited, '$.${field}'), json_extract(summary, '$.${field}'))`;
const HAVING = {
    speeds: `${corrected('eventCount')} > 0`,
    deliveries: `${corrected('eventCount')} + ${corrected('missedDeliveries')} > 0`,
};

/** When the latest note for this reader arrived, and up to when they have read. The column `has_unread_note` compares the same two. */
export const noteTimesFor = (readerId: string, session: Session) =>
    readerId === session.playerId
        ? { latest: session.lastCoachNoteAt, read: session.notesReadAt }
        : { latest: session.lastPlayerNoteAt ?? null, read: session.coachesReadAt?.[readerId] ?? null };

function syncStateOf({ state, refusal, queued }: SessionRow): SyncState {
    if (refusal !== null || state === 'missing') return 'failed';
    if (state === 'unsent') return 'local';
    return queued ? 'syncing' : 'synced';
}

function toSession(row: SessionRow, ownerId: string): LocalSession {
    const session: Session = { ...JSON.parse(row.summary), ...JSON.parse(row.edited ?? '{}') };
    const standing = { userId: ownerId, playerId: session.playerId, recordedBy: session.recordedBy, link: row.link };
    const may = { change: can('change', standing), comment: can('comment', standing) };
    return {
        ...session,
        syncState: syncStateOf(row),
        stored: row.state !== 'unsent',
        failure: row.state === 'missing' ? MISSING : row.refusal,
        playerName: row.player_name,
        hasUnreadNote: may.comment && Boolean(row.has_unread_note),
        may,
    };
}

export async function listSessions(sql: Sql, ownerId: string, filter: SessionFilter): Promise<LocalSession[]> {
    const conditions = Object.entries({
        'owner_id = ?': ownerId,
        'player_id = ?': filter.playerId,
        'recorded_by = ?': filter.recordedByMe ? ownerId : undefined,
        'type = ?': filter.type,
        'local_day >= ?': filter.fromDay,
        'local_day <= ?': filter.toDay,
        // Implied by the days in any time zone, and lets the index skip the rest of the history.
        "started_ms >= 1000 * strftime('%s', ?, '-1 day')": filter.fromDay,
        "started_ms < 1000 * strftime('%s', ?, '+2 days')": filter.toDay,
    }).filter((condition): condition is [string, string] => Boolean(condition[1]));
    const params: SqlValue[] = [...conditions.map(([, value]) => value), filter.limit, filter.offset ?? 0];
    const where = [...conditions.map(([clause]) => clause), ...(filter.having ? [HAVING[filter.having]] : [])].join(' AND ');
    const rows = await sql.getAllAsync<SessionRow>(`${SELECT} WHERE ${where} ORDER BY started_ms DESC LIMIT ? OFFSET ?`, params);
    return rows.map((row) => toSession(row, ownerId));
}

/** Those with a note that the account has not read, latest note first. */
export async function listUnread(sql: Sql, ownerId: string): Promise<LocalSession[]> {
    const rows = await sql.getAllAsync<SessionRow>(
        `${SELECT} INDEXED BY sessions_unread WHERE owner_id = ? AND has_unread_note ORDER BY summary ->> '$.lastNoteAt' DESC`,
        [ownerId]
    );
    return rows.map((row) => toSession(row, ownerId)).filter(({ hasUnreadNote }) => hasUnreadNote);
}

/** In no particular order, and without those that the phone does not have. */
export async function findSessions(sql: Sql, ownerId: string, ids: string[]): Promise<LocalSession[]> {
    const rows = await sql.getAllAsync<SessionRow>(`${SELECT} WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))`, [
        ownerId,
        JSON.stringify(ids),
    ]);
    return rows.map((row) => toSession(row, ownerId));
}

export async function findSession(sql: Sql, ownerId: string, id: string): Promise<LocalSession | null> {
    const row = await sql.getFirstAsync<SessionRow>(`${SELECT} WHERE owner_id = ? AND id = ?`, [ownerId, id]);
    return row && toSession(row, ownerId);
}

export async function findEvents(sql: Sql, ownerId: string, id: string): Promise<MotionEvent[] | null> {
    const row = await sql.getFirstAsync<{ events: string }>(
        'SELECT events FROM session_details WHERE owner_id = ? AND session_id = ?',
        [ownerId, id]
    );
    return row && JSON.parse(row.events);
}

export async function findDetail(sql: Sql, ownerId: string, id: string): Promise<SessionDetail | null> {
    // One statement, since each waits its turn behind the drawing of the screen that asked.
    const row = await sql.getFirstAsync<
        SessionRow & { events: string | null; notes: string; notes_up_to: string | null; earlier: string }
    >(
        `SELECT ${COLUMNS},
            (SELECT events FROM session_details WHERE owner_id = s.owner_id AND session_id = s.id) AS events,
            (SELECT notes_up_to FROM session_details WHERE owner_id = s.owner_id AND session_id = s.id) AS notes_up_to,
            (SELECT json_group_array(json(body) ORDER BY json_extract(body, '$.createdAt'), rowid)
             FROM notes WHERE owner_id = s.owner_id AND session_id = s.id) AS notes,
            (SELECT json_group_array(json_array(json(summary), json(edited))) FROM sessions
             WHERE owner_id = s.owner_id AND player_id = s.player_id AND type = s.type
             AND started_ms BETWEEN s.started_ms - ${USUAL_DAYS * DAY_MS} AND s.started_ms) AS earlier
         FROM sessions s WHERE owner_id = ? AND id = ?`,
        [ownerId, id]
    );
    if (!row) return null;
    const session = toSession(row, ownerId);
    const earlier = (JSON.parse(row.earlier) as [Session, Partial<Session> | null][]).map(([summary, edited]) => ({
        ...summary,
        ...edited,
    }));
    return {
        session,
        events: JSON.parse(row.events ?? 'null'),
        notes: JSON.parse(row.notes),
        notesAreCurrent: (row.notes_up_to ?? '') >= (noteTimesFor(ownerId, session).latest ?? ''),
        like: likeSessions(session, earlier),
    };
}

/** Whether the server has events or notes of this session that the phone lacks. */
export async function isDetailStale(sql: Sql, ownerId: string, id: string): Promise<boolean> {
    const row = await sql.getFirstAsync(
        `SELECT 1 FROM sessions s LEFT JOIN session_details d ON d.owner_id = s.owner_id AND d.session_id = s.id
         WHERE s.owner_id = ? AND s.id = ? AND s.state = 'stored' AND coalesce(d.revision, -1) < s.revision`,
        [ownerId, id]
    );
    return row !== null;
}
