import type { Locator, Page } from '@playwright/test';
import { bowlingSession, createAccount } from './support/api';
import { button, confirm, expect, field, openTab, shown, signIn, test, text } from './support/fixtures';

const sessionRows = (page: Page) => shown(page.getByTestId('session-row'));
const eventRows = (page: Page) => shown(page.getByTestId('event-row'));
const radio = (page: Page, name: string) => shown(page.getByRole('radio', { name }));

const insightCards = (page: Page) => shown(page.getByTestId(/^insight-/));
const battingSession = (daysAgo: number, shots: number) => ({ ...bowlingSession(daysAgo, shots), type: 'batting' });

/** A player whose sessions came from another phone. Ends on History. */
async function playerWith(page: Page, url: string, sessions: object[]) {
    const { credentials, api } = await createAccount(url, 'player', 'Sample Player');
    for (const session of sessions) await api('/sessions', session);
    await signIn(page, credentials);
    await openTab(page, 'History');
    await expect(sessions.length ? sessionRows(page).first() : text(page, 'No sessions yet')).toBeVisible();
    return { credentials, api, read: async (path: string) => (await api(path)).json() };
}

test('every screen of a new player says what to do next', async ({ page, server }) => {
    await playerWith(page, server.url, []);
    await openTab(page, 'Insights');
    await button(page, 'Choose a session').click();
    await button(page, 'Start session').click();
    await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
    await page.goto(`/session/${bowlingSession(0, 0).id}`);
    await expect(text(page, 'Session not found')).toBeVisible();
});

test('Home shows the latest session and the week, and puts a risk first with the server down', async ({ page, server }) => {
    const spells = [bowlingSession(2, 12, 50), { ...bowlingSession(1, 60), label: 'Long spell' }];
    const { api } = await playerWith(page, server.url, spells);
    await sessionRows(page).first().click();
    await button(page, 'Get insights').click();
    await expect(insightCards(page).first()).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await expect(page.getByTestId('latest-session')).toContainText(/Long spell.*60Deliveries56\.5/);
    await expect(text(page, '72 balls (12 overs) in 7 days · Building your baseline')).toBeVisible();
    await expect(page.getByTestId('workload')).toHaveAccessibleName(/day 12, \w+day 60, \w+day 0$/);
    await expect(insightCards(page).filter({ hasText: 'Insight of the day' })).toContainText('Strength');

    await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
    await page.getByTestId('latest-session').click();
    await button(page, 'Add a missed delivery').click();
    await button(page, 'Back').click();
    await expect(text(page, 'High load')).toBeVisible();
    await expect(insightCards(page).filter({ hasText: 'Insight of the day' })).toContainText(/Injury risk.*61 deliveries/);
    expect(await (await api(`/sessions/${spells[1].id}`)).json()).toMatchObject({ missedDeliveries: 0 });
});

test("a batter's week is counted in shots", async ({ page, server }) => {
    const { api, read } = await playerWith(page, server.url, [battingSession(1, 5), battingSession(6, 3), battingSession(7, 9)]);
    await api('/profile', { ...(await read('/profile')), primarySkill: 'batting' }, 'PUT');
    await page.goto('/');
    await expect(text(page, '8 shots')).toBeVisible();
    await expect(page.getByTestId('workload')).toHaveAccessibleName(/^Shots by day/);
    await expect(page.getByTestId('best-batting')).toContainText('56.5');
    await expect(text(page, /left today|deliveries|^Plan$/i)).toHaveCount(0);
    await page.goto('/profile');
    await expect(text(page, 'Totals')).toBeVisible();
    await expect(text(page, /Arm speed|^Overs$/)).toHaveCount(0);
});

test('a session is listed and filtered by the day where it was played', async ({ page, server }) => {
    const times = { startedAt: '2021-01-03T19:00:00Z', endedAt: '2021-01-03T19:02:00Z', utcOffsetMin: 330 };
    await playerWith(page, server.url, [{ ...bowlingSession(0, 6), ...times }, bowlingSession(1, 6)]);
    await button(page, 'Filter by date').click();
    await field(page, 'From').fill('2021-01-04');
    await field(page, 'To').fill('2021-01-04');
    await expect(sessionRows(page)).toHaveText([/4 Jan 2021, 00:30/]);
    await button(page, 'Clear dates').click();
    await expect(sessionRows(page)).toHaveCount(2);
});

test('long lists scroll to their ends, and the last row corrects its own delivery', async ({ page, server }) => {
    const long = { ...bowlingSession(1, 200), durationSec: 400, label: 'Newest' };
    const older = Array.from({ length: 35 }, (_, index) => ({ ...bowlingSession(index + 2, 1), label: `Net ${index + 1}` }));
    const { read } = await playerWith(page, server.url, [...older, long]);
    const scrollTo = (row: Locator, by: number) =>
        expect(async () => {
            await page.mouse.move(150, 400);
            await page.mouse.wheel(0, by);
            await expect(row).toBeInViewport({ timeout: 500 });
        }).toPass({ timeout: 20_000 });

    await scrollTo(sessionRows(page).filter({ hasText: 'Net 35' }), 5000);
    const newest = sessionRows(page).filter({ hasText: 'Newest' });
    await scrollTo(newest, -5000);
    await newest.click();
    await scrollTo(button(page, 'Set aside, 06:38'), 20_000);
    await button(page, 'Set aside, 06:38').click();
    await expect.poll(async () => (await read(`/sessions/${long.id}`)).events[199].status).toBe('setAside');
});

test('a long list keeps each row in its place, down and up again, and holds only those nearby', async ({ page, server }) => {
    await playerWith(page, server.url, [{ ...bowlingSession(1, 400), durationSec: 800 }]);
    // Taller than the list guesses, as with large text.
    await page.addStyleTag({ content: '[data-testid="event-row"] { height: 70px }' });
    await sessionRows(page).first().click();
    const secondRow = eventRows(page).nth(1);
    await expect(secondRow).toBeVisible();
    const { y: secondTop, height } = await secondRow.boundingBox();
    const list = await secondRow.evaluateHandle(function scroller(element) {
        return getComputedStyle(element).overflowY === 'auto' ? element : scroller(element.parentElement);
    });
    const numberAt = (y: number) =>
        page.evaluate((y) => parseInt(document.elementFromPoint(100, y).closest('button')?.ariaLabel), y);

    const down = Array.from({ length: 20 }, (_, step) => 2 + 10 * step);
    for (const number of [...down, 160, 130, 100, 20]) {
        await list.evaluate((element, top) => element.scrollTo({ top }), secondTop + (number - 1.5) * height - 100);
        await expect.poll(() => Promise.all([100, 100 + 9 * height].map(numberAt))).toEqual([number, number + 9]);
        expect(await page.getByTestId('event-row').count()).toBeLessThan(130);
    }
});

test('a font that never arrives does not keep the app from opening', async ({ page }) => {
    await page.route(/Inter_500Medium/, () => {});
    await page.goto('/', { waitUntil: 'commit' });
    await expect(button(page, 'Create account')).toBeVisible();
});

test('a Summary gives totals, the best delivery and charts, and all of it follows the units', async ({ page, context, server }) => {
    const session = bowlingSession(1, 3);
    session.events[1].peakSpeedKmh = 80.5;
    await playerWith(page, server.url, [bowlingSession(3, 3), session]);
    await sessionRows(page).first().click();
    await expect(text(page, 'Best delivery: 80.5 km/h at 00:02, plane 80°')).toBeVisible();
    await expect(eventRows(page).filter({ hasText: 'Best' })).toContainText('80.5');
    await radio(page, 'Swing plane').click();
    await expect(text(page, 'From 0° flat to 90° upright, delivery by delivery')).toBeVisible();
    await expect(page.getByTestId('event-chart')).toBeVisible();
    await button(page, 'Get insights').click();
    await expect(insightCards(page)).toContainText('fastest delivery, 80.5 km/h');

    await button(page, 'Back').click();
    await context.setOffline(true);
    await openTab(page, 'Settings');
    await radio(page, 'mph').click();
    await openTab(page, 'History');
    await expect(sessionRows(page).first()).toContainText('40.1avg mph');
    await sessionRows(page).first().click();
    await expect(text(page, 'Best delivery: 50.0 mph')).toBeVisible();
    await expect(insightCards(page).last()).toContainText('fastest delivery, 50.0 mph');
});

test('a screen that throws shows a way back', async ({ page, server }) => {
    // A reply that the Summary cannot draw.
    await page.route(/\/api\/(sync\/sessions|sessions\/[\w-]+)$/, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replaceAll('"signalLoss":[]', '"signalLoss":7') });
    });
    await playerWith(page, server.url, [bowlingSession(1, 3)]);
    await sessionRows(page).click();
    await button(page, 'Try again').click();
    await expect(text(page, 'Something went wrong')).toBeVisible();
    await button(page, 'Go back').click();
    await expect(sessionRows(page)).toBeVisible();
});

test('a note written offline is kept, and reaches the server later', async ({ page, context, server }) => {
    const session = bowlingSession(1, 3);
    const { read } = await playerWith(page, server.url, [session]);
    await sessionRows(page).click();
    await expect(eventRows(page)).toHaveCount(3);

    await context.setOffline(true);
    await expect(button(page, 'Get insights')).toBeDisabled();
    await expect(text(page, 'Insights need a connection')).toBeVisible();

    await button(page, 'Add note').click();
    await button(page, 'Save note').click();
    await expect(text(page, 'Write a note first')).toBeVisible();
    await field(page, 'Note').fill('Front arm stayed high');
    await button(page, 'Cancel').click();
    await button(page, 'Keep writing').click();
    await button(page, 'Save note').click();
    await expect(page.getByTestId('note')).toContainText('Front arm stayed high');

    await context.setOffline(false);
    await expect
        .poll(() => read(`/sessions/${session.id}/notes`), { timeout: 30_000 })
        .toMatchObject({ items: [{ text: 'Front arm stayed high' }] });
});

test('corrections change the totals, the workload and the server', async ({ page, server }) => {
    const session = bowlingSession(1, 4);
    Object.assign(session.events[3], { status: 'setAside', setAsideReason: 'running' });
    const { read } = await playerWith(page, server.url, [session]);
    await sessionRows(page).click();

    await expect(eventRows(page).last()).toContainText('Running');
    await eventRows(page)
        .last()
        .getByRole('button', { name: /^Restore/ })
        .click();
    await expect(text(page, '4 deliveries · 0.4 overs')).toBeVisible();
    await eventRows(page)
        .first()
        .getByRole('button', { name: /^Set aside/ })
        .click();
    await expect(eventRows(page).first()).toContainText('Not a ball');
    await button(page, 'Add a missed delivery').click({ clickCount: 2 });
    await expect(text(page, '3 deliveries + 2 missed')).toBeVisible();

    await expect.poll(() => read(`/sessions/${session.id}`)).toMatchObject({ eventCount: 3, missedDeliveries: 2 });
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await expect(text(page, '5 balls (0.5 overs) in 7 days')).toBeVisible();
});

test('a deleted session leaves History and the server', async ({ page, server }) => {
    const { read } = await playerWith(page, server.url, [bowlingSession(1, 3)]);
    await sessionRows(page).click();
    await button(page, 'Delete session').click();
    await confirm(page);

    await expect(text(page, 'No sessions yet')).toBeVisible();
    await expect(sessionRows(page)).toHaveCount(0);
    await expect.poll(() => read('/sessions')).toMatchObject({ items: [] });
});

test('filters are remembered, and the trend keeps to one type', async ({ page, server }) => {
    const bowling = Array.from({ length: 13 }, (_, index) => bowlingSession(index + 1, 2));
    const batting = [20, 30].map((daysAgo) => battingSession(daysAgo, 2));
    await playerWith(page, server.url, [...bowling, ...batting]);
    await expect(text(page, 'Last 12 bowling sessions')).toBeVisible();

    await radio(page, 'Batting').click();
    await expect(text(page, 'Last 2 batting sessions')).toBeVisible();
    await button(page, 'Filter by date').click();
    await field(page, 'From').fill(bowlingSession(25, 0).startedAt.slice(0, 10));
    await expect(sessionRows(page)).toHaveCount(1);

    await page.reload();
    await expect(radio(page, 'Batting')).toBeChecked();
    await expect(sessionRows(page)).toHaveCount(1);

    await field(page, 'From').fill(bowlingSession(5, 0).startedAt.slice(0, 10));
    await expect(text(page, 'No sessions match')).toBeVisible();
    await button(page, 'Clear filters').click();
    await expect(text(page, 'Last 12 bowling sessions')).toBeVisible();
});

test('Get insights says why a first session has no cards', async ({ page, server }) => {
    await playerWith(page, server.url, [bowlingSession(1, 6)]);
    await sessionRows(page).click();
    await button(page, 'Get insights').click();
    await expect(text(page, 'too little to judge a trend')).toBeVisible();
    await expect(insightCards(page)).toHaveCount(0);
});

test('insights arrive by themselves, with their evidence, and lead back to their session', async ({ page, server }) => {
    const earlier = [50, 51.5, 52, 54].map((kmh, week) => bowlingSession(29 - 7 * week, 24, kmh));
    await playerWith(page, server.url, [...earlier, { ...bowlingSession(1, 24), label: 'Tuesday nets' }]);
    await sessionRows(page).first().click();
    const cards = shown(page.getByTestId(/^insight-(strength|improvement)/));
    await expect(cards.first()).toContainText('arm speed has risen');
    await expect(cards.first().getByRole('img', { name: /Average arm speed.*50\.0 km\/h.*56\.5 km\/h/ })).toBeVisible();

    await button(page, 'Back').click();
    await openTab(page, 'Insights');
    await expect(cards).toHaveCount(2);
    await cards.last().getByRole('button', { name: 'Based on 5 sessions' }).click();
    await cards
        .last()
        .getByRole('button', { name: /Tuesday nets/ })
        .click();
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
});

test('a coach can add a note and change nothing else', async ({ page, newPhone, server }) => {
    const { credentials, read } = await playerWith(page, server.url, [bowlingSession(1, 3)]);
    const { inviteCode } = await read('/profile');
    const coach = await newPhone();
    const coachAccount = await createAccount(server.url, 'coach', 'Sample Coach');
    await coachAccount.api('/links', { inviteCode });
    await signIn(coach, coachAccount.credentials);

    await shown(coach.getByTestId('player-row')).click();
    await sessionRows(coach).click();
    await expect(eventRows(coach)).toHaveCount(3);
    await expect(coach.getByRole('button', { name: /Delete session|Set aside|missed delivery/ })).toHaveCount(0);
    await button(coach, 'Add note').click();
    await field(coach, 'Note').fill('Hold the seam upright');
    await button(coach, 'Save note').click();
    await expect.poll(async () => (await read('/sessions')).items[0].lastCoachNoteAt).not.toBeNull();

    const player = await newPhone();
    await signIn(player, credentials);
    await openTab(player, 'History');
    await expect(sessionRows(player)).toContainText('New note');
    await sessionRows(player).click();
    await expect(player.getByTestId('note')).toContainText('Sample Coach');
    await button(player, 'Back').click();
    await expect(sessionRows(player)).not.toContainText('New note');
});
