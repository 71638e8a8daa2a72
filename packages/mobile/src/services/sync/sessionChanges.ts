// What a user does to a session. Each is saved on the phone and queued in one transaction, so none needs the network.
import { type CoachNote, noteSchema, type SessionEdit, sessionEditSchema } from '@cricket/shared/contract';
import type { Sql, Topic } from '../../db/database';
import { addNote } from '../../db/notes';
import { deleteEverywhere, dropSessions } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import type { LocalSession } from '../../db/sessionTypes';
import { editSession } from '../../db/sessionWrites';
import type { SyncScope } from './syncScope';

function change(
    { ownerId, write }: SyncScope,
    id: string,
    topics: Topic[],
    work: (sql: Sql, session: LocalSession) => Promise<void>
) {
    return write(['sessions', 'queue', ...topics], async (sql) => {
        const session = await findSession(sql, ownerId, id);
        if (!session) throw new Error('This session has been deleted.');
        await work(sql, session);
    });
}

export function queueNote(scope: SyncScope, note: Omit<CoachNote, 'authorId' | 'displayName'>): Promise<void> {
    const { id: authorId, displayName } = scope.profile;
    const { text } = noteSchema.validateSync(note);
    return change(scope, note.sessionId, [], (sql) => addNote(sql, authorId, { ...note, text, authorId, displayName }));
}

export function queueEdit(scope: SyncScope, id: string, edit: SessionEdit): Promise<void> {
    const body = sessionEditSchema.validateSync(edit);
    return change(scope, id, ['insights'], async (sql, session) => {
        if (session.playerId !== scope.ownerId) throw new Error('Only the player can change this session.');
        await editSession(sql, scope.ownerId, id, body);
    });
}

/** A coach can delete only a recording that never reached the player, and only from this phone. */
export function queueDelete(scope: SyncScope, id: string): Promise<void> {
    return change(scope, id, ['insights'], async (sql, session) => {
        if (session.playerId === scope.ownerId) return deleteEverywhere(sql, scope.ownerId, id);
        if (session.stored) throw new Error('Only the player can delete this session.');
        await dropSessions(sql, scope.ownerId, [id]);
    });
}
