import { witmotion } from '../../sensor/drivers/witmotion';
import { AXES, COUNTS_PER_DPS, type Reading, toCount } from '../../sensor/sample';
import { Twin, type TwinService } from './twin';

const [NOTIFY] = witmotion.subscribe;
const WRITE = witmotion.setUp[0].characteristic;

const RATE = 0x03;
const FILTER = 0x1f;
const READ = 0x27;
const BATTERY = 0x64;
const LOCK = 0x69;
const CONTENT = 0x96;
/** By the value of the rate register. */
const RATES: Record<number, { hz: number; framesAtOnce: number } | undefined> = {
    0x06: { hz: 10, framesAtOnce: 1 },
    0x07: { hz: 20, framesAtOnce: 1 },
    0x08: { hz: 49.45, framesAtOnce: 2 },
    0x09: { hz: 99.26, framesAtOnce: 4 },
    0x0b: { hz: 198.43, framesAtOnce: 8 },
};
const FACTORY_RATE = { hz: 10, framesAtOnce: 1 };

const frame = (type: number, values: number[]) => [0x55, type, ...values.flatMap((value) => [value & 0xff, (value >> 8) & 0xff])];

/** Starts at 10 Hz, and ignores a setting unless it has been unlocked. Its filter setting is kept but has no effect. */
export class WitMotionTwin extends Twin {
    readonly name = 'WT901BLE68';
    readonly services: TwinService[] = [
        {
            uuid: witmotion.service,
            characteristics: [
                { uuid: NOTIFY, properties: ['notify'] },
                { uuid: WRITE, properties: ['write'] },
            ],
        },
    ];

    private readonly registers: Record<number, number> = { [RATE]: 0x06, [FILTER]: 0x04, [CONTENT]: 0, [BATTERY]: 388 };
    private unlocked = false;
    private frames: number[][] = [];

    private get rate() {
        return RATES[this.registers[RATE]] ?? FACTORY_RATE;
    }

    protected get rateHz(): number {
        return this.rate.hz;
    }

    protected measure(reading: Reading): void {
        const counts = AXES.map((axis, i) => toCount(i < 3 ? reading[axis] : (reading[axis] * 16.384) / COUNTS_PER_DPS));
        if (this.frames.push(frame(0x61, [...counts, 0, 0, 0])) >= this.rate.framesAtOnce)
            this.stream(this.frames.splice(0).flat());
    }

    protected obey(command: Uint8Array): void {
        const [first, second, register, low, high] = command;
        const value = low | (high << 8);
        if (command.length !== 5 || first !== 0xff || second !== 0xaa) return;
        if (register === LOCK) this.unlocked = value === 0xb588;
        else if (register === READ)
            this.stream(frame(0x71, [value, ...Array.from({ length: 8 }, (_, i) => this.registers[value + i] ?? 0)]));
        else if (this.unlocked && register !== BATTERY && (register !== RATE || RATES[value])) this.registers[register] = value;
    }

    protected stopStreams(): void {
        this.unlocked = false;
        this.frames = [];
    }

    /** A small MTU splits frames and loses none. */
    private stream(bytes: number[]): void {
        while (bytes.length) this.send(NOTIFY, bytes.splice(0, this.payloadBytes));
    }
}
