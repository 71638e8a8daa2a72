import { type Mount, MOUNTS, type MotionEvent, type SessionTotals } from '../contract';

type Measured = Pick<MotionEvent, 'status' | 'peakSpeedKmh' | 'planeAngleDeg' | 'clipped' | 'mount'>;

const average = (values: number[]): number | null =>
    values.length ? Math.round((100 * values.reduce((sum, value) => sum + value, 0)) / values.length) / 100 : null;

export function bestEvent<T extends Measured>(events: readonly T[]): T | null {
    let best: T | null = null;
    for (const event of events) {
        if (event.status === 'counted' && (!best || event.peakSpeedKmh > best.peakSpeedKmh)) best = event;
    }
    return best;
}

function commonestMount(events: Measured[]): Mount | null {
    const counts = MOUNTS.map((mount) => events.filter((event) => event.mount === mount).length);
    return events.length ? MOUNTS[counts.indexOf(Math.max(...counts))] : null;
}

export function sessionTotals(events: readonly Measured[]): SessionTotals {
    const counted = events.filter((event) => event.status === 'counted');
    const best = bestEvent(counted);
    return {
        eventCount: counted.length,
        softCount: events.filter((event) => event.status === 'soft').length,
        clippedCount: counted.filter((event) => event.clipped).length,
        avgPeakSpeedKmh: average(counted.map((event) => event.peakSpeedKmh)),
        bestPeakSpeedKmh: best?.peakSpeedKmh ?? null,
        bestClipped: best?.clipped ?? false,
        avgPlaneAngleDeg: average(counted.flatMap((event) => event.planeAngleDeg ?? [])),
        mainMount: commonestMount(counted),
    };
}
