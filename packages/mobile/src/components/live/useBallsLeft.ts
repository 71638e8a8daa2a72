import type { BallsLeft } from '@cricket/shared/training';
import { useEffect, useMemo } from 'react';
import type { RosterRow } from '../../db/roster';
import { type Player, useWorkload } from '../../hooks/useWorkload';
import { announcer } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';

const isRosterRow = (player: Player): player is RosterRow => 'loadIsCurrent' in player;

/** What a bowler had left today before this session, or null while that is not known. The announcer is told too. */
export function useBallsLeft(recording: Recording, player: Player | undefined): BallsLeft | null {
    const bowler = recording.details.type === 'bowling' ? player : undefined;
    const row = bowler && isRosterRow(bowler) ? bowler : undefined;
    const { training } = useWorkload(row ? undefined : bowler);
    const left = useMemo(() => {
        if (row) return row.loadIsCurrent ? { balls: row.ballsLeftToday, reason: row.leftReason } : null;
        return training?.complete ? training.workload.left : null;
    }, [row, training]);
    useEffect(() => announcer.setLeft(recording, left), [recording, left]);
    return left;
}
