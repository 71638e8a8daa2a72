// What a user asks of the server directly. These need the network, and reject without it.
import type { SessionInsights } from '@cricket/shared/contract';
import { TOPICS } from '../../db/database';
import { saveInsights } from '../../db/insights';
import { removeLink, savePeople } from '../../db/people';
import { acceptProfile } from '../../db/profile';
import { dropUnlinked } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import { Refusal } from '../failure';
import { heedRefusal } from './refusals';
import type { SyncEngine } from './syncEngine';
import { isRefusal } from './syncScope';

export async function requestInsights({ scope, changes, follower }: SyncEngine, sessionId: string): Promise<SessionInsights> {
    const { ownerId, api, read, write } = scope;
    // The model should see the session's corrections too.
    await changes.run();
    const session = await read((sql) => findSession(sql, ownerId, sessionId));
    if (!session?.stored) throw new Refusal('Insights are ready once this session has synced.');
    try {
        const cards = await api.insights.generate(sessionId);
        const all = await api.insights.list(session.playerId);
        await write(['insights'], (sql) => saveInsights(sql, ownerId, session.playerId, all));
        return cards;
    } catch (error) {
        if (isRefusal(error)) {
            follower.startAfresh();
            await write(TOPICS, (sql) => heedRefusal(sql, ownerId, error, { sessionId }));
        }
        throw error;
    }
}

export interface LinkOutcome {
    alreadyLinked: boolean;
    /** Absent if the roster could not be fetched. */
    playerName?: string;
}

export async function linkPlayer({ scope, follower }: SyncEngine, inviteCode: string): Promise<LinkOutcome> {
    const { ownerId, api, write, time } = scope;
    const { link, alreadyLinked } = await api.links.create(inviteCode);
    // The link stands even if the roster cannot be fetched just now; the pull keeps trying.
    const account = (await scope.pull({}).catch(() => null))?.account;
    follower.startAfresh();
    if (account) await write(['links', 'sessions'], (sql) => savePeople(sql, ownerId, { ...account, fetchedMs: time.now() }));
    return { alreadyLinked, playerName: account?.roster.find(({ id }) => id === link.playerId)?.displayName };
}

export async function revokeLink({ scope, follower }: SyncEngine, linkId: string): Promise<void> {
    const { ownerId, api, write } = scope;
    await api.links.revoke(linkId);
    follower.startAfresh();
    await write(TOPICS, async (sql) => {
        await removeLink(sql, ownerId, (link) => link.id === linkId);
        await dropUnlinked(sql, ownerId);
    });
}

export async function renewInviteCode({ scope, follower, review }: SyncEngine): Promise<void> {
    const profile = await scope.api.profile.renewInviteCode();
    follower.startAfresh();
    await scope.write([], (sql) => acceptProfile(sql, profile));
    await review.run();
}

/** What is queued goes first: the server may not know the player yet, and takes no corrections once they have signed up. */
export async function requestHandover({ scope, changes }: SyncEngine, playerId: string): Promise<string> {
    await changes.restart();
    return (await scope.api.links.handOver(playerId)).code;
}
