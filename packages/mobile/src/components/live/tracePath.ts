import { type Trace, TRACE_WINDOW_MS } from '../../services/recorder/traces';
import { followTrace, type Plot, plotY } from './plot';

/** A phone's chart is a row of tiles that slides left, so a frame redraws only the tile that is filling. */
export const TILE_MS = 500;
export const TILES_IN_WINDOW = TRACE_WINDOW_MS / TILE_MS;

/** An SVG path across one tile, and over its edges to the samples on either side. */
export function tracePath(trace: Trace, startMs: number, plot: Plot): string {
    let path = '';
    followTrace(trace, startMs, startMs + TILE_MS, (t, dps, joined) => {
        const x = Math.round((10 * plot.width * (t - startMs)) / TRACE_WINDOW_MS) / 10;
        path += `${joined ? 'L' : 'M'}${x} ${Math.round(10 * plotY(plot, dps)) / 10}`;
    });
    return path;
}
