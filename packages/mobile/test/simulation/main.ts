// Runs the simulation over many seeds: node --import tsx packages/mobile/test/simulation/main.ts [count] [first seed]
import { startTestServer } from '../../../api/test/support/server';
import { simulate } from './simulate';

async function main(count: number, first: number): Promise<number> {
    if (![count, first].every((value) => Number.isSafeInteger(value) && value > 0)) {
        console.error('The count and the first seed must be whole numbers from 1.');
        return 2;
    }
    const server = await startTestServer();
    let failed = 0;
    for (let seed = first; seed < first + count; seed++) {
        try {
            const { sessions, faults, kills } = await simulate(server, seed);
            console.log(`Seed ${seed} passed: ${sessions} sessions, ${faults} network faults, ${kills} kills`);
        } catch (error) {
            failed++;
            console.error(`Seed ${seed} FAILED: ${error instanceof Error ? error.stack : error}`);
        }
    }
    await server.close();
    console.log(`${count - failed} of ${count} seeds passed`);
    return failed ? 1 : 0;
}

// A run that hangs with nothing left to wait for must not look like a pass.
process.exitCode = 1;
void main(Number(process.argv[2] ?? 1000), Number(process.argv[3] ?? 1)).then((code) => (process.exitCode = code));
