import { restoreClipped } from '@cricket/shared/motion';
import { angularSpeedDps, isClipped, type Sample } from '@cricket/shared/sensor';
import type { LabelledSet } from './candidates';

/** How far each swing's fastest axis is put over the range. */
const OVER_RANGE = [1.1, 1.2, 1.3, 1.4, 1.5];

const peakOf = (samples: Sample[]) => Math.max(...samples.map(angularSpeedDps));

function errorsOf(swing: Sample[]) {
    const fastestAxis = Math.max(...swing.flatMap(({ gx, gy, gz }) => [gx, gy, gz].map(Math.abs)));
    return OVER_RANGE.map((over) => {
        const limit = fastestAxis / over;
        const clip = (count: number) => Math.max(-limit, Math.min(limit, count));
        const clipped = swing.map((sample) => ({ ...sample, gx: clip(sample.gx), gy: clip(sample.gy), gz: clip(sample.gz) }));
        const errorOf = (samples: Sample[]) => 100 * Math.abs(peakOf(samples) / peakOf(swing) - 1);
        return { clipped: errorOf(clipped), estimate: errorOf(restoreClipped(clipped, limit)) };
    });
}

const quantile = (values: number[], share: number) =>
    Number(values.toSorted((a, b) => a - b)[Math.floor(share * (values.length - 1))].toFixed(1));

export function clippingErrors(sets: LabelledSet[]) {
    return [...sets, { name: 'all', swings: sets.flatMap(({ swings }) => swings) }].flatMap(({ name, swings }) => {
        const whole = swings.filter((swing) => !swing.some(isClipped));
        const errors = whole.flatMap(errorsOf);
        if (errors.length === 0) return [];
        const [clipped, estimates] = [errors.map(({ clipped }) => clipped), errors.map(({ estimate }) => estimate)];
        return {
            set: name,
            swings: whole.length,
            'clipped, median': quantile(clipped, 0.5),
            'estimate, median': quantile(estimates, 0.5),
            'estimate, p90': quantile(estimates, 0.9),
        };
    });
}
