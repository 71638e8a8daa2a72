import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { type Member, useClub } from './support/club';
import { aChunk, anUpload, eventsAt } from './support/uploads';

const club = useClub();
const [event] = eventsAt([50]);
let player: Member;
let path: string;

beforeAll(async () => {
    player = await club.join('player');
    path = `/sessions/${(await player.record()).id}`;
});

it.each<[string, object]>([
    ['an id that is no UUID', { id: '7' }],
    ['NUL in the label', { label: 'a\0b' }],
    ['a long label', { label: 'x'.repeat(41) }],
    ['an unknown type', { type: 'fielding' }],
    ['an end before the start', { endedAt: '2020-01-01T00:00:00Z' }],
    ['a thirteenth month', { startedAt: '2026-13-01T00:00:00Z' }],
    ['the year 0', { startedAt: '0000-01-01T00:00:00Z', endedAt: '0000-01-01T00:01:00Z' }],
    ['an end in the year 9999', { endedAt: '9999-01-01T00:00:00Z' }],
    ['a huge duration', { durationSec: 1e12 }],
    ['no events field', { events: undefined }],
    ['a null event', { events: [null] }],
    ['a negative speed', { events: [{ ...event, peakSpeedKmh: -1 }] }],
    ['one event twice', { events: [event, event] }],
])('refuses an upload with %s', async (_, change) => {
    const { body } = await player.post('/sessions', { ...anUpload(), ...change }).expect(400);
    expect(body.error.code).toBe('invalid');
});

it('stores no field of an event that the contract lacks', async () => {
    const upload = anUpload();
    await player.post('/sessions', { ...upload, events: [{ ...event, deviceId: 'a\0b' }] }).expect(201);
    expect((await player.get(`/sessions/${upload.id}`)).body.events).toEqual([event]);
});

it('refuses a missing or oversized body', async () => {
    await player.post('/sessions').expect(400);
    await player.post('/sessions', []).expect(400);
    await player.post('/sessions', anUpload({ label: 'x'.repeat(5.1 * 2 ** 20) })).expect(413);
});

it.each(['cursor=made-up', 'cursor=bnVsbA', 'cursor=a&cursor=b', 'limit=0', 'limit=501', 'limit=ten', 'playerId=me'])(
    'refuses a list with %s',
    async (query) => {
        await player.get(`/sessions?${query}`).expect(400);
    }
);

it("refuses another player's cursor", async () => {
    const { cursor } = (await (await club.join('player')).get('/sessions')).body;
    await player.get('/sessions').query({ cursor }).expect(400);
});

it.each([{ missedDeliveries: -1 }, { label: null }, { eventStatus: ['counted'] }, { eventStatus: { [randomUUID()]: 'counted' } }])(
    'refuses an edit of %j',
    async (edit) => {
        await player.patch(path, edit).expect(400);
    }
);

it.each([
    ['is blank', '  '],
    ['holds NUL', 'a\0b'],
    ['is too long', 'x'.repeat(501)],
])('refuses a note that %s', async (_, text) => {
    await player.post(`${path}/notes`, { id: randomUUID(), text }).expect(400);
});

it.each<[string, string, Buffer, number]>([
    ['is empty', 'bat/0', Buffer.alloc(0), 400],
    ['is not gzip', 'bat/0', Buffer.from('plain text'), 400],
    ['is cut short', 'bat/0', aChunk().subarray(0, -5), 400],
    ['does not decode', 'bat/0', gzipSync('[1, 2, 3]'), 400],
    ['belongs to another seq', 'bat/1', aChunk(), 400],
    ['is past two hours', 'bat/720', aChunk(), 400],
    ['names a Bluetooth id', 'AA:BB:CC/0', aChunk(), 400],
    ['is too large', 'bat/0', Buffer.alloc(65 * 1024), 413],
    ['is too large once unzipped', 'bat/0', gzipSync(Buffer.alloc(2 ** 20)), 413],
])('refuses a chunk that %s', async (_, address, bytes, status) => {
    await player.sendChunk(`${path}/chunks/${address}`, bytes).expect(status);
});

it('refuses a path id that is no UUID', async () => {
    await player.get('/sessions/7').expect(400);
    await player.patch('/links/7', { status: 'revoked' }).expect(400);
});
