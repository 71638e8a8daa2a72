import { useEffect, useMemo, useState } from 'react';
import type { HistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { type SessionScope, useSessionPagesInfiniteQuery } from '../../state/sessions/sessionQueries';

export function useSessionList(scope: SessionScope, filters: HistoryFilters) {
    const { data, isLoading, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useSessionPagesInfiniteQuery({
        scope,
        filters,
    });

    // A page asked for while the list is being read again would be dropped, so the wish is kept until it can be met.
    const [moreWanted, setMoreWanted] = useState(false);
    useEffect(() => {
        if (!moreWanted || isFetching || !hasNextPage) return;
        setMoreWanted(false);
        void fetchNextPage();
    }, [moreWanted, isFetching, hasNextPage, fetchNextPage]);

    return {
        sessions: useMemo(() => data?.pages.flatMap((page) => page.sessions) ?? [], [data]),
        trend: data?.pages[0].trend ?? [],
        hasAny: !!data?.pages[0].hasAny,
        loading: isLoading,
        failed: isError,
        reload: refetch,
        showMore: () => setMoreWanted(true),
    };
}
