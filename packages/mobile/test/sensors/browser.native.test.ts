import { DRIVERS } from '@cricket/shared/sensor';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { MockTransport } from '../../src/services/sensors/mock/mockTransport';
import { withSimulator } from '../../src/services/sensors/mock/withSimulator';
import { Peripheral } from './peripheral';
import { clock, openHub, pass, webRig } from './rigs';

beforeEach(() => void jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => void jest.clearAllTimers());

/** A page, newly loaded. */
async function load(stored?: Map<string, string>) {
    const rig = webRig();
    const app = await openHub(rig, stored);
    const notices: string[] = [];
    app.hub.notices.subscribe((notice) => notices.push(notice));
    const pick = async (peripheral: Peripheral | null, tap = () => void app.hub.choose()) => {
        rig.bluetooth.pick = peripheral;
        tap();
        await pass(2000);
    };
    return { ...rig, ...app, notices, pick };
}

const witmotion = (id: string) => new Peripheral(id, 'witmotion');

it('says nothing when the chooser is cancelled, and why when it is refused or there is no room', async () => {
    const { hub, notices, pick, setPowered } = await load();
    await pick(null);
    expect([notices, hub.sensors.get()]).toEqual([[], []]);
    for (const id of ['a', 'b', 'c', 'd']) await pick(witmotion(id));
    expect(hub.sensors.get().map(({ status }) => status)).toEqual(['connected', 'connected', 'connected', 'available']);
    setPowered(false);
    await pick(witmotion('e'));
    expect(notices).toEqual([expect.stringMatching(/^Up to 3 sensors/), expect.stringMatching(/Turn Bluetooth on/)]);
});

it('knows a renamed sensor by its service', async () => {
    const { first, pick } = await load();
    const renamed = Object.assign(witmotion('a'), { name: 'My bat' });
    renamed.twin.advertisedServices.push(DRIVERS.witmotion.service);
    await pick(renamed);
    expect(first()).toMatchObject({ status: 'connected', kind: 'witmotion' });
});

it('passes nothing on from a sensor that is still being set up', async () => {
    const { samples, pick } = await load();
    await pick(witmotion('a'));
    expect(Math.max(...samples.slice(1).map(({ t }, index) => t - samples[index].t))).toBeLessThan(13);
});

it('gives a slow discovery time to finish when a lost sensor returns', async () => {
    const { bluetooth, first, pick, silence } = await load();
    await pick(witmotion('a'));
    bluetooth.discoveryMs = 6000;
    silence(10_000);
    await pass(20_000);
    expect(first().status).toBe('connected');
});

it('lets go of a cancelled attempt that an older browser finishes anyway', async () => {
    const { bluetooth, hub, pick } = await load();
    bluetooth.cancelsAttempts = false;
    const peripheral = Object.assign(witmotion('a'), { silentUntil: Date.now() + 3000 });
    await pick(peripheral);
    hub.disconnect('a');
    await pass(3000);
    expect(peripheral.connected).toBe(false);
});

it('offers Reconnect at once for a sensor that the browser has forgotten, and opens the chooser for it', async () => {
    const { bluetooth, hub, first, pick } = await load();
    const peripheral = witmotion('a');
    await pick(peripheral);
    bluetooth.devices.get(peripheral)!.forgotten = true;
    bluetooth.dropLinks();
    await pass(3500);
    expect(first()).toMatchObject({ status: 'lost', retrying: false, mustChoose: true });
    await pick(peripheral, () => hub.connect('a'));
    expect(first()).toMatchObject({ status: 'connected', mustChoose: false });
});

it('streams a chosen sensor beside a mock one, whatever the state of the real radio', async () => {
    const rig = webRig();
    const { hub, connectFirst } = await openHub({ transport: withSimulator(rig.transport, new MockTransport(clock)) });
    await connectFirst();
    rig.bluetooth.pick = witmotion('a');
    await hub.choose();
    await pass(2000);
    const connected = hub.sensors.get().filter(({ status }) => status === 'connected');
    expect(connected.map(({ kind, mount }) => `${kind} ${mount}`)).toEqual(['reference bat', 'witmotion wrist']);
    rig.setPowered(false);
    await hub.wake();
    expect(hub.radio.get()).toBe('ready');
});

describe('after a reload', () => {
    async function reloadedWith(...ids: string[]) {
        const { hub, pick, stored } = await load();
        for (const id of ids) {
            await pick(witmotion(id));
            hub.rename(id, `Mine ${id}`);
        }
        hub.setMount(ids[0], 'forearm');
        return load(stored);
    }

    it('waits for a tap, and opens no chooser by itself', async () => {
        const { bluetooth, hub, first } = await reloadedWith('a');
        await hub.wake();
        await pass(30_000);
        expect(first()).toMatchObject({ status: 'available', mustChoose: true, name: 'Mine a' });
        expect(bluetooth.prompts).toBe(0);
    });

    it.each(['a', 'made-up-anew'])('a sensor added again with the address %s keeps its id, name and mount', async (address) => {
        const { hub, pick } = await reloadedWith('a');
        await pick(witmotion(address));
        expect(hub.sensors.get()).toMatchObject([{ id: 'a', status: 'connected', name: 'Mine a', mount: 'forearm' }]);
    });

    it('tells namesakes apart by their addresses, or else by the row that was tapped', async () => {
        const { hub, pick } = await reloadedWith('a', 'b', 'c');
        const connected = () => hub.sensors.get().flatMap(({ id, status }) => (status === 'connected' ? id : []));
        await pick(witmotion('c'), () => hub.connect('a'));
        expect(connected()).toEqual(['c']);
        await pick(witmotion('made-up-anew'), () => hub.connect('b'));
        expect([connected(), hub.sensors.get().length]).toEqual([['b', 'c'], 3]);
    });

    it('does not take another kind of sensor for the one whose row was tapped', async () => {
        const { hub, pick } = await reloadedWith('a');
        await pick(new Peripheral('other', 'movesense'), () => hub.connect('a'));
        expect(hub.sensors.get()).toMatchObject([
            { status: 'available' },
            { status: 'connected', kind: 'movesense', mount: 'bat' },
        ]);
    });

    it('offers Reconnect for a resumed recording, with one chooser for each tap', async () => {
        const { bluetooth, hub, pick } = await reloadedWith('a', 'b');
        for (const id of ['a', 'b']) hub.expect(id);
        expect(hub.sensors.get()).toMatchObject(Array(2).fill({ status: 'lost', retrying: false }));
        await pick(witmotion('b'), () => ['a', 'b'].forEach((id) => hub.connect(id)));
        expect([bluetooth.prompts, hub.sensors.get().map(({ status }) => status)]).toEqual([1, ['lost', 'connected']]);
    });
});
