import { chunkAddressSchema, ERROR_STATUS, errorBodySchema, type ErrorCode } from '@cricket/shared/contract';
import type { AnyObjectSchema } from 'yup';
import { type Content, type Operation, OPERATIONS } from './operations';
import { type Direction, NAMED_SHAPES, shapeOf } from './shapes';

const contentOf = (content: Content, direction: Direction) =>
    typeof content === 'string' ? { [content]: {} } : { 'application/json': { schema: shapeOf(content, direction) } };

function parametersOf(schema: AnyObjectSchema, place: 'path' | 'query') {
    const { properties = {}, required = [] } = shapeOf(schema, 'request');
    return Object.entries(properties).map(([name, shape]) => ({
        name,
        in: place,
        required: required.includes(name),
        schema: shape,
    }));
}

function errorsOf(method: string, path: string, { open, query, errors = [] }: Operation): ErrorCode[] {
    const codes: ErrorCode[] = [...errors, 'internal'];
    if (path !== '/health') codes.push('https_required');
    if (!open) codes.push('unauthenticated');
    if (query || method !== 'GET' || path.includes('{')) codes.push('invalid');
    if (method !== 'GET') codes.push('too_large');
    return codes.sort();
}

const refusalWith = (codes: ErrorCode[]) => ({
    description: codes.map((code) => `\`${code}\``).join(' or '),
    ...((codes.includes('too_often') || codes.includes('disk_full')) && {
        headers: { 'Retry-After': { description: 'Seconds to wait', required: true, schema: { type: 'integer' } } },
    }),
    content: {
        'application/json': {
            schema: {
                allOf: [shapeOf(errorBodySchema, 'reply'), { properties: { error: { properties: { code: { enum: codes } } } } }],
            },
        },
    },
});

export function buildDocument() {
    const paths: Record<string, Record<string, object>> = {};
    const refusals: Record<string, object> = {};
    for (const [tag, operations] of Object.entries(OPERATIONS)) {
        for (const [route, operation] of Object.entries(operations)) {
            const [method, path] = route.split(' ');
            const { id, summary, open, query, body, replies } = operation;
            const responses: Record<string, object> = {};
            for (const [status, [description, content]] of Object.entries(replies))
                responses[status] = { description, ...(content && { content: contentOf(content, 'reply') }) };

            const errors = errorsOf(method, path, operation);
            for (const status of new Set(errors.map((code) => ERROR_STATUS[code]))) {
                const codes = errors.filter((code) => ERROR_STATUS[code] === status);
                refusals[codes.join('.')] = refusalWith(codes);
                responses[status] = { $ref: `#/components/responses/${codes.join('.')}` };
            }

            const parameters = [
                ...parametersOf(chunkAddressSchema, 'path').filter(({ name }) => path.includes(`{${name}}`)),
                ...(query ? parametersOf(query, 'query') : []),
            ];
            (paths[path] ??= {})[method.toLowerCase()] = {
                operationId: id,
                tags: [tag],
                summary,
                ...(open && { security: [] }),
                ...(parameters.length > 0 && { parameters }),
                ...(body && { requestBody: { required: true, content: contentOf(body, 'request') } }),
                responses,
            };
        }
    }
    return {
        openapi: '3.1.0',
        info: {
            title: 'Cricket Sensor Analytics API',
            version: '1.1.0',
            description: 'Written by `npm run openapi`. The access rules, paging and the chunk format are in api.md.',
        },
        servers: [{ url: '/api' }],
        security: [{ accessToken: [] }],
        tags: Object.keys(OPERATIONS).map((name) => ({ name })),
        paths,
        components: {
            securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
            schemas: NAMED_SHAPES,
            responses: refusals,
        },
    };
}
