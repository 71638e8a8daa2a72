import { LIMITS } from '@cricket/shared/contract';
import type { BundledChunk } from '@cricket/shared/sensor';
import type { Kysely } from 'kysely';
import type { Tables } from '../schema';

/** A pack's worth of the chunks that the database holds of a session, in order. */
export const chunkRowsAfter = (db: Kysely<Tables>, sessionId: string, last?: BundledChunk): Promise<BundledChunk[]> =>
    db
        .selectFrom('sampleChunks')
        .select(['sensorId', 'seq', 'gzipped'])
        .where('sessionId', '=', sessionId)
        .where((eb) => eb(eb.refTuple('sensorId', 'seq'), '>', eb.tuple(last?.sensorId ?? '', last?.seq ?? -1)))
        .orderBy('sensorId')
        .orderBy('seq')
        .limit(LIMITS.bundledChunks)
        .execute();
