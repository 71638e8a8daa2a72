import type { CoachNote, MotionEvent, Session, SessionEdit, SessionUpload, SessionWithEvents } from '@cricket/shared/contract';
import { localDay, sessionTotals } from '@cricket/shared/training';
import type { Sql } from './database';
import { dropInsightsBuiltOn } from './insights';
import { acceptNotes } from './notes';
import { enqueue, queuedEdits } from './outbox';
import { resendCorrections, UNCONFIRMED } from './resend';
import { findEvents, findSession } from './sessionReads';

const withStatuses = (events: MotionEvent[], { eventStatus }: SessionEdit): MotionEvent[] =>
    events.map((event) => {
        const status = eventStatus?.[event.id];
        return status ? { ...event, status, detectedStatus: event.detectedStatus ?? event.status } : event;
    });

/** One statement for a whole page, since each statement is a round trip to the database's thread. */
async function upsert(sql: Sql, ownerId: string, sessions: Session[], playerName: string, stored: boolean): Promise<void> {
    const rows = sessions.map((session) => ({
        session,
        startedMs: Date.parse(session.startedAt),
        day: localDay(session.startedAt, session.utcOffsetMin),
    }));
    await sql.runAsync(
        `INSERT INTO sessions (owner_id, player_name, stored, id, player_id, recorded_by, type, revision, started_ms, local_day,
                               notes_read_at, summary)
         SELECT ?, ?, ?, value ->> '$.session.id', value ->> '$.session.playerId', value ->> '$.session.recordedBy',
                value ->> '$.session.type', value ->> '$.session.revision', value ->> '$.startedMs', value ->> '$.day',
                value ->> '$.session.notesReadAt', value -> '$.session'
         FROM json_each(?)
         WHERE NOT EXISTS (SELECT 1 FROM deleted_sessions d WHERE d.owner_id = ? AND d.id = value ->> '$.session.id')
         ON CONFLICT (owner_id, id) DO UPDATE SET
            stored = excluded.stored, recorded_by = excluded.recorded_by, revision = excluded.revision,
            started_ms = excluded.started_ms, local_day = excluded.local_day, summary = excluded.summary,
            notes_read_at = max(coalesce(notes_read_at, ''), coalesce(excluded.notes_read_at, '')),
            failure = CASE WHEN revision <> ${UNCONFIRMED} THEN failure END
         WHERE excluded.revision >= sessions.revision`,
        [ownerId, playerName, Number(stored), JSON.stringify(rows), ownerId]
    );
}

async function putEvents(sql: Sql, ownerId: string, id: string, revision: number, events: MotionEvent[]): Promise<void> {
    await sql.runAsync(
        `INSERT INTO session_details (owner_id, session_id, revision, events) VALUES (?, ?, ?, ?)
         ON CONFLICT (owner_id, session_id) DO UPDATE SET revision = excluded.revision, events = excluded.events`,
        [ownerId, id, revision, JSON.stringify(events)]
    );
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
    await upsert(sql, ownerId, [session], playerName, false);
    await putEvents(sql, ownerId, upload.id, 0, events);
    await enqueue(sql, ownerId, upload.id, { kind: 'upload', body: upload });
}

export async function acceptSessions(sql: Sql, ownerId: string, sessions: Session[], playerName: string): Promise<void> {
    if (!sessions.length) return;
    await resendCorrections(sql, ownerId, sessions);
    await upsert(sql, ownerId, sessions, playerName, true);
}

/** Takes in the server's reply to an upload or an edit. It is null when the recorder may no longer read the session. */
export async function acceptReply(sql: Sql, ownerId: string, id: string, reply: Session | null): Promise<void> {
    const local = await findSession(sql, ownerId, id);
    if (!local) return;
    if (reply) await acceptSessions(sql, ownerId, [reply], local.playerName);
    else await sql.runAsync("DELETE FROM outbox WHERE owner_id = ? AND session_id = ? AND kind = 'note'", [ownerId, id]);
    const stillEdited = (await queuedEdits(sql, ownerId, id)).length > 0;
    await sql.runAsync('UPDATE sessions SET stored = 1, edited = CASE WHEN ? THEN edited END WHERE owner_id = ? AND id = ?', [
        Number(stillEdited),
        ownerId,
        id,
    ]);
    // The events may be at the reply's revision and still show this edit, which another phone has since undone.
    await sql.runAsync('UPDATE session_details SET revision = 0 WHERE owner_id = ? AND session_id = ?', [ownerId, id]);
}

export async function acceptDetail(sql: Sql, ownerId: string, detail: SessionWithEvents, notes: CoachNote[]): Promise<void> {
    const { events, ...session } = detail;
    const local = await findSession(sql, ownerId, session.id);
    const known = await sql.getFirstAsync<{ revision: number }>('SELECT revision FROM sessions WHERE owner_id = ? AND id = ?', [
        ownerId,
        session.id,
    ]);
    if (!local || !known || session.revision < known.revision) return;
    await acceptSessions(sql, ownerId, [session], local.playerName);
    const edits = await queuedEdits(sql, ownerId, session.id);
    await putEvents(sql, ownerId, session.id, session.revision, edits.reduce(withStatuses, events));
    await acceptNotes(sql, ownerId, session.id, notes);
}

export async function editSession(sql: Sql, ownerId: string, id: string, edit: SessionEdit): Promise<void> {
    const events = edit.eventStatus && (await findEvents(sql, ownerId, id));
    const corrected = events && withStatuses(events, edit);
    if (corrected) {
        await sql.runAsync('UPDATE session_details SET events = ? WHERE owner_id = ? AND session_id = ?', [
            JSON.stringify(corrected),
            ownerId,
            id,
        ]);
        await dropInsightsBuiltOn(sql, ownerId, [id]);
    }
    const row = await sql.getFirstAsync<{ edited: string | null }>('SELECT edited FROM sessions WHERE owner_id = ? AND id = ?', [
        ownerId,
        id,
    ]);
    const edited: Partial<Session> = { ...JSON.parse(row?.edited ?? '{}'), ...(corrected && sessionTotals(corrected)) };
    edited.label = edit.label ?? edited.label;
    edited.missedDeliveries = edit.missedDeliveries ?? edited.missedDeliveries;
    await sql.runAsync('UPDATE sessions SET edited = ? WHERE owner_id = ? AND id = ?', [JSON.stringify(edited), ownerId, id]);
    await enqueue(sql, ownerId, id, { kind: 'edit', body: edit });
}
