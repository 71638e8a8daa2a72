import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cricket/shared/contract';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { fingerprint, setScene } from './support/scene';
import { startTestServer, type TestServer, type TestUser } from './support/server';
import { anUpload } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const withIds = (changes: object[]) => changes.map((change) => ({ id: randomUUID(), ...change }));

async function push({ http }: Pick<TestUser, 'http'>, changes: object[]) {
    const sent = withIds(changes);
    const { results } = (await http.post('/api/sync/push').send({ changes: sent }).expect(200)).body;
    expect(results.map(({ id }) => id)).toEqual(sent.map(({ id }) => id));
    return results;
}
const codesOf = (results) => results.map(({ error }) => error?.code);

async function record({ http }: TestUser) {
    const upload = anUpload();
    await http.post('/api/sessions').send(upload).expect(201);
    return upload;
}

it('makes each change in order, and lets a bad one fail alone', async () => {
    const player = await server.createUser();
    const [{ id: sessionId, events }, doomed] = [await record(player), await record(player)];
    const results = await push(player, [
        { kind: 'edit', sessionId, edit: { eventStatus: { [events[0].id]: 'setAside' } } },
        { kind: 'edit', sessionId, edit: { label: 'x'.repeat(LIMITS.labelLength + 1) } },
        { kind: 'edit', sessionId },
        { kind: 'unheard of' },
        { kind: 'delete', sessionId: doomed.id },
        { kind: 'note', sessionId: doomed.id, note: { text: 'Too late' } },
        { kind: 'note', sessionId: randomUUID(), note: { text: 'Nowhere' } },
        { kind: 'note', sessionId, note: { text: ' Head still ' } },
    ]);
    expect(codesOf(results)).toEqual([undefined, 'invalid', 'invalid', 'invalid', undefined, 'deleted', 'not_found', undefined]);
    expect(results[0].session).toMatchObject({ eventCount: 1, label: 'Nets' });
    expect(results[7]).toMatchObject({ note: { id: results[7].id, text: 'Head still' }, session: { revision: 5 } });
});

it('changes only the fields of the profile that are named, and each id once', async () => {
    const player = await server.createUser('player', { usualWeeklyDeliveries: 60 });
    const first = withIds([{ kind: 'profile', edit: { displayName: 'Renamed', units: 'mph', role: 'coach' } }]);
    await push(player, first);
    await push(player, [{ kind: 'profile', edit: { battingHand: 'left', units: 'kmh' } }]);
    const [{ profile }] = await push(player, first);
    expect(profile).toEqual({ ...player.profile, displayName: 'Renamed', battingHand: 'left' });

    const edits = [{}, { displayName: ' ' }, { units: null }, { usualWeeklyDeliveries: null }];
    const results = await push(
        player,
        edits.map((edit) => ({ kind: 'profile', edit }))
    );
    expect(codesOf(results)).toEqual([undefined, 'invalid', 'invalid', undefined]);
    expect(results[3].profile).toEqual({ ...profile, usualWeeklyDeliveries: null });
    expect(codesOf(await push(await server.signUp(), first))).toEqual(['profile_missing']);
});

it('lists again the sessions that show a name which has changed', async () => {
    const { player, activeCoach, revokedRecorder } = await setScene(server);
    await record(player);
    let { cursor } = (await player.http.get('/api/sessions')).body;
    for (const renamed of [activeCoach, revokedRecorder]) {
        await push(renamed, [{ kind: 'profile', edit: { displayName: 'Renamed' } }]);
        await server.context.background.settled();
        const page = (await player.http.get('/api/sessions').query({ cursor })).body;
        expect(page.items).toMatchObject([{ recordedByName: renamed === activeCoach ? 'Sample Coach' : 'Renamed' }]);
        cursor = page.cursor;
    }
});

it('holds each change to the rules of its own route', async () => {
    const { upload, activeCoach, revokedRecorder } = await setScene(server);
    const edit = { kind: 'edit', sessionId: upload.id, edit: { label: 'Edited' } };
    const before = await fingerprint(server);
    expect(codesOf(await push(activeCoach, [edit, { kind: 'delete', sessionId: upload.id }]))).toEqual(['forbidden', 'forbidden']);
    const note = { kind: 'note', sessionId: upload.id, note: { text: 'Elbow up' } };
    expect(codesOf(await push(revokedRecorder, [edit, note]))).toEqual(['not_found', 'not_found']);
    expect(await fingerprint(server)).toEqual(before);
});

it("holds back a session's later changes after a fault, and no others", async () => {
    const player = await server.createUser();
    const [broken, sound] = [await record(player), await record(player)];
    await sql`ALTER TABLE sessions ADD CONSTRAINT fault CHECK (label <> 'Fault')`.execute(server.context.db);
    const relabel = ({ id }, label: string) => ({ kind: 'edit', sessionId: id, edit: { label } });
    const results = await push(player, [relabel(broken, 'Fault'), relabel(broken, 'Later'), relabel(sound, 'Other')]);
    expect(codesOf(results)).toEqual(['internal', 'internal', undefined]);
});

it('lets no change overtake one that found its session missing, though the session returns between them', async () => {
    const player = await server.createUser();
    const [upload, other] = [anUpload(), await record(player)];
    const { quotas } = server.context;
    const forNote = quotas.forNote.bind(quotas);
    jest.spyOn(quotas, 'forNote').mockImplementationOnce(async (userId) => {
        await player.http.post('/api/sessions').send(upload).expect(201);
        return forNote(userId);
    });
    const [older, newer] = withIds(['Older', 'Newer'].map((label) => ({ kind: 'edit', sessionId: upload.id, edit: { label } })));
    const results = await push(player, [older, { kind: 'note', sessionId: other.id, note: { text: 'Meanwhile' } }, newer]);
    expect(codesOf(results)).toEqual(['not_found', undefined, 'not_found']);
    expect((await push(player, [older, newer]))[1].session.label).toBe('Newer');
});

it('keeps the time a note was written, and shows it as unread however late it arrives', async () => {
    const { upload, player, activeCoach } = await setScene(server);
    const sessionId = upload.id;
    const [{ session: read }] = await push(player, [{ kind: 'edit', sessionId, edit: { notesReadAt: new Date().toISOString() } }]);
    const createdAt = new Date(Date.now() - 3_600_000).toISOString();
    const [{ note, session }] = await push(activeCoach, [{ kind: 'note', sessionId, note: { text: 'Offline', createdAt } }]);
    expect(note.createdAt).toBe(createdAt);
    expect(session.lastCoachNoteAt > read.notesReadAt).toBe(true);
    expect((await player.http.get(`/api/sessions/${sessionId}/notes`)).body.items[0].text).toBe('Offline');
    const [marked] = await push(player, [{ kind: 'edit', sessionId, edit: { notesReadAt: createdAt } }]);
    expect(marked.session.notesReadAt).toBe(session.lastCoachNoteAt);

    const [undated] = await push(activeCoach, [{ kind: 'note', sessionId, note: { text: 'Undated' } }]);
    expect(undated.note.createdAt).toBe(undated.session.lastCoachNoteAt);
});
