import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { accountSlice } from './account/accountSlice';
import { historyFiltersSlice } from './historyFilters/historyFiltersSlice';
import { localData } from './localData';
import { recordingSlice } from './recording/recordingSlice';
import { sensorsSlice } from './sensors/sensorsSlice';
import { sessionDraftSlice } from './sessionDraft/sessionDraftSlice';
import { ghostSlice } from './swings/ghostSlice';
import { syncSlice } from './sync/syncSlice';

export const store = configureStore({
    reducer: combineSlices(
        accountSlice,
        ghostSlice,
        historyFiltersSlice,
        localData,
        recordingSlice,
        sensorsSlice,
        sessionDraftSlice,
        syncSlice
    ),
    middleware: (defaults) => defaults().concat(localData.middleware),
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
