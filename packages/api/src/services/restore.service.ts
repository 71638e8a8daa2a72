import type { Kysely } from 'kysely';
import { adoptRevocations, type LogEntry } from '../db/revocationLog';
import type { Tables } from '../db/schema';
import { findSession } from './access.service';
import { closeAccount, startDeletionSweep } from './accountDeletion.service';
import { renewEpoch } from './changeCounter.service';
import type { Context } from './context';
import { handOverAgain } from './handover.service';
import { renewInviteCode } from './inviteCode.service';
import { deletePlayerAgain } from './managedPlayer.service';
import { eraseNote } from './note.service';
import { completeLogCopies, findUndoneRevocations } from './revocation.service';
import { renewUnclaimed, startSampleErasure, takeStock } from './sampleUpkeep.service';
import { removeSession } from './session.service';

/** How many entries of each kind were newer than the backup. */
export type Reapplied = Record<LogEntry['kind'], number>;

async function isNewTo(trx: Kysely<Tables>, { id }: LogEntry): Promise<boolean> {
    const insert = trx.insertInto('appliedRevocations').values({ id });
    return (
        (await insert
            .onConflict((conflict) => conflict.doNothing())
            .returning('id')
            .executeTakeFirst()) !== undefined
    );
}

/** The log may name accounts, links and sessions that were made after the backup. */
async function reapply(trx: Kysely<Tables>, entry: LogEntry): Promise<void> {
    switch (entry.kind) {
        case 'account':
            await closeAccount(trx, entry.userId, new Date(entry.at));
            for (const hash of entry.tokenHashes) {
                await trx
                    .insertInto('deletedAccountTokens')
                    .values({ hash })
                    .onConflict((conflict) => conflict.doNothing())
                    .execute();
            }
            return;
        case 'note':
            await eraseNote(trx, entry.sessionId, entry.noteId);
            return;
        case 'link': {
            const link = trx.updateTable('coachLinks').set({ status: 'revoked' }).where('id', '=', entry.linkId);
            const ended = await link.where('status', '=', 'active').returning('playerId').executeTakeFirst();
            if (ended) await renewInviteCode(trx, ended.playerId);
            return;
        }
        case 'session': {
            const user = await trx.selectFrom('users').select('id').where('id', '=', entry.userId).executeTakeFirst();
            const { playerId = entry.userId } = (await findSession(trx, entry.sessionId)) ?? {};
            if (user?.id === playerId) await removeSession(trx, playerId, entry.sessionId, new Date());
            return;
        }
        case 'player':
            return deletePlayerAgain(trx, entry.coachId, entry.userId, new Date(entry.at));
        case 'handover':
            return handOverAgain(trx, entry.userId, entry.emailHash);
        case 'password':
            // The log does not hold the new one, and the old one may have been changed because someone else knows it.
            await trx.updateTable('users').set({ passwordHash: null }).where('id', '=', entry.userId).execute();
            await trx.deleteFrom('signIns').where('userId', '=', entry.userId).execute();
            await trx.deleteFrom('resetCodes').where('userId', '=', entry.userId).execute();
    }
}

/** Any of these may have been ended, used or replaced since the backup, and all are cheap to get again. */
async function dropOldSecrets(trx: Kysely<Tables>): Promise<void> {
    await trx.deleteFrom('signIns').execute();
    await trx.deleteFrom('resetCodes').execute();
    await trx.deleteFrom('handoverCodes').execute();
    const players = await trx.selectFrom('profiles').select('userId').where('inviteCode', 'is not', null).execute();
    for (const { userId } of players) await renewInviteCode(trx, userId);
}

/** Makes a database that has come from a backup safe to serve, and has phones send what it lacks. */
export async function reconcileRestored(context: Context, log: LogEntry[], { keepsSecrets = false } = {}): Promise<Reapplied> {
    const reapplied: Reapplied = { account: 0, link: 0, session: 0, note: 0, password: 0, player: 0, handover: 0 };
    // Logs of several machines come in any order, and a deleted coach must not take with them a player that they had handed over.
    const handoversFirst = [...log].sort((a, b) => Number(b.kind === 'handover') - Number(a.kind === 'handover'));
    await context.db.transaction().execute(async (trx) => {
        for (const entry of handoversFirst) {
            if (!(await isNewTo(trx, entry))) continue;
            await reapply(trx, entry);
            reapplied[entry.kind]++;
        }
        if (!keepsSecrets) await dropOldSecrets(trx);
        await renewEpoch(trx);
    });
    await renewUnclaimed(context);
    await takeStock(context);
    startDeletionSweep(context);
    startSampleErasure(context);
    return reapplied;
}

/** The database may have been put back without a word. Only those whose password has changed since are signed out. */
export async function redoRevocations(context: Context): Promise<void> {
    const undone = await findUndoneRevocations(context);
    if (undone.length > 0) {
        await adoptRevocations(context.config.dataDir, undone);
        const redone = await reconcileRestored(context, undone, { keepsSecrets: true });
        context.log.warn({ redone }, 'the database is an earlier copy, so later deletions and revocations were made again');
    }
    await completeLogCopies(context);
}
