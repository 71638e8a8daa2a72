import type { RecordingFile } from '@cricket/shared/recordings';

const toRecordingFile = (file: File): RecordingFile => ({
    name: file.webkitRelativePath || file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export function chooseFiles(what: 'files' | 'folder'): Promise<RecordingFile[]> {
    return new Promise((resolve) => {
        const options = { type: 'file', multiple: true, webkitdirectory: what === 'folder', hidden: true };
        const input = Object.assign(document.createElement('input'), options);
        const finish = () => {
            input.remove();
            resolve(Array.from(input.files ?? [], toRecordingFile));
        };
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        document.body.append(input);
        input.click();
    });
}
