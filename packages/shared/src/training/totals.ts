import { MOUNTS, type MotionEvent, type SessionTotals } from '../contract';

type Measured = Pick<MotionEvent, 'status' | 'peakSpeedKmh' | 'planeAngleDeg' | 'clipped' | 'mount'>;

const average = (sum: number, count: number): number | null => (count ? Math.round((100 * sum) / count) / 100 : null);

const isBetter = (event: Measured, best: Measured | null): boolean =>
    event.status === 'counted' && (!best || event.peakSpeedKmh > best.peakSpeedKmh);

export function bestEvent<T extends Measured>(events: readonly T[]): T | null {
    let best: T | null = null;
    for (const event of events) {
        if (isBetter(event, best)) best = event;
    }
    return best;
}

/** Running sums, from which totals can be read without keeping the events. */
export class Tally {
    private sums = { counted: 0, soft: 0, clipped: 0, speedKmh: 0, angles: 0, angleDeg: 0, bat: 0, wrist: 0, forearm: 0 };
    private best: Measured | null = null;

    add(event: Measured): void {
        const { sums } = this;
        if (event.status === 'soft') sums.soft++;
        if (event.status !== 'counted') return;
        sums.counted++;
        sums[event.mount]++;
        sums.speedKmh += event.peakSpeedKmh;
        sums.angleDeg += event.planeAngleDeg ?? 0;
        if (event.planeAngleDeg !== null) sums.angles++;
        if (event.clipped) sums.clipped++;
        if (isBetter(event, this.best)) this.best = event;
    }

    /** The totals as they would be with `more` added. */
    totalsWith(more: readonly Measured[]): SessionTotals {
        const all = new Tally();
        all.sums = { ...this.sums };
        all.best = this.best;
        for (const event of more) all.add(event);
        const { sums, best } = all;
        return {
            eventCount: sums.counted,
            softCount: sums.soft,
            clippedCount: sums.clipped,
            avgPeakSpeedKmh: average(sums.speedKmh, sums.counted),
            bestPeakSpeedKmh: best?.peakSpeedKmh ?? null,
            bestClipped: best?.clipped ?? false,
            avgPlaneAngleDeg: average(sums.angleDeg, sums.angles),
            mainMount: best && MOUNTS.reduce((a, b) => (sums[b] > sums[a] ? b : a)),
        };
    }
}

export const sessionTotals = (events: readonly Measured[]): SessionTotals => new Tally().totalsWith(events);
