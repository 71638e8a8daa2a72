import { type Trace, TRACE_WINDOW_MS } from '../../services/recorder/traces';

const GAP_MS = 100;

export interface Plot {
    left: number;
    top: number;
    width: number;
    height: number;
    ceilingDps: number;
}

export const plotY = ({ top, height, ceilingDps }: Plot, dps: number): number => top + height * (1 - Math.min(1, dps / ceilingDps));

/** An SVG path through the window that ends at `endMs`. It breaks where packets are missing, rather than inventing a line. */
export function tracePath(trace: Trace, endMs: number, plot: Plot): string {
    const startMs = endMs - TRACE_WINDOW_MS;
    const pointsPerMs = plot.width / TRACE_WINDOW_MS;
    let path = '';
    let previousMs = -Infinity;
    trace.forEachSince(startMs, (t, dps) => {
        const x = Math.round(10 * (plot.left + (t - startMs) * pointsPerMs)) / 10;
        path += `${t - previousMs > GAP_MS ? 'M' : 'L'}${x} ${Math.round(10 * plotY(plot, dps)) / 10}`;
        previousMs = t;
    });
    return path;
}
