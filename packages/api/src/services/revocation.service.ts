import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';
import { appendToLog, type Revocation } from '../db/revocationLog';
import type { Tables } from '../db/schema';
import type { Context } from './context';

/** Call it last in the transaction that makes the change: no change then commits unless it is in the log. */
export async function logRevocation({ config, now }: Context, trx: Kysely<Tables>, revocation: Revocation): Promise<void> {
    // A database in memory is never restored.
    if (config.database.kind === 'memory') return;
    const id = randomUUID();
    await trx.insertInto('appliedRevocations').values({ id }).execute();
    await appendToLog(config.dataDir, [{ id, at: now().toISOString(), ...revocation }]);
}
