// Two phones can record the same net or type in the same spell, and its balls then count twice.
import { DAY_MS } from '@cricket/shared/training';
import type { Sql } from './database';
import { findSessions } from './sessionReads';
import type { LocalSession } from './sessionTypes';

/** The earlier one first. */
export type Overlap = [LocalSession, LocalSession];

export interface OverlapFilter {
    /** As YYYY-MM-DD. A day or two more is searched on each side, which covers every time zone. */
    fromDay: string;
    toDay: string;
    /** Everyone's by default. */
    sessionId?: string;
}

const field = (table: string, name: string) => `coalesce(${table}.edited ->> '$.${name}', ${table}.summary ->> '$.${name}')`;
const balls = (table: string) => `(${field(table, 'eventCount')} + ${field(table, 'missedDeliveries')})`;
const isTyped = (table: string) => `(${table}.summary ->> '$.source' IS 'manual')`;
const endMs = (table: string) => `(1000 * strftime('%s', ${field(table, 'endedAt')}))`;

/** Recordings share at least half of the shorter one. Spells have no time, so two people typed the same overs for one day. */
const LOOK_ALIKE = `iif(${isTyped('a')},
    ${isTyped('b')} AND a.local_day = b.local_day AND a.recorded_by IS NOT b.recorded_by AND ${balls('a')} = ${balls('b')},
    b.started_ms < ${endMs('a')} AND NOT ${isTyped('b')}
        AND 2 * (min(${endMs('a')}, ${endMs('b')}) - b.started_ms) >= min(${endMs('a')} - a.started_ms, ${endMs('b')} - b.started_ms))
    AND ${balls('a')} > 0 AND ${balls('b')} > 0`;

/** Newest first, without those that the user has chosen to keep. */
export async function listOverlaps(sql: Sql, ownerId: string, { fromDay, toDay, sessionId }: OverlapFilter): Promise<Overlap[]> {
    const pairs = await sql.getAllAsync<{ first: string; second: string }>(
        `SELECT a.id AS first, b.id AS second FROM sessions a INDEXED BY sessions_by_time
         CROSS JOIN sessions b INDEXED BY sessions_by_player_and_type ON b.owner_id = a.owner_id AND b.player_id = a.player_id
            AND b.type = a.type AND b.started_ms BETWEEN a.started_ms AND a.started_ms + ${DAY_MS}
         WHERE a.owner_id = ? AND a.started_ms BETWEEN 1000 * strftime('%s', ?, '-2 days') AND 1000 * strftime('%s', ?, '+2 days')
         AND coalesce(? IN (a.id, b.id), true) AND (b.started_ms > a.started_ms OR b.id > a.id) AND ${LOOK_ALIKE}
         AND NOT EXISTS (SELECT 1 FROM kept_overlaps WHERE owner_id = a.owner_id AND first_id = min(a.id, b.id) AND second_id = max(a.id, b.id))
         ORDER BY a.started_ms DESC`,
        [ownerId, fromDay, toDay, sessionId ?? null]
    );
    if (!pairs.length) return [];
    const sessions = await findSessions(
        sql,
        ownerId,
        pairs.flatMap(({ first, second }) => [first, second])
    );
    const byId = new Map(sessions.map((session) => [session.id, session]));
    return pairs.map(({ first, second }) => [byId.get(first), byId.get(second)] as Overlap);
}

export async function keepBoth(sql: Sql, ownerId: string, ids: string[]): Promise<void> {
    const [firstId, secondId] = [...ids].sort();
    await sql.runAsync('INSERT OR IGNORE INTO kept_overlaps SELECT owner_id, id, ? FROM sessions WHERE owner_id = ? AND id = ?', [
        secondId,
        ownerId,
        firstId,
    ]);
}
