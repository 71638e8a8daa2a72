import { hash } from 'node:crypto';
import { link, mkdir, readdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { OperatorError } from '../../errors';
import { flushFolder, unlessMissing, writeDurably } from '../durableFiles';
import { revocationLogIn } from '../revocationLog';
import { folderStore, samplesIn } from '../samples/folderStore';
import type { BackupSource } from './archive';
import { databaseFiles } from './databaseFiles';
import { checkManifest, manifestFor, notABackup, unreadable } from './manifest';

// Nightly backups share one folder. Each is a list, DAY.nightly, of the blocks of the database and the packs of samples that
// it is made of. Those are kept once, in blocks/ and samples/, for as long as a list names them.

export const NIGHTLY_ENDING = '.nightly';

interface Contents {
    /** Each file's blocks, by their digests. Null for a folder. */
    files: Record<string, string[] | null>;
    packs: string[];
}

/** Called before each thing that is added. It ends the backup by throwing. */
type BeforeAdding = () => Promise<void>;

const [zip, unzip] = [promisify(gzip), promisify(gunzip)];
const blocksIn = (backupDir: string) => join(backupDir, 'blocks');
const namesIn = async (dir: string) => (await readdir(dir).catch(unlessMissing)) ?? [];
const readList = async (file: string): Promise<Contents> => JSON.parse(String(await unzip(await readFile(file))));

export const nightlyFile = (backupDir: string, day: string): string => join(backupDir, day + NIGHTLY_ENDING);

/** Oldest first. */
export async function listDays(backupDir: string): Promise<string[]> {
    const names = (await namesIn(backupDir)).filter((name) => /^\d{4}-\d\d-\d\d\.nightly$/.test(name));
    return names.map((name) => name.slice(0, -NIGHTLY_ENDING.length)).sort();
}

async function keepDatabase(
    { db, config }: BackupSource,
    backupDir: string,
    beforeAdding: BeforeAdding
): Promise<Contents['files']> {
    const kept = new Set(await namesIn(blocksIn(backupDir)));
    const files: Contents['files'] = {};
    for await (const { path, file } of databaseFiles(db, config.dataDir)) {
        const digests: string[] = [];
        for await (const block of file?.blocks ?? []) {
            await beforeAdding();
            const digest = hash('sha256', block);
            if (!kept.has(digest)) await writeDurably(join(blocksIn(backupDir), digest), await zip(block));
            kept.add(digest);
            digests.push(digest);
        }
        files[path] = file && digests;
    }
    return files;
}

/** On the data folder's own disk a pack gets a second name, which takes no room. An S3 store has no folder to keep. */
async function keepSamples(dataDir: string, backupDir: string, beforeAdding: BeforeAdding): Promise<string[]> {
    const [live, copies] = [folderStore(samplesIn(dataDir)), folderStore(samplesIn(backupDir))];
    const kept = new Set<string>();
    for await (const { key } of copies.list()) kept.add(key);
    const unflushed = new Set<string>();
    async function copy(key: string): Promise<boolean> {
        await beforeAdding();
        const to = join(samplesIn(backupDir), key);
        await mkdir(dirname(to), { recursive: true, mode: 0o700 });
        try {
            await link(join(samplesIn(dataDir), key), to);
            for (const folder of [dirname(to), dirname(dirname(to)), samplesIn(backupDir)]) unflushed.add(folder);
            return true;
        } catch {
            const content = await live.get(key);
            if (content) await copies.put(key, content);
            return content !== null;
        }
    }
    const keys: string[] = [];
    for await (const { key } of live.list()) {
        if (kept.has(key) || (await copy(key))) keys.push(key);
    }
    for (const folder of unflushed) await flushFolder(folder);
    return keys;
}

/** The copy only grows: a data folder that is new, or was put back, lacks lines that the older backups need. */
async function keepRevocations(dataDir: string, backupDir: string): Promise<void> {
    const logs = await Promise.all([backupDir, dataDir].map((dir) => readFile(revocationLogIn(dir), 'utf8').catch(unlessMissing)));
    await writeDurably(revocationLogIn(backupDir), [...new Set(logs.join('\n').split('\n'))].join('\n'));
}

/** Writes only what the folder lacks. The list comes last, so the backup appears whole or not at all. */
export async function writeNightly(source: BackupSource, file: string, takenAt: Date, beforeAdding: BeforeAdding): Promise<void> {
    const [{ dataDir }, backupDir] = [source.config, dirname(file)];
    await mkdir(blocksIn(backupDir), { recursive: true, mode: 0o700 });
    const files = await keepDatabase(source, backupDir, beforeAdding);
    const packs = await keepSamples(dataDir, backupDir, beforeAdding);
    await keepRevocations(dataDir, backupDir);
    await writeDurably(file, await zip(JSON.stringify({ ...manifestFor(takenAt), files, packs })));
}

/** Removes the lists of these days, and then whatever no list names. */
export async function dropNightlies(backupDir: string, days: string[]): Promise<void> {
    for (const day of days) await rm(nightlyFile(backupDir, day));
    const needed = new Set<string>();
    for (const day of await listDays(backupDir)) {
        const { files, packs } = await readList(nightlyFile(backupDir, day)).catch(() => {
            throw new OperatorError(`${nightlyFile(backupDir, day)} cannot be read, so old backups stay until it is removed`);
        });
        for (const name of [packs, ...Object.values(files)].flat()) if (name) needed.add(name);
    }
    for (const name of await namesIn(blocksIn(backupDir))) if (!needed.has(name)) await rm(join(blocksIn(backupDir), name));
    const samples = samplesIn(backupDir);
    for (const group of await namesIn(samples)) {
        for (const session of await namesIn(join(samples, group))) {
            const names = await namesIn(join(samples, group, session));
            const unneeded = names.filter((name) => !needed.has(`${group}/${session}/${name}`));
            for (const name of unneeded) await rm(join(samples, group, session, name));
            if (unneeded.length === names.length) await rmdir(join(samples, group, session)).catch(unlessMissing);
        }
    }
}

/** Leaves the backup's database in `dir`, as in a data folder. Its samples stay where they are. */
export async function unpackNightly(file: string, dir: string): Promise<{ takenAt: Date; packs: string[] }> {
    async function* read(digests: string[]): AsyncGenerator<Buffer> {
        for (const digest of digests) {
            const zipped = await readFile(join(blocksIn(dirname(file)), digest)).catch(unlessMissing);
            if (!zipped) throw new OperatorError(`${file} needs the rest of its folder, and part of blocks/ is missing.`);
            const block = await unzip(zipped);
            if (hash('sha256', block) !== digest) throw notABackup(file);
            yield block;
        }
    }
    try {
        const list = await readList(file);
        const takenAt = checkManifest(file, list);
        for (const [path, digests] of Object.entries(list.files)) {
            if (path.split(/[/\\]/).includes('..')) throw notABackup(file);
            await (digests ? writeFile(join(dir, path), read(digests), { mode: 0o600 }) : mkdir(join(dir, path), { mode: 0o700 }));
        }
        return { takenAt, packs: list.packs };
    } catch (error) {
        throw unreadable(file, error);
    }
}
