import { useEffect, useMemo, useState } from 'react';
import type { HistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { useSessionPagesInfiniteQuery, useSessionsQuery, useTrendQuery } from '../../state/sessions/sessionQueries';

/** One player's sessions, or those that a coach recorded for anyone. */
export type SessionScope = { playerId: string } | { recordedByMe: true };

export function useSessionList(scope: SessionScope, filters: HistoryFilters) {
    const list = useSessionPagesInfiniteQuery({ ...scope, ...filters });
    const newest = useSessionsQuery({ ...scope, limit: 1 });
    // Two players never share a line.
    const trend = useTrendQuery({ ...scope, ...filters }, { skip: !('playerId' in scope) });
    const queries = [list, newest, trend].filter((query) => !query.isUninitialized);

    // A page asked for while the list is being read again would be dropped, so the wish is kept until it can be met.
    const [moreWanted, setMoreWanted] = useState(false);
    const { isFetching, hasNextPage, fetchNextPage } = list;
    useEffect(() => {
        if (!moreWanted || isFetching || !hasNextPage) return;
        setMoreWanted(false);
        void fetchNextPage();
    }, [moreWanted, isFetching, hasNextPage, fetchNextPage]);

    return {
        sessions: useMemo(() => list.data?.pages.flat() ?? [], [list.data]),
        trend: trend.data ?? [],
        hasAny: !!newest.data?.length,
        loading: queries.some((query) => query.isLoading),
        failed: queries.some((query) => query.isError),
        reload: () => queries.forEach((query) => query.refetch()),
        showMore: () => setMoreWanted(true),
    };
}
