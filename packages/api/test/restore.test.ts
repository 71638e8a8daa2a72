import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync, readFileSync, rmSync } from 'node:fs';
import { loadConfig } from '../src/config/settings';
import { logCopiesOf, revocationLogIn } from '../src/db/revocationLog';
import { packStoreAt } from '../src/db/samples/open';
import { type Server, type Settings, useCli } from './support/cli';
import { TEST_DATABASE_URL } from './support/database';
import { aPlayer } from './support/scene';
import { newEmail, PASSWORD } from './support/server';
import { HAS_S3, keysIn } from './support/stores';
import { anUpload, hasItsSamples, recordWithSamples } from './support/uploads';

const SLOW_MS = 180_000;
const NEW_PASSWORD = 'late cut for four';
const cli = useCli();

type Http = Awaited<ReturnType<Server['signIn']>>;

const link = async (coach: Http, player: Http) => {
    const { inviteCode } = (await player.get('/api/profile')).body;
    return { inviteCode, id: (await coach.post('/api/links').send({ inviteCode }).expect(201)).body.id as string };
};
const revoke = (player: Http, { id }: { id: string }) => player.patch(`/api/links/${id}`).send({ status: 'revoked' }).expect(200);
const upload = async (player: Http, session = anUpload()) => (
    await player.post('/api/sessions').send(session).expect(201),
    session
);
const add = async (coach: Http, player = aPlayer()) => (await coach.post('/api/players').send(player).expect(201), player);
const handoverCode = async (coach: Http, { id }: { id: string }): Promise<string> =>
    (await coach.post(`/api/players/${id}/handover`).expect(200)).body.code;
const takeOver = ({ http }: Server, handoverCode: string, email = newEmail()) =>
    http.post('/api/auth/signup').send({ email, password: PASSWORD, role: 'player', handoverCode });
const changePassword = (user: Http) =>
    user.post('/api/account/password').send({ currentPassword: PASSWORD, password: NEW_PASSWORD }).expect(204);
const confirmReset = ({ http }: Server, email: string, code: string) =>
    http.post('/api/auth/reset/confirm').send({ email, code, password: NEW_PASSWORD });
const refreshError = async ({ http }: Server, { refreshToken }: { refreshToken: string }) =>
    (await http.post('/api/auth/refresh').send({ refreshToken }).expect(401)).body.error.code;

/** The operator's steps, each way round. With PostgreSQL the restore is on a new machine, and is given the old one's log. */
const embedded = {
    create: (): Promise<Settings> => cli.onEmbedded(),
    backUp: (settings: Settings, file: string) => cli.succeed(['backup', file], settings),
    restore: async (settings: Settings, file: string) => ({ settings, report: await cli.succeed(['restore', file], settings) }),
};
const postgres = {
    create: (): Promise<Settings> => cli.onPostgres(),
    backUp: async ({ DATABASE_URL }: Settings, file: string) =>
        execFileSync('pg_dump', ['--format=custom', '-f', file, DATABASE_URL]),
    async restore(old: Settings, file: string) {
        const { DATABASE_URL, DATA_DIR } = await cli.onPostgres();
        const settings = { ...old, DATABASE_URL, DATA_DIR };
        execFileSync('pg_restore', ['--single-transaction', '--dbname', settings.DATABASE_URL, file]);
        return { settings, report: await cli.succeed(['mark-restored', revocationLogIn(old.DATA_DIR)], settings) };
    },
};

test(
    'a restore brings back nothing that was deleted, revoked or replaced since the backup',
    async () => {
        const operator = TEST_DATABASE_URL ? postgres : embedded;
        const [settings, file] = [await operator.create(), cli.newPath()];
        const before = await cli.serve(settings);
        const [player, leaver, changer, resetter] = await Promise.all([1, 2, 3, 4].map(() => before.join('player')));
        const [coach, formerCoach] = [await before.join('coach'), await before.join('coach')];

        // All of this is in the backup, and stays as it is.
        await changePassword(player.http);
        await revoke(player.http, await link(coach.http, player.http));
        const remade = await link(coach.http, player.http);
        await link(coach.http, leaver.http);
        const [kept, deleted, leavers] = await Promise.all([player, player, leaver].map(({ http }) => recordWithSamples(http)));
        const ended = await link(formerCoach.http, player.http);
        const [usedCode, unusedCode] = [
            await cli.succeed(['reset-code', resetter.email], settings),
            await cli.succeed(['reset-code', coach.email], settings),
        ];
        const { cursor } = (await player.http.get('/api/sessions').expect(200)).body;
        const manager = await before.join('coach');
        const [stays, dropped, handed] = [await add(manager.http), await add(manager.http), await add(manager.http)];
        const [handedSession, staleCode] = [
            await upload(manager.http, anUpload({ playerId: handed.id })),
            await handoverCode(manager.http, stays),
        ];
        await operator.backUp(settings, file);

        const [droppedLate, handedLate] = [await add(manager.http), await add(manager.http)];
        const handedEmail = newEmail();
        for (const { id } of [dropped, droppedLate]) await manager.http.delete(`/api/players/${id}`).expect(204);
        await takeOver(before, await handoverCode(manager.http, handed), handedEmail).expect(201);
        await takeOver(before, await handoverCode(manager.http, handedLate)).expect(201);

        await revoke(player.http, ended);
        await player.http.delete(`/api/sessions/${deleted.id}`).expect(204);
        // A crash in the middle of a line costs only that line.
        appendFileSync(revocationLogIn(settings.DATA_DIR), '\n{"id":"5d1');
        const [lost, shortLived] = [await recordWithSamples(player.http), await recordWithSamples(player.http)];
        await player.http.delete(`/api/sessions/${shortLived.id}`).expect(204);
        const leaversPhone = (await before.trySignIn(leaver.email).expect(200)).body;
        await leaver.http.delete('/api/account').expect(202);
        await changePassword(changer.http);
        await confirmReset(before, resetter.email, usedCode).expect(204);
        await before.http.post('/api/auth/signout').send({ refreshToken: coach.refreshToken }).expect(204);
        const newcomer = await before.join('player');
        await newcomer.http.delete(`/api/sessions/${(await upload(newcomer.http)).id}`).expect(204);
        await before.stop('SIGKILL');
        expect(readFileSync(revocationLogIn(settings.DATA_DIR), 'utf8')).not.toMatch(/@|Sample|\$2b\$/);

        const restored = await operator.restore(settings, file);
        expect(restored.report).toContain('deleted accounts 1, revoked links 1, deleted sessions 3, changed passwords 2');
        const after = await cli.serve(restored.settings);

        await after.as(coach).get('/api/profile').expect(401);
        expect(await refreshError(after, coach)).toBe('signed_out');
        expect(await refreshError(after, leaversPhone)).toBe('account_deleted');
        for (const { email } of [leaver, changer, resetter, newcomer]) await after.trySignIn(email).expect(401);
        await confirmReset(after, resetter.email, usedCode).expect(400);
        await confirmReset(after, coach.email, unusedCode).expect(400);
        await confirmReset(after, changer.email, await cli.succeed(['reset-code', changer.email], restored.settings)).expect(204);
        await after.signIn(changer.email, NEW_PASSWORD);

        const formerCoachNow = await after.signIn(formerCoach.email);
        await formerCoachNow.get(`/api/sessions/${kept.id}`).expect(404);
        await formerCoachNow.post('/api/links').send({ inviteCode: ended.inviteCode }).expect(404);
        const coachNow = await after.signIn(coach.email);
        expect((await coachNow.get('/api/players')).body.items).toMatchObject([{ id: player.userId, linkId: remade.id }]);
        await coachNow.get(`/api/sessions/${leavers.id}`).expect(404);

        const managerNow = await after.signIn(manager.email);
        const squad = (await managerNow.get('/api/players')).body.items.map(({ id, managed }) => [id, managed]);
        expect(Object.fromEntries(squad)).toEqual({ [stays.id]: true, [handed.id]: false });
        for (const gone of [dropped, droppedLate]) await managerNow.post('/api/players').send(gone).expect(410);
        await managerNow.post('/api/players').send(handedLate).expect(409);
        await takeOver(after, staleCode).expect(400);
        await confirmReset(after, handedEmail, await cli.succeed(['reset-code', handedEmail], restored.settings)).expect(204);
        await (await after.signIn(handedEmail, NEW_PASSWORD)).get(`/api/sessions/${handedSession.id}`).expect(200);

        const playerNow = await after.signIn(player.email, NEW_PASSWORD);
        await playerNow.get('/api/sessions').query({ cursor }).expect(409);
        expect((await playerNow.get('/api/sessions')).body.items).toMatchObject([{ id: kept.id }]);
        for (const session of [deleted, shortLived]) await playerNow.post('/api/sessions').send(session).expect(410);
        await upload(playerNow, lost);

        // Samples that PostgreSQL holds itself go back in time with it.
        const { samples, dataDir } = loadConfig(restored.settings);
        expect(await hasItsSamples(playerNow, kept)).toBe(true);
        expect(await hasItsSamples(playerNow, lost)).toBe(HAS_S3 || !TEST_DATABASE_URL);
        for (const { id } of [deleted, leavers]) expect(await keysIn(packStoreAt(samples, dataDir), id)).toEqual([]);
    },
    SLOW_MS
);

/** Each takes a copy behind the server's back, and gives the way to put it back. */
async function copyOf(settings: Settings): Promise<() => Promise<Settings>> {
    const copy = cli.newPath();
    if (TEST_DATABASE_URL) {
        await postgres.backUp(settings, copy);
        return async () => {
            const { DATABASE_URL } = await cli.onPostgres();
            execFileSync('pg_restore', ['--single-transaction', '--dbname', DATABASE_URL, copy]);
            return { ...settings, DATABASE_URL };
        };
    }
    cpSync(settings.DATA_DIR, copy, { recursive: true });
    return async () => {
        rmSync(settings.DATA_DIR, { recursive: true });
        cpSync(copy, settings.DATA_DIR, { recursive: true });
        return settings;
    };
}

test(
    'a copy that is put back unannounced is noticed, also once a coach has uploaded, and nobody is signed out',
    async () => {
        const settings = await (TEST_DATABASE_URL ? postgres : embedded).create();
        const first = await cli.serve(settings);
        const [player, coach] = [await first.join('player'), await first.join('coach')];
        await link(coach.http, player.http);
        await upload(player.http);
        const list = (server: Server, cursor?: string) => server.as(player).get('/api/sessions').query({ cursor });
        const refresh = (server: Server, refreshToken: string) => server.http.post('/api/auth/refresh').send({ refreshToken });
        const counter = async (server: Server) => (await server.as(player).post('/api/sync/pull').send({})).body.account.revision;
        const early = (await list(first)).body.cursor;
        await first.stop('SIGTERM');
        const putBack = await copyOf(settings);

        // A restart alone expires nothing.
        const second = await cli.serve(settings);
        await upload(second.as(player));
        const late = (await list(second, early).expect(200)).body.cursor;
        const lostCounter = await counter(second);
        const tokens = [player.refreshToken];
        for (let i = 0; i < 3; i++) tokens.push((await refresh(second, tokens[i]).expect(200)).body.refreshToken);
        await second.stop('SIGKILL');

        const third = await cli.serve(await putBack());
        for (let i = 0; i < 2; i++) {
            await upload(third.as(coach), anUpload({ playerId: player.userId }));
            expect((await list(third, late).expect(409)).body.error.code).toBe('cursor_expired');
            if (!TEST_DATABASE_URL) expect(await counter(third)).not.toBe(lostCounter);
        }
        expect((await list(third, early).expect(200)).body.items).toHaveLength(2);

        await refresh(third, tokens[3].replace('.3.', '.4.')).expect(401);
        const renewed = (await refresh(third, tokens[3]).expect(200)).body;
        await refresh(third, tokens[1]).expect(401);
        await third.as(renewed).get('/api/profile').expect(200);
    },
    SLOW_MS
);

test.each(['in the data folder', 'elsewhere'])(
    'a copy that is put back unannounced brings back nothing that was deleted or revoked, with the backups %s',
    async (backups) => {
        const settings = await (TEST_DATABASE_URL ? postgres : embedded).create();
        if (backups === 'elsewhere') settings.BACKUP_DIR = cli.newPath();
        const first = await cli.serve(settings);
        const [player, leaver, changer] = await Promise.all([1, 2, 3].map(() => first.join('player')));
        const coach = await first.join('coach');
        const ended = await link(coach.http, player.http);
        const [kept, deleted] = [await recordWithSamples(player.http), await recordWithSamples(player.http)];
        await first.stop('SIGTERM');
        const putBack = await copyOf(settings);

        const second = await cli.serve(settings);
        await revoke(second.as(player), ended);
        await second.as(player).delete(`/api/sessions/${deleted.id}`).expect(204);
        await changePassword(second.as(changer));
        await second.as(leaver).delete('/api/account').expect(202);
        await second.stop('SIGTERM');
        // As if the whole machine had been put back.
        if (backups === 'elsewhere') rmSync(logCopiesOf(loadConfig(settings))[0]);
        // This one's request failed before its commit.
        const failed = { id: randomUUID(), at: new Date().toISOString(), kind: 'password', userId: player.userId };
        const restored = await putBack();
        appendFileSync(revocationLogIn(settings.DATA_DIR), `\n${JSON.stringify(failed)}`);

        const third = await cli.serve(restored);
        expect(third.output.stdout).toContain('"redone":{"account":1,"link":1,"session":1,"note":0,"password":1');
        expect((await third.as(player).get('/api/sessions').expect(200)).body.items).toMatchObject([{ id: kept.id }]);
        await third.as(coach).get(`/api/sessions/${kept.id}`).expect(404);
        await third.as(coach).post('/api/links').send({ inviteCode: ended.inviteCode }).expect(404);
        expect(await refreshError(third, leaver)).toBe('account_deleted');
        expect(await refreshError(third, changer)).toBe('signed_out');
        for (const { email } of [leaver, changer]) await third.trySignIn(email).expect(401);
        await third.trySignIn(player.email).expect(200);
        const { samples, dataDir } = loadConfig(restored);
        expect(await keysIn(packStoreAt(samples, dataDir), deleted.id)).toEqual([]);
    },
    SLOW_MS
);

(TEST_DATABASE_URL ? test : test.skip)(
    'what is deleted in a trial restore of PostgreSQL, from the same folder, stays in the real database',
    async () => {
        const settings = await postgres.create();
        const first = await cli.serve(settings);
        const player = await first.join('player');
        await first.stop('SIGTERM');

        const putBack = await copyOf(settings);
        const trial = await cli.serve(await putBack());
        await trial.as(player).delete('/api/account').expect(202);
        await trial.stop('SIGTERM');

        await (await cli.serve(settings)).trySignIn(player.email).expect(200);
    },
    SLOW_MS
);
