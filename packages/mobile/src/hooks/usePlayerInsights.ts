import type { Insight } from '@cricket/shared/contract';
import { assessWorkload, riskInsights } from '@cricket/shared/training';
import moment from 'moment';
import { useMemo } from 'react';
import { useInsightsQuery, useSessionsQuery } from '../state/sessions/sessionQueries';
import { DAY_FORMAT, useToday } from './useToday';

const WINDOW_DAYS = 28;
const MOST_IN_WINDOW = 2000;
const EARLIER_SESSIONS = 20;

/** A player's workload and cards. The injury rule runs here, on the phone's own sessions, so it needs no server. */
export function usePlayerInsights(playerId: string, usualWeeklyDeliveries: number | null) {
    const today = useToday();
    const daysAgo = (days: number) => moment(today).subtract(days, 'days').format(DAY_FORMAT);
    const recent = useSessionsQuery({ playerId, type: 'bowling', fromDay: daysAgo(WINDOW_DAYS), limit: MOST_IN_WINDOW });
    // Older sessions add no load, but they tell the rule that the bowler is not new.
    const earlier = useSessionsQuery({ playerId, type: 'bowling', toDay: daysAgo(WINDOW_DAYS + 1), limit: EARLIER_SESSIONS });
    const model = useInsightsQuery(playerId);

    const assessed = useMemo(() => {
        if (!recent.data || !earlier.data) return null;
        const now = moment.min(moment(), moment(today).endOf('day'));
        const input = {
            sessions: [...recent.data, ...earlier.data],
            usualWeeklyDeliveries,
            now: now.valueOf(),
            utcOffsetMin: now.utcOffset(),
        };
        return { workload: assessWorkload(input), risks: riskInsights(playerId, input) };
    }, [recent.data, earlier.data, playerId, usualWeeklyDeliveries, today]);

    const risks: Insight[] = assessed?.risks ?? [];
    const modelCards: Insight[] = (model.data ?? []).filter((card) => card.source === 'model');
    const queries = [recent, earlier, model];

    return {
        workload: assessed?.workload ?? null,
        risks,
        modelCards,
        loading: queries.some((query) => query.isLoading),
        failed: queries.some((query) => query.isError),
        reload: () => queries.forEach((query) => query.refetch()),
    };
}

export type PlayerInsights = ReturnType<typeof usePlayerInsights>;
