import { cleanText, MOUNTS, type Mount } from '@cricket/shared/contract';
import { CHOOSER, recognise, type SensorKind } from '@cricket/shared/sensor';
import { type Clock, repeat } from '../clock';
import { Emitter, ObservableValue, type Observable, type Unsubscribe } from '../observable';
import { KnownSensor } from './knownSensor';
import type { SampleListener, Sensor, SensorCheck, SensorFeed } from './sensorFeed';
import type { RememberedSensor, SensorMemory } from './sensorMemory';
import type { Advertisement, RadioState, SensorTransport } from './transport';

/** How many can be in use at once. A coach shares theirs out among a net. */
export const MAX_SENSORS = { player: 3, coach: 6 } as const;
export const MAX_NAME_LENGTH = 30;
const REFRESH_EVERY_MS = 2000;
const UNNAMED = 'Sensor';
const STRANGER = { nickname: null, check: null, firmware: null, lastBattery: null, lastSeenAt: null, autoConnect: false };

/** Scanned, chosen, connected and remembered sensors as one list, in the order they were first met. */
export class SensorHub implements SensorFeed {
    readonly sensors = new ObservableValue<readonly Sensor[]>([]);
    readonly radio: Observable<RadioState>;
    /** A sensor that did not answer a tap on Connect. */
    readonly unreachable = new Emitter<Sensor>();
    /** Why a visit to the chooser came to nothing, in a sentence for the user. */
    readonly notices = new Emitter<string>();
    mostInUse: number = MAX_SENSORS.player;
    readonly canScan: boolean;
    readonly canChoose: boolean;

    private readonly known = new Map<string, KnownSensor>();
    private readonly sampleListeners = new Set<SampleListener>();
    private userId: string | null = null;
    private choosing = false;
    private use = { visible: true, recording: false };
    private readonly scans = new Set<{ asked: boolean }>();
    private stopScan: Unsubscribe | null = null;
    private loading = Promise.resolve();

    constructor(
        private readonly transport: SensorTransport,
        private readonly memory: SensorMemory,
        private readonly clock: Clock
    ) {
        this.radio = transport.radio;
        this.canScan = transport.scan !== undefined;
        this.canChoose = transport.chooser !== undefined;
        transport.radio.subscribe(() => this.connectRemembered());
    }

    onSample(listener: SampleListener): Unsubscribe {
        this.sampleListeners.add(listener);
        return () => void this.sampleListeners.delete(listener);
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
        for (const sensor of this.known.values()) sensor.tried = false;
        this.dropStrangers();
        const scan = { asked: false };
        this.scans.add(scan);
        void this.loading.then(async () => {
            await this.transport.checkRadio({ ask: true });
            scan.asked = true;
            this.refreshScan();
        });
        return () => {
            this.scans.delete(scan);
            this.refreshScan();
        };
    }

    /** Off the screen nothing scans, and sensors that no recording needs are let go, at once because timers stop there. */
    follow(use: { visible: boolean; recording: boolean }): void {
        const returned = use.visible && !this.use.visible;
        this.use = use;
        for (const sensor of this.known.values()) {
            sensor.link.setRecording(use.recording);
            if (this.isIdle && this.transport.restsWhenIdle?.(sensor.address)) sensor.rest();
        }
        this.refreshScan();
        if (returned) void this.wake();
    }

    /** Opens the browser's chooser, which needs a tap, and connects the pick. `sought` is the sensor whose Connect was tapped. */
    async choose(sought?: string): Promise<void> {
        const { userId } = this;
        if (this.choosing) return;
        this.choosing = true;
        const pick = await this.transport.chooser?.choose(CHOOSER).catch(() => {
            this.notices.emit('The browser could not look for sensors. Turn Bluetooth on, and allow the browser to use it.');
        });
        this.choosing = false;
        if (!pick || userId !== this.userId) return;

        // A pick with no telling name was offered for its service, and connecting shows which.
        const sensor =
            this.at(pick.address) ?? this.returning(pick, sought) ?? this.meet(pick, recognise(pick.name, []) ?? 'reference');
        sensor.chosenAs(pick.address);
        if (this.ifRoomFor(sensor.view.id)) sensor.connect();
        else this.notices.emit(`Up to ${this.mostInUse} sensors record together. Disconnect one first.`);
    }

    /** For a return to the foreground, when the user may have been to Settings or switched a sensor on. */
    async wake(): Promise<void> {
        if (this.radio.get() === 'unknown') return;
        await this.transport.checkRadio({ ask: false });
        this.connectRemembered();
    }

    /** For a lost sensor, this starts the minute of retries again. It may open the chooser, so it is called straight from a tap. */
    connect(id: string): void {
        const sensor = this.ifRoomFor(id);
        if (sensor?.mustChoose) void this.choose(id);
        else sensor?.connect();
    }

    expect(id: string): void {
        this.ifRoomFor(id)?.link.expect();
        // So that a refusal can be named, where nothing has looked since launch.
        if (this.radio.get() === 'unknown') void this.transport.checkRadio({ ask: false });
    }

    disconnect(id: string): void {
        this.known.get(id)?.disconnect();
    }

    setMount(id: string, mount: Mount): void {
        this.known.get(id)?.remember({ mount });
    }

    /** An empty name brings back the sensor's own. */
    rename(id: string, name: string): void {
        this.known.get(id)?.rename([...cleanText(name)].slice(0, MAX_NAME_LENGTH).join('') || null);
    }

    setCheck(id: string, { passed, message }: Omit<SensorCheck, 'at'>): void {
        this.known.get(id)?.remember({ check: { at: this.clock.now(), passed, message } });
    }

    /** Frames that made no sense, since the user connected it. */
    droppedFrames(id: string): number {
        return this.known.get(id)?.log.droppedFrames ?? 0;
    }

    /** Its set-up and its last minutes, as the file that `npm run analyse` replays. Null if nothing has been heard. */
    capture(id: string): string | null {
        return this.known.get(id)?.log.capture.text() ?? null;
    }

    /** One that is in range keeps its place in the list, as a sensor never met before. */
    forget(id: string): void {
        const sensor = this.known.get(id);
        if (!sensor) return;
        sensor.link.disconnect();
        const { advertisement } = sensor;
        if (advertisement) this.addStranger(id, sensor.view.kind, advertisement).hear(advertisement);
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

    private get isIdle(): boolean {
        return !this.use.visible && !this.use.recording;
    }

    private refreshScan(): void {
        if (!this.use.visible || ![...this.scans].some(({ asked }) => asked)) {
            this.stopScan?.();
            this.stopScan = null;
        } else if (!this.stopScan) {
            const stopListening = this.transport.scan?.((advertisement) => this.found(advertisement));
            const stopRefreshing = repeat(this.clock, REFRESH_EVERY_MS, () => {
                this.dropStrangers();
                this.known.forEach((sensor) => sensor.refreshSignal());
            });
            this.stopScan = () => {
                stopListening?.();
                stopRefreshing();
            };
        }
    }

    private connectRemembered(): void {
        if (this.isIdle) return;
        // Only scanning needs Location.
        if (this.radio.get() !== 'ready' && this.radio.get() !== 'locationOff') return;
        for (const id of this.known.keys()) this.ifRoomFor(id)?.reconnect();
    }

    private ifRoomFor(id: string): KnownSensor | undefined {
        const others = this.sensors.get().filter((sensor) => sensor.id !== id && sensor.status !== 'available');
        return others.length < this.mostInUse ? this.known.get(id) : undefined;
    }

    private at(address: string): KnownSensor | undefined {
        return [...this.known.values()].find((sensor) => sensor.address === address);
    }

    private found(advertisement: Advertisement): void {
        const kind = recognise(advertisement.name, advertisement.services);
        const sensor = this.at(advertisement.address) ?? (kind && this.meet(advertisement, kind));
        if (!sensor) return;
        sensor.hear(advertisement);
        if (!sensor.view.retrying) this.ifRoomFor(sensor.view.id)?.reconnect();
    }

    /** A browser that has restarted gives a sensor a new address, which leaves only its name to know it by. */
    private returning({ name }: Advertisement, sought?: string): KnownSensor | undefined {
        const namesakes = [...this.known.values()].filter(
            ({ mustChoose, view }) => mustChoose && view.advertisedName === (name ?? UNNAMED)
        );
        return namesakes.length === 1 ? namesakes[0] : namesakes.find(({ view }) => view.id === sought);
    }

    private meet(advertisement: Advertisement, kind: SensorKind): KnownSensor {
        const { address } = advertisement;
        const sensor = this.addStranger(this.known.has(address) ? `${address}-${this.clock.now()}` : address, kind, advertisement);
        this.publish();
        return sensor;
    }

    private addStranger(id: string, kind: SensorKind, { address, name }: Advertisement): KnownSensor {
        return this.add({ ...STRANGER, id, address, kind, name: name ?? UNNAMED, mount: this.freeMount() }, false);
    }

    private dropStrangers(): void {
        const gone = [...this.known.values()].filter((sensor) => sensor.hasLeft);
        for (const { view } of gone) this.known.delete(view.id);
        if (gone.length) this.publish();
    }

    private freeMount(): Mount {
        const taken = [...this.known.values()].filter((sensor) => sensor.holdsMount).map(({ view }) => view.mount);
        return MOUNTS.find((mount) => !taken.includes(mount)) ?? 'bat';
    }

    private add(details: RememberedSensor, remembered: boolean): KnownSensor {
        const sensor = new KnownSensor(details, remembered, this.transport, this.clock, {
            onSample: (id, sample, arrivedAtMs) => {
                for (const listener of this.sampleListeners) listener(id, sample, arrivedAtMs);
            },
            onChange: () => this.publish(),
            onMemoryChange: () => this.save(),
            onUnreachable: (view) => this.unreachable.emit(view),
        });
        sensor.link.setRecording(this.use.recording);
        this.known.set(details.id, sensor);
        return sensor;
    }

    private publish(): void {
        // A stranger shows the mount that it would get now, and takes none until it is connected.
        const mount = this.freeMount();
        for (const sensor of this.known.values()) {
            if (!sensor.view.remembered && sensor.view.mount !== mount) sensor.view = { ...sensor.view, mount };
        }
        this.sensors.set([...this.known.values()].map(({ view }) => view));
    }

    private save(): void {
        if (this.userId === null) return;
        const remembered = [...this.known.values()].filter(({ view }) => view.remembered).map((sensor) => sensor.toRemembered());
        this.memory.save(this.userId, remembered);
    }
}
