import type { UserProfile } from '@cricket/shared/contract';
import {
    assessWorkload,
    localDay,
    riskInsights,
    type Workload,
    WORKLOAD_RULE,
    type WorkloadSession,
} from '@cricket/shared/training';
import moment from 'moment';
import { useMemo } from 'react';
import { sync } from '../services/sync/instance';
import { useInsightsQuery, useTrainingQuery } from '../state/sessions/sessionQueries';
import { useAppSelector } from '../state/store';
import { selectFirstPull } from '../state/sync/syncSlice';
import { DAY_FORMAT, useToday } from './useToday';

export interface Training {
    workload: Workload;
    /** Counted shots on each of the workload's days. */
    shots: number[];
}

function shotsByDay(sessions: WorkloadSession[], { days }: Workload): number[] {
    const shots = new Map(days.map(({ date }) => [date, 0]));
    for (const { type, startedAt, utcOffsetMin, eventCount } of sessions) {
        const date = localDay(startedAt, utcOffsetMin);
        const soFar = shots.get(date);
        if (type === 'batting' && soFar !== undefined) shots.set(date, soFar + eventCount);
    }
    return [...shots.values()];
}

/** A player's workload and cards. The injury rule runs here, on the phone's own sessions, so it needs no server. */
export function usePlayerInsights({ id: playerId, usualWeeklyDeliveries }: Pick<UserProfile, 'id' | 'usualWeeklyDeliveries'>) {
    const today = useToday();
    const fromDay = moment(today).subtract(WORKLOAD_RULE.chronicDays, 'days').format(DAY_FORMAT);
    const recent = useTrainingQuery({ playerId, fromDay });
    // Half of a history that is still arriving on a new phone can look like a spike in load.
    const arriving = useAppSelector(selectFirstPull) === 'waiting';
    const model = useInsightsQuery(playerId);

    const assessed = useMemo(() => {
        if (!recent.data || arriving) return { training: null, risks: [] };
        const now = moment.min(moment(sync.now()), moment(today).endOf('day'));
        const input = { sessions: recent.data, usualWeeklyDeliveries, now: now.valueOf(), utcOffsetMin: now.utcOffset() };
        const workload = assessWorkload(input);
        const training: Training = { workload, shots: shotsByDay(recent.data, workload) };
        return { training, risks: riskInsights(playerId, workload) };
    }, [recent.data, arriving, playerId, usualWeeklyDeliveries, today]);

    return {
        ...assessed,
        modelCards: (model.data ?? []).filter((card) => card.source === 'model'),
        loading: arriving || recent.isLoading || model.isLoading,
        failed: recent.isError || model.isError,
        reload: () => [recent, model].forEach((query) => query.refetch()),
    };
}
