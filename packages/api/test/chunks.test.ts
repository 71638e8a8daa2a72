import { gunzipSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@cricket/shared/contract';
import { type Member, useClub } from './support/club';
import { aChunk } from './support/uploads';

const club = useClub();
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
const stored = () => club.context.db.selectFrom('sampleChunks').select('seq').where('sessionId', '=', id).execute();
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
        const replies = await Promise.all(upTo(60).map((seq) => (seq === 5 ? player.delete(`/sessions/${id}`) : sendChunk(seq))));
        expect(replies.filter(({ status }) => status !== 204 && status !== 410)).toEqual([]);
        expect(await stored()).toEqual([]);
    });
});

it.each<[string, number, Buffer, number]>([
    ['is empty', 0, Buffer.alloc(0), 400],
    ['is not gzip', 0, Buffer.from('plain text'), 400],
    ['is cut short', 0, aChunk().subarray(0, -5), 400],
    ['has a wrong checksum', 0, aChunk().fill(0, aChunk().length - 8, aChunk().length - 4), 400],
    ['is two gzip streams', 0, Buffer.concat([[0, 9], [9]].map((part) => gzipSync(gunzipSync(aChunk()).subarray(...part)))), 400],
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
