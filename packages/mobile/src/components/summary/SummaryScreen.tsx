import { router, useLocalSearchParams } from 'expo-router';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { selectProfile } from '../../state/account/accountSlice';
import { useSessionDetailQuery } from '../../state/sessions/sessionQueries';
import { draftChanged } from '../../state/sessionDraft/sessionDraftSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { ActionButton, EmptyState, ReadFailure, Reading, Screen, usePane } from '../common';
import { isTypedIn } from '../history/sessionText';
import { SessionActions } from './SessionActions';
import { SessionSummary } from './SessionSummary';

export const SummaryScreen = () => <Summary id={useLocalSearchParams<{ id: string }>().id} />;

/** On a screen of its own, or beside History. */
export function Summary({ id }: { id: string }) {
    const pane = usePane();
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
                action={pane ? undefined : { label: 'Go to History', onPress: () => router.dismissTo('/history') }}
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
                !pane &&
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
