import type { Dispatch } from '@reduxjs/toolkit';
import { database } from '../../db/instance';
import { account } from '../../services/account/instance';
import { crashReporter } from '../../services/crash/instance';
import { sync } from '../../services/sync/instance';
import { onChanceToSync } from '../../services/sync/triggers';
import { accountSlice } from './accountSlice';

/** At launch the first screen has the thread and the database to itself for this long. */
const HEAD_START_MS = 400;

export function connectAccount(dispatch: Dispatch): void {
    account.state.subscribe((state) => {
        crashReporter.identify('userId' in state ? state.userId : null);
        dispatch(accountSlice.actions.accountChanged(state));
    });

    // A second browser tab cannot open the database, and must not renew or clear the tokens that the first is using.
    database.ready.then(
        async () => {
            const startSyncing = sync.hold();
            await account.restore();
            setTimeout(() => {
                startSyncing();
                void account.catchUp();
                onChanceToSync(sync, () => void account.catchUp());
            }, HEAD_START_MS);
        },
        (error: unknown) => crashReporter.record('account', error)
    );
}
