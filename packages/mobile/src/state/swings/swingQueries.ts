import { findFastestSessionId, type SwingKind } from '../../db/trainingReads';
import { sync } from '../../services/sync/instance';
import type { ReplayedSwing, SwingReplay } from '../../services/sync/swingReplay';
import { asQueryResult, localData } from '../localData';

const swingQueries = localData.injectEndpoints({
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
