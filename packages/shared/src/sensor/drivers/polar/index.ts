import { viewOf } from '../../packet';
import { COUNTS_PER_DPS, COUNTS_PER_G, toCount } from '../../sample';
import type { Command, Decoder, DecoderListener, SensorDriver } from '../driver';
import { ACCELERATION, DELTA_TYPE_0, type Frame, GYRO, readFrame } from './frame';
import { Stream } from './stream';

const SERVICE = 'fb005c80-02e7-f387-1cad-8acd2d8df0c8';
const CONTROL = 'fb005c81-02e7-f387-1cad-8acd2d8df0c8';
const DATA = 'fb005c82-02e7-f387-1cad-8acd2d8df0c8';

const START = 0x02;
const SDK_MODE = 0x09;
const REPLY = 0xf0;
const REPLY_BYTES = 5;
const SETTING = { rate: 0, bits: 1, range: 2, channels: 4, factor: 5 };
/** The size of one value of each setting. */
const SETTING_BYTES = [2, 2, 2, 4, 1, 4];
const DONE = 0;
const ALREADY_SO = 6;

/** A frame is sent only when full, so a quarter of this rate would arrive four times as late. */
const RATE_HZ = 416;
const RANGE_G = 16;
const RANGE_DPS = 2000;
/** What a count is worth at those ranges, for a sensor that does not say. */
const USUAL_G = 0.000488;
const USUAL_DPS = 0.07;
/** Swings are counted by the gyro, so a lost frame of acceleration is bridged. */
const MOST_BRIDGED_MS = 750;

const UNFIT =
    'This Polar cannot send fast motion. The app needs a Verity Sense with current firmware, which Polar Flow installs; the H10 and OH1 have no gyroscope.';
const REFUSALS: Record<number, string> = {
    10: "This phone's Bluetooth packets are too small for a Polar. Try another phone, or a WitMotion.",
    12: 'This Polar is recording, or in use by another app. Switch it off and on, and connect again.',
    13: 'This Polar is on its charger. Take it off, and connect again.',
};

const control = (...bytes: number[]): Command => ({
    characteristic: CONTROL,
    bytes: Uint8Array.from(bytes),
    awaitsReply: true,
    restMs: 0,
});
const setting = (type: number, value: number) => [type, 1, value & 0xff, value >> 8].slice(0, 2 + SETTING_BYTES[type]);
const start = (stream: number, range: number) =>
    control(
        START,
        stream,
        ...setting(SETTING.rate, RATE_HZ),
        ...setting(SETTING.bits, 16),
        ...setting(SETTING.range, range),
        ...setting(SETTING.channels, 3)
    );

function factorIn(reply: Uint8Array): number | undefined {
    for (let at = REPLY_BYTES; at + 6 <= reply.length; at += 2 + reply[at + 1] * SETTING_BYTES[reply[at]]) {
        if (reply[at] !== SETTING.factor) continue;
        const factor = viewOf(reply).getFloat32(at + 2, true);
        return factor > 0 && factor <= 1 ? factor : undefined;
    }
    return undefined;
}

/** Acceleration and rotation come in frames of their own. A sample is made at each time of rotation. */
class PolarDecoder implements Decoder {
    private readonly acceleration = new Stream();
    private readonly gyro = new Stream();
    private readonly factors = new Map<number, number | undefined>();

    constructor(private readonly listener: DecoderListener) {}

    receive(characteristic: string, bytes: Uint8Array): void {
        if (characteristic === CONTROL) return this.readReply(bytes);
        const frame = readFrame(bytes);
        if (frame && (frame.stream === GYRO ? this.gyro : this.acceleration).push(frame, this.scaleOf(frame))) this.merge();
        else this.listener.onDropped();
    }

    /** A sensor that stops a stream says so here too. Its silence then brings a new connection, and the reason with it. */
    private readReply(bytes: Uint8Array): void {
        const [mark, command, stream, status] = bytes;
        if (mark !== REPLY || command !== START || status === undefined) return;
        if (status !== DONE && status !== ALREADY_SO) return this.listener.onProblem(REFUSALS[status] ?? UNFIT);
        if (status === DONE) this.factors.set(stream, factorIn(bytes));
        this.listener.onReply();
    }

    private scaleOf({ stream, type }: Frame): number {
        const factor = this.factors.get(stream);
        if (stream === GYRO) return (factor ?? (type === DELTA_TYPE_0 ? USUAL_DPS : 1)) * COUNTS_PER_DPS;
        return (type === DELTA_TYPE_0 ? (factor ?? USUAL_G) : (factor ?? 1) / 1000) * COUNTS_PER_G;
    }

    private merge(): void {
        const turns = this.gyro.points;
        const pulls = this.acceleration.points;
        if (pulls.length < 2) return;
        const untilMs = pulls[pulls.length - 1].ms;
        let used = 0;
        let after = 1;
        for (; used < turns.length && turns[used].ms <= untilMs; used++) {
            const { ms, x, y, z } = turns[used];
            while (pulls[after].ms < ms) after++;
            const from = pulls[after - 1];
            const to = pulls[after];
            if (to.ms - ms > MOST_BRIDGED_MS || ms - from.ms > MOST_BRIDGED_MS) continue;
            const share = ms > from.ms ? (ms - from.ms) / (to.ms - from.ms) : 0;
            this.listener.onSample({
                t: Math.round(ms) >>> 0,
                ax: toCount(from.x + share * (to.x - from.x)),
                ay: toCount(from.y + share * (to.y - from.y)),
                az: toCount(from.z + share * (to.z - from.z)),
                gx: toCount(x),
                gy: toCount(y),
                gz: toCount(z),
            });
        }
        turns.splice(0, used);
        pulls.splice(0, after - 1);
    }
}

/** The Verity Sense, through Polar's measurement service. SDK mode stops its heart rate until it is switched off. */
export const polar: SensorDriver = {
    maker: 'Polar',
    model: 'Verity Sense',
    namePrefixes: ['Polar Sense'],
    service: SERVICE,
    withoutService: UNFIT,
    subscribe: [DATA, CONTROL],
    mtu: 512,
    setUp: [control(START, SDK_MODE), start(ACCELERATION, RANGE_G), start(GYRO, RANGE_DPS)],
    batteryQuery: null,
    rangeG: RANGE_G,
    rangeDps: RANGE_DPS,
    lagMs: 350,
    decoder: (listener) => new PolarDecoder(listener),
};
