import { bowlingSession, createAccount } from './support/api';
import { button, expect, field, openTab, shown, signIn, test, text } from './support/fixtures';

test('a player’s profile has totals and bests that follow a correction', async ({ page, context, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    const fastest = bowlingSession(3, 2);
    fastest.events[0].peakSpeedKmh = 80;
    await api('/sessions', fastest);
    await api('/sessions', { ...bowlingSession(1, 12), missedDeliveries: 1 });
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await page.getByTestId('open-profile').click();
    const totals = text(page, 'Totals').locator('../..');
    await expect(totals).toContainText('2Sessions0Shots2.3Overs');
    await expect(page.getByTestId('best-batting')).toContainText('No shots yet');
    await expect(shown(page.getByTestId('best-bowling'))).toContainText('80.0');

    await shown(page.getByTestId('best-bowling')).click();
    const setAside = shown(page.getByRole('button', { name: /^Set aside/ })).first();
    await expect(setAside).toBeVisible();
    await context.setOffline(true);
    await setAside.click();
    await button(page, 'Back').click();
    await expect(shown(page.getByTestId('best-bowling'))).toContainText('56.5');
    await expect(totals).toContainText('2.2Overs');
});

test('an edit shows on the profile, and the invite code is copied', async ({ page, context, server }) => {
    const { credentials, inviteCode } = await createAccount(server.url, 'player', 'Sample Player');
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await page.getByTestId('open-profile').click();
    await button(page, 'Copy').click();
    await expect(text(page, 'Code copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);

    await button(page, 'Edit profile').click();
    await field(page, 'Overs in a usual week').fill('12.7');
    await button(page, 'Save profile').click();
    await expect(shown(page.getByRole('alert'))).toContainText('An over has 6 balls');
    await field(page, 'Overs in a usual week').fill('12.3');
    await button(page, 'Save profile').click();
    await expect(text(page, 'Profile saved')).toBeVisible();
    await button(page, 'Back').click();
    await expect(text(page, 'Usual week: 12.3 overs')).toBeVisible();
});

test('an email is typed once across Sign up, Sign in and Reset password', async ({ page }) => {
    await page.goto('/sign-up');
    await field(page, 'Email').fill('sampel@example.org');
    await button(page, 'I already have an account').click();
    await button(page, 'Forgot password?').click();
    await expect(button(page, 'Get a code')).toBeVisible();
    await expect(field(page, 'Email')).toHaveValue('sampel@example.org');
    await field(page, 'Email').fill('sample@example.org');
    await button(page, 'Get a code').click();
    await button(page, 'Ask for another code').click();
    await expect(field(page, 'Email')).toHaveValue('sample@example.org');
    await button(page, 'Go back').click();
    await expect(page).toHaveURL(/\/sign-in$/);
    await expect(field(page, 'Email')).toHaveValue('sample@example.org');
});

test('an insight leads to its session, except from that session’s own Summary', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    const session = bowlingSession(1, 8);
    session.events[3].peakSpeedKmh = 80;
    await api('/sessions', session);
    await signIn(page, credentials);
    const card = shown(page.getByTestId('insight-improvement'));
    await card.getByRole('button', { name: /^Bowling session/ }).click();
    await expect(button(page, 'Get insights')).toBeVisible();
    await expect(card).toBeVisible();
    await expect(card.getByRole('button')).toHaveCount(0);
});

test('Insights does not claim that there are none while the server has not answered', async ({ page, server }) => {
    await page.route('**/api/sync/sessions', (route) => route.abort());
    await signIn(page, (await createAccount(server.url, 'player', 'Sample Player')).credentials);
    await expect(button(page, 'Devices')).toBeVisible();
    await page.goto('/insights');
    await expect(text(page, 'not on this phone yet')).toBeVisible();
    await expect(text(page, 'No insights yet')).toBeHidden();
});

test('a tablet has its tabs in a rail, and a phone along the bottom', async ({ page, server }) => {
    await signIn(page, (await createAccount(server.url, 'player', 'Sample Player')).credentials);
    // A bar that becomes a rail is a new element, so it is found and measured in one step.
    const shape = () =>
        page
            .getByRole('tablist')
            .evaluateAll((lists) => lists.map((list) => (list.offsetWidth > list.offsetHeight ? 'bar' : 'rail')));
    for (const [width, height, expected] of [
        [820, 1180, 'rail'],
        [844, 390, 'bar'],
        [1180, 820, 'rail'],
    ]) {
        await page.setViewportSize({ width, height });
        await expect.poll(shape).toEqual([expected]);
    }
});
