import { array, type ISchema, number, object, setLocale, string } from 'yup';
import { cleanText, hasVisibleCharacter, wholeCharacters } from './text';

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

/** For the OpenAPI file: what a field means, and any rule that only JSON Schema can state. */
export const about = (description: string, rules: object = {}) => ({ jsonSchema: { description, ...rules } });

// `Date.parse` alone would take 30 February for a day in March.
const isRealTime = (value: string) =>
    Date.parse(value) >= 0 && new Date(value.slice(0, 10)).getUTCDate() === Number(value.slice(8, 10));

export const timestamp = () =>
    string()
        .datetime({ allowOffset: true, message: '${path} must be an ISO 8601 time' })
        .test('real', '${path} must be a real time, from 1970 on', (value) => !value || isRealTime(value))
        .meta({ jsonSchema: { format: 'date-time' } })
        .required();

export const count = () => number().integer().min(0).required();

/** yup checks every item of a list that is too long, and a large body holds millions, so one too many is all that is kept. */
export const listUpTo = <T>(length: number, item: ISchema<T>) =>
    array(item)
        .transform((value) => (Array.isArray(value) ? value.slice(0, length + 1) : value))
        .max(length);

export const itemsOf = <T>(item: ISchema<T>) => object({ items: array(item).required() });

export const wholeNumber = (min: number, max: number) => number().integer().min(min).max(max).required();

export const choice = <T extends string>(values: readonly T[]) => string<T>().oneOf(values).required();

export const text = () =>
    string()
        .transform(tidy(wholeCharacters))
        .test('no-nul', '${path} must not contain a NUL character', (value) => !value?.includes('\0'));

/** Text with nothing to see counts as empty. */
function cleanUpTo(length: number, typed: string): string {
    const clean = cleanText(typed);
    if (!hasVisibleCharacter(clean) && !clean.includes('\0')) return '';
    // The standard spelling of some Indian letters is the longer one, and must not push what fitted over the limit.
    return clean.length > length && typed.trim().length <= length ? typed.trim() : clean;
}

export const textUpTo = (length: number) =>
    text()
        .transform(tidy((typed) => cleanUpTo(length, typed)))
        .max(length, `Use ${length} characters or fewer`);
