import { AwsClient } from 'aws4fetch';
import { codeOf, OperatorError } from '../../errors';
import { folderOf, isPackKey, type PackStore } from './packs';

export interface S3Settings {
    /** The bucket's address. */
    url: string;
    prefix: string;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
}

const TIMEOUT_MS = 20_000;

export class S3Error extends OperatorError {
    constructor(readonly code: string) {
        super(`the bucket at S3_URL could not be used (${code})`);
    }
}

/** Keys hold nothing that XML escapes. */
const tag = (xml: string, name: string) => new RegExp(`<${name}>([^<]*)</${name}>`).exec(xml)?.[1];

/** Signs with the given keys alone, and asks no other address for anything. */
export function s3Store({ url, prefix, ...signing }: S3Settings): PackStore {
    const client = new AwsClient({ ...signing, service: 's3', retries: 2 });
    const bucket = url.replace(/\/$/, '');

    /** Null if there is no such key. */
    async function request(method: string, path: string, body?: Uint8Array): Promise<Buffer | null> {
        const init = {
            method,
            body: body as Uint8Array<ArrayBuffer>,
            redirect: 'manual',
            signal: AbortSignal.timeout(TIMEOUT_MS),
        } as const;
        const reply = await client.fetch(`${bucket}/${path}`, init).catch((error: Error) => {
            throw new S3Error(codeOf(error.cause) ?? 'no answer');
        });
        const content = Buffer.from(await reply.arrayBuffer());
        if (reply.ok) return content;
        const code = tag(String(content), 'Code') ?? `status ${reply.status}`;
        if (code === 'NoSuchKey' && method !== 'PUT') return null;
        throw new S3Error(code);
    }

    const store: PackStore = {
        put: async (key, content) => void (await request('PUT', prefix + key, content)),
        get: (key) => request('GET', prefix + key),
        async *list(sessionId) {
            const query = new URLSearchParams({
                'list-type': '2',
                prefix: sessionId ? `${prefix}${folderOf(sessionId)}/` : prefix,
            });
            for (;;) {
                const page = String(await request('GET', `?${query}`));
                if (!page.includes('<ListBucketResult')) throw new S3Error('not a bucket');
                for (const [entry] of page.matchAll(/<Contents>.*?<\/Contents>/gs)) {
                    const key = tag(entry, 'Key')?.slice(prefix.length) ?? '';
                    if (isPackKey(key)) yield { key, bytes: Number(tag(entry, 'Size')) };
                }
                const next = tag(page, 'IsTruncated') === 'true' && tag(page, 'NextContinuationToken');
                if (!next) return;
                query.set('continuation-token', next);
            }
        },
        remove: async (key) => void (await request('DELETE', prefix + key)),
        async removeSession(sessionId) {
            for await (const { key } of store.list(sessionId)) await store.remove(key);
        },
    };
    return store;
}
