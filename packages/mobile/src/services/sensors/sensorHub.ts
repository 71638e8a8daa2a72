import { MOUNTS, type Mount } from '@cricket/shared/contract';
import type { Clock } from '../clock';
import { Emitter, ObservableValue, type Observable, type Unsubscribe } from '../observable';
import type { PacketListener, Sensor, SensorFeed } from './sensorFeed';
import { SensorLink } from './sensorLink';
import type { RememberedSensor, SensorMemory } from './sensorMemory';
import type { Advertisement, RadioState, SensorTransport } from './transport';

export const MAX_SENSORS = 3;
const REFRESH_EVERY_MS = 2000;
const OUT_OF_RANGE_MS = 10_000;
const UNNAMED = 'Sensor';

interface Entry {
    sensor: Sensor;
    link: SensorLink;
    remembered: boolean;
    autoConnect: boolean;
    lastSeenAt: number | null;
    advertisedRssi: number | null;
}

/** Scanned, connected and remembered sensors as one list, in the order they were first met. */
export class SensorHub implements SensorFeed {
    readonly sensors = new ObservableValue<readonly Sensor[]>([]);
    readonly radio: Observable<RadioState>;
    /** A sensor that did not answer a tap on Connect. */
    readonly unreachable = new Emitter<Sensor>();

    private readonly entries = new Map<string, Entry>();
    private readonly packetListeners = new Set<PacketListener>();
    private readonly requested = new Set<string>();
    private userId: string | null = null;
    private loading = Promise.resolve();

    constructor(
        private readonly transport: SensorTransport,
        private readonly memory: SensorMemory,
        private readonly clock: Clock
    ) {
        this.radio = transport.radio;
        transport.radio.subscribe(() => this.connectRemembered());
    }

    onPacket(listener: PacketListener): Unsubscribe {
        this.packetListeners.add(listener);
        return () => void this.packetListeners.delete(listener);
    }

    /** Lets go of the last account's sensors, and reconnects those of the new one. */
    switchAccount(userId: string | null): Promise<void> {
        if (userId === this.userId) return this.loading;
        this.userId = null;
        for (const { link } of this.entries.values()) link.disconnect();
        this.entries.clear();
        this.requested.clear();
        this.publish();
        this.userId = userId;
        this.loading = userId === null ? Promise.resolve() : this.restore(userId);
        return this.loading;
    }

    async eraseAccount(userId: string): Promise<void> {
        if (userId === this.userId) await this.switchAccount(null);
        this.memory.erase(userId);
    }

    /** Asks for permission if need be, then keeps the list and its readings fresh until stopped. */
    scan(): Unsubscribe {
        let stopped = false;
        let stopScan = () => {};
        let cancelRefresh = () => {};
        const refreshLater = () => {
            cancelRefresh = this.clock.after(REFRESH_EVERY_MS, () => {
                this.refreshSignals();
                refreshLater();
            });
        };
        void this.loading.then(async () => {
            await this.transport.checkRadio({ ask: true });
            if (stopped) return;
            stopScan = this.transport.scan((advertisement) => this.found(advertisement));
            refreshLater();
        });
        return () => {
            stopped = true;
            stopScan();
            cancelRefresh();
        };
    }

    /** For a return to the foreground, when the user may have been to Settings or switched a sensor on. */
    async wake(): Promise<void> {
        if (this.radio.get() === 'unknown') return;
        await this.transport.checkRadio({ ask: false });
        this.connectRemembered();
    }

    connect(id: string): void {
        const entry = this.entries.get(id);
        if (!entry) return;
        if (entry.sensor.status === 'available') this.requested.add(id);
        this.open(entry);
    }

    /** Starts the minute of retries again for a lost sensor. */
    reconnect(id: string): void {
        this.connect(id);
    }

    disconnect(id: string): void {
        const entry = this.entries.get(id);
        if (!entry) return;
        entry.autoConnect = false;
        this.requested.delete(id);
        entry.link.disconnect();
        this.save();
    }

    setMount(id: string, mount: Mount): void {
        const entry = this.entries.get(id);
        if (!entry) return;
        entry.remembered = true;
        this.update(entry, { mount });
        this.save();
    }

    private async restore(userId: string): Promise<void> {
        const remembered = await this.memory.load(userId);
        if (userId !== this.userId) return;
        for (const sensor of remembered) this.add(sensor).remembered = true;
        this.publish();
        // With nothing to reconnect the radio is left alone, so that iOS asks for permission on Devices and not at launch.
        if (!remembered.some((sensor) => sensor.autoConnect)) return;
        await this.transport.checkRadio({ ask: false });
        this.connectRemembered();
    }

    private connectRemembered(): void {
        if (this.radio.get() !== 'ready') return;
        for (const entry of this.entries.values()) if (entry.autoConnect) this.open(entry);
    }

    private open(entry: Entry): void {
        const inUse = this.sensors.get().filter(({ status }) => status !== 'available').length;
        if (entry.sensor.status !== 'available' || inUse < MAX_SENSORS) entry.link.connect();
    }

    private found({ id, name, rssi }: Advertisement): void {
        const entry =
            this.entries.get(id) ??
            this.add({
                id,
                name: UNNAMED,
                mount: this.freeMount(),
                firmware: null,
                lastBattery: null,
                lastSeenAt: null,
                autoConnect: false,
            });
        entry.lastSeenAt = this.clock.now();
        entry.advertisedRssi = rssi;
        // Advertisements come many times a second, so a signal that is already shown waits for the next refresh.
        this.update(entry, { name: name ?? entry.sensor.name, rssi: entry.sensor.rssi ?? rssi });
        if (this.sensors.get().length !== this.entries.size) this.publish();
        if (entry.autoConnect && !entry.sensor.retrying) this.open(entry);
    }

    private freeMount(): Mount {
        const taken = this.sensors.get().map(({ mount }) => mount);
        return MOUNTS.find((mount) => !taken.includes(mount)) ?? 'bat';
    }

    private refreshSignals(): void {
        for (const entry of this.entries.values()) {
            const inRange = entry.lastSeenAt !== null && this.clock.now() - entry.lastSeenAt < OUT_OF_RANGE_MS;
            if (entry.sensor.status === 'connected') void entry.link.refreshReadings();
            else this.update(entry, { rssi: inRange ? entry.advertisedRssi : null });
        }
    }

    private add({ id, name, mount, firmware, lastBattery, lastSeenAt, autoConnect }: RememberedSensor): Entry {
        const link = new SensorLink(id, this.transport, this.clock, {
            onPacket: (packet, arrivedAtMs) => {
                for (const listener of this.packetListeners) listener(id, packet, arrivedAtMs);
            },
            onStatus: (status, retrying) => {
                this.update(entry, { status, retrying });
                if (status !== 'connected') return;
                this.requested.delete(id);
                entry.remembered = entry.autoConnect = true;
                entry.lastSeenAt = this.clock.now();
                this.save();
            },
            onReadings: (readings) => {
                const { battery, firmware, rssi } = entry.sensor;
                entry.lastSeenAt = this.clock.now();
                this.update(entry, {
                    battery: readings.battery ?? battery,
                    firmware: readings.firmware ?? firmware,
                    rssi: readings.rssi ?? rssi,
                });
                if (entry.sensor.battery !== battery || entry.sensor.firmware !== firmware) this.save();
            },
            onUnreachable: () => {
                if (this.requested.delete(id)) this.unreachable.emit(entry.sensor);
            },
        });
        const sensor: Sensor = {
            id,
            name,
            mount,
            firmware,
            battery: lastBattery,
            rssi: null,
            status: 'available',
            retrying: false,
        };
        const entry: Entry = { sensor, link, remembered: false, autoConnect, lastSeenAt, advertisedRssi: null };
        this.entries.set(id, entry);
        return entry;
    }

    private update(entry: Entry, change: Partial<Sensor>): void {
        const keys = Object.keys(change) as (keyof Sensor)[];
        if (keys.every((key) => entry.sensor[key] === change[key])) return;
        entry.sensor = { ...entry.sensor, ...change };
        this.publish();
    }

    private publish(): void {
        this.sensors.set([...this.entries.values()].map(({ sensor }) => sensor));
    }

    private save(): void {
        if (this.userId === null) return;
        const remembered = [...this.entries.values()]
            .filter((entry) => entry.remembered)
            .map(({ sensor: { id, name, mount, firmware, battery }, lastSeenAt, autoConnect }) => {
                return { id, name, mount, firmware, lastBattery: battery, lastSeenAt, autoConnect };
            });
        this.memory.save(this.userId, remembered);
    }
}
