import type { CoachNote, Session } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue } from './outbox';
import { findSession } from './sessionReads';

/** The queued entries `o` that carry the words of the note `n`. */
export const WORDS_OF_NOTE = `o.owner_id = n.owner_id AND o.subject_id = n.session_id
    AND (o.kind = 'note' AND o.id = n.id OR o.kind = 'editNote' AND o.body ->> '$.id' = n.id)`;

/** Lays the queued edits and removals over a session's notes, so that nothing from the server undoes them. */
async function showChanges(sql: Sql, ownerId: string, sessionId: string): Promise<void> {
    const params = [ownerId, sessionId];
    await sql.runAsync(
        `UPDATE notes AS n SET body = json_set(body, '$.text', coalesce(
            (SELECT o.body ->> '$.text' FROM outbox o WHERE ${WORDS_OF_NOTE} AND o.kind = 'editNote' ORDER BY position DESC),
            body ->> '$.text'))
         WHERE owner_id = ? AND session_id = ?`,
        params
    );
    await sql.runAsync(
        `DELETE FROM notes AS n WHERE owner_id = ? AND session_id = ? AND id IN (
            SELECT body ->> '$.noteId' FROM outbox WHERE owner_id = n.owner_id AND subject_id = n.session_id AND kind = 'removeNote'
            UNION SELECT value FROM sessions s, json_each(s.summary, '$.removedNoteIds') WHERE s.owner_id = n.owner_id AND s.id = n.session_id)`,
        params
    );
}

/** A copy from before a note's latest edit never replaces it. */
async function putNotes(sql: Sql, ownerId: string, sessionId: string, notes: CoachNote[]): Promise<void> {
    await sql.runAsync(
        `INSERT INTO notes (owner_id, session_id, id, body) SELECT ?, ?, value ->> '$.id', value FROM json_each(?) WHERE true
         ON CONFLICT (owner_id, session_id, id) DO UPDATE SET body = excluded.body
         WHERE coalesce(excluded.body ->> '$.editedAt', '') >= coalesce(body ->> '$.editedAt', '')`,
        [ownerId, sessionId, JSON.stringify(notes)]
    );
    await showChanges(sql, ownerId, sessionId);
}

export async function findNote(sql: Sql, ownerId: string, sessionId: string, id: string): Promise<CoachNote | null> {
    const row = await sql.getFirstAsync<{ body: string }>(
        'SELECT body FROM notes WHERE owner_id = ? AND session_id = ? AND id = ?',
        [ownerId, sessionId, id]
    );
    return row && JSON.parse(row.body);
}

export async function addNote(sql: Sql, ownerId: string, note: CoachNote): Promise<void> {
    const { id, sessionId, text, eventId, createdAt } = note;
    await putNotes(sql, ownerId, sessionId, [note]);
    await enqueue(sql, ownerId, { kind: 'note', id, subjectId: sessionId, body: { text, eventId, createdAt } });
}

export async function editNote(sql: Sql, ownerId: string, { id, sessionId, text, eventId, createdAt }: CoachNote): Promise<void> {
    await enqueue(sql, ownerId, { kind: 'editNote', subjectId: sessionId, body: { id, text, eventId, createdAt } });
    await showChanges(sql, ownerId, sessionId);
}

/** Words that are still queued never leave the phone. The removal is sent all the same, since they may have arrived without a reply. */
export async function removeNote(sql: Sql, ownerId: string, sessionId: string, noteId: string): Promise<void> {
    await sql.runAsync(
        `DELETE FROM outbox WHERE position IN (
            SELECT position FROM notes n JOIN outbox o ON ${WORDS_OF_NOTE} WHERE n.owner_id = ? AND n.session_id = ? AND n.id = ?)`,
        [ownerId, sessionId, noteId]
    );
    await enqueue(sql, ownerId, { kind: 'removeNote', subjectId: sessionId, body: { noteId } });
    await showChanges(sql, ownerId, sessionId);
}

export async function acceptNote(sql: Sql, ownerId: string, note: CoachNote): Promise<void> {
    if (!(await findSession(sql, ownerId, note.sessionId))) return;
    await putNotes(sql, ownerId, note.sessionId, [note]);
    // The server may have corrected its time, and after a restore an edit can be what stores the note again.
    await sql.runAsync(
        `UPDATE outbox SET body = json_set(body, '$.createdAt', ?)
         WHERE owner_id = ? AND subject_id = ? AND kind = 'editNote' AND body ->> '$.id' = ?`,
        [note.createdAt, ownerId, note.sessionId, note.id]
    );
}

/** The account's own notes stay even if the list lacks them: they are queued, newer than the list, or lost in a restore. */
export async function acceptNotes(sql: Sql, ownerId: string, sessionId: string, notes: CoachNote[]): Promise<void> {
    await sql.runAsync("DELETE FROM notes WHERE owner_id = ? AND session_id = ? AND body ->> '$.authorId' <> owner_id", [
        ownerId,
        sessionId,
    ]);
    await putNotes(sql, ownerId, sessionId, notes);
}

/** Call once these copies are stored. */
export async function dropRemovedNotes(sql: Sql, ownerId: string, sessions: Session[]): Promise<void> {
    for (const { id, removedNoteIds } of sessions) if (removedNoteIds) await showChanges(sql, ownerId, id);
}

/** Marks as read only what the phone has downloaded, and so could show. The mark follows the reader to their other phones. */
export async function markNotesRead(sql: Sql, ownerId: string, id: string): Promise<void> {
    const unread = await sql.getFirstAsync<{ upTo: string }>(
        `SELECT notes_up_to AS upTo FROM sessions s JOIN session_details d ON d.owner_id = s.owner_id AND d.session_id = s.id
         WHERE s.owner_id = ? AND s.id = ? AND notes_up_to > coalesce(notes_read_at, '')`,
        [ownerId, id]
    );
    if (!unread || !(await findSession(sql, ownerId, id))?.may.comment) return;
    await sql.runAsync('UPDATE sessions SET notes_read_at = ? WHERE owner_id = ? AND id = ?', [unread.upTo, ownerId, id]);
    await enqueue(sql, ownerId, { kind: 'readNotes', subjectId: id, body: unread });
}
