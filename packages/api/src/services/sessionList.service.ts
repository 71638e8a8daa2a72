import type { Listing, ListingsRequest, SessionPage } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { requirePlayerAccess } from './access.service';
import { onceRead, readCounter } from './changeCounter.service';
import type { Context } from './context';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import { CORRECTION_BYTES_A_REPLY, correctionBytesOf, selectSummaries, toSession } from './sessionSummary.service';

/** A phone that still holds an older one hears of it when it sends that session again. */
const DELETED_IDS_LISTED = 20_000;

/** The query's first rows, as many as fit in a page, and whether that was all of them. */
async function readFitting(query: ReturnType<typeof selectSummaries>, most: number) {
    const sizes = await query
        .clearSelect()
        .select('correctionBytes')
        .limit(most + 1)
        .execute();
    let bytes = 0;
    const count = sizes
        .slice(0, most)
        .filter(({ correctionBytes }, index) => (bytes += correctionBytes) <= CORRECTION_BYTES_A_REPLY || index === 0).length;
    // A row may arrive between the two reads, and must not push another off the last page.
    const allFit = count === sizes.length;
    const rows = await query.limit(allFit ? most + 1 : count).execute();
    return { rows: rows.slice(0, most), isAll: allFit && rows.length <= most };
}

/** The first listing, newest first. Whatever changes meanwhile has a revision past the cursor's and follows later. */
async function historyPage(db: Kysely<Tables>, cursor: Cursor, latest: number, limit: number): Promise<SessionPage> {
    const { before } = cursor;
    let query = selectSummaries(db).where('playerId', '=', cursor.playerId);
    if (before)
        query = query.where((eb) => eb(eb.refTuple('startedAt', 'id'), '<', eb.tuple(new Date(before.startedAt), before.id)));
    const { rows, isAll } = await readFitting(query.orderBy('startedAt', 'desc').orderBy('id', 'desc'), limit);
    // A phone with no cursor may still hold sessions that it uploaded, and that were deleted elsewhere since.
    const deleted = before
        ? []
        : await db
              .selectFrom('deletedSessions')
              .select('sessionId')
              .where('playerId', '=', cursor.playerId)
              .orderBy('revision', 'desc')
              .limit(DELETED_IDS_LISTED)
              .execute();
    const last = (!isAll && rows.at(-1)) || null;
    return {
        items: rows.map(toSession),
        deletedIds: deleted.map((row) => row.sessionId),
        cursor: encodeCursor({ ...cursor, before: last && { startedAt: last.startedAt.getTime(), id: last.id } }),
        hasMore: last !== null || latest > cursor.revision,
    };
}

/** Changes in the order they were made. Stopping at `latest` keeps the two reads consistent without a transaction. */
async function changePage(db: Kysely<Tables>, cursor: Cursor, latest: number, limit: number): Promise<SessionPage> {
    if (cursor.revision === latest) return { items: [], deletedIds: [], cursor: encodeCursor(cursor), hasMore: false };
    const { rows: changed, isAll } = await readFitting(
        selectSummaries(db)
            .where('playerId', '=', cursor.playerId)
            .where((eb) => eb.between('revision', cursor.revision + 1, latest))
            .orderBy('revision'),
        limit
    );
    const end = isAll ? latest : (changed.at(-1)?.revision ?? latest);
    const deleted = await db
        .selectFrom('deletedSessions')
        .select(['sessionId', 'revision'])
        .where('playerId', '=', cursor.playerId)
        .where((eb) => eb.between('revision', cursor.revision + 1, end))
        .orderBy('revision')
        .limit(limit + 1)
        .execute();
    const revisions = [...changed, ...deleted].map((row) => row.revision).sort((a, b) => a - b);
    const hasMore = revisions.length > limit || end < latest;
    const revision = revisions.length > limit ? revisions[limit - 1] : end;
    return {
        items: changed.filter((row) => row.revision <= revision).map(toSession),
        deletedIds: deleted.filter((row) => row.revision <= revision).map((row) => row.sessionId),
        cursor: encodeCursor({ ...cursor, revision }),
        hasMore,
    };
}

export async function listSessions(
    { db }: Context,
    callerId: string,
    { playerId = callerId, cursor: cursorText, limit }: { playerId?: string; cursor?: string; limit: number }
): Promise<SessionPage> {
    await requirePlayerAccess(db, callerId, playerId, 'read');
    const { epoch, ...counter } = await readCounter(db, playerId);
    const { revision } = counter;
    const seen = counter.run ? counter : undefined;
    if (!cursorText) return historyPage(db, { epoch, playerId, revision, seen, before: null }, revision, limit);

    const cursor = decodeCursor(cursorText, playerId);
    const isOfThisHistory =
        cursor.revision <= revision && (await onceRead(db, playerId, cursor.seen ?? { ...cursor, run: '' }, counter));
    if (cursor.epoch !== epoch || !isOfThisHistory) {
        throw new HttpError('cursor_expired', 'The server was restored from a backup. List again from the start');
    }
    return (cursor.before ? historyPage : changePage)(db, { ...cursor, seen }, revision, limit);
}

/** A page for each player in turn, until `limit` sessions are in. A refusal is that player's alone. */
export async function listSessionsOfMany(
    context: Context,
    callerId: string,
    { players, limit }: ListingsRequest
): Promise<Listing[]> {
    const listings: Listing[] = [];
    let room = limit;
    let bytes = 0;
    for (const { playerId, cursor } of players) {
        if (room === 0 || bytes >= CORRECTION_BYTES_A_REPLY) break;
        try {
            const page = await listSessions(context, callerId, { playerId, cursor, limit: room });
            room -= page.items.length;
            bytes += correctionBytesOf(page.items) + JSON.stringify(page.deletedIds).length;
            listings.push({ playerId, page });
        } catch (error) {
            if (!(error instanceof HttpError)) throw error;
            listings.push({ playerId, error: error.refusal });
        }
    }
    return listings;
}
