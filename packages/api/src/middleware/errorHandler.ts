import type { ErrorBody } from '@cricket/shared/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError, serverFault, TryLaterError } from '../errors';

/** Express and its parsers mark the caller's mistakes with a status. Their messages quote the input, so ours replace them. */
function asRefusal(error: unknown): HttpError | null {
    if (error instanceof HttpError) return error;
    const { status } = Object(error) as { status?: number };
    if (status === 413) return new HttpError('too_large', 'The request is too large.');
    if (status && status >= 400 && status < 500) return new HttpError('invalid', 'The request could not be read.');
    return null;
}

export const notFound: RequestHandler = () => {
    throw new HttpError('not_found', 'There is nothing at this address.');
};

export const errorHandler =
    (log: Logger): ErrorRequestHandler =>
    (error: unknown, req, res, _next) => {
        const refusal = asRefusal(error);
        if (!refusal) log.error({ error, method: req.method, route: req.route?.path }, 'request failed');
        if (res.headersSent) return void res.destroy();

        const answer = refusal ?? serverFault();
        if (refusal instanceof TryLaterError) res.set('Retry-After', String(refusal.retryAfterSec));
        res.status(answer.status).json({ error: answer.refusal } satisfies ErrorBody);
    };
