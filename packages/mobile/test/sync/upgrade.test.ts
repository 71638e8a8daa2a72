// What version 1.0.0 left on a phone opens whole, and its unsent work arrives.
import { randomUUID } from 'node:crypto';
import { localDay, sessionTotals } from '@cricket/shared/training';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { PASSWORD, startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { MIGRATIONS } from '../../src/db/migrations';
import { findPeople } from '../../src/db/people';
import { createSend } from '../../src/services/api/http';
import { Handset } from '../simulation/handset';
import { chunk } from './chunks';
import { noReply, until } from './phone';
import { detailsFor, progress, shot } from './recordings';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a database, a sign-in and a choice of units from 1.0.0 open whole, and the unsent work arrives', async () => {
    const [player, coach] = [await server.createUser(), await server.createUser('coach')];
    const { userId: owner, email, profile, http } = player;
    await coach.http.post('/api/links').send({ inviteCode: profile.inviteCode }).expect(201);
    const get = async (path: string) => (await http.get(`/api${path}`).expect(200)).body;
    const [unsent, edited, deleted] = ['Unsent', 'Stored', 'Deleted'].map((label) => ({
        ...anUpload(),
        label,
        events: [shot(0), shot(1)],
    }));
    for (const upload of [edited, deleted]) await http.post('/api/sessions').send(upload).expect(201);

    let isOnline = false;
    const send = createSend(server.url, { proxy: false });
    const handset = new Handset((request) => (isOnline ? send(request) : Promise.reject(noReply())), Math.random);
    const { file } = handset;
    file.exec(`${MIGRATIONS.slice(0, 4).join(';')}; PRAGMA user_version = 4`);
    const insert = (table: string, ...values: unknown[]) =>
        file
            .prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`)
            .run(
                values.map((value) =>
                    value && typeof value === 'object' && !ArrayBuffer.isView(value) ? JSON.stringify(value) : value
                )
            );
    function addSession({ events, ...summary }, overlay: object | null, failure: string | null) {
        const { id, type, startedAt, revision } = summary;
        const when = [Date.parse(startedAt), localDay(startedAt, 0)];
        insert(
            'sessions',
            owner,
            id,
            owner,
            owner,
            type,
            ...when,
            revision,
            summary,
            overlay,
            'Sample Player',
            Math.sign(revision),
            failure,
            null
        );
        insert('session_details', owner, id, revision, events);
    }

    const onServer = await get(`/sessions/${edited.id}`);
    addSession({ ...onServer, ...unsent, ...sessionTotals(unsent.events), revision: 0 }, null, 'That is too large for the server.');
    addSession(onServer, { label: 'Corrected' }, null);
    const note = { id: randomUUID(), text: 'Head still' };
    const createdAt = new Date(Date.now() - 3_600_000).toISOString();
    insert('notes', owner, edited.id, note.id, {
        ...note,
        sessionId: edited.id,
        authorId: owner,
        displayName: 'Sample Player',
        createdAt,
    });
    insert('outbox', 1, owner, unsent.id, 'upload', unsent);
    insert('outbox', 2, owner, edited.id, 'edit', { editId: randomUUID(), label: 'Corrected' });
    insert('outbox', 3, owner, edited.id, 'edit', { notesReadAt: createdAt });
    insert('outbox', 4, owner, edited.id, 'note', note);
    insert('outbox', 5, owner, deleted.id, 'delete', 'null');
    insert('deleted_sessions', owner, deleted.id);
    const interrupted = detailsFor(owner);
    insert('recordings', interrupted.id, owner, interrupted, progress);
    const samples = chunk('bat', 0);
    const withSamples = [unsent.id, edited.id, interrupted.id];
    for (const id of withSamples) insert('chunks', owner, id, 'bat', 0, new Uint8Array(), samples.raw);
    insert('cursors', owner, owner, (await get('/sessions')).cursor, null);
    insert('people', owner, (await get('/links')).items, [], Date.now());
    const { accessToken, refreshToken } = (await server.http.post('/api/auth/signin').send({ email, password: PASSWORD })).body;
    handset.secrets.set('account.tokens', JSON.stringify({ accessToken, refreshToken }));
    handset.cache.set('account.saved', JSON.stringify({ userId: owner, email, role: 'player', profile, unsentUnits: 'mph' }));

    const app = await handset.open();
    await app.sync.refresh();
    expect(app.account.state.get()).toMatchObject({ phase: 'ready', profile: { units: 'mph' } });
    expect(app.sync.status.get()).toMatchObject({ pending: 4, firstPull: 'done' });
    expect(await app.detail(unsent.id)).toMatchObject({ session: { syncState: 'local' }, events: unsent.events });
    expect(await app.detail(edited.id)).toMatchObject({ session: { label: 'Corrected', syncState: 'syncing' }, notes: [note] });
    expect((await app.sync.read(null, findPeople))?.links).toMatchObject([{ displayName: 'Sample Coach' }]);
    expect(await app.recordings.findInterrupted(owner)).toMatchObject([
        { details: interrupted, lastSamples: { bat: { length: 20 } } },
    ]);
    await app.recordings.complete(interrupted.id, 20_000);

    isOnline = true;
    await until(() => app.sync.refresh().then(() => app.sync.status.get().pending === 0));
    const labels = (sessions: { label: string }[]) => sessions.map(({ label }) => label).sort();
    expect([labels((await get('/sessions')).items), labels(await app.list())]).toEqual(
        Array(2).fill(['Corrected', 'Nets', 'Unsent'])
    );
    expect((await get(`/sessions/${edited.id}/notes`)).items).toMatchObject([{ ...note, createdAt }]);
    expect(await get('/profile')).toMatchObject({ units: 'mph' });
    const chunks = await server.context.db
        .selectFrom('sampleChunks')
        .select('gzipped')
        .where('sessionId', 'in', withSamples)
        .execute();
    expect(chunks.map(({ gzipped }) => [...gzipped])).toEqual(Array(3).fill([...samples.bytes]));
    expect([handset.cache.get('account.saved'), handset.errors]).toEqual([expect.not.stringContaining('unsentUnits'), []]);
    handset.switchOff();
});

test("a coach's roster from 1.0.0 opens whole", async () => {
    const { file, sql } = new Handset(() => Promise.reject(noReply()), Math.random);
    const roster = ['Sample B', 'Sample A'].map((displayName) => ({ id: randomUUID(), displayName }));
    file.exec(MIGRATIONS.slice(0, 4).join(';'));
    file.prepare("INSERT INTO people VALUES ('coach', '[]', ?, 7)").run(JSON.stringify(roster));
    file.exec(MIGRATIONS.slice(4).join(';'));
    expect(await findPeople(sql, 'coach')).toEqual({ links: [], roster, fetchedMs: 7 });
});
