import { type Measure, MEASURES, type MotionEvent, type Mount } from '@cricket/shared/contract';
import { bestEvent, sessionTotals, valuesOf } from '@cricket/shared/training';
import { type Spread, spreadOf } from './statistics';

/** All that the model is told about a session: no ids, dates, names, labels, notes, events or samples. */
export interface Aggregate {
    /** Mounts read differently, so the figures are of the counted events from the main one. */
    mount: Mount;
    /** Some counted events came from another mount. */
    mixed: boolean;
    /** Speed is null when a swing was clipped and has no estimate. */
    measures: Record<Measure, Spread | null>;
    /** The share of swings that were clipped. */
    clippedShare: number;
    /** The session's best, as its Summary gives it. Null when that was clipped, or came from another mount. */
    bestKmh: number | null;
    firstThird: Spread | null;
    lastThird: Spread | null;
}

/** Null when nothing was counted. */
export function aggregate(events: MotionEvent[]): Aggregate | null {
    const { mainMount: mount, eventCount, clippedCount } = sessionTotals(events);
    const best = bestEvent(events);
    if (!mount || !best) return null;
    const counted = events.filter((event) => event.status === 'counted' && event.mount === mount).sort((a, b) => a.t - b.t);
    const clipped = counted.filter((event) => event.clipped);
    const speeds = valuesOf(counted, 'speedKmh');
    const third = Math.floor(speeds.length / 3);
    return {
        mount,
        mixed: counted.length < eventCount,
        measures: Object.fromEntries(
            MEASURES.map((measure) => [measure, spreadOf(valuesOf(counted, measure))])
        ) as Aggregate['measures'],
        clippedShare: clipped.length / counted.length,
        bestKmh: best.mount === mount && clippedCount === 0 ? best.peakSpeedKmh : null,
        firstThird: spreadOf(speeds.slice(0, third)),
        lastThird: spreadOf(speeds.slice(speeds.length - third)),
    };
}
