import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flushFolder, unlessMissing, writeDurably } from '../durableFiles';
import { folderOf, isPackKey, type PackStore, type StoredObject } from './packs';

export const SAMPLES_FOLDER = 'samples';
export const samplesIn = (dir: string): string => join(dir, SAMPLES_FOLDER);

export function folderStore(root: string): PackStore {
    const namesIn = async (folder: string) => (await readdir(join(root, folder)).catch(unlessMissing)) ?? [];

    async function packsIn(folder: string): Promise<StoredObject[]> {
        const keys = (await namesIn(folder)).map((name) => `${folder}/${name}`).filter(isPackKey);
        const stats = await Promise.all(keys.map((key) => stat(join(root, key)).catch(unlessMissing)));
        return keys.flatMap((key, index) => (stats[index] ? [{ key, bytes: stats[index].size }] : []));
    }

    return {
        async put(key, content) {
            const session = dirname(join(root, key));
            await mkdir(session, { recursive: true, mode: 0o700 });
            await writeDurably(join(root, key), content);
            // Also when they were there already: another request may have made them, and not yet flushed them.
            await Promise.all([dirname(session), root, dirname(root)].map(flushFolder));
        },
        get: (key) => readFile(join(root, key)).catch(unlessMissing),
        async *list(sessionId) {
            if (sessionId) return yield* await packsIn(folderOf(sessionId));
            for (const group of await namesIn('')) {
                const sessions = await Promise.all((await namesIn(group)).map((session) => packsIn(`${group}/${session}`)));
                yield* sessions.flat();
            }
        },
        remove: (key) => rm(join(root, key), { force: true }),
        async removeSession(sessionId) {
            const session = join(root, folderOf(sessionId));
            await rm(session, { recursive: true, force: true, maxRetries: 3 });
            await flushFolder(dirname(session)).catch(unlessMissing);
        },
    };
}
