import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Config } from '../config/settings';
import { writeArchive } from '../db/backupArchive';
import { renameDurably } from '../db/durableFiles';
import { codeOf, OperatorError } from '../errors';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function copyDatabase(config: Config, destination: Writable): Promise<void> {
    const server = await findRunningServer(config);
    if (server) await pipeline(server.backup(), destination);
    else await withExistingDatabase(config, ({ db }) => writeArchive(db, config.dataDir, destination));
}

export async function backup(config: Config, file: string): Promise<void> {
    if (config.database.kind === 'postgres') throw new OperatorError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

    const draft = `${file}.${randomUUID()}.partial`;
    try {
        const handle = await open(draft, 'wx', 0o600);
        await copyDatabase(config, handle.createWriteStream({ flush: true }));
        await renameDurably(draft, file);
    } catch (error) {
        await rm(draft, { force: true }).catch(() => undefined);
        throw codeOf(error) ? new OperatorError(`Could not write the backup to ${file} (${codeOf(error)}).`) : error;
    }
    console.log(`Backed up to ${file}. It holds personal data, so keep it private.`);
}
