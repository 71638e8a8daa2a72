import { type ChunkAddress, LIMITS } from '@cricket/shared/contract';
import type { BundledChunk } from '@cricket/shared/sensor';
import { Semaphore } from 'async-mutex';
import { CompiledQuery, type Kysely } from 'kysely';
import { batched } from '../db/batched';
import { inOrder, type Pack, putChunks } from '../db/samples/packs';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { requireReadable, requireWritable, UPLOADERS_SQL, writeToSession } from './access.service';
import { checkChunk } from './chunkCheck';
import type { Context } from './context';
import { requireDiskFor } from './diskSpace';
import { covers, findRuns, type Run, streamChunks } from './samples.service';

/** The rest wait their turn outside the database and the disk, so that other requests do not queue behind them. */
const UPLOADS_AT_ONCE = { embedded: 4, postgres: 8 };

type ChunkRow = Tables['sampleChunks'];
type SentChunk = ChunkRow & { callerId: string };

/**
 * Nearly every lone chunk is a new one, from a sensor that its session already has. Where the database holds the samples,
 * those that arrive together are committed by one statement, which tells for each whether it was such a chunk.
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
    // A second chunk for one address must not be taken for the first, so it is left to `placeChunks`.
    const firsts = [...new Map(chunks.toReversed().map((chunk) => [keyOf(chunk), chunk])).values()];
    let end = 0;
    const layout = firsts.map(({ gzipped: { length }, ...chunk }) => ({ ...chunk, start: (end += length) - length, length }));
    const bytes = Buffer.concat(firsts.map((chunk) => chunk.gzipped));
    const { rows } = await db.executeQuery<ChunkRow>(CompiledQuery.raw(APPEND_CHUNKS, [JSON.stringify(layout), bytes]));
    const appended = new Set(rows.map(keyOf));
    return chunks.map((chunk) => firsts.includes(chunk) && appended.has(keyOf(chunk)));
}

const chunkDiffers = () => new HttpError('chunk_differs', 'Different samples are already stored for that chunk');

/** Another request has stored one of the chunks first. */
class Overtaken extends Error {}

function requireRoomForSensors(runs: Run[], chunks: ChunkRow[]): void {
    if (new Set([...runs, ...chunks].map(({ sensorId }) => sensorId)).size > LIMITS.sessionSensors)
        throw new HttpError('invalid', `A session has at most ${LIMITS.sessionSensors} sensors`);
}

/** Leaves out the chunks that are stored already, and refuses any that differs from what is. */
async function withoutRepeats(context: Context, sessionId: string, chunks: ChunkRow[]): Promise<ChunkRow[]> {
    const runs = await findRuns(context.db, sessionId);
    requireRoomForSensors(runs, chunks);
    const repeats = chunks.filter((chunk) => runs.some((run) => covers(run, chunk)));
    for (const sensorId of new Set(repeats.map((chunk) => chunk.sensorId))) {
        const digests = new Map(repeats.filter((chunk) => chunk.sensorId === sensorId).map(({ seq, digest }) => [seq, digest]));
        const range = { sensorId, from: Math.min(...digests.keys()), to: Math.max(...digests.keys()) };
        for await (const { seq, gzipped } of streamChunks(context, sessionId, range)) {
            if (digests.has(seq) && digests.get(seq) !== checkChunk(gzipped, seq)) throw chunkDiffers();
        }
    }
    return chunks.filter((chunk) => !repeats.includes(chunk));
}

async function record(trx: Kysely<Tables>, sessionId: string, chunks: ChunkRow[], packs: Pack[] | null): Promise<void> {
    const runs = await findRuns(trx, sessionId);
    requireRoomForSensors(runs, chunks);
    if (chunks.some((chunk) => runs.some((run) => covers(run, chunk)))) throw new Overtaken();
    if (packs) return void (await trx.insertInto('samplePacks').values(packs).execute());
    // `appendChunks` does not wait for the player's lock.
    const insert = trx.insertInto('sampleChunks').values(chunks);
    const { numInsertedOrUpdatedRows } = await insert.onConflict((conflict) => conflict.doNothing()).executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < chunks.length) throw new Overtaken();
}

/** Packs are durable before the database hears of them, and no lock is held while they are written. */
async function placeChunks(context: Context, callerId: string, sessionId: string, chunks: ChunkRow[]): Promise<void> {
    const { db, packs: store } = context;
    await requireWritable(db, callerId, sessionId, 'sendSamples');
    const fresh = await withoutRepeats(context, sessionId, chunks);
    if (fresh.length === 0) return;
    try {
        const packs = store && (await putChunks(store, sessionId, fresh));
        await writeToSession(db, callerId, sessionId, 'sendSamples', (trx) => record(trx, sessionId, fresh, packs));
    } catch (error) {
        if (error instanceof Overtaken) return placeChunks(context, callerId, sessionId, fresh);
        // A delete takes the session's folder from under a write.
        await requireWritable(db, callerId, sessionId, 'sendSamples');
        throw error;
    }
}

function checked(sessionId: string, chunks: BundledChunk[]): ChunkRow[] {
    const rows = chunks.map((chunk) => ({ ...chunk, sessionId, digest: checkChunk(chunk.gzipped, chunk.seq) }));
    if (new Set(rows.map(keyOf)).size < rows.length) throw new HttpError('invalid', 'A bundle holds each chunk once');
    return rows.sort(inOrder);
}

/** The function that it gives stores all of the chunks or none, and resolves only once they are durable. */
export function chunkStore(context: Context): (callerId: string, sessionId: string, chunks: BundledChunk[]) => Promise<void> {
    const { db, packs, config } = context;
    const append = batched((chunks: readonly SentChunk[]) => appendChunks(db, chunks));
    const turns = new Semaphore(UPLOADS_AT_ONCE[config.database.kind === 'postgres' ? 'postgres' : 'embedded']);
    const place = (callerId: string, sessionId: string, chunks: BundledChunk[]) =>
        turns.runExclusive(() => placeChunks(context, callerId, sessionId, checked(sessionId, chunks)));
    const waiting = new Map<string, { chunks: BundledChunk[]; placed: Promise<void> }>();

    /** A sender's lone chunks that wait for a turn together share it, and so a pack and a commit. */
    async function placeLone(callerId: string, sessionId: string, chunk: BundledChunk): Promise<void> {
        const key = `${callerId} ${sessionId}`;
        let group = waiting.get(key);
        if (!group || group.chunks.length === LIMITS.bundledChunks) {
            const chunks: BundledChunk[] = [];
            const placed = turns.runExclusive(() => {
                if (waiting.get(key)?.chunks === chunks) waiting.delete(key);
                return placeChunks(context, callerId, sessionId, checked(sessionId, chunks));
            });
            waiting.set(key, (group = { chunks, placed }));
        }
        const { chunks, placed } = group;
        chunks.push(chunk);
        // A refusal may be another chunk's.
        await placed.catch((error: unknown) =>
            error instanceof HttpError && chunks.length > 1 ? place(callerId, sessionId, [chunk]) : Promise.reject(error)
        );
    }

    return async (callerId, sessionId, chunks) => {
        await requireDiskFor('samples', config);
        const bytes = chunks.reduce((sum, { gzipped }) => sum + gzipped.length, 0);
        const admit = await context.quotas.forSamples(callerId, bytes);
        admit();
        if (chunks.length > 1) return place(callerId, sessionId, chunks);
        if (packs || !(await append({ ...checked(sessionId, chunks)[0], callerId })))
            await placeLone(callerId, sessionId, chunks[0]);
    };
}

export async function readChunk(context: Context, callerId: string, { id, sensorId, seq }: ChunkAddress): Promise<Buffer> {
    await requireReadable(context.db, callerId, id);
    for await (const { gzipped } of streamChunks(context, id, { sensorId, from: seq, to: seq })) return Buffer.from(gzipped);
    throw new HttpError('not_found', 'There is no such chunk');
}
