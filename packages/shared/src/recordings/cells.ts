const BLANK = /^([+-]?(nan|inf|infinity)|null|none|n\/?a|#[a-z/0]+[!?]?|-)?$/i;
const DECIMAL_COMMA = /^\s*[+−-]?\d*,\d+(e[+-]?\d+)?\s*$/i;
const CLOCK = /(?:^|[\sT])(?:(\d\d?):)?(\d\d?):(\d\d?)(?:[.,:](\d+))?(?![\d:])/;
const DATE = /^\s*(\d{4})[-/](\d\d?)[-/](\d\d?)[\sT]/;
const ZONE = /(?:Z|([+-])(\d\d):?(\d\d))\s*$/;
const HOUR_MS = 3_600_000;

/** NaN for anything but a finite number. */
export type CellReader = (cell: string) => number;

/** What a logger or a spreadsheet writes where it has no value. */
export const isBlank = (cell: string): boolean => BLANK.test(cell.trim());

export const readPointNumber: CellReader = (cell) => {
    const value = +cell;
    if (value === 0) return cell.trim() === '' ? NaN : 0;
    if (Number.isFinite(value)) return value;
    return cell.includes('−') ? readPointNumber(cell.replace(/−/g, '-')) : NaN;
};

const readCommaNumber: CellReader = (cell) => (cell.includes('.') ? NaN : readPointNumber(cell.replace(',', '.')));

/** A file has one decimal mark, so the other is never taken for it: it would be a thousands separator. */
export const numberReaderFor = (cells: string[]): CellReader =>
    cells.some((cell) => DECIMAL_COMMA.test(cell)) && !cells.some((cell) => /^\s*[+−-]?\d*\.\d{1,2}(\d{2,})?\s*$/.test(cell))
        ? readCommaNumber
        : readPointNumber;

/** Counts are whole, so a comma before three digits can only be a thousands separator. */
export const readCount: CellReader = (cell) =>
    readPointNumber(cell.includes(',') && !/^\s*[+-]?[1-9]\d{0,2},\d{3}\s*$/.test(cell) ? cell.replace(',', '.') : cell);

export const isClock = (cell: string): boolean => CLOCK.test(cell);

/** Reads a column of times of day as ms, carrying on past midnight, past noon, and past the hour where a spreadsheet cut it off. */
export function clockReader(): CellReader {
    let last = -Infinity;
    return (cell) => {
        const match = CLOCK.exec(cell);
        if (!match) return NaN;
        const [, hours, minutes, seconds, fraction = '0'] = match;
        const ms = ((+(hours ?? 0) * 60 + +minutes) * 60 + +`${seconds}.${fraction}`) * 1000;
        const turn = hours === undefined ? HOUR_MS : 12 * HOUR_MS;
        return (last = ms + Math.max(0, Math.round((last - ms) / turn)) * turn);
    };
}

/** The instant of a year-first date and time, in local time unless it names its zone. NaN for any other text. */
export function readInstant(cell: string): number {
    const [, year, month, day] = DATE.exec(cell) ?? [];
    const ms = clockReader()(cell);
    if (!year || /[ap]m\s*$/i.test(cell)) return NaN;
    const zone = ZONE.exec(cell);
    if (!zone) return new Date(+year, +month - 1, +day, 0, 0, 0, ms).getTime();
    const offsetMin = zone[1] ? +`${zone[1]}1` * (+zone[2] * 60 + +zone[3]) : 0;
    return Date.UTC(+year, +month - 1, +day) + ms - offsetMin * 60_000;
}
