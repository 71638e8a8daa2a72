import type { RosterPlayer } from '@cricket/shared/contract';
import { usePlayerInsights } from '../../hooks/usePlayerInsights';
import type { Player } from '../../hooks/useWorkload';
import { Caption, ReadFailure, Section } from '../common';
import { InsightCard } from '../insights/InsightCard';
import { useRoster } from '../players/useRoster';
import { INSIGHT_OF_THE_DAY, insightOfTheDay } from './insightOfTheDay';

export function DailyInsight({ player, about, whenEmpty }: { player: Player; about?: string; whenEmpty: string }) {
    const { training, risks, modelCards, loading, failed, reload } = usePlayerInsights(player);
    if (failed) return <ReadFailure onRetry={reload} />;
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
    return player ? (
        <DailyInsight
            key={player.id}
            player={player}
            about={player.displayName}
            whenEmpty="A warning about a player’s workload appears here, or else an insight of whoever trained last."
        />
    ) : null;
}
