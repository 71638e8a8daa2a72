import { DRIVERS } from '@cricket/shared/sensor';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { MockTransport } from '../../src/services/sensors/mock/mockTransport';
import { withSimulator } from '../../src/services/sensors/mock/withSimulator';
import { OPTIONAL_SERVICES } from './peripheral';
import { bleRig, clock, openHub, pass } from './rigs';

beforeEach(() => void jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => void jest.clearAllTimers());

describe.each(['android', 'ios'] as const)('Bluetooth on %s', (os) => {
    const open = async () => {
        const rig = bleRig(os);
        return { ...rig, ...(await openHub(rig)), peripheral: rig.native.peripherals[0] };
    };

    it('prompts for nothing until Devices is opened', async () => {
        const { hub, native, asked } = await open();
        await hub.wake();
        expect([native.created, asked]).toEqual([false, []]);
    });

    it('rediscovers after a dropped link, and leaves no listener behind', async () => {
        const { hub, native, peripheral, first, connectFirst } = await open();
        await connectFirst();
        for (let round = 0; round < 3; round++) {
            native.dropLink(peripheral);
            await pass(9000);
            expect([first().status, peripheral.monitors.size]).toEqual(['connected', 1]);
        }
        hub.disconnect(peripheral.id);
        await pass(1000);
        const counts = [native.ReadEvent, native.DisconnectionEvent, native.ScanEvent].map(
            (event) => native.listeners.get(event)?.size
        );
        expect([counts, peripheral.connected, native.scanning]).toEqual([[0, 0, 0], false, false]);
    });

    it('is streaming again within a second of a dropped link, without having been lost', async () => {
        const { hub, native, peripheral, samples, connectFirst } = await open();
        await connectFirst();
        const statuses = new Set<string>();
        hub.sensors.subscribe(([{ status }]) => statuses.add(status));
        native.dropLink(peripheral);
        samples.length = 0;
        await pass(1000);
        expect(samples.length).toBeGreaterThan(0);
        await pass(5000);
        expect(statuses).not.toContain('lost');
    });

    it('reconnects a sensor while two others, tried before it, stay switched off', async () => {
        const { hub, native, setPowered, connectFirst } = await open();
        await connectFirst();
        for (const { id } of native.peripherals) hub.connect(id);
        await pass(1000);
        setPowered(false);
        await pass(4000);
        for (const peripheral of native.peripherals.slice(0, 2)) peripheral.silentUntil = Infinity;
        setPowered(true);
        await pass(4500);
        expect([hub.sensors.get().map(({ status }) => status), native.misuses]).toEqual([['lost', 'lost', 'connected'], []]);
    });

    it('connects a sensor that has no battery or firmware service', async () => {
        const { peripheral, first, connectFirst } = await open();
        peripheral.lacks = OPTIONAL_SERVICES;
        await connectFirst();
        expect(first()).toMatchObject({ status: 'connected', battery: null, firmware: null, rssi: -58 });
    });

    it('counts and drops malformed values, without taking them for signs of life', async () => {
        const { hub, native, peripheral, samples, silence, first, connectFirst } = await open();
        await connectFirst();
        silence(4000);
        await pass(3500);
        samples.length = 0;
        for (const value of [null, 'AAAA', 'A']) native.notify(peripheral, DRIVERS.reference.subscribe[0], value);
        expect([samples, hub.droppedFrames(peripheral.id)]).toEqual([[], 3]);
        expect(first().status).toBe('lost');
    });

    it('lists only devices that a driver recognises', async () => {
        const { hub, native } = await open();
        native.add('witmotion').name = 'Headphones';
        hub.scan();
        await pass(500);
        expect(hub.sensors.get()).toHaveLength(3);
    });

    it('names the problem of a sensor that lacks its service, and does not go on trying', async () => {
        const { hub, native, connect } = await open();
        const unreachable = jest.fn();
        hub.unreachable.subscribe(unreachable);
        const old = Object.assign(native.add('movesense'), { lacks: [DRIVERS.movesense.service] });
        await connect(3);
        hub.scan();
        await pass(30_000);
        expect(hub.sensors.get()[3]).toMatchObject({ status: 'available', problem: DRIVERS.movesense.withoutService });
        expect([old.attempts, old.connected, unreachable.mock.calls]).toEqual([1, false, []]);
    });

    it('goes on trying a sensor that was streaming before its problem', async () => {
        const { peripheral, first, connectFirst, dropLinks } = await open();
        await connectFirst();
        peripheral.lacks = [DRIVERS.reference.service];
        dropLinks();
        await pass(10_000);
        expect(first()).toMatchObject({ status: 'lost', retrying: true, problem: DRIVERS.reference.withoutService });
        peripheral.lacks = [];
        await pass(6000);
        expect(first()).toMatchObject({ status: 'connected', problem: null });
    });

    it('shows real and mock sensors together in a development build', async () => {
        const { hub } = await openHub({ transport: withSimulator(bleRig(os).transport, new MockTransport(clock)) });
        hub.scan();
        await pass(500);
        for (const { id } of hub.sensors.get()) hub.connect(id);
        await pass(1000);
        const statuses = hub.sensors.get().map(({ status }) => status);
        expect(statuses).toEqual([...Array(3).fill('connected'), ...Array(3).fill('available')]);
    });
});

describe('Android', () => {
    it.each([
        [30, ['location']],
        [31, ['scan', 'connect']],
    ])('at API level %i asks for %j', async (version, permissions) => {
        const { transport, asked } = bleRig('android', version);
        await transport.checkRadio({ ask: true });
        expect(asked).toEqual(permissions);
    });

    it('gets past error 133', async () => {
        const { transport, native } = bleRig('android');
        const { first, connectFirst } = await openHub({ transport });
        native.peripherals[0].gattFailures = 2;
        await connectFirst();
        await pass(1500);
        expect([first().status, native.peripherals[0].attempts]).toEqual(['connected', 3]);
    });

    it('stays within five scans in 30 s, and then scans again', async () => {
        const { transport, native } = bleRig('android');
        const { hub } = await openHub({ transport });
        for (let visit = 0; visit < 8; visit++) {
            const stop = hub.scan();
            await pass(1000);
            stop();
        }
        hub.scan();
        await pass(25_000);
        expect([native.misuses, native.scanning]).toEqual([[], true]);
    });

    it('reports location off steadily, and clears it unprompted', async () => {
        const { transport, native } = bleRig('android', 30);
        const { hub } = await openHub({ transport });
        native.locationOn = false;
        hub.scan();
        await pass(500);
        const states = [hub.radio.get()];
        hub.radio.subscribe((state) => states.push(state));
        await pass(60_000);
        native.locationOn = true;
        await pass(9000);
        expect([states, hub.sensors.get().length, native.misuses]).toEqual([['locationOff', 'ready'], 3, []]);
    });
});
