const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const mean = (values: number[]): number => sum(values) / values.length;

export function median(values: number[]): number {
    const sorted = values.toSorted((a, b) => a - b);
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

export interface Spread {
    count: number;
    mean: number;
    /** The sample standard deviation; 0 for a single value. */
    sd: number;
}

export function spreadOf(values: number[]): Spread | null {
    if (!values.length) return null;
    const centre = mean(values);
    const squares = sum(values.map((value) => (value - centre) ** 2));
    return { count: values.length, mean: centre, sd: Math.sqrt(squares / Math.max(1, values.length - 1)) };
}

/** The two-sided tail of Student's t, by the finite series that holds for whole degrees of freedom. */
export function studentTail(t: number, degrees: number): number {
    const angle = Math.atan(Math.abs(t) / Math.sqrt(degrees));
    const odd = degrees % 2;
    let term = Math.cos(angle) ** odd;
    let series = 0;
    for (let power = odd; power < degrees; power += 2) {
        series += term;
        term *= (Math.cos(angle) ** 2 * (power + 1)) / (power + 2);
    }
    return 1 - (odd ? (2 / Math.PI) * (angle + Math.sin(angle) * series) : Math.sin(angle) * series);
}

const chanceOf = (effect: number, standardError: number, degrees: number) =>
    effect === 0 ? 1 : studentTail(effect / standardError, degrees);

/** A least-squares line through three or more evenly spaced values, and how often noise alone gives one as steep. */
export function fitLine(values: number[]): { from: number; to: number; chance: number } {
    const middle = (values.length - 1) / 2;
    const centre = mean(values);
    const leverage = sum(values.map((_, index) => (index - middle) ** 2));
    const slope = sum(values.map((value, index) => (index - middle) * (value - centre))) / leverage;
    const residual = sum(values.map((value, index) => (value - centre - slope * (index - middle)) ** 2));
    const degrees = values.length - 2;
    return {
        from: centre - slope * middle,
        to: centre + slope * middle,
        chance: chanceOf(slope, Math.sqrt(residual / degrees / leverage), degrees),
    };
}

/** How often noise alone puts the means of two groups of the same size this far apart. */
export const chanceOfGap = (a: Spread, b: Spread): number =>
    chanceOf(a.mean - b.mean, Math.sqrt((a.sd ** 2 + b.sd ** 2) / a.count), 2 * a.count - 2);

/** How often noise alone puts one more value this far from the mean of those before it. */
export const chanceOfNext = (value: number, earlier: Spread): number =>
    chanceOf(value - earlier.mean, earlier.sd * Math.sqrt(1 + 1 / earlier.count), earlier.count - 1);
