import fs from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { databaseIn } from '../../src/db/dataFolder';
import { migrate, type RunScript } from '../../src/db/migrate';
import { writeEmptyDatabase } from './emptyDatabase';

// Written by version 1.0.0: every row of a small club, its phones' refresh tokens, and that server's replies to the player.
export const { rows, replies, refreshTokens, email } = JSON.parse(
    fs.readFileSync(new URL('database-1.0.0.json', import.meta.url), 'utf8')
);

const RELEASED = ['001_accounts', '002_training', '003_revocations', '004_bowling_index', '005_corrections'];

export async function writeReleasedDatabase(run: RunScript): Promise<void> {
    await migrate(run, { only: RELEASED.map((name) => `${name}.sql`) });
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
    await writeReleasedDatabase(async (script) => (await pglite.exec(script)).at(-1)?.rows ?? []);
    await pglite.exec(more);
    await pglite.close();
}
