import { RecordingError } from './limits';

export interface RecordingFile {
    /** With its folders, if it was found in any. */
    name: string;
    size: number;
    read(offset: number, length: number): Promise<Uint8Array>;
}

export const fileInMemory = (name: string, bytes: Uint8Array): RecordingFile => ({
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Takes the next of a file's bytes, and returns whether it wants more. */
export type Sink = (bytes: Uint8Array, isLast: boolean) => boolean;

/** Called every few ms with the share that is done. The work waits for it, and stops if it throws. */
export type Progress = (share: number) => void | Promise<void>;

/** A file that was chosen, or one inside a zip. */
export interface Entry {
    name: string;
    /** When unzipped. */
    size: number;
    isZipped: boolean;
    stream(sink: Sink, onProgress: Progress): Promise<void>;
}

const FIRST_READ_BYTES = 64 * 1024;
const READ_BYTES = 1024 * 1024;
/** Deflate can grow a thousandfold, so this also bounds what one step unzips. */
const STEP_BYTES = 32 * 1024;

/** Gives `sink` the file's bytes from `start`, for `size` of them or for as long as it wants them. */
export async function streamRange(file: RecordingFile, start: number, size: number, sink: Sink, onProgress: Progress) {
    for (let done = 0; done < size;) {
        const bytes = await file.read(start + done, Math.min(done ? READ_BYTES : FIRST_READ_BYTES, size - done));
        if (bytes.length === 0) break;
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            const wanted = sink(bytes.subarray(at, at + STEP_BYTES), false);
            await onProgress((done + at) / size);
            if (!wanted) return;
        }
        done += bytes.length;
    }
    sink(new Uint8Array(), true);
}

/** A sink that passes on text, with every line end as \n. */
export function textSink(take: (text: string, isLast: boolean) => boolean): Sink {
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let endedInReturn = false;
    return (bytes, isLast) => {
        if (bytes.length === 0 && !isLast) return true;
        try {
            // Excel saves "Unicode text" as UTF-16.
            decoder ??= new TextDecoder(bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8');
        } catch (cause) {
            throw new RecordingError('this phone cannot read UTF-16 text. Save the file as CSV UTF-8', { cause });
        }
        const text = decoder.decode(bytes, { stream: !isLast });
        const rest = endedInReturn && text[0] === '\n' ? text.slice(1) : text;
        endedInReturn = text.endsWith('\r');
        return take(rest.includes('\r') ? rest.replace(/\r\n?/g, '\n') : rest, isLast);
    };
}
