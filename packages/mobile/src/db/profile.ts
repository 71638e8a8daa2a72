import type { ProfileEdit, UserProfile } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue, queuedFor } from './outbox';
import { renameSessionsOf } from './people';

async function findPulled(sql: Sql, ownerId: string): Promise<UserProfile | null> {
    const row = await sql.getFirstAsync<{ profile: string | null }>('SELECT profile FROM accounts WHERE owner_id = ?', [ownerId]);
    return JSON.parse(row?.profile ?? 'null');
}

/** The server's copy with the queued edits laid over it. Until a pull has brought one, `known` stands in for that copy. */
export async function findProfile(sql: Sql, known: UserProfile): Promise<UserProfile> {
    const { id } = known;
    const [pulled, edits] = await Promise.all([findPulled(sql, id), queuedFor(sql, id, 'profile', id)]);
    return Object.assign({}, pulled ?? known, ...edits);
}

/** The account's own notes carry its name. */
async function renameNotes(sql: Sql, ownerId: string, displayName: string): Promise<void> {
    await sql.runAsync(
        "UPDATE notes SET body = json_set(body, '$.displayName', ?) WHERE owner_id = ? AND body ->> '$.authorId' = owner_id",
        [displayName, ownerId]
    );
}

export async function acceptProfile(sql: Sql, profile: UserProfile): Promise<void> {
    const before = await findPulled(sql, profile.id);
    await sql.runAsync(
        'INSERT INTO accounts (owner_id, profile) VALUES (?, ?) ON CONFLICT DO UPDATE SET profile = excluded.profile',
        [profile.id, JSON.stringify(profile)]
    );
    if (before?.displayName !== profile.displayName)
        await renameNotes(sql, profile.id, (await findProfile(sql, profile)).displayName);
}

export async function editProfile(sql: Sql, ownerId: string, edit: ProfileEdit, playerId = ownerId): Promise<void> {
    await enqueue(sql, ownerId, { kind: 'profile', subjectId: playerId, body: edit });
    if (!edit.displayName) return;
    if (playerId === ownerId) await renameNotes(sql, ownerId, edit.displayName);
    else await renameSessionsOf(sql, ownerId, playerId, edit.displayName);
}

/** The next sign-in brings a newer copy. Queued edits stay. */
export async function forgetProfile(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync('UPDATE accounts SET profile = NULL WHERE owner_id = ?', [ownerId]);
}
