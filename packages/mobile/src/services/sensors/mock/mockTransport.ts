import { type Sample, SAMPLE_INTERVAL_MS, SENSOR_KINDS, type SensorKind } from '@cricket/shared/sensor';
import type { Clock } from '../../clock';
import { ObservableValue, type Unsubscribe } from '../../observable';
import { type Advertisement, type Connection, type ConnectionListener, type RadioState, type SensorTransport } from '../transport';
import { MockSensor, type MockDevice } from './mockSensor';

const DEVICES: MockDevice[] = [
    { kind: 'reference', address: 'mock-4f2a', name: 'Mock sensor 4F2A', mount: 'bat', battery: 84, rssi: -52 },
    { kind: 'reference', address: 'mock-91c0', name: 'Mock sensor 91C0', mount: 'wrist', battery: 51, rssi: -67 },
    { kind: 'reference', address: 'mock-07be', name: 'Mock sensor 07BE', mount: 'forearm', battery: 14, rssi: -81 },
];
const TWINS = SENSOR_KINDS.filter((kind) => kind !== 'reference').map((kind): MockDevice => ({
    kind,
    address: `mock-${kind}`,
    mount: 'bat',
    rssi: -58,
}));
/** With the first three, enough for a whole net. */
const SPARES: MockDevice[] = [
    { kind: 'reference', address: 'mock-b3d1', name: 'Mock sensor B3D1', mount: 'wrist', battery: 92, rssi: -60 },
    { kind: 'reference', address: 'mock-c85e', name: 'Mock sensor C85E', mount: 'wrist', battery: 73, rssi: -63 },
    { kind: 'reference', address: 'mock-e6f7', name: 'Mock sensor E6F7', mount: 'wrist', battery: 66, rssi: -70 },
];
const FIRST_ADVERTISEMENT_MS = 100;
const ADVERTISE_EVERY_MS = 1000;
const CONNECT_MS = 300;
const STEADY_PLAY_EVERY_MS = 3000;
const DROP_OUT_MS = 4000;
// The first connected sensor reads a swing's full speed, and each further one this share of the one before.
const FURTHER_SENSOR_SHARE = 0.85;

export interface SimulatorActivity {
    steadyPlay: boolean;
    replaying: boolean;
}

/** Three mock sensors, a twin of each kind on sale, and the controls that the Simulator panel offers. */
export class MockTransport implements SensorTransport {
    readonly radio = new ObservableValue<RadioState>('ready');
    readonly activity = new ObservableValue<SimulatorActivity>({ steadyPlay: false, replaying: false });
    /** The twins that have been switched on. */
    readonly twins = new ObservableValue<readonly SensorKind[]>([]);
    readonly sparesOn = new ObservableValue(false);
    /** In a net, the ids of each player's sensors. The players then swing in turn. */
    wearers: () => readonly (readonly string[])[] = () => [];

    private readonly sensors: MockSensor[];
    private ticking = false;
    private nextStrokeAt = 0;
    private strokes = 0;
    private turn = 0;

    constructor(private readonly clock: Clock) {
        this.sensors = [...DEVICES, ...TWINS, ...SPARES].map((device, index) => new MockSensor(device, index + 1, clock));
    }

    owns(address: string): boolean {
        return this.sensors.some(({ device }) => device.address === address);
    }

    async checkRadio(): Promise<void> {}

    scan(onFound: (advertisement: Advertisement) => void): Unsubscribe {
        const advertise = () => {
            cancel = this.clock.after(ADVERTISE_EVERY_MS, advertise);
            for (const sensor of this.sensors) {
                if (
                    (SPARES.includes(sensor.device) ? this.sparesOn.get() : this.isOn(sensor.device.kind)) &&
                    !sensor.listener &&
                    this.inReach(sensor)
                )
                    onFound(sensor.advertisement);
            }
        };
        let cancel = this.clock.after(FIRST_ADVERTISEMENT_MS, advertise);
        return () => cancel();
    }

    connect(address: string, listener: ConnectionListener): Connection {
        const sensor = this.sensors.find(({ device }) => device.address === address);
        const cancel = this.clock.after(CONNECT_MS, () => {
            if (!sensor || !this.inReach(sensor)) return listener.onClosed();
            // A twin that was in use before a reload is on again.
            this.addTwin(sensor.device.kind);
            sensor.attach(listener);
            if (!this.ticking) this.tick();
        });
        return {
            close: () => {
                cancel();
                if (sensor?.listener === listener) sensor.detach();
            },
        };
    }

    /** Switches on the twin of a sensor on sale, which then advertises like any other. */
    addTwin(kind: SensorKind): void {
        if (!this.isOn(kind)) this.twins.set([...this.twins.get(), kind]);
    }

    swing(peakDps = 1200, durationMs = 150): void {
        this.ofNextPlayer().forEach(({ motion }, index) => {
            motion.swing({ peakDps: peakDps * FURTHER_SENSOR_SHARE ** index, durationMs });
        });
    }

    shortBurst(): void {
        this.swing(1200, 50);
    }

    /** Half a turn, slowly, as "Check sensor" asks for. */
    turnOver(): void {
        for (const { motion } of this.connected()) motion.swing({ peakDps: 200, durationMs: 1410, planeAngleDeg: 90 });
    }

    setSteadyPlay(steadyPlay: boolean): void {
        this.nextStrokeAt = this.clock.monotonic();
        this.activity.set({ ...this.activity.get(), steadyPlay });
    }

    /** The connected sensors, or in a net the next player's, go silent with their links still up. */
    dropOut(ms = DROP_OUT_MS): void {
        for (const sensor of this.ofNextPlayer()) sensor.silentUntil = this.clock.monotonic() + ms;
    }

    setRadio(state: RadioState): void {
        if (state !== 'ready') for (const sensor of this.connected()) sensor.dropLink();
        this.radio.set(state);
    }

    /** Plays a recording through the first connected sensor, in real time. */
    replay(recording: readonly Sample[]): void {
        this.stopReplay();
        this.connected()[0]?.replay(recording);
        this.activity.set({ steadyPlay: false, replaying: this.sensors.some((sensor) => sensor.replaying) });
    }

    stopReplay(): void {
        for (const sensor of this.sensors) sensor.replay([]);
    }

    private tick(): void {
        const now = this.clock.monotonic();
        for (const sensor of this.connected()) sensor.sendDue(now);

        const activity = this.activity.get();
        if (activity.steadyPlay && now >= this.nextStrokeAt) {
            this.nextStrokeAt = now + STEADY_PLAY_EVERY_MS / Math.max(1, this.wearers().length);
            // An uneven step through the sine gives varied speeds that are the same on every run.
            this.swing(1200 + 220 * Math.sin(2.4 * this.strokes++));
        }
        if (activity.replaying && !this.sensors.some((sensor) => sensor.replaying)) {
            this.activity.set({ ...activity, replaying: false });
        }

        this.ticking = this.connected().length > 0;
        // On the beat, so that one late tick does not delay every packet after it.
        if (this.ticking) this.clock.after(Math.ceil(SAMPLE_INTERVAL_MS - (now % SAMPLE_INTERVAL_MS)), () => this.tick());
    }

    private connected(): MockSensor[] {
        return this.sensors.filter((sensor) => sensor.listener);
    }

    private ofNextPlayer(): MockSensor[] {
        const wearers = this.wearers();
        if (wearers.length === 0) return this.connected();
        const worn = wearers[this.turn++ % wearers.length];
        return this.connected().filter(({ device }) => worn.includes(device.address));
    }

    private inReach(sensor: MockSensor): boolean {
        return this.radio.get() === 'ready' && this.clock.monotonic() >= sensor.silentUntil;
    }

    private isOn(kind: SensorKind): boolean {
        return kind === 'reference' || this.twins.get().includes(kind);
    }
}
