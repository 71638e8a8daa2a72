import type { UserProfile } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { useToday } from '../../hooks/useToday';
import { Section } from '../common';
import { Caption } from '../history/Caption';
import { ReadFailure } from '../history/ReadFailure';
import { InsightCards } from '../insights/InsightCards';
import { insightOfTheDay } from './insightOfTheDay';
import { WorkloadCard } from './WorkloadCard';

const TITLE = 'Insight of the day';

export function PlayerDashboard({ profile }: { profile: UserProfile }) {
    const today = useToday();
    const { workload, risks, modelCards, failed, reload } = usePlayerInsights(profile.id, profile.usualWeeklyDeliveries ?? null);
    if (failed) return <ReadFailure onRetry={reload} />;
    if (!workload) return null;

    const insight = insightOfTheDay(workload.atRisk ? risks : [], modelCards, today);
    return (
        <>
            <WorkloadCard workload={workload} />
            {insight ? (
                <InsightCards playerId={profile.id} cards={[insight]} caption={TITLE} />
            ) : (
                <Section title={TITLE}>
                    <Caption>After a session, ask for its insights to see your strengths and what to work on.</Caption>
                </Section>
            )}
        </>
    );
}
