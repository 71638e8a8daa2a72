import type { UserProfile } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { useToday } from '../../hooks/useToday';
import { CardGrid, Section } from '../common';
import { Caption } from '../history/Caption';
import { ReadFailure } from '../history/ReadFailure';
import { InsightCard } from '../insights/InsightCard';
import { insightOfTheDay } from './insightOfTheDay';
import { WorkloadCard } from './WorkloadCard';

const TITLE = 'Insight of the day';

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
                <InsightCard insight={insight} caption={TITLE} />
            ) : (
                <Section title={TITLE}>
                    <Caption>After a session, ask for its insights to see your strengths and what to work on.</Caption>
                </Section>
            )}
        </CardGrid>
    );
}
