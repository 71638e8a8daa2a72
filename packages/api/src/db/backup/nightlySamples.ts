// The samples of nightly backups are packs in one folder, wherever the server keeps its own.
import { link, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type Kysely, sql } from 'kysely';
import { flushFolder } from '../durableFiles';
import { folderStore, samplesIn } from '../samples/folderStore';
import { keyOf, type PackStore, putChunks } from '../samples/packs';
import { chunkRowsAfter } from '../samples/rows';
import type { Tables } from '../schema';

export interface KeptSamples {
    /** Those that came from a store. */
    packs: string[];
    /** The packs that were made of each session's rows in PostgreSQL, by a name that changes when those rows do. */
    packed: Record<string, string[]>;
    hasAllSamples: boolean;
}

export const packsIn = ({ packs, packed }: KeptSamples): string[] => [...new Set([packs, ...Object.values(packed)].flat())];

interface SampleSource {
    /** Set if its rows of samples are not in the backup already. */
    db: Kysely<Tables> | null;
    packs: PackStore | null;
    /** Set if the store is a folder. */
    folder: string | null;
    /** Asked before each copy. It may also end the backup by throwing. */
    hasRoom(): Promise<boolean>;
}

const SESSIONS_AT_ONCE = 4;

/** Null if the room ran out. */
async function packRows(db: Kysely<Tables>, sessionId: string, copies: PackStore, hasRoom: () => Promise<boolean>) {
    const keys: string[] = [];
    for (let last; await hasRoom();) {
        const chunks = await chunkRowsAfter(db, sessionId, last);
        if (chunks.length === 0) return keys;
        keys.push(...(await putChunks(copies, sessionId, chunks)).map(keyOf));
        last = chunks.at(-1);
    }
    return null;
}

/** Chunks are only ever added to a session, so one whose count is as it was is not read again. */
async function sessionsWithRows(db: Kysely<Tables>) {
    const counted = sql<{ id: string; name: string }>`
        select id, concat_ws(' ', id, left(player_id::text, 8), count) as name
        from sessions join (select session_id as id, count(*) from sample_chunks group by 1) counts using (id)`;
    return (await counted.execute(db)).rows;
}

/** Adds what the folder lacks. `packedBefore` is the last backup's. */
export async function keepSamples(
    { db, packs: store, folder, hasRoom }: SampleSource,
    backupDir: string,
    packedBefore: KeptSamples['packed']
): Promise<KeptSamples> {
    const copies = folderStore(samplesIn(backupDir));
    const kept = new Set<string>();
    for await (const { key } of copies.list()) kept.add(key);
    const [packed, stored]: [KeptSamples['packed'], string[]] = [{}, []];
    let hasAllSamples = true;

    // Rows first, since they may be on their way into the store.
    const sessions = db ? await sessionsWithRows(db) : [];
    while (db && sessions.length > 0) {
        const packing = sessions.splice(-SESSIONS_AT_ONCE).map(async ({ id, name }) => {
            const before = packedBefore[name];
            const keys = before?.every((key) => kept.has(key)) ? before : await packRows(db, id, copies, hasRoom);
            if (keys) packed[name] = keys;
            else hasAllSamples = false;
        });
        await Promise.all(packing).finally(() => Promise.allSettled(packing));
    }

    const unflushed = new Set<string>();
    /** On the data folder's own disk a pack gets a second name, which takes no room. */
    async function linked(key: string): Promise<boolean> {
        if (!folder) return false;
        const to = join(samplesIn(backupDir), key);
        await mkdir(dirname(to), { recursive: true, mode: 0o700 });
        for (const dir of [dirname(to), dirname(dirname(to)), samplesIn(backupDir)]) unflushed.add(dir);
        return link(join(folder, key), to).then(
            () => true,
            () => false
        );
    }
    async function add(from: PackStore, key: string): Promise<boolean> {
        const mayCopy = await hasRoom();
        if (await linked(key)) return true;
        if (!mayCopy) return (hasAllSamples = false);
        const content = await from.get(key);
        if (content) await copies.put(key, content);
        return content !== null;
    }
    if (store) for await (const { key } of store.list()) if (kept.has(key) || (await add(store, key))) stored.push(key);
    for (const dir of unflushed) await flushFolder(dir);
    return { packs: stored, packed, hasAllSamples };
}
