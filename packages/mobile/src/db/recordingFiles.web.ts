import type { RecordingFiles } from './recordingTypes';

const keyOf = (id: string) => `recording-${id}`;

/** A browser's database has no write-ahead log, so deleting samples makes room without a reserve. */
export const recordingFiles: RecordingFiles = {
    readNote: (id) => localStorage.getItem(keyOf(id)),
    writeNote: (id, text) => localStorage.setItem(keyOf(id), text),
    removeNote: (id) => localStorage.removeItem(keyOf(id)),
    holdReserve() {},
    releaseReserve() {},
};
