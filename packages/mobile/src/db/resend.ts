// A server that is restored from a backup loses its latest writes. These queue again whatever the phone still holds of them.
import { type Corrections, missingCorrections, type Session, uploadSchema } from '@cricket/shared/contract';
import type { Sql } from './database';
import { addChunks } from './imports';
import { enqueue, NEW_ID, queuedFor } from './outbox';
import { toRaw } from './recordingSamples';
import { findEvents, findSession, IS_QUEUED, noteTimesFor } from './sessionReads';
import { move, selected, type Selection } from './sessionStates';
import { findSamples } from './swingSamples';

/** Fetches these sessions' events afresh, and sends the account's notes on them again: the server takes a note's id once. */
export async function doubt(sql: Sql, ownerId: string, selection: Selection): Promise<void> {
    const [condition, params] = selected(ownerId, selection);
    await sql.runAsync(
        `UPDATE session_details SET revision = 0 WHERE (owner_id, session_id) IN (SELECT owner_id, id FROM sessions s WHERE ${condition})`,
        params
    );
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, id, kind, subject_id, body, is_resend)
         SELECT s.owner_id, n.id, 'note', s.id, json_remove(n.body, '$.id', '$.sessionId', '$.authorId', '$.displayName'), 1
         FROM sessions s JOIN notes n ON n.owner_id = s.owner_id AND n.session_id = s.id
         WHERE ${condition} AND n.body ->> '$.authorId' = s.owner_id
         AND NOT EXISTS (SELECT 1 FROM outbox WHERE owner_id = s.owner_id AND subject_id = s.id AND id = n.id)
         ORDER BY n.body ->> '$.createdAt', n.rowid`,
        params
    );
}

export async function resendDeletes(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, id, kind, subject_id, body, is_resend)
         SELECT owner_id, ${NEW_ID}, 'delete', id, 'null', 1 FROM deleted_sessions s WHERE owner_id = ? AND NOT ${IS_QUEUED}`,
        [ownerId]
    );
}

/** Call before the server's copies replace the phone's. Corrections only ever grow, so any that a copy lacks was lost. */
export async function resendCorrections(sql: Sql, ownerId: string, incoming: Session[]): Promise<void> {
    const byId = new Map(incoming.map((session) => [session.id, session]));
    const held = await sql.getAllAsync<{ id: string; confirmedRevision: number; corrections: string }>(
        `SELECT s.id, iif(state = 'stored', revision, 0) AS confirmedRevision, summary -> '$.corrections' AS corrections
         FROM json_each(?) listed CROSS JOIN sessions s ON s.owner_id = ? AND s.id = listed.value
         WHERE summary -> '$.corrections' <> '{}'`,
        [JSON.stringify([...byId.keys()]), ownerId]
    );
    for (const { id, confirmedRevision, corrections } of held) {
        const theirs = byId.get(id);
        if (!theirs || theirs.revision < confirmedRevision) continue;
        const lost = missingCorrections(JSON.parse(corrections) as Corrections, theirs.corrections);
        if (!lost.length || !(await findSession(sql, ownerId, id))?.may.change) continue;
        for (const body of lost) await enqueue(sql, ownerId, { kind: 'edit', subjectId: id, body, isResend: true });
    }
}

/** Call before the server's copies replace the phone's. A read mark never moves back, so an earlier one means that it was lost. */
export async function resendReadMarks(sql: Sql, ownerId: string, incoming: Session[]): Promise<void> {
    const marks = incoming.map((session) => [session.id, noteTimesFor(ownerId, session).read ?? '']);
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, id, kind, subject_id, body, is_resend)
         SELECT s.owner_id, ${NEW_ID}, 'readNotes', s.id, json_object('upTo', notes_read_at), 1
         FROM json_each(?) listed CROSS JOIN sessions s ON s.owner_id = ? AND s.id = listed.value ->> 0
         WHERE s.state <> 'stored' AND notes_read_at > listed.value ->> 1`,
        [JSON.stringify(marks), ownerId]
    );
}

/** The phone keeps only the chunks around swings, which are what a replay needs. */
async function resendKeptChunks(sql: Sql, ownerId: string, id: string): Promise<void> {
    const kept = await sql.getAllAsync<{ sensorId: string; seq: number }>(
        `SELECT sensor_id AS sensorId, seq FROM swing_samples WHERE owner_id = ? AND session_id = ?
         EXCEPT SELECT sensor_id, seq FROM chunks WHERE owner_id = ? AND session_id = ?`,
        [ownerId, id, ownerId, id]
    );
    for (const chunk of kept)
        await addChunks(sql, ownerId, id, [{ ...chunk, raw: toRaw(await findSamples(sql, ownerId, { id, ...chunk })) }]);
    if (kept.length && !(await queuedFor(sql, ownerId, 'samples', id)).length)
        await enqueue(sql, ownerId, { kind: 'samples', subjectId: id, body: null });
}

/** Returns false unless the phone has the session's events, and the account recorded it or may change it. */
export async function resendSession(sql: Sql, ownerId: string, id: string): Promise<boolean> {
    const session = await findSession(sql, ownerId, id);
    const events = session?.source === 'manual' ? [] : await findEvents(sql, ownerId, id);
    if (!session || !events || !(session.may.change || session.recordedBy === ownerId)) return false;
    await move(sql, ownerId, { ids: [id] }, 'queuedAgain');
    const body = uploadSchema.cast({ ...session, events }, { stripUnknown: true });
    await enqueue(sql, ownerId, { kind: 'upload', subjectId: id, body, isResend: true });
    if (session.may.comment) await resendKeptChunks(sql, ownerId, id);
    return true;
}
