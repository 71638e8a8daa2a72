// The server beside what it runs on. The tests that need PgBouncer or Caddy run where those are installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import which from 'which';
import { loopbackCertificate } from './support/certificate';
import { failure, useCli } from './support/cli';
import { TEST_DATABASE_URL } from './support/database';
import { newEmail, PASSWORD } from './support/server';

const cli = useCli();
const cleanUps = [];
afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const testIf = (holds: unknown) => (holds ? test : test.skip);
const portOf = (server) => (server.address() as AddressInfo).port;

async function freePort(): Promise<number> {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const port = portOf(probe);
    await once(probe.close(), 'close');
    return port;
}

function newFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), 'cricket-beside-'));
    cleanUps.push(() => rmSync(folder, { recursive: true }));
    return folder;
}

/** Resolves once its log holds `ready`. */
function startProgram(command: string, args: string[], ready: string, env = {}): Promise<void> {
    const child = spawn(command, args, { env });
    const closed = once(child, 'close');
    cleanUps.push(() => (child.kill('SIGKILL'), closed));
    let log = '';
    return new Promise((resolve, reject) => {
        child.stderr.on('data', (data) => (log += data).includes(ready) && resolve());
        void closed.then(() => reject(new Error(log)));
    });
}

test('status says what is wrong, and exits with 1 only then', async () => {
    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onAuth: (_auth, _session, done) => done(new Error('No')),
    });
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    cleanUps.push(() => new Promise((resolve) => smtp.close(resolve)));
    const settings = await cli.onEmbedded();
    const withMail = { ...settings, SMTP_URL: `smtp://club:secret@127.0.0.1:${portOf(smtp.server)}` };
    expect(await cli.run(['status'], cli.onNewMachine())).toMatchObject(failure('does not exist'));

    const server = await cli.serve(withMail);
    const { http } = await server.join('player');
    await http.post('/api/sync/pull').send({ sentAt: new Date().toISOString() }).expect(200);
    await server.http.post('/api/auth/reset').send({ email: newEmail() }).expect(202, { delivery: 'operator' });
    expect(await cli.succeed(['status'], settings)).toMatch(
        /^Server +ok.*\nDisk +ok.*\nBackup +unknown.*\nMail +ok.*\nCertificate +unknown.*\nClock +ok/
    );

    await server.stop('SIGTERM');
    const outcome = { at: new Date().toISOString(), problem: 'The backup failed: the disk is full.', lastGoodAt: null };
    writeFileSync(join(settings.DATA_DIR, 'last-backup.json'), JSON.stringify(outcome));
    const { exitCode, stdout } = await cli.run(['status'], {
        ...withMail,
        MIN_FREE_MB: '1000000000',
        PUBLIC_URL: `https://127.0.0.1:${await freePort()}`,
    });
    expect(exitCode).toBe(1);
    for (const cause of ['Not running', 'Only', 'The backup failed', 'The mail server refused the user name', 'https://127.0.0.1'])
        expect(stdout).toContain(`PROBLEM  ${cause}`);
}, 120_000);

test("a database's private certificate stops the start with what to set", async () => {
    const certificate = loopbackCertificate();
    const database = createServer((socket) =>
        socket.once('data', () =>
            socket.write('S', () => new TLSSocket(socket, { isServer: true, ...certificate }).on('error', () => undefined))
        )
    ).listen(0, '127.0.0.1');
    await once(database, 'listening');
    cleanUps.push(() => database.close());
    const DATABASE_URL = `postgres://club@127.0.0.1:${portOf(database)}/club?sslmode=require`;
    expect(await cli.run([], { DATABASE_URL, DATA_DIR: cli.newPath() })).toMatchObject(failure('sslrootcert='));
});

const pgbouncer = which.sync('pgbouncer', { nothrow: true });
testIf(TEST_DATABASE_URL && pgbouncer)('servers start together, and again, behind PgBouncer in transaction mode', async () => {
    const settings = await cli.onPostgres();
    const url = new URL(settings.DATABASE_URL);
    const [port, ini] = [await freePort(), join(newFolder(), 'pgbouncer.ini')];
    const lines = [
        '[databases]',
        `* = host=${url.hostname} port=${url.port || 5432} user=${url.username}${url.password && ` password=${url.password}`}`,
        '[pgbouncer]',
        'listen_addr = 127.0.0.1',
        `listen_port = ${port}`,
        'unix_socket_dir =',
        'auth_type = any',
        'pool_mode = transaction',
        'server_round_robin = 1',
    ];
    writeFileSync(ini, lines.join('\n'));
    await startProgram(pgbouncer, [...(process.getuid?.() === 0 ? ['-u', 'nobody'] : []), ini], 'process up');
    const pooled = { ...settings, DATABASE_URL: Object.assign(url, { port }).href };

    const [first, second] = await Promise.all([cli.serve(pooled), cli.serve(pooled)]);
    const { email } = await first.join('player');
    await Promise.all([first.stop('SIGTERM'), second.stop('SIGKILL')]);
    await (await cli.serve(pooled)).trySignIn(email).expect(200);
});

const caddy = which.sync('caddy', { nothrow: true });
testIf(caddy)(
    "the recipe's Caddyfile and settings serve HTTPS, with Caddy's own certificate",
    async () => {
        const behindProxy = { ...(await cli.onEmbedded()), TRUST_PROXY: 'loopback' };
        const server = await cli.serve(behindProxy);
        const [folder, PUBLIC_URL] = [newFolder(), `https://127.0.0.1:${await freePort()}`];
        const settings = { ...behindProxy, PUBLIC_URL };
        const site = readFileSync('deploy/Caddyfile', 'utf8')
            .replace('cricket.example.org', PUBLIC_URL)
            .replace('127.0.0.1:3000', new URL(server.url).host);
        const options = [
            'admin off',
            'local_certs',
            'skip_install_trust',
            'auto_https disable_redirects',
            'default_bind 127.0.0.1',
        ];
        writeFileSync(join(folder, 'Caddyfile'), `{\n${options.join('\n')}\n}\n${site}`);
        mkdirSync(join(folder, 'home'));
        await startProgram(caddy, ['run', '--config', join(folder, 'Caddyfile')], 'releasing lock', { HOME: join(folder, 'home') });

        const root = join(folder, 'home/.local/share/caddy/pki/authorities/local/root.crt');
        expect((await cli.run(['status'], settings)).stdout).toMatch(/Certificate +PROBLEM/);
        expect(await cli.succeed(['status'], { ...settings, NODE_EXTRA_CA_CERTS: root })).toMatch(/Certificate +ok/);
        const { body: tokens } = await supertest(PUBLIC_URL)
            .post('/api/auth/signup')
            .ca(readFileSync(root))
            .set('Cricket-Request', 'tag')
            .send({ email: newEmail(), password: PASSWORD, role: 'player' })
            .expect(201)
            .expect('Cricket-Receipt', 'tag 201');

        // A held pull's beats must come through at once.
        const { version } = (await server.as(tokens).post('/api/sync/pull').send({})).body;
        const headers = { authorization: `Bearer ${tokens.accessToken}`, 'content-type': 'application/json' };
        const held = request(`${PUBLIC_URL}/api/sync/pull`, { method: 'POST', headers, ca: readFileSync(root) });
        const [reply] = await once(held.end(JSON.stringify({ version, waitSec: 300, beatSec: 1 })), 'response');
        expect(String(await once(reply, 'data'))).toBe('\n');
        reply.destroy();
    },
    120_000
);
