import { readCaptureKind, SENSOR_KINDS } from '@cricket/shared/sensor';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { absenceOf } from '../../src/services/sensors/absence';
import { bleRig, mockRig, openHub, pass, type Rig, webRig } from './rigs';

const SCANNING = [
    ['the mock', mockRig],
    ['ble-plx on Android', () => bleRig('android')],
    ['ble-plx on iOS', () => bleRig('ios')],
] as const;
const RIGS: (readonly [string, () => Rig])[] = [...SCANNING, ['Web Bluetooth', webRig]];

let app: Awaited<ReturnType<typeof openHub>>;

beforeEach(() => void jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => void jest.clearAllTimers());

async function stepsOver(ms: number) {
    app.samples.length = 0;
    await pass(ms);
    return [...new Set(app.samples.slice(1).map(({ t }, index) => t - app.samples[index].t))];
}

describe.each(RIGS)('sensors over %s', (_name, makeRig) => {
    let rig: Rig;

    beforeEach(async () => {
        rig = makeRig();
        app = await openHub(rig);
    });

    afterEach(() => expect(rig.misuses).toEqual([]));

    it.each(SENSOR_KINDS.filter((kind) => kind !== 'reference'))(
        'sets up a %s from its factory state, and again when the link has dropped',
        async (kind) => {
            rig.add(kind);
            await app.connect(3);
            app.hub.scan();
            const sensor = () => app.hub.sensors.get().find((listed) => listed.kind === kind)!;
            for (let link = 0; link < 2; link++) {
                await pass(2500);
                expect(sensor()).toMatchObject({ status: 'connected', mount: 'bat', battery: expect.any(Number), problem: null });
                const steps = await stepsOver(10_000);
                expect(steps.filter((step) => step < 8 || step > 12)).toEqual([]);
                expect(app.samples.length).toBeGreaterThan(960);
                rig.dropLinks();
            }
            expect(app.hub.droppedFrames(sensor().id)).toBe(0);
            expect(readCaptureKind(app.hub.capture(sensor().id)!.split('\n')[0])).toBe(kind);
        }
    );

    it('connects, reads battery and firmware, and streams a sample every 10 ms', async () => {
        await app.connectFirst();
        expect(app.first()).toMatchObject({
            status: 'connected',
            battery: rig.battery,
            firmware: expect.stringMatching(/^\d\.\d\.\d[-a-z]*$/),
        });
        expect(await stepsOver(3000)).toEqual([10]);
        expect(app.samples).toHaveLength(300);
    });

    it('streams three sensors together, each on a mount of its own', async () => {
        await app.connect(0, 1, 2);
        expect(app.hub.sensors.get().map(({ mount }) => mount)).toEqual(['bat', 'wrist', 'forearm']);
        await stepsOver(3000);
        expect(app.samples).toHaveLength(900);
    });

    it('passes nothing on after Disconnect, and keeps the last battery level', async () => {
        await app.connectFirst();
        app.hub.disconnect(app.first().id);
        app.hub.scan();
        await stepsOver(10_000);
        expect(app.samples).toEqual([]);
        expect(app.first()).toMatchObject({ status: 'available', battery: rig.battery });
    });

    it.each([0, 2, 50, 150, 190])('survives a cancel %i ms into connecting, followed by Connect', async (ms) => {
        await app.connectFirst();
        app.hub.disconnect(app.first().id);
        await pass(500);
        app.hub.connect(app.first().id);
        expect(app.first().status).toBe('connecting');
        await pass(ms);
        app.hub.disconnect(app.first().id);
        app.hub.connect(app.first().id);
        await pass(1000);
        expect(await stepsOver(1000)).toEqual([10]);
    });

    it('is lost after 3 s of silence, and back with the first sample', async () => {
        await app.connectFirst();
        rig.silence(4000);
        await pass(2900);
        expect(app.first().status).toBe('connected');
        await pass(200);
        expect(app.first()).toMatchObject({ status: 'lost', retrying: true });
        await pass(1000);
        expect(app.first()).toMatchObject({ status: 'connected', retrying: false });
        expect(app.samples.every(({ status }) => status === 'connected')).toBe(true);
    });

    it('has one subscription after three reconnects', async () => {
        await app.connectFirst();
        for (let round = 0; round < 3; round++) {
            rig.silence(10_000);
            await pass(15_000);
            expect(app.first().status).toBe('connected');
        }
        expect(await stepsOver(3000)).toEqual([10]);
        expect(app.samples).toHaveLength(300);
    });

    it('retries every 5 s for 60 s, then waits for Reconnect', async () => {
        await app.connectFirst();
        const connect = jest.spyOn(rig.transport, 'connect');
        rig.silence(100_000);
        await pass(62_500);
        expect(app.first()).toMatchObject({ status: 'lost', retrying: true });
        await pass(45_000);
        expect(app.first()).toMatchObject({ status: 'lost', retrying: false });
        expect(connect).toHaveBeenCalledTimes(12);
        app.hub.connect(app.first().id);
        await pass(1000);
        expect(app.first().status).toBe('connected');
    });

    it('goes on trying during a recording, more slowly, and stops when it ends', async () => {
        await app.connectFirst();
        app.hub.follow({ visible: true, recording: true });
        rig.silence(300_000);
        await pass(70_000);
        expect(app.first()).toMatchObject({ status: 'lost', retrying: false });
        const connect = jest.spyOn(rig.transport, 'connect');
        await pass(200_000);
        expect(connect.mock.calls.length).toBeLessThanOrEqual(25);
        await pass(40_000);
        expect(app.first().status).toBe('connected');

        rig.silence(100_000);
        await pass(70_000);
        app.hub.follow({ visible: true, recording: false });
        await pass(60_000);
        expect(app.first().status).toBe('lost');
    });

    it('says why a sensor is away', async () => {
        const absence = () => absenceOf(app.first(), app.hub.radio.get());
        await app.connectFirst();
        expect(absence()).toBeNull();
        rig.silence(4000);
        await pass(3500);
        expect(absence()).toBe('noSignal');
        rig.setPowered(false);
        await pass(100);
        expect(absence()).toBe('bluetoothOff');
        rig.setPowered(true);
        await pass(2000);
        app.hub.disconnect(app.first().id);
        expect(absence()).toBe('disconnected');
    });

    it('treats Bluetooth going off as a lost sensor, and recovers when it comes on', async () => {
        await app.connectFirst();
        rig.setPowered(false);
        await pass(120_000);
        expect([app.hub.radio.get(), app.first().status]).toEqual(['off', 'lost']);
        rig.setPowered(true);
        await pass(1000);
        expect([app.hub.radio.get(), app.first().status]).toEqual(['ready', 'connected']);
    });

    it('reconnects an account’s sensors, names, mounts and checks kept, without a scan, and hides them from other accounts', async () => {
        await app.connectFirst();
        app.hub.setMount(app.first().id, 'forearm');
        app.hub.rename(app.first().id, '  Old faithful ');
        app.hub.setCheck(app.first().id, { passed: true, message: 'Fine' });
        await app.hub.switchAccount('dev');
        await stepsOver(1000);
        expect([app.hub.sensors.get(), app.samples]).toEqual([[], []]);

        const relaunched = await openHub(rig, app.stored);
        await pass(1000);
        expect(relaunched.hub.sensors.get()).toMatchObject([
            { status: 'connected', mount: 'forearm', name: 'Old faithful', check: { passed: true } },
        ]);
        relaunched.hub.rename(relaunched.first().id, ' ');
        expect(relaunched.first().name).toBe(relaunched.first().advertisedName);
        await relaunched.hub.eraseAccount('batter');
        expect(app.stored.size).toBe(0);
    });

    it('treats a sensor that a resumed recording expects as lost, until it answers', async () => {
        await app.connectFirst();
        rig.silence(40_000);
        app.hub.disconnect(app.first().id);
        app.hub.connect(app.first().id);
        app.hub.expect(app.first().id);
        await pass(35_000);
        expect(app.first()).toMatchObject({ status: 'lost', retrying: true });
        await pass(11_000);
        expect(app.first().status).toBe('connected');
    });

    it('says so when a sensor does not answer Connect', async () => {
        await app.connectFirst();
        const unreachable = jest.fn();
        app.hub.unreachable.subscribe(unreachable);
        rig.silence(60_000);
        app.hub.disconnect(app.first().id);
        app.hub.connect(app.first().id);
        await pass(25_000);
        expect(app.first().status).toBe('available');
        expect(unreachable).toHaveBeenCalledTimes(1);
    });
});

describe.each(SCANNING)('a scan over %s', (_name, makeRig) => {
    let rig: ReturnType<typeof makeRig>;

    beforeEach(async () => {
        rig = makeRig();
        app = await openHub(rig);
    });

    afterEach(() => expect(rig.misuses).toEqual([]));

    const mounts = () => app.hub.sensors.get().map(({ mount }) => mount);

    it('lists each sensor once, in a steady order', async () => {
        app.hub.scan();
        await pass(500);
        const ids = app.hub.sensors.get().map(({ id }) => id);
        await pass(15_000);
        expect([app.hub.sensors.get().map(({ id }) => id), ids.length]).toEqual([ids, 3]);
        expect(app.first()).toMatchObject({ status: 'available', battery: null, rssi: expect.any(Number) });
    });

    it('gives the first free mount to whichever sensor is connected, however many strangers are in range', async () => {
        await app.connect(2);
        expect(mounts()).toEqual(['wrist', 'wrist', 'bat']);
        app.hub.disconnect(app.hub.sensors.get()[2].id);
        expect(mounts()).toEqual(['bat', 'bat', 'bat']);
    });

    it('stops listing strangers that have gone, and keeps the user’s own sensor', async () => {
        await app.connect(1);
        const { id } = app.hub.sensors.get()[1];
        app.hub.disconnect(id);
        app.hub.scan();
        rig.setPowered(false);
        await pass(13_000);
        expect(app.hub.sensors.get()).toMatchObject([{ id, rssi: null }]);
    });

    it.each([
        ['off', 'setPowered'],
        ['denied', 'setPermitted'],
    ] as const)('reports the radio as %s, and scans once that is fixed', async (state, set) => {
        rig[set](false);
        app.hub.scan();
        await pass(2000);
        expect([app.hub.radio.get(), app.hub.sensors.get()]).toEqual([state, []]);
        rig[set](true);
        await app.hub.wake();
        await pass(2000);
        expect([app.hub.radio.get(), app.hub.sensors.get().length]).toEqual(['ready', 3]);
    });

    it('forgets a sensor, which stays listed as a stranger only while it is in range', async () => {
        await app.connectFirst();
        const { id } = app.first();
        app.hub.disconnect(id);
        const stopScan = app.hub.scan();
        await pass(2500);
        app.hub.forget(id);
        expect(app.first()).toMatchObject({ id, status: 'available', remembered: false, battery: null });
        expect((await openHub(rig, app.stored)).hub.sensors.get()).toEqual([]);

        stopScan();
        app.hub.connect(id);
        await pass(11_000);
        app.hub.forget(id);
        expect(app.hub.sensors.get().map((sensor) => sensor.id)).not.toContain(id);
        expect(await stepsOver(1000)).toEqual([]);
    });
});
