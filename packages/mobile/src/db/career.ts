import type { Session, SessionType } from '@cricket/shared/contract';
import type { Sql } from './database';
import { findSession } from './sessionReads';

interface Totals {
    sessions: number;
    /** Shots, or deliveries with those that the sensor missed. */
    balls: number;
    seconds: number;
}

/** For each type of session, the totals and the session with the fastest swing. */
export type Career = Record<SessionType, Totals & { best: Session | null }>;

/** Exactly as in the index `sessions_career`, so that SQLite reads the index and parses no summary. */
const field = (name: string) => `iif(edited IS NULL, summary, json_patch(summary, edited)) ->> '$.${name}'`;

const OF_PLAYER = 'FROM sessions INDEXED BY sessions_career WHERE owner_id = ? AND player_id = ? AND type = ?';
const BEST = field('bestPeakSpeedKmh');
const TOTALS = `
    SELECT count(*) AS sessions, total(${field('eventCount')}) + total(${field('missedDeliveries')}) AS balls,
        total(${field('durationSec')}) AS seconds ${OF_PLAYER}`;

export async function findCareer(sql: Sql, ownerId: string, playerId: string): Promise<Career> {
    const careerIn = async (type: SessionType) => {
        const params = [ownerId, playerId, type];
        const [totals] = await sql.getAllAsync<Totals>(TOTALS, params);
        const best = await sql.getFirstAsync<{ id: string }>(
            `SELECT id ${OF_PLAYER} AND ${BEST} >= 0 ORDER BY ${BEST} DESC LIMIT 1`,
            params
        );
        return { ...totals, best: best && (await findSession(sql, ownerId, best.id)) };
    };
    const [batting, bowling] = await Promise.all([careerIn('batting'), careerIn('bowling')]);
    return { batting, bowling };
}
