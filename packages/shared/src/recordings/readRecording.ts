import { readPointNumber } from './cells';
import { combine } from './combine';
import { listEntries, streamEntries } from './entries';
import { type Entry, type Progress, type RecordingFile, type Sink, textSink } from './files';
import { FORMATS, RAW_COUNTS, type Role } from './formats';
import { checkColumns, factsIn, findLayout, findTime, type Head, type Layout, whyUnread } from './layout';
import { excerpt, RecordingError } from './limits';
import { countedMotion, type Instruments, measuredMotion } from './motion';
import { RowReader } from './rows';
import type { SampleFigures, SampleList } from './samples';

const HEAD_CHARACTERS = 64 * 1024;
/** Where each stage ends, as a share of the whole. */
const [HEADS_READ, ROWS_READ, ROWS_JUDGED] = [0.02, 0.87, 0.9];

export interface Recording {
    /** The tool that wrote it, as its users know it. */
    format: string;
    /** In raw counts, with whole ms from the first sample that always increase. */
    samples: SampleList;
    figures: SampleFigures;
    /** Null if the files do not say. */
    startedAtMs: number | null;
    /** What was left out. Each starts in lower case. */
    warnings: string[];
}

const folderOf = ({ name }: Head) => name.slice(0, name.lastIndexOf('/') + 1);
const has = (role: Role) => (layout: Layout) => layout.instruments.some((instrument) => instrument.role === role);

async function readHeads(entries: Entry[], onProgress: Progress): Promise<Head[]> {
    const heads = entries.map((entry) => ({ entry, name: entry.name, text: '' }));
    for (const [index, head] of heads.entries()) {
        const sink = textSink((text) => (head.text = (head.text + text).slice(0, HEAD_CHARACTERS)).length < HEAD_CHARACTERS);
        await head.entry.stream(sink, () => onProgress(index / heads.length));
    }
    return heads;
}

/** The gyroscope's file first, then those beside it that give what it lacks. */
function chooseLayouts(layouts: Layout[]): Layout[] {
    const rank = ({ format }: Layout) => FORMATS.indexOf(format);
    const [main, rival] = layouts.filter(has('gyroscope')).sort((a, b) => rank(a) - rank(b));
    if (!main)
        throw new RecordingError(
            'there is no gyroscope, and swings are found by how fast the sensor turns. Record with the gyroscope on, ' +
                'and if it has a file of its own choose that too'
        );
    const several = (a: Layout, b: Layout) =>
        new RecordingError(
            `there is more than one recording here, as in ${excerpt(a.head.name)} and ${excerpt(b.head.name)}. Choose one`
        );
    if (rival && (rank(rival) === rank(main) || folderOf(rival.head) !== folderOf(main.head))) throw several(main, rival);

    const beside = layouts.filter(
        (layout) => layout.format === main.format && folderOf(layout.head) === folderOf(main.head) && layout !== main
    );
    const fileFor = (role: Role) => {
        const [first, second] = has(role)(main) ? [main] : beside.filter(has(role));
        if (second) throw several(first, second);
        return first ? [first] : [];
    };
    const total = fileFor('acceleration');
    return [...new Set([main, ...(total.length ? total : [...fileFor('linear'), ...fileFor('gravity')])])];
}

/** What Sensor Logger and phyphox say in small files of their own. */
function factsBeside(heads: Head[], main: Head) {
    const facts = (name: string) => {
        const head = heads.find((other) => other.name.toLowerCase() === folderOf(main).toLowerCase() + name);
        return head ? factsIn(head) : {};
    };
    const { platform, standardisation } = facts('metadata.csv');
    const startedAtSec = readPointNumber(facts('meta/time.csv').systemtime?.replace(',', '.') ?? '');
    return {
        hasAppleSigns: platform?.toLowerCase() === 'ios' && standardisation?.toLowerCase() !== 'true',
        startedAtMs: startedAtSec > 1e9 && startedAtSec < 4e9 ? Math.round(1000 * startedAtSec) : null,
    };
}

/** Reads one recording from a file, the files of a folder, or a zip. Throws a `RecordingError` for one that cannot be used. */
export async function readRecording(files: readonly RecordingFile[], onProgress: Progress = () => {}): Promise<Recording> {
    const stage = (from: number, to: number) => (share: number) => onProgress(from + share * (to - from));
    const heads = await readHeads(await listEntries(files), stage(0, HEADS_READ));
    const names = heads.map(({ name }) => name);
    const found = heads.flatMap((head) => findLayout(head, names) ?? []);
    if (found.length === 0) throw whyUnread(heads);

    const prefixOf = ({ head }: Layout) => (heads.length > 1 ? `in ${excerpt(head.name)}, ` : '');
    function within<T>(layout: Layout, work: () => T): T {
        try {
            return work();
        } catch (error) {
            throw error instanceof RecordingError ? new RecordingError(prefixOf(layout) + error.message) : error;
        }
    }
    const tables = chooseLayouts(found).map((layout) =>
        within(layout, () => {
            const time = findTime(layout);
            checkColumns(layout, time.column);
            return { layout, time, rows: new RowReader(layout, time) };
        })
    );
    const sinks = tables.map(({ layout, rows }): [Entry, Sink] => [
        layout.head.entry,
        textSink((text, isLast) => {
            within(layout, () => rows.push(text, isLast));
            return true;
        }),
    ]);
    await streamEntries(sinks, stage(HEADS_READ, ROWS_READ));

    const [{ layout: main, time }] = tables;
    const { format } = main;
    const measured = tables.flatMap(({ layout, rows }) =>
        layout.instruments.map((instrument, index) => [instrument.role, { ...instrument, track: rows.tracks[index] }] as const)
    );
    const instruments = Object.fromEntries(measured.reverse()) as Instruments;
    const facts = factsBeside(heads, main.head);
    const upsideDown = format.upsideDown === 'always' || (format.upsideDown === 'onIphone' && facts.hasAppleSigns);
    const judging = stage(ROWS_READ, ROWS_JUDGED);
    const motion = await (format === RAW_COUNTS
        ? countedMotion(instruments, judging)
        : measuredMotion(instruments, !!format.arrivalTimes, upsideDown, judging));
    const { gyroscope, accelerations, keepRows, rateHz } = motion;
    const { samples, summary, originMs, unmatched } = await combine(gyroscope, accelerations, keepRows, stage(ROWS_JUDGED, 1));
    if (samples.length === 0) throw new RecordingError('the gyroscope and the accelerometer never ran together. Record both');

    const otherDevice = found.find((layout) => has('gyroscope')(layout) && layout !== main);
    const startedAtMs = time.startedAtMs ?? facts.startedAtMs;
    return {
        format: format.name,
        samples,
        figures: summary.figures(rateHz),
        startedAtMs: startedAtMs && Math.round(startedAtMs + originMs - gyroscope.track.times[0]),
        warnings: [
            ...tables.flatMap(({ layout, rows }) => rows.warnings.map((warning) => prefixOf(layout) + warning)),
            ...motion.warnings,
            ...(unmatched ? [`${unmatched} of the gyroscope's rows were left out for having no acceleration beside them`] : []),
            ...(otherDevice ? [`${excerpt(main.head.name)} was used, and ${excerpt(otherDevice.head.name)} was left out`] : []),
        ],
    };
}
