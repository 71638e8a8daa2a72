import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { type Network, Phone, signUp } from './phone';

const JSON_TYPE = { 'Content-Type': 'application/json' };
const LIES = [
    ['200 and no body', 200, {}, ''],
    ['204', 204, {}, ''],
    ['an empty object', 200, JSON_TYPE, '{}'],
    ['an empty list', 200, JSON_TYPE, '{"items":[],"deleted":[],"hasMore":false,"cursor":"x"}'],
    ['a stored 410', 410, JSON_TYPE, '{"error":{"code":"deleted","message":"Deleted"}}'],
] as const;

let server: TestServer;
let lie: (typeof LIES)[number];
const proxy = createServer((request, response) => request.resume().on('end', () => response.writeHead(lie[1], lie[2]).end(lie[3])));
const lyingTo =
    (routes: RegExp): Network =>
    (route, deliver, request) =>
        routes.test(route)
            ? createSend(`http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, { proxy: false })(request)
            : deliver();

beforeAll(async () => {
    server = await startTestServer();
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => {
    proxy.closeAllConnections();
    proxy.close();
    return server.close();
});

test.each(LIES)('a proxy that answers %s stores, deletes and lists nothing', async (...given) => {
    lie = given.slice(0, 4);
    const batter = await signUp(server.url, 'player', 'Sample Batter');
    const phone = await new Phone().signIn(batter);
    const unwanted = await phone.record();
    await phone.settle();

    phone.network = lyingTo(/./);
    const { id, chunks } = await phone.record();
    await phone.sync.deleteSession(unwanted.id);
    await phone.sync.refresh();
    expect(await phone.list()).toMatchObject([{ id, syncState: 'local' }]);
    expect((await phone.sync.countQueue(phone.ownerId)).pending).toBe(2);

    phone.network = lyingTo(/chunks/);
    await phone.sync.refresh();
    expect(await phone.list()).toMatchObject([{ id, syncState: 'syncing' }]);

    await phone.sync.close(phone.ownerId, 'unsynced');
    await phone.signIn(batter);
    await phone.settle();
    expect((await batter.api.sessions.list({})).items).toMatchObject([{ id }]);
    for (const { sensorId, seq } of chunks) {
        const url = `/sessions/${id}/chunks/${sensorId}/${seq}`;
        expect((await batter.send({ url, responseType: 'arraybuffer' })).status).toBe(200);
    }
    await phone.sync.close(phone.ownerId, 'everything');
});
