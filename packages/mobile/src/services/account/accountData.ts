import type { UserProfile } from '@cricket/shared/contract';
import type { UserApi } from '../api/types';

/** What stays on the phone when a sign-in ends: a forced sign-out keeps everything, a chosen one what is unsynced, a deletion nothing. */
export type Keep = 'everything' | 'unsynced' | 'nothing';

/** The account's sessions, notes and links on this phone, as the account service sees them. */
export interface AccountData {
    /** Shows the account's data and starts syncing it. Called once the account has a profile, and whenever that is read or saved. */
    open(profile: UserProfile, api: UserApi): Promise<void>;
    /** Stops syncing and hides the data. Safe to call when nothing is open. */
    close(userId: string, keep: Keep): Promise<void>;
    /** How many sessions still have something waiting to be sent. */
    countUnsynced(userId: string): Promise<number>;
}
