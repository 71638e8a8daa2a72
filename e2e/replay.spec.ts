import { readFileSync } from 'node:fs';
import { fileInMemory, readRecording } from '@cricket/shared/recordings';
import { decodeChunk } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';
import { apiAs } from './support/api';
import { button, endSession, expect, openTab, recordFor, shown, signIn, signUp, startSession, test } from './support/fixtures';

const values = ({ ax, ay, az, gx, gy, gz }) => [ax, ay, az, gx, gy, gz].join();

function simulatedRecording(swings) {
    const motion = new SimulatedMotion({ mount: 'bat', seed: 7 });
    const rows = Array.from({ length: swings * 300 }, (_, index) => {
        if (index % 300 === 100) motion.swing({ peakDps: 900 + index / 3, durationMs: 150 });
        return `${index * 10},${values(motion.next())}`;
    });
    return ['t_ms,ax,ay,az,gx,gy,gz', ...rows].join('\n');
}

// REPLAY_CSV and REPLAY_SHOTS run the same journey on a recording of your own.
const shots = Number(process.env.REPLAY_SHOTS ?? 4);
const csv = process.env.REPLAY_CSV ? readFileSync(process.env.REPLAY_CSV, 'utf8') : simulatedRecording(shots);

test('a replayed recording is counted, survives a server restart, and is stored sample for sample', async ({
    page,
    newPhone,
    server,
}) => {
    const sent = [...(await readRecording([fileInMemory('recording.csv', Buffer.from(csv))])).samples];
    test.setTimeout(120_000 + sent.length * 10);
    const credentials = await signUp(page);
    await startSession(page);
    await button(page, 'More').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Replay CSV').click()]);
    await chooser.setFiles({ name: 'recording.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await recordFor(page, Math.ceil(sent.length / 100) + 2);
    await expect(page.getByTestId('live-count')).toHaveText(String(shots));
    await endSession(page);

    const api = await apiAs(server.url, credentials);
    async function storedSamples() {
        const [session] = (await (await api('/sessions')).json()).items;
        const samples = [];
        for (let seq = 0; seq * 10 < session.durationSec - 1; seq++) {
            samples.push(
                ...decodeChunk(new Uint8Array(await (await api(`/sessions/${session.id}/chunks/bat/${seq}`)).arrayBuffer()))
            );
        }
        return samples;
    }
    await expect(storedSamples).toPass({ timeout: 30_000 });
    await server.restart();

    // The mock sensor rests before and after the replay.
    const stored = await storedSamples();
    const opening = sent.slice(0, 5).map(values).join();
    const start = stored.findIndex(
        (_, index) =>
            stored
                .slice(index, index + 5)
                .map(values)
                .join() === opening
    );
    expect(stored.slice(start, start + sent.length).map(values)).toEqual(sent.map(values));

    const second = await newPhone();
    await signIn(second, credentials);
    await openTab(second, 'History');
    await expect(shown(second.getByTestId('session-row')).last()).toContainText(`${shots} shots`);
});
