import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecorderState } from '../../services/recorder/types';

const initialState: RecorderState & { muted: boolean } = { live: null, interrupted: null, keptId: null, muted: false };

export const recordingSlice = createSlice({
    name: 'recording',
    initialState,
    reducers: {
        recorderChanged: ({ muted }, action: PayloadAction<RecorderState>) => ({ ...action.payload, muted }),
        mutedChanged: (recording, action: PayloadAction<boolean>) => ({ ...recording, muted: action.payload }),
    },
    selectors: {
        selectIsRecording: (recording) => recording.live !== null,
        selectLive: (recording) => recording.live,
        selectInterrupted: (recording) => recording.interrupted,
        selectKeptId: (recording) => recording.keptId,
        selectMuted: (recording) => recording.muted,
    },
});

export const { selectIsRecording, selectLive, selectInterrupted, selectKeptId, selectMuted } = recordingSlice.selectors;
