import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
// Blank values keep a developer's own settings, and their .env file, out of the tests.
const BLANK = { DATABASE_URL: '', SMTP_URL: '', TLS_CERT: '', TLS_KEY: '', HOST: '' };
const running = new Set<ChildProcess>();

export function runCli(args: string[], settings: Record<string, string>) {
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
        env: { ...process.env, ...BLANK, PORT: '0', ...settings },
    });
    running.add(child);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (data) => (output.stdout += data));
    child.stderr.on('data', (data) => (output.stderr += data));
    const ended = once(child, 'close').then(([exitCode]) => {
        running.delete(child);
        return { exitCode: exitCode as number | null, ...output };
    });
    return { child, output, ended };
}

export async function spawnServer(settings: Record<string, string>) {
    const { child, output, ended } = runCli(['serve'], settings);
    const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
            const address = /Listening on (\S+)\n/.exec(output.stdout);
            if (address) resolve(address[1]);
        });
        void ended.then(({ stderr }) => reject(new Error(stderr)));
    });
    return { url, http: supertest(url), stop: (signal: NodeJS.Signals) => (child.kill(signal), ended) };
}

export async function killLeftovers(): Promise<void> {
    await Promise.all([...running].map((child) => (child.kill('SIGKILL'), once(child, 'close'))));
}
