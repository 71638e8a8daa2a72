import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';
import { appendToLog, type Revocation } from '../db/revocationLog';
import type { Tables } from '../db/schema';
import type { Context } from './context';
import { countUse } from './throttle.service';

const UNKNOWN_DELETES = { limit: 1000, windowMinutes: 365 * 24 * 60 };

/** Call it last in the transaction that makes the change: no change then commits unless it is in the log. */
export async function logRevocation({ config, now }: Context, trx: Kysely<Tables>, revocation: Revocation): Promise<void> {
    // A database in memory is never restored.
    if (config.database.kind === 'memory') return;
    const id = randomUUID();
    await trx.insertInto('appliedRevocations').values({ id }).execute();
    await appendToLog(config.dataDir, [{ id, at: now().toISOString(), ...revocation }]);
}

/** A delete can overtake the thing's own upload, so an unknown id is remembered too. But anyone can make ids up, so only so many. */
export async function mayRememberUnknown({ now }: Context, trx: Kysely<Tables>, userId: string): Promise<boolean> {
    const { count } = await countUse(trx, now(), { key: `unknown-deletes:${userId}`, ...UNKNOWN_DELETES });
    return count <= UNKNOWN_DELETES.limit;
}
