import DataLoader from 'dataloader';

const MAX_BATCH = 50;
// So that a statement which is waiting for a lock holds up nobody but its own batch.
const LONGEST_WAIT_MS = 5;

/**
 * Lets calls share one statement: those that arrive together, or while the last statement is still running. So batches
 * grow with the load, and a lone call waits for nothing. No call is answered by a statement that began before it.
 */
export function batched<In, Out>(run: (inputs: readonly In[]) => Promise<Out[]>): (input: In) => Promise<Out> {
    let running: Promise<unknown> = Promise.resolve();
    const lastRunOrDeadline = () =>
        new Promise((resolve) => {
            const deadline = setTimeout(resolve, LONGEST_WAIT_MS);
            void running.then(resolve, resolve).then(() => clearTimeout(deadline));
        });
    const loader = new DataLoader<In, Out>((inputs) => (running = run(inputs)), {
        cache: false,
        maxBatchSize: MAX_BATCH,
        batchScheduleFn: (dispatch) => void lastRunOrDeadline().then(() => setImmediate(dispatch)),
    });
    return (input) => loader.load(input);
}
