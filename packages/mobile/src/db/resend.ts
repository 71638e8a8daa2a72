// A server that is restored from a backup loses its latest writes. These queue again whatever the phone still holds of them.
import { type Corrections, missingCorrections, type Session, uploadSchema } from '@cricket/shared/contract';
import type { Sql } from './database';
import { enqueue } from './outbox';
import { findEvents, findSession, IS_QUEUED } from './sessionReads';

/** The revision of a session that the server once had, until it shows that it still does. */
export const UNCONFIRMED = -1;

const LOST = 'The server no longer has this session. It returns when a phone that recorded or opened it next syncs.';

type Selection = { playerId?: string; id?: string };

const SELECTED = 's.owner_id = ? AND s.player_id = coalesce(?, s.player_id) AND s.id = coalesce(?, s.id)';
const paramsOf = (ownerId: string, { playerId, id }: Selection) => [ownerId, playerId ?? null, id ?? null];

/** Revisions from before a restore say nothing about those after it, so the server's next copy is taken whatever its number. */
export async function unconfirm(sql: Sql, ownerId: string, selection: Selection): Promise<void> {
    const params = paramsOf(ownerId, selection);
    await sql.runAsync(`UPDATE sessions AS s SET revision = ${UNCONFIRMED} WHERE ${SELECTED} AND stored`, params);
    await sql.runAsync(
        `UPDATE session_details SET revision = ${UNCONFIRMED}
         WHERE (owner_id, session_id) IN (SELECT owner_id, id FROM sessions s WHERE ${SELECTED})`,
        params
    );
    // The server takes a note's id once, so those that it still has do no harm.
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, session_id, kind, body)
         SELECT s.owner_id, s.id, 'note', json_object('id', n.id, 'text', n.body ->> '$.text')
         FROM sessions s JOIN notes n ON n.owner_id = s.owner_id AND n.session_id = s.id
         WHERE ${SELECTED} AND n.body ->> '$.authorId' = s.owner_id AND NOT EXISTS (
            SELECT 1 FROM outbox WHERE owner_id = s.owner_id AND session_id = s.id AND kind = 'note' AND body ->> '$.id' = n.id)
         ORDER BY n.body ->> '$.createdAt', n.rowid`,
        params
    );
}

export async function resendDeletes(sql: Sql, ownerId: string): Promise<void> {
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, session_id, kind, body)
         SELECT owner_id, id, 'delete', 'null' FROM deleted_sessions s WHERE owner_id = ? AND NOT ${IS_QUEUED}`,
        [ownerId]
    );
}

/** Call before the server's copies replace the phone's. Corrections only ever grow, so any that a copy lacks was lost. */
export async function resendCorrections(sql: Sql, ownerId: string, incoming: Session[]): Promise<void> {
    const byId = new Map(incoming.map((session) => [session.id, session]));
    const held = await sql.getAllAsync<{ id: string; revision: number; corrections: string }>(
        `SELECT s.id, revision, summary -> '$.corrections' AS corrections
         FROM json_each(?) listed CROSS JOIN sessions s ON s.owner_id = ? AND s.id = listed.value
         WHERE player_id = owner_id AND summary -> '$.corrections' <> '{}'`,
        [JSON.stringify([...byId.keys()]), ownerId]
    );
    for (const { id, revision, corrections } of held) {
        const theirs = byId.get(id);
        if (!theirs || theirs.revision < revision) continue;
        for (const body of missingCorrections(JSON.parse(corrections) as Corrections, theirs.corrections)) {
            await enqueue(sql, ownerId, id, { kind: 'edit', body });
        }
    }
}

/** Returns false unless the phone has the session's events, and the account is its player or its recorder. */
export async function resendSession(sql: Sql, ownerId: string, id: string): Promise<boolean> {
    const session = await findSession(sql, ownerId, id);
    const events = await findEvents(sql, ownerId, id);
    if (!session || !events || ![session.playerId, session.recordedBy].includes(ownerId)) return false;
    await sql.runAsync('UPDATE sessions SET revision = 0, stored = 0, failure = NULL WHERE owner_id = ? AND id = ?', [ownerId, id]);
    await enqueue(sql, ownerId, id, { kind: 'upload', body: uploadSchema.cast({ ...session, events }, { stripUnknown: true }) });
    return true;
}

/** Holds the session and whatever it has queued until the server lists it again. */
export async function awaitReturn(sql: Sql, ownerId: string, id: string): Promise<void> {
    await sql.runAsync(`UPDATE sessions SET failure = ? WHERE owner_id = ? AND id = ? AND revision = ${UNCONFIRMED}`, [
        LOST,
        ownerId,
        id,
    ]);
}
