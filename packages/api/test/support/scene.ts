import { randomUUID } from 'node:crypto';
import type { Role } from '@cricket/shared/contract';
import { sql } from 'kysely';
import type { Test } from 'supertest';
import { issueResetCode } from '../../src/services/passwordReset.service';
import { hashPassword } from '../../src/services/passwords';
import { startSignIn } from '../../src/services/signIn.service';
import { newEmail, PASSWORD, profileFor, type TestServer } from './server';
import { aBundle, aChunk, anUpload } from './uploads';

export const aPlayer = (fields = {}) => ({
    id: randomUUID(),
    displayName: 'Sample Junior',
    battingHand: 'right',
    bowlingArm: 'left',
    primarySkill: 'bowling',
    consent: true,
    ...fields,
});

export type Scene = Awaited<ReturnType<typeof setScene>>;
export type Person = Scene['player'];

export interface Request {
    params?: Record<string, unknown>;
    query?: object;
    body?: object | string;
    type?: string;
}

let passwordHash: string | undefined;

// Not by signing up, since a scene is set for every route and hashing is slow.
async function addPerson(server: TestServer, role: Role) {
    const user = { id: randomUUID(), email: newEmail(), passwordHash: (passwordHash ??= await hashPassword(PASSWORD)), role };
    const tokens = await server.context.db.transaction().execute(async (trx) => {
        await trx.insertInto('users').values(user).execute();
        return startSignIn(server.context, trx, user);
    });
    const http = server.as(tokens);
    const { inviteCode } = (await http.put('/api/profile').send(profileFor(role)).expect(200)).body;
    return { ...tokens, email: user.email, inviteCode, http };
}

/**
 * A player with one session, which a coach recorded before being revoked, and everyone who might ask about it.
 * The active coach also manages a junior.
 */
export async function setScene(server: TestServer) {
    const add = (role: Role) => addPerson(server, role);
    const [player, otherPlayer] = [await add('player'), await add('player')];
    const [activeCoach, revokedCoach, revokedRecorder] = [await add('coach'), await add('coach'), await add('coach')];
    const [unlinkedCoach, deletedCoach] = [await add('coach'), await add('coach')];
    const link = async ({ http }: typeof player): Promise<string> =>
        (await http.post('/api/links').send({ inviteCode: player.inviteCode }).expect(201)).body.id;
    const [linkId] = [await link(activeCoach), await link(deletedCoach)];
    const ending = [await link(revokedCoach), await link(revokedRecorder)];

    const upload = anUpload({ playerId: player.userId });
    const path = `/api/sessions/${upload.id}`;
    await revokedRecorder.http.post('/api/sessions').send(upload).expect(201);
    await revokedRecorder.http.post(`${path}/chunks/bat/0`).type('application/gzip').send(aChunk()).expect(204);
    await activeCoach.http.post(`${path}/notes`).send({ id: randomUUID(), text: 'Elbow up' }).expect(201);
    await player.http.post(`${path}/insights`).expect(200);
    for (const id of ending) await player.http.patch(`/api/links/${id}`).send({ status: 'revoked' }).expect(200);
    player.inviteCode = (await player.http.get('/api/profile')).body.inviteCode;
    await deletedCoach.http.delete('/api/account').expect(202);
    await server.context.background.settled();

    const junior = aPlayer();
    await activeCoach.http.post('/api/players').send(junior).expect(201);

    const nobody = { ...player, email: newEmail(), refreshToken: 'none', http: server.http };
    const resetCode = await issueResetCode(server.context, player.email);
    return {
        player,
        otherPlayer,
        activeCoach,
        revokedCoach,
        revokedRecorder,
        unlinkedCoach,
        deletedCoach,
        nobody,
        linkId,
        junior,
        upload,
        resetCode,
    };
}

const session = ({ upload }: Scene): Request => ({ params: { id: upload.id } });
const ofPlayer = ({ player }: Scene): Request => ({ query: { playerId: player.userId } });
const junior = ({ junior: { id } }: Scene): Request => ({ params: { id } });
const ownToken = (_: Scene, { refreshToken }: Person): Request => ({ body: { refreshToken } });

/** A well-formed request for each route that takes any input, about the scene's player wherever it can name anyone. */
const REQUESTS: Record<string, (scene: Scene, caller: Person) => Request> = {
    'POST /auth/signup': () => ({ body: { email: newEmail(), password: PASSWORD, role: 'player' } }),
    'POST /auth/signin': (_, { email }) => ({ body: { email, password: PASSWORD } }),
    'POST /auth/refresh': ownToken,
    'POST /auth/signout': ownToken,
    'POST /auth/reset': ({ player }) => ({ body: { email: player.email } }),
    'POST /auth/reset/confirm': ({ resetCode }, { email }) => ({ body: { email, code: resetCode, password: PASSWORD } }),
    'POST /account/email': () => ({ body: { currentPassword: PASSWORD, email: newEmail() } }),
    'POST /account/password': () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
    'PUT /profile': ({ player }, { role }) => ({ body: { ...profileFor(role, { units: 'mph' }), id: player.userId } }),
    'POST /links': ({ player }) => ({ body: { inviteCode: player.inviteCode } }),
    'PATCH /links/{id}': ({ linkId }) => ({ params: { id: linkId }, body: { status: 'revoked' } }),
    'POST /players': () => ({ body: aPlayer() }),
    'PATCH /players/{id}': (scene) => ({ ...junior(scene), body: { displayName: 'Sample Edited' } }),
    'DELETE /players/{id}': junior,
    'POST /players/{id}/handover': junior,
    'POST /sessions': ({ player }) => ({
        body: anUpload({ playerId: player.userId, signalLoss: [{ sensorId: 'bat', mount: 'bat', lostSec: 4 }] }),
    }),
    'GET /account/export': ofPlayer,
    'GET /sessions': ofPlayer,
    'GET /sessions/{id}': session,
    'PATCH /sessions/{id}': (scene) => ({ ...session(scene), body: { label: 'Edited' } }),
    'DELETE /sessions/{id}': session,
    'POST /sessions/{id}/chunks/{sensorId}/{seq}': ({ upload }) => ({
        params: { id: upload.id, sensorId: 'bat', seq: 1 },
        body: aChunk(1, 1),
        type: 'application/gzip',
    }),
    'POST /sessions/{id}/chunks': ({ upload }) => ({
        params: { id: upload.id },
        body: aBundle([1, 2]),
        type: 'application/octet-stream',
    }),
    'GET /sessions/{id}/chunks/{sensorId}/{seq}': ({ upload }) => ({ params: { id: upload.id, sensorId: 'bat', seq: 0 } }),
    'GET /sessions/{id}/notes': session,
    'POST /sessions/{id}/notes': (scene) => ({ ...session(scene), body: { id: randomUUID(), text: 'Head still' } }),
    'POST /sessions/{id}/insights': session,
    'GET /insights': ofPlayer,
    'POST /sync/pull': ({ player }) => ({ body: { playerIds: [player.userId] } }),
    'POST /sync/sessions': ({ player }) => ({ body: { players: [{ playerId: player.userId }] } }),
    'POST /sync/push': ({ upload }) => ({
        body: {
            changes: [
                { kind: 'edit', edit: { label: 'Edited' } },
                { kind: 'note', note: { text: 'Head still' } },
                { kind: 'delete' },
            ].map((change) => ({ id: randomUUID(), sessionId: upload.id, ...change })),
        },
    }),
};

export const requestFor = (route: string, scene: Scene, caller: Person): Request => REQUESTS[route]?.(scene, caller) ?? {};

export function send(
    { http }: Pick<Person, 'http'>,
    route: string,
    { params = {}, query = {}, body, type = 'json' }: Request
): Test {
    const [method, template] = route.split(' ');
    const request = http[method.toLowerCase()](`/api${template.replaceAll(/{(\w+)}/g, (_, name) => `${params[name]}`)}`).query(
        query
    );
    return body === undefined ? request : request.type(type).send(body);
}

/** A digest of every row of every table, but for the counts of wrong guesses. */
export async function fingerprint({ context: { db, background } }: TestServer): Promise<unknown> {
    await background.settled();
    const { rows } = await sql<{ tablename: string }>`
        SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'throttles' ORDER BY 1`.execute(db);
    const digests = rows.map(
        ({ tablename }) => sql`(
            SELECT md5(string_agg((to_jsonb(t) - 'wrong_tries')::text, '' ORDER BY t::text)) FROM ${sql.table(tablename)} t
        ) AS ${sql.id(tablename)}`
    );
    return (await sql`SELECT ${sql.join(digests)}`.execute(db)).rows;
}
