import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string): Promise<void> {
    const client = new pg.Client(TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase(options = '') {
    if (!TEST_DATABASE_URL) throw new Error('TEST_DATABASE_URL is not set');
    const name = `cricket_test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name} ${options}`);
    const url = new URL(TEST_DATABASE_URL);
    url.pathname = `/${name}`;
    return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
