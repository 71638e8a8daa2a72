import { chromium } from '@playwright/test';
import { button, connectSensor, endSession, openTab, signUp, swing } from '../e2e/support/fixtures';
import { startServer } from '../e2e/support/server';
import { findChromium } from './support/chromium.mjs';

const folder = process.argv[2] ?? 'docs/screenshots';

async function walkThrough(page, colorScheme) {
    const capture = (name) => page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
    const settleAndCapture = (name) => page.waitForTimeout(800).then(() => capture(name));

    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Bat');
    await connectSensor(page, 1, 'Wrist');
    await settleAndCapture('devices');
    await button(page, 'Start session').click();
    for (let count = 1; count <= 4; count++) await swing(page, count);
    await capture('live');
    await endSession(page);
    await settleAndCapture('summary');
    await page.goto('/');
    await page.getByTestId('latest-session').waitFor();
    await settleAndCapture('home');
    await openTab(page, 'History');
    await page.getByTestId('session-row').waitFor();
    await settleAndCapture('history');
}

async function main() {
    const [server, browser] = await Promise.all([startServer(), chromium.launch({ executablePath: findChromium() })]);
    try {
        for (const colorScheme of ['light', 'dark']) {
            await walkThrough(
                await browser.newPage({ baseURL: server.url, viewport: { width: 390, height: 844 }, colorScheme }),
                colorScheme
            );
        }
    } finally {
        await Promise.all([browser.close(), server.stop()]);
    }
}

main();
