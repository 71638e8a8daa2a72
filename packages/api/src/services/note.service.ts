import type { CoachNote, NoteInput } from '@cricket/shared/contract';
import type { InferResult, Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { requireReadable, writeToSession } from './access.service';
import { raiseCounter } from './changeCounter.service';
import type { Context } from './context';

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
    return (await selectNotes(db, sessionId).orderBy('notes.revision').execute()).map(toNote);
}

export function addNote(
    { db, now }: Context,
    callerId: string,
    sessionId: string,
    { id, text }: NoteInput
): Promise<{ created: boolean; note: CoachNote }> {
    return writeToSession(db, callerId, sessionId, 'comment', async (trx, session) => {
        const ownNote = selectNotes(trx, sessionId).where('notes.id', '=', id).where('notes.authorId', '=', callerId);
        const stored = await ownNote.executeTakeFirst();
        if (stored) return { created: false, note: toNote(stored) };

        const revision = await raiseCounter(trx, session.playerId);
        await trx
            .insertInto('notes')
            .values({ id, sessionId, authorId: callerId, revision, text, createdAt: now() })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('id')
            .executeTakeFirstOrThrow(() => new HttpError('id_taken', 'That id cannot be used'));
        await trx.updateTable('sessions').set({ revision }).where('id', '=', sessionId).execute();
        return { created: true, note: toNote(await ownNote.executeTakeFirstOrThrow()) };
    });
}
