import type { Insight } from '@cricket/shared/contract';
import { useState } from 'react';
import { ActionButton } from '../common';
import { InsightCard } from './InsightCard';

const PAGE_SIZE = 9;

/** The first `atFirst` cards, and a button for the rest. */
export function InsightList({ cards, atFirst = PAGE_SIZE }: { cards: Insight[]; atFirst?: number }) {
    const [added, setAdded] = useState(0);
    const shown = cards.slice(0, atFirst + added);
    const hidden = cards.length - shown.length;
    return (
        <>
            {shown.map((card) => (
                <InsightCard key={card.id} insight={card} />
            ))}
            {hidden > 0 && (
                <ActionButton kind="tonal" icon="lightbulb-outline" onPress={() => setAdded(added + PAGE_SIZE)}>
                    {`${shown.length ? 'More insights' : 'Show insights'} (${hidden})`}
                </ActionButton>
            )}
        </>
    );
}
