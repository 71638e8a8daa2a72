// A server that is short of room: the phone keeps everything, names the cause, and can still delete.
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { standingOf } from '../../src/services/sync/syncStatus';
import { NO_TIMERS, Phone, PUSH, signUp, type User } from './phone';

let server: TestServer;
let batter: User;
let phone: Phone;
let laterMs = 0;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    batter = await signUp(server.url, 'player', 'Sample Batter');
    phone = await new Phone({ ...NO_TIMERS, monotonic: () => performance.now() + laterMs }).signIn(batter);
    await phone.settle();
});
afterEach(async () => {
    server.context.config.reserveBytes = null;
    await phone.sync.close(phone.ownerId, 'everything');
    expect(phone.errors).toEqual([]);
});

const status = () => phone.sync.status.get();
const storedIds = async () => (await batter.api.sessions.list({})).items.map(({ id }) => id).sort();
const chunksLeft = () => phone.file.prepare('SELECT count(*) FROM chunks').pluck().get();

test('a full disk puts off uploads and notes, and not a delete', async () => {
    const [old, kept] = [await phone.record(), await phone.record()];
    await phone.settle();
    server.context.config.reserveBytes = Number.MAX_SAFE_INTEGER;
    phone.routes.length = 0;
    const added = await phone.record();
    await phone.sync.addNote(kept.id, 'Head still');
    await phone.sync.refresh();
    await phone.sync.deleteSession(old.id);
    await phone.sync.refresh();
    expect(await storedIds()).toEqual([kept.id]);
    expect(phone.routes.filter((route) => route === 'POST /sessions')).toHaveLength(1);
    expect(status()).toMatchObject({ pending: 2, failed: 0, failure: { message: expect.stringContaining('disk is nearly full') } });

    server.context.config.reserveBytes = null;
    laterMs += 60_000;
    await phone.settle();
    expect(await storedIds()).toEqual([kept.id, added.id].sort());
    expect([(await batter.api.notes.list(kept.id)).length, chunksLeft(), standingOf(status())]).toEqual([1, 0, 'synced']);
});

test('a session over the limit outlasts a sign-out, and goes up once another is deleted', async () => {
    const { limits } = server.context.config;
    const { sessions } = limits;
    limits.sessions = 1;
    const old = await phone.record();
    await phone.settle();
    const added = await phone.record();
    await phone.settle();
    expect((await phone.detail(added.id))?.session).toMatchObject({
        syncState: 'failed',
        failure: expect.stringContaining('limit'),
    });

    await phone.sync.close(phone.ownerId, 'unsynced');
    await (await phone.signIn(batter)).settle();
    await phone.sync.deleteSession(old.id);
    await phone.settle();
    expect([await storedIds(), chunksLeft()]).toEqual([[], 2]);
    limits.sessions = sessions;
    await phone.sync.retry();
    await phone.settle();
    expect([await storedIds(), chunksLeft()]).toEqual([[added.id], 0]);
});

test('an edit whose reply has no room for the session does not hide later ones', async () => {
    const { id } = await phone.record();
    await phone.settle();
    phone.network = async (route, deliver) => {
        const reply = await deliver();
        if (route === PUSH) for (const result of reply.data.results) delete result.session;
        return reply;
    };
    await phone.sync.editSession(id, { label: 'First' });
    await phone.sync.refresh();
    expect(await phone.list()).toMatchObject([{ label: 'First', syncState: 'synced' }]);
    await batter.api.sessions.edit(id, { label: 'Second' });
    await phone.settle();
    expect(await phone.list()).toMatchObject([{ label: 'Second' }]);
});
