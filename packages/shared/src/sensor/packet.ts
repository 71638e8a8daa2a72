import { AXES, type Sample, toCount } from './sample';

const FIELD_BYTES = 16;
export const PACKET_BYTES = 20;

/** Null for any length but 20 bytes, or 16 without the reserved tail. */
export function decodePacket(bytes: Uint8Array): Sample | null {
    if (bytes.length !== PACKET_BYTES && bytes.length !== FIELD_BYTES) return null;
    const int16 = (at: number) => ((bytes[at] | (bytes[at + 1] << 8)) << 16) >> 16;
    return {
        t: (bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (bytes[3] << 24)) >>> 0,
        ax: int16(4),
        ay: int16(6),
        az: int16(8),
        gx: int16(10),
        gy: int16(12),
        gz: int16(14),
    };
}

/** As a sensor would send it: the counter wraps and the readings saturate. */
export function encodePacket(sample: Sample): Uint8Array {
    const bytes = new Uint8Array(PACKET_BYTES);
    const view = new DataView(bytes.buffer);
    view.setUint32(0, sample.t >>> 0, true);
    AXES.forEach((axis, index) => view.setInt16(4 + 2 * index, toCount(sample[axis]), true));
    return bytes;
}
