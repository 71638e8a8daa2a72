import type { Session } from '../contract';
import { dateOfDay, dayNumber } from './calendar';

export const WORKLOAD_RULE = {
    acuteDays: 7,
    chronicDays: 28,
    ratioLimit: 1.5,
    sessionLimit: 60,
    /** With no baseline, a week of at most this many deliveries is not judged by its ratio. */
    newBowlerAllowance: 120,
} as const;

export type WorkloadSession = Pick<Session, 'id' | 'type' | 'startedAt' | 'utcOffsetMin' | 'eventCount' | 'missedDeliveries'>;

export interface WorkloadInput {
    /** In any order. Must hold the last 28 days and, if there is one, an earlier session with deliveries. */
    sessions: readonly WorkloadSession[];
    usualWeeklyDeliveries: number | null;
    now: number;
    utcOffsetMin: number;
}

export interface Spell {
    sessionId: string;
    startedAt: string;
    date: string;
    daysAgo: number;
    deliveries: number;
}

export interface Workload {
    /** The last 7 days, ending today. */
    days: { date: string; deliveries: number }[];
    acute: number;
    chronic: number;
    /** Null while there is nothing to compare the week with. */
    ratio: number | null;
    buildingBaseline: boolean;
    atRisk: boolean;
    ratioTooHigh: boolean;
    /** How many of the 28 days fall on or after the first recorded bowling session. */
    recordedDays: number;
    /** The bowling sessions of the last 28 days, newest first. */
    spells: Spell[];
}

const { acuteDays, chronicDays, ratioLimit, sessionLimit, newBowlerAllowance } = WORKLOAD_RULE;

const totalOf = (spells: Spell[]) => spells.reduce((sum, spell) => sum + spell.deliveries, 0);

export const isLongSpell = (spell: Spell): boolean => spell.deliveries > sessionLimit;

export function assessWorkload({ sessions, usualWeeklyDeliveries, now, utcOffsetMin }: WorkloadInput): Workload {
    const today = dayNumber(now, utcOffsetMin);
    const timed: { startMs: number; spell: Spell }[] = [];
    let recordedDays = 0;
    for (const session of sessions) {
        const deliveries = session.eventCount + session.missedDeliveries;
        if (session.type !== 'bowling' || deliveries === 0) continue;
        const startMs = Date.parse(session.startedAt);
        const day = dayNumber(startMs, session.utcOffsetMin);
        // After a flight west a session can be dated tomorrow, and still counts. Anything later is a wrong clock.
        if (day > today + 1) continue;
        const daysAgo = Math.max(0, today - day);
        recordedDays = Math.max(recordedDays, Math.min(chronicDays, daysAgo + 1));
        if (daysAgo >= chronicDays) continue;
        const spell = { sessionId: session.id, startedAt: session.startedAt, date: dateOfDay(day), daysAgo, deliveries };
        timed.push({ startMs, spell });
    }
    const spells = timed.sort((a, b) => b.startMs - a.startMs).map(({ spell }) => spell);

    const week = spells.filter((spell) => spell.daysAgo < acuteDays);
    const acute = totalOf(week);
    // Kept in whole numbers, so that a ratio of exactly 1.5 is not pushed over the limit by rounding.
    const chronicTimes28 = totalOf(spells) * acuteDays + (usualWeeklyDeliveries ?? 0) * (chronicDays - recordedDays);
    // A usual week of no overs is a new bowler's answer, and gives no more of a baseline than no answer.
    const buildingBaseline = !usualWeeklyDeliveries && recordedDays < chronicDays && acute <= newBowlerAllowance;
    const ratio = buildingBaseline || chronicTimes28 === 0 ? null : (acute * chronicDays) / chronicTimes28;
    const ratioTooHigh = ratio !== null && ratio > ratioLimit;

    return {
        days: Array.from({ length: acuteDays }, (_, index) => acuteDays - 1 - index).map((daysAgo) => ({
            date: dateOfDay(today - daysAgo),
            deliveries: totalOf(week.filter((spell) => spell.daysAgo === daysAgo)),
        })),
        acute,
        chronic: chronicTimes28 / chronicDays,
        ratio,
        buildingBaseline,
        atRisk: ratioTooHigh || week.some(isLongSpell),
        ratioTooHigh,
        recordedDays,
        spells,
    };
}
