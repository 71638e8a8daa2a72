import { type Measure, MEASURES, type Session } from '../contract';
import { DAY_MS } from './calendar';
import { CLIPPED_CHANGE_SHARE } from './measures';
import { averageOf } from './totals';

export const USUAL_DAYS = 30;
const LEAST_SWINGS = 3;
const LEAST_SESSIONS = 3;
const SMALLEST_SHARE = 0.03;

type Played = Pick<Session, 'type' | 'startedAt' | 'mainMount' | 'eventCount' | 'clippedCount' | 'avgPeakSpeedKmh' | 'averages'>;

export interface Verdict {
    /** `faster` and `slower` mean than every like session, and by enough to matter. `early` has too few to go on. */
    call: 'faster' | 'slower' | 'usual' | 'early';
    speedKmh: number;
    usualKmh: number;
    sessions: number;
    /** Clipped swings' estimates are among the figures. */
    estimated: boolean;
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Of one player's sessions, those of the same type and mount in the month before this one. */
export function likeSessions<T extends Played>(session: Played, others: readonly T[]): T[] {
    return others.filter(({ type, mainMount, eventCount, startedAt }) => {
        const earlierMs = Date.parse(session.startedAt) - Date.parse(startedAt);
        const isLike = type === session.type && mainMount === session.mainMount && eventCount >= LEAST_SWINGS;
        return isLike && earlierMs > 0 && earlierMs <= USUAL_DAYS * DAY_MS;
    });
}

/** The mean of the sessions' averages, for each measure that any of them has. */
export function usualOf(sessions: readonly Played[]): Partial<Record<Measure, number>> {
    return Object.fromEntries(
        MEASURES.flatMap((measure) => {
            const values = sessions.flatMap((session) => averageOf(session, measure) ?? []);
            return values.length ? [[measure, mean(values)]] : [];
        })
    );
}

/** The session's average speed against that of its like sessions. Null when there is nothing to compare. */
export function verdictOn(session: Played, like: readonly Played[]): Verdict | null {
    const speedKmh = averageOf(session, 'speedKmh');
    const earlier = like.filter((other) => averageOf(other, 'speedKmh') !== null);
    const speeds = earlier.flatMap((other) => averageOf(other, 'speedKmh') ?? []);
    if (speedKmh === null || session.eventCount < LEAST_SWINGS || speeds.length === 0) return null;

    const usualKmh = mean(speeds);
    const clippedShare = Math.max(...[session, ...earlier].map((each) => each.clippedCount / each.eventCount));
    const figures = { speedKmh, usualKmh, sessions: speeds.length, estimated: clippedShare > 0 };
    if (speeds.length < LEAST_SESSIONS) return { call: 'early', ...figures };
    const matters = Math.abs(speedKmh / usualKmh - 1) >= Math.max(SMALLEST_SHARE, clippedShare * CLIPPED_CHANGE_SHARE);
    // A clipped session with no estimate has no speed here, and may well have been the fastest.
    const fastest = speeds.length === like.length ? 'faster' : 'early';
    if (matters && speedKmh > Math.max(...speeds)) return { call: fastest, ...figures };
    return { call: matters && speedKmh < Math.min(...speeds) ? 'slower' : 'usual', ...figures };
}
