import fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { fileInMemory, readRecording, RECORDING_LIMITS, RecordingError } from '../../src/recordings';
import { AXES } from '../../src/sensor';
import { EXPORTS, simulatedNets, STARTED_AT_MS } from '../support/exports';

const NETS = [...simulatedNets(2)];
const bytesOf = (content) => (typeof content === 'string' ? strToU8(content) : content);
const zip = (files, options?) =>
    zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, bytesOf(content)])), options);
const read = (files) =>
    readRecording(
        Object.entries(typeof files === 'string' ? { 'nets.csv': files } : files).map(([name, content]) =>
            fileInMemory(name, bytesOf(content))
        )
    );

const COUNTS = EXPORTS.counts(NETS)['nets.csv'];
const PLAIN = EXPORTS.plain(NETS)['plain.csv'];
const WATCH = EXPORTS.watch(NETS)['WristMotion.csv'];
const ANDROID = EXPORTS.android(NETS);
const without = (files, name) => Object.fromEntries(Object.entries(files).filter(([other]) => other !== name));
const editRows = (text, edit) =>
    text
        .split('\n')
        .flatMap((line, index) => (index && line ? (edit(line.split(','), index - 1) ?? line).toString() : line))
        .join('\n');

/** The most that any reading is out by, in counts. */
const errorOf = (samples, expected = NETS) =>
    Math.max(...[...samples].flatMap((sample, i) => ['t', ...AXES].map((key) => Math.abs(sample[key] - expected[i][key]))));

test('a quoted cell of several lines may lie across the parts in which a file is read', async () => {
    const remark = `"well\n${'played, '.repeat(40)}\n""indeed"""`;
    const text = editRows(COUNTS.replace('gz', 'gz,remark'), (cells) => [...cells, remark]);
    const { samples, warnings } = await read(text);
    expect([[...samples], warnings]).toEqual([NETS, []]);
});

describe.each([
    ['counts', 'Raw counts', null],
    ['watch', 'Sensor Logger (watch)', STARTED_AT_MS],
    ['android', 'Sensor Logger (phone)', STARTED_AT_MS],
    ['iphone', 'Sensor Logger (phone)', STARTED_AT_MS],
    ['phyphox', 'phyphox', STARTED_AT_MS],
    ['sensorLog', 'SensorLog', STARTED_AT_MS],
    ['witMotion', 'WitMotion', null],
    ['plain', 'CSV', null],
])('%s', (kind, format, startedAtMs) => {
    const nets = NETS.slice(0, 697);
    const files = EXPORTS[kind](nets);
    const inFolder = Object.fromEntries(Object.entries(files).map(([name, text]) => [`Nets/${name}`, text]));

    test.each([
        ['files', files],
        ['a zip', { 'nets.zip': zip({ ...inFolder, '__MACOSX/Nets/._Gyroscope.csv': '\0\0' }) }],
        ['a zip with no compression', { 'nets.zip': zip(files, { level: 0 }) }],
    ])('gives back the samples from %s', async (_form, given) => {
        const recording = await read(given);
        expect(recording).toMatchObject({ format, startedAtMs, warnings: [], figures: { durationMs: 6960, rateHz: 100 } });
        expect(recording.samples).toHaveLength(nets.length);
        expect(errorOf(recording.samples)).toBe(0);
    });
});

test.each([
    ['semicolons and decimal commas', PLAIN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs and old Mac line ends', PLAIN.replaceAll(',', '\t').replaceAll('\n', '\r')],
    ['a byte-order mark and Windows line ends', `\ufeff${COUNTS.replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `"Nets, Tuesday\n\n${COUNTS.replace('\n10,', '\n\n,,,,,,\n10,')}\n`],
    ['no line end after its last row', COUNTS.trimEnd()],
    ['a note of two lines', editRows(COUNTS.replace('gz', 'GZ, Note '), (cells) => [...cells, `"a,\n${'b'.repeat(200)}"`])],
    ['units after underscores', PLAIN.replace(/.*/, 'time_s,gyr_x_dps,gyr_y_dps,gyr_z_dps,ax_g,ay_g,az_g')],
    ['times that a spreadsheet ruined beside good ones', editRows(WATCH, ([, ...cells]) => ['1.77861E+18', ...cells])],
    ['a phone beside the watch', { ...EXPORTS.iphone(NETS.slice(300)), 'WristMotion.csv': WATCH }],
    ['full-width brackets', PLAIN.replaceAll('(', '（').replaceAll(')', '）')],
    ['a stray time', PLAIN.replace('\n1,', '\n90000,1,1,1,1,1,1\n1,')],
    ['a row of totals', `${PLAIN}2446.5,1,1,1,1,1,1\n`],
    ['its units in a row of their own', PLAIN.replace(/.*/, 'time,gx,gy,gz,ax,ay,az\ns,°/s,°/s,°/s,g,g,g')],
    ['every row written twice', editRows(PLAIN, (cells) => `${cells}\n${cells}`)],
    ['instruments that take turns', editRows(PLAIN, ([t, ...cells]) => `${t},${cells.slice(0, 3)},,,\n${t},,,,${cells.slice(3)}`)],
])('reads a recording with %s', async (_name, files) => {
    const { samples } = await read(files);
    expect(samples).toHaveLength(NETS.length);
    expect(errorOf(samples)).toBe(0);
});

test('reads a zip that was written as a stream, and holds what looks like the end of an entry', async () => {
    const parts: Uint8Array[] = [];
    const writer = new Zip((_error, bytes) => parts.push(bytes));
    for (const [name, text] of Object.entries({ 'Sound.caf': 'PK\x07\x08 PK\x03\x04'.repeat(9), ...ANDROID })) {
        const entry = new ZipDeflate(name, { level: name.endsWith('.csv') ? 6 : 0 });
        writer.add(entry);
        entry.push(strToU8(text), true);
    }
    writer.end();
    expect(errorOf((await read({ 'nets.zip': Buffer.concat(parts) })).samples)).toBe(0);
});

describe.each([
    ['raw counts', COUNTS],
    ['a watch', WATCH],
])('in %s', (_name, text) => {
    const withCell = (value) => editRows(text, (cells, row) => (row === 50 ? [...cells.slice(0, -1), value] : null));
    test.each([
        ['a last row that is cut off', text.slice(0, text.lastIndexOf(',') - 1), 1, /line 701: the last row is cut off/],
        ['a last row cut after a sign', `${text.slice(0, text.lastIndexOf(','))},-`, 1, /line 701: the last row is cut off/],
        ['an empty cell', withCell(''), 1, /^1 row was left out \(line 52: \w+ is missing\)$/],
        ['a NaN', withCell('NaN'), 1, /line 52/],
        ['a row of units', text.replace('\n', '\nunit,unit,unit,unit,unit,unit,unit\n'), 0, /line 2: it has no readings/],
    ])('%s costs only that row, with a warning', async (_fault, faulty, lost, warning) => {
        const { samples, warnings } = await read(faulty);
        expect(samples).toHaveLength(NETS.length - lost);
        expect(warnings).toEqual([expect.stringMatching(warning)]);
    });
});

/** A turn with a sharp peak of 1,500 °/s that falls between two hundredths of a second. */
function sharpTurn(rateHz, { heldRows = 1, accelerationHz = rateHz } = {}) {
    const speedAt = (ms) => 10 + 1490 * Math.exp(-Math.abs(ms - 1005) / 60) + Math.sin(ms);
    const rows = (hz, cells) => Array.from({ length: 2 * hz }, (_, row) => `${5 + (1000 * row) / hz},${cells(row)}`).join('\n');
    return {
        'a.csv': `epoch (ms),x-axis (deg/s),y-axis (deg/s),z-axis (deg/s)\n${rows(rateHz, (row) => `${speedAt(5 + (1000 * (row - (row % heldRows))) / rateHz)},0,0`)}`,
        'b.csv': `epoch (ms),x-axis (g),y-axis (g),z-axis (g)\n${rows(accelerationHz, () => '0,0,1')}`,
    };
}

test.each([47, 50, 60, 128, 400])('brings %d Hz to 100, and keeps the peak', async (rateHz) => {
    const { samples, figures } = await read(sharpTurn(rateHz, { accelerationHz: 12.5 }));
    expect(figures).toMatchObject({ rateHz, peakDps: expect.closeTo(1500, -1), medianG: 1 });
    expect([...samples].every(({ t }, index) => t === 10 * index)).toBe(true);
});

test('makes nothing up across a gap', async () => {
    const { samples } = await read(EXPORTS.plain(NETS.filter(({ t }) => t % 20 === 0 && (t <= 1000 || t >= 1500))));
    expect([...samples].filter(({ t }) => t > 1000 && t < 1500)).toEqual([]);
});

test('keeps one sensor of two, and says so', async () => {
    const mixed = editRows(EXPORTS.witMotion(NETS)['data.csv'], (cells) => `${cells}\n${cells[0]},Other,,0,0,1,900,0,0`);
    expect(await read(mixed)).toMatchObject({
        samples: { length: 700 },
        warnings: [expect.stringMatching(/700 .*another sensor/)],
    });
});

const HEADER = 't_ms,ax,ay,az,gx,gy,gz';
const TWO_ROWS = `${HEADER}\n0,1,2,2048,4,5,-6\n10,1,2,2048,4,5,-7\n`;
const scaled = (from, factor) =>
    editRows(PLAIN, (cells) => cells.map((cell, i) => (i >= from && i < from + 3 ? cell * factor : cell)));

test.each([
    ['nothing', '', /empty/],
    ['only a header', HEADER, /no samples/],
    ['no header', '0,1,2,3,4,5,6', /no header/],
    ['a column missing', 't_ms,ax,ay,az,gx,gy\n0,1,2,3,4,5', /line 1: .*gz/],
    ['a column twice', `${HEADER},ax\n`, /ax exactly once/],
    ['a word for a number', `Title\n${TWO_ROWS}\n20,1,2,x,4,5,6\n`, /line 6: az is "x"/],
    ['a huge cell', `${TWO_ROWS}20,1,2,${'x'.repeat(900_000)},4,5,6\n`, /^line 4: az is "x{60}…", which is not a reading$/],
    ['a huge row', `${TWO_ROWS}${','.repeat(30e6)}\n`, /line 4: the row is over the limit/],
    ['a row too wide', `${TWO_ROWS}${','.repeat(20_000)}\n`, /line 4: the row has over 16384 cells/],
    ['an open quote', `${COUNTS}"7000,1,2,3,4,5,6\n7010,1,2,3,4,5,6\n`, /line 702: a quote is never closed/],
    ['fractional counts', `${TWO_ROWS}20,0.02,0,1,4,5,6`, /line 4: ax is 0.02, but raw counts/],
    ['counts out of range', `${TWO_ROWS}20,0,0,40000,4,5,6`, /line 4: az is 40000/],
    ['too many values', `${TWO_ROWS}20,0,02,0,1,4,5,6`, /line 4: the row has 8 values/],
    ['thousands separators', `${TWO_ROWS}20,0,0,"2,048",4,5,6\n`, /without thousands separators/],
    ['g for counts', `${HEADER}\n0,0,0,1,900,0,0\n10,0,0,1,900,0,0`, /not raw counts/],
    ['seconds for t_ms', `${HEADER}\n0,0,0,2048,0,0,0\n0.01,0,0,2048,0,0,0`, /not in milliseconds/],
    ['mostly empty cells', editRows(PLAIN, (cells, row) => (row % 3 ? cells.slice(0, 5) : null)), /most rows lack a value/],
    ['no gyroscope', without(ANDROID, 'Gyroscope.csv'), /no gyroscope/],
    ['no accelerometer', { 'Gyroscope.csv': ANDROID['Gyroscope.csv'] }, /no accelerometer/],
    ['no gravity', without(ANDROID, 'Gravity.csv'), /gravity removed/],
    ['gravity removed without saying', scaled(4, 0.01), /gravity removed/],
    ['no times', PLAIN.replace('Time (s)', 'Row'), /no times/],
    ['times with no unit', PLAIN.replace('Time (s)', 'Time'), /Time does not give its unit/],
    ['times in the wrong unit', PLAIN.replace('Time (s)', 'Time (ms)'), /100000 rows a second/],
    ['ruined times', editRows(PLAIN, ([, ...cells]) => ['1.77861E+09', ...cells]), /spreadsheet rounds/],
    ['times that run backwards', EXPORTS.plain([...NETS].reverse()), /backwards/],
    ['axes with no unit', PLAIN.replaceAll(' (deg/s)', ''), /Gyro X and its fellows do not give their unit/],
    ['an unknown unit', PLAIN.replaceAll('deg/s', 'LSB'), /one unit that is known/],
    ['m/s² called g', scaled(4, 9.81), /reads 9.8 g/],
    ['deg/s called rad/s', PLAIN.replaceAll('deg/s', 'rad/s'), /no sensor can/],
    ['a slow gyroscope', sharpTurn(25), /^the gyroscope updates 25 times a second/],
    ['a slow gyroscope in fast rows', sharpTurn(100, { heldRows: 4 }), /rows repeat: the gyroscope updates 25 times/],
    ['files of two recordings', { 'a/1.csv': PLAIN, 'b/1.csv': PLAIN }, /more than one recording/],
    ['a renamed Sensor Logger file', ANDROID['Gyroscope.csv'], /only their names/],
    ['a fault in one file', { ...ANDROID, 'Gravity.csv': `${ANDROID['Gravity.csv']}1,8,x,0,0\n` }, /^in Gravity.csv, line 702/],
    ['JSON', '[\n {"gyroRotationX":"0.1","gyroRotationY":"0.1","gyroRotationZ":"0.1"}\n]', /JSON, which is not read/],
    ['a workbook', { 'nets.xlsx': zip({ 'xl/workbook.xml': '<workbook/>' }) }, /spreadsheet workbook/],
    ['a binary log', 'Ua\x01\x02\x03', /WitMotion memory card/],
    ['half a zip', { 'nets.zip': zip({ 'nets.csv': PLAIN }).slice(0, 3000) }, /zip is damaged/],
    ['too many rows', `${TWO_ROWS}${'\n'.repeat(RECORDING_LIMITS.rows)}`, /over 4 million rows/],
    ['too many files', Object.fromEntries(Array.from({ length: 1001 }, (_, i) => [`${i}.csv`, ''])), /over 1000 files/],
])('refuses %s, and names the cause', async (_name, files, cause) => {
    await expect(read(files)).rejects.toMatchObject({ name: 'RecordingError', message: expect.stringMatching(cause) });
});

test('refuses a file or a zip past the limit before reading it', async () => {
    const huge = { ...fileInMemory('nets.csv', strToU8(PLAIN)), size: RECORDING_LIMITS.bytes + 1 };
    await expect(readRecording([huge])).rejects.toThrow(/recording is over the limit of 3 GB/);
    const zipped = zip({ 'nets.csv': WATCH });
    const claim = (size) => new DataView(zipped.buffer).setUint32(Buffer.from(zipped).lastIndexOf('PK\x01\x02') + 24, size, true);
    claim(RECORDING_LIMITS.bytes + 1);
    await expect(read({ 'nets.zip': zipped })).rejects.toThrow(/unzipped, the recording is over the limit/);
    claim(WATCH.length - 1);
    await expect(read({ 'nets.zip': zipped })).rejects.toThrow(/damaged/);
});

test('reports rising progress, and stops when that throws', async () => {
    const files = [fileInMemory('nets.csv', strToU8(WATCH))];
    const shares: number[] = [];
    await readRecording(files, (share) => void shares.push(share));
    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    await expect(readRecording(files, () => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');
});

const FUZZ = { numRuns: Number(process.env.FUZZ_RUNS ?? 400), seed: Number(process.env.FUZZ_SEED ?? 1) };

test('gives the same samples however the bytes arrive', () => {
    const bytes = strToU8(EXPORTS.witMotion(NETS.slice(0, 41))['data.csv'].replaceAll('\n', '\r\n'));
    return fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 300 }), async (most) => {
            const file = fileInMemory('data.csv', bytes);
            const { samples } = await readRecording([{ ...file, read: (at, length) => file.read(at, Math.min(most, length)) }]);
            expect([...samples]).toEqual(NETS.slice(0, 41));
        }),
        { ...FUZZ, numRuns: 30 }
    );
});

test(
    'gives sound samples or a short refusal for any damage',
    () => {
        const short = NETS.slice(180, 240);
        const sources = Object.values(EXPORTS).flatMap((write) => [write(short), { 'nets.zip': zip(write(short)) }]);
        const junk = fc.oneof(
            fc
                .constantFrom('', ',', '\n', '\r', '"', '-', ';', ':', 'e99', 'e9', 'e-9', 'NaN', '\0', '9999999', '(', 'x')
                .map(strToU8),
            fc.uint8Array({ maxLength: 8 })
        );
        const edit = fc.record({
            file: fc.nat(),
            at: fc.oneof(fc.nat(200), fc.nat(20_000)),
            cut: fc.oneof(fc.nat(3), fc.nat(9000)),
            junk,
        });
        return fc.assert(
            fc.asyncProperty(fc.constantFrom(...sources), fc.array(edit, { minLength: 1, maxLength: 4 }), async (source, edits) => {
                const files = Object.entries(source).map(([name, content]) => [name, bytesOf(content)]);
                for (const { file, at, cut, junk } of edits) {
                    const entry = files[file % files.length];
                    const from = at % (entry[1].length + 1);
                    entry[1] = Buffer.concat([entry[1].subarray(0, from), junk, entry[1].subarray(from + cut)]);
                }
                const result = await read(Object.fromEntries(files)).catch((error) => error);
                if (result instanceof RecordingError) return expect(result.message).toMatch(/^.{10,400}$/);
                if (!result.samples) throw result;
                const times = [...result.samples].map(({ t }) => t);
                expect(times.every((t, index) => (index ? t > times[index - 1] : t === 0))).toBe(true);
                expect(Object.values(result.figures).every(Number.isFinite)).toBe(true);
            }),
            FUZZ
        );
    },
    30 * FUZZ.numRuns + 10_000
);
