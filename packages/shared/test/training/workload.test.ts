import { bowlingFields } from '../../src/contract';
import {
    ageGroupOf,
    assessWorkload,
    DAY_MS,
    formatRatio,
    limitsWereChanged,
    localDay,
    NO_LIMITS,
    riskInsights,
    rosterLoad,
    type WorkloadInput,
    type WorkloadSession,
    worstFirst,
} from '../../src/training';

const NOW = Date.parse('2027-01-06T12:00:00Z');

let made = 0;
const spell = (daysAgo: number, eventCount: number, more: Partial<WorkloadSession> = {}): WorkloadSession => ({
    id: `session-${++made}`,
    type: 'bowling',
    startedAt: new Date(NOW - daysAgo * DAY_MS).toISOString(),
    utcOffsetMin: 0,
    eventCount,
    missedDeliveries: 0,
    ...more,
});

/** Weekly totals, this week first, each bowled over five days. */
const weeks = (...totals: number[]) =>
    totals.flatMap((total, week) => [0, 1, 3, 5, 6].map((day) => spell(7 * week + day, total / 5)));

const input = (sessions: WorkloadSession[], more: Partial<WorkloadInput> = {}): WorkloadInput => ({
    sessions,
    usualWeeklyDeliveries: null,
    now: NOW,
    utcOffsetMin: 0,
    ...more,
});
const cards = (...args: Parameters<typeof input>) => riskInsights('player', assessWorkload(input(...args)));

describe('the weekly ratio', () => {
    it('flags 300 deliveries against an average of 150', () => {
        const sessions = weeks(300, 100, 100, 100);
        expect(assessWorkload(input(sessions))).toMatchObject({ acute: 300, chronic: 150, ratio: 2, atRisk: true });
        const [card, ...others] = cards(sessions);
        expect(others).toEqual([]);
        expect(card).toMatchObject({ kind: 'injury_risk', source: 'rule', sessionIds: sessions.slice(0, 5).map(({ id }) => id) });
        expect(card.text).toMatch(/300 deliveries.*2\.0 times.*150 a week.*not a diagnosis/);
    });

    it('does not flag exactly 1.5, and does flag one ball more', () => {
        const sessions = weeks(225, 125, 125, 125);
        expect(assessWorkload(input(sessions))).toMatchObject({ ratio: 1.5, atRisk: false });
        expect(cards(sessions)).toEqual([]);
        expect(cards([...sessions, spell(2, 1)])[0].text).toContain('1.51 times');
        expect([1.46, 1.5, 1.5001, 1.51, 1.54, 1.56].map(formatRatio)).toEqual(['1.5', '1.5', '1.51', '1.51', '1.54', '1.6']);
    });

    it('does not flag someone who bowls on the same day each week', () => {
        expect(assessWorkload(input([0, 7, 14, 21, 28].map((day) => spell(day, 48)))).ratio).toBe(1);
    });

    it('allows 6 overs a week after a break, and no more', () => {
        const back = (balls: number, daysOff: number) =>
            assessWorkload(input([spell(0, balls), spell(daysOff + 1, 6), spell(90, 6)]));
        expect(back(12, 35)).toMatchObject({
            building: 'backUp',
            ratio: null,
            atRisk: false,
            left: { balls: 24, reason: 'ratio' },
        });
        expect(back(37, 35)).toMatchObject({ building: null, ratio: 4, atRisk: true });
    });

    it('ignores batting', () => {
        expect(assessWorkload(input([spell(0, 200, { type: 'batting' })]))).toMatchObject({ acute: 0, ratio: null, atRisk: false });
    });
});

describe('a new bowler', () => {
    it.each([[[spell(0, 6)]], [weeks(120)]])('is building a baseline up to 120 deliveries', (sessions) => {
        expect(assessWorkload(input(sessions))).toMatchObject({ building: 'baseline', ratio: null, atRisk: false });
    });

    it('is flagged above that, and told how little it rests on', () => {
        const [{ text }] = cards(weeks(125));
        expect(text).toMatch(/only 7 days.*usual overs/);
        expect(text.length).toBeLessThanOrEqual(400);
    });

    it('is flagged for a leap from their own first weeks, with no ratio on show', () => {
        const sessions = [spell(21, 12), spell(14, 12), spell(7, 12), spell(2, 60), spell(0, 60)];
        expect(assessWorkload(input(sessions))).toMatchObject({ building: null, ratio: null, atRisk: true });
    });

    it('who usually bowls no overs is coming back', () => {
        expect(assessWorkload(input([spell(0, 36)], { usualWeeklyDeliveries: 0 }))).toMatchObject({ building: 'backUp' });
        expect(cards([spell(0, 37)], { usualWeeklyDeliveries: 0 })[0].text).toContain(
            '1 day of records, and before them on your usual 0 overs'
        );
    });

    it('has the days before the first session filled by their usual week', () => {
        expect(assessWorkload(input(weeks(150), { usualWeeklyDeliveries: 150 }))).toMatchObject({ chronic: 150, atRisk: false });
        expect(assessWorkload(input(weeks(100), { usualWeeklyDeliveries: 20 }))).toMatchObject({ chronic: 40, atRisk: true });
    });
});

describe('a long session', () => {
    it('is more than 60 deliveries, missed ones included', () => {
        expect(cards([spell(0, 60)])).toEqual([]);
        expect(cards([spell(0, 60, { missedDeliveries: 1 })])[0].text).toContain(
            '61 deliveries (10.1 overs) in one session on 6 Jan'
        );
        expect(cards([spell(0, 66)])[0].text).toContain('66 deliveries (11 overs)');
    });

    it.each([
        [6, true, 1],
        [7, false, 1],
        [27, false, 1],
        [28, false, 0],
    ])('after %i days has flag %s and %i card', (daysAgo, atRisk, count) => {
        expect(assessWorkload(input([spell(daysAgo, 61)])).atRisk).toBe(atRisk);
        expect(cards([spell(daysAgo, 61)])).toHaveLength(count);
    });

    it('gives its advice for 7 days only', () => {
        expect([6, 7, 25].map((daysAgo) => cards([spell(daysAgo, 61)])[0].text.includes('lighter'))).toEqual([true, false, false]);
    });
});

describe('age limits', () => {
    const under11 = { birthMonth: '2016-05' };

    it.each([
        ['2015-09', '2027-01-06', 'U11'],
        ['2015-08', '2027-01-06', 'U13'],
        ['2015-09', '2027-08-30', 'U11'],
        ['2015-09', '2027-08-31', 'U13'],
        ['2007-09', '2027-01-06', 'U19'],
        ['2007-08', '2027-01-06', 'senior'],
    ])('put someone born in %s, on %s, in %s', (birthMonth, date, group) => {
        expect(ageGroupOf({ birthMonth }, date)).toBe(group);
    });

    it('flag an under-11 with 18 overs in a day, though they are new', () => {
        const sessions = [spell(0, 54), spell(0, 54)];
        expect(assessWorkload(input(sessions, under11))).toMatchObject({ atRisk: true, left: { balls: 0, reason: 'dayLimit' } });
        expect(cards(sessions, under11)[0].text).toContain('18 overs on 6 Jan was over your limit of 4 overs a day');
        expect(cards(sessions, { ...under11, bowlingStyle: 'spin' })).toEqual([]);
    });

    it('count as changed only when they differ from the age group', () => {
        const changed = (oversADay: number) =>
            limitsWereChanged(input([], { ...under11, bowlingLimits: { ...NO_LIMITS, oversADay } }), '2027-01-06');
        expect([changed(4), changed(5)]).toEqual([false, true]);
    });

    it.each([
        ['2014-13', /year and a month/],
        ['2999-01', /future/],
        ['1066-10', /before 1920/],
        [`${new Date().getUTCFullYear() - 1}-01`, /under 3/],
    ])('refuse a birth month of %s', (month, cause) => {
        expect(() => bowlingFields.birthMonth.validateSync(month)).toThrow(cause);
    });
});

it('sorts a squad by how far over a limit each is, then by who must rest', () => {
    const squad = {
        idle: input([]),
        justOver: input([spell(1, 61)]),
        busy: input([spell(1, 50)]),
        farOver: input([spell(1, 54)], { birthMonth: '2016-05' }),
        resting: input([spell(1, 6), spell(2, 6)], { birthMonth: '2016-05' }),
    };
    const rows = Object.entries(squad).map(([name, bowler]) => ({ name, ...rosterLoad(assessWorkload(bowler)) }));
    expect(rows.sort(worstFirst).map(({ name }) => name)).toEqual(['farOver', 'justOver', 'resting', 'busy', 'idle']);
});

describe('days', () => {
    it("are the player's, not UTC's", () => {
        const session = spell(0, 12, { startedAt: '2027-01-03T19:00:00Z', utcOffsetMin: 330 });
        expect(localDay(session.startedAt, 330)).toBe('2027-01-04');
        expect(assessWorkload(input([session], { utcOffsetMin: 330 })).days).toContainEqual({ date: '2027-01-04', deliveries: 12 });
    });

    it('hold across a change of clocks', () => {
        const sessions = ['2026-10-21T00:30:00+01:00', '2026-10-20T23:30:00+01:00'].map((startedAt) =>
            spell(0, 10, { startedAt, utcOffsetMin: 60 })
        );
        const { days, acute } = assessWorkload(input(sessions, { now: Date.parse('2026-10-27T12:00:00Z') }));
        expect([days[0].date, days[6].date, acute]).toEqual(['2026-10-21', '2026-10-27', 10]);
    });

    it('keep a session that is dated tomorrow after a flight west', () => {
        const sydney = spell(0, 30, { startedAt: '2027-01-05T22:00:00Z', utcOffsetMin: 660 });
        expect(assessWorkload(input([sydney], { now: Date.parse('2027-01-06T07:00:00Z'), utcOffsetMin: -600 })).acute).toBe(30);
    });
});
