import { isStorageFull } from '../db/database';
import { ApiError } from './api/apiError';

/** The app declined to do something, for a reason that the message tells the user. It is not a fault. */
export class Refusal extends Error {
    override readonly name = 'Refusal';
}

export interface Failure {
    message: string;
    canRetry: boolean;
    /** Nobody meant it to happen, so it goes in a crash report. */
    isFault: boolean;
}

/** What to tell the user. A cause is named only when the error shows it. `what` is a sentence that says what failed. */
export function describeFailure(error: unknown, what = 'Something went wrong on this phone.'): Failure {
    if (error instanceof ApiError)
        return { message: error.message, canRetry: error.isTransient && error.code !== 'too_often', isFault: false };
    if (error instanceof Refusal) return { message: error.message, canRetry: false, isFault: false };
    const advice = isStorageFull(error) ? 'The phone is full. Free some space and try again.' : 'Try again.';
    return { message: `${what} ${advice}`, canRetry: true, isFault: true };
}
