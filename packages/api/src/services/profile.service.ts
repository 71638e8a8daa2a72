import { actionToEdit, can, type ProfileEdit, type ProfileInput, type UserProfile } from '@cricket/shared/contract';
import { jsonb } from '../db/schema';
import { fieldError, HttpError, notSignedIn } from '../errors';
import { requirePlayerAccess, standingOf } from './access.service';
import { lockPlayer } from './changeCounter.service';
import type { Context } from './context';
import { renewInviteCode } from './inviteCode.service';
import { coachedBy, reviseSessionsNaming } from './naming.service';
import type { Caller } from './signIn.service';

/** A field that is left out stays as it is. */
export const toColumns = <Fields extends ProfileEdit>({ bowlingLimits, weeklyTarget, targetSpeeds, ...plain }: Fields) => ({
    ...plain,
    bowlingLimits: bowlingLimits && jsonb(bowlingLimits),
    weeklyTarget: weeklyTarget && jsonb(weeklyTarget),
    targetSpeeds: targetSpeeds && jsonb(targetSpeeds),
});

export async function findProfile(db: Context['db'], userId: string): Promise<UserProfile | null> {
    const row = await db
        .selectFrom('profiles')
        .innerJoin('users', 'users.id', 'profiles.userId')
        .select(['id', 'role', 'displayName', 'battingHand', 'bowlingArm', 'primarySkill', 'units', 'usualWeeklyDeliveries'])
        .select(['birthMonth', 'bowlingStyle', 'bowlingLimits', 'weeklyTarget', 'targetSpeeds', 'inviteCode', 'profiles.createdAt'])
        .where('userId', '=', userId)
        .executeTakeFirst();
    return row ? { ...row, createdAt: row.createdAt.toISOString() } : null;
}

export async function readProfile(db: Context['db'], userId: string): Promise<UserProfile> {
    const profile = await findProfile(db, userId);
    if (!profile) throw new HttpError('profile_missing', 'Set up your profile first.');
    return profile;
}

/** One transaction. If it changes the name, the sessions that show it are revised afterwards, since they can be many. */
async function changeProfile<T>(
    { db, background }: Context,
    userId: string,
    change: (trx: Context['db']) => Promise<T>
): Promise<T> {
    const nameIn = async (trx: Context['db']) => (await findProfile(trx, userId))?.displayName;
    const [before, result, after] = await db
        .transaction()
        .execute(async (trx) => [await nameIn(trx), await change(trx), await nameIn(trx)] as const);
    if (before !== undefined && before !== after) {
        background.run(
            'renaming',
            async () => reviseSessionsNaming(db, userId, [userId, ...(await coachedBy(db, userId))]),
            userId
        );
    }
    return result;
}

export function saveProfile(context: Context, userId: string, { role, ...fields }: ProfileInput): Promise<UserProfile> {
    const details = toColumns(fields);
    return changeProfile(context, userId, async (trx) => {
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
                .values({ userId, ...details, createdAt: context.now() })
                .execute();
            if (role === 'player') await renewInviteCode(trx, userId);
        } else if (role !== user.role) {
            throw fieldError('role_fixed', 'role', 'Your role cannot be changed once the profile is saved');
        }
        return readProfile(trx, userId);
    });
}

/** Changes only the fields that the edit names, and only the first time that its id is seen. */
export function editProfile(
    context: Context,
    callerId: string,
    playerId: string,
    editId: string,
    edit: ProfileEdit
): Promise<void> {
    const fields = Object.keys(edit);
    return changeProfile(context, playerId, async (trx) => {
        if (playerId !== callerId) {
            await requirePlayerAccess(trx, callerId, playerId, 'setTarget');
            // Under the player's lock, the edit cannot cross the end of the link.
            await lockPlayer(trx, playerId);
            if (!can(actionToEdit(fields), await standingOf(trx, callerId, playerId)))
                throw new HttpError('forbidden', "A coach can set a player's targets, and nothing else in their profile");
        }
        const isFirstUse = await trx
            .insertInto('appliedProfileEdits')
            .values({ userId: callerId, editId })
            .onConflict((conflict) => conflict.doNothing())
            .returning('editId')
            .executeTakeFirst();
        if (isFirstUse && fields.length > 0)
            await trx.updateTable('profiles').set(toColumns(edit)).where('userId', '=', playerId).execute();
        await readProfile(trx, playerId);
    });
}

export async function changeInviteCode({ db }: Context, { userId }: Caller): Promise<UserProfile> {
    const profile = await readProfile(db, userId);
    if (profile.role !== 'player') throw new HttpError('forbidden', 'Only players have an invite code.');
    return { ...profile, inviteCode: await renewInviteCode(db, userId) };
}
