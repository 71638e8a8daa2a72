import type { Clock } from '../clock';
import type { SampleListener, Sensor } from './sensorFeed';
import { SensorLink } from './sensorLink';
import type { RememberedSensor } from './sensorMemory';
import { type Readings, SensorStream, StreamLog, type StreamSource } from './sensorStream';
import type { Advertisement, SensorTransport } from './transport';

const OUT_OF_RANGE_MS = 10_000;

export interface SensorWatcher {
    onSample: SampleListener;
    onChange(): void;
    /** Something changed that should outlast the app. */
    onMemoryChange(): void;
    /** It did not answer a tap on Connect. */
    onUnreachable(sensor: Sensor): void;
}

/** One row of the sensor list: its link, and what has been heard or remembered of it. */
export class KnownSensor implements StreamSource {
    view: Sensor;
    address: string;
    readonly link: SensorLink;
    log: StreamLog;
    autoConnect: boolean;
    /** The user tried to connect it, so it stays listed, heard or not, while they may be reading why that failed. */
    tried = false;

    private nickname: string | null;
    private lastSeenAt: number | null;
    private advertised: { atMs: number; advertisement: Advertisement } | null = null;
    private requested = false;

    constructor(
        { address, name, nickname, lastBattery, lastSeenAt, autoConnect, ...identity }: RememberedSensor,
        remembered: boolean,
        private readonly transport: SensorTransport,
        private readonly clock: Clock,
        private readonly watcher: SensorWatcher
    ) {
        this.address = address ?? identity.id;
        this.nickname = nickname;
        this.lastSeenAt = lastSeenAt;
        this.autoConnect = autoConnect;
        this.view = {
            ...identity,
            name: nickname ?? name,
            advertisedName: name,
            battery: lastBattery,
            remembered,
            mustChoose: this.mustChoose,
            problem: null,
            rssi: null,
            status: 'available',
            retrying: false,
        };
        this.log = new StreamLog(identity.kind);
        this.link = new SensorLink(
            {
                usable: () => !this.mustChoose,
                open: (listener) => new SensorStream(transport, this, clock, listener),
            },
            clock,
            {
                onSample: (sample, arrivedAtMs) => watcher.onSample(identity.id, sample, arrivedAtMs),
                onStatus: (status, retrying) =>
                    status === 'connected' ? this.connected() : this.update({ status, retrying, mustChoose: this.mustChoose }),
                onReadings: (readings) => this.takeReadings(readings),
                onProblem: (problem) => {
                    this.requested = false;
                    this.update({ problem, kind: this.log.kind });
                },
                onUnreachable: () => {
                    if (this.requested) watcher.onUnreachable(this.view);
                    this.requested = false;
                },
            }
        );
    }

    /** The last advertisement, if it is recent. */
    get advertisement(): Advertisement | null {
        const { advertised } = this;
        return advertised && this.clock.monotonic() - advertised.atMs < OUT_OF_RANGE_MS ? advertised.advertisement : null;
    }

    get mustChoose(): boolean {
        return this.transport.chooser?.holds(this.address) === false;
    }

    /** It is being worn, or the user has just asked for it. An attempt that nobody asked for may be at a sensor left at home. */
    get holdsMount(): boolean {
        const { remembered, status } = this.view;
        return remembered && (status === 'connected' || status === 'lost' || this.requested);
    }

    /** Somebody else's, and gone. */
    get hasLeft(): boolean {
        return !this.view.remembered && this.view.status === 'available' && !this.tried && !this.advertisement;
    }

    /** At the user's request, so that they are told of a failure. */
    connect(): void {
        if (this.view.status === 'available') {
            this.requested = this.tried = true;
            this.log = new StreamLog(this.view.kind);
            this.update({ problem: null });
        }
        this.link.connect();
    }

    /** Without being asked, so not where it would fail again. */
    reconnect(): void {
        if (this.autoConnect && !this.mustChoose && this.view.problem === null) this.link.connect();
    }

    disconnect(): void {
        this.autoConnect = false;
        this.rest();
        this.watcher.onMemoryChange();
    }

    /** Disconnects until the app next reconnects its sensors. */
    rest(): void {
        this.requested = false;
        this.link.disconnect();
    }

    hear(advertisement: Advertisement): void {
        this.lastSeenAt = this.clock.now();
        this.advertised = { atMs: this.clock.monotonic(), advertisement };
        const advertisedName = advertisement.name ?? this.view.advertisedName;
        // Advertisements come many times a second, so a signal that is already shown waits for the next refresh.
        this.update({ advertisedName, name: this.nickname ?? advertisedName, rssi: this.view.rssi ?? advertisement.rssi });
    }

    chosenAs(address: string): void {
        this.address = address;
        this.update({ mustChoose: false });
        this.watcher.onMemoryChange();
    }

    refreshSignal(): void {
        if (this.view.status === 'connected') this.link.refreshReadings();
        else this.update({ rssi: this.advertisement?.rssi ?? null });
    }

    rename(nickname: string | null): void {
        this.nickname = nickname;
        this.remember({ name: nickname ?? this.view.advertisedName });
    }

    remember(change: Partial<Sensor>): void {
        this.update({ ...change, remembered: true });
        this.watcher.onMemoryChange();
    }

    toRemembered(): RememberedSensor {
        const { id, kind, advertisedName: name, mount, check, firmware, battery: lastBattery } = this.view;
        const { nickname, lastSeenAt, autoConnect } = this;
        const address = this.address === id ? null : this.address;
        return { id, address, kind, name, nickname, mount, check, firmware, lastBattery, lastSeenAt, autoConnect };
    }

    private connected(): void {
        this.requested = false;
        this.autoConnect = true;
        this.lastSeenAt = this.clock.now();
        this.remember({ status: 'connected', retrying: false, problem: null, kind: this.log.kind });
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
