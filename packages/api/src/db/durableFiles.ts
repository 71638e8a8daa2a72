import { randomUUID } from 'node:crypto';
import { open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf } from '../errors';

/** For `catch`: null if there is no such file or folder. */
export function unlessMissing(error: unknown): null {
    if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR') return null;
    throw error;
}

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

/** The file is private, and appears whole or not at all. */
export async function writeDurably(path: string, content: Parameters<typeof writeFile>[1]): Promise<void> {
    const draft = `${path}.${randomUUID()}.partial`;
    try {
        await writeFile(draft, content, { flag: 'wx', mode: 0o600, flush: true });
        await renameDurably(draft, path);
    } catch (error) {
        await rm(draft, { force: true }).catch(() => undefined);
        throw error;
    }
}
