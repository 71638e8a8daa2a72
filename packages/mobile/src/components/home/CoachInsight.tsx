import type { RosterPlayer } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import { useToday } from '../../hooks/useToday';
import { Caption, ReadFailure, Section } from '../common';
import { InsightCard } from '../insights/InsightCard';
import { useRoster } from '../players/useRoster';
import { INSIGHT_OF_THE_DAY, insightOfTheDay } from './insightOfTheDay';

const mostPressingFirst = (a: RosterPlayer, b: RosterPlayer) =>
    Number(b.atRisk) - Number(a.atRisk) || (b.lastSessionAt ?? '').localeCompare(a.lastSessionAt ?? '');

/** A coach's Insight of the day: that of a player at risk, or else of whoever trained last. */
export function CoachInsight() {
    const { roster = [] } = useRoster();
    const [player] = [...roster].sort(mostPressingFirst);
    return player ? <PlayerInsight key={player.id} player={player} /> : null;
}

function PlayerInsight({ player }: { player: RosterPlayer }) {
    const today = useToday();
    const { risks, modelCards, loading, failed, reload } = usePlayerInsights(player);
    if (failed) return <ReadFailure onRetry={reload} />;
    if (loading) return null;

    const insight = insightOfTheDay(player.atRisk ? risks : [], modelCards, today);
    return insight ? (
        <InsightCard insight={insight} caption={`${INSIGHT_OF_THE_DAY} · ${player.displayName}`} />
    ) : (
        <Section title={INSIGHT_OF_THE_DAY}>
            <Caption>A warning about a player’s workload appears here, or else an insight of whoever trained last.</Caption>
        </Section>
    );
}
