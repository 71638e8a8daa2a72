import type { Mount } from '@cricket/shared/contract';
import {
    BATTERY_LEVEL_UUID,
    DRIVERS,
    encodePacket,
    FIRMWARE_REVISION_UUID,
    type Reading,
    type Sample,
    SAMPLE_INTERVAL_MS,
    type SensorKind,
} from '@cricket/shared/sensor';
import { createTwin, SimulatedMotion, type Twin } from '@cricket/shared/simulation';
import type { Clock } from '../../clock';
import type { Advertisement, ConnectionListener, Gatt } from '../transport';

// After a longer stall, such as a laptop asleep, the backlog is skipped as a real sensor's would be.
const MAX_BACKLOG_MS = 60_000;
const FIRMWARE = Uint8Array.from('1.0.0-sim', (letter) => letter.charCodeAt(0));

export interface MockDevice {
    address: string;
    kind: SensorKind;
    mount: Mount;
    rssi: number;
    /** These two are a twin's own when left out. */
    name?: string;
    battery?: number;
}

/** One simulated device, which speaks its kind's protocol through a twin. */
export class MockSensor {
    readonly motion: SimulatedMotion;
    listener: ConnectionListener | null = null;
    silentUntil = 0;

    private readonly twin: Twin;
    private readonly subscribers = new Map<string, (bytes: Uint8Array) => void>();
    private nextAt = 0;
    private recording: readonly Sample[] = [];
    private position = 0;

    constructor(
        readonly device: MockDevice,
        seed: number,
        private readonly clock: Clock
    ) {
        this.motion = new SimulatedMotion({ mount: device.mount, seed });
        this.twin = createTwin(device.kind, () => this.nextReading());
    }

    get replaying(): boolean {
        return this.position < this.recording.length;
    }

    get advertisement(): Advertisement {
        const { address, name = this.twin.name } = this.device;
        return { address, name, services: this.twin.advertisedServices, rssi: this.rssi() };
    }

    attach(listener: ConnectionListener): void {
        const now = this.clock.monotonic();
        this.listener = listener;
        this.nextAt = Math.max(this.nextAt, Math.ceil(now / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS);
        this.twin.connect(now);
        listener.onOpen(this.gatt(listener));
    }

    detach(): void {
        this.listener = null;
        this.subscribers.clear();
        this.twin.disconnect();
        this.replay([]);
    }

    dropLink(): void {
        const { listener } = this;
        this.detach();
        listener?.onClosed();
    }

    replay(recording: readonly Sample[]): void {
        this.recording = recording;
        this.position = 0;
    }

    /** Sends everything due by `now`, so a late timer bunches notifications and loses none. */
    sendDue(now: number): void {
        if (this.device.kind === 'reference') this.sendPackets(now);
        else for (const { characteristic, bytes, atMs } of this.twin.advance(now)) this.send(characteristic, bytes, atMs);
    }

    /** These carry their own time, so a recording keeps its spacing. Their clock is the phone's monotonic one, in whole ms. */
    private sendPackets(now: number): void {
        if (now - this.nextAt > MAX_BACKLOG_MS) this.nextAt = Math.floor(now);
        while (this.listener && this.nextAt <= now) {
            const t = this.nextAt;
            const reading = this.nextReading();
            this.nextAt += this.stepMs();
            this.send(DRIVERS.reference.subscribe[0], encodePacket({ ...reading, t: t % 2 ** 32 }), t);
        }
    }

    private send(characteristic: string, bytes: Uint8Array, atMs: number): void {
        if (atMs >= this.silentUntil) this.subscribers.get(characteristic)?.(bytes);
    }

    private nextReading(): Reading {
        return this.replaying ? this.recording[this.position++] : this.motion.next();
    }

    /** Where a recording's clock went back, the usual step stands in. */
    private stepMs(): number {
        if (!this.replaying) return SAMPLE_INTERVAL_MS;
        const step = this.recording[this.position].t - this.recording[this.position - 1].t;
        return step > 0 && step <= MAX_BACKLOG_MS ? step : SAMPLE_INTERVAL_MS;
    }

    private rssi(): number {
        const { rssi } = this.device;
        return rssi + Math.round(2 * Math.sin(this.clock.monotonic() / 3000 + rssi));
    }

    private read(uuid: string): Uint8Array | null {
        const { battery } = this.device;
        if (uuid === FIRMWARE_REVISION_UUID) return FIRMWARE;
        return uuid === BATTERY_LEVEL_UUID && battery !== undefined ? Uint8Array.of(battery) : this.twin.read(uuid);
    }

    private gatt(listener: ConnectionListener): Gatt {
        const { twin } = this;
        const whileOpen = async <T>(operation: () => T): Promise<T> => (this.listener === listener ? operation() : refuse());
        return {
            services: () => whileOpen(() => twin.services.map(({ uuid }) => uuid)),
            requestMtu: (bytes) => whileOpen(() => twin.setMtu(bytes)),
            subscribe: ({ uuid }, onValue) =>
                whileOpen(() => {
                    this.subscribers.set(uuid, onValue);
                    twin.subscribe(uuid);
                }),
            write: ({ uuid }, bytes) => whileOpen(() => void (twin.write(uuid, bytes) || refuse())),
            read: ({ uuid }) => whileOpen(() => this.read(uuid) ?? refuse()),
            rssi: () => whileOpen(() => this.rssi()),
        };
    }
}

function refuse(): never {
    throw new Error('The mock sensor refused the operation');
}
