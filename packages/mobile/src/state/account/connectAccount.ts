import type { Dispatch } from '@reduxjs/toolkit';
import { account } from '../../services/account/instance';
import { crashReporter } from '../../services/crash/instance';
import { sync } from '../../services/sync/instance';
import { onChanceToSync } from '../../services/sync/triggers';
import { accountSlice } from './accountSlice';

export function connectAccount(dispatch: Dispatch): void {
    account.state.subscribe((state) => {
        crashReporter.identify('userId' in state ? state.userId : null);
        dispatch(accountSlice.actions.accountChanged(state));
    });

    void account.restore().then(() => {
        void account.catchUp();
        onChanceToSync(sync, () => void account.catchUp());
    });
}
