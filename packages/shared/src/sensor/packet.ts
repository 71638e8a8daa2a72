import { type Sample, toCount } from './sample';

/** The time and the six readings, without the reserved tail. */
export const FIELD_BYTES = 16;
export const PACKET_BYTES = 20;

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const readInt16 = (bytes: Uint8Array, at: number): number => bytes[at] | ((bytes[at + 1] << 24) >> 16);

export function readFields(bytes: Uint8Array, at: number): Sample {
    return {
        t: (bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16) | (bytes[at + 3] << 24)) >>> 0,
        ax: bytes[at + 4] | ((bytes[at + 5] << 24) >> 16),
        ay: bytes[at + 6] | ((bytes[at + 7] << 24) >> 16),
        az: bytes[at + 8] | ((bytes[at + 9] << 24) >> 16),
        gx: bytes[at + 10] | ((bytes[at + 11] << 24) >> 16),
        gy: bytes[at + 12] | ((bytes[at + 13] << 24) >> 16),
        gz: bytes[at + 14] | ((bytes[at + 15] << 24) >> 16),
    };
}

export function writeFields(view: DataView, at: number, { t, ax, ay, az, gx, gy, gz }: Sample): void {
    view.setUint32(at, t, true);
    view.setInt16(at + 4, ax, true);
    view.setInt16(at + 6, ay, true);
    view.setInt16(at + 8, az, true);
    view.setInt16(at + 10, gx, true);
    view.setInt16(at + 12, gy, true);
    view.setInt16(at + 14, gz, true);
}

/** 20 bytes, or 16 without the reserved tail. */
const isPacket = ({ length }: Uint8Array): boolean => length === PACKET_BYTES || length === FIELD_BYTES;

export const decodePacket = (bytes: Uint8Array): Sample | null => (isPacket(bytes) ? readFields(bytes, 0) : null);

/** As a sensor would send it: the counter wraps and the readings saturate. */
export function encodePacket({ t, ax, ay, az, gx, gy, gz }: Sample): Uint8Array {
    const bytes = new Uint8Array(PACKET_BYTES);
    const counts = { t, ax: toCount(ax), ay: toCount(ay), az: toCount(az), gx: toCount(gx), gy: toCount(gy), gz: toCount(gz) };
    writeFields(new DataView(bytes.buffer), 0, counts);
    return bytes;
}
