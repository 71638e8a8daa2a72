import type { Sql } from './database';
import { restartListing } from './pulled';
import { dropAccount } from './removal';

/** The tables that hold an account's own work or hang on its sessions, and the columns in which its id can stand beside `owner_id`. */
export const HELD: Record<string, string[]> = {
    recordings: ['details'],
    sessions: ['player_id', 'recorded_by', 'summary', 'edited'],
    session_details: [],
    notes: ['body'],
    kept_overlaps: [],
    chunks: [],
    swing_samples: [],
    outbox: ['body'],
    deleted_sessions: [],
    players: [],
};

/** Those that the account played or recorded. */
export async function countHeldSessions(sql: Sql, ownerId: string): Promise<number> {
    const held = await sql.getFirstAsync<{ count: number }>(
        `SELECT (SELECT count(*) FROM sessions WHERE owner_id = ? AND owner_id IN (player_id, recorded_by))
            + (SELECT count(*) FROM recordings WHERE owner_id = ?) AS count`,
        [ownerId, ownerId]
    );
    return held?.count ?? 0;
}

/**
 * Gives an account what the phone holds for one that a restore has lost. The next listing finds that the server lacks those
 * sessions, and they are sent as after any restore. A session that the account already has stays as it is.
 */
export async function takeOver(sql: Sql, ownerId: string, lostId: string): Promise<void> {
    await sql.execAsync('PRAGMA defer_foreign_keys = ON');
    await sql.runAsync('DELETE FROM outbox WHERE owner_id = ? AND subject_id = owner_id', [lostId]);
    for (const [table, columns] of Object.entries(HELD)) {
        const renamed = ['owner_id', ...columns];
        await sql.runAsync(
            `UPDATE OR IGNORE ${table} SET ${renamed.map((column) => `${column} = replace(${column}, ?, ?)`).join(', ')} WHERE owner_id = ?`,
            [...renamed.flatMap(() => [lostId, ownerId]), lostId]
        );
    }
    await dropAccount(sql, lostId);
    await restartListing(sql, ownerId);
}
