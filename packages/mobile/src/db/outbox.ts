// The one queue of everything that the phone has to tell the server. Queue a change in the transaction that makes it.
import {
    type ChunkAddress,
    mergeEdits,
    type NewPlayer,
    type NoteInput,
    type ProfileEdit,
    type SessionEdit,
    type SessionUpload,
} from '@cricket/shared/contract';
import { encodeChunk } from '@cricket/shared/sensor';
import { LISTED, type Sql } from './database';
import { readSamples } from './recordingSamples';
import type { Stamp } from './stamps';

/** Each kind of change, and what it carries. Its subject is a session, but for those of `ABOUT_A_PLAYER`. */
interface Bodies {
    upload: SessionUpload;
    /** Stands for the session's rows in `chunks`. */
    samples: null;
    edit: SessionEdit;
    /** The entry's id is the note's. */
    note: Omit<NoteInput, 'id' | 'sentAt'>;
    editNote: Omit<NoteInput, 'editedAt' | 'sentAt'>;
    removeNote: { noteId: string };
    readNotes: { upTo: string };
    delete: null;
    profile: ProfileEdit;
    addPlayer: NewPlayer;
    deletePlayer: null;
}

export type Kind = keyof Bodies;

/** The kinds whose subject is the account or a coach's player. */
export const ABOUT_A_PLAYER: Kind[] = ['profile', 'addPlayer', 'deletePlayer'];

type Entry<K extends Kind> = { kind: K; subjectId: string; body: Bodies[K] };

export type Queued<Kinds extends Kind = Kind> = {
    [K in Kinds]: Entry<K> & Stamp & { position: number; id: string; isResend: number };
}[Kinds];

/** The kinds that share a request. */
export type SmallKind = Exclude<Kind, 'upload' | 'samples'>;

/** The kinds that join the change waiting before them. */
const MERGE: { [K in Kind]?: (older: Bodies[K], newer: Bodies[K]) => Bodies[K] } = {
    edit: mergeEdits,
    readNotes: (_, newer) => newer,
    profile: (older, newer) => ({ ...older, ...newer }),
};

/**
 * - `waiting`: it has not left the phone, so a later edit can merge into it.
 * - `sent`: it may have arrived. The server applies an id once, so it is repeated unchanged until it is answered.
 * - `refused`: it waits for Retry, and so do later changes of the same kind and subject.
 */
type EntryState = 'waiting' | 'sent' | 'refused';

/** An entry leaves the queue when the server confirms it, or with its subject. */
const MOVES = {
    sending: { from: ['waiting'], to: 'sent' },
    refused: { from: ['waiting', 'sent'], to: 'refused' },
    retried: { from: ['refused'], to: 'sent' },
} satisfies Record<string, { from: EntryState[]; to: EntryState }>;

export const NEW_ID = `lower(printf('%s-%s-4000-8000-%s', hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(6))))`;

export async function enqueue<K extends Kind>(
    sql: Sql,
    ownerId: string,
    { kind, subjectId, body, id, isResend = false }: Entry<K> & { id?: string; isResend?: boolean }
): Promise<void> {
    const merge = isResend ? undefined : MERGE[kind];
    const waiting =
        merge &&
        (await sql.getFirstAsync<{ position: number; body: string }>(
            "SELECT position, body FROM outbox WHERE owner_id = ? AND subject_id = ? AND kind = ? AND state = 'waiting' AND NOT is_resend",
            [ownerId, subjectId, kind]
        ));
    if (merge && waiting) {
        const merged = JSON.stringify(merge(JSON.parse(waiting.body), body));
        await sql.runAsync('UPDATE outbox SET body = ? WHERE position = ?', [merged, waiting.position]);
        return;
    }
    await sql.runAsync(
        `INSERT INTO outbox (owner_id, id, kind, subject_id, body, is_resend, heard_ms, clock_error_ms)
         SELECT wanted, coalesce(?, ${NEW_ID}), ?, ?, ?, ?, fetched_ms, clock_error_ms
         FROM (SELECT ? AS wanted) LEFT JOIN accounts ON owner_id = wanted`,
        [id ?? null, kind, subjectId, JSON.stringify(body), Number(isResend), ownerId]
    );
}

/** Returns how many moved. */
async function move(sql: Sql, event: keyof typeof MOVES, condition: string, params: string[], refusal: string | null = null) {
    const { from, to } = MOVES[event];
    const { changes } = await sql.runAsync(`UPDATE outbox SET state = ?, refusal = ? WHERE ${condition} AND state IN ${LISTED}`, [
        to,
        refusal,
        ...params,
        JSON.stringify(from),
    ]);
    return changes;
}

type Position = Pick<Queued, 'position'>;

const AT_POSITIONS = `position IN ${LISTED}`;
const positionsOf = (entries: Position[]) => [JSON.stringify(entries.map(({ position }) => position))];

/** Returns false if the entry has left the queue meanwhile. */
export const markRefused = async (sql: Sql, entry: Position, reason: string): Promise<boolean> =>
    (await move(sql, 'refused', AT_POSITIONS, positionsOf([entry]), reason)) > 0;

export const retryRefused = (sql: Sql, ownerId: string) => move(sql, 'retried', 'owner_id = ?', [ownerId]);

export async function dequeue(sql: Sql, entry: Position): Promise<void> {
    await sql.runAsync('DELETE FROM outbox WHERE position = ?', [entry.position]);
}

/**
 * The entries `o` that can be sent now, but for those of the subjects that the second parameter lists.
 * All that concerns a player whom the server may lack waits until they are added.
 */
const SENDABLE = `outbox o LEFT JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.subject_id
    WHERE o.owner_id = ? AND o.subject_id NOT IN ${LISTED}
    AND (o.kind = 'upload' OR s.state IS NULL OR s.state IN ('stored', 'doubted'))
    AND (o.kind = 'addPlayer' OR NOT EXISTS (SELECT 1 FROM outbox
        WHERE owner_id = o.owner_id AND subject_id = coalesce(s.player_id, o.subject_id) AND kind = 'addPlayer'))
    AND NOT EXISTS (SELECT 1 FROM outbox
        WHERE owner_id = o.owner_id AND subject_id = o.subject_id AND kind = o.kind AND position <= o.position AND state = 'refused')`;

async function take<K extends Kind>(sql: Sql, ownerId: string, skippedIds: string[], kinds: string, limit: number) {
    const rows = await sql.getAllAsync<Omit<Queued, 'body'> & { body: string }>(
        `SELECT position, id, kind, subject_id AS subjectId, body, is_resend AS isResend,
            made_ms AS madeMs, heard_ms AS heardMs, clock_error_ms AS clockErrorMs
         FROM outbox WHERE position IN (SELECT o.position FROM ${SENDABLE} AND ${kinds} ORDER BY o.position LIMIT ?) ORDER BY position`,
        [ownerId, JSON.stringify(skippedIds), limit]
    );
    if (rows.length) await move(sql, 'sending', AT_POSITIONS, positionsOf(rows));
    return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }) as Queued<K>);
}

/** The oldest upload, marked as sent. */
export const takeUpload = async (sql: Sql, ownerId: string, skippedIds: string[]): Promise<Queued<'upload'> | null> =>
    (await take<'upload'>(sql, ownerId, skippedIds, "o.kind = 'upload'", 1))[0] ?? null;

/** The oldest small changes, marked as sent. */
export const takeBatch = (sql: Sql, ownerId: string, skippedIds: string[], limit: number): Promise<Queued<SmallKind>[]> =>
    take<SmallKind>(sql, ownerId, skippedIds, "o.kind NOT IN ('upload', 'samples')", limit);

/** The user's changes of one kind to one subject that the server has yet to confirm, oldest first. */
export async function queuedFor<K extends Kind>(sql: Sql, ownerId: string, kind: K, subjectId: string): Promise<Bodies[K][]> {
    const rows = await sql.getAllAsync<{ body: string }>(
        'SELECT body FROM outbox WHERE owner_id = ? AND subject_id = ? AND kind = ? AND NOT is_resend ORDER BY position',
        [ownerId, subjectId, kind]
    );
    return rows.map((row) => JSON.parse(row.body));
}

/** With the position of its session's `samples` entry. */
export type QueuedChunk = ChunkAddress & Position;

export function sendableChunks(sql: Sql, ownerId: string, skippedIds: string[], limit: number): Promise<QueuedChunk[]> {
    return sql.getAllAsync<QueuedChunk>(
        `SELECT position, c.session_id AS id, c.sensor_id AS sensorId, c.seq
         FROM (SELECT o.position, o.owner_id, o.subject_id FROM ${SENDABLE} AND o.kind = 'samples') e
         CROSS JOIN chunks c ON c.owner_id = e.owner_id AND c.session_id = e.subject_id LIMIT ?`,
        [ownerId, JSON.stringify(skippedIds), limit]
    );
}

/** The chunk as it is uploaded. Gzipping it within the read puts a query, and so a turn for the screen, between any two. */
export async function readChunk(sql: Sql, ownerId: string, address: ChunkAddress): Promise<Uint8Array | null> {
    const samples = await readSamples(sql, ownerId, address);
    return samples.length ? encodeChunk(samples) : null;
}

export async function hasChunks(sql: Sql, ownerId: string, sessionId: string): Promise<boolean> {
    return (await sql.getFirstAsync('SELECT 1 FROM chunks WHERE owner_id = ? AND session_id = ?', [ownerId, sessionId])) !== null;
}

/** Takes chunks of one session. Its `samples` entry leaves with the last. Returns whether that was among them. */
export async function removeChunks(sql: Sql, ownerId: string, chunks: QueuedChunk[]): Promise<boolean> {
    const [entry] = chunks;
    await sql.runAsync(
        `DELETE FROM chunks WHERE owner_id = ? AND session_id = ? AND (sensor_id, seq) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [ownerId, entry.id, JSON.stringify(chunks.map(({ sensorId, seq }) => [sensorId, seq]))]
    );
    if (await hasChunks(sql, ownerId, entry.id)) return false;
    await dequeue(sql, entry);
    return true;
}

export interface QueueCounts {
    /** Sessions with anything left to send, and profiles that have. */
    pending: number;
    /** Those of them that the server refused, or no longer has. */
    failed: number;
    profilesPending: number;
}

export async function countQueue(sql: Sql, ownerId: string): Promise<QueueCounts> {
    const counts = await sql.getFirstAsync<Record<keyof QueueCounts, number>>(
        `SELECT count(DISTINCT o.subject_id) AS pending, count(DISTINCT iif(o.kind IN ${LISTED}, o.subject_id, NULL)) AS profilesPending,
            count(DISTINCT iif(o.state = 'refused' OR s.state = 'missing', o.subject_id, NULL)) AS failed
         FROM outbox o LEFT JOIN sessions s ON s.owner_id = o.owner_id AND s.id = o.subject_id WHERE o.owner_id = ?`,
        [JSON.stringify(ABOUT_A_PLAYER), ownerId]
    );
    return { pending: counts?.pending ?? 0, failed: counts?.failed ?? 0, profilesPending: counts?.profilesPending ?? 0 };
}
