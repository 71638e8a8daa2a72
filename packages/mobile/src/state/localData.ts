import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Cached reads of the phone's database. Each domain injects its own queries, which run again when a write touches their tag. */
export const localData = createApi({
    reducerPath: 'localData',
    baseQuery: fakeBaseQuery<{ message: string }>(),
    tagTypes: [],
    endpoints: () => ({}),
});
