import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { databaseIn } from '../../src/db/dataFolder';
import { migrate, type RunScript } from '../../src/db/migrate';
import { writeEmptyDatabase } from './emptyDatabase';

// Written by version 1.0.0: every row of a small club, its phones' refresh tokens, and that server's replies to the player.
export const { rows, replies, refreshTokens, email } = JSON.parse(
    fs.readFileSync(new URL('database-1.0.0.json', import.meta.url), 'utf8')
);

export async function writeReleasedDatabase(run: RunScript, dir: string): Promise<void> {
    const [source, released] = [fileURLToPath(new URL('../../src/migrations', import.meta.url)), join(dir, 'migrations')];
    fs.cpSync(source, released, { recursive: true, filter: (path) => path === source || /00[1-5]_\w+\.sql$/.test(path) });
    await migrate(run, released);
    await run('delete from database_epoch');
    for (const [table, held] of Object.entries(rows)) {
        await run(
            `insert into ${table} select * from jsonb_populate_recordset(null::${table}, $rows$${JSON.stringify(held)}$rows$)`
        );
    }
}

/** A data folder as 1.0.0 left it, after any `more` statements. */
export async function writeReleasedFolder(dataDir: string, more = ''): Promise<void> {
    await writeEmptyDatabase(dataDir);
    const pglite = await PGlite.create(databaseIn(dataDir));
    await writeReleasedDatabase(async (script) => (await pglite.exec(script)).at(-1)?.rows ?? [], dataDir);
    await pglite.exec(more);
    await pglite.close();
}
