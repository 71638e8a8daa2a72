import { accelerationG, AXES, MAX_COUNT, MAX_GAP_MS, MIN_COUNT, type Sample } from './sample';

const COLUMNS = ['t_ms', ...AXES];
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_LINES = 50;
/** Gravity alone is 1 g, so a recording that never reaches this is in other units. */
const LEAST_PLAUSIBLE_G = 0.1;
const DECIMAL = /^[+-]?\d+([.,]\d*)?(e[+-]?\d+)?$/i;

const columnName = (cell: string) => cell.replace(/"/g, '').trim().toLowerCase();

/** Finds the header in the start of a file, and returns the csv-parse options that read on from it. */
export function recordingCsvOptions(head: string) {
    if (head.trim() === '') throw new Error('the file is empty');
    let nearest = { line: 0, missing: COLUMNS };
    for (const [index, text] of head.split(/\r\n|\n|\r/, HEADER_WITHIN_LINES).entries()) {
        for (const delimiter of DELIMITERS) {
            const names = text.split(delimiter).map(columnName);
            const missing = COLUMNS.filter((column) => !names.includes(column));
            if (missing.length === 0) {
                return {
                    delimiter,
                    from_line: index + 1,
                    record_delimiter: ['\r\n', '\n', '\r'],
                    bom: true,
                    relax_column_count: true,
                    relax_quotes: true,
                };
            }
            if (missing.length < nearest.missing.length) nearest = { line: index + 1, missing };
        }
    }
    if (nearest.line === 0) throw new Error(`line 1: no header found; expected the columns ${COLUMNS.join(', ')}`);
    throw new Error(`line ${nearest.line}: the header lacks the column ${nearest.missing.join(', ')}`);
}

/** Turns CSV rows, header first, into samples. It throws with the line and the cause rather than misread a value. */
export class RecordingRows {
    private positions: number[] | null = null;
    private headerWidth = 0;
    private count = 0;
    private ordinarySteps = 0;
    private lastT = NaN;
    private strongestG = 0;
    private line: number;

    constructor(headerLine: number) {
        this.line = headerLine - 1;
    }

    /** Null for the header and for empty rows. */
    read(cells: string[]): Sample | null {
        this.line += 1;
        if (!this.positions) return this.readHeader(cells);
        if (cells.every((cell) => cell.trim() === '')) return null;
        if (cells.length > this.headerWidth && cells.slice(this.headerWidth).some((cell) => cell.trim() !== '')) {
            throw this.refusal(`the row has ${cells.length} values but the header has ${this.headerWidth}`);
        }
        const [t, ax, ay, az, gx, gy, gz] = this.positions.map((position, column) =>
            this.readValue(cells[position], COLUMNS[column])
        );
        const sample = { t, ax, ay, az, gx, gy, gz };
        const step = t - this.lastT;
        if (step >= 1 && step <= MAX_GAP_MS) this.ordinarySteps += 1;
        this.count += 1;
        this.lastT = t;
        this.strongestG = Math.max(this.strongestG, accelerationG(sample));
        return sample;
    }

    /** Checks what only the whole recording can show. */
    end(): void {
        if (this.count === 0) throw new Error('there are no samples after the header');
        if (this.ordinarySteps < (this.count - 1) / 4)
            throw new Error('t_ms is not in milliseconds: rows should be about 10 apart');
        if (this.strongestG > 0 && this.strongestG < LEAST_PLAUSIBLE_G) {
            throw new Error('ax, ay and az are not raw counts: gravity alone should read about 2048');
        }
    }

    private readHeader(cells: string[]): null {
        const names = cells.map(columnName);
        const unclear = COLUMNS.find((column) => names.filter((name) => name === column).length !== 1);
        if (unclear) throw this.refusal(`the header must have the column ${unclear} exactly once`);
        this.positions = COLUMNS.map((column) => names.indexOf(column));
        this.headerWidth = cells.length;
        return null;
    }

    private readValue(cell: string | undefined, column: string): number {
        const text = cell?.trim();
        if (!text) throw this.refusal(`${column} is missing`);
        if (!DECIMAL.test(text)) throw this.refusal(`${column} is "${text}", which is not a number`);
        if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text))
            throw this.refusal(`${column} is "${text}"; save it without thousands separators`);
        const value = Number(text.replace(',', '.'));
        if (column === 't_ms') {
            if (!Number.isSafeInteger(Math.round(value)))
                throw this.refusal(`t_ms is ${text}, which is not a time in milliseconds`);
            return Math.round(value);
        }
        if (!Number.isInteger(value) || value < MIN_COUNT || value > MAX_COUNT) {
            throw this.refusal(`${column} is ${text}, but raw counts are whole numbers from ${MIN_COUNT} to ${MAX_COUNT}`);
        }
        return value;
    }

    private refusal(cause: string): Error {
        return new Error(`line ${this.line}: ${cause}`);
    }
}
