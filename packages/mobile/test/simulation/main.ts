// Runs the simulation over many seeds, on every core: npm run simulate -- [count] [first seed]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { startTestServer } from '../../../api/test/support/server';
import { simulate } from './simulate';

const [count, first] = [Number(process.argv[2] ?? 1000), Number(process.argv[3] ?? 1)];
const shares = Math.min(availableParallelism(), count);
const startOf = (share: number) => first + Math.floor((count * share) / shares);

async function runShare(share: number): Promise<void> {
    const server = await startTestServer();
    for (let seed = startOf(share); seed < startOf(share + 1); seed++) {
        try {
            const { sessions, faults, kills, restored } = await simulate(server, seed);
            console.log(
                `Seed ${seed} passed: ${sessions} sessions, ${faults} network faults, ${kills} kills${restored ? ', a restore' : ''}`
            );
            process.send?.('passed');
        } catch (error) {
            console.error(`Seed ${seed} FAILED: ${error instanceof Error ? error.stack : error}`);
        }
    }
    await server.close();
}

async function runAll(): Promise<number> {
    if (![count, first].every((value) => Number.isSafeInteger(value) && value > 0)) {
        console.error('The count and the first seed must be whole numbers from 1.');
        return 2;
    }
    let passed = 0;
    const workers = Array.from({ length: shares }, (_, share) =>
        fork(process.argv[1], [count, first, share].map(String)).on('message', () => passed++)
    );
    await Promise.all(workers.map((worker) => once(worker, 'close')));
    console.log(`${passed} of ${count} seeds passed`);
    return passed === count ? 0 : 1;
}

if (process.send) void runShare(Number(process.argv[4]));
else void runAll().then((code) => (process.exitCode = code));
