import { createSlice } from '@reduxjs/toolkit';

export const sensorsSlice = createSlice({ name: 'sensors', initialState: {}, reducers: {} });
