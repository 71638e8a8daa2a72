import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Makes the names in a folder survive a power cut. Windows cannot open a folder, and does not need to. */
export async function flushFolder(dir: string): Promise<void> {
    if (process.platform === 'win32') return;
    const handle = await open(dir, 'r');
    await handle.sync().finally(() => handle.close());
}

export async function flushTree(dir: string): Promise<void> {
    for (const entry of await readdir(dir, { withFileTypes: true })) {
        const path = join(dir, entry.name);
        if (entry.isDirectory()) {
            await flushTree(path);
        } else {
            const handle = await open(path, 'r+');
            await handle.sync().finally(() => handle.close());
        }
    }
    await flushFolder(dir);
}

export async function renameDurably(from: string, to: string): Promise<void> {
    await rename(from, to);
    await flushFolder(dirname(to));
}
