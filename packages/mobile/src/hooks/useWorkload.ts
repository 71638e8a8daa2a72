import type { UserProfile } from '@cricket/shared/contract';
import {
    assessWorkload,
    type Bowler,
    dateOfDay,
    DAY_MS,
    dayOfDate,
    localDay,
    type Plan,
    PLAN_HISTORY_DAYS,
    planBuildUp,
    type Reader,
    type Workload,
    WORKLOAD_RULE,
    type WorkloadSession,
} from '@cricket/shared/training';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { selectProfile } from '../state/account/accountSlice';
import { useTrainingQuery } from '../state/sessions/sessionQueries';
import { useAppSelector } from '../state/store';
import { selectFirstPull } from '../state/sync/syncSlice';
import { useToday } from './useToday';
import { useTodaysRoster } from './useTodaysRoster';

/** The account's own profile, or a row of a coach's roster. */
export type Player = Bowler &
    Pick<UserProfile, 'id' | 'displayName' | 'primarySkill' | 'weeklyTarget' | 'targetSpeeds'> & {
        /** Where a coach's player last played. Their day is judged there, as on the server. */
        utcOffsetMin?: number | null;
        /** False while a coach's phone has yet to fetch this player's sessions. */
        historyHeld?: boolean;
        managed?: boolean;
    };

export interface Training {
    workload: Workload;
    plan: Plan | null;
    /** Counted shots on each of the workload's days. */
    shots: number[];
    /** False for a batter with no recent bowling, who is shown nothing of its limits. */
    bowls: boolean;
    /** False when the server may have sessions that this phone has never fetched. */
    complete: boolean;
}

export function usePlayer(id: string | null | undefined): Player | undefined {
    const profile = useAppSelector(selectProfile);
    const { data: roster } = useTodaysRoster({ skip: profile?.role !== 'coach' });
    return profile?.role === 'player' && profile.id === id ? profile : roster?.find((player) => player.id === id);
}

export const useReader = (): Reader => useAppSelector(selectProfile)?.role ?? 'player';

function shotsByDay(sessions: WorkloadSession[], { days }: Workload): number[] {
    const shots = new Map(days.map(({ date }) => [date, 0]));
    for (const { type, startedAt, utcOffsetMin, eventCount } of sessions) {
        const date = localDay(startedAt, utcOffsetMin);
        const soFar = shots.get(date);
        if (type === 'batting' && soFar !== undefined) shots.set(date, soFar + eventCount);
    }
    return [...shots.values()];
}

/** The rule runs here, on the phone's own sessions, so it needs no server. `training` is null until they have been read. */
export function useWorkload(player: Player | undefined) {
    const today = dayOfDate(useToday(player?.utcOffsetMin));
    const fromDay = dateOfDay(today - (player?.weeklyTarget ? PLAN_HISTORY_DAYS : WORKLOAD_RULE.chronicDays));
    const { currentData: sessions, isError, refetch } = useTrainingQuery(player ? { playerId: player.id, fromDay } : skipToken);
    const firstPull = useAppSelector(selectFirstPull);

    const training = useMemo((): Training | null => {
        // Half of a history that is still arriving on a new phone can look like a spike in load.
        if (!player || !sessions || firstPull === 'waiting') return null;
        const input = { ...player, sessions, now: today * DAY_MS, utcOffsetMin: 0 };
        const workload = assessWorkload(input);
        return {
            workload,
            plan: player.weeklyTarget ? planBuildUp(input, player.weeklyTarget) : null,
            shots: shotsByDay(sessions, workload),
            bowls: player.primarySkill !== 'batting' || workload.spells.length > 0,
            complete: player.historyHeld ?? firstPull === 'done',
        };
    }, [sessions, firstPull, player, today]);

    return { training, isRead: !!sessions || isError, failed: isError, reload: refetch };
}
