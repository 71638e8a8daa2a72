import type { LeftReason, LoadFlag } from '@cricket/shared/contract';
import {
    type BallsLeft,
    BALLS_PER_OVER,
    daysText,
    formatRatio,
    oversText,
    type Workload,
    WORKLOAD_RULE,
} from '@cricket/shared/training';

const { acuteDays, chronicDays, sessionLimit } = WORKLOAD_RULE;

export const ballsText = (balls: number): string => `${balls} ${balls === 1 ? 'ball' : 'balls'}`;

/** Less than an over is clearer in balls. */
export const amountText = (balls: number): string => (balls && balls < BALLS_PER_OVER ? ballsText(balls) : oversText(balls));

const NOTHING_LEFT: Record<LeftReason, string> = {
    sessionCap: 'Limit reached',
    dayLimit: 'Limit reached',
    daysInSeven: 'Rest day',
    daysInARow: 'Rest day',
    ratio: 'Week is full',
};

/** "4 overs", or why there are none. */
export const leftText = ({ balls, reason }: BallsLeft): string => (balls ? amountText(balls) : NOTHING_LEFT[reason]);

export function leftReasonText({ left, limits, atRisk }: Workload): string {
    const reason = {
        sessionCap: `The most for one session is ${sessionLimit} balls.`,
        dayLimit: `The day’s limit is ${oversText((limits.oversADay ?? 0) * BALLS_PER_OVER)}.`,
        daysInSeven: `The limit is ${daysText(limits.daysInSeven ?? 0)} of bowling in ${acuteDays}.`,
        daysInARow: `The limit is ${daysText(limits.daysInARow ?? 0)} of bowling in a row.`,
        ratio: 'Any more is too sharp a rise on recent weeks.',
    }[left.reason];
    return atRisk && left.balls ? `${reason} With the load high, consider less.` : reason;
}

export const FLAG_NAMES: Record<LoadFlag, string> = {
    ratio: 'sharp rise',
    longSession: 'long session',
    oversASpell: 'long spell',
    oversADay: 'over the day’s limit',
    daysInSeven: 'too many days',
    daysInARow: 'no rest day',
};

function averageText({ ratio, building, recordedDays, atRisk }: Workload): string | null {
    if (ratio !== null) return `${formatRatio(ratio)}× the ${chronicDays}-day average`;
    if (!building) return `${daysText(recordedDays)} on record`;
    // Beside a flag, these would read as an excuse for it.
    return atRisk ? null : building === 'baseline' ? 'Building your baseline' : 'Building back up';
}

/** Written to the player. */
export function weekText(workload: Workload): string {
    const { acute } = workload;
    if (!acute) return `No deliveries in the last ${acuteDays} days`;
    return [`${ballsText(acute)} (${oversText(acute)}) in ${acuteDays} days`, averageText(workload)].filter(Boolean).join(' · ');
}
