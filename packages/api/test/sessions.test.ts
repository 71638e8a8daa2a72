import { randomUUID } from 'node:crypto';
import type { SessionPage } from '@cricket/shared/contract';
import { renewEpoch } from '../src/services/changeCounter.service';
import { type Member, useClub } from './support/club';
import { aChunk, anUpload, eventsAt } from './support/uploads';

const club = useClub();
let player: Member;

beforeEach(async () => {
    player = await club.join('player');
});

const page = async (query: object = {}): Promise<SessionPage> => (await player.get('/sessions').query(query).expect(200)).body;

describe('an upload', () => {
    it('is stored with totals worked out by the server', async () => {
        const upload = anUpload({ events: eventsAt([50, 60, 90]) });
        upload.events[2].status = 'setAside';
        const { body } = await player.post('/sessions', { ...upload, eventCount: 99, recordedBy: randomUUID() }).expect(201);
        expect(body).toMatchObject({
            playerId: player.id,
            recordedBy: player.id,
            recordedByName: null,
            eventCount: 2,
            avgPeakSpeedKmh: 55,
        });
        await player.get(`/sessions/${upload.id}`).expect(200, { ...body, events: upload.events });
    });

    it('holds up to 10,000 events, and a fault in any of them is named', async () => {
        const events = eventsAt(Array(10_000).fill(50));
        const spoilt = events.with(9999, { ...events[9999], peakSpeedKmh: -1 });
        const refused = await player.post('/sessions', anUpload({ events: spoilt })).expect(400);
        expect(Object.keys(refused.body.error.fields)).toEqual(['events[9999].peakSpeedKmh']);
        expect((await player.get(`/sessions/${(await player.record({ events })).id}`)).body.events).toEqual(events);
    });

    it('is stored once when sent several times at once', async () => {
        const upload = anUpload();
        const replies = await Promise.all([1, 2, 3, 4].map(() => player.post('/sessions', upload)));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
        expect((await page()).items).toHaveLength(1);
    });

    it('keeps chunks, notes and corrections when repeated', async () => {
        const upload = await player.record();
        const path = `/sessions/${upload.id}`;
        await player.sendChunk(`${path}/chunks/bat/0`, aChunk()).expect(204);
        await player.post(`${path}/notes`, { id: randomUUID(), text: 'Head still' }).expect(201);
        const edited = await player.patch(path, { eventStatus: { [upload.events[1].id]: 'setAside' } }).expect(200);
        expect(edited.body).toMatchObject({ eventCount: 1, bestPeakSpeedKmh: 50, label: 'Nets' });

        await player.post('/sessions', upload).expect(200, edited.body);
        expect((await player.get(path)).body.events[1]).toMatchObject({ status: 'setAside', detectedStatus: 'counted' });
        expect((await player.get(`${path}/notes`)).body.items).toHaveLength(1);
        await player.get(`${path}/chunks/bat/0`).expect(200);
    });

    it('from a clock that runs ahead ends on receipt', async () => {
        const { body } = await player.post('/sessions', anUpload({}, -400)).expect(201);
        expect(Math.abs(Date.parse(body.endedAt) - Date.now())).toBeLessThan(60_000);
        expect(Date.parse(body.endedAt) - Date.parse(body.startedAt)).toBe(600_000);
    });

    it("never takes over another player's id", async () => {
        const upload = await player.record();
        const other = await club.join('player');
        await other.post('/sessions', { ...upload, label: 'Mine' }).expect(409);
        await other.delete(`/sessions/${upload.id}`).expect(204);
        expect((await player.post('/sessions', upload).expect(200)).body.label).toBe('Nets');
    });
});

it('applies an edit once, so a late repeat does not undo a newer one', async () => {
    const path = `/sessions/${(await player.record()).id}`;
    const first = { editId: randomUUID(), label: 'First' };
    await player.patch(path, first).expect(200);
    const second = await player.patch(path, { editId: randomUUID(), label: 'Second', missedDeliveries: 3 }).expect(200);
    await player.patch(path, first).expect(200, second.body);
});

it('stores a note once', async () => {
    const path = `/sessions/${(await player.record()).id}/notes`;
    const note = { id: randomUUID(), text: 'Head still 🏏' };
    const { body } = await player.post(path, note).expect(201);
    await player.post(path, note).expect(200, body);
    await player.get(path).expect(200, { items: [body] });
    await player.post(`/sessions/${(await player.record()).id}/notes`, note).expect(409);
});

describe('deletion', () => {
    it('wins over every late write', async () => {
        const upload = await player.record();
        const path = `/sessions/${upload.id}`;
        await player.delete(path).expect(204);
        await player.delete(path).expect(204);
        await player.post('/sessions', upload).expect(410);
        await player.patch(path, { label: 'Late' }).expect(410);
        await player.sendChunk(`${path}/chunks/bat/0`, aChunk()).expect(410);
        await player.post(`${path}/notes`, { id: randomUUID(), text: 'Late' }).expect(410);
        await player.get(path).expect(404);
    });

    it('wins when it comes before the upload, or during it', async () => {
        const early = anUpload();
        await player.delete(`/sessions/${early.id}`).expect(204);
        await player.post('/sessions', early).expect(410);
        const racing = Array.from({ length: 10 }, () => anUpload());
        await Promise.all(
            racing.flatMap((upload) => [player.post('/sessions', upload), player.delete(`/sessions/${upload.id}`).expect(204)])
        );
        expect((await page()).items).toEqual([]);
    });
});

describe('the list', () => {
    it('starts at the newest, and later yields only what changed', async () => {
        const [middle, oldest, newest] = [await player.record({}, 2), await player.record({}, 3), await player.record({}, 1)];
        const first = await page({ limit: 2 });
        const second = await page({ limit: 2, cursor: first.cursor });
        expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([newest.id, middle.id, oldest.id]);
        expect([first.hasMore, second.hasMore]).toEqual([true, false]);
        expect(first.items[0]).not.toHaveProperty('events');
        expect((await page({ cursor: second.cursor })).items).toEqual([]);

        await player.delete(`/sessions/${middle.id}`);
        await player.post(`/sessions/${oldest.id}/notes`, { id: randomUUID(), text: 'Good' });
        expect(await page({ cursor: second.cursor })).toMatchObject({
            items: [{ id: oldest.id, lastNoteAt: expect.any(String), lastCoachNoteAt: null }],
            deletedIds: [middle.id],
            hasMore: false,
        });
    });

    it('misses nothing that is written while paging', async () => {
        const { startedAt, endedAt } = anUpload();
        const stored = await Promise.all(Array.from({ length: 9 }, () => player.record({ startedAt, endedAt })));
        const labels = new Map<string, string>();
        let reply: Partial<SessionPage> = {};
        const follow = async () => {
            reply = await page({ limit: 2, cursor: reply.cursor });
            reply.items?.forEach(({ id, label }) => labels.set(id, label));
            reply.deletedIds?.forEach((id) => labels.delete(id));
        };
        for (let round = 0; round < 3; round++) {
            await Promise.all([
                follow(),
                player.record({}, round % 2 ? 30 : 0.5),
                player.patch(`/sessions/${stored[round].id}`, { label: 'Edited' }).expect(200),
                player.delete(`/sessions/${stored[8 - round].id}`).expect(204),
            ]);
        }
        do await follow();
        while (reply.hasMore);
        expect(labels.size).toBe(9);
        expect(labels).toEqual(new Map((await page()).items.map(({ id, label }) => [id, label])));
    });

    it('tells a first listing what was deleted, once', async () => {
        const [gone] = [await player.record(), await player.record(), await player.record()];
        await player.delete(`/sessions/${gone.id}`).expect(204);
        const first = await page({ limit: 1 });
        expect([first.deletedIds, (await page({ cursor: first.cursor })).deletedIds]).toEqual([[gone.id], []]);
    });

    it('holds 200 by default', async () => {
        for (let count = 0; count < 201; count++) await player.record({ events: [] });
        expect([(await page()).items.length, (await page({ limit: 500 })).items.length]).toEqual([200, 201]);
    });

    it('refuses a cursor from before a restore', async () => {
        const { cursor } = await page();
        await renewEpoch(club.context.db);
        expect((await player.get('/sessions').query({ cursor }).expect(409)).body.error.code).toBe('cursor_expired');
    });
});

describe('insights', () => {
    const ask = async (id: string) => (await player.post(`/sessions/${id}/insights`).expect(200)).body.items;

    const listed = async () => (await player.get('/insights').expect(200)).body.items;
    const recordAround = async (kmh: number, daysAgo: number, type = 'batting') =>
        (await player.record({ type, events: eventsAt([kmh - 1, kmh, kmh + 1]) }, daysAgo)).id;

    it('arrive by themselves, rest on the last 10 sessions of their type, and follow a deletion', async () => {
        const ids: string[] = [];
        for (let day = 0; day < 12; day++) {
            ids.push(await recordAround(50 + day, 40 - 3 * day));
            for (const later of [1, 2]) await recordAround(60, 40 - 3 * day - later, 'bowling');
        }
        const [card] = await listed();
        expect(card).toMatchObject({ kind: 'strength', source: 'model', sessionIds: ids.slice(2).reverse(), superseded: false });
        expect(card.text).toContain('the first 3 averaged 53.0 km/h and the last 3 averaged 60.0 km/h');
        expect(card.evidence.values).toEqual([52, 53, 54, 55, 56, 57, 58, 59, 60, 61]);

        await player.delete(`/sessions/${ids[3]}`);
        const rebuilt = await listed();
        expect(rebuilt.flatMap(({ sessionIds }) => sessionIds)).not.toContain(ids[3]);
        expect(rebuilt[0].text).toContain('the first 3 averaged 52.3 km/h');
    });

    it('follow a correction', async () => {
        await recordAround(50, 2);
        const events = eventsAt([50, 60, 70]);
        const { id } = await player.record({ events });
        await player
            .patch(`/sessions/${id}`)
            .send({ eventStatus: { [events[2].id]: 'setAside' } })
            .expect(200);
        expect(await listed()).toMatchObject([{ text: expect.stringContaining('fastest shot, 60.0 km/h') }]);
    });

    describe('follow a faster session that joins those before them', () => {
        const claimsOf = async (id: string) =>
            (await listed()).filter(({ sessionIds }) => sessionIds[0] === id).map(({ text }) => text);
        let newest: string;
        beforeEach(async () => {
            await recordAround(50, 9);
            newest = await recordAround(55, 3);
            expect(await claimsOf(newest)).toEqual([expect.stringContaining('beat the 51.0 km/h')]);
        });

        it('by arriving late', async () => {
            await recordAround(70, 5);
            expect(await claimsOf(newest)).toEqual([]);
        });

        it('by a change of type', async () => {
            await player
                .patch(`/sessions/${await recordAround(70, 5, 'bowling')}`)
                .send({ type: 'batting' })
                .expect(200);
            expect(await claimsOf(newest)).toEqual([]);
        });

        it('by a change of date', async () => {
            const startedAt = new Date(Date.now() - 5 * 86_400_000).toISOString();
            await player
                .patch(`/sessions/${await recordAround(70, 1)}`)
                .send({ startedAt })
                .expect(200);
            expect(await claimsOf(newest)).toEqual([]);
        });
    });

    it('asked for on an old session keep its date, below the newer ones', async () => {
        await recordAround(50, 40);
        const old = await recordAround(55, 35);
        const newest = await recordAround(60, 1);
        const [card] = await ask(old);
        expect(Date.now() - Date.parse(card.playedOn)).toBeGreaterThan(34 * 86_400_000);
        expect(await listed()).toMatchObject([
            { sessionIds: [newest, old, expect.any(String)], superseded: false },
            { id: card.id, superseded: true },
        ]);
    });

    it("come in the reader's units", async () => {
        const coach = await club.join('coach', { units: 'mph' });
        await club.link(coach, player);
        await recordAround(50, 2);
        expect((await ask(await recordAround(54, 1)))[0].text).toContain('55.0 km/h');
        expect((await coach.get('/insights').query({ playerId: player.id })).body.items[0].text).toContain('34.2 mph');
    });

    it('give way to a message when there is too little to judge', async () => {
        const { body } = await player.post(`/sessions/${await recordAround(50, 1)}/insights`).expect(200);
        expect(body).toEqual({ items: [], message: expect.stringContaining('too little to judge') });
    });

    it('are not made from a session with nothing counted', async () => {
        expect(await ask((await player.record({ events: [] })).id)).toEqual([]);
    });
});
