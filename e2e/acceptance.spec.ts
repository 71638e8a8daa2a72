import { apiAs, bowlingSession } from './support/api';
import {
    button,
    confirm,
    connectSensor,
    endSession,
    expect,
    expectBriefly,
    field,
    openTab,
    playerRows,
    recordFor,
    sessionRows,
    shown,
    signIn,
    signUp,
    simulate,
    startSession,
    swing,
    test,
    text,
} from './support/fixtures';

async function recordOneSwing(page) {
    await startSession(page);
    await swing(page, 1);
    await endSession(page);
}

async function openHistory(page) {
    await expect(async () => {
        if (await button(page, 'Back').isVisible()) await button(page, 'Back').click({ timeout: 2000 });
        await expect(page.getByRole('tab', { name: 'History' })).toBeVisible({ timeout: 1000 });
    }).toPass();
    await openTab(page, 'History');
}

async function linkNewCoach(player, coach) {
    await openTab(player, 'Settings');
    const code = await shown(player.getByTestId('invite-code')).innerText();
    await signUp(coach, { role: 'Coach', name: 'Sample Coach' });
    await openTab(coach, 'Players');
    await button(coach, 'Link player').click();
    await field(coach, 'Invite code').fill(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    await button(coach, 'Link').click();
    await expect(playerRows(coach).last()).toContainText('Sample Player');
}

test('1. New account', async ({ page }) => {
    await signUp(page);
    await expect(text(page, 'No sessions yet')).toBeVisible();
});

test('2. Bluetooth off', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await expect(page.getByTestId('sensor-row').first()).toBeVisible();
    await simulate(page, 'Bluetooth off');
    await expect(button(page, 'Settings')).toBeVisible();
    await expect(page.getByTestId('sensor-row')).toHaveCount(0);
});

test('3. Pairing', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await expect(button(page, 'Start session')).toBeDisabled();
    const row = await connectSensor(page, 0, 'Bat');
    await expect(row).toContainText(/\d+%/);
    await expect(row.getByRole('radio', { name: 'Bat' })).toBeChecked();
    await expect(button(page, 'Start session')).toBeEnabled();
});

test('4. Event detection', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await expect(page.getByTestId('live-speed')).toHaveText('56.5');
    await expect(page.getByTestId('live-count')).toHaveText('1');
});

test('5. Short burst ignored', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await button(page, 'Short burst').click();
    await recordFor(page, 3);
    await expect(page.getByTestId('live-count')).toHaveText('0');
    await swing(page, 1);
});

test('6. Sensor loss', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await simulate(page, 'Drop out for 4 s');
    await expectBriefly(page.locator('body'), /lost/i, /paused/i);
    await expect(text(page, /paused/i)).toBeHidden();
    await swing(page, 1);
});

test('7. Offline save', async ({ page, context }) => {
    await signUp(page);
    await context.setOffline(true);
    await recordOneSwing(page);
    await openHistory(page);
    await expect(sessionRows(page).last()).toContainText('not synced');
    await context.setOffline(false);
    await expect(sessionRows(page).last()).not.toContainText('not synced', { timeout: 30_000 });
});

test('8. Cross-device continuity', async ({ page, newPhone, server }) => {
    const credentials = await signUp(page);
    await recordOneSwing(page);
    const api = await apiAs(server.url, credentials);
    await expect.poll(async () => (await (await api('/sessions')).json()).items.length).toBe(1);
    await server.restart();
    const second = await newPhone();
    await signIn(second, credentials);
    await openTab(second, 'History');
    await expect(sessionRows(second).last()).toContainText('56.5');
});

test('9. Coach linking', async ({ page, newPhone, server }) => {
    const api = await apiAs(server.url, await signUp(page));
    await api('/sessions', bowlingSession(0, 6));
    const coach = await newPhone();
    await linkNewCoach(page, coach);
    await playerRows(coach).last().click();
    await sessionRows(coach).last().click();
    await expect(coach.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect(text(coach, '56.5')).toBeVisible();
    await expect(coach.getByRole('button', { name: /delete|set aside|not a ball/i })).toHaveCount(0);
});

test('10. Revoked link', async ({ page, newPhone }) => {
    await signUp(page);
    const coach = await newPhone();
    await linkNewCoach(page, coach);
    await page.reload();
    await page.getByRole('button', { name: /^Revoke/ }).click();
    await confirm(page);
    await expect(text(page, 'Sample Coach')).toBeHidden();
    await coach.reload();
    await expect(text(coach, 'No players yet')).toBeVisible();
    await expect(playerRows(coach)).toHaveCount(0);
});

test('11. Injury flag', async ({ page, server }) => {
    const api = await apiAs(server.url, await signUp(page));
    // 300 this week and 600 in 28 days, with no session over 60, so that it is the ratio that fires.
    for (const daysAgo of [0, 1, 2, 3, 4, 5, 9, 12, 16, 19, 23, 26]) await api('/sessions', bowlingSession(daysAgo, 50));
    await page.reload();
    await openTab(page, 'Insights');
    await expect(text(page, /injury risk/i)).toBeVisible();
    await expect(text(page, /300.*150/)).toBeVisible();
});

test('12. Account deletion', async ({ page }) => {
    const credentials = await signUp(page);
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await field(page, 'Type DELETE').fill('DELETE');
    await button(page, 'Delete for good').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await signIn(page, credentials);
    await expect(shown(page.getByRole('alert'))).toContainText(/email.*password/i);
});
