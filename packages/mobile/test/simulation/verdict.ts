import assert from 'node:assert/strict';
import type { CoachNote, SessionPage, SessionWithEvents } from '@cricket/shared/contract';
import { PASSWORD, type TestUser } from '../../../api/test/support/server';
import { finishInterrupted } from './actions';
import type { Handset, RunningApp } from './handset';
import { playerFor, type World } from './world';

const SETTLE_ROUNDS = 200;

// Through JSON, so that an absent field equals an undefined one and objects from Jest's other realm compare by value.
const plain = (value: unknown) => JSON.parse(JSON.stringify(value));
const same = (actual: unknown, expected: unknown, what: string) =>
    assert.deepEqual({ [what]: plain(actual) }, { [what]: plain(expected) });
const idsOf = (sessions: { id: string }[]) => sessions.map(({ id }) => id).sort();

/** Signs the user in and syncs until nothing is queued. Retry is never pressed, so a refused change fails the run. */
async function settle(handset: Handset, { userId, email }: TestUser): Promise<RunningApp> {
    const app = await handset.open();
    for (let round = 0; round < SETTLE_ROUNDS; round++) {
        if (app.userId !== userId) {
            await app.account.signOut();
            await app.account.signIn({ email, password: PASSWORD });
        }
        await finishInterrupted(app, userId);
        const wasEmpty = (await app.sync.countUnsynced(userId)) === 0;
        await app.sync.refresh();
        if (wasEmpty && app.userId === userId) return app;
    }
    assert.fail(`the queue never emptied: ${JSON.stringify(app.sync.status.get())}`);
}

/** Reads the user's sessions from the server, and holds them to what the apps promised. */
async function checkServer(world: World, user: TestUser) {
    const { server, ledger } = world;
    const playerId = playerFor(world, user.userId);
    const http = server.as(
        (await server.http.post('/api/auth/refresh').send({ refreshToken: user.refreshToken }).expect(200)).body
    );
    const page: SessionPage = (await http.get('/api/sessions').query({ playerId }).expect(200)).body;
    const kept = [...ledger].filter(([, promised]) => promised.playerId === playerId && !promised.deletedOn.size);
    same(idsOf(page.items), kept.map(([id]) => id).sort(), 'sessions on the server');

    const stored: { session: SessionWithEvents; notes: CoachNote[] }[] = [];
    for (const [id, promised] of kept) {
        const session: SessionWithEvents = (await http.get(`/api/sessions/${id}`).expect(200)).body;
        const notes: CoachNote[] = (await http.get(`/api/sessions/${id}/notes`).expect(200)).body.items;
        const events = promised.events.map((event) =>
            promised.setAside.has(event.id) ? { ...event, status: 'setAside', detectedStatus: 'counted' } : event
        );
        same(session.events, events, 'events on the server');
        same(session.eventCount, events.length - promised.setAside.size, 'count on the server');
        same(notes.map(({ text }) => text).sort(), [...promised.notes].sort(), 'notes on the server');
        if (promised.labels.size) assert([...promised.labels.values()].includes(session.label), 'an older label won');

        const chunks = await server.context.db
            .selectFrom('sampleChunks')
            .selectAll()
            .where('sessionId', '=', id)
            .orderBy('seq')
            .execute();
        same(
            chunks.map(({ sensorId, seq, gzipped }) => [sensorId, seq, [...gzipped]]),
            promised.chunks.map(({ sensorId, seq, bytes }) => [sensorId, seq, [...bytes]]),
            'chunks on the server'
        );
        stored.push({ session, notes });
    }
    for (const [id, promised] of ledger) if (promised.playerId !== playerId) await http.get(`/api/sessions/${id}`).expect(404);
    return stored;
}

async function checkPhone(app: RunningApp, stored: Awaited<ReturnType<typeof checkServer>>): Promise<void> {
    const ids = idsOf(stored.map(({ session }) => session));
    same(idsOf(await app.list()), ids, 'sessions on a phone');
    await app.openSessions(ids);
    for (const { session, notes } of stored) {
        const detail = await app.detail(session.id);
        assert(detail);
        const { syncState, stored: isStored, failure, playerName, hasUnreadNote, ...summary } = detail.session;
        same({ ...summary, events: detail.events, syncState }, { ...session, syncState: 'synced' }, 'a session on a phone');
        same(detail.notes, notes, 'notes on a phone');
    }
}

/** Heals the network, lets every account send what it left on every phone, and compares ledger, server and phones. */
export async function healAndCheck(world: World): Promise<void> {
    const { network, handsets, users } = world;
    network.healed = true;
    // Signing out drops the synced copy, so a phone changes hands only if it must, and is checked as the faults left it.
    const residents = new Map<Handset, TestUser>();
    for (const handset of handsets) {
        (await handset.open()).fuse = Infinity;
        const { userId } = await handset.open();
        const resident = users.find((user) => user.userId === userId) ?? users[0];
        residents.set(handset, resident);
        for (const user of users) {
            if (user !== resident && hasUnsent(handset, user.userId)) await settle(handset, user);
        }
        await settle(handset, resident);
    }
    await network.releaseLate();
    await network.quiet();

    const stored = new Map<TestUser, Awaited<ReturnType<typeof checkServer>>>();
    for (const user of users) stored.set(user, await checkServer(world, user));
    for (const [handset, resident] of residents) {
        for (const user of [resident, ...users.filter((other) => other !== resident)]) {
            await checkPhone(await settle(handset, user), stored.get(user) ?? []);
        }
        same(handset.errors.map(String), [], 'errors sent to the crash reporter');
    }
}

function hasUnsent({ file }: Handset, userId: string): boolean {
    return ['recordings', 'outbox', 'chunks'].some((table) =>
        file.prepare(`SELECT 1 FROM ${table} WHERE owner_id = ?`).get(userId)
    );
}
