import { apiAs } from './support/api';
import { auditor } from './support/audit';
import {
    button,
    confirm,
    endSession,
    expect,
    field,
    setHidden,
    shown,
    signUp,
    startSession,
    swing,
    test,
    text,
} from './support/fixtures';

test('an account newer than the backup signs up again, and brings its session and samples along', async ({
    page,
    server,
}, info) => {
    test.slow();
    const backup = info.outputPath('club.tar.gz');
    await server.run('backup', backup);
    const credentials = await signUp(page);
    await startSession(page);
    await swing(page, 1);
    const samplesStored = page.waitForResponse((reply) => reply.url().endsWith('/chunks') && reply.ok());
    await endSession(page);
    await samplesStored;

    await server.restart(() => server.run('restore', backup));
    // Coming back to the app has it try the server at once.
    await setHidden(page, false);
    await expect(text(page, 'You were signed out')).toBeVisible();
    await button(page, 'New here? Sign up').click();
    await field(page, 'Email').fill(credentials.email);
    await field(page, 'Password').fill(credentials.password);
    await shown(page.getByRole('radio', { name: 'Player' })).click();
    await button(page, 'Create account').click();
    await field(page, 'Display name').fill('Sample Player');
    await button(page, 'Save profile').click();

    const offer = text(page, 'This phone holds 1 session from an earlier account');
    await auditor(page).audit('Home with an earlier account', offer);
    const api = await apiAs(server.url, credentials);
    const sessions = async () => (await (await api('/sessions')).json()).items;
    expect(await sessions()).toEqual([]);

    await button(page, 'Review').click();
    await expect(text(page, 'Bring 1 session along?')).toBeVisible();
    await confirm(page);
    await expect(offer).toHaveCount(0);
    await expect.poll(sessions).toMatchObject([{ eventCount: 1 }]);
    const [{ id }] = await sessions();
    await expect(async () => expect((await api(`/sessions/${id}/chunks/bat/0`)).ok).toBe(true)).toPass({ timeout: 20_000 });
});
