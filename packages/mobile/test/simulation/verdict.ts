import assert from 'node:assert/strict';
import type { CoachNote, SessionWithEvents } from '@cricket/shared/contract';
import { PASSWORD } from '../../../api/test/support/server';
import type { Account } from './accounts';
import { finishInterrupted } from './actions';
import type { Handset, RunningApp } from './handset';
import { keeperOf, playerFor, type World } from './world';

const SETTLE_ROUNDS = 200;

// Through JSON, so that an absent field equals an undefined one and objects from Jest's other realm compare by value.
const plain = (value: unknown) => JSON.parse(JSON.stringify(value));
const same = (actual: unknown, expected: unknown, what: string) =>
    assert.deepEqual({ [what]: plain(actual) }, { [what]: plain(expected) });
const idsOf = (sessions: { id: string }[]) => sessions.map(({ id }) => id).sort();

async function takeOver(app: RunningApp, { userId, email }: Account): Promise<void> {
    if (app.userId !== userId) {
        await app.account.signOut();
        await app.account.signIn({ email, password: PASSWORD });
    }
    await finishInterrupted(app, userId);
}

/** After a restore, one phone's changes can wait for a session that only another can send again. */
async function resendFromAll(world: World): Promise<void> {
    for (let round = 0; round < 3; round++) {
        for (const handset of world.handsets) {
            const app = await handset.open();
            await takeOver(app, keeperOf(world, handset));
            await app.sync.refresh();
        }
    }
}

/** Signs the user in and syncs until nothing is queued. Retry is never pressed, so a refused change fails the run. */
async function settle(handset: Handset, user: Account): Promise<RunningApp> {
    const { userId } = user;
    const app = await handset.open();
    for (let round = 0; round < SETTLE_ROUNDS; round++) {
        await takeOver(app, user);
        const wasEmpty = (await app.sync.countUnsynced(userId)) === 0;
        await app.sync.refresh();
        if (wasEmpty && app.userId === userId) return app;
    }
    assert.fail(`the queue never emptied: ${JSON.stringify(app.sync.status.get())}`);
}

/** Reads the user's sessions from the server, and holds them to what the apps promised. */
async function checkServer(world: World, user: Account) {
    const { server, ledger } = world;
    const playerId = playerFor(world, user.userId);
    const api = await user.signIn();
    const page = await api.sessions.list({ playerId });
    const kept = [...ledger].filter(([, promised]) => promised.playerId === playerId && !promised.deletedOn.size);
    same(idsOf(page.items), kept.map(([id]) => id).sort(), 'sessions on the server');

    const stored: { session: SessionWithEvents; notes: CoachNote[] }[] = [];
    for (const [id, promised] of kept) {
        const [session, notes] = [await api.sessions.get(id), await api.notes.list(id)];
        const events = promised.events.map((event, index) => {
            const { status, detectedStatus } = session.events[index] ?? event;
            assert([...(promised.statuses.get(event.id)?.values() ?? [event.status])].includes(status), 'an older status won');
            return { ...event, status, detectedStatus: status === event.status && !detectedStatus ? undefined : event.status };
        });
        same(session.events, events, 'events on the server');
        same(session.eventCount, events.filter(({ status }) => status === 'counted').length, 'count on the server');
        same(notes.map(({ text }) => text).sort(), [...promised.notes].sort(), 'notes on the server');
        if (promised.labels.size) assert([...promised.labels.values()].includes(session.label), 'an older label won');

        const chunks = await server.context.db
            .selectFrom('sampleChunks')
            .selectAll()
            .where('sessionId', '=', id)
            .orderBy('seq')
            .execute();
        // A phone keeps no chunk that the server has confirmed, so a restore can lose those.
        const owed = promised.chunks.filter(({ seq }) => !world.restored || chunks.some((chunk) => chunk.seq === seq));
        same(
            chunks.map(({ sensorId, seq, gzipped }) => [sensorId, seq, [...gzipped]]),
            owed.map(({ sensorId, seq, bytes }) => [sensorId, seq, [...bytes]]),
            'chunks on the server'
        );
        stored.push({ session, notes });
    }
    for (const [id, promised] of ledger) {
        if (promised.playerId !== playerId) await assert.rejects(api.sessions.get(id), { code: 'not_found' });
    }
    return stored;
}

async function checkPhone(app: RunningApp, stored: Awaited<ReturnType<typeof checkServer>>): Promise<void> {
    const ids = idsOf(stored.map(({ session }) => session));
    same(idsOf(await app.list()), ids, 'sessions on a phone');
    await app.openSessions(ids);
    for (const { session, notes } of stored) {
        const detail = await app.detail(session.id);
        assert(detail);
        const { syncState, stored: isStored, failure, playerName, hasUnreadNote, may, ...summary } = detail.session;
        same({ ...summary, events: detail.events, syncState }, { ...session, syncState: 'synced' }, 'a session on a phone');
        same(detail.notes, notes, 'notes on a phone');
    }
}

/** Heals the network, lets every account send what it left on every phone, and compares ledger, server and phones. */
export async function healAndCheck(world: World): Promise<void> {
    const { network, handsets, users } = world;
    network.healed = true;
    for (const handset of handsets) (await handset.open()).fuse = Infinity;
    if (world.restored) await resendFromAll(world);
    // Signing out drops the synced copy, so a phone changes hands only if it must, and is checked as the faults left it.
    const residents = new Map<Handset, Account>();
    for (const handset of handsets) {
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

    const stored = new Map<Account, Awaited<ReturnType<typeof checkServer>>>();
    for (const user of users) stored.set(user, await checkServer(world, user));
    for (const [handset, resident] of residents) {
        // One phone then changes hands, which also shows what a new phone gets.
        for (const user of [resident, ...users.filter((other) => other !== resident && handset === handsets[0])]) {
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
