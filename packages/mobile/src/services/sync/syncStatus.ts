export interface SyncStatus {
    online: boolean;
    /** Sessions with anything left to send. */
    pending: number;
    /** Those of them that the server refused. They wait for Retry. */
    failed: number;
    syncing: boolean;
    /** Until this phone has listed the account's sessions once, having none on the phone does not mean that there are none. */
    firstPull: 'waiting' | 'failed' | 'done';
    /** The latest pull failed, so the server may have changes that the phone lacks. */
    behind: boolean;
    /** The latest failure worth telling the user about. */
    failure: { message: string; at: number } | null;
}

export const IDLE_STATUS: SyncStatus = {
    online: true,
    pending: 0,
    failed: 0,
    syncing: false,
    firstPull: 'waiting',
    behind: false,
    failure: null,
};
