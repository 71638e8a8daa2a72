import { assessWorkload, DAY_MS, localDay, riskInsights, type WorkloadInput, type WorkloadSession } from '../src/training';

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
const cards = (...args: Parameters<typeof input>) => riskInsights('player', input(...args));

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
        expect(cards([...sessions, spell(2, 1)])[0].text).toContain('just over 1.5');
    });

    it('does not flag someone who bowls on the same day each week', () => {
        expect(assessWorkload(input([0, 7, 14, 21, 28].map((day) => spell(day, 48)))).ratio).toBe(1);
    });

    it('flags a return after a month off', () => {
        expect(assessWorkload(input([spell(0, 30), spell(60, 30)]))).toMatchObject({ ratio: 4, atRisk: true });
    });

    it('ignores batting', () => {
        expect(assessWorkload(input([spell(0, 200, { type: 'batting' })]))).toMatchObject({ acute: 0, ratio: null, atRisk: false });
    });
});

describe('a new bowler', () => {
    it.each([[[spell(0, 6)]], [weeks(120)]])('is building a baseline up to 120 deliveries', (sessions) => {
        expect(assessWorkload(input(sessions))).toMatchObject({ buildingBaseline: true, ratio: null, atRisk: false });
    });

    it('is flagged above that, and told how little it rests on', () => {
        const [{ text }] = cards(weeks(125));
        expect(text).toMatch(/only 7 days.*usual week/);
        expect(text.length).toBeLessThanOrEqual(400);
    });

    it('who usually bowls no overs gets the same allowance, and is not asked again', () => {
        expect(assessWorkload(input([spell(0, 6)], { usualWeeklyDeliveries: 0 }))).toMatchObject({ buildingBaseline: true });
        expect(cards(weeks(120), { usualWeeklyDeliveries: 0 })).toEqual([]);
        expect(cards(weeks(125), { usualWeeklyDeliveries: 0 })[0].text).toContain('only 7 days of records. This is not');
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
