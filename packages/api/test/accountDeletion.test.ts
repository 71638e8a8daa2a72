import { requestDeletion } from '../src/services/accountDeletion.service';
import { startHousekeeping } from '../src/services/housekeeping';
import { PASSWORD, startTestServer, type TestServer } from './support/server';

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

test('a request left pending by a stop is finished at the next start', async () => {
    const user = await server.createUser();
    await requestDeletion(server.context, user.userId);
    await user.http.get('/api/profile').expect(401);
    const successor = await server.signUp('player', user.email);

    startHousekeeping(server.context)();
    expect(await stateOf(user.userId)).toEqual({ request: 'done', users: 0, profiles: 0 });
    expect((await stateOf(successor.userId)).users).toBe(1);
});
