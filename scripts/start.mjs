import { handOver } from './support/handOver.mjs';
import { installIfStale, root, run } from './support/run.mjs';

installIfStale();
run('npm run --silent build:web');

const entry = process.argv.includes('--demo') ? 'scripts/demo/main.ts' : 'packages/api/src/cli/main.ts';
handOver(['--import', 'tsx', entry], { cwd: root, env: { SIMULATOR: '1', ...process.env } });
