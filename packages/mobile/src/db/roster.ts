import type { RosterPlayer } from '@cricket/shared/contract';
import { assessWorkload, DAY_MS, dayNumber, localDay, WORKLOAD_RULE } from '@cricket/shared/training';
import { findCursor } from './cursors';
import type { Sql } from './database';
import { findPeople } from './people';
import { listSessions } from './sessionReads';
import { listTraining } from './trainingReads';

interface Today {
    now: number;
    utcOffsetMin: number;
}

async function reassess(sql: Sql, ownerId: string, player: RosterPlayer, today: Today): Promise<RosterPlayer> {
    const fromDay = localDay(new Date(today.now - WORKLOAD_RULE.chronicDays * DAY_MS).toISOString(), today.utcOffsetMin);
    const held = await listTraining(sql, ownerId, player.id, fromDay);
    const [newest] = await listSessions(sql, ownerId, { playerId: player.id, limit: 1 });
    const holdsWholeHistory = (await findCursor(sql, ownerId, player.id))?.rosterRevision === player.revision;
    const sessions = holdsWholeHistory ? held : held.filter((session) => !session.stored);
    const { acute, atRisk, breaches } = assessWorkload({ sessions, usualWeeklyDeliveries: player.usualWeeklyDeliveries, ...today });
    const latest =
        newest && newest.startedAt > (player.lastSessionAt ?? '')
            ? { lastSessionAt: newest.startedAt, lastSessionType: newest.type }
            : {};
    if (holdsWholeHistory) return { ...player, ...latest, deliveriesLast7Days: acute, atRisk };

    // The ratio needs the whole history, but a long spell speaks for itself.
    const longSpell = breaches.some(({ flag }) => flag === 'longSession');
    return { ...player, ...latest, deliveriesLast7Days: player.deliveriesLast7Days + acute, atRisk: player.atRisk || longSpell };
}

/** The server's roster, brought up to date with the days that have passed and the sessions that this phone has yet to deliver. */
export async function findRoster(sql: Sql, ownerId: string, today: Today): Promise<RosterPlayer[]> {
    const waiting = await sql.getAllAsync<{ playerId: string }>(
        `SELECT player_id AS playerId FROM outbox o JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.session_id
         WHERE o.owner_id = ? AND NOT s.stored`,
        [ownerId]
    );
    const waitingFor = new Set(waiting.map((row) => row.playerId));
    const people = await findPeople(sql, ownerId);
    const fetchedToday = dayNumber(people.fetchedMs, today.utcOffsetMin) === dayNumber(today.now, today.utcOffsetMin);
    const roster: RosterPlayer[] = [];
    for (const player of people.roster) {
        // Time alone cannot change an empty week.
        const outOfDate = waitingFor.has(player.id) || (!fetchedToday && player.deliveriesLast7Days > 0);
        roster.push(outOfDate ? await reassess(sql, ownerId, player, today) : player);
    }
    return roster;
}
