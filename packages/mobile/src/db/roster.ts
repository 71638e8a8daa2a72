import type { ProfileEdit, RosterLoad, RosterPlayer } from '@cricket/shared/contract';
import {
    assessWorkload,
    dateOfDay,
    dayNumber,
    restDayReason,
    rosterLoad,
    type Workload,
    WORKLOAD_RULE,
} from '@cricket/shared/training';
import type { Sql } from './database';
import { findPeople } from './people';
import { findCursors } from './pulled';
import { listSessions } from './sessionReads';
import type { LocalSession } from './sessionTypes';
import { listTraining } from './trainingReads';

export interface RosterRow extends RosterPlayer {
    /** False until the phone has fetched this player's sessions. */
    historyHeld: boolean;
    /** False when the load is from an earlier day, and the phone lacks the sessions to work out today's. */
    loadIsCurrent: boolean;
}

interface Today {
    now: number;
    /** The phone's, for a player with no session to say where they are. */
    utcOffsetMin: number;
}

/** Whether the roster's figures leave the session out. A newer revision can also come of a note or a correction. */
const isNewTo = (player: RosterPlayer, { stored, revision, lastNoteAt, corrections }: LocalSession): boolean =>
    !stored || (revision > player.revision && !lastNoteAt && !Object.keys(corrections).length);

/** The server's figures plus the sessions that they leave out. The ratio needs the whole history, but the other flags do not. */
function addToLoad(server: RosterLoad, added: Workload): Partial<RosterLoad> {
    const breaches = added.breaches.filter(({ flag }) => flag !== 'ratio');
    const load = rosterLoad({ ...added, breaches, atRisk: breaches.length > 0 });
    const deliveriesByDay = server.deliveriesByDay.map((balls, index) => balls + load.deliveriesByDay[index]);
    const week = deliveriesByDay.flatMap((balls, day) => (balls ? [{ day, balls }] : []));
    const restDay = restDayReason(week, deliveriesByDay.length - 1, added.limits);
    return {
        deliveriesByDay,
        deliveriesLast7Days: server.deliveriesLast7Days + added.acute,
        ballsLeftToday: Math.max(0, server.ballsLeftToday - added.acute),
        ...(restDay && { ballsLeftToday: 0, leftReason: restDay }),
        ...(load.overload > server.overload && { atRisk: true, flag: load.flag, overload: load.overload }),
    };
}

async function reassess(sql: Sql, ownerId: string, row: RosterRow, holdsWholeHistory: boolean, today: Today): Promise<RosterRow> {
    const [newest] = await listSessions(sql, ownerId, { playerId: row.id, limit: 1 });
    const { startedAt = null, type = null, utcOffsetMin: lastOffsetMin = null } = newest ?? {};
    const player = {
        ...row,
        // A month of birth that has been cleared takes its age group with it.
        ...(row.managed && { ageGroup: null }),
        ...((holdsWholeHistory || (startedAt && startedAt >= (row.lastSessionAt ?? ''))) && {
            lastSessionAt: startedAt,
            lastSessionType: type,
            utcOffsetMin: lastOffsetMin,
        }),
    };
    const utcOffsetMin = player.utcOffsetMin ?? today.utcOffsetMin;
    const held = await listTraining(
        sql,
        ownerId,
        row.id,
        dateOfDay(dayNumber(today.now, utcOffsetMin) - WORKLOAD_RULE.chronicDays)
    );
    const sessions = holdsWholeHistory ? held : held.filter((session) => isNewTo(player, session));
    const workload = assessWorkload({ ...player, sessions, now: today.now, utcOffsetMin });
    if (holdsWholeHistory) return { ...player, ...rosterLoad(workload), loadIsCurrent: true };

    // A row that was stored before the roster had a whole load gets the rest from no sessions.
    const server = { ...rosterLoad(assessWorkload({ ...player, sessions: [], now: today.now, utcOffsetMin })), ...player };
    return { ...server, ...addToLoad(server, workload), ageGroup: workload.ageGroup };
}

/** The server's roster, brought up to date with the days that have passed and what this phone has recorded or edited since. */
export async function findRoster(sql: Sql, ownerId: string, today: Today): Promise<RosterRow[]> {
    const ahead = await sql.getAllAsync<{ id: string }>(
        `SELECT player_id AS id FROM outbox o JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.subject_id WHERE o.owner_id = ?
         UNION SELECT id FROM players p WHERE owner_id = ? AND link = 'manages'
            AND EXISTS (SELECT 1 FROM outbox WHERE owner_id = p.owner_id AND kind = 'delete')
         UNION SELECT id FROM players p WHERE owner_id = ? AND EXISTS (
            SELECT 1 FROM sessions WHERE owner_id = p.owner_id AND player_id = p.id AND revision > p.body ->> '$.revision')`,
        [ownerId, ownerId, ownerId]
    );
    const aheadOfRoster = new Set(ahead.map(({ id }) => id));
    const queued = await sql.getAllAsync<{ id: string; body: string }>(
        "SELECT subject_id AS id, body FROM outbox WHERE owner_id = ? AND kind = 'profile' ORDER BY position",
        [ownerId]
    );
    const cursors = await findCursors(sql, ownerId);

    const roster: RosterRow[] = [];
    for (const pulled of (await findPeople(sql, ownerId)).roster) {
        const edits = queued.filter(({ id }) => id === pulled.id).map(({ body }): ProfileEdit => JSON.parse(body));
        const listedUpTo = cursors.get(pulled.id)?.revision ?? null;
        const neverPlayed = pulled.lastSessionAt === null;
        const loadIsCurrent = pulled.today === dateOfDay(dayNumber(today.now, pulled.utcOffsetMin ?? today.utcOffsetMin));
        const row: RosterRow = Object.assign(
            { ...pulled, historyHeld: neverPlayed || listedUpTo !== null, loadIsCurrent },
            ...edits
        );
        const outOfDate = !loadIsCurrent || aheadOfRoster.has(row.id) || edits.length > 0;
        roster.push(outOfDate ? await reassess(sql, ownerId, row, neverPlayed || listedUpTo === row.revision, today) : row);
    }
    return roster;
}
