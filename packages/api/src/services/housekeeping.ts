import { startDeletionSweep } from './accountDeletion.service';
import type { Context } from './context';
import { pruneRetiredTokens } from './signIn.service';
import { pruneThrottles } from './throttle.service';

const INTERVAL_MS = 30_000;

/** Runs now, for whatever a restart interrupted, and then until the returned function is called. */
export function startHousekeeping(context: Context): () => void {
    const run = () => {
        startDeletionSweep(context);
        context.background.run('pruning', async () => {
            await pruneThrottles(context);
            await pruneRetiredTokens(context);
        });
    };
    run();
    const timer = setInterval(run, INTERVAL_MS);
    return () => clearInterval(timer);
}
