import type { NamedLink, RosterPlayer } from '@cricket/shared/contract';
import type { Sql } from './database';

export interface People {
    links: NamedLink[];
    /** Empty for a player. */
    roster: RosterPlayer[];
    /** The true time at which the server gave them. */
    fetchedMs: number;
}

export async function findPeople(sql: Sql, ownerId: string): Promise<People> {
    const row = await sql.getFirstAsync<{ links: string; roster: string; fetched_ms: number }>(
        `SELECT links, fetched_ms, (SELECT json_group_array(json(body) ORDER BY position) FROM players WHERE owner_id = a.owner_id) AS roster
         FROM accounts a WHERE owner_id = ?`,
        [ownerId]
    );
    return { links: JSON.parse(row?.links ?? '[]'), roster: JSON.parse(row?.roster ?? '[]'), fetchedMs: row?.fetched_ms ?? 0 };
}

export async function savePeople(sql: Sql, ownerId: string, { links, roster, fetchedMs }: People): Promise<void> {
    const players = JSON.stringify(roster);
    await sql.runAsync(
        `INSERT INTO accounts (owner_id, links, fetched_ms) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET links = excluded.links, fetched_ms = excluded.fetched_ms`,
        [ownerId, JSON.stringify(links), fetchedMs]
    );
    const renamed = await sql.getAllAsync<{ id: string; name: string }>(
        `SELECT value ->> '$.id' AS id, value ->> '$.displayName' AS name FROM json_each(?) listed
         WHERE value ->> '$.displayName' <> (
            SELECT player_name FROM sessions WHERE owner_id = ? AND player_id = listed.value ->> '$.id' LIMIT 1)`,
        [players, ownerId]
    );
    for (const { id, name } of renamed) {
        await sql.runAsync('UPDATE sessions SET player_name = ? WHERE owner_id = ? AND player_id = ?', [name, ownerId, id]);
    }
    await sql.runAsync('DELETE FROM players WHERE owner_id = ?', [ownerId]);
    await sql.runAsync(
        "INSERT INTO players (owner_id, id, position, link, body) SELECT ?, value ->> '$.id', key, 'coaches', value FROM json_each(?)",
        [ownerId, players]
    );
}

export async function acceptPlayer(sql: Sql, ownerId: string, player: RosterPlayer): Promise<void> {
    await sql.runAsync('UPDATE players SET body = ? WHERE owner_id = ? AND id = ?', [JSON.stringify(player), ownerId, player.id]);
}

/** Takes a link, and its player on a coach's phone, off the lists. Returns whether they held it. */
export async function removeLink(sql: Sql, ownerId: string, matches: (link: NamedLink) => boolean): Promise<boolean> {
    const { links, roster, fetchedMs } = await findPeople(sql, ownerId);
    const ended = links.find(matches);
    if (!ended) return false;
    await savePeople(sql, ownerId, {
        links: links.filter((link) => link !== ended),
        roster: roster.filter((player) => player.linkId !== ended.id),
        fetchedMs,
    });
    return true;
}
