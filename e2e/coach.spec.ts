import { apiAs, bowlingSession, createAccount, createSquad } from './support/api';
import {
    button,
    choosePlayer,
    connectSensor,
    endSession,
    expect,
    field,
    openTab,
    playerOption,
    playerRows,
    sessionRows,
    shown,
    signIn,
    signUp,
    swing,
    test,
    text,
    confirm,
} from './support/fixtures';

const NAMES = ['Sample One', 'Sample Two', 'Sample Three'];

/** Opens Players by itself, since Home lists the same players and stays in the page. */
async function signInToPlayers(page, coach) {
    await signIn(page, coach.credentials);
    await expect(button(page, 'Devices')).toBeVisible();
    await page.goto('/players');
}

async function enterCode(page, code) {
    await field(page, 'Invite code').fill(code);
    await button(page, 'Link').click();
}

test('Players puts those at risk first, sums up the squad, and is searched without case, accents or punctuation', async ({
    page,
    server,
}) => {
    const { coach, players } = await createSquad(server.url, ['Sample Á', 'Sample B’s', 'Sample C']);
    await players[1].api('/sessions', bowlingSession(1, 12));
    await players[2].api('/sessions', bowlingSession(2, 66));
    await signInToPlayers(page, coach);
    await expect(playerRows(page)).toHaveText([
        /Sample C.*Injury risk.*66 balls in 7 days/,
        /Sample B.*Bowling.*12 balls in 7 days/,
        /Sample Á.*No sessions yet/,
    ]);
    await expect(playerRows(page).filter({ hasText: 'Injury risk' })).toHaveCount(1);

    await field(page, 'Search players').fill(' SAMPLE a');
    await expect(playerRows(page)).toHaveText([/Sample Á/]);
    await field(page, 'Search players').fill("b's");
    await expect(playerRows(page)).toHaveText([/Sample B’s/]);
    await field(page, 'Search players').fill('nobody');
    await expect(text(page, 'No match')).toBeVisible();
    await button(page, 'Clear search').click();
    await expect(playerRows(page)).toHaveCount(3);

    await openTab(page, 'Home');
    await expect(text(page, 'Squad, last 7 days').locator('../..')).toContainText('2 of 3Trained78Balls bowled1At risk');
    await expect(page.getByTestId('insight-injury_risk')).toContainText(/Insight of the day · Sample C.*66 deliveries/);
});

test("a player's sessions are not drawn before the workload that would push them down", async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, ['Sample One', 'Sample Two']);
    // Home has already read the workload of whoever trained last.
    await players[0].api('/sessions', bowlingSession(1, 6));
    await players[1].api('/sessions', bowlingSession(2, 12));
    await signIn(page, coach.credentials);
    const row = playerRows(page).filter({ hasText: '12 balls in 7 days' });
    await expect(row).toBeVisible();
    await expect(button(page, 'Synced')).toBeVisible();

    const watch = await page.evaluateHandle(() => ({
        textAtFirstRow: new Promise((resolve) => {
            const look = () => document.querySelector('[data-testid="session-row"]') && resolve(document.body.textContent);
            new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
        }),
    }));
    await row.click();
    expect(await watch.evaluate(({ textAtFirstRow }) => textAtFirstRow)).toContain('Weekly workload');
});

test('a name too long for its page’s title is cut with an ellipsis', async ({ page, server }) => {
    const name = 'Sample Player With A Very Long Surname';
    await signIn(page, (await createSquad(server.url, [name])).coach.credentials);
    await playerRows(page).click();
    const title = shown(page.getByRole('heading', { name, exact: true }));
    await expect(title).toHaveCSS('text-overflow', 'ellipsis');
    await expect.poll(() => title.evaluate((line) => line.scrollWidth - line.clientWidth)).toBeGreaterThan(0);
    await expect(button(page, 'Unlink player')).toBeInViewport({ ratio: 1 });
});

test('Link player tells an unknown code, no signal and an existing link apart, and takes a pasted message', async ({
    page,
    context,
    server,
}) => {
    const { coach } = await createSquad(server.url, []);
    const { inviteCode } = await createAccount(server.url, 'player', 'Sample Player');
    await signInToPlayers(page, coach);
    await button(page, 'Link player').click();
    await enterCode(page, inviteCode === 'AAAAAA' ? 'BBBBBB' : 'AAAAAA');
    await expect(text(page, 'No player has that code')).toBeVisible();

    await context.setOffline(true);
    await enterCode(page, `Link to me in Cricket Sensor with the invite code ${inviteCode}. `);
    await expect(text(page, "Can't reach the server")).toBeVisible();
    await context.setOffline(false);
    await button(page, 'Retry').click();
    await expect(playerRows(page)).toHaveText([/Sample Player/]);

    await button(page, 'Link player').click();
    await enterCode(page, inviteCode.toLowerCase());
    await expect(text(page, 'already linked')).toBeVisible();
    await expect(playerRows(page)).toHaveCount(1);
});

test('a coach ends a link, which retires the code and leaves the player’s Settings', async ({ page, newPhone, server }) => {
    const {
        coach,
        players: [player],
    } = await createSquad(server.url, ['Sample Player']);
    const phone = await newPhone();
    await signIn(phone, player.credentials);
    await openTab(phone, 'Settings');
    await expect(text(phone, 'Sample Coach')).toBeVisible();

    await signInToPlayers(page, coach);
    await playerRows(page).click();
    await button(page, 'Unlink player').click();
    await confirm(page);
    await expect(text(page, 'No players yet')).toBeVisible();

    await openTab(phone, 'Home');
    await openTab(phone, 'Settings');
    await expect(text(phone, 'No coach is linked yet')).toBeVisible();
    await expect(phone.getByTestId('invite-code')).not.toHaveText(player.inviteCode);
});

test('a coach’s offline note reaches the player, marked until it is read', async ({ page, context, newPhone, server }) => {
    const {
        coach,
        players: [player],
    } = await createSquad(server.url, ['Sample Player']);
    const session = bowlingSession(0, 6);
    await player.api('/sessions', session);
    await signInToPlayers(page, coach);
    await playerRows(page).click();
    await expect(text(page, 'Left-arm bowler')).toBeVisible();
    await sessionRows(page).click();

    await context.setOffline(true);
    await button(page, 'Add note').click();
    await field(page, 'Note').fill('Keep the front arm high');
    await button(page, 'Save note').click();
    await expect(page.getByTestId('note')).toContainText('Keep the front arm high');
    await context.setOffline(false);
    await expect.poll(async () => (await player.api(`/sessions/${session.id}/notes`)).text()).toContain('front arm');

    const phone = await newPhone();
    await signIn(phone, player.credentials);
    await openTab(phone, 'History');
    await expect(sessionRows(phone)).toContainText('New note');
    await sessionRows(phone).click();
    await expect(phone.getByTestId('note')).toContainText(/Keep the front arm high.*Sample Coach/);
    await button(phone, 'Back').click();
    await expect(sessionRows(phone)).not.toContainText('New note');
});

test('a player’s page starts a recording for them, and the next one asks again', async ({ page, server }) => {
    const { coach } = await createSquad(server.url, NAMES);
    await signInToPlayers(page, coach);
    await playerRows(page).filter({ hasText: NAMES[1] }).click();
    await button(page, 'Record for this player').click();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await button(page, 'Devices').click();
    await expect(button(page, 'Choose player')).toBeVisible();
    await connectSensor(page);
    await button(page, 'Back').click();

    await openTab(page, 'Players');
    await playerRows(page).filter({ hasText: NAMES[1] }).click();
    await button(page, 'Record for this player').click();
    await shown(page.getByRole('radio', { name: 'Batting' })).click();
    await field(page, 'Label (optional)').fill('Tuesday nets');
    await button(page, 'Continue').click();
    await swing(page, 1);
    await expect(text(page, NAMES[1])).toBeVisible();
    await endSession(page);
    await button(page, 'Next player').click();
    await expect(button(page, 'Choose player')).toBeVisible();
    await expect(shown(page.getByRole('radio', { name: 'Batting' }))).toBeChecked();
    await expect(field(page, 'Label (optional)')).toHaveValue('Tuesday nets');
    await expect(button(page, 'Continue')).toBeDisabled();
});

test('the list of players shows whole names and who is at risk, tells namesakes apart, and keeps its button', async ({
    page,
    server,
}) => {
    const twins = ['Sample Twin With A Very Long Name, Elder', 'Sample Twin With A Very Long Name, Other'];
    const others = Array.from({ length: 9 }, (_, n) => `Sample Junior ${n + 1}`);
    const { coach, players } = await createSquad(server.url, [...NAMES, NAMES[0], ...twins, ...others]);
    await players[0].api('/sessions', bowlingSession(1, 66));
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page, coach.credentials);
    await button(page, 'Devices').click();
    await connectSensor(page);
    await choosePlayer(page, NAMES[1]);
    await button(page, 'Start session').click();
    await swing(page, 1);
    await page.reload();
    await button(page, 'Change player').click();

    const options = page.getByRole('dialog').getByRole('radio');
    await expect(options).toHaveCount(15);
    await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
    await expect(options.filter({ hasText: 'Injury risk' })).toHaveText([/Sample One/]);
    const isCut = (name) => name.scrollWidth > name.clientWidth || name.getBoundingClientRect().right > innerWidth;
    for (const twin of twins) expect(await text(page, twin).evaluate(isCut)).toBe(false);
    await page.getByRole('searchbox').fill('one');
    await expect(options).toHaveText([/Sample One \(last played/, /Sample One \(no sessions yet\)/]);

    await page.getByRole('searchbox').fill('');
    await playerOption(page, others[8]).click();
    await expect(text(page, /Sample Junior 9’s bowling session/)).toBeVisible();
});

test('a coach records a squad offline, and a player who revoked meanwhile gets nothing', async ({
    page: coach,
    context,
    newPhone,
    server,
}) => {
    test.setTimeout(240_000);
    await signUp(coach, { role: 'Coach', name: 'Sample Coach' });
    await openTab(coach, 'Players');
    const players = [];
    for (const name of NAMES) {
        const phone = await newPhone();
        const api = await apiAs(server.url, await signUp(phone, { name }));
        await button(coach, 'Link player').click();
        await field(coach, 'Invite code').fill((await (await api('/profile')).json()).inviteCode);
        await button(coach, 'Link').click();
        await expect(text(coach, name)).toBeVisible();
        players.push({ phone, api });
    }

    await context.setOffline(true);
    await openTab(coach, 'Home');
    await button(coach, 'Devices').click();
    await connectSensor(coach);
    for (const name of NAMES) {
        await choosePlayer(coach, name);
        await button(coach, name === NAMES[0] ? 'Start session' : 'Continue').click();
        await expect(coach.getByTestId('live-count')).toHaveText('0');
        await swing(coach, 1);
        await endSession(coach);
        await button(coach, 'Next player').click();
    }

    const leaver = players.pop();
    await leaver.phone.goto('/settings');
    await leaver.phone.getByRole('button', { name: /^Revoke/ }).click();
    await confirm(leaver.phone);
    await expect(text(leaver.phone, 'Sample Coach')).toBeHidden();
    await context.setOffline(false);

    const storedCount = async (api) => (await (await api('/sessions')).json()).items.length;
    for (const { phone, api } of players) {
        await expect.poll(() => storedCount(api)).toBe(1);
        await phone.goto('/history');
        await expect(sessionRows(phone)).toContainText('Sample Coach');
    }
    await coach.goto('/history');
    await expect(sessionRows(coach).filter({ hasText: NAMES[2] })).toContainText('Not delivered');
    expect(await storedCount(leaver.api)).toBe(0);
    await openTab(coach, 'Players');
    await expect(playerRows(coach).filter({ hasText: NAMES[0] }).last()).toBeVisible();
    await expect(coach.getByTestId('player-row').filter({ hasText: NAMES[2] })).toHaveCount(0);
});
