import { open, readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { readRecording, type Recording, RECORDING_LIMITS, type RecordingFile } from '@cricket/shared/recordings';

export async function readBytes(path: string, offset: number, length: number): Promise<Buffer> {
    const file = await open(path);
    try {
        const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
    } finally {
        await file.close();
    }
}

async function collect(path: string, name: string, files: RecordingFile[]): Promise<RecordingFile[]> {
    const found = await stat(path);
    if (!found.isDirectory()) {
        files.push({ name: name || basename(path), size: found.size, read: (offset, length) => readBytes(path, offset, length) });
        return files;
    }
    for (const entry of await readdir(path, { withFileTypes: true })) {
        // One file past the limit is enough for the reader to refuse.
        if (files.length > RECORDING_LIMITS.files) break;
        if (entry.name.startsWith('.') || entry.name === '__MACOSX') continue;
        await collect(join(path, entry.name), name ? `${name}/${entry.name}` : entry.name, files);
    }
    return files;
}

/** Reads a file, a folder or a zip. */
export const readRecordingAt = async (path: string): Promise<Recording> => readRecording(await collect(path, '', []));
