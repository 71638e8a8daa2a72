import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { type ChunkAddress, LIMITS } from '@cricket/shared/contract';
import { decodeChunk, type Sample } from '@cricket/shared/sensor';
import { HttpError } from '../errors';
import { requireReadable, writeToSession } from './access.service';
import type { Context } from './context';

const gunzipAsync = promisify(gunzip);

async function unzip(gzipped: Uint8Array): Promise<Buffer> {
    try {
        return await gunzipAsync(gzipped, { maxOutputLength: LIMITS.chunkBytes });
    } catch (error) {
        const tooLarge = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
        throw tooLarge
            ? new HttpError('too_large', 'That chunk is too large once unzipped')
            : new HttpError('invalid', 'A chunk must be gzipped');
    }
}

function checkSamples(gzipped: Uint8Array, seq: number): void {
    let samples: Sample[];
    try {
        samples = decodeChunk(gzipped);
    } catch (error) {
        throw new HttpError('invalid', (error as Error).message);
    }
    if (samples.some((sample) => Math.floor(sample.t / LIMITS.chunkMs) !== seq)) {
        throw new HttpError('invalid', `That chunk holds samples from outside seq ${seq}`);
    }
}

export async function storeChunk(
    { db }: Context,
    callerId: string,
    { id, sensorId, seq }: ChunkAddress,
    gzipped: Uint8Array
): Promise<void> {
    const bytes = await unzip(gzipped);
    checkSamples(gzipped, seq);
    const digest = createHash('sha256').update(bytes).digest('base64');

    await writeToSession(db, callerId, id, 'upload', async (trx) => {
        const chunks = trx.selectFrom('sampleChunks').where('sessionId', '=', id);
        const stored = await chunks.select('digest').where('sensorId', '=', sensorId).where('seq', '=', seq).executeTakeFirst();
        if (stored?.digest === digest) return;
        if (stored) throw new HttpError('chunk_differs', 'Different samples are already stored for that chunk');

        const otherSensors = await chunks.select('sensorId').distinct().where('sensorId', '!=', sensorId).execute();
        if (otherSensors.length >= LIMITS.sessionSensors)
            throw new HttpError('invalid', `A session has at most ${LIMITS.sessionSensors} sensors`);
        await trx.insertInto('sampleChunks').values({ sessionId: id, sensorId, seq, digest, gzipped }).execute();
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
