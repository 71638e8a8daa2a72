import { randomUUID } from 'node:crypto';
import type { SessionUpload } from '@cricket/shared/contract';
import type { Test } from 'supertest';
import { type Client, type Member, useClub } from './support/club';
import { aChunk, anUpload } from './support/uploads';

const CALLERS = ['nobody', 'other player', 'other coach', 'former coach who recorded it', 'linked coach', 'player'];

const club = useClub();
let callers: Client[];
let player: Member;
let upload: SessionUpload;
let path: string;

beforeAll(async () => {
    player = await club.join('player');
    const [former, linked] = [await club.join('coach'), await club.join('coach')];
    const linkId = await club.link(former, player);
    upload = await former.record({ playerId: player.id });
    path = `/sessions/${upload.id}`;
    await former.sendChunk(`${path}/chunks/bat/0`, aChunk()).expect(204);
    await player.patch(`/links/${linkId}`, { status: 'revoked' }).expect(200);
    await club.link(linked, player);
    callers = [club.visitor(), await club.join('player'), await club.join('coach'), former, linked, player];
});

it.each<[string, (caller: Client) => Test, number[]]>([
    ['list players', (caller) => caller.get('/players'), [401, 403, 200, 200, 200, 403]],
    ['list links', (caller) => caller.get('/links'), [401, 200, 200, 200, 200, 200]],
    ['try a code', (caller) => caller.post('/links', { inviteCode: '000000' }), [401, 403, 404, 404, 404, 403]],
    ['list sessions', (caller) => caller.get(`/sessions?playerId=${player.id}`), [401, 403, 403, 403, 200, 200]],
    ['list insights', (caller) => caller.get(`/insights?playerId=${player.id}`), [401, 403, 403, 403, 200, 200]],
    ['upload', (caller) => caller.post('/sessions', anUpload({ playerId: player.id })), [401, 403, 403, 403, 201, 201]],
    [
        'upload for an unknown player',
        (caller) => caller.post('/sessions', anUpload({ playerId: randomUUID() })),
        [401, 403, 403, 403, 403, 403],
    ],
    ['repeat the upload', (caller) => caller.post('/sessions', upload), [401, 403, 403, 200, 200, 200]],
    ['read', (caller) => caller.get(path), [401, 404, 404, 404, 200, 200]],
    ['read a chunk', (caller) => caller.get(`${path}/chunks/bat/0`), [401, 404, 404, 404, 200, 200]],
    ['send a chunk', (caller) => caller.sendChunk(`${path}/chunks/wrist/0`, aChunk()), [401, 404, 404, 204, 403, 204]],
    ['read notes', (caller) => caller.get(`${path}/notes`), [401, 404, 404, 404, 200, 200]],
    ['add a note', (caller) => caller.post(`${path}/notes`, { id: randomUUID(), text: 'Hello' }), [401, 404, 404, 404, 201, 201]],
    ['ask for insights', (caller) => caller.post(`${path}/insights`), [401, 404, 404, 404, 200, 200]],
    ['edit', (caller) => caller.patch(path, { label: 'Edited' }), [401, 404, 404, 404, 403, 200]],
])('%s', async (_, send, expected) => {
    const answers: [string, number][] = [];
    for (const [index, caller] of callers.entries()) answers.push([CALLERS[index], (await send(caller)).status]);
    expect(answers).toEqual(CALLERS.map((name, index) => [name, expected[index]]));
});

it('tells a former coach nothing but that their upload is stored', async () => {
    expect((await callers[3].post('/sessions', upload)).text).toBe('');
});

it('lets only the player delete, and tells only those who knew of the session', async () => {
    for (const [index, status] of [401, 204, 204, 204, 403].entries()) await callers[index].delete(path).expect(status);
    await player.get(path).expect(200);
    await player.delete(path).expect(204);
    await callers[4].post('/sessions', upload).expect(410);
    await (await club.join('coach')).sendChunk(`${path}/chunks/bat/0`, aChunk()).expect(404);
});
