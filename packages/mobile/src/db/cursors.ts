import { type SessionPage, uploadSchema } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue } from './outbox';
import { dropSessions } from './removal';
import { findEvents, findSession } from './sessionReads';
import { acceptSessions } from './sessionWrites';

export interface PulledPlayer {
    id: string;
    displayName: string;
    /** From the roster; absent for the account's own sessions. */
    revision?: number;
}

export interface Cursor {
    cursor: string;
    /** The roster revision up to which the listing is complete. */
    rosterRevision: number | null;
}

export function findCursor(sql: Sql, ownerId: string, playerId: string): Promise<Cursor | null> {
    return sql.getFirstAsync<Cursor>(
        'SELECT cursor, roster_revision AS rosterRevision FROM cursors WHERE owner_id = ? AND player_id = ?',
        [ownerId, playerId]
    );
}

export async function acceptPage(sql: Sql, ownerId: string, player: PulledPlayer, page: SessionPage): Promise<void> {
    await acceptSessions(sql, ownerId, page.items, player.displayName);
    await dropSessions(sql, ownerId, page.deletedIds);
    await sql.runAsync('INSERT OR REPLACE INTO cursors (owner_id, player_id, cursor, roster_revision) VALUES (?, ?, ?, ?)', [
        ownerId,
        player.id,
        page.cursor,
        page.hasMore ? null : (player.revision ?? null),
    ]);
    if (!page.hasMore) await resendUnconfirmed(sql, ownerId, player.id);
}

/** After the server was restored from a backup, a session has revision -1 until a fresh listing confirms it. */
export async function expireCursor(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    const params = [ownerId, playerId];
    await sql.runAsync('DELETE FROM cursors WHERE owner_id = ? AND player_id = ?', params);
    await sql.runAsync('UPDATE sessions SET revision = -1 WHERE owner_id = ? AND player_id = ? AND stored', params);
    await sql.runAsync(
        `UPDATE session_details SET revision = -1
         WHERE (owner_id, session_id) IN (SELECT owner_id, id FROM sessions WHERE owner_id = ? AND player_id = ?)`,
        params
    );
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, session_id, kind, body)
         SELECT owner_id, id, 'delete', 'null' FROM deleted_sessions WHERE owner_id = ? AND owner_id = ?`,
        params
    );
}

async function resendUnconfirmed(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    const rows = await sql.getAllAsync<{ id: string }>(
        'SELECT id FROM sessions INDEXED BY sessions_unconfirmed WHERE owner_id = ? AND player_id = ? AND revision = -1',
        [ownerId, playerId]
    );
    for (const { id } of rows) {
        const session = await findSession(sql, ownerId, id);
        const events = await findEvents(sql, ownerId, id);
        if (session && events && [session.playerId, session.recordedBy].includes(ownerId)) {
            const body = uploadSchema.cast({ ...session, events }, { stripUnknown: true });
            await sql.runAsync('UPDATE sessions SET revision = 0, stored = 0, failure = NULL WHERE owner_id = ? AND id = ?', [
                ownerId,
                id,
            ]);
            await enqueue(sql, ownerId, id, { kind: 'upload', body });
        } else {
            await dropSessions(sql, ownerId, [id]);
        }
    }
}
