import type { CoachNote, NoteInput, Session } from '@cricket/shared/contract';
import { type InferResult, type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import { fieldError, HttpError } from '../errors';
import { requireReadable, writeToSession } from './access.service';
import { isFirstUse, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { requireDiskFor } from './diskSpace';
import { logRevocation, mayRememberUnknown } from './revocation.service';
import { readSummary } from './sessionSummary.service';

const selectNotes = (db: Kysely<Tables>, sessionId: string) =>
    db
        .selectFrom('notes')
        .leftJoin('profiles', 'profiles.userId', 'notes.authorId')
        .select(['notes.id', 'notes.sessionId', 'notes.authorId', 'notes.text', 'notes.eventId'])
        .select(['notes.createdAt', 'notes.editedAt', 'profiles.displayName'])
        .where('notes.sessionId', '=', sessionId);

const toNote = (row: InferResult<ReturnType<typeof selectNotes>>[number]): CoachNote => ({
    ...row,
    displayName: row.displayName ?? '',
    eventId: row.eventId ?? undefined,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString(),
});

export async function listNotes({ db }: Context, callerId: string, sessionId: string): Promise<CoachNote[]> {
    await requireReadable(db, callerId, sessionId);
    return (await selectNotes(db, sessionId).orderBy('notes.createdAt').orderBy('notes.revision').execute()).map(toNote);
}

/** Later than the session's other notes and its read marks, whatever the clock says, so that it shows as unread. */
function arrivalTime({ lastNoteAt, notesReadAt, coachesReadAt = {} }: Session, now: Date): Date {
    const earlier = [lastNoteAt, notesReadAt, ...Object.values(coachesReadAt)].map((time) => (time ? Date.parse(time) + 1 : 0));
    return new Date(Math.max(now.getTime(), ...earlier));
}

async function timeWritten({ clocks }: Context, { createdAt, sentAt }: NoteInput): Promise<Date | null> {
    if (!createdAt) return null;
    const time = Date.parse(createdAt);
    return new Date(time + (await clocks.shiftFor(time, time, sentAt)));
}

/** The arrival time up to which a session's notes have been read. It never passes now, where it would hide notes yet to come. */
export async function readUpTo(trx: Kysely<Tables>, sessionId: string, mark: Date, now: Date): Promise<number> {
    const notes = await trx.selectFrom('notes').select(['createdAt', 'receivedAt']).where('sessionId', '=', sessionId).execute();
    // A caller may name a note by either of its times.
    const named = notes.filter(({ createdAt, receivedAt }) => +createdAt === +mark || +receivedAt === +mark);
    return Math.max(Math.min(+mark, +now), ...named.map(({ receivedAt }) => +receivedAt));
}

const idTaken = () => new HttpError('id_taken', 'That id cannot be used');
const notTheAuthor = () => new HttpError('forbidden', 'Only its author can change a note');

const findNote = (trx: Kysely<Tables>, sessionId: string, id: string) =>
    selectNotes(trx, sessionId).where('notes.id', '=', id).executeTakeFirst();

/** So that every phone hears of a change to the session's notes. */
async function revise(trx: Kysely<Tables>, { id, playerId }: Pick<Session, 'id' | 'playerId'>): Promise<number> {
    const revision = await raiseCounter(trx, playerId);
    await trx.updateTable('sessions').set({ revision }).where('id', '=', id).execute();
    return revision;
}

async function requireEvent(trx: Kysely<Tables>, sessionId: string, eventId: string): Promise<void> {
    await trx
        .selectFrom('sessionEvents')
        .select('sessionId')
        .where('sessionId', '=', sessionId)
        // No other field of an event can hold a UUID.
        .where('events', 'like', `%"${eventId}"%`)
        .executeTakeFirstOrThrow(() => fieldError('invalid', 'eventId', 'eventId names an event that is not in this session'));
}

/**
 * Stores a note, and with `editId` replaces its words. An edit brings the whole note, since a restore may have lost it.
 * One that is sent again with `editedAt` gives way to any later edit. There is no `note` if its author has removed it.
 */
export async function saveNote(
    context: Context,
    callerId: string,
    sessionId: string,
    input: NoteInput,
    editId?: string
): Promise<{ created: boolean; note?: CoachNote; session: Session }> {
    const { id, text, eventId } = input;
    const writtenAt = await timeWritten(context, input);
    const admit = await context.quotas.forNote(callerId);
    return writeToSession(context.db, callerId, sessionId, 'comment', async (trx) => {
        const session = await readSummary(trx, sessionId);
        if (session.removedNoteIds?.includes(id)) return { created: false, session };
        const stored = await findNote(trx, sessionId, id);
        if (stored && stored.authorId !== callerId) throw editId ? notTheAuthor() : idTaken();

        const now = context.now();
        const trueNow = context.clocks.trueNow();
        const lastEdit = stored?.editedAt?.getTime() ?? 0;
        const resentEdit = input.editedAt ? Math.min(Date.parse(input.editedAt), trueNow) : 0;
        const thisEdit = editId && (await isFirstUse(trx, sessionId, editId)) ? Math.max(trueNow, lastEdit + 1) : resentEdit;
        if (stored && thisEdit <= lastEdit) return { created: false, note: toNote(stored), session };

        // New words are unread again.
        const words = { text, editedAt: thisEdit ? new Date(thisEdit) : null, receivedAt: arrivalTime(session, now) };
        const revision = await revise(trx, session);
        if (stored) await trx.updateTable('notes').set(words).where('id', '=', id).execute();
        else {
            await requireDiskFor('records', context.config);
            admit();
            if (eventId) await requireEvent(trx, sessionId, eventId);
            await trx
                .insertInto('notes')
                .values({
                    ...words,
                    id,
                    sessionId,
                    authorId: callerId,
                    revision,
                    eventId,
                    createdAt: writtenAt ?? words.receivedAt,
                })
                .onConflict((conflict) => conflict.column('id').doNothing())
                .returning('id')
                .executeTakeFirstOrThrow(idTaken);
        }
        const saved = await findNote(trx, sessionId, id);
        return { created: !stored, note: saved && toNote(saved), session: await readSummary(trx, sessionId) };
    });
}

/** The id is remembered even when nothing is stored under it, because the note may still be on its way. False for a repeat. */
export async function eraseNote(trx: Kysely<Tables>, sessionId: string, noteId: string): Promise<boolean> {
    await trx.deleteFrom('notes').where('sessionId', '=', sessionId).where('id', '=', noteId).execute();
    const marker = trx.insertInto('removedNotes').values({ sessionId, noteId });
    return (
        (await marker
            .onConflict((conflict) => conflict.doNothing())
            .returning('noteId')
            .executeTakeFirst()) !== undefined
    );
}

export function removeNote(context: Context, callerId: string, sessionId: string, noteId: string): Promise<Session> {
    return writeToSession(context.db, callerId, sessionId, 'comment', async (trx, session) => {
        const note = await findNote(trx, sessionId, noteId);
        if (note && note.authorId !== callerId) throw notTheAuthor();
        if ((note || (await mayRememberUnknown(context, trx, callerId))) && (await eraseNote(trx, sessionId, noteId))) {
            await revise(trx, session);
            await logRevocation(context, trx, { kind: 'note', sessionId, noteId });
        }
        return readSummary(trx, sessionId);
    });
}

/** Each reader has a mark of their own, which never moves back. */
export function markNotesRead({ db, now }: Context, callerId: string, sessionId: string, upTo: string): Promise<Session> {
    return writeToSession(db, callerId, sessionId, 'comment', async (trx, session) => {
        const readAt = new Date(await readUpTo(trx, sessionId, new Date(upTo), now()));
        if (callerId === session.playerId) {
            await trx
                .updateTable('sessions')
                .set({ notesReadAt: sql`greatest(notes_read_at, ${readAt})` })
                .where('id', '=', sessionId)
                .execute();
        } else {
            await trx
                .insertInto('coachReadMarks')
                .values({ sessionId, coachId: callerId, readAt })
                .onConflict((conflict) =>
                    conflict
                        .columns(['sessionId', 'coachId'])
                        .doUpdateSet({ readAt: sql`greatest(coach_read_marks.read_at, excluded.read_at)` })
                )
                .execute();
        }
        await revise(trx, session);
        return readSummary(trx, sessionId);
    });
}
