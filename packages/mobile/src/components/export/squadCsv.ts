import { csvHeader, csvRows } from '@cricket/shared/spreadsheet';
import { ageGroupName, formatRatio, WORKLOAD_RULE } from '@cricket/shared/training';
import type { RosterRow } from '../../db/roster';
import { FLAG_NAMES } from '../workload/loadText';

const DAYS_AGO = Array.from({ length: WORKLOAD_RULE.acuteDays }, (_, index) => WORKLOAD_RULE.acuteDays - 1 - index);

const dayName = (daysAgo: number) => (daysAgo === 0 ? 'that day' : `${daysAgo} ${daysAgo === 1 ? 'day' : 'days'} before`);

/** In balls, since a spreadsheet would add overs up as decimals. Each row names its own last day, as players' days can differ. */
export const squadCsv = (roster: RosterRow[]): string =>
    csvHeader([
        'Player',
        'Age group',
        'Up to',
        ...DAYS_AGO.map((daysAgo) => `Balls ${dayName(daysAgo)}`),
        'Balls in 7 days',
        'Balls left that day',
        'Ratio to 28-day average',
        'Flag',
    ]) +
    csvRows(
        roster.map((player) => [
            player.displayName,
            player.ageGroup && ageGroupName(player.ageGroup),
            player.today,
            ...player.deliveriesByDay,
            player.deliveriesLast7Days,
            player.ballsLeftToday,
            player.ratio === null ? null : formatRatio(player.ratio),
            player.flag && FLAG_NAMES[player.flag],
        ])
    );
