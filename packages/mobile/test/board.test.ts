import { describe, expect, it } from '@jest/globals';
import { countReaching, readTargetSpeed } from '@cricket/shared/training';
import { sensorTitle } from '../src/components/devices/labels';
import { durationText, eventClockText } from '../src/components/history/sessionText';
import { limitNotice, timeLimitNotice, troubleWith } from '../src/components/live/liveNotices';
import { targetText } from '../src/components/live/liveText';
import { breachNotices, lengthNotices, timeNotices } from '../src/components/summary/noticeText';
import { announcement } from '../src/services/recorder/cueWords';
import { EventLog } from '../src/services/recorder/eventLog';
import { recordingRig } from './recorder/rig';

const plain = (text) => text.replaceAll('\u00a0', ' ');

describe('corrections on the board', () => {
    function logOf(...statuses) {
        let ids = 0;
        const log = new EventLog([], () => `event-${ids++}`);
        statuses.forEach((status, key) =>
            log.record({ key, status, t: 2000 * key, peakAtMs: 2000 * key, peakSpeedKmh: 50 + key, mount: 'bat' }, true, 0)
        );
        return log;
    }

    it('sets aside the shot that is on the board, and not a soft one after it', () => {
        const log = logOf('counted', 'counted', 'soft', 'setAside');
        expect(log.summary()).toMatchObject({ lastCounted: { id: 'event-1' }, correctable: { id: 'event-1' } });
        log.correct('event-1', 'setAside');
        expect(log.summary()).toMatchObject({
            totals: { eventCount: 1, softCount: 1 },
            lastCounted: { id: 'event-0' },
            correctable: { id: 'event-1', status: 'setAside' },
            countedSpeedsKmh: [50],
        });
    });

    it('restores a ball that the detector set aside, however long ago, and saves that', () => {
        const log = logOf('setAside', 'counted', 'counted', 'setAside');
        expect(log.summary().setAside.map(({ id }) => id)).toEqual(['event-3', 'event-0']);
        log.takeChanged();
        log.correct('event-0', 'counted');
        expect(log.summary()).toMatchObject({
            totals: { eventCount: 3 },
            lastCounted: { id: 'event-2' },
            correctable: { id: 'event-2' },
        });
        log.correct('event-3', 'counted');
        expect(log.summary()).toMatchObject({ totals: { eventCount: 4 }, correctable: { id: 'event-3' }, setAside: [] });
        expect(log.takeChanged().map(({ id, status }) => `${id} ${status}`)).toEqual(['event-0 counted', 'event-3 counted']);
    });
});

describe('what is said', () => {
    const liveOf = (balls, net?) => ({
        details: { type: 'bowling', playerName: 'Sample Bowler', net },
        totals: { eventCount: balls },
        addedBalls: 0,
    });
    const measured = { kind: 'measured', event: { peakSpeedKmh: 70.2 } };

    it('calls each over, and the limit at its ball', () => {
        const said = (balls, left) => announcement(measured, liveOf(balls), 'kmh', left);
        const left = { balls: 8, reason: 'dayLimit' };
        expect([5, 6, 8, 9, 12].map((balls) => said(balls, left))).toEqual([
            '70',
            '70. Over.',
            "70. That is today's limit.",
            '70',
            "70. Over. Past today's limit.",
        ]);
        expect(said(1, { balls: 0, reason: 'daysInARow' })).toBe("70. Past today's limit.");
        expect(said(60, null)).toBe('70. Over. That is 60 deliveries.');
    });

    it('names the player in a net, and leaves the speeds to the tiles', () => {
        const said = (cue, balls) => announcement(cue, liveOf(balls, {}), 'kmh', null);
        expect(said(measured, 5)).toBeNull();
        expect(said({ kind: 'added' }, 6)).toBe('Sample Bowler. Over.');
        expect(said({ kind: 'sensorBack', mount: 'wrist' }, 6)).toBe('Sample Bowler. wrist sensor is back.');
    });
});

describe('what is shown', () => {
    it('names why a sensor is silent, and promises a resume only when one will come', () => {
        const told = (sensor, radio = 'ready') => {
            const { text, remedy } = troubleWith([{ status: 'lost', retrying: true, ...sensor }], radio, true);
            return `${text} [${remedy}]`;
        };
        expect(told({}, 'off')).toMatch(/^Bluetooth is off.*\[settings]/);
        expect(told({ retrying: false }, 'denied')).toMatch(/^Bluetooth permission is off.*\[settings]/);
        expect(told({})).toBe('No signal. Resumes when a sensor is back. [devices]');
        expect(told({ retrying: false })).toBe('No signal. Resumes when a sensor is back. [reconnect]');
        expect(told({ status: 'available', retrying: false })).toBe('Disconnected. Paused until you connect a sensor. [reconnect]');
        expect(troubleWith([{ status: 'connected' }, { status: 'available' }], 'ready', false)).toBeNull();
    });

    it('warns at the limit, at the 60th ball and before the two-hour end', () => {
        const left = { balls: 24, reason: 'dayLimit' };
        expect([23, 24, 26].map((balls) => limitNotice(balls, left))).toEqual([
            null,
            'That is today’s limit. Time to rest.',
            '2 balls past today’s limit. Time to rest.',
        ]);
        expect([59, 60].map((balls) => limitNotice(balls, null))).toEqual([null, '60 balls in one session. Time to rest.']);
        expect([114, 117].map((minutes) => timeLimitNotice(minutes * 60_000))).toEqual([null, expect.stringMatching(/in 3 min/)]);
    });

    it('tells two sensors on one mount apart', async () => {
        const { live } = await recordingRig(['wrist', 'wrist']);
        expect(live.sensors.map(sensorTitle)).toEqual(['Wrist', 'Wrist 2']);
    });

    it('counts the swings that read as the target or more', async () => {
        const rig = await recordingRig();
        for (const peakDps of [900, 1200, 1500]) await rig.swing(peakDps);
        expect(targetText(rig.live, 56.5, 'kmh')).toBe('Target 56.5 · 2 of 3 reached it');
        expect(countReaching([64.3, 64.2], readTargetSpeed('40', 'mph').kmh, 'mph')).toBe(1);
    });

    it('reads a target as people type it', () => {
        expect([' 62,5 ', '62.5 km/h', ''].map((typed) => readTargetSpeed(typed, 'kmh').kmh)).toEqual([62.5, 62.5, null]);
        for (const typed of ['fast', '5', '500', '40 mph', '-60'])
            expect(readTargetSpeed(typed, 'kmh').problem).toBe('Enter a speed from 10 to 160 km/h');
    });
});

describe('the Summary', () => {
    it('gives lengths that do not round seconds away', () => {
        expect([0, 42, 60, 83, 2530].map(durationText).map(plain)).toEqual(['0 s', '42 s', '1 min', '1 min 23 s', '42 min']);
    });

    it("times each ball by Live's clock, through a pause, a lost sensor and a kill, and explains the gap", async () => {
        const rig = await recordingRig(['wrist'], 'bowling');
        const liveClock = [];
        const bowl = async () => {
            await rig.run(2000);
            liveClock.push(rig.recording.elapsedMs);
            await rig.swing();
        };
        await bowl();
        rig.recording.setPaused(true);
        await rig.run(20_000);
        rig.recording.setPaused(false);
        await bowl();
        rig.wearables[0].silent = true;
        await rig.run(23_000);
        rig.wearables[0].silent = false;
        await bowl();
        await rig.launch(60_000);
        await rig.recorder.resumeInterrupted();
        await bowl();
        await rig.recorder.keep();

        const [session] = await rig.sessions();
        expect(session.events).toHaveLength(4);
        session.events.forEach(({ t, clockMs = t }, ball) => expect(Math.abs(clockMs - liveClock[ball])).toBeLessThan(500));
        expect(eventClockText(session.events[3])).toMatch(/^00:1/);
        expect(plain(timeNotices(session).at(-1))).toMatch(/^(19|20) s was recorded\. For another 1 min 4[01] s/);
    });

    it('tells of the limits that the session reached, and of the two-hour end', () => {
        const session = { id: 'a', type: 'bowling', eventCount: 58, missedDeliveries: 3, signalLoss: [], durationSec: 7200 };
        const breach = { flag: 'oversADay', amount: 61, limit: 48 };
        const breaches = ['a', 'b'].map((sessionId) => ({ ...breach, spells: [{ sessionId }] }));
        expect([...lengthNotices(session), ...breachNotices(session, breaches)]).toEqual([
            '61 deliveries is past the 60 that are the most advised for one session.',
            'The day came to 10.1 overs, past its limit of 8 overs.',
        ]);
        expect(timeNotices({ ...session, startedAt: '2027-01-04T10:00:00Z', endedAt: '2027-01-04T12:00:00Z' })).toEqual([
            'The session ended by itself at the two-hour limit.',
        ]);
    });
});
