import { sessionEditSchema } from '@cricket/shared/contract';
import { BALLS_PER_OVER, type OversReading, readOvers } from '@cricket/shared/training';
import { array, lazy, object, string } from 'yup';

export const MOST_SPELLS = 8;
const LONGEST_SPELL_BALLS = 60 * BALLS_PER_OVER;
const FIRST_DAY = '2000-01-01';

/** The maidens, runs and wickets of bowling figures, such as 7.3-1-22-2. */
const AFTER_OVERS = /(\s*[-–]\s*\p{Nd}+){3}\s*$/u;

/** One spell as a scorer writes it. An empty field, or a dash, is no spell. */
export const readSpell = (typed = ''): OversReading =>
    /^[\s–-]*$/.test(typed) ? { balls: 0 } : readOvers(typed.replace(AFTER_OVERS, ''), LONGEST_SPELL_BALLS);

/** The balls of each spell that can be read. */
export const spellsOf = (typed: (string | undefined)[] = []): number[] => typed.flatMap((spell) => readSpell(spell).balls || []);

export const spellField = () =>
    string().test('spell', (typed, { createError }) => {
        const { problem } = readSpell(typed);
        return !problem || createError({ message: problem });
    });

export const dayField = (today: string) =>
    string()
        .required('Choose a day')
        .test('past', 'That day is in the future. Choose today or an earlier day', (day) => !day || day <= today)
        .test('recent', 'Check the year', (day) => !day || day >= FIRST_DAY);

export interface SheetValues {
    day: string;
    label?: string;
    /** What is typed for each spell, by the player's id. */
    overs: Record<string, (string | undefined)[] | undefined>;
}

export const sheetSchema = (today: string) =>
    sessionEditSchema.pick(['label']).shape({
        day: dayField(today),
        overs: lazy((typed = {}) => object(Object.fromEntries(Object.keys(typed).map((id) => [id, array(spellField())])))),
    });
