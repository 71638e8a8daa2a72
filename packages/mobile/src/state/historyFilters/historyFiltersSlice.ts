import { createSlice } from '@reduxjs/toolkit';

export const historyFiltersSlice = createSlice({ name: 'historyFilters', initialState: {}, reducers: {} });
