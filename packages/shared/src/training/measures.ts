import type { Measure, MotionEvent, Units } from '../contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from './units';

export const MEASURE_NAMES: Record<Measure, string> = {
    speedKmh: 'Speed',
    backliftDeg: 'Backlift',
    downswingMs: 'Downswing',
    arcDeg: 'Arc',
    planeDeg: 'Downswing plane',
    followThroughDeg: 'Follow-through',
};

/** A change in speed that rests on clipped swings must pass this: over three times the median error of their estimate. */
export const CLIPPED_CHANGE_SHARE = 0.12;

/** A clipped swing's speed is its estimate, where it has one. */
export const measureOf = (
    event: Pick<MotionEvent, 'peakSpeedKmh' | 'estimatedSpeedKmh' | 'technique'>,
    measure: Measure
): number | null =>
    measure === 'speedKmh' ? (event.estimatedSpeedKmh ?? event.peakSpeedKmh) : (event.technique?.[measure] ?? null);

/** With its unit: "56.5 km/h", "0.24 s" or "104°". */
export function formatMeasure(value: number | null, measure: Measure, units: Units): string {
    if (value === null) return '–';
    if (measure === 'speedKmh') return `${formatSpeed(value, units)} ${UNIT_LABEL[units]}`;
    return measure === 'downswingMs' ? `${(value / 1000).toFixed(2)} s` : formatAngle(value);
}
