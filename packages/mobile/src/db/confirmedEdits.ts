// The profile edits that the server has confirmed, kept in case a restore loses them.
import { actionToEdit, can, type ProfileEdit } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue, type Queued, queuedFor } from './outbox';

type Profile = ProfileEdit & { id: string; managed?: boolean };
type Field = keyof ProfileEdit & string;

/** A field's value is at most a flat object, whose keys the server may put in another order. */
const toText = (value: unknown): string =>
    JSON.stringify(value ?? null, value && typeof value === 'object' ? Object.keys(value).sort() : undefined);

/** Keeps those of the edit's fields that `profile`, the reply to it, shows. */
export async function keepConfirmedEdit(
    sql: Sql,
    ownerId: string,
    { id, body }: Queued<'profile'>,
    profile: Profile
): Promise<void> {
    for (const field of Object.keys(body) as Field[]) {
        const params = [ownerId, profile.id, field];
        const value = toText(body[field]);
        if (value === toText(profile[field]))
            await sql.runAsync('INSERT OR REPLACE INTO confirmed_edits VALUES (?, ?, ?, ?, ?)', [...params, id, value]);
    }
}

/**
 * Queues again each field that the server's profiles no longer show, under its edit's id. The server applies an id once,
 * so this changes nothing if a later edit replaced the value, and puts it back if the edit was lost.
 */
export async function resendProfileEdits(sql: Sql, ownerId: string, profiles: Profile[]): Promise<void> {
    const kept = await sql.getAllAsync<{ playerId: string; field: Field; id: string; value: string }>(
        'SELECT player_id AS playerId, field, edit_id AS id, value FROM confirmed_edits WHERE owner_id = ?',
        [ownerId]
    );
    const byId = new Map(profiles.map((profile) => [profile.id, profile]));
    const edits = new Map<string, { subjectId: string; body: ProfileEdit }>();
    for (const { playerId, field, id, value } of kept) {
        const profile = byId.get(playerId);
        if (profile && toText(profile[field]) === value) continue;
        await sql.runAsync('DELETE FROM confirmed_edits WHERE owner_id = ? AND player_id = ? AND field = ?', [
            ownerId,
            playerId,
            field,
        ]);
        if (!profile || !can(actionToEdit([field]), { userId: ownerId, playerId, link: profile.managed ? 'manages' : 'coaches' }))
            continue;
        if ((await queuedFor(sql, ownerId, 'profile', playerId)).some((newer) => field in newer)) continue;
        edits.set(id, { subjectId: playerId, body: { ...edits.get(id)?.body, [field]: JSON.parse(value) } });
    }
    for (const [id, edit] of edits) await enqueue(sql, ownerId, { kind: 'profile', id, ...edit, isResend: true });
}
