import { SimulatedMotion } from '@cricket/shared/simulation';
import { readRecordingAt } from '../scripts/support/recordingFiles';
import { attachSensor } from './support/bluetooth';
import { button, endSession, expect, openTab, sessionRows, shown, signIn, signUp, test as base } from './support/fixtures';

/** A WitMotion that rests, or sends whatever it is given to play. */
const test = base.extend({
    launchOptions: ({ launchOptions }, use) =>
        use({ ...launchOptions, args: [...launchOptions.args, '--enable-features=WebBluetooth'] }),
    sensor: async ({ page }, use) => {
        const rest = new SimulatedMotion({ mount: 'bat', seed: 7 });
        let readings = [];
        const sensor = await attachSensor(page, 'witmotion', () => readings.pop() ?? rest.next());
        async function play(recording) {
            readings = recording.toReversed();
            await expect.poll(() => readings.length, { timeout: 20_000 + 11 * recording.length, intervals: [250] }).toBe(0);
        }
        await use(Object.assign(sensor, { play }));
        await sensor.remove();
    },
});

function swings(count) {
    const motion = new SimulatedMotion({ mount: 'bat', seed: 7 });
    return Array.from({ length: count * 250 }, (_, index) => {
        if (index % 250 === 50) motion.swing({ peakDps: 1200, durationMs: 150 });
        return motion.next();
    });
}

async function addSensor(page, sensor, mount) {
    await button(page, 'Devices').click();
    await button(page, 'Add a sensor').click();
    const row = shown(page.getByTestId('sensor-row')).filter({ hasText: sensor.name });
    await expect(row).toContainText('Connected');
    await expect(row).toContainText(/\d+%/);
    await expect(row.getByRole('radio', { name: 'Bat' })).toBeChecked();
    await row.getByRole('radio', { name: mount }).click();
    await button(page, 'Start session').click();
    await expect(page.getByTestId('live-count')).toHaveText('0');
    return row;
}

test('a WitMotion is chosen, set up and counted, and its session reaches a second phone', async ({ page, newPhone, sensor }) => {
    // REPLAY_CSV and REPLAY_SHOTS run the same journey on a recording of your own, at 100 Hz.
    const shots = Number(process.env.REPLAY_SHOTS ?? 3);
    const recording = process.env.REPLAY_CSV ? [...(await readRecordingAt(process.env.REPLAY_CSV)).samples] : swings(shots);
    test.setTimeout(120_000 + recording.length * 11);
    const credentials = await signUp(page);
    await addSensor(page, sensor, 'Wrist');
    await sensor.play(recording);
    await expect(page.getByTestId('live-count')).toHaveText(String(shots));
    await endSession(page);
    expect(sensor.links).toBe(1);

    const second = await newPhone();
    await signIn(second, credentials);
    await openTab(second, 'History');
    await expect(sessionRows(second).last()).toContainText(`${shots} shots`);
});

test('a dropped link comes back by itself, and after a reload one tap brings the sensor back on its mount', async ({
    page,
    sensor,
}) => {
    const count = page.getByTestId('live-count');
    await signUp(page);
    const row = await addSensor(page, sensor, 'Forearm');
    await sensor.dropLink();
    await expect.poll(() => sensor.setUps).toBe(2);
    await sensor.play(swings(1));
    await expect(count).toHaveText('1');
    expect(sensor.choices).toBe(1);

    await sensor.reloadPage();
    await button(page, 'Resume').click();
    await button(page, 'Reconnect').click();
    await expect(button(page, 'Reconnect')).toBeHidden();
    await expect.poll(() => sensor.setUps).toBe(3);
    await sensor.play(swings(1));
    await expect(count).toHaveText('2');
    await button(page, 'Back to the app').click();
    await button(page, 'Devices').click();
    await expect(row.getByRole('radio', { name: 'Forearm' })).toBeChecked();
});
