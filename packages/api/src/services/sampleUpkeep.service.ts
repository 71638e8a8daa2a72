// Keeps a folder or an S3 store in step with the database. Each job is safe to interrupt, to repeat, and to run in two processes.
import { DAY_MS } from '@cricket/shared/training';
import { type Kysely, sql } from 'kysely';
import { keyOf, type Pack, packAt, type PackStore, putChunks } from '../db/samples/packs';
import { chunkRowsAfter } from '../db/samples/rows';
import type { Tables } from '../db/schema';
import { checkpointLock } from '../db/upkeep';
import { lockPlayer } from './changeCounter.service';
import type { Context } from './context';
import { diskSpaceAt } from './diskSpace';
import { covers, findRuns } from './samples.service';

/** An upload that was under way at the delete may still write a pack, so the store is cleared again after this long. */
const STRAGGLERS_MS = 10 * 60_000;
const UNCLAIMED_KEPT_MS = 30 * DAY_MS;
const AT_ONCE = 100;

type Erasure = Tables['sampleErasures'];

const playerOf = async (db: Kysely<Tables>, sessionId: string) =>
    (await db.selectFrom('sessions').select('playerId').where('id', '=', sessionId).executeTakeFirst())?.playerId;

async function erase({ db }: Context, store: PackStore, { sessionId, reason }: Erasure): Promise<void> {
    if (!(await playerOf(db, sessionId))) {
        await db.deleteFrom('samplePacks').where('sessionId', '=', sessionId).execute();
        return store.removeSession(sessionId);
    }
    if (reason !== 'deleted') return;
    // Someone else has taken the id since, and only their packs stay.
    const theirs = new Set((await findRuns(db, sessionId)).map((run) => keyOf({ ...run, digest: run.digest ?? '' })));
    for await (const { key } of store.list(sessionId)) if (!theirs.has(key)) await store.remove(key);
}

/** Removes the samples of deleted sessions from the store. */
export function startSampleErasure(context: Context): void {
    const { db, packs, now, background } = context;
    background.run('erasing samples', async () => {
        if (!packs) return db.deleteFrom('sampleErasures').execute();
        for (;;) {
            const due = await db.selectFrom('sampleErasures').selectAll().where('dueAt', '<=', now()).limit(AT_ONCE).execute();
            if (due.length === 0) return;
            for (const erasure of due) {
                await erase(context, packs, erasure);
                const unchanged = sql<boolean>`session_id = ${erasure.sessionId} and reason = ${erasure.reason}`;
                const again = { reason: 'stragglers', dueAt: new Date(now().getTime() + STRAGGLERS_MS) } as const;
                if (erasure.reason === 'deleted') await db.updateTable('sampleErasures').set(again).where(unchanged).execute();
                else await db.deleteFrom('sampleErasures').where(unchanged).execute();
            }
        }
    });
}

/** Gives false when none are left. */
async function moveSome(db: Kysely<Tables>, store: PackStore): Promise<boolean> {
    const first = await db.selectFrom('sampleChunks').select('sessionId').orderBy('sessionId').limit(1).executeTakeFirst();
    if (!first) return false;
    const { sessionId } = first;
    const chunks = await chunkRowsAfter(db, sessionId);
    if (chunks.length === 0) return true;
    const packs = await putChunks(store, sessionId, chunks);
    await db.transaction().execute(async (trx) => {
        const session = await trx.selectFrom('sessions').select('id').where('id', '=', sessionId).forKeyShare().executeTakeFirst();
        for (const pack of session ? packs : []) {
            const { numDeletedRows } = await trx
                .deleteFrom('sampleChunks')
                .where('sessionId', '=', sessionId)
                .where('sensorId', '=', pack.sensorId)
                .where((eb) => eb.between('seq', pack.seq, pack.seq + pack.count - 1))
                .executeTakeFirstOrThrow();
            // None, if another process has just moved them.
            if (numDeletedRows > 0) await trx.insertInto('samplePacks').values(pack).execute();
        }
    });
    return true;
}

/** An estimate that reads no chunks. The table keeps its size as they leave, so the packs are taken off. */
async function bytesToMove(db: Kysely<Tables>): Promise<number> {
    const estimate = sql<{ bytes: number }>`
        select greatest(0, pg_table_size('sample_chunks') - coalesce(sum(bytes), 0)) as bytes from sample_packs`;
    return (await estimate.execute(db)).rows[0].bytes;
}

/** Moves the chunks that are in the database into the store. They can be read throughout. */
export async function moveSamples({ db, packs, config, log }: Context, stopping: AbortSignal): Promise<void> {
    const { rows } = await sql<{ isUsed: boolean }>`select pg_relation_size('sample_chunks') > 0 as is_used`.execute(db);
    if (!packs || !rows[0].isUsed) return;
    // The database gives no room back until the end, so half a move would only fill the disk.
    const hasRoom = async (bytes: number) =>
        config.samples.kind !== 'folder' || (await diskSpaceAt(config.dataDir, config, bytes)).state === 'ok';
    const bytes = await bytesToMove(db);
    if (!(await hasRoom(bytes))) return log.warn(`samples stay in the database until ${Math.ceil(bytes / 1e6)} MB can be spared`);
    log.info('moving samples out of the database');
    while (await moveSome(db, packs)) if (stopping.aborted || !(await hasRoom(0))) return;
    // Gives the disk back at once. PostgreSQL's own vacuum does that, and its other processes may still be writing here.
    if (config.database.kind !== 'postgres') await checkpointLock(db).runExclusive(() => sql`truncate sample_chunks`.execute(db));
    log.info('samples moved');
}

async function adopt({ db, now }: Context, sessionId: string, found: Pack[]): Promise<void> {
    await db.transaction().execute(async (trx) => {
        const owner = await playerOf(trx, sessionId);
        if (owner) await lockPlayer(trx, owner);
        const erasure = await trx
            .selectFrom('sampleErasures')
            .select('reason')
            .where('sessionId', '=', sessionId)
            .executeTakeFirst();
        if (erasure && erasure.reason !== 'unclaimed') return;
        if (!(await playerOf(trx, sessionId)) && !erasure) {
            const dueAt = new Date(now().getTime() + UNCLAIMED_KEPT_MS);
            await trx.insertInto('sampleErasures').values({ sessionId, reason: 'unclaimed', dueAt }).execute();
        }
        const runs = await findRuns(trx, sessionId);
        // A kill can leave a pack whose chunks were sent again in other packs.
        for (const pack of found.toSorted((a, b) => b.count - a.count)) {
            if (runs.some((run) => covers(run, pack) || covers(pack, run))) continue;
            await trx.insertInto('samplePacks').values(pack).execute();
            runs.push(pack);
        }
    });
}

/** Tells a database that has gone back in time of the packs stored since. They wait 30 days for their sessions to be sent again. */
export async function takeStock(context: Context, stopping?: AbortSignal): Promise<void> {
    const { db, packs } = context;
    const listed = new Map<string, Pack[]>();
    async function compare(): Promise<void> {
        if (listed.size === 0) return;
        const rows = await db
            .selectFrom('samplePacks')
            .selectAll()
            .where('sessionId', 'in', [...listed.keys()])
            .execute();
        const known = new Set(rows.map(keyOf));
        for (const [sessionId, found] of listed) {
            if (!found.every((pack) => known.has(keyOf(pack)))) await adopt(context, sessionId, found);
        }
        listed.clear();
    }
    for await (const object of packs?.list() ?? []) {
        if (stopping?.aborted) return;
        const pack = packAt(object);
        if (!listed.has(pack.sessionId) && listed.size === AT_ONCE) await compare();
        listed.set(pack.sessionId, [...(listed.get(pack.sessionId) ?? []), pack]);
    }
    await compare();
}

/** For a restored database: sessions that it still waits for may have been sent since, and have to be sent again. */
export async function renewUnclaimed({ db, now }: Context): Promise<void> {
    const dueAt = new Date(now().getTime() + UNCLAIMED_KEPT_MS);
    await db.updateTable('sampleErasures').set({ dueAt }).where('reason', '=', 'unclaimed').execute();
}
