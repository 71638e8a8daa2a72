import { LIMITS } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { randomCode } from './codes';

export async function holderOf(db: Kysely<Tables>, inviteCode: string): Promise<string | undefined> {
    return (await db.selectFrom('profiles').select('userId').where('inviteCode', '=', inviteCode).executeTakeFirst())?.userId;
}

/** Gives a player a code that nobody holds. It looks first, because a refused write would abort the caller's transaction. */
export async function renewInviteCode(db: Kysely<Tables>, userId: string): Promise<string> {
    for (;;) {
        const inviteCode = randomCode(LIMITS.inviteCodeLength);
        if (await holderOf(db, inviteCode)) continue;
        await db.updateTable('profiles').set({ inviteCode }).where('userId', '=', userId).execute();
        return inviteCode;
    }
}
