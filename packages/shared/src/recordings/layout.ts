// Works out from the start of a file where its times and instruments are.
import Papa from 'papaparse';
import { type CellReader, clockReader, isClock, numberReaderFor, readCount, readInstant } from './cells';
import { type Column, type Quantity, quantityOf, readColumn, sizeOf, spellUnit } from './columns';
import type { Entry } from './files';
import { type Format, FORMATS, type InstrumentRule, NOT_READ, RAW_COUNTS, type Role } from './formats';
import { excerpt, RECORDING_LIMITS, RecordingError } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const PROBED_ROWS = 300;
/** A time after 2001, in ms, is counted from 1970. */
const EPOCH_RANGE = [1e12, 4e12];

export interface Head {
    entry: Entry;
    name: string;
    text: string;
}

export interface Instrument {
    role: Role;
    /** x, y and z, as far as the header has them. */
    columns: Column[];
    /** Raw counts for each of the file's units; null if it states none that is known. */
    scale: number | null;
}

export interface Layout {
    head: Head;
    format: Format;
    delimiter: string;
    /** From 1. */
    headerLine: number;
    columns: Column[];
    instruments: Instrument[];
    /** Rows from the top, with something in them. */
    probe: string[][];
    readNumber: CellReader;
}

export const splitRows = (text: string, delimiter: string) => Papa.parse<string[]>(text, { delimiter, newline: '\n' });

export const forEachRow = (text: string, delimiter: string, step: (row: Papa.ParseStepResult<string[]>) => void) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', step });

const cellsOf = (line: string, delimiter: string) => splitRows(line, delimiter).data[0] ?? [];
const quantityFor = (role: Role): Quantity => (role === 'gyroscope' ? 'rotation' : 'acceleration');

function findInstruments(rules: InstrumentRule[], columns: Column[], fileName: string, inCounts: boolean): Instrument[] {
    const found: Instrument[] = [];
    for (const { role, stem, unit = '', file } of rules) {
        if (found.some((instrument) => instrument.role === role) || (file && !file.test(fileName))) continue;
        const fits = (column: Column) =>
            column.axis >= 0 &&
            stem.test(column.stem) &&
            (unit !== 'stated' || quantityOf(column.unit) === quantityFor(role)) &&
            !found.some((instrument) => instrument.columns.includes(column));
        const first = columns.find(fits);
        if (!first) continue;
        const axes = columns.filter((column) => fits(column) && column.stem === first.stem).sort((a, b) => a.axis - b.axis);
        const [scale, ...others] = axes.map((column) => sizeOf(column.unit || unit, quantityFor(role)));
        found.push({ role, columns: axes, scale: inCounts ? 1 : others.every((other) => other === scale) ? scale : null });
    }
    return found;
}

function findFormat(columns: Column[], name: string, neighbours: string[]): Pick<Layout, 'format' | 'instruments'> | null {
    const fileName = name.toLowerCase().replace(/^.*\/|[^a-z]/g, '');
    const inCounts = findInstruments(RAW_COUNTS.instruments, columns, fileName, true);
    const hasNoUnit = ({ columns: axes }: Instrument) => axes.every(({ unit }) => !quantityOf(unit));
    if (columns.some(({ header }) => header.toLowerCase() === 't_ms') && inCounts.length && inCounts.every(hasNoUnit))
        return { format: RAW_COUNTS, instruments: inCounts };

    for (const format of FORMATS) {
        const { marks = [], beside, notFile } = format;
        if (!marks.every((mark) => columns.some((column) => column.name === mark))) continue;
        if (beside && !neighbours.some((neighbour) => beside.test(neighbour))) continue;
        if (notFile?.test(fileName)) return null;
        const instruments = findInstruments(format.instruments, columns, fileName, false);
        if (instruments.some((instrument) => instrument.columns.length > 1)) return { format, instruments };
    }
    return null;
}

/** A row of units under the header gives them to the columns that name none. */
function withUnits(columns: Column[], row: string[] = []): Column[] {
    const units = row.map(spellUnit);
    if (units.filter(quantityOf).length < 3) return columns;
    return columns.map((column) => ({ ...column, unit: column.unit || (units[column.position] ?? '') }));
}

/** Null for a file that has no motion in it. `neighbours` are the names of all the files that came with it. */
export function findLayout(head: Head, neighbours: string[]): Layout | null {
    const lines = head.text.split('\n', HEADER_WITHIN_LINES + PROBED_ROWS);
    for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
        if (!/[xyz]/i.test(line)) continue;
        for (const delimiter of DELIMITERS) {
            const cells = cellsOf(line, delimiter);
            if (cells.length < 3 || cells.length > RECORDING_LIMITS.columns) continue;
            const below = splitRows(lines.slice(index + 1).join('\n'), delimiter).data;
            const probe = below.filter((row) => row.some((cell) => cell.trim()));
            const columns = withUnits(cells.map(readColumn), probe[0]);
            const found = findFormat(columns, head.name, neighbours);
            if (!found) continue;
            const axes = found.instruments.flatMap((instrument) => instrument.columns);
            const values = probe.flatMap((row) => axes.map(({ position }) => row[position] ?? ''));
            const readNumber = found.format === RAW_COUNTS ? readCount : numberReaderFor(values);
            return { head, delimiter, headerLine: index + 1, columns, probe, readNumber, ...found };
        }
    }
    return null;
}

/** Why none of these files has a layout. */
export function whyUnread(heads: Head[]): RecordingError {
    for (const { start, file, what } of NOT_READ) {
        if (heads.some(({ name }) => file?.test(name)) || (heads.length && heads.every(({ text }) => start?.test(text))))
            return new RecordingError(`this is ${what}, which is not read. Export the recording as CSV`);
    }
    if (heads.length !== 1)
        return new RecordingError('no file here has gyroscope or accelerometer columns. Export the recording as CSV, with both');
    const [line = ''] = heads[0].text.trimStart().split('\n', 1);
    if (!line) return new RecordingError('the file is empty');
    if (/seconds_elapsed\W+[xyz]\W/.test(line))
        return new RecordingError(
            "only their names tell Sensor Logger's files apart, and this is not Gyroscope.csv. Choose the whole zip, as it was exported"
        );
    const cause = /[a-df-z]/i.test(line) ? 'no column names a gyroscope or an accelerometer' : 'there is no header';
    return new RecordingError(
        `${cause}; the file starts "${excerpt(line)}". It needs columns such as time (s), gyro x (deg/s) and acc x (g), ` +
            `within its first ${HEADER_WITHIN_LINES} lines`
    );
}

/** Throws unless each instrument has its three axes, and each column that is used is there once. */
export function checkColumns({ instruments, columns, headerLine }: Layout, time: Column): void {
    for (const column of [time, ...instruments.flatMap((instrument) => instrument.columns)]) {
        if (columns.filter(({ name, unit }) => name === column.name && unit === column.unit).length > 1)
            throw new RecordingError(`line ${headerLine}: the header must have the column ${excerpt(column.header)} exactly once`);
    }
    for (const { columns: axes } of instruments) {
        const missing = [0, 1, 2].find((axis) => axes[axis]?.axis !== axis);
        if (missing !== undefined)
            throw new RecordingError(`line ${headerLine}: the header lacks the column ${excerpt(axes[0].stem)}${'xyz'[missing]}`);
    }
}

export interface TimeColumn {
    column: Column;
    /** In ms. */
    read: CellReader;
    /** When the first row was taken, if any column says. */
    startedAtMs: number | null;
}

/** The first time column whose unit is known, and which a spreadsheet has not rounded to a standstill. */
export function findTime({ format, columns, probe, readNumber, instruments }: Layout): TimeColumn {
    const rows = probe.filter((row) => instruments.some(({ columns: [x] }) => !Number.isNaN(readNumber(row[x.position] ?? ''))));
    const candidates = format.times.flatMap(({ name, unit = '' }) =>
        columns
            .filter((column) => name.test(column.name))
            .map((column) => {
                const cells = rows.map((row) => row[column.position] ?? '').filter((cell) => cell.trim());
                const size = sizeOf(column.unit || unit, 'time');
                const isText = cells.length ? isClock(cells[0]) : size === null;
                const read: CellReader | null = isText ? clockReader() : size === null ? null : (cell) => readNumber(cell) * size;
                const standsStill = cells.length > 2 && cells.slice(0, -1).every((cell) => cell === cells[0]);
                const isRuined = standsStill && (!isText || cells.length > PROBED_ROWS / 2);
                const instant = isText ? readInstant(cells[0] ?? '') : (read?.(cells[0] ?? '') ?? NaN);
                return { column, read, isRuined, instant, example: cells[0] ?? '' };
            })
    );
    const usable = candidates.filter(({ read, isRuined }) => read && !isRuined);
    const dated = usable.find(({ instant }) => instant > EPOCH_RANGE[0] && instant < EPOCH_RANGE[1]);
    const [best] = usable;
    if (best?.read) return { column: best.column, read: best.read, startedAtMs: dated ? Math.round(dated.instant) : null };

    const ruined = candidates.find(({ isRuined }) => isRuined);
    if (ruined) throw ruinedTimes(`${excerpt(ruined.column.header)} stays at ${excerpt(ruined.example)}`);
    if (candidates.length === 0)
        throw new RecordingError('there are no times. Export it with a time on every row, in a column such as time (s)');
    const header = excerpt(candidates[0].column.header);
    throw new RecordingError(`the column ${header} does not give its unit. Name it as in time (s) or time (ms)`);
}

export const ruinedTimes = (sign: string) =>
    new RecordingError(`${sign}, as happens when a spreadsheet rounds the times. Use the file as it was first exported`);

/** The first row of a small file of facts, by its columns' names. */
export function factsIn({ text }: Head): Record<string, string | undefined> {
    const [names = [], values = []] = Papa.parse<string[]>(text, { preview: 2 }).data;
    return Object.fromEntries(names.map((name, position) => [readColumn(name, position).name, values[position]?.trim()]));
}
