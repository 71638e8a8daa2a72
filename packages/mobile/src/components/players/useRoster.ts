import type { RosterPlayer } from '@cricket/shared/contract';
import { useMemo } from 'react';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';

const atRiskFirst = (a: RosterPlayer, b: RosterPlayer) =>
    Number(b.atRisk) - Number(a.atRisk) || a.displayName.localeCompare(b.displayName);

/** The coach's players, those at risk first. `roster` is undefined until they have been read. */
export function useRoster() {
    const { data, isError, refetch } = useTodaysRoster();
    const roster = useMemo(() => data && [...data].sort(atRiskFirst), [data]);
    return { roster, failed: isError, reload: refetch };
}
