import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { CoachNote, ProfileEdit, RosterPlayer, SessionWithEvents, UserProfile } from '@cricket/shared/contract';
import { PASSWORD } from '../../../api/test/support/server';
import type { UserApi } from '../../src/services/api/types';
import type { Account } from './accounts';
import { finishInterrupted } from './actions';
import type { Handset, RunningApp } from './handset';
import { chunkPath, chunksOnServer, isDeleted, keeperOf, playersFor, type World } from './world';

const SETTLE_ROUNDS = 200;

// Through JSON, so that an absent field equals an undefined one and objects from Jest's other realm compare by value.
const plain = (value: unknown) => JSON.parse(JSON.stringify(value));
const same = (actual: unknown, expected: unknown, what: string) =>
    assert.deepEqual({ [what]: plain(actual) }, { [what]: plain(expected) });
const isNear = (time: string, ms: number) => Math.abs(Date.parse(time) - ms) < 5 * 60_000;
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
        const wasEmpty = (await app.sync.countQueue(userId)).pending === 0;
        await app.sync.refresh();
        if (wasEmpty && app.userId === userId) return app;
    }
    assert.fail(`the queue never emptied: ${JSON.stringify(app.sync.status.get())}`);
}

/** Each field holds the last value from one of the phones that changed it, or is as it was. */
function checkProfile({ profileEdits, handsets }: World, user: Account, profile: UserProfile): void {
    for (const field of Object.keys(user.profile) as (keyof ProfileEdit)[]) {
        const edits = profileEdits.filter(({ userId, edit }) => userId === user.userId && field in edit);
        const lastSure = handsets.flatMap((one) => edits.findLast(({ handset, isSure }) => handset === one && isSure) ?? []);
        const allowed = [...lastSure, ...edits.filter(({ isSure }) => !isSure)].map(({ edit }) => edit[field]);
        if (lastSure.length === 0) allowed.push(user.profile[field]);
        assert(
            allowed.some((value) => isDeepStrictEqual(plain([value]), plain([profile[field]]))),
            `a profile's ${field} was undone`
        );
    }
}

const namesOf = (players: RosterPlayer[]) => players.map(({ id, displayName }) => `${id} ${displayName}`).sort();

async function checkJuniors({ juniors, restored }: World, api: UserApi): Promise<RosterPlayer[]> {
    const stored = (await api.links.players()).filter(({ managed }) => managed);
    same(idsOf(stored), [...juniors.keys()].filter((id) => !juniors.get(id)?.deletedOn.size).sort(), 'juniors on the server');
    // A junior whom a restore lost comes back with the name that the first phone to add them again had.
    for (const { id, displayName } of restored ? [] : stored)
        assert([...(juniors.get(id)?.names.values() ?? [])].includes(displayName), "a junior's older name won");
    return stored;
}

/** Reads the user's sessions from the server, and holds them to what the apps promised. */
async function checkServer(world: World, user: Account, chunks: Map<string, Uint8Array>) {
    const { ledger, lostChunks } = world;
    const playerIds = playersFor(world, user.userId);
    const api = await user.signIn();
    const juniors = user.role === 'coach' ? await checkJuniors(world, api) : [];
    const pages = await Promise.all([playerIds[0], ...idsOf(juniors)].map((playerId) => api.sessions.list({ playerId })));
    const kept = [...ledger].filter(([, promised]) => playerIds.includes(promised.playerId) && !isDeleted(world, promised));
    same(idsOf(pages.flatMap(({ items }) => items)), kept.map(([id]) => id).sort(), 'sessions on the server');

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
        same(session.missedDeliveries, promised.balls ?? 0, 'typed balls on the server');
        const isAsMoved = [...promised.moves.values()].some(
            ({ type, startedAt }) => type === session.type && startedAt === session.startedAt
        );
        assert(
            promised.moves.size ? isAsMoved : isNear(session.startedAt, promised.playedMs),
            `a ${session.type} session is dated ${session.startedAt}`
        );
        const standing = promised.notes.filter(({ removed }) => !removed);
        same(notes.map(({ text }) => text.split(' ')[0]).sort(), standing.map(({ text }) => text).sort(), 'notes on the server');
        for (const { text, writtenMs, edits } of standing) {
            const { createdAt, text: words } = notes.find((note) => note.text.startsWith(text)) as CoachNote;
            assert((edits.size ? [...edits.values()] : [text]).includes(words), "a note's older words won");
            assert(isNear(createdAt, writtenMs), `a note is dated ${createdAt}`);
        }
        if (promised.labels.size) assert([...promised.labels.values()].includes(session.label), 'an older label won');

        for (const chunk of promised.chunks) {
            const path = chunkPath(id, chunk);
            if (chunks.has(path) || !lostChunks.has(path))
                same([...(chunks.get(path) ?? [])], [...chunk.bytes], 'a chunk on the server');
        }
        stored.push({ session, notes });
    }
    for (const [id, promised] of ledger) {
        if (!playerIds.includes(promised.playerId)) await assert.rejects(api.sessions.get(id), { code: 'not_found' });
    }
    const profile = await api.profile.get();
    checkProfile(world, user, profile);
    return { profile, stored, juniors };
}

type OnServer = Awaited<ReturnType<typeof checkServer>>;

async function checkPhone(app: RunningApp, { profile, stored, juniors }: OnServer): Promise<void> {
    same(namesOf(await app.juniors()), namesOf(juniors), 'juniors on a phone');
    same(app.profile, profile, 'the profile on a phone');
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

    await world.server.context.background.settled();
    const [stored, chunks] = [new Map<Account, OnServer>(), await chunksOnServer(world)];
    for (const user of users) stored.set(user, await checkServer(world, user, chunks));
    for (const [handset, resident] of residents) {
        // One phone then changes hands, which also shows what a new phone gets.
        for (const user of [resident, ...users.filter((other) => other !== resident && handset === handsets[0])]) {
            await checkPhone(await settle(handset, user), stored.get(user) as OnServer);
        }
        same(handset.errors.map(String), [], 'errors sent to the crash reporter');
    }
}

function hasUnsent({ file }: Handset, userId: string): boolean {
    return ['recordings', 'outbox', 'chunks'].some((table) =>
        file.prepare(`SELECT 1 FROM ${table} WHERE owner_id = ?`).get(userId)
    );
}
