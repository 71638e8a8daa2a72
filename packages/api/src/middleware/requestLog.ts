import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which holds ids and whatever a caller chose to put there. */
export const requestLog =
    (log: Logger): RequestHandler =>
    (req, res, next) => {
        const startedAt = performance.now();
        res.on('finish', () => {
            const ms = Math.round(performance.now() - startedAt);
            log.debug({ method: req.method, route: req.route?.path, status: res.statusCode, ms }, 'request');
        });
        next();
    };
