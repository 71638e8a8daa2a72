import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { type Decoder, DRIVERS, readCaptureKind, readCaptureMessage, type Sample } from '@cricket/shared/sensor';

/** The quickest arrival among so many samples shows when the first was taken. */
const OPENING_MS = 3000;

type Take = (sample: Sample, arrivedAtMs: number) => void;

/** Gives arrivals as times since the first sample was taken, which for a sensor that sends in bunches is well before it came. */
class FromFirstSample {
    private readonly opening: { sample: Sample; atMs: number }[] = [];
    private originMs: number | null = null;

    constructor(private readonly take: Take) {}

    push(sample: Sample, atMs: number): void {
        if (this.originMs !== null) return this.take(sample, atMs - this.originMs);
        this.opening.push({ sample, atMs });
        if (atMs - this.opening[0].atMs > OPENING_MS || this.opening.length > OPENING_MS) this.flush();
    }

    /** Returns whether there was any sample. */
    flush(): boolean {
        const [first, ...others] = this.opening.splice(0);
        if (!first) return this.originMs !== null;
        const origins = others.map(({ sample, atMs }) => atMs - ((sample.t - first.sample.t) | 0));
        // An origin far before the first arrival comes from a wild time.
        this.originMs = Math.min(first.atMs, ...origins.filter((ms) => first.atMs - ms < OPENING_MS));
        this.take(first.sample, 0);
        for (const { sample, atMs } of others) this.push(sample, atMs);
        return true;
    }
}

/** Plays a capture through its sensor's driver, and returns the number of frames dropped. Throws with the line and the cause. */
export async function replayCapture(input: Readable, take: Take): Promise<number> {
    const samples = new FromFirstSample(take);
    let decoder: Decoder | undefined;
    let heard: readonly string[] = [];
    let [lineNumber, atMs, dropped] = [0, 0, 0];

    function read(line: string): void {
        if (decoder) {
            const message = readCaptureMessage(line);
            if (!message || !heard.includes(message.characteristic)) return;
            atMs = message.atMs;
            return decoder.receive(message.characteristic, message.bytes, atMs);
        }
        const driver = DRIVERS[readCaptureKind(line)];
        heard = driver.subscribe;
        decoder = driver.decoder({
            onSample: (sample) => samples.push(sample, atMs),
            onBattery() {},
            onReply() {},
            onDropped: () => dropped++,
            onProblem(sentence) {
                throw new Error(sentence);
            },
        });
    }

    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
        lineNumber++;
        try {
            if (line.trim()) read(line.trim());
        } catch (cause) {
            throw new Error(`line ${lineNumber}: ${(cause as Error).message}`, { cause });
        }
    }
    if (!samples.flush()) throw new Error(`the capture holds no motion from ${heard[0]} (frames dropped: ${dropped})`);
    return dropped;
}
