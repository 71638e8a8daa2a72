import { newEmail, PASSWORD, profileFor, startTestServer, type TestServer } from './support/server';

const MINUTE = 60_000;
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const post = (path: string, body: object) => server.http.post(`/api/auth/${path}`).send(body);
const signIn = (email: string, password = PASSWORD) => post('signin', { email, password });
const refresh = ({ refreshToken }: { refreshToken: string }) => post('refresh', { refreshToken });
const rotated = async (tokens: { refreshToken: string }) => (await refresh(tokens).expect(200)).body;
const refusal = (code: string) => ({ body: { error: { code } } });

describe('signing up and in', () => {
    test('compares emails trimmed and without case', async () => {
        const { email, userId } = await server.signUp('coach');
        const typed = ` ${email.toUpperCase()} `;
        expect((await signIn(typed).expect(200)).body).toMatchObject({ userId, role: 'coach' });
        expect(await post('signup', { email: typed, password: PASSWORD, role: 'player' })).toMatchObject(refusal('email_taken'));
    });

    test('makes one account of two sign-ups at once', async () => {
        const body = { email: newEmail(), password: PASSWORD, role: 'player' };
        const replies = await Promise.all([post('signup', body), post('signup', body)]);
        expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
    });

    test('answers a wrong password and an unknown email alike', async () => {
        const { email } = await server.signUp();
        const wrong = await signIn(email, 'not the password').expect(401);
        expect(wrong).toMatchObject(refusal('wrong_credentials'));
        expect((await signIn(newEmail()).expect(401)).body).toEqual(wrong.body);
    });

    test('does not take a longest password with more after it', async () => {
        const [email, password] = [newEmail(), 'x'.repeat(72)];
        await post('signup', { email, password, role: 'player' }).expect(201);
        await signIn(email, `${password}y`).expect(401);
    });

    test.each([
        ['email', 'nobody'],
        ['email', 'a\0@example.test'],
        ['password', 'short'],
        ['password', 'é'.repeat(37)],
        ['role', 'umpire'],
    ])('names %s when it is %j', async (field, value) => {
        const reply = await post('signup', { email: newEmail(), password: PASSWORD, role: 'player', [field]: value }).expect(400);
        expect(Object.keys(reply.body.error.fields)).toEqual([field]);
    });

    test.each([
        '',
        '{',
        '[]',
        'null',
        '{"email":["a@example.test"]}',
        '{"email":{"toString":1}}',
        '{"constructor":1,"__proto__":{}}',
    ])('refuses the body %j', async (body) => {
        expect(await server.http.post('/api/auth/signin').type('json').send(body).expect(400)).toMatchObject(refusal('invalid'));
    });

    test('refuses an oversized body', () => signIn(newEmail(), 'x'.repeat(20_000)).expect(413));

    test('lets 50 people sign up and in from one address', async () => {
        await Promise.all(Array.from({ length: 50 }, async () => signIn((await server.signUp()).email).expect(200)));
    });

    test('allows ten wrong passwords in 15 minutes, however fast they come', async () => {
        const [{ email }, other] = [await server.signUp(), await server.signUp()];
        const replies = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'a wrong guess')));
        expect(replies.filter((reply) => reply.status === 401)).toHaveLength(10);

        const blocked = await signIn(email).expect(429);
        expect(Number(blocked.headers['retry-after'])).toBeGreaterThan(800);
        await signIn(other.email).expect(200);
        server.advanceClock(15 * MINUTE);
        await signIn(email).expect(200);
    });
});

describe('tokens', () => {
    test('are needed, and access lasts 15 minutes', async () => {
        const user = await server.createUser();
        await server.http.get('/api/profile').expect(401);
        await server.as({ accessToken: user.refreshToken }).get('/api/profile').expect(401);
        server.advanceClock(16 * MINUTE);
        await user.http.get('/api/profile').expect(401);
        await server
            .as(await rotated(user))
            .get('/api/profile')
            .expect(200);
    });

    test('survive a lost refresh reply, however long ago', async () => {
        const first = await server.signUp();
        await rotated(first);
        server.advanceClock(24 * 60 * MINUTE);
        await rotated(await rotated(first));
    });

    test('are refused once a successor is exchanged, and end the sign-in if used a minute later', async () => {
        const first = await server.createUser();
        const [lost, kept] = [await rotated(first), await rotated(first)];
        const third = await rotated(kept);
        for (const retired of [first, lost]) expect(await refresh(retired).expect(401)).toMatchObject(refusal('signed_out'));
        const newest = await rotated(third);

        server.advanceClock(MINUTE + 1000);
        await refresh(first).expect(401);
        await refresh(newest).expect(401);
        await server.as(newest).get('/api/profile').expect(401);
    });

    test('let only one of two siblings through when both come at once', async () => {
        const first = await server.signUp();
        const replies = await Promise.all([await rotated(first), await rotated(first)].map(refresh));
        expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
    });

    test('both stop at sign-out, on that phone only', async () => {
        const user = await server.createUser();
        const otherPhone = (await signIn(user.email)).body;
        for (let i = 0; i < 2; i++) await post('signout', { refreshToken: user.refreshToken }).expect(204);
        await user.http.get('/api/profile').expect(401);
        await refresh(user).expect(401);
        await server.as(otherPhone).get('/api/profile').expect(200);
    });
});

test('changing the password needs the current one and ends the other sign-ins', async () => {
    const user = await server.createUser();
    const otherPhone = (await signIn(user.email)).body;
    const change = (currentPassword: string) =>
        user.http.post('/api/account/password').send({ currentPassword, password: 'a new one 9' });

    expect(await change('not this one').expect(400)).toMatchObject(refusal('wrong_password'));
    await change(PASSWORD).expect(204);
    await user.http.get('/api/profile').expect(200);
    await server.as(otherPhone).get('/api/profile').expect(401);
    await refresh(otherPhone).expect(401);
    await signIn(user.email).expect(401);
    await signIn(user.email, 'a new one 9').expect(200);
});

describe('the profile', () => {
    test('fixes the role at its first save', async () => {
        const { http, email, userId } = await server.signUp('player');
        expect(await http.get('/api/profile').expect(404)).toMatchObject(refusal('profile_missing'));
        const saved = await http.put('/api/profile').send(profileFor('coach')).expect(200);
        const unset = { birthMonth: null, bowlingStyle: 'pace', bowlingLimits: null, weeklyTarget: null, targetSpeeds: null };
        expect(saved.body).toEqual({
            ...profileFor('coach'),
            ...unset,
            id: userId,
            inviteCode: null,
            createdAt: expect.any(String),
        });
        expect((await signIn(email)).body.role).toBe('coach');

        const switched = await http.put('/api/profile').send(profileFor('player')).expect(409);
        expect(switched).toMatchObject(refusal('role_fixed'));
        await http.get('/api/profile').expect(200, saved.body);
        await http.post('/api/profile/invite-code').expect(403);
    });

    test("keeps a player's invite code until they change it", async () => {
        const { http, profile } = await server.createUser();
        expect(profile.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
        const edit = { ...profileFor('player', { units: 'mph' }), inviteCode: 'AAAAAA', id: 'other' };
        await http
            .put('/api/profile')
            .send(edit)
            .expect(200, { ...profile, units: 'mph' });

        const changed = await http.post('/api/profile/invite-code').expect(200);
        expect(changed.body.inviteCode).not.toBe(profile.inviteCode);
        await http.get('/api/profile').expect(200, changed.body);
    });
});

test('the log holds no email, password or token', async () => {
    const user = await server.createUser();
    await signIn(user.email);
    await refresh(user);
    await server.http.get(`/api/auth/${user.email}`);
    const duplicate = server.context.db.insertInto('users').values({ id: crypto.randomUUID(), email: user.email, role: 'player' });
    await duplicate.execute().catch((error: unknown) => server.context.log.error({ error }, 'refused'));

    const log = server.logLines.join('');
    expect(log).toContain('/auth/signin');
    expect(log).toContain('23505');
    for (const secret of ['@example.test', PASSWORD, user.accessToken, user.refreshToken]) expect(log).not.toContain(secret);
});
