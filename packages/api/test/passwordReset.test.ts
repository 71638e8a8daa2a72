import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { readLastMail, sendMail } from '../src/services/mail.service';
import { newEmail, PASSWORD, startTestServer, type TestServer } from './support/server';

const NEW_PASSWORD = 'late cut 22';
const FULL_MAILBOX = 'full@example.test';
const inbox = new Map<string, string>();
const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address === FULL_MAILBOX ? new Error(`${address} is full`) : undefined),
    onData: (stream, { envelope }, done) =>
        void text(stream).then((message) => {
            inbox.set(envelope.rcptTo[0].address, message);
            done();
        }),
});

let server: TestServer;
beforeAll(async () => {
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` });
});
afterAll(async () => {
    await server.close();
    await new Promise<void>((resolve) => smtp.close(resolve));
});

async function mailedCode(email: string): Promise<string> {
    await server.http.post('/api/auth/reset').send({ email }).expect(202, { delivery: 'email' });
    await server.context.background.settled();
    return /code is (\w+)/.exec(inbox.get(email) ?? '')?.[1] ?? '';
}
const confirm = (email: string, code: string) =>
    server.http.post('/api/auth/reset/confirm').send({ email, code, password: NEW_PASSWORD });
const signIn = (email: string, password: string) => server.http.post('/api/auth/signin').send({ email, password });

test('a mailed code works once, as typed, ends every sign-in and lifts the sign-in throttle', async () => {
    const { email, http } = await server.createUser();
    for (let i = 0; i < 10; i++) await signIn(email, 'forgotten it').expect(401);
    const code = await mailedCode(email);

    await confirm(email, `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()).expect(204);
    await confirm(email, code).expect(400);
    await http.get('/api/profile').expect(401);
    await signIn(email, PASSWORD).expect(401);
    await signIn(email, NEW_PASSWORD).expect(200);
    expect(server.logLines.join('')).not.toContain(code);
});

test.each([
    [4, 204],
    [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { email } = await server.signUp();
    const code = await mailedCode(email);
    await Promise.all(Array.from({ length: tries }, () => confirm(email, '00000000').expect(400)));
    await confirm(email, code).expect(status);
});

test('a code expires after 30 minutes, and when a newer one is sent', async () => {
    const { email } = await server.signUp();
    const [older, newer] = [await mailedCode(email), await mailedCode(email)];
    await confirm(email, older).expect(400);
    server.advanceClock(30 * 60_000);
    await confirm(email, newer).expect(400);
});

test('an address without an account gets the same replies, throttle included, and no mail', async () => {
    const emails = [(await server.signUp()).email, newEmail()];
    for (const email of emails) {
        for (let i = 0; i < 5; i++) await mailedCode(email);
        await server.http.post('/api/auth/reset').send({ email }).expect(429);
    }
    expect(emails.map((email) => inbox.has(email))).toEqual([true, false]);
    expect((await confirm(emails[0], '00000000')).body).toEqual((await confirm(emails[1], '00000000')).body);
});

test('a change of email is told to the old address, without the new one', async () => {
    const { email, http } = await server.signUp();
    const change = { email: newEmail(), currentPassword: PASSWORD };
    await http.post('/api/account/email').send(change).expect(200);
    await server.context.background.settled();
    expect(inbox.get(email)).toContain('email was changed');
    expect(inbox.get(email)).not.toContain(change.email);
});

test('a refused mail is logged without its address', async () => {
    await server.signUp('player', FULL_MAILBOX);
    await mailedCode(FULL_MAILBOX);
    expect(server.logLines.join('')).toContain('reset mail failed');
    expect(server.logLines.join('')).not.toContain(FULL_MAILBOX);
    expect(await readLastMail(server.context.config.dataDir)).toMatchObject({ problem: expect.stringContaining('recipient') });
});

test('mail is not sent unencrypted to a host that is not named as loopback', async () => {
    // The test's own mail server, by a spelling of its address that the settings do not take for loopback.
    const smtpUrl = `smtp://127.1:${(smtp.server.address() as AddressInfo).port}`;
    const to = newEmail();
    await expect(sendMail({ smtpUrl, from: 'club@example.test' }, to, 'Code', 'ABCD2345')).rejects.toMatchObject({ code: 'ETLS' });
    expect(inbox.has(to)).toBe(false);
});
