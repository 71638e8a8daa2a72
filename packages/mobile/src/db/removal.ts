import type { Sql } from './database';
import { dropInsightsBuiltOn } from './insights';
import { clearFailures, enqueue } from './outbox';
import { resendSession, UNCONFIRMED } from './resend';
import { IS_QUEUED } from './sessionReads';

const LISTED = '(SELECT value FROM json_each(?))';
const HAS_CHUNKS = 'EXISTS (SELECT 1 FROM chunks WHERE owner_id = s.owner_id AND session_id = s.id)';

/** Each player of whom the account has a session. It hops along the index, where DISTINCT would read a squad's whole history. */
const HELD_PLAYERS = `WITH RECURSIVE held (owner_id, player_id) AS (
    SELECT ?, '' UNION ALL
    SELECT owner_id, (SELECT min(player_id) FROM sessions WHERE owner_id = held.owner_id AND player_id > held.player_id)
    FROM held WHERE player_id IS NOT NULL)`;

/** Removes sessions from the phone, with whatever they had queued and the insights built on them. */
export async function dropSessions(sql: Sql, ownerId: string, ids: string[]): Promise<void> {
    if (!ids.length) return;
    const params = [ownerId, JSON.stringify(ids)];
    await sql.runAsync(`DELETE FROM sessions WHERE owner_id = ? AND id IN ${LISTED}`, params);
    await sql.runAsync(`DELETE FROM chunks WHERE owner_id = ? AND session_id IN ${LISTED}`, params);
    await sql.runAsync(`DELETE FROM outbox WHERE owner_id = ? AND session_id IN ${LISTED}`, params);
    await dropInsightsBuiltOn(sql, ownerId, ids);
}

/** The delete is sent even for a session that looks unsent, since its upload may have arrived without a reply. */
export async function deleteEverywhere(sql: Sql, ownerId: string, id: string): Promise<void> {
    await dropSessions(sql, ownerId, [id]);
    await sql.runAsync('INSERT OR IGNORE INTO deleted_sessions (owner_id, id) VALUES (?, ?)', [ownerId, id]);
    await enqueue(sql, ownerId, id, { kind: 'delete', body: null });
}

/** Drops all that a coach's phone holds about anyone but `playerIds`, except recordings that are still to be delivered. */
export async function dropOtherPlayers(sql: Sql, ownerId: string, playerIds: string[]): Promise<void> {
    const params = [ownerId, JSON.stringify([ownerId, ...playerIds])];
    // A restore can take a link with it, and this phone may then have the only copy. It also takes the cursors,
    // so a session that was refused while its player's cursor stands was not lost: the link or the account has ended.
    const doubted = await sql.getAllAsync<{ id: string }>(
        `SELECT id FROM sessions s INDEXED BY sessions_unconfirmed
         WHERE owner_id = ? AND player_id NOT IN ${LISTED} AND revision = ${UNCONFIRMED} AND (failure IS NULL OR ${HAS_CHUNKS}
            OR NOT EXISTS (SELECT 1 FROM cursors WHERE owner_id = s.owner_id AND player_id = s.player_id))`,
        params
    );
    for (const { id } of doubted) await resendSession(sql, ownerId, id);
    const rows = await sql.getAllAsync<{ id: string }>(
        `${HELD_PLAYERS}
         SELECT s.id FROM held CROSS JOIN sessions s INDEXED BY sessions_by_player USING (owner_id, player_id)
         WHERE held.player_id NOT IN ${LISTED} AND stored
         AND (failure IS NOT NULL OR NOT ${HAS_CHUNKS})`,
        params
    );
    await dropSessions(
        sql,
        ownerId,
        rows.map((row) => row.id)
    );
    for (const table of ['cursors', 'insights']) {
        await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ? AND player_id NOT IN ${LISTED}`, params);
    }
}

/** Removes what the server can give back at the next sign-in, when the rest is sent, even if it was once refused. */
export async function dropSynced(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync(`DELETE FROM sessions AS s WHERE owner_id = ? AND revision <> ${UNCONFIRMED} AND NOT ${IS_QUEUED}`, [
        ownerId,
    ]);
    await sql.runAsync(
        'DELETE FROM deleted_sessions WHERE owner_id = ? AND id NOT IN (SELECT session_id FROM outbox WHERE owner_id = ?)',
        [ownerId, ownerId]
    );
    await clearFailures(sql, ownerId);
    for (const table of ['cursors', 'insights', 'people']) await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
}

export async function dropAccount(sql: Sql, ownerId: string): Promise<void> {
    for (const table of ['recordings', 'sessions', 'chunks', 'outbox'])
        await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
    await dropSynced(sql, ownerId);
}
