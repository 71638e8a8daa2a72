import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import supertest from 'supertest';
import { loadConfig } from '../src/config/settings';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { openContext } from '../src/services/context';
import { createPostgresDatabase, TEST_DATABASE_URL } from './support/database';
import { email, refreshTokens, replies, rows, writeReleasedDatabase, writeReleasedFolder } from './support/released';
import { PASSWORD } from './support/server';
import { aChunk } from './support/uploads';

const undo: (() => unknown)[] = [];
afterAll(async () => {
    for (const step of undo.reverse()) await step();
});

/** Gives the settings for a server on it. */
async function createReleasedDatabase(): Promise<Record<string, string>> {
    const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'cricket-upgrade-'));
    undo.push(() => fs.rmSync(DATA_DIR, { recursive: true }));
    if (!TEST_DATABASE_URL) {
        await writeReleasedFolder(DATA_DIR);
        return { DATA_DIR };
    }
    const { url, drop } = await createPostgresDatabase();
    undo.push(drop);
    const client = new pg.Client(url);
    await client.connect();
    await writeReleasedDatabase(async (script) => [await client.query(script)].flat().at(-1)?.rows ?? []);
    await client.end();
    return { DATA_DIR, DATABASE_URL: url };
}

test('a database from version 1.0.0 opens whole, and its phones carry on', async () => {
    const context = await openContext(loadConfig({ PORT: '0', ...(await createReleasedDatabase()) }), {
        log: createLogger('silent'),
    });
    const { url, stop } = await startServer(context);
    undo.push(context.close, stop);
    const refresh = (name: string) => supertest(url).post('/api/auth/refresh').send({ refreshToken: refreshTokens[name] });
    const resume = async (name: string) =>
        supertest.agent(url).auth((await refresh(name).expect(200)).body.accessToken, { type: 'bearer' });
    const [player, coach, formerCoach] = [await resume('player'), await resume('coach'), await resume('formerCoach')];

    for (const [path, reply] of Object.entries<object>(replies)) {
        expect({ [path]: (await player.get(`/api${path}`)).body }).toMatchObject({ [path]: reply });
    }
    for (const { session_id, seq } of rows.sample_chunks) {
        const chunk = await coach.get(`/api/sessions/${session_id}/chunks/bat/${seq}`).responseType('blob').expect(200);
        expect(chunk.body.equals(aChunk(7, seq))).toBe(true);
    }
    await supertest(url).post('/api/auth/signin').send({ email, password: PASSWORD }).expect(200);
    expect((await refresh('deleted')).body.error.code).toBe('account_deleted');

    const [{ session_id: id, edit_id: editId }] = rows.applied_edits;
    await formerCoach.get(`/api/sessions/${id}`).expect(404);
    await player.patch(`/api/sessions/${rows.deleted_sessions[0].session_id}`).send({ label: 'Late' }).expect(410);
    await player.patch(`/api/sessions/${id}`).send({ editId, label: 'Repeated' }).expect(200);
    await player.patch(`/api/sessions/${id}`).send({ missedDeliveries: 1 }).expect(200);
    const players = [{ playerId: replies['/profile'].id, cursor: replies['/sessions'].cursor }];
    expect((await coach.post('/api/sync/sessions').send({ players })).body.pages).toMatchObject([
        { page: { items: [{ id, label: 'নেট', missedDeliveries: 1 }], deletedIds: [] } },
    ]);
});
