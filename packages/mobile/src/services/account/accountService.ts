import type {
    PasswordChange,
    ProfileInput,
    ResetConfirm,
    SignIn,
    SignUp,
    Tokens,
    Units,
    UserProfile,
} from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import { ApiError, hasCode, signInEnded } from '../api/apiError';
import { createAuthApi } from '../api/authApi';
import type { Send } from '../api/http';
import type { AuthApi, UserApi } from '../api/types';
import { createUserApi } from '../api/userApi';
import type { Clock } from '../clock';
import { ObservableValue } from '../observable';
import type { AccountData, Keep } from './accountData';
import type { AccountState } from './accountState';
import { type KeyValueStore, type SavedAccount, StoredValue, type TokenPair } from './accountStorage';
import { Authorization, type EndReason } from './authorization';
import { LostReplies } from './lostReplies';
import { PendingSignOuts } from './pendingSignOuts';
import { fetchProfile, ProfileSync } from './profileSync';

export interface AccountDependencies {
    send: Send;
    secrets: KeyValueStore;
    cache: KeyValueStore;
    data: AccountData;
    clock: Clock;
    /** Hears of failures that no caller is waiting for. */
    onError(error: unknown): void;
}

interface SignedIn {
    saved: SavedAccount;
    authorization: Authorization;
    api: UserApi;
    profile: ProfileSync;
}

const KEEP: Record<EndReason, Keep> = { expired: 'everything', deleted: 'nothing' };

/** Who is signed in on this phone. */
export class AccountService {
    readonly state = new ObservableValue<AccountState>({ phase: 'restoring' });

    private readonly auth: AuthApi;
    private readonly storedTokens: StoredValue<TokenPair>;
    private readonly storedAccount: StoredValue<SavedAccount>;
    /** Orders changes to the phone's storage. Never held across a request. */
    private readonly storage = new Mutex();
    /** One sign-in completes or fails before the next begins. */
    private readonly entering = new Mutex();
    private readonly signOuts: PendingSignOuts;
    private readonly lostReplies = new LostReplies();
    private current: SignedIn | null = null;

    constructor(private readonly deps: AccountDependencies) {
        this.auth = createAuthApi(deps.send);
        this.signOuts = new PendingSignOuts(this.auth, deps);
        this.storedTokens = new StoredValue(deps.secrets, 'account.tokens');
        this.storedAccount = new StoredValue(deps.cache, 'account.saved');
    }

    /** Opens the last account without waiting for the network. */
    async restore(): Promise<void> {
        try {
            const saved = await this.storedAccount.read();
            if (saved) return await this.update(this.begin(saved), (same) => same);
            // Tokens without an account are left by a kill during sign-in, or on iOS by an uninstall.
            const left = await this.storedTokens.read();
            if (left) await this.signOuts.add(left.refreshToken);
            await this.storedTokens.clear();
        } catch (error) {
            this.deps.onError(error);
        }
        this.state.set({ phase: 'signedOut', reason: null });
    }

    async signUp(details: SignUp): Promise<void> {
        const { email, password } = details;
        const signingUp = this.auth.signUp(details).then((tokens) => this.enter(email, tokens, async () => null));
        await this.lostReplies.send('email_taken', signingUp, (taken) =>
            this.signIn({ email, password }).catch((error: unknown) => {
                throw hasCode(error, 'wrong_credentials') ? taken : error;
            })
        );
    }

    async signIn(credentials: SignIn): Promise<void> {
        await this.enter(credentials.email, await this.auth.signIn(credentials), fetchProfile);
    }

    requestReset(email: string) {
        return this.auth.requestReset(email);
    }

    confirmReset(reset: ResetConfirm): Promise<void> {
        // Signing in would not prove a reset: the "new" password may be the old one, with the other phones still signed in.
        return this.lostReplies.send('wrong_code', this.auth.confirmReset(reset), ({ code, details }) =>
            Promise.reject(
                new ApiError(code, 'Your last try may have used this code. Try signing in with the new password', details)
            )
        );
    }

    async changePassword(change: PasswordChange): Promise<void> {
        const { account } = this.signedIn().api;
        await this.lostReplies.send('wrong_password', account.changePassword(change), () =>
            account.changePassword({ ...change, currentPassword: change.password })
        );
    }

    async saveProfile(input: ProfileInput): Promise<void> {
        await this.signedIn().profile.save(input);
    }

    async renewInviteCode(): Promise<void> {
        await this.signedIn().profile.renewInviteCode();
    }

    /** Takes effect at once, with or without a network. */
    async setUnits(units: Units): Promise<void> {
        await this.signedIn().profile.chooseUnits(units);
        void this.syncProfile();
    }

    /** Never rejects. */
    async syncProfile(): Promise<void> {
        if (this.state.get().phase === 'signedOut') return;
        await this.current?.profile.sync().catch((error: unknown) => {
            if (!(error instanceof ApiError)) this.deps.onError(error);
        });
    }

    /** For when the network may be back. Never rejects. */
    async catchUp(): Promise<void> {
        await Promise.all([this.signOuts.send(), this.syncProfile()]);
    }

    async countUnsynced(): Promise<number> {
        return this.deps.data.countUnsynced(this.signedIn().saved.userId);
    }

    async signOut(): Promise<void> {
        if (this.current) await this.giveUp(this.current, 'unsynced');
    }

    async deleteAccount(): Promise<void> {
        const signedIn = this.signedIn();
        await signedIn.api.account.remove().catch(async (error: unknown) => {
            // After a lost reply, the second try is told that the account has already gone.
            await this.storage.waitForUnlock();
            const state = this.state.get();
            if (state.phase !== 'signedOut' || state.reason !== 'deleted') throw error;
        });
        await this.leave(signedIn, 'nothing', 'deleted');
    }

    private signedIn(): SignedIn {
        if (!this.current) throw signInEnded();
        return this.current;
    }

    private begin(saved: SavedAccount, tokens?: TokenPair): SignedIn {
        const { send, onError } = this.deps;
        const onRefused = (reason: EndReason) => void this.leave(signedIn, KEEP[reason], reason);
        const authorization = new Authorization(
            { send, auth: this.auth, storedTokens: this.storedTokens, onRefused, onError },
            tokens
        );
        const api = createUserApi(authorization.send);
        const profile = new ProfileSync(api, { get: () => signedIn.saved, update: (change) => this.update(signedIn, change) });
        const signedIn: SignedIn = { saved, authorization, api, profile };
        return (this.current = signedIn);
    }

    private enter(email: string, tokens: Tokens, loadProfile: (api: UserApi) => Promise<UserProfile | null>): Promise<void> {
        const { userId, role, ...pair } = tokens;
        return this.entering.runExclusive(async () => {
            if (this.current) await this.giveUp(this.current, 'everything');
            const signedIn = this.begin({ userId, email, role, profile: null }, pair);
            try {
                await this.storage.runExclusive(async () => {
                    // Cleared first, so that a kill in between never pairs these tokens with another account.
                    await this.storedAccount.clear();
                    await this.storedTokens.write(pair);
                });
                const profile = await loadProfile(signedIn.api);
                await this.update(signedIn, (saved) => ({ ...saved, profile }));
            } catch (error) {
                await this.giveUp(signedIn, 'everything');
                throw error;
            }
        });
    }

    private update(signedIn: SignedIn, change: (saved: SavedAccount) => SavedAccount): Promise<void> {
        return this.storage.runExclusive(async () => {
            if (signedIn.authorization.isOver) return;
            const saved = change(signedIn.saved);
            if (saved !== signedIn.saved) await this.storedAccount.write(saved);
            signedIn.saved = saved;

            const { userId, email, role, unsentUnits } = saved;
            if (!saved.profile) return this.publish({ phase: 'needsProfile', userId, email, role });
            const profile = { ...saved.profile, units: unsentUnits ?? saved.profile.units };
            await this.deps.data.open(profile, signedIn.api);
            this.publish({ phase: 'ready', userId, email, profile });
        });
    }

    /** Most profile reads bring nothing new, and should not redraw every screen. */
    private publish(state: AccountState): void {
        if (JSON.stringify(state) !== JSON.stringify(this.state.get())) this.state.set(state);
    }

    private async giveUp(signedIn: SignedIn, keep: Keep): Promise<void> {
        const refreshToken = await signedIn.authorization.surrender();
        if (refreshToken) await this.signOuts.add(refreshToken);
        await this.leave(signedIn, keep, null);
    }

    private leave(signedIn: SignedIn, keep: Keep, reason: EndReason | null): Promise<void> {
        const { userId } = signedIn.saved;
        signedIn.authorization.end();
        return this.storage.runExclusive(async () => {
            if (this.current !== signedIn) return;
            this.current = null;
            // The tokens go last: if the app dies here, they bring it back to the same verdict.
            await this.deps.data.close(userId, keep).catch(this.deps.onError);
            await this.storedAccount.clear().catch(this.deps.onError);
            await this.storedTokens.clear().catch(this.deps.onError);
            this.publish(
                reason === 'deleted' ? { phase: 'signedOut', reason, deletedUserId: userId } : { phase: 'signedOut', reason }
            );
        });
    }
}
