import { type Measure, MEASURES, MOUNTS, type MotionEvent, type SessionTotals } from '../contract';
import { measureOf } from './measures';

type Measured = Pick<
    MotionEvent,
    'status' | 'peakSpeedKmh' | 'planeAngleDeg' | 'clipped' | 'mount' | 'technique' | 'estimatedSpeedKmh'
>;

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

/** None for speed when a clipped swing has no estimate, since an average of minimums is not one. */
export function valuesOf(events: readonly Measured[], measure: Measure): number[] {
    const isUnknown = measure === 'speedKmh' && events.some((event) => event.clipped && event.estimatedSpeedKmh === undefined);
    return isUnknown ? [] : events.flatMap((event) => measureOf(event, measure) ?? []);
}

export function sessionTotals(events: readonly Measured[]): SessionTotals {
    const totals = new Tally().totalsWith(events);
    const counted = events.filter(({ status, mount }) => status === 'counted' && mount === totals.mainMount);
    const averages: NonNullable<SessionTotals['averages']> = {};
    for (const measure of MEASURES) {
        const values = valuesOf(counted, measure);
        const sum = values.reduce((total, value) => total + value, 0);
        const mean = average(sum, values.length);
        if (mean !== null) averages[measure] = mean;
    }
    return { ...totals, averages };
}

/** A session stored by 1.0.0 has no `averages` until it is measured, but its speed is known unless a swing was clipped. */
export function averageOf(
    totals: Pick<SessionTotals, 'averages' | 'avgPeakSpeedKmh' | 'clippedCount'>,
    measure: Measure
): number | null {
    if (totals.averages) return totals.averages[measure] ?? null;
    return measure === 'speedKmh' && totals.clippedCount === 0 ? totals.avgPeakSpeedKmh : null;
}
