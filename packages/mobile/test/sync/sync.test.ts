import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { listInsights } from '../../src/db/insights';
import { findPeople } from '../../src/db/people';
import { findRoster } from '../../src/db/roster';
import { ApiError } from '../../src/services/api/apiError';
import { type Network, noReply, OFFLINE, Phone, signUp, until, type User } from './phone';
import { startTestServer, type TestServer } from '../../../api/test/support/server';

let server: TestServer;
let asha: User;
let phone: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    asha = await signUp(server.url, 'player', 'Asha');
    phone = await new Phone().signIn(asha);
    await phone.settle();
});
afterEach(async () => {
    await phone.sync.close(phone.ownerId, 'everything');
    expect(phone.errors).toEqual([]);
});

const idsOnServer = async (user: User) => (await user.api.sessions.list({})).items.map((session) => session.id);

const refusing =
    (pattern: RegExp, error: ApiError): Network =>
    (route, deliver) =>
        pattern.test(route) ? Promise.reject(error) : deliver();

/** The server handles the first request to `held`, and its reply waits for `release`. */
function holdReply(target: Phone, held: string) {
    const gate = { arrived: false, release: () => {} };
    target.network = async (route, deliver) => {
        const reply = await deliver();
        if (route !== held || gate.arrived) return reply;
        gate.arrived = true;
        await new Promise<void>((resolve) => (gate.release = resolve));
        return reply;
    };
    return gate;
}

describe('uploading', () => {
    test('a session recorded offline syncs on reconnecting, without a toast', async () => {
        phone.network = OFFLINE;
        phone.sync.setOnline(false);
        const { id } = await phone.record();
        for (let attempt = 0; attempt < 4; attempt++) await phone.sync.refresh();
        expect(await phone.list()).toMatchObject([{ id, syncState: 'local', stored: false }]);
        expect(phone.sync.status.get()).toMatchObject({ pending: 1, failure: null });

        phone.network = (_, deliver) => deliver();
        phone.sync.setOnline(true);
        await until(async () => (await phone.list())[0].syncState === 'synced');
        expect(await idsOnServer(asha)).toEqual([id]);
    });

    test('lost replies and a restart leave one of everything', async () => {
        phone.network = async (route, deliver) => {
            const reply = await deliver();
            if (route.startsWith('POST')) throw noReply();
            return reply;
        };
        const { id, events, chunks } = await phone.record();
        await phone.sync.addNote(id, 'Head still');
        await phone.sync.retry();
        await phone.sync.retry();
        await phone.signIn(asha);
        await phone.settle();

        expect(await phone.list()).toMatchObject([{ id, syncState: 'synced' }]);
        expect((await asha.api.sessions.get(id)).events).toMatchObject(events);
        expect(await asha.api.notes.list(id)).toHaveLength(1);
        for (const { sensorId, seq, bytes } of chunks) {
            const { data } = await asha.send<Buffer>({
                url: `/sessions/${id}/chunks/${sensorId}/${seq}`,
                responseType: 'arraybuffer',
            });
            expect(new Uint8Array(data)).toEqual(bytes);
        }
    });

    test('a repeated upload keeps the note and the correction made since', async () => {
        phone.network = (route, deliver) =>
            deliver().then((reply) => (route === 'POST /sessions' ? Promise.reject(noReply()) : reply));
        const { id, events } = await phone.record();
        await phone.sync.refresh();
        const other = await new Phone().signIn(asha);
        await other.settle();
        await other.openSession(id);
        await other.sync.editSession(id, { eventStatus: { [events[2].id]: 'setAside' } });
        await other.sync.addNote(id, 'That was a leave');
        await other.settle();

        await phone.settle();
        expect(await phone.openSession(id)).toMatchObject({
            session: { eventCount: 2, syncState: 'synced' },
            events: [{}, {}, { status: 'setAside' }],
            notes: [{ text: 'That was a leave' }],
        });
    });

    test('a refusal fails that session alone, until Retry', async () => {
        phone.network = OFFLINE;
        const bad = await phone.record();
        const good = await phone.record();
        phone.network = (_, deliver, { data }) =>
            data?.id === bad.id ? Promise.reject(new ApiError('invalid', 'Not today.', { status: 400 })) : deliver();
        await phone.sync.refresh();
        expect((await phone.detail(bad.id))?.session).toMatchObject({ syncState: 'failed', failure: 'Not today.' });
        expect(phone.sync.status.get().failure?.message).toContain('Not today.');

        await phone.settle();
        expect(await idsOnServer(asha)).toEqual([good.id]);
        await phone.sync.retry();
        expect(await idsOnServer(asha)).toHaveLength(2);
    });

    test('a session that makes the server fail does not hold up the next', async () => {
        phone.network = OFFLINE;
        const bad = await phone.record();
        const good = await phone.record();
        phone.network = (_, deliver, { data }) =>
            data?.id === bad.id ? Promise.reject(new ApiError('internal', 'Oops', { status: 500 })) : deliver();
        await phone.sync.refresh();
        expect(await idsOnServer(asha)).toEqual([good.id]);
        expect((await phone.detail(bad.id))?.session.syncState).toBe('local');
    });

    test('raw chunks wait for a recording to end', async () => {
        phone.sync.setRecording(true);
        await phone.record();
        await phone.sync.refresh();
        expect(await phone.list()).toMatchObject([{ stored: true, syncState: 'syncing' }]);
        expect(phone.routes.filter((route) => route.includes('chunks'))).toEqual([]);
        phone.sync.setRecording(false);
        await until(async () => (await phone.list())[0].syncState === 'synced');
    });
});

describe('a second phone', () => {
    test('pages through the summaries, and fetches events only on opening', async () => {
        for (let count = 0; count < 55; count++) await phone.record({}, []);
        await phone.settle();
        const other = await new Phone().signIn(asha);
        await other.settle();
        const sessions = await other.list();
        expect(sessions).toHaveLength(55);
        expect((await other.detail(sessions[0].id))?.events).toBeNull();
        expect((await other.openSession(sessions[0].id))?.events).toHaveLength(3);
    });

    test('does not undo a queued edit', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = refusing(/^PATCH/, noReply());
        await phone.sync.editSession(id, { label: 'Match day' });
        await asha.api.sessions.edit(id, { label: 'Elsewhere', missedDeliveries: 6 });
        await phone.sync.refresh();
        expect(await phone.list()).toMatchObject([{ label: 'Match day', missedDeliveries: 6 }]);
        await phone.settle();
        expect(await asha.api.sessions.get(id)).toMatchObject({ label: 'Match day', missedDeliveries: 6 });
    });

    test('sends its sessions again to a server that was restored without them', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = async (route, deliver, request) => {
            if (route !== 'GET /sessions') return deliver();
            if (request.params.cursor) throw new ApiError('cursor_expired', 'List again', { status: 409 });
            phone.network = (_, next) => next();
            const reply = await deliver();
            Object.assign((reply as { data: object }).data, { items: [] });
            return reply;
        };
        await phone.sync.refresh();
        await phone.settle();
        expect(phone.routes.filter((route) => route === 'POST /sessions')).toHaveLength(2);
        expect(await phone.list()).toMatchObject([{ id, syncState: 'synced' }]);
    });
});

describe('deleting', () => {
    test('wins over another phone that retries its upload', async () => {
        phone.network = (route, deliver) => deliver().then(() => Promise.reject(noReply()));
        const { id } = await phone.record();
        await phone.sync.refresh();
        const other = await new Phone().signIn(asha);
        await other.settle();
        other.network = OFFLINE;
        await other.sync.deleteSession(id);
        await other.settle();

        phone.network = refusing(/^GET/, noReply());
        await phone.sync.refresh();
        expect([await phone.list(), await other.list(), await idsOnServer(asha)]).toEqual([[], [], []]);
        expect(phone.sync.status.get().failure).toBeNull();
    });

    test.each(['POST /sessions', 'GET /sessions'])('wins over a reply to %s that is on its way', async (route) => {
        const gate = holdReply(phone, route);
        const { id } = await phone.record();
        await until(() => gate.arrived);
        await phone.sync.deleteSession(id);
        phone.network = OFFLINE;
        gate.release();
        await phone.sync.refresh();
        expect(await phone.list()).toEqual([]);
        await phone.settle();
        expect([await phone.list(), await idsOnServer(asha)]).toEqual([[], []]);
    });

    test('takes the insights built on the session', async () => {
        const { id } = await phone.record();
        const cards = await phone.sync.requestInsights(id);
        const saved = () => phone.sync.read([], (sql, ownerId) => listInsights(sql, ownerId, ownerId));
        expect(cards.length).toBeGreaterThan(0);
        expect(await saved()).toHaveLength(cards.length);
        await phone.sync.deleteSession(id);
        expect(await saved()).toEqual([]);
    });
});

describe('signing out', () => {
    test('by force keeps the work, which uploads once at the next sign-in', async () => {
        phone.network = refusing(/./, new ApiError('unauthenticated', 'Sign in', { status: 401 }));
        const { id } = await phone.record();
        await phone.sync.refresh();
        await phone.sync.close(asha.profile.id, 'everything');
        expect(await phone.list()).toEqual([]);
        await phone.signIn(asha);
        await phone.settle();
        expect(await phone.list()).toMatchObject([{ id, syncState: 'synced' }]);
        expect(await idsOnServer(asha)).toEqual([id]);
    });

    test("shows and sends nothing of one account's to the next", async () => {
        await phone.record();
        await phone.settle();
        const gate = holdReply(phone, 'GET /sessions');
        await asha.api.sessions.edit((await phone.list())[0].id, { label: 'Late' });
        void phone.sync.refresh();
        await until(() => gate.arrived);
        phone.network = OFFLINE;
        const { id } = await phone.record();
        expect(await phone.sync.countUnsynced(asha.profile.id)).toBe(1);
        await phone.sync.close(asha.profile.id, 'unsynced');

        const ben = await signUp(server.url, 'player', 'Ben');
        await phone.signIn(ben);
        gate.release();
        await phone.settle();
        expect([await phone.list(), await idsOnServer(ben)]).toEqual([[], []]);
        expect(phone.file.prepare('SELECT id FROM sessions').pluck().all()).toEqual([id]);

        await phone.signIn(asha);
        await phone.settle();
        expect(await idsOnServer(asha)).toContain(id);
        expect(await phone.list()).toHaveLength(2);
    });
});

describe('a coach', () => {
    let coach: Phone;
    const people = (of: Phone) => of.database.read((sql) => findPeople(sql, of.ownerId));

    beforeEach(async () => {
        coach = await new Phone().signIn(await signUp(server.url, 'coach', 'Carol'));
        await coach.settle();
        expect(await coach.sync.linkPlayer(asha.profile.inviteCode ?? '')).toEqual({ alreadyLinked: false });
    });
    afterEach(() => expect(coach.errors).toEqual([]));

    test("sees the player's sessions and leaves a note, unread until opened", async () => {
        const { id } = await phone.record();
        await phone.settle();
        await coach.settle();
        expect(await coach.list({ playerId: asha.profile.id })).toMatchObject([{ id, playerName: 'Asha' }]);
        await expect(coach.sync.deleteSession(id)).rejects.toThrow('Only the player');
        await coach.sync.addNote(id, 'High elbow');
        await coach.settle();

        expect(await phone.openSession(id)).toMatchObject({ session: { hasUnreadNote: true }, notes: [{ displayName: 'Carol' }] });
        await phone.sync.markNotesRead(id);
        expect(await phone.list()).toMatchObject([{ hasUnreadNote: false }]);

        coach.routes.length = 0;
        await coach.sync.refresh();
        expect(coach.routes).not.toContain('GET /sessions');
    });

    test("counts a spell recorded with no signal in the player's load", async () => {
        coach.network = OFFLINE;
        await coach.record({ playerId: asha.profile.id, type: 'bowling' });
        const roster = () => coach.database.read((sql) => findRoster(sql, coach.ownerId, { now: Date.now(), utcOffsetMin: 0 }));
        expect(await roster()).toMatchObject([{ deliveriesLast7Days: 3, lastSessionType: 'bowling' }]);
        await coach.settle();
        expect(await roster()).toMatchObject([{ deliveriesLast7Days: 3, lastSessionType: 'bowling' }]);
    });

    test('keeps only an undelivered recording once the link ends', async () => {
        const forAsha = { playerId: asha.profile.id };
        const delivered = await coach.record(forAsha);
        await coach.settle();
        coach.network = OFFLINE;
        const late = await coach.record(forAsha);
        await phone.settle();
        expect(await phone.list()).toMatchObject([{ id: delivered.id, recordedByName: 'Carol' }]);
        await phone.sync.revokeLink((await people(phone)).links[0].id);

        await coach.settle();
        expect(await people(coach)).toEqual({ links: [], roster: [] });
        expect(await coach.list()).toMatchObject([{ id: late.id, syncState: 'failed', stored: false }]);
        await coach.sync.deleteSession(late.id);
        expect(await coach.sync.countUnsynced(coach.ownerId)).toBe(0);
    });
});
