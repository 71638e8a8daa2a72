import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { resetRequestSchema } from '@cricket/shared/contract';
import express from 'express';
import { errorHandler, notFound } from '../middleware/errorHandler';
import { parse } from '../middleware/validation';
import { digest } from '../services/codes';
import type { Context } from '../services/context';
import { issueResetCode } from '../services/passwordReset.service';

// Only one process can open the embedded database, so while the server runs the operator's commands ask it to do the
// job. It listens for them on a loopback port of its own, behind a key that only the data folder's owner can read.

interface ResetCodeReply {
    code: string | null;
}

const HOST = '127.0.0.1';
const TIMEOUT_MS = 10_000;
const addressFile = (dataDir: string) => join(dataDir, 'operator.json');

export async function openOperatorChannel(context: Context, dataDir: string): Promise<() => Promise<void>> {
    const key = randomBytes(32).toString('base64url');
    const server = express()
        .use((req, res, next) => (digest(req.headers.authorization ?? '') === digest(key) ? next() : notFound(req, res, next)))
        .post('/reset-code', express.json(), async (req, res) => {
            res.json({ code: await issueResetCode(context, parse(resetRequestSchema, req.body).email) } satisfies ResetCodeReply);
        })
        .use(errorHandler(context.log))
        .listen(0, HOST);
    await once(server, 'listening');
    await writeFile(addressFile(dataDir), JSON.stringify({ port: (server.address() as AddressInfo).port, key }), { mode: 0o600 });

    return async () => {
        await rm(addressFile(dataDir), { force: true });
        server.close().closeAllConnections();
    };
}

/** Null when no server answers for this folder. */
export async function askServerForResetCode(dataDir: string, email: string): Promise<ResetCodeReply | null> {
    try {
        const { port, key } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as { port: number; key: string };
        const reply = await fetch(`http://${HOST}:${port}/reset-code`, {
            method: 'POST',
            headers: { authorization: key, 'content-type': 'application/json' },
            body: JSON.stringify({ email }),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        return reply.ok ? ((await reply.json()) as ResetCodeReply) : null;
    } catch {
        return null;
    }
}
