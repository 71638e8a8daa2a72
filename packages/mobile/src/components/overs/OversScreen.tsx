import { router, useLocalSearchParams } from 'expo-router';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { usePlayer, useReader } from '../../hooks/useWorkload';
import { EmptyState, ReadFailure, Reading, Screen } from '../common';
import { distinctName } from '../players/playerNames';
import { OversSheet } from './OversSheet';

/** Overs with no sensor: those of the player in the address, or else of a coach's whole squad. */
export function OversScreen() {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const player = usePlayer(id);
    const roster = useTodaysRoster({ skip: useReader() !== 'coach' });
    const title = id ? 'Add overs' : 'Match overs';
    const rows = (!id && roster.data) || [];
    const squad = rows
        .map((row) => ({ ...row, shownName: distinctName(row, rows) }))
        .sort((a, b) => a.shownName.localeCompare(b.shownName));
    if (player || squad.length) return <OversSheet title={title} players={player ? [player] : squad} />;

    return (
        <Screen narrow title={title}>
            {roster.isLoading ? (
                <Reading label="Loading players" />
            ) : roster.isError ? (
                <ReadFailure onRetry={roster.refetch} />
            ) : (
                <EmptyState
                    icon="account-group-outline"
                    title="No players"
                    message="Overs are added by a player, or by their coach."
                    action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
                />
            )}
        </Screen>
    );
}
