import { DRIVERS } from '../../../src/sensor';
import { bytesOf, Link, messagesOf, steps, twinPlaying } from '../../support/link';
import { rest } from '../../support/rig';

const { subscribe, setUp, batteryQuery } = DRIVERS.movesense;
// A real payload of /Meas/IMU6/52, from sensein/movesense-py.
const REAL =
    'aca1020094b578bf399b8840cdb20d4155ff7cbf6a60884092c70c4182627cbfa2e988405da00c418bf871bf71248940c38c0c41' +
    '48e17abf713daabf3333b3bec3f568bf713daabf3e0ad7beae4721bff628bcbf3e0ad7beae4721bf3333b3bf3e0ad7be';

function heardAfter(commands: Uint8Array[], mtu?: number) {
    const twin = twinPlaying('movesense', rest(10));
    twin.connect(0, mtu);
    twin.subscribe(subscribe[0]);
    for (const bytes of commands) twin.write(setUp[0].characteristic, bytes);
    return new Link('movesense').hear(twin.advance(3000));
}

test('subscribes as the maker describes', () => {
    expect(setUp.map(({ bytes }) => bytes)).toEqual([bytesOf('01 63 2F 4D 65 61 73 2F 49 4D 55 36 2F 31 30 34 00')]);
});

test('reads a real payload under any reference', () => {
    const { samples } = new Link('movesense').hearHex(`0207${REAL}`);
    expect(samples).toHaveLength(4);
    expect(samples[0]).toEqual({ t: 172460, ax: -203, ay: 892, az: 1850, gx: -16, gy: -22, gz: -6 });
    expect(samples[3]).toMatchObject({ ax: -197, gy: -23 });
});

test.each([0, 1])('losing part %i of a packet loses those eight samples, and moves no other', (part) => {
    const [, ...parts] = messagesOf('movesense', rest(2000));
    expect(parts.slice(0, 2).map(({ bytes }) => bytes.length)).toEqual([152, 48]);
    const whole = new Link('movesense').hear(parts).samples;
    const link = new Link('movesense').hear(parts.filter((_, i) => i !== 20 + part));
    expect(link.dropped).toBe(1);
    expect(link.samples).toEqual(
        whole.filter((_, i) => i >> 3 !== 10).map((sample) => ({ ...sample, t: expect.closeTo(sample.t, -0.5) }))
    );
});

test('a payload that holds no number is dropped whole', () => {
    expect(new Link('movesense').hearHex(`0201${REAL.slice(0, -8)}0000c07f`)).toMatchObject({ samples: [], dropped: 1 });
});

test('learns another rate from the times', () => {
    const { samples } = heardAfter([Uint8Array.of(1, 1, ...Buffer.from('/Meas/IMU6/52'))]);
    expect(new Set(steps(samples.slice(4)))).toEqual(new Set([18, 19]));
});

test('reads the battery, and takes neither it nor a greeting for the answer to set-up', () => {
    const link = heardAfter([batteryQuery!.bytes]).hearHex('0101014f50313734');
    expect(link).toMatchObject({ batteries: [75], replies: 0, problems: [], samples: [] });
});

test('names a refusal, a busy sensor and too small an MTU', () => {
    expect(heardAfter([Uint8Array.of(1, 1, ...Buffer.from('/Meas/IMU6/100'))]).problems).toEqual([
        expect.stringContaining('firmware 2.3'),
    ]);
    expect(new Link('movesense').hearHex('0163ad01').problems).toEqual([expect.stringContaining('too busy')]);
    expect(heardAfter([setUp[0].bytes], 23)).toMatchObject({ samples: [], problems: [expect.stringContaining('too small')] });
});
