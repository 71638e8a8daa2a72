// Reads of a session's samples, wherever they lie. Callers check access.
import { type BundledChunk, unbundleChunks } from '@cricket/shared/sensor';
import type { Kysely } from 'kysely';
import { digestOf, inOrder, keyOf } from '../db/samples/packs';
import type { Tables } from '../db/schema';
import type { Context } from './context';

export type Run = Tables['sampleRuns'];

export interface ChunkRange {
    sensorId?: string;
    /** The first and last `seq`. */
    from?: number;
    to?: number;
}

const ROWS_AT_ONCE = 60;

export const covers = (run: Pick<Run, 'sensorId' | 'seq' | 'count'>, { sensorId, seq }: Pick<Run, 'sensorId' | 'seq'>): boolean =>
    run.sensorId === sensorId && seq >= run.seq && seq < run.seq + run.count;

export async function findRuns(db: Kysely<Tables>, sessionId: string, { sensorId, from, to }: ChunkRange = {}): Promise<Run[]> {
    let query = db.selectFrom('sampleRuns').selectAll().where('sessionId', '=', sessionId);
    if (sensorId !== undefined) query = query.where('sensorId', '=', sensorId);
    if (from !== undefined) query = query.where((eb) => eb(eb('seq', '+', eb.ref('count')), '>', from));
    if (to !== undefined) query = query.where('seq', '<=', to);
    return (await query.execute()).sort(inOrder);
}

export async function listChunks(db: Kysely<Tables>, sessionId: string): Promise<{ sensorId: string; seqs: number[] }[]> {
    const bySensor = new Map<string, number[]>();
    for (const { sensorId, seq, count } of await findRuns(db, sessionId)) {
        const seqs = bySensor.get(sensorId) ?? [];
        bySensor.set(sensorId, seqs);
        seqs.push(...Array.from({ length: count }, (_, index) => seq + index));
    }
    return [...bySensor].map(([sensorId, seqs]) => ({ sensorId, seqs }));
}

/** The chunks from the start of a run on: its pack, or some rows of the database. Null if those rows have gone meanwhile. */
async function readFrom({ db, packs }: Context, run: Run, to: number): Promise<BundledChunk[] | null> {
    const { sessionId, sensorId, seq, digest } = run;
    if (digest === null) {
        const rows = await db
            .selectFrom('sampleChunks')
            .select(['sensorId', 'seq', 'gzipped'])
            .where('sessionId', '=', sessionId)
            .where('sensorId', '=', sensorId)
            .where((eb) => eb.between('seq', seq, Math.min(to, seq + ROWS_AT_ONCE)))
            .orderBy('seq')
            .execute();
        return rows[0]?.seq === seq ? rows.filter((row, index) => row.seq === seq + index) : null;
    }
    const content = await packs?.get(keyOf({ ...run, digest }));
    if (content && digestOf(content) === digest) return [...unbundleChunks(content)];
    if ((await findRuns(db, sessionId, { sensorId, from: seq, to: seq })).length === 0) return null;
    throw Object.assign(new Error('A pack of samples is missing or damaged'), { code: 'PACK_LOST' });
}

/** By sensor and then by time, holding little in memory. It ends early if the session is deleted. */
export async function* streamChunks(context: Context, sessionId: string, range: ChunkRange = {}): AsyncGenerator<BundledChunk> {
    const { from = 0, to = Infinity } = range;
    let last: BundledChunk | undefined;
    const isNew = (address: Pick<Run, 'sensorId' | 'seq'>) => !last || inOrder(last, address) < 0;
    for (let isWhole = false; !isWhole;) {
        isWhole = true;
        for (const run of await findRuns(context.db, sessionId, range)) {
            if (!isNew({ ...run, seq: Math.min(to, run.seq + run.count - 1) })) continue;
            const chunks = await readFrom(context, run, to);
            // They have been moved into a pack, or deleted.
            if (!chunks) {
                isWhole = false;
                break;
            }
            for (const chunk of chunks) if (chunk.seq >= from && chunk.seq <= to && isNew(chunk)) yield (last = chunk);
        }
    }
}
