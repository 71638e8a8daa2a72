import { DAY_MS, localDay } from '@cricket/shared/training';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { findRoster } from '../../src/db/roster';
import { LIST, noReply, OFFLINE, Phone, refusing, signUp, type User } from './phone';

const weeklyTarget = { deliveries: 60, since: '2027-01-04' };

let server: TestServer;
let junior: User;
let coach: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    junior = await signUp(server.url, 'player', 'Sample Junior');
    await junior.api.profile.save({ ...junior.profile, birthMonth: `${new Date().getUTCFullYear() - 10}-03` });
    coach = await new Phone().signIn(await signUp(server.url, 'coach', 'Sample Coach'));
});
afterEach(async () => {
    await coach.sync.close(coach.ownerId, 'everything');
    expect(coach.errors).toEqual([]);
});

const bowl = (missedDeliveries: number, daysAgo: number, utcOffsetMin = 0) =>
    junior.api.sessions.upload(anUpload({ type: 'bowling', events: [], missedDeliveries, utcOffsetMin }, daysAgo));

async function link() {
    await coach.sync.linkPlayer(junior.profile.inviteCode!);
    await coach.settle();
}

const row = async (now = Date.now(), utcOffsetMin = 0) =>
    (await coach.database.read((sql) => findRoster(sql, coach.ownerId, { now, utcOffsetMin })))[0];

test("holds a junior to their age group's limits with no signal, and moves on at the player's midnight", async () => {
    const offsetMin = 14 * 60;
    await bowl(30, 0, offsetMin);
    await link();
    coach.network = OFFLINE;
    const midnight = Date.parse(localDay(new Date().toISOString(), offsetMin)) + DAY_MS - offsetMin * 60_000;
    const coachOffsetMin = -8 * 60;
    expect(await row(midnight - 1, coachOffsetMin)).toMatchObject({ ballsLeftToday: 0, deliveriesByDay: [0, 0, 0, 0, 0, 0, 30] });
    expect(await row(midnight, coachOffsetMin)).toMatchObject({ ballsLeftToday: 24, flag: 'oversADay' });
    expect(await row(midnight + 6 * DAY_MS, coachOffsetMin)).toMatchObject({ atRisk: false, deliveriesLast7Days: 0 });
});

test("takes a recording off the server's figure, and claims none for a later day, while the history has not come", async () => {
    await bowl(10, 0);
    coach.network = refusing(new RegExp(LIST), noReply());
    await coach.sync.linkPlayer(junior.profile.inviteCode!);
    await coach.sync.refresh();
    coach.network = OFFLINE;
    await coach.record({ playerId: junior.profile.id, type: 'bowling', startedAt: new Date().toISOString(), utcOffsetMin: 0 });
    expect(await row()).toMatchObject({ historyHeld: false, loadIsCurrent: true, deliveriesLast7Days: 13, ballsLeftToday: 11 });
    expect(await row(Date.now() + DAY_MS)).toMatchObject({ loadIsCurrent: false });
});

test('a long spell typed in for yesterday raises the flag and makes a rest day, while the history has not come', async () => {
    await bowl(6, 2);
    coach.network = refusing(new RegExp(LIST), noReply());
    await coach.sync.linkPlayer(junior.profile.inviteCode!);
    await coach.sync.refresh();
    coach.network = OFFLINE;
    const day = localDay(new Date(Date.now() - DAY_MS).toISOString(), 0);
    await coach.sync.addOvers({ day, utcOffsetMin: 0, label: '', bowlers: [{ ...junior.profile, spells: [13] }] });
    expect(await row()).toMatchObject({ historyHeld: false, flag: 'oversASpell', ballsLeftToday: 0, leftReason: 'daysInARow' });
});

test('works out the load of a row that 1.0.0 stored', async () => {
    await bowl(10, 0);
    await link();
    coach.file.exec(`UPDATE players SET body = json_remove(body, '$.today', '$.deliveriesByDay', '$.ballsLeftToday', '$.leftReason',
        '$.ratio', '$.flag', '$.overload', '$.ageGroup', '$.utcOffsetMin', '$.bowlingStyle', '$.bowlingLimits', '$.weeklyTarget')`);
    expect(await row()).toMatchObject({ deliveriesByDay: [0, 0, 0, 0, 0, 0, 10], ballsLeftToday: 60, overload: 0 });
});

test("a coach's target shows at once with no signal, and reaches the player", async () => {
    await link();
    coach.network = OFFLINE;
    await coach.sync.editProfile({ weeklyTarget }, junior.profile.id);
    expect(await row()).toMatchObject({ weeklyTarget });
    expect(coach.profile.weeklyTarget).toBeNull();
    await coach.settle();
    expect([await row(), await junior.api.profile.get()]).toMatchObject([{ weeklyTarget }, { weeklyTarget }]);
});

test('a target set after the link ended is dropped, and the coach is told', async () => {
    await link();
    coach.network = OFFLINE;
    await coach.sync.editProfile({ weeklyTarget }, junior.profile.id);
    await junior.api.links.revoke((await junior.api.links.list())[0].id);
    await coach.settle();
    expect(coach.sync.status.get()).toMatchObject({ pending: 0, failed: 0 });
    expect(await coach.notices()).toEqual([expect.stringContaining('no longer linked')]);
});
