import { createSlice } from '@reduxjs/toolkit';

export const recordingSlice = createSlice({
    name: 'recording',
    initialState: { active: false },
    reducers: {},
    selectors: { selectIsRecording: (recording) => recording.active },
});

export const { selectIsRecording } = recordingSlice.selectors;
