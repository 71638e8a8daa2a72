import { LIMITS, type ResetConfirm, type ResetDelivery } from '@cricket/shared/contract';
import type { Transaction } from 'kysely';
import type { Tables } from '../db/schema';
import { fieldError } from '../errors';
import { accountThrottles } from './accountThrottles';
import { digest, randomCode } from './codes';
import type { Context } from './context';
import { returnAwaitedEmail } from './handover.service';
import { checkMail, keepingOutcome, sendMail } from './mail.service';
import { hashPassword } from './passwords';
import { logRevocation } from './revocation.service';
import { clearThrottle, limitWrongGuesses, spend } from './throttle.service';

const CODE_LENGTH = 8;
const MAX_WRONG_TRIES = 5;

/** Replaces any earlier code. Null when the address has no account. */
export async function issueResetCode({ db, now }: Context, email: string): Promise<string | null> {
    await returnAwaitedEmail(db, email);
    const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (!user) return null;

    const code = randomCode(CODE_LENGTH);
    const row = {
        hash: digest(user.id + code),
        wrongTries: 0,
        expiresAt: new Date(now().getTime() + LIMITS.resetCodeMinutes * 60_000),
    };
    await db
        .insertInto('resetCodes')
        .values({ userId: user.id, ...row })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
        .execute();
    return code;
}

const resetMessage = (code: string) =>
    [
        `Your password reset code is ${code}`,
        `Enter it in the app within ${LIMITS.resetCodeMinutes} minutes. It works once.`,
        'If you did not ask for it, your password stays as it is.',
    ].join('\n\n');

export async function requestReset(context: Context, email: string, address: string): Promise<ResetDelivery> {
    const { mail, dataDir } = context.config;
    if (!mail) return { delivery: 'operator' };

    await spend(context, accountThrottles.resetRequestsFrom(address));
    await spend(context, accountThrottles.resetRequestsFor(email));
    const problem = await checkMail(mail);
    if (problem) {
        context.log.error(problem);
        return { delivery: 'operator' };
    }
    // The reply does not wait, so neither its delay nor a failure shows whether the address has an account.
    const send = async () => {
        const code = await issueResetCode(context, email);
        if (code)
            await keepingOutcome(
                dataDir,
                context.now(),
                sendMail(mail, email, 'Reset your Cricket Sensor password', resetMessage(code))
            );
    };
    context.background.run('reset mail', send, email);
    return { delivery: 'email' };
}

/** Gives nothing rather than throwing, so that a wrong try is committed. */
async function redeem(context: Context, trx: Transaction<Tables>, { email, code }: ResetConfirm, passwordHash: string) {
    const user = await trx.selectFrom('users').select('id').where('email', '=', email).forNoKeyUpdate().executeTakeFirst();
    const issued = user && (await trx.selectFrom('resetCodes').selectAll().where('userId', '=', user.id).executeTakeFirst());
    if (!issued || issued.expiresAt <= context.now() || issued.wrongTries >= MAX_WRONG_TRIES) return undefined;

    const { userId } = issued;
    if (issued.hash !== digest(userId + code)) {
        await trx
            .updateTable('resetCodes')
            .set({ wrongTries: issued.wrongTries + 1 })
            .where('userId', '=', userId)
            .execute();
        return undefined;
    }
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
    await trx.deleteFrom('signIns').where('userId', '=', userId).execute();
    await logRevocation(context, trx, { kind: 'password', userId });
    return userId;
}

export async function confirmReset(context: Context, input: ResetConfirm, address: string): Promise<void> {
    const redeemed = await limitWrongGuesses(context, [accountThrottles.wrongResetCodesFrom(address)], async () => {
        const passwordHash = await hashPassword(input.password);
        return context.db.transaction().execute((trx) => redeem(context, trx, input, passwordHash));
    });
    if (!redeemed) throw fieldError('wrong_code', 'code', 'That code is wrong or has expired');
    // Whoever resets a password has usually just used up their tries at the old one.
    await clearThrottle(context, accountThrottles.wrongSignIns(address, input.email));
    await clearThrottle(context, accountThrottles.wrongSignInsTo(input.email));
}
