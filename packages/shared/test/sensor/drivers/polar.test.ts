import { angularSpeedDps, DRIVERS } from '../../../src/sensor';
import { readFrame } from '../../../src/sensor/drivers/polar/frame';
import { captureTwin } from '../../../src/simulation';
import { bytesOf, Link, messagesOf, steps, twinPlaying } from '../../support/link';
import { CLEAN_SWING, rest, simulate } from '../../support/rig';

const { polar } = DRIVERS;
const [DATA, CONTROL] = polar.subscribe;
// The first block of a frame from a real Polar sensor, as published on the tracker of Polar's BLE SDK.
const REAL = '0200416fc41245930a81ee021ffe82ff080a10da20d6a30bd9cbe7d6f6c4e6f1e1f3e0151afe281bf8372c2520131911';
const valuesOf = (hex: string) => [...readFrame(bytesOf(hex))!.values];

/** 1.4 s at 424 Hz, with x given by a function of time, and each difference in a whole word. */
function hearX(accelerationX: (ms: number) => number, gyroX: (ms: number) => number, link = new Link('polar'), type = 0x80) {
    for (let frame = 0; frame < 17; frame++) {
        const times = Array.from({ length: 35 }, (_, i) => ((35 * frame + i) * 1000) / 424);
        [accelerationX, gyroX].forEach((x, gyro) => {
            const values = times.map((ms) => Math.round(x(ms)));
            const bytes = Buffer.alloc(18 + 34 * 12);
            bytes.set([gyro ? 5 : 2]);
            bytes.writeBigUInt64LE(BigInt(Math.round(1e9 + times[34] * 1e6)), 1);
            bytes.set([gyro ? 0x80 : type], 9);
            bytes.writeInt16LE(values[0], 10);
            bytes.set([32, 34], 16);
            values.slice(1).forEach((value, i) => bytes.writeInt32LE(value - values[i], 18 + 12 * i));
            link.hear([{ characteristic: DATA, bytes, atMs: times[34] }]);
        });
    }
    return link;
}

const fastest = ({ samples }: Link) => Math.max(...samples.map(angularSpeedDps));
const none = () => 0;

test('asks for SDK mode, then 416 Hz at 16 g and 2000 °/s', () => {
    expect(polar.setUp.map(({ bytes }) => bytes)).toEqual(
        ['02 09', '02 02 00 01 A0 01 01 01 10 00 02 01 10 00 04 01 03', '02 05 00 01 A0 01 01 01 10 00 02 01 D0 07 04 01 03'].map(
            bytesOf
        )
    );
});

describe('frames', () => {
    test('a real one', () => {
        const values = valuesOf(REAL);
        expect([...values.slice(0, 6), ...values.slice(-3)]).toEqual([750, -481, -126, 766, -519, -94, 720, -670, -34]);
        expect(readFrame(bytesOf(REAL))!.stampMs).toBeCloseTo(762028708863.099, 2);
    });

    test("the maker's examples of narrow differences and of floats", () => {
        expect(valuesOf('05ffffffffffffff7f80eaff08000d000301df00')).toEqual([-22, 8, 13, -23, 11, 16]);
        const floats = valuesOf('050094357700000000810000803f000020410000a0411c010000a001000008cdccec0d');
        expect(floats).toEqual([1, 10, 20, 10, 20, Math.fround(1.1)]);
    });

    test('one that is cut short is dropped', () => {
        expect(new Link('polar').hearHex(REAL.slice(0, -2)).dropped).toBe(1);
    });
});

test("acceleration is scaled by the sensor's own factor, or is in mg", () => {
    // The maker's example reply, of 0.000244 g a count.
    const told = new Link('polar').hearHex('f002020000050140da7f39', 0, CONTROL);
    expect(hearX(() => 4098, none, told).samples[0].ax).toBe(2048);
    expect(hearX(() => 1000, none, new Link('polar').hearHex('f002020000', 0, CONTROL), 0x81).samples[0].ax).toBe(2048);
});

test('a sharp peak keeps its speed wherever it falls', () => {
    for (let peakMs = 500; peakMs < 510; peakMs++) {
        const dps = fastest(hearX(none, (ms) => (900 + 500 * Math.exp(-(((ms - peakMs) / 8) ** 2))) / 0.07));
        expect(Math.abs(dps / 1400 - 1)).toBeLessThan(0.025);
    }
});

test('ringing at the rate that would alias to a steady turn does not pass as one', () => {
    expect(fastest(hearX(none, (ms) => (800 * Math.cos(2 * Math.PI * 0.106 * ms)) / 0.07))).toBeLessThan(10);
});

test('a lost frame of acceleration loses no rotation, and a lost frame of rotation leaves a gap', () => {
    const messages = messagesOf('polar', simulate([2000, CLEAN_SWING, 2000]));
    const whole = new Link('polar').hear(messages).samples;
    const without = (stream: number) => {
        const lost = messages.find(({ bytes, atMs }) => bytes[0] === stream && atMs > 1500);
        return new Link('polar').hear(messages.filter((message) => message !== lost)).samples;
    };
    expect(without(2).map(({ t, gx }) => [t, gx])).toEqual(whole.map(({ t, gx }) => [t, gx]));
    expect(steps(without(5)).filter((step) => step > 10)).toEqual([expect.any(Number)]);
});

test('a capture made at 104 Hz keeps every sample', () => {
    const setUp = polar.setUp.map((command) => ({
        ...command,
        bytes: bytesOf(Buffer.from(command.bytes).toString('hex').replace('a001', '6800')),
    }));
    const { samples } = new Link('polar').hear(captureTwin(twinPlaying('polar', simulate([9000])), { ...polar, setUp }, 9000));
    expect(samples.length).toBeGreaterThan(800);
    expect(new Set(steps(samples))).toEqual(new Set([9, 10]));
});

test('the twin refuses the fast rate outside SDK mode, and a small MTU', () => {
    const link = new Link('polar').hear(
        captureTwin(twinPlaying('polar', rest(10)), { ...polar, setUp: polar.setUp.slice(1) }, 2000)
    );
    expect(link).toMatchObject({ samples: [], replies: 0, problems: { 0: expect.stringContaining('firmware') } });

    const twin = twinPlaying('polar', rest(10));
    twin.connect(0, 23);
    twin.subscribe(CONTROL);
    for (const { bytes } of polar.setUp) twin.write(CONTROL, bytes);
    expect(new Link('polar').hear(twin.advance(0)).problems[0]).toContain('too small');
});

test.each([
    ['f002090600', 1, []],
    ['f002090c00', 0, [expect.stringContaining('another app')]],
    ['f002020d00', 0, [expect.stringContaining('charger')]],
    ['f002050300', 0, [expect.stringContaining('H10')]],
])('understands the reply %s', (hex, replies, problems) => {
    expect(new Link('polar').hearHex(hex, 0, CONTROL)).toMatchObject({ replies, problems });
});
