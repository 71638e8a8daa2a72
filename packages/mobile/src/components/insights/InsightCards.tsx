import type { Insight } from '@cricket/shared/contract';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';
import { InsightCard } from './InsightCard';

const NAMED_SOURCES = 100;

export function InsightCards({ playerId, cards, caption }: { playerId: string; cards: Insight[]; caption?: string }) {
    const { data: sessions = [] } = useSessionsQuery({ playerId, limit: NAMED_SOURCES }, { skip: !cards.length });
    return cards.map((card) => <InsightCard key={card.id} insight={card} sessions={sessions} caption={caption} />);
}
