import { readInt16 } from '../packet';
import { COUNTS_PER_DPS, type Sample, toCount } from '../sample';
import type { Command, Decoder, DecoderListener, SensorDriver } from './driver';
import { CountedClock } from './timing';

// The tail is not Bluetooth's own, so short UUIDs do not match these.
const SERVICE = '0000ffe5-0000-1000-8000-00805f9a34fb';
const NOTIFY = '0000ffe4-0000-1000-8000-00805f9a34fb';
const WRITE = '0000ffe9-0000-1000-8000-00805f9a34fb';

const HEADER = 0x55;
const MOTION = 0x61;
const REGISTERS = 0x71;
const FRAME_BYTES = 20;
const RELATIVE_FRAME_BYTES = 28;
const RELATIVE_FRAMES_TO_TELL = 3;

const REGISTER = { rate: 0x03, filter: 0x1f, read: 0x27, battery: 0x64, lock: 0x69, content: 0x96 };
const UNLOCK = 0xb588;
const ORDINARY_FRAMES = 0;
const RATE_100_HZ = 0x09;
const FILTER_98_HZ = 0x02;
const TRUE_RATE_HZ = 99.26;
const GYRO_SCALE = COUNTS_PER_DPS / 16.384;

const RATE_JUDGED_AFTER_MS = 5000;
const UNBROKEN_MS = 500;
const LEAST_RATE_HZ = 60;

/** Hundredths of a volt, and the charge that the maker gives for each. */
const CHARGE = [
    [396, 100],
    [393, 90],
    [387, 75],
    [382, 60],
    [379, 50],
    [377, 40],
    [373, 30],
    [370, 20],
    [368, 15],
    [350, 10],
    [340, 5],
    [250, 0],
];
const FULLEST_CELL = 440;

const RELATIVE =
    'This WitMotion sends 28-byte frames, as the WT901SDCL and the WTVB01 do, and the app cannot read them. Use a WT9011DCL.';
const WRONG_RATE =
    'This WitMotion would not change to 100 samples a second, so it would miss swings. Switch it off and on, and connect again.';

const set = (register: number, value: number): Command => ({
    characteristic: WRITE,
    bytes: Uint8Array.of(0xff, 0xaa, register, value & 0xff, value >> 8),
    awaitsReply: false,
    restMs: 100,
});

/** True also where the bytes end before they can say otherwise. */
const couldStartFrame = (bytes: Uint8Array, at: number) =>
    at >= bytes.length ||
    (bytes[at] === HEADER && (at + 1 === bytes.length || bytes[at + 1] === MOTION || bytes[at + 1] === REGISTERS));

/** Frames have no checksum and may be split anywhere, so one is believed only if the next header is where it should be. */
class WitMotionDecoder implements Decoder {
    private readonly clock: CountedClock;
    private rest = new Uint8Array(0);
    private spacingKnown = false;
    private relativeFrames = 0;
    private inStep = true;
    private rateKnown = false;
    private run = { fromMs: -Infinity, toMs: -Infinity, samples: 0 };

    constructor(private readonly listener: DecoderListener) {
        this.clock = new CountedClock(1000 / TRUE_RATE_HZ, (sample) => listener.onSample(sample));
    }

    receive(_characteristic: string, received: Uint8Array, arrivedAtMs: number): void {
        const bytes = this.rest.length ? Uint8Array.from([...this.rest, ...received]) : received;
        const samples: Sample[] = [];
        let at = 0;
        // The first 20 bytes of a relative's frame look like one of ours.
        while (bytes.length - at >= FRAME_BYTES + (this.spacingKnown ? 0 : 2)) {
            const headed = couldStartFrame(bytes, at);
            if (headed && couldStartFrame(bytes, at + FRAME_BYTES)) {
                this.spacingKnown ||= bytes[at + 1] === MOTION;
                this.inStep = true;
                if (bytes[at + 1] === MOTION) samples.push(readMotion(bytes, at));
                else this.readRegister(readInt16(bytes, at + 2), readInt16(bytes, at + 4));
                at += FRAME_BYTES;
                continue;
            }
            if (headed && !this.spacingKnown) {
                if (bytes.length - at < RELATIVE_FRAME_BYTES + 2) break;
                const relative = couldStartFrame(bytes, at + RELATIVE_FRAME_BYTES);
                if (relative && ++this.relativeFrames === RELATIVE_FRAMES_TO_TELL) this.listener.onProblem(RELATIVE);
            }
            if (this.inStep || headed) this.listener.onDropped();
            this.inStep = false;
            at++;
        }
        if (this.rest.length || at < bytes.length) this.rest = bytes.slice(at);
        if (!samples.length) return;
        if (!this.rateKnown) this.judgeRate(samples.length, arrivedAtMs);
        this.clock.push(samples, arrivedAtMs);
    }

    private readRegister(register: number, value: number): void {
        if (register === REGISTER.rate) {
            this.rateKnown = true;
            if (value !== RATE_100_HZ) this.listener.onProblem(WRONG_RATE);
        } else if (register === REGISTER.battery && value <= FULLEST_CELL) {
            const step = CHARGE.find(([least]) => value >= least);
            if (step) this.listener.onBattery(step[1]);
        }
    }

    /** For a sensor that did not say what rate it took. */
    private judgeRate(samples: number, nowMs: number): void {
        if (nowMs - this.run.toMs > UNBROKEN_MS) this.run = { fromMs: nowMs, toMs: nowMs, samples: 0 };
        const { run } = this;
        run.toMs = nowMs;
        run.samples += samples;
        if (nowMs - run.fromMs < RATE_JUDGED_AFTER_MS) return;
        this.rateKnown = true;
        if ((1000 * run.samples) / (nowMs - run.fromMs) < LEAST_RATE_HZ) this.listener.onProblem(WRONG_RATE);
    }
}

const readMotion = (bytes: Uint8Array, at: number): Sample => ({
    t: 0,
    ax: readInt16(bytes, at + 2),
    ay: readInt16(bytes, at + 4),
    az: readInt16(bytes, at + 6),
    gx: toCount(readInt16(bytes, at + 8) * GYRO_SCALE),
    gy: toCount(readInt16(bytes, at + 10) * GYRO_SCALE),
    gz: toCount(readInt16(bytes, at + 12) * GYRO_SCALE),
});

/** The BLE 5.0 family: WT9011DCL, WT901BLECL and BWT901BLE5.0. Nothing is saved to the sensor, so other apps find it as they left it. */
export const witmotion: SensorDriver = {
    maker: 'WitMotion',
    model: 'WT9011DCL',
    namePrefixes: ['WT', 'BWT'],
    service: SERVICE,
    withoutService: 'This WitMotion is of another family, such as the BWT901CL, which the app cannot read. Use a WT9011DCL.',
    subscribe: [NOTIFY],
    mtu: 247,
    setUp: [
        set(REGISTER.lock, UNLOCK),
        set(REGISTER.content, ORDINARY_FRAMES),
        set(REGISTER.rate, RATE_100_HZ),
        set(REGISTER.filter, FILTER_98_HZ),
        set(REGISTER.read, REGISTER.rate),
    ],
    batteryQuery: set(REGISTER.read, REGISTER.battery),
    rangeG: 16,
    rangeDps: 2000,
    lagMs: 40,
    decoder: (listener) => new WitMotionDecoder(listener),
};
