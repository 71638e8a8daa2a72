import { Semaphore } from 'async-mutex';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null | Uint8Array;

/** The part of an expo-sqlite connection that the app uses. */
export interface Sql {
    execAsync(source: string): Promise<void>;
    runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
    getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
    /** Corrupts blobs in the web build: read those with `getFirstAsync`. */
    getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export const TOPICS = ['sessions', 'links', 'insights', 'notices', 'queue'] as const;
export type Topic = (typeof TOPICS)[number];

/** For `column IN ${LISTED}`, with a JSON array as the parameter. */
export const LISTED = '(SELECT value FROM json_each(?))';

export class NewerDataError extends Error {}

/** SQLite's own words for it, and a browser's name. */
export const isStorageFull = (error: unknown): boolean => /database or disk is full|QuotaExceededError/.test(String(error));

/** A browser lends the database's file to one tab at a time. Its worker passes the error on as text. */
export const isHeldByAnotherTab = (error: unknown): boolean => String(error).includes('NoModificationAllowedError');

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
    await sql.execAsync('BEGIN IMMEDIATE');
    try {
        const result = await work(sql);
        await sql.execAsync('COMMIT');
        return result;
    } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await sql.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

async function prepare(sql: Sql): Promise<Sql> {
    await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000');
    const version = (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new NewerDataError('The database was saved by a newer version');
    for (let next = version; next < MIGRATIONS.length; next++) {
        await inTransaction(sql, () => sql.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
    }
    return sql;
}

/** A statement takes several round trips, each of which can wait behind a frame. A screen's reads share those waits. */
const READS_AT_ONCE = 32;
const AHEAD = 1;

/**
 * One connection behind one queue, in which reads run together and a write runs alone. expo-sqlite's own transactions
 * absorb unrelated queries or open a second connection, so neither is used.
 * Never await the network, or the database itself, inside `read` or `write`.
 */
export class Database {
    readonly ready: Promise<void>;
    private readonly connection: Promise<Sql>;
    private readonly queue = new Semaphore(READS_AT_ONCE);
    private readonly listeners = new Set<(topics: readonly Topic[]) => void>();

    constructor(open: () => Promise<Sql>) {
        this.connection = open().then(prepare);
        this.ready = this.connection.then(() => undefined);
        // Whoever awaits `ready` reports the failure, and may start doing so after it.
        this.ready.catch(() => undefined);
    }

    read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
        return this.queue.runExclusive(async () => work(await this.connection));
    }

    /** Goes ahead of the writes that are waiting. For a screen, which reads again after a write that concerns it. */
    readFirst<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
        return this.queue.runExclusive(async () => work(await this.connection), 1, AHEAD);
    }

    /** Runs `work` as one transaction, then tells the listeners which topics it touched. */
    async write<T>(topics: readonly Topic[], work: (sql: Sql) => Promise<T>): Promise<T> {
        const result = await this.queue.runExclusive(async () => inTransaction(await this.connection, work), READS_AT_ONCE);
        if (topics.length) for (const listener of this.listeners) listener(topics);
        return result;
    }

    onChange(listener: (topics: readonly Topic[]) => void): () => void {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }
}
