import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { create } from 'tar';
import { loadConfig } from '../src/config/settings';
import { packStoreAt } from '../src/db/samples/open';
import { openContext } from '../src/services/context';
import { streamChunks } from '../src/services/samples.service';
import { failure, type Server, type Settings, useCli } from './support/cli';
import { email, replies, rows, writeReleasedFolder } from './support/released';
import { HAS_S3, keysIn, s3Settings } from './support/stores';
import { aChunk, hasItsSamples, recordWithSamples } from './support/uploads';

const SLOW_MS = 300_000;
const SENSORS = 8;
const SEQS = 700;
const cli = useCli();
const [{ session_id: sessionId }] = rows.sample_chunks;

const keysOf = (settings: Settings) => keysIn(packStoreAt(loadConfig(settings).samples, settings.DATA_DIR));

async function expectReleasedClub(server: Server): Promise<void> {
    const http = await server.signIn(email);
    const { items } = replies['/sessions'];
    expect((await http.get('/api/sessions')).body).toMatchObject({ items });
    for (const { session_id, seq } of rows.sample_chunks) {
        const chunk = await http.get(`/api/sessions/${session_id}/chunks/bat/${seq}`).responseType('blob').expect(200);
        expect(chunk.body.equals(aChunk(7, seq))).toBe(true);
    }
}

let released: string;
beforeAll(async () => {
    released = cli.newPath();
    await writeReleasedFolder(
        released,
        `insert into sample_chunks
         select '${sessionId}', 'more-' || sensor, seq, '', convert_to(sensor || ' ' || seq, 'UTF8')
         from generate_series(1, ${SENSORS}) sensor, generate_series(0, ${SEQS - 1}) seq`
    );
}, SLOW_MS);

test(
    'the samples of a 1.0.0 data folder leave its database whole, through kills, and can be read meanwhile',
    async () => {
        const settings = cli.onNewMachine();
        fs.cpSync(released, settings.DATA_DIR, { recursive: true });
        for (const packs of [1, 10, 20]) {
            const victim = await cli.serve(settings);
            while ((await keysOf(settings)).length < packs) await sleep(10);
            await victim.stop('SIGKILL');
        }
        const server = await cli.serve(settings);
        await expectReleasedClub(server);
        while (!server.output.stdout.includes('samples moved')) await sleep(50);
        await expectReleasedClub(server);
        await server.stop('SIGTERM');

        const context = await openContext(loadConfig(settings));
        try {
            expect(await context.db.selectFrom('sampleChunks').select('seq').execute()).toEqual([]);
            const moved = [];
            for await (const { sensorId, gzipped } of streamChunks(context, sessionId)) {
                if (sensorId !== 'bat') moved.push(String(Buffer.from(gzipped)));
            }
            expect(moved).toEqual(Array.from({ length: SENSORS * SEQS }, (_, n) => `${1 + Math.floor(n / SEQS)} ${n % SEQS}`));
        } finally {
            await context.close();
        }
    },
    SLOW_MS
);

test(
    'a 1.0.0 backup restores whole',
    async () => {
        const [settings, file] = [cli.onNewMachine(), cli.newPath()];
        const manifest = { product: 'cricket-sensor-analytics', format: 1, takenAt: new Date() };
        fs.writeFileSync(join(released, 'backup.json'), JSON.stringify(manifest));
        create({ cwd: released, file, gzip: { level: 1 }, portable: true, sync: true }, ['backup.json', 'postgres']);
        await cli.succeed(['restore', file], settings);
        await expectReleasedClub(await cli.serve(settings));
    },
    SLOW_MS
);

(HAS_S3 ? test : test.skip)(
    'a club moves from its folder to an S3 store, must then name it, and comes back through a backup',
    async () => {
        const [inFolder, file] = [{ DATA_DIR: (await cli.onEmbedded()).DATA_DIR }, cli.newPath()];
        const inS3 = { ...inFolder, ...s3Settings() };
        const before = await cli.serve(inFolder);
        const player = await before.join('player');
        const session = await recordWithSamples(player.http);
        await before.stop('SIGTERM');

        expect(await cli.run(['serve'], { ...inS3, S3_SECRET_KEY: 'mistyped' })).toMatchObject(failure('SignatureDoesNotMatch'));
        const moved = await cli.serve(inS3);
        expect(await hasItsSamples(moved.as(player), session)).toBe(true);
        expect([(await keysOf(inFolder)).length, (await keysOf(inS3)).length]).toEqual([0, 1]);
        await cli.succeed(['backup', file], inS3);
        await moved.stop('SIGTERM');

        expect(await cli.run(['serve'], inFolder)).toMatchObject(failure('Set S3_URL'));
        await cli.succeed(['restore', file], inFolder);
        expect(await hasItsSamples(await (await cli.serve(inFolder)).signIn(player.email), session)).toBe(true);
    },
    SLOW_MS
);

(HAS_S3 ? test : test.skip)(
    'an S3 store is listed past its first page',
    async () => {
        const store = packStoreAt(loadConfig(s3Settings()).samples, '');
        const keys = Array.from({ length: 1010 }, (_, n) => `${sessionId.slice(0, 2)}/${sessionId}/s${n}.0.1.${'0'.repeat(20)}`);
        for (let at = 0; at < keys.length; at += 10)
            await Promise.all(keys.slice(at, at + 10).map((key) => store.put(key, aChunk())));
        expect((await keysIn(store)).sort()).toEqual(keys.sort());
    },
    SLOW_MS
);
