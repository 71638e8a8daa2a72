import { readInt16, viewOf } from '../../packet';

export const ACCELERATION = 0x02;
export const GYRO = 0x05;
export const DELTA_TYPE_0 = 0x80;
const DELTA_TYPE_1 = 0x81;
const RAW_TYPE_1 = 0x01;

const STREAM_MASK = 0x3f;
const HEADER_BYTES = 10;
const MOST_FRAME_BYTES = 512;
const MOST_VALUES = 3 * 1024;
const MS_PER_2_32_NS = 2 ** 32 / 1e6;

export interface Frame {
    stream: number;
    type: number;
    /** The time of the last sample. */
    stampMs: number;
    /** x, y and z of each sample in turn, good until the next frame is read. */
    values: Int32Array | Float32Array;
}

// With room after the frame, so that a difference can be read as a whole word.
const padded = new Uint8Array(MOST_FRAME_BYTES + 8);
const view = viewOf(padded);
const integers = new Int32Array(MOST_VALUES);
const floats = new Float32Array(integers.buffer);

/** A signed number of any width, packed from the lowest bit. */
function readBits(bit: number, width: number): number {
    const word = (view.getInt32(bit >> 3, true) >>> (bit & 7)) | ((padded[(bit >> 3) + 4] << 1) << (31 - (bit & 7)));
    return width && (word << (32 - width)) >> (32 - width);
}

/** Each block is a bit width, a count, and that many x, y, z differences. Returns the number of values, or 0 for a broken frame. */
function addBlocks(from: number, end: number): number {
    const values = integers;
    let count = 3;
    let at = from;
    while (at < end) {
        const width = padded[at];
        const upTo = count + 3 * padded[at + 1];
        let bit = 8 * (at + 2);
        at += 2 + Math.ceil((width * (upTo - count)) / 8);
        if (at > end || width > 32 || upTo > MOST_VALUES) return 0;
        // Outside a swing all three differences fit one word, and reading them together is much quicker without a JIT.
        if (width > 0 && width <= 8) {
            const spare = 32 - width;
            let x = values[count - 3];
            let y = values[count - 2];
            let z = values[count - 1];
            for (; count < upTo; bit += 3 * width) {
                const word = view.getInt32(bit >> 3, true) >> (bit & 7);
                values[count++] = x += (word << spare) >> spare;
                values[count++] = y += (word << (spare - width)) >> spare;
                values[count++] = z += (word << (spare - 2 * width)) >> spare;
            }
        }
        for (; count < upTo; count++, bit += width) values[count] = values[count - 3] + readBits(bit, width);
    }
    return count;
}

function readValues(stream: number, type: number, end: number): Frame['values'] {
    if (stream === GYRO && type === DELTA_TYPE_1) {
        // The differences add to the floats' bit patterns.
        for (let i = 0; i < 3; i++) integers[i] = view.getInt32(HEADER_BYTES + 4 * i, true);
        return floats.subarray(0, end < HEADER_BYTES + 12 ? 0 : addBlocks(HEADER_BYTES + 12, end));
    }
    const delta = type === DELTA_TYPE_0 || type === DELTA_TYPE_1;
    const whole = delta ? 3 : (end - HEADER_BYTES) / 2;
    const known = delta || (stream === ACCELERATION && type === RAW_TYPE_1 && whole % 3 === 0);
    if (!known || end < HEADER_BYTES + 6) return integers.subarray(0, 0);
    for (let i = 0; i < whole; i++) integers[i] = readInt16(padded, HEADER_BYTES + 2 * i);
    return integers.subarray(0, delta ? addBlocks(HEADER_BYTES + 6, end) : whole);
}

/** Null for anything but a whole frame of acceleration or rotation. */
export function readFrame(bytes: Uint8Array): Frame | null {
    const stream = bytes[0] & STREAM_MASK;
    if (bytes.length > MOST_FRAME_BYTES || (stream !== ACCELERATION && stream !== GYRO)) return null;
    padded.set(bytes);
    const type = padded[HEADER_BYTES - 1];
    const values = readValues(stream, type, bytes.length);
    const stampMs = view.getUint32(5, true) * MS_PER_2_32_NS + view.getUint32(1, true) / 1e6;
    return values.length ? { stream, type, stampMs, values } : null;
}
