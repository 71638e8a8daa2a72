import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { pipeline as pipe } from 'node:stream/promises';
import type { MotionEvent, Mount, SessionType } from '@cricket/shared/contract';
import { type DetectedEvent, MotionPipeline } from '@cricket/shared/motion';
import { recordingCsvOptions, RecordingRows } from '@cricket/shared/sensor';
import { parse } from 'csv-parse';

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

/** Streams a CSV recording through the pipeline of a live session. Times run from the first sample. */
export async function analyseFile(path: string, type: SessionType, mount: Mount): Promise<MotionEvent[]> {
    const { encoding, head } = await readHead(path);
    const options = recordingCsvOptions(head);
    const rows = new RecordingRows(options.from_line);
    const events: DetectedEvent[] = [];
    const motion = new MotionPipeline({ type, onEvent: (event, final) => final && events.push(event) });
    motion.addSensor(mount, mount);

    const sink = new Writable({
        objectMode: true,
        write(cells: string[], _encoding, done) {
            try {
                const sample = rows.read(cells);
                if (sample) motion.push(mount, { ...sample, t: sample.t >>> 0 }, null);
            } catch (error) {
                return done(error as Error);
            }
            done();
        },
    });
    await pipe(createReadStream(path, { encoding }), parse({ ...options, max_record_size: MAX_ROW_BYTES }), sink);
    rows.end();
    motion.finish();
    return events.sort((a, b) => a.t - b.t).map(({ key, ...event }, index) => ({ id: crypto.randomUUID(), index, ...event }));
}
