import type { RosterPlayer } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { Caption, ReadFailure, Section } from '../common';
import { InsightCard } from '../insights/InsightCard';
import { useRoster } from '../players/useRoster';
import { INSIGHT_OF_THE_DAY, insightOfTheDay } from './insightOfTheDay';

type Props = ReturnType<typeof usePlayerInsights> & { about?: string; whenEmpty: string };

export function DailyInsight({ training, risks, modelCards, loading, about, whenEmpty }: Props) {
    if (!training || loading) return null;
    const { atRisk, today } = training.workload;
    const insight = insightOfTheDay(atRisk ? risks : [], modelCards, today);
    return insight ? (
        <InsightCard insight={insight} caption={about ? `${INSIGHT_OF_THE_DAY} · ${about}` : INSIGHT_OF_THE_DAY} />
    ) : (
        <Section title={INSIGHT_OF_THE_DAY}>
            <Caption>{whenEmpty}</Caption>
        </Section>
    );
}

const latestFirst = (a: RosterPlayer, b: RosterPlayer) => (b.lastSessionAt ?? '').localeCompare(a.lastSessionAt ?? '');

/** A coach's is that of the player most at risk, or else of whoever trained last. */
export function CoachInsight() {
    const { roster = [] } = useRoster();
    const player = roster.find(({ atRisk }) => atRisk) ?? [...roster].sort(latestFirst)[0];
    return player ? <PlayerInsight key={player.id} player={player} /> : null;
}

function PlayerInsight({ player }: { player: RosterPlayer }) {
    const insights = usePlayerInsights(player);
    if (insights.failed) return <ReadFailure onRetry={insights.reload} />;
    return (
        <DailyInsight
            {...insights}
            about={player.displayName}
            whenEmpty="A warning about a player’s workload appears here, or else an insight of whoever trained last."
        />
    );
}
