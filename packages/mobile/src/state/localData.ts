import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Cached reads of the phone's database. Each domain injects its own queries, which run again when a write touches their tag. */
export const localData = createApi({
    reducerPath: 'localData',
    baseQuery: fakeBaseQuery<{ message: string }>(),
    tagTypes: ['sessions', 'links', 'insights', 'notices'],
    endpoints: () => ({}),
});

export async function asQueryResult<T>(read: Promise<T>): Promise<{ data: T } | { error: { message: string } }> {
    try {
        // Otherwise the store walks all of it, such as a session's every event, to freeze each part.
        return { data: Object.freeze(await read) };
    } catch (error) {
        return { error: { message: error instanceof Error ? error.message : "Couldn't read this phone's storage." } };
    }
}
