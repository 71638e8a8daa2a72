import type { MotionEvent, Mount, SessionType } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import { type Spread, spreadOf } from './statistics';

/** All that the model is told about a session: no ids, dates, names, labels, notes, events or samples. */
export interface Aggregate {
    type: SessionType;
    mount: Mount;
    speed: Spread;
    bestKmh: number;
    /** Some speeds were beyond the gyro's range, so the speed figures are lower bounds. */
    clipped: boolean;
    plane: Spread | null;
    firstThird: Spread | null;
    lastThird: Spread | null;
}

/** Over the counted events of the main mount, since mounts read different speeds. Null when nothing was counted. */
export function aggregate(type: SessionType, events: MotionEvent[]): Aggregate | null {
    const mount = sessionTotals(events).mainMount;
    const counted = events.filter((event) => event.status === 'counted' && event.mount === mount).sort((a, b) => a.t - b.t);
    const speeds = counted.map((event) => event.peakSpeedKmh);
    const speed = spreadOf(speeds);
    if (!mount || !speed) return null;
    const third = Math.floor(speeds.length / 3);
    return {
        type,
        mount,
        speed,
        bestKmh: Math.max(...speeds),
        clipped: counted.some((event) => event.clipped),
        plane: spreadOf(counted.flatMap((event) => event.planeAngleDeg ?? [])),
        firstThird: spreadOf(speeds.slice(0, third)),
        lastThird: spreadOf(speeds.slice(speeds.length - third)),
    };
}
