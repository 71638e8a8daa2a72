import type { Sql } from './database';

/** Whether any account on this phone has a running or an interrupted recording that began after `sinceMs`. */
export async function hasRecordingSince(sql: Sql, sinceMs: number): Promise<boolean> {
    const query = "SELECT 1 FROM recordings WHERE details ->> '$.startedAt' > ?";
    return (await sql.getFirstAsync(query, [new Date(sinceMs).toISOString()])) !== null;
}
