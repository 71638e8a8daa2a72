import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { systemClock } from '../../src/services/clock';
import { Phone, PULL, signUp, until } from './phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a phone with chunks to send gives them the connection of its held pull, and still follows', async () => {
    const batter = await signUp(server.url, 'player', 'Sample Batter');
    const phone = new Phone(systemClock);
    let held = 0;
    let letChunksThrough = () => {};
    const chunksMayGo = new Promise<void>((resolve) => (letChunksThrough = resolve));
    phone.network = (route, deliver, request) => {
        if (route.includes('/chunks/')) return chunksMayGo.then(deliver);
        if (route !== PULL || !request.data.waitSec) return deliver();
        held++;
        return deliver().finally(() => held--);
    };
    phone.sync.setForeground(true);
    await phone.signIn(batter);
    await until(() => held === 1);

    await phone.record();
    const askedBefore = phone.routes.length;
    await until(() => phone.routes.slice(askedBefore).filter((route) => route === PULL).length >= 3 && held === 0);
    await batter.api.sessions.upload(anUpload());
    await until(async () => (await phone.list()).length === 2);
    expect(held).toBe(0);

    letChunksThrough();
    await until(() => held === 1 && phone.sync.status.get().pending === 0);
    await phone.sync.close(phone.ownerId, 'everything');
});
