import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Config } from '../config/settings';
import { unpackArchive } from '../db/backup/archive';
import { NIGHTLY_ENDING, unpackNightly } from '../db/backup/nightly';
import { claimDataFolder, databaseIn, installDatabase, REPLACED_KEPT_DAYS, withScratchFolder } from '../db/dataFolder';
import { adoptRevocations, type LogEntry, readRevocations, revocationLogIn } from '../db/revocationLog';
import { folderStore, samplesIn } from '../db/samples/folderStore';
import { prepareStore } from '../db/samples/open';
import { digestOf, packAt } from '../db/samples/packs';
import { codeOf, OperatorError, UnreadableDatabaseError } from '../errors';
import type { Context } from '../services/context';
import { type Reapplied, reconcileRestored } from '../services/restore.service';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function refuseRunningServer(config: Config): Promise<void> {
    if (await findRunningServer(config)) throw new OperatorError(`A server is running on ${config.dataDir}. Stop it first.`);
}

interface Unpacked {
    takenAt: Date;
    /** The folder that holds the backup's samples. */
    samples: string;
    /** The keys of the packs there that belong to it, if not all do. */
    packs?: string[];
}

async function unpack(file: string, dir: string): Promise<Unpacked> {
    if (file.endsWith(NIGHTLY_ENDING)) return { ...(await unpackNightly(file, dir)), samples: samplesIn(dirname(file)) };
    return { takenAt: await unpackArchive(file, dir), samples: samplesIn(dir) };
}

/** Adds to the store what it lacks, or holds damaged. Gives the number of packs that neither it nor the backup has whole. */
async function restoreSamples({ packs: store }: Context, { samples, packs }: Unpacked): Promise<number> {
    const backedUp = folderStore(samples);
    const keys = [...(packs ?? [])];
    if (!packs) for await (const { key } of backedUp.list()) keys.push(key);
    let lost = 0;
    for (const key of keys) {
        const isWhole = (content?: Buffer | null): content is Buffer =>
            !!content && digestOf(content) === packAt({ key, bytes: 0 }).digest;
        if (isWhole(await store?.get(key))) continue;
        const content = await backedUp.get(key);
        if (isWhole(content)) await store?.put(key, content);
        else lost++;
    }
    return lost;
}

function report(
    { dataDir }: Config,
    log: LogEntry[],
    { account, link, session, note, password, player, handover }: Reapplied
): void {
    console.log(
        log.length > 0
            ? `Carried over since the backup: deleted accounts ${account}, revoked links ${link}, deleted sessions ${session}, ` +
                  `changed passwords ${password} and handed-over players ${handover} (each needs a reset code), deleted managed players ${player}, removed notes ${note}.`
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
        const besideNightly = file.endsWith(NIGHTLY_ENDING) ? [revocationLogIn(dirname(file))].filter(existsSync) : [];
        const log = await readRevocations(config.dataDir, [...besideNightly, ...otherLogs]);
        const unpacked = await unpack(file, dir);
        let lostPacks = 0;
        const reapplied = await withExistingDatabase({ ...config, database: { kind: 'folder', dir } }, async (context) => {
            // A complete file has its samples with it, wherever they were.
            if (!unpacked.packs) await context.db.updateTable('sampleStore').set({ isS3: false }).execute();
            await prepareStore(context.db, config.samples, config.dataDir);
            lostPacks = await restoreSamples(context, unpacked);
            return reconcileRestored(context, log);
        }).catch((error: unknown) => {
            if (error instanceof UnreadableDatabaseError) throw new OperatorError(`The database in ${file} does not open.`);
            throw error instanceof OperatorError
                ? error
                : new OperatorError(`Could not restore ${file} (${codeOf(error) ?? 'damaged'}).`);
        });
        await adoptRevocations(config.dataDir, log);
        const replaced = await installDatabase(config.dataDir, databaseIn(dir));

        console.log(`Restored the backup of ${unpacked.takenAt.toISOString()}.`);
        report(config, log, reapplied);
        if (lostPacks > 0) console.log(`Files of raw samples that are missing or damaged: ${lostPacks}. Their sessions are whole.`);
        if (replaced)
            console.log(`The previous database is in ${replaced}. The server removes it after ${REPLACED_KEPT_DAYS} days.`);
    }).finally(release);
}

export async function markRestored(config: Config, otherLogs: string[]): Promise<void> {
    await refuseRunningServer(config);
    const log = await readRevocations(config.dataDir, otherLogs);
    const reapplied = await withExistingDatabase(config, async (context) => {
        await prepareStore(context.db, config.samples, config.dataDir);
        return reconcileRestored(context, log);
    });
    await adoptRevocations(config.dataDir, log);
    report(config, log, reapplied);
}
