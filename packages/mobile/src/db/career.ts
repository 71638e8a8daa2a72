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

// With one max() in a query, SQLite takes the plain columns from the row that holds it.
const TOTALS = `
    SELECT count(*) AS sessions, total(body ->> 'eventCount') + total(body ->> 'missedDeliveries') AS balls,
        total(body ->> 'durationSec') AS seconds, max(body ->> 'bestPeakSpeedKmh') AS bestKmh, id AS bestId
    FROM (SELECT id, iif(edited IS NULL, summary, json_patch(summary, edited)) AS body
          FROM sessions WHERE owner_id = ? AND player_id = ? AND type = ?)`;

export async function findCareer(sql: Sql, ownerId: string, playerId: string): Promise<Career> {
    const careerIn = async (type: SessionType) => {
        const [{ bestKmh, bestId, ...totals }] = await sql.getAllAsync<Totals & { bestKmh: number | null; bestId: string }>(
            TOTALS,
            [ownerId, playerId, type]
        );
        return { ...totals, best: bestKmh === null ? null : await findSession(sql, ownerId, bestId) };
    };
    return { batting: await careerIn('batting'), bowling: await careerIn('bowling') };
}
