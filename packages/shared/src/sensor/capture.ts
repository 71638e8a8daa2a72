import { hex as hexadecimal } from '@scure/base';
import { DRIVERS, SENSOR_KINDS, type SensorKind } from './drivers';

const KEPT_MS = 5 * 60_000;
const KEPT_REPLIES = 32;
const BATCH_MS = 1000;

/** One notification or indication. */
export interface SensorMessage {
    characteristic: string;
    bytes: Uint8Array;
    atMs: number;
}

/** A capture is JSON Lines: the kind of sensor, then each message. Times run from the first. */
export function writeCapture(kind: SensorKind, messages: readonly SensorMessage[]): string {
    const lines = messages.map(({ atMs, characteristic, bytes }) => ({
        atMs: Math.round(10 * (atMs - messages[0].atMs)) / 10,
        characteristic,
        hex: hexadecimal.encode(bytes),
    }));
    return [{ sensor: kind }, ...lines].map((line) => `${JSON.stringify(line)}\n`).join('');
}

/** Messages in a few arrays. A buffer of its own that is kept even for a second waits for a full garbage collection, and slows it. */
interface Batch {
    characteristics: string[];
    times: number[];
    ends: number[];
    bytes: Uint8Array;
}

const emptyBatch = (bytes: Uint8Array): Batch => ({ characteristics: [], times: [], ends: [], bytes });

const messageIn = ({ characteristics, times, ends, bytes }: Batch, i: number): SensorMessage => ({
    characteristic: characteristics[i],
    atMs: times[i],
    bytes: bytes.slice(i ? ends[i - 1] : 0, ends[i]),
});

/** The last five minutes of what a sensor said, and the earlier replies that a decoder needs to read them. */
export class CaptureLog {
    private replies: SensorMessage[] = [];
    private readonly batches: Batch[] = [];
    private newest = emptyBatch(new Uint8Array(0));

    constructor(private readonly kind: SensorKind) {}

    add(characteristic: string, bytes: Uint8Array, atMs: number): void {
        const { batches, newest } = this;
        const start = newest.ends.length ? newest.ends[newest.ends.length - 1] : 0;
        const end = start + bytes.length;
        if (end > newest.bytes.length) {
            const larger = new Uint8Array(2 * end);
            larger.set(newest.bytes);
            newest.bytes = larger;
        }
        newest.bytes.set(bytes, start);
        newest.characteristics.push(characteristic);
        newest.times.push(atMs);
        newest.ends.push(end);
        if (atMs - newest.times[0] < BATCH_MS) return;
        batches.push({ ...newest, bytes: newest.bytes.slice(0, end) });
        this.newest = emptyBatch(newest.bytes);
        const [motion] = DRIVERS[this.kind].subscribe;
        while (batches.length > 1 && atMs - batches[1].times[0] > KEPT_MS) {
            const [old] = batches.splice(0, 1);
            const replies = old.characteristics.flatMap((name, i) => (name === motion ? [] : messageIn(old, i)));
            this.replies = [...this.replies, ...replies].slice(-KEPT_REPLIES);
        }
    }

    /** Null when nothing was heard. */
    text(): string | null {
        const recent = [...this.batches, this.newest].flatMap((batch) => batch.times.map((_, i) => messageIn(batch, i)));
        return recent.length ? writeCapture(this.kind, [...this.replies, ...recent]) : null;
    }
}

function fieldsOf(line: string): Record<string, unknown> {
    try {
        return { ...JSON.parse(line) };
    } catch {
        throw new Error('this is not JSON, as each line of a capture must be');
    }
}

/** Reads a capture's first line. */
export function readCaptureKind(line: string): SensorKind {
    const { sensor } = fieldsOf(line);
    const kind = SENSOR_KINDS.find((known) => known === String(sensor).trim().toLowerCase());
    if (!kind) throw new Error(`a capture begins by naming its "sensor", one of ${SENSOR_KINDS.join(', ')}`);
    return kind;
}

/** Reads a later line. Null for one that holds something else, such as a write. */
export function readCaptureMessage(line: string): SensorMessage | null {
    const { atMs, characteristic, hex, ...others } = fieldsOf(line);
    if (hex === undefined || Object.keys(others).length) return null;
    if (typeof atMs !== 'number' || !Number.isFinite(atMs)) throw new Error('"atMs" must be a number');
    if (typeof characteristic !== 'string') throw new Error('"characteristic" must be a UUID');
    if (typeof hex !== 'string' || !/^([0-9a-f]{2})*$/i.test(hex)) throw new Error('"hex" must be pairs of hexadecimal digits');
    return { atMs, characteristic: characteristic.toLowerCase(), bytes: hexadecimal.decode(hex) };
}
