import { apiAs } from './support/api';
import { button, endSession, expect, field, openTab, shown, signUp, startSession, swing, test, text } from './support/fixtures';

test('after a restore from an older backup, the phone sends again what the server lacks', async ({ page, server }, testInfo) => {
    const credentials = await signUp(page);
    const backup = testInfo.outputPath('club.backup');
    await server.run('backup', backup);

    await startSession(page);
    await swing(page, 1);
    await endSession(page);
    const sessionsOnServer = async () => (await (await (await apiAs(server.url, credentials))('/sessions')).json()).items;
    await expect.poll(sessionsOnServer).toHaveLength(1);
    const [{ id }] = await sessionsOnServer();

    await page.context().setOffline(true);
    await server.restart(() => server.run('restore', backup));
    expect(await sessionsOnServer()).toEqual([]);
    await page.context().setOffline(false);

    await expect(text(page, 'You were signed out')).toBeVisible();
    await field(page, 'Email').fill(credentials.email);
    await field(page, 'Password').fill(credentials.password);
    await button(page, 'Sign in').click();
    await expect.poll(sessionsOnServer).toMatchObject([{ id, eventCount: 1 }]);
    await openTab(page, 'History');
    await expect(shown(page.getByTestId('session-row'))).toHaveCount(1);
    await expect(shown(page.getByTestId('session-row'))).not.toContainText('not synced');
});
