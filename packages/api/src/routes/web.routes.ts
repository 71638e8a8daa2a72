import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import express, { type RequestHandler, Router } from 'express';
import type { Config } from '../config/settings';
import { codeOf, HttpError } from '../errors';
import { compressed } from '../middleware/bodies';

const SIMULATOR_TAG = '<meta name="cricket-simulator" content="on">';
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export function webRoutes({ webDir, simulator }: Config): Router {
    // Read each time, so that a new build is served without a restart.
    const page: RequestHandler = async (_req, res) => {
        const html = await readFile(join(webDir, 'index.html'), 'utf8').catch((error: unknown) => {
            throw codeOf(error) === 'ENOENT' ? new HttpError('not_found', 'The web app has not been built.') : error;
        });
        res.set('Cache-Control', 'no-cache').send(simulator ? html.replace('</head>', `${SIMULATOR_TAG}</head>`) : html);
    };
    const files = express.static(webDir, {
        index: false,
        redirect: false,
        setHeaders: (res, path) =>
            res.setHeader('Cache-Control', CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });

    return (
        Router()
            .use(compressed)
            .get('/index.html', page)
            .use(files)
            // The app's own routes all get the page. A missing file must not, or the browser would run HTML as a script.
            .get('/{*path}', (req, res, next) => (extname(req.path) ? next() : page(req, res, next)))
    );
}
