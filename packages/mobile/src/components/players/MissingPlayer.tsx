import { router } from 'expo-router';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { EmptyState, ReadFailure, Reading } from '../common';

/** Stands in for the page of a player who is not on the roster, or not yet. */
export function MissingPlayer() {
    const roster = useTodaysRoster();
    if (roster.isError) return <ReadFailure onRetry={roster.refetch} />;
    if (!roster.data) return <Reading label="Loading player" />;
    return (
        <EmptyState
            icon="link-variant-off"
            title="Not linked"
            message="Ask this player for their invite code to see their sessions."
            action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        />
    );
}
