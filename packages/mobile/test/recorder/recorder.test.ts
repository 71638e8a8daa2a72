import { LIMITS, uploadSchema } from '@cricket/shared/contract';
import { describe, expect, it } from '@jest/globals';
import { cueWords } from '../../src/services/recorder/cueWords';
import { OWNER, recordingRig, Rig } from './rig';

const HOUR_MS = 3_600_000;

const spoken = (rig: Rig) => rig.cues.flatMap((cue) => cueWords(cue, 'kmh') ?? []);
const lengthOf = ({ startedAt, endedAt }: { startedAt: string; endedAt: string }) => Date.parse(endedAt) - Date.parse(startedAt);

async function keep(rig: Rig) {
    await rig.recorder.keep();
    const sessions = await rig.sessions();
    expect(sessions).toHaveLength(1);
    // The server must accept whatever the recorder makes.
    await uploadSchema.validate(sessions[0]);
    return sessions[0];
}

describe('recording', () => {
    it('counts a swing seen by two sensors once, and stores every sample of both', async () => {
        const rig = await recordingRig(['wrist', 'bat']);
        await rig.swing();
        expect(rig.live.lastCounted?.peakSpeedKmh).toBeCloseTo(56.5, 1);
        expect(rig.cues.map(({ kind }) => kind)).toEqual(['counted', 'measured']);
        await rig.run(20_000);

        expect(await keep(rig)).toMatchObject({ eventCount: 1, durationSec: 23, mainMount: 'bat', sensorMounts: ['wrist', 'bat'] });
        expect([rig.storedSamples('bat').length, rig.storedSamples('wrist').length]).toEqual([2300, 2300]);
        expect(rig.subscriptions).toBe(0);
    });

    it('needs a connected sensor, and starts and ends once however often it is tapped', async () => {
        const rig = new Rig();
        await rig.launch();
        rig.change(rig.wearables[0], { status: 'available' });
        await expect(rig.start()).rejects.toThrow('Connect a sensor first');
        await rig.run(100);
        await Promise.all([rig.start(), rig.start()]);
        await Promise.all([rig.recorder.keep(), rig.recorder.keep()]);
        expect(await rig.sessions()).toHaveLength(1);
    });

    it('carries on when the screen that was watching goes away', async () => {
        const rig = await recordingRig();
        const leave = rig.recording.state.subscribe(() => {});
        await rig.swing();
        leave();
        await rig.swing();
        expect(rig.live).toMatchObject({ status: 'recording', totals: { eventCount: 2 } });
    });

    it('leaves a pause out of the count and the duration, and ignores the calendar', async () => {
        const rig = await recordingRig();
        rig.recording.setPaused(true);
        await rig.swing();
        rig.calendarMs -= HOUR_MS;
        rig.recording.setPaused(false);
        await rig.swing();
        const session = await keep(rig);
        expect(session).toMatchObject({ eventCount: 1, durationSec: 3 });
        expect(lengthOf(session)).toBe(5000);
    });

    it('keeps "Not a shot" when the figures are revised afterwards, and can undo it', async () => {
        const rig = await recordingRig();
        await rig.swing(900);
        rig.wearables[0].motion.swing({ peakDps: 1200, durationMs: 150 });
        while (rig.live.totals.eventCount < 2) await rig.run(10);
        const id = rig.live.correctable?.id ?? '';
        rig.recording.correct(id, 'setAside');
        await rig.run(2000);
        expect(rig.live).toMatchObject({ totals: { eventCount: 1 }, correctable: { id, status: 'setAside' } });
        expect(spoken(rig)).toEqual(['42']);
        rig.recording.correct(id, 'counted');
        expect((await keep(rig)).eventCount).toBe(2);
    });

    it('shows the same totals as the stored session, whatever is corrected on the way', async () => {
        const rig = await recordingRig();
        for (const [position, peakDps] of [900, 1900, 1500, 700, 1100, 1300].entries()) {
            await rig.swing(peakDps);
            if (position % 2) rig.recording.correct(rig.live.correctable?.id ?? '', 'setAside');
        }
        const { totals, lastCounted } = rig.live;
        const session = await keep(rig);
        expect(session).toMatchObject({ ...totals, eventCount: 3 });
        expect(lastCounted?.id).toBe(session.events[4].id);
    });

    it('gives a sensor that is moved to another mount a new key', async () => {
        const rig = await recordingRig(['bat', 'wrist']);
        rig.change(rig.wearables[0], { mount: 'wrist' });
        await rig.swing();
        expect(rig.live.sensors.map(({ sensorId }) => sensorId)).toEqual(['bat', 'wrist', 'wrist-2']);
        expect(await keep(rig)).toMatchObject({ eventCount: 1, mainMount: 'wrist', signalLoss: [] });
    });

    it('says once that 60 deliveries have been passed', async () => {
        const rig = await recordingRig(['wrist'], 'bowling');
        const warnings = () => rig.cues.filter(({ kind }) => kind === 'longSpell').length;
        for (let ball = 1; ball <= 62; ball++) {
            await rig.swing();
            expect(warnings()).toBe(ball > 60 ? 1 : 0);
        }
    });

    it('leaves nothing behind when discarded', async () => {
        const rig = await recordingRig();
        await rig.swing();
        await rig.recorder.discard();
        await rig.launch();
        expect(rig.recorder.state.get().interrupted).toEqual([]);
        expect([await rig.sessions(), rig.storedSamples('bat')]).toEqual([[], []]);
    });

    it('outlasts a sign-out, and is kept for its owner when someone else signs in', async () => {
        const rig = await recordingRig();
        await rig.recorder.setOwner(null);
        await rig.swing();
        await rig.recorder.setOwner('someone-else');
        expect(rig.recorder.state.get()).toEqual({ recordings: [], interrupted: [], keptIds: [], net: null });
        expect(await rig.sessions()).toMatchObject([{ playerId: OWNER, eventCount: 1 }]);
    });

    it('ends by itself at two hours, pauses included', async () => {
        const rig = await recordingRig();
        await rig.swing();
        rig.recording.setPaused(true);
        rig.skip(LIMITS.sessionMs - 6000);
        rig.recording.setPaused(false);
        await rig.swing();
        await rig.run(2000);

        const [session] = await rig.sessions();
        expect(rig.recorder.state.get()).toMatchObject({ recordings: [], keptIds: [session.id] });
        expect(session).toMatchObject({ eventCount: 2, durationSec: 6 });
        expect(lengthOf(session)).toBe(LIMITS.sessionMs);
        expect(rig.storedSamples('bat').at(-1)?.t).toBe(LIMITS.sessionMs - 10);
        expect(spoken(rig).at(-1)).toMatch(/Two hours/);
    });
});

describe('a lost sensor', () => {
    it('pauses the session until it is back, and its silence is recorded', async () => {
        const rig = await recordingRig();
        rig.wearables[0].silent = true;
        await rig.run(4000);
        expect(rig.live.status).toBe('waiting');
        rig.wearables[0].silent = false;
        await rig.swing();
        expect(rig.live.status).toBe('recording');
        expect(spoken(rig)).toEqual(['bat sensor lost. Recording paused.', 'bat sensor is back.', '57']);
        expect(await keep(rig)).toMatchObject({ eventCount: 1, durationSec: 6, signalLoss: [{ sensorId: 'bat', lostSec: 4 }] });
    });

    it('does not end a pause made by the user when it returns', async () => {
        const rig = await recordingRig();
        rig.recording.setPaused(true);
        rig.wearables[0].silent = true;
        await rig.run(4000);
        rig.wearables[0].silent = false;
        await rig.swing();
        expect(rig.live.status).toBe('paused');
        expect(await keep(rig)).toMatchObject({ eventCount: 0, signalLoss: [] });
    });

    it('leaves the others recording', async () => {
        const rig = await recordingRig(['bat', 'wrist']);
        rig.wearables[0].silent = true;
        await rig.run(4000);
        await rig.swing();
        expect(rig.live).toMatchObject({ status: 'recording', lastCounted: { mount: 'wrist' } });
    });
});

describe('in the background', () => {
    async function leftAlone(): Promise<Rig> {
        const rig = await recordingRig();
        await rig.swing();
        rig.recorder.setInBackground(true);
        rig.skip(20_000);
        return rig;
    }

    it('a forgotten session ends when the phone wakes, without the time that it slept', async () => {
        const rig = await leftAlone();
        rig.sleep(9 * HOUR_MS);
        rig.recorder.setInBackground(false);
        await rig.settled();
        const [session] = await rig.sessions();
        expect(session).toMatchObject({ eventCount: 1, durationSec: 6 });
        expect(lengthOf(session)).toBe(LIMITS.sessionMs);
    });

    it.each(['app', 'sensor'])('a shorter sleep is a gap, when the %s comes back first', async (first) => {
        const rig = await leftAlone();
        rig.sleep(HOUR_MS);
        if (first === 'app') rig.recorder.setInBackground(false);
        await rig.swing();
        const session = await keep(rig);
        expect(session).toMatchObject({ eventCount: 2, durationSec: 8 });
        expect(session.events[1].t - session.events[0].t).toBeCloseTo(HOUR_MS + 22_000, -2);
    });

    it('a calendar that is put back rewinds nothing', async () => {
        const rig = await leftAlone();
        rig.calendarMs -= HOUR_MS;
        rig.recorder.setInBackground(false);
        expect(lengthOf(await keep(rig))).toBe(23_000);
    });

    it.each([false, true])(
        'a calendar that is put forward while packets arrive is ignored (background: %s)',
        async (inBackground) => {
            const rig = await recordingRig();
            rig.recorder.setInBackground(inBackground);
            await rig.run(1000);
            rig.calendarMs += 3 * HOUR_MS;
            await rig.run(1000);
            rig.recorder.setInBackground(false);
            expect(lengthOf(await keep(rig))).toBe(3000);
        }
    );

    it('packets are saved, and the time limit holds, with no timer running', async () => {
        const rig = await recordingRig();
        rig.timersStopped = true;
        await rig.run(5000);
        expect(rig.storedSamples('bat').length).toBeGreaterThan(450);
        rig.skip(LIMITS.sessionMs - 7000);
        await rig.run(1500);
        expect(await rig.sessions()).toHaveLength(1);
    });
});

describe('after the app is killed', () => {
    it('has a swing that was shown, although its write never reached the database', async () => {
        const rig = await recordingRig();
        rig.wearables[0].motion.swing({ peakDps: 1200, durationMs: 150 });
        rig.stopWrites();
        while (rig.live.totals.eventCount === 0) await rig.run(10);
        await rig.launch();
        expect(rig.recorder.state.get().interrupted[0].count).toBe(1);
        const session = await keep(rig);
        expect(lengthOf(session)).toBeGreaterThan(session.events[0].t);
        expect(rig.notes.size).toBe(0);
    });

    it('saves a swing at once if it could not be noted down, and otherwise within 0.2 s', async () => {
        const rig = await recordingRig();
        const saved = () => rig.file.prepare('SELECT count(*) FROM recording_events').pluck().get();
        async function showSwing(count: number) {
            rig.wearables[0].motion.swing({ peakDps: 1200, durationMs: 150 });
            while (rig.live.totals.eventCount < count) await rig.run(10);
            await rig.settled();
        }
        await showSwing(1);
        expect(saved()).toBe(0);
        await rig.run(200);
        expect(saved()).toBe(1);

        await rig.run(2000);
        rig.notes.set = () => {
            throw new Error('QuotaExceededError');
        };
        await showSwing(2);
        expect(saved()).toBe(2);
    });

    it('opens when the kill cut a note short', async () => {
        const rig = await recordingRig();
        await rig.swing();
        rig.notes.set(rig.recording.id, '{"progress":{"sta');
        await rig.launch();
        expect((await keep(rig)).eventCount).toBe(1);
    });

    describe.each([
        ['an old counter', 5_000_000],
        ['a counter that has just begun', 0],
    ])('with %s', (_name, counter) => {
        async function killedAfterSwing(deadMs: number) {
            const rig = new Rig();
            rig.wearables[0].counter = counter;
            await rig.launch();
            await rig.start();
            await rig.run(1000);
            await rig.swing();
            await rig.launch(deadMs);
            await rig.recorder.resumeInterrupted();
            return rig;
        }

        it.each([
            [5000, 0],
            [60_000, 0],
            [60_000, 50],
        ])('does not count a swing again that is repeated %i ms later, after %i ms of new packets', async (deadMs, newMs) => {
            const rig = await killedAfterSwing(deadMs);
            const repeats = [...rig.wearables[0].recent];
            await rig.run(newMs);
            for (const packet of repeats) rig.deliver(rig.wearables[0], packet);
            await rig.run(2000);
            expect((await keep(rig)).eventCount).toBe(1);
            expect(rig.storedSamples('bat')).toHaveLength(500 + newMs / 10);
        });

        it('counts a new swing from a sensor that restarted meanwhile', async () => {
            const rig = await killedAfterSwing(5000);
            rig.wearables[0].counter = 900;
            await rig.swing(1500);
            expect((await keep(rig)).eventCount).toBe(2);
        });
    });

    it.each([
        [5_000_000, 0],
        [5_000_000, 50],
        [20_000, 0],
        [20_000, 50],
    ])(
        'does not count again a repeated swing whose samples were never stored (counter %i, %i ms of new packets)',
        async (counter, newMs) => {
            const rig = new Rig();
            const [bat] = rig.wearables;
            bat.counter = counter;
            await rig.launch();
            await rig.start();
            await rig.run(1000);
            rig.stopWrites();
            await rig.run(20_000);
            await rig.swing();
            const repeats = [...bat.recent];
            await rig.launch(60_000);
            await rig.recorder.resumeInterrupted();
            await rig.run(newMs);
            for (const packet of repeats) rig.deliver(bat, packet);
            await rig.run(2000);
            await rig.swing(1500);
            expect((await keep(rig)).events.map(({ peakAngularSpeedDps }) => Math.round(peakAngularSpeedDps / 100))).toEqual([
                12, 15,
            ]);
        }
    );

    it.each([
        [1000, 50],
        [1000, 1000],
        [30_000, 50],
    ])(
        'does not take a young counter’s repeats for a restart, %i ms later and after %i ms of new packets',
        async (deadMs, newMs) => {
            const rig = new Rig();
            const [bat] = rig.wearables;
            bat.counter = 2000;
            await rig.launch();
            await rig.start();
            await rig.run(1000);
            rig.stopWrites();
            bat.motion.swing({ peakDps: 1200, durationMs: 150 });
            while (rig.live.totals.eventCount === 0) await rig.run(10);
            const repeats = [...bat.recent];
            await rig.launch(deadMs);
            await rig.recorder.resumeInterrupted();
            await rig.run(newMs);
            for (const packet of repeats) rig.deliver(bat, packet);
            await rig.run(2000);
            expect(rig.live.totals.eventCount).toBe(1);

            // A restart over the same counts is still believed.
            bat.silent = true;
            await rig.run(1500);
            Object.assign(bat, { silent: false, counter: 1400 });
            await rig.run(1500);
            await rig.swing(1500);
            expect((await keep(rig)).eventCount).toBe(2);
        }
    );

    it('does not count a swing again when a second sensor had yet to deliver it', async () => {
        const rig = await recordingRig(['bat', 'wrist']);
        const [, wrist] = rig.wearables;
        const backlog = (wrist.held = []);
        await rig.swing();
        wrist.held = null;
        await rig.launch(5000);
        await rig.recorder.resumeInterrupted();
        for (const packet of backlog) rig.deliver(wrist, packet);
        await rig.run(2000);
        expect((await keep(rig)).eventCount).toBe(1);
    });

    it('reports a sensor that does not come back as lost, but not one that the user had disconnected', async () => {
        const rig = await recordingRig(['bat', 'wrist', 'forearm']);
        const [, wrist, forearm] = rig.wearables;
        rig.change(forearm, { status: 'available' });
        forearm.silent = true;
        await rig.run(2000);
        wrist.silent = true;
        await rig.launch(5000);
        await rig.recorder.resumeInterrupted();
        await rig.run(10_000);
        expect(spoken(rig)).toEqual(['wrist sensor lost.']);
        expect((await keep(rig)).signalLoss).toEqual([{ sensorId: 'wrist', mount: 'wrist', lostSec: 10 }]);
    });

    it('finishes at the last stored sample, with every event', async () => {
        const rig = await recordingRig();
        for (const waitMs of [2000, 7000, 8000]) {
            await rig.run(waitMs);
            await rig.swing();
        }
        await rig.run(990);
        await rig.launch(HOUR_MS);
        expect(rig.recorder.state.get().interrupted).toMatchObject([{ count: 3, canResume: true }]);

        const session = await keep(rig);
        expect(session).toMatchObject({ eventCount: 3, syncState: 'local' });
        expect(lengthOf(session)).toBeLessThanOrEqual(25_000);
        expect(rig.storedSamples('bat').length).toBeGreaterThanOrEqual(2300);
    });

    it.each([3000, -HOUR_MS])('resumes into the same chunk without overwriting it, %i ms later by the calendar', async (deadMs) => {
        const rig = await recordingRig();
        await rig.swing();
        const before = rig.storedSamples('bat');
        await rig.launch(deadMs);
        await rig.recorder.resumeInterrupted();
        await rig.swing();

        expect(await keep(rig)).toMatchObject({ eventCount: 2, durationSec: 5, sensorMounts: ['bat'] });
        const after = rig.storedSamples('bat');
        expect(after.slice(0, before.length)).toEqual(before);
        expect(after).toHaveLength(before.length + 200);
    });

    it('is never two seconds of samples short for any of three sensors', async () => {
        const rig = await recordingRig(['bat', 'wrist', 'forearm']);
        for (let nowMs = 1490; nowMs < 13_000; nowMs += 490) {
            await rig.run(490);
            for (const { sensorId } of rig.live.sensors)
                expect(nowMs - (rig.storedSamples(sensorId).at(-1)?.t ?? 0)).toBeLessThan(2000);
        }
    });

    it('can only finish once two hours have passed', async () => {
        const rig = await recordingRig();
        await rig.launch(2 * HOUR_MS);
        expect(rig.recorder.state.get().interrupted[0].canResume).toBe(false);
        await rig.recorder.resumeInterrupted();
        expect(rig.recorder.state.get().recordings).toEqual([]);
        expect(await rig.sessions()).toHaveLength(1);
    });
});

describe('when the database refuses writes', () => {
    it('says so at once, and loses nothing when it recovers', async () => {
        const rig = await recordingRig();
        rig.file.pragma('query_only = ON');
        await rig.swing();
        expect(rig.live.saveFailed).toBe(true);
        await rig.run(20_000);
        rig.file.pragma('query_only = OFF');
        await rig.run(1000);
        expect(rig.live.saveFailed).toBe(false);
        expect(rig.errors).toMatchObject([{ code: 'SQLITE_READONLY' }]);
        expect((await keep(rig)).eventCount).toBe(1);
        expect(rig.storedSamples('bat')).toHaveLength(2400);
    });

    it('holds an ended session until it can be kept', async () => {
        const rig = await recordingRig();
        rig.file.pragma('query_only = ON');
        await rig.swing();
        await expect(rig.recorder.keep()).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
        expect(rig.live).toMatchObject({ status: 'stopped', saveFailed: true });
        await rig.run(5000);
        rig.file.pragma('query_only = OFF');
        expect(await keep(rig)).toMatchObject({ eventCount: 1, durationSec: 3 });
    });
});

describe('when the storage is full', () => {
    it.each([0, 10])('gives up raw samples, says so, and keeps every swing and the End (%i pages left)', async (freePages) => {
        const rig = await recordingRig();
        await rig.run(120_000);
        rig.fillDisk(freePages);
        for (let swings = 0; swings < 90; swings++) await rig.swing();
        expect(rig.live).toMatchObject({ samplesGivenUp: true, saveFailed: false });
        expect(rig.reserveHeld).toBe(false);
        expect(rig.cues.filter(({ kind }) => kind === 'samplesGivenUp')).toHaveLength(1);
        expect(rig.file.prepare('SELECT count(*) FROM recording_events').pluck().get()).toBe(90);

        expect((await keep(rig)).events).toHaveLength(90);
        expect(rig.file.prepare('SELECT message FROM notices').pluck().all()).toEqual([expect.stringMatching(/was full/)]);
    });

    it('makes room for End out of the samples', async () => {
        const rig = await recordingRig(['bat', 'wrist']);
        for (let swings = 0; swings < 40; swings++) await rig.swing();
        rig.fillDisk();
        expect((await keep(rig)).events).toHaveLength(40);
        expect(rig.storedSamples('bat').length).toBeGreaterThan(0);
    });

    it('keeps samples again in the next session', async () => {
        const rig = await recordingRig();
        await rig.run(30_000);
        rig.fillDisk();
        await rig.run(10_000);
        expect(rig.live.samplesGivenUp).toBe(true);
        await rig.recorder.discard();
        rig.fillDisk(1000);
        await rig.start();
        await rig.run(2000);
        expect([rig.live.samplesGivenUp, rig.reserveHeld, rig.storedSamples('bat').length]).toEqual([false, true, 200]);
    });
});
