import { randomUUID } from 'node:crypto';
import { loadConfig } from '../../src/config/settings';
import type { SampleLocation } from '../../src/db/samples/open';
import type { PackStore } from '../../src/db/samples/packs';

const { TEST_S3_URL, TEST_S3_ACCESS_KEY = '', TEST_S3_SECRET_KEY = '' } = process.env;

/** A new, empty place in the bucket at TEST_S3_URL. Without one, no settings, so the default store is used. */
export const s3Settings = (): Record<string, string> =>
    TEST_S3_URL
        ? {
              S3_URL: TEST_S3_URL,
              S3_PREFIX: `${randomUUID()}/`,
              S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
              S3_SECRET_KEY: TEST_S3_SECRET_KEY,
          }
        : {};

export const HAS_S3 = Boolean(TEST_S3_URL);

export const STORES: { name: string; location(): SampleLocation }[] = HAS_S3
    ? [{ name: 'S3 store', location: () => loadConfig(s3Settings()).samples }]
    : (['folder', 'database'] as const).map((kind) => ({ name: kind, location: () => ({ kind }) }));

export async function keysIn(store: PackStore | null, sessionId?: string): Promise<string[]> {
    const keys = [];
    for await (const { key } of store?.list(sessionId) ?? []) keys.push(key);
    return keys;
}
