import { statfsSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { NO_TIMERS, Phone, signUp, until, type User } from './phone';

let server: TestServer;
let batter: User;
let phone: Phone;
let laterMs = 0;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    batter = await signUp(server.url, 'player', 'Sample Batter');
    phone = await new Phone({ ...NO_TIMERS, monotonic: () => performance.now() + laterMs }).signIn(batter);
    await phone.settle();
});
afterEach(async () => {
    await phone.sync.close(phone.ownerId, 'everything');
    expect(phone.errors).toEqual([]);
});

const idsOnServer = async () => (await batter.api.sessions.list({})).items.map(({ id }) => id);

async function expectSamplesOnServer({ id, chunks }: Awaited<ReturnType<Phone['record']>>): Promise<void> {
    for (const { sensorId, seq, bytes } of chunks) {
        const { data } = await batter.send<Buffer>({
            url: `/sessions/${id}/chunks/${sensorId}/${seq}`,
            responseType: 'arraybuffer',
        });
        expect(new Uint8Array(data)).toEqual(bytes);
    }
}

test('samples wait on the phone while the server is low on disk, and sessions and deletes go on', async () => {
    const { config } = server.context;
    const { bavail, bsize } = statfsSync(config.dataDir);
    config.reserveBytes = 2 * bavail * bsize;
    const answered = new Promise<void>((resolve) => {
        phone.network = (route, deliver) => deliver().finally(() => route.includes('/chunks') && resolve());
    });
    const deleted = await phone.record();
    await answered;
    const kept = await phone.record();
    await phone.sync.deleteSession(deleted.id);
    await until(async () => String(await idsOnServer()) === kept.id);
    expect((await phone.list())[0].syncState).not.toBe('synced');

    config.reserveBytes = null;
    // Past the server's Retry-After.
    laterMs += 61_000;
    await phone.settle();
    await expectSamplesOnServer(kept);
});

test('a session past the account’s limit names it, and goes up whole on Retry once the limit is raised', async () => {
    const { limits } = server.context.config;
    limits.sessions = 0;
    const session = await phone.record();
    await phone.settle();
    expect(await phone.list()).toMatchObject([{ syncState: 'failed' }]);
    expect(phone.sync.status.get().failure?.message).toContain('limit of 0 sessions');

    limits.sessions = 10;
    await phone.sync.retry();
    await phone.settle();
    await expectSamplesOnServer(session);
});
