// What the phone had to give up sending. It stays on Home until the user has seen it, since a toast can be missed.
import type { Sql } from './database';

export interface SyncNotice {
    id: number;
    message: string;
}

export function listNotices(sql: Sql, ownerId: string): Promise<SyncNotice[]> {
    return sql.getAllAsync<SyncNotice>('SELECT id, message FROM notices WHERE owner_id = ? ORDER BY id', [ownerId]);
}

export async function addNotice(sql: Sql, ownerId: string, message: string): Promise<void> {
    await sql.runAsync('INSERT INTO notices (owner_id, message) VALUES (?, ?)', [ownerId, message]);
}

export async function dismissNotice(sql: Sql, ownerId: string, id: number): Promise<void> {
    await sql.runAsync('DELETE FROM notices WHERE owner_id = ? AND id = ?', [ownerId, id]);
}

export async function addNoticeOnce(sql: Sql, ownerId: string, message: string): Promise<void> {
    const isShown = await sql.getFirstAsync('SELECT 1 FROM notices WHERE owner_id = ? AND message = ?', [ownerId, message]);
    if (!isShown) await addNotice(sql, ownerId, message);
}
