import type { CoachNote, NoteInput, Session } from '@cricket/shared/contract';
import type { InferResult, Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { requireReadable, writeToSession } from './access.service';
import { raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { readSummary } from './sessionSummary.service';

const selectNotes = (db: Kysely<Tables>, sessionId: string) =>
    db
        .selectFrom('notes')
        .leftJoin('profiles', 'profiles.userId', 'notes.authorId')
        .select(['notes.id', 'notes.sessionId', 'notes.authorId', 'notes.text', 'notes.createdAt', 'profiles.displayName'])
        .where('notes.sessionId', '=', sessionId);

const toNote = (row: InferResult<ReturnType<typeof selectNotes>>[number]): CoachNote => ({
    ...row,
    displayName: row.displayName ?? '',
    createdAt: row.createdAt.toISOString(),
});

export async function listNotes({ db }: Context, callerId: string, sessionId: string): Promise<CoachNote[]> {
    await requireReadable(db, callerId, sessionId);
    return (await selectNotes(db, sessionId).orderBy('notes.createdAt').orderBy('notes.revision').execute()).map(toNote);
}

/** Later than the session's other notes and its read mark, whatever the clock says, so that it shows as unread. */
function arrivalTime({ lastNoteAt, notesReadAt }: Session, now: Date): Date {
    const earlier = [lastNoteAt, notesReadAt].map((time) => (time ? Date.parse(time) + 1 : 0));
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

export async function addNote(
    context: Context,
    callerId: string,
    sessionId: string,
    input: NoteInput
): Promise<{ created: boolean; note: CoachNote; session: Session }> {
    const { id, text } = input;
    const writtenAt = await timeWritten(context, input);
    return writeToSession(context.db, callerId, sessionId, 'comment', async (trx) => {
        const ownNote = selectNotes(trx, sessionId).where('notes.id', '=', id).where('notes.authorId', '=', callerId);
        const stored = await ownNote.executeTakeFirst();
        const session = await readSummary(trx, sessionId);
        if (stored) return { created: false, note: toNote(stored), session };

        const revision = await raiseCounter(trx, session.playerId);
        const receivedAt = arrivalTime(session, context.now());
        await trx
            .insertInto('notes')
            .values({ id, sessionId, authorId: callerId, revision, text, createdAt: writtenAt ?? receivedAt, receivedAt })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('id')
            .executeTakeFirstOrThrow(() => new HttpError('id_taken', 'That id cannot be used'));
        await trx.updateTable('sessions').set({ revision }).where('id', '=', sessionId).execute();
        return { created: true, note: toNote(await ownNote.executeTakeFirstOrThrow()), session: await readSummary(trx, sessionId) };
    });
}
