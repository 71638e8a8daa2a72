import { hash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@cricket/shared/contract';
import { readChunkTimes } from '@cricket/shared/sensor';
import { codeOf, HttpError } from '../errors';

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
export function checkChunk(gzipped: Uint8Array, seq: number): string {
    if (gzipped.length > LIMITS.chunkBytes) throw new HttpError('too_large', 'That chunk is too large');
    const bytes = unzip(gzipped);
    // A gzip stream ends with its length. zlib would also read on into a second stream, which `decodeChunk` does not.
    if (Buffer.from(gzipped.subarray(-4)).readUInt32LE() !== bytes.length)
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
    return hash('sha256', bytes, 'base64');
}
