import type { Account, EmailChange, PasswordChange, ProfileInput, ResetConfirm, UserProfile } from '@cricket/shared/contract';
import { ApiError, hasCode } from '../api/apiError';
import type { AuthApi, Download, UserApi } from '../api/types';
import type { SavedAccount } from './accountStorage';
import type { Authorization } from './authorization';
import { LostReplies } from './lostReplies';

export interface SignedIn {
    saved: SavedAccount;
    authorization: Authorization;
    api: UserApi;
}

interface Host {
    current(): SignedIn | null;
    /** Throws if nobody is. */
    signedIn(): SignedIn;
    auth(): AuthApi;
    /** Stores and shows the change, unless that sign-in has ended. */
    update(signedIn: SignedIn, change: (saved: SavedAccount) => SavedAccount): Promise<void>;
    onError(error: unknown): void;
}

export const fetchProfile = (api: UserApi): Promise<UserProfile | null> =>
    api.profile.get().catch((error: unknown) => (hasCode(error, 'profile_missing') ? null : Promise.reject(error)));

/** An account's password, email, first profile and export. */
export class AccountDetails {
    private readonly lostReplies = new LostReplies();

    constructor(private readonly host: Host) {}

    async requestReset(email: string) {
        return this.host.auth().requestReset(email);
    }

    async confirmReset(reset: ResetConfirm): Promise<void> {
        // Signing in would not prove a reset: the "new" password may be the old one, with the other phones still signed in.
        return this.lostReplies.send('wrong_code', this.host.auth().confirmReset(reset), ({ code, details }) =>
            Promise.reject(
                new ApiError(code, 'Your last try may have used this code. Try signing in with the new password', details)
            )
        );
    }

    async changeEmail(change: EmailChange): Promise<void> {
        const signedIn = this.host.signedIn();
        await this.takeEmail(signedIn, await signedIn.api.account.changeEmail(change));
    }

    export(download: Download): Promise<ReadableStream<Uint8Array>> {
        return this.host.signedIn().api.account.export(download);
    }

    /** Takes up an email that was changed on another phone, and learns of a deletion. Resolves to whether the server answered. */
    async check(): Promise<boolean> {
        const signedIn = this.host.current();
        if (!signedIn) return false;
        const { email } = signedIn.saved;
        try {
            const account = await signedIn.api.account.get();
            // A slow reply must not undo a change made here meanwhile.
            if (signedIn.saved.email === email) await this.takeEmail(signedIn, account);
            return true;
        } catch (error) {
            if (!(error instanceof ApiError)) this.host.onError(error);
            return false;
        }
    }

    async changePassword(change: PasswordChange): Promise<void> {
        const { account } = this.host.signedIn().api;
        await this.lostReplies.send('wrong_password', account.changePassword(change), () =>
            account.changePassword({ ...change, currentPassword: change.password })
        );
    }

    /** The first save, which fixes the role and needs the network. Later changes go through sync's queue. */
    async saveProfile(input: ProfileInput): Promise<void> {
        const signedIn = this.host.signedIn();
        await this.takeProfile(signedIn, await signedIn.api.profile.save(input));
    }

    /** Sync keeps the profile once there is one. Until then, it may have been set up on another phone. Never rejects. */
    async lookForProfile(): Promise<void> {
        const signedIn = this.host.current();
        if (!signedIn || signedIn.saved.profile) return;
        const profile = await fetchProfile(signedIn.api).catch(() => null);
        if (profile) await this.takeProfile(signedIn, profile).catch(this.host.onError);
    }

    takeProfile(signedIn: SignedIn, profile: UserProfile): Promise<void> {
        return this.host.update(signedIn, (saved) =>
            JSON.stringify(saved.profile) === JSON.stringify(profile) ? saved : { ...saved, profile }
        );
    }

    private takeEmail(signedIn: SignedIn, { email }: Account): Promise<void> {
        return this.host.update(signedIn, (saved) => (saved.email === email ? saved : { ...saved, email }));
    }
}
