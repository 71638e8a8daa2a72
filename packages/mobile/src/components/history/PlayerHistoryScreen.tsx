import type { RosterPlayer } from '@cricket/shared/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { NO_FILTERS } from '../../state/historyFilters/historyFiltersSlice';
import { useRosterQuery } from '../../state/links/linkQueries';
import { EmptyState, Loading, Screen } from '../common';
import { WorkloadCard } from '../home/WorkloadCard';
import { InsightCards } from '../insights/InsightCards';
import { PlayerIntro } from '../players/PlayerIntro';
import { UnlinkButton } from '../players/UnlinkButton';
import { ReadFailure } from './ReadFailure';
import { SessionList } from './SessionList';

// Enough for the cards of the last request; the rest would bury the sessions.
const LATEST_CARDS = 3;

/** A coach's view of one linked player. */
export function PlayerHistoryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const roster = useRosterQuery();
    const player = roster.data?.find((candidate) => candidate.id === id);
    if (player) return <LinkedPlayer key={player.id} player={player} />;

    return (
        <Screen title="Player">
            {roster.isLoading && <Loading label="Loading player" />}
            {roster.isError && <ReadFailure onRetry={roster.refetch} />}
            {roster.isSuccess && (
                <EmptyState
                    icon="link-variant-off"
                    title="Not linked"
                    message="Ask this player for their invite code to see their sessions."
                    action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
                />
            )}
        </Screen>
    );
}

function LinkedPlayer({ player }: { player: RosterPlayer }) {
    const [filters, setFilters] = useState(NO_FILTERS);
    const { workload, risks, modelCards } = usePlayerInsights(player.id, player.usualWeeklyDeliveries ?? null);
    return (
        <Screen title={player.displayName} action={<UnlinkButton player={player} />} scroll={false}>
            <SessionList
                scope={{ playerId: player.id }}
                filters={filters}
                onFiltersChange={setFilters}
                header={
                    <>
                        <PlayerIntro player={player} />
                        {workload && workload.chronic > 0 && <WorkloadCard workload={workload} />}
                        <InsightCards playerId={player.id} cards={[...risks, ...modelCards.slice(0, LATEST_CARDS)]} />
                    </>
                }
                empty={
                    <EmptyState
                        icon="cricket"
                        title="No sessions yet"
                        message={`Sessions appear here once ${player.displayName} has recorded and synced one.`}
                    />
                }
            />
        </Screen>
    );
}
