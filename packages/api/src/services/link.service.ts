import { randomUUID } from 'node:crypto';
import type { CoachLink, NamedLink } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { LinkRow, Tables } from '../db/schema';
import { HttpError } from '../errors';
import { lockPlayer } from './changeCounter.service';
import type { Context } from './context';
import { holderOf, renewInviteCode } from './inviteCode.service';
import { requireRoomInSquad } from './quotas';
import { logRevocation } from './revocation.service';
import { limitWrongGuesses } from './throttle.service';

const toLink = ({ id, coachId, playerId, status, createdAt }: LinkRow): CoachLink => ({
    id,
    coachId,
    playerId,
    status,
    createdAt: createdAt.toISOString(),
});

const unknownCode = () => new HttpError('unknown_code', 'No player has that code. Check it with them and try again.');

const linksOf = (db: Kysely<Tables>, userId: string) =>
    db
        .selectFrom('coachLinks')
        .selectAll('coachLinks')
        .where((eb) => eb.or([eb('coachId', '=', userId), eb('playerId', '=', userId)]));

export async function linkByCode(
    context: Context,
    coachId: string,
    inviteCode: string
): Promise<{ created: boolean; link: CoachLink }> {
    const { db, now } = context;
    // A player must see who is linked to them, and until the profile is saved the role can still change.
    await db
        .selectFrom('profiles')
        .select('userId')
        .where('userId', '=', coachId)
        .executeTakeFirstOrThrow(() => new HttpError('profile_missing', 'Set up your profile before linking a player.'));

    const throttle = { key: `invite-code:${coachId}`, limit: 10, windowMinutes: 15 };
    const playerId = await limitWrongGuesses(context, [throttle], () => holderOf(db, inviteCode));
    if (!playerId) throw unknownCode();

    return db.transaction().execute(async (trx) => {
        await lockPlayer(trx, playerId);
        // A revoke may have retired the code since the look-up.
        if ((await holderOf(trx, inviteCode)) !== playerId) throw unknownCode();
        const active = await linksOf(trx, coachId)
            .where('playerId', '=', playerId)
            .where('status', '=', 'active')
            .executeTakeFirst();
        if (active) return { created: false, link: toLink(active) };

        await requireRoomInSquad(trx, coachId, context.config.limits);
        const link: LinkRow = { id: randomUUID(), coachId, playerId, status: 'active', createdAt: now() };
        await trx.insertInto('coachLinks').values(link).execute();
        return { created: true, link: toLink(link) };
    });
}

export async function listLinks({ db }: Context, userId: string): Promise<NamedLink[]> {
    const rows = await linksOf(db, userId)
        .innerJoin('profiles', (join) =>
            join.on('profiles.userId', '=', (eb) =>
                eb.case().when('coachId', '=', userId).thenRef('playerId').elseRef('coachId').end()
            )
        )
        .select('profiles.displayName')
        .where('status', '=', 'active')
        .orderBy('coachLinks.createdAt')
        .execute();
    return rows.map((row) => ({ ...toLink(row), displayName: row.displayName }));
}

/** Also changes the player's code, or the coach could type it again. */
export function revokeLink(context: Context, userId: string, id: string): Promise<CoachLink> {
    return context.db.transaction().execute(async (trx) => {
        const link = await linksOf(trx, userId)
            .where('id', '=', id)
            .executeTakeFirstOrThrow(() => new HttpError('not_found', 'There is no such link'));
        if (link.manages) throw new HttpError('forbidden', 'Nobody else could reach this player. Hand them over or delete them.');
        await lockPlayer(trx, link.playerId);
        const ended = await trx
            .updateTable('coachLinks')
            .set({ status: 'revoked' })
            .where('id', '=', id)
            .where('status', '=', 'active')
            .returning('id')
            .executeTakeFirst();
        if (ended) {
            await renewInviteCode(trx, link.playerId);
            await logRevocation(context, trx, { kind: 'link', linkId: link.id });
        }
        return toLink({ ...link, status: 'revoked' });
    });
}
