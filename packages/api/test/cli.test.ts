import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { killLeftovers, runCli, spawnServer } from './support/cli';
import { createPostgresDatabase, TEST_DATABASE_URL } from './support/database';
import { newEmail, PASSWORD } from './support/server';

const SLOW_MS = 180_000;
const DATA_DIR = mkdtempSync(join(tmpdir(), 'cricket-cli-'));
afterEach(killLeftovers);
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

type Server = Awaited<ReturnType<typeof spawnServer>>;
const signUp = async ({ http }: Server, email: string) =>
    (await http.post('/api/auth/signup').send({ email, password: PASSWORD, role: 'player' }).expect(201)).body;
const signIn = ({ http }: Server, email: string, password = PASSWORD) => http.post('/api/auth/signin').send({ email, password });

test('a wrong setting stops the start, by name', async () => {
    expect(await runCli(['serve'], { DATA_DIR, PORT: 'x' }).ended).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^PORT must/),
    });
});

test(
    'the embedded database survives a kill, refuses a second server, takes operator commands and closes on SIGTERM',
    async () => {
        const email = newEmail();
        const killed = await spawnServer({ DATA_DIR });
        const { accessToken } = await signUp(killed, email);
        await killed.stop('SIGKILL');

        const server = await spawnServer({ DATA_DIR });
        const profile = await server.http.get('/api/profile').auth(accessToken, { type: 'bearer' });
        expect(profile.body.error.code).toBe('profile_missing');

        const second = runCli(['serve'], { DATA_DIR });
        const code = (await runCli(['reset-code', email.toUpperCase()], { DATA_DIR }).ended).stdout.trim();
        await server.http.post('/api/auth/reset/confirm').send({ email, code, password: 'a new one 9' }).expect(204);
        expect(await second.ended).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('in use by another server') });
        await signIn(server, email, 'a new one 9').expect(200);

        expect((await server.stop('SIGTERM')).exitCode).toBe(0);
        expect(readdirSync(DATA_DIR)).toEqual(['postgres']);
        expect(await runCli(['reset-code', email], { DATA_DIR }).ended).toMatchObject({
            exitCode: 0,
            stdout: expect.stringMatching(/^\w{8}\n$/),
        });
    },
    SLOW_MS
);

test(
    'marking a database as restored expires the cursors that phones hold',
    async () => {
        const before = await spawnServer({ DATA_DIR });
        const { accessToken } = await signUp(before, newEmail());
        const list = ({ http }: Server, query = {}) => http.get('/api/sessions').query(query).auth(accessToken, { type: 'bearer' });
        const { cursor } = (await list(before).expect(200)).body;
        await list(before, { cursor }).expect(200);
        await before.stop('SIGTERM');

        expect((await runCli(['mark-restored'], { DATA_DIR: join(DATA_DIR, 'mistyped') }).ended).exitCode).toBe(1);
        expect((await runCli(['mark-restored'], { DATA_DIR }).ended).exitCode).toBe(0);
        await list(await spawnServer({ DATA_DIR }), { cursor }).expect(409);
    },
    SLOW_MS
);

(TEST_DATABASE_URL ? test : test.skip)(
    'two servers on one PostgreSQL migrate together and share sign-ins and throttles',
    async () => {
        const database = await createPostgresDatabase();
        try {
            const [a, b] = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: database.url })));
            const email = newEmail();
            const { accessToken, refreshToken } = await signUp(a, email);
            for (let i = 0; i < 10; i++) await signIn(i % 2 ? a : b, email, 'a wrong guess').expect(401);
            await signIn(a, email).expect(429);

            await a.stop('SIGKILL');
            await b.http.get('/api/profile').auth(accessToken, { type: 'bearer' }).expect(404);
            await b.http.post('/api/auth/refresh').send({ refreshToken }).expect(200);
            expect((await b.stop('SIGTERM')).exitCode).toBe(0);
        } finally {
            await database.drop();
        }
    },
    SLOW_MS
);
