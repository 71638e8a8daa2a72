import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { requestDeletion } from '../src/services/accountDeletion.service';
import { startHousekeeping } from '../src/services/housekeeping';
import { issueResetCode } from '../src/services/passwordReset.service';
import { PASSWORD, startTestServer, type TestServer, type TestUser } from './support/server';
import { aChunk, anUpload, eventsAt, UNEVEN_SPEEDS } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function stateOf(userId: string) {
    const { db, background } = server.context;
    await background.settled();
    return {
        request: (await db.selectFrom('deletionRequests').select('status').where('userId', '=', userId).executeTakeFirst())?.status,
        users: (await db.selectFrom('users').select('id').where('id', '=', userId).execute()).length,
        profiles: (await db.selectFrom('profiles').select('userId').where('userId', '=', userId).execute()).length,
    };
}

const link = (coach: TestUser, player: TestUser) =>
    coach.http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(201);

async function tablesHolding(texts: string[]): Promise<string[]> {
    const { db } = server.context;
    const holding = [];
    for (const { name } of await db.introspection.getTables()) {
        const { rows } = await sql`select 1 from ${sql.table(name)} as entry where entry::text ~ ${texts.join('|')}`.execute(db);
        if (rows.length > 0) holding.push(name);
    }
    return holding;
}

test('deletion ends every sign-in, tells other phones why and frees the email', async () => {
    const [user, bystander] = [await server.createUser(), await server.createUser()];
    const signIn = () => server.http.post('/api/auth/signin').send({ email: user.email, password: PASSWORD });
    const otherPhone = (await signIn().expect(200)).body;

    const reply = await user.http.delete('/api/account').expect(202);
    expect(reply.body).toEqual({ userId: user.userId, requestedAt: expect.any(String), status: 'pending' });
    await server.as(otherPhone).get('/api/profile').expect(401);
    await signIn().expect(401);
    expect(await stateOf(user.userId)).toEqual({ request: 'done', users: 0, profiles: 0 });

    const again = await server.signUp('coach', user.email);
    await again.http.get('/api/profile').expect(404);
    for (const { refreshToken } of [user, otherPhone]) {
        const refused = await server.http.post('/api/auth/refresh').send({ refreshToken }).expect(401);
        expect(refused.body.error.code).toBe('account_deleted');
    }
    await bystander.http.get('/api/profile').expect(200);
});

test('a request left pending by a stop has already ended all access, and is finished at the next start', async () => {
    const user = await server.createUser();
    const coach = await server.createUser('coach');
    await link(coach, user);
    await requestDeletion(server.context, user.userId);
    await coach.http.get('/api/sessions').query({ playerId: user.userId }).expect(403);
    await user.http.get('/api/profile').expect(401);
    const successor = await server.signUp('player', user.email);

    startHousekeeping(server.context)();
    expect(await stateOf(user.userId)).toEqual({ request: 'done', users: 0, profiles: 0 });
    expect((await stateOf(successor.userId)).users).toBe(1);
});

test('no table holds anything of a deleted coach or player but the finished request', async () => {
    const coach = await server.createUser('coach', { displayName: 'Leaving Coach' });
    const player = await server.createUser('player', { displayName: 'Leaving Player' });
    await link(coach, player);
    const [kept, deleted] = [
        anUpload({ playerId: player.userId, events: eventsAt(UNEVEN_SPEEDS) }),
        anUpload({ playerId: player.userId }),
    ];
    for (const upload of [kept, deleted]) await coach.http.post('/api/sessions').send(upload).expect(201);
    await player.http.delete(`/api/sessions/${deleted.id}`).expect(204);
    const path = `/api/sessions/${kept.id}`;
    await coach.http.post(`${path}/chunks/bat/0`).type('application/gzip').send(aChunk()).expect(204);
    await coach.http.post(`${path}/notes`).send({ id: randomUUID(), text: 'A parting note' }).expect(201);
    await player.http.patch(path).send({ editId: randomUUID(), label: 'Last nets' }).expect(200);
    await player.http.post(`${path}/insights`).expect(200);

    for (const [user, ...traces] of [
        [coach, 'A parting note'],
        [player, kept.id, deleted.id],
    ] as const) {
        await issueResetCode(server.context, user.email);
        const texts = [user.userId, user.email, user.profile.displayName, ...traces];
        expect(await tablesHolding(texts)).toEqual(expect.arrayContaining(['users', 'sessions', 'notes', 'reset_codes']));
        await user.http.delete('/api/account').expect(202);
        expect((await stateOf(user.userId)).request).toBe('done');
        expect(await tablesHolding(texts)).toEqual(['deletion_requests']);
        if (user === coach) await player.http.post(`${path}/notes`).send({ id: randomUUID(), text: 'Thanks' }).expect(201);
    }
});

test('100 hours of samples are erased in small transactions, with other requests served in between', async () => {
    const { db } = server.context;
    const [user, bystander] = [await server.createUser(), await server.createUser()];
    for (let i = 0; i < 50; i++) await user.http.post('/api/sessions').send(anUpload()).expect(201);
    const statements = [
        sql`insert into sample_chunks (session_id, sensor_id, seq, digest, gzipped)
            select id, 'bat', seq, '', '' from sessions, generate_series(0, 719) as seq where player_id = ${user.userId}`,
        sql`create table erased (transaction bigint, chunks bigint)`,
        sql`create function count_erased() returns trigger language plpgsql as
            'begin insert into erased select txid_current(), count(*) from gone; return null; end'`,
        sql`create trigger count_erased after delete on sample_chunks referencing old table as gone execute function count_erased()`,
    ];
    for (const statement of statements) await statement.execute(db);
    const erased = async () => {
        const { rows } = await sql<{ total: number; largest: number }>`
            select coalesce(sum(chunks), 0)::integer as total, max(chunks)::integer as largest
            from (select sum(chunks) as chunks from erased group by transaction) as each_transaction`.execute(db);
        return rows[0];
    };

    await user.http.delete('/api/account').expect(202);
    await bystander.http.get('/api/profile').expect(200);
    expect((await erased()).total).toBeLessThan(36_000);

    expect((await stateOf(user.userId)).request).toBe('done');
    expect(await erased()).toEqual({ total: 36_000, largest: 250 });
});
