import BetterSqlite from 'better-sqlite3';
import type { Sql } from '../../src/db/database';

/** Real SQLite behind expo-sqlite's interface. */
export const asSql = (file: BetterSqlite.Database): Sql => ({
    execAsync: async (source) => void file.exec(source),
    runAsync: async (source, params) => file.prepare(source).run(...params),
    getFirstAsync: async <Row>(source: string, params: unknown[]) => (file.prepare(source).get(...params) as Row) ?? null,
    getAllAsync: async <Row>(source: string, params: unknown[]) => file.prepare(source).all(...params) as Row[],
});

export const openDatabaseAsync = async (): Promise<Sql> => asSql(new BetterSqlite(':memory:'));
