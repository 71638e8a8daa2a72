import { createSlice } from '@reduxjs/toolkit';

export const sessionDraftSlice = createSlice({ name: 'sessionDraft', initialState: {}, reducers: {} });
