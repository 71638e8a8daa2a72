import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';
import {
    appendToCopy,
    appendToLog,
    findLogCopies,
    logCopiesOf,
    type LogEntry,
    parseLine,
    readLinesById,
    type Revocation,
    revocationLogIn,
} from '../db/revocationLog';
import type { Tables } from '../db/schema';
import { lockId } from './changeCounter.service';
import type { Context } from './context';
import { countUse } from './throttle.service';

const IDS_AT_ONCE = 1000;
const UNKNOWN_DELETES = { limit: 1000, windowMinutes: 365 * 24 * 60 };

async function appliedAmong(db: Kysely<Tables>, ids: string[]): Promise<Set<string>> {
    const applied = new Set<string>();
    for (let start = 0; start < ids.length; start += IDS_AT_ONCE) {
        const some = ids.slice(start, start + IDS_AT_ONCE);
        for (const { id } of await db.selectFrom('appliedRevocations').select('id').where('id', 'in', some).execute())
            applied.add(id);
    }
    return applied;
}

/** A copy that is out of reach stops nothing, and is completed later. */
async function forEachCopy(
    { config, log }: Context,
    job: (path: string) => Promise<void>,
    paths = logCopiesOf(config)
): Promise<void> {
    for (const path of paths) {
        await job(path).catch((error: unknown) => log.warn({ error }, `the revocation log's copy at ${path} could not be used`));
    }
}

async function copyOnceCommitted(context: Context, entry: LogEntry): Promise<void> {
    // Waits for the end of the entry's transaction.
    await lockId(context.db, entry.id);
    if ((await appliedAmong(context.db, [entry.id])).size > 0)
        await forEachCopy(context, (path) => appendToCopy(path, [JSON.stringify(entry)]));
}

/** A change must not commit without its log entry, so call this last in its transaction. */
export async function logRevocation(context: Context, trx: Kysely<Tables>, revocation: Revocation): Promise<void> {
    const { config, now, background } = context;
    // A database in memory is never restored.
    if (config.database.kind === 'memory') return;
    const entry = { id: randomUUID(), at: now().toISOString(), ...revocation };
    await lockId(trx, entry.id);
    await trx.insertInto('appliedRevocations').values({ id: entry.id }).execute();
    await appendToLog(config.dataDir, [entry]);
    background.run('copying a revocation', () => copyOnceCommitted(context, entry));
}

/** Adds what a kill, a restore or a disk that was away has kept out of the copies. */
export function completeLogCopies(context: Context): Promise<void> {
    return forEachCopy(context, async (path) => {
        const [lines, copied] = [await readLinesById(revocationLogIn(context.config.dataDir)), await readLinesById(path)];
        const missing = await appliedAmong(
            context.db,
            [...lines.keys()].filter((id) => !copied.has(id))
        );
        // Even an empty copy shows that a PostgreSQL database has been served here before.
        if (missing.size > 0 || context.config.database.kind === 'postgres')
            await appendToCopy(
                path,
                [...missing].map((id) => lines.get(id) ?? '')
            );
    });
}

/** The changes that were committed once and that the database now lacks. It has then been put back to an earlier copy. */
export async function findUndoneRevocations(context: Context): Promise<LogEntry[]> {
    const undone = new Map<string, LogEntry | null>();
    async function collect(path: string): Promise<void> {
        const lines = await readLinesById(path);
        const applied = await appliedAmong(context.db, [...lines.keys()]);
        for (const [id, line] of lines) if (!applied.has(id)) undone.set(id, parseLine(line));
    }
    await forEachCopy(context, collect, await findLogCopies(context.config));
    return [...undone.values()].filter((entry) => entry !== null);
}

/** A delete can overtake the thing's own upload, so an unknown id is remembered too. But anyone can make ids up, so only so many. */
export async function mayRememberUnknown({ now }: Context, trx: Kysely<Tables>, userId: string): Promise<boolean> {
    const { count } = await countUse(trx, now(), { key: `unknown-deletes:${userId}`, ...UNKNOWN_DELETES });
    return count <= UNKNOWN_DELETES.limit;
}
