import type { Config } from '../config/settings';
import { unpackArchive } from '../db/backupArchive';
import { claimDataFolder, databaseIn, installDatabase, withScratchFolder } from '../db/dataFolder';
import { adoptRevocations, type LogEntry, readRevocations, revocationLogIn } from '../db/revocationLog';
import { codeOf, OperatorError, UnreadableDatabaseError } from '../errors';
import { type Reapplied, reconcileRestored } from '../services/restore.service';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function refuseRunningServer(config: Config): Promise<void> {
    if (await findRunningServer(config)) throw new OperatorError(`A server is running on ${config.dataDir}. Stop it first.`);
}

const reconcile = (config: Config, log: LogEntry[]) => withExistingDatabase(config, (context) => reconcileRestored(context, log));

function report({ dataDir }: Config, log: LogEntry[], { account, link, session, password }: Reapplied): void {
    console.log(
        log.length > 0
            ? `Carried over since the backup: deleted accounts ${account}, revoked links ${link}, deleted sessions ${session}, ` +
                  `changed passwords ${password} (each needs a reset code).`
            : `Nothing is recorded in ${revocationLogIn(dataDir)}. If the server kept its log elsewhere, run mark-restored ` +
                  'with that file before serving, or what was deleted or revoked since the backup comes back.'
    );
    console.log('Everyone must sign in again. Their phones will then send the sessions that the backup lacks.');
}

/** All the work is done on a copy, which takes the place of the present database only once it is ready. */
export async function restore(config: Config, file: string, otherLogs: string[]): Promise<void> {
    if (config.database.kind === 'postgres') {
        throw new OperatorError('DATABASE_URL is set. Restore PostgreSQL with pg_restore, and then run mark-restored.');
    }
    await refuseRunningServer(config);
    const release = await claimDataFolder(config.dataDir);
    await withScratchFolder(config.dataDir, async (dir) => {
        const log = await readRevocations(config.dataDir, otherLogs);
        const takenAt = await unpackArchive(file, dir);
        const reapplied = await reconcile({ ...config, database: { kind: 'folder', dir } }, log).catch((error: unknown) => {
            throw error instanceof OperatorError && !(error instanceof UnreadableDatabaseError)
                ? error
                : new OperatorError(`The database in ${file} does not open (${codeOf(error) ?? 'damaged'}).`);
        });
        await adoptRevocations(config.dataDir, log);
        const replaced = await installDatabase(config.dataDir, databaseIn(dir));

        console.log(`Restored the backup of ${takenAt.toISOString()}.`);
        report(config, log, reapplied);
        if (replaced) console.log(`The previous database is in ${replaced}. Delete it once you are sure: it holds personal data.`);
    }).finally(release);
}

export async function markRestored(config: Config, otherLogs: string[]): Promise<void> {
    await refuseRunningServer(config);
    const log = await readRevocations(config.dataDir, otherLogs);
    const reapplied = await reconcile(config, log);
    await adoptRevocations(config.dataDir, log);
    report(config, log, reapplied);
}
