import type { SessionType } from '@cricket/shared/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountSlice } from '../account/accountSlice';

/** Days are 'YYYY-MM-DD' where the session was played, and both ends are included. */
export interface HistoryFilters {
    type?: SessionType;
    fromDay?: string;
    toDay?: string;
}

export const NO_FILTERS: HistoryFilters = {};

export const historyFiltersSlice = createSlice({
    name: 'historyFilters',
    initialState: NO_FILTERS,
    reducers: { filtersChanged: (_, action: PayloadAction<HistoryFilters>) => action.payload },
    extraReducers: (builder) =>
        // One account's filters must not hide the next one's sessions.
        builder.addCase(accountSlice.actions.accountChanged, (filters, { payload }) =>
            payload.phase === 'signedOut' ? NO_FILTERS : filters
        ),
    selectors: { selectHistoryFilters: (filters) => filters },
});

export const { filtersChanged } = historyFiltersSlice.actions;
export const { selectHistoryFilters } = historyFiltersSlice.selectors;
