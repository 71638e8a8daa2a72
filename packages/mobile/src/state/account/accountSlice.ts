import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountState } from '../../services/account/accountState';

export const accountSlice = createSlice({
    name: 'account',
    initialState: { phase: 'restoring' } as AccountState,
    reducers: { accountChanged: (_, action: PayloadAction<AccountState>) => action.payload },
    selectors: {
        selectAccount: (account) => account,
        selectProfile: (account) => (account.phase === 'ready' ? account.profile : null),
        selectEmail: (account) => ('email' in account ? account.email : ''),
        selectSignOutReason: (account) => (account.phase === 'signedOut' ? account.reason : null),
        selectUnits: (account) => (account.phase === 'ready' ? account.profile.units : 'kmh'),
    },
});

export const { selectAccount, selectProfile, selectEmail, selectSignOutReason, selectUnits } = accountSlice.selectors;
