import { openDatabaseAsync, type SQLiteDatabase, type SQLiteExecuteAsyncResult } from 'expo-sqlite';
import { isHeldByAnotherTab, type Sql, type SqlValue } from './database';

/** A busy worker outlives its page by up to two seconds. */
const WORKER_GONE_MS = 2000;
const RELOADED = 'reloadedForDatabase';

/** A browser refuses a write when the site's storage is used up, and SQLite sees only that the write failed. */
function nameTheCause(error: unknown): never {
    throw String(error).includes('disk I/O error') ? new Error('database or disk is full', { cause: error }) : error;
}

/**
 * The file can be held by another tab, or by the worker of this tab's last page. Only a live page also holds the lock.
 * expo-sqlite cannot open twice in one page, so the second try is a reload.
 */
async function openInThisTab(name: string): Promise<SQLiteDatabase> {
    const failed = new AbortController();
    let isOnlyTab = false;
    const holdUntilFailure = () => {
        isOnlyTab = true;
        return new Promise((release) => failed.signal.addEventListener('abort', release));
    };
    navigator.locks.request(name, { signal: failed.signal }, holdUntilFailure).catch(() => {});
    try {
        const connection = await openDatabaseAsync(name);
        sessionStorage.removeItem(RELOADED);
        return connection;
    } catch (error) {
        // Only once, since a tab that runs 1.0.0 takes no lock.
        if (isHeldByAnotherTab(error) && isOnlyTab && !sessionStorage.getItem(RELOADED)) {
            sessionStorage.setItem(RELOADED, 'true');
            return new Promise(() => setTimeout(() => location.reload(), WORKER_GONE_MS));
        }
        sessionStorage.removeItem(RELOADED);
        failed.abort();
        throw error;
    }
}

export async function openConnection(name: string): Promise<Sql> {
    const connection = await openInThisTab(name);

    // expo-sqlite's own shorthands report every failure as "Error finalizing statement", and wait a round trip for that step.
    async function execute<Row, T>(
        source: string,
        params: SqlValue[],
        take: (result: SQLiteExecuteAsyncResult<Row>) => Promise<T>
    ) {
        const statement = await connection.prepareAsync(source);
        try {
            return await statement.executeAsync<Row>(params).then(take, nameTheCause);
        } finally {
            // The worker takes messages in order, so this is done before the next statement.
            statement.finalizeAsync().catch(() => {});
        }
    }

    return {
        execAsync: (source) => connection.execAsync(source).catch(nameTheCause),
        runAsync: (source, params) => execute(source, params, async ({ changes }) => ({ changes })),
        getFirstAsync: <Row>(source: string, params: SqlValue[]) =>
            execute<Row, Row | null>(source, params, (rows) => rows.getFirstAsync()),
        getAllAsync: <Row>(source: string, params: SqlValue[]) => execute<Row, Row[]>(source, params, (rows) => rows.getAllAsync()),
    };
}
