import { memo, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOnScreen } from '../../hooks/useOnScreen';
import { TRACE_WINDOW_MS, type Traces } from '../../services/recorder/traces';
import type { LiveSensor } from '../../services/recorder/types';
import { scoreboard } from '../../styles/theme';
import { chartLayers } from './chartLayers';
import { type Plot, TILE_MS, TILES_IN_WINDOW, tracePath } from './tracePath';

const STROKE_WIDTH = 2;

export const traceColour = (position: number) => scoreboard.traces[position % scoreboard.traces.length];

function everyFrame(onFrame: () => void): () => void {
    let frame = requestAnimationFrame(function draw() {
        frame = requestAnimationFrame(draw);
        onFrame();
    });
    return () => cancelAnimationFrame(frame);
}

const never = () => () => {};

interface Props {
    plot: Plot;
    traces: Traces;
    sensors: readonly LiveSensor[];
}

/** `revision` is there to redraw it. The first sensor's line is drawn last, so that it lies on top. */
const Tile = memo(function Tile({ plot, traces, sensors, startMs }: Props & { startMs: number; revision: number }) {
    const lines = sensors.map(({ sensorId }, position) => {
        const trace = traces.bySensor.get(sensorId);
        const path = trace && tracePath(trace, startMs, plot);
        return path && <Path key={sensorId} d={path} stroke={traceColour(position)} />;
    });
    return (
        <Svg
            width={plot.tileWidth}
            height={plot.top + plot.height + STROKE_WIDTH}
            fill="none"
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="bevel"
            style={styles.tile}
        >
            {lines.filter(Boolean).reverse()}
        </Svg>
    );
});

/** Drawn straight from the recording's ring buffer. An external store renders within the frame; state would wait for the next. */
export function LiveTraces({ plot, traces, sensors }: Props) {
    useSyncExternalStore(useOnScreen() ? everyFrame : never, () => traces.revision);
    const intoTileMs = traces.latestMs % TILE_MS;
    const firstMs = traces.latestMs - intoTileMs - TRACE_WINDOW_MS;
    const translateX = PixelRatio.roundToNearestPixel((-plot.tileWidth * intoTileMs) / TILE_MS);
    return (
        <View
            testID="live-traces"
            style={[styles.row, { width: plot.tileWidth * (TILES_IN_WINDOW + 1), transform: [{ translateX }] }]}
        >
            {Array.from({ length: TILES_IN_WINDOW + 1 }, (_, index) => {
                const startMs = firstMs + index * TILE_MS;
                return (
                    <Tile
                        key={startMs}
                        plot={plot}
                        traces={traces}
                        sensors={sensors}
                        startMs={startMs}
                        revision={traces.revisionUpTo(startMs + TILE_MS)}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', pointerEvents: 'none', ...chartLayers.sliding },
    tile: chartLayers.tile,
});
