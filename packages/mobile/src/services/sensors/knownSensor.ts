import type { Clock } from '../clock';
import type { PacketListener, Sensor } from './sensorFeed';
import { SensorLink } from './sensorLink';
import type { RememberedSensor } from './sensorMemory';
import type { Advertisement, Readings, SensorTransport } from './transport';

const OUT_OF_RANGE_MS = 10_000;

export interface SensorWatcher {
    onPacket: PacketListener;
    onChange(): void;
    /** Something changed that should outlast the app. */
    onMemoryChange(): void;
    /** It did not answer a tap on Connect. */
    onUnreachable(sensor: Sensor): void;
}

/** One row of the sensor list: its link, and what has been heard or remembered of it. */
export class KnownSensor {
    view: Sensor;
    readonly link: SensorLink;
    autoConnect: boolean;

    private lastSeenAt: number | null;
    private advertised: { atMs: number; rssi: number | null } | null = null;
    private requested = false;

    constructor(
        { lastBattery: battery, lastSeenAt, autoConnect, ...identity }: RememberedSensor,
        remembered: boolean,
        transport: SensorTransport,
        private readonly clock: Clock,
        private readonly watcher: SensorWatcher
    ) {
        this.view = { ...identity, battery, remembered, rssi: null, status: 'available', retrying: false };
        this.lastSeenAt = lastSeenAt;
        this.autoConnect = autoConnect;
        this.link = new SensorLink(identity.id, transport, clock, {
            onPacket: (packet, arrivedAtMs) => watcher.onPacket(identity.id, packet, arrivedAtMs),
            onStatus: (status, retrying) => (status === 'connected' ? this.connected() : this.update({ status, retrying })),
            onReadings: (readings) => this.takeReadings(readings),
            onUnreachable: () => {
                if (this.requested) watcher.onUnreachable(this.view);
                this.requested = false;
            },
        });
    }

    /** The last advertisement, if it is recent. */
    get advertisement(): Advertisement | null {
        const { advertised, view } = this;
        if (!advertised || this.clock.monotonic() - advertised.atMs >= OUT_OF_RANGE_MS) return null;
        return { id: view.id, name: view.name, rssi: advertised.rssi };
    }

    /** At the user's request, so that they are told of a failure. */
    connect(): void {
        if (this.view.status === 'available') this.requested = true;
        this.link.connect();
    }

    disconnect(): void {
        this.autoConnect = this.requested = false;
        this.link.disconnect();
        this.watcher.onMemoryChange();
    }

    hear({ name, rssi }: Advertisement): void {
        this.lastSeenAt = this.clock.now();
        this.advertised = { atMs: this.clock.monotonic(), rssi };
        // Advertisements come many times a second, so a signal that is already shown waits for the next refresh.
        this.update({ name: name ?? this.view.name, rssi: this.view.rssi ?? rssi });
    }

    refreshSignal(): void {
        if (this.view.status === 'connected') void this.link.refreshReadings();
        else this.update({ rssi: this.advertisement?.rssi ?? null });
    }

    remember(change: Partial<Sensor>): void {
        this.update({ ...change, remembered: true });
        this.watcher.onMemoryChange();
    }

    toRemembered(): RememberedSensor {
        const { id, name, mount, firmware, battery } = this.view;
        return { id, name, mount, firmware, lastBattery: battery, lastSeenAt: this.lastSeenAt, autoConnect: this.autoConnect };
    }

    private connected(): void {
        this.requested = false;
        this.autoConnect = true;
        this.lastSeenAt = this.clock.now();
        this.remember({ status: 'connected', retrying: false });
    }

    private takeReadings(readings: Readings): void {
        const { battery, firmware, rssi } = this.view;
        this.lastSeenAt = this.clock.now();
        this.update({ battery: readings.battery ?? battery, firmware: readings.firmware ?? firmware, rssi: readings.rssi ?? rssi });
        if (this.view.battery !== battery || this.view.firmware !== firmware) this.watcher.onMemoryChange();
    }

    private update(change: Partial<Sensor>): void {
        const keys = Object.keys(change) as (keyof Sensor)[];
        if (keys.every((key) => this.view[key] === change[key])) return;
        this.view = { ...this.view, ...change };
        this.watcher.onChange();
    }
}
