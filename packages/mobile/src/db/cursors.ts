import type { SessionPage } from '@cricket/shared/contract';
import type { Sql } from './database';
import { dropSessions } from './removal';
import { awaitReturn, resendDeletes, resendSession, unconfirm, UNCONFIRMED } from './resend';
import { IS_QUEUED } from './sessionReads';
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

/** Makes a coach's next pull list this session's player, whatever the roster says. */
export async function markListingDue(sql: Sql, ownerId: string, sessionId: string): Promise<void> {
    await sql.runAsync(
        `UPDATE cursors SET roster_revision = NULL
         WHERE (owner_id, player_id) IN (SELECT owner_id, player_id FROM sessions WHERE owner_id = ? AND id = ?)`,
        [ownerId, sessionId]
    );
}

/**
 * Call before listing from the start: the server may have been restored since the phone got what it holds.
 * The account's own listing speaks for the whole account, so it also starts those of a coach's players again.
 */
export async function restartListing(sql: Sql, ownerId: string, listedId: string): Promise<void> {
    const playerId = listedId === ownerId ? undefined : listedId;
    await sql.runAsync('DELETE FROM cursors WHERE owner_id = ? AND player_id = coalesce(?, player_id)', [
        ownerId,
        playerId ?? null,
    ]);
    await unconfirm(sql, ownerId, { playerId });
    if (!playerId) await resendDeletes(sql, ownerId);
}

/** What a complete listing left unconfirmed, the server has lost. */
async function resendUnconfirmed(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    const rows = await sql.getAllAsync<{ id: string; queued: number }>(
        `SELECT id, ${IS_QUEUED} AS queued FROM sessions s INDEXED BY sessions_unconfirmed
         WHERE owner_id = ? AND player_id = ? AND revision = ${UNCONFIRMED}`,
        [ownerId, playerId]
    );
    for (const { id, queued } of rows) {
        if (await resendSession(sql, ownerId, id)) continue;
        if (playerId === ownerId || queued) await awaitReturn(sql, ownerId, id);
        else await dropSessions(sql, ownerId, [id]);
    }
}
