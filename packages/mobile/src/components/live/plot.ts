import { MAX_GAP_MS } from '@cricket/shared/sensor';
import type { Trace, Traces } from '../../services/recorder/traces';
import type { LiveSensor } from '../../services/recorder/types';

export const STROKE_WIDTH = 2;

/** Where the chart's lines go, in points. */
export interface Plot {
    width: number;
    top: number;
    height: number;
    ceilingDps: number;
}

export interface TracesProps {
    plot: Plot;
    traces: Traces;
    sensors: readonly LiveSensor[];
    /** One for each sensor, and round again if there are more. */
    colours: readonly string[];
}

export const plotY = ({ top, height, ceilingDps }: Plot, dps: number): number => top + height * (1 - Math.min(1, dps / ceilingDps));

/** Visits a trace between two times, and the nearest sample on either side. A sample is not `joined` if packets are missing before it. */
export function followTrace(
    trace: Trace,
    fromMs: number,
    toMs: number,
    visit: (t: number, dps: number, joined: boolean) => void
): void {
    let previousMs = -Infinity;
    trace.forEachAround(fromMs, toMs, (t, dps) => {
        visit(t, dps, t - previousMs <= MAX_GAP_MS);
        previousMs = t;
    });
}

/** Calls `draw` in the frame after samples have come, and in no other. */
export function onNewSamples(traces: Traces, draw: () => void): () => void {
    let frame: number | null = null;
    const stop = traces.watch(() => {
        frame ??= requestAnimationFrame(() => {
            frame = null;
            draw();
        });
    });
    return () => {
        stop();
        if (frame !== null) cancelAnimationFrame(frame);
    };
}
