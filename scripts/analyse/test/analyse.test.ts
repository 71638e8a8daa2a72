import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventSchema } from '@cricket/shared/contract';
import { DRIVERS, SENSOR_KINDS, writeCapture } from '@cricket/shared/sensor';
import { captureTwin, createTwin, SimulatedMotion } from '@cricket/shared/simulation';
import { EXPORTS, simulatedNets } from '../../../packages/shared/test/support/exports';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));
const BATTING = ['--type', 'batting', '--mount', 'wrist'];
const folder = mkdtempSync(join(tmpdir(), 'analyse-'));
afterAll(() => rmSync(folder, { recursive: true }));

const rows = Array.from({ length: 300 }, (_, i) => `${1_700_000_000_000 + i * 10},0,0,2048,${i >= 100 && i < 115 ? 19680 : 0},0,0`);
const CSV = ['t_ms,ax,ay,az,gx,gy,gz', ...rows].join('\n');

function save(name: string, content: string | Buffer): string {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
}

const analyse = (...args: string[]) => spawnSync(process.execPath, ['--import', 'tsx', MAIN, ...args], { encoding: 'utf8' });

test('prints one JSON line per file, in order, with times from the first sample', () => {
    const excel = Buffer.from(`\ufeffNets\n${CSV}`.replaceAll(',', '\t').replaceAll('\n', '\r\n'), 'utf16le');
    const files = [save('plain.csv', CSV), save('excel.txt', excel)];
    const { status, stdout } = analyse(...BATTING, '--json', ...files);
    const lines = stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    expect(status).toBe(0);
    expect(lines).toMatchObject(
        files.map((file) => ({ file, events: [{ index: 0, t: 1000, durationMs: 150, status: 'counted' }] }))
    );
    expect(eventSchema.isValidSync(lines[0].events[0])).toBe(true);
});

test('names what it refuses, and still prints the table for the rest', () => {
    const bad = save('bad.csv', `${CSV}\n0,0.5,0,1,0,0,0`);
    const { status, stdout, stderr } = analyse(...BATTING, bad, join(folder, 'absent.csv'), save('good.csv', CSV));
    expect(status).toBe(1);
    expect(stderr).toMatch(/bad.csv: line 302: ax is 0.5.*\n.*absent.csv: there is no such file/);
    expect(stdout).toMatch(/good.csv: 1 counted[^]*56\.5/);
});

test("reads a folder of another tool's files, and warns of what it left out", () => {
    const files = EXPORTS.android([...simulatedNets(3)]);
    mkdirSync(join(folder, 'phone'));
    for (const [name, text] of Object.entries(files)) save(`phone/${name}`, name === 'Gyroscope.csv' ? text.slice(0, -30) : text);
    const { status, stdout, stderr } = analyse(...BATTING, '--json', join(folder, 'phone'));
    expect(status).toBe(0);
    expect(stderr).toMatch(/warning: in Gyroscope.csv, 1 row was left out/);
    expect(JSON.parse(stdout)).toMatchObject({
        events: Array(3).fill({ status: 'counted' }),
        samples: { durationMs: 9980, rateHz: 100, peakDps: expect.closeTo(1330, -1.5), medianG: expect.closeTo(1, 1) },
    });
});

test('explains its options', () => {
    expect(analyse('--type', 'fielding')).toMatchObject({ status: 2, stderr: expect.stringContaining('batting, bowling') });
});

test('replays a capture of each kind, with times from its first sample', () => {
    const files = SENSOR_KINDS.map((kind) => {
        const motion = new SimulatedMotion({ mount: 'wrist', seed: 1 });
        let ms = 0;
        const twin = createTwin(kind, () => {
            if ((ms += 10) === 40_000) motion.swing({ peakDps: 1200, durationMs: 150 });
            return motion.next();
        });
        return save(
            `${kind}.jsonl`,
            `\ufeff${writeCapture(kind, captureTwin(twin, DRIVERS[kind], 43_000)).replaceAll('\n', '\r\n\r\n')}`
        );
    });
    const { stdout, stderr } = analyse(...BATTING, '--json', ...files);
    const [reference, ...others] = stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line).events);
    expect(stderr).toBe('');
    expect(others).toHaveLength(SENSOR_KINDS.length - 1);
    for (const events of others) {
        expect(events).toMatchObject([
            { status: 'counted', t: expect.closeTo(reference[0].t, -2.2), peakSpeedKmh: expect.closeTo(56.5, 0) },
        ]);
    }
});

test('says why a capture gives nothing', () => {
    const [characteristic] = DRIVERS.witmotion.subscribe;
    const capture = (bytes: number[]) =>
        writeCapture('witmotion', Array(9).fill({ characteristic, bytes: Uint8Array.from(bytes), atMs: 0 }));
    const files = [save('long.jsonl', capture([0x55, 0x61, ...Array(26).fill(0)])), save('noise.jsonl', capture([1, 2, 3]))];
    expect(analyse(...BATTING, ...files)).toMatchObject({
        status: 1,
        stderr: expect.stringMatching(/long.jsonl: line \d+: .*WT901SDCL.*\n.*noise.jsonl: the capture holds no motion/),
    });
});
