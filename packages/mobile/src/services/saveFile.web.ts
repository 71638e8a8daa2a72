/** Safari reads the address some time after the click. */
const KEEP_MS = 60_000;

export async function saveFile(name: string, mimeType: string, content: BlobPart): Promise<void> {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

export const saveStream = async (name: string, mimeType: string, content: ReadableStream<Uint8Array>): Promise<void> =>
    saveFile(name, mimeType, await new Response(content).blob());
