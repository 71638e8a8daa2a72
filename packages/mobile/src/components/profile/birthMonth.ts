import { bowlingFields, plainText } from '@cricket/shared/contract';
import moment from 'moment';
import type { ValidationError } from 'yup';

const SHOWN = 'MMM YYYY';
const TYPED = ['M YYYY', 'MM YYYY', 'MMYYYY', 'YYYY M', 'YYYY MM', 'MMM YYYY', 'MMMM YYYY'];

export const birthMonthText = (birthMonth?: string | null): string =>
    birthMonth ? moment(birthMonth, 'YYYY-MM').format(SHOWN) : '';

/** "3/2014", "2014-03" and "March 2014" are all 2014-03, and nothing typed is null. */
export function readBirthMonth(typed: string): { birthMonth: string | null; problem?: string } {
    const words = plainText(typed)
        .replace(/[\s/.,-]+/g, ' ')
        .replace(/\bsept\b/i, 'Sep')
        .trim();
    if (!words) return { birthMonth: null };
    const month = moment(words, TYPED, true);
    if (!month.isValid()) return { birthMonth: null, problem: 'Enter a month and a year, such as 3/2014 or March 2014' };
    try {
        return { birthMonth: bowlingFields.birthMonth.validateSync(month.format('YYYY-MM')) ?? null };
    } catch (error) {
        return { birthMonth: null, problem: (error as ValidationError).message };
    }
}
