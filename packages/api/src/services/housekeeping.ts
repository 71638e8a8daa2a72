import { checkpoint, vacuum } from '../db/upkeep';
import { startDeletionSweep } from './accountDeletion.service';
import type { Context } from './context';
import { pruneRetiredTokens } from './signIn.service';
import { pruneThrottles } from './throttle.service';

const INTERVAL_MS = 30_000;
const VACUUM_INTERVAL_MS = 60 * 60_000;

/** Runs now, for whatever a restart interrupted, and then until the returned function is called. */
export function startHousekeeping(context: Context): () => void {
    const { db, config, background } = context;
    const run = () => {
        startDeletionSweep(context);
        background.run('pruning', async () => {
            await pruneThrottles(context);
            await pruneRetiredTokens(context);
        });
    };
    run();
    const timers = [setInterval(run, INTERVAL_MS)];
    if (config.database.kind === 'folder') {
        timers.push(
            setInterval(() => background.run('checkpoint', () => checkpoint(db)), INTERVAL_MS),
            setInterval(() => background.run('vacuum', () => vacuum(db)), VACUUM_INTERVAL_MS)
        );
    }
    return () => timers.forEach(clearInterval);
}
