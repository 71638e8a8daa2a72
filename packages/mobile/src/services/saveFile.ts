import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the user a file: through the share sheet on a phone, and as a download in a browser. */
export async function saveFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
    // The app that receives it may read it after the sheet has closed, so it is left for the system to clear.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
