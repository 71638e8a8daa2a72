import { createSquad } from './support/api';
import {
    button,
    connectSensor,
    endSession,
    expect,
    field,
    openTab,
    playerRows,
    sessionRows,
    shown,
    signIn,
    signUp,
    swing,
    test,
    text,
} from './support/fixtures';
import { storeStrokes } from './support/swings';

const byId = (page, id) => shown(page.getByTestId(id)).last();
const heading = (page, name) => shown(page.getByRole('heading', { name }));
const radio = (page, name) => shown(page.getByRole('radio', { name }));
const openRow = (page, index) => shown(page.getByTestId('event-row')).nth(index).getByRole('button').first().click();
const asReleased = (upload) => ({ ...upload, events: upload.events.map(({ technique, ...event }) => event) });

test('a shot opens from its bar, plays, scrubs, turns, takes a ghost and a note, and is set aside', async ({ page, server }) => {
    const [player] = (await createSquad(server.url, ['Sample Batter'])).players;
    await storeStrokes(player.api, 9, { typicalDps: 1600 });
    await storeStrokes(player.api, 1);
    await signIn(page, player.credentials);
    await openTab(page, 'History');
    await sessionRows(page).first().click();
    await expect(byId(page, 'verdict')).toContainText(/Too soon to call a change.*below the [\d.]+ of 1 similar session/);

    const { width } = await byId(page, 'event-chart').boundingBox();
    await byId(page, 'event-chart').click({ position: { x: width - 10, y: 60 } });
    await expect(heading(page, 'Shot 6 of 6')).toBeVisible();
    await expect(byId(page, 'swing-figures')).toContainText(/Your usual.*Backlift\d+°\d+°/);
    await expect(shown(page.getByRole('button', { name: /^Ghost: best \d+\.\d, \d+ \w+/ }))).toBeVisible();

    const slider = page.getByRole('slider');
    const time = async () => Number(await slider.getAttribute('aria-valuenow'));
    // Watched frame by frame, since the time before the peak soon passes.
    await Promise.all([
        page.waitForFunction(() => Number(document.querySelector('[role=slider]').ariaValueNow) < 0),
        button(page, 'Play at ¼ speed').click(),
    ]);
    await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });
    await expect(button(page, 'Play at ¼ speed')).toBeVisible();
    const scrubbed = await time();
    expect(scrubbed).toBeGreaterThan(300);
    await slider.press('ArrowLeft');
    await expect.poll(time).toBe(scrubbed - 20);

    const scene = byId(page, 'swing-scene');
    const drawn = await scene.innerHTML();
    await scene.dragTo(scene, { sourcePosition: { x: 60, y: 80 }, targetPosition: { x: 200, y: 80 } });
    await expect(radio(page, 'Side')).not.toBeChecked();
    expect(await scene.innerHTML()).not.toBe(drawn);

    const speed = (await byId(page, 'swing-speed').textContent()).split(' ')[0];
    await shown(page.getByRole('button', { name: /^Ghost/ })).click();
    await radio(page, /^This shot/).click();
    await button(page, 'Previous shot').click();
    await expect(button(page, `Ghost: ${speed}`)).toBeVisible();

    await button(page, 'Add note').click();
    await field(page, 'Note').fill('Head fell away');
    await button(page, 'Save note').click();
    await expect(byId(page, 'note')).toContainText('Head fell away');
    await button(page, 'Not a shot').click();
    await expect(heading(page, 'Set aside')).toBeVisible();
    await button(page, 'Restore').click();
    await button(page, 'Previous shot').click();
    await expect(heading(page, 'Shot 4 of 6')).toBeVisible();
    await expect(shown(page.getByTestId('note'))).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(byId(page, 'note')).toContainText('On shot 5');
});

test('the recording phone replays a swing offline, after its samples have gone up', async ({ page, context }) => {
    await signUp(page);
    await button(page, 'Devices').click();
    await connectSensor(page, 0, 'Wrist');
    await button(page, 'Start session').click();
    await expect(page.getByTestId('live-count')).toHaveText('0');
    await swing(page, 1);
    await endSession(page);
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
    await expect(text(page, /not synced|Uploading/)).toBeHidden();
    await context.setOffline(true);
    await openRow(page, 0);
    await expect(byId(page, 'swing-scene')).toBeVisible();
    await expect(text(page, /From the wrist.* the hands/)).toBeVisible();
});

test("a coach opens a player's 1.0.0 session, which gains its technique, and replays it when online", async ({
    page,
    context,
    server,
}) => {
    const { coach, players } = await createSquad(server.url, ['Sample Batter']);
    const { id, events } = await storeStrokes(players[0].api, 1, {}, asReleased);
    await signIn(page, coach.credentials);
    await expect(playerRows(page).first()).toBeVisible();
    await page.goto(`/swing/${id}?event=${events[1].id}`);
    await expect(byId(page, 'swing-scene')).toBeVisible();
    await expect(byId(page, 'swing-figures')).toContainText(`Backlift${Math.round(events[1].technique.backliftDeg)}°`);
    await expect(shown(page.getByRole('button', { name: 'Not a shot' }))).toHaveCount(0);

    const bestIndex = events.indexOf(events.reduce((a, b) => (b.peakSpeedKmh > a.peakSpeedKmh ? b : a)));
    await context.setOffline(true);
    await button(page, bestIndex === 0 ? 'Next shot' : 'Previous shot').click();
    await expect(text(page, 'Go online to replay it')).toBeVisible();
    await context.setOffline(false);
    await expect(byId(page, 'swing-scene')).toBeVisible();
});

test('the trend shows any measure, and says what one day lacks', async ({ page, server }) => {
    const [player] = (await createSquad(server.url, ['Sample Batter'])).players;
    const older = await storeStrokes(player.api, 9, { fullerDeg: -30 });
    await storeStrokes(player.api, 1);
    await signIn(page, player.credentials);
    await openTab(page, 'History');
    await button(page, 'Measure').click();
    await radio(page, 'Backlift').click();
    await expect(byId(page, 'trend-change')).toHaveText(/^\d+°, up \d+ since/);

    await button(page, 'Filter by date').click();
    await field(page, 'To').fill(new Date(Date.parse(older.startedAt) + 2 * 86_400_000).toISOString().slice(0, 10));
    await expect(text(page, 'These dates hold one batting session')).toBeVisible();
});
