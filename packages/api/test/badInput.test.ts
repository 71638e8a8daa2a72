import { LIMITS } from '@cricket/shared/contract';
import { DOCUMENTED, resolve } from './support/openApi';
import { fingerprint, type Request, requestFor, type Scene, send, setScene } from './support/scene';
import { startTestServer, type TestServer } from './support/server';

// Every case is made from the OpenAPI file, so a new route or field is tried without being named here.

let server: TestServer;
let scene: Scene;
beforeAll(async () => {
    server = await startTestServer();
    scene = await setScene(server);
});
afterAll(() => server.close());

type Case = [what: string, change: Request, status: number, field?: string];

const NESTED = '<lists nested thousands deep>';
const asJson = (body: object) => JSON.stringify(body).replace(`"${NESTED}"`, '['.repeat(7000) + ']'.repeat(7000));

/** Values that break the shape's own rules. */
function outOfBounds({ minimum, maximum, maxLength, minLength, maxItems, type, format, pattern, enum: choices }): unknown[] {
    const values: unknown[] = [];
    if (minimum !== undefined) values.push(minimum - 1, maximum + 1, 'many');
    if (type.includes('integer')) values.push(minimum + 0.5);
    if (maxLength) values.push('x'.repeat(maxLength + 1));
    if (minLength) values.push('x'.repeat(minLength - 1));
    if (maxItems) values.push(Array(maxItems + 1).fill({}));
    if (format || pattern || choices) values.push('not*one');
    if (format === 'date-time') values.push('2026-02-30T00:00:00Z', '2026-01-01T25:00:00Z', '0000-01-01T00:00:00Z');
    return values;
}

/** The value with one field spoilt, in every way that we can think of, at any depth. */
function* spoilt(shape, value: object, prefix = ''): Generator<[field: string, bad: unknown, whole: object]> {
    const { properties, required } = resolve(shape);
    for (const [name, part] of Object.entries<ReturnType<typeof resolve>>(properties)) {
        const values = [...outOfBounds(part), { toString: 1 }, [[], []], NESTED, 'a\0b'];
        if (required.includes(name)) values.push(undefined);
        if (!part.type.includes('null')) values.push(null);
        if (part.items) values.push([null]);
        for (const bad of values) yield [prefix + name, bad, { ...value, [name]: bad }];
        if (resolve(part.items)?.properties) {
            for (const [field, bad, item] of spoilt(part.items, value[name][0], `${name}[0].`))
                yield [field, bad, { ...value, [name]: [item] }];
        }
    }
}

function* casesFor(route: string, { parameters = [], requestBody }, valid: Request): Generator<Case> {
    for (const { name, in: place, schema } of parameters) {
        const key = place === 'path' ? 'params' : 'query';
        const values = [...outOfBounds(schema), 'x'.repeat(2000), ...(place === 'path' ? ['a%00b'] : ['a\0b', ['a', 'b']])];
        for (const bad of values) yield [`${name} of ${bad}`, { [key]: { ...valid[key], [name]: bad } }, 400, name];
        if (place === 'path') yield [`${name} badly escaped`, { params: { ...valid.params, [name]: '%E0%A4' } }, 400];
    }
    if (route.startsWith('GET')) return;

    yield ['a broken body', { body: '{"a":' }, 400];
    yield ['an oversized body', { body: JSON.stringify({ padding: 'x'.repeat(LIMITS.sessionBytes) }) }, 413];
    if (!requestBody) return;
    yield ['no body', { body: undefined }, 400];
    yield [
        'a body of another type',
        { body: Buffer.isBuffer(valid.body) ? valid.body : JSON.stringify(valid.body), type: 'text/plain' },
        400,
    ];
    for (const body of ['[]', 'null', '"text"', '7']) yield [`the body ${body}`, { body }, 400];

    const shape = requestBody.content['application/json']?.schema;
    for (const [field, bad, body] of shape ? spoilt(shape, valid.body as object) : []) {
        // yup cannot turn these two into text, so it gives up before naming the field.
        const named = bad === NESTED || Object.hasOwn(Object(bad), 'toString') ? undefined : field;
        yield [`${field} of ${JSON.stringify(bad)?.slice(0, 40)}`, { body: asJson(body) }, 400, named];
    }
}

describe.each(DOCUMENTED)('$route', ({ route, operation }) => {
    const callerOf = () => (route === 'POST /links' || route.includes('/players') ? scene.activeCoach : scene.player);

    if (operation.parameters || !route.startsWith('GET'))
        it('refuses malformed and oversized input clearly, and changes nothing', async () => {
            const valid = requestFor(route, scene, callerOf());
            const before = await fingerprint(server);
            for (const [what, change, status, field] of casesFor(route, operation, valid)) {
                const { status: answered, body } = await send(callerOf(), route, { ...valid, ...change });
                expect([what, answered, body.error?.code]).toEqual([what, status, status === 413 ? 'too_large' : 'invalid']);
                expect(body.error.message).toMatch(/^.{10,200}$/);
                const named = Object.keys(body.error.fields ?? {});
                if (field) expect([what, named.some((name) => name.startsWith(field))]).toEqual([what, true]);
            }
            expect(await fingerprint(server)).toEqual(before);
        });

    if (!operation.security)
        it('refuses a malformed token, and changes nothing', async () => {
            const { accessToken, refreshToken } = callerOf();
            const before = await fingerprint(server);
            for (const token of ['x'.repeat(8000), accessToken.slice(0, -4), refreshToken]) {
                await send({ http: server.as({ accessToken: token }) }, route, requestFor(route, scene, callerOf())).expect(401);
            }
            expect(await fingerprint(server)).toEqual(before);
        });
});
