import { type Browser, chromium, type Page } from '@playwright/test';
import { button, connectSensor, openTab, playerRows, sessionRows, signIn, simulate, text } from '../e2e/support/fixtures';
import { setUpNet, tiles } from '../e2e/support/nets';
import { startServer } from '../e2e/support/server';
import { PASSWORD, seed } from './demo/seed';
import { launchOptions } from './support/chromium.mjs';

const SETTLE_MS = 1200;
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 700 };

async function capture(page: Page, name: string): Promise<void> {
    await page.mouse.move(-1, -1);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function phoneOf(browser: Browser, baseURL: string, email: string, colorScheme: 'light' | 'dark'): Promise<Page> {
    const page = await browser.newPage({ baseURL, colorScheme, viewport: PHONE, deviceScaleFactor: 1.5 });
    await signIn(page, { email, password: PASSWORD });
    return page;
}

async function asBowler(page: Page): Promise<void> {
    await page.getByTestId('workload').waitFor();
    await capture(page, 'home');
    await openTab(page, 'Insights');
    await capture(page, 'insights');
    await openTab(page, 'Home');
    await button(page, 'Devices').click();
    await connectSensor(page, 1, 'Wrist');
    await capture(page, 'devices');
}

async function asBatter(page: Page): Promise<void> {
    await openTab(page, 'History');
    await page.getByTestId('trend-chart').waitFor();
    await capture(page, 'history');
    await page.setViewportSize(TABLET);
    await text(page, 'Choose a session').waitFor();
    await sessionRows(page).nth(1).click();
    await page.getByTestId('event-chart').waitFor();
    await capture(page, 'tablet');
    await button(page, 'Close').click();
    await page.setViewportSize(PHONE);
    await page.getByTestId('detail-pane').waitFor({ state: 'detached' });
    await sessionRows(page).first().click();
    await page.getByTestId('event-chart').waitFor();
    await capture(page, 'summary');
    await page.getByTestId('event-row').first().getByRole('button').first().click();
    await page.getByTestId('swing-scene').waitFor();
    await capture(page, 'swing');
    await page.goto('/devices');
    await connectSensor(page, 0, 'Bat');
    await connectSensor(page, 1, 'Wrist');
    await button(page, 'Start session').click();
    await page.getByTestId('live-count').waitFor();
    await simulate(page, 'Steady play');
    await page.getByTestId('live-count').getByText('7').waitFor();
    await capture(page, 'live');
}

async function asCoach(page: Page): Promise<void> {
    await openTab(page, 'Players');
    await playerRows(page).first().waitFor();
    await capture(page, 'players');
    const bowler = playerRows(page).filter({ hasText: 'Sample Bowler' }).last();
    await page.setViewportSize(TABLET);
    await text(page, 'Balls a day').waitFor();
    await bowler.click();
    await text(page, 'Weekly workload').waitFor();
    await capture(page, 'squad');
    await button(page, 'Close').click();
    await page.setViewportSize(PHONE);
    await text(page, 'Balls a day').waitFor({ state: 'hidden' });
    await bowler.click();
    await sessionRows(page).first().waitFor();
    await capture(page, 'player');

    const names = ['Sample Bowler', 'Sample Batter', 'Sample All-rounder'];
    await page.goto('/');
    await setUpNet(page, names, names.length);
    await button(page, 'Start nets').click();
    await tiles(page).first().waitFor();
    // The simulator takes the players in turn.
    for (let swings = 0; swings < names.length; swings++) await button(page, 'Swing').click();
    await capture(page, 'nets');
}

async function main(): Promise<void> {
    const [server, browser] = await Promise.all([startServer(), chromium.launch(launchOptions())]);
    try {
        await seed(server.url);
        await asBowler(await phoneOf(browser, server.url, 'bowler@example.com', 'light'));
        await asBatter(await phoneOf(browser, server.url, 'batter@example.com', 'dark'));
        await asCoach(await phoneOf(browser, server.url, 'coach@example.com', 'light'));
    } finally {
        await Promise.all([browser.close(), server.stop()]);
    }
}

void main();
