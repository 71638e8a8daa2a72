import type { Sql } from '../../db/database';
import { removeLink } from '../../db/people';
import { dropSessions, dropUnlinked } from '../../db/removal';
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
    const wasLinked = await removeLink(sql, ownerId, (link) => link.playerId === playerId);
    // The coach's recordings wait for the pull: a restore may have taken the link, and them with it.
    await dropUnlinked(sql, ownerId, { keepRecordings: true });
    return wasLinked;
}
