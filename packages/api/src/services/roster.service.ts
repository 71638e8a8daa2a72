import type { RosterPlayer } from '@cricket/shared/contract';
import { assessWorkload, DAY_MS, type WorkloadSession, WORKLOAD_RULE } from '@cricket/shared/training';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import type { Context } from './context';

// Two spare days cover every time zone; the rule itself cuts at the player's midnight.
const WINDOW_MS = (WORKLOAD_RULE.chronicDays + 2) * DAY_MS;

const activeLinks = (db: Kysely<Tables>, coachId: string) =>
    db.selectFrom('coachLinks as link').where('link.coachId', '=', coachId).where('link.status', '=', 'active');

function readPlayers(db: Kysely<Tables>, coachId: string) {
    return activeLinks(db, coachId)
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
        .select((eb) => [
            'link.playerId as id',
            'link.id as linkId',
            'profiles.displayName',
            'profiles.battingHand',
            'profiles.bowlingArm',
            'profiles.primarySkill',
            'profiles.usualWeeklyDeliveries',
            'changeCounters.revision',
            'latest.startedAt as lastSessionAt',
            'latest.type as lastSessionType',
            'latest.utcOffsetMin',
            eb
                .exists(
                    eb
                        .selectFrom('sessions')
                        .select('sessions.id')
                        .whereRef('sessions.playerId', '=', 'link.playerId')
                        .where('sessions.recordedBy', '=', coachId)
                )
                .$castTo<boolean>()
                .as('hasSessionsByCaller'),
        ])
        .orderBy((eb) => eb.fn('lower', ['profiles.displayName']))
        .orderBy('link.playerId')
        .execute();
}

/** Each player's recent bowling, and one older session if there is any, which shows that their history fills the window. */
async function readBowling(db: Kysely<Tables>, coachId: string, since: Date): Promise<Map<string, WorkloadSession[]>> {
    const rows = await activeLinks(db, coachId)
        .innerJoinLateral(
            (eb) => {
                const bowling = eb
                    .selectFrom('sessions')
                    .select([
                        'sessions.id',
                        'sessions.playerId',
                        'type',
                        'startedAt',
                        'utcOffsetMin',
                        'eventCount',
                        'missedDeliveries',
                    ])
                    .whereRef('sessions.playerId', '=', 'link.playerId')
                    .where('type', '=', 'bowling')
                    .where(sql<boolean>`event_count + missed_deliveries > 0`);
                const older = bowling.where('startedAt', '<', since).orderBy('startedAt', 'desc').limit(1).as('older');
                return bowling.where('startedAt', '>=', since).unionAll(eb.selectFrom(older).selectAll('older')).as('bowling');
            },
            (join) => join.onTrue()
        )
        .selectAll('bowling')
        .execute();
    const byPlayer = new Map<string, WorkloadSession[]>();
    for (const { playerId, ...row } of rows) {
        const sessions = byPlayer.get(playerId) ?? [];
        sessions.push({ ...row, startedAt: row.startedAt.toISOString() });
        byPlayer.set(playerId, sessions);
    }
    return byPlayer;
}

/** Two queries, however large the squad. */
export async function listPlayers(context: Context, coachId: string): Promise<RosterPlayer[]> {
    const now = context.now().getTime();
    const players = await readPlayers(context.db, coachId);
    const bowling = await readBowling(context.db, coachId, new Date(now - WINDOW_MS));
    return players.map(({ utcOffsetMin, ...player }) => {
        const { acute, atRisk } = assessWorkload({
            sessions: bowling.get(player.id) ?? [],
            usualWeeklyDeliveries: player.usualWeeklyDeliveries,
            now,
            utcOffsetMin: utcOffsetMin ?? 0,
        });
        return {
            ...player,
            revision: player.revision ?? 0,
            lastSessionAt: player.lastSessionAt?.toISOString() ?? null,
            deliveriesLast7Days: acute,
            atRisk,
        };
    });
}
