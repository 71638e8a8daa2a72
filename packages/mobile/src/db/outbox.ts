import type { ChunkAddress, NoteInput, SessionEdit, SessionUpload } from '@cricket/shared/contract';
import { encodeChunk } from '@cricket/shared/sensor';
import type { Sql } from './database';
import { readSamples } from './recordingSamples';
import { IS_QUEUED } from './sessionReads';

export type Change =
    | { kind: 'upload'; body: SessionUpload }
    | { kind: 'edit'; body: SessionEdit }
    | { kind: 'note'; body: NoteInput }
    | { kind: 'delete'; body: null };

export type QueuedChange = Change & { position: number; sessionId: string };

export async function enqueue(sql: Sql, ownerId: string, sessionId: string, { kind, body }: Change): Promise<void> {
    await sql.runAsync('INSERT INTO outbox (owner_id, session_id, kind, body) VALUES (?, ?, ?, ?)', [
        ownerId,
        sessionId,
        kind,
        JSON.stringify(body),
    ]);
}

/** The oldest change of a session that has not failed. Uploads go first, since a session's other changes need it stored. */
export async function nextChange(sql: Sql, ownerId: string, skippedIds: string[]): Promise<QueuedChange | null> {
    const row = await sql.getFirstAsync<Omit<QueuedChange, 'body'> & { body: string }>(
        `SELECT position, session_id AS sessionId, kind, body FROM outbox WHERE position = (
            SELECT position FROM outbox o LEFT JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.session_id
            WHERE o.owner_id = ? AND s.failure IS NULL AND o.session_id NOT IN (SELECT value FROM json_each(?))
            ORDER BY kind <> 'upload', position LIMIT 1)`,
        [ownerId, JSON.stringify(skippedIds)]
    );
    return row && { ...row, body: JSON.parse(row.body) };
}

export async function dequeue(sql: Sql, position: number): Promise<void> {
    await sql.runAsync('DELETE FROM outbox WHERE position = ?', [position]);
}

export async function queuedEdits(sql: Sql, ownerId: string, sessionId: string): Promise<SessionEdit[]> {
    const rows = await sql.getAllAsync<{ body: string }>(
        "SELECT body FROM outbox WHERE owner_id = ? AND session_id = ? AND kind = 'edit' ORDER BY position",
        [ownerId, sessionId]
    );
    return rows.map((row) => JSON.parse(row.body));
}

/** Chunks whose session the server has. CROSS JOIN makes SQLite start from the chunks, not from the whole history. */
export function sendableChunks(sql: Sql, ownerId: string, skippedIds: string[], limit: number): Promise<ChunkAddress[]> {
    return sql.getAllAsync<ChunkAddress>(
        `SELECT c.session_id AS id, c.sensor_id AS sensorId, c.seq
         FROM chunks c CROSS JOIN sessions s ON s.owner_id = c.owner_id AND s.id = c.session_id
         WHERE c.owner_id = ? AND s.stored AND s.failure IS NULL AND s.id NOT IN (SELECT value FROM json_each(?)) LIMIT ?`,
        [ownerId, JSON.stringify(skippedIds), limit]
    );
}

const AT_ADDRESS = 'owner_id = ? AND session_id = ? AND sensor_id = ? AND seq = ?';

/** The chunk as it is uploaded. Gzipping it within the read puts a query, and so a turn for the screen, between any two. */
export async function readChunk(sql: Sql, ownerId: string, address: ChunkAddress): Promise<Uint8Array | null> {
    const samples = await readSamples(sql, ownerId, address);
    return samples.length ? encodeChunk(samples) : null;
}

export async function removeChunk(sql: Sql, ownerId: string, { id, sensorId, seq }: ChunkAddress): Promise<void> {
    await sql.runAsync(`DELETE FROM chunks WHERE ${AT_ADDRESS}`, [ownerId, id, sensorId, seq]);
}

/** Returns false if the session is no longer on the phone. */
export async function markFailed(sql: Sql, ownerId: string, id: string, reason: string): Promise<boolean> {
    const { changes } = await sql.runAsync('UPDATE sessions SET failure = ? WHERE owner_id = ? AND id = ?', [reason, ownerId, id]);
    return changes > 0;
}

export async function clearFailures(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync(`UPDATE sessions AS s SET failure = NULL WHERE owner_id = ? AND failure IS NOT NULL AND ${IS_QUEUED}`, [
        ownerId,
    ]);
}

export interface QueueCounts {
    /** Ended sessions with anything left to send. */
    pending: number;
    /** Those of them that the server refused. */
    failed: number;
}

export async function countQueue(sql: Sql, ownerId: string): Promise<QueueCounts> {
    const counts = await sql.getFirstAsync<QueueCounts>(
        `SELECT count(*) AS pending, count(s.failure) AS failed
         FROM (SELECT session_id FROM outbox WHERE owner_id = ? UNION SELECT session_id FROM chunks WHERE owner_id = ?) q
         LEFT JOIN sessions s ON s.owner_id = ? AND s.id = q.session_id
         WHERE q.session_id NOT IN (SELECT id FROM recordings)`,
        [ownerId, ownerId, ownerId]
    );
    return counts ?? { pending: 0, failed: 0 };
}
