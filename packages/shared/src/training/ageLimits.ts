import type { AgeGroup, BowlingLimits, BowlingStyle } from '../contract';

/** What the rule needs to know of a player. A profile and a roster row both fit. */
export interface Bowler {
    usualWeeklyDeliveries: number | null;
    birthMonth?: string | null;
    /** What a linked coach has in place of the month of birth. */
    ageGroup?: AgeGroup | null;
    bowlingStyle?: BowlingStyle;
    bowlingLimits?: BowlingLimits | null;
}

export const NO_LIMITS: BowlingLimits = { oversASpell: null, oversADay: null, daysInSeven: null, daysInARow: null };

export const LIMIT_NAMES = Object.keys(NO_LIMITS) as (keyof BowlingLimits)[];

/** The stricter overs of the ECB's fast bowling directives and Cricket Australia's junior guidelines. */
const PACE_LIMITS: Record<AgeGroup, BowlingLimits> = {
    U11: { oversASpell: 2, oversADay: 4, daysInSeven: 3, daysInARow: 2 },
    U13: { oversASpell: 4, oversADay: 8, daysInSeven: 3, daysInARow: 2 },
    U15: { oversASpell: 5, oversADay: 12, daysInSeven: 3, daysInARow: 2 },
    U17: { oversASpell: 6, oversADay: 16, daysInSeven: 3, daysInARow: 2 },
    U19: { oversASpell: 7, oversADay: 18, daysInSeven: 4, daysInARow: 2 },
    senior: NO_LIMITS,
};

const AGE_BOUNDS = [11, 13, 15, 17, 19] as const;
const AUGUST = 8;

/** By age on the latest 31 August. Null when the age is not known. */
export function ageGroupOf({ birthMonth, ageGroup }: Pick<Bowler, 'birthMonth' | 'ageGroup'>, date: string): AgeGroup | null {
    if (!birthMonth) return ageGroup ?? null;
    const [birthYear, month] = birthMonth.split('-').map(Number);
    const seasonYear = Number(date.slice(0, 4)) - (date.slice(5) < '08-31' ? 1 : 0);
    const age = seasonYear - birthYear - (month > AUGUST ? 1 : 0);
    const bound = AGE_BOUNDS.find((under) => age < under);
    return bound ? `U${bound}` : 'senior';
}

export const isJunior = (ageGroup: AgeGroup | null): boolean => ageGroup !== null && ageGroup !== 'senior';

export const ageGroupName = (ageGroup: AgeGroup): string => (ageGroup === 'senior' ? 'Senior' : `Under ${ageGroup.slice(1)}`);

/** The limits of a player's age and style, before any edit. */
export function defaultLimits(bowler: Bowler, date: string): BowlingLimits {
    return bowler.bowlingStyle === 'spin' ? NO_LIMITS : PACE_LIMITS[ageGroupOf(bowler, date) ?? 'senior'];
}

/** The limits that hold. One that was not edited goes on following the player's age. */
export function limitsOf(bowler: Bowler, date: string): BowlingLimits {
    const limits = { ...defaultLimits(bowler, date) };
    for (const name of LIMIT_NAMES) limits[name] = bowler.bowlingLimits?.[name] ?? limits[name];
    return limits;
}

export function limitsWereChanged(bowler: Bowler, date: string): boolean {
    const [held, defaults] = [limitsOf(bowler, date), defaultLimits(bowler, date)];
    return LIMIT_NAMES.some((name) => held[name] !== defaults[name]);
}
