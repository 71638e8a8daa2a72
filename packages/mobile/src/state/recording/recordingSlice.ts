import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the rest of the app needs to know. The boards read each recording directly, with `useLive`. */
export const recordingSlice = createSlice({
    name: 'recording',
    initialState: { isRecording: false, muted: false },
    reducers: {
        recordingChanged: (state, action: PayloadAction<boolean>) => ({ ...state, isRecording: action.payload }),
        mutedChanged: (state, action: PayloadAction<boolean>) => ({ ...state, muted: action.payload }),
    },
    selectors: {
        selectIsRecording: (state) => state.isRecording,
        selectMuted: (state) => state.muted,
    },
});

export const { selectIsRecording, selectMuted } = recordingSlice.selectors;
