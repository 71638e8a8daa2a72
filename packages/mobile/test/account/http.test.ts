import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { anUpload } from '../../../api/test/support/uploads';
import { createSend } from '../../src/services/api/http';
import { createUserApi } from '../../src/services/api/userApi';

let answer: RequestListener;
const server = createServer((request, response) => answer(request, response));
const signed = (request, status: number) => ({ 'Cricket-Receipt': `${request.headers['cricket-request']} ${status}` });
const apiWith = (timeout = 10_000) =>
    createUserApi(createSend(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, { timeout, proxy: false }));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
    server.closeAllConnections();
    server.close();
});

test('a chunk is sent as exactly its own bytes', async () => {
    let received;
    answer = async (request, response) => {
        received = [request.url, request.headers['content-type'], [...(await buffer(request))]];
        response.writeHead(204, signed(request, 204)).end();
    };
    await apiWith().sessions.uploadChunks('abc', [
        { sensorId: 'bat', seq: 3, gzipped: Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 3) },
    ]);
    expect(received).toEqual(['/api/sessions/abc/chunks', 'application/octet-stream', [3, 3, 0, 2, 0, 0, 0, 98, 97, 116, 2, 3]]);
});

test('a refusal carries its code and Retry-After', async () => {
    answer = (request, response) =>
        response
            .writeHead(429, { ...signed(request, 429), 'Retry-After': '7' })
            .end(JSON.stringify({ error: { code: 'too_often', message: 'Wait' } }));
    await expect(apiWith().links.list()).rejects.toMatchObject({ code: 'too_often', details: { status: 429, retryAfterMs: 7000 } });
});

test('a reply that lost its body is not taken for an empty one', async () => {
    answer = (request, response) => response.writeHead(200, signed(request, 200)).end();
    await expect(apiWith().sessions.upload(anUpload())).resolves.toBeNull();
    answer = (request, response) =>
        response.writeHead(200, { ...signed(request, 200), 'Content-Type': 'application/json; charset=utf-8' }).end();
    await expect(apiWith().sessions.upload(anUpload())).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
    ["another request's receipt", () => ({ 'Cricket-Receipt': 'earlier 204' })],
    ['the receipt of a refusal', (request) => signed(request, 500)],
])('a success with %s is not believed', async (_name, headers) => {
    answer = (request, response) => response.writeHead(204, headers(request)).end();
    await expect(apiWith().sessions.remove('abc')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a silent server times out', async () => {
    answer = () => undefined;
    await expect(apiWith(50).links.list()).rejects.toMatchObject({ code: 'unreachable', isTransient: true });
});
