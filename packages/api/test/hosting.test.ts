import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import supertest from 'supertest';
import { loadConfig } from '../src/config/settings';
import { startServer } from '../src/server';
import { loopbackCertificate } from './support/certificate';
import { newEmail, startTestServer, type TestServer } from './support/server';
import { anUpload, eventsAt } from './support/uploads';

const dir = mkdtempSync(join(tmpdir(), 'cricket-web-'));
let server: TestServer;
beforeAll(async () => {
    writeFileSync(join(dir, 'index.html'), '<html><head></head><body>app</body></html>');
    writeFileSync(join(dir, 'sqlite.wasm'), '');
    server = await startTestServer({ WEB_DIR: dir, SIMULATOR: '1', TRUST_PROXY: 'loopback' });
});
afterAll(async () => {
    await server.close();
    rmSync(dir, { recursive: true });
});

/** A second listener on the same database, with other settings. */
async function withSettings(
    settings: Record<string, string>,
    use: (http: ReturnType<typeof supertest>, url: URL) => PromiseLike<unknown>
) {
    const other = await startServer({
        ...server.context,
        config: loadConfig({ PORT: '0', WEB_DIR: dir, DATA_DIR: server.context.config.dataDir, ...settings }),
    });
    try {
        await use(supertest(other.url), new URL(other.url));
    } finally {
        await other.stop();
    }
}

describe('settings', () => {
    test.each([
        ['PORT', 'eighty'],
        ['PORT', '70000'],
        ['DATABASE_URL', 'mysql://club:hunter2@db'],
        ['SMTP_URL', 'hunter2'],
        ['SIMULATOR', 'yes'],
        ['TRUST_PROXY', 'everyone'],
        ['TRUST_PROXY', '1'],
        ['CORS_ORIGINS', '*'],
        ['LOG_LEVEL', 'loud'],
        ['TLS_CERT', join(dir, 'missing.pem')],
        ['HOST', '0.0.0.0'],
        ['DATA_DIR', '~/cricket'],
        ['DATA_DIR', '$HOME/cricket'],
        ['DATA_DIR', 'C:\new'],
        ['WEB_DIR', join(dir, 'missing')],
        ['SMTP_URL', 'smtp://'],
    ])('%s=%s is refused by name', (name, value) => {
        expect(() => loadConfig({ [name]: value })).toThrow(name);
        expect(() => loadConfig({ [name]: value })).not.toThrow('hunter2');
    });

    test('an empty value is the default', () => {
        expect(loadConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({ port: 3000, database: { kind: 'folder' } });
    });

    test('without SMTP a reset is left to the operator', () =>
        server.http.post('/api/auth/reset').send({ email: newEmail() }).expect(202, { delivery: 'operator' }));
});

describe('the web app', () => {
    test.each(['/', '/index.html', '/session/live'])('%s gets the page', async (path) => {
        const { text, headers } = await server.http.get(path).expect(200).expect('Content-Type', /html/);
        expect(text).toContain('<meta name="cricket-simulator" content="on"></head>');
        expect(headers['content-security-policy']).toContain("'wasm-unsafe-eval'");
        expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    });

    test('has no simulator unless asked', () =>
        withSettings({}, async (http) => expect((await http.get('/').expect(200)).text).not.toContain('simulator')));

    test('sends the Brotli copy of a file to a browser that takes it', async () => {
        writeFileSync(join(dir, 'app.js'), 'plain');
        writeFileSync(join(dir, 'app.js.br'), brotliCompressSync('packed'));
        const get = (encodings: string) => server.http.get('/app.js').set('Accept-Encoding', encodings);
        await get('gzip, br')
            .expect('Content-Type', /javascript/)
            .expect('Vary', 'Accept-Encoding')
            .expect(200, 'packed');
        await get('gzip').expect(200, 'plain');
    });

    test('serves files, and never the page in place of a file or an API route', async () => {
        await server.http.get('/sqlite.wasm').expect(200).expect('Content-Type', 'application/wasm');
        await server.http.get('/missing.js').expect(404);
        await server.http.get('/%E0%A4%A').expect(400);
        await (await server.signUp()).http.get('/api/nothing').expect(404).expect('Content-Type', /json/);
    });
});

test("the API's replies are never cached or run, and long ones are compressed", async () => {
    const { http } = await server.signUp();
    const upload = anUpload({ events: eventsAt(Array(20).fill(50)) });
    await http.post('/api/sessions').send(upload).expect(201);
    const session = await http.get(`/api/sessions/${upload.id}`).expect(200).expect('Content-Encoding', 'gzip');
    expect(session.body).toMatchObject(upload);
    for (const { headers } of [session, await server.http.get('/api/profile').expect(401)]) {
        expect(headers).toMatchObject({
            'cache-control': 'no-store',
            'content-security-policy': expect.stringContaining("default-src 'none'"),
            'strict-transport-security': expect.stringContaining('max-age'),
            'x-content-type-options': 'nosniff',
        });
        expect(headers).not.toHaveProperty('x-powered-by');
    }
});

describe('encryption in transit', () => {
    const forwarded = (protocol: string) => ({ 'X-Forwarded-For': '203.0.113.7', 'X-Forwarded-Proto': protocol });

    test('behind a proxy, plain HTTP from another machine gets only the health check', async () => {
        await server.http.get('/').set(forwarded('https')).expect(200);
        expect((await server.http.get('/').set(forwarded('http')).expect(403)).body.error.code).toBe('https_required');
        await server.http.post('/api/auth/signin').set(forwarded('http')).expect(403);
        await server.http.get('/api/health').set(forwarded('http')).expect(200);
    });

    test('a proxy that is not trusted cannot pass plain HTTP off as local', () =>
        withSettings({}, async (http) => {
            await http.post('/api/auth/signin').set(forwarded('http')).expect(403);
            await http.get('/').set('X-Forwarded-For', '127.0.0.1, 203.0.113.7').expect(403);
            await http.get('/').set('X-Forwarded-For', '127.0.0.1').expect(200);
            await http.get('/').set(forwarded('https')).expect(200);
        }));

    test('development allows plain HTTP', () =>
        withSettings({ TRUST_PROXY: 'loopback', ALLOW_PLAIN_HTTP: '1' }, (http) =>
            http.get('/').set(forwarded('http')).expect(200)
        ));

    const [cert, key] = [join(dir, 'cert.pem'), join(dir, 'key.pem')];
    const pem = loopbackCertificate();
    beforeAll(() => {
        writeFileSync(cert, pem.cert);
        writeFileSync(key, pem.key);
    });

    test('the server takes a certificate', async () => {
        await withSettings({ TLS_CERT: cert, TLS_KEY: key }, (http) => http.get('/api/health').ca(pem.cert).expect(200));
        expect(() => loadConfig({ TLS_CERT: cert })).toThrow('TLS_KEY');
        expect(() => loadConfig({ TLS_CERT: key, TLS_KEY: cert })).toThrow('PEM');
    });

    test('a stop closes a connection that never starts its handshake', async () => {
        const silent = new Socket();
        const closed = once(silent, 'close');
        await withSettings({ TLS_CERT: cert, TLS_KEY: key }, async (http, { port, hostname }) => {
            await once(silent.connect(Number(port), hostname).resume(), 'connect');
            await http.get('/api/health').ca(pem.cert).expect(200);
        });
        await closed;
        expect(silent.readableEnded).toBe(true);
    });
});
