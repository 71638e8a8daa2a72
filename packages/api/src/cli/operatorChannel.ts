import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { resetRequestSchema } from '@cricket/shared/contract';
import express from 'express';
import type { Config } from '../config/settings';
import { archiveOf } from '../db/backup/archive';
import { causeOf } from '../db/backup/manifest';
import { OperatorError } from '../errors';
import { errorHandler, notFound } from '../middleware/errorHandler';
import { parse } from '../middleware/validation';
import type { ClockReport } from '../services/clockJudge';
import { digest } from '../services/codes';
import type { Context } from '../services/context';
import { issueResetCode } from '../services/passwordReset.service';

// Only one process can open the embedded database, so while the server runs the operator's commands ask it to do the
// job. It listens for them on a loopback port of its own, behind a key that only the data folder's owner can read.

interface ServerJobs {
    resetCode(email: string): Promise<string | null>;
    clock(): Promise<ClockReport>;
    backup(): AsyncIterable<Uint8Array>;
}

const HOST = '127.0.0.1';
const TIMEOUT_MS = 10_000;
const addressFile = (dataDir: string) => join(dataDir, 'operator.json');

export async function openOperatorChannel(context: Context, dataDir: string): Promise<() => Promise<void>> {
    const key = randomBytes(32).toString('base64url');
    let backupFault = '';
    const server = express()
        .use((req, res, next) => (digest(req.headers.authorization ?? '') === digest(key) ? next() : notFound(req, res, next)))
        .post('/hello', (_req, res) => void res.send(digest(key)))
        .post('/reset-code', express.json(), async (req, res) => {
            res.json(await issueResetCode(context, parse(resetRequestSchema, req.body).email));
        })
        .post('/clock', async (_req, res) => void res.json(await context.clocks.report()))
        .post('/backup', async (_req, res) => {
            res.flushHeaders();
            await pipeline(archiveOf(context), res).catch((error: unknown) => (backupFault = causeOf(error)));
        })
        // A reply that has begun can only be cut off.
        .post('/backup-fault', (_req, res) => void res.send(backupFault))
        .use(errorHandler(context.log))
        .listen(0, HOST);
    await once(server, 'listening');
    await writeFile(addressFile(dataDir), JSON.stringify({ port: (server.address() as AddressInfo).port, key }), { mode: 0o600 });

    return async () => {
        await rm(addressFile(dataDir), { force: true });
        server.close().closeAllConnections();
    };
}

async function connect(dataDir: string): Promise<(path: string, body?: object) => Promise<Response>> {
    const { port, key } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as { port: number; key: string };
    const headers = { authorization: key, 'content-type': 'application/json' };
    const post = (path: string, init: RequestInit) => fetch(`http://${HOST}:${port}${path}`, { method: 'POST', headers, ...init });

    // A killed server leaves its file behind, and another program may have its port by now.
    const greeting = await post('/hello', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if ((await greeting.text()) !== digest(key)) throw new Error('Not the server of this folder');

    return async (path, body) => {
        const reply = await post(path, { body: JSON.stringify(body) }).catch(() => null);
        if (!reply?.ok) throw new OperatorError('The running server could not do that. See its log.');
        return reply;
    };
}

/** The server that has this embedded database open, or null. */
export async function findRunningServer({ database }: Config): Promise<ServerJobs | null> {
    const ask = database.kind === 'folder' && (await connect(database.dir).catch(() => null));
    if (!ask) return null;
    return {
        resetCode: async (email) => (await (await ask('/reset-code', { email })).json()) as string | null,
        clock: async () => (await (await ask('/clock')).json()) as ClockReport,
        async *backup() {
            const { body } = await ask('/backup');
            try {
                yield* body ?? [];
            } catch {
                const fault = await ask('/backup-fault').then(
                    (reply) => reply.text(),
                    () => ''
                );
                throw new OperatorError(`The backup failed: ${fault || 'the server stopped before it was complete'}.`);
            }
        },
    };
}
