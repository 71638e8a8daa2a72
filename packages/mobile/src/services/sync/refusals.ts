import type { Sql } from '../../db/database';
import { forgetPlayer, withdrawChange } from '../../db/managedPlayers';
import { dequeue, type Queued } from '../../db/outbox';
import { offerPlayer, removeLink } from '../../db/people';
import { dropDeletedPlayers, dropSessions, dropUnlinked } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import type { ApiError } from '../api/apiError';

/**
 * Acts at once on what any refusal says about its subject, without waiting for a pull that may not get through.
 * Returns whether the phone had thought otherwise.
 */
export async function heedRefusal(
    sql: Sql,
    ownerId: string,
    { code }: Pick<ApiError, 'code'>,
    subject: { sessionId: string } | { playerId: string }
): Promise<boolean> {
    const session = 'sessionId' in subject ? await findSession(sql, ownerId, subject.sessionId) : null;
    if (code === 'deleted' && 'sessionId' in subject) {
        await dropSessions(sql, ownerId, [subject.sessionId], 'deleted');
        return session !== null;
    }
    if (code !== 'link_inactive') return false;
    const playerId = 'playerId' in subject ? subject.playerId : session?.playerId;
    if (playerId && (await offerPlayer(sql, ownerId, playerId))) return true;
    const wasLinked = await removeLink(sql, ownerId, (link) => link.playerId === playerId);
    // The coach's recordings wait for the pull: a restore may have taken the link, and them with it.
    await dropUnlinked(sql, ownerId, { keepRecordings: true });
    return wasLinked;
}

/** For the refusals that follow from a managed player's being deleted, handed over or lost. Returns whether this was one. */
export async function heedManagedRefusal(
    sql: Sql,
    ownerId: string,
    { code }: Pick<ApiError, 'code'>,
    entry: Pick<Queued, 'kind' | 'position' | 'subjectId'>
): Promise<boolean> {
    const { kind, subjectId } = entry;
    if (kind === 'addPlayer') {
        // The id is taken once the player has an account and has ended the link.
        if (code !== 'deleted' && code !== 'id_taken') return false;
        if (code === 'deleted') await dropDeletedPlayers(sql, ownerId, [subjectId]);
        await forgetPlayer(sql, ownerId, subjectId);
        await dropUnlinked(sql, ownerId, { keepRecordings: true });
    } else if (code === 'forbidden' && ['edit', 'delete', 'profile', 'deletePlayer'].includes(kind)) {
        await withdrawChange(sql, ownerId, entry);
    } else if (code === 'link_inactive' && kind === 'deletePlayer') {
        await dequeue(sql, entry);
    } else {
        // The change waits behind the player's add.
        const playerId = (await findSession(sql, ownerId, subjectId))?.playerId ?? subjectId;
        return code === 'link_inactive' && (await offerPlayer(sql, ownerId, playerId));
    }
    return true;
}
