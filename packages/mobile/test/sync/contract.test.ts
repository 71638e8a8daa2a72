import { randomUUID } from 'node:crypto';
import type { Role, SessionUpload } from '@cricket/shared/contract';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { systemClock } from '../../src/services/clock';
import { SyncService } from '../../src/services/sync/syncService';
import { chunk } from './chunks';
import { FakeServer } from './fakeServer';
import { noReply, Phone, signUp, until } from './phone';
import { detailsFor, progress, shot } from './recordings';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function upload(daysAgo = 1, playerId?: string): SessionUpload {
    const startedAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    return {
        id: randomUUID(),
        playerId,
        type: 'bowling',
        label: 'Nets',
        startedAt,
        endedAt: startedAt,
        utcOffsetMin: 0,
        durationSec: 0,
        sensorMounts: ['bat'],
        signalLoss: [],
        missedDeliveries: 0,
        events: [shot(0, 40), shot(1, 60)],
    };
}

const refused = (request: Promise<unknown>, code: string) => expect(request).rejects.toMatchObject({ code });

const fake = new FakeServer();

describe.each([
    ['the real API', (role: Role) => signUp(server.url, role, role)],
    ['the fake', async (role: Role) => fake.signUp(role, role)],
])('%s', (_, join) => {
    test('applies a repeated upload, edit, note and chunk once', async () => {
        const { sessions, notes } = (await join('player')).api;
        const body = upload();
        const edit = { editId: randomUUID(), label: 'First', eventStatus: { [body.events[1].id]: 'setAside' as const } };
        const note = { id: randomUUID(), text: 'Follow through' };
        const address = { id: body.id, sensorId: 'bat', seq: 0 };
        for (const repeat of [false, true]) {
            await sessions.upload(body);
            await sessions.edit(body.id, edit);
            await notes.add(body.id, note);
            await sessions.uploadChunk(address, chunk('bat', 0).bytes);
            if (!repeat) await sessions.edit(body.id, { label: 'Second' });
        }
        expect(await sessions.get(body.id)).toMatchObject({ label: 'Second', eventCount: 1, bestPeakSpeedKmh: 40 });
        expect(await notes.list(body.id)).toMatchObject([note]);
        await refused(sessions.uploadChunk(address, chunk('bat', 0, 5).bytes), 'chunk_differs');
    });

    test('lists newest first, then only what changed', async () => {
        const { sessions } = (await join('player')).api;
        const [newest, middle, oldest] = [upload(1), upload(2), upload(3)];
        for (const body of [middle, newest, oldest]) await sessions.upload(body);
        const first = await sessions.list({ limit: 2 });
        expect(first).toMatchObject({ items: [{ id: newest.id }, { id: middle.id }], hasMore: true });
        const second = await sessions.list({ cursor: first.cursor, limit: 2 });
        expect(second).toMatchObject({ items: [{ id: oldest.id }], hasMore: false });

        await sessions.edit(middle.id, { label: 'Changed' });
        await sessions.remove(oldest.id);
        expect(await sessions.list({ cursor: second.cursor })).toMatchObject({
            items: [{ id: middle.id }],
            deletedIds: [oldest.id],
        });
        await refused(sessions.upload(oldest), 'deleted');
    });

    test('shows a player to a coach only while they are linked', async () => {
        const [player, { api: coach }] = [await join('player'), await join('coach')];
        const body = upload(1, player.profile.id);
        const code = player.profile.inviteCode ?? '';
        await refused(coach.sessions.upload(body), 'link_inactive');
        const { link } = await coach.links.create(code);
        expect(await coach.links.create(code)).toMatchObject({ alreadyLinked: true });
        expect(await coach.sessions.upload(body)).toMatchObject({ playerId: player.profile.id, recordedByName: 'coach' });
        expect(await coach.links.players()).toMatchObject([{ linkId: link.id, deliveriesLast7Days: 2, hasSessionsByCaller: true }]);
        await refused(coach.sessions.remove(body.id), 'forbidden');

        await player.api.links.revoke(link.id);
        expect(await coach.sessions.upload(body)).toBeNull();
        await refused(coach.sessions.get(body.id), 'not_found');
        await refused(coach.links.create(code), 'unknown_code');
    });
});

test('through a slow outage the phone says so, and recovers by its own timer', async () => {
    const outage = Object.assign(new FakeServer(), { latencyMs: 10, failure: noReply() });
    const { profile, api } = outage.signUp('player', 'Asha');
    const { database, store } = new Phone();
    const clock = { ...systemClock, after: (ms: number, task: () => void) => systemClock.after(ms / 100, task) };
    const sync = new SyncService({ database, clock, newId: randomUUID, random: Math.random, onError() {} });
    const details = detailsFor(profile.id);
    await store.begin(details, progress);
    await store.complete(details.id, 1000);
    await sync.open(profile, api);

    await until(() => sync.status.get().failure);
    Object.assign(outage, { failure: null });
    await until(() => sync.status.get().pending === 0);
    expect(sync.status.get().failure).toBeNull();
    expect((await api.sessions.list({})).items).toHaveLength(1);
    await sync.close(profile.id, 'nothing');
});
