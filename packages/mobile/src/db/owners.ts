import type { Sql } from './database';

/** Every account of which the phone holds anything, in any table. */
export async function listOwners(sql: Sql): Promise<string[]> {
    const tables = await sql.getAllAsync<{ name: string }>(
        `SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE t.type = 'table' AND c.name = 'owner_id'`,
        []
    );
    const rows = await sql.getAllAsync<{ id: string }>(
        tables.map(({ name }) => `SELECT DISTINCT owner_id AS id FROM "${name}"`).join(' UNION '),
        []
    );
    return rows.map(({ id }) => id);
}
