import { MAX_COUNT, MIN_COUNT } from '../sensor/sample';
import { isBlank } from './cells';
import type { Column } from './columns';
import { RAW_COUNTS } from './formats';
import { forEachRow, type Layout, splitRows, type TimeColumn } from './layout';
import { excerpt, RECORDING_LIMITS, RecordingError } from './limits';
import { Track } from './track';

const BLOCK_CHARACTERS = 64 * 1024;
/** A file with more unusable rows than good ones is refused, once it has this many. */
const MOST_LEFT_OUT = 100;
/** Far past any sensor, and within a 32-bit float. */
const MOST_VALUE = 1e12;

/** The first of them, in a tie. */
function commonest<T>(values: T[]): T | undefined {
    const counts = values.map((value) => values.filter((other) => other === value).length);
    return values[counts.indexOf(Math.max(...counts))];
}

/** Reads a file's text into one track for each of its instruments. It throws with the line and the cause rather than misread. */
export class RowReader {
    readonly tracks: Track[];
    private readonly axes: Column[];
    private readonly inCounts: boolean;
    private readonly deviceColumn: number;
    private readonly device: string | undefined;
    private readonly row: Float64Array;
    private pending = '';
    private line = 0;
    private kept = 0;
    private lastWidth = 0;
    private lastTime = NaN;
    private readonly left = { incomplete: 0, repeated: 0, otherDevice: 0, firstCause: '' };

    constructor(
        private readonly layout: Layout,
        private readonly time: TimeColumn
    ) {
        this.tracks = layout.instruments.map(() => new Track());
        this.axes = layout.instruments.flatMap(({ columns }) => columns);
        this.row = new Float64Array(this.axes.length);
        this.inCounts = layout.format === RAW_COUNTS;
        this.deviceColumn = layout.columns.findIndex(({ name }) => layout.format.device?.test(name));
        this.device = commonest(layout.probe.map((cells) => cells[this.deviceColumn]?.trim()));
    }

    push(text: string, isLast: boolean): void {
        for (let at = 0; at < text.length; at += BLOCK_CHARACTERS) this.readBlock(text.slice(at, at + BLOCK_CHARACTERS));
        if (!isLast) return;
        this.readLastRows();
        if (this.kept === 0 && !this.left.incomplete) throw new RecordingError('there are no samples after the header');
        if (this.left.incomplete > this.kept) throw this.mostlyUnusable();
    }

    get warnings(): string[] {
        const { incomplete, repeated, otherDevice, firstCause } = this.left;
        const rows = (count: number) => (count === 1 ? '1 row was' : `${count} rows were`);
        return [
            incomplete ? `${rows(incomplete)} left out (${incomplete > 1 ? 'the first on ' : ''}${firstCause})` : '',
            repeated ? `${rows(repeated)} left out for repeating the row before` : '',
            otherDevice ? `${rows(otherDevice)} left out for coming from another sensor` : '',
        ].filter(Boolean);
    }

    private readBlock(block: string): void {
        let text = this.pending + block;
        // Lines above the header are not parsed, as a title may open a quote that it never closes.
        for (let end; this.line < this.layout.headerLine && (end = text.indexOf('\n')) >= 0; this.line++)
            text = text.slice(end + 1);
        // The parser skips a byte-order mark, as of a file joined on, and leaves it out of its count.
        text = text.replace(/^\ufeff+/, '');
        const end = text.lastIndexOf('\n');
        let readTo = 0;
        // Row by row, since rows that the parser collects outlive their block, which doubles the garbage collector's work.
        forEachRow(text.slice(0, end + 1), this.layout.delimiter, ({ data, errors, meta }) => {
            // What follows the last line end is no row yet.
            if (readTo > end || errors.some(({ code }) => code === 'MissingQuotes')) return;
            readTo = meta.cursor;
            this.readRow(data);
        });
        this.pending = text.slice(readTo);
        if (this.pending.length <= RECORDING_LIMITS.rowCharacters) return;
        this.line++;
        throw this.refusal(readTo <= end ? 'a quote is never closed' : 'the row is over the limit of 1 MB');
    }

    /** A last line with no end may have been cut anywhere, as by a flat battery. */
    private readLastRows(): void {
        if (!this.pending || this.line < this.layout.headerLine) return;
        const rows = splitRows(this.pending, this.layout.delimiter).data;
        const cells = rows.pop() ?? [];
        for (const whole of rows) this.readRow(whole);
        const { line } = this;
        if (cells.some((cell) => cell.trim().includes('\n'))) {
            this.line++;
            throw this.refusal('a quote is never closed');
        }
        const endsInAxis = this.axes.some(({ position }) => position >= cells.length - 1);
        const last = cells[cells.length - 1] ?? '';
        const isCut = cells.length < this.lastWidth || (/^\s*[+-]?[\d.,]*(e[+-]?)?\0*$/i.test(last) && !this.isNumber(last));
        if (!(endsInAxis && isCut && cells.some((cell) => cell.trim()))) return this.readRow(cells);
        this.line = line + 1;
        this.leaveOut('the last row is cut off');
    }

    private isNumber(cell = ''): boolean {
        return !Number.isNaN(this.layout.readNumber(cell));
    }

    private readRow(cells: string[]): void {
        if (++this.line > RECORDING_LIMITS.rows)
            throw new RecordingError(`there are over ${RECORDING_LIMITS.rows / 1e6} million rows. Export a shorter recording`);
        if (cells.length > RECORDING_LIMITS.columns) throw this.refusal(`the row has over ${RECORDING_LIMITS.columns} cells`);
        const { axes, row, tracks, layout } = this;
        const t = this.time.read(cells[this.time.column.position] ?? '');
        let [isWhole, isRepeat] = [Math.abs(t) <= Number.MAX_SAFE_INTEGER, t === this.lastTime];
        for (let index = 0; index < axes.length; index++) {
            const value = layout.readNumber(cells[axes[index].position] ?? '');
            isWhole &&= Math.abs(value) <= MOST_VALUE;
            isRepeat &&= value === row[index];
            row[index] = value;
        }
        this.lastTime = t;
        if (!isWhole && !this.canUsePartOf(cells, t)) return;

        const width = layout.columns.length;
        if (cells.length > width && cells.slice(width).some((cell) => cell.trim()))
            throw this.refusal(`the row has ${cells.length} values but the header has ${width}`);
        if (this.inCounts) this.checkCounts(cells);
        if (this.deviceColumn >= 0 && cells[this.deviceColumn]?.trim() !== this.device) return void this.left.otherDevice++;
        if (isRepeat) return void this.left.repeated++;
        this.kept++;
        this.lastWidth = cells.length;
        for (let index = 0; index < tracks.length; index++) {
            if (!Number.isNaN(row[3 * index])) tracks[index].push(t, row[3 * index], row[3 * index + 1], row[3 * index + 2]);
        }
    }

    /** Instruments may take turns, each leaving the other's cells empty. Any other row that lacks a value is left out. */
    private canUsePartOf(cells: string[], t: number): boolean {
        const { axes, row, time } = this;
        if (cells.every((cell) => !cell.trim())) return false;
        if (row.every(Number.isNaN)) return this.leaveOut('it has no readings');

        const cellOf = ({ position }: Column) => cells[position] ?? '';
        const unread = axes.filter((_, index) => !(Math.abs(row[index]) <= MOST_VALUE));
        if (!(Math.abs(t) <= Number.MAX_SAFE_INTEGER)) unread.unshift(time.column);
        const bad = unread.find((column) => !isBlank(cellOf(column)));
        if (bad) {
            const cell = excerpt(cellOf(bad));
            const cause = /^[+-]?\d{1,3}([,. '\u00a0\u202f]\d{3})+([.,]\d+)?$/.test(cell)
                ? '. Save it without thousands separators'
                : `, which is not a ${bad === time.column ? 'time' : 'reading'}`;
            throw this.refusal(`${excerpt(bad.header)} is "${cell}"${cause}`);
        }
        const absent = this.layout.instruments.filter(({ columns }) => columns.every((column) => cells[column.position] === ''));
        return (!this.inCounts && unread.length === 3 * absent.length) || this.leaveOut(`${excerpt(unread[0].header)} is missing`);
    }

    private checkCounts(cells: string[]): void {
        const index = this.row.findIndex((value) => !Number.isInteger(value) || value < MIN_COUNT || value > MAX_COUNT);
        if (index < 0) return;
        const { header, position } = this.axes[index];
        throw this.refusal(
            `${header} is ${excerpt(cells[position])}, but raw counts are whole numbers from ${MIN_COUNT} to ${MAX_COUNT}. ` +
                'For other units, name them in the header, as in ax (g) and gx (deg/s)'
        );
    }

    private leaveOut(cause: string): false {
        this.left.firstCause ||= `line ${this.line}: ${cause}`;
        if (++this.left.incomplete > this.kept + MOST_LEFT_OUT) throw this.mostlyUnusable();
        return false;
    }

    private mostlyUnusable(): RecordingError {
        return new RecordingError(`most rows lack a value, the first on ${this.left.firstCause}`);
    }

    private refusal(cause: string): RecordingError {
        return new RecordingError(`line ${this.line}: ${cause}`);
    }
}
