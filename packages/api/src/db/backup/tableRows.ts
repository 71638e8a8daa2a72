// A PostgreSQL database as rows of JSON. Unlike pg_dump, this needs no program of the server's own version on this machine,
// and rows that have not changed give the same blocks as the night before.
import { crc32 } from 'node:zlib';
import { type Kysely, sql } from 'kysely';
import type pg from 'pg';
import { OperatorError } from '../../errors';
import { migrate, type RunScript } from '../migrate';
import type { Tables } from '../schema';

/** Each is a JSON list of rows. */
export type Blocks = AsyncIterable<Buffer>;

const USUAL_BLOCK_BYTES = 128 * 1024;
/** A row can be several megabytes. */
const ROWS_AT_ONCE = 25;

/** In the order they were made, so in a new database each comes after those that it refers to. */
const TABLES = `
    select relname as name, (
        select string_agg(quote_ident(attname), ', ') from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
    ) as columns
    from pg_class where relkind = 'r' and relnamespace = (select oid from pg_namespace where nspname = current_schema())
    order by oid`;

/** A row's own text decides whether it ends a block, so a new or changed row leaves the other blocks as they were. */
async function* blocksOf(trx: Kysely<Tables>, table: string): Blocks {
    await sql`declare backup no scroll cursor for select row_to_json(held)::text as json from ${sql.id(table)} held`.execute(trx);
    const next = async () => (await sql<{ json: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from backup`.execute(trx)).rows;
    const block: string[] = [];
    for (let rows = await next(); rows.length > 0; rows = await next()) {
        for (const { json } of rows) {
            block.push(json);
            if (crc32(json) % USUAL_BLOCK_BYTES < json.length) yield Buffer.from(`[${block.splice(0).join()}]`);
        }
    }
    if (block.length > 0) yield Buffer.from(`[${block.join()}]`);
    await sql`close backup`.execute(trx);
}

/** Every table as it stands at one moment, but for the raw samples. No write waits for it. */
export function readTables(db: Kysely<Tables>, keep: (table: string, blocks: Blocks) => Promise<void>): Promise<void> {
    return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (trx) => {
            // It is idle while a block is written, and that disk may be slow.
            await sql`set local idle_in_transaction_session_timeout = '10min'`.execute(trx);
            for (const { name } of (await sql.raw<{ name: string }>(TABLES).execute(trx)).rows) {
                if (name !== 'sample_chunks') await keep(name, blocksOf(trx, name));
            }
        });
}

/** Gives an empty database the backup's tables, as they were then. Call it in a transaction, and migrate afterwards. */
export async function writeTables(client: pg.ClientBase, run: RunScript, blocksIn: (table: string) => Blocks): Promise<void> {
    if ((await run(TABLES)).length > 0) {
        throw new OperatorError('The database at DATABASE_URL is not empty. Create a new one to restore into, and name that.');
    }
    const migrations: { name: string }[] = [];
    for await (const block of blocksIn('migrations')) migrations.push(...JSON.parse(String(block)));
    await migrate(run, { only: migrations.map(({ name }) => name) });

    for (const { name, columns } of await run(TABLES)) {
        const table = client.escapeIdentifier(String(name));
        // Triggers would move the counters. Foreign keys are still checked.
        await run(`alter table ${table} disable trigger user; delete from ${table}`);
        const insert = `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $1)`;
        for await (const block of blocksIn(String(name))) await client.query(insert, [String(block)]);
        await run(`alter table ${table} enable trigger user; analyze ${table}`);
    }
}
