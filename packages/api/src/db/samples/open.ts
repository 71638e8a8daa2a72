import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { Kysely } from 'kysely';
import { OperatorError } from '../../errors';
import type { Tables } from '../schema';
import { folderStore, samplesIn } from './folderStore';
import type { PackStore } from './packs';
import { S3Error, type S3Settings, s3Store } from './s3Store';

export type SampleLocation = { kind: 'database' } | { kind: 'folder' } | ({ kind: 's3' } & S3Settings);

export const packStoreAt = (location: SampleLocation, dataDir: string): PackStore | null =>
    location.kind === 'database' ? null : location.kind === 'folder' ? folderStore(samplesIn(dataDir)) : s3Store(location);

/** Refuses a store that would not do, and gives an S3 store whatever the folder holds. Safe to interrupt and to repeat. */
export async function prepareStore(db: Kysely<Tables>, location: SampleLocation, dataDir: string): Promise<void> {
    if (location.kind !== 's3') {
        const { isS3 } = await db.selectFrom('sampleStore').select('isS3').executeTakeFirstOrThrow();
        if (isS3) throw new OperatorError("This database's samples are in an S3 store. Set S3_URL and its keys as before.");
        return;
    }
    const [folder, store] = [folderStore(samplesIn(dataDir)), s3Store(location)];
    try {
        await store.removeSession(randomUUID());
        await db.updateTable('sampleStore').set({ isS3: true }).execute();
        for await (const { key } of folder.list()) {
            const content = await folder.get(key);
            if (content) await store.put(key, content);
            await folder.remove(key);
        }
    } catch (error) {
        if (!(error instanceof S3Error)) throw error;
        throw new OperatorError(`Could not use the bucket at S3_URL (${error.code}). Check it, S3_REGION and the two keys.`);
    }
    await rm(samplesIn(dataDir), { recursive: true, force: true });
}
