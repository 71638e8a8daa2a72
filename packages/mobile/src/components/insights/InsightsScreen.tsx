import type { UserProfile } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, EmptyState, Loading, Screen } from '../common';
import { ReadFailure } from '../history/ReadFailure';
import { InsightCards } from './InsightCards';

const PAGE_SIZE = 12;

export function InsightsScreen() {
    const profile = useAppSelector(selectProfile);
    return profile && <Insights profile={profile} />;
}

function Insights({ profile }: { profile: UserProfile }) {
    const { risks, modelCards, loading, failed, reload } = usePlayerInsights(profile.id, profile.usualWeeklyDeliveries ?? null);
    const [shown, setShown] = useState(PAGE_SIZE);
    const cards = [...risks, ...modelCards.slice(0, shown)];

    return (
        <Screen onRefresh={() => sync.refresh()}>
            {failed && <ReadFailure onRetry={reload} />}
            {loading && <Loading label="Loading insights" />}
            <InsightCards playerId={profile.id} cards={cards} />
            {modelCards.length > shown && (
                <ActionButton kind="text" onPress={() => setShown(shown + PAGE_SIZE)}>
                    Show older
                </ActionButton>
            )}
            {!loading && !failed && !cards.length && (
                <EmptyState
                    icon="lightbulb-outline"
                    title="No insights yet"
                    message="Open a session and ask for its insights. Warnings about bowling workload appear here by themselves."
                    action={{ label: 'Choose a session', onPress: () => router.navigate('/history') }}
                />
            )}
        </Screen>
    );
}
