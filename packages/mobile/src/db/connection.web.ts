import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './database';

/** A browser refuses a write when the site's storage is used up, and SQLite sees only that the write failed. */
function nameTheCause(error: unknown): never {
    throw String(error).includes('disk I/O error') ? new Error('database or disk is full', { cause: error }) : error;
}

export async function openConnection(name: string): Promise<Sql> {
    const connection = await openDatabaseAsync(name);
    return {
        execAsync: (source) => connection.execAsync(source).catch(nameTheCause),
        getFirstAsync: (source, params) => connection.getFirstAsync(source, params),
        getAllAsync: (source, params) => connection.getAllAsync(source, params),
        // expo-sqlite's own reports every failure as "Error finalizing statement".
        async runAsync(source, params) {
            const statement = await connection.prepareAsync(source);
            try {
                return await statement.executeAsync(params).catch(nameTheCause);
            } finally {
                await statement.finalizeAsync().catch(() => {});
            }
        },
    };
}
