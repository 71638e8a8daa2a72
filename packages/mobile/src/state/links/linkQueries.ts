import type { NamedLink, RosterPlayer } from '@cricket/shared/contract';
import moment from 'moment';
import { findPeople } from '../../db/people';
import { findRoster } from '../../db/roster';
import { sync } from '../../services/sync/instance';
import { asQueryResult, localData } from '../localData';

const linkQueries = localData.injectEndpoints({
    endpoints: (build) => ({
        links: build.query<NamedLink[], void>({
            queryFn: () => asQueryResult(sync.read([], async (sql, ownerId) => (await findPeople(sql, ownerId)).links)),
            providesTags: ['links'],
        }),
        /** Takes the day, so that the workloads move on at midnight. */
        roster: build.query<RosterPlayer[], string>({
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
