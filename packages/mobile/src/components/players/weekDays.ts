import type { RosterPlayer } from '@cricket/shared/contract';
import { BALLS_PER_OVER, dateOfDay, dayOfDate, formatRatio, limitsOf, WORKLOAD_RULE } from '@cricket/shared/training';
import moment from 'moment';
import { FLAG_NAMES } from '../workload/loadText';

export interface WeekDay {
    day: number;
    /** Null for a day that the player's figures do not reach. */
    balls: number | null;
    overLimit: boolean;
}

/** The numbers of the 7 days that end on a date. */
export const weekEnding = (date: string): number[] =>
    Array.from({ length: WORKLOAD_RULE.acuteDays }, (_, index) => dayOfDate(date) - WORKLOAD_RULE.acuteDays + 1 + index);

// 1 January 1970 was a Thursday.
export const weekdayOf = (day: number): string => moment.weekdaysShort((day + 4) % 7);

/** A player's balls on the 7 days that end on the coach's date. Where it is tomorrow already, that counts as today. */
export function weekOf(player: RosterPlayer, today: string): WeekDay[] {
    const theirs = weekEnding(player.today);
    const limit = (limitsOf(player, player.today).oversADay ?? Infinity) * BALLS_PER_OVER;
    return weekEnding(today).map((day) => {
        const isToday = dateOfDay(day) === today;
        const balls = player.deliveriesByDay.filter((_, index) => theirs[index] === day || (isToday && theirs[index] > day));
        return {
            day,
            balls: balls.length ? balls.reduce((sum, one) => sum + one) : null,
            overLimit: balls.some((one) => one > limit),
        };
    });
}

export const bowls = ({ primarySkill, deliveriesLast7Days }: RosterPlayer): boolean =>
    primarySkill !== 'batting' || deliveriesLast7Days > 0;

export function riskText({ flag, ratio }: RosterPlayer): string {
    const cause = flag === 'ratio' && ratio ? `${formatRatio(ratio)}× average` : flag && FLAG_NAMES[flag];
    return cause ? `Injury risk: ${cause}` : 'Injury risk';
}
