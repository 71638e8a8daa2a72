import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { listUnread } from '../../src/db/sessionReads';
import { noReply, OFFLINE, type Phone, PUSH, refusing, signUp, type User } from './phone';
import { phoneOf, phones } from './phones';

let server: TestServer;
let users: Record<'player' | 'coach', User>;
let player: Phone;
let coach: Phone;
let upload: ReturnType<typeof anUpload>;
let id: string;

async function linkedCoach() {
    const user = await signUp(server.url, 'coach', 'Sample Coach');
    await user.send({ method: 'POST', url: '/links', data: { inviteCode: users.player.profile.inviteCode } });
    return user;
}

async function settleAll() {
    for (const phone of [...phones, ...phones]) await phone.settle();
}

async function write(phone: Phone, text: string, eventId?: string) {
    await phone.sync.addNote(id, text, eventId);
    return (await phone.detail(id))!.notes.find((note) => note.text === text)!;
}

const unread = async (phone: Phone) => (await phone.sync.read([], listUnread)).length;
const texts = async (phone: Phone) => (await phone.openSession(id))!.notes.map(({ text }) => text);
const read = (phone: Phone) => phone.openSession(id).then(() => phone.sync.markNotesRead(id));
const push = async (user: User, change: object) => (await user.api.sync.push([{ id: randomUUID(), sessionId: id, ...change }]))[0];

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    users = { player: await signUp(server.url, 'player', 'Sample Bowler') };
    users.coach = await linkedCoach();
    upload = anUpload();
    id = upload.id;
    await users.player.api.sessions.upload(upload);
    [player, coach] = [await phoneOf(users.player), await phoneOf(users.coach)];
});

test("a player's note is unread for each coach until that coach has seen it, on any of their phones", async () => {
    const otherCoach = await phoneOf(await linkedCoach());
    await write(player, 'My back hurts');
    await settleAll();
    await coach.sync.markNotesRead(id);
    expect(await Promise.all([player, coach, otherCoach].map(unread))).toEqual([0, 1, 1]);
    expect(await coach.detail(id)).toMatchObject({ notesAreCurrent: false });

    await read(coach);
    await write(coach, 'Rest this week');
    await settleAll();
    expect(await Promise.all([player, coach, await phoneOf(users.coach), otherCoach].map(unread))).toEqual([1, 0, 0, 1]);
});

test('an edit shows offline, outlasts a fetch, and is unread again', async () => {
    const note = await write(coach, 'Bowl six overs', upload.events[1].id);
    await settleAll();
    await read(player);
    await write(player, 'Will do');
    await player.settle();
    coach.network = refusing(new RegExp(PUSH), noReply());
    await coach.sync.editNote(note, ' Bowl two overs ');
    expect(await texts(coach)).toEqual(['Bowl two overs', 'Will do']);

    await settleAll();
    expect(await unread(player)).toBe(1);
    expect((await player.openSession(id))!.notes[0]).toMatchObject({
        text: 'Bowl two overs',
        eventId: upload.events[1].id,
        editedAt: expect.any(String),
    });
});

test("a removed note leaves every phone, the author's too, and no late edit or repeat brings it back", async () => {
    const note = await write(player, 'My back hurts');
    await settleAll();
    const second = await phoneOf(users.player);
    for (const phone of [second, coach]) await phone.openSession(id);
    second.network = OFFLINE;
    await second.sync.editNote(note, 'My back still hurts');
    await player.sync.removeNote(note);
    await settleAll();
    for (const phone of phones) expect((await phone.detail(id))!.notes).toEqual([]);
    expect(await unread(coach)).toBe(0);
    await expect(users.player.send({ method: 'POST', url: `/sessions/${id}/notes`, data: note })).rejects.toMatchObject({
        code: 'deleted',
    });
});

test('a note that is removed before it is sent never leaves the phone', async () => {
    player.network = OFFLINE;
    await player.sync.removeNote(await write(player, 'Second thoughts'));
    const sent: unknown[] = [];
    player.network = (_, deliver, request) => (sent.push(request.data), deliver());
    await player.sync.refresh();
    expect(JSON.stringify(sent)).toContain('removeNote');
    expect(JSON.stringify(sent)).not.toContain('Second thoughts');
});

test('only its author changes a note, and only those who can read the session mark it', async () => {
    const note = await write(coach, 'Good pace');
    await settleAll();
    await player.openSession(id);
    await expect(player.sync.removeNote(note)).rejects.toThrow('Only its author');
    const changes = [
        { kind: 'editNote', note: { ...note, text: 'Perfect' } },
        { kind: 'removeNote', noteId: note.id },
    ];
    for (const change of changes) expect(await push(users.player, change)).toMatchObject({ error: { code: 'forbidden' } });
    const stranger = await signUp(server.url, 'coach', 'Sample Stranger');
    for (const change of [...changes, { kind: 'readNotes', upTo: note.createdAt }])
        expect(await push(stranger, change)).toMatchObject({ error: { code: 'not_found' } });
    expect(await push(users.coach, { kind: 'note', note: { text: 'This one', eventId: randomUUID() } })).toMatchObject({
        error: { code: 'invalid' },
    });
    expect(await texts(player)).toEqual(['Good pace']);
});

test('an edit that cannot be delivered is shown to its author', async () => {
    const note = await write(coach, 'Good pace');
    await settleAll();
    coach.network = OFFLINE;
    await coach.sync.editNote(note, 'Good pace, but rest');
    await player.sync.deleteSession(id);
    await settleAll();
    expect(await coach.notices()).toEqual([expect.stringContaining('“Good pace, but rest”')]);
});
