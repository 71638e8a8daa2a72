import { bowlingSession, createSquad } from './support/api';
import { button, confirm, expect, field, openTab, sessionRows, shown, signIn, test, text } from './support/fixtures';

const read = async (api, path) => (await api(path)).json();
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toLocaleDateString('en-CA');
const dayWith = (page, balls) => shown(page.getByRole('img', { name: new RegExp(`^Deliveries by day:.*day ${balls},`) }));
const unread = (page) => shown(page.getByTestId('unread-note'));

test('a player adds spells offline, loses nothing to a bad one, and corrects one later', async ({ page, context, server }) => {
    const [player] = (await createSquad(server.url, ['Sample Bowler'])).players;
    await signIn(page, player.credentials);
    await expect(text(page, 'Synced')).toBeVisible();
    await context.setOffline(true);
    await button(page, 'Add overs').click();
    await field(page, 'Day').fill(daysAgo(-2));
    await field(page, 'Sample Bowler, spell 1').fill('4');
    await button(page, 'Add a spell for Sample Bowler').click();
    await field(page, 'Sample Bowler, spell 2').fill('7.8');
    await button(page, 'Save overs').click();
    await expect(text(page, 'That day is in the future')).toBeVisible();
    await expect(text(page, 'An over has 6 balls')).toBeVisible();
    await field(page, 'Day').fill(daysAgo(2));
    await field(page, 'Sample Bowler, spell 2').fill('3,2');
    await button(page, 'Save overs').click();
    await expect(dayWith(page, 44)).toBeVisible();

    await openTab(page, 'History');
    await expect(sessionRows(page)).toContainText(['3.2 overs · Typed in', '4 overs · Typed in']);
    await sessionRows(page).first().click();
    await button(page, 'Edit session').click();
    await field(page, 'Overs').fill('2.5');
    await button(page, 'Save session').click();
    await context.setOffline(false);
    await expect
        .poll(async () => (await read(player.api, '/sessions')).items)
        .toMatchObject([17, 24].map((missedDeliveries) => ({ source: 'manual', missedDeliveries })));
});

test('deliveries saved as shots are put right, and of two recordings of them one is kept', async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Bowler']);
    const [{ api, credentials }] = players;
    const own = { ...bowlingSession(1, 36), type: 'batting' };
    await api('/sessions', own);
    await coach.api('/sessions', { ...bowlingSession(1, 35), playerId: (await read(api, '/profile')).id });
    await signIn(page, credentials);
    await openTab(page, 'History');
    await sessionRows(page).filter({ hasText: '36 shots' }).click();
    await button(page, 'Edit session').click();
    await shown(page.getByRole('radio', { name: 'Bowling' }))
        .last()
        .click();
    await button(page, 'Save session').click();
    await expect(text(page, 'may count twice')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await expect(dayWith(page, 71)).toBeVisible();
    await button(page, 'Compare').click();
    await button(page.getByTestId('overlap').filter({ hasText: 'by you' }), 'Keep only this one').click();
    await confirm(page);
    await expect(dayWith(page, 36)).toBeVisible();
    await expect.poll(async () => (await read(api, '/sessions')).items).toMatchObject([{ id: own.id, type: 'bowling' }]);
});

test("a player's note reaches the coach's Home, and the coach edits and removes a reply", async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Bowler', 'Sample Spinner With A Long Name', 'Sample C']);
    const [{ api }] = players;
    const session = bowlingSession(0, 6);
    const notes = `/sessions/${session.id}/notes`;
    await api('/sessions', session);
    await api(notes, { id: crypto.randomUUID(), text: 'My back hurts', eventId: session.events[3].id });
    await signIn(page, coach.credentials);
    await expect(unread(page)).toContainText(/New note from Sample Bowler.*My back hurts/);
    await unread(page).click();
    await expect(page.getByTestId('note')).toContainText('On delivery 4');
    await button(page, 'Add note').click();
    await field(page, 'Note').fill('Rest');
    await button(page, 'Save note').click();
    const editOwn = () => page.getByRole('button', { name: /^Edit your note/ }).click();
    await editOwn();
    await field(page, 'Note').fill('Rest for a week');
    await button(page, 'Save note').click();
    await expect(page.getByTestId('note').last()).toContainText(/Rest for a week.*Edited/);
    await editOwn();
    await button(page, 'Remove note').click();
    await confirm(page);
    await expect.poll(async () => (await read(api, notes)).items).toMatchObject([{ text: 'My back hurts' }]);
    await button(page, 'Back').click();
    await expect(unread(page)).toHaveCount(0);
});
