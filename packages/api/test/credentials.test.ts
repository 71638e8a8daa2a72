import bcrypt from 'bcrypt';
import { issueResetCode } from '../src/services/passwordReset.service';
import { newEmail, PASSWORD, startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const signIn = (email: string, password = PASSWORD) => server.http.post('/api/auth/signin').send({ email, password });
const changeEmail = ({ http }, email: string, currentPassword = PASSWORD) =>
    http.post('/api/account/email').send({ email, currentPassword });
const store = ({ userId }, values) => server.context.db.updateTable('users').set(values).where('id', '=', userId).execute();

describe('changing the email', () => {
    test('moves the sign-in to the new one, ends a reset code, and can be repeated', async () => {
        const user = await server.signUp();
        const code = await issueResetCode(server.context, user.email);
        const email = newEmail();
        await changeEmail(user, ` ${email.toUpperCase()}`).expect(200, { email });
        await changeEmail(user, email).expect(200, { email });
        await user.http.get('/api/account').expect(200, { email });
        await signIn(user.email).expect(401);
        expect((await signIn(email).expect(200)).body.userId).toBe(user.userId);
        await server.http.post('/api/auth/reset/confirm').send({ email, code, password: 'late cut 22' }).expect(400);
    });

    test('needs the current password, and a whole address that is free', async () => {
        const [user, other] = [await server.signUp(), await server.signUp()];
        const refusals = [
            await changeEmail(user, other.email, 'not the password'),
            await changeEmail(user, other.email),
            await changeEmail(user, 'name@example'),
        ];
        expect(refusals.map(({ body }) => body.error.code)).toEqual(['wrong_password', 'email_taken', 'invalid']);
        await user.http.get('/api/account').expect(200, { email: user.email });
    });
});

test('an existing email with no ending still signs in, and can be mended', async () => {
    const user = await server.signUp();
    await store(user, { email: 'name@example' });
    await signIn('name@example').expect(200);
    await changeEmail(user, newEmail()).expect(200);
});

test('a password is the same from any keyboard', async () => {
    const email = newEmail();
    await server.http.post('/api/auth/signup').send({ email, password: 'cafe\u0301 drive ৪', role: 'player' }).expect(201);
    await signIn(email, 'café drive 4').expect(200);
    await signIn(email, 'cafe\u0301 drive ٤').expect(200);
    await signIn(email, 'cafe drive 4').expect(401);
});

test.each([
    ['cafe\u0301 drive 4', 'café drive 4'],
    ['café drive ৪', 'cafe\u0301 drive ৪'],
    ['é e\u0301 \u200bｄrive', 'é e\u0301 \u200bｄrive'],
    ['ﷺ'.repeat(24), 'ﷺ'.repeat(24)],
])('the password %j, hashed as typed by 1.0.0, opens with itself and with %j', async (password, retyped) => {
    const user = await server.signUp();
    await store(user, { passwordHash: await bcrypt.hash(password, 4) });
    await signIn(user.email, password).expect(200);
    await signIn(user.email, retyped).expect(200);
});
