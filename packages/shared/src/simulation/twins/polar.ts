import { polar } from '../../sensor/drivers/polar';
import { viewOf } from '../../sensor/packet';
import { COUNTS_PER_DPS, COUNTS_PER_G, type Reading, toCount } from '../../sensor/sample';
import { STANDARD_SERVICES, Twin, type TwinService } from './twin';

const [DATA, CONTROL] = polar.subscribe;

const ACCELERATION = 2;
const GYRO = 5;
const SDK_MODE = 9;
const STATUS = {
    done: 0,
    badCommand: 1,
    badStream: 2,
    badSetting: 5,
    alreadySo: 6,
    badRate: 8,
    badRange: 9,
    smallMtu: 10,
    wrongState: 12,
};
const TRUE_RATE_HZ = 424;
const FRAME_BYTES = 232;
const BLOCK_SAMPLES = 10;
/** A real sensor's noise needs this many bits, which keeps a frame to about 150 samples. */
const LEAST_WIDTH = 3;
const CLOCK_NS = 762_028_708_863_099_136n;
const GYRO_LIMIT = 28_571;

type Triple = number[];

/** A bit width, a count, and each sample's differences from the one before, packed from the lowest bit. */
function block(before: Triple, samples: Triple[]): number[] {
    const steps = samples.flatMap((sample, i) => sample.map((value, axis) => value - (i ? samples[i - 1] : before)[axis]));
    const width = Math.max(LEAST_WIDTH, ...steps.map((step) => 33 - Math.clz32(step < 0 ? ~step : step)));
    const bytes = new Array<number>(Math.ceil((steps.length * width) / 8)).fill(0);
    steps.forEach((step, i) => {
        const at = i * width;
        const bits = (step & ((1 << width) - 1)) << (at & 7);
        for (let byte = 0; bits >>> (8 * byte) && byte < 4; byte++) bytes[(at >> 3) + byte] |= (bits >>> (8 * byte)) & 0xff;
    });
    return [width, samples.length, ...bytes];
}

/** Fills delta frames, and gives each up only when the next block would not fit. */
class FrameWriter {
    private ticks = 0;
    private body: number[] = [];
    private last: Triple = [];
    private lastMs = 0;
    private waiting: Triple[] = [];

    constructor(
        private readonly stream: number,
        private readonly everyNth: number,
        readonly factor: number
    ) {}

    add(reading: Reading, atMs: number): number[] | null {
        if (this.ticks++ % this.everyNth || this.waiting.push(this.countsOf(reading)) < BLOCK_SAMPLES) return null;
        const samples = this.waiting.splice(0);
        const next = this.body.length ? block(this.last, samples) : [];
        const full = 10 + this.body.length + next.length > FRAME_BYTES ? this.take() : null;
        if (this.body.length) this.body.push(...next);
        else
            this.body = [
                ...samples[0].flatMap((value) => [value & 0xff, (value >> 8) & 0xff]),
                ...block(samples[0], samples.slice(1)),
            ];
        this.last = samples[BLOCK_SAMPLES - 1];
        this.lastMs = atMs;
        return full;
    }

    private countsOf({ ax, ay, az, gx, gy, gz }: Reading): Triple {
        if (this.stream === ACCELERATION) return [ax, ay, az].map((counts) => toCount(counts / COUNTS_PER_G / this.factor));
        return [gx, gy, gz].map((counts) =>
            Math.max(-GYRO_LIMIT, Math.min(GYRO_LIMIT, toCount(counts / COUNTS_PER_DPS / this.factor)))
        );
    }

    private take(): number[] {
        const stamp = new Uint8Array(8);
        viewOf(stamp).setBigUint64(0, CLOCK_NS + BigInt(Math.round(this.lastMs * 1e6)), true);
        return [this.stream, ...stamp, 0x80, ...this.body.splice(0)];
    }
}

/** Starts outside SDK mode, where it offers only 52 Hz and 8 g. */
export class PolarTwin extends Twin {
    readonly name = 'Polar Sense 00000001';
    readonly services: TwinService[] = [
        {
            uuid: polar.service,
            characteristics: [
                { uuid: CONTROL, properties: ['write', 'indicate'] },
                { uuid: DATA, properties: ['notify'] },
            ],
        },
        ...STANDARD_SERVICES,
    ];

    protected override readonly firmware = '2.2.6';
    private sdkMode = false;
    private readonly streams = new Map<number, FrameWriter>();

    protected get rateHz(): number {
        return TRUE_RATE_HZ;
    }

    protected measure(reading: Reading, atMs: number): void {
        for (const writer of this.streams.values()) {
            const frame = writer.add(reading, atMs);
            if (frame) this.send(DATA, frame);
        }
    }

    protected obey(command: Uint8Array): void {
        const [code, stream] = command;
        const status = this.statusAfter(command);
        const started = code === 2 && status === STATUS.done ? this.streams.get(stream) : undefined;
        const settings = started ? [5, 1, ...new Uint8Array(Float32Array.of(started.factor).buffer)] : [];
        this.send(CONTROL, [0xf0, code, stream, status, 0, ...settings]);
    }

    protected stopStreams(): void {
        this.streams.clear();
    }

    private statusAfter(command: Uint8Array): number {
        const [code, stream] = command;
        if (code !== 2 && code !== 3) return STATUS.badCommand;
        if (stream === SDK_MODE) {
            if (this.sdkMode === (code === 2)) return STATUS.alreadySo;
            if (this.streams.size) return STATUS.wrongState;
            this.sdkMode = code === 2;
            return STATUS.done;
        }
        if (stream !== ACCELERATION && stream !== GYRO) return STATUS.badStream;
        if (code === 3) return this.streams.delete(stream) ? STATUS.done : STATUS.alreadySo;
        return this.streams.has(stream) ? STATUS.alreadySo : this.start(stream, command);
    }

    private start(stream: number, command: Uint8Array): number {
        const chosen = new Map<number, number>();
        for (let at = 2; at < command.length; at += command[at] === 4 ? 3 : 4) {
            if (command[at + 1] === 1) chosen.set(command[at], command[at + 2] | (command[at] === 4 ? 0 : command[at + 3] << 8));
        }
        const [rate = 0, bits, range = 0, channels] = [0, 1, 2, 4].map((type) => chosen.get(type));
        const ranges = stream === GYRO ? [2000] : this.sdkMode ? [2, 4, 8, 16] : [8];
        if (bits !== 16 || channels !== 3) return STATUS.badSetting;
        if (!(this.sdkMode ? [26, 52, 104, 208, 416] : [52]).includes(rate)) return STATUS.badRate;
        if (!ranges.includes(range)) return STATUS.badRange;
        if (this.payloadBytes < FRAME_BYTES) return STATUS.smallMtu;
        this.streams.set(stream, new FrameWriter(stream, 416 / rate, stream === GYRO ? 0.07 : range * 0.0000305));
        return STATUS.done;
    }
}
