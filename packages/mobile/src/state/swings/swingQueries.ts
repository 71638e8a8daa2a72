import type { MotionEvent } from '@cricket/shared/contract';
import { findFastestSessionId, type SwingKind } from '../../db/trainingReads';
import { sync } from '../../services/sync/instance';
import type { ReplayedSwing, SwingReplay } from '../../services/sync/swingReplay';
import { asQueryResult, localData } from '../localData';

/** Only what the replay depends on, so that setting the swing aside does not load it again. */
export const replayArgs = (sessionId: string, { sensorId, peakAtMs, mount, clipped, technique }: MotionEvent, online: boolean) => ({
    sessionId,
    swing: { sensorId, peakAtMs, mount, clipped, technique },
    online,
});

export const swingQueries = localData.injectEndpoints({
    endpoints: (build) => ({
        /** `online` is part of the key, so that a replay is asked for again when the signal returns. */
        replay: build.query<SwingReplay, { sessionId: string; swing: ReplayedSwing; online: boolean }>({
            queryFn: ({ sessionId, swing }) => asQueryResult(sync.loadReplay(sessionId, swing)),
            keepUnusedDataFor: 0,
        }),
        fastestSessionId: build.query<string | null, SwingKind>({
            queryFn: (kind) => asQueryResult(sync.read(null, (sql, ownerId) => findFastestSessionId(sql, ownerId, kind))),
            providesTags: ['sessions'],
        }),
    }),
});

export const { useReplayQuery, useFastestSessionIdQuery } = swingQueries;
