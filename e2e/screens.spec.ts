import type { Page } from '@playwright/test';
import { apiAs, bowlingSession } from './support/api';
import { button, confirm, expect, field, openTab, shown, signIn, signUp, test, text } from './support/fixtures';

const sessionRows = (page: Page) => shown(page.getByTestId('session-row'));
const eventRows = (page: Page) => shown(page.getByTestId('event-row'));
const radio = (page: Page, name: string) => shown(page.getByRole('radio', { name }));

/** A new player whose sessions came from another phone. Ends on History. */
async function playerWith(page: Page, url: string, sessions: object[]) {
    const credentials = await signUp(page);
    const api = await apiAs(url, credentials);
    for (const session of sessions) await api('/sessions', session);
    await page.reload();
    await openTab(page, 'History');
    await expect(sessionRows(page).first()).toBeVisible();
    return { credentials, api, read: async (path: string) => (await api(path)).json() };
}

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
    session.events[3].status = 'setAside';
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
    const batting = [20, 30].map((daysAgo) => ({ ...bowlingSession(daysAgo, 2), type: 'batting' }));
    await playerWith(page, server.url, [...bowling, ...batting]);
    await expect(text(page, 'Last 12 bowling sessions')).toBeVisible();

    await radio(page, 'Batting').click();
    await expect(text(page, 'Last 2 batting sessions')).toBeVisible();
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

test('insights are asked for on the Summary and lead back to it', async ({ page, server }) => {
    await playerWith(page, server.url, [{ ...bowlingSession(1, 24), label: 'Tuesday nets' }]);
    await sessionRows(page).click();
    await button(page, 'Get insights').click();
    const cards = shown(page.getByTestId(/^insight-(strength|improvement)/));
    await expect(cards.first()).toBeVisible();

    await button(page, 'Back').click();
    await openTab(page, 'Insights');
    await cards
        .last()
        .getByRole('button', { name: /Tuesday nets/ })
        .click();
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
});

test('a coach can add a note and change nothing else', async ({ page, newPhone, server }) => {
    const { credentials, read } = await playerWith(page, server.url, [bowlingSession(1, 3)]);
    const { inviteCode, id } = await read('/profile');
    const coach = await newPhone();
    const coachApi = await apiAs(server.url, await signUp(coach, { role: 'Coach', name: 'Sample Coach' }));
    await coachApi('/links', { inviteCode });

    await coach.goto(`/player/${id}`);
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
