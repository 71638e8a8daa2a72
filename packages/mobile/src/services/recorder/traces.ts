export const TRACE_WINDOW_MS = 5000;

/** Room for the window at twice the sensors' rate. */
const CAPACITY = 1024;

/** One sensor's latest angular speeds, in a ring that allocates nothing as it turns. */
export class Trace {
    private readonly times = new Int32Array(CAPACITY);
    private readonly speeds = new Float32Array(CAPACITY);
    private written = 0;

    push(t: number, dps: number): void {
        const slot = this.written++ % CAPACITY;
        this.times[slot] = t;
        this.speeds[slot] = dps;
    }

    forEachSince(fromMs: number, visit: (t: number, dps: number) => void): void {
        for (let position = Math.max(0, this.written - CAPACITY); position < this.written; position++) {
            const slot = position % CAPACITY;
            if (this.times[slot] >= fromMs) visit(this.times[slot], this.speeds[slot]);
        }
    }
}

/** What the live chart draws. It reads this once a frame, so samples never pass through the store. */
export class Traces {
    readonly bySensor = new Map<string, Trace>();
    latestMs = 0;
    /** Changes with every sample, so that a frame with nothing new can be skipped. */
    revision = 0;

    push(sensorId: string, t: number, dps: number): void {
        let trace = this.bySensor.get(sensorId);
        if (!trace) this.bySensor.set(sensorId, (trace = new Trace()));
        trace.push(t, dps);
        if (t > this.latestMs) this.latestMs = t;
        this.revision++;
    }

    clear(): void {
        this.bySensor.clear();
        this.latestMs = 0;
        this.revision++;
    }
}
