import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bowlingSession, createAccount, createSquad } from './support/api';
import { APP_ROUTES } from './support/audit';
import {
    test as base,
    button,
    endSession,
    expect,
    field,
    signIn,
    signUp,
    startSession,
    swing,
    text,
    setHidden,
} from './support/fixtures';
import { savedForOffline, startProxy } from './support/offline';
import { startServer } from './support/server';

const BUILD = 'packages/mobile/dist';

const test = base.extend({
    /** A copy of the build, which a test can turn into a new version. */
    webDir: [
        async ({ browserName: _browserName }, use) => {
            const dir = mkdtempSync(join(tmpdir(), 'cricket-web-'));
            cpSync(BUILD, dir, { recursive: true });
            await use(dir);
            rmSync(dir, { recursive: true });
        },
        { scope: 'worker' },
    ],
    server: [
        async ({ webDir }, use) => {
            const server = await startServer({ WEB_DIR: webDir });
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: 120_000 },
    ],
    gateway: async ({ server, webDir }, use) => {
        for (const file of ['index.html', 'sw.js']) cpSync(join(BUILD, file), join(webDir, file));
        const gateway = await startProxy(server.url);
        await use(gateway);
        gateway.stop();
    },
    baseURL: ({ gateway }, use) => use(gateway.url),
});

test.use({ serviceWorkers: 'allow' });
// One worker, and so one server, for the whole file.
test.describe.configure({ mode: 'default' });

const edit = (file, from, to) => writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));

async function publish(webDir, version) {
    edit(join(webDir, 'index.html'), /<html[^>]*>/, `<html lang="en" data-version="${version}">`);
    const { writeServiceWorker } = await import('../scripts/web/offline.mjs');
    await writeServiceWorker(webDir);
}

const versionOf = (page) => page.locator('html').getAttribute('data-version');
const expectVersion = (page, version) => expect(page.locator('html')).toHaveAttribute('data-version', version);
const savedBuilds = (page) => page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('build-')).length);

/** Has the browser look for a new worker now, and gives the state in which that worker ends. */
const fetchUpdate = (page) =>
    page.evaluate(async () => {
        const { installing, waiting, active } = await (await navigator.serviceWorker.ready).update();
        const worker = installing ?? waiting ?? active;
        while (!['activated', 'redundant'].includes(worker.state)) await new Promise((next) => (worker.onstatechange = next));
        return worker.state;
    });

async function openWelcome(page) {
    await page.goto('/');
    await expect(button(page, 'Create account')).toBeVisible();
    await savedForOffline(page);
}

async function openHome(page, server) {
    await signIn(page, (await createAccount(server.url, 'player', 'Sample Player')).credentials);
    await expect(button(page, 'Devices')).toBeVisible();
    await savedForOffline(page);
}

async function cutOff(page, gateway) {
    gateway.intercept = (req) => req.destroy();
    await page.context().setOffline(true);
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('installs, and opens every route with no network, names in any script included', async ({ page, server, gateway }) => {
    const name = 'Ōtāne Иван रोहित';
    const { coach, players } = await createSquad(server.url, [name]);
    const session = bowlingSession(1, 6);
    const { playerId } = await (await players[0].api('/sessions', session)).json();
    await signIn(page, coach.credentials);
    await expect(text(page, name)).toBeVisible();
    await savedForOffline(page);

    const devtools = await page.context().newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

    await cutOff(page, gateway);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    // Leaving a page aborts what it was still loading. A file that was not saved fails in another way.
    const isMissingFile = (request) => !request.url().includes('/api/') && request.failure().errorText !== 'net::ERR_ABORTED';
    page.on('requestfailed', (request) => isMissingFile(request) && faults.push(request.url()));
    for (const route of APP_ROUTES) {
        await page.goto(route.replace('[id]', route.startsWith('/player') ? playerId : session.id));
        await expect(page.getByTestId('app').getByRole('button').first(), route).toBeVisible();
        await page.evaluate(() => document.fonts.ready);
        await expect(page.getByText(/Something went wrong|could not be opened/), route).toHaveCount(0);
    }

    await page.goto('/players');
    await expect(text(page, name)).toBeVisible();
    const wholeFontLoaded = () =>
        [...document.fonts].some((face) => face.unicodeRange.startsWith('U+100-') && face.status === 'loaded');
    await page.waitForFunction(wholeFontLoaded);
    expect(faults).toEqual([]);
});

test('asks for lasting storage, and holds the screen on while recording, after a spell hidden too', async ({ page, server }) => {
    await page.addInitScript(() => {
        window.asked = { lastingStorage: 0, locks: [] };
        navigator.storage.persist = async () => ++window.asked.lastingStorage > 0;
        // Headless Chromium has no screen to hold. Like a browser, this lets go of every lock when the tab is hidden.
        navigator.wakeLock.request = async () => {
            const lock = { released: false, release: async () => void (lock.released = true) };
            window.asked.locks.push(lock);
            return lock;
        };
        document.addEventListener(
            'visibilitychange',
            () => document.hidden && window.asked.locks.forEach((lock) => lock.release())
        );
    });
    const held = () => page.evaluate(() => window.asked.locks.filter(({ released }) => !released).length);
    await openHome(page, server);
    expect(await page.evaluate(() => window.asked)).toEqual({ lastingStorage: 1, locks: [] });

    await startSession(page);
    await expect.poll(held).toBe(1);
    await setHidden(page, true);
    await expect.poll(held).toBe(0);
    await setHidden(page, false);
    await expect.poll(held).toBe(1);
    await swing(page, 1);
    await endSession(page);
    await expect.poll(held).toBe(0);
});

test('an update waits for the recording, through a second tab and a killed browser', async ({ page, context, server, webDir }) => {
    await openHome(page, server);
    await startSession(page);
    await publish(webDir, '2');
    expect(await fetchUpdate(page)).toBe('activated');

    const second = await context.newPage();
    await second.goto('/');
    await expect(text(second, 'The app is open in another tab')).toBeVisible();
    await page.bringToFront();
    await swing(page, 1);
    await swing(page, 2);
    expect([await versionOf(page), await versionOf(second)]).toEqual([null, null]);
    await expect(button(page, 'Update')).toHaveCount(0);
    await Promise.all([page.close(), second.close()]);

    const relaunched = await context.newPage();
    await relaunched.goto('/');
    await button(relaunched, 'Resume').click();
    await expect(relaunched.getByTestId('live-count')).toHaveText('2');
    expect(await versionOf(relaunched)).toBe(null);

    await endSession(relaunched);
    await button(relaunched, 'Update').click();
    await expectVersion(relaunched, '2');
    await expect(relaunched.getByRole('heading', { name: 'Summary' })).toBeVisible();
    expect(await savedBuilds(relaunched)).toBe(1);
});

test('an update never takes typed text, and comes by itself at the next launch', async ({ page, webDir }) => {
    await openWelcome(page);
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill('half typed');
    await publish(webDir, '2');
    await setHidden(page, false);
    await expect(text(page, 'A new version is ready.')).toBeVisible();
    await expect(field(page, 'Email')).toHaveValue('half typed');

    await page.reload();
    await expectVersion(page, '2');
});

test('a server put back to a version with an older database is not followed', async ({ page, webDir }) => {
    await openWelcome(page);
    await publish(webDir, 'older');
    edit(join(webDir, 'sw.js'), /databaseVersion:[\w$]+\.length/, 'databaseVersion:1');
    expect(await fetchUpdate(page)).toBe('activated');
    await openWelcome(page);
    expect(await versionOf(page)).toBe(null);

    await publish(webDir, 'newer');
    await setHidden(page, false);
    await expectVersion(page, 'newer');
});

test("a login page's replies are never saved as the app", async ({ page, gateway, webDir }) => {
    const loginPageFor = (pattern) => (req, res) =>
        pattern.test(req.url) && res.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Log in to the club Wi-Fi</h1>');
    await openWelcome(page);
    await publish(webDir, '2');
    for (const pattern of [/^\/index\.html/, /^\/manifest\.json/]) {
        gateway.intercept = loginPageFor(pattern);
        expect(await fetchUpdate(page)).toBe('redundant');
    }
    gateway.intercept = loginPageFor(/./);
    await openWelcome(page);

    gateway.intercept = () => false;
    await page.reload();
    await expectVersion(page, '2');
});

test('a saved page loses the simulator when the server does', async ({ page, gateway }) => {
    const tag = page.locator('meta[name="cricket-simulator"]');
    await openWelcome(page);
    await expect(tag).toHaveCount(1);
    const club = await startServer({ SIMULATOR: '0' });
    try {
        gateway.target = club.url;
        await page.reload();
        await expect(tag).toHaveCount(0);
        await expect(button(page, 'Create account')).toBeVisible();
    } finally {
        await club.stop();
    }
});

test.describe('a page that cannot start says why', () => {
    test('over plain HTTP by name', async ({ page, gateway }) => {
        await page.route('http://club.test/**', async (route) =>
            route.fulfill({ response: await route.fetch({ url: route.request().url().replace('http://club.test', gateway.url) }) })
        );
        await page.goto('http://club.test/');
        await expect(page.getByRole('heading', { name: 'This app needs HTTPS' })).toBeVisible();
        // The page says so before its files have arrived.
        await page.unrouteAll({ behavior: 'wait' });
    });

    test('in a folder of another site', async ({ page, gateway }) => {
        for (const status of [404, 200]) {
            gateway.intercept = (req, res) => {
                if (!req.url.startsWith('/cricket/')) return res.writeHead(status, { 'Content-Type': 'text/html' }).end('The club');
                req.url = req.url.slice('/cricket'.length);
            };
            await page.goto('/cricket/');
            await expect(page.getByRole('heading', { name: 'This app needs its own host name' })).toBeVisible();
        }
    });

    test('when the signal goes during the first visit', async ({ page, gateway }) => {
        gateway.intercept = (req) => req.url.endsWith('.js') && req.destroy();
        await page.goto('/history');
        await expect(page.getByRole('heading', { name: 'The app could not be loaded' })).toBeVisible();
    });
});

test('a database still held by a page that has gone is not taken for a second tab', async ({ page, context }) => {
    await signUp(page);
    // After a reload the last page's lock is free at once, but a busy worker keeps the file for up to two seconds.
    await page.evaluate(() => navigator.locks.request('cricket.db', { steal: true }, () => {}));

    // A tab that runs 1.0.0 looks the same, and never lets go.
    const next = await context.newPage();
    await next.goto('/');
    await expect(text(next, 'The app is open in another tab')).toBeVisible();

    await next.reload();
    await next.waitForFunction(() => sessionStorage.length > 0);
    await page.close();
    await expect(button(next, 'Synced')).toBeVisible();
});
