import { strFromU8, strToU8 } from 'fflate';

export interface BundledChunk {
    sensorId: string;
    seq: number;
    gzipped: Uint8Array;
}

/** Before each chunk's sensor and bytes: the sensor's length in 1 byte, `seq` in 2 and the chunk's length in 4. */
const HEADER_BYTES = 7;

export function bundleChunks(chunks: readonly BundledChunk[]): Uint8Array {
    const size = chunks.reduce((sum, { sensorId, gzipped }) => sum + HEADER_BYTES + sensorId.length + gzipped.length, 0);
    const bytes = new Uint8Array(size);
    const view = new DataView(bytes.buffer);
    let at = 0;
    for (const { sensorId, seq, gzipped } of chunks) {
        view.setUint8(at, sensorId.length);
        view.setUint16(at + 1, seq, true);
        view.setUint32(at + 3, gzipped.length, true);
        bytes.set(strToU8(sensorId, true), (at += HEADER_BYTES));
        bytes.set(gzipped, (at += sensorId.length));
        at += gzipped.length;
    }
    return bytes;
}

/** Throws where the bundle is cut short. The chunks themselves are not checked. */
export function* unbundleChunks(bytes: Uint8Array): Generator<BundledChunk> {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let at = 0; at < bytes.length;) {
        const sensorAt = at + HEADER_BYTES;
        const chunkAt = sensorAt + bytes[at];
        const end = chunkAt > bytes.length ? Infinity : chunkAt + view.getUint32(at + 3, true);
        if (end > bytes.length) throw new Error('The bundle of chunks is cut short');
        const sensorId = strFromU8(bytes.subarray(sensorAt, chunkAt), true);
        yield { sensorId, seq: view.getUint16(at + 1, true), gzipped: bytes.subarray(chunkAt, end) };
        at = end;
    }
}
