import type { Router } from 'express';
import { createApp } from '../../src/app';
import { webRoutes } from '../../src/routes/web.routes';
import type { Context } from '../../src/services/context';

const routesOf = ({ stack = [] }: Partial<Router>): string[] =>
    stack.flatMap(({ route, handle }) =>
        route
            ? route.stack.map(({ method = 'all' }) => `${method.toUpperCase()} ${route.path.replaceAll(/:(\w+)/g, '{$1}')}`)
            : routesOf(handle as Router)
    );

/** What the real app answers to, but for the web app's pages, as `GET /sessions/{id}` and sorted. */
export function apiRoutes(context: Context): string[] {
    const pages = routesOf(webRoutes(context.config));
    return [...new Set(routesOf(createApp(context).router))].filter((route) => !pages.includes(route)).sort();
}
