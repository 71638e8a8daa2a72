import { COUNTS_PER_DPS, COUNTS_PER_G, STANDARD_GRAVITY } from '../sensor/sample';

export type Quantity = 'time' | 'rotation' | 'acceleration';

/** Each unit's spellings, and its size in ms or in raw counts. */
const UNITS: [Quantity, size: number, spellings: string][] = [
    ['time', 1000, 's sec secs second seconds'],
    ['time', 1, 'ms msec millis milliseconds'],
    ['time', 1e-3, 'us μs usec micros microseconds'],
    ['time', 1e-6, 'ns nanos nanoseconds'],
    ['rotation', COUNTS_PER_DPS, 'deg/s deg/sec degs degree/s degrees/s degrees/sec degrees/second °/s o/s °/sec dps'],
    ['rotation', COUNTS_PER_DPS / 1000, 'mdps'],
    ['rotation', (COUNTS_PER_DPS * 180) / Math.PI, 'rad/s rad/sec rads rads-1 radians/s radians/sec radians/second'],
    ['acceleration', COUNTS_PER_G, 'g'],
    ['acceleration', COUNTS_PER_G / 1000, 'mg'],
    ['acceleration', COUNTS_PER_G / STANDARD_GRAVITY, 'm/s2 m/s/s m/sec2 ms2 ms-2 mps2 m/s°'],
];

const BY_SPELLING = new Map(
    UNITS.flatMap(([quantity, size, spellings]) => spellings.split(' ').map((spelling) => [spelling, { quantity, size }] as const))
);

/** A degree sign saved in a Windows code page arrives as U+FFFD. */
export const spellUnit = (text: string): string =>
    text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s^_*·()[\]]/g, '')
        .replace(/\ufffd+/, '°');

export const quantityOf = (unit: string): Quantity | undefined => BY_SPELLING.get(unit)?.quantity;

export function sizeOf(unit: string, quantity: Quantity): number | null {
    const known = BY_SPELLING.get(unit);
    return known?.quantity === quantity ? known.size : null;
}

/** A header, taken apart. "Gyro_X (deg/s)" has the name gyrox, the stem gyro, the axis 0 and the unit deg/s. */
export interface Column {
    position: number;
    header: string;
    name: string;
    stem: string;
    /** -1 for a column that is no axis. */
    axis: number;
    unit: string;
}

const MOST_HEADER_CHARACTERS = 200;

function splitUnit(header: string): [name: string, unit: string] {
    const bracketed = /^([^([]*)[([](.*)[)\]]$/.exec(header);
    if (bracketed) return [bracketed[1], spellUnit(bracketed[2])];
    for (const { index } of header.matchAll(/[\s_/]/g)) {
        const unit = spellUnit(header.slice(index + 1));
        if (quantityOf(unit)) return [header.slice(0, index), unit];
    }
    return [header, ''];
}

export function readColumn(cell: string, position: number): Column {
    const header = cell.replace(/"/g, '').trim().slice(0, MOST_HEADER_CHARACTERS).normalize('NFKC');
    const [words, unit] = splitUnit(header);
    const name = words.toLowerCase().replace(/axis|[^a-z0-9]/g, '');
    const [, before, last, first, after] = /^(.*)([xyz])$|^([xyz])(.*)$/.exec(name) ?? [];
    return { position, header, name, stem: before ?? after ?? name, axis: ['x', 'y', 'z'].indexOf(last ?? first), unit };
}
