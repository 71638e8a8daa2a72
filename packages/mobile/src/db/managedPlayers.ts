// A coach's players who have no account.
import type { NewPlayer, RosterPlayer } from '@cricket/shared/contract';
import { assessWorkload, rosterLoad } from '@cricket/shared/training';
import type { Sql } from './database';
import { addNoticeOnce } from './notices';
import { dequeue, enqueue, type Queued } from './outbox';
import { offerPlayer, removePlayer } from './people';
import { dropSessions, dropUnlinked, sessionIdsOf } from './removal';
import { settleEdits } from './sessionWrites';

export async function addPlayer(sql: Sql, ownerId: string, { consent: _, ...profile }: NewPlayer, now: number): Promise<void> {
    const row: RosterPlayer = {
        ...profile,
        ...rosterLoad(assessWorkload({ ...profile, sessions: [], now, utcOffsetMin: 0 })),
        managed: true,
        // The server's link takes its place.
        linkId: profile.id,
        lastSessionAt: null,
        lastSessionType: null,
        utcOffsetMin: null,
        revision: 0,
    };
    await sql.runAsync("INSERT INTO players (owner_id, id, position, link, body) VALUES (?, ?, 0, 'manages', ?)", [
        ownerId,
        row.id,
        JSON.stringify(row),
    ]);
    await offerPlayer(sql, ownerId, row.id);
}

/** Takes a player off the phone with their queued changes. Their sessions are left to the caller. */
export async function forgetPlayer(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    await removePlayer(sql, ownerId, playerId);
    await sql.runAsync('DELETE FROM outbox WHERE owner_id = ? AND subject_id = ?', [ownerId, playerId]);
}

/** The delete is sent even for a player whose add looks unsent, since it may have arrived without a reply. */
export async function deletePlayer(sql: Sql, ownerId: string, playerId: string): Promise<void> {
    await forgetPlayer(sql, ownerId, playerId);
    await dropSessions(sql, ownerId, await sessionIdsOf(sql, ownerId, [playerId]));
    await dropUnlinked(sql, ownerId, { keepRecordings: true });
    await enqueue(sql, ownerId, { kind: 'deletePlayer', subjectId: playerId, body: null });
}

const TOO_LATE = 'A player now has an account of their own, so your latest changes to their profile or sessions were not made.';

/** Takes back a change that was made for a player who had been handed over, and shows the server's copy again. */
export async function withdrawChange(
    sql: Sql,
    ownerId: string,
    entry: Pick<Queued, 'kind' | 'position' | 'subjectId'>
): Promise<void> {
    await dequeue(sql, entry);
    if (entry.kind === 'edit') await settleEdits(sql, ownerId, entry.subjectId);
    else if (entry.kind === 'delete') {
        await sql.runAsync('DELETE FROM deleted_sessions WHERE owner_id = ? AND id = ?', [ownerId, entry.subjectId]);
        // The phone no longer knows whose session it was, so everyone's are listed again.
        await sql.runAsync('DELETE FROM cursors WHERE owner_id = ?', [ownerId]);
    }
    await addNoticeOnce(sql, ownerId, TOO_LATE);
}
