import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import supertest from 'supertest';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { openContext } from '../src/services/context';
import { TEST_DATABASE_URL } from './support/database';
import { profileFor, startTestServer, type TestServer, type TestUser } from './support/server';
import { anUpload } from './support/uploads';

const QUARTER_HOUR_MS = 15 * 60_000;

let server: TestServer;
beforeAll(async () => {
    server = await startTestServer();
    // A coach's version changes on each quarter of an hour, which would end a hold.
    server.advanceClock(QUARTER_HOUR_MS - (Date.now() % QUARTER_HOUR_MS));
});
afterAll(() => server.close());

type Asker = Pick<TestUser, 'http'>;
const pull = ({ http }: Asker, body = {}) => http.post('/api/sync/pull').send(body);

/** Starts a pull that outlasts the test unless it is woken, and makes sure that it is being held. */
async function hold(user: Asker, body = {}) {
    const { version } = (await pull(user).expect(200)).body;
    const reply = pull(user, { version, waitSec: 55, ...body }).then((answer) => answer);
    expect(await Promise.race([reply, sleep(100, 'held')])).toBe('held');
    return { reply };
}

async function pair() {
    const [player, coach] = [await server.createUser(), await server.createUser('coach')];
    const link = (await coach.http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(201)).body;
    const upload = anUpload();
    await player.http.post('/api/sessions').send(upload).expect(201);
    return { player, coach, link, path: `/api/sessions/${upload.id}` };
}
type Pair = Awaited<ReturnType<typeof pair>>;

it('gives the account, and then nothing while it is unchanged', async () => {
    const { player, coach } = await pair();
    const { version, account } = (await pull(player).expect(200)).body;
    expect(account).toMatchObject({ revision: 1, profile: player.profile, links: [{ coachId: coach.userId }], roster: [] });
    expect((await pull(coach)).body.account.roster).toMatchObject([{ id: player.userId, revision: 1 }]);
    expect((await pull(player, { version, waitSec: 1 })).body).toMatchObject({ version, account: null });
    expect((await pull(await server.signUp())).body.account.profile).toBeNull();
});

it.each<[string, (pair: Pair) => PromiseLike<unknown>]>([
    ['a session', ({ player }) => player.http.post('/api/sessions').send(anUpload())],
    ['an edit', ({ player, path }) => player.http.patch(path).send({ label: 'Edited' })],
    ['a delete', ({ player, path }) => player.http.delete(path)],
    ['a note', ({ coach, path }) => coach.http.post(`${path}/notes`).send({ id: randomUUID(), text: 'Elbow up' })],
    ['cards', ({ coach, path }) => coach.http.post(`${path}/insights`)],
    ["the player's profile", ({ player }) => player.http.put('/api/profile').send(profileFor('player', { battingHand: 'left' }))],
    ["the coach's name", ({ coach }) => coach.http.put('/api/profile').send(profileFor('coach', { displayName: 'Renamed' }))],
    ['the end of the link', ({ player, link }) => player.http.patch(`/api/links/${link.id}`).send({ status: 'revoked' })],
])('tells both sides of %s', async (_, change) => {
    const two = await pair();
    const held = await Promise.all([hold(two.player), hold(two.coach)]);
    await change(two);
    for (const { reply } of held) expect((await reply).body.account).not.toBeNull();
});

it('tells a coach nothing of a player whose link has ended', async () => {
    const { player, coach, link } = await pair();
    await player.http.patch(`/api/links/${link.id}`).send({ status: 'revoked' }).expect(200);
    const { version } = (await pull(coach)).body;
    await player.http.post('/api/sessions').send(anUpload()).expect(201);
    await player.http.put('/api/profile').send(profileFor('player', { displayName: 'Renamed' }));
    expect((await pull(coach, { version, playerIds: [player.userId] })).body).toMatchObject({
        account: null,
        deletedPlayerIds: [],
    });
});

it('tells of a deleted account, also a coach whose link had ended', async () => {
    const { player, coach, link } = await pair();
    await player.http.patch(`/api/links/${link.id}`).send({ status: 'revoked' }).expect(200);
    const playerIds = [player.userId, randomUUID()];
    const [own, coaches] = await Promise.all([hold(player), hold(coach, { playerIds })]);
    await player.http.delete('/api/account').expect(202);
    expect((await own.reply).status).toBe(401);
    expect((await coaches.reply).body.deletedPlayerIds).toEqual([player.userId]);
    await server.context.background.settled();
    const { version } = (await pull(coach)).body;
    expect((await pull(coach, { version, waitSec: 55, playerIds })).body.deletedPlayerIds).toEqual([player.userId]);
});

it('ends with the sign-in', async () => {
    const player = await server.createUser();
    const { reply } = await hold(player);
    await server.http.post('/api/auth/signout').send({ refreshToken: player.refreshToken }).expect(204);
    expect((await reply).status).toBe(401);
});

describe('with beats', () => {
    /** Resolves at the first beat. */
    async function beating(user: TestUser) {
        const { version } = (await pull(user).expect(200)).body;
        const reply = await fetch(`${server.url}/api/sync/pull`, {
            method: 'POST',
            headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json', 'cricket-request': 'tag' },
            body: JSON.stringify({ version, waitSec: 300, beatSec: 1 }),
        });
        const noNews = { version, account: null, deletedPlayerIds: [], clockErrorMs: 0 };
        return { reply, version, noNews };
    }

    it('sends newlines, uncompressed and with a receipt, until there is news to ask for', async () => {
        const player = await server.createUser();
        const { reply, version, noNews } = await beating(player);
        const headers = ['content-type', 'content-encoding', 'cricket-receipt', 'x-accel-buffering'];
        expect(headers.map((name) => reply.headers.get(name))).toEqual(['application/json; charset=utf-8', null, 'tag 200', 'no']);
        let text = '';
        for await (const piece of reply.body) {
            text += Buffer.from(piece);
            if (text === '\n\n') await player.http.post('/api/sessions').send(anUpload()).expect(201);
        }
        expect(JSON.parse(text)).toEqual(noNews);
        expect((await pull(player, { version, waitSec: 300, beatSec: 1 })).body.account.revision).toBe(1);
    });

    it('ends with the sign-in, and leaves the refusal to the next pull', async () => {
        const player = await server.createUser();
        const { reply, noNews } = await beating(player);
        await server.http.post('/api/auth/signout').send({ refreshToken: player.refreshToken }).expect(204);
        expect(await reply.json()).toEqual(noNews);
        await pull(player).expect(401);
    });

    it('gives news that comes before the first beat', async () => {
        const player = await server.createUser();
        const { reply } = await hold(player, { beatSec: 30 });
        await player.http.post('/api/sessions').send(anUpload()).expect(201);
        expect((await reply).body.account.revision).toBe(1);
    });
});

it('is answered at a shutdown', async () => {
    const second = await startServer(server.context);
    const { accessToken, userId } = await server.createUser();
    const watch = jest.spyOn(server.context.changes, 'watch');
    const { reply } = await hold({ http: supertest.agent(second.url).auth(accessToken, { type: 'bearer' }) });
    // A request that the server has yet to read would be dropped instead.
    while (!watch.mock.calls.some(([watched]) => watched === userId)) await sleep(5);
    await second.stop();
    expect(await reply).toMatchObject({ status: 200, body: { account: null } });
});

it('lists many players at once, each with its own page or refusal', async () => {
    const [{ player, coach }, other, stranger] = [await pair(), await server.createUser(), await server.createUser()];
    await coach.http.post('/api/links').send({ inviteCode: other.profile.inviteCode }).expect(201);
    for (let count = 0; count < 2; count++) await other.http.post('/api/sessions').send(anUpload()).expect(201);
    const list = async (players: object[], limit: number) =>
        (await coach.http.post('/api/sync/sessions').send({ players, limit }).expect(200)).body.pages;

    const everyone = [stranger, player, other, coach].map(({ userId }) => ({ playerId: userId }));
    const pages = await list(everyone, 2);
    expect(pages).toMatchObject([
        { playerId: stranger.userId, error: { code: 'link_inactive' } },
        { playerId: player.userId, page: { items: [{}], hasMore: false } },
        { playerId: other.userId, page: { items: [{}], hasMore: true } },
    ]);
    const [rest] = await list([{ playerId: other.userId, cursor: pages[2].page.cursor }], 2);
    expect(rest.page).toMatchObject({ items: [{}], hasMore: false });
    expect(rest.page.items[0].id).not.toBe(pages[2].page.items[0].id);
});

/** Passes on all that PostgreSQL says but notifications, as PgBouncer does in transaction mode. */
async function startPooler(database: URL) {
    const pooler = createServer((client) => {
        const upstream = connect(Number(database.port), database.hostname);
        let pending = Buffer.alloc(0);
        upstream.on('data', (data: Buffer) => {
            pending = Buffer.concat([pending, data]);
            while (pending.length >= 5 && pending.length > pending.readInt32BE(1)) {
                const message = pending.subarray(0, 1 + pending.readInt32BE(1));
                pending = pending.subarray(message.length);
                if (message.toString('ascii', 0, 1) !== 'A') client.write(message);
            }
        });
        client.on('error', () => upstream.destroy()).pipe(upstream);
        upstream.on('error', () => client.destroy()).on('close', () => client.end());
    }).listen(0, '127.0.0.1');
    await once(pooler, 'listening');
    return { url: Object.assign(new URL(database), { host: `127.0.0.1:${(pooler.address() as AddressInfo).port}` }).href, pooler };
}

(TEST_DATABASE_URL ? it : it.skip).each(['directly', 'after losing its connection', 'through a pooler'])(
    'hears of a change that another process made, %s',
    async (how) => {
        const { config, db } = server.context;
        const direct = (config.database as { url: string }).url;
        const { url, pooler } = await startPooler(new URL(direct));
        const database = { kind: 'postgres', url: how === 'through a pooler' ? url : direct } as const;
        const context = await openContext({ ...config, database }, { log: createLogger('silent') });
        const second = await startServer(context);
        try {
            const player = await server.createUser();
            const { reply } = await hold({ http: supertest.agent(second.url).auth(player.accessToken, { type: 'bearer' }) });
            const listeners = sql`FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
            if (how === 'after losing its connection') await sql`SELECT pg_terminate_backend(pid) ${listeners}`.execute(db);
            await player.http.post('/api/sessions').send(anUpload()).expect(201);
            expect((await reply).body.account.revision).toBe(1);
        } finally {
            await second.stop();
            await context.close();
            pooler.close();
        }
    }
);
