import type { ErrorCode } from '@cricket/shared/contract';
import { type ApiError, hasCode } from '../api/apiError';

/** For requests that work only once: when the reply to one is lost, the server refuses the repeat of what it has already done. */
export class LostReplies {
    private readonly doubtedRefusals = new Set<ErrorCode>();

    /** Turns to `recover` if the request is refused with `refusedAs`, and the try before it got no reply. */
    async send<T>(refusedAs: ErrorCode, request: Promise<T>, recover: (refusal: ApiError) => Promise<T>): Promise<T> {
        const doubted = this.doubtedRefusals.delete(refusedAs);
        try {
            return await request.catch((error: unknown) =>
                doubted && hasCode(error, refusedAs) ? recover(error) : Promise.reject(error)
            );
        } catch (error) {
            if (hasCode(error, 'unreachable')) this.doubtedRefusals.add(refusedAs);
            throw error;
        }
    }
}
