import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LiveSession, RecorderState } from '../../services/recorder/types';

/** The part of a live session that a swing leaves alone. */
export type LiveFrame = Pick<LiveSession, 'details' | 'status' | 'sensors' | 'saveFailed'>;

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
        /** To be compared with `shallowEqual`. */
        selectLiveFrame: ({ live }): LiveFrame | null =>
            live && { details: live.details, status: live.status, sensors: live.sensors, saveFailed: live.saveFailed },
        selectEventCount: (recording) => recording.live?.totals.eventCount ?? 0,
        selectInterrupted: (recording) => recording.interrupted,
        selectKeptId: (recording) => recording.keptId,
        selectMuted: (recording) => recording.muted,
    },
});

export const { selectIsRecording, selectLive, selectLiveFrame, selectEventCount, selectInterrupted, selectKeptId, selectMuted } =
    recordingSlice.selectors;
