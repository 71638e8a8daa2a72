import { ERROR_STATUS, type ErrorCode, type Refusal } from '@cricket/shared/contract';

/** A refusal whose message is written for the caller. */
export class HttpError extends Error {
    readonly status: number;

    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly fields?: Record<string, string>
    ) {
        super(message);
        this.status = ERROR_STATUS[code];
    }

    get refusal(): Refusal {
        return { code: this.code, message: this.message, fields: this.fields };
    }
}

/** A refusal that a form shows beside one field. */
export const fieldError = (code: ErrorCode, field: string, message: string) => new HttpError(code, message, { [field]: message });

export const notSignedIn = () => new HttpError('unauthenticated', 'Sign in to continue.');

export const serverFault = () => new HttpError('internal', 'Something went wrong on the server.');

export class TryLaterError extends HttpError {
    constructor(
        code: ErrorCode,
        message: string,
        readonly retryAfterSec: number
    ) {
        super(code, message);
    }
}

export class TooOftenError extends TryLaterError {
    constructor(retryAfterSec: number) {
        const minutes = Math.ceil(retryAfterSec / 60);
        super('too_often', `Too many tries. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`, retryAfterSec);
    }
}

/** Something that whoever runs the server can put right, shown to them without a stack. */
export class OperatorError extends Error {}

export class UnreadableDatabaseError extends OperatorError {}

/** The `code` that Node and the database drivers put on their errors. */
export function codeOf(error: unknown): string | undefined {
    return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : undefined;
}
