import type { AgeGroup, BowlingLimits, LoadFlag, RosterLoad, Session } from '../contract';
import { ageGroupOf, type Bowler, limitsOf } from './ageLimits';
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

export type WorkloadSession = Pick<
    Session,
    'id' | 'type' | 'source' | 'startedAt' | 'utcOffsetMin' | 'eventCount' | 'missedDeliveries'
>;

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

const inBalls = (overs: number | null) => (overs ?? Infinity) * BALLS_PER_OVER;

const breachOf = (flag: LoadFlag, amount: number, limit: number, spells: Spell[]): Breach => ({
    flag,
    date: dateOfDay(spells[0].day),
    amount,
    limit,
    spells,
});

const spellsOver = (flag: LoadFlag, limit: number, spells: Spell[]): Breach[] =>
    spells.filter(({ deliveries }) => deliveries > limit).map((spell) => breachOf(flag, spell.deliveries, limit, [spell]));

function dayBreaches(spells: Spell[], diary: Diary, today: number, limits: BowlingLimits): Breach[] {
    const spellsOf = (last: number, days: number) => spells.filter(({ day }) => day <= last && last - day < days);
    const dayLimit = inBalls(limits.oversADay);
    const heavyDays: Breach[] = [];
    // A run of days passes its limit again on each further day, and is one breach: the longest.
    const runs = new Map<LoadFlag, Breach>();
    for (const { day, balls } of diary) {
        if (today - day >= acuteDays) continue;
        if (balls > dayLimit) heavyDays.unshift(breachOf('oversADay', balls, dayLimit, spellsOf(day, 1)));
        const days = daysBowled(diary, day);
        for (const flag of ['daysInSeven', 'daysInARow'] as const) {
            const [amount, limit] = [days[flag], limits[flag] ?? Infinity];
            if (amount <= limit || amount < (runs.get(flag)?.amount ?? 0)) continue;
            runs.set(flag, breachOf(flag, amount, limit, spellsOf(day, flag === 'daysInSeven' ? acuteDays : amount)));
        }
    }
    return [...heavyDays, ...runs.values()];
}

/** The one rule for the week's ratio, long sessions, age limits and what is left today. Phone and server both run it. */
export function assessWorkload(input: WorkloadInput): Workload {
    const { usualWeeklyDeliveries } = input;
    const { today, spells: all, diary } = readBowling(input);
    const date = dateOfDay(today);
    const limits = limitsOf(input, date);
    const { acute, chronic, recordedDays, building, ratioTooHigh } = judgeWeek(diary, today, usualWeeklyDeliveries);
    const spells = all.filter(({ day }) => today - day < chronicDays);
    const week = spells.filter(({ day }) => today - day < acuteDays);

    const breaches = [
        ...(ratioTooHigh ? [{ flag: 'ratio' as const, date, amount: acute / chronic, limit: ratioLimit, spells: week }] : []),
        ...spellsOver('longSession', sessionLimit, week),
        ...spellsOver(
            'oversASpell',
            inBalls(limits.oversASpell),
            week.filter(({ typedIn }) => typedIn)
        ),
        ...dayBreaches(spells, diary, today, limits),
    ].sort((a, b) => overload(b) - overload(a));
    const wholeAverage = usualWeeklyDeliveries !== null || recordedDays === chronicDays;

    return {
        acute,
        chronic,
        recordedDays,
        building,
        ratioTooHigh,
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
        pastLongSessions: spellsOver('longSession', sessionLimit, spells.slice(week.length)),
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
