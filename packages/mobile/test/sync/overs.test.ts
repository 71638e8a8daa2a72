import { dateOfDay, DAY_MS, dayNumber, localDay } from '@cricket/shared/training';
import { afterAll, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { readSpell, sheetSchema } from '../../src/components/overs/sheet';
import { toSessionEdit, toSessionForm } from '../../src/components/summary/sessionForm';
import { listOverlaps } from '../../src/db/overlaps';
import { findRoster } from '../../src/db/roster';
import { listTrend } from '../../src/db/trainingReads';
import { NO_TIMERS, noReply, OFFLINE, type Phone, PUSH, refusing, signUp, type User } from './phone';
import { phoneOf } from './phones';
import { shot } from './recordings';

const daysAgo = (days: number, utcOffsetMin = 0) => dateOfDay(dayNumber(Date.now(), utcOffsetMin) - days);

let server: TestServer;
let player: User;

const addOvers = (phone: Phone, day: string, spells: number[], utcOffsetMin = 0) =>
    phone.sync.addOvers({ day, utcOffsetMin, label: 'Match', bowlers: [{ ...player.profile, spells }] });

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
    player = await signUp(server.url, 'player', 'Sample Bowler');
});

test.each([
    ['7.3', 45],
    [' 7,3 ', 45],
    ['7.3-1-22-2', 45],
    ['4 – 0 – 9 – 1', 24],
    ['', 0],
    ['-', 0],
])('reads the spell "%s"', (typed, balls) => {
    expect(readSpell(typed)).toEqual({ balls });
});

test('names the cause of each bad entry on a sheet', async () => {
    const sheet = { day: '2027-01-11', overs: { a: ['4', '7.8'], b: ['300'], c: ['-4'], d: ['2.2'] } };
    const { inner } = await sheetSchema('2027-01-10')
        .validate(sheet, { abortEarly: false })
        .catch((error) => error);
    expect(Object.fromEntries(inner.map(({ path, message }) => [path, message]))).toEqual({
        day: expect.stringContaining('in the future'),
        'overs.a[1]': expect.stringContaining('An over has 6 balls'),
        'overs.b[0]': 'Enter up to 60 overs',
        'overs.c[0]': expect.stringContaining('as a number'),
    });
});

test("a coach's sheet flags a junior's long spell offline, as the server then does, and stays out of the trend", async () => {
    await player.api.profile.save({ ...player.profile, birthMonth: `${new Date().getUTCFullYear() - 10}-03` });
    const coachUser = await signUp(server.url, 'coach', 'Sample Coach');
    const coach = await phoneOf(coachUser);
    await coach.sync.linkPlayer(player.profile.inviteCode!);
    await coach.settle();
    coach.network = OFFLINE;
    await addOvers(coach, daysAgo(1), [18, 5]);
    const load = { deliveriesByDay: [0, 0, 0, 0, 0, 23, 0], flag: 'oversASpell' };
    expect(await coach.sync.read([], (sql, id) => findRoster(sql, id, { now: Date.now(), utcOffsetMin: 0 }))).toMatchObject([load]);

    await coach.settle();
    expect((await coachUser.send({ url: '/players' })).data).toMatchObject({ items: [load] });
    const phone = await phoneOf(player);
    expect(await phone.list()).toMatchObject(
        [5, 18].map((missedDeliveries) => ({ source: 'manual', missedDeliveries, label: 'Match' }))
    );
    expect(await phone.sync.read([], (sql, id) => listTrend(sql, id, { playerId: id }))).toEqual([]);
});

test.each([-12 * 60, 0, 14 * 60])('keeps the day that was typed at offset %i, though the clock is days behind', async (offset) => {
    const phone = await phoneOf(player, { ...NO_TIMERS, now: () => Date.now() - 3 * DAY_MS });
    const days = [daysAgo(0, offset), daysAgo(400, offset)];
    for (const day of days) await addOvers(phone, day, [12], offset);
    await expect(addOvers(phone, daysAgo(-1, offset), [12], offset)).rejects.toThrow('in the future');
    await phone.settle();
    const { items } = await player.api.sessions.list({});
    expect(items.map(({ startedAt, movedFrom }) => [localDay(startedAt, offset), movedFrom])).toEqual(
        days.map((day) => [day, null])
    );
});

test('the server keeps a manual session a spell of bowling', async () => {
    const spell = anUpload({ source: 'manual', type: 'bowling', events: [], sensorMounts: [], missedDeliveries: 6 });
    for (const wrong of [{ type: 'batting' }, { events: [shot(0)] }, { missedDeliveries: 0 }])
        await expect(player.api.sessions.upload({ ...spell, ...wrong })).rejects.toMatchObject({ code: 'invalid' });
    await player.api.sessions.upload(spell);
    for (const data of [{ type: 'batting' }, { missedDeliveries: 0 }])
        await expect(player.send({ method: 'PATCH', url: `/sessions/${spell.id}`, data })).rejects.toMatchObject({
            code: 'invalid',
        });
});

test('a new type and day show at once, outlast a pull, and make no deliveries of soft shots', async () => {
    const sent = anUpload({ type: 'batting', utcOffsetMin: 0, events: [shot(0), shot(1), { ...shot(2), status: 'soft' }] });
    const stored = (await player.api.sessions.upload(sent))!;
    const phone = await phoneOf(player);
    phone.network = refusing(new RegExp(PUSH), noReply());
    const day = daysAgo(9);
    const edit = toSessionEdit({ ...toSessionForm(stored), type: 'bowling', day }, stored, Date.now());
    expect(Object.keys(edit)).toEqual(['type', 'startedAt']);
    await phone.sync.editSession(sent.id, edit);
    await player.send({ method: 'PATCH', url: `/sessions/${sent.id}`, data: { label: 'Elsewhere' } });
    await phone.sync.refresh();

    const onThatDay = (time: string) =>
        new Date(Date.parse(edit.startedAt!) + Date.parse(time) - Date.parse(stored.startedAt)).toISOString();
    const moved = {
        type: 'bowling',
        label: 'Elsewhere',
        eventCount: 2,
        startedAt: day + stored.startedAt.slice(10),
        endedAt: onThatDay(stored.endedAt),
    };
    const listed = () => phone.list({ type: 'bowling', fromDay: day, toDay: day });
    expect(await listed()).toMatchObject([{ ...moved, syncState: 'syncing' }]);
    await phone.settle();
    expect(await listed()).toMatchObject([{ ...moved, syncState: 'synced' }]);
    expect(await player.api.sessions.get(sent.id)).toMatchObject(moved);
});

test('a session that was wrongly moved gets back the very time that it was sent with', async () => {
    const movedFrom = `${daysAgo(30)}T17:42:00.000Z`;
    const stored = (await player.api.sessions.upload(anUpload({ movedFrom, utcOffsetMin: 0 })))!;
    expect(toSessionEdit({ ...toSessionForm(stored), day: daysAgo(30) }, stored, Date.now())).toEqual({ startedAt: movedFrom });
});

test('a session that becomes bowling loses the cards that called it batting', async () => {
    const sent = anUpload({ type: 'batting', events: Array.from({ length: 12 }, (_, index) => shot(index, index ? 50 : 80)) });
    await player.api.sessions.upload(sent);
    const cards = async () => (await player.api.insights.list(player.profile.id)).map(({ text }) => text).join();
    expect(await cards()).toMatch(/shot/);
    await player.send({ method: 'PATCH', url: `/sessions/${sent.id}`, data: { type: 'bowling' } });
    expect(await cards()).toMatch(/deliver/);
});

const overlaps = async (phone: Phone, sessionId?: string) =>
    (await phone.sync.read([], (sql, id) => listOverlaps(sql, id, { fromDay: daysAgo(28), toDay: daysAgo(0), sessionId }))).map(
        (pair) => pair.map(({ label }) => label)
    );

test('points out recordings that share half of the shorter, until one is deleted or both are kept', async () => {
    const at = (minutes: number) => new Date(Date.parse(daysAgo(2)) + minutes * 60_000).toISOString();
    const ids: Record<string, string> = {};
    const sessions = [
        ['mine', -10, 20],
        ['theirs', -8, 21],
        ['next', 19, 50],
        ['batting', 0, 15, { type: 'batting' }],
        ['empty', 0, 15, { events: [] }],
        ['long', 100, 160],
        ['within', 120, 125],
    ] as const;
    for (const [label, from, to, rest] of sessions)
        ids[label] = (await player.api.sessions.upload(
            anUpload({ type: 'bowling', label, startedAt: at(from), endedAt: at(to), ...rest })
        ))!.id;
    const phone = await phoneOf(player);
    expect(await overlaps(phone)).toEqual([
        ['long', 'within'],
        ['mine', 'theirs'],
    ]);
    expect(await overlaps(phone, ids.theirs)).toEqual([['mine', 'theirs']]);
    await phone.sync.keepBoth([ids.within, ids.long]);
    await phone.sync.deleteSession(ids.theirs);
    expect(await overlaps(phone)).toEqual([]);
});

test('points out a spell that both player and coach typed in, but not two equal spells on one sheet', async () => {
    const [phone, coach] = [await phoneOf(player), await phoneOf(await signUp(server.url, 'coach', 'Sample Coach'))];
    await coach.sync.linkPlayer(player.profile.inviteCode!);
    await addOvers(phone, daysAgo(2), [24, 24, 18]);
    await addOvers(coach, daysAgo(1), [24]);
    await addOvers(coach, daysAgo(2), [18]);
    await coach.settle();
    await phone.settle();
    expect(await overlaps(phone)).toEqual([['Match', 'Match']]);
});
