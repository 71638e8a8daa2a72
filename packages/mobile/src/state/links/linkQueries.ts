import type { NamedLink } from '@cricket/shared/contract';
import moment from 'moment';
import { findPeople } from '../../db/people';
import { findRoster, type RosterRow } from '../../db/roster';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

const linkQueries = localData.injectEndpoints({
    endpoints: (build) => ({
        links: build.query<NamedLink[], void>({
            queryFn: () => asQueryResult(sync.read([], async (sql, ownerId) => (await findPeople(sql, ownerId)).links)),
            providesTags: ['links'],
        }),
        /** Takes the quarter of an hour, so that each workload moves on at that player's midnight. */
        roster: build.query<RosterRow[], number>({
            queryFn: () =>
                asQueryResult(
                    sync.read([], (sql, ownerId) =>
                        findRoster(sql, ownerId, { now: sync.now(), utcOffsetMin: moment().utcOffset() })
                    )
                ),
            providesTags: ['links', 'sessions'],
        }),
    }),
});

export const { useLinksQuery, useRosterQuery } = linkQueries;
