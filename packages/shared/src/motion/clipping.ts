import type { Sample } from '../sensor/sample';

const GYRO_AXES = ['gx', 'gy', 'gz'] as const;
/** Real peaks are sharper than a cubic. This much steeper flanks leave the estimate about as often high as low. */
const FLANK_GAIN = 1.15;
/** No swing this far past the range was there to test against. */
const MOST_OVER_RANGE = 1.75;

/** Bridges each spell that a gyro axis spent at `limit` counts or beyond, with a cubic that carries on its two flanks. */
export function restoreClipped(samples: readonly Sample[], limit: number): Sample[] {
    const restored = [...samples];
    for (const axis of GYRO_AXES) {
        const isClipped = (i: number) => Math.abs(samples[i][axis]) >= limit;
        for (let first = 2; first < samples.length; first++) {
            if (!isClipped(first) || isClipped(first - 1)) continue;
            let after = first;
            while (after < samples.length && isClipped(after)) after++;
            if (after + 1 >= samples.length) break;

            const sign = Math.sign(samples[first][axis]);
            const at = (i: number) => sign * samples[i][axis];
            const span = after - first + 1;
            const [from, to] = [at(first - 1), at(after)];
            const rise = FLANK_GAIN * span * Math.max(from - at(first - 2), limit - from);
            const fall = FLANK_GAIN * span * Math.max(to - at(after + 1), limit - to);
            for (let i = first; i < after; i++) {
                const u = (i - first + 1) / span;
                const bridge = from + (to - from) * u * u * (3 - 2 * u) + u * (1 - u) * (rise * (1 - u) + fall * u);
                restored[i] = { ...restored[i], [axis]: sign * Math.min(MOST_OVER_RANGE * limit, Math.max(at(i), bridge)) };
            }
        }
    }
    return restored;
}
