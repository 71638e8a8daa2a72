import { averageOf, DAY_MS, likeSessions, sessionTotals, usualOf, verdictOn } from '../../src/training';

const ball = (peakSpeedKmh, more = {}) => ({
    status: 'counted',
    mount: 'wrist',
    clipped: false,
    planeAngleDeg: 80,
    peakSpeedKmh,
    ...more,
});
const clipped = (estimatedSpeedKmh) => ball(94.2, { clipped: true, estimatedSpeedKmh });
const spell = (daysAgo, event, count = 6) => ({
    type: 'bowling',
    startedAt: new Date(Date.UTC(2027, 0, 10) - daysAgo * DAY_MS).toISOString(),
    ...sessionTotals(Array(count).fill(event)),
});
const callOn = (now, earlier, make = ball) =>
    verdictOn(
        spell(0, make(now)),
        earlier.map((kmh, i) => spell(i + 1, make(kmh)))
    )?.call;

describe("a session's averages", () => {
    it("are of the main mount's counted swings that show the measure", () => {
        const withArc = (arcDeg, more = {}) => ball(60, { technique: { arcDeg, backliftDeg: null }, ...more });
        const events = [withArc(100), withArc(120), ball(66), withArc(9, { status: 'setAside' }), withArc(9, { mount: 'forearm' })];
        expect(sessionTotals(events).averages).toEqual({ speedKmh: 62, arcDeg: 110 });
    });

    it('take the estimate of a clipped swing, and leave the measured average as it is', () => {
        expect(sessionTotals([clipped(100), clipped(110)])).toMatchObject({ avgPeakSpeedKmh: 94.2, averages: { speedKmh: 105 } });
        expect(sessionTotals([clipped(100), clipped(undefined)]).averages).toEqual({});
    });

    it('give the speed of a 1.0.0 session unless it was clipped', () => {
        expect(averageOf({ avgPeakSpeedKmh: 60, clippedCount: 0 }, 'speedKmh')).toBe(60);
        expect(averageOf({ avgPeakSpeedKmh: 60, clippedCount: 1, averages: null }, 'speedKmh')).toBeNull();
        expect(usualOf([spell(1, ball(60)), { avgPeakSpeedKmh: 70, clippedCount: 0 }])).toEqual({ speedKmh: 65 });
    });
});

describe('the verdict', () => {
    it('compares with the same type and mount in the 30 days before', () => {
        const [session, like] = [spell(0, ball(60)), spell(30, ball(60))];
        const unlike = [
            session,
            spell(-1, ball(60)),
            spell(31, ball(60)),
            spell(2, ball(60), 2),
            spell(2, ball(60, { mount: 'forearm' })),
            { ...like, type: 'batting' },
        ];
        expect(likeSessions(session, [like, ...unlike])).toEqual([like]);
    });

    it.each([
        [66, [60, 61, 62], 'faster'],
        [46, [70, 70, 70], 'slower'],
        [66, [50, 55, 70], 'usual'],
        [60.5, [60, 60, 60], 'usual'],
        [80, [60, 60], 'early'],
        [80, [], undefined],
    ])('calls %d after %j %s', (now, earlier, call) => expect(callOn(now, earlier)).toBe(call));

    it('names no fastest session while one that was clipped has no known speed', () => {
        const earlier = [...[1, 2, 3].map((daysAgo) => spell(daysAgo, ball(70))), spell(4, clipped(undefined))];
        expect(verdictOn(spell(0, ball(80)), earlier)?.call).toBe('early');
        expect(verdictOn(spell(0, ball(60)), earlier)?.call).toBe('slower');
    });

    it('rests on estimates only for a change well beyond their error', () => {
        expect(callOn(108, [100, 100, 100], clipped)).toBe('usual');
        expect(callOn(115, [100, 100, 100], clipped)).toBe('faster');
    });
});
