import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { statfsSync } from 'node:fs';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@cricket/shared/contract';
import { aPlayer } from './support/scene';
import { PASSWORD, startTestServer, type TestServer, type TestUser } from './support/server';
import { aChunk, anUpload } from './support/uploads';

let server: TestServer;
let player: TestUser;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const change = (limits: object) => Object.assign(server.context.config.limits, limits);
beforeEach(async () => {
    change({ megabytes: 10_000, sessions: 1000, notes: 1000, players: 1000, signIns: 100 });
    server.context.config.reserveBytes = null;
    player = await server.createUser();
});

const upload = (session = anUpload()) => player.http.post('/api/sessions').send(session);
const stored = async () => (await upload().expect(201)).body.id;
const sendChunk = (id: string) => player.http.post(`/api/sessions/${id}/chunks/bat/0`).type('application/gzip').send(aChunk());
const addNote = (id: string) => player.http.post(`/api/sessions/${id}/notes`).send({ id: randomUUID(), text: 'Head still' });
const refusal = (code: string, words: string) => (reply) =>
    expect(reply.body.error).toMatchObject({ code, message: expect.stringContaining(words) });

describe('an account at its limit', () => {
    test('of sessions is told so, can repeat an upload, and has room again after a delete', async () => {
        change({ sessions: 1 });
        const first = anUpload();
        await upload(first).expect(201);
        await upload().expect(403).expect(refusal('over_limit', '1 sessions'));
        await upload(first).expect(200);
        await player.http.delete(`/api/sessions/${first.id}`).expect(204);
        await sleep(1100);
        await upload().expect(201);
    });

    test('of bytes loses its samples first, and holds nobody else up', async () => {
        change({ megabytes: 0.02 });
        const id = await stored();
        const statuses = [];
        while (statuses.at(-1) !== 403 && statuses.length < 1000) {
            const seq = statuses.length;
            statuses.push(
                (await player.http.post(`/api/sessions/${id}/chunks/bat/${seq}`).type('application/gzip').send(aChunk(1, seq)))
                    .status
            );
        }
        expect(statuses.at(-1)).toBe(403);
        await upload().expect(201);
        player = await server.createUser();
        await sendChunk(await stored()).expect(204);
    });

    test('of notes or players is told which', async () => {
        change({ notes: 1, players: 1 });
        const id = await stored();
        await addNote(id).expect(201);
        await addNote(id).expect(403).expect(refusal('over_limit', '1 notes'));

        const { http } = await server.createUser('coach');
        await http.post('/api/players').send(aPlayer()).expect(201);
        await http.post('/api/players').send(aPlayer()).expect(403).expect(refusal('over_limit', '1 players'));
        await http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(403);
    });

    test('of sign-ins loses the one unused longest', async () => {
        change({ signIns: 2 });
        const signIn = async () =>
            (await server.http.post('/api/auth/signin').send({ email: player.email, password: PASSWORD })).body;
        const idle = await signIn();
        server.advanceClock(1000);
        const { body: renewed } = await server.http
            .post('/api/auth/refresh')
            .send({ refreshToken: player.refreshToken })
            .expect(200);
        await server.http.post('/api/auth/refresh').send({ refreshToken: renewed.refreshToken }).expect(200);
        await signIn();
        await player.http.get('/api/profile').expect(200);
        await server.as(idle).get('/api/profile').expect(401);
    });
});

test('a nearly full disk puts off samples, and then sessions, but never a delete', async () => {
    const { bavail, bsize } = statfsSync(server.context.config.dataDir);
    server.context.config.reserveBytes = 2 * bavail * bsize;
    await server.http.get('/api/health').expect(200, { status: 'disk_low' });
    const id = await stored();
    await sendChunk(id).expect(503).expect('Retry-After', '60').expect(refusal('disk_full', 'nearly full'));

    server.context.config.reserveBytes *= 5;
    await server.http.get('/api/health').expect(503);
    await upload().expect(503);
    await addNote(id).expect(503);
    await player.http.delete(`/api/sessions/${id}`).expect(204);
});

test('heavily corrected sessions come in small pages, each once', async () => {
    const { cursor: before } = (await player.http.get('/api/sessions')).body;
    const ids = [];
    for (let count = 0; count < 7; count++) ids.push(await stored());
    const correction = { value: 'setAside', at: new Date().toISOString() };
    const corrections = Object.fromEntries(Array.from({ length: LIMITS.sessionEvents }, () => [randomUUID(), correction]));
    await server.context.db
        .updateTable('sessions')
        .set({ corrections: JSON.stringify(corrections) })
        .where('id', 'in', ids)
        .execute();

    for (const start of [undefined, before]) {
        const listed = [];
        for (let cursor = start, hasMore = true; hasMore;) {
            const { body, text } = await player.http.get('/api/sessions').query({ cursor }).expect(200);
            expect(text.length).toBeLessThan(2e6);
            listed.push(...body.items.map(({ id }) => id));
            ({ cursor, hasMore } = body);
        }
        expect(listed.sort()).toEqual(ids.toSorted());
    }
    const changes = ids.map((sessionId) => ({ id: randomUUID(), kind: 'edit', sessionId, edit: { label: 'Edited' } }));
    const { body, text } = await player.http.post('/api/sync/push').send({ changes }).expect(200);
    expect([body.results.filter(({ error }) => error), text.length < 5e6]).toEqual([[], true]);
});

test('only so many deletes of unknown ids are remembered, and every real one is', async () => {
    const id = await stored();
    const remove = (sessionId: string) => player.http.delete(`/api/sessions/${sessionId}`).expect(204);
    const [overtaken, madeUp] = [anUpload(), randomUUID()];
    await remove(overtaken.id);
    await server.context.db
        .updateTable('throttles')
        .set({ count: 1000 })
        .where('resetsAt', '>', new Date(Date.now() + 86_400_000))
        .execute();
    await remove(madeUp);
    await remove(id);
    await upload(overtaken).expect(410);
    expect((await player.http.get('/api/sessions')).body.deletedIds).toEqual([id, overtaken.id]);
});

test('stalled uploads are closed when they hold too much, and a live one gets through', async () => {
    const headers = { authorization: `Bearer ${player.accessToken}`, 'content-type': 'application/json', 'content-length': 5e6 };
    const stalled = Array.from({ length: 12 }, () =>
        request(`${server.url}/api/sessions`, { method: 'POST', headers, agent: false })
    );
    for (const one of stalled) one.on('error', () => undefined).write(Buffer.alloc(4.8e6, ' '));
    await Promise.race(stalled.map((one) => once(one, 'error')));
    await stored();
    stalled.forEach((one) => one.destroy());
});

test('a compressed body is refused, since a small one could hold megabytes unseen', () =>
    player.http
        .post('/api/sessions')
        .type('json')
        .set('Content-Encoding', 'gzip')
        .serialize((body) => body)
        .send(gzipSync(JSON.stringify(anUpload())))
        .expect(400));
