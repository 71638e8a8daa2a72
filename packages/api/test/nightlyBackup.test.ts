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
import { revocationLogIn } from '../src/db/revocationLog';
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
import { newEmail, PASSWORD } from './support/server';
import { keysIn } from './support/stores';
import { aChunk, anUpload, hasItsSamples, recordWithSamples } from './support/uploads';

const SLOW_MS = 180_000;
// Registered first, so that the server has stopped before its folder goes.
afterAll(() => server.stop().then(context.close));
const cli = useCli();
const email = newEmail();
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

beforeAll(async () => {
    const now = () => new Date(Date.now() + daysOn * DAY_MS);
    context = await openContext(loadConfig({ PORT: '0', ...(await cli.onEmbedded()) }), { now, log: createLogger('silent') });
    server = await startServer(context);
    ({ backupDir } = context.config);
    await supertest(server.url).post('/api/auth/signup').send({ email, password: PASSWORD, role: 'player' }).expect(201);
}, SLOW_MS);

test(
    'one is made with nothing set, and only one a night',
    async () => {
        jest.useFakeTimers({
            doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'setTimeout'],
        });
        const stop = startHousekeeping(context);
        jest.advanceTimersByTime(20 * 60_000);
        await context.background.settled();
        stop();
        jest.useRealTimers();
        expect(await listDays(join(context.config.dataDir, 'backups'))).toHaveLength(1);
    },
    SLOW_MS
);

test(
    'one made during writes adds little, and restores on a new machine without what was deleted since',
    async () => {
        const firstNight = blockBytes();
        const [kept, deleted] = [await recordWithSamples(await signIn()), await recordWithSamples(await signIn())];
        // Money that moves between rows, so that a copy torn between two moments would not add up.
        await sql`create table pots as select n as id, 0 as held from generate_series(0, 19999) n`.execute(context.db);
        await sql`create index on pots (id)`.execute(context.db);
        let isDone = false;
        const backingUp = night().finally(() => (isDone = true));
        let moves = 0;
        for (; !isDone; moves++) {
            const [from, to] = [(moves * 7919) % 10000, 10000 + ((moves * 104729) % 10000)];
            await sql`update pots set held = held + case id when ${from} then -1 else 1 end where id in (${from}, ${to})`.execute(
                context.db
            );
        }
        const file = await backingUp;
        expect(moves).toBeGreaterThan(5);
        expect(blockBytes() - firstNight).toBeLessThan(firstNight / 2);

        await (await signIn()).delete(`/api/sessions/${deleted.id}`).expect(204);
        await context.background.settled();
        await night();
        const elsewhere = { DATA_DIR: cli.newPath() };
        expect(await cli.succeed(['restore', file], elsewhere)).toContain('deleted sessions 1');
        const restored = await cli.serve(elsewhere);
        const http = await restored.signIn(email);
        expect((await http.get('/api/sessions')).body.items).toMatchObject([{ id: kept.id }]);
        expect(await hasItsSamples(http, kept)).toBe(true);
        expect(await keysIn(folderStore(samplesIn(elsewhere.DATA_DIR)), deleted.id)).toEqual([]);
        await restored.stop('SIGTERM');

        const copy = await openContext(loadConfig(elsewhere));
        const { rows } = await sql`select count(*) as pots, sum(held) as held from pots`.execute(copy.db).finally(copy.close);
        expect(rows).toEqual([{ pots: 20000, held: 0 }]);

        const alone = `${cli.newPath()}.nightly`;
        fs.copyFileSync(file, alone);
        expect(await cli.run(['restore', alone], elsewhere)).toMatchObject(failure('needs the rest of its folder'));
    },
    SLOW_MS
);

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

test('a server that has lost its revocation log takes nothing out of the copy', async () => {
    const [live, copy] = [context.config.dataDir, backupDir].map(revocationLogIn);
    const before = fs.readFileSync(copy, 'utf8');
    expect(before).toContain('"session"');
    fs.writeFileSync(live, '');
    await night();
    await night();
    expect(fs.readFileSync(copy, 'utf8')).toBe(before);
});

describe('with little room', () => {
    const freeBytes = () => diskSpaceAt(backupDir, context.config).then((space) => space.freeBytes);
    afterEach(() => void (context.config.reserveBytes = null));

    test('they go on, so that deleted samples still leave the disk', async () => {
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

    test('samples stay in the database until the disk can hold them twice', async () => {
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

test('samples that the database has lost wait 30 days for their session', async () => {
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
