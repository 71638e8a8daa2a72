import { test as base, expect } from '@playwright/test';
import { newCredentials } from './api';
import { startServer } from './server';

export { expect };

/**
 * Playwright aims a click when the mouse goes down, and reports success even if the control has moved away before it comes up,
 * as it does when data arrives above it. This keeps the press on the control that was aimed at.
 */
function holdPresses() {
    const hold = ({ target, pointerId }) => (target.closest('button') ?? target).setPointerCapture(pointerId);
    addEventListener('pointerdown', hold, { capture: true });
}

/** `page` is one phone, and `newPhone()` opens another with storage of its own. */
export const test = base.extend({
    server: [
        async ({ browserName: _browserName }, use) => {
            const server = await startServer();
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: 120_000 },
    ],
    baseURL: ({ server }, use) => use(server.url),
    context: async ({ context }, use) => {
        await context.addInitScript(holdPresses);
        await use(context);
    },
    newPhone: async ({ browser, baseURL, viewport }, use) => {
        const phones = [];
        await use(async (options) => {
            const phone = await browser.newContext({ baseURL, viewport, ...options });
            phones.push(phone);
            await phone.addInitScript(holdPresses);
            return phone.newPage();
        });
        await Promise.all(phones.map((phone) => phone.close()));
    },
});

// Other tabs and screens lower in the stack stay in the page, so only what shows is matched.
export const shown = (locator) =>
    locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden="true"] [inert] *)'));
export const button = (scope, name) => shown(scope.getByRole('button', { name, exact: true })).last();
export const text = (scope, words) => shown(scope.getByText(words)).last();
export const field = (page, label) => shown(page.getByLabel(label, { exact: true })).last();
export const sessionRows = (page) => shown(page.getByTestId('session-row'));
export const playerRows = (page) => shown(page.getByTestId('player-row'));
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const confirm = (page) => page.getByTestId('confirm').click();

/** For a state that lasts only a second, which an assertion's slower polling could miss. This looks at every frame. */
export async function expectBriefly(locator, ...patterns: RegExp[]) {
    const saysAll = ([element, patterns]) => patterns.every((pattern) => pattern.test(element.innerText));
    await locator.page().waitForFunction(saysAll, [await locator.elementHandle(), patterns]);
}

async function enterCredentials(page, action, { email, password }) {
    await page.goto('/');
    await button(page, action).click();
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
}

/** Creates an account through the screens and ends on Home. */
export async function signUp(page, { role = 'Player', name = 'Sample Player' } = {}) {
    const credentials = newCredentials();
    await enterCredentials(page, 'Create account', credentials);
    await shown(page.getByRole('radio', { name: role })).click();
    await button(page, 'Create account').click();
    await field(page, 'Display name').fill(name);
    await button(page, 'Save profile').click();
    await expect(button(page, 'Devices')).toBeVisible();
    return credentials;
}

export async function signIn(page, credentials) {
    await enterCredentials(page, 'Sign in', credentials);
    await button(page, 'Sign in').click();
}

/** On Devices. */
export async function connectSensor(page, index = 0, mount = 'Bat') {
    const row = page.getByTestId('sensor-row').nth(index);
    await row.getByRole('button', { name: /^Connect/ }).click();
    await expect(row).toContainText(/Connected/);
    await row.getByRole('radio', { name: mount }).click();
    return row;
}

/** Chooses from the simulator's menu. */
export async function simulate(page, action) {
    await button(page, 'More').click();
    await button(page, action).click();
}

/** A row of the list from which players are chosen. Its label goes on after the name. */
export const playerOption = (page, name) =>
    page
        .getByRole('dialog')
        .locator('[aria-checked]')
        .filter({ has: page.getByText(name, { exact: true }) });

/** On Devices or Session setup, as a coach. */
export async function choosePlayer(page, name) {
    await button(page, 'Choose player').click();
    await playerOption(page, name).click();
}

/** From Home to a Live screen that is recording. */
export async function startSession(page) {
    await button(page, 'Devices').click();
    await connectSensor(page);
    await button(page, 'Start session').click();
    await expect(page.getByTestId('live-count')).toHaveText('0');
}

/** Waits until the session's own clock has run for at least this long. */
export async function recordFor(page, seconds) {
    const elapsed = async () =>
        (await shown(page.getByTestId('live-elapsed')).last().innerText())
            .split(':')
            .reduce((sum, part) => 60 * sum + Number(part), 0);
    const from = await elapsed();
    await expect.poll(elapsed, { intervals: [100], timeout: 20_000 + 1000 * seconds }).toBeGreaterThan(from + seconds);
}

/** Plays a swing, and waits out the second in which no other can start. */
export async function swing(page, expectedCount) {
    // Devices has a Swing button too.
    await expect(page.getByTestId('live-count')).toBeVisible();
    await button(page, 'Swing').click();
    await expect(page.getByTestId('live-count')).toHaveText(String(expectedCount));
    await recordFor(page, 1);
}

export async function endSession(page) {
    await button(page, 'End').click();
    await button(page, 'End session').click();
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
}

export const setHidden = (page: Page, hidden: boolean) =>
    page.evaluate((hidden) => {
        Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
        Object.defineProperty(document, 'visibilityState', { value: hidden ? 'hidden' : 'visible', configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);
