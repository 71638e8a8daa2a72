import { randomUUID, subtle } from 'node:crypto';
import { LIMITS } from '@cricket/shared/contract';
import { SampleList } from '@cricket/shared/recordings';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer } from '../../../api/test/support/server';
import { simulatedNets, STARTED_AT_MS } from '../../../shared/test/support/exports';
import { Importer } from '../../src/services/import/importer';
import { noReply, OFFLINE, refusing, signUp } from '../sync/phone';
import { phoneOf } from '../sync/phones';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const NETS = [...simulatedNets(4)];

function importOn(phone, { rows = NETS, playerId = phone.ownerId, startedAtMs = STARTED_AT_MS, onProgress = (_share) => {} } = {}) {
    const samples = new SampleList();
    for (const sample of rows) samples.push(sample);
    const importer = new Importer({
        database: phone.database,
        newId: randomUUID,
        sha256: (bytes) => subtle.digest('SHA-256', bytes),
    });
    const choices = { type: 'batting', mount: 'wrist', startedAtMs, utcOffsetMin: 60 } as const;
    return importer.add(samples, { ...choices, ownerId: phone.ownerId, playerId, playerName: 'Sample Batter' }, onProgress);
}

const onServer = async (user) => (await user.api.sessions.list({})).items;
const newPlayer = () => signUp(server.url, 'player', 'Sample Batter');

test('makes one session of a recording, and another once it is deleted, even by a phone that has not heard so', async () => {
    const player = await newPlayer();
    const phone = await phoneOf(player);
    phone.network = OFFLINE;
    const [first, second] = await Promise.all([importOn(phone), importOn(phone)]);
    expect([first.isNew, second.isNew].sort()).toEqual([false, true]);
    const other = await phoneOf(player);
    await phone.settle();
    expect(await onServer(player)).toMatchObject([{ id: first.id, source: 'import', eventCount: 4, durationSec: 13 }]);

    await phone.sync.deleteSession(first.id);
    await phone.settle();
    const again = await importOn(other);
    await other.settle();
    expect(await onServer(player)).toMatchObject([{ id: again.id }]);
});

test("a coach's import is the player's, whose own phone then knows it", async () => {
    const [player, coach] = [await newPlayer(), await signUp(server.url, 'coach', 'Sample Coach')];
    await coach.api.links.create(player.profile.inviteCode);
    const coachPhone = await phoneOf(coach);
    const { id } = await importOn(coachPhone, { playerId: player.profile.id });
    await coachPhone.settle();
    expect(await onServer(player)).toMatchObject([{ id, recordedBy: coach.profile.id }]);
    expect(await importOn(await phoneOf(player))).toEqual({ id, isNew: false });
});

test('two phones that import one recording before either has synced make one session, whatever time each gave it', async () => {
    const player = await newPlayer();
    const [phone, other] = [await phoneOf(player), await phoneOf(player)];
    phone.network = other.network = OFFLINE;
    const [first, second] = [await importOn(phone), await importOn(other, { startedAtMs: STARTED_AT_MS + 30 * 3_600_000 })];
    await other.sync.addNote(second.id, 'Head still');
    const different = await importOn(other, { rows: NETS.slice(0, 900), startedAtMs: STARTED_AT_MS - 7_200_000 });
    for (const each of [phone, other, phone]) await each.settle();
    for (const sessions of [await onServer(player), await phone.list(), await other.list()])
        expect(sessions.map(({ id }) => id)).toEqual([first.id, different.id]);
    expect(await other.notices()).toEqual([
        expect.stringContaining('already been imported'),
        expect.stringContaining('Head still'),
    ]);
    expect(other.sync.status.get()).toMatchObject({ pending: 0, failure: null });
});

test('a recording that is deleted and imported again is kept, though its upload overtakes the delete', async () => {
    const player = await newPlayer();
    const phone = await phoneOf(player);
    const first = await importOn(phone);
    await phone.settle();
    phone.network = refusing(/push/, noReply());
    await phone.sync.deleteSession(first.id);
    const again = await importOn(phone);
    await phone.sync.refresh();
    await phone.settle();
    expect([await onServer(player), await phone.notices()]).toMatchObject([[{ id: again.id }], []]);
});

test('saves nothing when it is cancelled while saving', async () => {
    const phone = await phoneOf(await newPlayer());
    const onProgress = (share) => {
        if (share >= 0.8) throw new Error('Cancelled');
    };
    await expect(importOn(phone, { onProgress })).rejects.toThrow('Cancelled');
    expect(await phone.list()).toEqual([]);
    expect(phone.file.prepare('SELECT * FROM chunks').all()).toEqual([]);
});

test('keeps the first two hours of a longer recording, and counts its gaps as lost', async () => {
    const player = await newPlayer();
    const phone = await phoneOf(player);
    const late = NETS.map((sample) => ({ ...sample, t: sample.t + LIMITS.sessionMs - 7000 }));
    await importOn(phone, { rows: [...NETS, ...late] });
    await phone.settle();
    expect(await onServer(player)).toMatchObject([{ eventCount: 6, durationSec: 7200, signalLoss: [{ lostSec: 7180 }] }]);
    expect(phone.sync.status.get().failed).toBe(0);
});
