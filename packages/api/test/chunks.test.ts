import { gunzipSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@cricket/shared/contract';
import { bundleChunks } from '@cricket/shared/sensor';
import { DAY_MS } from '@cricket/shared/training';
import { listChunks, streamChunks } from '../src/services/samples.service';
import { startSampleErasure } from '../src/services/sampleUpkeep.service';
import { type Member, useClub } from './support/club';
import { keysIn, STORES } from './support/stores';
import { aBundle, aChunk } from './support/uploads';

describe.each(STORES)('chunks in the $name', ({ location }) => {
    const club = useClub(location);
    let player: Member;
    let id: string;
    let path: string;

    beforeAll(async () => void (player = await club.join('player')));
    beforeEach(async () => {
        ({ id } = await player.record());
        path = `/sessions/${id}/chunks`;
    });

    const read = async (address: string): Promise<Buffer> =>
        (await player.get(`${path}/${address}`).responseType('blob').expect(200)).body;
    const stored = () => listChunks(club.context.db, id);
    const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

    /** Still samples, the first at `start` and the rest `step` ms apart. */
    function chunkOf(count: number, start: number, step: number): Buffer {
        const bytes = Buffer.alloc(3 + 16 * count);
        bytes.writeUInt8(1);
        bytes.writeUInt16LE(count, 1);
        for (let index = 0; index < count; index++) bytes.writeUInt32LE(index ? step : start, 3 + 4 * index);
        return gzipSync(bytes);
    }

    it('are kept per sensor, and a repeat is judged by its samples', async () => {
        await player.sendChunk(`${path}/bat/0`, aChunk(1)).expect(204);
        await player.sendChunk(`${path}/wrist/0`, aChunk(2)).expect(204);
        await player.sendChunk(`${path}/bat/0`, gzipSync(gunzipSync(aChunk(1)), { level: 0 })).expect(204);
        await player.sendChunk(`${path}/bat/0`, aChunk(2)).expect(409);
        expect([await read('bat/0'), await read('wrist/0')]).toEqual([aChunk(1), aChunk(2)]);
        await player.get(`${path}/bat/1`).expect(404);
    });

    it('are taken up to the limits', async () => {
        await player.sendChunk(`${path}/bat/719`, chunkOf(LIMITS.chunkSamples, 7_190_004, 5)).expect(204);
    });

    it('come from at most 8 sensors, also when they all start at once', async () => {
        const replies = await Promise.all(upTo(12).map((sensor) => player.sendChunk(`${path}/bat-${sensor}/0`, aChunk())));
        expect(replies.map(({ status }) => status).sort()).toEqual([...Array(8).fill(204), ...Array(4).fill(400)]);
    });

    describe('that arrive together', () => {
        beforeEach(() => player.sendChunk(`${path}/bat/0`, aChunk()).expect(204));

        it("each keep their own bytes, and a stranger's among them is refused", async () => {
            const stranger = await club.join('player');
            await Promise.all(
                upTo(30).flatMap((seq) => [
                    stranger.sendChunk(`${path}/bat/${seq}`, aChunk(-1, seq)).expect(404),
                    player.sendChunk(`${path}/bat/${seq}`, aChunk(seq ** 3, seq)).expect(204),
                    stranger.sendChunk(`${path}/bat/${seq}`, aChunk(-1, seq)).expect(404),
                ])
            );
            for (const seq of upTo(30)) expect(await read(`bat/${seq}`)).toEqual(aChunk(seq ** 3, seq));
        });

        it('for one address are acknowledged only if they hold what was stored', async () => {
            const rivals = [1, 2, 1, 2, 3].map((gz) => aChunk(gz, 1));
            const replies = await Promise.all(rivals.map((chunk) => player.sendChunk(`${path}/bat/1`, chunk)));
            const kept = await read('bat/1');
            expect(replies.map(({ status }) => status)).toEqual(rivals.map((chunk) => (chunk.equals(kept) ? 204 : 409)));
        });

        it('lose to a delete among them', async () => {
            const sendChunk = (seq: number) => player.sendChunk(`${path}/bat/${seq}`, aChunk(1, seq));
            const replies = await Promise.all(
                upTo(60).map((seq) => (seq === 5 ? player.delete(`/sessions/${id}`) : sendChunk(seq)))
            );
            expect(replies.filter(({ status }) => status !== 204 && status !== 410)).toEqual([]);
            expect(await stored()).toEqual([]);
        });
    });

    it.each<[string, number, Buffer, number]>([
        ['is empty', 0, Buffer.alloc(0), 400],
        ['is not gzip', 0, Buffer.from('plain text'), 400],
        ['is cut short', 0, aChunk().subarray(0, -5), 400],
        ['has a wrong checksum', 0, aChunk().fill(0, aChunk().length - 8, aChunk().length - 4), 400],
        [
            'is two gzip streams',
            0,
            Buffer.concat([[0, 9], [9]].map((part) => gzipSync(gunzipSync(aChunk()).subarray(...part)))),
            400,
        ],
        ['does not decode', 0, gzipSync('[1, 2, 3]'), 400],
        ['repeats a time', 0, chunkOf(3, 0, 0), 400],
        ['starts before its seq', 1, chunkOf(3, 9999, 10), 400],
        ['ends after its seq', 0, chunkOf(3, 9980, 10), 400],
        ['has too many samples', 0, chunkOf(LIMITS.chunkSamples + 1, 0, 1), 400],
        ['is too large', 0, Buffer.alloc(LIMITS.chunkBytes + 1), 413],
        ['is too large once unzipped', 0, gzipSync(Buffer.alloc(LIMITS.chunkBytes + 1)), 413],
    ])('are refused when one %s', async (_, seq, bytes, status) => {
        await player.sendChunk(`${path}/bat/${seq}`, bytes).expect(status);
        expect(await stored()).toEqual([]);
    });

    describe('in a bundle', () => {
        async function streamed(range?: object): Promise<string[]> {
            const seen = [];
            for await (const { sensorId, seq, gzipped } of streamChunks(club.context, id, range)) {
                expect(Buffer.from(gzipped)).toEqual(aChunk(1, seq));
                seen.push(`${sensorId}/${seq}`);
            }
            return seen;
        }

        it('may come in any order, with gaps and with repeats, and are listed and streamed in order', async () => {
            await player.sendChunk(`${path}/bat/2`, aChunk(1, 2)).expect(204);
            const bundle = Buffer.concat([aBundle([5, 0], 'wrist'), aBundle([7, 3, 1, 2, 0])]);
            for (let times = 0; times < 2; times++) await player.sendBundle(path, bundle).expect(204);
            await player.sendBundle(path, aBundle([3, 4])).expect(204);

            expect(await stored()).toEqual([
                { sensorId: 'bat', seqs: [0, 1, 2, 3, 4, 7] },
                { sensorId: 'wrist', seqs: [0, 5] },
            ]);
            expect((await streamed()).join(' ')).toBe('bat/0 bat/1 bat/2 bat/3 bat/4 bat/7 wrist/0 wrist/5');
            expect(await streamed({ sensorId: 'bat', from: 1, to: 3 })).toEqual(['bat/1', 'bat/2', 'bat/3']);
            expect(await read('bat/1')).toEqual(aChunk(1, 1));
        });

        it('are each stored once when bundles overlap and race', async () => {
            const starts = [0, 10, 20, 30, 5, 15, 25];
            await Promise.all(starts.map((start) => player.sendBundle(path, aBundle(upTo(100).map((n) => start + n))).expect(204)));
            expect(await stored()).toEqual([{ sensorId: 'bat', seqs: upTo(130) }]);
            expect(await streamed()).toHaveLength(130);
        });

        it.each<[string, Buffer, number]>([
            ['differs from what is stored', aBundle([0], 'bat', 2), 409],
            ['is there twice', aBundle([1]), 400],
            ['is cut short', aBundle([2]).subarray(0, -1), 400],
            ['has half a header', Buffer.from([3, 0]), 400],
            ['names a path as its sensor', aBundle([2], '../bat'), 400],
            ['is past the last seq', aBundle([720]), 400],
            ['is not gzip', Buffer.from(bundleChunks([{ sensorId: 'bat', seq: 2, gzipped: Buffer.from('plain') }])), 400],
            ['is from a ninth sensor', Buffer.concat(upTo(8).map((sensor) => aBundle([0], `arm-${sensor}`))), 400],
            ['is one too many', aBundle(upTo(LIMITS.bundledChunks), 'wrist'), 413],
        ])('are all refused when one %s', async (_, rest, status) => {
            await player.sendBundle(path, aBundle([0])).expect(204);
            await player.sendBundle(path, Buffer.concat([aBundle([1]), rest])).expect(status);
            expect(await streamed()).toEqual(['bat/0']);
        });
    });

    it('go with their session and with their account, as does a pack that was still on its way', async () => {
        const { packs, background, db } = club.context;
        const leaver = await club.join('player');
        const [theirs, kept] = [await leaver.record(), await player.record()];
        await leaver.sendBundle(`/sessions/${theirs.id}/chunks`, aBundle([0, 1, 5])).expect(204);
        for (const session of [id, kept.id]) await player.sendBundle(`/sessions/${session}/chunks`, aBundle([0, 1, 5])).expect(204);
        const [late] = await keysIn(packs, id);
        const left = async () => {
            await background.settled();
            const held = async (session: string) => (await keysIn(packs, session)).length + (await listChunks(db, session)).length;
            return Promise.all([id, theirs.id, kept.id].map(async (session) => (await held(session)) > 0));
        };

        await player.delete(`/sessions/${id}`).expect(204);
        await leaver.delete('/account').expect(202);
        expect(await left()).toEqual([false, false, true]);

        await packs?.put(late, aBundle([0, 1]));
        club.advanceClock(DAY_MS);
        startSampleErasure(club.context);
        expect(await left()).toEqual([false, false, true]);
        expect(await db.selectFrom('sampleErasures').selectAll().execute()).toEqual([]);
    });
});
