import type { Insight } from '@cricket/shared/contract';
import { listInsights } from '../../db/insights';
import { findDetail, listSessions } from '../../db/sessionReads';
import type { LocalSession, SessionDetail, SessionFilter } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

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

export const { useSessionsQuery, useSessionDetailQuery, useInsightsQuery } = sessionQueries;
