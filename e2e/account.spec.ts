import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { apiAs, bowlingSession, createAccount, newCredentials } from './support/api';
import {
    button,
    confirm,
    endSession,
    expect,
    field,
    openTab,
    sessionRows,
    shown,
    signIn,
    signUp,
    startSession,
    swing,
    test,
    text,
} from './support/fixtures';
import { startServer } from './support/server';

const storedCount = async (api) => (await (await api('/sessions')).json()).items.length;

test('a failed sign-in is explained in place, and can be retried', async ({ page, newPhone }) => {
    const credentials = await signUp(await newPhone());
    await signIn(page, { ...credentials, password: 'not the password' });
    await expect(shown(page.getByRole('alert'))).toContainText(/password/i);

    await page.context().setOffline(true);
    await field(page, 'Password').fill(credentials.password);
    await button(page, 'Sign in').click();
    await expect(text(page, "Can't reach the server")).toBeVisible();
    await page.context().setOffline(false);
    await button(page, 'Retry').click();
    await expect(button(page, 'Devices')).toBeVisible();
});

test('profile, units and invite code follow the player to another phone', async ({ page, newPhone }) => {
    const credentials = await signUp(page);
    await openTab(page, 'Settings');
    const firstCode = await page.getByTestId('invite-code').innerText();
    await shown(page.getByRole('radio', { name: 'mph' })).click();
    await button(page, 'New code').click();
    await confirm(page);
    await expect(page.getByTestId('invite-code')).not.toHaveText(firstCode);

    await button(page, 'Edit profile').click();
    await field(page, 'Display name').fill('Sample Renamed');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save profile').click();
    await expect(text(page, 'Profile saved')).toBeVisible();
    await button(page, 'Back').click();

    const other = await newPhone();
    await signIn(other, credentials);
    await openTab(other, 'Settings');
    await expect(text(other, 'Sample Renamed')).toBeVisible();
    await expect(other.getByRole('radio', { name: 'mph' })).toBeChecked();
    await expect(other.getByTestId('invite-code')).toHaveText(await page.getByTestId('invite-code').innerText());
});

test('a new password sends the other phone to Sign in', async ({ page, newPhone }) => {
    const credentials = await signUp(page);
    const other = await newPhone();
    await signIn(other, credentials);
    await expect(button(other, 'Devices')).toBeVisible();

    await openTab(page, 'Settings');
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(credentials.password);
    await field(page, 'New password').fill('late cut for four');
    await button(page, 'Save password').click();
    await expect(text(page, 'Password changed')).toBeVisible();

    await expect(text(other, 'You were signed out')).toBeVisible();

    await button(page, 'Sign out').click();
    await confirm(page);
    await expect(button(page, 'Create account')).toBeVisible();
    await signIn(page, { ...credentials, password: 'late cut for four' });
    await expect(button(page, 'Devices')).toBeVisible();
});

test('the email changes with the current password, and the new one signs in', async ({ page, server }) => {
    const { credentials } = await createAccount(server.url, 'player', 'Sample Player');
    const email = `new.${credentials.email}`;
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await button(page, 'Change email').click();
    for (const [typed, password, answer] of [
        ['name@example', credentials.password, 'with its ending'],
        [email, 'not the password', 'not your current password'],
        [email, credentials.password, 'You now sign in as'],
    ]) {
        await field(page, 'New email').fill(typed);
        await field(page, 'Current password').fill(password);
        await button(page, 'Save email').click();
        await expect(text(page, answer)).toBeVisible();
    }
    await expect(shown(page.getByTestId('open-profile'))).toContainText(email);
    await apiAs(server.url, { ...credentials, email });
});

test('a deletion whose reply is lost is called uncertain, and then found out', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await field(page, 'Type DELETE').fill('DELETE');
    await page.context().setOffline(true);
    await button(page, 'Delete for good').click();
    await expect(text(page, 'may or may not have been deleted')).toBeVisible();
    await api('/account', undefined, 'DELETE');
    await page.context().setOffline(false);
    await expect(text(page, 'Your account has been deleted')).toBeVisible();
});

test('Sign in offers to remove what a signed-out account left on the phone', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    await api('/sessions', bowlingSession(1, 6));
    await signIn(page, credentials);
    await expect(shown(page.getByTestId('latest-session'))).toBeVisible();
    await api('/account/password', { currentPassword: credentials.password, password: 'late cut for four' });
    await expect(text(page, 'This phone still holds data for')).toBeVisible();
    await button(page, 'Remove').click();
    await confirm(page);
    await expect(text(page, 'Removed from this phone')).toBeVisible();
    await expect(page.getByText(/still holds data|still on this phone/)).toHaveCount(0);
});

test('Profile setup shows the role as chosen, and it can still change', async ({ page }) => {
    const { email, password } = newCredentials();
    await page.goto('/sign-up');
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Create account').click();
    await field(page, 'Display name').fill('Sample Coach');
    await expect(shown(page.getByRole('radio', { name: 'Coach' }))).toHaveCount(0);
    await button(page, 'Change role').click();
    await shown(page.getByRole('radio', { name: 'Coach' })).click();
    await button(page, 'Save profile').click();
    await expect(page.getByRole('tab', { name: 'Players' })).toBeVisible();
});

test('a slow reply to Change password does not take the player out of a session', async ({ page, server }) => {
    const { credentials } = await createAccount(server.url, 'player', 'Sample Player');
    let held;
    await page.route('**/api/account/password', (route) => void (held = route));
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(credentials.password);
    await field(page, 'New password').fill('late cut for four');
    await button(page, 'Save password').click();
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await startSession(page);
    await held.continue();
    await expect(text(page, 'Password changed')).toBeVisible();
    await swing(page, 1);
});

async function askForCode(page, email) {
    await button(page, 'Sign in').click();
    await button(page, 'Forgot password?').click();
    await field(page, 'Email').fill(email);
    await button(page, 'Get a code').click();
}

async function resetPassword(page, email, code) {
    await field(page, 'Reset code').fill('ABCD-2345');
    await field(page, 'New password').fill('late cut for four');
    await button(page, 'Set password').click();
    await expect(shown(page.getByRole('alert'))).toContainText(/code/i);

    await field(page, 'Reset code').fill(code);
    await button(page, 'Set password').click();
    await expect(text(page, 'Password changed')).toBeVisible();
    await expect(field(page, 'Email')).toHaveValue(email);
    await expect(field(page, 'Password')).toHaveValue('');
    await expect(page.getByText('Wrong email or password')).toHaveCount(0);
    await field(page, 'Password').fill('late cut for four');
    await button(page, 'Sign in').click();
    await expect(button(page, 'Devices')).toBeVisible();
}

test('a code that the player already has resets the password, and Sign in is then clean', async ({ page, server }) => {
    const { email } = (await createAccount(server.url, 'player', 'Sample Player')).credentials;
    const code = (await server.run('reset-code', email)).stdout.trim();
    await signIn(page, { email: 'mistyped@example.test', password: 'forgotten it' });
    await expect(text(page, 'Wrong email or password')).toBeVisible();
    await button(page, 'Forgot password?').click();
    await button(page, 'I have a code').click();
    await field(page, 'Email').fill(email);
    await resetPassword(page, email, code);
});

test("without a mail server, the operator's code resets a password and a wrong one does not", async ({ page, server }) => {
    const { email } = (await createAccount(server.url, 'player', 'Sample Player')).credentials;
    await page.goto('/');
    await askForCode(page, email);
    await expect(text(page, 'Ask whoever runs it')).toBeVisible();
    await resetPassword(page, email, (await server.run('reset-code', email)).stdout.trim());
});

test('a mailed code resets a password', async ({ page }) => {
    test.slow();
    let mail = '';
    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onData: (stream, _session, done) => void readText(stream).then((message) => ((mail = message), done())),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
    try {
        const { email } = (await createAccount(server.url, 'player', 'Sample Player')).credentials;
        await page.goto(server.url);
        await askForCode(page, email);
        await expect(text(page, 'a code is on its way')).toBeVisible();
        await expect.poll(() => mail).toContain(email);
        await resetPassword(page, email, /code is (\w+)/.exec(mail)[1]);
    } finally {
        await server.stop();
        smtp.close();
    }
});

test('a new phone never says "No sessions yet" of an account that has some', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    await api('/sessions', bowlingSession(1, 6));
    await page.addInitScript(() =>
        new MutationObserver(() => (window.saidEmpty ||= document.body?.textContent.includes('No sessions yet'))).observe(
            document,
            {
                childList: true,
                subtree: true,
            }
        )
    );
    await page.route('**/api/sync/sessions', (route) => route.abort());
    await signIn(page, credentials);
    await expect(text(page, 'not on this phone yet')).toBeVisible();
    await expect(button(page, 'Not up to date')).toBeVisible();
    await page.unrouteAll();
    await expect(shown(page.getByTestId('latest-session'))).toBeVisible({ timeout: 20_000 });
    expect(await page.evaluate(() => window.saidEmpty)).toBe(false);
});

test('a sign-out made offline ends the sign-in on the server on reconnecting', async ({ page, server }) => {
    const { credentials } = await createAccount(server.url, 'player', 'Sample Player');
    const signedIn = page.waitForResponse('**/api/auth/signin');
    await signIn(page, credentials);
    const headers = { Authorization: `Bearer ${(await (await signedIn).json()).accessToken}` };
    const status = async () => (await fetch(`${server.url}/api/profile`, { headers })).status;
    await openTab(page, 'Settings');
    await page.context().setOffline(true);
    await button(page, 'Sign out').click();
    await confirm(page);
    await expect(button(page, 'Create account')).toBeVisible();
    expect(await status()).toBe(200);
    await page.context().setOffline(false);
    await expect.poll(status).toBe(401);
});

test('signing out counts the unsynced sessions, which the next account never sees and their owner then sends', async ({
    page,
    server,
}) => {
    const [owner, next] = await Promise.all(
        ['Sample Owner', 'Sample Next'].map((name) => createAccount(server.url, 'player', name))
    );
    // With no reload, so that whatever the app holds in memory would show.
    const handOverTo = async ({ credentials }) => {
        await confirm(page);
        await button(page, 'Sign in').click();
        await page.context().setOffline(false);
        await field(page, 'Email').fill(credentials.email);
        await field(page, 'Password').fill(credentials.password);
        await button(page, 'Sign in').click();
        await expect(button(page, 'Synced')).toBeVisible();
        await openTab(page, 'History');
    };
    await signIn(page, owner.credentials);
    await startSession(page);
    await page.context().setOffline(true);
    await swing(page, 1);
    await endSession(page);
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(text(page, '1 session on this phone has not finished syncing')).toBeVisible();

    await handOverTo(next);
    await expect(text(page, 'No sessions yet')).toBeVisible();
    expect([await storedCount(owner.api), await storedCount(next.api)]).toEqual([0, 0]);

    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await handOverTo(owner);
    await expect(sessionRows(page)).toHaveCount(1);
    expect([await storedCount(owner.api), await storedCount(next.api)]).toEqual([1, 0]);
});

test('a refused upload shows a toast, whose Retry sends it', async ({ page, server }) => {
    const api = await apiAs(server.url, await signUp(page));
    await page.route('**/api/sessions', (route) => route.fulfill({ status: 413 }), { times: 1 });
    await startSession(page);
    await swing(page, 1);
    await endSession(page);
    await button(page.getByRole('alert').filter({ hasText: "A session didn't sync" }), 'Retry').click();
    await expect.poll(() => storedCount(api)).toBe(1);
    await expect(text(page, 'not synced')).toBeHidden();
});

test('an edit made elsewhere arrives on coming to the foreground, and a delete on reconnecting', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    const session = bowlingSession(1, 6);
    await api('/sessions', session);
    await signIn(page, credentials);
    await expect(button(page, 'Synced')).toBeVisible();
    await openTab(page, 'History');

    await api(`/sessions/${session.id}`, { label: 'Yorkers' }, 'PATCH');
    await page.dispatchEvent('html', 'visibilitychange');
    await expect(sessionRows(page)).toContainText('Yorkers');

    await page.context().setOffline(true);
    await api(`/sessions/${session.id}`, undefined, 'DELETE');
    await page.context().setOffline(false);
    await expect(sessionRows(page)).toHaveCount(0);
});
