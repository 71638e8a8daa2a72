import { LIMITS } from '@cricket/shared/contract';
import { acceptPage, expireCursor, findCursor, type PulledPlayer } from '../../db/cursors';
import { saveInsights } from '../../db/insights';
import { type People, savePeople } from '../../db/people';
import { dropSessions } from '../../db/removal';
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
    if (scope.profile.role === 'player') return allDone([pullSessions(scope, scope.profile), pullPeople(scope)]);

    const waiting = [...(await pullPeople(scope)).roster];
    const worker = async () => {
        for (let player = waiting.shift(); player; player = waiting.shift())
            await pullSessions(scope, player).catch(ignoreEndedLink);
    };
    await allDone(Array.from({ length: PARALLEL_PLAYERS }, worker));
}

/** The next roster will lack the player, and their data is dropped then. */
function ignoreEndedLink(error: unknown): void {
    if (!isRefusal(error) || error.code !== 'link_inactive') throw error;
}

export async function pullPeople({ api, ownerId, profile, write }: SyncScope): Promise<People> {
    const [links, roster] = await Promise.all([api.links.list(), profile.role === 'coach' ? api.links.players() : []]);
    await write(['links', 'sessions', 'insights', 'queue'], (sql) => savePeople(sql, ownerId, { links, roster }));
    return { links, roster };
}

async function pullSessions({ api, ownerId, read, write }: SyncScope, player: PulledPlayer): Promise<void> {
    const saved = await read((sql) => findCursor(sql, ownerId, player.id));
    if (saved && saved.rosterRevision === player.revision) return;

    let cursor = saved?.cursor;
    for (;;) {
        try {
            const page = await api.sessions.list({
                playerId: player.id,
                cursor,
                limit: cursor ? LIMITS.maxPageSize : FIRST_PAGE_SIZE,
            });
            await write(['sessions', 'insights', 'queue'], (sql) => acceptPage(sql, ownerId, player, page));
            if (!page.hasMore) return;
            cursor = page.cursor;
        } catch (error) {
            if (!cursor || !isRefusal(error) || error.code !== 'cursor_expired') throw error;
            await write([], (sql) => expireCursor(sql, ownerId, player.id));
            cursor = undefined;
        }
    }
}

export async function pullDetail({ api, ownerId, read, write }: SyncScope, id: string): Promise<void> {
    if (!(await read((sql) => isDetailStale(sql, ownerId, id)))) return;
    try {
        // In this order, so that the notes are at least as new as the revision they are stored under.
        const detail = await api.sessions.get(id);
        const notes = detail.lastNoteAt ? await api.notes.list(id) : [];
        await write(['sessions'], (sql) => acceptDetail(sql, ownerId, detail, notes));
    } catch (error) {
        if (!isRefusal(error)) throw error;
        if (error.code === 'deleted') await write(['sessions', 'insights', 'queue'], (sql) => dropSessions(sql, ownerId, [id]));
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
