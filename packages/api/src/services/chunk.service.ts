import { type ChunkAddress, LIMITS } from '@cricket/shared/contract';
import { CompiledQuery, type Kysely } from 'kysely';
import { batched } from '../db/batched';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { requireReadable, UPLOADERS_SQL, writeToSession } from './access.service';
import { checkChunk } from './chunkCheck';
import type { Context } from './context';

type ChunkRow = Tables['sampleChunks'];
type SentChunk = ChunkRow & { callerId: string };

/**
 * Nearly every chunk is a new one, from a sensor that its session already has. Those that arrive together are committed
 * by one statement, which tells for each whether it was such a chunk.
 *
 * It needs no player's lock, since no link bears on who may upload. The lock on the session keeps it from crossing a
 * delete, and the order keeps two of these statements from waiting for each other.
 */
const APPEND_CHUNKS = `
    INSERT INTO sample_chunks (session_id, sensor_id, seq, digest, gzipped)
    SELECT sessions.id, sent."sensorId", sent.seq, sent.digest, substring($2::bytea FROM sent.start + 1 FOR sent.length)
    FROM json_to_recordset($1::text::json)
        AS sent ("callerId" uuid, "sessionId" uuid, "sensorId" text, seq integer, digest text, start integer, length integer),
    LATERAL (SELECT id FROM sessions WHERE id = "sessionId" AND "callerId" IN (${UPLOADERS_SQL}) FOR KEY SHARE SKIP LOCKED) sessions,
    LATERAL (SELECT FROM sample_chunks WHERE session_id = sessions.id AND sensor_id = "sensorId" LIMIT 1) known_sensor
    ORDER BY 1, 2, 3
    ON CONFLICT DO NOTHING
    RETURNING session_id, sensor_id, seq, digest`;

const keyOf = ({ sessionId, sensorId, seq }: Omit<ChunkRow, 'gzipped'>) => `${sessionId}/${sensorId}/${seq}`;

async function appendChunks(db: Kysely<Tables>, chunks: readonly SentChunk[]): Promise<boolean[]> {
    // A second chunk for one address must not be taken for the first, so it is left to `placeChunk`.
    const firsts = [...new Map(chunks.toReversed().map((chunk) => [keyOf(chunk), chunk])).values()];
    let end = 0;
    const layout = firsts.map(({ gzipped: { length }, ...chunk }) => ({ ...chunk, start: (end += length) - length, length }));
    const bytes = Buffer.concat(firsts.map((chunk) => chunk.gzipped));
    const { rows } = await db.executeQuery<ChunkRow>(CompiledQuery.raw(APPEND_CHUNKS, [JSON.stringify(layout), bytes]));
    const appended = new Set(rows.map(keyOf));
    return chunks.map((chunk) => firsts.includes(chunk) && appended.has(keyOf(chunk)));
}

/** For a sensor's first chunk, a repeat and every refusal. */
function placeChunk(db: Kysely<Tables>, { callerId, ...row }: SentChunk): Promise<void> {
    const { sessionId, sensorId, seq, digest } = row;
    return writeToSession(db, callerId, sessionId, 'sendSamples', async (trx) => {
        const chunks = trx.selectFrom('sampleChunks').where('sessionId', '=', sessionId);
        const otherSensors = await chunks.select('sensorId').distinct().where('sensorId', '!=', sensorId).execute();
        if (otherSensors.length >= LIMITS.sessionSensors)
            throw new HttpError('invalid', `A session has at most ${LIMITS.sessionSensors} sensors`);
        await trx
            .insertInto('sampleChunks')
            .values(row)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const stored = await chunks.select('digest').where('sensorId', '=', sensorId).where('seq', '=', seq).executeTakeFirst();
        if (stored?.digest !== digest) throw new HttpError('chunk_differs', 'Different samples are already stored for that chunk');
    });
}

/** The function that it gives resolves only once the chunk is committed. */
export function chunkStore({ db }: Context): (callerId: string, address: ChunkAddress, gzipped: Buffer) => Promise<void> {
    const append = batched((chunks: readonly SentChunk[]) => appendChunks(db, chunks));
    return async (callerId, { id, sensorId, seq }, gzipped) => {
        const chunk = { callerId, sessionId: id, sensorId, seq, digest: checkChunk(gzipped, seq), gzipped };
        if (!(await append(chunk))) await placeChunk(db, chunk);
    };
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
