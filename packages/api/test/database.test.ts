import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { loadConfig } from '../src/config/settings';
import { databaseIn } from '../src/db/dataFolder';
import { startEngine } from '../src/db/embeddedEngine';
import { migrate, type RunScript } from '../src/db/migrate';
import { openDatabase } from '../src/db/open';
import { createLogger } from '../src/logger';
import { openContext } from '../src/services/context';
import { startHousekeeping } from '../src/services/housekeeping';
import { POSIX } from './support/cli';
import { emptyDatabase, writeEmptyDatabase } from './support/emptyDatabase';

const scriptsOn =
    (pglite: PGlite): RunScript =>
    async (script) =>
        (await pglite.exec(script)).at(-1)?.rows ?? [];

let dir: string;
beforeEach(() => void (dir = fs.mkdtempSync(join(tmpdir(), 'cricket-db-'))));
afterEach(() => fs.rmSync(dir, { recursive: true }));

test('the embedded database flushes every commit to disk', async () => {
    const pglite = await startEngine(await writeEmptyDatabase(dir));
    await pglite.exec('create table rows (id int)');
    const fsync = jest.spyOn(fs, 'fsyncSync');
    try {
        for (let i = 0; i < 20; i++) await pglite.query('insert into rows values ($1)', [i]);
        expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
    } finally {
        fsync.mockRestore();
        await pglite.close();
    }
});

test('the embedded database works on a thread of its own, and commits whole transactions only', async () => {
    await writeEmptyDatabase(dir);
    const { db, close } = await openDatabase({ kind: 'folder', dir }, createLogger('silent'));
    const add = (trx: typeof db) => trx.insertInto('serverSecrets').values({ name: 'once', value: '' }).execute();
    try {
        let turns = 0;
        const counting = setInterval(() => turns++, 1);
        await sql`select count(*) from generate_series(1, 1000000)`.execute(db).finally(() => clearInterval(counting));
        expect(turns).toBeGreaterThan(5);

        const twice = db.transaction().execute((trx) => add(trx).then(() => add(trx)));
        await expect(twice).rejects.toMatchObject({ code: '23505' });
        const failureIgnored = db.transaction().execute((trx) => add(trx).then(() => add(trx).catch(() => null)));
        await expect(failureIgnored).rejects.toThrow();
        expect(await db.selectFrom('serverSecrets').selectAll().execute()).toEqual([]);
    } finally {
        await close();
    }
});

(POSIX ? test : test.skip)("another user's database is refused, and left untouched", async () => {
    fs.mkdirSync(databaseIn(dir));
    const owner = process.getuid();
    const getuid = jest.spyOn(process, 'getuid').mockReturnValue(owner + 1);
    const opening = openDatabase({ kind: 'folder', dir }, createLogger('silent')).finally(() => getuid.mockRestore());
    await expect(opening).rejects.toThrow(`belongs to user ${owner}.`);
    expect(fs.readdirSync(dir, { recursive: true })).toEqual(['postgres']);
});

test('a database at an earlier schema opens whole, and is kept from growing while the server runs', async () => {
    const pglite = await PGlite.create(databaseIn(await writeEmptyDatabase(dir)));
    await migrate(scriptsOn(pglite), { only: ['001_accounts.sql', '002_training.sql'] });
    await pglite.exec("insert into users (id, email, role) values (gen_random_uuid(), 'player@example.org', 'player')");
    await pglite.close();

    const context = await openContext(loadConfig({ DATA_DIR: dir }));
    const { db, background } = context;
    const upkeep = async () => {
        const state = sql<{ bytes: number; checkpoint: string }>`
            select pg_relation_size('throttles') as bytes, (pg_control_checkpoint()).checkpoint_lsn::text as checkpoint`;
        return (await state.execute(db)).rows[0];
    };
    try {
        expect(await db.selectFrom('users').select('email').execute()).toEqual([{ email: 'player@example.org' }]);
        await sql`insert into throttles select n, 1, '2000-01-01' from generate_series(1, 5000) as n`.execute(db);
        const before = await upkeep();

        jest.useFakeTimers({
            doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'setTimeout'],
        });
        const stop = startHousekeeping(context);
        await background.settled();
        jest.advanceTimersByTime(60 * 60_000);
        stop();
        jest.useRealTimers();
        await background.settled();

        const after = await upkeep();
        expect([before.bytes > 0, after.bytes]).toEqual([true, 0]);
        expect(after.checkpoint).not.toBe(before.checkpoint);
    } finally {
        await context.close();
    }
});

test('a migration runs once, a failed one leaves nothing, and a newer database is refused', async () => {
    const pglite = await PGlite.create({ loadDataDir: await emptyDatabase() });
    const run = scriptsOn(pglite);
    try {
        fs.writeFileSync(join(dir, '001_a.sql'), 'create table a (id int); -- ends in a comment');
        fs.writeFileSync(join(dir, '002_b.sql'), 'create table b (id int); select 1 / 0;');
        await expect(migrate(run, { dir })).rejects.toThrow('division by zero');

        fs.writeFileSync(join(dir, '002_b.sql'), 'create table b (id int);');
        await migrate(run, { dir });
        expect(await run('select name from migrations order by name')).toEqual([{ name: '001_a.sql' }, { name: '002_b.sql' }]);

        fs.rmSync(join(dir, '002_b.sql'));
        await expect(migrate(run, { dir })).rejects.toThrow('newer version');
    } finally {
        await pglite.close();
    }
});
