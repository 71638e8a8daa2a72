import type { Insight, UserProfile } from '@cricket/shared/contract';
import type { Sql } from '../../db/database';
import { listInsights } from '../../db/insights';
import { listOverlaps, type Overlap, type OverlapFilter } from '../../db/overlaps';
import { findDetail, findSessions, listSessions, listUnread } from '../../db/sessionReads';
import { listTraining, listTrend } from '../../db/trainingReads';
import type { LocalSession, SessionDetail, SessionFilter } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import type { HistoryFilters } from '../historyFilters/historyFiltersSlice';
import { asQueryResult, localData } from '../localData';

/** One player's sessions, or those that a coach recorded for anyone. */
export type SessionScope = { playerId: string } | { recordedByMe: true };

export const ownSessions = ({ id, role }: UserProfile): SessionScope =>
    role === 'coach' ? { recordedByMe: true } : { playerId: id };

interface Listing {
    scope: SessionScope;
    filters: HistoryFilters;
}

interface SessionPage {
    sessions: LocalSession[];
    /** On the first page only, so that the top of the list is drawn at once. */
    trend: LocalSession[];
    /** Whatever the filters. */
    hasAny: boolean;
}

const PAGE_SIZE = 30;
const EMPTY_PAGE: SessionPage = { sessions: [], trend: [], hasAny: false };

async function readPage(sql: Sql, ownerId: string, { scope, filters }: Listing, offset: number): Promise<SessionPage> {
    const [sessions, trend] = await Promise.all([
        listSessions(sql, ownerId, { ...scope, ...filters, limit: PAGE_SIZE, offset }),
        // Two players never share a line.
        offset === 0 && 'playerId' in scope ? listTrend(sql, ownerId, { ...scope, ...filters }) : [],
    ]);
    const hasAny = sessions.length > 0 || (await listSessions(sql, ownerId, { ...scope, limit: 1 })).length > 0;
    return { sessions, trend, hasAny };
}

const watchWhileShown =
    (kind: 'sessions' | 'insights') =>
    async (id: string, { cacheEntryRemoved }: { cacheEntryRemoved: Promise<void> }) => {
        const stop = sync.watch(kind, id);
        await cacheEntryRemoved;
        stop();
    };

export const sessionQueries = localData.injectEndpoints({
    endpoints: (build) => ({
        sessions: build.query<LocalSession[], SessionFilter>({
            queryFn: (filter) => asQueryResult(sync.read([], (sql, ownerId) => listSessions(sql, ownerId, filter))),
            providesTags: ['sessions'],
        }),
        sessionPages: build.infiniteQuery<SessionPage, Listing, number>({
            infiniteQueryOptions: {
                initialPageParam: 0,
                getNextPageParam: (page, _, offset) => (page.sessions.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
            },
            queryFn: ({ queryArg, pageParam: offset }) =>
                asQueryResult(sync.read(EMPTY_PAGE, (sql, ownerId) => readPage(sql, ownerId, queryArg, offset))),
            providesTags: ['sessions'],
        }),
        sessionsById: build.query<LocalSession[], string[]>({
            queryFn: (ids) => asQueryResult(sync.read([], (sql, ownerId) => findSessions(sql, ownerId, ids))),
            providesTags: ['sessions'],
        }),
        training: build.query<LocalSession[], { playerId: string; fromDay: string }>({
            queryFn: ({ playerId, fromDay }) =>
                asQueryResult(sync.read([], (sql, ownerId) => listTraining(sql, ownerId, playerId, fromDay))),
            providesTags: ['sessions'],
        }),
        unread: build.query<LocalSession[], void>({
            queryFn: () => asQueryResult(sync.read([], listUnread)),
            providesTags: ['sessions'],
        }),
        overlaps: build.query<Overlap[], OverlapFilter>({
            queryFn: (filter) => asQueryResult(sync.read([], (sql, ownerId) => listOverlaps(sql, ownerId, filter))),
            providesTags: ['sessions'],
        }),
        sessionDetail: build.query<SessionDetail | null, string>({
            queryFn: (id) => asQueryResult(sync.read(null, (sql, ownerId) => findDetail(sql, ownerId, id))),
            providesTags: ['sessions'],
            keepUnusedDataFor: 0,
            onCacheEntryAdded: watchWhileShown('sessions'),
        }),
        /** The model's cards. The workload rule's are derived from the sessions. */
        insights: build.query<Insight[], string>({
            queryFn: (playerId) => asQueryResult(sync.read([], (sql, ownerId) => listInsights(sql, ownerId, playerId))),
            providesTags: ['insights'],
            keepUnusedDataFor: 0,
            onCacheEntryAdded: watchWhileShown('insights'),
        }),
    }),
});

export const {
    useSessionsQuery,
    useSessionPagesInfiniteQuery,
    useSessionsByIdQuery,
    useTrainingQuery,
    useUnreadQuery,
    useOverlapsQuery,
    useSessionDetailQuery,
    useInsightsQuery,
} = sessionQueries;
