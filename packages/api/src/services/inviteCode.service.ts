import { LIMITS } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { randomCode } from './codes';

const newInviteCode = (): string => randomCode(LIMITS.inviteCodeLength);

/** Gives a player a code that nobody holds. It looks first, because a refused write would abort the caller's transaction. */
export async function renewInviteCode(db: Kysely<Tables>, userId: string): Promise<string> {
    for (;;) {
        const inviteCode = newInviteCode();
        if (await db.selectFrom('profiles').select('userId').where('inviteCode', '=', inviteCode).executeTakeFirst()) continue;
        await db.updateTable('profiles').set({ inviteCode }).where('userId', '=', userId).execute();
        return inviteCode;
    }
}
