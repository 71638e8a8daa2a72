import { DRIVERS } from '../../../src/sensor';
import { bytesOf, Link, messagesOf, steps, twinPlaying } from '../../support/link';
import { rest } from '../../support/rig';

const { subscribe, setUp, batteryQuery } = DRIVERS.witmotion;
// A WT901BLE67 at 100 Hz, from RGu0/WT901 (MIT).
const REAL =
    '55612706bc0179065500e7fec4fa3e00eaff000055613806c7016b0698ff79fe74fb3e00eaff0000' +
    '55618006cc017f06b2feb8fe0dfc3e00eaff000055618206ad018c0696fe58ff65fc3e00eaff0000';
// A WT901SDCL, from zhuyetuo/witmotion_imu.
const LONG_FRAME = '5561d8fd3905de05bb01ff00fbffab0fb1ed808a1a06160e29011903';
const EVERY_MS = 4000 / 99.26;

/** `arrival` gives each notification's arrival from the time when it was sent, or null to lose it. */
function stream(seconds: number, arrival: (sentMs: number, index: number) => number | null, everyMs = EVERY_MS) {
    const link = new Link('witmotion');
    const sent: number[] = [];
    for (let i = 0; i * everyMs < 1000 * seconds; i++) {
        const atMs = arrival(i * everyMs, i);
        if (atMs === null) continue;
        link.hearHex(REAL, 1000 + atMs);
        sent.push(...[3, 2, 1, 0].map((back) => 1000 + (i - back / 4) * everyMs));
    }
    expect(link.samples).toHaveLength(sent.length);
    expect(Math.min(...steps(link.samples))).toBeGreaterThan(0);
    return { link, errors: link.samples.map(({ t }, i) => Math.abs(t - sent[i])) };
}

function connectedTwin(commands: typeof setUp, mtu?: number) {
    const twin = twinPlaying('witmotion', rest(10));
    twin.connect(0, mtu);
    twin.subscribe(subscribe[0]);
    for (const { characteristic, bytes } of commands) twin.write(characteristic, bytes);
    return twin;
}

test('writes the commands of the maker', () => {
    const expected = ['ffaa6988b5', 'ffaa960000', 'ffaa030900', 'ffaa1f0200', 'ffaa270300', 'ffaa276400'];
    expect([...setUp, batteryQuery!].map(({ bytes }) => bytes)).toEqual(expected.map(bytesOf));
});

test('reads a real notification, the last sample timed at its arrival', () => {
    const { samples } = new Link('witmotion').hearHex(REAL);
    expect(samples.map(({ t }) => t)).toEqual([970, 980, 990, 1000]);
    expect(samples[0]).toMatchObject({ ax: 1575, ay: 444, az: 1657, gx: 85, gy: -281, gz: -1341 });
});

test('reads the same wherever a notification is split', () => {
    const readings = (link: Link) => link.samples.map(({ t, ...reading }) => reading);
    for (let at = 0; at <= REAL.length; at += 2) {
        const link = new Link('witmotion').hearHex(REAL.slice(0, at)).hearHex(REAL.slice(at));
        expect(readings(link)).toEqual(readings(new Link('witmotion').hearHex(REAL)));
        expect(link.dropped).toBe(0);
    }
});

test('half a frame is dropped once, and not joined to the next', () => {
    const link = new Link('witmotion').hearHex(REAL).hearHex(REAL.slice(0, 22)).hearHex(REAL);
    expect(link.samples.map(({ ax }) => ax)).toEqual([1575, 1592, 1664, 1666, 1575, 1592, 1664, 1666]);
    expect(link.dropped).toBe(1);
});

test('reads the battery among motion, and gives none for a voltage that no cell has', () => {
    // Real replies of 4.11 V and 4.93 V, from MrFreekie/stagewatch.
    const link = new Link('witmotion').hearHex(
        `557164009b0100000000000000000000080dc800${REAL}55716400ed0100000000000000000000a200c800`
    );
    expect(link).toMatchObject({ batteries: [100], samples: { length: 4 }, dropped: 0 });
    expect(new Link('witmotion').hear(connectedTwin([...setUp, batteryQuery!]).advance(100)).batteries).toEqual([75]);
});

test.each([20, 28, 112])('28-byte frames in notifications of %i bytes are named, and never read', (size) => {
    const link = new Link('witmotion');
    for (const part of LONG_FRAME.repeat(20).match(new RegExp(`.{${2 * size}}`, 'g'))!) link.hearHex(part);
    expect(link).toMatchObject({ samples: [], problems: [expect.stringContaining('WT901SDCL')] });
});

test('a sensor that was not unlocked stays at 10 Hz, and is told so', () => {
    const link = new Link('witmotion').hear(connectedTwin(setUp.slice(1)).advance(950));
    expect(link.problems).toEqual([expect.stringContaining('100 samples a second')]);
});

test('so is one that stays at 10 Hz without saying', () => {
    expect(new Link('witmotion').hear(connectedTwin([]).advance(6000)).problems).toHaveLength(1);
    expect(stream(6, (ms) => ms).link.problems).toEqual([]);
});

test('the least MTU loses nothing', () => {
    const { length } = new Link('witmotion').hear(messagesOf('witmotion', rest(1000))).samples;
    expect(new Link('witmotion').hear(connectedTwin(setUp, 23).advance(1000)).samples).toHaveLength(length);
});

describe('time', () => {
    test.each([97, 99.26, 102])('keeps to a sensor that runs at %d Hz for ten minutes', (hz) => {
        const { errors } = stream(600, (ms) => 30 * Math.ceil(ms / 30), 4000 / hz);
        expect(Math.max(...errors)).toBeLessThan(80);
    });

    test.each([250, 2000, 8000])('a stall of %i ms that loses nothing leaves no mark', (stallMs) => {
        const { errors } = stream(20, (ms) => (ms > 5000 && ms < 5000 + stallMs ? 5000 + stallMs : ms));
        expect(Math.max(...errors)).toBeLessThan(2);
    });

    test('nor does a backlog that drains slowly', () => {
        const { errors } = stream(20, (ms) => (ms > 5000 ? Math.max(ms, 7000 + (ms - 5000) / 2) : ms));
        expect(Math.max(...errors)).toBeLessThan(20);
    });

    test.each([400, 20_000])('a loss of %i ms leaves a gap just where it was', (lostMs) => {
        const { errors } = stream(30, (ms) => (ms > 5000 && ms < 5000 + lostMs ? null : ms));
        expect(Math.max(...errors)).toBeLessThan(2);
    });

    test.each([50, 5])('losing one notification in %i does not add up', (nth) => {
        const { errors } = stream(120, (ms, i) => (i % nth === 1 && ms < 118_000 ? null : ms));
        expect(Math.max(...errors)).toBeLessThan(250);
    });

    test('a start on the head of a backlog is made good', () => {
        const { errors } = stream(20, (ms) => Math.max(ms, 2000));
        expect(Math.max(...errors.slice(1000))).toBeLessThan(20);
    });
});
