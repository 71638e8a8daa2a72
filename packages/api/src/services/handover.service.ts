// A managed player becomes an account. It keeps the player's id, and so their history, and the coach keeps an ordinary link.
import { type Handover, LIMITS } from '@cricket/shared/contract';
import { DAY_MS } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { fieldError } from '../errors';
import { lockIfPresent } from './changeCounter.service';
import { digest, randomCode } from './codes';
import type { Context } from './context';
import { renewInviteCode } from './inviteCode.service';
import { lockManaged } from './managedPlayer.service';

type Db = Kysely<Tables>;

const wrongCode = () =>
    fieldError('wrong_code', 'handoverCode', 'That code is wrong, used or out of date. Ask the coach for a new one');

/** What the revocation log holds in place of the email. */
export const emailHashOf = (userId: string, email: string): string => digest(`${userId} ${email}`);

/** Replaces any earlier code. */
export function issueHandoverCode({ db, now }: Context, coachId: string, playerId: string): Promise<Handover> {
    const code = randomCode(LIMITS.handoverCodeLength);
    const row = { hash: digest(code), expiresAt: new Date(now().getTime() + LIMITS.handoverDays * DAY_MS) };
    return db.transaction().execute(async (trx) => {
        await lockManaged(trx, coachId, playerId);
        await trx
            .insertInto('handoverCodes')
            .values({ playerId, ...row })
            .onConflict((conflict) => conflict.column('playerId').doUpdateSet(row))
            .execute();
        return { code };
    });
}

/** False if nobody manages the player. */
async function release(trx: Db, playerId: string): Promise<boolean> {
    const link = await trx
        .updateTable('coachLinks')
        .set({ manages: false })
        .where((where) => where.and({ playerId, manages: true, status: 'active' }))
        .returning('id')
        .executeTakeFirst();
    if (link) await renewInviteCode(trx, playerId);
    return link !== undefined;
}

/** Gives the id of the player, whom nobody manages from now on. */
export async function redeemHandoverCode(trx: Db, code: string, now: Date): Promise<string> {
    const hash = digest(code);
    const issued = trx.selectFrom('handoverCodes').select('playerId').where('hash', '=', hash).where('expiresAt', '>', now);
    const { playerId } = await issued.executeTakeFirstOrThrow(wrongCode);
    await lockIfPresent(trx, playerId);
    await trx.deleteFrom('handoverCodes').where('hash', '=', hash).returning('playerId').executeTakeFirstOrThrow(wrongCode);
    if (!(await release(trx, playerId))) throw wrongCode();
    return playerId;
}

/** After a restore. A player whom the backup lacks is given a row, or the coach's phone could add them again as its own. */
export async function handOverAgain(trx: Db, userId: string, emailHash: string): Promise<void> {
    await trx
        .insertInto('users')
        .values({ id: userId, role: 'player' })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await release(trx, userId);
    await trx
        .insertInto('awaitedEmails')
        .values({ userId, hash: emailHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Gives the email back to the account that lost it in a restore, if there is one. The account still needs a reset code. */
export async function returnAwaitedEmail(db: Db, email: string): Promise<void> {
    const awaited = await db.selectFrom('awaitedEmails').selectAll().execute();
    const userId = awaited.find(({ userId, hash }) => hash === emailHashOf(userId, email))?.userId;
    if (!userId) return;
    await db.transaction().execute(async (trx) => {
        if (await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) return;
        await trx.updateTable('users').set({ email }).where('id', '=', userId).execute();
        await trx.deleteFrom('awaitedEmails').where('userId', '=', userId).execute();
    });
}
