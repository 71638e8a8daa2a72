import { type BowlingLimits, bowlingLimitsSchema, plainNumber } from '@cricket/shared/contract';
import { BALLS_PER_OVER, LIMIT_NAMES, mostInAWeek, type OversReading, oversText, readOvers } from '@cricket/shared/training';
import { object, string } from 'yup';

/** A weekly target as typed, in balls, or why it is refused. */
export function readTarget(typed: string, limits: BowlingLimits): OversReading {
    const reading = readOvers(typed, Infinity);
    const most = mostInAWeek(limits);
    if (reading.balls === undefined) return reading;
    if (reading.balls < BALLS_PER_OVER) return { problem: 'Enter at least 1 over' };
    return reading.balls > most ? { problem: `The limits allow at most ${oversText(most)} a week` } : reading;
}

export const targetFormSchema = (limits: BowlingLimits) =>
    object({
        overs: string()
            .defined()
            .test('target', (typed, { createError }) => {
                const { problem } = readTarget(typed, limits);
                return !problem || createError({ message: problem });
            }),
    });

export type LimitsFormValues = Record<keyof BowlingLimits, string>;

/** An empty field keeps the age group's limit. */
const readLimit = (typed: string) => (typed.trim() ? Number(plainNumber(typed)) : null);

const limitField = (name: keyof BowlingLimits) =>
    string()
        .defined()
        .test('limit', (typed, { createError }) => {
            // Text that is no number is refused in the words of one that is out of range.
            const limit = readLimit(typed);
            return bowlingLimitsSchema.validateAt(name, { [name]: Number.isNaN(limit) ? 0 : limit }).then(
                () => true,
                ({ message }: Error) => createError({ message })
            );
        });

export const limitsFormSchema = object({
    oversASpell: limitField('oversASpell'),
    oversADay: limitField('oversADay'),
    daysInSeven: limitField('daysInSeven'),
    daysInARow: limitField('daysInARow'),
});

export const toLimitsForm = (limits: BowlingLimits | null | undefined) =>
    Object.fromEntries(LIMIT_NAMES.map((name) => [name, String(limits?.[name] ?? '')])) as LimitsFormValues;

export function toEditedLimits(values: LimitsFormValues): BowlingLimits | null {
    const entries = LIMIT_NAMES.map((name) => [name, readLimit(values[name])]);
    return entries.some(([, limit]) => limit !== null) ? Object.fromEntries(entries) : null;
}
