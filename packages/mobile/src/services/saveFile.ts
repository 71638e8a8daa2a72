import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

async function share(name: string, mimeType: string, fill: (file: File) => unknown): Promise<void> {
    // The app that receives it may read it after the sheet has closed, so it is left for the system to clear.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Hands the user a file: through the share sheet on a phone, and as a download in a browser. */
export const saveFile = (name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> =>
    share(name, mimeType, (file) => file.write(content));

/** Nothing is handed over unless the stream ends whole. */
export const saveStream = (name: string, mimeType: string, content: ReadableStream<Uint8Array>): Promise<void> =>
    share(name, mimeType, (file) => content.pipeTo(file.writableStream()));
