import { setImmediate } from 'node:timers/promises';
import { eventSchema, LIMITS, type MotionEvent, type SessionUpload, uploadSchema } from '@cricket/shared/contract';
import { type AnySchema, type InferType, ValidationError } from 'yup';
import { fieldError, HttpError } from '../errors';

const MAX_REPORTED_FIELDS = 20;
const EVENTS_A_TURN = 50;

const notAnObject = () => new HttpError('invalid', 'The body must be a JSON object.');

function refusal(error: ValidationError): HttpError {
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner.slice(0, MAX_REPORTED_FIELDS)) {
        if (path) fields[path] ??= message;
    }
    const [first] = Object.values(fields);
    return first ? new HttpError('invalid', first, fields) : notAnObject();
}

/** The input as the schema casts it, without unknown keys, or a 400 that names the fields. */
export function parse<S extends AnySchema>(schema: S, input: unknown, options?: { path: string }): InferType<S> {
    if (input === undefined) throw notAnObject();
    try {
        return schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true, ...options });
    } catch (error) {
        if (ValidationError.isError(error)) throw refusal(error);
        // yup's casts throw on some shapes, such as an object with its own `toString`, or lists nested past the stack.
        if (error instanceof TypeError || error instanceof RangeError)
            throw new HttpError('invalid', 'The request has a value of the wrong type.');
        throw error;
    }
}

/** As `parse`, but other requests get their turn between events: checking 10,000 takes yup about half a second. */
export async function parseUpload(body?: { events?: unknown }): Promise<SessionUpload> {
    if (!Array.isArray(body?.events)) return parse(uploadSchema, body);
    if (body.events.length > LIMITS.sessionEvents) {
        throw fieldError('invalid', 'events', `A session has at most ${LIMITS.sessionEvents} events`);
    }
    const upload = parse(uploadSchema, { ...body, events: [] });
    const events: MotionEvent[] = [];
    for (const [index, event] of body.events.entries()) {
        if (index % EVENTS_A_TURN === EVENTS_A_TURN - 1) await setImmediate();
        events.push(parse(eventSchema, event, { path: `events[${index}]` }));
    }
    return { ...upload, events };
}
