import { randomUUID } from 'node:crypto';
import { NO_LIMITS } from '@cricket/shared/training';
import { profileFor, startTestServer, type TestServer, type TestUser } from './support/server';
import { anUpload } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

// Nine or ten on the latest 31 August, whenever the test runs.
const birthMonth = `${new Date().getUTCFullYear() - 10}-03`;
const weeklyTarget = { deliveries: 60, since: '2027-01-04' };

async function linkedJunior() {
    const [coach, player] = [await server.createUser('coach'), await server.createUser('player', { birthMonth })];
    const link = (await coach.http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(201)).body;
    return { coach, player, link };
}

const edit = async ({ http }: TestUser, change: object) =>
    (await http.post('/api/sync/push').send({ changes: [{ id: randomUUID(), kind: 'profile', ...change }] })).body.results[0];
const profileOf = async ({ http }: TestUser) => (await http.get('/api/profile')).body;
const rowOf = async ({ http }: TestUser) => (await http.get('/api/players')).body.items[0];

it('keeps the bowling fields through a PUT that leaves them out, and clears them with null', async () => {
    const fields = { birthMonth, bowlingStyle: 'spin' as const, bowlingLimits: { ...NO_LIMITS, oversADay: 6 }, weeklyTarget };
    const player = await server.createUser('player', fields);
    const saved = await player.http.put('/api/profile').send(profileFor('player', { units: 'mph' }));
    expect(saved.body).toMatchObject({ ...fields, units: 'mph' });

    const cleared = { birthMonth: null, bowlingLimits: null, weeklyTarget: null };
    expect((await edit(player, { edit: cleared })).profile).toMatchObject({ ...cleared, bowlingStyle: 'spin' });
});

it.each([
    [{ birthMonth: '2999-01' }, /future/],
    [{ bowlingLimits: { daysInSeven: 8 } }, /1 to 7/],
    [{ weeklyTarget: { deliveries: 60, since: '2027-02-30' } }, /date/],
])('refuses %j with its cause', async (fields, cause) => {
    expect((await edit(await server.createUser(), { edit: fields })).error.message).toMatch(cause);
});

it("gives a coach a junior's age group, days and what is left, and never the month of birth", async () => {
    const { coach, player } = await linkedJunior();
    for (const [daysAgo, missedDeliveries] of [
        [3, 30],
        [0, 10],
    ]) {
        await player.http
            .post('/api/sessions')
            .send(anUpload({ type: 'bowling', events: [], missedDeliveries }, daysAgo))
            .expect(201);
    }
    expect(await rowOf(coach)).toMatchObject({
        ageGroup: 'U11',
        deliveriesByDay: [0, 0, 0, 30, 0, 0, 10],
        ballsLeftToday: 14,
        leftReason: 'dayLimit',
        flag: 'oversADay',
    });

    await edit(player, { edit: { bowlingLimits: { oversADay: 5 } } });
    expect(await rowOf(coach)).toMatchObject({ bowlingLimits: { oversADay: 5 }, ballsLeftToday: 20, atRisk: false });

    const seen = [
        await rowOf(coach),
        (await coach.http.post('/api/sync/pull').send({}).expect(200)).body.account.roster,
        await edit(coach, { playerId: player.userId, edit: { weeklyTarget } }),
    ];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`birthMonth|"${birthMonth}"`));
});

it("lets a linked coach set a player's target and nothing else, and nobody else set it", async () => {
    const { coach, player, link } = await linkedJunior();
    const playerId = player.userId;
    expect((await edit(coach, { playerId, edit: { weeklyTarget } })).player).toMatchObject({ id: playerId, weeklyTarget });
    expect((await edit(coach, { playerId, edit: { weeklyTarget: null, bowlingStyle: 'spin' } })).error.code).toBe('forbidden');

    await player.http.patch(`/api/links/${link.id}`).send({ status: 'revoked' }).expect(200);
    for (const outsider of [coach, await server.createUser()]) {
        expect((await edit(outsider, { playerId, edit: { weeklyTarget: null } })).error.code).toBe('link_inactive');
    }
    expect(await profileOf(player)).toMatchObject({ weeklyTarget, bowlingStyle: 'pace' });
    expect(await profileOf(coach)).toMatchObject({ weeklyTarget: null });
});
