import { angularSpeedDps, type Sample } from '../sensor/sample';
import { END_THRESHOLD_DPS, MIN_EVENT_MS, START_THRESHOLD_DPS } from './thresholds';

/** A spell at or above the end threshold. */
export interface Movement {
    startedAt: number;
    endedAt: number;
    /** When it first passed the start threshold. Null for one that stayed under it, which can only be a soft shot. */
    triggeredAt: number | null;
    peak: Sample;
    peakDps: number;
}

/** The threshold rule, on one sensor's samples. */
export class MovementFinder {
    open: Movement | null = null;

    /** Returns the movement that this sample ends, if it lasted long enough. */
    push(sample: Sample): Movement | null {
        const dps = angularSpeedDps(sample);
        if (this.open) this.open.endedAt = sample.t;
        if (dps < END_THRESHOLD_DPS) return this.close();
        const open = (this.open ??= { startedAt: sample.t, endedAt: sample.t, triggeredAt: null, peak: sample, peakDps: 0 });
        if (dps > START_THRESHOLD_DPS) open.triggeredAt ??= sample.t;
        if (dps > open.peakDps) {
            open.peak = sample;
            open.peakDps = dps;
        }
        return null;
    }

    /** Ends any open movement at its last sample. */
    close(): Movement | null {
        const { open } = this;
        this.open = null;
        return open && open.endedAt - eventStartOf(open) >= MIN_EVENT_MS ? open : null;
    }
}

export const eventStartOf = ({ triggeredAt, startedAt }: Movement): number => triggeredAt ?? startedAt;

/** The index of the first sample at or after `t`. */
export function indexAt(samples: readonly Sample[], t: number): number {
    let [low, high] = [0, samples.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (samples[middle].t < t) low = middle + 1;
        else high = middle;
    }
    return low;
}

export const between = (samples: readonly Sample[], from: number, to: number): Sample[] =>
    samples.slice(indexAt(samples, from), indexAt(samples, to + 1));
