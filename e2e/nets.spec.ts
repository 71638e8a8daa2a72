import { createSquad } from './support/api';
import { button, expect, expectBriefly, field, playerOption, shown, signIn, simulate, test, text } from './support/fixtures';
import { setUpNet, tiles } from './support/nets';

const NAMES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((letter) => `Sample Bowler ${letter}`);

test('six players keep their own counts through a drop-out, a kill and a sensor passed on', async ({ page, server }) => {
    const { coach, players } = await createSquad(server.url, NAMES);
    const counts = tiles(page).getByTestId('tile-count');
    const expectBalls = (balls) =>
        expect(counts).toHaveText(balls.map((count) => new RegExp(`^0${count ? `\\.${count}` : ''}\\sovers`)));
    const swings = async (times) => {
        for (let done = 0; done < times; done++) await button(page, 'Swing').click();
    };
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page, coach.credentials);
    await setUpNet(page, NAMES.slice(0, 6), 6);
    await field(page, 'Label (optional)').fill('Tuesday nets');
    await button(page, 'Start nets').click();
    await expectBalls([0, 0, 0, 0, 0, 0]);
    await expect(tiles(page).last()).toBeInViewport({ ratio: 1 });

    // The simulator takes the players in turn, well within the second in which one player's swings would merge.
    await swings(6);
    await expectBalls([1, 1, 1, 1, 1, 1]);
    await expect(tiles(page).getByTestId('tile-speed')).toHaveText(Array(6).fill(/^\d\d\.\d$/));

    await simulate(page, 'Drop out for 4 s');
    await expectBriefly(tiles(page).first(), /Wrist lost/);
    await swings(5);
    await expectBalls([1, 2, 2, 2, 2, 2]);
    await expect(tiles(page).first()).toContainText('Wrist 84%');
    await button(page, `+1 ball for ${NAMES[0]}`).dblclick();
    await expectBalls([3, 2, 2, 2, 2, 2]);

    await page.reload();
    await expect(text(page, '3 deliveries saved')).toBeVisible();
    await button(page, 'Resume').click();
    await expectBalls([3, 2, 2, 2, 2, 2]);
    await expect(tiles(page).getByTestId('tile-sensor')).toHaveText(Array(6).fill(/^Wrist \d+%$/));

    await button(page, `Options for ${NAMES[0]}`).click();
    await button(page, 'Pass the sensor on').click();
    await playerOption(page, NAMES[6]).click();
    await button(page, 'Join the net').click();
    await expect(tiles(page).first()).toContainText('No sensor');
    await swings(6);
    await expectBalls([3, 3, 3, 3, 3, 3, 1]);

    await tiles(page).nth(1).getByText(NAMES[1]).click();
    await expect(shown(page.getByRole('heading', { name: NAMES[1] }))).toBeVisible();
    await button(page, 'End').click();
    await button(page, 'End session').click();
    await expectBalls([3, 3, 3, 3, 3, 1]);

    await button(page, 'End nets').click();
    await button(page, 'End all sessions').click();
    await expect(shown(page.getByTestId('net-result'))).toHaveText(NAMES.map((name) => new RegExp(name)));
    const stored = () =>
        Promise.all(
            players.map(async ({ api }) =>
                (await (await api('/sessions')).json()).items.map((session) => [
                    session.label,
                    session.eventCount,
                    session.missedDeliveries,
                ])
            )
        );
    await expect.poll(stored).toEqual([[1, 2], ...Array(5).fill([3, 0]), [1, 0]].map((balls) => [['Tuesday nets', ...balls]]));
});

test('with the browser’s storage full, raw samples are given up and every ball is kept', async ({ page, context, server }) => {
    const { coach, players } = await createSquad(server.url, NAMES.slice(0, 3));
    await signIn(page, coach.credentials);
    await setUpNet(page, NAMES.slice(0, 3), 3);
    await button(page, 'Start nets').click();
    await expect(text(page, /^00:(0[5-9]|[1-5]\d)$/)).toBeVisible();
    const devtools = await context.newCDPSession(page);
    const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin: server.url });
    await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: usage });
    await expect(text(page, /Storage is full/)).toBeVisible({ timeout: 60_000 });
    for (let swings = 0; swings < 3; swings++) await button(page, 'Swing').click();
    await expect(tiles(page).getByTestId('tile-count')).toHaveText(Array(3).fill(/^0\.1/));
    await button(page, 'End nets').click();
    await button(page, 'End all sessions').click();
    await expect(shown(page.getByTestId('net-result'))).toHaveCount(3);
    await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
    await expect.poll(async () => (await (await players[2].api('/sessions')).json()).items).toMatchObject([{ eventCount: 1 }]);
});
