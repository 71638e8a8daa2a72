import type { RecordingFile } from '@cricket/shared/recordings';
import { Directory, File, FileMode } from 'expo-file-system';

function toRecordingFile(file: File, folder = ''): RecordingFile {
    return {
        name: folder + file.name,
        size: file.size,
        // A file's own slice() reads the whole of it.
        async read(offset, length) {
            if (offset >= file.size) return new Uint8Array();
            const handle = file.open(FileMode.ReadOnly);
            try {
                handle.offset = offset;
                return handle.readBytes(length);
            } finally {
                handle.close();
            }
        },
    };
}

const filesIn = (directory: Directory, folder = ''): RecordingFile[] =>
    directory
        .list()
        .flatMap((entry) => (entry instanceof File ? toRecordingFile(entry, folder) : filesIn(entry, `${folder}${entry.name}/`)));

/** Lets the user pick files or a folder. None if they cancel. */
export async function chooseFiles(what: 'files' | 'folder'): Promise<RecordingFile[]> {
    if (what === 'files')
        return ((await File.pickFileAsync({ multipleFiles: true })).result ?? []).map((file) => toRecordingFile(file));
    // The folder picker rejects when it is cancelled.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    return directory ? filesIn(directory) : [];
}
