import { LIMITS } from '@cricket/shared/contract';
import { decodeChunk, encodeChunk } from '@cricket/shared/sensor';
import { DAY_MS } from '@cricket/shared/training';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { simulateSession } from '../../../../scripts/demo/simulateSession';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { toRaw } from '../../src/db/recordingSamples';
import { keepChunks, KEPT_CHUNKS } from '../../src/db/swingSamples';
import { chunk } from './chunks';
import { OFFLINE, Phone, signUp, type User, WORKING } from './phone';
import { detailsFor, progress } from './recordings';

let server: TestServer;
let player: User;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (player = await signUp(server.url, 'player', 'Sample Batter')));

const nets = (typicalDps = 1300, daysAgo = 1) =>
    simulateSession({ label: 'Nets', type: 'batting', balls: 4, typicalDps }, new Date(Date.now() - daysAgo * DAY_MS), 3);
const keptSeqs = (phone: Phone) => phone.file.prepare('SELECT seq FROM swing_samples ORDER BY rowid').pluck().all();

async function recordNets(phone: Phone) {
    const { upload, chunks } = nets();
    const runs = chunks.map(({ sensorId, seq, gzipped }) => ({ sensorId, seq, raw: toRaw(decodeChunk(gzipped)) }));
    const details = detailsFor(phone.ownerId);
    await phone.store.begin(details, progress);
    await phone.store.save(details.id, { progress, events: upload.events, chunks: [...runs, chunk('bat', 1), chunk('wrist', 0)] });
    await phone.store.complete(details.id, 120_000);
    return { id: details.id, swing: upload.events[1] };
}

describe('a replay', () => {
    test('needs no signal on the recording phone, before or after the upload, and only chunks around swings stay', async () => {
        const phone = await new Phone().signIn(player);
        phone.network = OFFLINE;
        const { id, swing } = await recordNets(phone);
        const before = await phone.sync.loadReplay(id, swing);
        expect(before.frames?.find(({ ms }) => ms === 0)?.speedKmh).toBeCloseTo(swing.peakSpeedKmh, 0);

        await phone.settle();
        phone.network = OFFLINE;
        expect(await phone.sync.loadReplay(id, swing)).toEqual(before);
        expect(keptSeqs(phone).sort()).toEqual([0, 3, 6, 9]);

        await phone.sync.deleteSession(id);
        expect(keptSeqs(phone)).toEqual([]);
    });

    test('is fetched by a coach once, and says why when it cannot be', async () => {
        const { upload, chunks } = nets();
        const { id, events } = upload;
        await player.api.sessions.upload(upload);
        await player.api.sessions.uploadChunks(id, chunks.slice(0, 2));
        const coach = await new Phone().signIn(await signUp(server.url, 'coach', 'Sample Coach'));
        await coach.sync.linkPlayer(player.profile.inviteCode!);
        await coach.settle();

        coach.network = OFFLINE;
        expect(await coach.sync.loadReplay(id, events[1])).toEqual({ lack: 'unreachable' });
        coach.network = WORKING;
        coach.routes.length = 0;
        for (let opening = 0; opening < 2; opening++) expect((await coach.sync.loadReplay(id, events[1])).frames).toBeDefined();
        expect(coach.routes.filter((route) => route.includes('chunks'))).toEqual([`GET /sessions/${id}/chunks/bat/3`]);
        expect(await coach.sync.loadReplay(id, events[3])).toEqual({ lack: 'missing' });
    });

    test('keeps a bounded number of chunks, the newest', async () => {
        const phone = await new Phone().signIn(player);
        const { id } = await phone.record({}, []);
        const many = Array.from({ length: KEPT_CHUNKS + 5 }, (_, seq) => ({ sensorId: 'bat', seq, gzipped: Uint8Array.of(1) }));
        await phone.database.write([], (sql) => keepChunks(sql, phone.ownerId, id, many));
        expect(keptSeqs(phone)).toEqual(many.slice(5).map(({ seq }) => seq));
    });
});

describe('a session from 1.0.0', () => {
    const asReleased = (upload) => ({
        ...upload,
        events: upload.events.map(({ technique, estimatedSpeedKmh, ...event }) => event),
    });

    async function open(id: string) {
        await player.api.sessions.get(id);
        await server.context.background.settled();
        return player.api.sessions.get(id);
    }

    test('gets the technique and estimates that it would have been recorded with, once its samples are all in', async () => {
        const { upload, chunks } = nets(2900);
        const { id } = upload;
        expect(upload.events.some((event) => event.clipped)).toBe(true);
        const stored = await player.api.sessions.upload(asReleased(upload));
        await player.api.sessions.uploadChunks(id, chunks.slice(0, 3));
        expect(await open(id)).toMatchObject({ revision: stored?.revision, averages: {} });

        await player.api.sessions.uploadChunks(id, chunks.slice(3));
        const phone = await new Phone().signIn(player);
        await phone.settle();
        await phone.sync.askForTechnique(id);
        await server.context.background.settled();
        await phone.settle();
        expect((await phone.list())[0].averages?.speedKmh).toBeGreaterThan(stored!.avgPeakSpeedKmh!);

        const measured = await open(id);
        measured.events.forEach(({ technique, estimatedSpeedKmh }, index) => {
            const live = upload.events[index];
            expect(estimatedSpeedKmh).toBe(live.estimatedSpeedKmh);
            expect(technique).toEqual({ ...live.technique, planeDeg: expect.closeTo(live.technique!.planeDeg!, -0.5) });
        });
        expect((await open(id)).revision).toBe(measured.revision);
    });

    test("waits for the chunk that holds a swing's backlift", async () => {
        const { upload, chunks } = nets();
        const [event] = asReleased(upload).events;
        const shiftMs = LIMITS.chunkMs + 300 - event.peakAtMs;
        const samples = decodeChunk(chunks[0].gzipped).map((sample) => ({ ...sample, t: sample.t + shiftMs }));
        const part = (seq: number) => [
            { sensorId: 'bat', seq, gzipped: encodeChunk(samples.filter(({ t }) => Math.floor(t / LIMITS.chunkMs) === seq)) },
        ];
        await player.api.sessions.upload({ ...upload, events: [{ ...event, peakAtMs: event.peakAtMs + shiftMs }] });
        await player.api.sessions.uploadChunks(upload.id, part(1));
        expect((await open(upload.id)).events[0].technique).toBeUndefined();
        await player.api.sessions.uploadChunks(upload.id, part(0));
        expect((await open(upload.id)).events[0].technique?.backliftDeg).toBe(upload.events[0].technique?.backliftDeg);
    });

    test('is measured from what there is once the rest can no longer be on its way', async () => {
        const { upload, chunks } = nets(1300, 40);
        await player.api.sessions.upload(asReleased(upload));
        await player.api.sessions.uploadChunks(upload.id, chunks.slice(0, 3));
        expect((await open(upload.id)).events.map(({ technique }) => technique !== null)).toEqual([true, true, true, false]);
    });
});
