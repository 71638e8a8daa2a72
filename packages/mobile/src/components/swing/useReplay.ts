import type { MotionEvent } from '@cricket/shared/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../../state/store';
import { replayArgs, useReplayQuery } from '../../state/swings/swingQueries';
import { selectSync } from '../../state/sync/syncSlice';

/** With neither `frames` nor `lack`, it is loading. */
export function useReplay(sessionId: string | undefined, event: MotionEvent | undefined) {
    const online = useAppSelector((state) => selectSync(state).online);
    const { currentData, isError, isFetching, refetch } = useReplayQuery(
        sessionId && event ? replayArgs(sessionId, event, online) : skipToken
    );
    const lack = isError ? ('failed' as const) : currentData?.lack;
    return { frames: currentData?.frames, lack: isFetching ? undefined : lack, retry: refetch };
}
