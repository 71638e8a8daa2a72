import { type AnySchema, type InferType, ValidationError } from 'yup';
import { HttpError } from '../errors';

const MAX_REPORTED_FIELDS = 20;

function refusal(error: ValidationError): HttpError {
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner.slice(0, MAX_REPORTED_FIELDS)) {
        if (path) fields[path] ??= message;
    }
    const [first] = Object.values(fields);
    return first ? new HttpError('invalid', first, fields) : new HttpError('invalid', 'The body must be a JSON object.');
}

/** The input as the schema casts it, without unknown keys, or a 400 that names the fields. */
export function parse<S extends AnySchema>(schema: S, input: unknown): InferType<S> {
    try {
        return schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
    } catch (error) {
        if (ValidationError.isError(error)) throw refusal(error);
        // yup's casts throw on some shapes, such as an object with its own `toString` where text belongs.
        if (error instanceof TypeError) throw new HttpError('invalid', 'The request has a value of the wrong type.');
        throw error;
    }
}
