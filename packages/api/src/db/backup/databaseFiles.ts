import { open, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Kysely, sql } from 'kysely';
import { OperatorError } from '../../errors';
import { DATABASE_FOLDER } from '../dataFolder';
import { unlessMissing } from '../durableFiles';
import type { Tables } from '../schema';
import { checkpointLock } from '../upkeep';

export interface Entry {
    /** From the data folder, with forward slashes. */
    path: string;
    /** Null for a folder. Read the blocks before asking for the next entry. */
    file: { size: number; blocks: AsyncIterable<Buffer> | Buffer[] } | null;
}

const BLOCK_BYTES = 256 * 1024;
const LOG_FOLDER = `${DATABASE_FOLDER}/pg_wal`;

/** Always `size` bytes. What has been cut off or removed meanwhile reads as zeros, and the log's replay removes it again. */
async function* blocksOf(path: string, size: number): AsyncGenerator<Buffer> {
    const handle = await open(path).catch(unlessMissing);
    try {
        for (let at = 0; at < size; at += BLOCK_BYTES) {
            const block = Buffer.alloc(Math.min(BLOCK_BYTES, size - at));
            await handle?.read(block, 0, block.length, at);
            yield block;
        }
    } finally {
        await handle?.close();
    }
}

async function* walk(dataDir: string, path: string, isWanted: (path: string) => boolean): AsyncGenerator<Entry> {
    const onDisk = join(dataDir, path);
    const found = isWanted(path) && (await stat(onDisk).catch(unlessMissing));
    if (!found) return;
    if (found.isFile()) yield { path, file: { size: found.size, blocks: blocksOf(onDisk, found.size) } };
    if (!found.isDirectory()) return;
    yield { path, file: null };
    for (const name of (await readdir(onDisk)).sort()) yield* walk(dataDir, `${path}/${name}`, isWanted);
}

async function readLogPosition(db: Kysely<Tables>) {
    const position = sql<{ redo: string; first: string; last: string }>`
        select redo_lsn::text as redo, redo_wal_file as first, pg_walfile_name(pg_current_wal_insert_lsn()) as last
        from pg_control_checkpoint()`;
    return (await position.execute(db)).rows[0];
}

/**
 * The embedded database's files, read while it serves, as PostgreSQL's own base backup is made: a checkpoint, the data
 * files, and last the write-ahead log since that checkpoint. Opening the copy replays the log, which mends any page that was
 * read while it was being written.
 */
export async function* databaseFiles(db: Kysely<Tables>, dataDir: string): AsyncGenerator<Entry> {
    const release = await checkpointLock(db).acquire();
    try {
        await sql`checkpoint`.execute(db);
        const { redo } = await readLogPosition(db);
        yield* walk(dataDir, DATABASE_FOLDER, (path) => path !== LOG_FOLDER);

        const { first, last } = await readLogPosition(db);
        yield* walk(dataDir, LOG_FOLDER, (path) => {
            const segment = /\/([\dA-F]{24})$/.exec(path)?.[1];
            return !segment || (segment >= first && segment <= last);
        });
        if ((await readLogPosition(db)).redo !== redo) throw new OperatorError('the database changed too much meanwhile');
    } finally {
        release();
    }
}
