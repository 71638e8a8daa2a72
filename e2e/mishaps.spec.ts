import { bowlingSession, createAccount, createSquad } from './support/api';
import { button, expect, field, openTab, playerRows, shown, signIn, test, text } from './support/fixtures';

const newPlayer = (server) => createAccount(server.url, 'player', 'Sample Player');

/** Both taps arrive before the first has been drawn, as they do on a busy phone. */
const doubleTap = (target) => target.evaluate((element) => [element.click(), element.click()]);

const comeToForeground = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a second tab is told so, and leaves the first signed in, even one opened in mid-sign-in', async ({
    page,
    context,
    server,
}) => {
    const openSecondTab = async () => {
        const tab = await context.newPage();
        const requests = [];
        tab.on('request', (request) => /\/api\/(auth|profile|sync)/.test(request.url()) && requests.push(request.url()));
        await tab.goto('/');
        await expect(text(tab, 'The app is open in another tab')).toBeVisible();
        await tab.close();
        expect(requests).toEqual([]);
    };
    const profileRead = new Promise((resolve) => page.route('**/api/profile', resolve, { times: 1 }));
    await signIn(page, (await newPlayer(server)).credentials);
    const held = await profileRead;
    await openSecondTab();
    await held.continue();
    await expect(button(page, 'Synced')).toBeVisible();

    await openSecondTab();
    const accepted = page.waitForResponse((reply) => reply.url().endsWith('/api/sync/pull') && reply.ok());
    await page.reload();
    await accepted;
    await expect(button(page, 'Synced')).toBeVisible();
});

test('saving the profile keeps what another phone changed while the form was open', async ({ page, server }) => {
    const { credentials, api } = await newPlayer(server);
    const stored = async () => (await api('/profile')).json();
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await button(page, 'Edit profile').click();
    await field(page, 'Display name').fill('Sample Renamed');

    await api('/profile', { ...(await stored()), units: 'mph', usualWeeklyDeliveries: 60 }, 'PUT');
    await comeToForeground(page);
    await expect(field(page, 'Overs in a usual week')).toHaveValue('10');
    await button(page, 'Save profile').click();
    await expect(text(page, 'Profile saved')).toBeVisible();
    await expect.poll(stored).toMatchObject({ displayName: 'Sample Renamed', units: 'mph', usualWeeklyDeliveries: 60 });
    await button(page, 'Back').click();
    await expect(button(page, 'Change password')).toBeVisible();
});

test('with the server down, nothing claims to be synced, and a new phone does not deny a coach', async ({ page, server }) => {
    const [player] = (await createSquad(server.url, ['Sample Player'])).players;
    await player.api('/sessions', bowlingSession(1, 6));
    const cutOff = () => page.route('**/api/sync/*', (route) => route.abort());
    await cutOff();
    await signIn(page, player.credentials);
    await openTab(page, 'Settings');
    await expect(text(page, 'any coaches you have')).toBeVisible();
    await expect(text(page, 'No coach is linked')).toBeHidden();
    await page.getByTestId('open-profile').click();
    await expect(text(page, 'any sessions you have')).toBeVisible();
    await expect(text(page, 'No deliveries yet')).toBeHidden();
    await page.unrouteAll();
    await expect(shown(page.getByTestId('best-bowling'))).toContainText('56.5');

    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await cutOff();
    await button(page, 'Synced').click();
    await expect(button(page, 'Not up to date')).toBeVisible();
    await page.unrouteAll();
    await expect(button(page, 'Synced')).toBeVisible();
});

test('a double tap sends one request and opens one screen', async ({ page, server }) => {
    const { coach } = await createSquad(server.url, ['Sample Player']);
    let signIns = 0;
    page.on('request', (request) => (signIns += Number(request.url().endsWith('/auth/signin'))));
    await page.goto('/');
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill(` ${coach.credentials.email.toUpperCase()} `);
    await field(page, 'Password').fill(coach.credentials.password);
    await doubleTap(button(page, 'Sign in'));
    await expect(playerRows(page)).toHaveCount(1);
    expect(signIns).toBe(1);

    await doubleTap(playerRows(page));
    await button(page, 'Back').click();
    await expect(button(page, 'Devices')).toBeVisible();
});

test('a forced sign-out takes an open question with it', async ({ page, server }) => {
    const [{ credentials, api }] = (await createSquad(server.url, ['Sample Player'])).players;
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await button(page, 'Revoke').click();
    await api('/account/password', { currentPassword: credentials.password, password: 'late cut for four' });
    await comeToForeground(page);
    await expect(text(page, 'You were signed out')).toBeVisible();
    await expect(text(page, 'Sample Coach')).toBeHidden();
});
