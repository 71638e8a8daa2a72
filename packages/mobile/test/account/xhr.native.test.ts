// The client on React Native's own XMLHttpRequest, over a fake of Android's networking module.
import { expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter } from 'react-native';

const mockSendRequest = jest.fn();
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
    sendRequest: mockSendRequest,
    addListener() {},
    removeListeners() {},
}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
    jest.requireActual('react-native/Libraries/Network/RCTNetworking.android')
);
// axios looks for XMLHttpRequest as it loads.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { createSend } = jest.requireActual('../../src/services/api/http');
const { createUserApi } = jest.requireActual('../../src/services/api/userApi');

const api = createUserApi(createSend('https://club.example'));
const JSON_TYPE = { 'Content-Type': 'application/json; charset=utf-8' };

/** Answers the next request with the events of NetworkingModule.kt, and returns what it was given. */
function answer({ status, headers = {}, body = '', error = null }) {
    const sent = {};
    mockSendRequest.mockImplementationOnce((method, url, id, requestHeaders, data, _type, _incremental, timeout) => {
        Object.assign(sent, { method, url, headers: Object.fromEntries(requestHeaders), data, timeout });
        const receipt = { 'Cricket-Receipt': `${sent.headers['cricket-request']} ${status}` };
        setTimeout(() => {
            if (status) DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, { ...headers, ...receipt }, url]);
            if (body) DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
            DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, error]);
        });
    });
    return sent;
}

test('a chunk reaches the native side as its own bytes, with a type and a timeout', async () => {
    const sent = answer({ status: 204 });
    await api.sessions.uploadChunks('abc', [{ sensorId: 'bat', seq: 3, gzipped: Uint8Array.of(1, 0, 255, 139, 5).subarray(1, 4) }]);
    expect(sent).toMatchObject({
        method: 'POST',
        url: 'https://club.example/api/sessions/abc/chunks',
        headers: { 'content-type': 'application/octet-stream' },
        data: { base64: 'AwMAAwAAAGJhdAD/iw==' },
        timeout: 60_000,
    });
});

test("a held pull's beats are heard as they arrive, and its reply is still read", async () => {
    const sent = new Promise((resolve) => mockSendRequest.mockImplementationOnce((...args) => resolve(args)));
    const onBytes = jest.fn();
    const reply = api.sync.pull({ waitSec: 240, beatSec: 5 }, onBytes);
    const [, url, id, headers, , , isIncremental] = await sent;
    const receipt = { 'Cricket-Receipt': `${Object.fromEntries(headers)['cricket-request']} 200` };
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, { ...JSON_TYPE, ...receipt }, url]);
    DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [id, '\n', 1, -1]);
    expect([isIncremental, onBytes.mock.calls.length]).toEqual([true, 1]);
    DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [id, '{"version":"a"}', 16, -1]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
    expect(await reply).toEqual({ version: 'a' });
});

test('a refusal carries its code and Retry-After', async () => {
    const body = JSON.stringify({ error: { code: 'too_often', message: 'Wait' } });
    answer({ status: 429, headers: { ...JSON_TYPE, 'Retry-After': '7' }, body });
    await expect(api.links.list()).rejects.toMatchObject({ code: 'too_often', details: { retryAfterMs: 7000 } });
});

test.each([
    ['a timeout', { error: 'timeout' }],
    ['a body cut off by an error', { status: 201, headers: JSON_TYPE, error: 'unexpected end of stream' }],
    ['a body cut off by an error with no message', { status: 201, headers: JSON_TYPE }],
    ['a Wi-Fi login page', { status: 200, headers: { 'Content-Type': 'text/html' }, body: '<h1>Welcome</h1>' }],
])('%s does not pass for a stored upload', async (_name, reply) => {
    const sent = answer(reply);
    await expect(api.sessions.upload({ id: 'abc' })).rejects.toMatchObject({ code: 'unreachable', isTransient: true });
    expect(sent).toMatchObject({ headers: { 'content-type': 'application/json' }, data: { string: '{"id":"abc"}' } });
});
