// Phones whose clocks are wrong, against the real API.
import { DAY_MS } from '@cricket/shared/training';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { NO_TIMERS, OFFLINE, Phone, signUp, type User, WORKING } from './phone';
import { phoneOf, phones } from './phones';
import { detailsFor, progress } from './recordings';

let server: TestServer;
let batter: User;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (batter = await signUp(server.url, 'player', 'Sample Batter')));

const WRONG = { 2001: Date.UTC(2001, 0) - Date.now(), 'next year': 365 * DAY_MS, yesterday: -DAY_MS, tomorrow: DAY_MS, right: 0 };

test.each([
    [2001, 2001],
    [2001, 'right'],
    ['yesterday', 'yesterday'],
    ['yesterday', 'right'],
    ['next year', 'next year'],
    ['next year', 'right'],
    ['right', 2001],
    ['right', 'next year'],
] as const)(
    'a clock that says %s when a session ends and %s when it is sent leaves it and its note at their true times',
    async (then, later) => {
        let errorMs = 0;
        const clock = { ...NO_TIMERS, now: () => Date.now() + errorMs };
        const wrong = await phoneOf(batter, clock);
        wrong.network = OFFLINE;
        errorMs = WRONG[then];
        const playedAt = Date.now() - 3_600_000;
        const { id } = await wrong.record({ startedAt: new Date(playedAt + errorMs).toISOString() });
        await wrong.sync.addNote(id, 'Head still');
        await wrong.sync.refresh();

        errorMs = WRONG[later];
        await wrong.settle();
        const { session, notes } = (await wrong.openSession(id))!;
        expect(Math.abs(Date.parse(session.startedAt) - playedAt)).toBeLessThan(60_000);
        expect(Math.abs(Date.parse(notes[0].createdAt) - Date.now())).toBeLessThan(60_000);
        expect(Math.abs(wrong.sync.now() - Date.now())).toBeLessThan(60_000);
        expect(await wrong.notices()).toEqual([]);
    }
);

test('a clock that goes wrong offline and is set while the app is closed leaves the day unknown, and the phone says so', async () => {
    const before = new Phone({ ...NO_TIMERS, now: () => Date.now() + WRONG[2001] });
    before.network = OFFLINE;
    await before.signIn(batter);
    await before.record({ startedAt: new Date(Date.UTC(2001, 0) - 600_000).toISOString() });
    await before.sync.refresh();
    await before.sync.close(before.ownerId, 'everything');

    const after = await new Phone(NO_TIMERS, before.file).signIn(batter);
    phones.push(after);
    await after.settle();
    expect(await after.notices()).toEqual([expect.stringContaining('clock was wrong')]);
    expect(Date.now() - Date.parse((await after.list())[0].startedAt)).toBeLessThan(DAY_MS);
});

test('the clock is not suspected of a note that waited two days on a sleeping phone', async () => {
    let agoMs = 2 * DAY_MS;
    const asleep = new Phone({ ...NO_TIMERS, now: () => Date.now() - agoMs });
    asleep.network = OFFLINE;
    phones.push(await asleep.signIn(batter));
    const { id } = await asleep.record({ startedAt: new Date(Date.now() - 3 * DAY_MS).toISOString() });
    await asleep.sync.addNote(id, 'Head still');
    await asleep.sync.refresh();
    const { session, notes } = (await asleep.detail(id))!;

    agoMs = 0;
    await asleep.settle();
    expect(await batter.api.sessions.get(id)).toMatchObject({ startedAt: session.startedAt });
    expect(await batter.api.notes.list(id)).toMatchObject([{ createdAt: notes[0].createdAt }]);
});

describe('across launches', () => {
    let passedMs = 0;
    let file;
    const trueNow = () => Date.now() + passedMs;

    async function pass(ms) {
        passedMs += ms;
        server.advanceClock(ms);
        // Other phones agree with the server, which would otherwise think that its own clock had jumped.
        await server.context.clocks.errorOf(new Date(trueNow()).toISOString());
    }

    /** One run of the app on the same phone, with its clock `errorMs` ahead. */
    async function launch(errorMs, network, use) {
        const app = new Phone({ ...NO_TIMERS, now: () => trueNow() + errorMs }, file);
        file = app.file;
        app.network = network;
        await app.signIn(await batter.signInAgain());
        await app.sync.refresh();
        const result = await use(app, { startedAt: new Date(trueNow() + errorMs).toISOString() });
        await (network === OFFLINE ? app.sync.refresh() : app.settle());
        await app.sync.close(app.ownerId, 'everything');
        expect(app.errors).toEqual([]);
        return result;
    }

    const sync = (app) => app.settle().then(() => app.notices());
    const record = async (app, details) => ({ ...(await app.record(details)), playedAt: trueNow() });
    const startOf = async ({ id }) => Date.parse((await (await batter.signInAgain()).api.sessions.get(id)).startedAt);
    const minutesOut = async (played) => Math.abs(Math.round(((await startOf(played)) - played.playedAt) / 60_000));

    beforeEach(() => void (file = undefined));
    afterEach(() => pass(-passedMs));

    test.each([
        [2001, []],
        ['yesterday', []],
        ['next year', []],
        ['tomorrow', [expect.stringContaining('clock was wrong')]],
    ])('a clock that was found to say %s, and is then set, leaves a session on its day', async (said, notices) => {
        await launch(WRONG[said], WORKING, sync);
        const played = await launch(WRONG[said], OFFLINE, record);
        await pass(3 * DAY_MS);
        expect(await launch(0, WORKING, sync)).toEqual(notices);
        expect(await minutesOut(played)).toBe(0);
    });

    test('a clock that was found wrong, and is set before the session, leaves it on its day', async () => {
        await launch(WRONG[2001], WORKING, sync);
        const played = await launch(0, OFFLINE, record);
        await pass(3 * DAY_MS);
        expect(await launch(0, WORKING, sync)).toEqual([]);
        expect(await minutesOut(played)).toBe(0);
    });

    test.each(['yesterday', 'right'])(
        'a recording that a kill cut short while the clock said %s stays on its day',
        async (said) => {
            const played = await launch(WRONG[said], WORKING, async (app, start) => {
                const details = detailsFor(app.ownerId, start);
                await app.store.begin(details, progress);
                return { id: details.id, playedAt: trueNow() };
            });
            await pass(3 * DAY_MS);
            await launch(0, WORKING, (app) => app.store.complete(played.id, 20_000));
            expect(await minutesOut(played)).toBe(0);
        }
    );

    test('sessions of different days stay apart, though nobody ever learnt how wrong their clock was', async () => {
        await launch(0, WORKING, sync);
        const first = await launch(WRONG[2001], OFFLINE, record);
        await pass(2 * DAY_MS);
        const second = await launch(WRONG[2001], OFFLINE, record);
        expect(await launch(0, WORKING, sync)).toEqual([expect.stringContaining('clock was wrong')]);
        expect([await minutesOut(first), await minutesOut(second)]).toEqual([0, 0]);
    });
});
