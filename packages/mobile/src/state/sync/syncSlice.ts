import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { IDLE_STATUS, type SyncStatus } from '../../services/sync/syncStatus';

export const syncSlice = createSlice({
    name: 'sync',
    initialState: IDLE_STATUS,
    reducers: { syncChanged: (_, action: PayloadAction<SyncStatus>) => action.payload },
    selectors: { selectSync: (sync) => sync, selectFirstPull: (sync) => sync.firstPull },
});

export const { selectSync, selectFirstPull } = syncSlice.selectors;
