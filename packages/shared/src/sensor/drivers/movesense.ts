import { viewOf } from '../packet';
import { COUNTS_PER_DPS, COUNTS_PER_G, type Sample, STANDARD_GRAVITY, toCount } from '../sample';
import type { Command, Decoder, DecoderListener, SensorDriver } from './driver';
import { SamplePeriod } from './timing';

const SERVICE = '34802252-7185-4d5d-b431-630e7050e8f0';
const WRITE = '34800001-7185-4d5d-b431-630e7050e8f0';
const NOTIFY = '34800002-7185-4d5d-b431-630e7050e8f0';

const SUBSCRIBE = 1;
const GET = 4;
const REPLY = 1;
const DATA = 2;
const MORE_DATA = 3;
const HEADER_BYTES = 2;
const STATUS_BYTES = 2;
const OK = 200;
const ALREADY_SUBSCRIBED = 409;
const TOO_BUSY = 429;

/** A longer payload is cut here, even inside a number. */
const PART_BYTES = 150;
const MOST_PAYLOAD_BYTES = 1024;
const TIME_BYTES = 4;
const TRIPLE_BYTES = 12;
const TRUE_RATE_HZ = 106.8;
const ACCELERATION_SCALE = COUNTS_PER_G / STANDARD_GRAVITY;
/** In m/s² or °/s: far past all six ranges at once. */
const IMPOSSIBLE_SIZE = 10_000;
const ORPHANS_TO_TELL = 20;

const SMALL_PACKETS = "This phone's Bluetooth packets are too small for a Movesense. Try another phone, or a WitMotion.";
const BUSY = 'This Movesense is too busy to answer. Take its battery out for a moment, and connect again.';
const OLD_FIRMWARE = 'This Movesense needs firmware 2.3 or later. Update it with the Movesense Showcase app.';

const request = (code: number, reference: number, path: string, awaitsReply: boolean): Command => ({
    characteristic: WRITE,
    bytes: Uint8Array.of(code, reference, ...new TextEncoder().encode(path), 0),
    awaitsReply,
    restMs: 0,
});

/** A payload is the time of its first sample, then every acceleration, then every rotation. */
class MovesenseDecoder implements Decoder {
    private readonly period = new SamplePeriod(1000 / TRUE_RATE_HZ);
    private readonly payload = new Uint8Array(MOST_PAYLOAD_BYTES);
    private readonly view = viewOf(this.payload);
    private length = 0;
    private last: { stampMs: number; count: number } | null = null;
    private subscribed = false;
    private orphans = 0;

    constructor(private readonly listener: DecoderListener) {}

    receive(_characteristic: string, bytes: Uint8Array): void {
        const [code] = bytes;
        if (code === REPLY) return this.readReply(bytes);
        if (code === DATA && this.length) this.drop();
        if (code === MORE_DATA && !this.length && !this.last && ++this.orphans === ORPHANS_TO_TELL)
            this.listener.onProblem(SMALL_PACKETS);
        const part = bytes.subarray(HEADER_BYTES);
        const expected = code === (this.length ? MORE_DATA : DATA);
        if (!expected || this.length + part.length > MOST_PAYLOAD_BYTES) return this.drop();
        this.payload.set(part, this.length);
        this.length += part.length;
        if (part.length !== PART_BYTES) this.readPayload();
    }

    /** Replies are told apart by their length, since a capture may have been made with other references. */
    private readReply(bytes: Uint8Array): void {
        const status = bytes[HEADER_BYTES] | (bytes[HEADER_BYTES + 1] << 8);
        const valueBytes = bytes.length - HEADER_BYTES - STATUS_BYTES;
        if (valueBytes < 0) return this.listener.onDropped();
        const percent = bytes[bytes.length - 1];
        if (valueBytes === 1 && status === OK && percent <= 100) return this.listener.onBattery(percent);
        if (valueBytes > 0 || this.subscribed || this.last) return;
        this.subscribed = status === OK || status === ALREADY_SUBSCRIBED;
        if (this.subscribed) this.listener.onReply();
        else this.listener.onProblem(status === TOO_BUSY ? BUSY : OLD_FIRMWARE);
    }

    private readPayload(): void {
        const { view, last, period } = this;
        const count = (this.length - TIME_BYTES) / (2 * TRIPLE_BYTES);
        if (count < 1 || !Number.isInteger(count)) return this.drop();
        const samples: Sample[] = [];
        for (let i = 0; i < count; i++) {
            const a = TIME_BYTES + i * TRIPLE_BYTES;
            const g = a + count * TRIPLE_BYTES;
            const ax = view.getFloat32(a, true);
            const ay = view.getFloat32(a + 4, true);
            const az = view.getFloat32(a + 8, true);
            const gx = view.getFloat32(g, true);
            const gy = view.getFloat32(g + 4, true);
            const gz = view.getFloat32(g + 8, true);
            if (!(ax * ax + ay * ay + az * az + gx * gx + gy * gy + gz * gz < IMPOSSIBLE_SIZE * IMPOSSIBLE_SIZE))
                return this.drop();
            samples.push({
                t: 0,
                ax: toCount(ax * ACCELERATION_SCALE),
                ay: toCount(ay * ACCELERATION_SCALE),
                az: toCount(az * ACCELERATION_SCALE),
                gx: toCount(gx * COUNTS_PER_DPS),
                gy: toCount(gy * COUNTS_PER_DPS),
                gz: toCount(gz * COUNTS_PER_DPS),
            });
        }
        const stampMs = view.getUint32(0, true);
        if (last) period.learn((stampMs - last.stampMs) | 0, last.count);
        this.last = { stampMs, count };
        this.length = 0;
        for (let i = 0; i < count; i++) {
            samples[i].t = Math.round(stampMs + i * period.ms) >>> 0;
            this.listener.onSample(samples[i]);
        }
    }

    private drop(): void {
        this.length = 0;
        this.listener.onDropped();
    }
}

/** Any Movesense with the GATT SensorData Protocol. */
export const movesense: SensorDriver = {
    maker: 'Movesense',
    model: 'HR+ or Flash',
    namePrefixes: ['Movesense'],
    service: SERVICE,
    withoutService: OLD_FIRMWARE,
    subscribe: [NOTIFY],
    mtu: 161,
    setUp: [request(SUBSCRIBE, 99, '/Meas/IMU6/104', true)],
    batteryQuery: request(GET, 98, '/System/Energy/Level', false),
    rangeG: 8,
    rangeDps: 2000,
    lagMs: 75,
    decoder: (listener) => new MovesenseDecoder(listener),
};
