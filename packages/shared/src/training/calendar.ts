const MINUTE_MS = 60_000;

export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Days since 1970 on the player's own calendar. Each moment brings its offset, so a change of clocks moves nothing. */
export const dayNumber = (timeMs: number, utcOffsetMin: number): number => Math.floor((timeMs + utcOffsetMin * MINUTE_MS) / DAY_MS);

export const dateOfDay = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** The date where the player was, as YYYY-MM-DD. */
export const localDay = (startedAt: string, utcOffsetMin: number): string =>
    dateOfDay(dayNumber(Date.parse(startedAt), utcOffsetMin));
