import { gunzipSync, gzipSync } from 'fflate';
import { LIMITS } from '../contract/values';
import { viewOf } from './packet';
import { AXES, type Sample } from './sample';

const FORMAT = 1;
const HEADER_BYTES = 3;
const GZIP_OVERHEAD_BYTES = 18;

const sizeOf = (count: number) => HEADER_BYTES + 16 * count;
const toInt16 = (value: number) => (value << 16) >> 16;

/** Small steps of either sign become small numbers, so the high bytes are mostly zero and compress well. */
const zigzag = (step: number) => ((step << 1) ^ (step >> 15)) & 0xffff;
const unzigzag = (code: number) => (code >>> 1) ^ -(code & 1);

export function encodeChunk(samples: readonly Sample[]): Uint8Array {
    const count = samples.length;
    if (count > LIMITS.chunkSamples) throw new Error(`A chunk holds at most ${LIMITS.chunkSamples} samples`);
    const bytes = new Uint8Array(sizeOf(count));
    const view = new DataView(bytes.buffer);
    view.setUint8(0, FORMAT);
    view.setUint16(1, count, true);
    samples.forEach(({ t }, i) => view.setUint32(HEADER_BYTES + 4 * i, t - (i ? samples[i - 1].t : 0), true));
    AXES.forEach((axis, column) => {
        const low = HEADER_BYTES + (4 + column) * count;
        let previous = 0;
        for (let i = 0; i < count; i++) {
            const code = zigzag(toInt16(samples[i][axis] - previous));
            bytes[low + i] = code & 0xff;
            bytes[low + 6 * count + i] = code >> 8;
            previous = samples[i][axis];
        }
    });
    // With no timestamp, the same samples always give the same bytes.
    return gzipSync(bytes, { mtime: 0 });
}

function unzip(zipped: Uint8Array): Uint8Array {
    if (zipped.length < GZIP_OVERHEAD_BYTES || zipped.length > LIMITS.chunkBytes)
        throw new Error('The chunk has an impossible size');
    try {
        // A fixed buffer, one byte larger than any valid chunk, bounds memory whatever the stream claims.
        return gunzipSync(zipped, { out: new Uint8Array(sizeOf(LIMITS.chunkSamples) + 1) });
    } catch (cause) {
        throw new Error('The chunk is not valid gzip', { cause });
    }
}

/** Takes a chunk after gunzip, and throws on anything but a whole one whose times increase. Any other bytes are readings. */
export function readChunkTimes(bytes: Uint8Array): number[] {
    if (bytes.length < HEADER_BYTES || bytes[0] !== FORMAT) throw new Error('The chunk has an unknown format');
    const view = viewOf(bytes);
    const count = view.getUint16(1, true);
    if (count > LIMITS.chunkSamples) throw new Error(`A chunk holds at most ${LIMITS.chunkSamples} samples`);
    if (bytes.length !== sizeOf(count)) throw new Error(`The chunk's length does not match its ${count} samples`);

    const times: number[] = [];
    let t = 0;
    for (let i = 0; i < count; i++) {
        const step = view.getUint32(HEADER_BYTES + 4 * i, true);
        t += step;
        if ((i > 0 && step === 0) || t > 0xffffffff) throw new Error("The chunk's times do not increase");
        times.push(t);
    }
    return times;
}

/** Throws on anything but a whole chunk whose times increase. */
export function decodeChunk(zipped: Uint8Array): Sample[] {
    const bytes = unzip(zipped);
    const samples = readChunkTimes(bytes).map((t) => ({ t, ax: 0, ay: 0, az: 0, gx: 0, gy: 0, gz: 0 }));
    const count = samples.length;
    AXES.forEach((axis, column) => {
        const low = HEADER_BYTES + (4 + column) * count;
        let value = 0;
        for (let i = 0; i < count; i++) {
            value = toInt16(value + unzigzag(bytes[low + i] | (bytes[low + 6 * count + i] << 8)));
            samples[i][axis] = value;
        }
    });
    return samples;
}
