import { installIfStale, run } from './support/run.mjs';

installIfStale();
run('npm run --silent build:web');
run('npm run --silent server', { env: { SIMULATOR: process.env.SIMULATOR ?? '1' } });
