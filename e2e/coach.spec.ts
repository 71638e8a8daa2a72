import { apiAs } from './support/api';
import {
    button,
    connectSensor,
    endSession,
    expect,
    field,
    openTab,
    shown,
    signUp,
    swing,
    test,
    text,
    confirm,
} from './support/fixtures';

const NAMES = ['Sample One', 'Sample Two', 'Sample Three'];

test('a coach records a squad offline, and a player who revoked meanwhile gets nothing', async ({
    page: coach,
    context,
    newPhone,
    server,
}) => {
    test.setTimeout(240_000);
    await signUp(coach, { role: 'Coach', name: 'Sample Coach' });
    await openTab(coach, 'Players');
    const players = [];
    for (const name of NAMES) {
        const phone = await newPhone();
        const api = await apiAs(server.url, await signUp(phone, { name }));
        await button(coach, 'Link player').click();
        await field(coach, 'Invite code').fill((await (await api('/profile')).json()).inviteCode);
        await button(coach, 'Link').click();
        await expect(text(coach, name)).toBeVisible();
        players.push({ phone, api });
    }

    await context.setOffline(true);
    await openTab(coach, 'Home');
    await button(coach, 'Devices').click();
    await connectSensor(coach);
    for (const name of NAMES) {
        await shown(coach.getByRole('radio', { name })).click();
        await button(coach, name === NAMES[0] ? 'Start session' : 'Continue').click();
        await expect(coach.getByTestId('live-count')).toHaveText('0');
        await swing(coach, 1);
        await endSession(coach);
        await button(coach, 'Next player').click();
    }

    const leaver = players.pop();
    await leaver.phone.goto('/settings');
    await leaver.phone.getByRole('button', { name: /^Revoke/ }).click();
    await confirm(leaver.phone);
    await expect(text(leaver.phone, 'Sample Coach')).toBeHidden();
    await context.setOffline(false);

    const storedCount = async (api) => (await (await api('/sessions')).json()).items.length;
    for (const { phone, api } of players) {
        await expect.poll(() => storedCount(api)).toBe(1);
        await phone.goto('/history');
        await expect(shown(phone.getByTestId('session-row'))).toContainText('Sample Coach');
    }
    await coach.goto('/history');
    await expect(shown(coach.getByTestId('session-row')).filter({ hasText: NAMES[2] })).toContainText('Not delivered');
    expect(await storedCount(leaver.api)).toBe(0);
    await openTab(coach, 'Players');
    await expect(shown(coach.getByTestId('player-row')).filter({ hasText: NAMES[0] }).last()).toBeVisible();
    await expect(coach.getByTestId('player-row').filter({ hasText: NAMES[2] })).toHaveCount(0);
});
