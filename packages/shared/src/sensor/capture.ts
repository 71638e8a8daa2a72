import { hex as hexadecimal } from '@scure/base';
import { DRIVERS, SENSOR_KINDS, type SensorKind } from './drivers';

const KEPT_MS = 5 * 60_000;
const KEPT_REPLIES = 32;
/** Old notifications are let go in batches, since taking one from the front of a long list is slow. */
const TRIM_EVERY_MS = 10_000;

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

/** The last five minutes of what a sensor said, and the earlier replies that a decoder needs to read them. */
export class CaptureLog {
    private replies: SensorMessage[] = [];
    private readonly recent: SensorMessage[] = [];

    constructor(private readonly kind: SensorKind) {}

    add(characteristic: string, bytes: Uint8Array, atMs: number): void {
        const { recent } = this;
        recent.push({ characteristic, bytes, atMs });
        if (atMs - recent[0].atMs <= KEPT_MS + TRIM_EVERY_MS) return;
        const firstKept = recent.findIndex((message) => atMs - message.atMs <= KEPT_MS);
        const [motion] = DRIVERS[this.kind].subscribe;
        const replies = recent.splice(0, firstKept).filter((message) => message.characteristic !== motion);
        this.replies = [...this.replies, ...replies].slice(-KEPT_REPLIES);
    }

    /** Null when nothing was heard. */
    text(): string | null {
        return this.recent.length ? writeCapture(this.kind, [...this.replies, ...this.recent]) : null;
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
