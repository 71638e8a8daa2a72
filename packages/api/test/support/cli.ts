import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Role, Tokens } from '@cricket/shared/contract';
import supertest from 'supertest';
import { bundleServer } from '../../../../scripts/support/bundleServer.mjs';
import { root } from '../../../../scripts/support/run.mjs';
import { createPostgresDatabase } from './database';
import { writeEmptyDatabase } from './emptyDatabase';
import { newEmail, PASSWORD, profileFor } from './server';
import { s3Settings } from './stores';

/** Windows has no file modes, and ends a process at once whatever the signal. */
export const POSIX = process.platform !== 'win32';

/** Optimising the embedded database's code takes longer than these processes live. */
const SHORT_LIVED = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];

export type Settings = Record<string, string>;
export type Server = Awaited<ReturnType<ReturnType<typeof useCli>['serve']>>;

function clientOf(url: string) {
    const http = supertest(url);
    const as = ({ accessToken }: Tokens) => supertest.agent(url).auth(accessToken, { type: 'bearer' });
    const trySignIn = (email: string, password = PASSWORD) => http.post('/api/auth/signin').send({ email, password });
    return {
        http,
        as,
        trySignIn,
        signIn: async (email: string, password?: string) => as((await trySignIn(email, password).expect(200)).body),
        async join(role: Role) {
            const email = newEmail();
            const tokens: Tokens = (await http.post('/api/auth/signup').send({ email, password: PASSWORD, role }).expect(201)).body;
            const { inviteCode } = (await as(tokens).put('/api/profile').send(profileFor(role)).expect(200)).body;
            return { ...tokens, email, inviteCode: inviteCode as string, http: as(tokens) };
        },
    };
}

/** The real command in processes of its own. What a test starts or creates is gone after it. */
export function useCli() {
    const running = new Set<ChildProcess>();
    const databases: { drop(): Promise<void> }[] = [];
    let folder: string;
    let command: string;

    beforeAll(async () => {
        mkdirSync(join(root, '.cache'), { recursive: true });
        folder = mkdtempSync(join(root, '.cache/cli-'));
        // With the libraries bundled too, it starts several times faster.
        command = await bundleServer(join(folder, 'server'), ['@electric-sql/pglite', 'bcrypt']);
    });
    afterEach(async () => {
        await Promise.all([...running].map((child) => (child.kill('SIGKILL'), once(child, 'close'))));
        for (const database of databases.splice(0)) await database.drop();
    });
    afterAll(() => rmSync(folder, { recursive: true }));

    function start(args: string[], settings: Settings) {
        // Its own folder and environment keep a developer's settings out.
        const child = spawn(process.execPath, [...SHORT_LIVED, command, ...args], { cwd: folder, env: { PORT: '0', ...settings } });
        running.add(child);
        const output = { stdout: '', stderr: '' };
        child.stdout.on('data', (data) => (output.stdout += data));
        child.stderr.on('data', (data) => (output.stderr += data));
        const ended = once(child, 'close').then(([exitCode, signal]) => {
            running.delete(child);
            return { exitCode: exitCode as number | null, signal: signal as string | null, ...output };
        });
        return { child, output, ended };
    }
    const newPath = () => join(folder, randomUUID());

    return {
        newPath,
        onNewMachine: () => ({ DATA_DIR: newPath(), ...s3Settings() }),
        onEmbedded: async () => ({ DATA_DIR: await writeEmptyDatabase(newPath()), ...s3Settings() }),
        async onPostgres(options?: string) {
            const database = await createPostgresDatabase(options);
            databases.push(database);
            return { DATABASE_URL: database.url, DATA_DIR: newPath(), ...s3Settings() };
        },
        run: (args: string[], settings: Settings = {}) => start(args, settings).ended,
        /** Gives what it printed. */
        async succeed(args: string[], settings: Settings = {}): Promise<string> {
            const result = await start(args, settings).ended;
            expect(result).toMatchObject({ exitCode: 0 });
            return result.stdout.trim();
        },
        async serve(settings: Settings) {
            const { child, output, ended } = start([], settings);
            const url = await new Promise<string>((resolve, reject) => {
                child.stdout.on('data', () => {
                    const address = /Listening on (\S+)\n/.exec(output.stdout);
                    if (address) resolve(address[1]);
                });
                void ended.then(({ stderr }) => reject(new Error(stderr)));
            });
            const signal = (name: NodeJS.Signals) => child.kill(name);
            return { ...clientOf(url), url, output, ended, signal, stop: (name: NodeJS.Signals) => (signal(name), ended) };
        },
    };
}

export const failure = (message: string) => ({ exitCode: 1, stderr: expect.stringContaining(message) });
