import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { profileSchema, signInSchema, signUpSchema, type Tokens } from '@cricket/shared/contract';
import { ApiError } from '../../src/services/api/apiError';
import type { AuthApi, UserApi } from '../../src/services/api/types';
import { FakeTraining, newCode } from './fakeTraining';
import { parse, refuse } from './refusals';

type Account = ReturnType<FakeTraining['join']> & { password: string; hasProfile: boolean };

interface SignIn {
    email: string;
    account: Account;
    state: 'active' | 'signed_out' | 'account_deleted';
}

/** The API's basic routes in memory, which contract.test.ts holds to the real ones. Nothing expires, pages or is throttled. */
export class FakeApi {
    latencyMs = 0;
    /** While set, every request fails with it and changes nothing. */
    failure: ApiError | null = null;
    /** While set, requests take effect but their replies never arrive. */
    losesReplies = false;
    private readonly data = new FakeTraining();
    private readonly accounts = new Map<string, Account>();
    private readonly byAccessToken = new Map<string, SignIn>();
    private readonly byRefreshToken = new Map<string, SignIn>();

    readonly auth = this.overNetwork<Omit<AuthApi, 'confirmReset'>>({
        signUp: async (details) => {
            const { email, password, role } = parse(signUpSchema, details);
            if (this.accounts.has(email)) refuse('email_taken');
            const account = { ...this.data.join(role), password, hasProfile: false };
            this.accounts.set(email, account);
            return this.issueTokens({ email, account, state: 'active' });
        },
        signIn: async (credentials) => {
            const { email, password } = parse(signInSchema, credentials);
            const account = this.accounts.get(email);
            if (account?.password !== password) refuse('wrong_credentials');
            return this.issueTokens({ email, account, state: 'active' });
        },
        refresh: async (refreshToken) => {
            const signIn = this.byRefreshToken.get(refreshToken) ?? refuse('signed_out');
            return signIn.state === 'active' ? this.issueTokens(signIn) : refuse(signIn.state);
        },
        signOut: async (refreshToken) =>
            this.endSignIns('signed_out', (signIn) => signIn === this.byRefreshToken.get(refreshToken)),
        requestReset: async () => ({ delivery: 'operator' }),
    });

    as({ accessToken }: Pick<Tokens, 'accessToken'>) {
        const signIn = this.byAccessToken.get(accessToken) ?? refuse('unauthenticated');
        const guarded = <Routes extends object>(routes: Routes) =>
            this.overNetwork(routes, () => signIn.state === 'active' || refuse('unauthenticated'));
        const { sessions, notes, links, insights } = signIn.account.api;
        return {
            account: guarded(this.accountRoutes(signIn)),
            profile: guarded(this.profileRoutes(signIn.account)),
            sessions: guarded(sessions),
            notes: guarded(notes),
            links: guarded(links),
            insights: guarded(insights),
        };
    }

    private accountRoutes(caller: SignIn): Pick<UserApi['account'], 'remove'> {
        const { account, email } = caller;
        return {
            remove: async () => {
                this.accounts.delete(email);
                this.endSignIns('account_deleted', (signIn) => signIn.account === account);
                this.data.leave(account.profile.id);
                return { userId: account.profile.id, requestedAt: new Date().toISOString(), status: 'pending' };
            },
        };
    }

    private profileRoutes(account: Account): Pick<UserApi['profile'], 'get' | 'save'> {
        const saved = () => (account.hasProfile ? account.profile : refuse('profile_missing'));
        return {
            get: async () => saved(),
            save: async (input) => {
                const details = parse(profileSchema, input);
                if (!account.hasProfile) account.profile.inviteCode = details.role === 'player' ? newCode() : null;
                else if (details.role !== account.profile.role) refuse('role_fixed');
                account.hasProfile = true;
                return Object.assign(account.profile, details);
            },
        };
    }

    private issueTokens(signIn: SignIn): Tokens {
        const { id: userId, role } = signIn.account.profile;
        const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
        this.byAccessToken.set(accessToken, signIn);
        this.byRefreshToken.set(refreshToken, signIn);
        return { userId, role, accessToken, refreshToken };
    }

    private endSignIns(state: SignIn['state'], matches: (signIn: SignIn) => boolean): void {
        for (const signIn of this.byRefreshToken.values()) if (signIn.state === 'active' && matches(signIn)) signIn.state = state;
    }

    private overNetwork<Routes extends object>(routes: Routes, guard?: () => unknown): Routes {
        const wrapped = Object.entries(routes).map(([name, handle]) => [
            name,
            async (...args: unknown[]) => {
                await sleep(this.latencyMs);
                if (this.failure) throw this.failure;
                guard?.();
                const reply = await handle(...args);
                if (this.losesReplies) throw new ApiError('unreachable', "Can't reach the server.");
                return structuredClone(reply);
            },
        ]);
        return Object.fromEntries(wrapped);
    }
}
