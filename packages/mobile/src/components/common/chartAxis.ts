export interface Axis {
    low: number;
    high: number;
    steps: number;
    decimals: number;
}

const STEPS = 3;

/** Round marks that cover the values. `leastStep`, a power of ten, keeps equal values from giving equal marks. */
export function axisFor(values: readonly number[], leastStep: number): Axis {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const rough = Math.max(leastStep, (most - least) / STEPS);
    const power = 10 ** Math.floor(Math.log10(rough));
    const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
    const first = Math.max(0, Math.ceil(least / step) - 1);
    const steps = Math.max(2, Math.floor(most / step) + 1 - first);
    return { low: first * step, high: (first + steps) * step, steps, decimals: Math.max(0, -Math.floor(Math.log10(step))) };
}
