const OPENING = 'Link to me in Cricket Sensor with the invite code ';

export const inviteMessage = (code: string): string => OPENING + code;

/** Chat apps copy a message whole, so that is what a coach is likely to paste. */
export const codeIn = (pasted: string): string => pasted.split(OPENING).at(-1) ?? pasted;
