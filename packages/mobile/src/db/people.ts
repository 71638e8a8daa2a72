import { type NamedLink, newPlayerSchema, type RosterPlayer } from '@cricket/shared/contract';
import { LISTED, type Sql } from './database';
import { enqueue, queuedFor } from './outbox';

export interface People {
    links: NamedLink[];
    /** Empty for a player. */
    roster: RosterPlayer[];
    /** The true time at which the server gave them. */
    fetchedMs: number;
}

export async function findPeople(sql: Sql, ownerId: string): Promise<People> {
    const row = await sql.getFirstAsync<{ links: string | null; roster: string; fetched_ms: number | null }>(
        `SELECT links, fetched_ms, (SELECT json_group_array(json(body) ORDER BY position) FROM players WHERE owner_id = wanted) AS roster
         FROM (SELECT ? AS wanted) LEFT JOIN accounts ON owner_id = wanted`,
        [ownerId]
    );
    return { links: JSON.parse(row?.links ?? '[]'), roster: JSON.parse(row?.roster ?? '[]'), fetchedMs: row?.fetched_ms ?? 0 };
}

const linkOf = (row: string) => `iif(${row} ->> '$.managed', 'manages', 'coaches')`;

export async function renameSessionsOf(sql: Sql, ownerId: string, playerId: string, name: string): Promise<void> {
    await sql.runAsync('UPDATE sessions SET player_name = ? WHERE owner_id = ? AND player_id = ?', [name, ownerId, playerId]);
}

/**
 * Queues the add of a managed player whom the server does not seem to have. They may be new, lost in a restore, deleted on
 * another phone or handed over, and the answer tells which. Returns false if the player is not one of this account's.
 */
export async function offerPlayer(sql: Sql, ownerId: string, playerId: string): Promise<boolean> {
    const row = await sql.getFirstAsync<{ body: string }>(
        "SELECT body FROM players WHERE owner_id = ? AND id = ? AND link = 'manages'",
        [ownerId, playerId]
    );
    if (!row) return false;
    if ((await queuedFor(sql, ownerId, 'addPlayer', playerId)).length === 0) {
        const body = newPlayerSchema.cast({ ...JSON.parse(row.body), consent: true }, { stripUnknown: true });
        await enqueue(sql, ownerId, { kind: 'addPlayer', subjectId: playerId, body });
    }
    return true;
}

/** A managed player whom the roster lacks stays, and one whose delete is queued stays away. */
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
    for (const { id, name } of renamed) await renameSessionsOf(sql, ownerId, id, name);
    await sql.runAsync(`DELETE FROM players WHERE owner_id = ? AND (link = 'coaches' OR id IN ${LISTED})`, [
        ownerId,
        JSON.stringify(roster.map(({ id }) => id)),
    ]);
    for (const { id } of await sql.getAllAsync<{ id: string }>('SELECT id FROM players WHERE owner_id = ?', [ownerId]))
        await offerPlayer(sql, ownerId, id);
    await sql.runAsync(
        `INSERT INTO players (owner_id, id, position, link, body) SELECT ?, value ->> '$.id', key, ${linkOf('value')}, value FROM json_each(?)
         WHERE value ->> '$.id' NOT IN (SELECT subject_id FROM outbox WHERE owner_id = ? AND kind = 'deletePlayer')`,
        [ownerId, players, ownerId]
    );
}

export async function acceptPlayer(sql: Sql, ownerId: string, player: RosterPlayer): Promise<void> {
    const body = JSON.stringify(player);
    await sql.runAsync(`UPDATE players SET body = ?, link = ${linkOf('?')} WHERE owner_id = ? AND id = ?`, [
        body,
        body,
        ownerId,
        player.id,
    ]);
}

export async function removePlayer(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    await sql.runAsync('DELETE FROM players WHERE owner_id = ? AND id = ?', [ownerId, playerId]);
}

/** Takes a link, and its player on a coach's phone, off the lists. Returns whether they held it. */
export async function removeLink(sql: Sql, ownerId: string, matches: (link: NamedLink) => boolean): Promise<boolean> {
    const { links } = await findPeople(sql, ownerId);
    const ended = links.find(matches);
    if (!ended) return false;
    await removePlayer(sql, ownerId, ended.playerId);
    await sql.runAsync('UPDATE accounts SET links = ? WHERE owner_id = ?', [
        JSON.stringify(links.filter((link) => link !== ended)),
        ownerId,
    ]);
    return true;
}
