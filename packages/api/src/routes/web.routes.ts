import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import express, { type RequestHandler, type Response, Router } from 'express';
import type { Config } from '../config/settings';
import { codeOf, HttpError } from '../errors';
import { compressed } from '../middleware/bodies';
import { pageHeaders } from '../middleware/security';

const SIMULATOR_TAG = '<meta name="cricket-simulator" content="on">';
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const hashOf = (text: string) => `sha256-${createHash('sha256').update(text).digest('base64')}`;

function setHeaders(res: Response, path: string): void {
    res.set('Cache-Control', CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (!path.endsWith('.br')) return;
    res.type(extname(path.slice(0, -'.br'.length)));
    res.set('Content-Encoding', 'br').vary('Accept-Encoding');
}

export function webRoutes({ webDir, simulator }: Config): Router {
    // Read each time, so that a new build is served without a restart.
    const read = (name: string) =>
        readFile(join(webDir, name), 'utf8').catch((error: unknown) => {
            throw codeOf(error) === 'ENOENT' ? new HttpError('not_found', 'The web app has not been built.') : error;
        });
    const asServed = (html: string) => (simulator ? html.replace('</head>', `${SIMULATOR_TAG}</head>`) : html);

    const page: RequestHandler = async (req, res) => {
        const html = await read('index.html');
        const scripts = Array.from(html.matchAll(/<script>(.*?)<\/script>/gs), ([, script]) => hashOf(script));
        pageHeaders(scripts)(req, res, () => res.set('Cache-Control', 'no-cache').send(asServed(html)));
    };

    // The worker holds the hash of the page that it saves, so turning the simulator on or off reaches browsers as an update.
    const serviceWorker: RequestHandler = async (_req, res) => {
        const [worker, html] = await Promise.all([read('sw.js'), read('index.html')]);
        res.set('Cache-Control', 'no-cache').type('js');
        res.send(worker.replaceAll(hashOf(html), hashOf(asServed(html))));
    };

    const files = express.static(webDir, { index: false, redirect: false, setHeaders });

    /** The build leaves a Brotli copy beside each large file. */
    const brotliCopies: RequestHandler = (req, res, next) => {
        if (!req.acceptsEncodings('br')) return next();
        const { url } = req;
        req.url = `${req.path}.br`;
        files(req, res, (error?: unknown) => {
            req.url = url;
            next(error);
        });
    };

    return (
        Router()
            .use(compressed)
            .get('/index.html', page)
            .get('/sw.js', serviceWorker)
            .use(brotliCopies, files)
            // The app's own routes all get the page. A missing file must not, or the browser would run HTML as a script.
            .get('/{*path}', (req, res, next) => (extname(req.path) ? next() : page(req, res, next)))
    );
}
