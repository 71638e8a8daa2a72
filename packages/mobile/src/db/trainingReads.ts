import type { Mount, SessionType } from '@cricket/shared/contract';
import type { Sql } from './database';
import { corrected, listSessions } from './sessionReads';
import type { LocalSession, SessionFilter } from './sessionTypes';

const TREND_SESSIONS = 12;
const NO_LIMIT = -1;

/** Oldest first. Bat speed and arm speed never share a line, so with no type chosen the newest session picks it. */
export async function listTrend(sql: Sql, ownerId: string, selection: Omit<SessionFilter, 'limit'>): Promise<LocalSession[]> {
    const newest = (limit: number, type = selection.type) =>
        listSessions(sql, ownerId, { ...selection, type, having: 'speeds', limit });
    const type = selection.type ?? (await newest(1))[0]?.type;
    return type ? (await newest(TREND_SESSIONS, type)).reverse() : [];
}

export interface SwingKind {
    playerId: string;
    type: SessionType;
    mount: Mount;
}

/** The session that holds a player's best swing of this kind. */
export async function findFastestSessionId(
    sql: Sql,
    ownerId: string,
    { playerId, type, mount }: SwingKind
): Promise<string | null> {
    const row = await sql.getFirstAsync<{ id: string }>(
        `SELECT id FROM sessions WHERE owner_id = ? AND player_id = ? AND type = ? AND ${corrected('mainMount')} = ?
         AND ${corrected('eventCount')} > 0 ORDER BY ${corrected('bestPeakSpeedKmh')} DESC, started_ms LIMIT 1`,
        [ownerId, playerId, type, mount]
    );
    return row?.id ?? null;
}

/** The sessions since `fromDay`, and the last spell before them, which tells the injury rule that the bowler is not new. */
export async function listTraining(sql: Sql, ownerId: string, playerId: string, fromDay: string): Promise<LocalSession[]> {
    const [recent, [earlier]] = await Promise.all([
        listSessions(sql, ownerId, { playerId, fromDay, limit: NO_LIMIT }),
        listSessions(sql, ownerId, { playerId, type: 'bowling', having: 'deliveries', toDay: fromDay, limit: 1 }),
    ]);
    return earlier && !recent.some(({ id }) => id === earlier.id) ? [...recent, earlier] : recent;
}
