import type { RosterPlayer, SessionSource } from '@cricket/shared/contract';
import { assessWorkload, DAY_MS, rosterLoad, type WorkloadSession, WORKLOAD_RULE } from '@cricket/shared/training';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import type { Context } from './context';

// Two spare days cover every time zone; the rule itself cuts at the player's midnight.
const WINDOW_MS = (WORKLOAD_RULE.chronicDays + 2) * DAY_MS;

type Spell = [startedAt: string, utcOffsetMin: number, deliveries: number, source: SessionSource];

const BOWLING = sql`
    SELECT json_build_array(started_at, utc_offset_min, event_count + missed_deliveries, source) AS spell
    FROM sessions WHERE player_id = link.player_id AND type = 'bowling' AND event_count + missed_deliveries > 0`;

/**
 * A player's recent bowling, and one older session if there is any, which shows that their history fills the window.
 * As short JSON, which is several times quicker to read than a squad's thousands of rows.
 */
const bowlingSince = (since: Date) => sql<Spell[]>`(
    SELECT coalesce(json_agg(spell), '[]') FROM (
        (${BOWLING} AND started_at >= ${since}) UNION ALL (${BOWLING} AND started_at < ${since} ORDER BY started_at DESC LIMIT 1)
    ) spells
)`;

/** A roster names no session, so it needs no id. */
const toSession = ([startedAt, utcOffsetMin, eventCount, source]: Spell): WorkloadSession => ({
    id: '',
    type: 'bowling',
    source,
    startedAt,
    utcOffsetMin,
    eventCount,
    missedDeliveries: 0,
});

function readPlayers(db: Kysely<Tables>, coachId: string, since: Date, playerId?: string) {
    return db
        .selectFrom('coachLinks as link')
        .where('link.coachId', '=', coachId)
        .where('link.status', '=', 'active')
        .$if(playerId !== undefined, (query) => query.where('link.playerId', '=', playerId ?? ''))
        .innerJoin('profiles', 'profiles.userId', 'link.playerId')
        .leftJoin('changeCounters', 'changeCounters.playerId', 'link.playerId')
        .leftJoinLateral(
            (eb) =>
                eb
                    .selectFrom('sessions')
                    .select(['sessions.startedAt', 'sessions.type', 'sessions.utcOffsetMin'])
                    .whereRef('sessions.playerId', '=', 'link.playerId')
                    .orderBy('sessions.startedAt', 'desc')
                    .limit(1)
                    .as('latest'),
            (join) => join.onTrue()
        )
        .select([
            'link.playerId as id',
            'link.id as linkId',
            'link.manages as managed',
            'profiles.displayName',
            'profiles.battingHand',
            'profiles.bowlingArm',
            'profiles.primarySkill',
            'profiles.usualWeeklyDeliveries',
            'profiles.birthMonth',
            'profiles.bowlingStyle',
            'profiles.bowlingLimits',
            'profiles.weeklyTarget',
            'profiles.targetSpeeds',
            'changeCounters.revision',
            'latest.startedAt as lastSessionAt',
            'latest.type as lastSessionType',
            'latest.utcOffsetMin',
            bowlingSince(since).as('bowling'),
        ])
        .orderBy((eb) => eb.fn('lower', ['profiles.displayName']))
        .orderBy('link.playerId')
        .execute();
}

/** One query, however large the squad. A linked player's month of birth stays here: their coach gets the age group. */
export async function listPlayers(context: Context, coachId: string, onlyPlayerId?: string): Promise<RosterPlayer[]> {
    const now = context.now().getTime();
    const players = await readPlayers(context.db, coachId, new Date(now - WINDOW_MS), onlyPlayerId);
    return players.map(({ birthMonth, bowling, ...player }) => {
        const { usualWeeklyDeliveries, bowlingStyle, bowlingLimits } = player;
        const workload = assessWorkload({
            usualWeeklyDeliveries,
            bowlingStyle,
            bowlingLimits,
            birthMonth,
            sessions: bowling.map(toSession),
            now,
            utcOffsetMin: player.utcOffsetMin ?? 0,
        });
        // Spreading this many fields into a new object is several times slower.
        return Object.assign(player, player.managed ? { birthMonth } : {}, rosterLoad(workload), {
            revision: player.revision ?? 0,
            lastSessionAt: player.lastSessionAt?.toISOString() ?? null,
        });
    });
}
