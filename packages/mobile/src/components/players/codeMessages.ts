import { LIMITS, plainText } from '@cricket/shared/contract';

export const inviteMessage = (code: string): string => `Link to me in Cricket Sensor with the invite code ${code}`;

export const inGroups = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

export const handoverMessage = (name: string, code: string): string =>
    `To take over the training record of ${name} in Cricket Sensor, choose Create account within ${LIMITS.handoverDays} days ` +
    `and enter the hand-over code ${inGroups(code)}`;

// Codes have no 0, O, 1, I or L.
const CODE = /^[2-9A-HJKMNP-Z]+$/i;

/** Each run of words that makes `length` characters, since a code may be written in groups. */
function runsOf(text: string, length: number): string[] {
    const words = plainText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
    return words.flatMap((_, start) => {
        let run = '';
        for (let next = start; run.length < length && next < words.length; next++) run += words[next];
        return run.length === length && CODE.test(run) ? [run] : [];
    });
}

/**
 * Chat apps copy a message whole, with whatever was written around the code. "thanks" is as long as an invite code, so
 * the one in capitals is taken, or else one with a digit. Text with no such code is left as it is.
 */
export function codeIn(pasted: string, length: number): string {
    const runs = runsOf(pasted.split(/(?:invite|hand-over) code/i).at(-1) ?? '', length);
    const [inCapitals, withDigit] = [runs.filter((run) => run === run.toUpperCase()), (run: string) => /\d/.test(run)];
    return inCapitals.find(withDigit) ?? inCapitals[0] ?? runs.find(withDigit) ?? runs[0] ?? pasted;
}
