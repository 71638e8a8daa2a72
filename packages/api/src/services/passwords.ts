import { LIMITS, plainText } from '@cricket/shared/contract';
import bcrypt from 'bcrypt';

const COST = 10;

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(plainText(password), COST);

/** Version 1.0.0 hashed passwords as they were typed, with each accent as one character or as two. */
const spellingsOf = (password: string): string[] =>
    [...new Set([plainText(password), password, password.normalize('NFC'), password.normalize('NFD')])]
        // bcrypt would ignore whatever follows a password of the greatest length.
        .filter((spelling) => Buffer.byteLength(spelling) <= LIMITS.passwordMaxBytes);

/** Takes as long without a hash as with one, so the delay does not show which addresses have accounts. */
export async function passwordMatches(password: string, hash: string | null | undefined): Promise<boolean> {
    for (const spelling of spellingsOf(password)) {
        if (!hash) await bcrypt.hash(spelling, COST);
        else if (await bcrypt.compare(spelling, hash)) return true;
    }
    return false;
}
