import { useState } from 'react';
import { sync } from '../../services/sync/instance';
import type { HistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';

/** One player's sessions, or those that a coach recorded for anyone. */
export type SessionScope = { playerId: string } | { recordedByMe: true };

const PAGE_SIZE = 50;
const TREND_SESSIONS = 12;

export function useSessionList(scope: SessionScope, filters: HistoryFilters) {
    const [limit, setLimit] = useState(PAGE_SIZE);
    const [refreshing, setRefreshing] = useState(false);
    const list = useSessionsQuery({ ...scope, ...filters, limit });
    const newest = useSessionsQuery({ ...scope, limit: 1 });
    const sessions = list.data ?? [];

    // Bat speed and arm speed never share a line, nor do two players: with no type chosen, the newest session picks it.
    const trendType = 'playerId' in scope ? sessions.find((session) => session.eventCount > 0)?.type : undefined;
    const ofType = useSessionsQuery({ ...scope, ...filters, type: trendType, limit: PAGE_SIZE }, { skip: !trendType });
    const trendSessions = (ofType.data ?? [])
        .filter((session) => session.type === trendType && session.eventCount > 0)
        .slice(0, TREND_SESSIONS)
        .reverse();

    return {
        sessions,
        trend: trendType && trendSessions.length ? { type: trendType, sessions: trendSessions } : null,
        hasAny: !!newest.data?.length,
        loading: list.isLoading || newest.isLoading,
        failed: list.isError || newest.isError,
        refreshing,
        reload: () => [list, newest].forEach((query) => query.refetch()),
        showMore: () => {
            if (sessions.length === limit) setLimit(limit * 2);
        },
        refresh: async () => {
            setRefreshing(true);
            try {
                await sync.refresh();
            } finally {
                setRefreshing(false);
            }
        },
    };
}
