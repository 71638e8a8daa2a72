import { dirname } from 'node:path';
import { unbundleChunks } from '@cricket/shared/sensor';
import type { Config } from '../config/settings';
import { unpackArchive } from '../db/backup/archive';
import { unreadable } from '../db/backup/manifest';
import { type Nightly, NIGHTLY_ENDING, openNightly, unpackNightly } from '../db/backup/nightly';
import { packsIn } from '../db/backup/nightlySamples';
import { claimDataFolder, databaseIn, installDatabase, REPLACED_KEPT_DAYS, withScratchFolder } from '../db/dataFolder';
import { adoptRevocations, findLogCopies, logCopiesIn, type LogEntry, readRevocations, revocationLogIn } from '../db/revocationLog';
import { folderStore, samplesIn } from '../db/samples/folderStore';
import { prepareStore } from '../db/samples/open';
import { digestOf, type Pack, packAt } from '../db/samples/packs';
import { codeOf, OperatorError, UnreadableDatabaseError } from '../errors';
import { createLogger } from '../logger';
import { findSession } from '../services/access.service';
import { checkChunk } from '../services/chunkCheck';
import type { Context } from '../services/context';
import { type Reapplied, reconcileRestored } from '../services/restore.service';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function refuseRunningServer(config: Config): Promise<void> {
    if (await findRunningServer(config)) throw new OperatorError(`A server is running on ${config.dataDir}. Stop it first.`);
}

/** Where a backup's samples lie. */
interface BackedUpSamples {
    dir: string;
    /** The keys of the packs there that belong to it, if not all do. */
    packs?: string[];
    hasAllSamples: boolean;
}

/** For PostgreSQL with no store. A pack's session is missing if it arrived while the backup was being made. */
async function insertChunks({ db }: Context, { sessionId }: Pack, content: Buffer): Promise<void> {
    if (!(await findSession(db, sessionId))) return;
    const rows = [...unbundleChunks(content)].map((chunk) => ({
        ...chunk,
        sessionId,
        digest: checkChunk(chunk.gzipped, chunk.seq),
    }));
    await db
        .insertInto('sampleChunks')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Adds to the store what it lacks, or holds damaged. Gives the number of packs that neither it nor the backup has whole. */
async function restoreSamples(context: Context, samples: BackedUpSamples): Promise<number> {
    const { db, packs: store, config } = context;
    // A backup that has all its samples can do without the bucket that they came from.
    if (samples.hasAllSamples) await db.updateTable('sampleStore').set({ isS3: false }).execute();
    await prepareStore(db, config.samples, config.dataDir);
    if (!store) await db.deleteFrom('samplePacks').execute();

    const backedUp = folderStore(samplesIn(samples.dir));
    const keys = [...(samples.packs ?? [])];
    if (!samples.packs) for await (const { key } of backedUp.list()) keys.push(key);
    let lost = 0;
    for (const key of keys) {
        const pack = packAt({ key, bytes: 0 });
        const isWhole = (content?: Buffer | null): content is Buffer => !!content && digestOf(content) === pack.digest;
        if (isWhole(await store?.get(key))) continue;
        const content = await backedUp.get(key);
        if (isWhole(content)) await (store ? store.put(key, content) : insertChunks(context, pack, content));
        else lost++;
    }
    return lost;
}

const readLogs = async (config: Config, others: string[]) =>
    readRevocations(config.dataDir, [...new Set([...(await findLogCopies(config)), ...others])]);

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

/** Puts the samples back and reapplies the log, in the database that `config` names. */
function finish(config: Config, file: string, samples: BackedUpSamples, log: LogEntry[]) {
    return withExistingDatabase(config, async (context) => ({
        lostPacks: await restoreSamples(context, samples),
        reapplied: await reconcileRestored(context, log),
    })).catch((error: unknown) => {
        if (error instanceof UnreadableDatabaseError) throw new OperatorError(`The database in ${file} does not open.`);
        throw error instanceof OperatorError
            ? error
            : new OperatorError(`Could not restore ${file} (${codeOf(error) ?? 'damaged'}).`);
    });
}

const samplesOf = (file: string, nightly: Nightly): BackedUpSamples => ({
    dir: dirname(file),
    packs: packsIn(nightly),
    hasAllSamples: nightly.hasAllSamples,
});

/** All the work is done on a copy, which takes the place of the present database only once it is ready. */
async function restoreEmbedded(config: Config, file: string, nightly: Nightly | null, log: LogEntry[]) {
    if (nightly?.isOfPostgres)
        throw new OperatorError(`${file} is a backup of PostgreSQL. Set DATABASE_URL to a new, empty database.`);
    return withScratchFolder(config.dataDir, async (dir) => {
        if (nightly) await unpackNightly(nightly, dir).catch((error: unknown) => Promise.reject(unreadable(file, error)));
        const takenAt = nightly?.takenAt ?? (await unpackArchive(file, dir));
        const samples = nightly ? samplesOf(file, nightly) : { dir, hasAllSamples: true };
        const outcome = await finish({ ...config, database: { kind: 'folder', dir } }, file, samples, log);
        await adoptRevocations(config.dataDir, log);
        const replaced = await installDatabase(config.dataDir, databaseIn(dir));
        const advice =
            replaced && `The previous database is in ${replaced}. The server removes it after ${REPLACED_KEPT_DAYS} days.`;
        return { ...outcome, takenAt, advice };
    });
}

async function restorePostgres(config: Config, url: string, file: string, nightly: Nightly | null, log: LogEntry[]) {
    if (!nightly?.isOfPostgres) {
        throw new OperatorError('DATABASE_URL is set. Name a DAY.nightly of PostgreSQL, or use pg_restore and then mark-restored.');
    }
    const { openPostgres } = await import('../db/postgres');
    await (await openPostgres(url, createLogger(config.logLevel), nightly.blocksOf)).close();
    const outcome = await finish(config, file, samplesOf(file, nightly), log).catch((error: Error) => {
        throw new OperatorError(`${error.message} The database is half restored, so start again with a new, empty one.`);
    });
    await adoptRevocations(config.dataDir, log);
    return {
        ...outcome,
        takenAt: nightly.takenAt,
        advice: 'Drop the previous database within 30 days: deletions do not reach it.',
    };
}

export async function restore(config: Config, file: string, otherLogs: string[]): Promise<void> {
    const { database, dataDir } = config;
    await refuseRunningServer(config);
    const release = database.kind === 'postgres' ? undefined : await claimDataFolder(dataDir);
    try {
        const nightly = file.endsWith(NIGHTLY_ENDING) ? await openNightly(file) : null;
        const log = await readLogs(config, [...(nightly ? logCopiesIn(dirname(file)) : []), ...otherLogs]);
        const { takenAt, reapplied, lostPacks, advice } = await (database.kind === 'postgres'
            ? restorePostgres(config, database.url, file, nightly, log)
            : restoreEmbedded(config, file, nightly, log));

        console.log(`Restored the backup of ${takenAt.toISOString()}.`);
        report(config, log, reapplied);
        if (lostPacks > 0) console.log(`Files of raw samples that are missing or damaged: ${lostPacks}. Their sessions are whole.`);
        if (nightly && !nightly.hasAllSamples)
            console.log('This backup lacks raw samples. Those that the store still holds are kept.');
        if (advice) console.log(advice);
    } finally {
        await release?.();
    }
}

export async function markRestored(config: Config, otherLogs: string[]): Promise<void> {
    await refuseRunningServer(config);
    const log = await readLogs(config, otherLogs);
    const reapplied = await withExistingDatabase(config, async (context) => {
        await prepareStore(context.db, config.samples, config.dataDir);
        return reconcileRestored(context, log);
    });
    await adoptRevocations(config.dataDir, log);
    report(config, log, reapplied);
}
