import { execFileSync } from 'node:child_process';
import { apiAs, createSquad } from './support/api';
import {
    button,
    confirm,
    choosePlayer,
    connectSensor,
    endSession,
    expect,
    field,
    shown,
    signIn,
    signUp,
    simulate,
    startSession,
    swing,
    test,
    text,
} from './support/fixtures';

const rows = (page) => shown(page.getByTestId('sensor-row'));
const openDetails = (row) => row.getByRole('button', { name: /^Details of/ }).click();

async function replay(page, csv) {
    await button(page, 'More').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Replay CSV').click();
    await (await chooser).setFiles({ name: 'nets.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
}

test('sensors come back on their mounts after a reload', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Forearm');
    await connectSensor(page, 2, 'Wrist');
    await expect(rows(page).nth(2)).toContainText('Low battery');
    await page.reload();
    await expect(rows(page).first().getByRole('radio', { name: 'Forearm' })).toBeChecked();
    await expect(rows(page).filter({ hasText: 'Connected' })).toHaveCount(2);
    await expect(button(page, 'Start session')).toBeEnabled();
});

test('a low battery is called out to a player who starts from Home', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page, 2, 'Wrist');
    await button(page, 'Back').click();
    await button(page, 'Start session').click();
    await expect(button(page, 'Continue')).toBeEnabled();
    await expect(text(page, 'Low battery (Wrist 14%)')).toBeInViewport();
});

test('a spare sensor that joins a recording can be given its mount', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await button(page, 'Back to the app').click();
    await button(page, 'Devices').click();
    await button(page, 'Disconnect').click();
    await connectSensor(page, 2, 'Bat');
    await button(page, 'Back to session').click();
    await swing(page, 2);
    await expect(page.getByTestId('live-speed')).toHaveText('56.5');
});

test('a forgotten sensor is a stranger again', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Forearm');
    await button(page, 'Disconnect').click();
    await openDetails(rows(page).first());
    await field(page, 'Name').fill('Red strap');
    await button(page, 'Forget').click();
    await confirm(page);
    await openDetails(rows(page).first());
    await expect(page.getByRole('dialog', { name: 'Mock sensor 4F2A' })).toBeVisible();
    await expect(button(page, 'Forget')).toHaveCount(0);
    await page.reload();
    await expect(rows(page).first()).toContainText('Bat');
    await expect(rows(page).first()).not.toContainText('84%');
});

test('a sensor keeps its name, gives its signal in words, and has its figures one tap away', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    const row = await connectSensor(page);
    await expect(row).toContainText(/84%\s·\sstrong\ssignal/);
    await expect(row).not.toContainText('dBm');
    await openDetails(row);
    await expect(page.getByRole('dialog')).toContainText(/-\d+ dBm.*Firmware[^–]+Last check/);
    await field(page, 'Name').fill('  Red strap ');
    await button(page, 'Done').click();
    await page.reload();
    await expect(row.getByText('Red strap', { exact: true })).toBeVisible();
});

test('a WitMotion passes its check, and its capture replays the swing', async ({ page }, { outputDir }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await simulate(page, 'Add WitMotion');
    const row = rows(page).filter({ hasText: 'WitMotion' });
    await openDetails(row);
    await button(page, 'Save a capture').click();
    await expect(text(page, 'has sent nothing yet')).toBeVisible();
    await button(page, 'Done').click();

    await button(row, 'Connect').click();
    await button(row, 'Check sensor').click();
    await button(page, 'Simulate a turn').click();
    await expect(text(page, /^\d+ readings a second. Gravity and turning both read true/)).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(row, 'Checked')).toBeVisible();

    await button(page, 'Start session').click();
    await swing(page, 1);
    await button(page, 'Back to the app').click();
    await button(page, 'Devices').click();
    await openDetails(row);
    const download = page.waitForEvent('download');
    await button(page, 'Save a capture').click();
    const file = `${outputDir}/${(await download).suggestedFilename()}`;
    await (await download).saveAs(file);
    const report = execFileSync('npm', ['run', '-s', 'analyse', '--', '--type', 'batting', '--mount', 'bat', '--json', file]);
    expect(JSON.parse(report).events).toMatchObject([{ peakSpeedKmh: expect.closeTo(56.5, -0.5) }]);
});

test('a failed check names what is wrong, and stays on the row', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    const row = await connectSensor(page);
    const halfGravity = Array.from({ length: 3000 }, (_, i) => `${i * 10},0,0,1024,0,0,0`);
    await replay(page, ['t_ms,ax,ay,az,gx,gy,gz', ...halfGravity].join('\n'));
    await expect(text(page, 'Replaying')).toBeVisible();
    await button(row, 'Check sensor').click();
    await expect(page.getByRole('dialog')).toContainText('At rest it feels 0.50 g, not 1');
    await button(page, 'Done').click();
    await expect(row).toContainText('It failed its last check');
});

test('a browser without Bluetooth names those that have it', async ({ page }) => {
    await signUp(page);
    await page.addInitScript(() => delete Navigator.prototype.bluetooth);
    await page.route('**/devices', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replace('cricket-simulator', 'none') });
    });
    await page.goto('/devices');
    await expect(text(page, /Chrome or Edge.*Bluefy/)).toBeVisible();
    await expect(button(page, 'Add a sensor')).toHaveCount(0);
    await expect(button(page, 'Settings')).toHaveCount(0);
});

test('the permission explainer clears once permission is given', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await simulate(page, 'Permission denied');
    await expect(text(page, 'Bluetooth permission needed')).toBeVisible();
    await button(page, 'Settings').click();
    await expect(rows(page)).toHaveCount(3);
});

test('a session set up with a label replays a CSV file, and refuses a broken one', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page);
    await button(page, 'Edit').click();
    await field(page, 'Label (optional)').pressSequentially('Evening nets');
    await button(page, 'Continue').click();
    await expect(page.getByTestId('live-count')).toHaveText('0');

    const header = 't_ms,ax,ay,az,gx,gy,gz';
    await replay(page, `${header}\n0,0,0,2048,0,0,0\n10,0,0,oops,0,0,0`);
    await expect(text(page, /cannot be replayed.*line 3/i)).toBeVisible();
    const lines = Array.from({ length: 200 }, (_, i) => `${i * 10},0,0,2048,${i >= 100 && i < 115 ? 19680 : 0},0,0`);
    await replay(page, [header, ...lines].join('\n'));
    await expect(page.getByTestId('live-speed')).toHaveText('56.5');
    await endSession(page);
    await expect(text(page, 'Evening nets')).toBeVisible();
});

test('a coach whose players have yet to reach the phone is not told to link one', async ({ page, server }) => {
    await page.route('**/api/sync/*', (route) => route.abort());
    await signIn(page, (await createSquad(server.url, ['Sample Player'])).coach.credentials);
    await button(page, 'Devices').click();
    await expect(rows(page)).toHaveCount(3);
    await expect(text(page, 'any players you have')).toBeVisible();
    await expect(text(page, 'Add or link a player first')).toBeHidden();
    await page.unrouteAll();
    await expect(button(page, 'Choose player')).toBeVisible();
});

test('a coach picks the player for every session', async ({ page, newPhone, server }) => {
    const player = await apiAs(server.url, await signUp(await newPhone()));
    const { inviteCode } = await (await player('/profile')).json();
    const coach = await apiAs(server.url, await signUp(page, { role: 'Coach', name: 'Sample Coach' }));
    await coach('/links', { inviteCode });
    await page.goto('/devices');
    await connectSensor(page);
    const choice = button(page, 'Choose player');
    await expect(choice).toBeVisible();
    await expect(button(page, 'Start session')).toBeDisabled();
    await choosePlayer(page, 'Sample Player');
    await button(page, 'Start session').click();
    await expect(page.getByTestId('live-count')).toHaveText('0');
    await swing(page, 1);
    await endSession(page);
    await button(page, 'Back').click();
    await button(page, 'Devices').click();
    await expect(choice).toBeVisible();
});
