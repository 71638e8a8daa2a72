import { existsSync, statSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@cricket/shared/training';
import { codeOf, OperatorError } from '../errors';
import { flushTree, renameDurably } from './durableFiles';
import { lockFolder } from './folderLock';

export const DATABASE_FOLDER = 'postgres';

export const databaseIn = (dataDir: string): string => join(dataDir, DATABASE_FOLDER);
const incomingIn = (dataDir: string) => `${databaseIn(dataDir)}.incoming`;
const SCRATCH_PREFIX = `${DATABASE_FOLDER}.scratch-`;
const REPLACED = /^postgres\.replaced-(\d{4})(\d\d)(\d\d)T/;
export const REPLACED_KEPT_DAYS = 14;

export const unwritableDataDir = (error: unknown) => new OperatorError(`DATA_DIR must be a writable folder (${codeOf(error)})`);

/** A replacement that was cut short is finished if the old database had already been moved aside, and else dropped. */
async function tidyAfterCrash(dataDir: string): Promise<void> {
    const [database, incoming] = [databaseIn(dataDir), incomingIn(dataDir)];
    if (existsSync(incoming) && !existsSync(database)) await renameDurably(incoming, database);
    const scratch = (await readdir(dataDir)).filter((name) => name.startsWith(SCRATCH_PREFIX)).map((name) => join(dataDir, name));
    for (const leftover of [incoming, ...scratch]) await rm(leftover, { recursive: true, force: true });
}

/** A command run with sudo would leave files that the server cannot open. Windows has no user ids. */
function refuseAnotherUsersDatabase(dataDir: string): void {
    const owner = statSync(databaseIn(dataDir), { throwIfNoEntry: false })?.uid;
    if (owner === undefined || !process.getuid || owner === process.getuid()) return;
    throw new OperatorError(
        `The database in DATA_DIR (${dataDir}) belongs to user ${owner}. Run this as that user, or change the owner with chown -R.`
    );
}

/** Takes the folder for this process alone. Gives the release. */
export async function claimDataFolder(dataDir: string): Promise<() => Promise<void>> {
    try {
        await mkdir(dataDir, { recursive: true, mode: 0o700 });
        refuseAnotherUsersDatabase(dataDir);
        const release = await lockFolder(dataDir);
        await tidyAfterCrash(dataDir);
        return release;
    } catch (error) {
        throw error instanceof OperatorError ? error : unwritableDataDir(error);
    }
}

/** Lends a private folder on the database's own disk. Only for the process that has claimed `dataDir`. */
export async function withScratchFolder<T>(dataDir: string, use: (dir: string) => Promise<T>): Promise<T> {
    const dir = await mkdtemp(join(dataDir, SCRATCH_PREFIX));
    return use(dir).finally(() => rm(dir, { recursive: true, force: true }));
}

/** Puts a closed database in place, so that a crash leaves the old one or the new. Gives where the old one is kept. */
export async function installDatabase(dataDir: string, source: string): Promise<string | null> {
    const [database, incoming] = [databaseIn(dataDir), incomingIn(dataDir)];
    await chmod(source, 0o700);
    await flushTree(source);
    await renameDurably(source, incoming);
    const kept = existsSync(database) ? `${database}.replaced-${new Date().toISOString().replace(/\W/g, '')}` : null;
    if (kept) await renameDurably(database, kept);
    await renameDurably(incoming, database);
    return kept;
}

/** Deletions do not reach a database that a restore has replaced. */
export async function removeReplacedDatabases(dataDir: string, now: Date): Promise<void> {
    for (const name of await readdir(dataDir)) {
        const day = REPLACED.exec(name)?.slice(1).join('-');
        if (!day || now.getTime() - Date.parse(day) < (REPLACED_KEPT_DAYS + 1) * DAY_MS) continue;
        await rm(join(dataDir, name), { recursive: true, force: true });
    }
}
