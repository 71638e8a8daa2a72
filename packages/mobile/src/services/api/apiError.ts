import { ERROR_STATUS, type ErrorCode, type Refusal } from '@cricket/shared/contract';

/** `unreachable`: no reply came. `sign_in_ended`: the sign-in that made the request is over, so its reply was dropped. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'sign_in_ended';

interface Details {
    status?: number;
    fields?: Record<string, string>;
    retryAfterMs?: number;
    /** Who answered in the API's place. A gateway is a proxy that could not reach it. */
    answeredBy?: 'nobody' | 'gateway' | 'oldServer' | 'stranger';
}

/** A failed request. Its message can be shown to the user, and it holds no token or body. */
export class ApiError extends Error {
    override readonly name = 'ApiError';

    constructor(
        readonly code: ApiErrorCode,
        message: string,
        readonly details: Details = {}
    ) {
        super(message);
    }

    /** Whether the same request may succeed later. */
    get isTransient(): boolean {
        const { status } = this.details;
        return status === undefined || status >= 500 || status === 408 || status === 429;
    }
}

export const unreachable = (details?: Details): ApiError =>
    new ApiError('unreachable', "Can't reach the server. Check your connection and try again.", details);

/** For one item of a reply that holds several. */
export const refusedWith = ({ code, message }: Refusal): ApiError => new ApiError(code, message, { status: ERROR_STATUS[code] });

export const signInEnded = (): ApiError => new ApiError('sign_in_ended', 'You have been signed out. Sign in again.');

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
    error instanceof ApiError && codes.includes(error.code);
