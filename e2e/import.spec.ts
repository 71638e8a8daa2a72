import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { decodeChunk } from '@cricket/shared/sensor';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { EXPORTS, simulatedNets } from '../packages/shared/test/support/exports';
import { apiAs } from './support/api';
import { downloadFrom } from './support/download';
import { chooseFiles } from './support/files';
import { button, expect, field, openTab, sessionRows, shown, signIn, signUp, test, text } from './support/fixtures';

const NETS = [...simulatedNets(5)];
const WATCH_FILES = { ...EXPORTS.iphone(NETS.slice(0, 100)), ...EXPORTS.watchWithOrientation(NETS) };
const WATCH_ZIP = zipSync(Object.fromEntries(Object.entries(WATCH_FILES).map(([name, content]) => [name, strToU8(content)])));
const summary = (page) => page.getByRole('heading', { name: 'Summary' });

async function openImport(page) {
    await button(page, 'Devices').click();
    await text(page, 'Import a recording').click();
}

test("a watch's export becomes a session that reaches a second phone and an export, and is not imported twice", async ({
    page,
    newPhone,
    server,
}, testInfo) => {
    const credentials = await signUp(page);
    await openImport(page);
    await chooseFiles(page, { 'Gravity.csv': WATCH_FILES['Gravity.csv'] });
    await expect(shown(page.getByRole('alert'))).toContainText('There is no gyroscope');

    await chooseFiles(page, { 'nets.zip': WATCH_ZIP });
    await expect(text(page, 'Sensor Logger (watch)')).toBeVisible();
    await expect(field(page, 'Date')).toHaveValue(/^2026-05-1[23]$/);
    await field(page, 'Date').fill('');
    await expect(button(page, 'Import')).toBeDisabled();
    await field(page, 'Date').fill('2026-05-09');
    await shown(page.getByRole('radio', { name: 'Batting' })).click();
    await button(page, 'Import').click();
    await expect(summary(page)).toBeVisible();

    const second = await newPhone();
    await signIn(second, credentials);
    await openTab(second, 'History');
    await expect(sessionRows(second)).toContainText([/9 May[^]*5 shots/]);

    const api = await apiAs(server.url, credentials);
    const sessions = async () => (await (await api('/sessions')).json()).items;
    const [{ id, source }] = await sessions();
    expect(source).toBe('import');
    const chunk = async (seq) =>
        decodeChunk(new Uint8Array(await (await api(`/sessions/${id}/chunks/wrist/${seq}`)).arrayBuffer()));
    await expect(async () => expect([...(await chunk(0)), ...(await chunk(1))]).toEqual(NETS)).toPass();

    await openTab(second, 'Settings');
    await button(second, 'Export my data').click();
    const exported = testInfo.outputPath('wrist.csv');
    writeFileSync(exported, unzipSync(await downloadFrom(button(second, 'Export')))[`samples/${id}/wrist.csv`]);
    const options = ['--json', '--type', 'batting', '--mount', 'wrist', exported];
    const analysed = JSON.parse(execFileSync('npm', ['run', '--silent', 'analyse', '--', ...options], { encoding: 'utf8' }));
    const swingsOf = ({ events }) => events.map(({ peakAtMs, peakSpeedKmh, technique }) => ({ peakAtMs, peakSpeedKmh, technique }));
    expect(swingsOf(analysed)).toEqual(swingsOf(await (await api(`/sessions/${id}`)).json()));

    const folder = testInfo.outputPath('unzipped');
    mkdirSync(folder, { recursive: true });
    for (const [name, content] of Object.entries(WATCH_FILES)) writeFileSync(`${folder}/${name}`, content);
    await openTab(second, 'Home');
    await openImport(second);
    await chooseFiles(second, folder, 'Choose a folder');
    await button(second, 'Import').click();
    await expect(text(second, /imported before/)).toBeVisible();
    await expect(second).toHaveURL(new RegExp(id));
    expect(await sessions()).toHaveLength(1);
});
