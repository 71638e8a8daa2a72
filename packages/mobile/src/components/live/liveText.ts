import type { Units } from '@cricket/shared/contract';
import { type BallsLeft, countReaching, formatAngle, formatSpeed, speedIn } from '@cricket/shared/training';
import { countIn, type LiveSession, type LiveStatus } from '../../services/recorder/types';
import { noun, TYPE_WORDS } from '../history/sessionText';
import { leftText } from '../workload/loadText';

export const STATUS_WORDS: Record<LiveStatus, string> = {
    recording: 'Recording',
    paused: 'Paused',
    waiting: 'Paused',
    stopped: 'Ended',
};

export const shotsCaption = (live: LiveSession): string =>
    `${noun('batting', countIn(live))}${live.totals.softCount ? ` + ${live.totals.softCount}\u00a0soft` : ''}`;

export const speedText = ({ lastCounted }: LiveSession, units: Units): string =>
    formatSpeed(lastCounted?.peakSpeedKmh ?? null, units, lastCounted?.clipped);

export const planeText = ({ lastCounted }: LiveSession): string => formatAngle(lastCounted?.planeAngleDeg ?? null);

export const bestText = ({ totals }: LiveSession, units: Units): string =>
    formatSpeed(totals.bestPeakSpeedKmh, units, totals.bestClipped);

export const isAtLimit = (live: LiveSession, left: BallsLeft | null): boolean => left !== null && countIn(live) >= left.balls;

export const leftTodayText = (live: LiveSession, left: BallsLeft): string =>
    isAtLimit(live, left) ? leftText({ ...left, balls: 0 }) : `${left.balls - countIn(live)} left today`;

export function targetText({ countedSpeedsKmh: speeds }: LiveSession, targetKmh: number, units: Units): string {
    const target = `Target ${formatSpeed(targetKmh, units)}`;
    return speeds.length ? `${target} · ${countReaching(speeds, targetKmh, units)} of ${speeds.length} reached it` : target;
}

/** The line under the big number. A clipped speed is only a floor, so nothing is compared with it. */
export function compareWithAverage({ details, lastCounted, totals }: LiveSession, units: Units): { text: string; above: boolean } {
    const plain = (text: string) => ({ text, above: false });
    const { one } = TYPE_WORDS[details.type];
    if (!lastCounted || totals.avgPeakSpeedKmh === null) return plain(`Ready for the first ${one}`);
    if (lastCounted.clipped) return plain('Faster than the sensor can measure');
    if (totals.eventCount === 1) return plain(`First ${one} of the session`);
    if (totals.clippedCount) return plain(`Session average at least ${speedIn(units, totals.avgPeakSpeedKmh).toFixed(1)}`);
    const difference = speedIn(units, lastCounted.peakSpeedKmh - totals.avgPeakSpeedKmh);
    const size = Math.abs(difference).toFixed(1);
    if (size === '0.0') return plain('Level with the session average');
    return { text: `${size} ${difference > 0 ? 'above' : 'below'} the session average`, above: difference > 0 };
}
