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
import { addInsightRoutes } from './routes/insight.routes';
import { addLinkRoutes } from './routes/link.routes';
import { addSessionRoutes } from './routes/session.routes';
import { addSyncRoutes } from './routes/sync.routes';
import { webRoutes } from './routes/web.routes';
import type { Context } from './services/context';

/** One router for all of it, since a request waits for the next turn of the event loop at each router that it passes. */
function apiRoutes(context: Context, stopping: AbortSignal): Router {
    const { corsOrigins, allowPlainHttp } = context.config;
    const api = Router().use(apiHeaders, receipt);
    // Load balancers probe over plain HTTP, and the answer holds nothing private.
    addHealthRoute(api, context);
    if (!allowPlainHttp) api.use(requireHttps);
    if (corsOrigins.length > 0) api.use(cors({ origin: corsOrigins, exposedHeaders: ['Retry-After', RECEIPT_HEADER] }));
    addAuthRoutes(api, context);
    api.use('/auth', notFound).use(requireSignIn(context));
    // Routes are tried in order, and nearly all requests are chunks and pulls.
    addSessionRoutes(api, context);
    addSyncRoutes(api, context, stopping);
    addLinkRoutes(api, context);
    addInsightRoutes(api, context);
    addAccountRoutes(api, context);
    return api.use(notFound);
}

/** Held requests are answered once `stopping` is aborted. */
export function createApp(context: Context, stopping = new AbortController().signal): Express {
    const { config, log } = context;
    const app = express().set('trust proxy', config.trustedProxies).set('etag', false).disable('x-powered-by');
    if (log.isLevelEnabled('debug')) app.use(requestLog(log));
    app.use('/api', apiRoutes(context, stopping));
    app.use(pageHeaders());
    if (!config.allowPlainHttp) app.use(requireHttps);
    app.use(webRoutes(config), notFound);
    app.use(errorHandler(log));
    return app;
}
