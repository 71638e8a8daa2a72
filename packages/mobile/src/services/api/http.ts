import { type ErrorBody, RECEIPT_HEADER, receiptFor, TAG_HEADER } from '@cricket/shared/contract';
import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create, type CreateAxiosDefaults } from 'axios';
import { ApiError, unreachable } from './apiError';

const TIMEOUT_MS = 15_000;

/** Sends one request, and rejects with an `ApiError` unless the API itself accepted it. */
export type Send = <T>(request: AxiosRequestConfig) => Promise<AxiosResponse<T>>;

// Version 1.0.0 sends no receipts, and is known by this header on each of its replies.
const API_POLICY = "default-src 'none'; frame-ancestors 'none'";

export async function bodyOf<T>(reply: Promise<AxiosResponse<T>>): Promise<T> {
    const { data } = await reply;
    if (!data) throw unreachable();
    return data;
}

export const itemsOf = async <T>(reply: Promise<AxiosResponse<{ items: T[] }>>): Promise<T[]> => (await bodyOf(reply)).items;

function retryAfterMs({ headers }: AxiosResponse): number | undefined {
    const value = String(headers['retry-after'] ?? '');
    const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
    return ms >= 0 ? ms : undefined;
}

function refusal(reply: AxiosResponse): ApiError {
    const error = (reply.data as Partial<ErrorBody> | null)?.error;
    if (!error?.code) return unreachable({ retryAfterMs: retryAfterMs(reply) });
    const details = { status: reply.status, fields: error.fields, retryAfterMs: retryAfterMs(reply) };
    return new ApiError(error.code, error.message, details);
}

/** Something in front of the API answered. Only its size limit is worth telling the user; anything else may pass. */
function interception(reply: AxiosResponse): ApiError {
    const { status, headers } = reply;
    if (!headers[RECEIPT_HEADER] && headers['content-security-policy'] === API_POLICY) {
        const message = 'The server needs updating before this app can use it. Tell whoever runs it.';
        return new ApiError('unreachable', message, { answeredBy: 'oldServer' });
    }
    if (status === 413) return new ApiError('too_large', 'That is too large for the server.', { status });
    return unreachable({ retryAfterMs: retryAfterMs(reply), answeredBy: status >= 502 ? 'gateway' : 'stranger' });
}

/** The API answers in JSON or with nothing. On Android a body that was cut off can arrive as an empty one. */
const isWhole = ({ status, headers, data }: AxiosResponse): boolean =>
    data === '' ? status === 204 || !String(headers['content-type']).includes('json') : typeof data !== 'string';

export function createSend(serverUrl: string, defaults: CreateAxiosDefaults = {}): Send {
    let client: AxiosInstance | undefined;
    return async (request) => {
        client ??= create({ baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: null, ...defaults });
        const tag = Math.random().toString(36).slice(2);
        // An axios error carries the request's token and body, so it goes no further than here.
        const reply = await client.request({ ...request, headers: { ...request.headers, [TAG_HEADER]: tag } }).catch(() => null);
        if (!reply) throw unreachable({ answeredBy: 'nobody' });
        if (reply.headers[RECEIPT_HEADER] !== receiptFor(tag, reply.status)) throw interception(reply);
        if (reply.status >= 300) throw refusal(reply);
        if (!isWhole(reply)) throw unreachable();
        return reply;
    };
}
