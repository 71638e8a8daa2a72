import type { SessionType } from '@cricket/shared/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The choices made so far for the next session, shared by Devices and Session setup. */
export interface SessionDraft {
    /** Null follows the player's last session. */
    type: SessionType | null;
    label: string;
    /** A coach's choice. It is cleared at each start, so that nobody is recorded as the previous player. */
    playerId: string | null;
}

const initialState: SessionDraft = { type: null, label: '', playerId: null };

export const sessionDraftSlice = createSlice({
    name: 'sessionDraft',
    initialState,
    reducers: {
        draftChanged: (draft, action: PayloadAction<Partial<SessionDraft>>) => ({ ...draft, ...action.payload }),
        draftCleared: () => initialState,
    },
    selectors: { selectSessionDraft: (draft) => draft },
});

export const { draftChanged, draftCleared } = sessionDraftSlice.actions;
export const { selectSessionDraft } = sessionDraftSlice.selectors;
