import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import type { Response, Test } from 'supertest';

const text = readFileSync(new URL('../../../../docs/openapi.json', import.meta.url), 'utf8');

export const openApi = JSON.parse(text);

export const resolve = (part) =>
    part?.$ref ? part.$ref.split('/').reduce((parent, key) => (key === '#' ? openApi : parent[key]), null) : part;

/** Each route as `GET /sessions/{id}`, with its operation. */
export const DOCUMENTED = Object.entries<object>(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
        route: `${method.toUpperCase()} ${path}`,
        pattern: new RegExp(`^${method.toUpperCase()} /api${path.replaceAll(/{\w+}/g, '[^/]+')}$`),
        operation,
    }))
);

// The file lets a reply gain fields. Here it may not, so that one which leaks, or is not documented, fails.
const closed = JSON.parse(text, (_key, part) => (part?.properties && part.type ? { ...part, additionalProperties: false } : part));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(closed, 'api');

// Not node:assert: under Jest its errors come from another realm, and supertest would take them for a pass.
function assert(holds: unknown, message: string): void {
    if (!holds) throw new Error(message);
}

function assertFits(pointer: string[], body: unknown, name: string): void {
    const fits = ajv.getSchema(`api#/${pointer.map((key) => encodeURIComponent(key.replaceAll('/', '~1'))).join('/')}`)!;
    assert(fits(body), `${name} does not fit the OpenAPI file: ${ajv.errorsText(fits.errors)}`);
}

function checkReply(method: string, path: string, reply: Response): void {
    const name = `The ${reply.status} to ${method} ${path}`;
    const documented = DOCUMENTED.find(({ pattern }) => pattern.test(`${method} ${path}`));
    if (!documented) return assertFits(['components', 'schemas', 'Error'], reply.body, name);

    const listed = documented.operation.responses[reply.status];
    assert(listed, `${name} is not in the OpenAPI file: ${reply.text}`);
    const { content, headers = {} } = resolve(listed);
    for (const header of Object.keys(headers)) assert(reply.get(header), `${name} lacks ${header}`);
    // A repeated upload from a recorder whose link has ended is the one reply that may leave its body out.
    if (!reply.type) return assert(!content || (documented.route === 'POST /sessions' && reply.status === 200), `${name} is empty`);
    assert(content?.[reply.type], `${name} is of the type ${reply.type}`);
    if (!content[reply.type].schema) return;

    const place = listed.$ref?.split('/').slice(1) ?? [
        'paths',
        documented.route.split(' ')[1],
        method.toLowerCase(),
        'responses',
        `${reply.status}`,
    ];
    assertFits([...place, 'content', reply.type, 'schema'], reply.body, name);
}

/** A supertest plugin, which fails any request to the API whose reply the OpenAPI file does not describe. */
export function heldToOpenApi(request: Test): void {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/api/') && request.method !== 'OPTIONS')
        void request.expect((reply) => checkReply(request.method, pathname, reply));
}
