import { randomUUID } from 'node:crypto';
import type { Account, EmailChange, PasswordChange, SignIn, SignUp, Tokens } from '@cricket/shared/contract';
import type { Transaction } from 'kysely';
import type { Tables } from '../db/schema';
import { codeOf, fieldError, HttpError, notSignedIn } from '../errors';
import { accountThrottles } from './accountThrottles';
import type { Context } from './context';
import { emailHashOf, redeemHandoverCode } from './handover.service';
import { sendMail } from './mail.service';
import { hashPassword, passwordMatches } from './passwords';
import { logRevocation } from './revocation.service';
import { type Caller, startSignIn } from './signIn.service';
import { limitWrongGuesses, spend } from './throttle.service';

const UNIQUE_VIOLATION = '23505';

const emailTaken = () => fieldError('email_taken', 'email', 'An account with this email already exists');
const wrongCredentials = () => new HttpError('wrong_credentials', 'Wrong email or password.');
const wrongPassword = () => fieldError('wrong_password', 'currentPassword', 'That is not your current password');

const refuseTakenEmail = (error: unknown) => Promise.reject(codeOf(error) === UNIQUE_VIOLATION ? emailTaken() : error);

function takeOverPlayer(context: Context, code: string, email: string, passwordHash: string): Promise<Tokens> {
    return context.db.transaction().execute(async (trx) => {
        // Before the code, so that the repeat of a sign-up whose reply was lost is told that the account exists.
        if (await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) throw emailTaken();
        const id = await redeemHandoverCode(trx, code, context.now());
        await trx.updateTable('users').set({ email, passwordHash }).where('id', '=', id).execute().catch(refuseTakenEmail);
        const tokens = await startSignIn(context, trx, { id, role: 'player' });
        await logRevocation(context, trx, { kind: 'handover', userId: id, emailHash: emailHashOf(id, email) });
        return tokens;
    });
}

export async function signUp(context: Context, { email, password, role, handoverCode }: SignUp, address: string): Promise<Tokens> {
    if (handoverCode && role !== 'player') throw fieldError('invalid', 'role', "A hand-over code makes a player's account");
    await spend(context, accountThrottles.signUps(address));
    const passwordHash = await hashPassword(password);
    if (handoverCode) return takeOverPlayer(context, handoverCode, email, passwordHash);
    return context.db.transaction().execute(async (trx) => {
        const user = await trx
            .insertInto('users')
            .values({ id: randomUUID(), email, passwordHash, role, createdAt: context.now() })
            .onConflict((conflict) => conflict.column('email').doNothing())
            .returning(['id', 'role'])
            .executeTakeFirst();
        if (user) return startSignIn(context, trx, user);
        throw emailTaken();
    });
}

async function userWithPassword({ db }: Context, match: { email: string } | { id: string }, password: string) {
    const user = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where((where) => where.and(match))
        .executeTakeFirst();
    return (await passwordMatches(password, user?.passwordHash)) ? user : undefined;
}

export async function signIn(context: Context, { email, password }: SignIn, address: string): Promise<Tokens> {
    const { wrongSignIns, wrongSignInsFrom, wrongSignInsTo } = accountThrottles;
    const throttles = [wrongSignIns(address, email), wrongSignInsFrom(address), wrongSignInsTo(email)];
    const checked = await limitWrongGuesses(context, throttles, () => userWithPassword(context, { email }, password));
    if (!checked) throw wrongCredentials();

    return context.db.transaction().execute(async (trx) => {
        // The password may have been changed, or the account deleted, while the hash was being checked.
        const user = await trx
            .selectFrom('users')
            .select(['id', 'role'])
            .where((where) => where.and(checked))
            .forShare()
            .executeTakeFirst();
        if (!user) throw wrongCredentials();
        return startSignIn(context, trx, user);
    });
}

async function checkCurrentPassword(context: Context, userId: string, password: string) {
    const checked = await limitWrongGuesses(context, [accountThrottles.wrongCurrentPasswords(userId)], () =>
        userWithPassword(context, { id: userId }, password)
    );
    if (!checked) throw wrongPassword();
    return checked;
}

/** Refuses if the password has changed since it was checked. A reset code from before no longer opens the account. */
async function updateChecked(
    trx: Transaction<Tables>,
    checked: { id: string; passwordHash: string | null },
    change: { passwordHash: string } | { email: string }
): Promise<void> {
    const changed = await trx
        .updateTable('users')
        .set(change)
        .where((where) => where.and(checked))
        .returning('id')
        .executeTakeFirst();
    if (!changed) throw wrongPassword();
    await trx.deleteFrom('resetCodes').where('userId', '=', checked.id).execute();
}

export async function changePassword(context: Context, { userId, signInId }: Caller, change: PasswordChange): Promise<void> {
    const checked = await checkCurrentPassword(context, userId, change.currentPassword);
    const passwordHash = await hashPassword(change.password);
    await context.db.transaction().execute(async (trx) => {
        await updateChecked(trx, checked, { passwordHash });
        await trx.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', signInId).execute();
        await logRevocation(context, trx, { kind: 'password', userId });
    });
}

export async function readAccount({ db }: Context, userId: string): Promise<Account> {
    const user = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
    if (!user?.email) throw notSignedIn();
    return { email: user.email };
}

const EMAIL_CHANGED = [
    'Your Cricket Sensor account now signs in with another email.',
    'If you did not change it, tell whoever runs your club’s server.',
].join('\n\n');

/** Safe to repeat. Every sign-in carries on. */
export async function changeEmail(context: Context, userId: string, { email, currentPassword }: EmailChange): Promise<Account> {
    const checked = await checkCurrentPassword(context, userId, currentPassword);
    const { email: oldEmail } = await readAccount(context, userId);
    if (email === oldEmail) return { email };

    await spend(context, accountThrottles.emailChanges(userId));
    await context.db.transaction().execute(async (trx) => {
        await updateChecked(trx, checked, { email }).catch(refuseTakenEmail);
    });
    const { mail } = context.config;
    if (mail) {
        const tell = () => sendMail(mail, oldEmail, 'Your Cricket Sensor email was changed', EMAIL_CHANGED);
        context.background.run('email change mail', tell, oldEmail);
    }
    return { email };
}
