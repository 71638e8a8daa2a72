import { LIMITS } from '@cricket/shared/contract';
import bcrypt from 'bcrypt';

const COST = 10;

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, COST);

/** Takes as long without a hash as with one, so the delay does not show which addresses have accounts. */
export async function passwordMatches(password: string, hash: string | null | undefined): Promise<boolean> {
    if (!hash) return hashPassword(password).then(() => false);
    // bcrypt would ignore whatever follows a password of the greatest length.
    return (await bcrypt.compare(password, hash)) && Buffer.byteLength(password) <= LIMITS.passwordMaxBytes;
}
