// Phones against the real API, which the operator's commands back up and restore.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@cricket/shared/contract';
import { decodeChunk } from '@cricket/shared/sensor';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { backup } from '../../../api/src/cli/backup';
import { restore } from '../../../api/src/cli/restore';
import { loadConfig } from '../../../api/src/config/settings';
import { createLogger } from '../../../api/src/logger';
import { startServer } from '../../../api/src/server';
import { openContext } from '../../../api/src/services/context';
import { newEmail, PASSWORD, profileFor } from '../../../api/test/support/server';
import { listNotices } from '../../src/db/notices';
import { findPeople } from '../../src/db/people';
import { createSend, type Send } from '../../src/services/api/http';
import { Handset, type RunningApp } from '../simulation/handset';
import { noReply, record, routeOf, until } from './phone';

const folder = mkdtempSync(join(tmpdir(), 'cricket-restore-'));
const config = loadConfig({ PORT: '0', DATA_DIR: join(folder, 'data') });
const archive = join(folder, 'backup.tar.gz');
const PLAN = { deliveries: 120, since: '2026-05-04' };
let server: Awaited<ReturnType<typeof serve>> | null = null;

async function serve() {
    const context = await openContext(config, { log: createLogger('error') });
    const { url, stop } = await startServer(context);
    return { send: createSend(url, { proxy: false }), stop: () => stop().then(() => context.close()) };
}

async function whileStopped(work: () => Promise<void>): Promise<void> {
    const stopping = server;
    server = null;
    await stopping?.stop();
    await work();
    server = await serve();
}

/** One account on one phone. It has a network only while a test syncs it. */
class Device {
    app!: RunningApp;
    blocked: RegExp | null = /./;
    private readonly send: Send = async (request) =>
        server && !this.blocked?.test(routeOf(request)) ? server.send(request) : Promise.reject(noReply());
    readonly handset = new Handset(this.send, Math.random);

    constructor(readonly email: string) {}

    get userId(): string {
        return this.app.userId ?? '';
    }

    async online<T>(work: () => Promise<T>, blocked: RegExp | null = null): Promise<T> {
        this.app = await this.handset.open();
        this.blocked = blocked;
        return work().finally(() => (this.blocked = /./));
    }

    /** Signs in whenever the server asks for it, and syncs until only work that is on hold is left. */
    sync(...opened: string[]): Promise<void> {
        return this.online(async () => {
            let calmRounds = 0;
            await until(async () => {
                if (!this.app.userId) await this.app.account.signIn({ email: this.email, password: PASSWORD });
                await this.app.openSessions(opened);
                const { pending, failed } = this.app.sync.status.get();
                calmRounds = this.app.userId && pending === failed ? calmRounds + 1 : 0;
                return calmRounds === 3;
            });
        });
    }

    async signInAgain(): Promise<void> {
        await until(() => this.app.account.catchUp().then(() => !this.app.userId));
        await this.app.account.signIn({ email: this.email, password: PASSWORD });
    }

    async record(playerId = this.userId) {
        const recorded = await record(this.app.recordings, this.userId, { playerId });
        await this.sync();
        return recorded;
    }

    link(player: Device) {
        const state = player.app.account.state.get();
        return this.online(() => this.app.sync.linkPlayer((state.phase === 'ready' && state.profile.inviteCode) || ''));
    }
}

async function signUp(role: Role = 'player'): Promise<Device> {
    const device = new Device(newEmail());
    await device.online(async () => {
        await device.app.account.signUp({ email: device.email, password: PASSWORD, role });
        await device.app.account.details.saveProfile(profileFor(role));
    });
    return device;
}

async function anotherPhone({ email }: Device, ...opened: string[]): Promise<Device> {
    const device = new Device(email);
    await device.sync(...opened);
    return device;
}

/** What the server has, as a new phone sees it. */
const onServer = async (account: Device, id: string) => (await anotherPhone(account, id)).app.detail(id);

/** Each story runs up to the backup, on to the restore, and on to its end. They share one backup, which is slow to make. */
function story(name: string, tell: () => AsyncGenerator<'backup' | 'restore'>): void {
    const steps = tell();
    stories.push(steps);
    test(name, async () => expect(await steps.next()).toMatchObject({ done: true }));
}
const stories: AsyncGenerator<string>[] = [];

beforeAll(async () => {
    jest.spyOn(console, 'log').mockImplementation(() => undefined);
    server = await serve();
    for (const steps of stories) await steps.next();
    await whileStopped(() => backup(config, archive));
    for (const steps of stories) await steps.next();
    await whileStopped(() => restore(config, archive, []));
}, 300_000);

afterAll(async () => {
    await server?.stop();
    rmSync(folder, { recursive: true });
});

story('a phone sends again its sessions, corrections, notes and deletes, through a forced sign-in', async function* () {
    const player = await signUp();
    const [older, deleted] = [await player.record(), await player.record()];
    await player.app.sync.addNote(older.id, 'In the backup');
    await player.sync();
    yield 'backup';
    const phone = player.app.sync;
    const newer = await player.record();
    for (const { id, events } of [older, newer]) {
        await phone.editSession(id, { label: 'Corrected', eventStatus: { [events[0].id]: 'setAside' } });
        await phone.addNote(id, 'Since the backup');
    }
    await phone.deleteSession(deleted.id);
    await player.sync();
    yield 'restore';
    await player.sync();

    const corrected = { session: { label: 'Corrected', eventCount: 2 }, events: [{ status: 'setAside' }, {}, {}] };
    const since = { text: 'Since the backup' };
    expect(await onServer(player, older.id)).toMatchObject({ ...corrected, notes: [{ text: 'In the backup' }, since] });
    expect(await onServer(player, newer.id)).toMatchObject({ ...corrected, notes: [since] });
    expect(await onServer(player, deleted.id)).toBeNull();
    expect(await player.app.list()).toMatchObject(
        [newer, older].map(({ id }) => ({ id, label: 'Corrected', syncState: 'synced' }))
    );
    expect([player.app.sync.status.get().failure, player.handset.errors]).toEqual([null, []]);
});

story('the newest correction of each field wins, whichever phone returns last', async function* () {
    const stale = await signUp();
    const { id, events } = await stale.record();
    const fresh = await anotherPhone(stale);
    yield 'backup';
    await stale.app.sync.editSession(id, { label: 'First', missedDeliveries: 1 });
    await stale.sync();
    await fresh.app.sync.editSession(id, { label: 'Second', eventStatus: { [events[1].id]: 'setAside' } });
    await fresh.sync();
    yield 'restore';
    const third = await anotherPhone(stale);
    await third.app.sync.editSession(id, { missedDeliveries: 9 });
    for (const device of [third, fresh, stale, third, fresh]) await device.sync();
    for (const { app } of [third, fresh, stale]) {
        expect(await app.list()).toMatchObject([{ label: 'Second', missedDeliveries: 9, eventCount: 2 }]);
    }
});

story('a phone with only the summary keeps it, and its note, until the recording phone returns', async function* () {
    const recorder = await signUp();
    const viewer = await anotherPhone(recorder);
    yield 'backup';
    const { id } = await recorder.record();
    await viewer.sync();
    await viewer.app.sync.addNote(id, 'From the other phone');
    await viewer.app.sync.editSession(id, { label: 'Seen' });
    await viewer.sync();
    yield 'restore';
    await viewer.sync();
    await viewer.online(() => viewer.app.account.signOut());
    await viewer.sync();
    expect(await viewer.app.list()).toMatchObject([{ id, syncState: 'failed', failure: expect.stringContaining('no longer has') }]);

    await recorder.sync();
    await viewer.sync();
    expect(await viewer.app.list()).toMatchObject([{ id, syncState: 'synced' }]);
    expect(await onServer(recorder, id)).toMatchObject({ session: { label: 'Seen' }, notes: [{ text: 'From the other phone' }] });
});

story('changes that reach the server before the phone learns of the restore lose nothing', async function* () {
    const player = await signUp();
    const older = await player.record();
    yield 'backup';
    await player.app.sync.editSession(older.id, { label: 'Corrected' });
    const newer = await player.record();
    yield 'restore';
    for (const { id } of [older, older, older, older, newer]) await player.app.sync.editSession(id, { missedDeliveries: 4 });
    await player.online(async () => {
        await player.signInAgain();
        await player.app.sync.refresh();
    }, /sync\/sessions/);
    await player.sync();
    expect(await onServer(player, older.id)).toMatchObject({ session: { label: 'Corrected', missedDeliveries: 4 } });
    expect(await onServer(player, newer.id)).toMatchObject({ session: { missedDeliveries: 4 } });
    expect(player.app.sync.status.get()).toMatchObject({ pending: 0, failure: null });
});

story("a coach's notes return, and a recording keeps its credit when the player sends it first", async function* () {
    const [player, coach] = [await signUp(), await signUp('coach')];
    await coach.link(player);
    yield 'backup';
    const [own, coached] = [await player.record(), await coach.record(player.userId)];
    await coach.app.sync.addNote(own.id, 'High elbow');
    await coach.sync();
    await player.sync(coached.id);
    yield 'restore';
    await coach.online(() => coach.signInAgain().then(() => coach.app.sync.refresh()), /^POST \/sessions$/);
    for (const device of [player, coach]) await device.sync();
    expect(await onServer(player, own.id)).toMatchObject({ notes: [{ text: 'High elbow', authorId: coach.userId }] });
    expect(await onServer(player, coached.id)).toMatchObject({ session: { recordedBy: coach.userId } });
    expect(await coach.app.list()).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
});

story("a coach's targets for a linked player return, but for one that the player has since changed", async function* () {
    const [player, coach] = [await signUp(), await signUp('coach')];
    await coach.link(player);
    yield 'backup';
    await coach.app.sync.editProfile({ weeklyTarget: PLAN, targetSpeeds: { batting: 90 } }, player.userId);
    await coach.sync();
    await player.app.sync.editProfile({ targetSpeeds: { batting: 80 } });
    for (const device of [player, coach]) await device.sync();
    yield 'restore';
    for (const device of [player, coach, player]) await device.sync();
    expect(player.app.profile).toMatchObject({ weeklyTarget: PLAN, targetSpeeds: { batting: 80 } });
    expect(await coach.app.sync.read([], listNotices)).toEqual([]);
});

story('notes that were read stay read on a new phone', async function* () {
    const [player, coach] = [await signUp(), await signUp('coach')];
    await coach.link(player);
    const { id } = await coach.record(player.userId);
    await coach.app.sync.addNote(id, 'High elbow');
    await coach.sync();
    yield 'backup';
    await player.sync(id);
    await player.app.sync.markNotesRead(id);
    await player.sync();
    yield 'restore';
    await player.sync();
    expect(await onServer(player, id)).toMatchObject({ session: { hasUnreadNote: false }, notes: [{}] });
});

story('typed overs return from a phone that never opened them', async function* () {
    const typist = await signUp();
    const other = await anotherPhone(typist);
    yield 'backup';
    const bowlers = [{ id: typist.userId, displayName: 'Sample Bowler', spells: [24] }];
    await typist.app.sync.addOvers({ day: '2026-05-02', utcOffsetMin: 0, label: '', bowlers });
    for (const device of [typist, other]) await device.sync();
    yield 'restore';
    await other.sync();
    expect(await (await anotherPhone(other)).app.list()).toMatchObject([{ source: 'manual', missedDeliveries: 24 }]);
});

story(
    "the samples around swings return though the server's files were lost, so that a new phone can replay them",
    async function* () {
        const player = await signUp();
        yield 'backup';
        const { id, events, chunks } = await player.record();
        const stored = readdirSync(config.dataDir, { recursive: true }).find((path) => path.endsWith(id));
        rmSync(join(config.dataDir, stored), { recursive: true });
        yield 'restore';
        await player.sync();
        const kept = chunks.find(({ sensorId }) => sensorId === events[0].sensorId);
        const fresh = await anotherPhone(player, id);
        await fresh.online(() => fresh.app.sync.loadReplay(id, events[0]));
        expect(fresh.handset.file.prepare('SELECT gzipped FROM swing_samples').pluck().all().map(decodeChunk)).toEqual([
            decodeChunk(kept.bytes),
        ]);
    }
);

story("a coach's recording outlives a link that the restore lost, and is delivered on linking again", async function* () {
    const [player, coach] = [await signUp(), await signUp('coach')];
    yield 'backup';
    await coach.link(player);
    await player.record();
    const { id } = await coach.record(player.userId);
    yield 'restore';
    await coach.sync();
    expect((await coach.app.sync.read(null, findPeople))?.roster).toEqual([]);
    expect(await coach.app.list()).toMatchObject([{ id, stored: false, syncState: 'failed' }]);

    await player.sync();
    await coach.link(player);
    await coach.online(() => coach.app.sync.retry());
    expect((await onServer(player, id))?.events).toHaveLength(3);
});

story('removed notes stay removed though a phone still holds them, and edits of notes and of a session return', async function* () {
    const player = await signUp();
    const { id } = await player.record();
    for (const text of ['Old, removed', 'Old, edited']) await player.app.sync.addNote(id, text);
    await player.sync();
    yield 'backup';
    for (const text of ['New, removed', 'New, edited']) await player.app.sync.addNote(id, text);
    await player.sync();
    const stale = await anotherPhone(player, id);
    for (const note of (await player.app.detail(id))!.notes)
        await (note.text.endsWith('removed') ? player.app.sync.removeNote(note) : player.app.sync.editNote(note, `${note.text}!`));
    const edit = { type: 'bowling', startedAt: '2026-05-02T10:00:00.000Z' } as const;
    await player.app.sync.editSession(id, edit);
    await player.sync();
    yield 'restore';
    await stale.sync(id);
    expect((await onServer(player, id))?.notes.map(({ text }) => text)).toEqual(['Old, edited', 'New, edited']);
    await player.sync(id);
    await stale.sync(id);
    for (const detail of [await onServer(player, id), await stale.app.detail(id), await player.app.detail(id)])
        expect(detail).toMatchObject({ session: edit, notes: [{ text: 'Old, edited!' }, { text: 'New, edited!' }] });
});
