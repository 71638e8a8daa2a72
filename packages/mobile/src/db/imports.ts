import { IMPORT_HASH_LENGTH } from '@cricket/shared/contract';
import type { Sql } from './database';
import type { SampleRun } from './recordingTypes';

/** The player's session whose id starts with `idStart`, if the phone has one. */
export async function findImport(sql: Sql, ownerId: string, idStart: string): Promise<string | null> {
    const row = await sql.getFirstAsync<{ id: string }>('SELECT id FROM sessions WHERE owner_id = ? AND id > ? AND id < ?', [
        ownerId,
        idStart,
        `${idStart}~`,
    ]);
    return row?.id ?? null;
}

/** Whether the delete of an earlier import of the same recording is still to be sent. */
export async function isReplacingImport(sql: Sql, ownerId: string, id: string): Promise<boolean> {
    const row = await sql.getFirstAsync("SELECT 1 FROM outbox WHERE owner_id = ? AND kind = 'delete' AND subject_id LIKE ?", [
        ownerId,
        `${id.slice(0, IMPORT_HASH_LENGTH)}%`,
    ]);
    return row !== null;
}

export async function addChunks(sql: Sql, ownerId: string, sessionId: string, chunks: readonly SampleRun[]): Promise<void> {
    await sql.runAsync(
        `INSERT INTO chunks (owner_id, session_id, sensor_id, seq, raw) VALUES ${chunks.map(() => '(?, ?, ?, ?, ?)').join()}`,
        chunks.flatMap(({ sensorId, seq, raw }) => [ownerId, sessionId, sensorId, seq, raw])
    );
}
