import { ApiError } from '../../services/api/apiError';
import { crashReporter } from '../../services/crash/instance';

export interface Failure {
    message: string;
    canRetry: boolean;
}

/** What to tell the user about a failed account action. Anything but the server's answer is a fault, and is reported. */
export function describeFailure(error: unknown): Failure {
    if (error instanceof ApiError) return { message: error.message, canRetry: error.isTransient && error.code !== 'too_often' };
    crashReporter.record('account', error);
    return { message: 'Something went wrong on this phone. Try again.', canRetry: true };
}
