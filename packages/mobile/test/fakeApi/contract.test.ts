import type { Role, Tokens } from '@cricket/shared/contract';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { issueResetCode } from '../../../api/src/services/passwordReset.service';
import { newEmail, PASSWORD, profileFor, startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { ApiError } from '../../src/services/api/apiError';
import { createAuthApi } from '../../src/services/api/authApi';
import { createSend, type Send } from '../../src/services/api/http';
import type { AuthApi, UserApi } from '../../src/services/api/types';
import { createUserApi } from '../../src/services/api/userApi';
import { FakeApi } from './fakeApi';

interface Backend {
    auth: AuthApi;
    as(tokens: Tokens): UserApi;
    issueResetCode(email: string): Promise<string | null> | string | null;
}

const NEW_PASSWORD = 'reverse sweep 6';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const send: Send = (request) => createSend(server.url, { proxy: false })(request);
const real: Backend = {
    auth: createAuthApi(send),
    as: ({ accessToken }) =>
        createUserApi((request) => send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } })),
    issueResetCode: (email) => issueResetCode(server.context, email),
};

const refused = (request: Promise<unknown>, code: string, status: number) =>
    expect(request).rejects.toMatchObject({ name: 'ApiError', code, details: { status } });

describe.each<[string, Backend]>([
    ['the real API', real],
    ['the fake', new FakeApi()],
])('%s', (_, backend) => {
    const { auth } = backend;

    async function join(role: Role = 'player') {
        const credentials = { email: newEmail(), password: PASSWORD };
        const tokens = await auth.signUp({ ...credentials, role });
        const api = backend.as(tokens);
        return { credentials, tokens, api, profile: await api.profile.save(profileFor(role)) };
    }

    test('keeps one account for an email, in any case, behind its password', async () => {
        const { credentials, tokens } = await join('coach');
        const shouted = { ...credentials, email: credentials.email.toUpperCase() };
        expect(await auth.signIn(shouted)).toMatchObject({ userId: tokens.userId, role: 'coach' });
        await refused(auth.signUp({ ...shouted, role: 'player' }), 'email_taken', 409);
        await refused(auth.signUp({ email: newEmail(), password: 'short', role: 'player' }), 'invalid', 400);
        await refused(auth.signIn({ ...credentials, password: NEW_PASSWORD }), 'wrong_credentials', 401);
        await refused(auth.signIn({ ...credentials, email: newEmail() }), 'wrong_credentials', 401);
    });

    test('fixes the role at the first save of the profile', async () => {
        const tokens = await auth.signUp({ email: newEmail(), password: PASSWORD, role: 'coach' });
        const { profile } = backend.as(tokens);
        await refused(profile.get(), 'profile_missing', 404);
        const saved = await profile.save(profileFor('player'));
        expect(saved).toMatchObject({ ...profileFor('player'), id: tokens.userId, inviteCode: expect.stringMatching(/^\w{6}$/) });
        await profile.save({ ...saved, units: 'mph' });
        expect(await profile.get()).toEqual({ ...saved, units: 'mph' });
        await refused(profile.save(profileFor('coach')), 'role_fixed', 409);
        await refused(profile.save(profileFor('player', { displayName: ' ' })), 'invalid', 400);
    });

    test("links only by a player's current code", async () => {
        const [player, coach] = [await join(), await join('coach')];
        const { inviteCode } = await player.api.profile.renewInviteCode();
        await refused(coach.api.links.create(player.profile.inviteCode ?? ''), 'unknown_code', 404);
        await coach.api.links.create(inviteCode ?? '');
        expect(await player.api.links.list()).toMatchObject([{ displayName: coach.profile.displayName }]);
        await refused(coach.api.profile.renewInviteCode(), 'forbidden', 403);
    });

    test('repeats a refresh whose reply was lost, and signs out one phone at once', async () => {
        const { credentials, tokens, api } = await join();
        const other = backend.as(await auth.signIn(credentials));
        await auth.refresh(tokens.refreshToken);
        const renewed = await auth.refresh(tokens.refreshToken);
        await backend.as(renewed).profile.get();
        await auth.signOut(renewed.refreshToken);
        await refused(api.sessions.list({}), 'unauthenticated', 401);
        await refused(auth.refresh(renewed.refreshToken), 'signed_out', 401);
        await other.profile.get();
    });

    test('a new password signs the other phones out', async () => {
        const { credentials, api } = await join();
        const other = await auth.signIn(credentials);
        await refused(api.account.changePassword({ currentPassword: 'a guess', password: NEW_PASSWORD }), 'wrong_password', 400);
        await api.account.changePassword({ currentPassword: PASSWORD, password: NEW_PASSWORD });
        await api.profile.get();
        await refused(auth.refresh(other.refreshToken), 'signed_out', 401);
        await refused(auth.signIn(credentials), 'wrong_credentials', 401);
        await auth.signIn({ ...credentials, password: NEW_PASSWORD });
    });

    test('a reset code works once and signs every phone out', async () => {
        const { credentials, api } = await join();
        const { email } = credentials;
        expect(await auth.requestReset(email)).toEqual({ delivery: 'operator' });
        const reset = { email, code: (await backend.issueResetCode(email)) ?? '', password: NEW_PASSWORD };
        await refused(auth.confirmReset({ ...reset, code: 'WRONG' }), 'wrong_code', 400);
        await auth.confirmReset(reset);
        await refused(auth.confirmReset(reset), 'wrong_code', 400);
        await refused(api.profile.get(), 'unauthenticated', 401);
        await auth.signIn({ email, password: NEW_PASSWORD });
    });

    test('deletion tells the other phones, and frees the email for an empty account', async () => {
        const { credentials, tokens, api } = await join();
        const other = await auth.signIn(credentials);
        await api.sessions.upload(anUpload());
        expect((await backend.as(other).sessions.list({})).items).toHaveLength(1);
        expect(await api.account.remove()).toMatchObject({ userId: tokens.userId, status: 'pending' });
        await refused(backend.as(other).sessions.list({}), 'unauthenticated', 401);
        await refused(auth.refresh(other.refreshToken), 'account_deleted', 401);
        const again = backend.as(await auth.signUp({ ...credentials, role: 'player' }));
        await again.profile.save(profileFor('player'));
        expect((await again.sessions.list({})).items).toEqual([]);
    });
});

test("the fake's switches delay a request, fail it, or lose only its reply", async () => {
    const fake = new FakeApi();
    const { sessions } = fake.as(await fake.auth.signUp({ email: newEmail(), password: PASSWORD, role: 'player' }));
    const [failed, unanswered] = [anUpload(), anUpload()];

    fake.failure = new ApiError('internal', 'Something went wrong.', { status: 500 });
    await refused(sessions.upload(failed), 'internal', 500);
    Object.assign(fake, { failure: null, losesReplies: true });
    await expect(sessions.upload(unanswered)).rejects.toMatchObject({ code: 'unreachable' });

    Object.assign(fake, { losesReplies: false, latencyMs: 50 });
    const start = performance.now();
    expect((await sessions.list({})).items).toMatchObject([{ id: unanswered.id }]);
    expect(performance.now() - start).toBeGreaterThan(40);
});
