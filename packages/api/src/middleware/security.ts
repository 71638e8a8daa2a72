import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { isLoopback } from '../config/loopback';
import { HttpError } from '../errors';

const API_HEADERS = new Map([
    ['Cache-Control', 'no-store'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
    ['Cross-Origin-Resource-Policy', 'same-origin'],
    ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
    ['X-Content-Type-Options', 'nosniff'],
]);

/** The API's replies are data, so nothing in them may run. A page's other headers would be most of a short reply. */
export const apiHeaders: RequestHandler = (_req, res, next) => {
    res.setHeaders(API_HEADERS);
    next();
};

/** `inlineScripts` are the hashes of the scripts that the page itself holds. */
export const pageHeaders = (inlineScripts: string[] = []): RequestHandler =>
    helmet({
        contentSecurityPolicy: {
            directives: {
                // The web app's SQLite is WebAssembly in a worker.
                scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...inlineScripts.map((hash) => `'${hash}'`)],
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

/** Even a proxy that is not trusted is believed in this, since it can only get a request refused. */
function forwardedUnencrypted(req: Request): boolean {
    const callers = req.get('X-Forwarded-For')?.split(',') ?? [];
    return callers.some((address) => !isLoopback(address.trim())) && !req.get('X-Forwarded-Proto')?.startsWith('https');
}

/** Behind a trusted proxy, `secure` and `ip` describe the caller's connection to the proxy. */
export const requireHttps: RequestHandler = (req, _res, next) => {
    const isPrivate = req.secure || (isLoopback(req.ip ?? '') && !forwardedUnencrypted(req));
    if (!isPrivate) throw new HttpError('https_required', 'This server takes HTTPS only.');
    next();
};
