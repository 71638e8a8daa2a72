import { ERROR_STATUS, type ErrorCode } from '@cricket/shared/contract';
import { ApiError } from '../../src/services/api/apiError';

export function refuse(code: ErrorCode): never {
    throw new ApiError(code, code, { status: ERROR_STATUS[code] });
}

export function parse<T>(schema: { validateSync(input: unknown): T }, input: unknown): T {
    try {
        return schema.validateSync(input);
    } catch {
        return refuse('invalid');
    }
}
