import type { Insight } from '@cricket/shared/contract';
import { listInsights } from '../../db/insights';
import { listOverlaps, type Overlap, type OverlapFilter } from '../../db/overlaps';
import { findDetail, findSessions, listSessions, listUnread } from '../../db/sessionReads';
import { listTraining, listTrend } from '../../db/trainingReads';
import type { LocalSession, SessionDetail, SessionFilter } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

type Selection = Omit<SessionFilter, 'limit' | 'offset'>;

const PAGE_SIZE = 30;

const watchWhileShown =
    (kind: 'sessions' | 'insights') =>
    async (id: string, { cacheEntryRemoved }: { cacheEntryRemoved: Promise<void> }) => {
        const stop = sync.watch(kind, id);
        await cacheEntryRemoved;
        stop();
    };

const sessionQueries = localData.injectEndpoints({
    endpoints: (build) => ({
        sessions: build.query<LocalSession[], SessionFilter>({
            queryFn: (filter) => asQueryResult(sync.read([], (sql, ownerId) => listSessions(sql, ownerId, filter))),
            providesTags: ['sessions'],
        }),
        sessionPages: build.infiniteQuery<LocalSession[], Selection, number>({
            infiniteQueryOptions: {
                initialPageParam: 0,
                getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
            },
            queryFn: ({ queryArg, pageParam: offset }) =>
                asQueryResult(
                    sync.read([], (sql, ownerId) => listSessions(sql, ownerId, { ...queryArg, limit: PAGE_SIZE, offset }))
                ),
            providesTags: ['sessions'],
        }),
        sessionsById: build.query<LocalSession[], string[]>({
            queryFn: (ids) => asQueryResult(sync.read([], (sql, ownerId) => findSessions(sql, ownerId, ids))),
            providesTags: ['sessions'],
        }),
        trend: build.query<LocalSession[], Selection>({
            queryFn: (selection) => asQueryResult(sync.read([], (sql, ownerId) => listTrend(sql, ownerId, selection))),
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
    useTrendQuery,
    useTrainingQuery,
    useUnreadQuery,
    useOverlapsQuery,
    useSessionDetailQuery,
    useInsightsQuery,
} = sessionQueries;
