import type { ProfileInput, UserProfile } from '@cricket/shared/contract';
import { fieldError, HttpError, notSignedIn } from '../errors';
import type { Context } from './context';
import { renewInviteCode } from './inviteCode.service';
import type { Caller } from './signIn.service';

export async function readProfile(db: Context['db'], userId: string): Promise<UserProfile> {
    const row = await db
        .selectFrom('profiles')
        .innerJoin('users', 'users.id', 'profiles.userId')
        .select(['id', 'role', 'displayName', 'battingHand', 'bowlingArm', 'primarySkill', 'units', 'usualWeeklyDeliveries'])
        .select(['inviteCode', 'profiles.createdAt'])
        .where('userId', '=', userId)
        .executeTakeFirst();
    if (!row) throw new HttpError('profile_missing', 'Set up your profile first.');
    return { ...row, createdAt: row.createdAt.toISOString() };
}

export function saveProfile({ db, now }: Context, userId: string, { role, ...details }: ProfileInput): Promise<UserProfile> {
    return db.transaction().execute(async (trx) => {
        // The lock makes one of two first saves the first.
        const user = await trx
            .selectFrom('users')
            .select('role')
            .where('id', '=', userId)
            .where('email', 'is not', null)
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (!user) throw notSignedIn();

        const existing = await trx.updateTable('profiles').set(details).where('userId', '=', userId).returning('userId').execute();
        if (existing.length === 0) {
            await trx.updateTable('users').set({ role }).where('id', '=', userId).execute();
            await trx
                .insertInto('profiles')
                .values({ userId, ...details, createdAt: now() })
                .execute();
            if (role === 'player') await renewInviteCode(trx, userId);
        } else if (role !== user.role) {
            throw fieldError('role_fixed', 'role', 'Your role cannot be changed once the profile is saved');
        }
        return readProfile(trx, userId);
    });
}

export async function changeInviteCode({ db }: Context, { userId }: Caller): Promise<UserProfile> {
    const profile = await readProfile(db, userId);
    if (profile.role !== 'player') throw new HttpError('forbidden', 'Only players have an invite code.');
    return { ...profile, inviteCode: await renewInviteCode(db, userId) };
}
