/** What the app asks of the service worker. `switch` makes the newest build the one that launches. */
export type WorkerRequest = 'describe' | 'switch';

/** The worker's answer to either: the newest build that this browser has saved. */
export interface SavedBuild {
    inUse: boolean;
    databaseVersion: number;
}
