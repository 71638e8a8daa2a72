import { existsSync } from 'node:fs';
import type { Config } from '../config/settings';
import { archiveOf } from '../db/backup/archive';
import { causeOf } from '../db/backup/manifest';
import { writeDurably } from '../db/durableFiles';
import { prepareStore } from '../db/samples/open';
import { OperatorError } from '../errors';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function write(config: Config, file: string): Promise<void> {
    const server = await findRunningServer(config);
    if (server) return writeDurably(file, server.backup());
    await withExistingDatabase(config, async (context) => {
        await prepareStore(context.db, config.samples, config.dataDir);
        await writeDurably(file, archiveOf(context));
    });
}

export async function backup(config: Config, file: string): Promise<void> {
    if (config.database.kind === 'postgres')
        throw new OperatorError('DATABASE_URL is set. Use the nightly backups in BACKUP_DIR, or pg_dump for a single file.');
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

    await write(config, file).catch((error: unknown) => {
        throw error instanceof OperatorError
            ? error
            : new OperatorError(`Could not write the backup to ${file}: ${causeOf(error)}.`);
    });
    console.log(`Backed up to ${file}. It holds personal data, so keep it private.`);
}
