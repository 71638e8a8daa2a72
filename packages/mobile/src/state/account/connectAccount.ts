import type { Dispatch } from '@reduxjs/toolkit';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { account } from '../../services/account/instance';
import { crashReporter } from '../../services/crash/instance';
import { accountSlice } from './accountSlice';

export function connectAccount(dispatch: Dispatch): void {
    account.state.subscribe((state) => {
        crashReporter.identify('userId' in state ? state.userId : null);
        dispatch(accountSlice.actions.accountChanged(state));
    });

    void account.restore().then(() => {
        void account.syncProfile();
        AppState.addEventListener('change', (status) => status === 'active' && void account.syncProfile());
        addNetworkStateListener(({ isConnected }) => isConnected && void account.syncProfile());
    });
}
