import type { UserProfile } from '@cricket/shared/contract';
import { memo } from 'react';
import { useOnceReady } from '../../hooks/useAfterFirstPaint';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { selectHistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { ownSessions } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { useSessionList } from '../history/useSessionList';
import { useLatestSession } from '../home/LatestSessionCard';

/** Once the first screen has had its turn, keeps what the tabs show in memory, so that each opens with its content. */
export const ReadAhead = memo(function ReadAhead({ profile }: { profile: UserProfile }) {
    return useOnceReady(false) && <TabData profile={profile} />;
});

function TabData({ profile }: { profile: UserProfile }) {
    useLatestSession(profile);
    useSessionList(ownSessions(profile), useAppSelector(selectHistoryFilters));
    return profile.role !== 'coach' && <PlayerData profile={profile} />;
}

function PlayerData({ profile }: { profile: UserProfile }) {
    usePlayerInsights(profile);
    return null;
}
