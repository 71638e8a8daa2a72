import { MotionPipeline } from '@cricket/shared/motion';
import type { Sample } from '@cricket/shared/sensor';
import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { MockTransport } from '../../src/services/sensors/mock/mockTransport';
import { clock, openHub, pass } from './rigs';

beforeEach(() => void jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => void jest.clearAllTimers());

async function connected() {
    const mock = new MockTransport(clock);
    const app = await openHub({ transport: mock });
    await app.connectFirst();
    app.samples.length = 0;
    return { mock, ...app, samples: () => app.samples.map(({ status: _status, ...sample }) => sample) };
}

it('gives one event at 56.5 km/h for a swing that three sensors see, and none for a short burst', async () => {
    const { mock, hub } = await connected();
    const speeds: number[] = [];
    const pipeline = new MotionPipeline({
        type: 'batting',
        onSample: () => {},
        onEvent: (event, final) => void (final && event.status === 'counted' && speeds.push(event.peakSpeedKmh)),
    });
    for (const { id, mount } of hub.sensors.get()) {
        hub.connect(id);
        pipeline.addSensor(id, mount);
    }
    const startedAt = clock.monotonic();
    hub.onSample((id, sample, arrivedAt) => pipeline.push(id, sample, arrivedAt - startedAt));
    await pass(2000);
    mock.swing();
    await pass(3000);
    mock.shortBurst();
    await pass(3000);
    pipeline.finish();
    expect(speeds).toEqual([expect.closeTo(56.5, 1)]);
});

it('catches up after the app is held up, without losing a packet or the sensor', async () => {
    const { hub, samples } = await connected();
    const statuses = new Set<string>();
    hub.sensors.subscribe(([sensor]) => statuses.add(sensor.status));
    jest.setSystemTime(Date.now() + 5000);
    await pass(3000);
    expect(samples()).toHaveLength(800);
    expect(statuses.has('lost')).toBe(false);
});

it('replays a recording with its own values and spacing, then goes back to rest', async () => {
    const { mock, samples } = await connected();
    const recording: Sample[] = [0, 10, 21, 30, 250].map((t, i) => ({
        t,
        ax: i,
        ay: -1 - i,
        az: 2048,
        gx: 900 * i,
        gy: 0,
        gz: -32768,
    }));
    mock.replay(recording);
    expect(mock.activity.get().replaying).toBe(true);
    await pass(1000);
    const sent = samples();
    expect(sent.slice(0, 5).map((sample) => ({ ...sample, t: sample.t - sent[0].t }))).toEqual(recording);
    expect(sent[5].t - sent[4].t).toBe(10);
    expect(mock.activity.get().replaying).toBe(false);
});

it('reconnects a sensor that version 1.0.0 remembered', async () => {
    const stored =
        '[{"id":"mock-91c0","name":"Mock sensor 91C0","mount":"forearm","firmware":"1.0.0-sim","lastBattery":51,"lastSeenAt":5,"autoConnect":true}]';
    const { first } = await openHub({ transport: new MockTransport(clock) }, new Map([['sensors.batter', stored]]));
    await pass(1000);
    expect(first()).toMatchObject({
        kind: 'reference',
        name: 'Mock sensor 91C0',
        mount: 'forearm',
        check: null,
        status: 'connected',
    });
});

it.each(['not json', '{}', '[{"id":"a","mount":"knee"}]'])('starts with no sensors when storage holds %s', async (text) => {
    const { hub } = await openHub({ transport: new MockTransport(clock) }, new Map([['sensors.batter', text]]));
    expect(hub.sensors.get()).toEqual([]);
});
