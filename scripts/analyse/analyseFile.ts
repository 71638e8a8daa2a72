import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { type Readable, Writable } from 'node:stream';
import { pipeline as pipe } from 'node:stream/promises';
import type { MotionEvent, Mount, SessionType } from '@cricket/shared/contract';
import { type DetectedEvent, MotionPipeline } from '@cricket/shared/motion';
import { recordingCsvOptions, RecordingRows, type Sample } from '@cricket/shared/sensor';
import { parse } from 'csv-parse';
import { replayCapture } from './replayCapture';

const HEAD_BYTES = 64 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;

async function readHead(path: string) {
    const file = await open(path);
    try {
        const { buffer, bytesRead } = await file.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0);
        // Excel saves "Unicode text" as UTF-16.
        const encoding: BufferEncoding = buffer[0] === 0xff && buffer[1] === 0xfe ? 'utf16le' : 'utf8';
        return { encoding, head: buffer.toString(encoding, 0, bytesRead) };
    } finally {
        await file.close();
    }
}

async function replayCsv(input: Readable, head: string, take: (sample: Sample) => void): Promise<void> {
    const options = recordingCsvOptions(head);
    const rows = new RecordingRows(options.from_line);
    const sink = new Writable({
        objectMode: true,
        write(cells: string[], _encoding, done) {
            try {
                const sample = rows.read(cells);
                if (sample) take({ ...sample, t: sample.t >>> 0 });
            } catch (error) {
                return done(error as Error);
            }
            done();
        },
    });
    await pipe(input, parse({ ...options, max_record_size: MAX_ROW_BYTES }), sink);
    rows.end();
}

export interface Analysis {
    events: MotionEvent[];
    droppedFrames: number;
}

/** Streams a CSV recording or a capture through the pipeline of a live session. Times run from the first sample. */
export async function analyseFile(path: string, type: SessionType, mount: Mount): Promise<Analysis> {
    const { encoding, head } = await readHead(path);
    const found: DetectedEvent[] = [];
    const motion = new MotionPipeline({ type, onEvent: (event, final) => final && found.push(event) });
    motion.addSensor(mount, mount);

    const input = createReadStream(path, { encoding });
    let droppedFrames = 0;
    try {
        if (head.trimStart().startsWith('{'))
            droppedFrames = await replayCapture(input, (sample, atMs) => motion.push(mount, sample, atMs));
        else await replayCsv(input, head, (sample) => motion.push(mount, sample, null));
    } finally {
        input.destroy();
    }
    motion.finish();
    const events = found
        .sort((a, b) => a.t - b.t)
        .map(({ key, ...event }, index) => ({ id: crypto.randomUUID(), index, ...event }));
    return { events, droppedFrames };
}
