import compression from 'compression';
import cors from 'cors';
import express, { type Express, Router } from 'express';
import { requireSignIn } from './middleware/auth';
import { errorHandler, notFound } from './middleware/errorHandler';
import { requestLog } from './middleware/requestLog';
import { requireHttps, securityHeaders } from './middleware/security';
import { accountRoutes, authRoutes } from './routes/account.routes';
import { healthRoutes } from './routes/health.routes';
import { trainingRoutes } from './routes/training.routes';
import { webRoutes } from './routes/web.routes';
import type { Context } from './services/context';

function apiRoutes(context: Context): Router {
    const api = Router();
    const { corsOrigins } = context.config;
    if (corsOrigins.length > 0) api.use(cors({ origin: corsOrigins, exposedHeaders: ['Retry-After'] }));
    return api
        .use((_req, res, next) => {
            res.set('Cache-Control', 'no-store');
            next();
        })
        .use(authRoutes(context))
        .use('/auth', notFound)
        .use(requireSignIn(context), accountRoutes(context), trainingRoutes(context), notFound);
}

export function createApp(context: Context): Express {
    const { config, log } = context;
    const app = express().set('trust proxy', config.trustedProxies).set('etag', false);
    app.use(securityHeaders(), requestLog(log), compression());
    // Load balancers probe over plain HTTP, and the answer holds nothing private.
    app.use('/api', healthRoutes(context));
    if (!config.allowPlainHttp) app.use(requireHttps);
    app.use('/api', apiRoutes(context));
    app.use(webRoutes(config), notFound);
    app.use(errorHandler(log));
    return app;
}
