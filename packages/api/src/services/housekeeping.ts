import { removeReplacedDatabases } from '../db/dataFolder';
import { checkpoint, vacuum } from '../db/upkeep';
import { startDeletionSweep } from './accountDeletion.service';
import type { Context } from './context';
import { backUpIfDue, dropLeftOverBackups } from './nightlyBackup.service';
import { redoRevocations } from './restore.service';
import { moveSamples, startSampleErasure, takeStock } from './sampleUpkeep.service';
import { pruneRetiredTokens } from './signIn.service';
import { pruneThrottles } from './throttle.service';

const INTERVAL_MS = 30_000;
const BACKUP_CHECK_MS = 10 * 60_000;
const HOUR_MS = 60 * 60_000;

/** Runs now, for whatever a restart interrupted, and then until the returned function is called. */
export function startHousekeeping(context: Context): () => void {
    const { db, config, background, now } = context;
    const stopping = new AbortController();
    const timers: NodeJS.Timeout[] = [];
    const every = (ms: number, job: () => void) => void timers.push(setInterval(job, ms));
    function nowAndEvery(ms: number, job: () => void): void {
        job();
        every(ms, job);
    }
    /** These go through all the samples, so they take turns. */
    const longJob = (name: string, job: (context: Context, stopping: AbortSignal) => Promise<void>) => () =>
        background.run(name, async () => stopping.signal.aborted || job(context, stopping.signal), 'long job');

    nowAndEvery(INTERVAL_MS, () => {
        startDeletionSweep(context);
        startSampleErasure(context);
        context.quotas.forgetOld();
        background.run('pruning', async () => {
            await pruneThrottles(context);
            await pruneRetiredTokens(context);
        });
    });
    nowAndEvery(HOUR_MS, longJob('moving samples', moveSamples));
    if (config.database.kind !== 'memory') {
        nowAndEvery(HOUR_MS, () => background.run('removing old databases', () => removeReplacedDatabases(config.dataDir, now())));
        every(BACKUP_CHECK_MS, longJob('nightly backup', config.nightlyBackup === 'off' ? dropLeftOverBackups : backUpIfDue));
    }
    // PostgreSQL can be put back while this process runs.
    if (config.database.kind === 'postgres')
        every(BACKUP_CHECK_MS, () => background.run('checking for a rollback', () => redoRevocations(context)));
    if (config.database.kind === 'folder') {
        // The database may have been put back from a copy. A store that PostgreSQL uses is too large to list at every start.
        longJob('taking stock of samples', takeStock)();
        every(INTERVAL_MS, () => background.run('checkpoint', () => checkpoint(db)));
        every(HOUR_MS, () => background.run('vacuum', () => vacuum(db)));
    }
    return () => {
        timers.forEach(clearInterval);
        stopping.abort();
    };
}
