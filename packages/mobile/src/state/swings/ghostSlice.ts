import type { SessionType } from '@cricket/shared/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface KeptSwing {
    sessionId: string;
    eventId: string;
    playerId: string;
    type: SessionType;
}

/** Which swing is drawn behind the one on show. It holds from one swing and session to the next. */
export type GhostChoice = 'best' | 'sessionBest' | 'none' | KeptSwing;

export const ghostSlice = createSlice({
    name: 'ghost',
    initialState: { choice: 'best' as GhostChoice },
    reducers: { ghostChosen: (_, action: PayloadAction<GhostChoice>) => ({ choice: action.payload }) },
    selectors: { selectGhostChoice: ({ choice }) => choice },
});

export const { ghostChosen } = ghostSlice.actions;
export const { selectGhostChoice } = ghostSlice.selectors;
