import { CaptureLog, DRIVERS, readCaptureKind, readCaptureMessage } from '../../src/sensor';

const [DATA, CONTROL] = DRIVERS.polar.subscribe;

test('keeps the last five minutes, and the replies from before them', () => {
    const log = new CaptureLog('polar');
    expect(log.text()).toBeNull();
    log.add(CONTROL, Uint8Array.of(0xf0, 2), 5000);
    for (let second = 6; second <= 3600; second++) log.add(DATA, Uint8Array.of(2), 1000 * second);
    const [header, ...lines] = log.text()!.trim().split('\n');
    expect(readCaptureKind(header)).toBe('polar');
    expect(readCaptureMessage(lines[0])).toEqual({ atMs: 0, characteristic: CONTROL, bytes: Uint8Array.of(0xf0, 2) });
    expect(readCaptureMessage(lines.at(-1)!)).toMatchObject({ atMs: 3_595_000, characteristic: DATA });
    expect(lines.length).toBeGreaterThan(300);
    expect(lines.length).toBeLessThan(315);
});

test('keeps messages of any length, and none of the buffers that they came in', () => {
    const log = new CaptureLog('reference');
    const buffer = new Uint8Array(250);
    const lengths = Array.from({ length: 300 }, (_, n) => (n * 37) % 250);
    lengths.forEach((length, n) => log.add('motion', buffer.fill(n % 256).subarray(0, length), n * 10));
    const [, ...lines] = log.text()!.trim().split('\n');
    expect(lines.map((line) => readCaptureMessage(line)!.bytes)).toEqual(
        lengths.map((length, n) => new Uint8Array(length).fill(n % 256))
    );
});

test('reads either case, and skips lines with other keys', () => {
    expect(readCaptureMessage('{"atMs":1,"characteristic":"AB","hex":"0aFF"}')).toMatchObject({
        characteristic: 'ab',
        bytes: { 1: 255 },
    });
    expect(readCaptureMessage('{"atMs":1,"characteristic":"ab","hex":"00","write":true}')).toBeNull();
    expect(readCaptureMessage('{"atMs":1,"write":"ab"}')).toBeNull();
});

test('names what is wrong with a line', () => {
    expect(() => readCaptureKind('{"sensor":"constructor"}')).toThrow('reference, witmotion, polar, movesense');
    expect(() => readCaptureMessage('{"atMs":1,"charac')).toThrow('not JSON');
    expect(() => readCaptureMessage('{"atMs":"1","characteristic":"ab","hex":"00"}')).toThrow('"atMs"');
    expect(() => readCaptureMessage('{"atMs":1,"characteristic":"ab","hex":"0"}')).toThrow('"hex"');
});
