import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@cricket/shared/training';
import { causeOf } from '../db/backup/manifest';
import { dropNightlies, listDays, nightlyFile, writeNightly } from '../db/backup/nightly';
import { writeDurably } from '../db/durableFiles';
import { OperatorError } from '../errors';
import type { Context } from './context';
import { diskSpaceAt } from './diskSpace';

export interface LastBackup {
    /** Of the last attempt. */
    at: string;
    problem: string | null;
    lastGoodAt: string | null;
}

const KEPT_DAYS = 30;
/** A night's backup is due from this long after the machine's midnight. */
const DUE_AFTER_MS = 3 * 60 * 60_000;

const outcomeIn = (dataDir: string) => join(dataDir, 'last-backup.json');

export const readLastBackup = (dataDir: string): Promise<LastBackup | null> =>
    readFile(outcomeIn(dataDir), 'utf8')
        .then(JSON.parse)
        .catch(() => null);

const dayOf = (ms: number) => new Date(ms - DUE_AFTER_MS - new Date(ms).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** The newest stays whatever its age, in case backups have been failing. */
async function dropOld({ config: { backupDir } }: Context, at: Date): Promise<void> {
    const lastToGo = dayOf(at.getTime() - KEPT_DAYS * DAY_MS);
    const old = (await listDays(backupDir)).slice(0, -1).filter((day) => day <= lastToGo);
    await dropNightlies(backupDir, old);
}

/** Makes the night's backup unless it is there already, so one that was missed or has failed is made at the next call. */
export async function backUpIfDue(context: Context, stopping?: AbortSignal): Promise<void> {
    const { dataDir, backupDir } = context.config;
    const at = context.now();
    const day = dayOf(at.getTime());
    const outcome: LastBackup = {
        at: at.toISOString(),
        problem: null,
        lastGoodAt: (await readLastBackup(dataDir))?.lastGoodAt ?? null,
    };
    try {
        if ((await listDays(backupDir)).includes(day)) return;
        await mkdir(backupDir, { recursive: true, mode: 0o700 });
        await writeNightly(context, nightlyFile(backupDir, day), at, async () => {
            stopping?.throwIfAborted();
            // A low disk does not stop it, since only newer backups let deleted samples go. The last of the room is for deletes.
            if ((await diskSpaceAt(backupDir, context.config)).state === 'full') throw new OperatorError('its disk is nearly full');
        });
        outcome.lastGoodAt = outcome.at;
    } catch (error) {
        if (stopping?.aborted) return;
        outcome.problem = `The backup to ${backupDir} failed: ${causeOf(error)}.`;
    }
    // After a failure too, since that gives back the room which the attempt took.
    await dropOld(context, at).catch((error: unknown) => {
        outcome.problem ??= `Old backups in ${backupDir} could not be removed: ${causeOf(error)}.`;
    });
    if (outcome.problem) context.log.error(outcome.problem);
    await writeDurably(outcomeIn(dataDir), JSON.stringify(outcome));
}
