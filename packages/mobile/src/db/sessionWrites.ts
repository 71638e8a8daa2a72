import {
    type CoachNote,
    mergeEdits,
    type MotionEvent,
    movedEnd,
    type Session,
    type SessionEdit,
    type SessionUpload,
    type SessionWithEvents,
    withStatuses,
} from '@cricket/shared/contract';
import { localDay, sessionTotals } from '@cricket/shared/training';
import { LISTED, type Sql } from './database';
import { dropInsightsBuiltOn } from './insights';
import { acceptNotes, dropRemovedNotes } from './notes';
import { enqueue, hasChunks, queuedFor } from './outbox';
import { resendCorrections, resendReadMarks } from './resend';
import { findEvents, findSession, noteTimesFor } from './sessionReads';
import { move, type SessionState } from './sessionStates';
import { stampAsRecording } from './stamps';

interface NamedSession {
    session: Session;
    playerName: string;
}

/**
 * One statement for a whole page, since each statement is a round trip to the database's thread.
 * An older copy never replaces a confirmed one. Revisions from before a restore say nothing about those after it.
 */
async function upsert(sql: Sql, ownerId: string, sessions: NamedSession[], stateIfNew: SessionState): Promise<void> {
    const rows = sessions.map(({ session, playerName }) => ({
        session,
        playerName,
        readAt: noteTimesFor(ownerId, session).read,
        startedMs: Date.parse(session.startedAt),
        day: localDay(session.startedAt, session.utcOffsetMin),
    }));
    await sql.runAsync(
        `INSERT INTO sessions (owner_id, state, player_name, id, player_id, recorded_by, type, revision, started_ms, local_day,
                               notes_read_at, summary)
         SELECT ?, ?, value ->> '$.playerName', value ->> '$.session.id', value ->> '$.session.playerId',
                value ->> '$.session.recordedBy', value ->> '$.session.type', value ->> '$.session.revision',
                value ->> '$.startedMs', value ->> '$.day', value ->> '$.readAt', value -> '$.session'
         FROM json_each(?)
         WHERE NOT EXISTS (SELECT 1 FROM deleted_sessions d WHERE d.owner_id = ? AND d.id = value ->> '$.session.id')
         ON CONFLICT (owner_id, id) DO UPDATE SET
            recorded_by = excluded.recorded_by, revision = excluded.revision, summary = excluded.summary,
            type = coalesce(edited ->> '$.type', excluded.type),
            started_ms = iif(edited ->> '$.startedAt' IS NULL, excluded.started_ms, started_ms),
            local_day = iif(edited ->> '$.startedAt' IS NULL, excluded.local_day, local_day),
            notes_read_at = max(coalesce(notes_read_at, ''), coalesce(excluded.notes_read_at, ''))
         WHERE excluded.revision >= sessions.revision OR sessions.state <> 'stored'`,
        [ownerId, stateIfNew, JSON.stringify(rows), ownerId]
    );
}

async function putEvents(sql: Sql, ownerId: string, session: Session, events: MotionEvent[]): Promise<void> {
    await sql.runAsync(
        'INSERT OR REPLACE INTO session_details (owner_id, session_id, revision, notes_up_to, events) VALUES (?, ?, ?, ?, ?)',
        [ownerId, session.id, session.revision, noteTimesFor(ownerId, session).latest, JSON.stringify(events)]
    );
}

/** Lays the queued edits over the server's copy and over the events, so that no pull undoes them. */
async function showEdits(sql: Sql, ownerId: string, id: string): Promise<void> {
    const edits = await queuedFor(sql, ownerId, 'edit', id);
    const { eventStatus, notesReadAt, ...fields } = edits.reduce(mergeEdits, {});
    const held = eventStatus && (await findEvents(sql, ownerId, id));
    const events = held && withStatuses(held, eventStatus);
    if (events !== held) {
        await sql.runAsync('UPDATE session_details SET events = ? WHERE owner_id = ? AND session_id = ?', [
            JSON.stringify(events),
            ownerId,
            id,
        ]);
    }
    const row = await sql.getFirstAsync<{ summary: string }>('SELECT summary FROM sessions WHERE owner_id = ? AND id = ?', [
        ownerId,
        id,
    ]);
    if (!row) return;
    const stored: Session = JSON.parse(row.summary);
    const endedAt = fields.startedAt && movedEnd(stored, fields.startedAt).toISOString();
    const edited = edits.length ? JSON.stringify({ ...fields, endedAt, ...(events && sessionTotals(events)) }) : null;
    const { type = stored.type, startedAt = stored.startedAt } = fields;
    await sql.runAsync('UPDATE sessions SET edited = ?, type = ?, started_ms = ?, local_day = ? WHERE owner_id = ? AND id = ?', [
        edited,
        type,
        Date.parse(startedAt),
        localDay(startedAt, stored.utcOffsetMin),
        ownerId,
        id,
    ]);
}

export async function addRecorded(sql: Sql, ownerId: string, upload: SessionUpload, playerName: string): Promise<void> {
    const { events, playerId = ownerId, ...fields } = upload;
    const session: Session = {
        ...fields,
        ...sessionTotals(events),
        playerId,
        recordedBy: ownerId,
        recordedByName: null,
        status: 'completed',
        revision: 0,
        lastNoteAt: null,
        lastCoachNoteAt: null,
        notesReadAt: null,
        corrections: {},
    };
    const subjectId = session.id;
    await upsert(sql, ownerId, [{ session, playerName }], 'unsent');
    await putEvents(sql, ownerId, session, events);
    await enqueue(sql, ownerId, { kind: 'upload', subjectId, body: upload });
    await stampAsRecording(sql, ownerId, subjectId);
    if (await hasChunks(sql, ownerId, subjectId)) await enqueue(sql, ownerId, { kind: 'samples', subjectId, body: null });
}

export async function editSession(sql: Sql, ownerId: string, id: string, edit: SessionEdit): Promise<void> {
    await enqueue(sql, ownerId, { kind: 'edit', subjectId: id, body: edit });
    await showEdits(sql, ownerId, id);
    if (edit.eventStatus || edit.type || edit.startedAt) await dropInsightsBuiltOn(sql, ownerId, [id]);
}

/** The server has these sessions, so no upload of them is needed, whichever phone's arrived. */
export async function confirmSessions(sql: Sql, ownerId: string, ids: string[]): Promise<void> {
    await move(sql, ownerId, { ids }, 'confirmed');
    await sql.runAsync(`DELETE FROM outbox WHERE owner_id = ? AND subject_id IN ${LISTED} AND kind = 'upload'`, [
        ownerId,
        JSON.stringify(ids),
    ]);
}

export async function acceptSessions(sql: Sql, ownerId: string, named: NamedSession[]): Promise<void> {
    if (!named.length) return;
    const sessions = named.map(({ session }) => session);
    await resendCorrections(sql, ownerId, sessions);
    await resendReadMarks(sql, ownerId, sessions);
    await upsert(sql, ownerId, named, 'stored');
    await dropRemovedNotes(sql, ownerId, sessions);
    await confirmSessions(
        sql,
        ownerId,
        sessions.map(({ id }) => id)
    );
}

/** Takes in the copy that the server gave in reply to a change, unless the session has left the phone meanwhile. */
export async function acceptReply(sql: Sql, ownerId: string, session: Session): Promise<void> {
    const local = await findSession(sql, ownerId, session.id);
    if (!local) return;
    await acceptSessions(sql, ownerId, [{ session, playerName: local.playerName }]);
    await settleEdits(sql, ownerId, session.id);
}

/** Call when an edit has left the queue. The events are fetched again, since they may show it though the server's copy does not. */
export async function settleEdits(sql: Sql, ownerId: string, id: string): Promise<void> {
    await showEdits(sql, ownerId, id);
    await sql.runAsync('UPDATE session_details SET revision = 0 WHERE owner_id = ? AND session_id = ?', [ownerId, id]);
}

export async function acceptDetail(sql: Sql, ownerId: string, detail: SessionWithEvents, notes: CoachNote[]): Promise<void> {
    const { events, ...session } = detail;
    const local = await sql.getFirstAsync<{ playerName: string }>(
        "SELECT player_name AS playerName FROM sessions WHERE owner_id = ? AND id = ? AND (revision <= ? OR state <> 'stored')",
        [ownerId, session.id, session.revision]
    );
    if (!local) return;
    await acceptSessions(sql, ownerId, [{ session, ...local }]);
    await putEvents(sql, ownerId, session, events);
    await showEdits(sql, ownerId, session.id);
    await acceptNotes(sql, ownerId, session.id, notes);
}
