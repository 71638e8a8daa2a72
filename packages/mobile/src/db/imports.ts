import type { Sql } from './database';
import type { SampleRun } from './recordingTypes';

/** An import's id starts with this many characters of a hash of its motion and its player. */
export const IMPORT_HASH_LENGTH = 13;

/** The player's session whose id starts with `idStart`, if the phone has one. */
export async function findImport(sql: Sql, ownerId: string, idStart: string): Promise<string | null> {
    const row = await sql.getFirstAsync<{ id: string }>('SELECT id FROM sessions WHERE owner_id = ? AND id > ? AND id < ?', [
        ownerId,
        idStart,
        `${idStart}~`,
    ]);
    return row?.id ?? null;
}

export async function addChunks(sql: Sql, ownerId: string, sessionId: string, chunks: readonly SampleRun[]): Promise<void> {
    await sql.runAsync(
        `INSERT INTO chunks (owner_id, session_id, sensor_id, seq, raw) VALUES ${chunks.map(() => '(?, ?, ?, ?, ?)').join()}`,
        chunks.flatMap(({ sensorId, seq, raw }) => [ownerId, sessionId, sensorId, seq, raw])
    );
}
