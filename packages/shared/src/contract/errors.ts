import { type InferType, mixed, object, string } from 'yup';
import { about, choice } from './fields';

export const ERROR_STATUS = {
    invalid: 400,
    wrong_code: 400,
    wrong_password: 400,
    unauthenticated: 401,
    wrong_credentials: 401,
    signed_out: 401,
    account_deleted: 401,
    forbidden: 403,
    link_inactive: 403,
    https_required: 403,
    over_limit: 403,
    not_found: 404,
    profile_missing: 404,
    unknown_code: 404,
    email_taken: 409,
    role_fixed: 409,
    id_taken: 409,
    already_imported: 409,
    chunk_differs: 409,
    cursor_expired: 409,
    deleted: 410,
    too_large: 413,
    too_often: 429,
    internal: 500,
    disk_full: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const refusalSchema = object({
    code: choice(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: string().required().meta(about('Fit to show to the user')),
    fields: mixed<Record<string, string>>().meta(
        about('A message for each field at fault, 20 at most', { type: 'object', additionalProperties: { type: 'string' } })
    ),
});

export const errorBodySchema = object({ error: refusalSchema.required() });

export type Refusal = InferType<typeof refusalSchema>;
export type ErrorBody = InferType<typeof errorBodySchema>;
