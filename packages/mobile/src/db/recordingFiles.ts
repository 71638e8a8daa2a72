import { File, Paths } from 'expo-file-system';
import type { RecordingFiles } from './recordingTypes';

/** More than the database's write-ahead log, which must be copied into the database before any more can be written. */
const RESERVE_BYTES = 6_000_000;

const noteFile = (id: string) => new File(Paths.document, `recording-${id}.json`);
const reserveFile = () => new File(Paths.document, 'recording-reserve');

function remove(file: File): void {
    if (file.exists) file.delete();
}

export const recordingFiles: RecordingFiles = {
    readNote: (id) => (noteFile(id).exists ? noteFile(id).textSync() : null),
    writeNote: (id, text) => noteFile(id).write(text),
    removeNote: (id) => remove(noteFile(id)),
    async holdReserve() {
        if (reserveFile().size !== RESERVE_BYTES) reserveFile().write(new Uint8Array(RESERVE_BYTES));
    },
    releaseReserve: async () => remove(reserveFile()),
};
