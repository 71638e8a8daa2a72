import { number, setLocale, string } from 'yup';

// yup's own type errors quote the value, which would put passwords and emails in replies and crash reports.
setLocale({ mixed: { notType: ({ path, type }) => `${path} must be of type ${type}` } });

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A transform for text. yup's own `trim` and `lowercase` throw on an array, and the error then names no field. */
export const tidy = (change: (value: string) => string) => (value: unknown) => (typeof value === 'string' ? change(value) : value);

export const id = () =>
    string()
        .transform(tidy((value) => value.toLowerCase()))
        .matches(UUID, '${path} must be a UUID')
        .required();

export const timestamp = () => string().datetime({ allowOffset: true, message: '${path} must be an ISO 8601 time' }).required();

export const wholeNumber = (min: number, max: number) => number().integer().min(min).max(max).required();

export const choice = <T extends string>(values: readonly T[]) => string<T>().oneOf(values).required();

export const text = () => string().test('no-nul', '${path} must not contain a NUL character', (value) => !value?.includes('\0'));

export const textUpTo = (length: number) =>
    text()
        .transform(tidy((value) => value.trim()))
        .max(length, `Use ${length} characters or fewer`);
