// Everything that an account owns goes through one queue and one pull: phones against the real API.
import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { findPeople } from '../../src/db/people';
import { findRoster } from '../../src/db/roster';
import { ApiError } from '../../src/services/api/apiError';
import { systemClock } from '../../src/services/clock';
import { SILENCE_MS } from '../../src/services/sync/follower';
import { standingOf } from '../../src/services/sync/syncStatus';
import { LIST, NO_TIMERS, noReply, OFFLINE, Phone, PULL, PUSH, refusing, signUp, until, type User, WORKING } from './phone';
import { phoneOf, phones } from './phones';

let server: TestServer;
let batter: User;
let phone: Phone;

const standing = ({ sync }: Phone) => standingOf(sync.status.get());

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    batter = await signUp(server.url, 'player', 'Sample Batter');
    phone = await phoneOf(batter);
});

describe('the profile', () => {
    test('keeps the fields that each of two phones changed', async () => {
        const other = await phoneOf(batter);
        other.network = OFFLINE;
        await phone.sync.editProfile({ displayName: 'Sample Renamed', units: 'mph' });
        await phone.settle();
        await other.sync.editProfile({ battingHand: 'left' });
        await other.settle();
        await phone.settle();
        for (const profile of [phone.profile, other.profile, await batter.api.profile.get()]) {
            expect(profile).toMatchObject({ displayName: 'Sample Renamed', units: 'mph', battingHand: 'left' });
        }
    });

    test('shows a change as waiting, keeps it through a pull and a sign-out, and sends it at the next sign-in', async () => {
        phone.network = refusing(/push/, noReply());
        await phone.sync.editProfile({ units: 'mph' });
        await batter.api.profile.save({ ...batter.profile, bowlingArm: 'left' });
        await phone.sync.refresh();
        expect([standing(phone), phone.profile]).toMatchObject(['waiting', { units: 'mph', bowlingArm: 'left' }]);

        await phone.sync.close(phone.ownerId, 'unsynced');
        await phone.signIn(batter);
        expect(phone.profile.units).toBe('mph');
        await phone.settle();
        expect([standing(phone), await batter.api.profile.get()]).toMatchObject(['synced', { units: 'mph', bowlingArm: 'left' }]);
    });

    test('goes back to a server that has lost it', async () => {
        await phone.sync.editProfile({ units: 'mph' });
        await phone.settle();
        await server.context.db.deleteFrom('profiles').where('userId', '=', phone.ownerId).execute();
        await phone.settle();
        expect(await batter.api.profile.get()).toMatchObject({ displayName: 'Sample Batter', units: 'mph' });
    });

    test('sends again the edits that the server has lost, and none that was since replaced', async () => {
        const other = await phoneOf(batter);
        await phone.sync.editProfile({ units: 'mph', bowlingArm: 'left', birthMonth: '2015-03' });
        await phone.settle();
        await other.sync.editProfile({ units: 'kmh' });
        for (const one of [other, phone, other]) await one.settle();
        expect(await batter.api.profile.get()).toMatchObject({ units: 'kmh' });

        // A restore signs everyone out.
        await phone.sync.close(phone.ownerId, 'everything');
        const { db } = server.context;
        await db.deleteFrom('appliedProfileEdits').where('userId', '=', phone.ownerId).execute();
        await db
            .updateTable('profiles')
            .set({ bowlingArm: 'right', birthMonth: null })
            .where('userId', '=', phone.ownerId)
            .execute();
        await (await phone.signIn(batter)).settle();
        await phone.settle();
        for (const profile of [phone.profile, await batter.api.profile.get()])
            expect(profile).toMatchObject({ units: 'kmh', bowlingArm: 'left', birthMonth: '2015-03' });
    });
});

test("an account takes over a lost one's kept pair of sessions, and its edit of a player", async () => {
    const [lost, coach] = [await signUp(server.url, 'coach', 'Sample Lost'), await signUp(server.url, 'coach', 'Sample Coach')];
    const held = new Phone();
    held.network = OFFLINE;
    phones.push(await held.signIn(lost));
    const [playerId] = await held.sync.addPlayers([{ ...batter.profile, displayName: 'Sample Junior' }]);
    await held.sync.editProfile({ bowlingArm: 'left' }, playerId);
    await held.sync.keepBoth([(await held.record({ playerId })).id, (await held.record({ playerId })).id]);
    await held.sync.close(lost.profile.id, 'everything');

    await held.signIn(coach);
    await held.sync.takeOver(lost.profile.id);
    await held.settle();
    expect(await coach.api.links.players()).toMatchObject([{ id: playerId, bowlingArm: 'left' }]);
    expect((await coach.api.sessions.list({ playerId })).items).toHaveLength(2);
});

describe('corrections', () => {
    test('merge while they wait, so that 300 take three requests', async () => {
        const { id, events } = await phone.record();
        await phone.settle();
        phone.network = OFFLINE;
        for (let count = 1; count <= 300; count++) {
            await phone.sync.editSession(id, {
                missedDeliveries: count,
                eventStatus: { [events[count % 3].id]: count % 2 ? 'setAside' : 'counted' },
            });
        }
        // The first was tried, so it may have arrived and stays as it is.
        expect(phone.file.prepare('SELECT count(*) FROM outbox').pluck().get()).toBe(2);
        phone.network = WORKING;
        phone.routes.length = 0;
        await phone.sync.refresh();
        expect(phone.routes).toEqual([PUSH, PULL, LIST]);
        expect(await batter.api.sessions.get(id)).toMatchObject({ missedDeliveries: 300, eventCount: 2 });
        expect(await phone.list()).toMatchObject([{ missedDeliveries: 300, eventCount: 2, syncState: 'synced' }]);
    });

    test('get through a proxy that refuses a long request', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = OFFLINE;
        for (let count = 0; count < 5; count++) await phone.sync.addNote(id, `Note ${count}`);
        const tooLarge = new ApiError('too_large', 'Too large.', { status: 413 });
        phone.network = (_, deliver, { data }) => (data?.changes?.length > 2 ? Promise.reject(tooLarge) : deliver());
        await phone.sync.refresh();
        expect([(await batter.api.notes.list(id)).length, standing(phone)]).toEqual([5, 'synced']);
    });

    test('stay queued when the reply is about other changes', async () => {
        const { id } = await phone.record();
        await phone.settle();
        phone.network = (route, deliver) => (route === PUSH ? Promise.resolve({ data: { results: [{ id }] } }) : deliver());
        await phone.sync.editSession(id, { label: 'Match day' });
        await phone.sync.refresh();
        expect(await phone.list()).toMatchObject([{ label: 'Match day', syncState: 'syncing' }]);
    });
});

describe('an open phone', () => {
    test('follows a session, a note and the profile with no tap and no timer', async () => {
        phone.sync.setForeground(true);
        const upload = anUpload();
        await batter.api.sessions.upload(upload);
        await until(async () => (await phone.list()).length);
        phone.sync.watch('sessions', upload.id);
        const other = await phoneOf(batter);
        await other.sync.addNote(upload.id, 'Head still');
        await until(async () => (await phone.detail(upload.id))?.notes.length);
        await other.sync.editProfile({ units: 'mph' });
        await until(() => phone.profile.units === 'mph' && standing(phone) === 'synced');
    });

    test('asks every 2 s behind a proxy that will not hold a request, and says so when nothing answers', async () => {
        const waits: number[] = [];
        const after = (ms, task) => (ms === SILENCE_MS ? () => {} : (waits.push(ms), systemClock.after(20, task)));
        const open = await phoneOf(batter, { ...systemClock, after });
        open.network = (_, deliver, { data }) => (data?.waitSec ? Promise.reject(noReply()) : deliver());
        open.sync.setForeground(true);
        await until(() => waits.length > 5);
        const standings = new Set<string>();
        const stop = open.sync.status.subscribe((status) => standings.add(standingOf(status)));
        await until(() => waits.length > 8);
        stop();
        expect([Math.max(...waits) <= 2000, [...standings]]).toEqual([true, []]);
        await batter.api.sessions.upload(anUpload());
        await until(async () => (await open.list()).length && standing(open) === 'synced');
        open.network = OFFLINE;
        await until(() => standing(open) === 'outOfTouch');
    });

    /** Its holds are never answered, and its clock moves only when told. */
    async function holdingPhone() {
        let nowMs = 0;
        const timers = new Map();
        const after = (ms, task) => (timers.set(task, nowMs + ms), () => void timers.delete(task));
        const open = await phoneOf(batter, { now: Date.now, monotonic: () => nowMs, after });
        const holds = [];
        open.network = (_, deliver, request) => (request.data?.waitSec ? new Promise(() => holds.push(request)) : deliver());
        open.sync.setForeground(true);
        await until(() => holds.length);
        const pass = (ms) => {
            nowMs += ms;
            for (const [task, dueMs] of [...timers]) if (dueMs <= nowMs && timers.delete(task)) task();
        };
        return { open, holds, pass };
    }

    test('says "Synced" while the beats come, and stops 8 s after the last', async () => {
        const { open, holds, pass } = await holdingPhone();
        for (let beat = 0; beat < 10; beat++) {
            pass(5000);
            holds[0].onDownloadProgress?.();
        }
        pass(7999);
        expect([standing(open), holds.length]).toEqual(['synced', 1]);
        open.network = OFFLINE;
        pass(1);
        expect(standing(open)).toBe('checking');
        await until(() => standing(open) === 'outOfTouch');
    });

    test('checks on the server after a hold has failed, before it holds again', async () => {
        const isHeld = [];
        phone.network = (_, deliver, { data }) => {
            isHeld.push(Boolean(data?.waitSec));
            if (!data?.waitSec) return deliver();
            return isHeld.length === 2 ? Promise.reject(noReply()) : new Promise(() => {});
        };
        phone.sync.setForeground(true);
        await until(() => isHeld.length >= 3);
        expect(isHeld.slice(0, 3)).toEqual([false, true, false]);
    });

    test('holds for 5 s at a time behind a proxy that swallows the beats, until it is asked to sync', async () => {
        const { open, holds, pass } = await holdingPhone();
        pass(8000);
        await until(() => holds.length === 2);
        await open.sync.refresh();
        await until(() => holds.length === 3);
        expect(holds.map(({ data }) => data.waitSec)).toEqual([240, 5, 240]);
    });
});

test('a tap gives up an upload that hangs, and sends it again', async () => {
    let laterMs = 0;
    const tapped = await phoneOf(batter, { ...NO_TIMERS, monotonic: () => performance.now() + laterMs });
    tapped.network = () => new Promise(() => {});
    await tapped.record();
    await until(() => tapped.routes.includes('POST /sessions'));
    tapped.network = WORKING;
    laterMs = 2000;
    await tapped.sync.retry();
    expect(await tapped.list()).toMatchObject([{ stored: true }]);
});

describe('a coach', () => {
    let coach: Phone;
    const forBatter = () => ({ playerId: batter.profile.id, type: 'bowling' as const });
    const revoke = async () => batter.api.links.revoke((await batter.api.links.list())[0].id);

    beforeEach(async () => {
        const user = await signUp(server.url, 'coach', 'Sample Coach');
        await user.api.links.create(batter.profile.inviteCode!);
        coach = await phoneOf(user);
    });

    test.each(['cards', 'an upload'])('who is refused %s loses the player at once, though no pull gets through', async (what) => {
        const { id } = await phone.record();
        await phone.settle();
        await coach.settle();
        await revoke();
        coach.network = refusing(/sync/, noReply());
        if (what === 'cards') coach.sync.watch('insights', batter.profile.id);
        else await coach.record(forBatter());
        await until(async () => !(await coach.detail(id)));
        expect(await coach.sync.read(null, findPeople)).toMatchObject({ links: [], roster: [] });
    });

    test.each([
        ['you are no longer linked to that player', 'own', revoke],
        ['you are no longer linked to that player', 'coached', revoke],
        ['the session was deleted', 'own', (id: string) => batter.api.sessions.remove(id)],
    ])('is shown a note that was not sent because %s (%s session)', async (reason, whose, end) => {
        const { id } = await (whose === 'own' ? phone.record() : coach.record(forBatter()));
        await phone.settle();
        await coach.settle();
        coach.network = OFFLINE;
        await coach.sync.addNote(id, 'High elbow');
        await end(id);
        coach.network = WORKING;
        await until(() => coach.sync.refresh().then(async () => !(await coach.detail(id))));
        expect(await coach.notices()).toEqual([`Couldn't send your note, because ${reason}: “High elbow”`]);
        expect((await coach.sync.countQueue(coach.ownerId)).pending).toBe(0);
    });

    test('counts a spell in the roster when the signal goes just after its upload', async () => {
        await coach.record(forBatter());
        await coach.settle();
        coach.network = refusing(/sync/, noReply());
        await coach.record(forBatter());
        await until(async () => (await coach.list())[0].syncState === 'synced' && !coach.sync.status.get().pending);
        const roster = await coach.sync.read([], (sql, id) => findRoster(sql, id, { now: Date.now(), utcOffsetMin: 0 }));
        expect(roster).toMatchObject([{ deliveriesLast7Days: 6 }]);
    });

    test('keeps nothing of a player who deleted their account, and is told of the recording that went with it', async () => {
        coach.network = OFFLINE;
        await coach.record(forBatter());
        await revoke();
        await coach.settle();
        expect(await coach.list()).toMatchObject([{ stored: false, syncState: 'failed' }]);

        await batter.api.account.remove();
        await coach.settle();
        expect([await coach.list(), standing(coach)]).toEqual([[], 'synced']);
        expect(await coach.notices()).toEqual([expect.stringContaining('A player deleted their account')]);
    });
});

test('a phone that is told 410 drops the session at once, though no pull gets through', async () => {
    const { id } = await phone.record();
    await phone.settle();
    await batter.api.sessions.remove(id);
    phone.network = refusing(/sync/, noReply());
    await expect(phone.sync.requestInsights(id)).rejects.toMatchObject({ code: 'deleted' });
    expect(await phone.list()).toEqual([]);
});
