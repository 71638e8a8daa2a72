import { router, useLocalSearchParams } from 'expo-router';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { selectProfile } from '../../state/account/accountSlice';
import { useSessionDetailQuery } from '../../state/sessions/sessionQueries';
import { draftChanged } from '../../state/sessionDraft/sessionDraftSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { ActionButton, EmptyState, ReadFailure, Reading, Screen } from '../common';
import { isTypedIn } from '../history/sessionText';
import { SessionActions } from './SessionActions';
import { SessionSummary } from './SessionSummary';

export function SummaryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const profile = useAppSelector(selectProfile);
    const { currentData: detail, isError, isFetching, refetch } = useSessionDetailQuery(id);
    const dispatch = useAppDispatch();
    const nextRoute = useNextSessionRoute();
    if (!profile) return null;

    const content = () => {
        if (detail) return <SessionSummary key={id} {...detail} viewer={profile} onReload={refetch} />;
        if (isFetching) return <Reading label="Loading session" />;
        if (isError) return <ReadFailure onRetry={refetch} />;
        return (
            <EmptyState
                icon="file-question-outline"
                title="Session not found"
                message="It was deleted, is no longer shared with you, or has not reached this phone yet."
                action={{ label: 'Go to History', onPress: () => router.dismissTo('/history') }}
            />
        );
    };

    const session = detail?.session;
    return (
        <Screen
            title="Summary"
            scroll={false}
            action={session && <SessionActions session={session} />}
            footer={
                session?.recordedBy === profile.id &&
                session.playerId !== profile.id &&
                !isTypedIn(session) && (
                    <ActionButton
                        kind="filled"
                        icon="account-arrow-right"
                        onPress={() => {
                            dispatch(draftChanged({ type: session.type, label: session.label }));
                            router.replace(nextRoute);
                        }}
                    >
                        Next player
                    </ActionButton>
                )
            }
        >
            {content()}
        </Screen>
    );
}
