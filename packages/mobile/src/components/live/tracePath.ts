import { MAX_GAP_MS } from '@cricket/shared/sensor';
import { type Trace, TRACE_WINDOW_MS } from '../../services/recorder/traces';

/** The chart is a row of tiles that slides left, so a frame redraws only the tile that is filling. */
export const TILE_MS = 500;
export const TILES_IN_WINDOW = TRACE_WINDOW_MS / TILE_MS;

export interface Plot {
    /** Whole points, so that no seam shows between tiles. */
    tileWidth: number;
    top: number;
    height: number;
    ceilingDps: number;
}

export const plotY = ({ top, height, ceilingDps }: Plot, dps: number): number => top + height * (1 - Math.min(1, dps / ceilingDps));

/** An SVG path across one tile, and over its edges to the samples on either side. It breaks where packets are missing. */
export function tracePath(trace: Trace, startMs: number, plot: Plot): string {
    let path = '';
    let previousMs = -Infinity;
    trace.forEachAround(startMs, startMs + TILE_MS, (t, dps) => {
        const x = Math.round((10 * plot.tileWidth * (t - startMs)) / TILE_MS) / 10;
        path += `${t - previousMs > MAX_GAP_MS ? 'M' : 'L'}${x} ${Math.round(10 * plotY(plot, dps)) / 10}`;
        previousMs = t;
    });
    return path;
}
