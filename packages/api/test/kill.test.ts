import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { LIMITS, type SessionPage, type SessionUpload } from '@cricket/shared/contract';
import { encodeChunk } from '@cricket/shared/sensor';
import { build } from 'esbuild';
import supertest from 'supertest';
import { loadConfig } from '../src/config/settings';
import { openDatabase } from '../src/db/open';
import { createLogger } from '../src/logger';
import { createPostgresDatabase, TEST_DATABASE_URL } from './support/database';
import { newEmail, PASSWORD, profileFor } from './support/server';
import { anUpload, eventsAt } from './support/uploads';

const KILLS = 20;
const UPLOADERS = 4;
const CHUNKS = 3;
const SLOW_MS = 600_000;

const SOURCE = fileURLToPath(new URL('../src', import.meta.url));
const CACHE = fileURLToPath(new URL('../../../.cache', import.meta.url));
let folder: string;
let latest: ChildProcess | undefined;

/** Loading the source module by module would be most of each restart, so it is bundled once. */
async function bundleServer(): Promise<void> {
    cpSync(join(SOURCE, 'migrations'), join(folder, 'migrations'), { recursive: true });
    await build({
        entryPoints: [join(SOURCE, 'cli/main.ts')],
        outfile: join(folder, 'cli/main.mjs'),
        bundle: true,
        platform: 'node',
        format: 'esm',
        external: ['@electric-sql/pglite', 'bcrypt'],
        banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    });
}

async function spawnServer(settings: Record<string, string>) {
    // Its own folder and environment keep a developer's settings out.
    const child = (latest = spawn(process.execPath, ['cli/main.mjs', 'serve'], { cwd: folder, env: { PORT: '0', ...settings } }));
    const ended = once(child, 'close');
    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
        child.stderr.on('data', (data) => (output += data));
        child.stdout.on('data', (data) => {
            const address = /Listening on (\S+)\n/.exec((output += data));
            if (address) resolve(address[1]);
        });
        void ended.then(() => reject(new Error(output)));
    });
    return { http: supertest(url), stop: (signal: NodeJS.Signals) => (child.kill(signal), ended) };
}

type Server = Awaited<ReturnType<typeof spawnServer>>;

/** One session, its chunks and a note, with how many of those requests the server has acknowledged. */
interface Job {
    upload: SessionUpload;
    noteId: string;
    acknowledged: number;
}

const chunkAt = (seq: number) =>
    Buffer.from(
        encodeChunk([0, 10, 20].map((ms) => ({ t: seq * LIMITS.chunkMs + ms, ax: 0, ay: 0, az: 2048, gx: ms, gy: 0, gz: seq })))
    );

const requestsOf = ({ http }: Server, { upload, noteId }: Job): (() => supertest.Test)[] => [
    () => http.post('/api/sessions').send(upload),
    ...Array.from(
        { length: CHUNKS },
        (_, seq) => () => http.post(`/api/sessions/${upload.id}/chunks/bat/${seq}`).type('application/gzip').send(chunkAt(seq))
    ),
    () => http.post(`/api/sessions/${upload.id}/notes`).send({ id: noteId, text: 'Head still' }),
];

/** Sends only what was not acknowledged, as a phone does. False when the server died first. */
async function advance(server: Server, token: string, job: Job, onAcknowledged = () => {}): Promise<boolean> {
    for (const request of requestsOf(server, job).slice(job.acknowledged)) {
        const reply = await request()
            .auth(token, { type: 'bearer' })
            .catch(() => null);
        if (!reply) return false;
        expect(reply.body.error).toBeUndefined();
        expect(reply.ok).toBe(true);
        job.acknowledged++;
        onAcknowledged();
    }
    return true;
}

async function surviveKills(settings: Record<string, string>): Promise<void> {
    let server = await spawnServer(settings);
    const account = { email: newEmail(), password: PASSWORD, role: 'player' };
    const token: string = (await server.http.post('/api/auth/signup').send(account).expect(201)).body.accessToken;
    await server.http.put('/api/profile').auth(token, { type: 'bearer' }).send(profileFor('player')).expect(200);

    const jobs: Job[] = [];
    function newJob(): Job {
        const job = { upload: anUpload({ events: eventsAt(Array(40).fill(55)) }), noteId: randomUUID(), acknowledged: 0 };
        jobs.push(job);
        return job;
    }
    const current = Array.from({ length: UPLOADERS }, newJob);

    for (let kill = 0; kill < KILLS; kill++) {
        const victim = server;
        let acknowledgements = 0;
        let killed: Promise<unknown> | undefined;
        // Both the count and the delay vary, so the kill lands in different requests and at different points within them.
        const onAcknowledged = () => {
            if (++acknowledgements === 6 + (kill % 7)) killed = sleep(kill).then(() => victim.stop('SIGKILL'));
        };
        await Promise.all(
            current.map(async (_, slot) => {
                while (await advance(victim, token, current[slot], onAcknowledged)) current[slot] = newJob();
            })
        );
        expect(await killed).toEqual([null, 'SIGKILL']);
        server = await spawnServer(settings);
    }

    for (const job of current) expect(await advance(server, token, job)).toBe(true);
    const read = async (path: string) => (await server.http.get(`/api${path}`).auth(token, { type: 'bearer' }).expect(200)).body;
    const page: SessionPage = await read('/sessions?limit=500');
    expect(page.items.map(({ id }) => id).sort()).toEqual(jobs.map(({ upload }) => upload.id).sort());
    for (const { upload, noteId } of jobs) {
        expect(await read(`/sessions/${upload.id}`)).toMatchObject(upload);
        expect((await read(`/sessions/${upload.id}/notes`)).items).toMatchObject([{ id: noteId }]);
    }
    await server.stop('SIGTERM');

    // No route returns raw chunks.
    const database = await openDatabase(loadConfig(settings).database, createLogger('silent'));
    const chunks = await database.db.selectFrom('sampleChunks').selectAll().execute().finally(database.close);
    const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
    expect(chunks.map(({ sessionId, seq, gzipped }) => `${sessionId} ${seq} ${hex(gzipped)}`).sort()).toEqual(
        jobs.flatMap(({ upload }) => Array.from({ length: CHUNKS }, (_, seq) => `${upload.id} ${seq} ${hex(chunkAt(seq))}`)).sort()
    );
}

test(
    `${TEST_DATABASE_URL ? 'PostgreSQL' : 'the embedded database'} keeps all that was acknowledged through ${KILLS} kills during uploads`,
    async () => {
        mkdirSync(CACHE, { recursive: true });
        folder = mkdtempSync(join(CACHE, 'kill-'));
        const postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : null;
        try {
            await bundleServer();
            await surviveKills({ DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url ?? '' });
        } finally {
            if (latest?.kill('SIGKILL')) await once(latest, 'close');
            await postgres?.drop();
            rmSync(folder, { recursive: true });
        }
    },
    SLOW_MS
);
