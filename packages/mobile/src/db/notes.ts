import type { CoachNote } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue } from './outbox';
import { findSession } from './sessionReads';

async function putNotes(sql: Sql, ownerId: string, notes: CoachNote[]): Promise<void> {
    await sql.runAsync(
        `INSERT INTO notes (owner_id, session_id, id, body)
         SELECT ?, value ->> '$.sessionId', value ->> '$.id', value FROM json_each(?) WHERE true
         ON CONFLICT (owner_id, session_id, id) DO UPDATE SET body = excluded.body`,
        [ownerId, JSON.stringify(notes)]
    );
}

export async function addNote(sql: Sql, ownerId: string, note: CoachNote): Promise<void> {
    await putNotes(sql, ownerId, [note]);
    const { id, sessionId, text, createdAt } = note;
    await enqueue(sql, ownerId, { kind: 'note', id, subjectId: sessionId, body: { text, createdAt } });
}

export async function acceptNote(sql: Sql, ownerId: string, note: CoachNote): Promise<void> {
    if (await findSession(sql, ownerId, note.sessionId)) await putNotes(sql, ownerId, [note]);
}

/** The account's own notes stay even if the list lacks them: they are queued, newer than the list, or lost in a restore. */
export async function acceptNotes(sql: Sql, ownerId: string, sessionId: string, notes: CoachNote[]): Promise<void> {
    await sql.runAsync("DELETE FROM notes WHERE owner_id = ? AND session_id = ? AND body ->> '$.authorId' <> owner_id", [
        ownerId,
        sessionId,
    ]);
    await putNotes(sql, ownerId, notes);
}

/** Marks as read only what the phone has downloaded, and so could show. The mark follows the player to other phones. */
export async function markNotesRead(sql: Sql, ownerId: string, id: string): Promise<void> {
    const unread = await sql.getFirstAsync<{ notesReadAt: string }>(
        `SELECT notes_up_to AS notesReadAt FROM sessions s JOIN session_details d ON d.owner_id = s.owner_id AND d.session_id = s.id
         WHERE s.owner_id = ? AND s.id = ? AND notes_up_to > coalesce(notes_read_at, '')`,
        [ownerId, id]
    );
    if (!unread || (await findSession(sql, ownerId, id))?.playerId !== ownerId) return;
    await sql.runAsync('UPDATE sessions SET notes_read_at = ? WHERE owner_id = ? AND id = ?', [unread.notesReadAt, ownerId, id]);
    await enqueue(sql, ownerId, { kind: 'edit', subjectId: id, body: unread });
}
