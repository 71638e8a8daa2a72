import jStat from 'jstat';
import { mean, sampleCorrelation, sampleStandardDeviation } from 'simple-statistics';

export interface Spread {
    count: number;
    mean: number;
    /** The sample standard deviation; 0 for a single value. */
    sd: number;
}

export const spreadOf = (values: number[]): Spread | null =>
    values.length
        ? { count: values.length, mean: mean(values), sd: values.length > 1 ? sampleStandardDeviation(values) : 0 }
        : null;

/** How often noise alone gives an effect this large, either way, by Student's t. */
export function chanceOf(effect: number, standardError: number, degrees: number): number {
    if (effect === 0) return 1;
    return standardError > 0 ? 2 * jStat.studentt.cdf(-Math.abs(effect / standardError), degrees) : 0;
}

/** Which way evenly spaced values lean, and how often noise alone leans as far. */
export function leanOf(values: number[]): { sign: number; chance: number } {
    const r = sampleCorrelation([...values.keys()], values) || 0;
    const degrees = values.length - 2;
    return { sign: Math.sign(r), chance: chanceOf(r, Math.sqrt((1 - r * r) / degrees), degrees) };
}

/** How often noise alone puts the means of two groups of the same size this far apart. */
export const chanceOfGap = (a: Spread, b: Spread): number =>
    chanceOf(a.mean - b.mean, Math.sqrt((a.sd ** 2 + b.sd ** 2) / a.count), 2 * a.count - 2);

/** How often noise alone puts one more value this far from the mean of those before it. */
export const chanceOfNext = (value: number, earlier: number[]): number =>
    chanceOf(value - mean(earlier), sampleStandardDeviation(earlier) * Math.sqrt(1 + 1 / earlier.length), earlier.length - 1);
