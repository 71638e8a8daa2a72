import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { isLoopback } from '../config/loopback';
import { HttpError } from '../errors';

export const securityHeaders = (): RequestHandler =>
    helmet({
        contentSecurityPolicy: {
            directives: {
                // The web app's SQLite is WebAssembly in a worker.
                scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
                workerSrc: ["'self'", 'blob:'],
                connectSrc: ["'self'", 'data:', 'blob:'],
                imgSrc: ["'self'", 'data:', 'blob:'],
                fontSrc: ["'self'", 'data:'],
                styleSrc: ["'self'", "'unsafe-inline'"],
                // It would break plain HTTP on loopback, and every other request is refused without TLS anyway.
                upgradeInsecureRequests: null,
            },
        },
    });

/** Behind a trusted proxy, `secure` and `ip` describe the caller's connection to the proxy. */
export const requireHttps: RequestHandler = (req, _res, next) => {
    if (!req.secure && !isLoopback(req.ip ?? '')) throw new HttpError('https_required', 'This server takes HTTPS only.');
    next();
};
