import { SESSION_TYPES } from '@cricket/shared/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Dispatch } from '@reduxjs/toolkit';
import { object, string } from 'yup';
import { store } from '../store';
import { filtersChanged, type HistoryFilters, selectHistoryFilters } from './historyFiltersSlice';

const STORAGE_KEY = 'historyFilters';

function parseFilters(text: string): HistoryFilters {
    const day = string().matches(/^\d{4}-\d\d-\d\d$/);
    const schema = object({ type: string().oneOf(SESSION_TYPES), fromDay: day, toDay: day });
    return schema.validateSync(JSON.parse(text), { stripUnknown: true });
}

/** Filters are a convenience: if they cannot be read or kept, History opens unfiltered. */
const carryOn = () => undefined;

export function connectHistoryFilters(dispatch: Dispatch): void {
    let saved = selectHistoryFilters(store.getState());

    AsyncStorage.getItem(STORAGE_KEY)
        .then((text) => text && dispatch(filtersChanged(parseFilters(text))))
        .catch(carryOn);

    store.subscribe(() => {
        const filters = selectHistoryFilters(store.getState());
        if (filters === saved) return;
        saved = filters;
        AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(filters)).catch(carryOn);
    });
}
