// The account service, axios, sync and SQLite together, against the real API.
import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { issueResetCode } from '../../../api/src/services/passwordReset.service';
import { newEmail, PASSWORD, profileFor, startTestServer, type TestServer, type TestUser } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { Handset, type RunningApp } from '../simulation/handset';
import { type Network, noReply, OFFLINE, record, routeOf, until, WORKING } from '../sync/phone';

const TOKEN_LIFETIME_MS = 16 * 60_000;

let server: TestServer;
let user: TestUser;
let network: Network;
let app: RunningApp;

const signIn = ({ email }: TestUser) => app.account.signIn({ email, password: PASSWORD });
const signInsOf = ({ userId }: TestUser) =>
    server.context.db.selectFrom('signIns').select('id').where('userId', '=', userId).execute();
const storedFor = ({ userId }: TestUser) =>
    server.context.db.selectFrom('sessions').select('id').where('playerId', '=', userId).execute();
const synced = () =>
    until(() => app.sync.refresh().then(async () => (await app.sync.countQueue(app.sync.ownerId.get())).pending === 0));

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    const send = createSend(server.url, { proxy: false });
    network = WORKING;
    user = await server.createUser();
    app = await new Handset((request) => network(routeOf(request), () => send(request), request), Math.random).open();
    await signIn(user);
    await app.sync.refresh();
});

test('a forced sign-out keeps an unsynced session, which uploads once at the next sign-in', async () => {
    await user.http.post('/api/account/password').send({ currentPassword: PASSWORD, password: 'late cut 22' }).expect(204);
    const { id } = await record(app.recordings, user.userId);
    await until(() => app.account.state.get().phase === 'signedOut');
    expect([app.account.state.get(), await app.list()]).toEqual([{ phase: 'signedOut', reason: 'expired' }, []]);

    let uploads = 0;
    network = (route, deliver) => deliver().finally(() => (uploads += Number(route === 'POST /sessions')));
    await app.account.signIn({ email: user.email, password: 'late cut 22' });
    await synced();
    expect([uploads, await storedFor(user)]).toEqual([1, [{ id }]]);
});

test('an account that a restore lost signs up again, and brings along what its phone holds when asked', async () => {
    const sent = await record(app.recordings, user.userId);
    await app.sync.editSession(sent.id, { label: 'Match day' });
    await app.sync.addNote(sent.id, 'Head still');
    await synced();
    network = OFFLINE;
    const unsent = await record(app.recordings, user.userId);
    await server.context.db.deleteFrom('users').where('id', '=', user.userId).execute();
    network = WORKING;
    await until(() => app.sync.refresh().then(() => app.account.state.get().phase === 'signedOut'));

    await signIn(await server.createUser());
    expect(app.account.kept.namesakes.get()).toEqual([]);
    await expect(app.account.bringAlong(user.userId)).rejects.toThrow('not this account’s');
    await app.account.signOut();

    await app.account.signUp({ email: user.email.toUpperCase(), password: PASSWORD, role: 'player' });
    await app.account.details.saveProfile(profileFor('player'));
    await synced();
    expect([app.account.kept.namesakes.get(), await app.list()]).toEqual([[user.userId], []]);

    await app.account.bringAlong(user.userId);
    await app.sync.refresh();
    await synced();
    const http = server.as((await server.http.post('/api/auth/signin').send({ email: user.email, password: PASSWORD })).body);
    expect((await http.get(`/api/sessions/${sent.id}`)).body).toMatchObject({ label: 'Match day', events: sent.events });
    expect((await http.get(`/api/sessions/${sent.id}/notes`)).body.items).toMatchObject([
        { text: 'Head still', authorId: app.userId },
    ]);
    await http.get(`/api/sessions/${unsent.id}/chunks/wrist/0`).expect(200);
    expect(await app.list()).toMatchObject(Array(2).fill({ syncState: 'synced', playerId: app.userId }));
    await app.account.signOut();
    expect(app.account.kept.leftovers.get()).toEqual([]);
});

test('a refresh that only times out signs nobody out', async () => {
    server.advanceClock(TOKEN_LIFETIME_MS);
    network = (route, deliver) => (route === 'POST /auth/refresh' ? Promise.reject(noReply()) : deliver());
    const { id } = await record(app.recordings, user.userId);
    await app.sync.refresh();
    expect([app.userId, await storedFor(user)]).toEqual([user.userId, []]);
    network = WORKING;
    await synced();
    expect(await storedFor(user)).toEqual([{ id }]);
});

test('a sign-out made offline ends the sign-in on the server later, and the next account inherits nothing', async () => {
    const before = (await signInsOf(user)).length;
    network = OFFLINE;
    const { id } = await record(app.recordings, user.userId);
    await app.account.signOut();
    expect(await signInsOf(user)).toHaveLength(before);

    network = WORKING;
    const next = await server.createUser();
    await signIn(next);
    await app.account.catchUp();
    await synced();
    expect(await signInsOf(user)).toHaveLength(before - 1);
    expect([await app.list(), await storedFor(next), await storedFor(user)]).toEqual([[], [], []]);

    await app.account.signOut();
    await signIn(user);
    await synced();
    expect(await storedFor(user)).toEqual([{ id }]);
});

test("signing in over another sign-in never shows the first account's sessions", async () => {
    await record(app.recordings, user.userId);
    const next = await server.createUser();
    await signIn(next);
    expect([app.userId, await app.list()]).toEqual([next.userId, []]);
});

test('unsynced notes carry a new name at once', async () => {
    network = (route, deliver) => (route === 'POST /sync/push' ? Promise.reject(noReply()) : deliver());
    const { id } = await record(app.recordings, user.userId);
    await app.sync.addNote(id, 'Before');
    await app.sync.editProfile({ displayName: 'Sample Renamed' });
    await app.sync.addNote(id, 'After');
    expect((await app.detail(id))?.notes).toMatchObject([{ displayName: 'Sample Renamed' }, { displayName: 'Sample Renamed' }]);
});

describe('Retry, after the server acted and its reply was lost,', () => {
    const password = 'late cut 22';

    async function twice(submit: () => Promise<void>) {
        network = (_, deliver) => deliver().finally(() => Promise.reject(noReply()));
        await expect(submit()).rejects.toMatchObject({ code: 'unreachable' });
        network = WORKING;
        await submit();
    }

    test("finishes a sign-up, but not into somebody else's account", async () => {
        const email = newEmail();
        await twice(() => app.account.signUp({ email, password, role: 'coach' }));
        expect(app.account.state.get()).toMatchObject({ phase: 'needsProfile', email, role: 'coach' });

        const taken = { email: user.email, password, role: 'player' } as const;
        await expect(twice(() => app.account.signUp(taken))).rejects.toMatchObject({ code: 'email_taken' });
        await expect(app.account.signUp({ ...taken, password: PASSWORD })).rejects.toMatchObject({ code: 'email_taken' });
    });

    test('finishes a change of password, but not from a wrong one', async () => {
        const changeFrom = (currentPassword: string) =>
            twice(() => app.account.details.changePassword({ currentPassword, password }));
        await expect(changeFrom('not the password')).rejects.toMatchObject({ code: 'wrong_password' });
        await changeFrom(PASSWORD);
        await app.account.signIn({ email: user.email, password });
    });

    test('does not call the code of a reset wrong, and points to the new password', async () => {
        const { email } = user;
        const code = (await issueResetCode(server.context, email))!;
        await expect(twice(() => app.account.details.confirmReset({ email, code, password }))).rejects.toThrow(
            'with the new password'
        );
        await app.account.signIn({ email, password });
    });
});

describe('when the reply to deleting the account is lost, the phone', () => {
    const state = () => app.account.state.get();

    test('finds out that it has gone', async () => {
        network = (route, deliver) => (route === 'DELETE /account' ? deliver().then(() => Promise.reject(noReply())) : deliver());
        await app.account.deleteAccount();
        expect(state()).toMatchObject({ phase: 'signedOut', reason: 'deleted' });
    });

    test('finds out that it has not', async () => {
        network = (route, deliver) => (route === 'DELETE /account' ? Promise.reject(noReply()) : deliver());
        await expect(app.account.deleteAccount()).rejects.toThrow('still there');
        expect(state().phase).toBe('ready');
    });

    test('says that it may have gone, and clears it once the signal is back', async () => {
        await record(app.recordings, user.userId);
        await synced();
        network = (route, deliver) =>
            (route === 'DELETE /account' ? deliver() : Promise.resolve()).then(() => Promise.reject(noReply()));
        await expect(app.account.deleteAccount()).rejects.toThrow('may or may not have been deleted');
        network = WORKING;
        await app.account.catchUp();
        await until(() => state().phase === 'signedOut');
        expect([state(), app.account.kept.leftovers.get()]).toEqual([expect.objectContaining({ reason: 'deleted' }), []]);
    });
});

test('an email changed on another phone arrives', async () => {
    const email = newEmail();
    await user.http.post('/api/account/email').send({ email, currentPassword: PASSWORD }).expect(200);
    await app.account.catchUp();
    expect(app.account.state.get()).toMatchObject({ phase: 'ready', email });
});

test("a sign-out with nothing waiting leaves nothing, and what one does leave can be removed without touching another's", async () => {
    const leftovers = () => app.account.kept.leftovers.get().map(({ userId }) => userId);
    await record(app.recordings, user.userId);
    await synced();
    await app.account.signOut();
    expect(leftovers()).toEqual([]);

    const other = await server.createUser();
    for (const owner of [user, other]) {
        await signIn(owner);
        network = OFFLINE;
        await app.sync.addNote((await record(app.recordings, owner.userId)).id, 'Unsent');
        await app.account.signOut();
        network = WORKING;
    }
    expect(leftovers().sort()).toEqual([user.userId, other.userId].sort());
    await app.account.removeLeftovers(user.userId);
    expect(leftovers()).toEqual([other.userId]);
    await signIn(other);
    await synced();
    expect(await storedFor(other)).toHaveLength(1);
});
