import { spawn } from 'node:child_process';
import { installIfStale, root, run } from './support/run.mjs';

installIfStale();
run('npm run --silent build:web');

const entry = process.argv.includes('--demo') ? 'scripts/demo/main.ts' : 'packages/api/src/cli/main.ts';
const env = { SIMULATOR: '1', ...process.env };
const server = spawn(process.execPath, ['--import', 'tsx', entry], { cwd: root, env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (code) => process.exit(code ?? 1));
