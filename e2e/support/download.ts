import { readFile } from 'node:fs/promises';

/** Taps a control, and gives the bytes of the file that the browser then saves. */
export async function downloadFrom(control) {
    const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
    return readFile(await download.path());
}
