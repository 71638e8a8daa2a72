import { DRIVERS, type Reading, type Sample, type SensorKind, type SensorMessage } from '../../src/sensor';
import { captureTwin, createTwin } from '../../src/simulation';

export const bytesOf = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
export const steps = (samples: Sample[]) => samples.slice(1).map(({ t }, i) => (t - samples[i].t) | 0);

/** The last reading is held. */
export function twinPlaying(kind: SensorKind, readings: Reading[]) {
    let next = 0;
    return createTwin(kind, () => readings[Math.min(next++, readings.length - 1)]);
}

export const messagesOf = (kind: SensorKind, readings: Reading[]) =>
    captureTwin(twinPlaying(kind, readings), DRIVERS[kind], 10 * readings.length);

/** A decoder, and everything that came out of it. */
export class Link {
    readonly samples: Sample[] = [];
    readonly arrivals: number[] = [];
    readonly batteries: number[] = [];
    readonly problems: string[] = [];
    replies = 0;
    dropped = 0;
    readonly decoder;
    private atMs = 0;

    constructor(private readonly kind: SensorKind) {
        this.decoder = DRIVERS[kind].decoder({
            onSample: (sample) => {
                this.samples.push(sample);
                this.arrivals.push(this.atMs);
            },
            onBattery: (percent) => this.batteries.push(percent),
            onReply: () => this.replies++,
            onDropped: () => this.dropped++,
            onProblem: (sentence) => this.problems.push(sentence),
        });
    }

    hear(messages: SensorMessage[]): this {
        for (const { characteristic, bytes, atMs } of messages) this.decoder.receive(characteristic, bytes, (this.atMs = atMs));
        return this;
    }

    hearHex(hex: string, atMs = 1000, characteristic = DRIVERS[this.kind].subscribe[0]): this {
        return this.hear([{ characteristic, bytes: bytesOf(hex), atMs }]);
    }
}
