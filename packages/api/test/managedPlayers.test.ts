import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cricket/shared/contract';
import { DAY_MS } from '@cricket/shared/training';
import { aPlayer } from './support/scene';
import { newEmail, PASSWORD, startTestServer, type TestServer } from './support/server';
import { anUpload } from './support/uploads';

let server: TestServer;
let coach: TestServer['http'];

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void ({ http: coach } = await server.createUser('coach')));

const birthMonth = `${new Date().getUTCFullYear() - 9}-03`;

async function addJunior() {
    const junior = aPlayer({ birthMonth });
    await coach.post('/api/players').send(junior).expect(201);
    const session = anUpload({ playerId: junior.id, type: 'bowling', events: [], missedDeliveries: 18 }, 0);
    await coach.post('/api/sessions').send(session).expect(201);
    return { junior, session, path: `/api/players/${junior.id}` };
}

const roster = async () => (await coach.get('/api/players').expect(200)).body.items;
const codeFor = async (path: string) => (await coach.post(`${path}/handover`).expect(200)).body.code as string;
const signUp = (handoverCode: string, more = {}) =>
    server.http.post('/api/auth/signup').send({ email: newEmail(), password: PASSWORD, role: 'player', handoverCode, ...more });

async function isStored(id: string) {
    await server.context.background.settled();
    return (await server.context.db.selectFrom('users').select('id').where('id', '=', id).execute()).length > 0;
}

it('adds a player once, holds them to their age limits, and edits only the fields named', async () => {
    const { junior, path } = await addJunior();
    expect(await roster()).toMatchObject([{ id: junior.id, managed: true, birthMonth, ageGroup: 'U11', deliveriesLast7Days: 18 }]);
    await coach.patch(path).send({ bowlingStyle: 'spin', usualWeeklyDeliveries: 30 }).expect(200);
    await coach.patch(path).send({ displayName: 'Sample Spinner' }).expect(200);
    const { body } = await coach.post('/api/players').send(junior).expect(200);
    expect(body).toMatchObject({ displayName: 'Sample Spinner', bowlingStyle: 'spin', usualWeeklyDeliveries: 30, birthMonth });
});

it("refuses a player without consent, another's id, and the end of a link that nobody could make again", async () => {
    const { junior } = await addJunior();
    const refusal = await coach
        .post('/api/players')
        .send(aPlayer({ consent: false }))
        .expect(400);
    expect(refusal.body.error.fields.consent).toContain('has agreed');
    const other = await server.createUser('coach');
    for (const id of [junior.id, other.userId]) await other.http.post('/api/players').send(aPlayer({ id })).expect(409);
    await coach
        .patch(`/api/links/${(await roster())[0].linkId}`)
        .send({ status: 'revoked' })
        .expect(403);
});

it('refuses more players than the limit', async () => {
    const changes = Array.from({ length: LIMITS.managedPlayers + 1 }, () => ({
        id: randomUUID(),
        kind: 'addPlayer',
        player: aPlayer(),
    }));
    const { results } = (await coach.post('/api/sync/push').send({ changes }).expect(200)).body;
    expect(results.filter(({ error }) => error)).toMatchObject([{ error: { message: expect.stringContaining('up to 200') } }]);
}, 120_000);

it('deletes a player for good, even when the delete overtakes the add', async () => {
    const { junior, session, path } = await addJunior();
    const code = await codeFor(path);
    const late = aPlayer();
    for (const { id } of [junior, junior, late]) await coach.delete(`/api/players/${id}`).expect(204);
    for (const player of [junior, late]) await coach.post('/api/players').send(player).expect(410);
    await signUp(code).expect(400);
    await coach.get(`/api/sessions/${session.id}`).expect(404);
    expect([await roster(), await isStored(junior.id)]).toEqual([[], false]);
});

it('hands a player over with their history, and leaves the coach an ordinary link', async () => {
    const { junior, session, path } = await addJunior();
    const [replaced, code] = [await codeFor(path), await codeFor(path)];
    const taken = (await server.createUser()).email;
    await signUp(replaced).expect(400);
    await signUp(code, { role: 'coach' }).expect(400);
    await signUp(code, { email: taken }).expect(409);

    const replies = await Promise.all([1, 2].map(() => signUp(` ${code.toLowerCase().replace(/..../g, '$&-')}`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 400]);
    const tokens = replies.find(({ status }) => status === 201)?.body;
    expect(tokens).toMatchObject({ userId: junior.id, role: 'player' });
    const player = server.as(tokens);
    expect((await player.get('/api/profile')).body).toMatchObject({ birthMonth, inviteCode: expect.any(String) });
    expect((await player.get('/api/sessions')).body.items).toMatchObject([{ id: session.id }]);

    const [row] = await roster();
    expect([row.managed, row.ageGroup, 'birthMonth' in row]).toEqual([false, 'U11', false]);
    await coach.post('/api/players').send(junior).expect(200);
    for (const refused of [path, `/api/sessions/${session.id}`]) await coach.delete(refused).expect(403);
    await player.patch(`/api/links/${row.linkId}`).send({ status: 'revoked' }).expect(200);
    await coach.post('/api/players').send(junior).expect(409);
});

it('lets a code lapse after 14 days', async () => {
    const code = await codeFor((await addJunior()).path);
    server.advanceClock(14 * DAY_MS);
    await signUp(code).expect(400);
    server.advanceClock(-60_000);
    await signUp(code).expect(201);
    server.advanceClock(60_000 - 14 * DAY_MS);
});

it("deletes a coach's managed players with the coach, but not those handed over", async () => {
    const [kept, gone] = [await addJunior(), await addJunior()];
    const player = server.as((await signUp(await codeFor(kept.path)).expect(201)).body);
    const unused = await codeFor(gone.path);
    await coach.delete('/api/account').expect(202);
    await signUp(unused).expect(400);
    expect(await isStored(gone.junior.id)).toBe(false);
    await player.get(`/api/sessions/${kept.session.id}`).expect(200);
});
