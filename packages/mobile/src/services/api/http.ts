import type { ErrorBody } from '@cricket/shared/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;

/** Sends one request, and rejects with an `ApiError` unless the server accepted it. */
export type Send = <T>(request: AxiosRequestConfig) => Promise<AxiosResponse<T>>;

export const bodyOf = async <T>(reply: Promise<AxiosResponse<T>>): Promise<T> => (await reply).data;

export const itemsOf = async <T>(reply: Promise<AxiosResponse<{ items: T[] }>>): Promise<T[]> => (await reply).data.items;

const unreachable = (retryAfterMs?: number) =>
    new ApiError('unreachable', "Can't reach the server. Check your connection and try again.", { retryAfterMs });

function retryAfterMs({ headers }: AxiosResponse): number | undefined {
    const value = String(headers['retry-after'] ?? '');
    const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
    return ms >= 0 ? ms : undefined;
}

function refusal(reply: AxiosResponse): ApiError {
    const { status } = reply;
    const error = (reply.data as Partial<ErrorBody> | null)?.error;
    if (error?.code)
        return new ApiError(error.code, error.message, { status, fields: error.fields, retryAfterMs: retryAfterMs(reply) });
    if (status === 413) return new ApiError('too_large', 'That is too large for the server.', { status });
    // Not the API's own words, so a proxy answered and the request is worth repeating.
    return unreachable(retryAfterMs(reply));
}

/** The API answers in JSON or with nothing. Anything else must not pass for a stored upload. */
function isWholeReply({ status, headers, data }: AxiosResponse): boolean {
    // A Wi-Fi login page answers 200 to anything.
    if (data !== '') return typeof data !== 'string';
    // On Android, a body that is cut off by an error with no message arrives as a success with an empty body.
    return status === 204 || !String(headers['content-type']).includes('json');
}

export function createSend(serverUrl: string, defaults: CreateAxiosDefaults = {}): Send {
    const client = axios.create({ baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: null, ...defaults });
    return async (request) => {
        // An axios error carries the request's token and body, so it goes no further than here.
        const reply = await client.request(request).catch(() => null);
        if (!reply) throw unreachable();
        if (reply.status >= 300) throw refusal(reply);
        if (!isWholeReply(reply)) throw unreachable();
        return reply;
    };
}
