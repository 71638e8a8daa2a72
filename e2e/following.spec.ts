// A second phone is already open, and nobody touches it.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { bowlingSession, createAccount, createSquad } from './support/api';
import { button, expect, field, openTab, playerRows, sessionRows, shown, signIn, test, text } from './support/fixtures';

async function openOn(page, credentials) {
    await signIn(page, credentials);
    await expect(button(page, 'Synced')).toBeVisible();
    return page;
}

test('an open phone follows a session, a change of units and the account’s deletion', async ({ page, newPhone, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    const [second] = await Promise.all([newPhone().then((phone) => openOn(phone, credentials)), openOn(page, credentials)]);
    await openTab(second, 'History');
    await expect(text(second, 'No sessions yet')).toBeVisible();

    await api('/sessions', bowlingSession(1, 6));
    await expect(sessionRows(second)).toContainText('km/h');

    await page.route('**/api/sync/push', (route) => route.abort());
    await openTab(page, 'Settings');
    await shown(page.getByRole('radio', { name: 'mph' })).click();
    await expect(text(page, '1 waiting to be sent')).toBeVisible();
    await button(page, 'Sign out').click();
    await expect(text(page, 'A change to a profile on this phone has not finished syncing')).toBeVisible();
    await button(page, 'Cancel').click();
    await page.unrouteAll();
    await expect(sessionRows(second)).toContainText('mph', { timeout: 30_000 });
    await expect(text(page, 'Everything is saved')).toBeVisible();

    await api('/account', undefined, 'DELETE');
    await expect(button(second, 'Sign in')).toBeVisible();
    await expect(sessionRows(second)).toHaveCount(0);
});

test('an open coach sees a new spell, loses the player on a revoke, and is told of the note that was not sent', async ({
    page,
    server,
}) => {
    const { coach, players } = await createSquad(server.url, ['Sample Player']);
    const [{ api }] = players;
    await openOn(page, coach.credentials);
    await api('/sessions', bowlingSession(0, 75));
    await expect(playerRows(page)).toContainText('75 balls in 7 days');

    await playerRows(page).click();
    await sessionRows(page).click();
    await page.route('**/api/sync/push', (route) => route.abort());
    await button(page, 'Add note').click();
    await field(page, 'Note').fill('Rest tomorrow');
    await button(page, 'Save note').click();
    await expect(page.getByTestId('note')).toContainText('Rest tomorrow');

    const [link] = (await (await api('/links')).json()).items;
    await api(`/links/${link.id}`, { status: 'revoked' }, 'PATCH');
    await expect(text(page, 'Session not found')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Go to Home').click();
    await expect(text(page, 'no longer linked to that player: “Rest tomorrow”')).toBeVisible();
    await expect(button(page, 'Synced')).toBeVisible();
    await button(page, 'Dismiss').click();
    await expect(text(page, 'Rest tomorrow')).toBeHidden();
});

test('a tap on the pill gets past a request that hangs', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    await openOn(page, credentials);
    const hanging = new Promise((resolve) => page.route('**/api/sync/push', resolve, { times: 1 }));
    await openTab(page, 'Settings');
    await shown(page.getByRole('radio', { name: 'mph' })).click();
    await hanging;
    await openTab(page, 'Home');
    await button(page, 'Syncing 1').click();
    // Well inside the request's own 15 s.
    await expect(button(page, 'Synced')).toBeVisible({ timeout: 8000 });
    expect(await (await api('/profile')).json()).toMatchObject({ units: 'mph' });
});

test('"Synced" stays while the server is heard, and goes soon after the network dies in silence', async ({ newPhone, server }) => {
    let [beats, isDead] = [0, false];
    const { port, hostname } = new URL(server.url);
    const link = createServer((phone) => {
        const upstream = connect(Number(port), hostname);
        for (const [from, to] of [
            [phone, upstream],
            [upstream, phone],
        ]) {
            from.on('data', (bytes) => isDead || to.write(bytes));
            from.on('error', () => to.destroy()).on('close', () => to.destroy());
        }
        upstream.on('data', (bytes) => (beats += Number(bytes.toString().endsWith('1\r\n\n\r\n'))));
    });
    await once(link.listen(0, hostname), 'listening');
    const page = await newPhone({ baseURL: `http://${hostname}:${link.address().port}` });
    await openOn(page, (await createAccount(server.url, 'player', 'Sample Player')).credentials);
    await expect.poll(() => beats).toBe(1);
    const pulls = [];
    page.on('request', (request) => request.url().endsWith('/sync/pull') && pulls.push(request));
    await expect.poll(() => beats, { intervals: [100] }).toBe(3);
    expect(pulls).toEqual([]);

    isDead = true;
    await expect(button(page, 'Syncing')).toBeVisible({ timeout: 10_000 });
    await page.close();
    link.close();
});
