import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cricket/shared/training';
import { ClockJudge } from '../src/services/clockJudge';
import { PASSWORD, startTestServer, type TestServer, type TestUser } from './support/server';
import { anUpload } from './support/uploads';

const YEAR_MS = 365 * DAY_MS;
const iso = (ms: number) => new Date(ms).toISOString();
const minutesBetween = (time: string, ms: number) => Math.round(Math.abs(Date.parse(time) - ms) / 60_000);

let server: TestServer;
let player: TestUser;
let serverErrorMs = 0;
beforeAll(async () => {
    server = await startTestServer();
    player = await server.createUser();
});
afterAll(() => server.close());

/** As after a restart, the server knows only what its database holds. Its new sign-in is one of those records. */
async function restartWithClockOff(errorMs: number) {
    server.advanceClock(errorMs - serverErrorMs);
    serverErrorMs = errorMs;
    server.context.clocks = new ClockJudge(server.context.db, server.context.now);
    player.http = server.as((await server.http.post('/api/auth/signin').send({ email: player.email, password: PASSWORD })).body);
}

const pullAt = async (ms: number) => (await player.http.post('/api/sync/pull').send({ sentAt: iso(ms) })).body.clockErrorMs;

/** A session that was played two days ago, with the phone's clock this far off when it was recorded and when it was sent. */
async function upload(recordedOffMs: number, sentOffMs: number | null) {
    const played = Date.now() - 2 * DAY_MS;
    const start = played + recordedOffMs;
    const sentAt = sentOffMs === null ? undefined : iso(Date.now() + sentOffMs);
    const sent = anUpload({ startedAt: iso(start), endedAt: iso(start + 600_000), sentAt });
    return { played, sent, stored: (await player.http.post('/api/sessions').send(sent).expect(201)).body };
}

describe("when the server's clock is right", () => {
    it.each([-26 * YEAR_MS, -3 * DAY_MS, -3_600_000, DAY_MS, 13 * YEAR_MS])('corrects a phone that is %d ms off', async (offMs) => {
        await pullAt(Date.now());
        const { played, sent, stored } = await upload(offMs, offMs);
        expect([minutesBetween(stored.startedAt, played), minutesBetween(stored.endedAt, played)]).toEqual([0, 10]);
        expect(stored.movedFrom).toBe(sent.startedAt);
        expect(await pullAt(Date.now() + offMs)).toBeCloseTo(offMs, -5);

        const times = { createdAt: iso(played + offMs), sentAt: iso(Date.now() + offMs) };
        const note = await player.http.post(`/api/sessions/${sent.id}/notes`).send({ id: randomUUID(), text: 'Good', ...times });
        expect(minutesBetween(note.body.createdAt, played)).toBe(0);
    });

    it.each([0, 60_000, -26 * YEAR_MS, 13 * YEAR_MS])('keeps right dates from a phone that is since %d ms off', async (offMs) => {
        const { sent, stored } = await upload(0, offMs);
        expect(stored).toMatchObject({ startedAt: sent.startedAt, movedFrom: null });
    });

    it.each([-26 * YEAR_MS, 13 * YEAR_MS])(
        'ends a session on receipt if the clock was %d ms off and is since set',
        async (offMs) => {
            const { sent, stored } = await upload(offMs, 0);
            expect([minutesBetween(stored.endedAt, Date.now()), stored.movedFrom]).toEqual([0, sent.startedAt]);
        }
    );

    it('keeps an old date that comes with no time of sending, and where a session was first moved from', async () => {
        const sent = anUpload({ movedFrom: iso(0) }, 3650);
        const { body } = await player.http.post('/api/sessions').send(sent).expect(201);
        expect(body).toMatchObject({ startedAt: sent.startedAt, movedFrom: iso(0) });
    });
});

describe("when the server's clock is wrong", () => {
    it.each([-26 * YEAR_MS, -5 * DAY_MS, 3 * DAY_MS, 13 * YEAR_MS])('keeps the dates sent while it is %d ms off', async (offMs) => {
        await restartWithClockOff(0);
        await pullAt(Date.now());
        await restartWithClockOff(offMs);
        for (const sentOffMs of [0, null]) {
            const { sent, stored } = await upload(0, sentOffMs);
            expect(stored).toMatchObject({ startedAt: sent.startedAt, movedFrom: null });
        }
        expect(await pullAt(Date.now())).toBe(0);
    });

    it('trusts it again once a phone agrees, whatever it wrote meanwhile', async () => {
        await restartWithClockOff(13 * YEAR_MS);
        await restartWithClockOff(0);
        await pullAt(Date.now());
        const { played, stored } = await upload(-3 * DAY_MS, -3 * DAY_MS);
        expect(minutesBetween(stored.startedAt, played)).toBe(0);
    });
});

it.each([2 * DAY_MS, -3 * DAY_MS])(
    'times edits truly while the server is %d ms off, so that a restore keeps their order',
    async (offMs) => {
        await restartWithClockOff(0);
        const { sent } = await upload(0, 0);
        const note = { id: randomUUID(), text: 'Good' };
        await restartWithClockOff(offMs);
        await pullAt(Date.now());
        const changes = [
            { id: randomUUID(), kind: 'edit', sessionId: sent.id, edit: { label: 'Nets' } },
            { id: randomUUID(), kind: 'editNote', sessionId: sent.id, note },
        ];
        const [edited, noted] = (await player.http.post('/api/sync/push').send({ changes })).body.results;
        const times = [edited.session.corrections.label.at, noted.note.editedAt];
        expect(times.map((time) => minutesBetween(time, Date.now()))).toEqual([0, 0]);
    }
);
