import type { DeletionRequest } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import type { Context } from './context';
import { eraseTrainingData } from './erase.service';
import { logRevocation } from './revocation.service';
import { startSampleErasure } from './sampleUpkeep.service';

/**
 * Ends the account's sign-ins and links, frees its email, and closes the players that it manages.
 * Gives the hashes of the refresh tokens that were good.
 */
export async function closeAccount(trx: Kysely<Tables>, userId: string, requestedAt: Date): Promise<string[]> {
    await trx.updateTable('users').set({ email: null, passwordHash: null }).where('id', '=', userId).execute();
    const links = await trx
        .updateTable('coachLinks')
        .set({ status: 'revoked' })
        .where((eb) => eb.or([eb('coachId', '=', userId), eb('playerId', '=', userId)]))
        .returning(['playerId', 'manages'])
        .execute();
    for (const { playerId, manages } of links) if (manages && playerId !== userId) await closeAccount(trx, playerId, requestedAt);
    // After the links, as in `revokeLink`, or the two could wait for each other.
    await trx.updateTable('profiles').set({ inviteCode: null }).where('userId', '=', userId).execute();

    const signIns = trx.selectFrom('signIns').select('id').where('userId', '=', userId);
    // Waits for refreshes under way, so that the tokens which they issue are remembered too.
    await signIns.forUpdate().execute();
    const tokens = await trx
        .insertInto('deletedAccountTokens')
        .columns(['hash'])
        .expression(trx.selectFrom('refreshTokens').select('hash').where('signInId', 'in', signIns).where('retiredAt', 'is', null))
        .returning('hash')
        .execute();
    await trx.deleteFrom('signIns').where('userId', '=', userId).execute();

    await trx
        .insertInto('deletionRequests')
        .values({ userId, requestedAt, status: 'pending' })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return tokens.map(({ hash }) => hash);
}

/** Access ends at once. The data, which can be large, is left to the sweep. */
export async function requestDeletion(context: Context, userId: string): Promise<DeletionRequest> {
    const requestedAt = context.now();
    await context.db.transaction().execute(async (trx) => {
        const tokenHashes = await closeAccount(trx, userId, requestedAt);
        await logRevocation(context, trx, { kind: 'account', userId, tokenHashes });
    });
    return { userId, requestedAt: requestedAt.toISOString(), status: 'pending' };
}

async function erase(context: Context, userId: string): Promise<void> {
    await eraseTrainingData(context, userId);
    await context.db.transaction().execute(async (trx) => {
        // With this row gone, the foreign keys refuse any write that was still on its way.
        await trx.deleteFrom('users').where('id', '=', userId).execute();
        await trx.updateTable('deletionRequests').set({ status: 'done' }).where('userId', '=', userId).execute();
    });
}

/** Safe to repeat and to interrupt: a request stays pending until its last step commits. */
export function startDeletionSweep(context: Context): void {
    context.background.run('deletion sweep', async () => {
        const pending = await context.db
            .selectFrom('deletionRequests')
            .select('userId')
            .where('status', '=', 'pending')
            .orderBy('requestedAt')
            .execute();
        for (const { userId } of pending) {
            await erase(context, userId).catch((error: unknown) => context.log.error({ error }, 'erasing an account failed'));
            startSampleErasure(context);
        }
    });
}
