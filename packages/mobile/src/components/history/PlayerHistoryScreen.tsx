import type { RosterPlayer } from '@cricket/shared/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useHasBeen } from '../../hooks/useHasBeen';
import { type PlayerInsights, usePlayerInsights } from '../../hooks/usePlayerInsights';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { NO_FILTERS } from '../../state/historyFilters/historyFiltersSlice';
import { EmptyState, IconTarget, ReadFailure, Screen, Section } from '../common';
import { ExportRow, ReportRow } from '../export/ExportRows';
import { InsightList } from '../insights/InsightList';
import { MissingPlayer } from '../players/MissingPlayer';
import { PlayerIntro } from '../players/PlayerIntro';
import { UnlinkButton } from '../players/UnlinkButton';
import { WorkloadCard } from '../workload/WorkloadCard';
import { SessionList } from './SessionList';

export function PlayerHistoryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const roster = useTodaysRoster();
    const player = roster.data?.find((candidate) => candidate.id === id);
    if (player) return <PlayerPage key={player.id} player={player} />;

    return (
        <Screen title="Player">
            <MissingPlayer />
        </Screen>
    );
}

/** A coach's view of one player, on a screen of its own or beside the squad. */
export function PlayerPage({ player }: { player: RosterPlayer }) {
    const [filters, setFilters] = useState(NO_FILTERS);
    const insights = usePlayerInsights(player);
    const overviewIsRead = useHasBeen(insights.isRead);
    const action = player.managed ? (
        <IconTarget icon="pencil-outline" label="Edit player" onPress={() => router.navigate(`/edit-player/${player.id}`)} />
    ) : (
        <UnlinkButton player={player} />
    );
    return (
        <Screen title={player.displayName} action={action} scroll={false}>
            <SessionList
                scope={{ playerId: player.id }}
                filters={filters}
                onFiltersChange={setFilters}
                header={<PlayerOverview player={player} insights={insights} />}
                headerIsLoading={!overviewIsRead}
                empty={<NothingHere player={player} />}
            />
        </Screen>
    );
}

/** Only a current risk is open at first, since more cards would bury the sessions. */
function PlayerOverview({ player, insights }: { player: RosterPlayer; insights: PlayerInsights }) {
    const { training, risks, modelCards, failed, reload } = insights;
    return (
        <>
            <PlayerIntro player={player} />
            {failed && <ReadFailure onRetry={reload} />}
            {training && <WorkloadCard playerId={player.id} training={training} />}
            <Section>
                <ReportRow player={player} />
                {player.managed && <ExportRow title="Export their data" playerId={player.id} />}
            </Section>
            <InsightList cards={[...risks, ...modelCards]} atFirst={training?.workload.atRisk ? 1 : 0} />
        </>
    );
}

/** The roster reaches the phone first, so it can know of sessions that are still to come. */
function NothingHere({ player: { displayName, lastSessionAt, managed } }: { player: RosterPlayer }) {
    return lastSessionAt ? (
        <EmptyState
            icon="cloud-download-outline"
            title="Not on this phone yet"
            message={`The sessions of ${displayName} appear here as soon as they have been fetched.`}
        />
    ) : (
        <EmptyState
            icon="cricket"
            title="No sessions yet"
            message={
                managed
                    ? `Record for ${displayName}, or add their overs.`
                    : `Sessions appear here once ${displayName} has recorded and synced one.`
            }
        />
    );
}
