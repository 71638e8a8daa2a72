import { readFileSync } from 'node:fs';
import { ERROR_STATUS } from '@cricket/shared/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import express from 'express';
import supertest from 'supertest';
import { buildDocument } from '../openapi/document';
import { DOCUMENTED, heldToOpenApi, openApi } from './support/openApi';
import { apiRoutes } from './support/routes';
import { startTestServer } from './support/server';

// The test server holds every reply to the file, and the access table draws each route's replies from it.

const routes = DOCUMENTED.map(({ route }) => route).sort();

it('is valid OpenAPI 3.1', async () => {
    const validator = new Validator();
    expect(await validator.validate(structuredClone(openApi))).toEqual({ valid: true });
    expect(validator.version).toBe('3.1');
});

it('is what `npm run openapi` writes from the schemas', () => {
    expect(openApi).toEqual(buildDocument());
});

it('has exactly the routes of the server', async () => {
    const server = await startTestServer();
    try {
        expect(routes).toEqual(apiRoutes(server.context));
    } finally {
        await server.close();
    }
});

it('gives every error code a route', () => {
    const used = new Set(Object.keys(openApi.components.responses).flatMap((name) => name.split('.')));
    expect(used).toEqual(new Set(Object.keys(ERROR_STATUS)));
});

it('has the same routes as the API page', () => {
    const page = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
    expect([...page.matchAll(/`([A-Z]+ \/[^`]*)`/g)].map(([, route]) => route).sort()).toEqual(routes);
});

it.each<[string, number, object]>([
    ['a missing field', 200, {}],
    ['a field too many', 200, { status: 'ok', email: 'player@example.org' }],
    ['an unlisted status', 201, { status: 'ok' }],
    ['an unlisted error code', 500, { error: { code: 'invalid', message: 'Wrong' } }],
])('fails a reply with %s', async (_, status, body) => {
    const standIn = express().use((_req, res) => void res.status(status).json(body));
    await expect(supertest(standIn).get('/api/health').use(heldToOpenApi)).rejects.toThrow('OpenAPI file');
});
