import type { NamedLink, RosterPlayer } from '@cricket/shared/contract';
import type { Sql } from './database';
import { dropOtherPlayers } from './removal';

export interface People {
    links: NamedLink[];
    /** Empty for a player. */
    roster: RosterPlayer[];
    fetchedMs: number;
}

export async function findPeople(sql: Sql, ownerId: string): Promise<People> {
    const row = await sql.getFirstAsync<{ links: string; roster: string; fetched_ms: number }>(
        'SELECT links, roster, fetched_ms FROM people WHERE owner_id = ?',
        [ownerId]
    );
    return { links: JSON.parse(row?.links ?? '[]'), roster: JSON.parse(row?.roster ?? '[]'), fetchedMs: row?.fetched_ms ?? 0 };
}

/** The people are saved once the account's own listing is complete, and removed with it at sign-out. A coach's players follow. */
export async function hasPulled(sql: Sql, ownerId: string): Promise<boolean> {
    const pulled = await sql.getFirstAsync(
        `SELECT 1 FROM people WHERE owner_id = ? AND NOT EXISTS (
            SELECT 1 FROM json_each(roster) WHERE value ->> '$.id' NOT IN (SELECT player_id FROM cursors WHERE owner_id = ?))`,
        [ownerId, ownerId]
    );
    return pulled !== null;
}

export async function savePeople(sql: Sql, ownerId: string, { links, roster, fetchedMs }: People): Promise<void> {
    const before = await findPeople(sql, ownerId);
    await sql.runAsync('INSERT OR REPLACE INTO people (owner_id, links, roster, fetched_ms) VALUES (?, ?, ?, ?)', [
        ownerId,
        JSON.stringify(links),
        JSON.stringify(roster),
        fetchedMs,
    ]);
    for (const { id, displayName } of roster) {
        if (before.roster.some((known) => known.id === id && known.displayName === displayName)) continue;
        await sql.runAsync('UPDATE sessions SET player_name = ? WHERE owner_id = ? AND player_id = ?', [displayName, ownerId, id]);
    }
}

/** Also drops the data of players who are no longer on the roster. */
export async function replacePeople(sql: Sql, ownerId: string, people: People): Promise<void> {
    await savePeople(sql, ownerId, people);
    const playerIds = people.roster.map((player) => player.id);
    await dropOtherPlayers(sql, ownerId, playerIds);
}

export async function removeLink(sql: Sql, ownerId: string, linkId: string): Promise<void> {
    const { links, roster, fetchedMs } = await findPeople(sql, ownerId);
    await replacePeople(sql, ownerId, {
        links: links.filter((link) => link.id !== linkId),
        roster: roster.filter((player) => player.linkId !== linkId),
        fetchedMs,
    });
}
