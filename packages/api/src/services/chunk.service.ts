import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { type ChunkAddress, LIMITS } from '@cricket/shared/contract';
import { readChunkTimes } from '@cricket/shared/sensor';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import { codeOf, HttpError } from '../errors';
import { requireReadable, uploadableBy, writeToSession } from './access.service';
import type { Context } from './context';

type ChunkRow = Tables['sampleChunks'];

// In place, because at 64 KB at most that is cheaper than handing it to another thread.
function unzip(gzipped: Uint8Array): Buffer {
    try {
        return gunzipSync(gzipped, { maxOutputLength: LIMITS.chunkBytes });
    } catch (error) {
        throw codeOf(error) === 'ERR_BUFFER_TOO_LARGE'
            ? new HttpError('too_large', 'That chunk is too large once unzipped')
            : new HttpError('invalid', 'A chunk must be gzipped');
    }
}

/** Refuses a chunk that would not decode, and gives the digest of its samples. */
function checkChunk(gzipped: Buffer, seq: number): string {
    const bytes = unzip(gzipped);
    // A gzip stream ends with its length. zlib would also read on into a second stream, which `decodeChunk` does not.
    if (gzipped.readUInt32LE(gzipped.length - 4) !== bytes.length)
        throw new HttpError('invalid', 'A chunk must be one gzip stream');
    let times: number[];
    try {
        times = readChunkTimes(bytes);
    } catch (error) {
        throw new HttpError('invalid', (error as Error).message);
    }
    if (times[0] < seq * LIMITS.chunkMs || times[times.length - 1] >= (seq + 1) * LIMITS.chunkMs) {
        throw new HttpError('invalid', `That chunk holds samples from outside seq ${seq}`);
    }
    return createHash('sha256').update(bytes).digest('base64');
}

/**
 * Nearly every chunk is a new one from a sensor that the session already has, and takes this one statement. It needs no
 * player's lock: no link bears on who may upload, and the lock on the session's row keeps it from crossing a delete.
 */
async function appendChunk(db: Kysely<Tables>, callerId: string, row: ChunkRow): Promise<boolean> {
    const { numAffectedRows } = await sql`
        INSERT INTO sample_chunks (session_id, sensor_id, seq, digest, gzipped)
        SELECT id, ${row.sensorId}, ${row.seq}, ${row.digest}, ${row.gzipped} FROM sessions
        WHERE id = ${row.sessionId} AND ${uploadableBy(callerId)}
            AND EXISTS (SELECT FROM sample_chunks WHERE session_id = sessions.id AND sensor_id = ${row.sensorId})
        FOR KEY SHARE
        ON CONFLICT DO NOTHING
    `.execute(db);
    return Boolean(numAffectedRows);
}

export async function storeChunk({ db }: Context, callerId: string, address: ChunkAddress, gzipped: Buffer): Promise<void> {
    const { id, sensorId, seq } = address;
    const row = { sessionId: id, sensorId, seq, digest: checkChunk(gzipped, seq), gzipped };
    if (await appendChunk(db, callerId, row)) return;

    // A sensor's first chunk, a repeat or a refusal.
    await writeToSession(db, callerId, id, 'upload', async (trx) => {
        const chunks = trx.selectFrom('sampleChunks').where('sessionId', '=', id);
        const otherSensors = await chunks.select('sensorId').distinct().where('sensorId', '!=', sensorId).execute();
        if (otherSensors.length >= LIMITS.sessionSensors)
            throw new HttpError('invalid', `A session has at most ${LIMITS.sessionSensors} sensors`);
        await trx
            .insertInto('sampleChunks')
            .values(row)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const stored = await chunks.select('digest').where('sensorId', '=', sensorId).where('seq', '=', seq).executeTakeFirst();
        if (stored?.digest !== row.digest)
            throw new HttpError('chunk_differs', 'Different samples are already stored for that chunk');
    });
}

export async function readChunk({ db }: Context, callerId: string, { id, sensorId, seq }: ChunkAddress): Promise<Buffer> {
    await requireReadable(db, callerId, id);
    const { gzipped } = await db
        .selectFrom('sampleChunks')
        .select('gzipped')
        .where('sessionId', '=', id)
        .where('sensorId', '=', sensorId)
        .where('seq', '=', seq)
        .executeTakeFirstOrThrow(() => new HttpError('not_found', 'There is no such chunk'));
    return Buffer.from(gzipped);
}
