import { array, boolean, type InferType, number, object, string } from 'yup';
import { about, choice, count, wholeNumber } from './fields';

const BOWLING_STYLES = ['pace', 'spin'] as const;
const AGE_GROUPS = ['U11', 'U13', 'U15', 'U17', 'U19', 'senior'] as const;
const LEFT_REASONS = ['sessionCap', 'dayLimit', 'daysInSeven', 'daysInARow', 'ratio'] as const;
const LOAD_FLAGS = ['ratio', 'longSession', 'oversASpell', 'oversADay', 'daysInSeven', 'daysInARow'] as const;

/** The highest value that each limit can be given. */
export const HIGHEST_LIMITS = { oversASpell: 20, oversADay: 50, daysInSeven: 7, daysInARow: 6 } as const;

const YOUNGEST_YEARS = 3;
const EARLIEST_BIRTH_YEAR = 1920;
const MONTH = /^\d{4}-(0[1-9]|1[0-2])$/;
const DAY = /^\d{4}-\d{2}-\d{2}$/;

const birthMonth = string()
    .meta(about('YYYY-MM. Sets the age group. Never shown to a linked coach'))
    .test('birth-month', (value, { createError }) => {
        if (typeof value !== 'string') return true;
        const refuse = (message: string) => createError({ message });
        if (!MONTH.test(value)) return refuse('Give the month of birth as a year and a month, such as 2014-03');
        if (Date.parse(value) > Date.now()) return refuse('That month of birth is in the future');
        const year = Number(value.slice(0, 4));
        if (year > new Date().getUTCFullYear() - YOUNGEST_YEARS)
            return refuse(`Check the year: that player would be under ${YOUNGEST_YEARS}`);
        return year >= EARLIEST_BIRTH_YEAR || refuse(`Check the year: it is before ${EARLIEST_BIRTH_YEAR}`);
    });

const limit = (name: keyof typeof HIGHEST_LIMITS) => {
    const message = `Enter a whole number from 1 to ${HIGHEST_LIMITS[name]}`;
    return number().integer(message).min(1, message).max(HIGHEST_LIMITS[name], message).nullable().default(null);
};

export const bowlingLimitsSchema = object({
    oversASpell: limit('oversASpell'),
    oversADay: limit('oversADay'),
    daysInSeven: limit('daysInSeven'),
    daysInARow: limit('daysInARow'),
});

const isRealDay = (day: string) => DAY.test(day) && new Date(day).toJSON()?.startsWith(day);

const weeklyTargetSchema = object({
    deliveries: wholeNumber(6, HIGHEST_LIMITS.oversADay * 6 * 7),
    since: string()
        .required()
        .test('day', '${path} must be a date, as YYYY-MM-DD', (day) => Boolean(day && isRealDay(day)))
        .meta(about("The first day of the plan's first week, as YYYY-MM-DD")),
});

/** A profile's fields about bowling. Each may be left out, which changes nothing, and null clears it. */
export const bowlingFields = {
    birthMonth: birthMonth.nullable().optional(),
    bowlingStyle: choice(BOWLING_STYLES).optional().meta(about('Pace when never set')),
    bowlingLimits: bowlingLimitsSchema
        .nullable()
        .default(undefined)
        .optional()
        .meta(about("Limits that replace the age group's. One that is null keeps the age group's")),
    weeklyTarget: weeklyTargetSchema.nullable().default(undefined).optional(),
};

/** What a coach's roster says of each player's bowling. */
export const rosterLoadSchema = object({
    ageGroup: choice(AGE_GROUPS).nullable().meta(about('Null without a month of birth')),
    today: string().required().meta(about('The date where the player is, which these figures are for')),
    deliveriesByDay: array(count()).required().meta(about('The last 7 days, ending today')),
    deliveriesLast7Days: count(),
    ballsLeftToday: count(),
    leftReason: choice(LEFT_REASONS).meta(about('What sets ballsLeftToday')),
    ratio: number().nullable().defined().meta(about('Null while the 28-day average is no fair measure')),
    atRisk: boolean().required(),
    flag: choice(LOAD_FLAGS).nullable().meta(about('The limit that was passed by most in the last 7 days')),
    overload: number().required().meta(about('That figure over its limit, for sorting; 0 with no flag')),
});

export type BowlingStyle = (typeof BOWLING_STYLES)[number];
export type AgeGroup = (typeof AGE_GROUPS)[number];
export type LeftReason = (typeof LEFT_REASONS)[number];
export type LoadFlag = (typeof LOAD_FLAGS)[number];
/** Null is no limit. */
export type BowlingLimits = InferType<typeof bowlingLimitsSchema>;
export type WeeklyTarget = InferType<typeof weeklyTargetSchema>;
export type RosterLoad = InferType<typeof rosterLoadSchema>;
