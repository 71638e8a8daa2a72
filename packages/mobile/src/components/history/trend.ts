import { type Measure, MEASURES, type Session, type SessionType, type Units } from '@cricket/shared/contract';
import { averageOf, CLIPPED_CHANGE_SHARE, localDay, MEASURE_NAMES, speedIn, UNIT_LABEL } from '@cricket/shared/training';
import { playedAt, TYPE_WORDS } from './sessionText';

/** The session's average of a measure, or its best speed. */
export type TrendKey = Measure | 'best';

const TREND_KEYS: TrendKey[] = [...MEASURES, 'best'];

export interface TrendPoint {
    session: Session;
    /** In the unit shown, and rounded as it is shown. */
    value: number;
    /** "≥" is a minimum and "~" an estimate. */
    mark: '' | '≥' | '~';
    text: string;
    when: string;
}

export function trendName(key: TrendKey, type: SessionType): string {
    const { speed } = TYPE_WORDS[type];
    return key === 'speedKmh' ? speed : key === 'best' ? `Best ${speed.toLowerCase()}` : MEASURE_NAMES[key];
}

export function scaleOf(key: TrendKey, units: Units) {
    if (key === 'speedKmh' || key === 'best')
        return { unit: ` ${UNIT_LABEL[units]}`, decimals: 1, leastStep: 1, show: (kmh: number) => speedIn(units, kmh) };
    if (key === 'downswingMs') return { unit: ' s', decimals: 2, leastStep: 0.01, show: (ms: number) => ms / 1000 };
    return { unit: '°', decimals: 0, leastStep: 1, show: (degrees: number) => degrees };
}

function figureOf(session: Session, key: TrendKey): [number | null, TrendPoint['mark']] {
    if (key === 'best') return [session.bestPeakSpeedKmh, session.bestClipped ? '≥' : ''];
    if (key === 'backliftDeg' && session.type === 'bowling') return [null, ''];
    const average = averageOf(session, key);
    if (key !== 'speedKmh' || session.clippedCount === 0) return [average, ''];
    return average === null ? [session.avgPeakSpeedKmh, '≥'] : [average, '~'];
}

export const keysIn = (sessions: readonly Session[]): TrendKey[] =>
    TREND_KEYS.filter((key) => sessions.some((session) => figureOf(session, key)[0] !== null));

/** For the sessions that have the figure. */
export function trendPoints(sessions: readonly Session[], key: TrendKey, units: Units): TrendPoint[] {
    const { decimals, show } = scaleOf(key, units);
    const isOneDay =
        sessions.length > 1 && new Set(sessions.map(({ startedAt, utcOffsetMin }) => localDay(startedAt, utcOffsetMin))).size === 1;
    return sessions.flatMap((session) => {
        const [figure, mark] = figureOf(session, key);
        if (figure === null) return [];
        const digits = show(figure).toFixed(decimals);
        const when = playedAt(session).format(isOneDay ? 'HH:mm' : 'D MMM');
        return { session, value: Number(digits), mark, text: `${mark}${digits}`, when };
    });
}

/** The last point against the first, where the two can be compared. */
export function changeText(points: readonly TrendPoint[], key: TrendKey, units: Units): string {
    const { unit, decimals } = scaleOf(key, units);
    const ends = [points[0], points[points.length - 1]];
    const [first, last] = ends;
    const latest = `${last.text}${unit}`;
    if (first === last || first.session.mainMount !== last.session.mainMount || ends.some(({ mark }) => mark === '≥'))
        return `${latest}, ${last.when}`;

    const change = last.value - first.value;
    const clippedShare = Math.max(...ends.map(({ mark, session }) => (mark ? session.clippedCount / session.eventCount : 0)));
    if (Math.abs(change) < first.value * clippedShare * CLIPPED_CHANGE_SHARE)
        return `${latest}, no clear change since ${first.when}`;
    const size = `${clippedShare ? 'about ' : ''}${Math.abs(change).toFixed(decimals)}`;
    return `${latest}, ${change === 0 ? 'level with' : `${change > 0 ? 'up' : 'down'} ${size} since`} ${first.when}`;
}
