// fflate's own Unzip finds where a streamed entry ends by looking for a signature, which a large one can hold by chance.
// So entries are found from the zip's directory, which also lets those that are not wanted be skipped.
import { Inflate, strFromU8 } from 'fflate';
import { viewOf } from '../sensor/packet';
import { type Entry, type Progress, type RecordingFile, type Sink, streamRange } from './files';
import { RECORDING_LIMITS, RecordingError } from './limits';

const SIGNATURES = { entry: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, end64: 0x06064b50 };
const BYTES = { entry: 30, listing: 46, end: 22, end64AndLocator: 76, mostComment: 0xffff, mostDirectory: 4 * 1024 * 1024 };
const [STORED, DEFLATED] = [0, 8];
/** Stands for a value that is given in 64 bits elsewhere. */
const WIDE = 0xffffffff;

const isHidden = (name: string) => /(^|\/)(\.[^./]|__MACOSX\/)|\/$/.test(name);
const readWide = (view: DataView, at: number) => view.getUint32(at, true) + 2 ** 32 * view.getUint32(at + 4, true);
const damaged = (cause?: unknown) => new RecordingError('the zip is damaged or cut short. Export it again', { cause });
const tooMany = () => new RecordingError(`there are over ${RECORDING_LIMITS.files} files. Choose those of one recording`);

async function readDirectory(file: RecordingFile): Promise<Uint8Array> {
    const tailBytes = Math.min(file.size, BYTES.end64AndLocator + BYTES.end + BYTES.mostComment);
    const tail = viewOf(await file.read(file.size - tailBytes, tailBytes));
    let end = tail.byteLength - BYTES.end;
    while (end >= 0 && tail.getUint32(end, true) !== SIGNATURES.end) end--;
    if (end < 0) throw damaged();
    const end64 = end - BYTES.end64AndLocator;
    const [size, offset] =
        end64 >= 0 && tail.getUint32(end64, true) === SIGNATURES.end64
            ? [readWide(tail, end64 + 40), readWide(tail, end64 + 48)]
            : [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
    if (offset + size > file.size) throw damaged();
    if (size > BYTES.mostDirectory) throw tooMany();
    return file.read(offset, size);
}

interface Listing {
    name: string;
    size: number;
    packedSize: number;
    offset: number;
    method: number;
    isLocked: boolean;
}

/** Throws a RangeError where the directory ends too soon. */
function readListings(directory: Uint8Array): Listing[] {
    const view = viewOf(directory);
    const short = (at: number) => view.getUint16(at, true);
    const listings: Listing[] = [];
    for (let at = 0; at < directory.length;) {
        if (view.getUint32(at, true) !== SIGNATURES.listing) throw damaged();
        const nameEnd = at + BYTES.listing + short(at + 28);
        const extrasEnd = nameEnd + short(at + 30);
        let wideAt = nameEnd;
        while (wideAt < extrasEnd && short(wideAt) !== 1) wideAt += 4 + short(wideAt + 2);
        wideAt -= 4;
        const [size, packedSize, offset] = [24, 20, 42]
            .map((field) => view.getUint32(at + field, true))
            .map((value) => (value === WIDE ? readWide(view, (wideAt += 8)) : value));
        const name = strFromU8(directory.subarray(at + BYTES.listing, nameEnd)).replaceAll('\\', '/');
        listings.push({ name, size, packedSize, offset, method: short(at + 10), isLocked: (short(at + 8) & 1) === 1 });
        at = extrasEnd + short(at + 32);
    }
    return listings;
}

/** Holds the entry to the size that the directory gave, on which the limits rely. */
function unzipping({ size, method }: Listing, sink: Sink): Sink {
    let [unzipped, wanted] = [0, true];
    const take = (bytes: Uint8Array, isLast: boolean) => {
        unzipped += bytes.length;
        if (unzipped > size || (isLast && unzipped < size)) throw damaged();
        wanted = sink(bytes, isLast);
    };
    const stream = method === DEFLATED ? new Inflate(take) : { push: take };
    return (bytes, isLast) => {
        try {
            stream.push(bytes, isLast);
        } catch (error) {
            throw error instanceof RecordingError ? error : damaged(error);
        }
        return wanted;
    };
}

function zippedEntry(file: RecordingFile, listing: Listing): Entry {
    const { name, size, packedSize, offset, method, isLocked } = listing;
    if (isLocked || (method !== STORED && method !== DEFLATED))
        throw new RecordingError('the zip has a password, or is packed in a way that is not read. Unzip it first');
    return {
        name,
        size,
        isZipped: true,
        async stream(sink, onProgress) {
            if (offset + BYTES.entry + packedSize > file.size || packedSize > 2 * size + 1024) throw damaged();
            const header = viewOf(await file.read(offset, BYTES.entry));
            if (header.getUint32(0, true) !== SIGNATURES.entry) throw damaged();
            const start = offset + BYTES.entry + header.getUint16(26, true) + header.getUint16(28, true);
            await streamRange(file, start, packedSize, unzipping(listing, sink), onProgress);
        },
    };
}

async function entriesIn(file: RecordingFile): Promise<Entry[]> {
    const { name, size } = file;
    const [p, k, kind] = await file.read(0, 4);
    if (!(p === 0x50 && k === 0x4b && kind <= 7))
        return [{ name, size, isZipped: false, stream: (sink, onProgress) => streamRange(file, 0, size, sink, onProgress) }];
    const directory = await readDirectory(file);
    try {
        return readListings(directory).flatMap((listing) => (isHidden(listing.name) ? [] : zippedEntry(file, listing)));
    } catch (error) {
        throw error instanceof RecordingError ? error : damaged(error);
    }
}

/** The files, with each zip opened. */
export async function listEntries(files: readonly RecordingFile[]): Promise<Entry[]> {
    const entries: Entry[] = [];
    for (const file of files) {
        const inside = isHidden(file.name) && files.length > 1 ? [] : await entriesIn(file);
        if (entries.length + inside.length > RECORDING_LIMITS.files) throw tooMany();
        entries.push(...inside);
    }
    return entries;
}

/** Streams each to its sink in turn, unless together they are over the limit. */
export async function streamEntries(wanted: [Entry, Sink][], onProgress: Progress) {
    const total = wanted.reduce((sum, [{ size }]) => sum + size, 0);
    if (total > RECORDING_LIMITS.bytes) {
        const what = wanted.some(([{ isZipped }]) => isZipped) ? 'unzipped, the recording' : 'the recording';
        throw new RecordingError(`${what} is over the limit of ${RECORDING_LIMITS.bytes / 1e9} GB. Export a shorter one`);
    }
    let done = 0;
    for (const [entry, sink] of wanted) {
        await entry.stream(sink, (share) => onProgress((done + share * entry.size) / total));
        done += entry.size;
    }
}
