// What was known of the phone's clock when a change was made. The clock may be set before the change is sent.
import type { Sql } from './database';

export interface Stamp {
    /** The clock's reading. */
    madeMs: number | null;
    /** The true time when the server had last been heard. */
    heardMs: number | null;
    /** How far ahead the server had last found the clock. */
    clockErrorMs: number | null;
}

/** The first measurement also stands for what was made before it. */
export async function saveClockError(sql: Sql, ownerId: string, errorMs: number, trueNowMs: number): Promise<void> {
    await sql.runAsync(
        `INSERT INTO accounts (owner_id, clock_error_ms, fetched_ms) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET clock_error_ms = excluded.clock_error_ms`,
        [ownerId, errorMs, trueNowMs]
    );
    for (const table of ['outbox', 'recordings'])
        await sql.runAsync(`UPDATE ${table} SET clock_error_ms = ? WHERE owner_id = ? AND clock_error_ms IS NULL`, [
            errorMs,
            ownerId,
        ]);
}

export async function hasUnstamped(sql: Sql, ownerId: string): Promise<boolean> {
    const row = await sql.getFirstAsync(
        `SELECT 1 FROM outbox WHERE owner_id = ? AND made_ms IS NULL
         UNION ALL SELECT 1 FROM recordings WHERE owner_id = ? AND made_ms IS NULL LIMIT 1`,
        [ownerId, ownerId]
    );
    return row !== null;
}

/** Stamps the changes that were queued, and the recordings that began, since the last call. */
export async function stampNew(sql: Sql, ownerId: string, nowMs: number): Promise<void> {
    await sql.runAsync('UPDATE outbox SET made_ms = ? WHERE owner_id = ? AND made_ms IS NULL', [nowMs, ownerId]);
    await sql.runAsync(
        `UPDATE recordings AS r SET made_ms = ?,
            (heard_ms, clock_error_ms) = (SELECT fetched_ms, clock_error_ms FROM accounts WHERE owner_id = r.owner_id)
         WHERE owner_id = ? AND made_ms IS NULL`,
        [nowMs, ownerId]
    );
}

/** A session is dated when its recording begins, and may be queued only in a later launch. Call before its row is deleted. */
export async function stampAsRecording(sql: Sql, ownerId: string, id: string): Promise<void> {
    await sql.runAsync(
        `UPDATE outbox AS o SET made_ms = r.made_ms, heard_ms = r.heard_ms, clock_error_ms = r.clock_error_ms FROM recordings r
         WHERE o.owner_id = ? AND o.subject_id = ? AND r.id = o.subject_id AND r.made_ms IS NOT NULL`,
        [ownerId, id]
    );
}

/** The clock's last known reading for each queued change: its stamp, or the end of its recording. */
export async function listReadings(sql: Sql, ownerId: string): Promise<number[]> {
    const rows = await sql.getAllAsync<{ ms: number }>(
        `SELECT max(made_ms, iif(kind = 'upload' AND coalesce(body ->> '$.source', 'sensor') = 'sensor',
            1000 * strftime('%s', body ->> '$.endedAt'), made_ms)) AS ms
         FROM outbox WHERE owner_id = ? AND made_ms IS NOT NULL AND NOT is_resend`,
        [ownerId]
    );
    return rows.map(({ ms }) => ms);
}
