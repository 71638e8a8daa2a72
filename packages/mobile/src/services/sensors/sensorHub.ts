import { MOUNTS, type Mount } from '@cricket/shared/contract';
import { type Clock, repeat } from '../clock';
import { Emitter, ObservableValue, type Observable, type Unsubscribe } from '../observable';
import { KnownSensor } from './knownSensor';
import type { PacketListener, Sensor, SensorFeed } from './sensorFeed';
import type { RememberedSensor, SensorMemory } from './sensorMemory';
import type { Advertisement, RadioState, SensorTransport } from './transport';

export const MAX_SENSORS = 3;
const REFRESH_EVERY_MS = 2000;
const STRANGER = { name: 'Sensor', firmware: null, lastBattery: null, lastSeenAt: null, autoConnect: false };

/** Scanned, connected and remembered sensors as one list, in the order they were first met. */
export class SensorHub implements SensorFeed {
    readonly sensors = new ObservableValue<readonly Sensor[]>([]);
    readonly radio: Observable<RadioState>;
    /** A sensor that did not answer a tap on Connect. */
    readonly unreachable = new Emitter<Sensor>();

    private readonly known = new Map<string, KnownSensor>();
    private readonly packetListeners = new Set<PacketListener>();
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
        for (const { link } of this.known.values()) link.disconnect();
        this.known.clear();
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
        let stops: Unsubscribe[] | null = [];
        void this.loading.then(async () => {
            await this.transport.checkRadio({ ask: true });
            stops?.push(
                this.transport.scan((advertisement) => this.found(advertisement)),
                repeat(this.clock, REFRESH_EVERY_MS, () => this.known.forEach((sensor) => sensor.refreshSignal()))
            );
        });
        return () => {
            stops?.forEach((stop) => stop());
            stops = null;
        };
    }

    /** For a return to the foreground, when the user may have been to Settings or switched a sensor on. */
    async wake(): Promise<void> {
        if (this.radio.get() === 'unknown') return;
        await this.transport.checkRadio({ ask: false });
        this.connectRemembered();
    }

    /** For a lost sensor, this starts the minute of retries again. */
    connect(id: string): void {
        this.ifRoomFor(id)?.connect();
    }

    expect(id: string): void {
        this.ifRoomFor(id)?.link.expect();
    }

    disconnect(id: string): void {
        this.known.get(id)?.disconnect();
    }

    setMount(id: string, mount: Mount): void {
        this.known.get(id)?.remember({ mount });
    }

    /** One that is in range keeps its place in the list, as a sensor never met before. */
    forget(id: string): void {
        const sensor = this.known.get(id);
        if (!sensor) return;
        sensor.link.disconnect();
        const { advertisement } = sensor;
        if (advertisement) this.add({ ...STRANGER, id, mount: sensor.view.mount }, false).hear(advertisement);
        else this.known.delete(id);
        this.publish();
        this.save();
    }

    private async restore(userId: string): Promise<void> {
        const remembered = await this.memory.load(userId);
        if (userId !== this.userId) return;
        for (const sensor of remembered) this.add(sensor, true);
        this.publish();
        // With nothing to reconnect the radio is left alone, so that iOS asks for permission on Devices and not at launch.
        if (!remembered.some((sensor) => sensor.autoConnect)) return;
        await this.transport.checkRadio({ ask: false });
        this.connectRemembered();
    }

    private connectRemembered(): void {
        // Only scanning needs Location.
        if (this.radio.get() !== 'ready' && this.radio.get() !== 'locationOff') return;
        for (const [id, { autoConnect }] of this.known) if (autoConnect) this.ifRoomFor(id)?.link.connect();
    }

    private ifRoomFor(id: string): KnownSensor | undefined {
        const others = this.sensors.get().filter((sensor) => sensor.id !== id && sensor.status !== 'available');
        return others.length < MAX_SENSORS ? this.known.get(id) : undefined;
    }

    private found(advertisement: Advertisement): void {
        const { id } = advertisement;
        const sensor = this.known.get(id) ?? this.add({ ...STRANGER, id, mount: this.freeMount() }, false);
        sensor.hear(advertisement);
        if (this.sensors.get().length !== this.known.size) this.publish();
        if (sensor.autoConnect && !sensor.view.retrying) this.ifRoomFor(id)?.link.connect();
    }

    private freeMount(): Mount {
        const taken = this.sensors.get().map(({ mount }) => mount);
        return MOUNTS.find((mount) => !taken.includes(mount)) ?? 'bat';
    }

    private add(details: RememberedSensor, remembered: boolean): KnownSensor {
        const sensor = new KnownSensor(details, remembered, this.transport, this.clock, {
            onPacket: (id, packet, arrivedAtMs) => {
                for (const listener of this.packetListeners) listener(id, packet, arrivedAtMs);
            },
            onChange: () => this.publish(),
            onMemoryChange: () => this.save(),
            onUnreachable: (view) => this.unreachable.emit(view),
        });
        this.known.set(details.id, sensor);
        return sensor;
    }

    private publish(): void {
        this.sensors.set([...this.known.values()].map(({ view }) => view));
    }

    private save(): void {
        if (this.userId === null) return;
        const remembered = [...this.known.values()].filter(({ view }) => view.remembered).map((sensor) => sensor.toRemembered());
        this.memory.save(this.userId, remembered);
    }
}
