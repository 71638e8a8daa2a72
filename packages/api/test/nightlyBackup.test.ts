import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@cricket/shared/training';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import supertest from 'supertest';
import { loadConfig } from '../src/config/settings';
import { listDays, nightlyFile } from '../src/db/backup/nightly';
import { removeReplacedDatabases } from '../src/db/dataFolder';
import { logCopiesOf, revocationLogIn } from '../src/db/revocationLog';
import { folderStore, samplesIn } from '../src/db/samples/folderStore';
import { putChunks } from '../src/db/samples/packs';
import { createLogger } from '../src/logger';
import { type RunningServer, startServer } from '../src/server';
import { type OpenContext, openContext } from '../src/services/context';
import { diskSpaceAt } from '../src/services/diskSpace';
import { startHousekeeping } from '../src/services/housekeeping';
import { backUpIfDue, readLastBackup } from '../src/services/nightlyBackup.service';
import { moveSamples, startSampleErasure, takeStock } from '../src/services/sampleUpkeep.service';
import { failure, useCli } from './support/cli';
import { createPostgresDatabase, TEST_DATABASE_URL } from './support/database';
import { newEmail, PASSWORD } from './support/server';
import { HAS_S3, keysIn } from './support/stores';
import { aChunk, anUpload, hasItsSamples, recordWithSamples } from './support/uploads';

const SLOW_MS = 180_000;
// Registered first, so that the server has stopped before its folder goes.
afterAll(() => server.stop().then(context.close).then(postgres?.drop));
const cli = useCli();
const email = newEmail();
const onlyIf = (holds: unknown) => (holds ? test : test.skip);
const HAS_FOLDER = !TEST_DATABASE_URL && !HAS_S3;
let postgres: { url: string; drop(): Promise<void> } | undefined;
let context: OpenContext;
let server: RunningServer;
let backupDir: string;
let daysOn = 0;

const signIn = async () => {
    const { body } = await supertest(server.url).post('/api/auth/signin').send({ email, password: PASSWORD });
    return supertest.agent(server.url).auth(body.accessToken, { type: 'bearer' });
};
async function night(days = 1): Promise<string> {
    daysOn += days;
    await backUpIfDue(context);
    expect(await readLastBackup(context.config.dataDir)).toMatchObject({ problem: null });
    return nightlyFile(backupDir, (await listDays(backupDir)).at(-1));
}
const backedUp = (id: string) => keysIn(folderStore(samplesIn(backupDir)), id);
const blockBytes = () =>
    fs.readdirSync(join(backupDir, 'blocks')).reduce((sum, name) => sum + fs.statSync(join(backupDir, 'blocks', name)).size, 0);

async function keepHouseFor20Minutes(): Promise<void> {
    jest.useFakeTimers({
        doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'setTimeout'],
    });
    const stop = startHousekeeping(context);
    jest.advanceTimersByTime(20 * 60_000);
    await context.background.settled();
    stop();
    jest.useRealTimers();
}

beforeAll(async () => {
    const now = () => new Date(Date.now() + daysOn * DAY_MS);
    postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : undefined;
    const settings = postgres ? { ...cli.onNewMachine(), DATABASE_URL: postgres.url } : await cli.onEmbedded();
    context = await openContext(loadConfig({ PORT: '0', ...settings }), { now, log: createLogger('silent') });
    server = await startServer(context);
    ({ backupDir } = context.config);
    await supertest(server.url).post('/api/auth/signup').send({ email, password: PASSWORD, role: 'player' }).expect(201);
}, SLOW_MS);

test(
    'one is made with nothing set, and only one a night',
    async () => {
        await keepHouseFor20Minutes();
        expect(await listDays(join(context.config.dataDir, 'backups'))).toHaveLength(1);
        expect((await cli.run(['status'], { DATA_DIR: context.config.dataDir, DATABASE_URL: postgres?.url })).stdout).toMatch(
            /Backup +ok/
        );
    },
    SLOW_MS
);

test(
    'one made during writes restores on a new machine that has nothing else, without what was deleted since',
    async () => {
        const [kept, deleted] = [await recordWithSamples(await signIn()), await recordWithSamples(await signIn())];
        // Money that moves between rows, so that a copy torn between two moments would not add up.
        await sql`insert into throttles select n, 0, '3000-01-01' from generate_series(0, 19999) n`.execute(context.db);
        let isDone = false;
        const backingUp = night().finally(() => (isDone = true));
        let moves = 0;
        for (; !isDone; moves++) {
            const [from, to] = [(moves * 7919) % 10000, 10000 + ((moves * 104729) % 10000)].map(String);
            await sql`update throttles set count = count + case key when ${from} then -1 else 1 end where key in (${from}, ${to})`.execute(
                context.db
            );
        }
        const file = await backingUp;
        expect(moves).toBeGreaterThan(5);

        await (await signIn()).delete(`/api/sessions/${deleted.id}`).expect(204);
        await context.background.settled();
        const elsewhere = { DATA_DIR: cli.newPath(), DATABASE_URL: postgres && (await cli.onPostgres()).DATABASE_URL };
        expect(await cli.succeed(['restore', file], elsewhere)).toContain('deleted sessions 1');
        const restored = await cli.serve(elsewhere);
        const http = await restored.signIn(email);
        expect((await http.get('/api/sessions')).body.items).toMatchObject([{ id: kept.id }]);
        expect(await hasItsSamples(http, kept)).toBe(true);
        expect(await keysIn(folderStore(samplesIn(elsewhere.DATA_DIR)), deleted.id)).toEqual([]);
        await recordWithSamples(http);
        await restored.stop('SIGTERM');

        const copy = await openContext(loadConfig(elsewhere));
        const { rows } = await sql`select count(*) as pots, sum(count) as held from throttles where key ~ '^\\d+$'`
            .execute(copy.db)
            .finally(copy.close);
        expect(rows).toEqual([{ pots: 20000, held: 0 }]);

        const alone = `${cli.newPath()}.nightly`;
        fs.copyFileSync(file, alone);
        const empty = postgres ? await cli.onPostgres() : elsewhere;
        expect(await cli.run(['restore', alone], empty)).toMatchObject(failure('needs the rest of its folder'));
        if (!postgres) return;
        expect(await cli.run(['restore', file], elsewhere)).toMatchObject(failure('is not empty'));
        expect(await cli.run(['restore', file], cli.onNewMachine())).toMatchObject(failure('Set DATABASE_URL'));
        // The refusal left it empty.
        await cli.succeed(['restore', file], empty);
    },
    SLOW_MS
);

test('a night costs about what the day added, and reads no samples twice', async () => {
    const { id } = await recordWithSamples(await signIn());
    await sql`insert into removed_notes select gen_random_uuid(), gen_random_uuid() from generate_series(1, 40000)`.execute(
        context.db
    );
    const before = blockBytes();
    await night();
    const [grown, pack] = [blockBytes(), join(samplesIn(backupDir), (await backedUp(id))[0])];
    const { ino } = fs.statSync(pack);

    const { id: added } = await recordWithSamples(await signIn());
    await sql`delete from removed_notes where ctid = '(0,1)'`.execute(context.db);
    await night();
    expect(blockBytes() - grown).toBeLessThan((grown - before) / 2);
    expect([fs.statSync(pack).ino, (await backedUp(added)).length]).toEqual([ino, 1]);

    await (await signIn()).post(`/api/sessions/${id}/chunks/bat/7`).type('application/gzip').send(aChunk(1, 7)).expect(204);
    await night();
    expect(await backedUp(id)).toHaveLength(2);
});

test('of servers that share the folder, one makes it, and the others learn of it', async () => {
    daysOn++;
    const [days, log] = [(await listDays(backupDir)).length, { ...context.log, error: jest.fn() }];
    await Promise.all([1, 2, 3].map(() => backUpIfDue({ ...context, log })));
    expect([(await listDays(backupDir)).length, log.error.mock.calls]).toEqual([days + 1, []]);

    const dataDir = cli.newPath();
    fs.mkdirSync(dataDir);
    await backUpIfDue({ ...context, config: { ...context.config, dataDir } });
    const made = await readLastBackup(context.config.dataDir);
    expect(await readLastBackup(dataDir)).toEqual({ at: made.at, lastGoodAt: made.at, problem: null });
});

test(
    'they go after 30 days, and deleted samples with them',
    async () => {
        const http = await signIn();
        const [kept, deleted] = [await recordWithSamples(http), await recordWithSamples(http)];
        const lastWithIt = await night();
        await (await signIn()).delete(`/api/sessions/${deleted.id}`).expect(204);
        await context.background.settled();

        await night(29);
        expect([fs.existsSync(lastWithIt), (await backedUp(deleted.id)).length]).toEqual([true, 1]);
        await night();
        expect([fs.existsSync(lastWithIt), (await backedUp(deleted.id)).length]).toEqual([false, 0]);
        expect([(await listDays(backupDir)).length, (await backedUp(kept.id)).length]).toEqual([2, 1]);
    },
    SLOW_MS
);

test('once they are turned off no more are made, and the last ones still go after 30 days', async () => {
    await night();
    context.config.nightlyBackup = 'off';
    const last = (await listDays(backupDir)).slice(-1);
    const leftAfter = (days: number) => ((daysOn += days), keepHouseFor20Minutes().then(() => listDays(backupDir)));
    try {
        expect([await leftAfter(29), await leftAfter(1), blockBytes()]).toEqual([last, [], 0]);
    } finally {
        context.config.nightlyBackup = 'all';
    }
});

test('a lost copy of the revocation log is made again, and a lost log takes nothing out of it', async () => {
    const [live, [, copy]] = [revocationLogIn(context.config.dataDir), logCopiesOf(context.config)];
    const before = fs.readFileSync(copy, 'utf8');
    expect(before).toContain('"session"');
    fs.rmSync(copy);
    await night();
    expect(fs.readFileSync(copy, 'utf8').split('\n').sort()).toEqual(before.split('\n').sort());
    fs.writeFileSync(live, '');
    await night();
    expect(fs.readFileSync(copy, 'utf8')).toHaveLength(before.length);
});

onlyIf(TEST_DATABASE_URL)('a deletion that PostgreSQL loses while the server runs is made again', async () => {
    const http = await signIn();
    const { id } = await recordWithSamples(http);
    const entry = {
        id: randomUUID(),
        at: new Date(),
        kind: 'session',
        userId: (await http.get('/api/sessions')).body.items[0].playerId,
        sessionId: id,
    };
    fs.appendFileSync(logCopiesOf(context.config)[0], `\n${JSON.stringify(entry)}`);
    await keepHouseFor20Minutes();
    await http.get(`/api/sessions/${id}`).expect(404);
});

describe('with little room', () => {
    const freeBytes = () => diskSpaceAt(backupDir, context.config).then((space) => space.freeBytes);
    afterEach(() => void (context.config.reserveBytes = null));

    onlyIf(!HAS_FOLDER)('samples that would crowd the disk wait, and it is said', async () => {
        const { id } = await recordWithSamples(await signIn());
        context.config.reserveBytes = 0.9 * (await freeBytes());
        daysOn++;
        await backUpIfDue(context);
        const { at, ...outcome } = await readLastBackup(context.config.dataDir);
        expect(outcome).toEqual({ lastGoodAt: at, problem: expect.stringContaining('lacks some raw samples') });
        expect(await backedUp(id)).toEqual([]);
        context.config.reserveBytes = null;
        await night();
        expect(await backedUp(id)).toHaveLength(1);
    });

    test('samples can be left out', async () => {
        const { id } = await recordWithSamples(await signIn());
        context.config.nightlyBackup = 'no-samples';
        await night().finally(() => (context.config.nightlyBackup = 'all'));
        expect(await backedUp(id)).toEqual([]);
    });

    onlyIf(HAS_FOLDER)('they go on, so that deleted samples still leave the disk', async () => {
        const deleted = await recordWithSamples(await signIn());
        await night();
        context.config.reserveBytes = 2 * (await freeBytes());
        await (await signIn()).delete(`/api/sessions/${deleted.id}`).expect(204);
        await context.background.settled();
        await night(31);
        expect(await backedUp(deleted.id)).toEqual([]);
    });

    test('one stops before it fills the disk, and gives back what it took', async () => {
        const dir = cli.newPath();
        const blocks = () => (fs.existsSync(join(dir, 'blocks')) ? fs.readdirSync(join(dir, 'blocks')) : []);
        const config = { ...context.config, backupDir: dir };
        Object.defineProperty(config, 'reserveBytes', { get: () => (blocks().length < 3 ? 0 : Infinity) });
        await backUpIfDue({ ...context, config });
        expect(await readLastBackup(config.dataDir)).toMatchObject({ problem: expect.stringContaining('nearly full') });
        expect([await listDays(dir), blocks()]).toEqual([[], []]);
    });

    onlyIf(HAS_FOLDER)('samples stay in the database until the disk can hold them twice', async () => {
        const { id } = (await (await signIn()).post('/api/sessions').send(anUpload()).expect(201)).body;
        const chunks = [0, 1, 2].map((seq) => ({ sessionId: id, sensorId: 'bat', seq, digest: '', gzipped: aChunk(1, seq) }));
        await context.db.insertInto('sampleChunks').values(chunks).execute();
        const packsAfterMove = async () => {
            await moveSamples(context, new AbortController().signal);
            expect(await hasItsSamples(await signIn(), { id })).toBe(true);
            return (await keysIn(context.packs, id)).length;
        };
        context.config.reserveBytes = 2 * (await freeBytes());
        expect(await packsAfterMove()).toBe(0);
        context.config.reserveBytes = null;
        expect(await packsAfterMove()).toBe(1);
    });
});

test('a failure is recorded with its cause, beside the last success', async () => {
    const { dataDir } = context.config;
    const { lastGoodAt } = await readLastBackup(dataDir);
    const notAFolder = join(dataDir, 'revocations.log');
    await backUpIfDue({ ...context, config: { ...context.config, backupDir: notAFolder } });
    expect(await readLastBackup(dataDir)).toMatchObject({ lastGoodAt, problem: expect.stringContaining('that is not a folder') });
});

onlyIf(!TEST_DATABASE_URL || HAS_S3)('samples that the database has lost wait 30 days for their session', async () => {
    const [resent, abandoned] = [anUpload(), randomUUID()];
    const chunks = [0, 1, 2].map((seq) => ({ sensorId: 'bat', seq, gzipped: aChunk(1, seq) }));
    for (const id of [resent.id, abandoned]) await putChunks(context.packs, id, chunks);
    const after = async (days: number) => {
        daysOn += days;
        await takeStock(context);
        startSampleErasure(context);
        await context.background.settled();
        return (await keysIn(context.packs, abandoned)).length;
    };
    expect([await after(0), await after(29)]).toEqual([1, 1]);
    await (await signIn()).post('/api/sessions').send(resent).expect(201);
    expect(await after(2)).toBe(0);
    expect(await hasItsSamples(await signIn(), resent)).toBe(true);
});

test('a database that a restore replaced goes after two weeks', async () => {
    const replaced = join(context.config.dataDir, 'postgres.replaced-20270301T101500000Z');
    fs.mkdirSync(replaced);
    const isKeptOn = (day: string) =>
        removeReplacedDatabases(context.config.dataDir, new Date(day)).then(() => fs.existsSync(replaced));
    expect([await isKeptOn('2027-03-15'), await isKeptOn('2027-03-16')]).toEqual([true, false]);
});
