import { bowlingSession, createSquad } from './support/api';
import { button, expect, field, openTab, playerRows, shown, signIn, test, text } from './support/fixtures';

const leftToday = (page) => shown(page.getByTestId('left-today'));
const read = async (api, path) => (await api(path)).json();
const tenYearsAgo = new Date().getFullYear() - 10;

test("a junior's month of birth sets limits, which they can edit offline, and their coach sees that", async ({
    page,
    context,
    server,
}) => {
    const { coach, players } = await createSquad(server.url, ['Sample Junior']);
    await players[0].api('/sessions', bowlingSession(0, 10));
    await signIn(page, players[0].credentials);
    await expect(leftToday(page)).toContainText('10 overs');

    await context.setOffline(true);
    await button(page, 'Plan and limits').click();
    await button(page, 'Add it').click();
    await field(page, 'Month of birth').fill('3/2999');
    await button(page, 'Save profile').click();
    await expect(text(page, /in the future/)).toBeVisible();
    await field(page, 'Month of birth').fill(`March ${tenYearsAgo}`);
    await button(page, 'Save profile').click();
    await expect(text(page, 'Profile saved')).toBeVisible();
    await button(page, 'Back').click();
    await expect(leftToday(page)).toContainText(/2\.2 overs.*limit is 4 overs/);

    await button(page, 'Set a weekly target').click();
    await field(page, 'Overs a week').fill('15');
    await button(page, 'Save target').click();
    await expect(text(page, 'The limits allow at most 12 overs a week')).toBeVisible();
    await button(page, 'Cancel').click();

    await button(page, 'Edit limits').click();
    await field(page, 'Overs a day').fill('3');
    await field(page, 'Days in 7').fill('nine');
    await button(page, 'Save limits').click();
    await expect(text(page, 'Enter a whole number from 1 to 7')).toBeVisible();
    await field(page, 'Days in 7').fill('');
    await button(page, 'Save limits').click();
    await button(page, 'Back').click();
    await button(page, 'Devices').click();
    await expect(leftToday(page)).toContainText('1.2 overs');

    await context.setOffline(false);
    await expect
        .poll(async () => (await read(coach.api, '/players')).items[0])
        .toMatchObject({ ageGroup: 'U11', bowlingLimits: { oversADay: 3 }, ballsLeftToday: 8 });
});

test("a coach sets a player's target offline, and it reaches the player", async ({ page, context, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample Bowler']);
    await players[0].api('/sessions', bowlingSession(60, 30));
    await signIn(page, coach.credentials);
    await playerRows(page).click();
    await expect(leftToday(page)).toContainText('6 overs');

    await context.setOffline(true);
    await button(page, 'Plan and limits').click();
    await button(page, 'Set a weekly target').click();
    await field(page, 'Overs a week').fill('15');
    await button(page, 'Save target').click();
    await expect(page.getByTestId('plan-week')).toHaveText([
        /0 of 6 overs/,
        /6 overs/,
        /7\.1 overs/,
        /11\.3 overs/,
        /14\.4 overs/,
        /15 overs/,
    ]);
    await expect(button(page, 'Set limits')).toHaveCount(0);

    await context.setOffline(false);
    await expect.poll(async () => (await read(players[0].api, '/profile')).weeklyTarget?.deliveries).toBe(90);
    await expect(page.getByTestId('plan-week')).toHaveCount(6);
});

test("a coach's Home lists everyone at risk, worst first, and speaks of them and not to them", async ({ page, server }) => {
    const names = [...'ABCDEFGH'].map((letter) => `Sample ${letter}`);
    const { coach, players } = await createSquad(server.url, names);
    const spells = players.slice(1).map((_, index) => ({ ...bowlingSession(1, 6), missedDeliveries: 60 + 10 * index }));
    await players[7].api('/sessions', bowlingSession(3, 6, 50));
    await Promise.all(spells.map((spell, index) => players[index + 1].api('/sessions', spell)));
    await signIn(page, coach.credentials);
    await expect(playerRows(page)).toHaveText(
        names
            .slice(1)
            .reverse()
            .map((name) => new RegExp(`${name}.*Injury risk`))
    );

    await playerRows(page).first().click();
    await button(page, /^More insights/).click();
    const cards = shown(page.getByTestId(/^insight-/));
    await expect(cards.filter({ hasText: 'their fastest delivery' })).not.toHaveCount(0);
    await expect(cards.filter({ hasText: /\byour?\b/i })).toHaveCount(0);
});

test.describe('from the other side of the world', () => {
    test.use({ timezoneId: 'Etc/GMT+12' });

    test("a player's row and page agree, since both go by the player's day", async ({ page, server }) => {
        const { coach, players } = await createSquad(server.url, ['Sample Tourist']);
        // Out of the player's week, and always within the 7 days that end on the coach's date.
        await players[0].api('/sessions', { ...bowlingSession(7, 0), utcOffsetMin: 14 * 60, missedDeliveries: 70 });
        await signIn(page, coach.credentials);
        await openTab(page, 'Players');
        await expect(playerRows(page)).not.toContainText('in 7 days');
        await playerRows(page).click();
        await expect(text(page, 'No deliveries in the last 7 days')).toBeVisible();
        await expect(text(page, 'High load')).toHaveCount(0);
    });
});

test('Home claims nothing of the week while the sessions have not arrived', async ({ page, server }) => {
    const { players } = await createSquad(server.url, ['Sample Bowler']);
    await players[0].api('/sessions', bowlingSession(1, 30));
    await page.route('**/api/sync/**', (route) => route.fulfill({ status: 503 }));
    await signIn(page, players[0].credentials);
    await expect(text(page, 'This appears once your sessions have reached this phone.')).toBeVisible();
    await expect(text(page, /No deliveries|left today/)).toHaveCount(0);
});
