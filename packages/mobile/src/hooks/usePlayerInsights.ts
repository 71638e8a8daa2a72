import type { Insight } from '@cricket/shared/contract';
import { riskInsights } from '@cricket/shared/training';
import { useMemo } from 'react';
import { useInsightsQuery } from '../state/sessions/sessionQueries';
import { type Player, useReader, useWorkload } from './useWorkload';

/** The cards come newest first. An older one on the same subject stays on its own session's Summary. */
const newestOfEachFinding = (cards: Insight[]) =>
    cards.filter(
        ({ superseded, evidence }, index) =>
            !superseded || !evidence || !cards.slice(0, index).some((newer) => newer.evidence?.title === evidence.title)
    );

export type PlayerInsights = ReturnType<typeof usePlayerInsights>;

/** A player's workload, the rule's cards about it, and the model's cards. */
export function usePlayerInsights(player: Player) {
    const { training, isRead, failed, reload } = useWorkload(player);
    const reader = useReader();
    const model = useInsightsQuery(player.id);
    const risks = useMemo(
        () => (training ? riskInsights(player.id, training.workload, reader) : []),
        [player.id, training, reader]
    );

    return {
        training,
        risks,
        modelCards: newestOfEachFinding(model.data ?? []),
        isRead: isRead && !model.isLoading,
        loading: !training || model.isLoading,
        failed: failed || model.isError,
        reload: () => [reload, model.refetch].forEach((refetch) => refetch()),
    };
}
