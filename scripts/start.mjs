import { installIfStale, run } from './support/run.mjs';

installIfStale();
run('npm run --silent build:web');
run(process.argv.includes('--demo') ? 'node --import tsx scripts/demo/main.ts' : 'npm run --silent server', {
    env: { SIMULATOR: process.env.SIMULATOR ?? '1' },
});
