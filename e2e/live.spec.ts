import type { Page } from '@playwright/test';
import { apiAs } from './support/api';
import { button, connectSensor, endSession, expect, openTab, signUp, startSession, swing, test, text } from './support/fixtures';

/** The last two seconds before a crash are allowed to be missing. */
async function crash(page: Page) {
    await page.waitForTimeout(2000);
    await page.reload();
}

test.beforeEach(({ page }) => signUp(page));

test('a reload in the middle of a recording keeps its shots', async ({ page }) => {
    await startSession(page);
    await swing(page, 1);
    await crash(page);
    await expect(text(page, /Saved so far: 1 shot/)).toBeVisible();
    await button(page, 'Resume').click();
    await expect(page.getByTestId('live-status')).toHaveText('Recording');
    await swing(page, 2);

    await crash(page);
    await expect(text(page, /Saved so far: 2 shots/)).toBeVisible();
    await button(page, 'Finish').click();
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect(text(page, '56.5')).toBeVisible();
});

test('two sensors draw two lines and count one swing, on a small phone', async ({ page }, testInfo) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Bat');
    await connectSensor(page, 1, 'Wrist');
    await button(page, 'Start session').click();
    await expect(page.getByTestId('live-trace')).toHaveCount(2);
    await swing(page, 1);
    await swing(page, 2);
    await expect(page.getByTestId('live-count')).toHaveText('2');
    await expect(page.getByTestId('live-speed')).toHaveText('56.5');

    await page.screenshot({ path: testInfo.outputPath('phone.png') });
    const parts = [page.getByTestId('live-speed'), page.getByTestId('live-chart'), button(page, 'Swing'), button(page, 'End')];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 1024, height: 768 });
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
    await page.screenshot({ path: testInfo.outputPath('tablet.png') });
    await endSession(page);
});

test('recording goes on behind other screens, and can be paused and corrected', async ({ page }) => {
    await startSession(page);
    await swing(page, 1);
    await button(page, 'Back to the app').click();
    await openTab(page, 'History');
    await expect(page.getByTestId('recording-bar')).toContainText('Recording · 1 shot');
    await page.getByTestId('recording-bar').click();
    await swing(page, 2);

    await button(page, 'Not a shot').click();
    await expect(page.getByTestId('live-count')).toHaveText('1');
    await button(page, 'Count that shot').click();
    await button(page, 'Pause').click();
    await expect(page.getByTestId('live-status')).toHaveText('Paused');
    await swing(page, 2);
    await button(page, 'Resume').click();
    await swing(page, 3);
});

test('a session with no shots can be discarded', async ({ page }) => {
    await startSession(page);
    await button(page, 'End').click();
    await button(page, 'End session').click();
    await expect(text(page, 'Discard or keep?')).toBeVisible();
    await button(page, 'Discard').click();
    await expect(text(page, 'No sessions yet')).toBeVisible();
    await expect(page.getByTestId('recording-bar')).toHaveCount(0);
});

test('a coach can give the session to another player before ending it', async ({ newPhone, server }) => {
    const coach = await newPhone();
    const api = await apiAs(server.url, await signUp(coach, { role: 'Coach', name: 'Sample Coach' }));
    for (const name of ['Asha', 'Dev']) {
        const phone = await newPhone();
        const player = await apiAs(server.url, await signUp(phone, { name }));
        await api('/links', { inviteCode: (await (await player('/profile')).json()).inviteCode });
        await phone.close();
    }
    await coach.reload();
    await button(coach, 'Devices').click();
    await connectSensor(coach);
    await coach.getByRole('radio', { name: 'Asha' }).click();
    await button(coach, 'Start session').click();
    await expect(coach.getByTestId('live-trace')).toHaveCount(1);
    await swing(coach, 1);

    await button(coach, 'End').click();
    await button(coach, 'Change player').click();
    await coach.getByRole('radio', { name: 'Dev' }).first().click();
    await expect(text(coach, /1 shot for Dev/)).toBeVisible();
    await button(coach, 'End session').click();
    await expect(coach.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect.poll(async () => (await api('/players')).text()).toMatch(/"displayName":"Dev"[^}]*"hasSessionsByCaller":true/);
});
