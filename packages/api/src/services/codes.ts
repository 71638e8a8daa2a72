import { createHash, randomInt } from 'node:crypto';

// No 0, O, 1, I or L: these are read aloud and copied by eye.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length: number): string => Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const digest = (value: string): string => createHash('sha256').update(value).digest('base64url');
