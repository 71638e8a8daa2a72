import { hash } from 'node:crypto';
import { type BundledChunk, bundleChunks } from '@cricket/shared/sensor';
import type { Tables } from '../schema';

// A pack is a bundle of one sensor's consecutive chunks. It never changes, and its key says all that the database knows of
// it, so a backup copies it once and a restored database can learn of it again.

export type Pack = Tables['samplePacks'];

export interface StoredObject {
    key: string;
    bytes: number;
}

/** Where packs lie, when not in the database. */
export interface PackStore {
    /** Resolves once the pack is durable. */
    put(key: string, content: Uint8Array): Promise<void>;
    get(key: string): Promise<Buffer | null>;
    /** One session's packs, or all. Those of a session come together. */
    list(sessionId?: string): AsyncIterable<StoredObject>;
    remove(key: string): Promise<void>;
    removeSession(sessionId: string): Promise<void>;
}

/** The first level keeps any one folder small. */
export const folderOf = (sessionId: string): string => `${sessionId.slice(0, 2)}/${sessionId}`.toLowerCase();

export const keyOf = ({ sessionId, sensorId, seq, count, digest }: Omit<Pack, 'bytes'>): string =>
    `${folderOf(sessionId)}/${sensorId}.${seq}.${count}.${digest}`;

const KEY = /^[\da-f]{2}\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/([\w-]{1,32})\.(\d{1,3})\.(\d{1,3})\.([\da-f]{20})$/;

export const isPackKey = (key: string): boolean => KEY.test(key);

export function packAt({ key, bytes }: StoredObject): Pack {
    const [, sessionId, sensorId, seq, count, digest] = KEY.exec(key) ?? [];
    return { sessionId, sensorId, seq: Number(seq), count: Number(count), digest, bytes };
}

export const digestOf = (content: Uint8Array): string => hash('sha256', content).slice(0, 20);

export const inOrder = (a: Pick<Pack, 'sensorId' | 'seq'>, b: Pick<Pack, 'sensorId' | 'seq'>): number =>
    a.sensorId === b.sensorId ? a.seq - b.seq : a.sensorId < b.sensorId ? -1 : 1;

/** Takes chunks at different addresses. */
export async function putChunks(store: PackStore, sessionId: string, chunks: readonly BundledChunk[]): Promise<Pack[]> {
    const runs: BundledChunk[][] = [];
    for (const chunk of chunks.toSorted(inOrder)) {
        const previous = runs.at(-1)?.at(-1);
        if (previous?.sensorId === chunk.sensorId && previous.seq + 1 === chunk.seq) runs.at(-1)?.push(chunk);
        else runs.push([chunk]);
    }
    const packs: Pack[] = [];
    for (const run of runs) {
        const [{ sensorId, seq }, content] = [run[0], bundleChunks(run)];
        const pack = { sessionId, sensorId, seq, count: run.length, digest: digestOf(content), bytes: content.length };
        await store.put(keyOf(pack), content);
        packs.push(pack);
    }
    return packs;
}
