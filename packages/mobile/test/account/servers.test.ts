// One phone and several servers: the real API, and things that are not it.
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { findServer, phoneSettings } from '../../src/services/api/serverAddress';
import { AccountRig, CLUB, CREDENTIALS, settle } from './accountRig';

const OTHER = 'https://other.example';
const connect = (address: string) => createSend(address, { proxy: false });

let server: TestServer;
const impostors: Server[] = [];
beforeAll(async () => void (server = await startTestServer()));
afterAll(async () => {
    for (const impostor of impostors) impostor.close();
    await server.close();
});

async function serve(answer: RequestListener): Promise<string> {
    const impostor = createServer(answer);
    impostors.push(impostor);
    await once(impostor.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(impostor.address() as AddressInfo).port}`;
}

describe('a typed address', () => {
    // Every name leads to the test's own server.
    const find = (typed: string) => findServer(typed, false, (address) => connect(address.replace(/^https:\/\/[^/]+/, server.url)));

    test.each([
        ['club.example', CLUB],
        [' HTTPS://Club.Example/ ', CLUB],
        ['https://club.example/api/', CLUB],
        ['https://club.example/sign-in?from=chat#top', CLUB],
        ['Join us at <https://club.example>.', CLUB],
        ['\u200bｃlub。example:৮৪৪৩', `${CLUB}:8443`],
    ])('%j means %s', (typed, address) => expect(find(typed)).resolves.toBe(address));

    test('may hold the path under which the server lives', () =>
        expect(findServer('club.example/nets/', false, () => connect(server.url))).resolves.toBe(`${CLUB}/nets`));

    test.each([
        ['', 'Enter the address'],
        ['http://club.example', 'Plain http://'],
        ['batter@example.com', 'looks like an email'],
        ...['club', 'club example.org', 'club,example', 'club..example', 'htps://club.example', 'https//club.example'].map(
            (typed) => [typed, 'not a web address']
        ),
    ])('%j is refused before any request', async (typed, cause) => {
        const noRequest = () => {
            throw new Error('a request was made');
        };
        await expect(findServer(typed, false, noRequest)).rejects.toThrow(cause);
    });

    test.each<[string, RequestListener]>([
        ['Can’t reach', (request) => request.socket.destroy()],
        ['not a Cricket Sensor server', (_, response) => response.end('<html>Welcome</html>')],
        ['not a Cricket Sensor server', (_, response) => response.writeHead(401).end('{"status":"ok"}')],
        ['not working just now', (_, response) => response.writeHead(502).end()],
    ])('is refused with "%s"', async (cause, answer) => {
        await expect(findServer(await serve(answer), true, connect)).rejects.toThrow(cause);
    });

    test('of a server that sends no receipts, as 1.0.0 did, asks for an update, and so does any other request', async () => {
        const old = await serve(async ({ url }, response) => {
            const reply = await fetch(server.url + url);
            response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
        });
        await expect(findServer(old, true, connect)).rejects.toThrow('needs updating');
        await expect(connect(old)({ url: '/health' })).rejects.toMatchObject({
            message: expect.stringContaining('needs updating'),
            isTransient: true,
        });
    });
});

test('a release build needs no preset, and a development build defaults to the machine that serves its bundle', () => {
    const release = (configuredUrl?: string) => phoneSettings({ configuredUrl, isDevelopment: false });
    expect([release(), release(`${CLUB}/`).presetServer]).toEqual([{ presetServer: null, allowsHttp: false }, CLUB]);
    expect(() => release('http://club.example')).toThrow('https://');
    expect(phoneSettings({ configuredUrl: '', isDevelopment: true, bundlerHost: 'laptop.test:8081' })).toEqual({
        presetServer: 'http://laptop.test:3000',
        allowsHttp: true,
    });
});

describe('what the phone keeps belongs to one server:', () => {
    test('a chosen server outlasts a restart, and a sign-in outlasts a new preset', async () => {
        const rig = new AccountRig();
        await rig.relaunch(null);
        await expect(rig.account.signIn(CREDENTIALS)).rejects.toThrow('server first');
        await rig.account.chooseServer('other.example');
        await rig.relaunch(CLUB);
        await rig.account.signIn(CREDENTIALS);
        await rig.relaunch('https://third.example');
        rig.expireAccessToken();
        await rig.api.links.list();
        expect(new Set(rig.sent.map(({ server }) => server))).toEqual(new Set([OTHER]));
    });

    test('a waiting sign-out goes to its own server, and one that is down holds up no other', async () => {
        const rig = await AccountRig.signedIn();
        rig.down.add(CLUB);
        await rig.account.signOut();
        await rig.account.chooseServer(OTHER);
        await rig.account.signIn(CREDENTIALS);
        await rig.account.signOut();
        await rig.account.catchUp();
        rig.down.clear();
        await rig.account.catchUp();
        expect(rig.signOuts).toEqual([`${OTHER} refresh-2`, `${CLUB} refresh-1`]);
    });

    test('tokens that outlive an uninstall are not sent to the preset', async () => {
        const rig = new AccountRig();
        await rig.account.chooseServer(OTHER);
        await rig.account.signIn(CREDENTIALS);
        rig.expireAccessToken();
        await rig.api.links.list();
        rig.cache.values.clear();
        await rig.relaunch();
        await settle();
        expect(rig.signOuts).toEqual([`${OTHER} refresh-3`]);
    });

    test('a server that hands out the same user id gets none of the data, and lets the user in once it is removed', async () => {
        const rig = await AccountRig.signedIn();
        rig.owners.add('batter');
        await rig.account.signOut();
        await rig.account.chooseServer(OTHER);
        await rig.relaunch();
        rig.api = undefined!;
        await expect(rig.account.signIn(CREDENTIALS)).rejects.toThrow('data from club.example');
        await settle();
        expect([rig.state.phase, rig.api, rig.signOuts.at(-1)]).toEqual(['signedOut', undefined, `${OTHER} refresh-2`]);
        expect(rig.account.kept.leftovers.get()).toEqual([
            { userId: 'batter', server: CLUB, emailHint: 'b•••@example.com', emailDigest: expect.stringMatching(/^[\da-f]{64}$/) },
        ]);

        await rig.account.removeLeftovers('batter');
        await rig.account.signIn(CREDENTIALS);
        expect(rig.state.phase).toBe('ready');
    });
});

describe('what version 1.0.0 stored', () => {
    function oldPhone() {
        const rig = new AccountRig();
        const { accessToken, refreshToken } = rig.issueTokens().data as Record<string, string>;
        const saved = { userId: 'batter', email: CREDENTIALS.email, role: 'player', profile: rig.profile };
        rig.cache.values.set('account.saved', JSON.stringify(saved));
        rig.secrets.values.set('account.tokens', JSON.stringify({ accessToken, refreshToken }));
        rig.secrets.values.set('account.signOuts', '["earlier"]');
        rig.owners.add('batter').add('keeper');
        return rig;
    }

    test('belongs to the preset address, and stays there when the preset changes', async () => {
        const rig = oldPhone();
        await rig.relaunch(CLUB);
        await rig.account.catchUp();
        await rig.relaunch(OTHER);
        await rig.api.links.list();
        expect([rig.state.phase, rig.signOuts]).toEqual(['ready', [`${CLUB} earlier`]]);
        await rig.account.signOut();
        expect(rig.sent.filter(({ server }) => server !== CLUB)).toEqual([]);
        expect(rig.account.kept.leftovers.get().map(({ server }) => server)).toEqual([CLUB, CLUB]);
    });

    test('is sent nowhere by a build with no preset, and its data waits for the next sign-in', async () => {
        const rig = oldPhone();
        await rig.relaunch(null);
        await rig.account.chooseServer(CLUB);
        await rig.account.catchUp();
        expect([rig.state.phase, rig.signOuts, rig.closes]).toEqual(['signedOut', [], []]);
        await rig.account.signIn(CREDENTIALS);
        expect(rig.state.phase).toBe('ready');
    });
});
