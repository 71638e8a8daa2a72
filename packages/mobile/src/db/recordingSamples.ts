import type { ChunkAddress } from '@cricket/shared/contract';
import { FIELD_BYTES, readFields, type Sample, writeFields } from '@cricket/shared/sensor';
import type { Sql } from './database';
import type { SampleRun } from './recordingTypes';

const RUNS_A_STATEMENT = 100;

/** The form in which samples wait on the phone: each one's packet fields, end to end, so that more can be appended. */
export function toRaw(samples: readonly Sample[]): Uint8Array {
    const raw = new Uint8Array(samples.length * FIELD_BYTES);
    const view = new DataView(raw.buffer);
    for (let index = 0; index < samples.length; index++) writeFields(view, index * FIELD_BYTES, samples[index]);
    return raw;
}

/** Each statement costs three trips to the database's thread, so the sensors share one. A backlog goes in batches. */
export async function appendSamples(sql: Sql, sessionId: string, runs: readonly SampleRun[]): Promise<void> {
    for (let from = 0; from < runs.length; from += RUNS_A_STATEMENT) {
        const batch = runs.slice(from, from + RUNS_A_STATEMENT);
        await sql.runAsync(
            `WITH runs (position, sensor_id, seq, raw) AS (VALUES ${batch.map((_, position) => `(${position}, ?, ?, ?)`).join()})
             INSERT INTO chunks (owner_id, session_id, sensor_id, seq, raw)
             SELECT owner_id, id, sensor_id, seq, raw FROM runs, recordings WHERE id = ? ORDER BY position
             ON CONFLICT DO UPDATE SET raw = CAST(raw || excluded.raw AS BLOB)`,
            [...batch.flatMap(({ sensorId, seq, raw }) => [sensorId, seq, raw]), sessionId]
        );
    }
}

/** Makes room out of the unfinished recordings. Returns how many chunks it deleted. */
export async function dropOldestSamples(sql: Sql, chunks: number): Promise<number> {
    const { changes } = await sql.runAsync(
        `DELETE FROM chunks WHERE rowid IN (
            SELECT c.rowid FROM recordings r JOIN chunks c ON c.owner_id = r.owner_id AND c.session_id = r.id ORDER BY c.seq LIMIT ?)`,
        [chunks]
    );
    return changes;
}

/** None if the chunk is no longer on the phone. */
export async function readSamples(sql: Sql, ownerId: string, { id, sensorId, seq }: ChunkAddress): Promise<Sample[]> {
    const row = await sql.getFirstAsync<{ raw: Uint8Array | null }>(
        `SELECT nullif(raw, x'') AS raw FROM chunks
         WHERE owner_id = ? AND session_id = ? AND sensor_id = ? AND seq = ?`,
        [ownerId, id, sensorId, seq]
    );
    const samples: Sample[] = [];
    for (let at = 0; row?.raw && at < row.raw.length; at += FIELD_BYTES) samples.push(readFields(row.raw, at));
    return samples;
}
