import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { MotionEvent, Mount, SessionType } from '@cricket/shared/contract';
import { type DetectedEvent, MotionPipeline } from '@cricket/shared/motion';
import { type SampleFigures, SampleSummary } from '@cricket/shared/recordings';
import { readBytes, readRecordingAt } from '../support/recordingFiles';
import { replayCapture } from './replayCapture';

const HEAD_BYTES = 1024;

/** Null unless the file is a capture. Other tools export JSON too, so its first line must be a whole object. */
async function captureEncoding(path: string): Promise<BufferEncoding | null> {
    if ((await stat(path)).isDirectory()) return null;
    const head = await readBytes(path, 0, HEAD_BYTES);
    const encoding = head[0] === 0xff && head[1] === 0xfe ? 'utf16le' : 'utf8';
    return /^\s*\{[^{}\r\n]*\}\s*?([\r\n]|$)/.test(head.toString(encoding)) ? encoding : null;
}

export interface Analysis {
    events: MotionEvent[];
    samples: SampleFigures;
    warnings: string[];
}

/** Puts a recording or a capture through the pipeline of a live session. Times run from the first sample. */
export async function analyseFile(path: string, type: SessionType, mount: Mount): Promise<Analysis> {
    const encoding = await captureEncoding(path);
    const found: DetectedEvent[] = [];
    const heard = new SampleSummary();
    const motion = new MotionPipeline({
        type,
        onSample: encoding ? (_sensorId, sample) => heard.add(sample) : undefined,
        onEvent: (event, final) => final && found.push(event),
    });
    motion.addSensor(mount, mount);

    function finish(samples: SampleFigures, warnings: string[]): Analysis {
        motion.finish();
        const events = found
            .sort((a, b) => a.t - b.t)
            .map(({ key, ...event }, index) => ({ id: crypto.randomUUID(), index, ...event }));
        return { events, samples, warnings };
    }

    if (!encoding) {
        const { samples, figures, warnings } = await readRecordingAt(path);
        for (const sample of samples) motion.push(mount, sample, null);
        return finish(figures, warnings);
    }
    const input = createReadStream(path, { encoding });
    const dropped = await replayCapture(input, (sample, atMs) => motion.push(mount, sample, atMs)).finally(() => input.destroy());
    return finish(heard.figures(), dropped ? [`frames that made no sense and were dropped: ${dropped}`] : []);
}
