import { randomUUID } from 'node:crypto';
import { eraseTrainingData } from '../src/services/erase.service';
import { listPlayers } from '../src/services/roster.service';
import { type Member, useClub } from './support/club';
import { aChunk, eventsAt, UNEVEN_SPEEDS } from './support/uploads';

const club = useClub();
let coach: Member;
let player: Member;

beforeEach(async () => {
    coach = await club.join('coach');
    player = await club.join('player');
});

const roster = async () => (await coach.get('/players').expect(200)).body.items;
const bowl = (bowler: Member, deliveries: number, daysAgo: number) =>
    bowler.record({ type: 'bowling', events: eventsAt(Array(deliveries).fill(50)) }, daysAgo);

it('links by a code typed any way, once, and shows each side only a name', async () => {
    const code = await player.inviteCode();
    const { body: link } = await coach
        .post('/links', { inviteCode: ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase() })
        .expect(201);
    await coach.post('/links', { inviteCode: code }).expect(200, link);
    await coach.get('/links').expect(200, { items: [{ ...link, displayName: 'Sample Player' }] });
    await player.get('/links').expect(200, { items: [{ ...link, displayName: 'Sample Coach' }] });
    const players = await roster();
    expect(players).toMatchObject([{ id: player.id, linkId: link.id, lastSessionAt: null, atRisk: false, revision: 0 }]);
    expect(JSON.stringify(players)).not.toMatch(new RegExp(`${code}|@`));
});

it('ends a link from either side and retires the code, once', async () => {
    for (const side of [player, coach]) {
        const inviteCode = await player.inviteCode();
        const path = `/links/${await club.link(coach, player)}`;
        await (await club.join('coach')).patch(path, { status: 'revoked' }).expect(404);
        expect((await side.patch(path, { status: 'revoked' }).expect(200)).body.status).toBe('revoked');
        expect(await roster()).toEqual([]);
        await coach.post('/links', { inviteCode }).expect(404);

        const renewed = await player.inviteCode();
        await coach.patch(path, { status: 'revoked' }).expect(200);
        expect(await player.inviteCode()).toBe(renewed);
    }
});

it('throttles wrong guesses and not right ones', async () => {
    const inviteCode = await player.inviteCode();
    for (let right = 0; right < 12; right++) await coach.post('/links', { inviteCode }).expect(right ? 200 : 201);
    for (let wrong = 0; wrong < 9; wrong++) await coach.post('/links', { inviteCode: '000000' }).expect(404);
    await coach.post('/links', { inviteCode }).expect(200);
    await coach.post('/links', { inviteCode: '000000' }).expect(404);
    await coach.post('/links', { inviteCode }).expect(429).expect('Retry-After', /^\d+$/);
});

it('flags load by the shared rule, and drops the flag with a deleted session', async () => {
    await club.link(coach, player);
    const recent = await bowl(player, 37, 2);
    expect(await roster()).toMatchObject([
        { atRisk: false, deliveriesLast7Days: 37, lastSessionAt: recent.startedAt, lastSessionType: 'bowling' },
    ]);
    await bowl(player, 30, 90);
    expect(await roster()).toMatchObject([{ atRisk: true }]);
    await player.delete(`/sessions/${recent.id}`);
    expect(await roster()).toMatchObject([{ atRisk: false, deliveriesLast7Days: 0, revision: 3 }]);
});

it('lists a squad in one query', async () => {
    for (const deliveries of [10, 61, 20]) {
        const bowler = await club.join('player', { displayName: `Bowler ${deliveries}` });
        await club.link(coach, bowler);
        await bowl(bowler, deliveries, 1);
    }
    let queries = 0;
    const db = club.context.db.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
            queries++;
            return result;
        },
    });
    const players = await listPlayers({ ...club.context, db }, coach.id);
    expect(players.map(({ atRisk }) => atRisk)).toEqual([false, false, true]);
    expect(queries).toBe(1);
});

describe('erasing', () => {
    let ids: string[];

    beforeEach(async () => {
        await club.link(coach, player);
        ids = [
            (await coach.record({ playerId: player.id }, 1)).id,
            (await player.record({ events: eventsAt(UNEVEN_SPEEDS) }, 2)).id,
        ];
        await coach.post(`/sessions/${ids[1]}/notes`, { id: randomUUID(), text: 'Elbow up' }).expect(201);
    });

    it("a coach leaves the player's sessions, and their phone hears of it", async () => {
        const { items, cursor } = (await player.get('/sessions')).body;
        expect(items).toMatchObject([{ recordedByName: 'Sample Coach' }, { lastCoachNoteAt: expect.any(String) }]);
        await eraseTrainingData(club.context, coach.id);

        const first = (await player.get('/sessions').query({ cursor, limit: 1 })).body;
        const second = (await player.get('/sessions').query({ cursor: first.cursor, limit: 1 })).body;
        expect([...first.items, ...second.items]).toEqual(
            expect.arrayContaining([
                expect.objectContaining({ id: ids[0], recordedBy: null, recordedByName: null }),
                expect.objectContaining({ id: ids[1], recordedBy: player.id, lastNoteAt: null }),
            ])
        );
        await player.get('/links').expect(200, { items: [] });
    });

    it('a player leaves nothing of theirs', async () => {
        await player.sendChunk(`/sessions/${ids[1]}/chunks/bat/0`, aChunk()).expect(204);
        await player.post(`/sessions/${ids[1]}/insights`).expect(200);
        await eraseTrainingData(club.context, player.id);

        const { db } = club.context;
        for (const table of ['sessionEvents', 'sampleChunks', 'notes'] as const) {
            expect(await db.selectFrom(table).selectAll().where('sessionId', 'in', ids).execute()).toEqual([]);
        }
        for (const table of ['sessions', 'insights', 'coachLinks', 'changeCounters'] as const) {
            expect(await db.selectFrom(table).selectAll().where('playerId', '=', player.id).execute()).toEqual([]);
        }
    });
});
