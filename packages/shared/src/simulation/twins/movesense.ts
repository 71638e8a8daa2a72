import { movesense } from '../../sensor/drivers/movesense';
import { viewOf } from '../../sensor/packet';
import { COUNTS_PER_DPS, COUNTS_PER_G, type Reading, STANDARD_GRAVITY } from '../../sensor/sample';
import { limited, STANDARD_SERVICES, Twin, TWIN_BATTERY_PERCENT, type TwinService } from './twin';

const [NOTIFY] = movesense.subscribe;
const WRITE = movesense.setUp[0].characteristic;

const SAMPLES_AT_ONCE: Record<string, number | undefined> = { '/Meas/IMU6/52': 4, '/Meas/IMU6/104': 8 };
const PACKET_EVERY_MS = 74.9;
const PART_BYTES = 150;
const BOOTED_MS_AGO = 172_460;

const inMetres = (counts: number) => limited(counts / COUNTS_PER_G, 0.000244) * STANDARD_GRAVITY;
const inDegrees = (counts: number) => limited(counts / COUNTS_PER_DPS, 0.07);

/** Silent until it is subscribed to, and saturates at 8 g. */
export class MovesenseTwin extends Twin {
    readonly name = 'Movesense 000000000001';
    override readonly advertisedServices = ['0000fdf3-0000-1000-8000-00805f9b34fb'];
    readonly services: TwinService[] = [
        {
            uuid: movesense.service,
            characteristics: [
                { uuid: WRITE, properties: ['write'] },
                { uuid: NOTIFY, properties: ['notify'] },
            ],
        },
        ...STANDARD_SERVICES,
    ];

    protected override readonly firmware = '2.3.0';
    private subscription: { reference: number; count: number } | null = null;
    private readings: Reading[] = [];
    private firstAtMs = 0;

    protected get rateHz(): number {
        return (1000 * (this.subscription?.count ?? 8)) / PACKET_EVERY_MS;
    }

    protected measure(reading: Reading, atMs: number): void {
        if (!this.subscription) return;
        const { reference, count } = this.subscription;
        if (this.readings.push(reading) === 1) this.firstAtMs = atMs;
        if (this.readings.length < count) return;
        const readings = this.readings.splice(0);
        const values = [
            ...readings.flatMap(({ ax, ay, az }) => [ax, ay, az].map(inMetres)),
            ...readings.flatMap(({ gx, gy, gz }) => [gx, gy, gz].map(inDegrees)),
        ];
        const payload = new Uint8Array(4 + 4 * values.length);
        const view = viewOf(payload);
        view.setUint32(0, BOOTED_MS_AGO + this.firstAtMs, true);
        values.forEach((value, i) => view.setFloat32(4 + 4 * i, value, true));
        this.send(NOTIFY, [2, reference, ...payload.subarray(0, PART_BYTES)]);
        if (payload.length > PART_BYTES) this.send(NOTIFY, [3, reference, ...payload.subarray(PART_BYTES)]);
    }

    protected obey(command: Uint8Array): void {
        const [code, reference] = command;
        const path = new TextDecoder().decode(command.subarray(2)).replace(/\0$/, '');
        const reply = (status: number, ...value: number[]) =>
            this.send(NOTIFY, [1, reference, status & 0xff, status >> 8, ...value]);
        const count = SAMPLES_AT_ONCE[path];
        if (code === 1 && count) {
            reply(this.subscription ? 409 : 200);
            this.subscription ??= { reference, count };
        } else if (code === 2 && reference === this.subscription?.reference) {
            this.stopStreams();
            reply(200);
        } else if (code === 4 && path === '/System/Energy/Level') reply(200, TWIN_BATTERY_PERCENT);
        else reply([1, 2, 4].includes(code) ? 404 : 400);
    }

    protected stopStreams(): void {
        this.subscription = null;
        this.readings = [];
    }
}
