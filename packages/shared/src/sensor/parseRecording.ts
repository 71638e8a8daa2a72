import { parse } from 'csv-parse/browser/esm/sync';
import { recordingCsvOptions, RecordingRows } from './recordingRows';
import type { Sample } from './sample';

/** Reads a whole CSV recording. Throws with the line and the cause. */
export function parseRecording(text: string): Sample[] {
    const options = recordingCsvOptions(text);
    const rows = new RecordingRows(options.from_line);
    const samples = parse(text, options).flatMap((cells) => rows.read(cells) ?? []);
    rows.end();
    return samples;
}
