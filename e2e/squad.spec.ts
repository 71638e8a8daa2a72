import { addJunior, apiAs, createAccount, createSquad, newCredentials } from './support/api';
import { button, confirm, expect, field, openTab, playerRows, sessionRows, shown, signIn, test, text } from './support/fixtures';

const YEAR = new Date().getFullYear();
const JUNIORS = [...'ABCDEFGHIJKLMN'].map((letter) => `Sample ${letter}`);

const agree = (page) => shown(page.getByRole('checkbox')).click();

async function openPlayers(page, { credentials }) {
    await signIn(page, credentials);
    await expect(button(page, 'Devices')).toBeVisible();
    await openTab(page, 'Players');
}

test('a coach adds 14 juniors offline, enters a match, sees who must rest, and hands one over to an account that finds its history', async ({
    page,
    context,
    server,
    newPhone,
}) => {
    const coach = await createAccount(server.url, 'coach', 'Sample Coach');
    await openPlayers(page, coach);
    await expect(text(page, 'No players yet')).toBeVisible();
    await context.setOffline(true);

    await button(page, 'Add player').click();
    await field(page, 'Name').fill(JUNIORS[0]);
    await field(page, 'Month of birth').fill(`3/${YEAR - 9}`);
    await button(page, 'Add player').click();
    await expect(text(page, 'Tick the box')).toBeVisible();
    await agree(page);
    await button(page, 'Add player').click();
    await expect(playerRows(page)).toHaveText([/Sample A.*U11.*4 overs/]);

    await button(page, 'Add player').click();
    await button(page, 'Paste a list of names').click();
    const lines = JUNIORS.map((name, index) => `${index + 1}. ${name} ${index === 2 ? 13 : 3}/${YEAR - 9}`);
    await field(page, 'Names').fill(['U11 squad', ...lines].join('\n'));
    await button(page, 'Check the names').click();
    await expect(text(page, 'Not added twice: Sample A.')).toBeVisible();
    await agree(page);
    await button(page, 'Add 13 players').click();
    await expect(text(page, 'Enter a month and a year')).toBeVisible();
    await field(page, 'Born, month and year, player 2').fill(`March ${YEAR - 9}`);
    await button(page, 'Add 13 players').click();

    await button(page, 'Add match overs').click();
    for (const [name, overs] of Object.entries({ 'Sample N': '5', 'Sample M': '2', 'Sample B': '1.3' }))
        await field(page, `${name}, spell 1`).fill(overs);
    await button(page, 'Add a spell for Sample M').click();
    await field(page, 'Sample M, spell 2').fill('2');
    await button(page, 'Save overs').click();
    const worstFirst = [
        /Sample N.*Limit reached.*Injury risk/,
        /Sample M.*Limit reached/,
        /Sample B.*2\.3 overs/,
        /Sample A.*4 overs/,
    ];
    for (const [index, words] of worstFirst.entries()) await expect(playerRows(page).nth(index)).toContainText(words);

    await playerRows(page).first().click();
    await button(page, 'Hand over').click();
    await button(page, 'Get a code').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await context.setOffline(false);
    await button(page, 'Retry').click();
    const code = await page.getByTestId('handover-code').textContent();
    await button(page, 'Done').click();

    const [parent, credentials] = [await newPhone(), newCredentials()];
    await parent.goto('/');
    await button(parent, 'Create account').click();
    await button(parent, 'I have a hand-over code').click();
    await field(parent, 'Hand-over code').fill(`Here it is: ${code} thanks`);
    await field(parent, 'Email').fill(credentials.email);
    await field(parent, 'Password').fill(credentials.password);
    await button(parent, 'Create account').click();
    await expect(text(parent, '30 balls (5 overs) in 7 days')).toBeVisible();
    await openTab(parent, 'History');
    await expect(sessionRows(parent)).toHaveCount(1);

    await expect(button(page, 'Unlink player')).toBeVisible();
    const { items } = await (await coach.api('/players')).json();
    expect(items.map(({ displayName, managed }) => [displayName, managed])).toEqual(
        JUNIORS.map((name) => [name, name !== 'Sample N'])
    );
    expect(await (await (await apiAs(server.url, credentials))('/profile')).json()).toMatchObject({ birthMonth: `${YEAR - 9}-03` });
});

test('on a tablet 22 players take one scroll, and a junior is edited, deleted and named before the account is', async ({
    page,
    server,
}) => {
    const { coach } = await createSquad(server.url, ['Sample Senior']);
    for (let number = 10; number < 31; number++) await addJunior(coach, `Sample ${number}`);
    await page.setViewportSize({ width: 1024, height: 768 });
    await openPlayers(page, coach);
    await expect(playerRows(page)).toHaveCount(22);
    const screens = await page.getByTestId('squad-week').evaluate((list) => list.scrollHeight / list.clientHeight);
    expect(screens).toBeLessThanOrEqual(2);

    await page.getByRole('radio', { name: 'Seniors' }).click();
    await expect(playerRows(page)).toHaveText([/Sample Senior/]);
    await page.getByRole('radio', { name: 'Juniors' }).click();
    await playerRows(page).filter({ hasText: 'Sample 10' }).click();
    await button(page, 'Edit player').click();
    await field(page, 'Name').fill('Sample Renamed');
    await button(page, 'Save player').click();
    await expect(page.getByRole('heading', { name: 'Sample Renamed' })).toBeVisible();
    await button(page, 'Edit player').click();
    await field(page, 'Name').fill('Sample Unsaved');
    await button(page, 'Delete player').click();
    await confirm(page);
    await expect(playerRows(page)).toHaveCount(20);
    await expect.poll(async () => (await (await coach.api('/players')).json()).items.length).toBe(21);

    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await expect(text(page, 'The players you added are deleted too')).toContainText(/: Sample 11, .*Sample 30\. /);
});
