import { idField } from '@cricket/shared/contract';
import { type InferType, number, object, string } from 'yup';
import { HttpError } from '../errors';

const LAST_MS = Date.UTC(9999, 0);

const cursorSchema = object({
    epoch: idField(),
    playerId: idField(),
    /** Changes resume after this revision. */
    revision: number().integer().min(0).required(),
    /** The player's counter when the cursor was made. Absent if it had not moved since 1.0.0, or ever. */
    seen: object({ revision: number().integer().min(0).required(), run: string().matches(/^\w*$/).defined() })
        .default(undefined)
        .optional(),
    /** The last session sent, while the first listing is still under way. */
    before: object({ startedAt: number().integer().min(0).max(LAST_MS).required(), id: idField() })
        .nullable()
        .defined(),
}).required();

export type Cursor = InferType<typeof cursorSchema>;

export const encodeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function decodeCursor(text: string, playerId: string): Cursor {
    const refusal = new HttpError('invalid', 'That cursor did not come from this list', { cursor: 'Not a cursor of this list' });
    let cursor: Cursor;
    try {
        cursor = cursorSchema.validateSync(JSON.parse(Buffer.from(text, 'base64url').toString()), { strict: true });
    } catch {
        throw refusal;
    }
    if (cursor.playerId !== playerId) throw refusal;
    return cursor;
}
