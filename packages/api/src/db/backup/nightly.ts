// Nightly backups share one folder. Each is a list, DAY.nightly, of the blocks of the database and the packs of samples that
// it is made of. Those are kept once, in blocks/ and samples/, for as long as a list names them.
import { hash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { OperatorError } from '../../errors';
import { unlessMissing, writeDurably } from '../durableFiles';
import { samplesIn } from '../samples/folderStore';
import type { BackupSource } from './archive';
import { databaseFiles } from './databaseFiles';
import { checkManifest, manifestFor, notABackup, unreadable } from './manifest';
import { type KeptSamples, keepSamples, packsIn } from './nightlySamples';
import { type Blocks, readTables } from './tableRows';

export const NIGHTLY_ENDING = '.nightly';

interface Contents extends KeptSamples {
    isOfPostgres: boolean;
    /** The blocks of each of the embedded database's files, or of PostgreSQL's tables, by their digests. Null for a folder. */
    files: Record<string, string[] | null>;
}

interface Night {
    takenAt: Date;
    isOfPostgres: boolean;
    withSamples: boolean;
    /** Each is called before a thing is added, and ends the backup by throwing. */
    beforeBlock(): Promise<void>;
    hasRoomForSamples(): Promise<boolean>;
}

const NO_SAMPLES: KeptSamples = { packs: [], packed: {}, hasAllSamples: false };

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

async function keepDatabase({ db, config }: BackupSource, backupDir: string, night: Night): Promise<Contents['files']> {
    const kept = new Set(await namesIn(blocksIn(backupDir)));
    const files: Contents['files'] = {};
    async function keep(name: string, blocks?: Blocks | Buffer[]): Promise<void> {
        const digests: string[] = [];
        for await (const block of blocks ?? []) {
            await night.beforeBlock();
            const digest = hash('sha256', block);
            if (!kept.has(digest)) await writeDurably(join(blocksIn(backupDir), digest), await zip(block));
            kept.add(digest);
            digests.push(digest);
        }
        files[name] = blocks ? digests : null;
    }
    if (night.isOfPostgres) await readTables(db, keep);
    else for await (const { path, file } of databaseFiles(db, config.dataDir)) await keep(path, file?.blocks);
    return files;
}

async function lastPacked(backupDir: string): Promise<Contents['packed']> {
    const day = (await listDays(backupDir)).at(-1);
    const list = day ? await readList(nightlyFile(backupDir, day)).catch(() => null) : null;
    return list?.packed ?? {};
}

/**
 * Writes only what the folder lacks. The list comes last, so the backup appears whole or not at all.
 * Tells whether it holds all the samples.
 */
export async function writeNightly(source: BackupSource, file: string, night: Night): Promise<boolean> {
    const [{ db, packs, config }, { isOfPostgres }, backupDir] = [source, night, dirname(file)];
    await mkdir(blocksIn(backupDir), { recursive: true, mode: 0o700 });
    const files = await keepDatabase(source, backupDir, night);
    const folder = config.samples.kind === 'folder' ? samplesIn(config.dataDir) : null;
    const from = { db: isOfPostgres ? db : null, packs, folder, hasRoom: night.hasRoomForSamples };
    const samples = night.withSamples ? await keepSamples(from, backupDir, await lastPacked(backupDir)) : NO_SAMPLES;
    const contents: Contents = { isOfPostgres, files, ...samples };
    await writeDurably(file, await zip(JSON.stringify({ ...manifestFor(night.takenAt), ...contents })));
    return samples.hasAllSamples;
}

/** Removes the lists of these days, and then whatever no list names. */
export async function dropNightlies(backupDir: string, days: string[]): Promise<void> {
    for (const day of days) await rm(nightlyFile(backupDir, day));
    const needed = new Set<string>();
    for (const day of await listDays(backupDir)) {
        const list = await readList(nightlyFile(backupDir, day)).catch(() => {
            throw new OperatorError(`${nightlyFile(backupDir, day)} cannot be read, so old backups stay until it is removed`);
        });
        for (const name of [packsIn(list), ...Object.values(list.files)].flat()) if (name) needed.add(name);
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

export interface Nightly extends Contents {
    takenAt: Date;
    /** Checks each block as it reads it. */
    blocksOf(name: string): Blocks;
}

export async function openNightly(file: string): Promise<Nightly> {
    async function* read(digests: string[]): Blocks {
        for (const digest of digests) {
            const zipped = await readFile(join(blocksIn(dirname(file)), digest)).catch(unlessMissing);
            if (!zipped) throw new OperatorError(`${file} needs the rest of its folder, and part of blocks/ is missing.`);
            const block = await unzip(zipped).catch(() => null);
            if (!block || hash('sha256', block) !== digest) throw notABackup(file);
            yield block;
        }
    }
    try {
        const list = await readList(file);
        const takenAt = checkManifest(file, list);
        if (Object.keys(list.files).some((path) => path.split(/[/\\]/).includes('..'))) throw notABackup(file);
        return { ...list, takenAt, blocksOf: (name) => read(list.files[name] ?? []) };
    } catch (error) {
        throw unreadable(file, error);
    }
}

/** Leaves the embedded database in `dir`, as in a data folder. The samples stay where they are. */
export async function unpackNightly({ files, blocksOf }: Nightly, dir: string): Promise<void> {
    for (const [path, digests] of Object.entries(files)) {
        await (digests ? writeFile(join(dir, path), blocksOf(path), { mode: 0o600 }) : mkdir(join(dir, path), { mode: 0o700 }));
    }
}
