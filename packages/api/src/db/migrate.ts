import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../errors';

/** One connection, able to run several statements as one transaction. Gives the last statement's rows. */
export type RunScript = (script: string) => Promise<Record<string, unknown>[]>;

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

/** `only` stops at an earlier schema. */
export async function migrate(
    run: RunScript,
    { dir = MIGRATIONS_DIR, only }: { dir?: string; only?: string[] } = {}
): Promise<void> {
    await run('create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())');
    const applied = (await run('select name from migrations')).map((row) => String(row.name));
    const known = (await readdir(dir)).filter((name) => /^\d{3}_\w+\.sql$/.test(name)).sort();

    const unknown = applied.find((name) => !known.includes(name));
    if (unknown) throw new OperatorError(`The database was written by a newer version of the server (it has ${unknown}).`);

    for (const name of known.filter((candidate) => !applied.includes(candidate) && (!only || only.includes(candidate)))) {
        // One script, so that a failure takes the bookkeeping row back with it.
        await run(`${await readFile(join(dir, name), 'utf8')}\n;insert into migrations (name) values ('${name}')`);
    }
}
