import BetterSqlite from 'better-sqlite3';
import type { Sql } from '../../src/db/database';

/** Real SQLite behind expo-sqlite's interface. */
export function asSql(file: BetterSqlite.Database): Sql {
    const statements = new Map<string, BetterSqlite.Statement>();
    function prepare(source: string): BetterSqlite.Statement {
        const statement = statements.get(source) ?? file.prepare(source);
        statements.set(source, statement);
        return statement;
    }
    return {
        execAsync: async (source) => void file.exec(source),
        runAsync: async (source, params) => prepare(source).run(...params),
        getFirstAsync: async <Row>(source: string, params: unknown[]) => (prepare(source).get(...params) as Row) ?? null,
        getAllAsync: async <Row>(source: string, params: unknown[]) => prepare(source).all(...params) as Row[],
    };
}

export const openDatabaseAsync = async (): Promise<Sql> => asSql(new BetterSqlite(':memory:'));
