import { button, expect, signUp, swing, test, text } from './support/fixtures';

test.use({ hasTouch: true });

/** Two touches on one spot, the second as soon as the first has put something else there. */
async function tapTwice(page, target, replacement) {
    await target.tap({ trial: true });
    const { x, y, height } = await target.boundingBox();
    const [left, top] = [x + 24, y + height / 2];
    // The page's time stands still, so that a slow machine cannot turn one double tap into two taps.
    await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)).toPass();
    await page.touchscreen.tap(left, top);
    await expect(replacement).toBeVisible();
    await page.touchscreen.tap(left + 6, top - 6);
    await page.clock.resume();
}

test('a second tap does not land on what the first put in its place', async ({ page }) => {
    await page.clock.install();
    await signUp(page);
    await button(page, 'Devices').click();
    const row = page.getByTestId('sensor-row').first();
    await tapTwice(page, button(row, 'Connect'), row.getByText(/Connecting|Connected/));
    await expect(row).toContainText('Connected');

    await tapTwice(page, button(page, 'Start session'), button(page, 'Pause'));
    await swing(page, 1);

    await tapTwice(page, button(page, 'End'), text(page, 'End this session?'));
    await button(page, 'End session').click();

    await tapTwice(page, button(page, 'Delete session'), text(page, 'Delete this session?'));
    await page.getByTestId('confirm').click();
    await expect(text(page, 'Session deleted')).toBeVisible();
});
