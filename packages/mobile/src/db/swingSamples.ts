// The chunks around swings, kept after they were uploaded or fetched, so that a swing replays offline.
import type { ChunkAddress } from '@cricket/shared/contract';
import { chunksAround } from '@cricket/shared/motion';
import { type BundledChunk, decodeChunk, type Sample } from '@cricket/shared/sensor';
import type { Sql } from './database';
import { readSamples } from './recordingSamples';
import { findEvents } from './sessionReads';

/** For all accounts together: about 20 MB, or 50 sessions of 40 swings. The ones kept longest ago go first. */
export const KEPT_CHUNKS = 3000;

export async function keepChunks(sql: Sql, ownerId: string, sessionId: string, chunks: BundledChunk[]): Promise<void> {
    if (!chunks.length) return;
    await sql.runAsync(
        `INSERT OR IGNORE INTO swing_samples (owner_id, session_id, sensor_id, seq, gzipped)
         SELECT owner_id, id, column1, column2, column3 FROM sessions, (VALUES ${chunks.map(() => '(?, ?, ?)').join()})
         WHERE owner_id = ? AND id = ?`,
        [...chunks.flatMap(({ sensorId, seq, gzipped }) => [sensorId, seq, gzipped]), ownerId, sessionId]
    );
    await sql.runAsync('DELETE FROM swing_samples WHERE rowid <= (SELECT max(rowid) FROM swing_samples) - ?', [KEPT_CHUNKS]);
}

export async function keepAroundSwings(sql: Sql, ownerId: string, sessionId: string, chunks: BundledChunk[]): Promise<void> {
    const events = (await findEvents(sql, ownerId, sessionId)) ?? [];
    const needed = new Set(events.flatMap((event) => chunksAround(event).map((seq) => `${event.sensorId}/${seq}`)));
    const around = chunks.filter(({ sensorId, seq }) => needed.has(`${sensorId}/${seq}`));
    await keepChunks(sql, ownerId, sessionId, around);
}

/** From those kept, or those still to be uploaded. None if the chunk is not on the phone. */
export async function findSamples(sql: Sql, ownerId: string, address: ChunkAddress): Promise<Sample[]> {
    const kept = await sql.getFirstAsync<{ gzipped: Uint8Array }>(
        'SELECT gzipped FROM swing_samples WHERE owner_id = ? AND session_id = ? AND sensor_id = ? AND seq = ?',
        [ownerId, address.id, address.sensorId, address.seq]
    );
    return kept ? decodeChunk(kept.gzipped) : readSamples(sql, ownerId, address);
}
