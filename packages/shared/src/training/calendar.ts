const MINUTE_MS = 60_000;

export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Days since 1970 on the player's own calendar. Each moment brings its offset, so a change of clocks moves nothing. */
export const dayNumber = (timeMs: number, utcOffsetMin: number): number => Math.floor((timeMs + utcOffsetMin * MINUTE_MS) / DAY_MS);

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

// Several times quicker than `toISOString`, and a squad's workloads need thousands.
export function dateOfDay(day: number): string {
    const date = new Date(day * DAY_MS);
    return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

/** The date where the player was, as YYYY-MM-DD. */
export const localDay = (startedAt: string, utcOffsetMin: number): string =>
    dateOfDay(dayNumber(Date.parse(startedAt), utcOffsetMin));

/** The day number of a YYYY-MM-DD. */
export const dayOfDate = (date: string): number => Date.parse(date) / DAY_MS;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A YYYY-MM-DD as "9 Jan". */
export const shortDate = (date: string): string => `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;
