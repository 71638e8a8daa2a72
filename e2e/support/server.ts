import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

/** SERVER_COMMAND names an installed `cricket-server`, to test in place of the source. */
const [COMMAND, ...COMMAND_ARGS] = process.env.SERVER_COMMAND
    ? [process.env.SERVER_COMMAND]
    : [process.execPath, '--import', 'tsx', 'packages/api/src/cli/main.ts'];

async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address();
    await once(probe.close(), 'close');
    return port;
}

/** The real server, as `npm start` runs it, on a database of its own. */
export async function startServer(settings = {}) {
    const [port, dataDir] = [await freePort(), mkdtempSync(join(tmpdir(), 'cricket-'))];
    const url = `http://127.0.0.1:${port}`;
    const env = {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: port,
        DATA_DIR: dataDir,
        SIMULATOR: '1',
        DATABASE_URL: '',
        SMTP_URL: '',
        ...settings,
    };
    let child;

    async function launch() {
        child = spawn(COMMAND, [...COMMAND_ARGS, 'serve'], {
            env,
            stdio: ['ignore', 'ignore', 'inherit'],
        });
        const healthy = () =>
            fetch(`${url}/api/health`).then(
                (reply) => reply.ok,
                () => false
            );
        await expect.poll(healthy, { timeout: 90_000, intervals: [250] }).toBe(true);
    }
    async function halt() {
        child.kill();
        await once(child, 'exit');
    }

    await launch();
    return {
        url,
        /** Runs one of the operator's commands. */
        run: (...args) => promisify(execFile)(COMMAND, [...COMMAND_ARGS, ...args], { env }),
        restart: (whileStopped = () => {}) => halt().then(whileStopped).finally(launch),
        stop: () => halt().then(() => rmSync(dataDir, { recursive: true })),
    };
}
