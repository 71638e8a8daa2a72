import type { QueueCounts } from '../../db/outbox';

export interface SyncStatus extends QueueCounts {
    online: boolean;
    syncing: boolean;
    /** Until this phone has listed the account's sessions once, having none on the phone does not mean that there are none. */
    firstPull: 'waiting' | 'failed' | 'done';
    /** `current`: the phone has all that the server had at its last answer, and an open app has heard from it in the last 8 s. */
    contact: 'checking' | 'current' | 'lost';
    /** How far the phone's clock is ahead of the true time. */
    clockErrorMin: number;
    /** The latest failure worth telling the user about. */
    failure: { message: string; at: number } | null;
}

export const IDLE_STATUS: SyncStatus = {
    online: true,
    pending: 0,
    failed: 0,
    profilesPending: 0,
    syncing: false,
    firstPull: 'waiting',
    contact: 'checking',
    clockErrorMin: 0,
    failure: null,
};

export type Standing = 'offline' | 'failed' | 'sending' | 'waiting' | 'outOfTouch' | 'checking' | 'synced';

/** The one thing to say about sync. Only `synced` promises anything: nothing is waiting, and the server was heard just now. */
export function standingOf({ online, failed, pending, syncing, contact }: SyncStatus): Standing {
    if (!online) return 'offline';
    if (failed) return 'failed';
    if (pending) return syncing ? 'sending' : 'waiting';
    return ({ lost: 'outOfTouch', checking: 'checking', current: 'synced' } as const)[contact];
}
