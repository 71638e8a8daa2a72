import { type AsyncFlateStreamHandler, Inflate, Unzip, type UnzipFile } from 'fflate';
import { RECORDING_LIMITS, RecordingError, tooLarge } from './limits';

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

/** `position` tells apart files of one name, and is the same on every walk. */
type Visitor = (name: string, position: number) => Sink | null;

const READ_BYTES = 1024 * 1024;
const PLAIN_STEP_BYTES = 64 * 1024;
/** Deflate can grow a thousandfold, so this bounds what one step unpacks. */
const ZIP_STEP_BYTES = 16 * 1024;
const [STORED, DEFLATED] = [0, 8];

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] <= 7;
const isHidden = (name: string) => /(^|\/)(\.[^./]|__MACOSX\/)|\/$/.test(name);
const damagedZip = (cause?: unknown) =>
    new RecordingError('the zip is damaged, cut short or locked with a password. Export it again, or unzip it first', { cause });

function zipSink(open: (name: string) => Sink | null): Sink {
    let sink: Sink | null = null;
    let unpacked = 0;
    const unzip = new Unzip((entry: UnzipFile) => {
        sink = isHidden(entry.name) ? null : open(entry.name);
        if (sink && (entry.originalSize ?? 0) + unpacked > RECORDING_LIMITS.bytes && entry.originalSize !== 0xffffffff)
            throw tooLarge('unzipped, it');
        if (entry.compression !== STORED && entry.compression !== DEFLATED)
            throw new RecordingError('the zip is packed in a way that is not read. Unzip it first');
        entry.ondata = (_error, bytes, isLast) => {
            if ((unpacked += bytes.length) > RECORDING_LIMITS.bytes) throw tooLarge('unzipped, it');
            if (!sink?.(bytes, isLast) || isLast) sink = null;
        };
        // An entry that is never started is held in memory, so each is started, and its decoder skips what nobody wants.
        entry.start();
    });
    for (const compression of [STORED, DEFLATED]) {
        unzip.register(
            class {
                static compression = compression;
                ondata!: AsyncFlateStreamHandler;
                private readonly give = (bytes: Uint8Array, isLast: boolean) =>
                    this.ondata(null, bytes as Uint8Array<ArrayBuffer>, isLast);
                private readonly next = compression === DEFLATED ? new Inflate(this.give) : { push: this.give };

                push(bytes: Uint8Array, isLast: boolean) {
                    if (sink) this.next.push(bytes, isLast);
                }
            }
        );
    }
    return (bytes, isLast) => {
        try {
            unzip.push(bytes, isLast);
        } catch (error) {
            throw error instanceof RecordingError ? error : damagedZip(error);
        }
        if (isLast && sink) throw damagedZip();
        return true;
    };
}

/** Streams each file, and each file in a zip, to the sink that `visit` gives for it. `onStep` is told the share that is done. */
export async function walkFiles(
    files: readonly RecordingFile[],
    visit: Visitor,
    onStep: (share: number) => void | Promise<void>
): Promise<void> {
    let position = 0;
    const open = (name: string) => {
        if (position >= RECORDING_LIMITS.files)
            throw new RecordingError(`there are over ${RECORDING_LIMITS.files} files. Choose those of one recording`);
        return visit(name, position++);
    };
    const total = files.reduce((sum, { size }) => sum + size, 0);
    let done = 0;
    for (const file of files) {
        const zipped = isZip(await file.read(0, 4));
        const sink = zipped ? zipSink(open) : open(file.name);
        if (sink && file.size > RECORDING_LIMITS.bytes) throw tooLarge('the file');
        const step = zipped ? ZIP_STEP_BYTES : PLAIN_STEP_BYTES;
        let [offset, wanted] = [0, sink !== null];
        while (sink && wanted) {
            const bytes = await file.read(offset, READ_BYTES);
            if (bytes.length === 0) {
                sink(bytes, true);
                break;
            }
            for (let at = 0; wanted && at < bytes.length; at += step) {
                wanted = sink(bytes.subarray(at, at + step), false);
                await onStep(Math.min(1, (done + offset + at) / total));
            }
            offset += bytes.length;
        }
        done += file.size;
    }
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
