import type { SessionType } from '@cricket/shared/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetPlayer } from '../../services/recorder/types';

/** The choices made so far for the next session, shared by Devices, Session setup and Nets. */
export interface SessionDraft {
    /** Null follows the player's last session. */
    type: SessionType | null;
    label: string;
    /** A coach's choice. `DraftExpiry` clears it. */
    playerId: string | null;
    /** Who is to be in a net. It is cleared when they start. */
    lineUp: readonly Omit<NetPlayer, 'label'>[];
}

const initialState: SessionDraft = { type: null, label: '', playerId: null, lineUp: [] };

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
