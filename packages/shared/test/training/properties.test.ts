import fc from 'fast-check';
import { assessWorkload, dayOfDate, limitsOf, mostInAWeek, type Plan, planBuildUp, riskInsights } from '../../src/training';
import { type Bowled, brokenBy, flagsOn, type Player, toInput } from './plainRule';

const TODAY = '2027-01-06';
const ADULT: Player = { usual: null, age: null, spin: false, edits: [] };

const upTo = (min: number, max: number) => fc.integer({ min, max });
const sometimes = <T>(value: fc.Arbitrary<T>) => fc.oneof(fc.constant(null), value);

const players: fc.Arbitrary<Player> = fc.record({
    usual: fc.oneof(fc.constant(null), fc.constant(0), upTo(1, 200)),
    age: sometimes(upTo(8, 21)),
    spin: upTo(0, 4).map((draw) => draw === 0),
    edits: fc.oneof(fc.constant([]), fc.tuple(...[10, 20, 7, 6].map((highest) => sometimes(upTo(1, highest))))),
});

const histories: fc.Arbitrary<Bowled[]> = fc
    .tuple(fc.constantFrom(6, 14, 27, 35, 70), fc.constantFrom(8, 20, 40, 75), fc.constantFrom(2, 6, 25))
    .chain(([days, balls, maxLength]) =>
        fc.array(fc.record({ day: upTo(-days, 0), balls: upTo(1, balls), typedIn: fc.boolean() }), { maxLength, size: 'max' })
    );

const check = (numRuns: number, test: (history: Bowled[], player: Player, draw: number) => void) =>
    fc.assert(fc.property(histories, players, upTo(6, 420), test), { seed: 14, numRuns });

it('raises the flags that a plain reading of the rule does, each with a card', () => {
    const seen = new Set<string>();
    check(2000, (history, player) => {
        const workload = assessWorkload(toInput(history, player));
        const flags = flagsOn(history, player, 0);
        expect([...new Set(workload.breaches.map(({ flag }) => flag))].sort()).toEqual(flags);
        expect(workload.atRisk).toBe(flags.length > 0);
        const cards = riskInsights('player', workload, 'coach');
        expect(new Set(cards.map(({ id }) => id)).size).toBe(workload.breaches.length + workload.pastLongSessions.length);
        expect(cards.filter(({ text }) => text.length > 400 || /\b(your?|safe)\b/i.test(text))).toEqual([]);
        flags.forEach((flag) => seen.add(flag));
    });
    expect(seen.size).toBe(6);
});

it('leaves balls that break nothing, and one more breaks the limit named, unless the cap set it', () => {
    const seen = new Set<string>();
    check(2000, (history, player) => {
        const { balls, reason } = assessWorkload(toInput(history, player)).left;
        if (balls) expect([brokenBy(history, player, 1), brokenBy(history, player, balls)]).toEqual([[], []]);
        if (reason === 'sessionCap') expect(balls).toBe(60);
        else expect(brokenBy(history, player, balls + 1)).toContain(reason === 'dayLimit' ? 'oversADay' : reason);
        seen.add(reason);
    });
    expect(seen.size).toBe(5);
});

it('needs only the last 28 days and one earlier session', () => {
    check(500, (history, player) => {
        const [earlier] = history.filter(({ day }) => day <= -28).sort((a, b) => b.day - a.day);
        const figures = (sessions: Bowled[]) => {
            const { left, ratio, building, atRisk } = assessWorkload(toInput(sessions, player));
            return { left, ratio, building, atRisk };
        };
        expect(figures(history.filter((spell) => spell.day > -28 || spell === earlier))).toEqual(figures(history));
    });
});

describe('building up', () => {
    const plan = (history: Bowled[], player: Player, deliveries: number, today = 0) =>
        planBuildUp(toInput(history, player, today), { deliveries, since: TODAY });
    const weekly = ({ thisWeek, ahead }: Plan) => [thisWeek, ...ahead].map((week) => week.planned);

    /** The plan's days, as sessions of at most 60. */
    const sessionsOf = ({ thisWeek, ahead }: Plan): Bowled[] =>
        [thisWeek, ...ahead]
            .flatMap((week) => week.days)
            .flatMap(({ date, deliveries }) =>
                Array.from({ length: Math.ceil(deliveries / 60) }, (_, index) => ({
                    day: dayOfDate(date) - dayOfDate(TODAY),
                    balls: Math.min(60, deliveries - 60 * index),
                }))
            );

    it('takes 6 weeks from a long break to 15 overs', () => {
        const laidOut = plan([{ day: -60, balls: 30 }], ADULT, 90);
        expect(weekly(laidOut)).toEqual([36, 36, 43, 69, 88, 90]);
        expect(laidOut.thisWeek.days.map((day) => day.deliveries)).toEqual([12, 12, 12]);
    });

    it('starts as after a break when there is no history', () => {
        expect(weekly(plan([], ADULT, 90))).toEqual([36, 36, 43, 69, 88, 90]);
    });

    it('goes straight to a target that the usual week supports', () => {
        expect(weekly(plan([], { ...ADULT, usual: 80 }, 90))).toEqual([90]);
    });

    it('reaches any target that the limits allow, and following it raises no flag', () => {
        check(150, (history, player, wanted) => {
            const target = Math.min(wanted, mostInAWeek(limitsOf(toInput([], player), TODAY)));
            const laidOut = plan(history, player, target);
            const { thisWeek, ahead } = laidOut;
            const finalWeek = ahead.at(-1) ?? thisWeek;
            expect(finalWeek.days.reduce((sum, day) => sum + day.deliveries, finalWeek.bowled)).toBeGreaterThanOrEqual(target);

            const followed = [...history, ...sessionsOf(laidOut)];
            for (let day = 0; day < 7 * (ahead.length + 2); day++) {
                const raisedAnyway = flagsOn(history, player, day);
                expect(flagsOn(followed, player, day).filter((flag) => !raisedAnyway.includes(flag))).toEqual([]);
            }
        });
    });

    it('keeps its weeks for a bowler who follows it, day after day', () => {
        const first = plan([], ADULT, 90);
        const sessions = sessionsOf(first);
        for (let today = 0; today < 42; today++) {
            const now = plan(
                sessions.filter(({ day }) => day <= today),
                ADULT,
                90,
                today
            );
            const gone = now.past.flatMap(({ planned, bowled }) => (planned === null ? [] : [[planned, bowled]]));
            expect(gone).toEqual(
                weekly(first)
                    .slice(0, gone.length)
                    .map((balls) => [balls, balls])
            );
            expect([weekly(now), now.progress]).toEqual([weekly(first).slice(gone.length), 'onPlan']);
        }
    });

    it('replans from what was really bowled', () => {
        const missedAWeek = plan(
            sessionsOf(plan([], ADULT, 90)).filter(({ day }) => day < 14),
            ADULT,
            90,
            21
        );
        expect(missedAWeek.past.at(-1)).toMatchObject({ planned: 43, bowled: 0 });
        expect(missedAWeek.thisWeek.planned).toBe(43);
        expect(plan([{ day: 0, balls: 50 }], ADULT, 90)).toMatchObject({ progress: 'over', thisWeek: { days: [] } });
    });

    it.each([
        [10, 12],
        [14, 36],
        [18, 72],
        [30, 70],
    ])('allows a pace bowler of %i at most %i overs a week', (age, overs) => {
        expect(mostInAWeek(limitsOf(toInput([], { ...ADULT, age }), TODAY))).toBe(overs * 6);
    });
});
