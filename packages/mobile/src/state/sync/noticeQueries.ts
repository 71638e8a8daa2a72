import { listNotices, type SyncNotice } from '../../db/notices';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

export const { useNoticesQuery } = localData.injectEndpoints({
    endpoints: (build) => ({
        notices: build.query<SyncNotice[], void>({
            queryFn: () => asQueryResult(sync.read([], listNotices)),
            providesTags: ['notices'],
        }),
    }),
});
