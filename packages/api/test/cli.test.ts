import { once } from 'node:events';
import { readdirSync, renameSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { databaseIn } from '../src/db/dataFolder';
import { failure, POSIX, useCli } from './support/cli';
import { TEST_DATABASE_URL } from './support/database';
import { newEmail, PASSWORD } from './support/server';
import { anUpload } from './support/uploads';

const SLOW_MS = 180_000;
const cli = useCli();

test('it explains itself, and names what is wrong', async () => {
    expect(await cli.succeed(['--version'])).toMatch(/^\d+\.\d+\.\d+$/);
    expect(await cli.succeed(['--help'])).toMatch(/backup <file>.*restore <file>.*DATA_DIR/s);
    expect(await cli.run(['backpu'])).toMatchObject(failure("unknown command 'backpu'"));
    expect(await cli.run(['restore'])).toMatchObject(failure("missing required argument 'file'"));
    expect(await cli.run(['serve'], { PORT: 'x' })).toMatchObject(failure('PORT must'));

    const file = cli.newPath();
    writeFileSync(file, '');
    expect(await cli.run(['serve'], { DATA_DIR: file })).toMatchObject(failure('DATA_DIR must be a writable folder'));
    expect(await cli.run(['reset-code', newEmail()], cli.onNewMachine())).toMatchObject(failure('holds no database'));
});

test(
    'the embedded database survives a kill, refuses a second server, takes operator commands and closes on SIGTERM',
    async () => {
        const settings = cli.onNewMachine();
        const killed = await cli.serve(settings);
        const { email, ...tokens } = await killed.join('player');
        await killed.stop('SIGKILL');
        // After a reboot, another program may have the killed server's process id.
        const owner = join(
            settings.DATA_DIR,
            readdirSync(settings.DATA_DIR).find((name) => /^owner-.*@\d+-\d+$/.test(name))
        );
        renameSync(owner, owner.replace(/\d+(?=-\d+$)/, String(process.pid)));

        const server = await cli.serve(settings);
        await server.as(tokens).get('/api/profile').expect(200);

        const second = cli.run(['serve'], settings);
        const code = await cli.succeed(['reset-code', email.toUpperCase()], settings);
        await server.http.post('/api/auth/reset/confirm').send({ email, code, password: 'a new one 9' }).expect(204);
        expect(await cli.run(['reset-code', newEmail()], settings)).toMatchObject(failure('No account has that email'));
        expect(await second).toMatchObject(failure('in use by another server'));
        await server.signIn(email, 'a new one 9');

        if (!POSIX) return;
        // The server has taken this request by the time it asks for the body.
        const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
        const underWay = request(`${server.url}/api/auth/signup`, { method: 'POST', headers });
        await once(underWay, 'continue');
        const stopped = server.stop('SIGTERM');
        underWay.end(JSON.stringify({ email: newEmail(), password: PASSWORD, role: 'player' }));
        expect((await once(underWay, 'response'))[0].resume().statusCode).toBe(201);
        expect((await stopped).exitCode).toBe(0);

        expect(readdirSync(settings.DATA_DIR)).toEqual(['backups', 'postgres', 'revocations.log']);
        expect(await cli.succeed(['reset-code', email], settings)).toMatch(/^\w{8}$/);
    },
    SLOW_MS
);

(POSIX ? test : test.skip)(
    'a server that is suspended, or deep in a long statement, keeps its folder',
    async () => {
        const settings = await cli.onEmbedded();
        const server = await cli.serve(settings);
        const { email } = await server.join('player');

        server.signal('SIGSTOP');
        const others = await Promise.all([cli.run(['backup', cli.newPath()], settings), cli.run(['reset-code', email], settings)]);
        server.signal('SIGCONT');
        for (const other of others) expect(other).toMatchObject(failure('in use by another server'));
        await server.signIn(email);
    },
    SLOW_MS
);

test(
    'a full disk stops the server with nothing acknowledged lost, and a damaged database is named',
    async () => {
        const [settings, DISK_IS_FULL] = [await cli.onEmbedded(), cli.newPath()];
        const NODE_OPTIONS = `--import ${new URL('support/fullDisk.mjs', import.meta.url)}`;
        const server = await cli.serve({ ...settings, DISK_IS_FULL, NODE_OPTIONS });
        const player = await server.join('player');
        const { id } = (await player.http.post('/api/sessions').send(anUpload()).expect(201)).body;

        writeFileSync(DISK_IS_FULL, '');
        await expect(player.http.post('/api/sessions').send(anUpload())).rejects.toMatchObject({ code: 'ECONNRESET' });
        expect(await server.ended).toMatchObject(failure('See that its disk has room'));

        const restarted = await cli.serve(settings);
        expect((await restarted.as(player).get('/api/sessions')).body.items).toMatchObject([{ id }]);
        await restarted.stop('SIGTERM');

        writeFileSync(join(databaseIn(settings.DATA_DIR), 'global/pg_control'), '');
        expect(await cli.run(['serve'], settings)).toMatchObject(failure('does not open'));
    },
    SLOW_MS
);

(TEST_DATABASE_URL ? test : test.skip)('it says why PostgreSQL will not do', async () => {
    const settings = await cli.onPostgres();
    const serveWith = (ending: string) => cli.run(['serve'], { ...settings, DATABASE_URL: settings.DATABASE_URL + ending });
    const refusal = (reason: string) => ({ exitCode: 1, stderr: expect.stringMatching(`^.*DATABASE_URL.*${reason}.*\n$`) });
    expect(await serveWith('_mistyped')).toMatchObject(refusal('does not exist'));
    expect(await serveWith('?options=-c default_transaction_read_only=on')).toMatchObject(refusal('read-only'));
    const latin1 = await cli.onPostgres("encoding LATIN1 locale 'C' template template0");
    expect(await cli.run(['serve'], latin1)).toMatchObject(refusal('UTF8, not LATIN1'));
});

(TEST_DATABASE_URL ? test : test.skip)(
    'two servers on one PostgreSQL migrate together and share sign-ins and throttles',
    async () => {
        const settings = await cli.onPostgres();
        const [a, b] = await Promise.all([cli.serve(settings), cli.serve(settings)]);
        const { email, ...tokens } = await a.join('player');
        await b.as(tokens).get('/api/profile').expect(200);

        for (let i = 0; i < 10; i++) await (i % 2 ? a : b).trySignIn(email, 'a wrong guess').expect(401);
        for (const server of [a, b]) await server.trySignIn(email).expect(429);

        const renewed = (await b.http.post('/api/auth/refresh').send({ refreshToken: tokens.refreshToken }).expect(200)).body;
        await a.as(renewed).get('/api/profile').expect(200);
        await b.http.post('/api/auth/signout').send({ refreshToken: renewed.refreshToken }).expect(204);
        await a.as(renewed).get('/api/profile').expect(401);
        if (POSIX) for (const server of [a, b]) expect((await server.stop('SIGTERM')).exitCode).toBe(0);
    },
    SLOW_MS
);
