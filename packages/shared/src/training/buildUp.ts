import type { BowlingLimits, WeeklyTarget } from '../contract';
import { limitsOf } from './ageLimits';
import { dateOfDay, dayOfDate } from './calendar';
import { ballsBetween, ballsLeft, type BowlingDay, type Diary, withBalls, WORKLOAD_RULE } from './dayRules';
import { BALLS_PER_OVER } from './units';
import { readBowling, type WorkloadInput } from './workload';

const { acuteDays: WEEK, chronicDays, sessionLimit } = WORKLOAD_RULE;

/** With the present one. */
export const WEEKS_SHOWN = 8;
/** How far back a plan reads: the weeks shown, and what the oldest was planned from. */
export const PLAN_HISTORY_DAYS = WEEKS_SHOWN * WEEK + chronicDays;

const LONGEST_PLAN_WEEKS = 52;
/** After this many weeks at the target, the average holds it up for good. */
const SETTLED_WEEKS = 3;
const EASY_DAY = 4 * BALLS_PER_OVER;

/** For each number of bowling days, the days of the week that spread them furthest. */
const SPREADS = [[], [0], [0, 3], [0, 2, 4], [0, 2, 4, 5], [0, 1, 3, 4, 5], [0, 1, 2, 3, 4, 5], [0, 1, 2, 3, 4, 5, 6]];

export interface PlanWeek {
    /** Its first day. */
    date: string;
    bowled: number;
    /** From what had been bowled when the week began. Null before the target was set. */
    planned: number | null;
    /** What is still to bowl. */
    days: { date: string; deliveries: number }[];
}

export interface Plan {
    /** The target, or the most allowed if the limits have since become stricter. */
    deliveries: number;
    past: PlanWeek[];
    thisWeek: PlanWeek & { planned: number };
    /** Up to the week from which the target holds. */
    ahead: (PlanWeek & { planned: number })[];
    progress: 'behind' | 'onPlan' | 'over';
}

const mostInADay = ({ oversADay }: BowlingLimits) => (oversADay === null ? sessionLimit : oversADay * BALLS_PER_OVER);

function mostDays({ daysInSeven, daysInARow }: BowlingLimits): number {
    // Each run of days needs a day off after it.
    const betweenRests = daysInARow === null ? WEEK : Math.floor((WEEK * daysInARow) / (daysInARow + 1));
    return Math.min(daysInSeven ?? WEEK, betweenRests);
}

/** The highest target that the limits allow week after week. With no limit on a day, that is one full session. */
export const mostInAWeek = (limits: BowlingLimits): number => mostInADay(limits) * mostDays(limits);

const totalOf = (days: Diary) => days.reduce((sum, { balls }) => sum + balls, 0);

class Planner {
    private readonly spread: number[];

    constructor(
        readonly target: number,
        private readonly limits: BowlingLimits,
        private readonly usual: number | null
    ) {
        const needed = Math.ceil(target / Math.min(sessionLimit, mostInADay(limits)));
        const comfortable = Math.min(3, Math.ceil(target / EASY_DAY));
        this.spread = SPREADS[Math.min(mostDays(limits), Math.max(needed, comfortable))];
    }

    /** What to bowl from the day `from` on, to bring the week as near to `goal` as the rules allow, as evenly as they allow. */
    week(diary: Diary, start: number, from = start, goal = this.target): Diary {
        const most = this.fill(diary, start, from, goal, false);
        const reachable = ballsBetween(diary, start, from) + totalOf(most);
        // Under an over a week never builds an average. Rest does better: it becomes a break, with its allowance.
        if (diary.length && reachable < BALLS_PER_OVER) return [];
        const even = this.fill(diary, start, from, reachable, true);
        return totalOf(even) < totalOf(most) ? most : even;
    }

    private fill(before: Diary, start: number, from: number, goal: number, evenly: boolean): Diary {
        const days: BowlingDay[] = [];
        let diary = before;
        for (let day = from; day < start + WEEK; day++) {
            const turnsLeft = this.spread.filter((offset) => start + offset >= day).length;
            // The days after the last turn make up for one that was missed, if that is worth an over or meets the goal.
            if (turnsLeft && !this.spread.includes(day - start)) continue;
            const share = Math.ceil((goal - ballsBetween(diary, start, day - 1)) / (evenly && turnsLeft ? turnsLeft : 1));
            const wanted = share - ballsBetween(diary, day, day);
            const balls = wanted > 0 ? Math.min(wanted, this.allowed(diary, day)) : 0;
            if (!balls || (!turnsLeft && balls < Math.min(wanted, BALLS_PER_OVER))) continue;
            days.push({ day, balls });
            diary = withBalls(diary, day, balls);
        }
        return days;
    }

    /** A bowler who gave no usual week is held to the rule for coming back as well, which is the gentler start. */
    private allowed(diary: Diary, day: number): number {
        const cap = Math.max(0, mostInADay(this.limits) - ballsBetween(diary, day, day));
        const answers = this.usual === null ? [null, 0] : [this.usual];
        return Math.min(...answers.map((usual) => ballsLeft(diary, day, usual, this.limits, cap).balls));
    }
}

const dated = (days: Diary) => days.map(({ day, balls }) => ({ date: dateOfDay(day), deliveries: balls }));

const afterBowling = (diary: Diary, days: Diary) => days.reduce((all, { day, balls }) => withBalls(all, day, balls), diary);

/**
 * The weeks that lead to a target, each the most that the rules allow after the last. Nothing is stored but the target,
 * so the plan always starts from what was really bowled. `sessions` must reach back `PLAN_HISTORY_DAYS`.
 */
export function planBuildUp(input: WorkloadInput, target: WeeklyTarget): Plan {
    const { today, diary } = readBowling(input);
    const limits = limitsOf(input, dateOfDay(today));
    const planner = new Planner(Math.min(target.deliveries, mostInAWeek(limits)), limits, input.usualWeeklyDeliveries);
    // A coach in a later time zone can set a target on the player's tomorrow.
    const since = Math.min(today, dayOfDate(target.since));
    const start = today - ((today - since) % WEEK);

    const plannedFor = (first: number) =>
        totalOf(
            planner.week(
                diary.filter(({ day }) => day < first),
                first
            )
        );
    const past = Array.from({ length: WEEKS_SHOWN - 1 }, (_, index) => start - WEEK * (WEEKS_SHOWN - 1 - index)).map((first) => ({
        date: dateOfDay(first),
        bowled: ballsBetween(diary, first, first + WEEK - 1),
        planned: first < since ? null : plannedFor(first),
        days: [],
    }));

    const planned = plannedFor(start);
    const bowled = ballsBetween(diary, start, today);
    const toCome = planner.week(diary, start, today, planned);
    const reachable = bowled + totalOf(toCome);

    const ahead: Plan['ahead'] = [];
    let future = afterBowling(diary, toCome);
    let settled = Number(reachable >= planner.target);
    while (settled < SETTLED_WEEKS && ahead.length < LONGEST_PLAN_WEEKS) {
        const first = start + WEEK * (ahead.length + 1);
        const days = planner.week(future, first);
        ahead.push({ date: dateOfDay(first), bowled: 0, planned: totalOf(days), days: dated(days) });
        future = afterBowling(future, days);
        settled = totalOf(days) >= planner.target ? settled + 1 : 0;
    }

    return {
        deliveries: planner.target,
        past,
        thisWeek: { date: dateOfDay(start), bowled, planned, days: dated(toCome) },
        ahead: ahead.slice(0, ahead.length - Math.max(0, settled - 1)),
        progress: bowled > planned ? 'over' : planned - reachable >= BALLS_PER_OVER ? 'behind' : 'onPlan',
    };
}
