import assert from 'node:assert/strict';
import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { type CoachNote, type ProfileEdit, SESSION_TYPES } from '@cricket/shared/contract';
import { dateOfDay, dayNumber } from '@cricket/shared/training';
import { PASSWORD } from '../../../api/test/support/server';
import type { LocalSession } from '../../src/db/sessionTypes';
import { ApiError } from '../../src/services/api/apiError';
import { standingOf } from '../../src/services/sync/syncStatus';
import { chunk } from '../sync/chunks';
import { detailsFor, progress, shot } from '../sync/recordings';
import type { Handset, RunningApp } from './handset';
import { chunkPath, isDeleted, type Junior, keeperOf, playerFor, playersFor, type Promised, type World } from './world';

/** The server would add a technique to a shot that has no such field, as those of 1.0.0. */
const measuredShot = (...given: Parameters<typeof shot>) => ({ ...shot(...given), technique: null });

const HOUR_MS = 60 * 60_000;

interface Turn extends World {
    handset: Handset;
    app: RunningApp;
    userId: string;
}

type Action = (turn: Turn) => unknown;

const pickPlayer = async (turn: Turn): Promise<string> =>
    turn.dice.pick([playerFor(turn, turn.userId), ...(await turn.app.juniors()).map(({ id }) => id)]);

const promise = ({ handset, userId }: Turn, playerId: string, playedMs: number): Promised => ({
    playerId,
    recordedOn: handset,
    recordedBy: userId,
    playedMs,
    events: [],
    chunks: [],
    statuses: new Map(),
    notes: [],
    labels: new Map(),
    moves: new Map(),
    deletedOn: new Set(),
});

export async function finishInterrupted(app: RunningApp, userId: string): Promise<void> {
    for (const left of await app.recordings.findInterrupted(userId)) await app.recordings.complete(left.details.id, 20_000);
}

async function record(turn: Turn): Promise<void> {
    const { app, userId, ledger, dice, handset } = turn;
    await finishInterrupted(app, userId);
    const playerId = await pickPlayer(turn);
    const playedMs = Date.now() - HOUR_MS;
    const details = detailsFor(userId, { playerId, startedAt: new Date(playedMs + handset.clockErrorMs).toISOString() });
    const promised = promise(turn, playerId, playedMs);
    await app.recordings.begin(details, progress);
    ledger.set(details.id, promised);
    for (let seq = 0; seq < 2; seq++) {
        const events = [measuredShot(2 * seq), measuredShot(2 * seq + 1)];
        const chunks = [chunk(dice.pick(['bat', 'wrist']), seq, 5 + dice.roll(50))];
        await app.recordings.save(details.id, { progress, events, chunks });
        promised.events.push(...events);
        promised.chunks.push(...chunks);
    }
    await app.recordings.complete(details.id, 20_000);
}

/** Acts on a session that History shows, after checking that it may show every one of them. */
const onSession =
    (who: 'player' | 'anyone', act: (turn: Turn, session: LocalSession, promised: Promised) => Promise<unknown>): Action =>
    async (turn) => {
        const shown = await turn.app.list();
        const mayChange = (playerId: string) => playerId === turn.userId || turn.juniors.has(playerId);
        for (const { id } of shown) {
            const promised = turn.ledger.get(id);
            assert(
                promised && playersFor(turn, turn.userId).includes(promised.playerId),
                "a phone shows another account's session"
            );
            if (mayChange(promised.playerId)) assert(!promised.deletedOn.has(turn.handset), 'a deleted session came back');
        }
        const offered = shown.filter(({ playerId, may }) => who === 'anyone' || (mayChange(playerId) && may.change));
        if (!offered.length) return record(turn);
        const session = turn.dice.pick(offered);
        await act(turn, session, turn.ledger.get(session.id) as Promised);
    };

const toggleEvent = onSession('player', async ({ app, dice, handset }, { id }, promised) => {
    const events = (await app.detail(id))?.events;
    if (!events?.length) return app.openSessions([id]);
    const event = dice.pick(events.slice(0, 2));
    const status = event.status === 'counted' ? 'setAside' : 'counted';
    await app.sync.editSession(id, { eventStatus: { [event.id]: status } });
    promised.statuses.set(event.id, (promised.statuses.get(event.id) ?? new Map()).set(handset, status));
});

const relabel = onSession('player', async ({ app, handset }, { id }, promised) => {
    const label = randomUUID();
    await app.sync.editSession(id, { label });
    promised.labels.set(handset, label);
});

const addNote = onSession('anyone', async (turn, { id, may }, promised) => {
    const { app } = turn;
    if (!may.comment && isDeleted(turn, promised)) return;
    // A coach's phone learns of the link from its first pull.
    if (!may.comment) return assert.notEqual(app.sync.status.get().firstPull, 'done', 'a phone has forgotten a link');
    const text = randomUUID();
    await app.sync.addNote(id, text);
    promised.notes.push({ text, writtenMs: Date.now(), edits: new Map() });
});

const changeNote: Action = async (turn) => {
    const { app, dice, handset, userId, ledger } = turn;
    const own = handset.file
        .prepare("SELECT body FROM notes WHERE owner_id = ? AND body ->> '$.authorId' = owner_id")
        .pluck()
        .all(userId);
    if (!own.length) return addNote(turn);
    const note: CoachNote = JSON.parse(dice.pick(own) as string);
    if (!(await app.detail(note.sessionId))?.session.may.comment) return;
    const written = ledger.get(note.sessionId)?.notes.find(({ text }) => note.text.startsWith(text)) as Promised['notes'][number];
    if (dice.roll(3) === 0) return app.sync.removeNote(note).then(() => (written.removed = true));
    const text = `${written.text} ${randomUUID()}`;
    await app.sync.editNote(note, text);
    written.edits.set(handset, text);
};

const moveSession = onSession('player', async ({ app, dice, handset }, { id, source }, promised) => {
    const type = source === 'manual' ? 'bowling' : dice.pick(SESSION_TYPES);
    const edit = { type, startedAt: new Date(Date.now() - (2 + dice.roll(500)) * HOUR_MS).toISOString() };
    await app.sync.editSession(id, edit);
    promised.moves.set(handset, edit);
});

const typeOvers: Action = async (turn) => {
    const { app, dice, handset, ledger } = turn;
    const day = dateOfDay(dayNumber(Date.now(), 0) - 1 - dice.roll(30));
    const noon = Date.parse(day) + 12 * HOUR_MS;
    // To a phone that cannot know that its clock is far behind, the day is yet to come.
    if (Math.min(app.sync.now(), Date.now() + handset.clockErrorMs) < noon) return;
    const [id, label, balls] = [await pickPlayer(turn), randomUUID(), 1 + dice.roll(40)];
    await app.sync.addOvers({ day, utcOffsetMin: 0, label, bowlers: [{ id, displayName: 'Sample Bowler', spells: [balls] }] });
    const sessionId = handset.file.prepare("SELECT id FROM sessions WHERE summary ->> '$.label' = ?").pluck().get(label) as string;
    ledger.set(sessionId, { ...promise(turn, id, noon), balls });
};

const remove = onSession('player', async ({ app, handset }, { id }, promised) => {
    await app.sync.deleteSession(id);
    promised.deletedOn.add(handset);
});

async function promiseEdit({ app, handset, profileEdits }: Turn, userId: string, edit: ProfileEdit): Promise<void> {
    // The app can be killed after the edit is saved and before it says so. The edit may then stand, but need not.
    const promised = { userId, handset, edit, isSure: false };
    profileEdits.push(promised);
    await app.sync.editProfile(edit, userId);
    promised.isSure = true;
}

const editProfile: Action = (turn) => {
    const { dice, userId } = turn;
    const edit = dice.pick<ProfileEdit>([
        { displayName: `Sample ${dice.roll(1000)}` },
        { usualWeeklyDeliveries: dice.roll(200) },
        { units: dice.pick(['kmh', 'mph'] as const), battingHand: dice.pick(['left', 'right'] as const) },
    ]);
    return promiseEdit(turn, userId, edit);
};

/** A coach sets their linked player's weekly target. */
const setTarget: Action = async (turn) => {
    const player = (await turn.app.roster()).find(({ managed }) => !managed);
    if (!player) return editProfile(turn);
    return promiseEdit(turn, player.id, { weeklyTarget: { deliveries: 6 + turn.dice.roll(200), since: '2026-05-04' } });
};

/** The clock is put right while the app is closed. Nobody could date what a clock made before it was ever measured. */
const setClock: Action = async ({ app, handset }) => {
    await app.sync.refresh();
    const isUnmeasured = (table: string) =>
        handset.file.prepare(`SELECT 1 FROM ${table} WHERE made_ms IS NULL OR clock_error_ms IS NULL`).get();
    if (!app.alive || ['outbox', 'recordings'].some(isUnmeasured)) return;
    app.kill();
    handset.clockErrorMs = 0;
};

const JUNIOR = { battingHand: 'right', bowlingArm: 'left', primarySkill: 'bowling', usualWeeklyDeliveries: null } as const;

/** A coach adds a junior, or renames or deletes one. */
const manageJunior: Action = async (turn) => {
    const { app, dice, handset, juniors } = turn;
    if (app.profile?.role !== 'coach') return record(turn);
    const [held, displayName] = [await app.juniors(), `Sample ${randomUUID().slice(0, 8)}`];
    if (!held.length || dice.roll(3) === 0) {
        const [id] = await app.sync.addPlayers([{ ...JUNIOR, displayName }]);
        return juniors.set(id, { names: new Map([[handset, displayName]]), deletedOn: new Set() });
    }
    const { id } = dice.pick(held);
    const junior = juniors.get(id) as Junior;
    if (dice.roll(3) === 0) {
        await app.sync.deletePlayer(id);
        return junior.deletedOn.add(handset);
    }
    // The app can be killed after the edit is saved and before it says so, so no kill is let in here.
    app.fuse = Infinity;
    await app.sync.editProfile({ displayName }, id);
    return junior.names.set(handset, displayName);
};

/** Whenever the app says "Synced", the server has all that was recorded on this phone. */
const refresh: Action = async (turn) => {
    const { app, handset, userId, ledger, network, restored } = turn;
    await app.sync.refresh();
    if (restored || standingOf(app.sync.status.get()) !== 'synced' || (await app.recordings.findInterrupted(userId)).length) return;
    for (const [id, promised] of ledger) {
        const { recordedOn, recordedBy, chunks } = promised;
        if (recordedOn !== handset || recordedBy !== userId || isDeleted(turn, promised)) continue;
        const unconfirmed = chunks.filter((one) => !network.confirmedChunks.has(chunkPath(id, one)));
        assert.equal(unconfirmed.length, 0, 'a phone says "Synced" of a session that the server lacks');
    }
};

/** Every access token stops working, as each does after 15 minutes. */
const expireTokens: Action = ({ server }) => void (server.context.tokenKey = createSecretKey(randomBytes(32)));

const WEIGHTED: [number, Action][] = [
    [4, record],
    [4, toggleEvent],
    [4, relabel],
    [4, addNote],
    [6, changeNote],
    [2, moveSession],
    [1, typeOvers],
    [2, remove],
    [2, onSession('anyone', ({ app }, { id }) => app.openSessions([id]).then(() => app.sync.markNotesRead(id)))],
    [3, editProfile],
    [2, setTarget],
    [5, manageJunior],
    [4, refresh],
    [1, ({ app }) => app.setForeground(!app.isOnScreen)],
    [2, ({ app }) => app.fireTimers()],
    [2, ({ app, restored }) => restored || app.account.signOut()],
    [1, ({ app }) => app.kill()],
    [1, ({ network }) => network.releaseLate()],
    [1, expireTokens],
    [2, setClock],
];
const ACTIONS = WEIGHTED.flatMap(([weight, action]) => Array<Action>(weight).fill(action));

/** The refusals that a screen shows: the network failed, the sign-in ended, or a pull has just taken the session or note away. */
function allowShownFailure(error: unknown): void {
    if (error instanceof ApiError && error.isTransient) return;
    if (!(error instanceof Error && /^This (session has been deleted|note has been removed)/.test(error.message))) throw error;
}

/** Somebody picks up a phone and does one thing, during or after which the app may be killed. */
export async function takeTurn(world: World): Promise<void> {
    const { dice } = world;
    const handset = dice.pick(world.handsets);
    const app = await handset.open();
    const { userId } = app;
    if (dice.roll(5) === 0) app.fuse = 1 + dice.roll(dice.pick([8, 60]));
    const act = async () => {
        if (userId) return dice.pick(ACTIONS)({ ...world, handset, app, userId });
        const { email } = world.restored ? keeperOf(world, handset) : dice.pick(world.users);
        await app.account.signIn({ email, password: PASSWORD });
    };
    await app.unlessKilled(act().catch(allowShownFailure));
}
