import { RECEIPT_HEADER } from '@cricket/shared/contract';
import cors from 'cors';
import express, { type Express, Router } from 'express';
import { requireSignIn } from './middleware/auth';
import { errorHandler, notFound } from './middleware/errorHandler';
import { receipt } from './middleware/receipt';
import { requestLog } from './middleware/requestLog';
import { apiHeaders, pageHeaders, requireHttps } from './middleware/security';
import { addAccountRoutes, addAuthRoutes } from './routes/account.routes';
import { addHealthRoute } from './routes/health.routes';
import { addTrainingRoutes } from './routes/training.routes';
import { webRoutes } from './routes/web.routes';
import type { Context } from './services/context';

/** One router for all of it, since a request waits for the next turn of the event loop at each router that it passes. */
function apiRoutes(context: Context): Router {
    const { corsOrigins, allowPlainHttp } = context.config;
    const api = Router().use(apiHeaders, receipt);
    // Load balancers probe over plain HTTP, and the answer holds nothing private.
    addHealthRoute(api, context);
    if (!allowPlainHttp) api.use(requireHttps);
    if (corsOrigins.length > 0) api.use(cors({ origin: corsOrigins, exposedHeaders: ['Retry-After', RECEIPT_HEADER] }));
    addAuthRoutes(api, context);
    api.use('/auth', notFound).use(requireSignIn(context));
    addTrainingRoutes(api, context);
    addAccountRoutes(api, context);
    return api.use(notFound);
}

export function createApp(context: Context): Express {
    const { config, log } = context;
    const app = express().set('trust proxy', config.trustedProxies).set('etag', false).disable('x-powered-by');
    if (log.isLevelEnabled('debug')) app.use(requestLog(log));
    app.use('/api', apiRoutes(context));
    app.use(pageHeaders());
    if (!config.allowPlainHttp) app.use(requireHttps);
    app.use(webRoutes(config), notFound);
    app.use(errorHandler(log));
    return app;
}
