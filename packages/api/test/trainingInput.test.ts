import { randomUUID } from 'node:crypto';
import { type Member, useClub } from './support/club';
import { anUpload, eventsAt } from './support/uploads';

// The faults that no single field's shape shows. The rest are in badInput.test.ts.

const club = useClub();
const [event] = eventsAt([50]);
let player: Member;
let path: string;

beforeAll(async () => {
    player = await club.join('player');
    path = `/sessions/${(await player.record()).id}`;
});

it.each<[string, object, string]>([
    ['an end before the start', { endedAt: '2020-01-01T00:00:00Z' }, 'endedAt'],
    ['an end in the year 9999', { endedAt: '9999-01-01T00:00:00Z' }, 'endedAt'],
    ['one event twice', { events: [event, event] }, 'events'],
    ['a million mounts', { sensorMounts: Array(1e6).fill(0) }, 'sensorMounts'],
    ['a million empty events', { events: Array(1e6).fill({}) }, 'events'],
])('refuses an upload with %s', async (_, change, field) => {
    const upload = { ...anUpload(), ...change };
    const { body } = await player.post('/sessions', upload).expect(400);
    expect(body.error.code).toBe('invalid');
    expect(Object.keys(body.error.fields)).toContain(field);
    await player.get(`/sessions/${upload.id}`).expect(404);
});

it('stores no field of an event that the contract lacks', async () => {
    const upload = anUpload();
    await player.post('/sessions', { ...upload, events: [{ ...event, deviceId: 'a\0b' }] }).expect(201);
    expect((await player.get(`/sessions/${upload.id}`)).body.events).toEqual([event]);
});

it("refuses a made-up cursor, and another player's", async () => {
    const others = (await (await club.join('player')).get('/sessions')).body.cursor;
    for (const cursor of ['made-up', 'bnVsbA', others]) await player.get('/sessions').query({ cursor }).expect(400);
});

it('refuses the whole of an edit that names an event of another session', async () => {
    const { body: before } = await player.get(path);
    const [foreign] = (await player.record()).events;
    const eventStatus = { [before.events[0].id]: 'setAside', [foreign.id]: 'setAside' };
    await player.patch(path, { label: 'Edited', eventStatus }).expect(400);
    await player.get(path).expect(200, before);
});

it('refuses a blank note', async () => {
    await player.post(`${path}/notes`, { id: randomUUID(), text: '  ' }).expect(400);
});

it('takes a code that ends in half an emoji for an unknown one', async () => {
    await (await club.join('coach')).post('/links', { inviteCode: `ABCDÉ${'🏏'[1]}` }).expect(404);
});

it('keeps a label whose last emoji was cut in half, with a mark in its place', async () => {
    const { body } = await player.patch(path, { label: `🏏 ${'🏏'[0]}` }).expect(200);
    expect(body).toMatchObject({ label: '🏏 \ufffd', corrections: { label: { value: '🏏 \ufffd' } } });
});
