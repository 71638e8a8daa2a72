import type { SensorMessage } from '../../sensor/capture';
import { type Reading, SAMPLE_INTERVAL_MS, toCount } from '../../sensor/sample';
import {
    BATTERY_LEVEL_UUID,
    BATTERY_SERVICE_UUID,
    DEVICE_INFORMATION_SERVICE_UUID,
    FIRMWARE_REVISION_UUID,
} from '../../sensor/uuids';

const ATT_HEADER_BYTES = 3;
/** After a longer stall, such as a laptop asleep, the backlog is skipped as a real sensor's would be. */
const MAX_BACKLOG_MS = 60_000;
export const TWIN_BATTERY_PERCENT = 75;

/** Gives the next 10 ms of motion each time it is called. */
export type MotionSource = () => Reading;

export interface TwinService {
    uuid: string;
    characteristics: { uuid: string; properties: ('read' | 'write' | 'notify' | 'indicate')[] }[];
}

export const STANDARD_SERVICES: TwinService[] = [
    { uuid: BATTERY_SERVICE_UUID, characteristics: [{ uuid: BATTERY_LEVEL_UUID, properties: ['read'] }] },
    { uuid: DEVICE_INFORMATION_SERVICE_UUID, characteristics: [{ uuid: FIRMWARE_REVISION_UUID, properties: ['read'] }] },
];

/** As a 16-bit instrument with this step would read it. */
export const limited = (value: number, step: number): number => toCount(value / step) * step;

/** Reads a source between its readings, along a Catmull-Rom curve. */
class Curve {
    private readonly points: Reading[];

    constructor(
        private readonly source: MotionSource,
        private startMs: number
    ) {
        const first = source();
        this.points = [first, first, source(), source()];
    }

    at(ms: number): Reading {
        for (; ms >= this.startMs + SAMPLE_INTERVAL_MS; this.startMs += SAMPLE_INTERVAL_MS) {
            this.points.shift();
            this.points.push(this.source());
        }
        const x = (ms - this.startMs) / SAMPLE_INTERVAL_MS;
        const along = (axis: keyof Reading) => {
            const [a, b, c, d] = this.points.map((point) => point[axis]);
            return b + (x * (c - a + x * (2 * a - 5 * b + 4 * c - d + x * (3 * (b - c) + d - a)))) / 2;
        };
        return { ax: along('ax'), ay: along('ay'), az: along('az'), gx: along('gx'), gy: along('gy'), gz: along('gz') };
    }
}

/** A simulated Bluetooth peripheral that speaks one kind's real protocol. It has no timers: whoever drives it says what time it is. */
export abstract class Twin {
    abstract readonly name: string;
    abstract readonly services: TwinService[];
    readonly advertisedServices: string[] = [];

    protected readonly firmware: string = '1.0.0';
    private mtu = 0;
    private curve: Curve | null = null;
    private nowMs = 0;
    private nextSampleMs = 0;
    private readonly subscribed = new Set<string>();
    private readonly outbox: SensorMessage[] = [];

    constructor(private readonly motion: MotionSource) {}

    connect(nowMs: number, mtu = 247): void {
        this.disconnect();
        this.mtu = mtu;
        this.startSampling(nowMs);
    }

    setMtu(mtu: number): void {
        this.mtu = mtu;
    }

    disconnect(): void {
        this.curve = null;
        this.subscribed.clear();
        this.outbox.length = 0;
        this.stopStreams();
    }

    subscribe(characteristic: string): void {
        if (this.allows(characteristic, 'notify') || this.allows(characteristic, 'indicate')) this.subscribed.add(characteristic);
    }

    /** False is a GATT error. A command that the protocol refuses is answered, or ignored, as the real sensor would. */
    write(characteristic: string, bytes: Uint8Array): boolean {
        if (!this.allows(characteristic, 'write')) return false;
        this.obey(bytes);
        return true;
    }

    read(characteristic: string): Uint8Array | null {
        if (!this.allows(characteristic, 'read')) return null;
        return characteristic === BATTERY_LEVEL_UUID
            ? Uint8Array.of(TWIN_BATTERY_PERCENT)
            : new TextEncoder().encode(this.firmware);
    }

    /** All that it has sent since the last call, replies included. */
    advance(nowMs: number): SensorMessage[] {
        if (this.curve && nowMs - this.nextSampleMs > MAX_BACKLOG_MS) this.startSampling(nowMs);
        for (; this.curve && this.nextSampleMs <= nowMs; this.nextSampleMs += 1000 / this.rateHz) {
            this.nowMs = this.nextSampleMs;
            this.measure(this.curve.at(this.nowMs), this.nowMs);
        }
        this.nowMs = nowMs;
        return this.outbox.splice(0);
    }

    protected get payloadBytes(): number {
        return this.mtu - ATT_HEADER_BYTES;
    }

    /** The true rate, which is seldom the one asked for. */
    protected abstract get rateHz(): number;
    /** The reading is in the app's counts, neither rounded nor limited. */
    protected abstract measure(reading: Reading, atMs: number): void;
    protected abstract obey(command: Uint8Array): void;
    /** Forgets what does not outlast a link. */
    protected abstract stopStreams(): void;

    /** As over the air, what does not fit the MTU is cut off. */
    protected send(characteristic: string, bytes: ArrayLike<number>): void {
        if (!this.subscribed.has(characteristic)) return;
        this.outbox.push({ characteristic, bytes: Uint8Array.from(bytes).slice(0, this.payloadBytes), atMs: this.nowMs });
    }

    private startSampling(nowMs: number): void {
        this.nowMs = this.nextSampleMs = nowMs;
        this.curve = new Curve(this.motion, nowMs);
    }

    private allows(characteristic: string, property: TwinService['characteristics'][number]['properties'][number]): boolean {
        const all = this.services.flatMap(({ characteristics }) => characteristics);
        return this.curve !== null && all.some(({ uuid, properties }) => uuid === characteristic && properties.includes(property));
    }
}
