import { type Career, findCareer } from '../../db/career';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

export const { useCareerQuery } = localData.injectEndpoints({
    endpoints: (build) => ({
        career: build.query<Career | null, string>({
            queryFn: (playerId) => asQueryResult(sync.read(null, (sql, ownerId) => findCareer(sql, ownerId, playerId))),
            providesTags: ['sessions'],
            keepUnusedDataFor: 0,
        }),
    }),
});
