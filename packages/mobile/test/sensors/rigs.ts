import { jest } from '@jest/globals';
import { systemClock, type Clock } from '../../src/services/clock';
import type * as Ble from '../../src/services/sensors/ble/bleTransport';
import { MockTransport } from '../../src/services/sensors/mock/mockTransport';
import { SensorHub } from '../../src/services/sensors/sensorHub';
import { SensorMemory } from '../../src/services/sensors/sensorMemory';
import type { SensorTransport } from '../../src/services/sensors/transport';
import { FakeBleModule, type Os } from './fakeBleModule';

/** A transport, and the things that can happen to it. */
export interface Rig {
    transport: SensorTransport;
    setPowered(on: boolean): void;
    setPermitted(permitted: boolean): void;
    silence(ms: number): void;
    misuses: string[];
}

/** Follows Jest's fake timers. */
export const clock: Clock = { ...systemClock, monotonic: () => Date.now() };

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

export function mockRig(): Rig {
    const transport = new MockTransport(clock);
    return {
        transport,
        setPowered: (on) => transport.setRadio(on ? 'ready' : 'off'),
        setPermitted: (permitted) => transport.setRadio(permitted ? 'ready' : 'denied'),
        silence: (ms) => transport.dropOut(ms),
        misuses: [],
    };
}

/** The library's real JavaScript, loaded afresh over a fake phone. */
export function bleRig(os: Os, version = 34) {
    const native = new FakeBleModule(os);
    const asked: string[] = [];
    let held = false;
    jest.resetModules();
    jest.doMock('react-native', () => ({
        Platform: { OS: os, Version: version },
        NativeModules: { BlePlx: native },
        NativeEventEmitter: class {
            addListener = native.addListener.bind(native);
        },
        PermissionsAndroid: {
            PERMISSIONS: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect', ACCESS_FINE_LOCATION: 'location' },
            RESULTS: { GRANTED: 'granted' },
            check: async () => held && native.permitted,
            requestMultiple: async (permissions: string[]) => {
                asked.push(...permissions);
                held = true;
                return Object.fromEntries(permissions.map((name) => [name, native.permitted ? 'granted' : 'never_ask_again']));
            },
        },
    }));
    const { BleTransport } = jest.requireActual<typeof Ble>('../../src/services/sensors/ble/bleTransport');
    const rig: Rig = {
        transport: new BleTransport(clock),
        setPowered: (on) => native.setPowered(on),
        setPermitted: (permitted) => native.setPermitted(permitted),
        silence: (ms) => {
            for (const peripheral of native.peripherals) if (peripheral.connected) peripheral.silentUntil = Date.now() + ms;
        },
        misuses: native.misuses,
    };
    return { ...rig, native, asked };
}

/** A signed-in hub over the transport, with everything that it passes on. */
export async function openHub(transport: SensorTransport, stored = new Map<string, string>()) {
    const memory = new SensorMemory({
        getItem: async (key) => stored.get(key) ?? null,
        setItem: async (key, value) => void stored.set(key, value),
        removeItem: async (key) => void stored.delete(key),
    });
    const hub = new SensorHub(transport, memory, clock);
    const packets: { id: string; packet: Uint8Array; status?: string }[] = [];
    hub.onPacket((id, packet) =>
        packets.push({ id, packet, status: hub.sensors.get().find((sensor) => sensor.id === id)?.status })
    );
    await hub.switchAccount('batter');

    const first = () => hub.sensors.get()[0];
    const connectFirst = async () => {
        const stopScan = hub.scan();
        await pass(500);
        hub.connect(first().id);
        await pass(1000);
        stopScan();
    };
    return { hub, packets, stored, first, connectFirst };
}
