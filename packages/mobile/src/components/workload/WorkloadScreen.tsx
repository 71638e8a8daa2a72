import { wordedFor } from '@cricket/shared/training';
import { useLocalSearchParams } from 'expo-router';
import { type Player, usePlayer, useReader, useWorkload } from '../../hooks/useWorkload';
import { Caption, ReadFailure, Reading, Screen, Section } from '../common';
import { MissingPlayer } from '../players/MissingPlayer';
import { LeftToday } from './LeftToday';
import { LimitsCard } from './LimitsCard';
import { PlanCard } from './PlanCard';

/** A bowler's plan and limits, for themselves or their coach. */
export function WorkloadScreen() {
    const player = usePlayer(useLocalSearchParams<{ id: string }>().id);
    return (
        <Screen narrow title="Plan and limits">
            {player ? <PlanAndLimits player={player} /> : <MissingPlayer />}
        </Screen>
    );
}

function PlanAndLimits({ player }: { player: Player }) {
    const { training, failed, reload } = useWorkload(player);
    const reader = useReader();
    if (failed) return <ReadFailure onRetry={reload} />;
    if (!training) return <Reading label="Loading sessions" />;

    const { workload, plan, complete } = training;
    return (
        <>
            <Section title={reader === 'coach' ? player.displayName : undefined}>
                {complete ? (
                    <>
                        <LeftToday workload={workload} />
                        <Caption>A limit, not a target or a promise against injury.</Caption>
                    </>
                ) : (
                    <Caption>{wordedFor(reader, 'The plan appears once your sessions have reached this phone.')}</Caption>
                )}
            </Section>
            {complete ? <PlanCard player={player} workload={workload} plan={plan} /> : null}
            <LimitsCard player={player} workload={workload} />
        </>
    );
}
