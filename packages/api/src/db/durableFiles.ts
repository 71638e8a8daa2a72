import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flush(path: string, flags: string): Promise<void> {
    const handle = await open(path, flags);
    await handle.sync().finally(() => handle.close());
}

/** Makes the names in a folder survive a power cut. Windows cannot flush a folder. */
export async function flushFolder(dir: string): Promise<void> {
    if (process.platform !== 'win32') await flush(dir, 'r');
}

export async function flushTree(dir: string): Promise<void> {
    const entries = await readdir(dir, { withFileTypes: true });
    // Together, so that the disk can combine them.
    await Promise.all(entries.filter((entry) => entry.isFile()).map(({ name }) => flush(join(dir, name), 'r+')));
    for (const { name } of entries.filter((entry) => entry.isDirectory())) await flushTree(join(dir, name));
    await flushFolder(dir);
}

export async function renameDurably(from: string, to: string): Promise<void> {
    await rename(from, to);
    await flushFolder(dirname(to));
}
