import { LISTED, type Sql } from './database';
import { dropInsightsBuiltOn } from './insights';
import { WORDS_OF_NOTE } from './notes';
import { addNotice, addNoticeOnce } from './notices';
import { enqueue, retryRefused } from './outbox';
import { resendSession } from './resend';
import { IS_QUEUED } from './sessionReads';
import { listUnconfirmed } from './sessionStates';

/** Why a session goes, as the user is told if a note of theirs goes with it. */
const REASONS = {
    deleted: 'the session was deleted',
    unlinked: 'you are no longer linked to that player',
    accountDeleted: 'that player deleted their account',
    playerDeleted: 'that player was deleted on another phone',
    importedTwice: 'its recording had already been imported',
};

type Reason = keyof typeof REASONS;

/** Each player of whom the account has a session. It hops along the index, where DISTINCT would read a squad's whole history. */
const HELD_PLAYERS = `WITH RECURSIVE held (owner_id, player_id) AS (
    SELECT ?, '' UNION ALL
    SELECT owner_id, (SELECT min(player_id) FROM sessions WHERE owner_id = held.owner_id AND player_id > held.player_id)
    FROM held WHERE player_id IS NOT NULL)`;

const isUnlinked = (table: string) =>
    `${table}.player_id <> ${table}.owner_id AND NOT EXISTS (SELECT 1 FROM players WHERE owner_id = ${table}.owner_id AND id = ${table}.player_id)`;

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** The user is shown the words of each note that had not been delivered. */
export async function dropNotes(sql: Sql, ownerId: string, sessionIds: string[], reason?: Reason): Promise<void> {
    const params = [ownerId, JSON.stringify(sessionIds)];
    if (reason) {
        const unsent = await sql.getAllAsync<{ text: string }>(
            `SELECT body ->> '$.text' AS text FROM notes n WHERE owner_id = ? AND session_id IN ${LISTED}
             AND EXISTS (SELECT 1 FROM outbox o WHERE ${WORDS_OF_NOTE} AND NOT is_resend) ORDER BY rowid`,
            params
        );
        for (const { text } of unsent)
            await addNotice(sql, ownerId, `Couldn't send your note, because ${REASONS[reason]}: “${text}”`);
    }
    await sql.runAsync(
        `DELETE FROM outbox WHERE owner_id = ? AND subject_id IN ${LISTED} AND kind IN ('note', 'editNote', 'removeNote', 'readNotes')`,
        params
    );
    await sql.runAsync(`DELETE FROM notes WHERE owner_id = ? AND session_id IN ${LISTED}`, params);
}

/** Removes sessions from the phone, with whatever they had queued. There is no `reason` when the user asked for it. */
export async function dropSessions(sql: Sql, ownerId: string, ids: string[], reason?: Reason): Promise<void> {
    if (!ids.length) return;
    const params = [ownerId, JSON.stringify(ids)];
    await dropNotes(sql, ownerId, ids, reason);
    await sql.runAsync(`DELETE FROM sessions WHERE owner_id = ? AND id IN ${LISTED}`, params);
    await sql.runAsync(`DELETE FROM chunks WHERE owner_id = ? AND session_id IN ${LISTED}`, params);
    await sql.runAsync(`DELETE FROM outbox WHERE owner_id = ? AND subject_id IN ${LISTED}`, params);
    await dropInsightsBuiltOn(sql, ownerId, ids);
}

/** The server has the same recording from another phone, and the pull brings that session. */
export async function dropSecondImport(sql: Sql, ownerId: string, id: string): Promise<void> {
    const message = 'A recording that you imported had already been imported on another phone. Only that first session is kept.';
    await addNoticeOnce(sql, ownerId, message);
    await dropSessions(sql, ownerId, [id], 'importedTwice');
}

/** The delete is sent even for a session that looks unsent, since its upload may have arrived without a reply. */
export async function deleteEverywhere(sql: Sql, ownerId: string, id: string): Promise<void> {
    await dropSessions(sql, ownerId, [id]);
    await sql.runAsync('INSERT OR IGNORE INTO deleted_sessions (owner_id, id) VALUES (?, ?)', [ownerId, id]);
    await enqueue(sql, ownerId, { kind: 'delete', subjectId: id, body: null });
}

/**
 * Drops what a coach's phone holds about players who are not on the roster. Of the coach's own recordings it keeps those that
 * the server lacks, or may lack, and those with samples left to send. With `keepRecordings` it keeps them all.
 */
export async function dropUnlinked(sql: Sql, ownerId: string, { keepRecordings = false } = {}): Promise<void> {
    const sessions = await sql.getAllAsync<{ id: string; state: string; isRecorder: number | null; hasSamples: number }>(
        `${HELD_PLAYERS}
         SELECT s.id, s.state, s.recorded_by = s.owner_id AS isRecorder, EXISTS (SELECT 1 FROM outbox
            WHERE owner_id = s.owner_id AND subject_id = s.id AND kind = 'samples' AND state <> 'refused') AS hasSamples
         FROM held CROSS JOIN sessions s INDEXED BY sessions_by_player USING (owner_id, player_id)
         WHERE ${isUnlinked('held')} AND s.state <> 'unsent'`,
        [ownerId]
    );
    const [dropped, stillSending]: string[][] = [[], []];
    for (const { id, state, isRecorder, hasSamples } of sessions) {
        if (isRecorder && keepRecordings) continue;
        if (state !== 'stored' && (await resendSession(sql, ownerId, id))) continue;
        (state === 'stored' && hasSamples ? stillSending : dropped).push(id);
    }
    await dropSessions(sql, ownerId, dropped, 'unlinked');
    if (stillSending.length) await dropNotes(sql, ownerId, stillSending, 'unlinked');
    const edits = await sql.getAllAsync<{ isResend: number }>(
        `DELETE FROM outbox WHERE owner_id = ? AND kind = 'profile' AND subject_id <> owner_id
         AND subject_id NOT IN (SELECT id FROM players WHERE owner_id = outbox.owner_id) RETURNING is_resend AS isResend`,
        [ownerId]
    );
    if (edits.some(({ isResend }) => !isResend))
        await addNotice(sql, ownerId, `Couldn't save your change to a player's target, because ${REASONS.unlinked}.`);
    for (const table of ['cursors', 'insights']) {
        await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ? AND ${isUnlinked(table)}`, [ownerId]);
    }
}

export async function sessionIdsOf(sql: Sql, ownerId: string, playerIds: string[]): Promise<string[]> {
    return idsOf(
        await sql.getAllAsync(`SELECT id FROM sessions WHERE owner_id = ? AND player_id IN ${LISTED}`, [
            ownerId,
            JSON.stringify(playerIds),
        ])
    );
}

/** Nothing of a player who has deleted their account stays, not even a recording that never reached them. */
export async function dropDeletedPlayers(sql: Sql, ownerId: string, playerIds: string[]): Promise<void> {
    if (!playerIds.length) return;
    const wasManaged = await sql.getFirstAsync(
        `SELECT 1 FROM players WHERE owner_id = ? AND id IN ${LISTED} AND link = 'manages'`,
        [ownerId, JSON.stringify(playerIds)]
    );
    const undelivered = (await listUnconfirmed(sql, ownerId, playerIds)).filter(({ state }) => state === 'unsent').length;
    if (undelivered) {
        const what =
            undelivered === 1 ? 'the session that you recorded for them was' : `${undelivered} sessions that you recorded were`;
        await addNotice(
            sql,
            ownerId,
            `A player ${wasManaged ? 'was deleted on another phone' : 'deleted their account'}, so ${what} not delivered, and removed from this phone.`
        );
    }
    await dropSessions(sql, ownerId, await sessionIdsOf(sql, ownerId, playerIds), wasManaged ? 'playerDeleted' : 'accountDeleted');
}

/** Removes what the server can give back at the next sign-in, when the rest is sent, even if it was once refused. */
export async function dropSynced(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync(`DELETE FROM sessions AS s WHERE owner_id = ? AND state = 'stored' AND NOT ${IS_QUEUED}`, [ownerId]);
    await sql.runAsync(`DELETE FROM deleted_sessions AS s WHERE owner_id = ? AND NOT ${IS_QUEUED}`, [ownerId]);
    await retryRefused(sql, ownerId);
    await sql.runAsync(
        `DELETE FROM players AS p WHERE owner_id = ?
         AND NOT EXISTS (SELECT 1 FROM outbox WHERE owner_id = p.owner_id AND subject_id = p.id AND kind = 'addPlayer')`,
        [ownerId]
    );
    for (const table of ['cursors', 'insights', 'accounts', 'notices', 'confirmed_edits']) {
        await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
    }
}

export async function dropAccount(sql: Sql, ownerId: string): Promise<void> {
    for (const table of ['recordings', 'sessions', 'chunks', 'outbox'])
        await sql.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
    await dropSynced(sql, ownerId);
}
