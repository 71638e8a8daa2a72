import { router, useLocalSearchParams } from 'expo-router';
import { selectProfile } from '../../state/account/accountSlice';
import { useSessionDetailQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { EmptyState, Loading, Screen } from '../common';
import { ReadFailure } from '../history/ReadFailure';
import { SessionSummary } from './SessionSummary';

export function SummaryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const profile = useAppSelector(selectProfile);
    const { currentData: detail, isError, isFetching, refetch } = useSessionDetailQuery(id);
    if (!profile) return null;
    if (detail) return <SessionSummary key={id} {...detail} viewer={profile} onReload={refetch} />;

    return (
        <Screen title="Summary">
            {isFetching && <Loading label="Loading session" />}
            {!isFetching && isError && <ReadFailure onRetry={refetch} />}
            {!isFetching && !isError && (
                <EmptyState
                    icon="file-question-outline"
                    title="Session not found"
                    message="It was deleted, is no longer shared with you, or has not reached this phone yet."
                    action={{ label: 'Go to History', onPress: () => router.dismissTo('/history') }}
                />
            )}
        </Screen>
    );
}
