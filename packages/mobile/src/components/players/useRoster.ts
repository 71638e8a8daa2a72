import type { RosterPlayer } from '@cricket/shared/contract';
import { useMemo } from 'react';
import { useRosterQuery } from '../../state/links/linkQueries';

const atRiskFirst = (a: RosterPlayer, b: RosterPlayer) =>
    Number(b.atRisk) - Number(a.atRisk) || a.displayName.localeCompare(b.displayName);

/** The coach's players, those at risk first. Undefined while loading. */
export function useRoster(): RosterPlayer[] | undefined {
    const { data } = useRosterQuery();
    return useMemo(() => data && [...data].sort(atRiskFirst), [data]);
}
