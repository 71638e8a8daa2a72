import type { Sample, SensorKind } from '@cricket/shared/sensor';
import { TWIN_BATTERY_PERCENT } from '@cricket/shared/simulation';
import { jest } from '@jest/globals';
import { systemClock, type Clock } from '../../src/services/clock';
import type * as Ble from '../../src/services/sensors/ble/bleTransport';
import { MockTransport } from '../../src/services/sensors/mock/mockTransport';
import { SensorHub } from '../../src/services/sensors/sensorHub';
import { SensorMemory } from '../../src/services/sensors/sensorMemory';
import type { SensorTransport } from '../../src/services/sensors/transport';
import { WebTransport } from '../../src/services/sensors/web/webTransport';
import { FakeBleModule } from './fakeBleModule';
import { FakeSystem, type Os } from './fakeSystem';
import { FakeWebBluetooth } from './fakeWebBluetooth';
import { Peripheral } from './peripheral';

/** A transport, and the things that can happen to it. */
export interface Rig {
    transport: SensorTransport;
    /** The app's, where its timers can stop. */
    clock?: Clock;
    setPowered(on: boolean): void;
    silence(ms: number): void;
    dropLinks(): void;
    /** Switches on a sensor of this kind, after the three reference ones. */
    add(kind: SensorKind): void;
    /** Where there is a chooser, makes this sensor the user's pick. */
    pick?(index: number): Peripheral;
    /** The first sensor's. */
    battery: number;
    misuses: string[];
}

/** Follows Jest's fake timers. */
export const clock: Clock = { ...systemClock, monotonic: () => Date.now() };

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

export function mockRig() {
    const transport = new MockTransport(clock);
    return {
        transport,
        setPowered: (on: boolean) => transport.setRadio(on ? 'ready' : 'off'),
        setPermitted: (permitted: boolean) => transport.setRadio(permitted ? 'ready' : 'denied'),
        silence: (ms: number) => transport.dropOut(ms),
        dropLinks() {
            transport.setRadio('off');
            transport.setRadio('ready');
        },
        add: (kind: SensorKind) => transport.addTwin(kind),
        battery: 84,
        misuses: [],
    };
}

/** The library's real JavaScript, loaded afresh over a fake phone. */
export function bleRig(os: Os, version = 34) {
    const system = new FakeSystem(os, version);
    const native = new FakeBleModule(system);
    jest.resetModules();
    jest.doMock('react-native', () => system.reactNative({ BlePlx: native }));
    const { BleTransport } = jest.requireActual<typeof Ble>('../../src/services/sensors/ble/bleTransport');
    return {
        transport: new BleTransport(system.clock),
        clock: system.clock,
        setPowered: (on: boolean) => native.setPowered(on),
        setPermitted: (permitted: boolean) => native.setPermitted(permitted),
        silence: (ms: number) => silence(native.peripherals, ms),
        dropLinks: () => native.peripherals.forEach((peripheral) => native.dropLink(peripheral)),
        add: (kind: SensorKind) => native.add(kind),
        battery: TWIN_BATTERY_PERCENT,
        misuses: native.misuses,
        native,
        system,
        asked: system.asked,
    };
}

export function webRig() {
    const bluetooth = new FakeWebBluetooth(() => Date.now());
    const peripherals = ['A', 'B', 'C'].map((letter) => new Peripheral(`device-${letter}`, 'reference'));
    const transport = new WebTransport(bluetooth as unknown as Bluetooth);
    setInterval(() => bluetooth.deliver(), 30);
    return {
        transport,
        setPowered(on: boolean) {
            bluetooth.powered = on;
            if (!on) bluetooth.dropLinks();
            void transport.checkRadio();
        },
        silence: (ms: number) => silence([...bluetooth.devices.keys()], ms),
        dropLinks: () => bluetooth.dropLinks(),
        add: (kind: SensorKind) => peripherals.push(new Peripheral(`device-${kind}`, kind)),
        pick: (index: number) => (bluetooth.pick = peripherals[index]),
        battery: TWIN_BATTERY_PERCENT,
        misuses: bluetooth.misuses,
        bluetooth,
    };
}

function silence(peripherals: Peripheral[], ms: number): void {
    for (const peripheral of peripherals) if (peripheral.connected) peripheral.silentUntil = Date.now() + ms;
}

/** A signed-in hub over the transport, with everything that it passes on. */
export async function openHub(
    { transport, pick, ...rig }: Pick<Rig, 'transport' | 'pick' | 'clock'>,
    stored = new Map<string, string>()
) {
    const memory = new SensorMemory({
        getItem: async (key) => stored.get(key) ?? null,
        setItem: async (key, value) => void stored.set(key, value),
        removeItem: async (key) => void stored.delete(key),
    });
    const hub = new SensorHub(transport, memory, rig.clock ?? clock);
    const samples: (Sample & { status?: string })[] = [];
    const stopCollecting = hub.onSample((id, sample) =>
        samples.push({ ...sample, status: hub.sensors.get().find((sensor) => sensor.id === id)?.status })
    );
    await hub.switchAccount('batter');

    const first = () => hub.sensors.get()[0];
    /** Finds and connects these sensors, as a user would on this transport. */
    const connect = async (...indexes: number[]) => {
        const stopScan = hub.scan();
        await pass(500);
        for (const index of indexes) {
            if (pick?.(index)) await hub.choose();
            else hub.connect(hub.sensors.get()[index].id);
        }
        await pass(1000);
        stopScan();
    };
    return { hub, samples, stopCollecting, stored, first, connect, connectFirst: () => connect(0) };
}
