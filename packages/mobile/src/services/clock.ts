export interface Clock {
    /** Wall-clock ms since 1970. The user or the network can move it. */
    now(): number;
    /** Ms from an arbitrary origin. Never goes back. */
    monotonic(): number;
    /** Runs `task` once after `ms`, and returns a function that cancels it. */
    after(ms: number, task: () => void): () => void;
}

export const systemClock: Clock = {
    now: () => Date.now(),
    monotonic: () => performance.now(),
    after(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
    },
};

/** Runs `task` every `intervalMs`, even after it has thrown, until the returned function is called. */
export function repeat(clock: Clock, intervalMs: number, task: () => void): () => void {
    const run = () => {
        cancel = clock.after(intervalMs, run);
        task();
    };
    let cancel = clock.after(intervalMs, run);
    return () => cancel();
}
