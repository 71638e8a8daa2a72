import { addJunior, bowlingSession, createAccount, createSquad } from './support/api';
import { auditor } from './support/audit';
import { button, confirm, expect, field, openTab, playerRows, sessionRows, shown, signIn, test, text } from './support/fixtures';

test.use({ viewport: { width: 1024, height: 768 } });

const paneOf = (page) => shown(page.getByTestId('detail-pane'));
const chosen = (page) => shown(page.locator('[aria-current="true"]'));

test('History shows a Summary beside its list, through a replay, a narrow window and a deletion', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    for (const daysAgo of [1, 2]) await api('/sessions', { ...bowlingSession(daysAgo, 3), label: `Net ${daysAgo}` });
    await signIn(page, credentials);
    await openTab(page, 'History');
    const pane = paneOf(page);
    await expect(pane).toContainText('Choose a session');
    expect((await page.getByRole('tablist').boundingBox()).width).toBeLessThan(100);

    await sessionRows(page).first().click();
    await expect(pane).toContainText('Net 1');
    await sessionRows(page).last().click();
    await expect(chosen(page)).toHaveText([/Net 2/]);
    await auditor(page).audit('History, beside a Summary', pane.getByTestId('event-row').first());

    await pane.getByTestId('event-row').first().getByRole('button').first().click();
    await button(page, 'Back').click();
    await button(pane, 'Add note').click();
    await field(page, 'Note').fill('Half typed');
    await page.setViewportSize({ width: 600, height: 960 });
    await expect(page.getByTestId('session-row').first()).toBeHidden();
    await button(page, 'Save note').click();
    await expect(pane.getByTestId('note')).toContainText('Half typed');
    await button(pane, 'Back').click();
    await expect(sessionRows(page)).toHaveCount(2);

    await page.setViewportSize({ width: 1024, height: 768 });
    await expect(pane).toContainText('Choose a session');
    await sessionRows(page).first().click();
    await button(pane, 'Delete session').click();
    await confirm(page);
    await expect(sessionRows(page)).toHaveText([/Net 2/]);
    await expect(pane).toContainText('Choose a session');
    await expect(page).toHaveURL('/history');
});

test('a note stays new while the Summary that holds it is behind another tab', async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Player']);
    const session = bowlingSession(1, 3);
    await players[0].api('/sessions', session);
    await signIn(page, players[0].credentials);
    await openTab(page, 'History');
    await sessionRows(page).click();
    await expect(button(page, 'Add note')).toBeVisible();
    await openTab(page, 'Home');

    await coach.api(`/sessions/${session.id}/notes`, { id: crypto.randomUUID(), text: 'Hold the seam upright' });
    await expect(page.getByTestId('note')).toBeAttached();
    await expect(shown(page.getByTestId('unread-note'))).toBeVisible();
    await openTab(page, 'History');
    await expect(sessionRows(page)).not.toContainText('New note');
});

test('a tall History goes past its first page after a change of filter', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    for (let net = 1; net <= 32; net++) await api('/sessions', { ...bowlingSession(net, 1), label: `Net ${net}` });
    await page.setViewportSize({ width: 1024, height: 1900 });
    await signIn(page, credentials);
    await expect(button(page, 'Synced')).toBeVisible();
    await openTab(page, 'History');
    await expect(sessionRows(page)).toHaveCount(30);
    await page.getByRole('radio', { name: 'Bowling' }).click();
    await expect(async () => {
        await sessionRows(page).last().scrollIntoViewIfNeeded();
        await expect(sessionRows(page).last()).toContainText('Net 32', { timeout: 500 });
    }).toPass({ timeout: 20_000 });
});

test('an insight in the pane has no link to the Summary that it is on', async ({ page, server }) => {
    const { credentials, api } = await createAccount(server.url, 'player', 'Sample Player');
    const session = bowlingSession(1, 8);
    session.events[3].peakSpeedKmh = 80;
    await api('/sessions', session);
    await signIn(page, credentials);
    await openTab(page, 'History');
    await sessionRows(page).click();
    const card = paneOf(page).getByTestId('insight-improvement');
    await expect(card).toBeVisible();
    expect(await card.getByRole('button').count()).toBe(0);
});

test('the squad can be searched beside a player, with the keyboard up', async ({ page, context, server }) => {
    const { coach } = await createSquad(server.url, ['Sample Senior']);
    await addJunior(coach, 'Sample Junior');
    await signIn(page, coach.credentials);
    await openTab(page, 'Players');
    const rows = playerRows(page.getByTestId('squad-week'));
    await rows.filter({ hasText: 'Sample Senior' }).click();
    await page.getByRole('searchbox').focus();

    const devtools = await context.newCDPSession(page);
    const overKeyboard = { width: 1024, height: 400, screenWidth: 1024, screenHeight: 768, deviceScaleFactor: 1, mobile: false };
    await page.evaluate(() => void (window.resized = new Promise((done) => visualViewport.addEventListener('resize', done))));
    await devtools.send('Emulation.setDeviceMetricsOverride', overKeyboard);
    await page.evaluate(() => window.resized.then(() => new Promise(requestAnimationFrame)));
    await page.keyboard.type('jun');
    await expect(rows).toHaveText([/Sample Junior/]);
    await expect(button(paneOf(page), 'Close')).toBeVisible();
});

test("a player's page opens beside the squad's week, and closes when they are unlinked", async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Senior']);
    await players[0].api('/sessions', bowlingSession(1, 30));
    await addJunior(coach, 'Sample Junior');
    await signIn(page, coach.credentials);
    await openTab(page, 'Players');
    const pane = paneOf(page);
    const week = page.getByTestId('squad-week');

    await playerRows(week).filter({ hasText: 'Sample Junior' }).click();
    await expect(pane.getByRole('heading', { name: 'Sample Junior' })).toBeVisible();
    await button(pane, 'Close').click();
    await expect(pane).toHaveCount(0);

    await playerRows(week).filter({ hasText: 'Sample Senior' }).click();
    await expect(chosen(page)).toHaveText([/Sample Senior/]);
    await expect(text(page, 'Balls a day')).toBeVisible();
    await auditor(page).audit('Players, beside a player', text(pane, 'Weekly workload'));
    const [list, link] = await Promise.all([week.boundingBox(), button(page, 'Link player').boundingBox()]);
    expect(link.y).toBeGreaterThanOrEqual(list.y + list.height);

    await page.setViewportSize({ width: 768, height: 1024 });
    await expect(text(page, /^Worst first/)).toBeVisible();
    await sessionRows(pane).click();
    await button(page, 'Back').click();
    await button(pane, 'Unlink player').click();
    await confirm(page);
    await expect(playerRows(week)).toHaveText([/Sample Junior/]);
    await expect(pane).toHaveCount(0);
});
