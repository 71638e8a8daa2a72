import type { BowlingLimits, LeftReason } from '../contract';
import { BALLS_PER_OVER } from './units';

export const WORKLOAD_RULE = {
    acuteDays: 7,
    chronicDays: 28,
    ratioLimit: 1.5,
    sessionLimit: 60,
    /** The most that a new bowler's week can be, and still be measured against their own few days. */
    newBowlerAllowance: 120,
    /** This many days without bowling are a break. */
    breakDays: 21,
    /** The week that is allowed, whatever its ratio, for 28 days after a break. */
    comebackAllowance: 36,
} as const;

const { acuteDays, chronicDays, ratioLimit, newBowlerAllowance, breakDays, comebackAllowance } = WORKLOAD_RULE;

export interface BowlingDay {
    day: number;
    balls: number;
}

/** The days with bowling, oldest first. The functions here take one with nothing after the day that they are asked about. */
export type Diary = readonly BowlingDay[];

export function withBalls(diary: Diary, day: number, balls: number): Diary {
    if (!balls) return diary;
    const last = diary.at(-1);
    return last?.day === day ? [...diary.slice(0, -1), { day, balls: last.balls + balls }] : [...diary, { day, balls }];
}

export const ballsBetween = (diary: Diary, first: number, last: number): number =>
    diary.reduce((sum, { day, balls }) => (day >= first && day <= last ? sum + balls : sum), 0);

export interface WeekVerdict {
    acute: number;
    /** The weekly average over 28 days. */
    chronic: number;
    /** How many of the 28 days fall on or after the first recorded bowling session. */
    recordedDays: number;
    /** Why the ratio is not held against this week, if it is not. */
    building: 'baseline' | 'backUp' | null;
    ratioTooHigh: boolean;
}

export function judgeWeek(diary: Diary, today: number, usualWeeklyDeliveries: number | null): WeekVerdict {
    let acute = 0;
    let total = 0;
    let cameBack = false;
    for (let index = diary.length - 1; index >= 0 && today - diary[index].day < chronicDays; index--) {
        const { day, balls } = diary[index];
        total += balls;
        if (today - day < acuteDays) acute += balls;
        cameBack ||= index ? day - diary[index - 1].day > breakDays : usualWeeklyDeliveries === 0;
    }
    const recordedDays = diary.length ? Math.min(chronicDays, today - diary[0].day + 1) : 0;

    // Multiplied out, so that rounding cannot push a ratio of exactly 1.5 over the limit.
    const chronicTimes28 = total * acuteDays + (usualWeeklyDeliveries ?? 0) * (chronicDays - recordedDays);
    const steadyNewBowler =
        usualWeeklyDeliveries === null &&
        recordedDays < chronicDays &&
        acute <= newBowlerAllowance &&
        acute * Math.max(acuteDays, recordedDays) <= ratioLimit * total * acuteDays;
    const building = steadyNewBowler ? 'baseline' : cameBack && acute <= comebackAllowance ? 'backUp' : null;
    const ratioTooHigh = !building && acute * chronicDays > ratioLimit * chronicTimes28;
    return { acute, chronic: chronicTimes28 / chronicDays, recordedDays, building, ratioTooHigh };
}

/** The days of bowling in the 7 that end with `day`, and in the run that does. `day` itself counts as one. */
export function daysBowled(diary: Diary, day: number): { daysInSeven: number; daysInARow: number } {
    let daysInSeven = 1;
    let daysInARow = 1;
    for (let index = diary.length - 1; index >= 0; index--) {
        const daysBefore = day - diary[index].day;
        if (daysBefore >= acuteDays && daysBefore > daysInARow) break;
        if (daysBefore > 0 && daysBefore < acuteDays) daysInSeven++;
        if (daysBefore === daysInARow) daysInARow++;
    }
    return { daysInSeven, daysInARow };
}

/** The limit that any bowling today would pass, if there is one. */
export function restDayReason(diary: Diary, today: number, limits: BowlingLimits): LeftReason | undefined {
    const days = daysBowled(diary, today);
    return (['daysInARow', 'daysInSeven'] as const).find((name) => days[name] > (limits[name] ?? Infinity));
}

export interface BallsLeft {
    balls: number;
    reason: LeftReason;
}

/** The most balls, up to `cap`, that pass no limit today and keep the ratio down until they leave the week. */
export function ballsLeft(diary: Diary, today: number, usual: number | null, limits: BowlingLimits, cap: number): BallsLeft {
    const restDay = restDayReason(diary, today, limits);
    if (restDay) return { balls: 0, reason: restDay };
    const underDayLimit = Math.max(0, (limits.oversADay ?? Infinity) * BALLS_PER_OVER - ballsBetween(diary, today, today));
    const most = Math.min(cap, underDayLimit);

    const keepsRatio = (balls: number) => {
        const after = withBalls(diary, today, balls);
        for (let day = today; day < today + acuteDays; day++) if (judgeWeek(after, day, usual).ratioTooHigh) return false;
        return true;
    };
    if (most === 0 || keepsRatio(most)) return { balls: most, reason: underDayLimit <= cap ? 'dayLimit' : 'sessionCap' };

    // More balls never lower the ratio, so halving finds the edge.
    let [allowed, refused] = [0, most];
    while (refused - allowed > 1) {
        const middle = (allowed + refused) >> 1;
        if (keepsRatio(middle)) allowed = middle;
        else refused = middle;
    }
    return { balls: allowed, reason: 'ratio' };
}
