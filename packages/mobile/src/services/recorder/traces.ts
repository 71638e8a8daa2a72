import { samplesIn } from '@cricket/shared/sensor';

export const TRACE_WINDOW_MS = 5000;

/** Some sensors run above the nominal rate. */
const CAPACITY = samplesIn(1.5 * TRACE_WINDOW_MS);

/** One sensor's latest angular speeds, in a ring that allocates nothing as it turns. */
export class Trace {
    lastMs = 0;

    private readonly times = new Int32Array(CAPACITY);
    private readonly speeds = new Float32Array(CAPACITY);
    private written = 0;

    push(t: number, dps: number): void {
        const slot = this.written++ % CAPACITY;
        this.times[slot] = this.lastMs = t;
        this.speeds[slot] = dps;
    }

    /** Visits the samples between two times, and the nearest one on either side. */
    forEachAround(fromMs: number, toMs: number, visit: (t: number, dps: number) => void): void {
        const oldest = Math.max(0, this.written - CAPACITY);
        let position = Math.max(0, this.written - 1);
        while (position > oldest && this.times[position % CAPACITY] >= fromMs) position--;
        for (; position < this.written; position++) {
            const t = this.times[position % CAPACITY];
            visit(t, this.speeds[position % CAPACITY]);
            if (t > toMs) return;
        }
    }
}

/** What the live chart draws. It reads this once a frame, so samples never pass through the store. */
export class Traces {
    readonly bySensor = new Map<string, Trace>();
    latestMs = 0;
    /** Changes with every sample, so that a frame with nothing new can be skipped. */
    revision = 0;

    private watchers: readonly (() => void)[] = [];

    /** `onSample` runs for every sample, so it should only ask for a frame. */
    watch(onSample: () => void): () => void {
        this.watchers = [...this.watchers, onSample];
        return () => void (this.watchers = this.watchers.filter((other) => other !== onSample));
    }

    push(sensorId: string, t: number, dps: number): void {
        let trace = this.bySensor.get(sensorId);
        if (!trace) this.bySensor.set(sensorId, (trace = new Trace()));
        trace.push(t, dps);
        if (t > this.latestMs) this.latestMs = t;
        this.revision++;
        for (let index = 0; index < this.watchers.length; index++) this.watchers[index]();
    }

    /** Changes with every sample until each sensor has passed `endMs`. */
    revisionUpTo(endMs: number): number {
        let sum = 0;
        this.bySensor.forEach(({ lastMs }) => (sum += Math.min(lastMs, endMs + 1)));
        return sum;
    }
}
