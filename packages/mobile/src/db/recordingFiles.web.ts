import { isStorageFull } from './database';
import type { RecordingFiles } from './recordingTypes';

const RESERVE_NAME = 'recording-reserve';
/** Room for the database's journal, without which not even samples can be deleted. */
const RESERVE_BYTES = 2_000_000;

const keyOf = (id: string) => `recording-${id}`;

export const recordingFiles: RecordingFiles = {
    readNote: (id) => localStorage.getItem(keyOf(id)),
    writeNote: (id, text) => localStorage.setItem(keyOf(id), text),
    removeNote: (id) => localStorage.removeItem(keyOf(id)),
    async holdReserve() {
        try {
            const folder = await navigator.storage.getDirectory();
            const file = await (await folder.getFileHandle(RESERVE_NAME, { create: true })).createWritable();
            await file.truncate(RESERVE_BYTES);
            await file.close();
        } catch (error) {
            // Older Safari cannot write a file from the page, and records without a reserve.
            if (isStorageFull(error)) throw error;
        }
    },
    releaseReserve: async () => (await navigator.storage.getDirectory()).removeEntry(RESERVE_NAME),
};
