import type { ProfileEdit, UserProfile } from '@cricket/shared/contract';
import type { UserApi } from '../api/types';

/** What stays on the phone when a sign-in ends: a forced sign-out keeps everything, a chosen one what is unsynced, a deletion nothing. */
export type Keep = 'everything' | 'unsynced' | 'nothing';

/** The account's sessions, notes and links on this phone, as the account service sees them. */
export interface AccountData {
    /**
     * Shows the account's data and starts syncing it, unless it already has. Resolves to the profile as it stands, which may be
     * newer than `known`, and calls `onProfile` whenever that may have changed.
     */
    open(known: UserProfile, api: UserApi, onProfile: (profile: UserProfile) => Promise<void>): Promise<UserProfile>;
    editProfile(edit: ProfileEdit): Promise<void>;
    /** Makes what the phone holds of another account the open account's, and sends it. */
    takeOver(earlierId: string): Promise<void>;
    /** Stops syncing and hides the data. Safe to call when nothing is open. */
    close(userId: string, keep: Keep): Promise<void>;
}
