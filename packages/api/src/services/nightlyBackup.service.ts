import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@cricket/shared/training';
import lockfile from 'proper-lockfile';
import { causeOf } from '../db/backup/manifest';
import { dropNightlies, listDays, nightlyFile, writeNightly } from '../db/backup/nightly';
import { writeDurably } from '../db/durableFiles';
import { codeOf, OperatorError } from '../errors';
import type { Context } from './context';
import { diskSpaceAt } from './diskSpace';
import { completeLogCopies } from './revocation.service';

export interface LastBackup {
    /** Of the last attempt. */
    at: string;
    problem: string | null;
    lastGoodAt: string | null;
}

const KEPT_DAYS = 30;
const STALE_LOCK_MS = 5 * 60_000;
/** A night's backup is due from this long after the machine's midnight. */
const DUE_AFTER_MS = 3 * 60 * 60_000;

const outcomeIn = (folder: string) => join(folder, 'last-backup.json');

export const readLastBackup = (folder: string): Promise<LastBackup | null> =>
    readFile(outcomeIn(folder), 'utf8')
        .then(JSON.parse)
        .catch(() => null);

const dayOf = (ms: number) => new Date(ms - DUE_AFTER_MS - new Date(ms).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

const tooOldAt = (at: Date, days: string[]) => days.filter((day) => day <= dayOf(at.getTime() - KEPT_DAYS * DAY_MS));

/** The newest stays whatever its age, in case backups have been failing. */
async function dropOld({ config: { backupDir } }: Context, at: Date): Promise<void> {
    await dropNightlies(backupDir, tooOldAt(at, (await listDays(backupDir)).slice(0, -1)));
}

/** Gives what is wrong with a backup that was made, if anything. */
async function write(context: Context, at: Date, stopping: AbortSignal): Promise<string | null> {
    const { backupDir, database, nightlyBackup } = context.config;
    const withSamples = nightlyBackup !== 'no-samples';
    const space = () => (stopping.throwIfAborted(), diskSpaceAt(backupDir, context.config));
    const hasAllSamples = await writeNightly(context, nightlyFile(backupDir, dayOf(at.getTime())), {
        takenAt: at,
        isOfPostgres: database.kind === 'postgres',
        withSamples,
        // A low disk does not stop it, since only newer backups let deleted samples go. The last of the room is for deletes.
        async beforeBlock() {
            if ((await space()).state === 'full') throw new OperatorError('its disk is nearly full');
        },
        // A bucket can hold more than this disk, and copies must not crowd out the server's own data.
        hasRoomForSamples: () => space().then(({ freeBytes, reserve }) => freeBytes >= 2 * reserve),
    });
    return withSamples && !hasAllSamples
        ? 'The backup lacks some raw samples, for want of room. Give BACKUP_DIR a larger disk, or set NIGHTLY_BACKUP=no-samples.'
        : null;
}

/** Servers on one PostgreSQL may share the folder, and one would remove what another has yet to list. Null if it is taken. */
async function lockBackups(backupDir: string, onCompromised: (error: Error) => void) {
    await mkdir(backupDir, { recursive: true, mode: 0o700 });
    return lockfile
        .lock(backupDir, { lockfilePath: join(backupDir, 'backup.lock'), stale: STALE_LOCK_MS, onCompromised })
        .catch((error: unknown) => (codeOf(error) === 'ELOCKED' ? null : Promise.reject(error)));
}

/** For when backups have been turned off. Those made before still hold people who have since been deleted. */
export async function dropLeftOverBackups({ config: { backupDir }, now, log }: Context): Promise<void> {
    const old = tooOldAt(now(), await listDays(backupDir));
    if (old.length === 0) return;
    const unlock = await lockBackups(backupDir, (error) => log.warn({ error }, 'the lock on the backups was lost'));
    if (unlock) await dropNightlies(backupDir, old).finally(unlock);
}

/** So that `status` here knows of a backup which another machine made in a shared folder. */
async function learnOutcome({ dataDir, backupDir }: Context['config']): Promise<void> {
    const [ours, made] = await Promise.all([dataDir, backupDir].map(readLastBackup));
    if (made && made.lastGoodAt !== ours?.lastGoodAt) await writeDurably(outcomeIn(dataDir), JSON.stringify(made));
}

/** Makes the night's backup unless it is there already, so one that was missed or has failed is made at the next call. */
export async function backUpIfDue(context: Context, stopping?: AbortSignal): Promise<void> {
    const { dataDir, backupDir } = context.config;
    const at = context.now();
    const outcome: LastBackup = {
        at: at.toISOString(),
        problem: null,
        lastGoodAt: (await readLastBackup(dataDir))?.lastGoodAt ?? null,
    };
    const lockLost = new AbortController();
    const ended = AbortSignal.any([lockLost.signal, ...(stopping ? [stopping] : [])]);
    let unlock: (() => Promise<void>) | null = null;
    try {
        try {
            unlock = await lockBackups(backupDir, (error) => lockLost.abort(error));
            if (!unlock) return;
            if ((await listDays(backupDir)).includes(dayOf(at.getTime()))) return await learnOutcome(context.config);
            await completeLogCopies(context);
            outcome.problem = await write(context, at, ended);
            outcome.lastGoodAt = outcome.at;
            await writeDurably(outcomeIn(backupDir), JSON.stringify(outcome));
        } catch (error) {
            if (stopping?.aborted) return;
            outcome.problem = `The backup to ${backupDir} failed: ${causeOf(error)}.`;
        }
        // After a failure too, since that gives back the room which the attempt took.
        if (unlock && !ended.aborted) {
            await dropOld(context, at).catch((error: unknown) => {
                outcome.problem ??= `Old backups in ${backupDir} could not be removed: ${causeOf(error)}.`;
            });
        }
        if (outcome.problem) context.log.error(outcome.problem);
        await writeDurably(outcomeIn(dataDir), JSON.stringify(outcome));
    } finally {
        if (!lockLost.signal.aborted) await unlock?.();
    }
}
