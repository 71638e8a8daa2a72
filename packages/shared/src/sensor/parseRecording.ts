import { recordingCsvOptions, RecordingRows } from './recordingRows';
import type { Sample } from './sample';

/** csv-parse needs Node's Buffer or a bundled copy of it, and everything that decodes a packet loads this module. */
function splitRows(text: string, delimiter: string): string[][] {
    const cell = new RegExp(`(?:"((?:[^"]|"")*)"|([^${delimiter}\\n]*))(${delimiter}|\\n|$)`, 'g');
    const rows: string[][] = [[]];
    for (const [, quoted, plain, ending] of text.matchAll(cell)) {
        rows[rows.length - 1].push(quoted ?? plain);
        if (ending === '') break;
        if (ending === '\n') rows.push([]);
    }
    return rows;
}

/** Reads a whole CSV recording. Throws with the line and the cause. */
export function parseRecording(text: string): Sample[] {
    const { delimiter, from_line: headerLine } = recordingCsvOptions(text);
    const body = text
        .split(/\r\n|\n|\r/)
        .slice(headerLine - 1)
        .join('\n')
        .replace(/^\ufeff/, '');
    const rows = new RecordingRows(headerLine);
    const samples = splitRows(body, delimiter).flatMap((cells) => rows.read(cells) ?? []);
    rows.end();
    return samples;
}
