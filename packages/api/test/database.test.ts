import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { jest } from '@jest/globals';
import { migrate, type RunScript } from '../src/db/migrate';
import { openDatabase } from '../src/db/open';
import { createLogger } from '../src/logger';

let dir: string;
beforeEach(() => void (dir = fs.mkdtempSync(join(tmpdir(), 'cricket-db-'))));
afterEach(() => fs.rmSync(dir, { recursive: true }));

test('the embedded database flushes every commit to disk', async () => {
    const { db, close } = await openDatabase({ kind: 'folder', dir }, createLogger('silent'));
    const fsync = jest.spyOn(fs, 'fsyncSync');
    try {
        for (let i = 0; i < 20; i++)
            await db
                .insertInto('serverSecrets')
                .values({ name: `row ${i}`, value: '' })
                .execute();
        expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
    } finally {
        fsync.mockRestore();
        await close();
    }
});

test('a migration runs once, a failed one leaves nothing, and a newer database is refused', async () => {
    const pglite = await PGlite.create();
    const run: RunScript = async (script) => (await pglite.exec(script)).at(-1)?.rows ?? [];
    try {
        fs.writeFileSync(join(dir, '001_a.sql'), 'create table a (id int); -- ends in a comment');
        fs.writeFileSync(join(dir, '002_b.sql'), 'create table b (id int); select 1 / 0;');
        await expect(migrate(run, dir)).rejects.toThrow('division by zero');

        fs.writeFileSync(join(dir, '002_b.sql'), 'create table b (id int);');
        await migrate(run, dir);
        expect(await run('select name from migrations order by name')).toEqual([{ name: '001_a.sql' }, { name: '002_b.sql' }]);

        fs.rmSync(join(dir, '002_b.sql'));
        await expect(migrate(run, dir)).rejects.toThrow('newer version');
    } finally {
        await pglite.close();
    }
});
