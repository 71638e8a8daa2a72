import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, type SessionPage, type SessionUpload } from '@cricket/shared/contract';
import { bundleChunks, encodeChunk } from '@cricket/shared/sensor';
import type supertest from 'supertest';
import { loadConfig } from '../src/config/settings';
import { openContext } from '../src/services/context';
import { streamChunks } from '../src/services/samples.service';
import { type Server, type Settings, useCli } from './support/cli';
import { TEST_DATABASE_URL } from './support/database';
import { anUpload, eventsAt } from './support/uploads';

const KILLS = 20;
const UPLOADERS = 4;
const CHUNKS = 5;
const BUNDLED = [2, 3, 4];
const SLOW_MS = 600_000;

const cli = useCli();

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
        { length: CHUNKS - BUNDLED.length },
        (_, seq) => () => http.post(`/api/sessions/${upload.id}/chunks/bat/${seq}`).type('application/gzip').send(chunkAt(seq))
    ),
    () =>
        http
            .post(`/api/sessions/${upload.id}/chunks`)
            .type('application/octet-stream')
            .send(Buffer.from(bundleChunks(BUNDLED.map((seq) => ({ sensorId: 'bat', seq, gzipped: chunkAt(seq) }))))),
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

/** Several phones uploading one session after another. */
function startUploads(token: string) {
    const jobs: Job[] = [];
    function newJob(): Job {
        const job = { upload: anUpload({ events: eventsAt(Array(40).fill(55)) }), noteId: randomUUID(), acknowledged: 0 };
        jobs.push(job);
        return job;
    }
    const current = Array.from({ length: UPLOADERS }, newJob);

    /** Uploads until the server is dead. Count and delay vary, so kills land in different requests and at different points. */
    async function untilKilled(victim: Server, round: number): Promise<void> {
        let acknowledgements = 0;
        let killed: ReturnType<Server['stop']> | undefined;
        const onAcknowledged = () => {
            if (++acknowledgements === 6 + (round % 7)) killed = sleep(round).then(() => victim.stop('SIGKILL'));
        };
        await Promise.all(
            current.map(async (_, slot) => {
                while (await advance(victim, token, current[slot], onAcknowledged)) current[slot] = newJob();
            })
        );
        expect(await killed).toMatchObject({ signal: 'SIGKILL' });
    }
    async function finishOn(server: Server): Promise<void> {
        await Promise.all(current.map(async (job) => expect(await advance(server, token, job)).toBe(true)));
    }
    async function nextOn(server: Server): Promise<void> {
        await finishOn(server);
        current.forEach((_, slot) => (current[slot] = newJob()));
    }
    return { jobs, untilKilled, finishOn, nextOn };
}

async function expectAllStored(server: Server, settings: Settings, token: string, jobs: Job[]): Promise<void> {
    const read = async (path: string) => (await server.http.get(`/api${path}`).auth(token, { type: 'bearer' }).expect(200)).body;
    const listed: string[] = [];
    for (let page: SessionPage | undefined; page?.hasMore !== false;) {
        page = (await read(`/sessions${page ? `?cursor=${page.cursor}` : ''}`)) as SessionPage;
        listed.push(...page.items.map(({ id }) => id));
    }
    expect(listed.sort()).toEqual(jobs.map(({ upload }) => upload.id).sort());
    for (const { upload, noteId } of jobs) {
        expect(await read(`/sessions/${upload.id}`)).toMatchObject(upload);
        expect((await read(`/sessions/${upload.id}/notes`)).items).toMatchObject([{ id: noteId }]);
    }
    await server.stop('SIGTERM');

    // Read directly, which also shows any chunk that should not be there.
    const context = await openContext(loadConfig(settings));
    const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
    const chunks: string[] = [];
    try {
        for (const { sessionId } of await context.db.selectFrom('sampleRuns').select('sessionId').distinct().execute()) {
            for await (const { seq, gzipped } of streamChunks(context, sessionId))
                chunks.push(`${sessionId} ${seq} ${hex(gzipped)}`);
        }
    } finally {
        await context.close();
    }
    expect(chunks.sort()).toEqual(
        jobs.flatMap(({ upload }) => Array.from({ length: CHUNKS }, (_, seq) => `${upload.id} ${seq} ${hex(chunkAt(seq))}`)).sort()
    );
}

test(
    `${TEST_DATABASE_URL ? 'PostgreSQL' : 'the embedded database'} keeps all that was acknowledged through ${KILLS} kills during uploads`,
    async () => {
        const settings = await (TEST_DATABASE_URL ? cli.onPostgres() : cli.onEmbedded());
        let server = await cli.serve(settings);
        const { accessToken } = await server.join('player');
        const uploads = startUploads(accessToken);
        for (let round = 0; round < KILLS; round++) {
            await uploads.untilKilled(server, round);
            server = await cli.serve(settings);
        }
        await uploads.finishOn(server);
        await expectAllStored(server, settings, accessToken, uploads.jobs);
    },
    SLOW_MS
);

(TEST_DATABASE_URL ? test : test.skip)(
    'of two servers under load on one PostgreSQL one is killed, and the other fails no request and finishes its uploads',
    async () => {
        const settings = await cli.onPostgres();
        const [survivor, first] = await Promise.all([cli.serve(settings), cli.serve(settings)]);
        // One player throughout, so that the survivor waits on locks which the victim holds as it dies.
        const { accessToken } = await first.join('player');
        const [viaVictim, viaSurvivor] = [startUploads(accessToken), startUploads(accessToken)];

        for (let round = 0; round < 5; round++) {
            const victim = round === 0 ? first : await cli.serve(settings);
            let killed = false;
            const load = async () => {
                while (!killed) await viaSurvivor.nextOn(survivor);
            };
            await Promise.all([viaVictim.untilKilled(victim, round * 4).finally(() => (killed = true)), load()]);
            await viaVictim.nextOn(survivor);
        }
        for (const uploads of [viaVictim, viaSurvivor]) await uploads.finishOn(survivor);
        await expectAllStored(survivor, settings, accessToken, [...viaVictim.jobs, ...viaSurvivor.jobs]);
    },
    SLOW_MS
);
