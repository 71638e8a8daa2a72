import type { RosterPlayer } from '@cricket/shared/contract';
import { assessWorkload, DAY_MS, dayNumber, localDay, WORKLOAD_RULE } from '@cricket/shared/training';
import type { Sql } from './database';
import { findPeople } from './people';
import { listSessions } from './sessionReads';
import type { LocalSession } from './sessionTypes';
import { listTraining } from './trainingReads';

interface Today {
    now: number;
    utcOffsetMin: number;
}

/** Whether the roster's figures leave the session out. A newer revision can also come of a note or a correction. */
const isNewTo = (player: RosterPlayer, { stored, revision, lastNoteAt, corrections }: LocalSession): boolean =>
    !stored || (revision > player.revision && !lastNoteAt && !Object.keys(corrections).length);

async function reassess(sql: Sql, ownerId: string, player: RosterPlayer, today: Today): Promise<RosterPlayer> {
    const fromDay = localDay(new Date(today.now - WORKLOAD_RULE.chronicDays * DAY_MS).toISOString(), today.utcOffsetMin);
    const held = await listTraining(sql, ownerId, player.id, fromDay);
    const [newest] = await listSessions(sql, ownerId, { playerId: player.id, limit: 1 });
    const holdsWholeHistory = await sql.getFirstAsync(
        'SELECT 1 FROM cursors WHERE owner_id = ? AND player_id = ? AND revision = ?',
        [ownerId, player.id, player.revision]
    );
    const sessions = holdsWholeHistory ? held : held.filter((session) => isNewTo(player, session));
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

/** The server's roster, brought up to date with the days that have passed and the sessions that this phone has recorded since. */
export async function findRoster(sql: Sql, ownerId: string, today: Today): Promise<RosterPlayer[]> {
    const ahead = await sql.getAllAsync<{ id: string }>(
        `SELECT player_id AS id FROM outbox o JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.subject_id WHERE o.owner_id = ?
         UNION SELECT id FROM players p WHERE owner_id = ? AND EXISTS (
            SELECT 1 FROM sessions WHERE owner_id = p.owner_id AND player_id = p.id AND revision > p.body ->> '$.revision')`,
        [ownerId, ownerId]
    );
    const aheadOfRoster = new Set(ahead.map(({ id }) => id));
    const people = await findPeople(sql, ownerId);
    const fetchedToday = dayNumber(people.fetchedMs, today.utcOffsetMin) === dayNumber(today.now, today.utcOffsetMin);
    const roster: RosterPlayer[] = [];
    for (const player of people.roster) {
        // Time alone cannot change an empty week.
        const outOfDate = aheadOfRoster.has(player.id) || (!fetchedToday && player.deliveriesLast7Days > 0);
        roster.push(outOfDate ? await reassess(sql, ownerId, player, today) : player);
    }
    return roster;
}
