// Events, notes and cards are fetched only while a screen shows them. Each of these returns whether it was refused.
import { TOPICS } from '../../db/database';
import { saveInsights } from '../../db/insights';
import { isDetailStale } from '../../db/sessionReads';
import { acceptDetail } from '../../db/sessionWrites';
import { heedRefusal } from './refusals';
import { isRefusal, type SyncScope } from './syncScope';

export async function fetchDetail({ ownerId, read, write, requests }: SyncScope, sessionId: string): Promise<boolean> {
    if (!(await read((sql) => isDetailStale(sql, ownerId, sessionId)))) return false;
    try {
        // In this order, so that the notes are at least as new as the revision they are stored under.
        const detail = await requests.make((api) => api.sessions.get(sessionId));
        const notes = detail.lastNoteAt ? await requests.make((api) => api.notes.list(sessionId)) : [];
        await write(['sessions'], (sql) => acceptDetail(sql, ownerId, detail, notes));
        return false;
    } catch (error) {
        if (!isRefusal(error)) throw error;
        if (error.code === 'deleted') await write(TOPICS, (sql) => heedRefusal(sql, ownerId, error, { sessionId }));
        return true;
    }
}

export async function fetchInsights({ ownerId, write, requests }: SyncScope, playerId: string): Promise<boolean> {
    try {
        const insights = await requests.make((api) => api.insights.list(playerId));
        await write(['insights'], (sql) => saveInsights(sql, ownerId, playerId, insights));
        return false;
    } catch (error) {
        if (!isRefusal(error) || error.code !== 'link_inactive') throw error;
        await write(TOPICS, (sql) => heedRefusal(sql, ownerId, error, { playerId }));
        return true;
    }
}
