import type { ProfileInput, Units, UserProfile } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import { hasCode } from '../api/apiError';
import type { UserApi } from '../api/types';
import type { SavedAccount } from './accountStorage';

export const fetchProfile = (api: UserApi): Promise<UserProfile | null> =>
    api.profile.get().catch((error: unknown) => (hasCode(error, 'profile_missing') ? null : Promise.reject(error)));

export interface SavedAccountAccess {
    get(): SavedAccount;
    update(change: (saved: SavedAccount) => SavedAccount): Promise<void>;
}

/** Keeps one sign-in's profile the same on the phone and the server. */
export class ProfileSync {
    /** Orders the requests, so that a slow read cannot undo a later save. */
    private readonly requests = new Mutex();

    constructor(
        private readonly api: UserApi,
        private readonly saved: SavedAccountAccess
    ) {}

    save(input: ProfileInput): Promise<void> {
        return this.request(() => this.api.profile.save(input));
    }

    renewInviteCode(): Promise<void> {
        return this.request(() => this.api.profile.renewInviteCode());
    }

    chooseUnits(unsentUnits: Units): Promise<void> {
        return this.saved.update((saved) => ({ ...saved, unsentUnits }));
    }

    /** Takes up changes made on other phones, and sends a waiting choice of units or a profile that a restore lost. */
    sync(): Promise<void> {
        return this.request(async () => {
            const fetched = await fetchProfile(this.api);
            const { profile: held, unsentUnits } = this.saved.get();
            const profile = fetched ?? held;
            if (!profile) return null;
            const units = unsentUnits ?? profile.units;
            return units === fetched?.units ? fetched : this.api.profile.save({ ...profile, units });
        });
    }

    private request(send: () => Promise<UserProfile | null>): Promise<void> {
        return this.requests.runExclusive(async () => {
            const profile = await send();
            if (!profile) return;
            await this.saved.update((saved) => ({
                ...saved,
                profile,
                unsentUnits: saved.unsentUnits === profile.units ? undefined : saved.unsentUnits,
            }));
        });
    }
}
