import { LIMITS } from '@cricket/shared/contract';
import { Semaphore } from 'async-mutex';
import { acceptPage, findCursor, type PulledPlayer, restartListing } from '../../db/cursors';
import { saveInsights } from '../../db/insights';
import { type People, replacePeople, savePeople } from '../../db/people';
import { isDetailStale } from '../../db/sessionReads';
import { acceptDetail } from '../../db/sessionWrites';
import { isRefusal, type SyncScope } from './syncScope';

/** Small, so that a new phone shows rows at once. */
const FIRST_PAGE_SIZE = 50;
const PARALLEL_PLAYERS = 4;

/** Waits for all of them, so that a retry never overlaps the attempt before it. */
export async function allDone(jobs: Promise<unknown>[]): Promise<void> {
    for (const result of await Promise.allSettled(jobs)) if (result.status === 'rejected') throw result.reason;
}

export async function pullAccount(scope: SyncScope): Promise<void> {
    const { ownerId, profile, write, linkChanges } = scope;
    // A coach's own list is empty, but it tells of a restore, which must be known before any player's data is dropped.
    const fetching = fetchPeople(scope);
    await allDone([pullSessions(scope, profile), fetching]);
    const people = await fetching;
    if (scope.linkChanges !== linkChanges) return pullAccount(scope);
    if (profile.role === 'player') return write(['links'], (sql) => savePeople(sql, ownerId, people));

    await write(['links', 'sessions', 'insights', 'queue'], (sql) => replacePeople(sql, ownerId, people));
    const slots = new Semaphore(PARALLEL_PLAYERS);
    await allDone(people.roster.map((player) => slots.runExclusive(() => pullSessions(scope, player).catch(ignoreEndedLink))));
}

/** The next roster will lack the player, and their data is dropped then. */
function ignoreEndedLink(error: unknown): void {
    if (!isRefusal(error) || error.code !== 'link_inactive') throw error;
}

export async function fetchPeople({ api, profile }: SyncScope): Promise<People> {
    const [links, roster] = await Promise.all([api.links.list(), profile.role === 'coach' ? api.links.players() : []]);
    return { links, roster, fetchedMs: Date.now() };
}

async function pullSessions(scope: SyncScope, player: PulledPlayer): Promise<void> {
    const { api, ownerId, read, write } = scope;
    const saved = await read((sql) => findCursor(sql, ownerId, player.id));
    if (saved && saved.rosterRevision === player.revision) return;

    let cursor = saved?.cursor;
    for (;;) {
        if (!cursor) await write([], (sql) => restartListing(sql, ownerId, player.id));
        try {
            const page = await api.sessions.list({
                playerId: player.id,
                cursor,
                limit: cursor ? LIMITS.maxPageSize : FIRST_PAGE_SIZE,
            });
            scope.sessionsPulled += page.items.length;
            await write(['sessions', 'insights', 'queue'], (sql) => acceptPage(sql, ownerId, player, page));
            if (!page.hasMore) return;
            cursor = page.cursor;
        } catch (error) {
            if (!cursor || !isRefusal(error) || error.code !== 'cursor_expired') throw error;
            cursor = undefined;
        }
    }
}

export async function pullDetail({ api, ownerId, read, write }: SyncScope, id: string, onRefused: () => void): Promise<void> {
    if (!(await read((sql) => isDetailStale(sql, ownerId, id)))) return;
    try {
        // In this order, so that the notes are at least as new as the revision they are stored under.
        const detail = await api.sessions.get(id);
        const notes = detail.lastNoteAt ? await api.notes.list(id) : [];
        await write(['sessions'], (sql) => acceptDetail(sql, ownerId, detail, notes));
    } catch (error) {
        if (!isRefusal(error)) throw error;
        onRefused();
    }
}

export async function pullInsights({ api, ownerId, write }: SyncScope, playerId: string): Promise<void> {
    try {
        const insights = await api.insights.list(playerId);
        await write(['insights'], (sql) => saveInsights(sql, ownerId, playerId, insights));
    } catch (error) {
        ignoreEndedLink(error);
    }
}
