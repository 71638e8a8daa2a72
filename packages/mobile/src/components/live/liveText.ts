import type { Units } from '@cricket/shared/contract';
import { formatOvers, speedIn } from '@cricket/shared/training';
import type { LiveSession, LiveStatus } from '../../services/recorder/types';
import { noun, TYPE_WORDS } from '../history/sessionText';

export const STATUS_WORDS: Record<LiveStatus, string> = {
    recording: 'Recording',
    paused: 'Paused',
    waiting: 'Paused',
    stopped: 'Ended',
};

export function countCaption({ details: { type }, totals: { eventCount, softCount } }: LiveSession): string {
    if (type === 'bowling') return `${eventCount === 1 ? 'ball' : 'balls'} · ${formatOvers(eventCount)} ov`;
    return `${noun(type, eventCount)}${softCount ? ` + ${softCount} soft` : ''}`;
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
