import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { create, extract } from 'tar';
import { databaseIn } from '../src/db/dataFolder';
import { failure, POSIX, type Server, useCli } from './support/cli';
import { hasItsSamples, recordWithSamples } from './support/uploads';

const SLOW_MS = 180_000;
const cli = useCli();

// Sound backups of one account, made once: `whileServing` during uploads, and `whenStopped` after them.
let settings: { DATA_DIR: string };
let whileServing: string;
let whenStopped: string;
let email: string;
let userId: string;
const stored: string[] = [];

async function sessionsOn(server: Server): Promise<string[]> {
    const { body } = await (await server.signIn(email)).get('/api/sessions?limit=500').expect(200);
    return body.items.map(({ id }: { id: string }) => id).sort();
}

function fileOf(content: string | Buffer): string {
    const file = cli.newPath();
    fs.writeFileSync(file, content);
    return file;
}

async function altered(change: (dir: string) => unknown): Promise<string> {
    const [cwd, file] = [cli.newPath(), cli.newPath()];
    fs.mkdirSync(cwd);
    extract({ cwd, file: whenStopped, sync: true });
    await change(cwd);
    create({ cwd, file, gzip: { level: 1 }, sync: true }, fs.readdirSync(cwd));
    return file;
}

beforeAll(async () => {
    [settings, whileServing, whenStopped] = [await cli.onEmbedded(), cli.newPath(), cli.newPath()];
    const server = await cli.serve(settings);
    const player = await server.join('player');
    ({ email, userId } = player);
    const upload = async () => stored.push((await recordWithSamples(player.http)).id);

    await upload();
    let done = false;
    const backingUp = cli.succeed(['backup', whileServing], settings).finally(() => (done = true));
    while (!done && stored.length < 400) await upload().then(() => sleep(50));
    await backingUp;
    await upload();
    await server.stop('SIGTERM');
    await cli.succeed(['backup', whenStopped], settings);
}, SLOW_MS);

test('a backup is private, replaces no file and leaves nothing half written', async () => {
    if (POSIX) for (const file of [whileServing, whenStopped]) expect(fs.statSync(file).mode & 0o777).toBe(0o600);
    expect(await cli.run(['backup', fileOf('notes')], settings)).toMatchObject(failure('already exists'));
    expect(await cli.run(['backup', join(cli.newPath(), 'club')], settings)).toMatchObject(failure('Could not write the backup'));

    const unwritten = cli.newPath();
    expect(await cli.run(['backup', unwritten], cli.onNewMachine())).toMatchObject(failure('holds no database'));
    expect(fs.readdirSync(dirname(unwritten)).filter((name) => join(dirname(unwritten), name).startsWith(unwritten))).toEqual([]);
});

test(
    'a backup that the running server cannot make says why',
    async () => {
        const copy = cli.onNewMachine();
        fs.cpSync(settings.DATA_DIR, copy.DATA_DIR, { recursive: true });
        const loop = join(databaseIn(copy.DATA_DIR), 'loop');
        await cli.serve(copy);
        fs.symlinkSync(loop, loop);
        expect(await cli.run(['backup', cli.newPath()], copy)).toMatchObject(failure(`(ELOOP at ${loop})`));
    },
    SLOW_MS
);

test('with PostgreSQL, both commands point to what does the job', async () => {
    const DATABASE_URL = 'postgres://unused.invalid/club';
    expect(await cli.run(['backup', cli.newPath()], { DATABASE_URL })).toMatchObject(failure('pg_dump'));
    expect(await cli.run(['restore', whenStopped], { DATABASE_URL })).toMatchObject(failure('pg_restore'));
});

test(
    'a backup taken during uploads restores on a new machine, to a moment between two of them',
    async () => {
        const elsewhere = cli.onNewMachine();
        expect(await cli.succeed(['restore', whileServing], elsewhere)).toContain('Nothing is recorded in');
        const server = await cli.serve(elsewhere);
        const ids = await sessionsOn(server);
        const http = await server.signIn(email);
        // The last may have been caught between its upload and its samples.
        for (const id of stored.slice(0, Math.max(1, ids.length - 1))) expect(await hasItsSamples(http, { id })).toBe(true);
        expect(ids.length).toBeGreaterThan(0);
        expect(ids.length).toBeLessThan(stored.length);
        expect(ids).toEqual(stored.slice(0, ids.length).sort());
    },
    SLOW_MS
);

test(
    'a restore that is refused changes nothing',
    async () => {
        const sound = fs.readFileSync(whenStopped);
        const flipped = (at: number) => fileOf(Buffer.from(sound.map((byte, index) => (index === at ? byte ^ 1 : byte))));
        const damaged = 'is damaged, or is not a backup';
        const refusals: [string[], string][] = [
            [[cli.newPath()], 'ENOENT'],
            [[fileOf('')], damaged],
            [[fileOf('name,runs')], damaged],
            [[fileOf(gzipSync('name,runs'))], damaged],
            [[fileOf(sound.subarray(0, -4))], damaged],
            [[flipped(sound.length >> 1)], damaged],
            [[flipped(sound.length - 6)], damaged],
            [[await altered((dir) => fs.rmSync(join(dir, 'backup.json')))], damaged],
            [[await altered((dir) => fs.rmSync(databaseIn(dir), { recursive: true }))], damaged],
            [[await altered((dir) => fs.writeFileSync(join(databaseIn(dir), 'global/pg_control'), 'x'))], 'does not open'],
            [[await altered(raiseFormat)], 'newer version'],
            [[await altered(addMigration)], 'newer version'],
            [[whenStopped, cli.newPath()], 'cannot be read (ENOENT)'],
            [[whenStopped, fileOf('\n{"kind":"link"}')], 'has a line that this version cannot read (2)'],
        ];
        for (const [args, message] of refusals)
            expect(await cli.run(['restore', ...args], settings)).toMatchObject(failure(message));

        const server = await cli.serve(settings);
        expect(await cli.run(['restore', whileServing], settings)).toMatchObject(failure('Stop it first'));
        expect(await sessionsOn(server)).toEqual([...stored].sort());
        await server.stop('SIGTERM');
        if (POSIX) expect(fs.readdirSync(settings.DATA_DIR)).toEqual(['postgres', 'revocations.log', 'samples']);
    },
    SLOW_MS
);

function raiseFormat(dir: string): void {
    const manifest = JSON.parse(fs.readFileSync(join(dir, 'backup.json'), 'utf8'));
    fs.writeFileSync(join(dir, 'backup.json'), JSON.stringify({ ...manifest, format: manifest.format + 1 }));
}

async function addMigration(dir: string): Promise<void> {
    const pglite = await PGlite.create(databaseIn(dir));
    await pglite.exec("insert into migrations (name) values ('999_later.sql')");
    await pglite.close();
}

test(
    'the replaced database is kept whole, and a swap that was cut short is finished at the next start',
    async () => {
        const copy = cli.onNewMachine();
        fs.cpSync(settings.DATA_DIR, copy.DATA_DIR, { recursive: true });
        const replaced = /previous database is in (\S+)\. /.exec(await cli.succeed(['restore', whileServing], copy))?.[1] ?? '';

        // As a crash between the swap's last two renames leaves it.
        fs.rmSync(databaseIn(copy.DATA_DIR), { recursive: true });
        fs.renameSync(replaced, `${databaseIn(copy.DATA_DIR)}.incoming`);
        expect(await sessionsOn(await cli.serve(copy))).toEqual([...stored].sort());
    },
    SLOW_MS
);

test(
    'a log named at one restore still holds at the next',
    async () => {
        const newMachine = cli.onNewMachine();
        const entry = { id: randomUUID(), at: new Date().toISOString(), kind: 'session', userId, sessionId: stored[0] };
        await cli.succeed(['restore', whenStopped, fileOf(JSON.stringify(entry))], newMachine);
        await cli.succeed(['restore', whenStopped], newMachine);
        expect(await sessionsOn(await cli.serve(newMachine))).toEqual(stored.slice(1).sort());
    },
    SLOW_MS
);
