import type { Insight } from '@cricket/shared/contract';
import type { Sql } from './database';

export async function listInsights(sql: Sql, ownerId: string, playerId: string): Promise<Insight[]> {
    const rows = await sql.getAllAsync<{ body: string }>(
        'SELECT body FROM insights WHERE owner_id = ? AND player_id = ? ORDER BY position',
        [ownerId, playerId]
    );
    return rows.map((row) => JSON.parse(row.body));
}

/** Leaves out cards built on a session whose delete the server has not heard of yet. */
export async function saveInsights(sql: Sql, ownerId: string, playerId: string, insights: Insight[]): Promise<void> {
    await sql.runAsync('DELETE FROM insights WHERE owner_id = ? AND player_id = ?', [ownerId, playerId]);
    await sql.runAsync(
        `INSERT INTO insights (owner_id, player_id, position, body)
         SELECT ?, ?, card.key, card.value FROM json_each(?) card WHERE NOT EXISTS (
            SELECT 1 FROM json_each(card.value, '$.sessionIds') source
            JOIN deleted_sessions d ON d.owner_id = ? AND d.id = source.value)`,
        [ownerId, playerId, JSON.stringify(insights), ownerId]
    );
}

export async function dropInsightsBuiltOn(sql: Sql, ownerId: string, sessionIds: string[]): Promise<void> {
    await sql.runAsync(
        `DELETE FROM insights WHERE owner_id = ? AND EXISTS (
            SELECT 1 FROM json_each(body, '$.sessionIds') WHERE value IN (SELECT value FROM json_each(?)))`,
        [ownerId, JSON.stringify(sessionIds)]
    );
}
