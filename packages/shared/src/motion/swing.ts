import type { MotionEvent, SessionType } from '../contract';
import { angularSpeedDps, CLIPPED_COUNT, MAX_GAP_MS, type Sample } from '../sensor/sample';
import { restoreClipped } from './clipping';
import type { Vector } from './geometry';
import { between, indexAt } from './movement';
import { speedKmh } from './speed';
import { measureTechnique, SWING_AFTER_MS, SWING_BEFORE_MS } from './technique';
import { VerticalTracker } from './vertical';

export type SwingFigures = Pick<MotionEvent, 'technique' | 'estimatedSpeedKmh'>;
type Swing = Pick<MotionEvent, 'peakAtMs' | 'mount' | 'clipped'>;

/** A clipped swing's fastest sample may lie anywhere on its flat top. */
const FLAT_TOP_MS = 150;

/** The samples around a clipped swing with its top put back, and the fastest of them. */
export function restoreSwing(samples: readonly Sample[], peakAtMs: number): { restored: Sample[]; peak: Sample } {
    const restored = restoreClipped(between(samples, peakAtMs - SWING_BEFORE_MS, peakAtMs + SWING_AFTER_MS), CLIPPED_COUNT);
    const top = between(restored, peakAtMs - FLAT_TOP_MS, peakAtMs + FLAT_TOP_MS);
    return { restored, peak: top.reduce((a, b) => (angularSpeedDps(b) > angularSpeedDps(a) ? b : a)) };
}

/** The figures that need the samples around a swing. `up` is vertical in the sensor's axes at `peakAtMs`. */
export function measureSwing(samples: readonly Sample[], swing: Swing, up: Vector | null, type: SessionType): SwingFigures {
    const { peakAtMs, mount, clipped } = swing;
    if (!clipped) return { technique: measureTechnique(samples, peakAtMs, up, type) };
    const { restored, peak } = restoreSwing(samples, peakAtMs);
    return {
        // The axis of a swing barely moves over its flat top, so `up` serves for the restored peak too.
        technique: measureTechnique(restored, peak.t, up, type),
        estimatedSpeedKmh: Number(speedKmh(angularSpeedDps(peak), mount).toFixed(1)),
    };
}

/** Vertical in the sensor's axes at each of these times, which are in order. It is best after 3 s or more of samples. */
export function verticalsAt(samples: readonly Sample[], times: readonly number[]): (Vector | null)[] {
    const vertical = new VerticalTracker();
    let next = 0;
    return times.map((t) => {
        while (next < samples.length && samples[next].t <= t) vertical.update(samples[next++]);
        return vertical.up;
    });
}

/** `measureSwing` for events that were stored without its figures, from their sensor's stored samples. */
export function measureStoredSwing(samples: readonly Sample[], swing: Swing, type: SessionType): SwingFigures {
    const peak = samples[indexAt(samples, swing.peakAtMs)];
    if (!peak || peak.t - swing.peakAtMs > MAX_GAP_MS) return { technique: null };
    return measureSwing(samples, { ...swing, peakAtMs: peak.t }, verticalsAt(samples, [peak.t])[0], type);
}
