import { AccountRig, CREDENTIALS, heldReply, noReply, refusal, settle } from './accountRig';

const REFRESH = 'POST /auth/refresh';

describe('renewing tokens', () => {
    test('requests that fail together share one refresh, whose tokens survive a restart', async () => {
        const rig = await AccountRig.signedIn();
        rig.expireAccessToken();
        await Promise.all(Array.from({ length: 8 }, () => rig.api.links.list()));
        await rig.relaunch();
        await rig.api.links.list();
        expect(rig.count(REFRESH)).toBe(1);
    });

    test('a late 401 for a token already replaced does not refresh again', async () => {
        const rig = await AccountRig.signedIn();
        const list = rig.routes['GET /links'];
        const held = heldReply();
        rig.routes['GET /links'] = held.handler;
        const slow = rig.api.links.list();
        await settle();
        rig.routes['GET /links'] = list;
        rig.expireAccessToken();
        await rig.api.links.list();
        held.release(refusal('unauthenticated'));
        await expect(slow).resolves.toEqual([]);
        expect(rig.count(REFRESH)).toBe(1);
    });

    test('a request is retried only once', async () => {
        const rig = await AccountRig.signedIn();
        rig.routes['GET /links'] = () => refusal('unauthenticated');
        await expect(rig.api.links.list()).rejects.toMatchObject({ isTransient: true });
        expect([rig.count('GET /links'), rig.count(REFRESH), rig.state.phase]).toEqual([2, 1, 'ready']);
    });

    test.each([
        ['a timeout', noReply],
        ['a server error', () => refusal('internal')],
        ['throttling', () => refusal('too_often')],
        ["a proxy's 401", () => ({ status: 401, data: '<html>' })],
        ['a Wi-Fi login page', () => ({ status: 200, data: '<html>' })],
    ])('%s signs nobody out', async (_name, reply) => {
        const rig = await AccountRig.signedIn();
        rig.expireAccessToken();
        rig.routes[REFRESH] = reply;
        await expect(rig.api.links.list()).rejects.toMatchObject({ isTransient: true });
        rig.routes[REFRESH] = () => rig.issueTokens();
        await rig.api.links.list();
        expect([rig.state.phase, rig.closes]).toEqual(['ready', []]);
    });

    test.each([
        ['signed_out', 'expired', 'everything'],
        ['account_deleted', 'deleted', 'nothing'],
    ] as const)('%s ends the sign-in as %s and keeps %s', async (code, reason, keep) => {
        const rig = await AccountRig.signedIn();
        rig.expireAccessToken();
        rig.routes[REFRESH] = () => refusal(code);
        await expect(rig.api.links.list()).rejects.toMatchObject({ code: 'sign_in_ended' });
        await settle();
        expect([rig.state, rig.closes, rig.secrets.values.size]).toEqual([
            expect.objectContaining({ phase: 'signedOut', reason }),
            [keep],
            0,
        ]);
    });
});

describe('signing out', () => {
    test('tells the server, keeps unsynced work and forgets the account', async () => {
        const rig = await AccountRig.signedIn();
        await rig.account.signOut();
        await settle();
        expect([rig.count('POST /auth/signout'), rig.closes]).toEqual([1, ['unsynced']]);
        expect(rig.secrets.values.size + rig.cache.values.size).toBe(0);
    });

    test('works offline, and tells the server once the network is back', async () => {
        const rig = await AccountRig.signedIn();
        rig.offline = true;
        await rig.account.signOut();
        await rig.relaunch();
        expect(rig.state).toEqual({ phase: 'signedOut', reason: null });

        rig.offline = false;
        await rig.account.catchUp();
        await rig.account.catchUp();
        expect([rig.count('POST /auth/signout'), rig.secrets.values.size]).toEqual([1, 0]);
    });

    test("drops a late reply, and the old sign-in cannot borrow the next one's token", async () => {
        const rig = await AccountRig.signedIn();
        const oldApi = rig.api;
        const held = heldReply();
        rig.routes['GET /links'] = held.handler;
        const late = oldApi.links.list();
        await settle();
        await rig.account.signOut();
        await rig.account.signIn(CREDENTIALS);
        held.release({ status: 200, data: { items: [] } });
        await expect(late).rejects.toMatchObject({ code: 'sign_in_ended' });
        await expect(oldApi.links.list()).rejects.toMatchObject({ code: 'sign_in_ended' });
        expect(rig.count('GET /links')).toBe(1);
    });

    test("a slow write of renewed tokens cannot land on the next account's", async () => {
        const rig = await AccountRig.signedIn();
        const { setItem } = rig.secrets;
        let finishWrite = () => {};
        rig.secrets.setItem = async (key, value) => {
            rig.secrets.setItem = setItem;
            await new Promise<void>((resolve) => (finishWrite = resolve));
            await rig.secrets.setItem(key, value);
        };
        rig.expireAccessToken();
        const request = rig.api.links.list().catch(() => undefined);
        await settle();
        const changing = rig.account.signOut().then(() => rig.account.signIn(CREDENTIALS));
        await settle();
        finishWrite();
        await Promise.all([request, changing]);
        expect(rig.secrets.values.get('account.tokens')).toContain('refresh-4');
    });

    test('a refresh that lands afterwards stores nothing', async () => {
        const rig = await AccountRig.signedIn();
        const held = heldReply();
        rig.routes[REFRESH] = held.handler;
        rig.expireAccessToken();
        const request = rig.api.links.list();
        await settle();
        await rig.account.signOut();
        held.release(rig.issueTokens());
        await expect(request).rejects.toMatchObject({ code: 'sign_in_ended' });
        expect(rig.secrets.values.size).toBe(0);
    });
});

describe('deleting the account', () => {
    test('needs the network, then wipes the phone', async () => {
        const rig = await AccountRig.signedIn();
        rig.offline = true;
        await expect(rig.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
        expect(rig.closes).toEqual([]);
        rig.offline = false;
        await rig.account.deleteAccount();
        expect([rig.state, rig.closes]).toEqual([{ phase: 'signedOut', reason: 'deleted', deletedUserId: 'batter' }, ['nothing']]);
    });

    test('succeeds on the second try when the first reply was lost', async () => {
        const rig = await AccountRig.signedIn();
        rig.expireAccessToken();
        rig.routes[REFRESH] = () => refusal('account_deleted');
        await rig.account.deleteAccount();
        expect(rig.closes).toEqual(['nothing']);
    });
});

describe('opening the app', () => {
    test('names a deleted account that never reached Home, so that its sensors can be forgotten', async () => {
        const rig = new AccountRig();
        await rig.account.signUp({ ...CREDENTIALS, role: 'player' });
        rig.expireAccessToken();
        rig.routes[REFRESH] = () => refusal('account_deleted');
        await rig.relaunch();
        await rig.account.catchUp();
        await settle();
        expect(rig.state).toEqual({ phase: 'signedOut', reason: 'deleted', deletedUserId: 'batter' });
    });

    test('a locked keychain is not a sign-out', async () => {
        const rig = await AccountRig.signedIn();
        rig.secrets.locked = true;
        await rig.relaunch();
        await expect(rig.api.links.list()).rejects.toMatchObject({ isTransient: true });
        rig.secrets.locked = false;
        await expect(rig.api.links.list()).resolves.toEqual([]);
    });

    test('a restored backup, which has no tokens, asks for a sign-in and removes nothing', async () => {
        const rig = await AccountRig.signedIn();
        rig.secrets.values.clear();
        await rig.relaunch();
        await rig.account.catchUp();
        await settle();
        expect([rig.state, rig.closes]).toEqual([{ phase: 'signedOut', reason: 'expired' }, ['everything']]);
    });

    test('tokens that outlived an uninstall are ended and cleared', async () => {
        const rig = await AccountRig.signedIn();
        rig.cache.values.clear();
        await rig.relaunch();
        await settle();
        expect([rig.state.phase, rig.secrets.values.size, rig.count('POST /auth/signout')]).toEqual(['signedOut', 0, 1]);
    });

    test('an account without a profile lands in setup until it saves one', async () => {
        const rig = new AccountRig();
        rig.routes['GET /profile'] = () => refusal('profile_missing');
        await rig.account.signIn(CREDENTIALS);
        await rig.relaunch();
        expect([rig.state.phase, rig.api]).toEqual(['needsProfile', undefined]);
        await rig.account.details.saveProfile(rig.profile);
        expect(rig.state.phase).toBe('ready');
    });

    test('a profile that could not be fetched is not taken for a missing one', async () => {
        const rig = new AccountRig();
        rig.routes['GET /profile'] = noReply;
        await expect(rig.account.signIn(CREDENTIALS)).rejects.toMatchObject({ code: 'unreachable' });
        await rig.relaunch();
        expect(rig.state.phase).toBe('signedOut');
    });
});
