import type { Clock } from '../clock';

/** Runs `task` every `intervalMs`, even after it has thrown, until the returned function is called. */
export function repeat(clock: Clock, intervalMs: number, task: () => void): () => void {
    const run = () => {
        cancel = clock.after(intervalMs, run);
        task();
    };
    let cancel = clock.after(intervalMs, run);
    return () => cancel();
}
