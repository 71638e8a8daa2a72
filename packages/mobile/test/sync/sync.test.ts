import { assessWorkload } from '@cricket/shared/training';
import { unbundleChunks } from '@cricket/shared/sensor';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { listInsights } from '../../src/db/insights';
import { findPeople } from '../../src/db/people';
import { findRoster } from '../../src/db/roster';
import { ApiError } from '../../src/services/api/apiError';
import { systemClock } from '../../src/services/clock';
import { chunk } from './chunks';
import { holdReply, LIST, noReply, OFFLINE, Phone, PULL, PUSH, refusing, signUp, until, type User } from './phone';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload, eventsAt } from '../../../api/test/support/uploads';

let server: TestServer;
let batter: User;
let phone: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    batter = await signUp(server.url, 'player', 'Sample Batter');
    phone = await new Phone().signIn(batter);
    await phone.settle();
});
afterEach(async () => {
    await phone.sync.close(phone.ownerId, 'everything');
    expect(phone.errors).toEqual([]);
});

const idsOnServer = async (user: User) => (await user.api.sessions.list({})).items.map((session) => session.id);

const manyChunks = (length: number) => Array.from({ length }, (_, seq) => chunk('bat', seq));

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
        expect(await idsOnServer(batter)).toEqual([id]);
    });

    test('lost replies and a restart leave one of everything', async () => {
        phone.network = async (route, deliver) => {
            const reply = await deliver();
            if (route.startsWith('POST') && route !== PULL) throw noReply();
            return reply;
        };
        const { id, events, chunks } = await phone.record();
        await phone.sync.addNote(id, 'Head still');
        await phone.sync.retry();
        await phone.sync.retry();
        await phone.signIn(batter);
        await phone.settle();

        expect(await phone.list()).toMatchObject([{ id, syncState: 'synced' }]);
        expect((await batter.api.sessions.get(id)).events).toMatchObject(events);
        expect(await batter.api.notes.list(id)).toHaveLength(1);
        for (const { sensorId, seq, bytes } of chunks) {
            const { data } = await batter.send<Buffer>({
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
        const other = await new Phone().signIn(batter);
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
        expect(await idsOnServer(batter)).toEqual([good.id]);
        await phone.sync.retry();
        expect(await idsOnServer(batter)).toHaveLength(2);
    });

    test('a session that makes the server fail does not hold up the next', async () => {
        phone.network = OFFLINE;
        const bad = await phone.record();
        const good = await phone.record();
        phone.network = (_, deliver, { data }) =>
            data?.id === bad.id ? Promise.reject(new ApiError('internal', 'Oops', { status: 500 })) : deliver();
        await phone.sync.refresh();
        expect(await idsOnServer(batter)).toEqual([good.id]);
        expect((await phone.detail(bad.id))?.session.syncState).toBe('local');
    });

    test('neither does one whose upload, or whose chunks, a proxy always cuts off', async () => {
        phone.network = OFFLINE;
        const sessions = [await phone.record(), await phone.record({}, manyChunks(9)), await phone.record({}, manyChunks(9))];
        const [noChunks, good] = [sessions[1].id, sessions[2].id].sort();
        phone.network = (route, deliver, { data }) =>
            data?.id === sessions[0].id || route.includes(`${noChunks}/chunks`) ? Promise.reject(noReply()) : deliver();
        await until(() => phone.sync.refresh().then(async () => (await phone.detail(good))?.session.syncState === 'synced'));
        expect((await idsOnServer(batter)).sort()).toEqual([noChunks, good]);

        await phone.settle();
        expect(await phone.list()).toMatchObject(Array(3).fill({ syncState: 'synced' }));
    });

    test('a signal that drops one request in ten neither lengthens the wait nor raises a toast', async () => {
        const waits: number[] = [];
        const after = (ms: number, task: () => void) => (waits.push(ms), systemClock.after(0, task));
        const patchy = await new Phone({ ...systemClock, after }).signIn(batter);
        await patchy.settle();
        const toasts: unknown[] = [];
        patchy.sync.status.subscribe(({ failure }) => failure && toasts.push(failure));
        let sent = 0;
        patchy.network = (route, deliver) =>
            route.includes('chunks') && ++sent % 10 === 0 ? Promise.reject(noReply()) : deliver();

        await patchy.record(
            {},
            manyChunks(720).concat(
                ...['wrist', 'arm', 'hip'].map((sensor) => manyChunks(720).map((one) => ({ ...one, sensorId: sensor })))
            )
        );
        await until(async () => (await patchy.list())[0].syncState === 'synced');
        expect(waits.length).toBeGreaterThan(3);
        expect(Math.max(...waits)).toBeLessThanOrEqual(1000);
        expect(toasts).toEqual([]);
    });

    test('a slow bundle holds up no other, and neither does a session whose chunks make the server fail', async () => {
        phone.network = OFFLINE;
        const bad = await phone.record();
        const good = await phone.record({}, manyChunks(300));
        let [sent, arrived] = [0, 0];
        phone.network = async (route, deliver) => {
            if (route.includes(`${bad.id}/chunks`)) throw new ApiError('internal', 'Oops', { status: 500 });
            if (route.includes('chunks') && ++sent === 1) await until(() => arrived === 4);
            return deliver().finally(() => (arrived += Number(route.includes('chunks'))));
        };
        await phone.sync.refresh();
        await phone.sync.refresh();
        await until(async () => (await phone.detail(good.id))?.session.syncState === 'synced');
        expect((await phone.detail(bad.id))?.session.syncState).toBe('syncing');
    });

    test.each([
        ['a weak signal times out', noReply()],
        ['a proxy refuses', new ApiError('too_large', 'Too large', { status: 413 })],
    ])('samples get through when %s all but the smallest bundles', async (_, error) => {
        phone.network = (route, deliver, { data }) =>
            route.includes('chunks') && [...unbundleChunks(new Uint8Array(data))].length > 2 ? Promise.reject(error) : deliver();
        await phone.record({}, manyChunks(30));
        await until(() => phone.sync.refresh().then(async () => (await phone.list())[0].syncState === 'synced'));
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
        const other = await new Phone().signIn(batter);
        await other.settle();
        const sessions = await other.list();
        expect(sessions).toHaveLength(55);
        expect((await other.detail(sessions[0].id))?.events).toBeNull();
        expect((await other.openSession(sessions[0].id))?.events).toHaveLength(3);
    });

    test('does not undo a queued edit', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = refusing(/push/, noReply());
        await phone.sync.editSession(id, { label: 'Match day' });
        await batter.api.sessions.edit(id, { label: 'Elsewhere', missedDeliveries: 6 });
        await phone.sync.refresh();
        expect(await phone.list()).toMatchObject([{ label: 'Match day', missedDeliveries: 6 }]);
        await phone.settle();
        expect(await batter.api.sessions.get(id)).toMatchObject({ label: 'Match day', missedDeliveries: 6 });
    });

    test('sends a note for a lost session that returns while the refusal is on its way', async () => {
        const upload = anUpload();
        await batter.api.sessions.upload(upload);
        await phone.settle();
        await server.context.db.deleteFrom('sessions').where('id', '=', upload.id).execute();
        let sendPull = () => {};
        phone.network = (_, deliver) => new Promise<void>((resolve) => (sendPull = resolve)).then(deliver);
        const pulls = phone.routes.length;
        const syncing = phone.sync.refresh();
        await until(() => phone.routes.length > pulls);
        const gate = holdReply(phone, PUSH);
        await phone.sync.addNote(upload.id, 'Head still');
        await until(() => gate.arrived);

        const returned = await batter.api.sessions.upload(upload);
        sendPull();
        await until(async () => (await phone.list())[0].revision === returned?.revision);
        gate.release();
        await syncing;
        await phone.settle();
        expect(await phone.list()).toMatchObject([{ syncState: 'synced' }]);
        expect(await batter.api.notes.list(upload.id)).toHaveLength(1);
    });

    test('says whether it has listed the sessions yet, also after a restart offline', async () => {
        const other = new Phone();
        other.network = OFFLINE;
        await other.signIn(batter);
        expect(other.sync.status.get().firstPull).toBe('waiting');
        await other.sync.refresh();
        expect(other.sync.status.get().firstPull).toBe('failed');
        await other.settle();
        other.network = OFFLINE;
        await other.signIn(batter);
        await other.sync.refresh();
        expect(other.sync.status.get().firstPull).toBe('done');
    });

    test('shows a correction undone elsewhere while the reply to it was lost', async () => {
        const { id, events } = await phone.record();
        await phone.settle();
        phone.network = (route, deliver) => deliver().then((reply) => (route === PUSH ? Promise.reject(noReply()) : reply));
        await phone.sync.editSession(id, { eventStatus: { [events[0].id]: 'setAside' } });
        await phone.sync.refresh();
        await batter.api.sessions.edit(id, { eventStatus: { [events[0].id]: 'counted' } });
        await phone.openSession(id);
        await phone.settle();
        expect(await phone.openSession(id)).toMatchObject({ session: { eventCount: 3 }, events: [{ status: 'counted' }, {}, {}] });
    });
});

describe('deleting', () => {
    test('reaches a phone that uploaded the session and has never listed', async () => {
        const fresh = new Phone();
        fresh.network = refusing(/sync/, noReply());
        await fresh.signIn(batter);
        const { id } = await fresh.record();
        await until(async () => (await fresh.list())[0].syncState === 'synced');
        await batter.api.sessions.remove(id);
        await fresh.settle();
        expect(await fresh.list()).toEqual([]);
        expect(fresh.routes.filter((route) => route === 'POST /sessions')).toHaveLength(1);
    });

    test('offline takes the session out of the workload on every phone and in the roster, with no toast', async () => {
        const coach = await signUp(server.url, 'coach', 'Sample Coach');
        await coach.api.links.create(batter.profile.inviteCode ?? '');
        phone.network = (_, deliver) => deliver().then(() => Promise.reject(noReply()));
        const { id } = await phone.record({ type: 'bowling' });
        await phone.sync.refresh();
        const other = await new Phone().signIn(batter);
        await other.settle();
        const weekOn = async (device: Phone) =>
            assessWorkload({ sessions: await device.list(), usualWeeklyDeliveries: null, now: Date.now(), utcOffsetMin: 0 }).acute;
        const loads = async () => [
            await weekOn(phone),
            await weekOn(other),
            (await coach.api.links.players())[0].deliveriesLast7Days,
        ];
        expect(await loads()).toEqual([3, 3, 3]);

        other.network = OFFLINE;
        await other.sync.deleteSession(id);
        expect(await loads()).toEqual([3, 0, 3]);
        await other.settle();
        await phone.settle();
        expect(await loads()).toEqual([0, 0, 0]);
        expect([phone.sync.status.get().failure, other.sync.status.get().failure]).toEqual([null, null]);
    });

    test('wins over another phone that retries its upload', async () => {
        phone.network = (route, deliver) => deliver().then(() => Promise.reject(noReply()));
        const { id } = await phone.record();
        await phone.sync.refresh();
        const other = await new Phone().signIn(batter);
        await other.settle();
        other.network = OFFLINE;
        await other.sync.deleteSession(id);
        await other.settle();

        phone.network = refusing(/sync/, noReply());
        await phone.sync.refresh();
        expect([await phone.list(), await other.list(), await idsOnServer(batter)]).toEqual([[], [], []]);
        expect(phone.sync.status.get().failure).toBeNull();
    });

    test.each(['POST /sessions', LIST])('wins over a reply to %s that is on its way', async (route) => {
        const gate = holdReply(phone, route);
        const { id } = await phone.record();
        await until(() => gate.arrived);
        await phone.sync.deleteSession(id);
        phone.network = OFFLINE;
        gate.release();
        await phone.sync.refresh();
        expect(await phone.list()).toEqual([]);
        await phone.settle();
        expect([await phone.list(), await idsOnServer(batter)]).toEqual([[], []]);
    });

    test('elsewhere wins over a page that was on its way when the phone heard of it', async () => {
        const { id } = await phone.record();
        await phone.settle();
        await batter.api.sessions.edit(id, { label: 'Elsewhere' });
        const gate = holdReply(phone, LIST);
        const pulling = phone.sync.refresh();
        await until(() => gate.arrived);
        await batter.api.sessions.remove(id);
        await phone.sync.addNote(id, 'Too late');
        await until(async () => (await phone.list()).length === 0);
        gate.release();
        await pulling;
        expect(await phone.list()).toHaveLength(0);
    });

    test('outlasts a server that refuses every request for a while', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = refusing(/./, new ApiError('https_required', 'This server takes HTTPS only.', { status: 403 }));
        await phone.sync.deleteSession(id);
        await phone.sync.refresh();
        await phone.settle();
        expect([await phone.list(), await idsOnServer(batter)]).toEqual([[], []]);
    });

    test('reaches a phone that opens the session before its next pull', async () => {
        const { id } = await phone.record();
        await phone.settle();
        const other = await new Phone().signIn(batter);
        await other.settle();
        await batter.api.sessions.remove(id);
        other.sync.watch('sessions', id);
        await until(async () => (await other.list()).length === 0);
        expect(other.sync.status.get().failure).toBeNull();
    });

    test('takes the insights built on the session', async () => {
        await batter.api.sessions.upload(anUpload({ events: eventsAt([20]) }, 400));
        const { id } = await phone.record();
        const { items: cards } = await phone.sync.requestInsights(id);
        const saved = () => phone.sync.read([], (sql, ownerId) => listInsights(sql, ownerId, ownerId));
        expect(cards.length).toBeGreaterThan(0);
        expect(await saved()).toHaveLength(cards.length);
        await phone.sync.deleteSession(id);
        expect(await saved()).toEqual([]);
    });
});

test('setting a shot aside takes the insights that counted it, even if they are fetched again before it is sent', async () => {
    await batter.api.sessions.upload(anUpload({ events: eventsAt([20]) }, 400));
    const { id, events } = await phone.record();
    const saved = () => phone.sync.read([], (sql, ownerId) => listInsights(sql, ownerId, ownerId));
    phone.sync.watch('insights', phone.ownerId);
    await phone.settle();
    const { items: before } = await phone.sync.requestInsights(id);
    expect(before).toHaveLength(1);

    let sendEdit = () => {};
    const held = new Promise<void>((resolve) => (sendEdit = resolve));
    phone.network = (route, deliver) => (route === PUSH ? held.then(deliver) : deliver());
    await phone.sync.editSession(id, { eventStatus: { [events[2].id]: 'setAside' } });
    expect(await saved()).toEqual([]);

    phone.sync.watch('insights', phone.ownerId);
    await until(async () => (await saved()).length > 0);
    sendEdit();
    await until(async () => (await saved()).every((card) => card.id !== before[0].id));
});

describe('signing out', () => {
    test('leaves a refused session to be sent at the next sign-in', async () => {
        phone.network = refusing(/^POST \/sessions/, new ApiError('too_large', 'Too large.', { status: 413 }));
        const { id } = await phone.record();
        await until(() => phone.sync.status.get().failed);
        await phone.sync.close(batter.profile.id, 'unsynced');
        phone.network = OFFLINE;
        await phone.signIn(batter);
        await phone.settle();
        expect(await idsOnServer(batter)).toEqual([id]);
    });

    test("shows and sends nothing of one account's to the next", async () => {
        await phone.record();
        await phone.settle();
        const gate = holdReply(phone, LIST);
        await batter.api.sessions.edit((await phone.list())[0].id, { label: 'Late' });
        void phone.sync.refresh();
        await until(() => gate.arrived);
        phone.network = OFFLINE;
        const { id } = await phone.record();
        expect((await phone.sync.countQueue(batter.profile.id)).pending).toBe(1);
        await phone.sync.close(batter.profile.id, 'unsynced');

        const bowler = await signUp(server.url, 'player', 'Sample Bowler');
        await phone.signIn(bowler);
        gate.release();
        await phone.settle();
        expect([await phone.list(), await idsOnServer(bowler)]).toEqual([[], []]);
        expect(phone.file.prepare('SELECT id FROM sessions').pluck().all()).toEqual([id]);

        await phone.signIn(batter);
        await phone.settle();
        expect(await idsOnServer(batter)).toContain(id);
        expect(await phone.list()).toHaveLength(2);
    });
});

describe('a coach', () => {
    let coachUser: User;
    let coach: Phone;
    const people = (of: Phone) => of.database.read((sql) => findPeople(sql, of.ownerId));

    beforeEach(async () => {
        coachUser = await signUp(server.url, 'coach', 'Sample Coach');
        coach = await new Phone().signIn(coachUser);
        await coach.settle();
        expect(await coach.sync.linkPlayer(batter.profile.inviteCode ?? '')).toEqual({
            alreadyLinked: false,
            playerName: 'Sample Batter',
        });
    });
    afterEach(() => expect(coach.errors).toEqual([]));

    test("sees the player's sessions and leaves a note, unread until opened on any of the player's phones", async () => {
        const { id } = await phone.record();
        await phone.settle();
        await coach.settle();
        expect(await coach.list({ playerId: batter.profile.id })).toMatchObject([{ id, playerName: 'Sample Batter' }]);
        await expect(coach.sync.deleteSession(id)).rejects.toThrow('Only the player');
        await coach.sync.addNote(id, 'High elbow');
        await coach.settle();

        await phone.settle();
        await phone.sync.markNotesRead(id);
        expect(await phone.openSession(id)).toMatchObject({
            session: { hasUnreadNote: true },
            notes: [{ displayName: 'Sample Coach' }],
        });
        await phone.sync.markNotesRead(id);
        expect(await phone.list()).toMatchObject([{ hasUnreadNote: false }]);

        await phone.settle();
        const other = await new Phone().signIn(batter);
        await other.settle();
        expect(await other.list()).toMatchObject([{ hasUnreadNote: false }]);
        await coach.sync.addNote(id, 'And a straight bat');
        await coach.settle();
        await other.settle();
        expect(await other.list()).toMatchObject([{ hasUnreadNote: true }]);
    });

    test("on a new phone is still waiting for the first pull until the players' sessions have come", async () => {
        await coach.record({ playerId: batter.profile.id });
        await coach.settle();
        const other = new Phone();
        other.network = (route, deliver) => (route === LIST ? Promise.reject(noReply()) : deliver());
        await other.signIn(coachUser);
        for (let attempt = 0; attempt < 2; attempt++) await other.sync.refresh();
        expect([await other.list(), other.sync.status.get().firstPull]).toEqual([[], 'failed']);
        await other.settle();
        expect(other.sync.status.get().firstPull).toBe('done');
    });

    test('does not list a player again until the roster shows a change', async () => {
        await coach.settle();
        coach.routes.length = 0;
        await coach.sync.refresh();
        expect(coach.routes).toEqual([PULL]);
    });

    test('delivers the rest of the chunks when the link ends with a note queued', async () => {
        coach.sync.setRecording(true);
        const { id } = await coach.record({ playerId: batter.profile.id });
        await coach.sync.refresh();
        await batter.api.links.revoke((await batter.api.links.list())[0].id);
        await coach.sync.addNote(id, 'Too late');
        await coach.sync.refresh();
        coach.sync.setRecording(false);
        await until(() => coach.sync.refresh().then(async () => (await coach.list()).length === 0));
        await batter.send({ url: `/sessions/${id}/chunks/wrist/0`, responseType: 'arraybuffer' });
    });

    test("counts a spell recorded with no signal in the player's load", async () => {
        coach.network = OFFLINE;
        await coach.record({ playerId: batter.profile.id, type: 'bowling' });
        const roster = () => coach.database.read((sql) => findRoster(sql, coach.ownerId, { now: Date.now(), utcOffsetMin: 0 }));
        expect(await roster()).toMatchObject([{ deliveriesLast7Days: 3, lastSessionType: 'bowling' }]);
        await coach.settle();
        expect(await roster()).toMatchObject([{ deliveriesLast7Days: 3, lastSessionType: 'bowling' }]);
    });

    test('lets a spell and its risk flag pass out of the week with no signal', async () => {
        const { id } = await phone.record({ type: 'bowling' });
        await phone.sync.editSession(id, { missedDeliveries: 60 });
        await phone.settle();
        await coach.settle();
        const rosterIn = (days: number) =>
            coach.database.read((sql) => findRoster(sql, coach.ownerId, { now: Date.now() + days * 86_400_000, utcOffsetMin: 0 }));
        for (const days of [0, 5]) expect(await rosterIn(days)).toMatchObject([{ deliveriesLast7Days: 63, atRisk: true }]);
        expect(await rosterIn(8)).toMatchObject([{ deliveriesLast7Days: 0, atRisk: false, lastSessionType: 'bowling' }]);
    });

    test('knows from one old spell that a player recorded with no signal is not a new bowler', async () => {
        const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
        await phone.record({ type: 'bowling', startedAt: daysAgo(90) });
        await phone.settle();
        await coach.settle();
        coach.network = OFFLINE;
        const roster = () => coach.database.read((sql) => findRoster(sql, coach.ownerId, { now: Date.now(), utcOffsetMin: 0 }));
        const startedAt = daysAgo(40);
        await coach.record({ playerId: batter.profile.id, startedAt });
        expect(await roster()).toMatchObject([{ atRisk: false, lastSessionAt: startedAt, lastSessionType: 'batting' }]);
        // More than a bowler may bowl after a break, and less than a new one may.
        for (let spell = 0; spell < 13; spell++) await coach.record({ playerId: batter.profile.id, type: 'bowling' }, []);
        expect(await roster()).toMatchObject([{ atRisk: true, deliveriesLast7Days: 39 }]);
    });

    test.each(['made', 'ended'])('keeps a link %s while an older roster was on its way', async (change) => {
        const bowler = await signUp(server.url, 'player', 'Sample Bowler');
        const gate = holdReply(coach, PULL);
        const pulling = coach.sync.refresh();
        await until(() => gate.arrived);
        if (change === 'made') await coach.sync.linkPlayer(bowler.profile.inviteCode!);
        else await coach.sync.revokeLink((await people(coach)).links[0].id);

        coach.network = OFFLINE;
        gate.release();
        await pulling;
        expect((await people(coach)).roster.map((player) => player.displayName)).toEqual(
            change === 'made' ? ['Sample Batter', 'Sample Bowler'] : []
        );
    });

    test("keeps nothing of a deleted account's delivered session, even with a note queued for it", async () => {
        const { id } = await coach.record({ playerId: batter.profile.id });
        await coach.settle();
        await batter.api.account.remove();
        await coach.sync.addNote(id, 'Too late');
        await until(() => coach.routes.includes(PUSH) && !coach.sync.status.get().syncing);
        await coach.settle();
        expect([await coach.list(), coach.sync.status.get().failure]).toEqual([[], null]);
    });

    test('keeps only an undelivered recording once the link ends', async () => {
        const forBatter = { playerId: batter.profile.id };
        const delivered = await coach.record(forBatter);
        await coach.settle();
        coach.network = OFFLINE;
        const late = await coach.record(forBatter);
        await phone.settle();
        expect(await phone.list()).toMatchObject([{ id: delivered.id, recordedByName: 'Sample Coach' }]);
        await phone.sync.revokeLink((await people(phone)).links[0].id);

        await coach.settle();
        expect(await people(coach)).toEqual({ links: [], roster: [], fetchedMs: expect.any(Number) });
        expect(await coach.list()).toMatchObject([{ id: late.id, syncState: 'failed', stored: false }]);
        await coach.sync.deleteSession(late.id);
        expect((await coach.sync.countQueue(coach.ownerId)).pending).toBe(0);
    });
});
