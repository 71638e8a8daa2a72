import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Change, ChangeResult } from '@cricket/shared/contract';
import { HttpError, serverFault } from '../errors';
import type { Context } from './context';
import { addPlayer, deletePlayer } from './managedPlayer.service';
import { markNotesRead, removeNote, saveNote } from './note.service';
import { editProfile, readProfile } from './profile.service';
import { listPlayers } from './roster.service';
import { deleteSession, editSession } from './session.service';
import { CORRECTION_BYTES_A_REPLY, correctionBytesOf } from './sessionSummary.service';

/** A change whose fields are checked when its turn comes, so that a bad one fails alone. */
export interface SentChange {
    id: string;
    read(): Change;
}

async function apply(context: Context, callerId: string, change: Change): Promise<Omit<ChangeResult, 'id'>> {
    switch (change.kind) {
        case 'edit':
            return { session: await editSession(context, callerId, change.sessionId, { ...change.edit, editId: change.id }) };
        case 'note': {
            const { note, session } = await saveNote(context, callerId, change.sessionId, { ...change.note, id: change.id });
            return { note, session };
        }
        case 'editNote': {
            const { note, session } = await saveNote(context, callerId, change.sessionId, change.note, change.id);
            return { note, session };
        }
        case 'removeNote':
            return { session: await removeNote(context, callerId, change.sessionId, change.noteId) };
        case 'readNotes':
            return { session: await markNotesRead(context, callerId, change.sessionId, change.upTo) };
        case 'delete':
            await deleteSession(context, callerId, change.sessionId);
            return {};
        case 'profile': {
            const { playerId = callerId } = change;
            await editProfile(context, callerId, playerId, change.id, change.edit);
            // A coach gets the roster's row, which leaves out what is private.
            if (playerId !== callerId) return { player: (await listPlayers(context, callerId, playerId))[0] };
            return { profile: await readProfile(context.db, callerId) };
        }
        case 'addPlayer':
            await addPlayer(context, callerId, change.player);
            return { player: (await listPlayers(context, callerId, change.player.id))[0] };
        case 'deletePlayer':
            await deletePlayer(context, callerId, change.playerId);
            return {};
    }
}

function subjectOf(change: Change, callerId: string): string {
    if ('sessionId' in change) return change.sessionId;
    return change.kind === 'addPlayer' ? change.player.id : (change.playerId ?? callerId);
}

/** A phone sends these changes again: after a restore, another phone can put back what is missing at any moment. */
const willBeRetried = ({ status, code }: HttpError) => status >= 500 || code === 'not_found' || code === 'profile_missing';

/** Each change commits by itself, in order. One that will be retried holds back later changes to the same thing, which keeps the order. */
export async function pushChanges(context: Context, callerId: string, changes: SentChange[]): Promise<ChangeResult[]> {
    const results: ChangeResult[] = [];
    const heldBack = new Map<string, HttpError>();
    let bytes = 0;
    for (const { id, read } of changes) {
        let subject = '';
        try {
            const change = read();
            subject = subjectOf(change, callerId);
            if (heldBack.has(subject)) throw heldBack.get(subject);
            const result = await apply(context, callerId, change);
            if (result.session) bytes += correctionBytesOf([result.session]);
            // The next listing brings what does not fit.
            if (bytes > 3 * CORRECTION_BYTES_A_REPLY) delete result.session;
            results.push({ id, ...result });
        } catch (error) {
            if (!(error instanceof HttpError)) context.log.error({ error }, 'a pushed change failed');
            const failure = error instanceof HttpError ? error : serverFault();
            if (willBeRetried(failure)) heldBack.set(subject, failure);
            results.push({ id, error: failure.refusal });
        }
        await letOthersRun();
    }
    return results;
}
