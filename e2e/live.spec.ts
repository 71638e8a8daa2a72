import { decodeChunk } from '@cricket/shared/sensor';
import type { Page } from '@playwright/test';
import { apiAs, createSquad } from './support/api';
import { auditor } from './support/audit';
import {
    button,
    choosePlayer,
    connectSensor,
    endSession,
    expect,
    expectBriefly,
    field,
    openTab,
    setHidden,
    signIn,
    signUp,
    simulate,
    startSession,
    swing,
    test,
    text,
} from './support/fixtures';

const overflowOf = (page: Page) => page.getByTestId('live-body').evaluate((body) => body.scrollHeight - body.clientHeight);

/** Waits until the chart's canvas holds a line in each of the first `count` sensors' colours, and in no other's. */
async function expectLines(page: Page, count: number) {
    const TRACE_COLOURS = ['245,166,35,255', '159,179,200,255', '167,139,250,255'];
    const drawn = () =>
        page.getByTestId('live-traces').evaluate((canvas: HTMLCanvasElement, colours) => {
            const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
            const seen = new Set();
            for (let at = 0; at < data.length; at += 4) if (data[at + 3]) seen.add(data.subarray(at, at + 4).join());
            return colours.filter((colour) => seen.has(colour));
        }, TRACE_COLOURS);
    await expect.poll(drawn).toEqual(TRACE_COLOURS.slice(0, count));
}

test('a reload in the middle of a recording keeps its shots, which then reach the server', async ({ page, server }) => {
    const api = await apiAs(server.url, await signUp(page));
    await startSession(page);
    // A shot is noted down as it shows, and the note goes once it and its samples are saved. The second is reloaded at once.
    const samplesSaved = () => page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('recording-')));
    await swing(page, 1);
    await samplesSaved();
    await swing(page, 2);
    await page.reload();
    await expect(text(page, /Saved so far: 2 shots/)).toBeVisible();
    await button(page, 'Resume').click();
    await expect(page.getByTestId('live-status')).toHaveText('Recording');
    await swing(page, 3);
    await samplesSaved();

    await page.reload();
    await expect(text(page, /Saved so far: 3 shots/)).toBeVisible();
    await button(page, 'Finish').click();
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect(text(page, '56.5')).toBeVisible();

    await expect(async () => {
        const { items } = await (await api('/sessions')).json();
        expect(items).toMatchObject([{ eventCount: 3 }]);
        const [first, , third] = (await (await api(`/sessions/${items[0].id}`)).json()).events;
        for (const { peakAtMs } of [first, third]) {
            const chunk = await api(`/sessions/${items[0].id}/chunks/bat/${Math.floor(peakAtMs / 10_000)}`);
            expect(decodeChunk(new Uint8Array(await chunk.arrayBuffer())).map(({ t }) => t)).toContain(peakAtMs);
        }
    }).toPass({ timeout: 30_000 });
});

test('a chart that throws takes neither the count nor the recording with it', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await page.evaluate(() => {
        window.stroke = CanvasRenderingContext2D.prototype.stroke;
        CanvasRenderingContext2D.prototype.stroke = () => {
            throw new Error('The line cannot be drawn');
        };
    });
    await expect(text(page, /The chart could not be drawn/)).toBeVisible();
    await swing(page, 2);
    await page.evaluate(() => void (CanvasRenderingContext2D.prototype.stroke = window.stroke));
    await button(page, 'Try again').click();
    await expectLines(page, 1);
    await expect(page.getByTestId('live-status')).toHaveText('Recording');
});

test('each speed is spoken until one tap mutes it, and the haptic tick goes on', async ({ page }) => {
    const felt: string[] = [];
    await page.exposeFunction('feel', (what: string) => felt.push(what));
    await page.addInitScript(() => {
        speechSynthesis.speak = ({ text }) => window.feel(text);
        navigator.vibrate = () => window.feel('tick');
    });
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await expect.poll(() => felt).toEqual(['tick', '57']);
    await button(page, 'Mute').click();
    await swing(page, 2);
    await endSession(page);
    expect(felt).toEqual(['tick', '57', 'tick']);

    await page.goto('/devices');
    await button(page, 'Start session').click();
    await expect(button(page, 'Unmute')).toBeVisible();
});

test('two sensors draw two lines and count one swing, on a small phone', async ({ page }) => {
    await signUp(page);
    await page.setViewportSize({ width: 360, height: 640 });
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Bat');
    await connectSensor(page, 1, 'Wrist');
    await button(page, 'Start session').click();
    await swing(page, 1);
    await expectLines(page, 2);
    await swing(page, 2);
    await expect(page.getByTestId('live-count')).toHaveText('2');
    await expect(page.getByTestId('live-speed')).toHaveText('56.5');

    const parts = [page.getByTestId('live-speed'), page.getByTestId('live-chart'), button(page, 'Swing'), button(page, 'End')];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 1024, height: 768 });
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
    await endSession(page);
});

test('recording goes on behind other screens, and can be paused and corrected', async ({ page }) => {
    await page.clock.install();
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await button(page, 'Back to the app').click();
    await openTab(page, 'History');
    await expect(page.getByTestId('recording-bar')).toContainText('Recording · 1 shot');
    await page.getByTestId('recording-bar').click();
    await swing(page, 2);

    await button(page, 'Not a shot').click();
    await expect(page.getByTestId('live-count')).toHaveText('1');
    await button(page, 'Count that shot').click();
    await button(page, 'Pause').click();
    await expect(page.getByTestId('live-status')).toHaveText('Paused');
    await button(page, 'Swing').click();
    // A paused page shows nothing of a swing, so its clock is run past the whole of it.
    await page.clock.runFor(1200);
    await expect(page.getByTestId('live-count')).toHaveText('2');
    await button(page, 'Resume').click();
    await swing(page, 3);
});

test('Live names the cause of a silence, and a visit to Devices leads back to it', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await simulate(page, 'Permission denied');
    await expect(text(page, /Bluetooth permission is off/)).toBeVisible();
    await button(page, 'Settings').click();
    await expect(page.getByTestId('live-status')).toHaveText('Recording');

    await button(page, 'Back to the app').click();
    await button(page, 'Devices').click();
    await button(page, /^Disconnect/).click();
    await button(page, 'Back to session').click();
    await expect(text(page, 'Disconnected. Paused until you connect a sensor.')).toBeVisible();
    await button(page, 'Reconnect').click();
    await expect(page.getByTestId('live-status')).toHaveText('Recording');
    await endSession(page);
});

test('time that a hidden page missed is shown as a gap, on Live and on the Summary', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await swing(page, 1);
    await setHidden(page, true);
    await simulate(page, 'Drop out for 4 s');
    await expectBriefly(page.getByTestId('live-status'), /^Paused$/);
    await expect(page.getByTestId('live-status')).toHaveText('Recording');
    await setHidden(page, false);
    const notice = page.getByRole('alert').filter({ hasText: /This page was hidden/ });
    await expect(notice).toContainText(/missed [45]\ss/);
    await expectLines(page, 1);
    await button(page, 'OK').click();
    await expect(notice).toBeHidden();
    await swing(page, 2);
    await endSession(page);
    await expect(text(page, /The bat sensor had no signal for/)).toBeVisible();
});

test('Session setup names Bluetooth as the cause, and Settings mends it', async ({ page }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page);
    await button(page, 'Edit').click();
    await expect(button(page, 'Continue')).toBeEnabled();
    await page.goBack();
    await simulate(page, 'Bluetooth off');
    await page.goForward();
    await expect(text(page, 'Bluetooth is off, so no sensor can connect.')).toBeVisible();
    await button(page, 'Settings').click();
    await expect(button(page, 'Continue')).toBeEnabled();
});

test("a bowler's light board shows overs, what is left and a target, and the pocket lock ignores touches", async ({
    page,
    server,
}) => {
    const { audit } = auditor(page);
    const api = await apiAs(server.url, await signUp(page));
    await page.setViewportSize({ width: 360, height: 640 });
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Wrist');
    await page.getByRole('radio', { name: 'Bowling' }).click();
    await button(page, 'Start session').click();
    await button(page, 'Board options').click();
    await page.getByRole('radio', { name: 'Light, for sun' }).click();
    await field(page, 'Target arm speed, km/h').fill('55');
    await audit('Board options', button(page, 'Save target'));
    await button(page, 'Save target').click();
    await swing(page, 1);
    await expect(page.getByTestId('live-overs')).toHaveText('0.1');
    await expect(page.getByTestId('live-left')).toHaveText('59 left today');
    await expect(page.getByTestId('live-target')).toHaveText('Target 55.0 · 1 of 1 reached it');
    await expect.poll(async () => (await (await api('/profile')).json()).targetSpeeds).toEqual({ batting: null, bowling: 55 });
    await audit('Live, light', page.getByTestId('live-overs'));
    expect(await overflowOf(page)).toBe(0);

    const pause = await button(page, 'Pause').boundingBox();
    await button(page, 'Pocket lock').click();
    const lock = page.getByRole('dialog', { name: 'Pocket lock' });
    await audit('Pocket lock', lock);
    await page.mouse.click(pause.x + 10, pause.y + pause.height - 10);
    await button(page, 'Unlock').click();
    await expect(lock).toContainText('Recording · 1 delivery');
    await button(page, 'Unlock').hover();
    const knob = await button(page, 'Unlock').boundingBox();
    await page.mouse.down();
    await page.mouse.move(340, knob.y + 30, { steps: 4 });
    await page.mouse.up();
    await expect(lock).toBeHidden();
    await swing(page, 2);
});

test('a session with no shots can be discarded', async ({ page }) => {
    await signUp(page);
    await startSession(page);
    await button(page, 'End').click();
    await button(page, 'End session').click();
    await expect(text(page, 'Discard or keep?')).toBeVisible();
    await button(page, 'Discard').click();
    await expect(text(page, 'No sessions yet')).toBeVisible();
    await expect(page.getByTestId('recording-bar')).toHaveCount(0);
});

test('three sensors and a long name fit a small phone without scrolling, and pass the audit', async ({ page, server }) => {
    const name = 'Sample Player With A Very Long Surname';
    const { audit } = auditor(page);
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page, (await createSquad(server.url, [name])).coach.credentials);
    await button(page, 'Devices').click();
    for (const [index, mount] of ['Bat', 'Wrist', 'Forearm'].entries()) await connectSensor(page, index, mount);
    await choosePlayer(page, name);
    await audit('Devices', button(page, 'Start session'));
    await button(page, 'Start session').click();
    await swing(page, 1);
    expect(await overflowOf(page)).toBe(0);
    await audit('Live', page.getByTestId('live-speed'));
    // Each reading's box takes its size from an unseen copy of the text, which the text itself must fit.
    const fits = await page.locator('[data-shape] > span').evaluateAll((readings) =>
        readings.map((reading) => {
            const range = new Range();
            range.selectNodeContents(reading);
            const lines = new Set(Array.from(range.getClientRects(), ({ top }) => top));
            return lines.size === 1 && reading.scrollWidth <= reading.clientWidth;
        })
    );
    expect(fits).toEqual(Array(8).fill(true));

    await simulate(page, 'Bluetooth off');
    await audit('Live, lost', text(page, /Bluetooth is off/));
    expect(await overflowOf(page)).toBe(0);
    await button(page, 'End').click();
    await audit('End', button(page, 'End session'));
});

test('a coach can give the session to another player before ending it', async ({ page: coach, server }) => {
    const { api, credentials } = (await createSquad(server.url, ['Sample Batter', 'Sample Bowler'])).coach;
    await signIn(coach, credentials);
    await button(coach, 'Devices').click();
    await connectSensor(coach);
    await choosePlayer(coach, 'Sample Batter');
    await button(coach, 'Start session').click();
    await expectLines(coach, 1);
    await swing(coach, 1);

    await button(coach, 'End').click();
    await button(coach, 'Change player').click();
    await coach.getByRole('radio', { name: 'Sample Bowler' }).first().click();
    await expect(text(coach, /1 delivery for Sample Bowler/)).toBeVisible();
    await button(coach, 'End session').click();
    await expect(coach.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect
        .poll(async () => (await (await api('/players')).json()).items)
        .toContainEqual(expect.objectContaining({ displayName: 'Sample Bowler', deliveriesLast7Days: 1 }));
});
