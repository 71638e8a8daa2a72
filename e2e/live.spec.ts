import type { Page } from '@playwright/test';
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
