import type { AgeGroup, BowlingLimits, LoadFlag, RosterLoad, Session } from '../contract';
import { ageGroupOf, type Bowler, LIMIT_NAMES, limitsOf } from './ageLimits';
import { dateOfDay, dayNumber } from './calendar';
import {
    ballsBetween,
    type BallsLeft,
    ballsLeft,
    type BowlingDay,
    daysBowled,
    type Diary,
    judgeWeek,
    type WeekVerdict,
    WORKLOAD_RULE,
} from './dayRules';
import { BALLS_PER_OVER } from './units';

const { acuteDays, chronicDays, ratioLimit, sessionLimit } = WORKLOAD_RULE;

export type WorkloadSession = Pick<Session, 'id' | 'type' | 'startedAt' | 'utcOffsetMin' | 'eventCount' | 'missedDeliveries'> & {
    source?: string;
};

export interface WorkloadInput extends Bowler {
    /** In any order. Must hold the last 28 days and, if there is one, the latest earlier session with deliveries. */
    sessions: readonly WorkloadSession[];
    now: number;
    /** Where the player is. */
    utcOffsetMin: number;
}

export interface Spell {
    sessionId: string;
    startedAt: string;
    day: number;
    deliveries: number;
    typedIn: boolean;
}

/** A limit that was passed. `amount` and `limit` are balls, days or a ratio, as the flag has it. */
export interface Breach {
    flag: LoadFlag;
    date: string;
    amount: number;
    limit: number;
    /** What it rests on, newest first. */
    spells: Spell[];
}

export interface Workload extends WeekVerdict {
    today: string;
    /** The last 7 days, ending today. */
    days: { date: string; deliveries: number }[];
    /** Null while the average is no fair measure: when building, or when it counts days before the first record as none. */
    ratio: number | null;
    usualWeeklyDeliveries: number | null;
    ageGroup: AgeGroup | null;
    limits: BowlingLimits;
    /** Before any session in progress, whose balls come straight off it. */
    left: BallsLeft;
    atRisk: boolean;
    /** Those of the last 7 days, worst first. */
    breaches: Breach[];
    /** Sessions of over 60 deliveries from 7 to 27 days ago, newest first. */
    pastLongSessions: Breach[];
    /** The bowling sessions of the last 28 days, newest first. */
    spells: Spell[];
}

/** A player's bowling, as sessions (newest first) and as days. */
export function readBowling({ sessions, now, utcOffsetMin }: WorkloadInput): { today: number; spells: Spell[]; diary: Diary } {
    const today = dayNumber(now, utcOffsetMin);
    const timed: (Spell & { startMs: number })[] = [];
    for (const { id, type, startedAt, eventCount, missedDeliveries, source, utcOffsetMin: offset } of sessions) {
        const deliveries = eventCount + missedDeliveries;
        if (type !== 'bowling' || deliveries === 0) continue;
        const startMs = Date.parse(startedAt);
        const day = dayNumber(startMs, offset);
        // After a flight west a session can be dated tomorrow, and counts as today's. Anything later is a wrong clock.
        if (day > today + 1) continue;
        timed.push({ sessionId: id, startedAt, startMs, day: Math.min(day, today), deliveries, typedIn: source === 'manual' });
    }
    const spells = timed.sort((a, b) => b.day - a.day || b.startMs - a.startMs);
    const diary: BowlingDay[] = [];
    for (const { day, deliveries } of spells) {
        const last = diary.at(-1);
        if (last?.day === day) last.balls += deliveries;
        else diary.push({ day, balls: deliveries });
    }
    return { today, spells, diary: diary.reverse() };
}

const overload = ({ amount, limit }: Breach) => amount / limit;

const inBalls = (overs: number | null) => overs && overs * BALLS_PER_OVER;

/** Makes a list of the one breach, or an empty one when the limit holds. */
function breachOf(flag: LoadFlag, amount: number, limit: number | null, spells: () => Spell[]): Breach[] {
    if (limit === null || amount <= limit) return [];
    const under = spells();
    return [{ flag, date: dateOfDay(under[0].day), amount, limit, spells: under }];
}

const longSession = (spell: Spell) => breachOf('longSession', spell.deliveries, sessionLimit, () => [spell]);

function ageBreaches(spells: Spell[], diary: Diary, today: number, limits: BowlingLimits): Breach[] {
    if (LIMIT_NAMES.every((name) => limits[name] === null)) return [];
    const spellsOf = (last: number, days: number) => () => spells.filter(({ day }) => day <= last && last - day < days);
    const week = diary.filter(({ day }) => today - day < acuteDays).reverse();
    const runs = week.map(({ day }) => ({ day, ...daysBowled(diary, day) }));
    // A run of days passes its limit again on each further day, and is one breach.
    const worst = (breaches: Breach[]) => breaches.sort((a, b) => b.amount - a.amount).slice(0, 1);
    return [
        ...spells
            .filter(({ day, typedIn }) => typedIn && today - day < acuteDays)
            .flatMap((spell) => breachOf('oversASpell', spell.deliveries, inBalls(limits.oversASpell), () => [spell])),
        ...week.flatMap(({ day, balls }) => breachOf('oversADay', balls, inBalls(limits.oversADay), spellsOf(day, 1))),
        ...worst(
            runs.flatMap(({ day, daysInSeven }) =>
                breachOf('daysInSeven', daysInSeven, limits.daysInSeven, spellsOf(day, acuteDays))
            )
        ),
        ...worst(
            runs.flatMap(({ day, daysInARow }) => breachOf('daysInARow', daysInARow, limits.daysInARow, spellsOf(day, daysInARow)))
        ),
    ];
}

/** The one rule for the week's ratio, long sessions, age limits and what is left today. Phone and server both run it. */
export function assessWorkload(input: WorkloadInput): Workload {
    const { usualWeeklyDeliveries } = input;
    const { today, spells: all, diary } = readBowling(input);
    const date = dateOfDay(today);
    const limits = limitsOf(input, date);
    const verdict = judgeWeek(diary, today, usualWeeklyDeliveries);
    const { acute, chronic, recordedDays, building, ratioTooHigh } = verdict;
    const spells = all.filter(({ day }) => today - day < chronicDays);
    const week = spells.filter(({ day }) => today - day < acuteDays);

    const breaches = [
        ...(ratioTooHigh ? [{ flag: 'ratio' as const, date, amount: acute / chronic, limit: ratioLimit, spells: week }] : []),
        ...week.flatMap(longSession),
        ...ageBreaches(spells, diary, today, limits),
    ].sort((a, b) => overload(b) - overload(a));
    const wholeAverage = usualWeeklyDeliveries !== null || recordedDays === chronicDays;

    return {
        ...verdict,
        today: date,
        days: Array.from({ length: acuteDays }, (_, index) => today - acuteDays + 1 + index).map((day) => ({
            date: dateOfDay(day),
            deliveries: ballsBetween(diary, day, day),
        })),
        ratio: wholeAverage && !building && chronic > 0 ? acute / chronic : null,
        usualWeeklyDeliveries,
        ageGroup: ageGroupOf(input, date),
        limits,
        left: ballsLeft(diary, today, usualWeeklyDeliveries, limits, sessionLimit),
        atRisk: breaches.length > 0,
        breaches,
        pastLongSessions: spells.slice(week.length).flatMap(longSession),
        spells,
    };
}

export const rosterLoad = ({ ageGroup, today, days, acute, left, ratio, atRisk, breaches: [worst] }: Workload): RosterLoad => ({
    ageGroup,
    today,
    deliveriesByDay: days.map((day) => day.deliveries),
    deliveriesLast7Days: acute,
    ballsLeftToday: left.balls,
    leftReason: left.reason,
    ratio,
    atRisk,
    flag: worst?.flag ?? null,
    overload: worst ? overload(worst) : 0,
});

/** Those furthest over a limit, then those with nothing left today, then by the week's balls. */
export const worstFirst = (a: RosterLoad, b: RosterLoad): number =>
    b.overload - a.overload ||
    Number(!b.ballsLeftToday) - Number(!a.ballsLeftToday) ||
    b.deliveriesLast7Days - a.deliveriesLast7Days;
