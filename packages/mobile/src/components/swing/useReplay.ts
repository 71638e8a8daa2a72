import type { MotionEvent } from '@cricket/shared/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../../state/store';
import { useReplayQuery } from '../../state/swings/swingQueries';
import { selectSync } from '../../state/sync/syncSlice';

/** Only what the replay depends on, so that setting the swing aside does not load it again. */
const swingOf = ({ sensorId, peakAtMs, mount, clipped, technique }: MotionEvent) => ({
    sensorId,
    peakAtMs,
    mount,
    clipped,
    technique,
});

/** With neither `frames` nor `lack`, it is loading. */
export function useReplay(sessionId: string | undefined, event: MotionEvent | undefined) {
    const online = useAppSelector((state) => selectSync(state).online);
    const { currentData, isError, isFetching, refetch } = useReplayQuery(
        sessionId && event ? { sessionId, swing: swingOf(event), online } : skipToken
    );
    const lack = isError ? ('failed' as const) : currentData?.lack;
    return { frames: currentData?.frames, lack: isFetching ? undefined : lack, retry: refetch };
}
