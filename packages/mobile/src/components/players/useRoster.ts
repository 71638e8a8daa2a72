import type { RosterPlayer } from '@cricket/shared/contract';
import { worstFirst } from '@cricket/shared/training';
import { useMemo } from 'react';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';

const mostPressingFirst = (a: RosterPlayer, b: RosterPlayer) => worstFirst(a, b) || a.displayName.localeCompare(b.displayName);

/** The coach's players, worst first. `roster` is undefined until they have been read. */
export function useRoster() {
    const { data, isError, refetch } = useTodaysRoster();
    const roster = useMemo(() => data && [...data].sort(mostPressingFirst), [data]);
    return { roster, failed: isError, reload: refetch };
}
