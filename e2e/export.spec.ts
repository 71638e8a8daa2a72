import { strFromU8, unzipSync } from 'fflate';
import { bowlingSession, createAccount, createSquad } from './support/api';
import { auditor } from './support/audit';
import { button, expect, field, openTab, playerRows, shown, signIn, test, text } from './support/fixtures';
import { downloadFrom } from './support/download';

test('Export my data first says what has not synced, and then gives the zip', async ({ page, context, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    await api('/sessions', { ...bowlingSession(1, 6), label: 'Tuesday nets' });
    await signIn(page, credentials);
    await openTab(page, 'Settings');
    await context.setOffline(true);
    await shown(page.getByRole('radio', { name: 'mph' })).click();
    await button(page, 'Export my data').click();
    await expect(text(page, 'has not finished syncing')).toBeVisible();
    await expect(button(page, 'Export')).toBeDisabled();
    await auditor(page).audit('Export my data', text(page, 'needs a connection'));

    await context.setOffline(false);
    await expect(text(page, 'has not finished syncing')).toBeHidden();
    await page.route('**/api/account/export*', (route) => route.fulfill({ status: 200, body: 'Welcome to the Wi-Fi' }), {
        times: 1,
    });
    await button(page, 'Export').click();
    await expect(text(page, "Can't reach the server")).toBeVisible();

    const files = unzipSync(await downloadFrom(button(page, 'Export')));
    expect(JSON.parse(strFromU8(files['profile.json']))).toMatchObject({ email: credentials.email, units: 'mph' });
    expect(strFromU8(files['sessions.csv'])).toContain('Tuesday nets');
});

test("a coach saves the squad's workload, and prints a player's report on one page", async ({ page, context, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Player']);
    for (const daysAgo of [1, 9, 16, 23]) {
        await players[0].api('/sessions', bowlingSession(daysAgo, 63));
        await players[0].api('/sessions', { ...bowlingSession(daysAgo + 1, 20), type: 'batting' });
    }
    await signIn(page, coach.credentials);
    await expect(playerRows(page)).toHaveCount(1);
    await openTab(page, 'Settings');
    expect(String(await downloadFrom(button(page, "Save the squad's workload")))).toMatch(/\nSample Player,.*,63,/);

    await openTab(page, 'Players');
    await shown(page.getByText('Sample Player')).last().click();
    await button(page, 'Four-week report').click();
    await field(page, 'Your comment').fill('<b>Good</b> rhythm.\n'.repeat(30));
    await expect(button(page, 'Make report')).toBeEnabled();
    await auditor(page).audit('Four-week report', button(page, 'Make report'));
    await context.addInitScript(() => (window.print = () => void (window.top.printed = document.documentElement.outerHTML)));
    await button(page, 'Make report').click();

    const paper = await context.newPage();
    await paper.setContent(await (await page.waitForFunction(() => window.printed)).jsonValue());
    await expect(paper.getByText('<b>Good</b> rhythm.')).toBeVisible();
    expect(String(await paper.pdf({ preferCSSPageSize: true })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});
