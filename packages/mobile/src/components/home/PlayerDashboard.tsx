import type { UserProfile } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { useToday } from '../../hooks/useToday';
import { Caption, CardGrid, ReadFailure, Section } from '../common';
import { InsightCard } from '../insights/InsightCard';
import { INSIGHT_OF_THE_DAY, insightOfTheDay } from './insightOfTheDay';
import { WorkloadCard } from './WorkloadCard';

export function PlayerDashboard({ profile }: { profile: UserProfile }) {
    const today = useToday();
    const { training, risks, modelCards, failed, reload } = usePlayerInsights(profile);
    if (failed) return <ReadFailure onRetry={reload} />;
    if (!training) return null;

    const insight = insightOfTheDay(training.workload.atRisk ? risks : [], modelCards, today);
    return (
        <CardGrid>
            <WorkloadCard {...training} />
            {insight ? (
                <InsightCard insight={insight} caption={INSIGHT_OF_THE_DAY} />
            ) : (
                <Section title={INSIGHT_OF_THE_DAY}>
                    <Caption>After a session, ask for its insights to see your strengths and what to work on.</Caption>
                </Section>
            )}
        </CardGrid>
    );
}
