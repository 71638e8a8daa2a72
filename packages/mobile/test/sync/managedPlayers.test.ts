import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { renewEpoch } from '../../../api/src/services/changeCounter.service';
import { newEmail, PASSWORD, startTestServer, type TestServer } from '../../../api/test/support/server';
import { findRoster } from '../../src/db/roster';
import { OFFLINE, Phone, signUp, type User } from './phone';

const JUNIOR = {
    displayName: 'Sample Junior',
    battingHand: 'right',
    bowlingArm: 'right',
    primarySkill: 'bowling',
    usualWeeklyDeliveries: null,
    birthMonth: `${new Date().getUTCFullYear() - 9}-03`,
} as const;

let server: TestServer;
let coach: User;
let phone: Phone;
let tablet: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    coach = await signUp(server.url, 'coach', 'Sample Coach');
    [phone, tablet] = [await new Phone().signIn(coach), await new Phone().signIn(coach)];
    await phone.settle();
});
afterEach(async () => {
    for (const one of [phone, tablet]) {
        await one.sync.close(one.ownerId, 'everything');
        expect(one.errors).toEqual([]);
    }
});

const roster = (on = phone) => on.database.read((sql) => findRoster(sql, on.ownerId, { now: Date.now(), utcOffsetMin: 0 }));
const bowl = (playerId: string, on = phone) =>
    on.record({ playerId, type: 'bowling', startedAt: new Date().toISOString(), utcOffsetMin: 0 });

async function addWithSession() {
    const [playerId] = await phone.sync.addPlayers([JUNIOR]);
    const session = await bowl(playerId);
    await phone.settle();
    return { playerId, session };
}

async function takeOver(playerId: string) {
    const handoverCode = await phone.sync.requestHandover(playerId);
    const reply = await server.http
        .post('/api/auth/signup')
        .send({ email: newEmail(), password: PASSWORD, role: 'player', handoverCode });
    return server.as(reply.body);
}

test('a player who is added with no signal is a player at once, and all of it arrives after a sign-out', async () => {
    phone.network = OFFLINE;
    const [playerId] = await phone.sync.addPlayers([JUNIOR]);
    const [kept, mistake] = [await bowl(playerId), await bowl(playerId)];
    await phone.sync.deleteSession(mistake.id);
    await phone.sync.editSession(kept.id, { missedDeliveries: 7 });
    await phone.sync.addNote(kept.id, 'Head still');
    await phone.sync.editProfile({ displayName: 'Sample Quick' }, playerId);
    const expected = [{ displayName: 'Sample Quick', managed: true, ageGroup: 'U11', deliveriesLast7Days: 10, ballsLeftToday: 14 }];
    expect(await roster()).toMatchObject(expected);

    await phone.sync.close(phone.ownerId, 'unsynced');
    await phone.signIn(coach);
    expect(await roster()).toMatchObject(expected);
    await phone.settle();
    await tablet.settle();
    expect(phone.sync.status.get()).toMatchObject({ pending: 0, failed: 0 });
    for (const one of [phone, tablet]) {
        expect(await roster(one)).toMatchObject(expected);
        expect(await one.list()).toMatchObject([
            { id: kept.id, playerName: 'Sample Quick', hasUnreadNote: false, may: { change: true } },
        ]);
    }
});

test("a deleted session and a cleared month of birth leave the player's row with no signal", async () => {
    const { playerId, session } = await addWithSession();
    phone.network = OFFLINE;
    await phone.sync.deleteSession(session.id);
    expect(await roster()).toMatchObject([{ deliveriesLast7Days: 0, lastSessionAt: null }]);
    await phone.sync.editProfile({ birthMonth: null }, playerId);
    expect(await roster()).toMatchObject([{ ageGroup: null, ballsLeftToday: 60 }]);
});

test('a delete reaches the other phone, which says what it could not deliver', async () => {
    const { playerId } = await addWithSession();
    await tablet.settle();
    tablet.network = OFFLINE;
    await bowl(playerId, tablet);
    await phone.sync.deletePlayer(playerId);
    for (const one of [phone, tablet]) {
        await one.settle();
        expect([await roster(one), await one.list(), one.sync.status.get().pending]).toEqual([[], [], 0]);
    }
    expect(await tablet.notices()).toEqual([expect.stringContaining('was deleted on another phone')]);
});

test('changes that miss a hand-over are taken back, and a recording still arrives', async () => {
    const { playerId, session } = await addWithSession();
    const other = await bowl(playerId);
    await phone.settle();
    const player = await takeOver(playerId);
    phone.network = OFFLINE;
    await phone.sync.editSession(session.id, { label: 'Too late' });
    await phone.sync.deleteSession(other.id);
    await phone.sync.editProfile({ displayName: 'Too late' }, playerId);
    await bowl(playerId);
    await phone.settle();
    expect(phone.sync.status.get()).toMatchObject({ pending: 0, failed: 0 });
    expect(await roster()).toMatchObject([{ displayName: 'Sample Junior', managed: false }]);
    expect((await phone.list()).map(({ label, may }) => [label === 'Too late', may.change])).toEqual(Array(3).fill([false, false]));
    expect((await player.get('/api/sessions')).body.items).toHaveLength(3);
    expect(await phone.notices()).toEqual([expect.stringContaining('account of their own')]);
});

test('a player who was handed over and ended the link leaves a phone that heard of neither', async () => {
    const { playerId } = await addWithSession();
    const player = await takeOver(playerId);
    await player
        .patch(`/api/links/${(await roster())[0].linkId}`)
        .send({ status: 'revoked' })
        .expect(200);
    await phone.settle();
    await phone.settle();
    expect([await roster(), await phone.list()]).toEqual([[], []]);
});

test('a player whom a restore lost is added again, with their sessions', async () => {
    const { playerId, session } = await addWithSession();
    phone.network = OFFLINE;
    const later = await bowl(playerId);
    await server.context.db.deleteFrom('users').where('id', '=', playerId).execute();
    await renewEpoch(server.context.db);
    await phone.settle();
    await phone.settle();
    expect(await coach.api.links.players()).toMatchObject([{ id: playerId, managed: true, birthMonth: JUNIOR.birthMonth }]);
    expect((await coach.api.sessions.list({ playerId })).items.map(({ id }) => id).sort()).toEqual([session.id, later.id].sort());
    expect(phone.sync.status.get()).toMatchObject({ pending: 0, failed: 0 });
});

test("an edit of a player's profile that a restore lost is made again", async () => {
    const { playerId } = await addWithSession();
    await phone.sync.editProfile({ displayName: 'Sample Renamed' }, playerId);
    await phone.settle();
    const { db } = server.context;
    await db.deleteFrom('appliedProfileEdits').where('userId', '=', phone.ownerId).execute();
    await db.updateTable('profiles').set({ displayName: JUNIOR.displayName }).where('userId', '=', playerId).execute();
    await phone.settle();
    await phone.settle();
    expect(await coach.api.links.players()).toMatchObject([{ displayName: 'Sample Renamed' }]);
});
