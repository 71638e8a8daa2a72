// What a user asks of the server directly. These need the network, and reject without it.
import type { Insight } from '@cricket/shared/contract';
import { saveInsights } from '../../db/insights';
import { removeLink, savePeople } from '../../db/people';
import { findSession } from '../../db/sessionReads';
import { fetchPeople } from './pull';
import type { SyncEngine } from './syncEngine';

export async function requestInsights({ scope, changes }: SyncEngine, sessionId: string): Promise<Insight[]> {
    // The model should see the session's corrections too.
    await changes.run();
    const session = await scope.read((sql) => findSession(sql, scope.ownerId, sessionId));
    if (!session?.stored) throw new Error('Insights are ready once this session has synced.');
    const cards = await scope.api.insights.generate(sessionId);
    const all = await scope.api.insights.list(session.playerId);
    await scope.write(['insights'], (sql) => saveInsights(sql, scope.ownerId, session.playerId, all));
    return cards;
}

export interface LinkOutcome {
    alreadyLinked: boolean;
    /** Absent if the roster could not be fetched. */
    playerName?: string;
}

export async function linkPlayer({ scope, pull }: SyncEngine, inviteCode: string): Promise<LinkOutcome> {
    const { link, alreadyLinked } = await scope.api.links.create(inviteCode);
    scope.linkChanges++;
    // The link stands even if the roster cannot be fetched just now; the pull keeps trying.
    const people = await fetchPeople(scope).catch(() => null);
    if (people) await scope.write(['links', 'sessions'], (sql) => savePeople(sql, scope.ownerId, people));
    void pull.restart();
    return { alreadyLinked, playerName: people?.roster.find(({ id }) => id === link.playerId)?.displayName };
}

export async function revokeLink({ scope, pull }: SyncEngine, linkId: string): Promise<void> {
    await scope.api.links.revoke(linkId);
    scope.linkChanges++;
    await scope.write(['links', 'sessions', 'insights', 'queue'], (sql) => removeLink(sql, scope.ownerId, linkId));
    void pull.restart();
}
