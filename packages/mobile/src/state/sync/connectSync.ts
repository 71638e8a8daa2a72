import type { Dispatch } from '@reduxjs/toolkit';
import { database } from '../../db/instance';
import { sync } from '../../services/sync/instance';
import { startSyncTriggers } from '../../services/sync/triggers';
import { localData } from '../localData';
import { syncSlice } from './syncSlice';

export function connectSync(dispatch: Dispatch): void {
    sync.status.subscribe((status) => dispatch(syncSlice.actions.syncChanged(status)));
    sync.ownerId.subscribe(() => dispatch(localData.util.resetApiState()));
    database.onChange((topics) => {
        const tags = topics.filter((topic) => topic !== 'queue');
        if (tags.length) dispatch(localData.util.invalidateTags(tags));
    });
    startSyncTriggers(sync);
}
