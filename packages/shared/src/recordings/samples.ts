import { FIELD_BYTES, readFields, viewOf, writeFields } from '../sensor/packet';
import { accelerationG, angularSpeedDps, COUNTS_PER_G, MAX_COUNT, MAX_GAP_MS, type Sample } from '../sensor/sample';

/** Samples as their packets' fields, end to end: 12 MB for two hours, where objects would take five times that. */
export class SampleList implements Iterable<Sample> {
    length = 0;
    private bytes = new Uint8Array(1024 * FIELD_BYTES);
    private view = viewOf(this.bytes);

    push(sample: Sample): void {
        if (this.length * FIELD_BYTES === this.bytes.length) {
            const grown = new Uint8Array(2 * this.bytes.length);
            grown.set(this.bytes);
            [this.bytes, this.view] = [grown, viewOf(grown)];
        }
        this.set(this.length++, sample);
    }

    set(index: number, sample: Sample): void {
        writeFields(this.view, index * FIELD_BYTES, sample);
    }

    at(index: number): Sample {
        return readFields(this.bytes, index * FIELD_BYTES);
    }

    packed(from = 0, to = this.length): Uint8Array<ArrayBuffer> {
        return this.bytes.slice(from * FIELD_BYTES, to * FIELD_BYTES);
    }

    *[Symbol.iterator](): Iterator<Sample> {
        for (let index = 0; index < this.length; index++) yield this.at(index);
    }
}

export interface SampleFigures {
    durationMs: number;
    rateHz: number;
    peakDps: number;
    /** Gravity included. */
    medianG: number;
}

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Sums up samples as they pass, in flat memory. */
export class SampleSummary {
    private readonly byAcceleration = new Uint32Array(2 * MAX_COUNT);
    private count = 0;
    private firstT = 0;
    private lastT = 0;
    private steps = 0;
    private steppedMs = 0;
    private peakDps = 0;

    add(sample: Sample): void {
        if (this.count++ === 0) this.firstT = sample.t;
        else if (sample.t - this.lastT <= MAX_GAP_MS) {
            this.steps++;
            this.steppedMs += sample.t - this.lastT;
        }
        this.lastT = sample.t;
        this.peakDps = Math.max(this.peakDps, angularSpeedDps(sample));
        this.byAcceleration[Math.round(accelerationG(sample) * COUNTS_PER_G)]++;
    }

    /** A recording that was resampled passes the rate that it had. */
    figures(rateHz = this.steps && (1000 * this.steps) / this.steppedMs): SampleFigures {
        let below = 0;
        const median = this.byAcceleration.findIndex((count) => (below += count) >= this.count / 2);
        return {
            durationMs: this.lastT - this.firstT,
            rateHz: round(rateHz, 1),
            peakDps: round(this.peakDps, 1),
            medianG: round(median / COUNTS_PER_G, 3),
        };
    }
}
