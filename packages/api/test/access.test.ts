import { randomUUID } from 'node:crypto';
import { apiRoutes } from './support/routes';
import { fingerprint, type Request, requestFor, type Scene, send, setScene } from './support/scene';
import { startTestServer, type TestServer } from './support/server';
import { aChunk, anUpload } from './support/uploads';

const OUTSIDERS = ['nobody', 'deletedCoach', 'otherPlayer', 'unlinkedCoach', 'revokedCoach', 'revokedRecorder'] as const;
const CALLERS = [...OUTSIDERS, 'activeCoach', 'player'] as const;

// One status for each of CALLERS, in that order.
// prettier-ignore
const ANSWERS: Record<string, number[]> = {
    'GET /health':                                 [200, 200, 200, 200, 200, 200, 200, 200],
    'POST /auth/signup':                           [201, 201, 201, 201, 201, 201, 201, 201],
    'POST /auth/signin':                           [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /auth/refresh':                          [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /auth/signout':                          [204, 204, 204, 204, 204, 204, 204, 204],
    'POST /auth/reset':                            [202, 202, 202, 202, 202, 202, 202, 202],
    'POST /auth/reset/confirm':                    [400, 400, 400, 400, 400, 400, 400, 204],
    'GET /account':                                [401, 401, 200, 200, 200, 200, 200, 200],
    'GET /account/export':                         [401, 401, 403, 403, 403, 403, 403, 200],
    'POST /account/email':                         [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /account/password':                      [401, 401, 204, 204, 204, 204, 204, 204],
    'DELETE /account':                             [401, 401, 202, 202, 202, 202, 202, 202],
    'GET /profile':                                [401, 401, 200, 200, 200, 200, 200, 200],
    'PUT /profile':                                [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /profile/invite-code':                   [401, 401, 200, 403, 403, 403, 403, 200],
    'POST /links':                                 [401, 401, 403, 201, 201, 201, 200, 403],
    'GET /links':                                  [401, 401, 200, 200, 200, 200, 200, 200],
    'PATCH /links/{id}':                           [401, 401, 404, 404, 404, 404, 200, 200],
    'GET /players':                                [401, 401, 403, 200, 200, 200, 200, 403],
    'POST /players':                               [401, 401, 403, 201, 201, 201, 201, 403],
    'PATCH /players/{id}':                         [401, 401, 403, 403, 403, 403, 200, 403],
    'DELETE /players/{id}':                        [401, 401, 403, 403, 403, 403, 204, 403],
    'POST /players/{id}/handover':                 [401, 401, 403, 403, 403, 403, 200, 403],
    'POST /sessions':                              [401, 401, 403, 403, 403, 403, 201, 201],
    'GET /sessions':                               [401, 401, 403, 403, 403, 403, 200, 200],
    'GET /sessions/{id}':                          [401, 401, 404, 404, 404, 404, 200, 200],
    'PATCH /sessions/{id}':                        [401, 401, 404, 404, 404, 404, 403, 200],
    'DELETE /sessions/{id}':                       [401, 401, 204, 204, 204, 204, 403, 204],
    'POST /sessions/{id}/chunks/{sensorId}/{seq}': [401, 401, 404, 404, 404, 204, 403, 204],
    'POST /sessions/{id}/chunks':                  [401, 401, 404, 404, 404, 204, 403, 204],
    'GET /sessions/{id}/chunks/{sensorId}/{seq}':  [401, 401, 404, 404, 404, 404, 200, 200],
    'GET /sessions/{id}/notes':                    [401, 401, 404, 404, 404, 404, 200, 200],
    'POST /sessions/{id}/notes':                   [401, 401, 404, 404, 404, 404, 201, 201],
    'POST /sessions/{id}/insights':                [401, 401, 404, 404, 404, 404, 200, 200],
    'POST /sync/pull':                             [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /sync/sessions':                         [401, 401, 200, 200, 200, 200, 200, 200],
    'POST /sync/push':                             [401, 401, 200, 200, 200, 200, 200, 200],
    'GET /insights':                               [401, 401, 403, 403, 403, 403, 200, 200],
};

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const whatThePlayerSees = ({ player, upload }: Scene) =>
    Promise.all(
        ['profile', 'sessions', `sessions/${upload.id}`, `sessions/${upload.id}/notes`, 'insights'].map(
            async (path) => (await player.http.get(`/api/${path}`).expect(200)).body
        )
    );

/** Sends it as each caller in turn. A refusal must change nothing, and a reply must hold nothing that is not the caller's. */
async function expectAnswers(route: string, expected: number[], requestOf: (scene: Scene) => Request | null = () => null) {
    const scene = await setScene(server);
    const { player } = scene;
    const seen = await whatThePlayerSees(scene);
    for (const [index, name] of CALLERS.entries()) {
        const isOutsider = index < OUTSIDERS.length;
        const before = expected[index] >= 400 && (await fingerprint(server));
        const { status, text = '' } = await send(scene[name], route, requestOf(scene) ?? requestFor(route, scene, scene[name]));
        expect([name, status]).toEqual([name, expected[index]]);
        if (before) expect(await fingerprint(server)).toEqual(before);

        const secrets = name === 'player' ? [] : [player.email, player.inviteCode];
        // Whoever holds the code stops being an outsider.
        if (isOutsider && route !== 'POST /links') secrets.push(player.userId, scene.upload.id);
        // A listing names the player that was asked for.
        const told = text.replace(`{"playerId":"${player.userId}","error"`, '');
        for (const secret of secrets) expect(told).not.toContain(secret);
        // A recorder who deletes their account does take their name off the session.
        if (isOutsider && !(name === 'revokedRecorder' && route === 'DELETE /account'))
            expect(await whatThePlayerSees(scene)).toEqual(seen);
    }
}

it('has a row for every route', () => {
    expect(Object.keys(ANSWERS).sort()).toEqual(apiRoutes(server.context));
});

it.each(Object.entries(ANSWERS))('%s', (route, expected) => expectAnswers(route, expected));

it.each<[string, string, (scene: Scene) => Request, number[]]>([
    ['a repeated upload', 'POST /sessions', ({ upload }) => ({ body: upload }), [401, 401, 403, 403, 403, 200, 200, 200]],
    [
        "an upload of the caller's own under the player's id",
        'POST /sessions',
        ({ upload }) => ({ body: { ...upload, playerId: undefined } }),
        [401, 401, 409, 409, 409, 409, 409, 200],
    ],
    [
        'an upload for an unknown player',
        'POST /sessions',
        () => ({ body: anUpload({ playerId: randomUUID() }) }),
        [401, 401, 403, 403, 403, 403, 403, 403],
    ],
    [
        "a new sensor's first chunk",
        'POST /sessions/{id}/chunks/{sensorId}/{seq}',
        ({ upload }) => ({ params: { id: upload.id, sensorId: 'wrist', seq: 0 }, body: aChunk(), type: 'application/gzip' }),
        [401, 401, 404, 404, 404, 204, 403, 204],
    ],
    ...['PATCH /players/{id}', 'DELETE /players/{id}', 'POST /players/{id}/handover'].map(
        (route): [string, string, (scene: Scene) => Request, number[]] => [
            `${route} of a player with an account`,
            route,
            ({ player }) => ({ params: { id: player.userId }, body: { weeklyTarget: null } }),
            [401, 401, 403, 403, 403, 403, 403, 403],
        ]
    ),
    ['an unknown code', 'POST /links', () => ({ body: { inviteCode: '000000' } }), [401, 401, 403, 404, 404, 404, 404, 403]],
])('%s', (_, route, requestOf, expected) => expectAnswers(route, expected, requestOf));

it("gives a managed player's data to the coach who added them, with a player's rights, and to nobody else", async () => {
    const scene = await setScene(server);
    const upload = anUpload({ playerId: scene.junior.id });
    await send(scene.activeCoach, 'POST /sessions', { body: upload }).expect(201);
    await scene.activeCoach.http
        .post(`/api/sessions/${upload.id}/chunks/bat/0`)
        .type('application/gzip')
        .send(aChunk())
        .expect(204);
    const aboutJunior = { ...scene, upload, player: { ...scene.player, userId: scene.junior.id } };
    const [stranger, owner] = [CALLERS.indexOf('unlinkedCoach'), CALLERS.indexOf('player')];
    const routes = Object.keys(ANSWERS).filter((route) => / \/(sessions|insights)/.test(route) && !route.startsWith('DELETE'));
    for (const route of [...routes, 'DELETE /sessions/{id}']) {
        for (const name of ['player', 'unlinkedCoach', 'activeCoach'] as const) {
            const { status } = await send(scene[name], route, requestFor(route, aboutJunior, scene[name]));
            expect([route, name, status]).toEqual([route, name, ANSWERS[route][name === 'activeCoach' ? owner : stranger]]);
        }
    }
    await send(scene.activeCoach, 'POST /sessions', { body: upload }).expect(410);
});

it('tells a revoked recorder nothing but that their upload is stored', async () => {
    const { revokedRecorder, upload } = await setScene(server);
    await send(revokedRecorder, 'POST /sessions', { body: upload }).expect(200, '');
});

it('tells of a deletion only those who knew of the session', async () => {
    const scene = await setScene(server);
    await scene.player.http.delete(`/api/sessions/${scene.upload.id}`).expect(204);
    const route = 'POST /sessions/{id}/chunks/{sensorId}/{seq}';
    const replies = await Promise.all(CALLERS.map((name) => send(scene[name], route, requestFor(route, scene, scene[name]))));
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 404, 404, 404, 410, 410, 410]);
    await send(scene.activeCoach, 'POST /sessions', { body: scene.upload }).expect(410);
});

it('ends access at once, also for a token that other requests keep in use', async () => {
    const { http, refreshToken } = await server.createUser();
    let signedOut = false;
    const keepAsking = async () => {
        while (!signedOut) await http.get('/api/profile');
        await http.get('/api/profile').expect(401);
    };
    const phones = Array.from({ length: 6 }, keepAsking);
    await server.http.post('/api/auth/signout').send({ refreshToken }).expect(204);
    signedOut = true;
    await Promise.all(phones);
});

it('gives each of many requests at once its own caller', async () => {
    const scene = await setScene(server);
    const names = [...CALLERS, ...CALLERS];
    const replies = await Promise.all(names.map((name) => scene[name].http.get('/api/profile')));
    expect(replies.map(({ body }) => body.id)).toEqual(
        names.map((name) => (name === 'nobody' || name === 'deletedCoach' ? undefined : scene[name].userId))
    );
});
