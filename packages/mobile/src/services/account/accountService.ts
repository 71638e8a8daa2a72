import type { SignIn, SignUp, Tokens, UserProfile } from '@cricket/shared/contract';
import { Mutex } from 'async-mutex';
import { ApiError, hasCode, signInEnded } from '../api/apiError';
import { createAuthApi } from '../api/authApi';
import type { Send } from '../api/http';
import { findServer, type ServerSettings } from '../api/serverAddress';
import type { UserApi } from '../api/types';
import { createUserApi } from '../api/userApi';
import type { Clock } from '../clock';
import { Refusal } from '../failure';
import { ObservableValue } from '../observable';
import type { AccountData, Keep } from './accountData';
import { AccountDetails, fetchProfile, type SignedIn } from './accountDetails';
import type { AccountState } from './accountState';
import { type KeyValueStore, type SavedAccount, StoredValue, type TokenPair } from './accountStorage';
import { Authorization, type EndReason } from './authorization';
import { KeptAccounts } from './keptAccounts';
import { LostReplies } from './lostReplies';
import { PendingSignOuts } from './pendingSignOuts';

export interface AccountDependencies extends ServerSettings {
    connect(server: string): Send;
    secrets: KeyValueStore;
    cache: KeyValueStore;
    data: AccountData;
    /** The ids of the accounts that have anything in the phone's database. */
    owners(): Promise<string[]>;
    clock: Clock;
    /** Hears of failures that no caller is waiting for. */
    onError(error: unknown): void;
}

const KEEP: Record<EndReason, Keep> = { expired: 'everything', deleted: 'nothing' };

const NOT_DELETED = 'That did not go through, and your account is still there. Try again.';
const PERHAPS_DELETED =
    'The server did not answer, so your account may or may not have been deleted. If it was, this phone clears it as soon as it reaches the server.';

/** Who is signed in on this phone. */
export class AccountService {
    readonly state = new ObservableValue<AccountState>({ phase: 'restoring' });
    /** The server of the sign-in, or the one that the next will go to. */
    readonly server = new ObservableValue<string | null>(null);
    readonly kept: KeptAccounts;
    readonly details: AccountDetails;

    private readonly chosenServer: StoredValue<string>;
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
        this.server.set(deps.presetServer);
        this.kept = new KeptAccounts(deps);
        this.details = new AccountDetails({
            current: () => this.current,
            signedIn: () => this.signedIn(),
            auth: () => this.destination().auth,
            update: (signedIn, change) => this.update(signedIn, change),
            onError: deps.onError,
        });
        this.signOuts = new PendingSignOuts(deps);
        this.chosenServer = new StoredValue(deps.cache, 'account.server');
        this.storedTokens = new StoredValue(deps.secrets, 'account.tokens');
        this.storedAccount = new StoredValue(deps.cache, 'account.saved');
    }

    /** Opens the last account without waiting for the network. */
    async restore(): Promise<void> {
        try {
            const saved = await this.readAccount();
            if (saved) return await this.reopen(saved);
            this.server.set((await this.chosenServer.read()) ?? this.deps.presetServer);
            await this.kept.review();
            // Tokens without an account are left by a kill during sign-in, or on iOS by an uninstall.
            const { refreshToken, server = this.deps.presetServer } = (await this.storedTokens.read()) ?? {};
            if (refreshToken && server) await this.signOuts.add({ server, refreshToken });
            await this.storedTokens.clear();
        } catch (error) {
            this.deps.onError(error);
        }
        this.state.set({ phase: 'signedOut', reason: null });
    }

    /** Rejects with what is wrong with the address. */
    async chooseServer(typed: string): Promise<void> {
        const server = await findServer(typed, this.deps.allowsHttp ?? false, this.deps.connect);
        await this.whileSignedOut(async () => {
            await this.chosenServer.write(server);
            this.server.set(server);
        });
    }

    /** Removes all that the phone holds of an account that is not signed in. */
    removeLeftovers(userId: string): Promise<void> {
        return this.whileSignedOut(async () => {
            await this.deps.data.close(userId, 'nothing');
            await this.kept.review();
        });
    }

    /** Gives the signed-in account what the phone holds of one of `kept.namesakes`. */
    bringAlong(earlierId: string): Promise<void> {
        return this.storage.runExclusive(async () => {
            const { saved } = this.signedIn();
            if (!(await this.kept.findNamesakes(saved)).includes(earlierId)) throw new Refusal('That data is not this account’s.');
            await this.deps.data.takeOver(earlierId);
            await this.kept.findNamesakes(saved);
        });
    }

    async signUp(details: SignUp): Promise<void> {
        const { email, password } = details;
        const { server, auth } = this.destination();
        // A player who is handed over has a profile already.
        const profileOf = details.handoverCode ? fetchProfile : async () => null;
        const signingUp = auth.signUp(details).then((tokens) => this.enter(server, email, tokens, profileOf));
        await this.lostReplies.send('email_taken', signingUp, (taken) =>
            this.signIn({ email, password }).catch((error: unknown) => {
                throw hasCode(error, 'wrong_credentials') ? taken : error;
            })
        );
    }

    async signIn(credentials: SignIn): Promise<void> {
        const { server, auth } = this.destination();
        await this.enter(server, credentials.email, await auth.signIn(credentials), fetchProfile);
    }

    /** For when the network may be back. Never rejects. */
    async catchUp(): Promise<void> {
        await Promise.all([this.signOuts.send(), this.details.check(), this.details.lookForProfile()]);
    }

    async signOut(): Promise<void> {
        if (this.current) await this.giveUp(this.current, 'unsynced');
    }

    async deleteAccount(): Promise<void> {
        const signedIn = this.signedIn();
        await signedIn.api.account.remove().catch(async (error: unknown) => {
            // With no reply the account may have gone all the same, which the next request is told.
            const inDoubt = hasCode(error, 'unreachable', 'internal');
            const stillThere = inDoubt && (await this.details.check());
            await this.storage.waitForUnlock();
            const state = this.state.get();
            if (state.phase === 'signedOut' && state.reason === 'deleted') return;
            if (!inDoubt) throw error;
            throw stillThere ? new ApiError('internal', NOT_DELETED) : new ApiError('unreachable', PERHAPS_DELETED);
        });
        await this.leave(signedIn, 'nothing', 'deleted');
    }

    private signedIn(): SignedIn {
        if (!this.current) throw signInEnded();
        return this.current;
    }

    private destination() {
        const server = this.server.get();
        if (!server) throw new Refusal('Enter your club’s server first.');
        return { server, auth: createAuthApi(this.deps.connect(server)) };
    }

    /** Does nothing if a sign-in that was under way gets in first. */
    private whileSignedOut(change: () => Promise<void>): Promise<void> {
        return this.entering.runExclusive(() => (this.current ? undefined : this.storage.runExclusive(change)));
    }

    /** A sign-in of version 1.0.0 names no server, and is the preset's. With no preset it ends, and its data waits. */
    private async readAccount(): Promise<SavedAccount | null> {
        const saved = await this.storedAccount.read();
        if (!saved || saved.server) return saved;
        const server = this.deps.presetServer;
        if (!server) return this.storedAccount.clear().then(() => null);
        const upgraded = { ...saved, server };
        await this.kept.admit(upgraded);
        await this.storedAccount.write(upgraded);
        return upgraded;
    }

    private async reopen(saved: SavedAccount): Promise<void> {
        const signedIn = this.begin(saved);
        await this.update(signedIn, (same) => same);
        await this.kept.findNamesakes(saved).catch(this.deps.onError);
        if (!saved.unsentUnits) return;
        await this.deps.data
            .editProfile({ units: saved.unsentUnits })
            .then(() => this.update(signedIn, ({ unsentUnits, ...rest }) => rest))
            .catch(this.deps.onError);
    }

    private begin(saved: SavedAccount, tokens?: TokenPair): SignedIn {
        const { connect, onError } = this.deps;
        const { server } = saved;
        this.server.set(server);
        const onRefused = (reason: EndReason) => void this.leave(signedIn, KEEP[reason], reason);
        const authorization = new Authorization(
            { server, send: connect(server), storedTokens: this.storedTokens, onRefused, onError },
            tokens
        );
        const api = createUserApi(authorization.send);
        const signedIn: SignedIn = { saved, authorization, api };
        return (this.current = signedIn);
    }

    private enter(
        server: string,
        email: string,
        tokens: Tokens,
        loadProfile: (api: UserApi) => Promise<UserProfile | null>
    ): Promise<void> {
        const { userId, role, accessToken, refreshToken } = tokens;
        const pair = { accessToken, refreshToken, server };
        const account = { server, userId, email, role, profile: null };
        return this.entering.runExclusive(async () => {
            if (this.current) await this.giveUp(this.current, 'everything');
            await this.storage
                .runExclusive(() => this.kept.admit(account))
                .catch(async (error: unknown) => {
                    await this.signOuts.add({ server, refreshToken });
                    throw error;
                });
            const signedIn = this.begin(account, pair);
            try {
                await this.storage.runExclusive(async () => {
                    // Cleared first, so that a kill in between never pairs these tokens with another account.
                    await this.storedAccount.clear();
                    await this.storedTokens.write(pair);
                    await this.kept.findNamesakes(account);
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

            const { userId, email, role } = saved;
            if (!saved.profile) return this.publish({ phase: 'needsProfile', userId, email, role });
            const profile = await this.deps.data.open(saved.profile, signedIn.api, (latest) =>
                this.details.takeProfile(signedIn, latest)
            );
            this.publish({ phase: 'ready', userId, email, profile });
        });
    }

    /** Most profile reads bring nothing new, and should not redraw every screen. */
    private publish(state: AccountState): void {
        if (JSON.stringify(state) !== JSON.stringify(this.state.get())) this.state.set(state);
    }

    private async giveUp(signedIn: SignedIn, keep: Keep): Promise<void> {
        const refreshToken = await signedIn.authorization.surrender();
        if (refreshToken) await this.signOuts.add({ server: signedIn.saved.server, refreshToken });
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
            await this.kept.review(signedIn.saved).catch(this.deps.onError);
            this.publish(
                reason === 'deleted' ? { phase: 'signedOut', reason, deletedUserId: userId } : { phase: 'signedOut', reason }
            );
        });
    }
}
