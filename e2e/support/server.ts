import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { writeEmptyDatabase } from '../../packages/api/test/support/emptyDatabase';

/** SERVER_COMMAND names an installed `cricket-server`, to test in place of the source. */
const [COMMAND, ...COMMAND_ARGS] = process.env.SERVER_COMMAND
    ? [process.env.SERVER_COMMAND]
    : [process.execPath, '--import', 'tsx', 'packages/api/src/cli/main.ts'];

/** The real server, as `npm start` runs it, on a database of its own. */
export async function startServer(settings = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'cricket-'));
    const env = {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        DATA_DIR: join(folder, 'data'),
        SIMULATOR: '1',
        DATABASE_URL: '',
        SMTP_URL: '',
        ...settings,
    };
    // An installed server makes its own, as it would at a club.
    if (!process.env.SERVER_COMMAND) await writeEmptyDatabase(env.DATA_DIR);
    let child;

    function launch() {
        child = spawn(COMMAND, [...COMMAND_ARGS, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
        return new Promise((resolve, reject) => {
            createInterface(child.stdout).on('line', (line) => line.startsWith('Listening on ') && resolve(line.split(' ')[2]));
            child.once('exit', () => reject(new Error('The server did not start')));
        });
    }
    async function halt() {
        child.kill();
        await once(child, 'exit');
    }

    const url = await launch();
    // A restart keeps the address.
    env.PORT = new URL(url).port;
    return {
        url,
        /** Runs one of the operator's commands. */
        run: (...args) => promisify(execFile)(COMMAND, [...COMMAND_ARGS, ...args], { env }),
        restart: (whileStopped = () => {}) => halt().then(whileStopped).finally(launch),
        stop: () => halt().then(() => rmSync(folder, { recursive: true })),
    };
}
