import { randomUUID } from 'node:crypto';
import type { Role, SessionUpload, Tokens } from '@cricket/shared/contract';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { newEmail, PASSWORD, profileFor, startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { createAuthApi } from '../../src/services/api/authApi';
import { createSend, type Send } from '../../src/services/api/http';
import { createUserApi } from '../../src/services/api/userApi';
import { chunk } from '../sync/chunks';
import { shot } from '../sync/recordings';
import { FakeApi } from './fakeApi';

interface Backend {
    auth: FakeApi['auth'];
    as(tokens: Tokens): ReturnType<FakeApi['as']>;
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
};

function upload(daysAgo = 1, playerId?: string): SessionUpload {
    const startedAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    return {
        id: randomUUID(),
        playerId,
        type: 'bowling',
        label: 'Nets',
        startedAt,
        endedAt: startedAt,
        utcOffsetMin: 0,
        durationSec: 0,
        sensorMounts: ['bat'],
        signalLoss: [],
        missedDeliveries: 0,
        events: [shot(0, 40), shot(1, 60)],
    };
}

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
        expect(await auth.requestReset(credentials.email)).toEqual({ delivery: 'operator' });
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

    test('applies a repeated upload, note and chunk once', async () => {
        const { sessions, notes } = (await join('player')).api;
        const body = upload();
        const note = { id: randomUUID(), text: 'Follow through' };
        const address = { sensorId: 'bat', seq: 0 };
        for (let round = 0; round < 2; round++) {
            await sessions.upload(body);
            await notes.add(body.id, note);
            await sessions.uploadChunks(body.id, [{ ...address, gzipped: chunk('bat', 0).bytes }]);
        }
        expect((await sessions.list({})).items).toMatchObject([{ eventCount: 2, bestPeakSpeedKmh: 60 }]);
        expect(await notes.list(body.id)).toMatchObject([note]);
        await refused(sessions.uploadChunks(body.id, [{ ...address, gzipped: chunk('bat', 0, 5).bytes }]), 'chunk_differs', 409);
    });

    test('lists newest first, and a delete wins', async () => {
        const { sessions, notes } = (await join('player')).api;
        const [newest, middle, oldest] = [upload(1), upload(2), upload(3)];
        for (const body of [middle, newest, oldest]) await sessions.upload(body);
        await sessions.remove(oldest.id);
        expect(await sessions.list({})).toMatchObject({ items: [{ id: newest.id }, { id: middle.id }], deletedIds: [oldest.id] });
        await refused(sessions.upload(oldest), 'deleted', 410);
        await refused(notes.add(oldest.id, { id: randomUUID(), text: 'Late' }), 'deleted', 410);
        await sessions.remove(oldest.id);
    });

    test('shows a player to a coach only while they are linked', async () => {
        const [player, { api: coach }] = [await join('player'), await join('coach')];
        const body = upload(1, player.profile.id);
        const code = player.profile.inviteCode ?? '';
        await refused(coach.sessions.upload(body), 'link_inactive', 403);
        const { link } = await coach.links.create(code);
        expect(await coach.links.create(code)).toMatchObject({ alreadyLinked: true });
        expect(await coach.sessions.upload(body)).toMatchObject({
            playerId: player.profile.id,
            recordedByName: profileFor('coach').displayName,
        });
        expect(await coach.links.players()).toMatchObject([{ linkId: link.id, deliveriesLast7Days: 2 }]);
        await refused(coach.sessions.remove(body.id), 'forbidden', 403);

        await player.api.links.revoke(link.id);
        expect(await coach.sessions.upload(body)).toBeNull();
        await refused(coach.notes.list(body.id), 'not_found', 404);
        await refused(coach.links.create(code), 'unknown_code', 404);
    });
});
