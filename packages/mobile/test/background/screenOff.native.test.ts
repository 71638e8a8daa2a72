import { LIMITS } from '@cricket/shared/contract';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { absenceOf } from '../../src/services/sensors/absence';
import { bleRig, openHub, pass } from '../sensors/rigs';
import { openPhone } from './phone';

const MINUTE = 60_000;

let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-01-04T17:00:00Z') }));
afterEach(() => void jest.clearAllTimers());

async function pocket(...choice: Parameters<typeof openPhone>) {
    phone = await openPhone(...choice);
    await phone.start();
    await pass(1000);
    phone.system.leave();
}

/** Quicker than `pass` while nothing is connecting, as promises need to settle only now and then. */
async function stream(ms: number) {
    for (let passed = 0; passed < ms; passed += 1000) {
        jest.advanceTimersByTime(1000);
        await pass(0);
    }
}

const sensorCues = () => phone.cues.filter((kind) => kind.startsWith('sensor'));

describe.each(['android', 'ios'] as const)('with the screen off on %s', (os) => {
    afterEach(() => expect(phone.faults()).toEqual([]));

    it('records two hours through three outages, ends itself, and lets the sensor go', async () => {
        await pocket(os);
        const outages = new Map([
            [20, 10_000],
            [50, 70_000],
            [80, 10 * MINUTE],
        ]);
        let swings = 0;
        const startedAt = Date.now();
        for (let turn = 0; Date.now() - startedAt < LIMITS.sessionMs - 30_000; turn++) {
            const outage = outages.get(turn);
            if (outage) {
                phone.outOfRange(outage);
                await pass(outage + 10_000);
            }
            phone.swing();
            swings++;
            await stream(20_000);
        }
        expect(phone.system.notification).toBe(os === 'android' ? `Recording: ${swings} shots` : null);
        await pass(MINUTE);

        const [session] = await phone.sessions();
        expect(session.eventCount).toBe(swings);
        expect(swings).toBeGreaterThan(300);
        const unheardSec = LIMITS.sessionMs / 1000 - session.durationSec;
        expect(unheardSec).toBeGreaterThan(670);
        expect(unheardSec).toBeLessThan(700);
        expect(phone.cues.filter((kind) => kind === 'measured')).toHaveLength(swings);
        expect(sensorCues()).toEqual(Array(3).fill(['sensorLost', 'sensorBack']).flat());
        expect(phone.cues.at(-1)).toBe('timeLimit');
        expect([phone.sensor.connected, phone.system.service, phone.system.notification]).toEqual([false, 'stopped', null]);
    }, 240_000);

    it.each(['witmotion', 'polar', 'movesense'] as const)('sets a %s up again when it comes back', async (kind) => {
        await pocket(os, kind);
        phone.outOfRange(90_000);
        await pass(105_000);
        phone.swing();
        await pass(3000);
        expect([sensorCues(), phone.live().totals.eventCount]).toEqual([['sensorLost', 'sensorBack'], 1]);
    });

    it('recovers a link that stays up and says nothing', async () => {
        await pocket(os);
        phone.silence(100_000);
        await pass(110_000);
        expect([sensorCues(), phone.live().status]).toEqual([['sensorLost', 'sensorBack'], 'recording']);
    });

    it('lets the sensor go at End, and brings it back with the app', async () => {
        await pocket(os);
        await phone.recorder.keep();
        await pass(2000);
        expect([phone.sensor.connected, phone.system.service]).toEqual([false, 'stopped']);
        await pass(5 * MINUTE);
        phone.system.return();
        await pass(1000);
        expect(phone.hub.sensors.get()[0].status).toBe('connected');
    });

    it('neither streams nor scans when nothing is recorded', async () => {
        phone = await openPhone(os);
        phone.hub.scan();
        await pass(500);
        phone.system.leave();
        await pass(1000);
        expect([phone.sensor.connected, phone.native.scanning]).toEqual([false, false]);
        phone.system.return();
        await pass(1000);
        expect([phone.sensor.connected, phone.native.scanning]).toEqual([true, true]);
    });

    it('waits for a sensor without the permission, names the cause, and resumes once it is given', async () => {
        await pocket(os);
        phone.setPermitted(false);
        phone.outOfRange(0);
        phone.system.return();
        await pass(2 * MINUTE);
        expect([phone.live().status, absenceOf(phone.hub.sensors.get()[0], phone.hub.radio.get())]).toEqual([
            'waiting',
            'permission',
        ]);
        phone.system.leave();
        phone.setPermitted(true);
        phone.system.return();
        await pass(1000);
        expect(phone.live().status).toBe('recording');
    });
});

describe('Android’s service', () => {
    afterEach(() => expect(phone.faults()).toEqual([]));

    it('shows the count, and says when the recording waits', async () => {
        await pocket('android');
        phone.swing();
        await pass(3000);
        expect(phone.system.notification).toBe('Recording: 1 shot');
        phone.outOfRange(MINUTE);
        await pass(5000);
        expect(phone.system.notification).toBe('Paused until a sensor is back: 1 shot');
    });

    it.each([0, 100, 3000])('survives a session discarded after %i ms and another started at once', async (ms) => {
        phone = await openPhone('android');
        await phone.start();
        await pass(ms);
        await phone.recorder.discard();
        await phone.start();
        await pass(3000);
        expect(phone.system.notification).toBe('Recording: 0 shots');
        await phone.recorder.discard();
        await pass(2000);
        expect(phone.system.service).toBe('stopped');
    });

    it('starts when the app returns, if it was refused as the app left', async () => {
        phone = await openPhone('android');
        await phone.start();
        phone.system.leave();
        await pass(1000);
        expect([phone.system.service, phone.system.timersRun]).toEqual(['stopped', false]);
        phone.system.return();
        await pass(1000);
        expect(phone.system.service).toBe('running');
    });
});

it('resumes on Android without the permission, and connects to nothing', async () => {
    const before = bleRig('android');
    const { hub, stored, connectFirst, first } = await openHub(before);
    await connectFirst();
    hub.disconnect(first().id);
    await pass(100);

    const rig = bleRig('android');
    const relaunched = await openHub(rig, stored);
    relaunched.hub.expect(first().id);
    await pass(MINUTE);
    expect([absenceOf(relaunched.first(), relaunched.hub.radio.get()), rig.misuses]).toEqual(['permission', []]);
});

it('reaches the last of six lost sensors on Android while the rest stay switched off', async () => {
    const rig = bleRig('android');
    for (let more = 0; more < 3; more++) rig.add('reference');
    const { hub, connect } = await openHub(rig);
    hub.mostInUse = 6;
    await connect(0, 1, 2, 3, 4, 5);
    await pass(1000);
    hub.follow({ visible: true, recording: true });
    rig.silence(Infinity);
    rig.dropLinks();
    await pass(20_000);
    rig.native.peripherals[5].silentUntil = 0;
    await pass(15_000);
    expect([hub.sensors.get().map(({ status }) => status), rig.misuses]).toEqual([[...Array(5).fill('lost'), 'connected'], []]);
});

it('drops a link that iOS kept up when it ended the app', async () => {
    const { native, transport } = bleRig('ios');
    const [sensor] = native.peripherals;
    sensor.connected = true;
    native.restored = [sensor];
    await transport.checkRadio({ ask: false });
    await pass(500);
    expect(sensor.connected).toBe(false);
});
