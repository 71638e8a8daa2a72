import type { UserProfile } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { EmptyState, ReadFailure, Reading, Screen } from '../common';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { InsightList } from './InsightList';

export function InsightsScreen() {
    const profile = useAppSelector(selectProfile);
    return <Screen onRefresh={() => sync.refresh()}>{profile && <Insights profile={profile} />}</Screen>;
}

function Insights({ profile }: { profile: UserProfile }) {
    const { risks, modelCards, loading, failed, reload } = usePlayerInsights(profile);
    const cards = [...risks, ...modelCards];
    if (failed) return <ReadFailure onRetry={reload} />;
    if (loading) return <Reading label="Loading insights" />;
    if (cards.length) return <InsightList cards={cards} />;
    return (
        <AfterFirstPull what="sessions">
            <EmptyState
                icon="lightbulb-outline"
                title="No insights yet"
                message="Cards appear here when a session stands out from your others, or your bowling load is high. A trend takes 5 sessions."
                action={{ label: 'Choose a session', onPress: () => router.navigate('/history') }}
            />
        </AfterFirstPull>
    );
}
