import type { Session } from '@cricket/shared/contract';
import { bundleChunks } from '@cricket/shared/sensor';
import type { AxiosResponseHeaders } from 'axios';
import { bodyOf, type Send } from './http';
import type { UserApi } from './types';

// A long session is megabytes of events and samples, and grounds often have a weak signal.
const BULK_TIMEOUT_MS = 60_000;

const pathOf = (sessionId: string) => `/sessions/${encodeURIComponent(sessionId)}`;

/** A refusal is JSON, whatever was asked for. */
function bytesOrError(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
    const bytes = new Uint8Array(body);
    return String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

export const createSessionsApi = (send: Send): UserApi['sessions'] => ({
    async upload(data) {
        const reply = await send<Session | ''>({ method: 'POST', url: '/sessions', data, timeout: BULK_TIMEOUT_MS });
        return reply.data || null;
    },
    list: (params) => bodyOf(send({ url: '/sessions', params })),
    get: (sessionId) => bodyOf(send({ url: pathOf(sessionId), timeout: BULK_TIMEOUT_MS })),
    edit: (sessionId, data) => bodyOf(send({ method: 'PATCH', url: pathOf(sessionId), data })),
    remove: async (sessionId) => void (await send({ method: 'DELETE', url: pathOf(sessionId) })),
    getChunk: ({ id, sensorId, seq }) =>
        bodyOf(
            send({ url: `${pathOf(id)}/chunks/${sensorId}/${seq}`, responseType: 'arraybuffer', transformResponse: bytesOrError })
        ),
    async uploadChunks(sessionId, chunks) {
        await send({
            method: 'POST',
            url: `${pathOf(sessionId)}/chunks`,
            data: bundleChunks(chunks).buffer,
            headers: { 'Content-Type': 'application/octet-stream' },
            timeout: BULK_TIMEOUT_MS,
        });
    },
});
