// Takes in what a pull brings, and keeps track of how far each player's sessions have been listed.
import type { AccountSnapshot, SessionPage } from '@cricket/shared/contract';
import { resendProfileEdits } from './confirmedEdits';
import type { Sql } from './database';
import { savePeople } from './people';
import { acceptProfile } from './profile';
import { dropSessions, dropUnlinked } from './removal';
import { doubt, resendDeletes, resendSession } from './resend';
import { findSession } from './sessionReads';
import { listUnconfirmed, move } from './sessionStates';
import { acceptSessions } from './sessionWrites';

export interface ListedPlayer {
    id: string;
    displayName: string;
    /** The player's change counter, as the latest snapshot or page gave it. */
    revision: number;
}

export interface Cursor {
    playerId: string;
    cursor: string;
    /** The counter up to which the listing is complete. Null while it is not. */
    revision: number | null;
}

export async function findCursors(sql: Sql, ownerId: string): Promise<Map<string, Cursor>> {
    const rows = await sql.getAllAsync<Cursor>('SELECT player_id AS playerId, cursor, revision FROM cursors WHERE owner_id = ?', [
        ownerId,
    ]);
    return new Map(rows.map((row) => [row.playerId, row]));
}

export interface Confirmed {
    id: string;
    playerId: string;
    revision: number;
}

/** The sessions that the server has confirmed at a revision which no listing has reached. The next one must bring them. */
export function listAheadOfCursors(sql: Sql, ownerId: string): Promise<Confirmed[]> {
    return sql.getAllAsync<Confirmed>(
        `SELECT s.id, s.player_id AS playerId, s.revision FROM cursors c CROSS JOIN sessions s INDEXED BY sessions_by_revision
         ON s.owner_id = c.owner_id AND s.player_id = c.player_id AND s.revision > c.revision
         WHERE c.owner_id = ? AND s.state = 'stored'`,
        [ownerId]
    );
}

/** Lists again the players of those of these sessions that the phone still holds at that revision. Returns whether it did. */
export async function restartListingsOf(sql: Sql, ownerId: string, unlisted: Confirmed[]): Promise<boolean> {
    const players = await sql.getAllAsync<{ id: string }>(
        `SELECT DISTINCT s.player_id AS id FROM json_each(?) CROSS JOIN sessions s
         ON s.owner_id = ? AND s.id = value ->> '$.id' AND s.revision = value ->> '$.revision' JOIN cursors USING (owner_id, player_id)`,
        [JSON.stringify(unlisted), ownerId]
    );
    for (const { id } of players) await restartListing(sql, ownerId, id);
    return players.length > 0;
}

/** Whether the phone has once had all of the account's sessions. Until then, an empty list means nothing. */
export async function hasListed(sql: Sql, ownerId: string): Promise<boolean> {
    return (await sql.getFirstAsync('SELECT 1 FROM accounts WHERE owner_id = ? AND has_listed', [ownerId])) !== null;
}

export async function markListed(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync('UPDATE accounts SET has_listed = 1 WHERE owner_id = ?', [ownerId]);
}

/** Lists one player's sessions, or everyone's, from the start, since the server may have been restored. */
export async function restartListing(sql: Sql, ownerId: string, playerId?: string): Promise<void> {
    await sql.runAsync('DELETE FROM cursors WHERE owner_id = ? AND player_id = coalesce(?, player_id)', [
        ownerId,
        playerId ?? null,
    ]);
    await move(sql, ownerId, { playerId }, 'listingRestarted');
    await doubt(sql, ownerId, { playerId });
    await resendDeletes(sql, ownerId);
}

export async function acceptSnapshot(sql: Sql, ownerId: string, snapshot: AccountSnapshot, fetchedMs: number): Promise<void> {
    const { epoch, revision, profile, links, roster } = snapshot;
    // A counter that has gone back also means a restore, made without renewing the epoch.
    const unbroken = await sql.getFirstAsync(
        `SELECT 1 FROM accounts a WHERE owner_id = ? AND epoch = ?
         AND NOT EXISTS (SELECT 1 FROM cursors WHERE owner_id = a.owner_id AND player_id = a.owner_id AND revision > ?)`,
        [ownerId, epoch, revision]
    );
    // First, because a restore can take a link with it, and this phone may then have the only copy of a recording.
    if (!unbroken) await restartListing(sql, ownerId);
    if (profile) await acceptProfile(sql, profile);
    await savePeople(sql, ownerId, { links, roster, fetchedMs });
    await sql.runAsync('UPDATE accounts SET epoch = ? WHERE owner_id = ?', [epoch, ownerId]);
    await dropUnlinked(sql, ownerId);
    if (profile) await resendProfileEdits(sql, ownerId, [profile, ...roster]);
}

export async function acceptPages(sql: Sql, ownerId: string, pages: { player: ListedPlayer; page: SessionPage }[]): Promise<void> {
    const named = pages.flatMap(({ player, page }) => page.items.map((session) => ({ session, playerName: player.displayName })));
    await acceptSessions(sql, ownerId, named);
    const deletedIds = pages.flatMap(({ page }) => page.deletedIds);
    await dropSessions(sql, ownerId, deletedIds, 'deleted');
    const cursors = pages.map(({ player, page }) => [player.id, page.cursor, page.hasMore ? null : player.revision]);
    await sql.runAsync(
        'INSERT OR REPLACE INTO cursors (owner_id, player_id, cursor, revision) SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
        [ownerId, JSON.stringify(cursors)]
    );
    const complete = pages.filter(({ page }) => !page.hasMore).map(({ player }) => player.id);
    for (const { id, state } of await listUnconfirmed(sql, ownerId, complete)) {
        if (state !== 'unsent') await recoverLost(sql, ownerId, id);
    }
}

/** For a session that a complete listing lacks. It is sent again, or kept until another phone sends it. */
async function recoverLost(sql: Sql, ownerId: string, id: string): Promise<void> {
    if (await resendSession(sql, ownerId, id)) return;
    const queued = await sql.getFirstAsync('SELECT 1 FROM outbox WHERE owner_id = ? AND subject_id = ?', [ownerId, id]);
    if (queued || (await findSession(sql, ownerId, id))?.may.change) await move(sql, ownerId, { ids: [id] }, 'notFound');
    else await dropSessions(sql, ownerId, [id], 'deleted');
}

/** The server answered a change with "not found". The next listing of that player tells whether it was restored. */
export async function markMissing(sql: Sql, ownerId: string, id: string): Promise<void> {
    await move(sql, ownerId, { ids: [id] }, 'notFound');
    await doubt(sql, ownerId, { ids: [id] });
    await sql.runAsync(
        `UPDATE cursors SET revision = NULL
         WHERE (owner_id, player_id) IN (SELECT owner_id, player_id FROM sessions WHERE owner_id = ? AND id = ?)`,
        [ownerId, id]
    );
}
